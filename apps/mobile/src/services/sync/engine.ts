// One signed-in user's records on this device: saves to the outbox, sends it, and pulls.
import { photoIdsIn, type Change, type Resource } from '@campus-safety/domain';

import { NoReply } from '../api-client';
import { Cache } from './cache';
import { enqueue, isDraftEdit, type Edit } from './enqueue';
import { Lane } from './lane';
import { Outbox } from './outbox';
import { withDependants } from './outbox-item';
import type { SyncPorts } from './ports';
import { Puller } from './puller';
import { Sender } from './sender';
import type { Connection, SyncSnapshot } from './snapshot';
import type { ListFilter } from './sync-api';
import { View } from './view';

const SEND_RETRY_MS = [5_000, 30_000, 120_000, 600_000];
const PULL_RETRY_MS = [5_000, 15_000, 30_000];
const POLL_MS = { live: 120_000, down: 10_000 };
/** Long enough for a burst of answers or keystrokes to merge into one item. */
const DRAFT_PAUSE_MS = 2_000;

const STORAGE_FULL = 'This could not be saved: the device’s storage is full. Free some space.';

export class SyncEngine {
  private connection: Connection = 'online';
  private isLive = false;
  private isOpen = true;
  private isStorageFailing = false;
  private readonly cache: Cache;
  private readonly outbox: Outbox;
  private readonly view: View;
  private readonly sender: Sender;
  private readonly puller: Puller;
  private readonly sending: Lane;
  private readonly pulling: Lane;
  private readonly ports: SyncPorts;
  private readonly onSnapshot: (snapshot: SyncSnapshot) => void;

  constructor(ports: SyncPorts, onSnapshot: (snapshot: SyncSnapshot) => void) {
    const { storage, user, institution } = ports;
    this.ports = ports;
    this.onSnapshot = onSnapshot;
    this.cache = new Cache(storage, user, institution.time_zone, () => {
      this.isStorageFailing = true;
    });
    this.outbox = new Outbox(
      {
        keys: prefix => storage.keys(prefix),
        read: keys => storage.read(keys),
        write: entries => this.withRoom(() => storage.write(entries)),
      },
      user.id
    );
    this.view = new View(this.cache, institution.time_zone);
    this.sender = new Sender(this.outbox, this.cache, ports);
    this.puller = new Puller(this.cache, ports);
    this.sending = new Lane({
      step: () => this.sendStep(),
      retryDelays: SEND_RETRY_MS,
      onEnd: error => this.noteFailure(error),
    });
    this.pulling = new Lane({
      step: () => this.pullStep(),
      retryDelays: PULL_RETRY_MS,
      restDelay: () => (this.isLive ? POLL_MS.live : POLL_MS.down),
      onEnd: error => this.noteFailure(error),
    });
  }

  /** Reads what Home needs. */
  async open(): Promise<void> {
    await Promise.all([this.outbox.load(), this.cache.loadHome()]);
    this.view.refresh(this.outbox.items);
    const drafts = this.view.tables.inspections.all().filter(run => run.submitted_at === null);
    await this.sweepPhotos(drafts);
    this.publish();
  }

  /** Reads the other records, and starts syncing. */
  async start(): Promise<void> {
    await this.cache.loadRest(() => this.isOpen);
    this.publish();
    await this.syncNow();
  }

  /** Signing out clears the cache. The outbox and its photos always stay for their user. */
  async close({ isSignOut }: { isSignOut: boolean }): Promise<void> {
    this.isOpen = false;
    await Promise.all([this.sending.stop(), this.pulling.stop()]);
    await Promise.all([this.outbox.settled(), this.cache.settled()]);
    if (!isSignOut) return;
    await this.cache.reset(this.cache.actor);
    await this.sweepPhotos([]);
  }

  /** Resolves with the resulting records once the edits are on disk. Rejects with a `Refusal`. */
  async save(edits: readonly Edit[]): Promise<Change[]> {
    const { put, changes } = await this.outbox.edit(items => {
      this.view.refresh(items);
      return enqueue(edits, items, this.view, this.cache.records, this.ports);
    });
    this.publish();
    if (put.every(isDraftEdit)) this.sending.runSoon(DRAFT_PAUSE_MS);
    else void this.sending.run();
    return changes;
  }

