// What layouts need in order to make room for enlarged text.
import { textScale } from './text-scale';

/** Decoration then gives its room to the words. */
export const IS_LARGE_TEXT = textScale >= 1.5;

/** A width that grows with the words that it holds. */
export const roomForText = (width: number): number => width * textScale;
