// Stamps records and stores each as JSON, beside the columns by which it is found.
import {
  activityTime,
  audienceOf,
  type Change,
  changeOf,
  companionsOf,
  isForHome,
  isLive,
  LOOKUP_KEYS,
  type LookupKey,
  lookupValue,
  photoIdsIn,
  recordKey,
  viewFor,
} from '@campus-safety/domain';
import type { Journal } from '../database/journal';
import { writingStatement } from '../database/statement';
import type { RecordRow } from '../database/tables';
import { recordPhotoUse } from '../photos/uses';

/** Activities that sort after every date. A record can move from the first to the second. */
export const FOR_HOME = 'home';
const LASTING = 'lasting';

const CHANGING_COLUMNS = [
  'updated_at',
  'deleted',
  'status',
  'viewer_id',
  'for_managers',
  'activity',
  'has_companions',
  ...LOOKUP_KEYS,
  'others_body',
  'body',
] as const;

const COLUMNS = ['id', 'resource', 'institution_id', ...CHANGING_COLUMNS] as const;

const upsertRow = writingStatement((sql, row: RecordRow) =>
  sql
    .insertInto('records')
    .values(
      Object.fromEntries(COLUMNS.map(column => [column, row[column]])) as unknown as RecordRow
    )
    .onConflict(conflict =>
      conflict
        .columns(['id', 'resource'])
        .doUpdateSet(({ ref }) =>
          Object.fromEntries(CHANGING_COLUMNS.map(column => [column, ref(`excluded.${column}`)]))
        )
        .whereRef('records.institution_id', '=', 'excluded.institution_id')
    )
);

function activityOf(change: Change): string | null {
  if (!isLive(change)) return null;
  return isForHome(change) ? FOR_HOME : (activityTime(change) ?? LASTING);
}

function rowOf(institution_id: string, change: Change): RecordRow {
  const { resource, record } = change;
  const audience = audienceOf(change);
  const forOthers = viewFor({ id: '', institution_id, role: 'manager' }, change);
  const lookups = {} as Record<LookupKey, string | null>;
  for (const key of LOOKUP_KEYS) lookups[key] = lookupValue(change, key);
  return {
    id: record.id,
    resource,
    institution_id,
    updated_at: record.updated_at,
    deleted: isLive(change) ? 0 : 1,
    status: 'status' in record ? record.status : null,
    viewer_id: audience?.user_id ?? null,
    for_managers: audience?.managers ? 1 : 0,
    activity: activityOf(change),
    has_companions: isLive(change) && companionsOf(change).length > 0 ? 1 : 0,
    others_body: forOthers && forOthers !== change ? JSON.stringify(forOthers.record) : null,
    body: JSON.stringify(record),
    ...lookups,
  };
}

/** Stores records as they are, with no rule applied, and returns them with their new stamps. */
export async function storeChanges(
  journal: Journal,
  changes: Iterable<Change>,
  now: Date
): Promise<Change[]> {
  const stored: Change[] = [];
  for (const { resource, record } of changes) {
    const change = changeOf(resource, { ...record, updated_at: journal.stamp(now) });
    journal.known.delete(recordKey(resource, record.id));
    const written = await upsertRow(journal.sql, rowOf(journal.institutionId, change));
    if (!written) throw new Error(`Another institution has ${resource}/${record.id}`);
    for (const photo_id of photoIdsIn(record)) {
      await recordPhotoUse(journal.sql, { photo_id, resource, record_id: record.id });
    }
    stored.push(change);
  }
  return stored;
}
