// Records in memory, which can answer the rules' queries. A set may lie over another.
import { lookupValue } from './lookups';
import {
  changeOf,
  isTombstone,
  RESOURCES,
  type Change,
  type Records,
  type Resource,
  type StoredRecord,
  type Tombstone,
} from './resources';
import type { Query } from './rules/ledger';

export class RecordSet {
  private readonly own = Object.fromEntries(
    RESOURCES.map(resource => [resource, new Map()])
  ) as Record<Resource, Map<string, StoredRecord>>;
  private readonly beneath: RecordSet | undefined;

  constructor(beneath?: RecordSet) {
    this.beneath = beneath;
  }

  put({ resource, record }: Change): void {
    this.own[resource].set(record.id, record);
  }

  forget(resource: Resource, id: string): void {
    this.own[resource].delete(id);
  }

  get<R extends Resource>(resource: R, id: string): Records[R] | Tombstone | undefined {
    const record = this.own[resource].get(id) as Records[R] | Tombstone | undefined;
    return record ?? this.beneath?.get(resource, id);
  }

  /** Every record of a resource that is not deleted. */
  live<R extends Resource>(resource: R): Records[R][] {
    const own = this.own[resource];
    const records = this.beneath?.live(resource).filter(record => !own.has(record.id)) ?? [];
    for (const record of own.values()) if (!isTombstone(record)) records.push(record as Records[R]);
    return records;
  }

  /** This set's own records, tombstones included. */
  changes(): Change[] {
    return RESOURCES.flatMap(resource =>
      [...this.own[resource].values()].map(record => changeOf(resource, record))
    );
  }

  readonly answer = (query: Query): StoredRecord[] => {
    if ('id' in query) {
      const record = this.get(query.resource, query.id);
      return record ? [record] : [];
    }
    const records = this.live(query.resource);
    if (!('by' in query)) return records;
    return records
      .filter(record => lookupValue(changeOf(query.resource, record), query.by) === query.value)
      .slice(0, query.limit);
  };
}
