// How much of something is done.
import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';
import { colors, radii } from '@/theme/tokens';

interface Props {
  value: number;
  total: number;
  /** The accessible name. */
  label: string;
  onTeal?: boolean;
}

export function ProgressBar({ value, total, label, onTeal }: Props): ReactElement {
  const share = total > 0 ? Math.min(value / total, 1) : 0;
  // It fades in, so its screen need not wait for it.
  const isDrawn = useDeferredValue(true, false);
  // In a browser Paper's bar takes its parent's whole height, and names no value by itself.
  return (
    <View style={styles.height}>
      {isDrawn && (
        <PaperProgressBar
          aria-label={label}
          aria-valuenow={Math.round(share * 100)}
          aria-valuetext={`${value} of ${total}`}
          progress={share}
          color={onTeal ? colors.accent : colors.primary}
          style={[styles.height, styles.round, onTeal ? styles.trackOnTeal : styles.track]}
          fillStyle={styles.round}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  height: { height: 8 },
  round: { borderRadius: radii.pill },
  track: { backgroundColor: colors.border },
  trackOnTeal: { backgroundColor: colors.onPrimaryFill },
});
