// Reads the device's records: the synced ones with the user's unsent work over them.
import type { Records, Resource } from '@campus-safety/domain';
import type { Table, Tables } from '@/services/sync/table';
import { useRecordsStore } from '@/store/records.store';

export type { Table, Tables };

/** A new table whenever one of its records changes, so it can be the key of a memo. */
export const useTable = <R extends Resource>(resource: R): Table<R> =>
  useRecordsStore(state => state.tables[resource] as Table<R>);

/** Draws again only when this record changes. */
export const useRecord = <R extends Resource>(
  resource: R,
  id: string | null | undefined
): Records[R] | undefined => useRecordsStore(state => (state.tables[resource] as Table<R>).get(id));

/** For event handlers, which need the records as they are now and no subscription. */
export const currentTables = (): Tables => useRecordsStore.getState().tables;

/** True while records that Home didn't need are still arriving: a list may be incomplete. */
export const useIsLoading = (): boolean => useRecordsStore(state => state.isLoading);
