// A round button that shows only an icon.
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { stylesOf } from '@/theme/styles-of';
import { colors, radii, sizes, tones } from '@/theme/tokens';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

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

export const IconButton = memo(function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  count,
  disabled,
}: Props): ReactElement {
  const button = (
    <Touchable
      aria-label={count ? `${label}, ${count}` : label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, grounds[variant], disabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color={LOOKS[variant].ink} />
    </Touchable>
  );
  if (count === undefined) return button;
  return (
    <View>
      {button}
      <CountBadge count={count} tone="teal" />
    </View>
  );
});

const grounds = stylesOf(LOOKS, ({ ground, edge }) => ({
  backgroundColor: ground,
  borderColor: edge,
}));

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  disabled: { opacity: 0.38 },
});
