// One resource's records as a screen reads them. A new table is made whenever they change, so a
// table can be the key of a memo.
import {
  changeOf,
  isTombstone,
  lookupValue,
  RESOURCES,
  type LookupKey,
  type Records,
  type RecordSet,
  type Resource,
} from '@campus-safety/domain';

const NONE: readonly never[] = [];

export class Table<R extends Resource> {
  private list: readonly Records[R][] | undefined;
  private readonly indexes = new Map<LookupKey, Map<string, Records[R][]>>();
  private readonly resource: R;
  private readonly records: RecordSet;

  constructor(resource: R, records: RecordSet) {
    this.resource = resource;
    this.records = records;
  }

  get(id: string | null | undefined): Records[R] | undefined {
    const record = id ? this.records.get(this.resource, id) : undefined;
    return record && !isTombstone(record) ? record : undefined;
  }

  /** In no particular order. */
  all(): readonly Records[R][] {
    return (this.list ??= this.records.live(this.resource));
  }

  where(key: LookupKey, value: string | null | undefined): readonly Records[R][] {
    return (value ? this.indexOn(key).get(value) : undefined) ?? NONE;
  }

  private indexOn(key: LookupKey): Map<string, Records[R][]> {
    const known = this.indexes.get(key);
    if (known) return known;
    const index = new Map<string, Records[R][]>();
    for (const record of this.all()) {
      const value = lookupValue(changeOf(this.resource, record), key);
      if (value !== null && !index.get(value)?.push(record)) index.set(value, [record]);
    }
    this.indexes.set(key, index);
    return index;
  }
}

export type Tables = { [R in Resource]: Table<R> };

/** New tables for the changed resources, or for all when there are none from before. */
export const tablesOver = (
  records: RecordSet,
  before?: Tables,
  changed?: ReadonlySet<Resource>
): Tables =>
  Object.fromEntries(
    RESOURCES.map(resource => [
      resource,
      before && !changed?.has(resource) ? before[resource] : new Table(resource, records),
    ])
  ) as Tables;
