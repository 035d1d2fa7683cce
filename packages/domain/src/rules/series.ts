// How a series moves on: finishing a task makes the next, and skipped dates go on record.
import { earlierOf, plusDays, plusMonths } from '../calendar';
import { LIMITS } from '../limits';
import { conflict, invalid } from '../refusal';
import { changesAhead, comingRepeats, isBehind, plannedDate, skipCovering } from '../schedule';
import type { Skip, Task } from '../schemas/tasks';
import { derivedId, type Ledger, type Steps } from './ledger';
import { withChangesAhead } from './repeat-changes';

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
  const [repeat] = comingRepeats(finished);
  if (!repeat) return;
  let id = nextTaskId(finished.id);
  // A client could have used this id for a task of its own, which must not be overwritten.
  while (yield* ledger.get('tasks', id)) id = derivedId(`taken/${id}`);

  const changes = changesAhead(finished).filter(({ sequence }) => sequence > repeat.sequence);
  // A moved repeat can fall before the ones ahead of it, so a skip is kept while any may need it.
  const earliest = changes
    .flatMap(({ field, value }) => (field === 'due_date' ? [value] : []))
    .reduce(earlierOf, earlierOf(plannedDate(repeat), repeat.due_date));
  const next: Task = {
    ...withChangesAhead(finished, changes),
    ...UNTOUCHED,
    ...repeat,
    id,
    past_assignee_ids: pastAssignees(finished, repeat.assignee_id),
    skips: finished.skips.filter(skip => skip.to >= earliest),
    previous_inspection_id: finished.inspection_id ?? finished.previous_inspection_id,
  };
  yield* storeOrSkip(ledger, next, skipCovering(next.skips, next.due_date));
}

function* storeOrSkip(ledger: Ledger, task: Task, skip: Skip | undefined): Steps<void> {
  if (skip) yield* finishAndRepeat(ledger, asCancelled(ledger, task, skip.reason, skip.user_id));
  else ledger.put('tasks', task);
}

type DateRange = Pick<Skip, 'from' | 'to'>;

const skipsBeside = (task: Task, range: DateRange): Skip[] =>
  task.skips.filter(({ from, to }) => from !== range.from || to !== range.to);

export function withoutSkip(task: Task, range: DateRange): Task {
  const skips = skipsBeside(task, range);
  if (skips.length === task.skips.length && range.to < plannedDate(task)) {
    throw conflict(`“${task.title}” has already skipped these dates, and that is final.`);
  }
  return { ...task, skips };
}

export function* skipDates(ledger: Ledger, task: Task, skip: Skip): Steps<void> {
  const others = skipsBeside(task, skip);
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
