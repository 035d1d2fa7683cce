// A small count pinned to the corner of an icon. Its control's name says what is counted.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, type Tone } from '@/theme/tokens';
import { Text } from './Text';

interface Props {
  count: number;
  tone?: Tone;
}

export function CountBadge({ count, tone = 'red' }: Props): ReactElement | null {
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: tones[tone].solid }]}>
      <Text variant="badge" color="onPrimary" maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
});
