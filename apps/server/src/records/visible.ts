// The domain's `viewFor` in SQL, so that lists can send stored JSON without parsing it.
import { type Actor, isManager, type Resource } from '@campus-safety/domain';
import { type Expression, type SelectQueryBuilder, sql as raw, type SqlBool } from 'kysely';
import type { Sql, Tables } from '../database/tables';

export interface Viewer {
  institutionId: string;
  userId: string;
  manages: 0 | 1;
}

export interface ShownRow {
  resource: Resource;
  updated_at: string;
  body: string;
}

export const viewerOf = (actor: Actor): Viewer => ({
  institutionId: actor.institution_id,
  userId: actor.id,
  manages: isManager(actor) ? 1 : 0,
});

export const isVisibleTo = ({ userId, manages }: Viewer): Expression<SqlBool> =>
  raw`(records.viewer_id is null or records.viewer_id = ${userId} or records.for_managers + ${manages} = 2)`;

/** Callers add the institution, in the way that suits their index. */
export function selectShown(
  sql: Sql,
  viewer: Viewer
): SelectQueryBuilder<Tables, 'records', ShownRow> {
  const body = raw<string>`case when others_body is null or id = ${viewer.userId} then body else others_body end`;
  return sql
    .selectFrom('records')
    .select(['resource', 'updated_at', body.as('body')])
    .where(isVisibleTo(viewer));
}
