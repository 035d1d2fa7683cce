// The inspection templates, in use or archived, and the starters that can be added.
import type { Template } from '@campus-safety/domain';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListScreen } from '@/components/ui/ListScreen';
import { RowCard } from '@/components/ui/RowCard';
import { ShortList } from '@/components/ui/ShortList';
import { useTable } from '@/hooks/useRecords';
import { saveRecord, useAction } from '@/hooks/useSave';
import { syncNow } from '@/hooks/useSync';
import { countOf } from '@/lib/format';
import { optionsOf } from '@/lib/labels';
import { byName } from '@/lib/natural-order';
import { confirm, showToast } from '@/store/feedback.store';
import { StarterTemplates } from './StarterTemplates';

const SHELVES = optionsOf({ active: { label: 'Active' }, archived: { label: 'Archived' } });

const create = (): void => router.push('/template-form');

async function toggleArchived({ id, name, archived }: Template): Promise<void> {
  const question = {
    title: `Archive ${name}?`,
    message:
      'It won’t be offered for new tasks. Tasks that already use it go on, and its records stay.',
    confirmLabel: 'Archive',
  };
  if (!archived && !(await confirm(question))) return;
  await saveRecord('templates', id, { archived: !archived });
  showToast(`${name} ${archived ? 'restored' : 'archived'}`);
}

export function TemplatesScreen(): ReactElement {
  const templates = useTable('templates');
  const [shelf, setShelf] = useState<'active' | 'archived'>('active');
  const isArchive = shelf === 'archived';
  const shown = useMemo(
    () => byName(templates.all().filter(template => template.archived === isArchive)),
    [templates, isArchive]
  );
  const [toggle] = useAction(toggleArchived);

  const empty = isArchive ? (
    <EmptyState icon="archive" tone="grey" title="Nothing is archived" />
  ) : (
    <EmptyState
      icon="list"
      title="No templates yet"
      message="Write your own checklist, or add a starter below."
      action={{ label: 'Write a template', icon: 'add', onPress: create }}
    />
  );
  return (
    <ListScreen
      back
      title="Templates"
      actions={<IconButton icon="add" label="New template" variant="primary" onPress={create} />}
      toolbar={
        templates.all().length > 0 && (
          <ChipGroup label="Show" options={SHELVES} value={shelf} onSelect={setShelf} />
        )
      }
    >
      <ShortList
        screenful={8}
        viewKey={shelf}
        data={shown}
        keyExtractor={template => template.id}
        onRefresh={syncNow}
        empty={empty}
        ListFooterComponent={isArchive ? null : <StarterTemplates />}
        renderItem={({ item: template }) => (
          <RowCard
            icon="list"
            tone={template.archived ? 'grey' : 'teal'}
            title={template.name}
            subtitle={countOf(template.items.length, 'item')}
            badges={<SyncBadge resource="templates" id={template.id} />}
            onPress={() => router.push(`/template-form?id=${template.id}`)}
            actions={
              <IconButton
                icon={template.archived ? 'arrow-undo-outline' : 'archive-outline'}
                label={`${template.archived ? 'Restore' : 'Archive'} ${template.name}`}
                variant="plain"
                onPress={() => toggle(template)}
              />
            }
          />
        )}
      />
    </ListScreen>
  );
}
