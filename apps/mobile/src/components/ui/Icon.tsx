// An Ionicons glyph. It is decoration: the control around it carries the name.
import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { colors } from '@/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

export const Icon = memo(function Icon({
  name,
  size = 20,
  color = colors.textSecondary,
}: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
});
