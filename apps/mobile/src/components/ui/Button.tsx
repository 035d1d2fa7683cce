// A labelled button. The label wraps, so large text is never cut off.
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { roomForText } from '@/theme/large-text';
import { stylesOf } from '@/theme/styles-of';
import { colors, radii, sizes, spacing } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Color = keyof typeof colors;

const LOOKS = {
  primary: { ground: 'primary', edge: 'primary', ink: 'onPrimary' },
  secondary: { ground: 'card', edge: 'primary', ink: 'primary' },
  neutral: { ground: 'fill', edge: 'fill', ink: 'text' },
  text: { ground: 'transparent', edge: 'transparent', ink: 'primary' },
  danger: { ground: 'danger', edge: 'danger', ink: 'onPrimary' },
  dangerOutline: { ground: 'card', edge: 'danger', ink: 'danger' },
  onTeal: { ground: 'card', edge: 'card', ink: 'primaryDark' },
  onTealQuiet: { ground: 'onPrimaryFill', edge: 'transparent', ink: 'onPrimary' },
  unavailable: { ground: 'border', edge: 'border', ink: 'textSecondary' },
} as const satisfies Record<string, { ground: Color; edge: Color; ink: Color }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof LOOKS, 'unavailable'>;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  /** Looks and reads disabled but still calls `onPress`, so the screen can show what is missing. */
  blocked?: boolean;
  compact?: boolean;
  /** As large as it can be, for field work. In a Row, a longer label gets more of the width. */
  gloved?: boolean;
  /** Shares the width of a Row with its neighbours. */
  grow?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading,
  disabled,
  blocked,
  compact,
  gloved,
  grow,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const look = disabled || blocked ? 'unavailable' : variant;
  const { ink } = LOOKS[look];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={loading}
      disabled={disabled}
      blocked={blocked && !disabled}
      onPress={() => {
        if (!loading) onPress();
      }}
      style={[
        styles.button,
        compact && styles.compact,
        gloved && styles.gloved,
        grow && styles.grow,
        grounds[look],
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={18} color={colors[ink]} />
      )}
      <Text variant={compact ? 'link' : 'button'} color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const grounds = stylesOf(LOOKS, ({ ground, edge }) => ({
  backgroundColor: colors[ground],
  borderColor: colors[edge],
}));

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touch, minWidth: sizes.touch, gap: 6, paddingHorizontal: spacing.md },
  gloved: { minHeight: sizes.field, flexGrow: 1, paddingHorizontal: spacing.sm },
  grow: { flexGrow: 1, flexBasis: roomForText(112), paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
});
