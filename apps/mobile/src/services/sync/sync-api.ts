// The server's calls that sync uses.
import type {
  ChangesAnswer,
  ListAnswer,
  PushAnswer,
  Resource,
  StoredRecord,
  WorkingSetAnswer,
  WorkingSetPart,
  Write,
} from '@campus-safety/domain';

import type { ApiClient } from '../api-client';
import type { PhotoPart } from './ports';

const UPLOAD_TIMEOUT_MS = 120_000;

export type ListFilter = Record<string, string>;

export interface SyncApi {
  push(items: Write[]): Promise<PushAnswer>;
  uploadPhoto(id: string, part: PhotoPart): Promise<unknown>;
  changes(since: string): Promise<ChangesAnswer>;
  workingSet(part: WorkingSetPart, after: string | null): Promise<WorkingSetAnswer>;
  list(
    resource: Resource,
    filter: ListFilter,
    after: string | null
  ): Promise<ListAnswer<StoredRecord>>;
  record(resource: Resource, id: string): Promise<StoredRecord>;
}

/** Nothing is sent once `signal` aborts, so one user's work never goes out under the next's token. */
export const createSyncApi = (call: ApiClient, signal?: AbortSignal): SyncApi => ({
  push: items =>
    call<PushAnswer>(
      { method: 'post', url: '/sync/push', data: { items }, signal },
      ({ results }) =>
        Array.isArray(results) &&
        results.length > 0 &&
        results.every((result, index) => result.id === items[index]?.id)
    ),
  uploadPhoto(id, part) {
    const data = new FormData();
    data.append('file', part as Blob);
    return call<{ id: string }>(
      {
        method: 'post',
        url: '/photos',
        params: { id },
        data,
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: UPLOAD_TIMEOUT_MS,
        signal,
      },
      answer => answer.id === id
    );
  },
  changes: since =>
    call<ChangesAnswer>(
      { url: '/sync/changes', params: { since }, signal },
      answer => Array.isArray(answer.changes) && typeof answer.cursor === 'string'
    ),
  workingSet: (part, after) =>
    call<WorkingSetAnswer>(
      { url: '/sync/working-set', params: { part, after }, signal },
      answer => Array.isArray(answer.changes) && typeof answer.as_of === 'string'
    ),
  list: (resource, filter, after) =>
    call<ListAnswer<StoredRecord>>(
      { url: `/${resource}`, params: { ...filter, updated_since: after }, signal },
      answer => Array.isArray(answer.items)
    ),
  record: (resource, id) =>
    call<StoredRecord>(
      { url: `/${resource}/${encodeURIComponent(id)}`, signal },
      answer => answer.id === id
    ),
});
