// The starter checklists that the institution has not added yet.
import {
  STARTER_TEMPLATES,
  type StarterTemplate,
} from '@campus-safety/domain/src/starter-templates';
import { newId } from '@/lib/new-id';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { RowItem } from '@/components/ui/RowItem';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useTable } from '@/hooks/useRecords';
import { saveRecord, useAction } from '@/hooks/useSave';
import { countOf } from '@/lib/format';
import { showToast } from '@/store/feedback.store';
import { spacing } from '@/theme/tokens';

async function addStarter({ name, items }: StarterTemplate): Promise<void> {
  await saveRecord('templates', newId(), {
    name,
    items: items.map(text => ({ id: newId(), text })),
  });
  showToast(`${name} added. Open it to make it your own.`);
}

export function StarterTemplates(): ReactElement | null {
  const taken = new Set(
    useTable('templates')
      .all()
      .map(({ name }) => name.toLowerCase())
  );
  const offered = STARTER_TEMPLATES.filter(({ name }) => !taken.has(name.toLowerCase()));
  const [add] = useAction(addStarter);
  if (offered.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeader title="Starters" />
      <Text variant="small" color="textSecondary">
        Starting points to edit, not proof of compliance. Check them against the rules that apply to
        your campus.
      </Text>
      <RowGroup>
        {offered.map(starter => (
          <RowItem
            key={starter.name}
            icon="document-text"
            tone="amber"
            title={starter.name}
            subtitle={`${countOf(starter.items.length, 'item')} · usually ${starter.repeat}`}
            actions={
              <Button
                label="Add"
                accessibilityLabel={`Add ${starter.name}`}
                variant="secondary"
                compact
                onPress={() => add(starter)}
              />
            }
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md, paddingTop: spacing.xs } });
