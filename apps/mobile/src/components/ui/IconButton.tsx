// A round button that shows only an icon.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';
import { colors, radii, sizes, tones } from '@/theme/tokens';
import { CountBadge } from './CountBadge';
import type { IconName } from './Icon';

const LOOKS = {
  outlined: { ground: colors.card, edge: colors.border, ink: colors.text },
  plain: { ground: colors.transparent, edge: colors.transparent, ink: colors.textSecondary },
  primary: { ground: colors.primary, edge: colors.primary, ink: colors.onPrimary },
  danger: { ground: tones.red.tint, edge: tones.red.tint, ink: colors.danger },
  onTeal: { ground: colors.onPrimaryFill, edge: colors.transparent, ink: colors.onPrimary },
};

interface Props {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  /** A count on the corner, such as the filters in force. */
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  count = 0,
  disabled,
}: Props): ReactElement {
  const { ground, edge, ink } = LOOKS[variant];
  return (
    <View>
      <PaperIconButton
        icon={icon}
        size={22}
        iconColor={ink}
        containerColor={ground}
        accessibilityLabel={count ? `${label}, ${count}` : label}
        onPress={() => onPress()}
        disabled={disabled}
        // It is large enough already, and Paper's margin would reach over its neighbours.
        hitSlop={0}
        style={[styles.button, { borderColor: edge }]}
      />
      <CountBadge count={count} tone="teal" />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    margin: 0,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
