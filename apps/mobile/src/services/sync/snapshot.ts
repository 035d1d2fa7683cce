// Everything that the screens may know of the records and of their syncing, at one moment.
import { RecordSet, type User } from '@campus-safety/domain';

import type { OutboxItem } from './outbox-item';
import type { FirstSyncProgress } from './puller';
import { tablesOver, type Tables } from './table';

/** `offline` is the device's word for it; `unreachable` means that the server doesn't answer. */
export type Connection = 'online' | 'offline' | 'unreachable';

export interface SyncSnapshot {
  tables: Tables;
  outbox: readonly OutboxItem[];
  /** By `recordKey`: the record's rejected item, or else a pending one. */
  unsent: ReadonlyMap<string, OutboxItem>;
  /** The signed-in user as the server last described them. */
  user: User | null;
  /** Home has what it shows. */
  isHomeReady: boolean;
  /** More records are on their way, from the disk or the first sync. */
  isLoading: boolean;
  firstSync: FirstSyncProgress | null;
  connection: Connection;
  syncedAt: string | null;
  /** A write to the device's storage has failed since the app was opened. */
  isStorageFailing: boolean;
}

export const EMPTY_SNAPSHOT: SyncSnapshot = {
  tables: tablesOver(new RecordSet()),
  outbox: [],
  unsent: new Map(),
  user: null,
  isHomeReady: false,
  isLoading: true,
  firstSync: null,
  connection: 'online',
  syncedAt: null,
  isStorageFailing: false,
};
