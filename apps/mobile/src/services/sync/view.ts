// What the screens show: the synced records with the outbox played over them. A pull can't
// overwrite unsent work, and discarding an item needs no undo.
import {
  decideNow,
  recordKey,
  RecordSet,
  Refusal,
  type Actor,
  type Change,
  type Decision,
  type Query,
  type StoredRecord,
  type Write,
} from '@campus-safety/domain';
import equal from 'fast-deep-equal';

import type { Cache } from './cache';
import { keyOf } from './eviction';
import type { OutboxItem } from './outbox-item';
import { tablesOver, type Tables } from './table';

interface Played {
  item: OutboxItem;
  changes: Change[];
}

interface Read {
  query: Query;
  answer: StoredRecord[];
}

interface Decided {
  actor: Actor;
  reads: Read[];
  decision: Decision;
}

const playsAlike = (a: OutboxItem, b: OutboxItem | undefined): boolean =>
  a.payload === b?.payload && a.rejection === b.rejection;

export class View {
  records: RecordSet;
  tables: Tables;
  /** For each record that unsent work touches, its rejected item or else a pending one. */
  unsent: ReadonlyMap<string, OutboxItem> = new Map();
  private played: Played[] = [];
  /** By payload, which no two writes share. */
  private readonly decided = new WeakMap<object, Decided>();
  private readonly cache: Cache;
  private readonly timeZone: string;

  constructor(cache: Cache, timeZone: string) {
    this.cache = cache;
    this.timeZone = timeZone;
    this.records = new RecordSet(cache.records);
    this.tables = tablesOver(this.records);
  }

  /** The rules are pure, so a write is decided again only if a record that they read has changed. */
  decide(write: Write & { at: string }, records: RecordSet): Decision {
    const { actor } = this.cache;
    const known = this.decided.get(write.payload);
    const isUnchanged = ({ query, answer }: Read): boolean => equal(records.answer(query), answer);
    if (known?.actor === actor && known.reads.every(isUnchanged)) return known.decision;

    const reads: Read[] = [];
    const decision = decideNow(write, { actor, now: write.at, timeZone: this.timeZone }, query => {
      const answer = records.answer(query);
      reads.push({ query, answer });
      return answer;
    });
    this.decided.set(write.payload, { actor, reads, decision });
    return decision;
  }

  refresh(items: readonly OutboxItem[]): void {
    const changed = this.cache.takeChanged();
    const records = new RecordSet(this.cache.records);
    // Until something differs, each item plays as it did last time.
    let isAsBefore = changed.size === 0;
    this.played = items.map((item, index) => {
      const before = this.played[index];
      isAsBefore &&= playsAlike(item, before?.item);
      const changes = isAsBefore && before ? before.changes : this.play(item, records);
      for (const change of changes) records.put(change);
      return { item, changes };
    });

    for (const { resource, record } of this.records.changes()) {
      // An equal record keeps its identity, so that its row isn't drawn again.
      if (equal(record, records.get(resource, record.id))) {
        records.put({ resource, record } as Change);
      } else changed.add(resource);
    }
    for (const { resource, record } of records.changes()) {
      if (record !== this.records.get(resource, record.id)) changed.add(resource);
    }
    this.records = records;
    this.tables = tablesOver(records, this.tables, changed);
    this.unsent = this.markUnsent();
  }

  private play(item: OutboxItem, records: RecordSet): Change[] {
    if (item.rejection && item.op === 'delete') return [];
    try {
      const { changes } = this.decide(item, records);
      // A rejected write shows on its own record, but sets nothing else in motion.
      return item.rejection
        ? changes.filter(({ record }) => record.id === item.record_id)
        : changes;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return item.preview && !records.get(item.entity, item.record_id) ? [item.preview] : [];
    }
  }

  private markUnsent(): Map<string, OutboxItem> {
    const unsent = new Map<string, OutboxItem>();
    for (const { item, changes } of this.played) {
      for (const key of [recordKey(item.entity, item.record_id), ...changes.map(keyOf)]) {
        if (!unsent.get(key)?.rejection) unsent.set(key, item);
      }
    }
    return unsent;
  }
}
