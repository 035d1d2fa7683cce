// The last sync, and each item that waits or was rejected.
import { useMemo, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { DetailRow } from '@/components/ui/DetailRow';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAction } from '@/hooks/useSave';
import { useTimeZone } from '@/hooks/useSession';
import { syncNow, useFirstSync, useOutbox, useSyncedAt } from '@/hooks/useSync';
import { countOf, formatMoment } from '@/lib/format';
import { stalledItems } from '@/services/sync/outbox-item';
import { OutboxRow } from './OutboxRow';

function Summary({ unsent }: { unsent: number }): ReactElement {
  const syncedAt = useSyncedAt();
  const firstSync = useFirstSync();
  const timeZone = useTimeZone();
  return (
    <RowGroup>
      <DetailRow
        icon="time"
        label="Last sync"
        value={syncedAt ? formatMoment(syncedAt, timeZone) : 'Not yet'}
      />
      {firstSync && (
        <DetailRow
          icon="cloud-download"
          label="Still downloading"
          value={`${countOf(firstSync.received, 'record')} so far`}
        />
      )}
      {unsent > 0 && (
        <DetailRow icon="cloud-upload" label="Not sent yet" value={countOf(unsent, 'change')} />
      )}
    </RowGroup>
  );
}

export function SyncScreen(): ReactElement {
  const outbox = useOutbox();
  const [sync, isSyncing] = useAction(syncNow);
  const rows = useMemo(() => {
    const stalled = stalledItems(outbox);
    return [...stalled, ...outbox.filter(item => !stalled.has(item))].map(item => ({
      item,
      isHeld: stalled.has(item),
    }));
  }, [outbox]);
  return (
    <DetailScreen
      title="Sync"
      scroll={false}
      footer={<Button label="Sync now" icon="sync" loading={isSyncing} onPress={() => sync()} />}
    >
      <List
        data={rows}
        keyExtractor={({ item }) => item.id}
        renderItem={({ item: row }) => <OutboxRow {...row} />}
        onRefresh={syncNow}
        header={<Summary unsent={outbox.length} />}
        empty={<EmptyState icon="cloud-done" tone="green" title="All your work is on the server" />}
      />
    </DetailScreen>
  );
}
