// An outlined pill that turns solid when selected.
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, tones, type Tone } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** When given, the chip is a checkbox, or a radio button if `role` says so. */
  selected?: boolean;
  role?: 'radio' | 'checkbox';
  icon?: IconName;
  tone?: Tone;
  ref?: Ref<View>;
}

export function Chip({
  label,
  onPress,
  selected,
  role = 'checkbox',
  icon,
  tone = 'teal',
  ref,
}: Props): ReactElement {
  const ink = selected ? 'onPrimary' : 'textSecondary';
  const { solid } = tones[tone];
  return (
    <Touchable
      ref={ref}
      role={selected === undefined ? 'button' : role}
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, selected && { backgroundColor: solid, borderColor: solid }]}>
        {icon && <Icon name={icon} size={16} color={colors[ink]} />}
        <Text variant="label" color={ink} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touch,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  pill: {
    minHeight: 36,
    minWidth: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
});
