// What Overview counts. A figure is the length of one of these lists, and opens that same list.
import {
  completionThisMonth,
  isOpenIssue,
  isOverdue,
  plusDays,
  SEVERITIES,
  startOfDay,
  type Incident,
  type Issue,
  type MonthCompletion,
  type Severity,
  type Task,
} from '@campus-safety/domain';
import { expiringAmong, type Expiring } from '@/lib/expiring';
import { newestFirst, sortedBy } from '@/lib/natural-order';
import type { Tables } from '@/services/sync/table';

/** Today is one of them. */
export const RECENT_DAYS = 30;

export interface Figures {
  openIssues: Record<Severity, Issue[]>;
  recentIncidents: Incident[];
  completion: MonthCompletion;
  /** By assignee, the most overdue tasks first. */
  overdue: Map<string, Task[]>;
  expiring: Expiring;
}

export type CountedTables = Pick<
  Tables,
  'issues' | 'incidents' | 'tasks' | 'inspections' | 'containers'
>;

function overdueByPerson(tasks: readonly Task[], today: string): Figures['overdue'] {
  const groups = new Map<string, Task[]>();
  for (const task of sortedBy(
    tasks.filter(each => isOverdue(each, today)),
    each => each.due_date
  )) {
    if (!groups.get(task.assignee_id)?.push(task)) groups.set(task.assignee_id, [task]);
  }
  return new Map([...groups].sort(([, a], [, b]) => b.length - a.length));
}

export function figuresOf(tables: CountedTables, today: string, timeZone: string): Figures {
  const open = newestFirst(tables.issues.all().filter(isOpenIssue), issue => issue.created_at);
  const since = startOfDay(plusDays(today, 1 - RECENT_DAYS), timeZone);
  return {
    openIssues: Object.fromEntries(
      SEVERITIES.map(severity => [severity, open.filter(issue => issue.severity === severity)])
    ) as Figures['openIssues'],
    recentIncidents: newestFirst(
      tables.incidents.all().filter(incident => incident.occurred_at >= since),
      incident => incident.occurred_at
    ),
    completion: completionThisMonth(tables.tasks.all(), tables.inspections.all(), today, timeZone),
    overdue: overdueByPerson(tables.tasks.all(), today),
    expiring: expiringAmong(tables.containers.all(), today),
  };
}
