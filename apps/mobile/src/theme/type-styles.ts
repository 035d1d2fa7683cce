// The typography tokens as styles, in sizes that follow the user's text setting.
import type { TextStyle } from 'react-native';
import { stylesOf } from './styles-of';
import { textSize } from './text-scale';
import { typography } from './tokens';

export type TypeVariant = keyof typeof typography;

export function typeStyle(
  { fontSize, lineHeight, fontWeight }: (typeof typography)[TypeVariant],
  mostScale?: number
): TextStyle {
  return {
    fontSize: textSize(fontSize, mostScale),
    lineHeight: textSize(lineHeight, mostScale),
    fontWeight,
  };
}

export const typeStyles = stylesOf(typography, typeStyle);
