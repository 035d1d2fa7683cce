// A set of chips from which one is chosen, or several when `value` is a list. Wraps, or sits in a ChipRow.
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/tokens';
import { Chip } from './Chip';
import type { Option } from './options';

interface Props<Value extends string> {
  /** The group's accessible name. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | readonly Value[] | null | undefined;
  onSelect: (pressed: Value) => void;
  /** Receives the first chip, for focus. */
  ref?: Ref<View>;
}

export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onSelect,
  ref,
}: Props<Value>): ReactElement {
  const several = Array.isArray(value);
  return (
    <View role={several ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
      {options.map((option, index) => (
        <Chip
          key={option.value}
          ref={index === 0 ? ref : undefined}
          role={several ? 'checkbox' : 'radio'}
          label={option.label}
          icon={option.icon}
          tone={option.tone}
          selected={several ? value.includes(option.value) : value === option.value}
          onPress={() => onSelect(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
