// The workspace of one write: it reads through whoever drives it and gathers the resulting records.
import equal from 'fast-deep-equal';
import { v5 as uuidV5 } from 'uuid';

import type { Actor } from '../access';
import { dateIn, earlierOf } from '../calendar';
import type { LookupKey } from '../lookups';
import type { Write } from '../protocol';
import { invalid } from '../refusal';
import {
  changeOf,
  isTombstone,
  recordKey,
  RESOURCE_NOUNS,
  type Change,
  type Records,
  type Resource,
  type StoredRecord,
  type Tombstone,
} from '../resources';
import type { Stamped } from '../schemas/fields';

/** One record by id (a tombstone too), the live records with a lookup value, or all live ones. */
export type Query =
  | { resource: Resource; id: string }
  | { resource: Resource; by: LookupKey; value: string; limit?: number }
  | { resource: 'users' };

/** Rules yield their reads, so the server can await a database and a device can answer at once. */
export type Steps<Result> = Generator<Query, Result, readonly StoredRecord[]>;

export interface WriteContext {
  actor: Actor;
  now: string;
  timeZone: string;
}

export interface Decision {
  /** To be stamped and stored. */
  changes: Change[];
  /** Records that the writer expected to change and that stay as they are. It must learn of them. */
  unchanged: Change[];
}

const ID_NAMESPACE = '7b1c0f0e-5d4a-4c57-9a53-2f6d1e8c3b94';

/** The same seed gives the same id on every device and on every retry. */
export const derivedId = (seed: string): string => uuidV5(seed, ID_NAMESPACE);

export class Ledger {
  readonly write: Write;
  readonly actor: Actor;
  readonly now: string;
  readonly timeZone: string;
  /** When the work was done: the device's time, never later than its arrival. */
  readonly at: string;
  private readonly read = new Map<string, StoredRecord>();
  private readonly written = new Map<string, Change>();

  constructor(write: Write, { actor, now, timeZone }: WriteContext) {
    this.write = write;
    this.actor = actor;
    this.now = now;
    this.timeZone = timeZone;
    this.at = earlierOf(write.at ?? now, now);
  }

  /** The campus's date when the work was done. */
  get today(): string {
    return dateIn(this.at, this.timeZone);
  }

  timeOfWork(claimed: string | null | undefined): string {
    return claimed ? earlierOf(claimed, this.now) : this.at;
  }

  stamp(id: string = this.write.record_id): Stamped {
    return { id, institution_id: this.actor.institution_id, updated_at: this.now };
  }

  *query<R extends Resource>(query: Query & { resource: R }): Steps<(Records[R] | Tombstone)[]> {
    const records = yield query;
    for (const record of records) this.read.set(recordKey(query.resource, record.id), record);
    return records as (Records[R] | Tombstone)[];
  }

  *get<R extends Resource>(resource: R, id: string): Steps<Records[R] | undefined> {
    const [record] = yield* this.query<R>({ resource, id });
    return record && !isTombstone(record) ? record : undefined;
  }

  *find<R extends Resource>(
    resource: R,
    by: LookupKey,
    value: string,
    limit: number
  ): Steps<Records[R][]> {
    return (yield* this.query<R>({ resource, by, value, limit })) as Records[R][];
  }

  /** The record that a field points to. */
  *linked<R extends Resource>(resource: R, id: string, field: string): Steps<Records[R]> {
    const record = yield* this.get(resource, id);
    if (record) return record;
    throw invalid(field, `This ${RESOURCE_NOUNS[resource]} was deleted or cannot be found.`);
  }

  put<R extends Resource>(resource: R, record: Records[R] | Tombstone): void {
    this.written.set(recordKey(resource, record.id), changeOf(resource, record));
  }

  decision(): Decision {
    const decision: Decision = { changes: [], unchanged: [] };
    for (const [key, change] of this.written) {
      if (equal(change.record, this.read.get(key))) decision.unchanged.push(change);
      else {
        const record = { ...change.record, updated_at: this.now };
        decision.changes.push(changeOf(change.resource, record));
      }
    }
    return decision;
  }
}
