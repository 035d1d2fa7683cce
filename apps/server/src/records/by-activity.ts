// Walks an institution's records by activity, on an index that old history does not slow.
import { type SelectQueryBuilder, sql as raw } from 'kysely';
import type { Sql, Tables } from '../database/tables';
import { selectShown, type ShownRow, type Viewer } from './visible';

export type Position = [activity: string, updatedAt: string];

export interface ActiveRow extends ShownRow {
  activity: string;
}

export type ActivityQuery = SelectQueryBuilder<Tables, 'records', ActiveRow>;

export const positionOf = (row: ActiveRow): Position => [row.activity, row.updated_at];

export function selectAfter(
  sql: Sql,
  viewer: Viewer,
  [activity, updatedAt]: Position
): ActivityQuery {
  return selectShown(sql, viewer)
    .select('activity')
    .where(raw<boolean>`(activity, updated_at) > (${activity}, ${updatedAt})`)
    .orderBy('activity')
    .orderBy('updated_at')
    .$castTo<ActiveRow>();
}