  /** Sends a rejected item again as a new write, with any corrected fields. */
  async retry(itemId: string, corrections: object = {}): Promise<void> {
    const onDevice = await this.ports.photos.ids();
    await this.outbox.edit(items => ({
      put: items
        .filter(item => item.id === itemId && item.rejection)
        .map(({ rejection, ...item }) => {
          const payload = { ...item.payload, ...corrections };
          // A photo that is missing stays listed, so that the user is offered to leave it out.
          const uploads = photoIdsIn(payload).filter(
            id => onDevice.includes(id) || item.uploads.includes(id)
          );
          return { ...item, id: this.ports.newId(), attempts: 0, payload, uploads };
        }),
    }));
    this.sender.forgetUploads();
    this.publish();
    void this.sending.run();
  }

  /** Drops a rejected item and all that builds on it. */
  async discard(itemId: string): Promise<void> {
    await this.outbox.edit(items => {
      const doomed = withDependants(items, item => item.id === itemId && !!item.rejection);
      // Dependants go first, so that a crash can't set them free to be sent.
      return { remove: [...doomed].reverse() };
    });
    this.publish();
  }

  async syncNow(): Promise<void> {
    await Promise.all([this.sending.run(), this.pulling.run()]);
  }

  pull(): Promise<void> {
    return this.pulling.run();
  }

  async pullHistory(resource: Resource, filter: ListFilter): Promise<void> {
    await this.puller.pullHistory(resource, filter);
    this.publish();
  }

  async pullRecord(resource: Resource, id: string): Promise<void> {
    await this.puller.pullRecord(resource, id);
    this.publish();
  }

  setOnline(isOnline: boolean): void {
    if (isOnline === (this.connection !== 'offline')) return;
    this.connection = isOnline ? 'online' : 'offline';
    this.publish();
    if (isOnline) void this.syncNow();
  }

  /** A pull follows either way: to catch up, or to begin polling. */
  setLive(isLive: boolean): void {
    if (isLive === this.isLive) return;
    this.isLive = isLive;
    void this.pull();
  }

  /** Runs a write of unsent work, for which the cache gives up its room if the disk is full. */
  async withRoom(write: () => Promise<void>): Promise<void> {
    for (;;) {
      try {
        return await write();
      } catch (cause) {
        this.isStorageFailing = true;
        if (await this.cache.shed().catch(() => false)) continue;
        this.publish();
        throw new Error(STORAGE_FULL, { cause });
      }
    }
  }

  private async sendStep(): Promise<boolean> {
    // An attempt would freeze the draft for nothing.
    if (this.connection === 'offline' || !this.sender.hasWork) return false;
    await this.sender.step();
    this.noteReply();
    // A draft that is being typed waits for its pause.
    const [only, ...others] = this.outbox.items;
    const isTyping = only && others.length === 0 && isDraftEdit(only) && only.attempts === 0;
    if (!isTyping || only.uploads.length > 0) return true;
    this.sending.runSoon(DRAFT_PAUSE_MS);
    return false;
  }

  private async pullStep(): Promise<boolean> {
    const wasFailing = this.pulling.failures > 0;
    const hasMore = await this.puller.step();
    if (wasFailing || this.connection === 'offline') void this.sending.run();
    this.noteReply();
    if (!hasMore) await this.cache.tidy();
    return hasMore;
  }

  private noteReply(): void {
    this.connection = 'online';
    this.publish();
  }

  private noteFailure(error: unknown): void {
    if (error instanceof NoReply && this.connection === 'online') this.connection = 'unreachable';
    this.publish();
  }

  private async sweepPhotos(alsoKept: readonly object[]): Promise<void> {
    const { photos } = this.ports;
    const attaching = [...this.outbox.items.map(item => item.payload), ...alsoKept];
    const kept = new Set(attaching.flatMap(photoIdsIn));
    for (const id of await photos.ids()) if (!kept.has(id)) await photos.remove(id);
  }

  private publish(): void {
    if (!this.isOpen) return;
    this.view.refresh(this.outbox.items);
    const { backfill, syncedAt } = this.cache.manifest;
    this.onSnapshot({
      tables: this.view.tables,
      outbox: this.outbox.items,
      unsent: this.view.unsent,
      user: this.puller.user,
      isHomeReady: backfill?.part !== 'home',
      isLoading: !this.cache.isLoaded || (backfill !== null && this.connection === 'online'),
      firstSync: backfill && this.puller.progress,
      connection: this.connection,
      syncedAt,
      isStorageFailing: this.isStorageFailing,
    });
  }
}
