// An Ionicons glyph as one bare element. A list row has several, and a browser waits for the font
// by itself.
import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { colors } from '@/theme/tokens';
import type { IconProps } from './Icon';

export const Icon = memo(function Icon({
  name,
  size = 20,
  color = colors.textSecondary,
}: IconProps): ReactElement {
  return (
    <span aria-hidden className="glyph" style={{ fontSize: size, color }}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </span>
  );
});
