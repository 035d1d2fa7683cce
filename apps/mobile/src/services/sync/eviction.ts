// Which cached records Home needs at once, and which have aged out of the working set.
import {
  activityTime,
  companionsOf,
  isForHome,
  isLive,
  isUnfinished,
  LOOKUP_KEYS,
  lookupValue,
  mayWork,
  recordKey,
  type Actor,
  type Change,
} from '@campus-safety/domain';

export const keyOf = ({ resource, record }: Change): string => recordKey(resource, record.id);

/** Home's route also counts the tasks that were finished or attempted since `recently`. */
export function belongsAtHome(change: Change, recently: string): boolean {
  if (isForHome(change)) return true;
  if (!isLive(change)) return false;
  const { resource, record } = change;
  if (resource === 'tasks') return (record.completed_at ?? '') >= recently;
  return resource === 'task_attempts' && record.at >= recently;
}

/** Most of the home shelf on a large campus, and no part of a technician's route. */
export const isOthersWork = (change: Change, user: Pick<Actor, 'id' | 'role'>): boolean =>
  isLive(change) &&
  change.resource === 'tasks' &&
  isUnfinished(change.record) &&
  !mayWork(user, change.record);

/** Tombstones stay, so that no older copy can bring a deleted record back. */
export function agedOut(changes: readonly Change[], workingSetStart: string): Change[] {
  const live = changes.filter(isLive);
  const companions = new Set(
    live.flatMap(companionsOf).map(query => {
      if ('by' in query) return `${query.resource}/${query.by}/${query.value}`;
      return 'id' in query ? recordKey(query.resource, query.id) : query.resource;
    })
  );
  const isCompanion = (change: Change): boolean =>
    companions.has(keyOf(change)) ||
    LOOKUP_KEYS.some(by => companions.has(`${change.resource}/${by}/${lookupValue(change, by)}`));
  return live.filter(
    change => (activityTime(change) ?? workingSetStart) < workingSetStart && !isCompanion(change)
  );
}
