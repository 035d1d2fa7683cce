// What the sync code needs from the device. Tests supply their own.
import type { Institution, User } from '@campus-safety/domain';

import type { SyncApi } from './sync-api';

/** A null value deletes the key. */
export type StorageEntry = readonly [key: string, value: string | null];

export interface DeviceStorage {
  keys(prefix: string): Promise<string[]>;
  read(keys: readonly string[]): Promise<(string | null)[]>;
  /** Each entry is written whole, but a crash may come between two of them. */
  write(entries: readonly StorageEntry[]): Promise<void>;
}

/** What `FormData` takes for a file: a blob in a browser, a reference to a file on a phone. */
export type PhotoPart = Blob | { uri: string; name: string; type: string };

/** One user's photos, in storage that the system never purges. */
export interface PhotoFiles {
  keep(id: string, jpegUri: string): Promise<void>;
  store(id: string, jpeg: ArrayBuffer): Promise<void>;
  ids(): Promise<string[]>;
  uri(id: string): Promise<string | null>;
  part(id: string): Promise<PhotoPart | null>;
  remove(id: string): Promise<void>;
}

export interface SyncPorts {
  user: User;
  institution: Institution;
  api: SyncApi;
  storage: DeviceStorage;
  photos: Pick<PhotoFiles, 'ids' | 'part' | 'remove'>;
  now(): string;
  newId(): string;
}
