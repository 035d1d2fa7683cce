// Pages of records in the order in which they changed.
import { laterOf, LOOKUP_KEYS, type Resource } from '@campus-safety/domain';
import type { Caller } from '../accounts/sessions';
import { statement } from '../database/statement';
import type { Sql } from '../database/tables';
import { type Filters, indexed, inInstitutionUnindexed } from './find';
import { isVisibleTo, selectShown, type ShownRow, type Viewer, viewerOf } from './visible';

export interface Span {
  since: string;
  limit: number;
}

export interface Page {
  rows: ShownRow[];
  cursor: string;
  has_more: boolean;
}

const selectSpan = (sql: Sql, values: Viewer & Span): ReturnType<typeof selectShown> =>
  selectShown(sql, values)
    .where('updated_at', '>', values.since)
    .orderBy('updated_at')
    .limit(values.limit);

const selectChanges = statement((sql, values: Viewer & Span) =>
  selectSpan(sql, values).where('institution_id', '=', values.institutionId)
);

const selectResource = statement((sql, values: Viewer & Span & { resource: Resource }) =>
  selectSpan(sql, values)
    .where('institution_id', '=', values.institutionId)
    .where('resource', '=', values.resource)
);

const selectChangedResources = statement((sql, values: Viewer & { since: string; until: string }) =>
  sql
    .selectFrom('records')
    .select('resource')
    .where('institution_id', '=', values.institutionId)
    .where('updated_at', '>', values.since)
    .where('updated_at', '<=', values.until)
    .where(isVisibleTo(values))
);

async function readPage(
  { user, lastStamp }: Caller,
  { since, limit }: Span,
  select: (values: Viewer & Span) => Promise<ShownRow[]>
): Promise<Page> {
  // Most polls end here, on the stamp that came with the sign-in.
  if (since >= lastStamp) return { rows: [], cursor: since, has_more: false };
  const rows = await select({ ...viewerOf(user), since, limit: limit + 1 });
  const has_more = rows.length > limit;
  if (has_more) rows.pop();
  const reached = rows.at(-1)?.updated_at ?? since;
  return { rows, has_more, cursor: has_more ? reached : laterOf(reached, lastStamp) };
}

export function pullChanges(sql: Sql, caller: Caller, span: Span): Promise<Page> {
  return readPage(caller, span, values => selectChanges(sql, values));
}

export function pullResource(
  sql: Sql,
  caller: Caller,
  resource: Resource,
  span: Span,
  filters: Filters
): Promise<Page> {
  return readPage(caller, span, values => {
    if (Object.keys(filters).length === 0) return selectResource(sql, { ...values, resource });
    return selectSpan(sql, values)
      .where(row => row.and({ ...indexed(filters), resource }))
      .where(row =>
        LOOKUP_KEYS.some(key => key in filters)
          ? inInstitutionUnindexed(values.institutionId)
          : row('institution_id', '=', values.institutionId)
      )
      .execute();
  });
}

export async function resourcesChangedSince(
  sql: Sql,
  { user, lastStamp }: Caller,
  since: string
): Promise<Resource[]> {
  if (since >= lastStamp) return [];
  const rows = await selectChangedResources(sql, { ...viewerOf(user), since, until: lastStamp });
  return [...new Set(rows.map(row => row.resource))];
}
