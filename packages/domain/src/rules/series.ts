// How a series moves on: finishing a task makes the next, and skipped dates go on record.
import { earlierOf, plusDays, plusMonths } from '../calendar';
import { LIMITS } from '../limits';
import { conflict, invalid } from '../refusal';
import { isBehind, nextDueDate, plannedDate, skipCovering, usualAssigneeId } from '../schedule';
import type { Skip, Task } from '../schemas/tasks';
import { derivedId, type Ledger, type Steps } from './ledger';

/** What a task starts without, whether it is the first of its series or a later one. */
export const UNTOUCHED = {
  status: 'open',
  planned_date: null,
  usual_assignee_id: null,
  completed_at: null,
  completed_by: null,
  cancelled_at: null,
  cancelled_by: null,
  cancel_reason: null,
  inspection_id: null,
} as const satisfies Partial<Task>;

export const nextTaskId = (taskId: string): string => derivedId(`next/${taskId}`);

/** Everyone but the assignee who has held the task, so that their offline work is still taken. */
export const pastAssignees = (task: Task, assigneeId: string): string[] =>
  [...new Set([...task.past_assignee_ids, task.assignee_id])].filter(id => id !== assigneeId);

export function* unfinishedTaskOf(ledger: Ledger, seriesId: string): Steps<Task | undefined> {
  const [task] = yield* ledger.find('tasks', 'open_series_id', seriesId, 1);
  return task;
}

export const asCancelled = (
  ledger: Ledger,
  task: Task,
  reason: string | null,
  userId: string = ledger.actor.id
): Task => ({
  ...task,
  status: 'cancelled',
  cancelled_at: ledger.at,
  cancelled_by: userId,
  cancel_reason: reason,
});

/** Stores a finished task, then each skipped date after it, then the series' next open task. */
export function* finishAndRepeat(ledger: Ledger, finished: Task): Steps<void> {
  ledger.put('tasks', finished);
  if (finished.repeat === 'none') return;
  let id = nextTaskId(finished.id);
  // A client could have used this id for a task of its own, which must not be overwritten.
  while (yield* ledger.get('tasks', id)) id = derivedId(`taken/${id}`);

  const due_date = nextDueDate(plannedDate(finished), finished.repeat);
  const assignee_id = usualAssigneeId(finished);
  const next: Task = {
    ...finished,
    ...UNTOUCHED,
    id,
    due_date,
    assignee_id,
    sequence: finished.sequence + 1,
    past_assignee_ids: pastAssignees(finished, assignee_id),
    skips: finished.skips.filter(skip => skip.to >= due_date),
    previous_inspection_id: finished.inspection_id ?? finished.previous_inspection_id,
  };
  yield* storeOrSkip(ledger, next, skipCovering(next.skips, due_date));
}

function* storeOrSkip(ledger: Ledger, task: Task, skip: Skip | undefined): Steps<void> {
  if (skip) yield* finishAndRepeat(ledger, asCancelled(ledger, task, skip.reason, skip.user_id));
  else ledger.put('tasks', task);
}

export function* skipDates(ledger: Ledger, task: Task, skip: Skip): Steps<void> {
  const others = task.skips.filter(({ from, to }) => from !== skip.from || to !== skip.to);
  if (others.length >= LIMITS.skipRanges) {
    throw invalid('skip', `A series holds at most ${LIMITS.skipRanges} ranges to skip.`);
  }
  const planned = { ...task, skips: [...others, skip] };
  yield* storeOrSkip(ledger, planned, skipCovering([skip], task.due_date));
}

export function* catchUp(ledger: Ledger, task: Task, reason: string): Steps<void> {
  const { today } = ledger;
  if (!isBehind(task, today)) return ledger.put('tasks', task);
  const from = earlierOf(plannedDate(task), task.due_date);
  if (from < plusMonths(today, -12 * LIMITS.catchUpYears)) {
    throw conflict(`This is over ${LIMITS.catchUpYears} years behind. Move it to a new date.`);
  }
  const to = plusDays(today, -1);
  yield* skipDates(ledger, task, { from, to, reason, user_id: ledger.actor.id });
}
