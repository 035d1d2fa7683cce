// When tasks are due: overdue, late, and the dates on which a series repeats.
import { dateIn, plusDays, plusMonths } from './calendar';
import type { Repeat, Skip, Task } from './schemas/tasks';

export const isUnfinished = (task: Pick<Task, 'status'>): boolean =>
  task.status === 'open' || task.status === 'in_progress';

export const isOverdue = (task: Task, today: string): boolean =>
  isUnfinished(task) && task.due_date < today;

export const wasDoneLate = (task: Task, timeZone: string): boolean =>
  task.completed_at !== null && dateIn(task.completed_at, timeZone) > task.due_date;

export function nextDueDate(date: string, repeat: Exclude<Repeat, 'none'>): string {
  return repeat === 'weekly' ? plusDays(date, 7) : plusMonths(date, repeat === 'monthly' ? 1 : 12);
}

/** The dates after `date`. Each is one step from the last, so 01-31 gives 02-28 and then 03-28. */
export function* repeatDates(date: string, repeat: Repeat): Generator<string, void, void> {
  if (repeat === 'none') return;
  for (let next = nextDueDate(date, repeat); ; next = nextDueDate(next, repeat)) yield next;
}

export const plannedDate = (task: Task): string => task.planned_date ?? task.due_date;

export const usualAssigneeId = (task: Task): string => task.usual_assignee_id ?? task.assignee_id;

export const skipCovering = (skips: readonly Skip[], date: string): Skip | undefined =>
  skips.find(skip => skip.from <= date && date <= skip.to);

/** The dates on which an unfinished task's series will be due after it, less those it skips. */
export function* comingDates(task: Task): Generator<string, void, void> {
  for (const date of repeatDates(plannedDate(task), task.repeat)) {
    if (!skipCovering(task.skips, date)) yield date;
  }
}

/** Whether "Catch up" has a date to skip. */
export const isBehind = (task: Task, today: string): boolean =>
  task.repeat !== 'none' &&
  isUnfinished(task) &&
  (task.due_date < today || (comingDates(task).next().value ?? today) < today);
