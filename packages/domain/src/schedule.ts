// When tasks are due: overdue, late, and the dates on which a series repeats.
import { dateIn, plusDays, plusMonths } from './calendar';
import type { PlanField, Repeat, RepeatChange, Skip, Task } from './schemas/tasks';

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

/** When one task of a series is due and whose it is, whether or not it has been made yet. */
export type Plan = Pick<Task, PlanField | 'sequence' | 'planned_date' | 'usual_assignee_id'>;

export const plannedDate = (plan: Plan): string => plan.planned_date ?? plan.due_date;

export const usualAssigneeId = (plan: Plan): string => plan.usual_assignee_id ?? plan.assignee_id;

export const changesAhead = (task: Task): RepeatChange[] => task.repeat_changes ?? [];

/** The repeats after a task, skipped ones included, with the changes that wait for them. */
export function* comingRepeats(task: Task): Generator<Plan, void, void> {
  if (task.repeat === 'none') return;
  const usual = { due_date: plannedDate(task), assignee_id: usualAssigneeId(task) };
  for (let sequence = task.sequence + 1; ; sequence++) {
    usual.due_date = nextDueDate(usual.due_date, task.repeat);
    const once: Partial<typeof usual> = {};
    for (const change of changesAhead(task)) {
      if (change.sequence !== sequence) continue;
      (change.only_this_time ? once : usual)[change.field] = change.value;
    }
    const { due_date, assignee_id } = { ...usual, ...once };
    yield {
      sequence,
      due_date,
      assignee_id,
      planned_date: due_date === usual.due_date ? null : usual.due_date,
      usual_assignee_id: assignee_id === usual.assignee_id ? null : usual.assignee_id,
    };
  }
}

/** The coming repeats up to the first that lies past every waiting change. */
export function repeatsThroughChanges(task: Task): Plan[] {
  const last = 1 + Math.max(task.sequence, ...changesAhead(task).map(({ sequence }) => sequence));
  const repeats: Plan[] = [];
  for (const repeat of comingRepeats(task)) {
    repeats.push(repeat);
    if (repeat.sequence === last) break;
  }
  return repeats;
}

export const skipCovering = (skips: readonly Skip[], date: string): Skip | undefined =>
  skips.find(skip => skip.from <= date && date <= skip.to);

/** The dates on which an unfinished task's series will be due after it, less those it skips. */
export function* comingDates(task: Task): Generator<string, void, void> {
  for (const { due_date } of comingRepeats(task)) {
    if (!skipCovering(task.skips, due_date)) yield due_date;
  }
}

/** Whether "Catch up" has a date to skip. */
export const isBehind = (task: Task, today: string): boolean =>
  task.repeat !== 'none' &&
  isUnfinished(task) &&
  (task.due_date < today || (comingDates(task).next().value ?? today) < today);
