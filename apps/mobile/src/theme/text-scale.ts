// How much the user has enlarged text. A phone applies that to every font size by itself.
import { PixelRatio } from 'react-native';

export const textScale: number = PixelRatio.getFontScale();

/** `mostScale` is for the web twin: on a phone, `maxFontSizeMultiplier` sets the limit. */
export const textSize: (size: number, mostScale?: number | null) => number = size => size;
