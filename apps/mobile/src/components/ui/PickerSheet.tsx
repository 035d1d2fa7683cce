// A sheet of options, searchable when there are many.
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '@/theme/tokens';
import { Icon } from './Icon';
import { List } from './List';
import { matchingOptions, MOST_WITHOUT_SEARCH, type Option } from './options';
import { SearchPill } from './SearchPill';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface PickerSheetProps {
  title: string;
  options: readonly Option[];
  value: string | null | undefined;
  /** A choice also closes the sheet. */
  onSelect: (pressed: string) => void;
  onClose: () => void;
  /** What to say when there are no options at all. */
  emptyMessage?: string;
}

export function PickerSheet({
  title,
  options,
  value,
  onSelect,
  onClose,
  emptyMessage = 'There is nothing to choose from yet.',
}: PickerSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const matches = useMemo(() => matchingOptions(options, query), [options, query]);
  const isLong = options.length > MOST_WITHOUT_SEARCH;

  const renderOption = (option: Option): ReactElement => (
    <OptionRow
      option={option}
      checked={value === option.value}
      onPress={() => {
        onSelect(option.value);
        onClose();
      }}
    />
  );
  const empty = (
    <Text color="textSecondary" centered style={styles.empty}>
      {isLong ? 'Nothing matches that search.' : emptyMessage}
    </Text>
  );

  return (
    <Sheet title={title} onClose={onClose} fill={isLong}>
      {isLong ? (
        <>
          <View style={styles.search}>
            <SearchPill label="Search" value={query} onChangeText={setQuery} />
          </View>
          <List
            viewKey={query}
            data={matches}
            extraData={value}
            keyExtractor={option => option.value}
            renderItem={({ item }) => renderOption(item)}
            ItemSeparatorComponent={null}
            empty={empty}
          />
        </>
      ) : (
        <View>
          {options.map(option => (
            <View key={option.value}>{renderOption(option)}</View>
          ))}
          {options.length === 0 && empty}
        </View>
      )}
    </Sheet>
  );
}

interface OptionRowProps {
  option: Option;
  checked: boolean;
  onPress: () => void;
}

function OptionRow({ option, checked, onPress }: OptionRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      onPress={onPress}
      style={[styles.option, checked && styles.checked]}
    >
      <Icon
        name={checked ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        color={checked ? colors.primary : colors.textMuted}
      />
      <View style={styles.words}>
        <Text>{option.label}</Text>
        {!!option.description && (
          <Text variant="caption" color="textSecondary">
            {option.description}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg },
  empty: { paddingVertical: spacing.xxl },
  option: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  checked: { backgroundColor: colors.primaryTint },
  words: { flex: 1 },
});
