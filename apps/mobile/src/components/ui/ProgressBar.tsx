// How much of something is done.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/theme/tokens';

interface Props {
  value: number;
  total: number;
  /** The accessible name. */
  label: string;
  onTeal?: boolean;
}

export function ProgressBar({ value, total, label, onTeal }: Props): ReactElement {
  const percent = total > 0 ? Math.round(Math.min(value / total, 1) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={`${value} of ${total}`}
      style={[styles.track, onTeal && styles.trackOnTeal]}
    >
      <View style={[styles.bar, onTeal && styles.barOnTeal, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  trackOnTeal: { backgroundColor: colors.onPrimaryFill },
  bar: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
  barOnTeal: { backgroundColor: colors.accent },
});
