// Flags the work that is left with deactivated people, and offers to reassign it.
import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useTable, type Table } from '@/hooks/useRecords';
import { countOf } from '@/lib/format';
import { byName } from '@/lib/natural-order';
import { workLeftTo } from '@/lib/schedule/reassign';
import { ReassignSheet } from './ReassignSheet';

export function InactiveNotices({ tasks }: { tasks: Table<'tasks'> }): ReactElement {
  const users = useTable('users');
  const [openId, setOpenId] = useState<string>();
  const stranded = useMemo(
    () =>
      byName(users.all().filter(user => !user.active))
        .map(person => ({ person, entries: workLeftTo(person, tasks.all()) }))
        .filter(({ entries }) => entries.length > 0),
    [users, tasks]
  );
  const opened = stranded.find(({ person }) => person.id === openId);
  const close = (): void => setOpenId(undefined);
  return (
    <>
      {stranded.map(({ person, entries }) => (
        <Notice
          key={person.id}
          tone="amber"
          icon="person-remove"
          message={`${person.name} is inactive, with ${countOf(entries.length, 'task')} to reassign.`}
        >
          <Button
            label="Reassign them"
            accessibilityLabel={`Reassign them, ${person.name}’s tasks`}
            variant="secondary"
            compact
            onPress={() => setOpenId(person.id)}
          />
        </Notice>
      ))}
      {opened && <ReassignSheet entries={opened.entries} onClose={close} onDone={close} />}
    </>
  );
}
