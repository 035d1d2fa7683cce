// The signed-in user's records and photos on this device, open for as long as their session is.
import type { Session, User } from '@campus-safety/domain';
import { newId } from '@/lib/new-id';
import { useRecordsStore } from '@/store/records.store';
import { followCampusDate } from '@/store/today.store';
import { callApi } from './api.service';
import { watchConnectivity } from './connectivity.service';
import { deviceStorage } from './device-storage';
import { openPhotoFiles } from './photo-files';
import { SyncEngine } from './sync/engine';
import type { PhotoFiles } from './sync/ports';
import { EMPTY_SNAPSHOT } from './sync/snapshot';
import { createSyncApi } from './sync/sync-api';

interface Workspace {
  engine: SyncEngine;
  photos: PhotoFiles;
  /** Aborts when the workspace closes. */
  signal: AbortSignal;
}

let current: (Workspace & { abort(): void }) | null = null;

export function workspace(): Workspace {
  if (!current) throw new Error('You have been signed out.');
  return current;
}

/** Resolves once Home can be drawn. `onUser` hears of changes that the server makes to the user. */
export async function openWorkspace(
  { user, institution }: Session,
  onUser: (user: User) => void
): Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;
  const photos = openPhotoFiles(user.id);
  const engine = new SyncEngine(
    {
      user,
      institution,
      api: createSyncApi(callApi, signal),
      storage: deviceStorage,
      photos,
      now: () => new Date().toISOString(),
      newId,
    },
    snapshot => {
      useRecordsStore.setState(snapshot);
      if (snapshot.user) onUser(snapshot.user);
    }
  );
  await engine.open();
  current = { engine, photos, signal, abort: () => controller.abort() };
  signal.addEventListener('abort', followCampusDate(institution.time_zone));
}

/** Loads what Home didn't need, and begins to sync. */
export function startSyncing(serverUrl: string, token: string): void {
  const { engine, signal } = workspace();
  void engine.start();
  signal.addEventListener('abort', watchConnectivity(engine, serverUrl, token));
}

export async function closeWorkspace(options: { isSignOut: boolean }): Promise<void> {
  const closing = current;
  current = null;
  closing?.abort();
  await closing?.engine.close(options);
  useRecordsStore.setState(EMPTY_SNAPSHOT);
}
