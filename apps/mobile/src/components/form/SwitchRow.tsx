// A setting that is on or off.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

// The whole row is the switch: the platforms' own are under 44 dp, and cannot nest in a control.
export function SwitchRow({ label, hint, value, onChange, disabled }: Props): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text variant="rowTitle">{label}</Text>
        {!!hint && (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        )}
      </View>
      <View style={[styles.track, value && styles.trackOn, disabled && styles.disabled]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.sm,
  },
  words: { flex: 1, gap: spacing.xxs },
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.textMuted },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.card },
});
