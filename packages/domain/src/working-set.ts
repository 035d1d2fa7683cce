// Which records a device holds, so that start-up and first sync don't grow with years of history.
import { firstOfMonth, laterOf, plusDays, plusMonths } from './calendar';
import { isLive, type Change, type LiveChange } from './resources';
import type { Query } from './rules/ledger';
import { isUnfinished } from './schedule';
import { isOpenIssue } from './standing';

/** This month and last, and a day more because activity times are in UTC. */
export const workingSetStart = (today: string): string =>
  plusDays(plusMonths(firstOfMonth(today), -1), -1);

/** The date or time from which a record ages, or null while it is always held. */
export function activityTime({ resource, record }: LiveChange): string | null {
  switch (resource) {
    case 'tasks': {
      const finishedAt = record.completed_at ?? record.cancelled_at;
      return finishedAt === null ? null : laterOf(finishedAt, record.due_date);
    }
    case 'inspections':
      return record.submitted_at;
    case 'issues':
      return record.status === 'closed' ? (record.history.at(-1)?.at ?? record.created_at) : null;
    case 'incidents':
      return record.closed_at;
    case 'notifications':
      return record.seen_at;
    case 'task_attempts':
    case 'container_events':
    case 'asset_checks':
    case 'comments':
      return record.at;
    default:
      return null;
  }
}

/** The records that are held with an unfinished one, however old they are. */
export function companionsOf({ resource, record }: LiveChange): Query[] {
  if (resource === 'issues' && record.status !== 'closed') {
    return [{ resource: 'comments', by: 'issue_id', value: record.id }];
  }
  if (resource !== 'tasks' || !isUnfinished(record)) return [];
  const attempts: Query = { resource: 'task_attempts', by: 'task_id', value: record.id };
  const id = record.previous_inspection_id;
  return id === null ? [attempts] : [attempts, { resource: 'inspections', id }];
}

/** Whether Home needs a record before it can show. These are pulled and loaded first. */
export function isForHome(change: Change): boolean {
  if (!isLive(change)) return false;
  const { resource, record } = change;
  switch (resource) {
    case 'users':
    case 'buildings':
    case 'rooms':
    case 'templates':
      return true;
    case 'tasks':
    case 'inspections':
    case 'notifications':
      return activityTime(change) === null;
    case 'issues':
      return isOpenIssue(record);
    default:
      return false;
  }
}
