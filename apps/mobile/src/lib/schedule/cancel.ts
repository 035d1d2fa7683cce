// Cancels tasks: the chosen dates, a range of dates, the rest of a series, or what it has missed.
import { isBehind, type Skip, type Task } from '@campus-safety/domain';
import { countOf } from '@/lib/format';
import { isProjected, type Entry } from './entries';
import { datesOf, firstOfEachSeries, taskEdit, warningOf, type PlanChange } from './plan-change';

export const CANCEL_KINDS = ['one', 'range', 'stop'] as const;

export interface Cancellation {
  kind: (typeof CANCEL_KINDS)[number];
  from: string;
  to: string;
  reason: string;
}

function begunWarning(cancelled: readonly Task[]): string[] {
  const begun = cancelled.filter(task => task.status === 'in_progress').length;
  return begun > 0
    ? [`This cancels ${countOf(begun, 'task')} in progress. Work that is submitted is still kept.`]
    : [];
}

const tasksOf = (entries: readonly Entry[]): Task[] => entries.map(({ task }) => task);

function skipChosen(entries: readonly Entry[], reason: string): PlanChange {
  const stored = entries.filter(entry => !isProjected(entry));
  const projected = entries.filter(isProjected);
  const chosenIds = new Set(stored.map(({ key }) => key));
  // A task that was moved onto the date of its own repeat goes with that date.
  const alongside = projected.filter(
    ({ task, date }) => task.due_date === date && !chosenIds.has(task.id)
  );
  return {
    edits: [
      ...projected.map(({ task, date }) =>
        taskEdit(task, { skip: { from: date, to: date, reason } })
      ),
      ...stored.map(({ task }) => taskEdit(task, { status: 'cancelled', cancel_reason: reason })),
    ],
    count: entries.length,
    warnings: [
      ...warningOf(
        datesOf(alongside),
        'task',
        counted => `This also cancels ${counted} moved to the same day.`
      ),
      ...begunWarning(tasksOf(stored)),
    ],
  };
}

function skipRange(entries: readonly Entry[], { from, to, reason }: Cancellation): PlanChange {
  const skip = { from, to, reason };
  const isInRange = (date: string): boolean => from <= date && date <= to;
  const reached = tasksOf(firstOfEachSeries(entries)).filter(
    task => task.repeat !== 'none' || isInRange(task.due_date)
  );
  return {
    edits: reached.map(task => taskEdit(task, { skip })),
    count: reached.length,
    warnings: [
      ...warningOf(
        datesOf(entries).filter(date => !isInRange(date)),
        'selected task',
        counted => `Outside these dates, and still due: ${counted}.`
      ),
      ...begunWarning(reached.filter(task => isInRange(task.due_date))),
    ],
  };
}

function stopRepeating(entries: readonly Entry[], cancel_reason: string): PlanChange {
  const firsts = firstOfEachSeries(entries);
  const fields = { status: 'cancelled', stop_repeating: true, cancel_reason };
  return {
    edits: firsts.map(({ task }) => taskEdit(task, fields)),
    count: firsts.length,
    warnings: [
      ...warningOf(
        firsts.filter(isProjected).map(({ task }) => task.due_date),
        'earlier task',
        counted => `A series stops at once, so this also cancels ${counted} and every repeat after.`
      ),
      ...begunWarning(tasksOf(firsts)),
    ],
  };
}

export function cancellation(entries: readonly Entry[], choice: Cancellation): PlanChange {
  if (choice.kind === 'range') return skipRange(entries, choice);
  return (choice.kind === 'stop' ? stopRepeating : skipChosen)(entries, choice.reason);
}

export const withdrawal = (task: Task, { from, to }: Skip): PlanChange => ({
  edits: [taskEdit(task, { withdraw_skip: { from, to } })],
  count: 1,
  warnings: [],
});

/** Only chosen tasks are caught up: a projected repeat doesn't stand for the task before it. */
export const behindAmong = (entries: readonly Entry[], today: string): Task[] =>
  tasksOf(entries.filter(entry => !isProjected(entry))).filter(task => isBehind(task, today));

export const catchingUp = (behind: readonly Task[]): PlanChange => ({
  edits: behind.map(task => taskEdit(task, { catch_up: true })),
  count: behind.length,
  warnings: begunWarning(behind),
});
