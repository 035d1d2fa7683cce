// Writes to tasks: scheduling, changes of plan, marking done, cancelling, and failed attempts.
import type * as z from 'zod';

import { mayWork } from '../access';
import { conflict, forbidden, invalid, parseOrRefuse } from '../refusal';
import { isUnfinished } from '../schedule';
import { taskActions, taskAttemptFields, type Task } from '../schemas/tasks';
import { appendOnly, requireManager, type Rules } from './common';
import type { Ledger, Steps } from './ledger';
import {
  asCancelled,
  catchUp,
  finishAndRepeat,
  skipDates,
  unfinishedTaskOf,
  withoutSkip,
} from './series';
import {
  carriedForward,
  editedTask,
  editsIn,
  finalRefusal,
  newTask,
  noRepeatsRefusal,
  withChangeAt,
  type Edits,
} from './task-plan';

type Actions = z.output<typeof taskActions>;

const CATCH_UP_REASON = 'Skipped to catch up';

const NO_ACTIONS = taskActions.parse({});

/** Most writes ask for none, and one form can make a thousand writes. */
const actionsIn = (payload: Record<string, unknown>): Actions =>
  Object.keys(payload).some(key => key in taskActions.shape)
    ? parseOrRefuse(taskActions, payload)
    : NO_ACTIONS;

export function requireWorker(ledger: Ledger, task: Task): void {
  if (!mayWork(ledger.actor, task)) throw forbidden('This task is assigned to someone else.');
}

export function* completeTask(
  ledger: Ledger,
  task: Task,
  completedAt: string,
  inspectionId: string | null
): Steps<void> {
  yield* finishAndRepeat(ledger, {
    ...task,
    status: 'done',
    completed_at: completedAt,
    completed_by: ledger.actor.id,
    inspection_id: inspectionId,
  });
}

/** `written` is the task that the write names, from which a repeat's position is counted. */
function* replanned(ledger: Ledger, task: Task, written: Task, actions: Actions): Steps<Task> {
  const planned = actions.withdraw_skip ? withoutSkip(task, actions.withdraw_skip) : task;
  if (!actions.change_repeat) return planned;
  const { ahead, ...values } = actions.change_repeat;
  const sequence = written.sequence + ahead;
  return yield* withChangeAt(ledger, planned, sequence, values, actions.only_this_time);
}

function* act(ledger: Ledger, edited: Task, actions: Actions, written: Task = edited): Steps<void> {
  const task = yield* replanned(ledger, edited, written, actions);
  const reason = actions.cancel_reason ?? null;
  if (actions.stop_repeating) return ledger.put('tasks', asCancelled(ledger, task, reason));
  if (actions.skip) {
    return yield* skipDates(ledger, task, { ...actions.skip, user_id: ledger.actor.id });
  }
  if (actions.catch_up) return yield* catchUp(ledger, task, reason ?? CATCH_UP_REASON);

  switch (actions.status) {
    case 'cancelled':
      return yield* finishAndRepeat(ledger, asCancelled(ledger, task, reason));
    case 'done':
      if (task.type === 'inspection') throw conflict('Submit the inspection to finish this task.');
      return yield* completeTask(ledger, task, ledger.timeOfWork(actions.completed_at), null);
    case 'in_progress':
      return ledger.put('tasks', { ...task, status: 'in_progress' });
    default:
      return ledger.put('tasks', task);
  }
}

/** A finished task never changes, but a change meant for its series lands on the unfinished one. */
function* actOnSeries(ledger: Ledger, finished: Task, edits: Edits, actions: Actions): Steps<void> {
  const { status, ...seriesActions } = actions;
  const hasEdits = Object.keys(edits).length > 0;
  const isForSeries = actions.stop_repeating || actions.catch_up || actions.skip !== undefined;
  if (status && status !== finished.status && !isForSeries) throw finalRefusal(finished);
  ledger.put('tasks', finished);

  const unfinished = yield* unfinishedTaskOf(ledger, finished.series_id);
  if (!unfinished) {
    if (hasEdits) throw finalRefusal(finished);
    if (actions.change_repeat || actions.withdraw_skip) throw noRepeatsRefusal(finished);
    return;
  }
  const carried = hasEdits
    ? carriedForward(edits, finished, unfinished, actions.only_this_time)
    : edits;
  yield* act(
    ledger,
    yield* editedTask(ledger, unfinished, carried, false),
    seriesActions,
    finished
  );
}

export const taskRules: Rules<'tasks'> = {
  *upsert(ledger, existing) {
    if (!existing) requireManager(ledger, 'schedule tasks');
    const actions = actionsIn(ledger.write.payload);
    if (!existing) return yield* act(ledger, yield* newTask(ledger), actions);

    const edits = editsIn(ledger.write.payload, existing);
    const { status, stop_repeating, skip, catch_up, only_this_time } = actions;
    if (status === 'cancelled' || stop_repeating || skip || catch_up) {
      requireManager(ledger, 'cancel tasks');
    }
    if (Object.keys(edits).length > 0 || actions.change_repeat || actions.withdraw_skip) {
      requireManager(ledger, 'change tasks');
    }
    requireWorker(ledger, existing);

    if (!isUnfinished(existing)) return yield* actOnSeries(ledger, existing, edits, actions);
    yield* act(ledger, yield* editedTask(ledger, existing, edits, only_this_time), actions);
  },
};

export const taskAttemptRules = appendOnly(
  'task_attempts',
  taskAttemptFields,
  function* (ledger, attempt) {
    const task = yield* ledger.get('tasks', attempt.task_id);
    if (!task) throw invalid('task_id', 'This task is no longer on the schedule.');
    requireWorker(ledger, task);
    ledger.put('task_attempts', { ...ledger.stamp(), ...attempt, series_id: task.series_id });
  }
);
