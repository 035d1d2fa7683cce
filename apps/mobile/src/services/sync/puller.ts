// Brings the server's records to the cache: the working set once, then every change.
import {
  changeOf,
  workingSetStart,
  type Resource,
  type User,
  type WorkingSetAnswer,
  type WorkingSetPart,
} from '@campus-safety/domain';

import type { Cache } from './cache';
import type { SyncPorts } from './ports';
import type { ListFilter } from './sync-api';

export interface FirstSyncProgress {
  received: number;
  total: number | null;
}

export class Puller {
  user: User;
  progress: FirstSyncProgress = { received: 0, total: null };
  private ahead: { after: string; page: Promise<WorkingSetAnswer> } | undefined;
  private readonly cache: Cache;
  private readonly ports: SyncPorts;

  constructor(cache: Cache, ports: SyncPorts) {
    this.cache = cache;
    this.ports = ports;
    this.user = ports.user;
  }

  /** Says whether more remains. Once Home has its part, new changes don't wait for the rest. */
  async step(): Promise<boolean> {
    const { cursor, backfill: waiting } = this.cache.manifest;
    const hasMore = cursor !== null && waiting?.part !== 'home' && (await this.pullChanges(cursor));
    const { backfill } = this.cache.manifest;
    if (backfill) await this.pullWorkingSet(backfill.part, backfill.after);
    return hasMore || backfill !== null;
  }

  async pullHistory(resource: Resource, filter: ListFilter): Promise<void> {
    let after: string | null = null;
    do {
      const page = await this.ports.api.list(resource, filter, after);
      const changes = page.items.map(record => changeOf(resource, record));
      await this.cache.store(changes, 'history');
      after = page.has_more ? page.cursor : null;
    } while (after !== null);
  }

  async pullRecord(resource: Resource, id: string): Promise<void> {
    const record = await this.ports.api.record(resource, id);
    await this.cache.store([changeOf(resource, record)], 'history');
  }

  private async pullChanges(since: string): Promise<boolean> {
    const { changes, cursor, has_more, user } = await this.ports.api.changes(since);
    this.user = user;
    if (user.role !== this.cache.actor.role) {
      await this.cache.reset(user);
      return true;
    }
    await this.cache.store(changes, 'home', { cursor, syncedAt: this.ports.now() });
    return has_more;
  }

  /** The following page travels while this one is stored. */
  private async pageAfter(part: WorkingSetPart, after: string | null): Promise<WorkingSetAnswer> {
    const {
      ahead,
      ports: { api },
    } = this;
    this.ahead = undefined;
    const answer = await (ahead?.after === after ? ahead.page : api.workingSet(part, after));
    if (answer.next === null) return answer;
    const page = api.workingSet(part, answer.next);
    this.ahead = { after: answer.next, page };
    // One that fails before its turn is simply asked for again.
    page.catch(() => {
      if (this.ahead?.page === page) this.ahead = undefined;
    });
    return answer;
  }

  private async pullWorkingSet(part: WorkingSetPart, after: string | null): Promise<void> {
    const { changes, next, as_of, total } = await this.pageAfter(part, after);
    const before = after === null ? { received: 0, total: total ?? null } : this.progress;
    this.progress = { ...before, received: before.received + changes.length };

    const { cursor, evictedFor } = this.cache.manifest;
    const following = part === 'home' ? { part: 'rest' as const, after: null } : null;
    await this.cache.store(changes, part, {
      cursor: cursor ?? as_of,
      backfill: next === null ? following : { part, after: next },
      evictedFor: evictedFor ?? workingSetStart(this.cache.serverDate(as_of)),
    });
  }
}
