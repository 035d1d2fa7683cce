// One user's unsent writes, in order, each under a key of its own. Memory follows the disk.
import { serialQueue } from '../../lib/serial-queue';
import type { OutboxItem } from './outbox-item';
import type { DeviceStorage, StorageEntry } from './ports';

const POSITION_DIGITS = 10;

export interface OutboxEdit {
  /** Each takes the place of the item at its position, if there is one. */
  put?: readonly OutboxItem[];
  remove?: readonly OutboxItem[];
}

export class Outbox {
  items: readonly OutboxItem[] = [];
  private readonly queue = serialQueue();
  private readonly prefix: string;
  private readonly storage: DeviceStorage;

  constructor(storage: DeviceStorage, userId: string) {
    this.storage = storage;
    this.prefix = `outbox/${userId}/`;
  }

  async load(): Promise<void> {
    const keys = await this.storage.keys(this.prefix);
    const values = await this.storage.read(keys.sort());
    this.items = values.flatMap(value => (value ? [JSON.parse(value) as OutboxItem] : []));
  }

  /** Plans an edit on the items as they stand once earlier edits are on disk, then makes it. */
  edit<Edit extends OutboxEdit>(plan: (items: readonly OutboxItem[]) => Edit): Promise<Edit> {
    return this.queue(async () => {
      const edit = plan(this.items);
      const { put = [], remove = [] } = edit;
      if (put.length + remove.length === 0) return edit;
      await this.storage.write([
        ...put.map((item): StorageEntry => [this.keyOf(item), JSON.stringify(item)]),
        ...remove.map((item): StorageEntry => [this.keyOf(item), null]),
      ]);
      const byPosition = new Map([...this.items, ...put].map(item => [item.position, item]));
      for (const item of remove) byPosition.delete(item.position);
      this.items = [...byPosition.values()];
      return edit;
    });
  }

  /** Waits for the edits that are under way. */
  async settled(): Promise<void> {
    await this.edit(() => ({}));
  }

  private keyOf(item: OutboxItem): string {
    return this.prefix + String(item.position).padStart(POSITION_DIGITS, '0');
  }
}
