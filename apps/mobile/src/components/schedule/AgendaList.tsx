// The Schedule's sections and cards, as one long list.
import { isUnfinished } from '@campus-safety/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { List } from '@/components/ui/List';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Selection } from '@/hooks/useSelection';
import { useToday } from '@/hooks/useSession';
import { syncNow } from '@/hooks/useSync';
import { formatNearDay } from '@/lib/format';
import type { Section } from '@/lib/schedule/agenda';
import type { Entry } from '@/lib/schedule/entries';
import { EntryCard } from './EntryCard';
import { ProjectedSheet } from './ProjectedSheet';

const UNDATED_TITLES: Partial<Record<string, string>> = { overdue: 'Overdue', later: 'Later' };

type Item = { section: Section; entry?: Entry };

interface Props {
  viewKey: string;
  sections: readonly Section[];
  /** For those who may change the plan. */
  selection: Selection | undefined;
  hideAssignee: boolean;
  header: ReactElement;
  end: ReactElement;
}

const keyOf = ({ section, entry }: Item): string => entry?.key ?? section.key;
const typeOf = ({ entry }: Item): string => (entry ? 'entry' : 'section');

export function AgendaList({
  viewKey,
  sections,
  selection,
  hideAssignee,
  header,
  end,
}: Props): ReactElement {
  const [openKey, setOpenKey] = useState<string>();
  const items = useMemo(
    (): Item[] =>
      sections.flatMap(section => [
        { section },
        ...section.entries.map(entry => ({ section, entry })),
      ]),
    [sections]
  );
  const opened = openKey && items.find(({ entry }) => entry?.key === openKey)?.entry;

  const renderItem = ({ item: { section, entry } }: { item: Item }): ReactElement =>
    entry ? (
      <EntryCard
        entry={entry}
        hideAssignee={hideAssignee}
        hideDate={section.key === entry.date}
        selected={isUnfinished(entry) ? selection?.keys?.has(entry.key) : undefined}
        onToggle={selection?.toggle}
        onOpenProjected={setOpenKey}
      />
    ) : (
      <Heading section={section} selection={selection} />
    );
  return (
    <>
      <List
        viewKey={viewKey}
        data={items}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderItem}
        header={header}
        ListFooterComponent={end}
        onRefresh={syncNow}
      />
      {!!opened && <ProjectedSheet entry={opened} onClose={() => setOpenKey(undefined)} />}
    </>
  );
}

function Heading({
  section,
  selection,
}: { section: Section } & Pick<Props, 'selection'>): ReactElement {
  const today = useToday();
  const title = UNDATED_TITLES[section.key] ?? formatNearDay(section.key, today);
  const selectable = section.entries.filter(isUnfinished);
  const keys = selection?.keys;
  const verb = keys && selectable.every(({ key }) => keys.has(key)) ? 'Clear' : 'Select';
  const action = selection && {
    label: keys ? `${verb} these` : 'Select',
    accessibilityLabel: keys ? `${verb} these, ${title}` : 'Select',
    onPress: () => selection.toggle(keys ? selectable : []),
  };
  return (
    <SectionHeader
      title={title}
      count={section.entries.length}
      tone={section.key === 'overdue' ? 'red' : 'teal'}
      action={selectable.length > 0 ? action : undefined}
    />
  );
}
