// Under the list while selecting: the count, Select all, and the changes of plan.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { Selection } from '@/hooks/useSelection';
import { spacing } from '@/theme/tokens';
import { EntryActions } from './EntryActions';

interface Props {
  selection: Selection;
  isWide: boolean;
}

export function SelectionBar({ selection, isWide }: Props): ReactElement {
  const { selectable, selected, toggle, stop } = selection;
  const hasAll = selected.length > 0 && selected.length === selectable.length;
  return (
    <View style={isWide ? styles.beside : styles.stacked}>
      <View style={[styles.summary, isWide && styles.half]}>
        <Text variant="rowTitle" role="status" style={styles.count}>
          {selected.length} selected
        </Text>
        <Button
          label={hasAll ? 'Clear all' : `Select all ${selectable.length}`}
          variant="text"
          compact
          disabled={selectable.length === 0}
          onPress={() => toggle(selectable)}
        />
        <Button
          label="Done"
          accessibilityLabel="Done selecting"
          variant="text"
          compact
          onPress={stop}
        />
      </View>
      <View style={isWide && styles.half}>
        <EntryActions entries={selected} onDone={stop} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { marginTop: -spacing.md },
  beside: { flexDirection: 'row', gap: spacing.lg },
  half: { flex: 1 },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  count: { flexGrow: 1 },
});
