// A manager's edits to a task: its fields, for this time only or from now on.
import { conflict, parseOrRefuse } from '../refusal';
import { changesAhead, nextDueDate, plannedDate, usualAssigneeId } from '../schedule';
import {
  PLAN_FIELDS,
  taskFields,
  taskShape,
  type PlanField,
  type Task,
  type TaskFields,
} from '../schemas/tasks';
import { checkAssignee, checkLink, readPlacedFields } from './common';
import type { Ledger, Steps } from './ledger';
import { replaces, withChangesAhead, withRepeatChanged } from './repeat-changes';
import { pastAssignees, UNTOUCHED } from './series';

export type Edits = Partial<Record<keyof TaskFields, unknown>>;

/** A write with a status may be a whole record sent back, where only what differs is an edit. */
export function editsIn(payload: Record<string, unknown>, task: Task): Edits {
  const keys = (Object.keys(taskShape) as (keyof TaskFields)[]).filter(
    key => key in payload && !('status' in payload && payload[key] === task[key])
  );
  return Object.fromEntries(keys.map(key => [key, payload[key]]));
}

function* readTaskFields(ledger: Ledger, sent: Edits, task?: Task): Steps<TaskFields> {
  const fields = yield* readPlacedFields(ledger, taskFields, task, sent);
  yield* checkAssignee(ledger, fields, task);
  yield* checkLink(ledger, 'templates', 'template_id', fields, task);
  return fields;
}

export function* newTask(ledger: Ledger): Steps<Task> {
  // A literal that opens with a spread and then grows takes Node 20 many times as long.
  return {
    series_id: ledger.write.record_id,
    ...ledger.stamp(),
    ...(yield* readTaskFields(ledger, ledger.write.payload)),
    ...UNTOUCHED,
    created_by: ledger.actor.id,
    sequence: 0,
    past_assignee_ids: [],
    skips: [],
    previous_inspection_id: null,
  };
}

export function* editedTask(
  ledger: Ledger,
  task: Task,
  edits: Edits,
  onlyThisTime: boolean
): Steps<Task> {
  const fields = yield* readTaskFields(ledger, edits, task);
  const untouched = PLAN_FIELDS.filter(field => !(field in edits));
  const changed = Object.entries(fields).filter(([key]) => !untouched.includes(key as PlanField));
  return withPlanEdited(task, Object.fromEntries(changed), onlyThisTime);
}

/** A task with checked edits, of which a date or an assignee is one only if it is named. */
export function withPlanEdited(
  task: Task,
  edits: Partial<TaskFields>,
  onlyThisTime: boolean
): Task {
  const fields = { ...task, ...edits };
  const remembered = (key: PlanField, usual: string): string | null =>
    fields.repeat === 'none' || fields[key] === usual || (key in edits && !onlyThisTime)
      ? null
      : usual;
  const made = PLAN_FIELDS.filter(field => field in edits).map(field => ({
    field,
    sequence: task.sequence,
    only_this_time: onlyThisTime,
  }));
  // With another step between them, the coming repeats are no longer the ones that were changed.
  const waiting = fields.repeat === task.repeat ? changesAhead(task) : [];
  const kept = waiting.filter(older => !made.some(change => replaces(change, older)));
  return {
    ...withChangesAhead(fields, kept),
    planned_date: remembered('due_date', plannedDate(task)),
    usual_assignee_id: remembered('assignee_id', usualAssigneeId(task)),
    past_assignee_ids: pastAssignees(task, fields.assignee_id),
  };
}

/**
 * Edits made to a task that was finished first, as they apply to the series' unfinished task.
 * A new date is stepped forward, so the plan is the same whichever write arrived first.
 */
export function carriedForward(
  edits: Edits,
  finished: Task,
  unfinished: Task,
  onlyThisTime: boolean
): Edits {
  if (onlyThisTime) {
    const { due_date, assignee_id, ...lasting } = edits;
    if (Object.keys(lasting).length === 0) throw finalRefusal(finished);
    return lasting;
  }
  if (!('due_date' in edits)) return edits;
  const fields = parseOrRefuse(taskFields, { ...unfinished, ...edits });
  const repeat = fields.repeat === 'none' ? finished.repeat : fields.repeat;
  let { due_date } = fields;
  for (let step = finished.sequence; step < unfinished.sequence && repeat !== 'none'; step++) {
    due_date = nextDueDate(due_date, repeat);
  }
  return { ...edits, due_date };
}

/** Changes the repeat at `sequence`, which the series may have reached or passed by now. */
export function* withChangeAt(
  ledger: Ledger,
  unfinished: Task,
  sequence: number,
  values: Partial<Record<PlanField, string>>,
  onlyThisTime: boolean
): Steps<Task> {
  if (sequence === unfinished.sequence) {
    return yield* editedTask(ledger, unfinished, values, onlyThisTime);
  }
  if (sequence < unfinished.sequence) {
    if (onlyThisTime) throw conflict(`That repeat of “${unfinished.title}” is already finished.`);
    const carried = carriedForward(values, { ...unfinished, sequence }, unfinished, false);
    return yield* editedTask(ledger, unfinished, carried, false);
  }
  if (unfinished.repeat === 'none') throw noRepeatsRefusal(unfinished);
  yield* checkAssignee(ledger, { assignee_id: values.assignee_id ?? null }, undefined);
  return withRepeatChanged(unfinished, sequence, values, onlyThisTime);
}

export const noRepeatsRefusal = (task: Task): Error =>
  conflict(`“${task.title}” has no more repeats.`);

export const finalRefusal = (task: Task): Error =>
  conflict(`“${task.title}” was already ${task.status}, and that is final.`);
