// Answers the rules' queries with whole records, whoever may see them.
import {
  isTombstone,
  LOOKUP_KEYS,
  type LookupKey,
  type Query,
  type Records,
  type Resource,
  type StoredRecord,
} from '@campus-safety/domain';
import { type Expression, sql as raw, type SqlBool } from 'kysely';
import { statement } from '../database/statement';
import type { Sql } from '../database/tables';

const NO_LIMIT = 2 ** 31 - 1;

interface Lookup {
  institutionId: string;
  resource: Resource;
  value: string;
  limit: number;
}

/** For queries that have a narrower index. SQLite would otherwise walk the whole institution. */
export const inInstitutionUnindexed = (institutionId: string): Expression<SqlBool> =>
  raw`records.institution_id || '' = ${institutionId}`;

export type Filters = Partial<Record<LookupKey | 'status', string>>;

/** An unfinished task is found through its series' index, which saves every task write an index. */
export const indexed = (filters: Filters): Filters =>
  filters.open_series_id ? { series_id: filters.open_series_id, ...filters } : filters;

export const selectById = statement((sql, { resource, id }: { resource: Resource; id: string }) =>
  sql
    .selectFrom('records')
    .select(['institution_id', 'body'])
    .where('id', '=', id)
    .where('resource', '=', resource)
);

const selectAll = statement(
  (sql, { institutionId, resource }: Pick<Lookup, 'institutionId' | 'resource'>) =>
    sql
      .selectFrom('records')
      .select('body')
      .where('institution_id', '=', institutionId)
      .where('resource', '=', resource)
      .where('deleted', '=', 0)
);

const selectByLookup = new Map(
  LOOKUP_KEYS.map(key => [
    key,
    statement((sql, { institutionId, resource, value, limit }: Lookup) =>
      sql
        .selectFrom('records')
        .select('body')
        .where(row => row.and(indexed({ [key]: value })))
        .where('resource', '=', resource)
        .where(inInstitutionUnindexed(institutionId))
        // A series' unfinished task is among the last that changed.
        .$if(key === 'open_series_id', query => query.orderBy('updated_at', 'desc'))
        .limit(limit)
    ),
  ])
);

export const parseBody = <Parsed = StoredRecord>({ body }: { body: string }): Parsed =>
  JSON.parse(body);

export async function findAll<R extends Resource>(
  sql: Sql,
  institutionId: string,
  resource: R
): Promise<Records[R][]> {
  return (await selectAll(sql, { institutionId, resource })).map(parseBody<Records[R]>);
}

export async function findRecords(
  sql: Sql,
  institutionId: string,
  query: Query
): Promise<StoredRecord[]> {
  if ('id' in query) {
    const rows = await selectById(sql, query);
    return rows.filter(row => row.institution_id === institutionId).map(parseBody<StoredRecord>);
  }
  if (!('by' in query)) return findAll(sql, institutionId, query.resource);
  const { resource, by, value, limit = NO_LIMIT } = query;
  const rows = await selectByLookup.get(by)!(sql, { institutionId, resource, value, limit });
  return rows.map(parseBody<StoredRecord>);
}

export async function findLive<R extends Resource>(
  sql: Sql,
  institutionId: string,
  resource: R,
  id: string
): Promise<Records[R] | undefined> {
  const [record] = await findRecords(sql, institutionId, { resource, id });
  return record && !isTombstone(record) ? (record as Records[R]) : undefined;
}
