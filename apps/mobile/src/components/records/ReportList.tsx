// The screen that lists issues or incidents: newest first, by status, older closed ones on demand.
import { RESOURCE_NOUNS, type Records } from '@campus-safety/domain';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListScreen } from '@/components/ui/ListScreen';
import { ShortList } from '@/components/ui/ShortList';
import { Text } from '@/components/ui/Text';
import { useHistory } from '@/hooks/useHistory';
import { useTable } from '@/hooks/useRecords';
import { syncNow } from '@/hooks/useSync';
import { countOf } from '@/lib/format';
import type { Labels } from '@/lib/labels';
import { newestFirst } from '@/lib/natural-order';
import { FilterChips } from './FilterChips';
import { WhyEmpty } from './WhyEmpty';

interface Props<R extends 'issues' | 'incidents'> {
  resource: R;
  title: string;
  icon: IconName;
  statusLabels: Labels<Records[R]['status']>;
  timeOf: (record: Records[R]) => string;
  card: (record: Records[R]) => ReactElement;
}

export function ReportList<R extends 'issues' | 'incidents'>({
  resource,
  title,
  icon,
  statusLabels,
  timeOf,
  card,
}: Props<R>): ReactElement {
  const table = useTable(resource);
  const [status, setStatus] = useState<Records[R]['status'] | null>(null);
  const [wantsOlder, setWantsOlder] = useState(false);
  const older = useHistory(resource, 'status', wantsOlder ? 'closed' : null);
  const items = useMemo(() => {
    const matching = table.all().filter(record => status === null || record.status === status);
    return newestFirst(matching, timeOf);
  }, [table, status, timeOf]);

  const noun = RESOURCE_NOUNS[resource];
  const add = { label: `Report an ${noun}`, onPress: () => router.push(`/${noun}-form`) };
  const footer =
    !wantsOlder || older === 'loading' ? (
      <Button
        label={`Load older closed ${resource}`}
        variant="text"
        loading={wantsOlder}
        onPress={() => setWantsOlder(true)}
      />
    ) : (
      <Text variant="small" color="textSecondary" centered>
        {older === 'loaded'
          ? `There are no older ${resource}.`
          : `Older ${resource} will load when you are back online.`}
      </Text>
    );
  return (
    <ListScreen
      back
      title={title}
      subtitle={countOf(items.length, noun)}
      actions={<IconButton icon="add" variant="primary" {...add} />}
      toolbar={
        <FilterChips label="Status" labels={statusLabels} value={status} onSelect={setStatus} />
      }
    >
      <ShortList
        screenful={7}
        viewKey={String(status)}
        data={items}
        renderItem={({ item }) => card(item)}
        onRefresh={syncNow}
        empty={
          <WhyEmpty
            icon={icon}
            title={`No ${resource} to show`}
            action={add}
            onClearFilters={status ? () => setStatus(null) : undefined}
          />
        }
        ListFooterComponent={status === null || status === 'closed' ? footer : null}
      />
    </ListScreen>
  );
}
