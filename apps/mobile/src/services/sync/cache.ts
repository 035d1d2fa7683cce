// The records as the server last sent them. The newest version of each wins, so pulls, answers to
// writes and segments from disk can arrive in any order.
import {
  dateIn,
  RecordSet,
  RESOURCES,
  viewFor,
  type Actor,
  type Change,
  type Resource,
} from '@campus-safety/domain';

import { serialQueue } from '../../lib/serial-queue';
import { CacheDisk } from './cache-disk';
import { keyOf } from './eviction';
import type { DeviceStorage } from './ports';
import {
  emptyManifest,
  eraseCache,
  readManifest,
  readSegments,
  sweepSegments,
  type Manifest,
  type Shelf,
} from './segments';

export class Cache {
  records = new RecordSet();
  actor: Actor;
  isLoaded = false;
  private changed = new Set<Resource>(RESOURCES);
  private disk: CacheDisk;
  private readonly queue = serialQueue();
  private readonly storage: DeviceStorage;
  private readonly timeZone: string;
  private readonly onStorageFailure: () => void;

  constructor(storage: DeviceStorage, actor: Actor, timeZone: string, onFailure: () => void) {
    this.storage = storage;
    this.actor = actor;
    this.timeZone = timeZone;
    this.onStorageFailure = onFailure;
    this.disk = new CacheDisk(storage, emptyManifest(actor.id, actor.role));
  }

  get manifest(): Manifest {
    return this.disk.manifest;
  }

  /** The resources that have changed since this was last asked. */
  takeChanged(): Set<Resource> {
    const { changed } = this;
    this.changed = new Set();
    return changed;
  }

  async loadHome(): Promise<void> {
    try {
      const manifest = await readManifest(this.storage);
      if (manifest?.userId !== this.actor.id || manifest.role !== this.actor.role) {
        return await this.reset(this.actor);
      }
      this.disk.manifest = manifest;
      await this.loadFromHomeShelf(manifest.shelves.home);
    } catch {
      // The server has everything that a damaged cache held.
      await this.reset(this.actor);
    }
  }

  /** One segment at a time, so that the screen stays responsive. */
  loadRest(isWanted: () => boolean): Promise<void> {
    return this.queue(async () => {
      try {
        for (const key of this.manifest.shelves.afterHome) await this.loadFromHomeShelf([key]);
      } catch {
        await this.startAfresh(this.actor);
      }
      const { shelves, isShed, backfill } = this.manifest;
      let isWhole = !isShed;
      for (const key of [...shelves.history, ...[...shelves.rest].reverse()]) {
        if (!isWanted()) return;
        const changes = await readSegments(this.storage, [key]).catch(() => null);
        if (!changes) isWhole = false;
        else this.merge(changes);
        if (!shelves.history.includes(key)) continue;
        for (const change of changes ?? []) this.disk.inHistory.add(keyOf(change));
      }
      if (!isWhole) this.pullRestAgain(backfill);
      this.isLoaded = true;
      await this.onDisk(() => sweepSegments(this.storage, this.manifest));
    });
  }

  /** Resolves once the records are on disk, or the cache has left the disk altogether. */
  store(changes: readonly Change[], shelf: Shelf, update: Partial<Manifest> = {}): Promise<void> {
    return this.queue(async () => {
      const newer = this.merge(changes.filter(change => viewFor(this.actor, change)));
      const today = this.serverDate(update.cursor ?? this.manifest.cursor);
      await this.onDisk(() => this.disk.append(newer, shelf, update, today));
    });
  }

  tidy(): Promise<void> {
    return this.queue(() =>
      this.onDisk(async () => {
        if (!this.isLoaded) return;
        const today = this.serverDate(this.manifest.cursor);
        await this.disk.tidyHome(today);
        for (const { resource, record } of await this.disk.evict(
          () => this.records.changes(),
          today
        )) {
          this.records.forget(resource, record.id);
          this.changed.add(resource);
        }
      })
    );
  }

  /** Gives up room for unsent work. False when it has none left to give. */
  shed(): Promise<boolean> {
    return this.queue(() => this.disk.shed());
  }

  reset(actor: Actor): Promise<void> {
    return this.queue(() => this.startAfresh(actor));
  }

  /** Waits for the jobs that are under way. */
  settled(): Promise<void> {
    return this.queue(async () => undefined);
  }

  serverDate(cursor: string | null): string {
    return dateIn(cursor ? `${cursor.slice(0, 19)}Z` : 0, this.timeZone);
  }

  private async loadFromHomeShelf(keys: readonly string[]): Promise<void> {
    for (const change of this.merge(await readSegments(this.storage, keys))) {
      this.disk.atHome.set(keyOf(change), change);
    }
  }

  private async startAfresh(actor: Actor): Promise<void> {
    this.actor = actor;
    this.records = new RecordSet();
    this.changed = new Set(RESOURCES);
    this.disk = new CacheDisk(this.storage, emptyManifest(actor.id, actor.role));
    await eraseCache(this.storage);
  }

  private pullRestAgain(backfill: Manifest['backfill']): void {
    const { shelves } = this.manifest;
    this.disk.manifest = {
      ...this.manifest,
      shelves: { ...shelves, rest: [], history: [] },
      backfill: backfill?.part === 'home' ? backfill : { part: 'rest', after: null },
      isShed: false,
    };
    // What was read is dropped too, or the pull would take it as stored already.
    this.records = new RecordSet();
    this.disk.inHistory.clear();
    this.merge([...this.disk.atHome.values()]);
    this.changed = new Set(RESOURCES);
  }

  private merge(changes: readonly Change[]): Change[] {
    return changes.filter(change => {
      const held = this.records.get(change.resource, change.record.id);
      if (held && held.updated_at >= change.record.updated_at) return false;
      this.records.put(change);
      this.changed.add(change.resource);
      return true;
    });
  }

  private async onDisk(job: () => Promise<void>): Promise<void> {
    for (;;) {
      try {
        return await job();
      } catch (error) {
        this.onStorageFailure();
        if (!(await this.disk.shed())) throw error;
      }
    }
  }
}
