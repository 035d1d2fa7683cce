// Sends the outbox in order: an item's photos first, then as many items as fit in one call.
import { invalid, LIMITS, Refusal, type PushResult } from '@campus-safety/domain';

import type { Cache } from './cache';
import type { Outbox } from './outbox';
import { stalledItems, toWrite, type OutboxItem } from './outbox-item';
import type { SyncPorts } from './ports';

/** Small enough to get through a weak signal before the call times out. */
const BATCH_CHARS = 200_000;

function sendable(items: readonly OutboxItem[]): OutboxItem[] {
  const stalled = stalledItems(items);
  return items.filter(item => !stalled.has(item));
}

export class Sender {
  private readonly uploaded = new Set<string>();
  private batchLimit: number = LIMITS.itemsPerPush;
  private readonly outbox: Outbox;
  private readonly cache: Cache;
  private readonly ports: SyncPorts;

  constructor(outbox: Outbox, cache: Cache, ports: SyncPorts) {
    this.outbox = outbox;
    this.cache = cache;
    this.ports = ports;
  }

  get hasWork(): boolean {
    return sendable(this.outbox.items).length > 0;
  }

  async step(): Promise<void> {
    const [first] = sendable(this.outbox.items);
    const photoId = first && this.photoToUpload(first);
    if (first && photoId) await this.upload(first, photoId);
    else await this.sendBatch();
  }

  /** After a rejection nothing is taken for granted about what the server holds. */
  forgetUploads(): void {
    this.uploaded.clear();
  }

  private photoToUpload(item: OutboxItem): string | undefined {
    return item.uploads.find(id => !this.uploaded.has(id));
  }

  private async upload(item: OutboxItem, photoId: string): Promise<void> {
    try {
      const part = await this.ports.photos.part(photoId);
      if (!part) throw invalid('photo_ids', 'A photo is no longer on this device.');
      await this.ports.api.uploadPhoto(photoId, part);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return this.reject(item.id, { ...error.body, photo_id: photoId });
    }
    this.uploaded.add(photoId);
    await this.outbox.edit(items => ({
      put: items
        .filter(({ uploads }) => uploads.includes(photoId))
        .map(waiting => ({ ...waiting, uploads: waiting.uploads.filter(id => id !== photoId) })),
    }));
  }

  private nextBatch(items: readonly OutboxItem[]): OutboxItem[] {
    const batch: OutboxItem[] = [];
    let chars = 0;
    for (const item of sendable(items).slice(0, this.batchLimit)) {
      chars += JSON.stringify(item.payload).length;
      if (this.photoToUpload(item) || (batch.length > 0 && chars > BATCH_CHARS)) break;
      batch.push(item);
    }
    return batch;
  }

  private async sendBatch(): Promise<void> {
    // Counting the attempt on disk first is what freezes the items.
    const { put: batch } = await this.outbox.edit(items => ({
      put: this.nextBatch(items).map(item => ({ ...item, attempts: item.attempts + 1 })),
    }));
    const results = batch.length > 0 ? await this.push(batch) : [];
    const accepted = results.filter(result => 'changes' in result);

    // The records are stored before the items go, or a crash would bring a finished task back.
    const changes = accepted.flatMap(result => result.changes);
    if (changes.length > 0) await this.cache.store(changes, 'home');
    const acceptedIds = new Set(accepted.map(result => result.id));
    await this.outbox.edit(items => ({ remove: items.filter(item => acceptedIds.has(item.id)) }));

    const refused = results.find(result => 'refusal' in result);
    if (refused) await this.reject(refused.id, refused.refusal);
  }

  /** When a whole call is refused, the items go singly until the one at fault is found. */
  private async push(batch: OutboxItem[]): Promise<PushResult[]> {
    try {
      return (await this.ports.api.push(batch.map(toWrite))).results;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      this.batchLimit = batch.length > 1 ? 1 : LIMITS.itemsPerPush;
      if (batch.length > 1) return [];
      return batch.map(({ id }) => ({ id, status: error.status, refusal: error.body }));
    }
  }

  private async reject(itemId: string, rejection: OutboxItem['rejection']): Promise<void> {
    await this.outbox.edit(items => ({
      put: items.filter(item => item.id === itemId).map(item => ({ ...item, rejection })),
    }));
  }
}
