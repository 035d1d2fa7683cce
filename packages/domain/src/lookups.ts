// The values by which records can be found. The server indexes them.
import type { Change } from './resources';
import { isLive } from './resources';
import { isUnfinished } from './schedule';

export const LOOKUP_KEYS = [
  'building_id',
  'room_id',
  'template_id',
  'task_id',
  'series_id',
  'open_series_id',
  'inspection_id',
  'issue_id',
  'container_id',
  'asset_id',
] as const;

export type LookupKey = (typeof LOOKUP_KEYS)[number];

/** `open_series_id` is the series id of an unfinished task; every other key is a field. */
export function lookupValue(change: Change, key: LookupKey): string | null {
  if (key !== 'open_series_id') {
    return (change.record as Partial<Record<LookupKey, string | null>>)[key] ?? null;
  }
  const isOpen = isLive(change) && change.resource === 'tasks';
  return isOpen && isUnfinished(change.record) ? change.record.series_id : null;
}
