// The state of syncing, and what the user can do about it.
import { recordKey, type Resource } from '@campus-safety/domain';
import { withDependants, type OutboxItem } from '@/services/sync/outbox-item';
import type { FirstSyncProgress } from '@/services/sync/puller';
import type { Connection } from '@/services/sync/snapshot';
import { workspace } from '@/services/workspace.service';
import { useRecordsStore } from '@/store/records.store';

export const useConnection = (): Connection => useRecordsStore(state => state.connection);

export const useSyncedAt = (): string | null => useRecordsStore(state => state.syncedAt);

export const useFirstSync = (): FirstSyncProgress | null =>
  useRecordsStore(state => state.firstSync);

export const useIsFirstSyncUnfinished = (): boolean =>
  useRecordsStore(state => state.firstSync !== null);

export const useIsStorageFailing = (): boolean => useRecordsStore(state => state.isStorageFailing);

export const useOutbox = (): readonly OutboxItem[] => useRecordsStore(state => state.outbox);

export const useUnsentCount = (): number => useRecordsStore(state => state.outbox.length);

export const useRejectedCount = (): number =>
  useRecordsStore(state => state.outbox.filter(item => item.rejection).length);

export type SyncState = 'synced' | 'pending' | 'rejected';

export const useSyncState = (resource: Resource, id: string): SyncState =>
  useRecordsStore(({ unsent }) => {
    const item = unsent.get(recordKey(resource, id));
    if (!item) return 'synced';
    return item.rejection ? 'rejected' : 'pending';
  });

export const useRejectedItem = (resource: Resource, id: string): OutboxItem | undefined =>
  useRecordsStore(({ unsent }) => {
    const item = unsent.get(recordKey(resource, id));
    return item?.rejection ? item : undefined;
  });

/** For pull to refresh. */
export const syncNow = (): Promise<void> => workspace().engine.syncNow();

export const retryItem = (itemId: string, corrections?: object): Promise<void> =>
  workspace().engine.retry(itemId, corrections);

export const discardItem = (itemId: string): Promise<void> => workspace().engine.discard(itemId);

/** The item and those that Discard would take with it. */
export const itemsLostWith = ({ id }: OutboxItem): OutboxItem[] => [
  ...withDependants(useRecordsStore.getState().outbox, item => item.id === id),
];
