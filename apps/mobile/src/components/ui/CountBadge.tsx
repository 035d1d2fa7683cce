// A small count pinned to the corner of an icon. Its control's name says what is counted.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from 'react-native-paper';
import { spacing, tones, typography, type Tone } from '@/theme/tokens';

interface Props {
  count: number;
  tone?: Tone;
}

export function CountBadge({ count, tone = 'red' }: Props): ReactElement | null {
  if (count === 0) return null;
  return (
    <Badge
      aria-hidden
      maxFontSizeMultiplier={1.3}
      style={[styles.badge, { backgroundColor: tones[tone].solid }]}
    >
      {count > 99 ? '99+' : count}
    </Badge>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    paddingHorizontal: 5,
    fontSize: typography.badge.fontSize,
    fontWeight: typography.badge.fontWeight,
    pointerEvents: 'none',
  },
});
