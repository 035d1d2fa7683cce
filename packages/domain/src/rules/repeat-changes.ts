// Changes to repeats that aren't tasks yet. The unfinished task carries them until each is reached.
import { LIMITS } from '../limits';
import { invalid } from '../refusal';
import { changesAhead, comingRepeats, plannedDate, usualAssigneeId } from '../schedule';
import { PLAN_FIELDS, type PlanField, type RepeatChange, type Task } from '../schemas/tasks';

export function withChangesAhead(task: Task, changes: RepeatChange[]): Task {
  const { repeat_changes, ...rest } = task;
  return changes.length > 0 ? { ...rest, repeat_changes: changes } : rest;
}

/** "From now on" also replaces what was planned from a later repeat on, but no one-time change. */
export const replaces = (change: Omit<RepeatChange, 'value'>, older: RepeatChange): boolean =>
  change.field === older.field &&
  (change.only_this_time || older.only_this_time
    ? change.sequence === older.sequence && older.only_this_time
    : change.sequence <= older.sequence);

function usualValue(task: Task, sequence: number, field: PlanField): string | undefined {
  for (const repeat of comingRepeats(task)) {
    if (repeat.sequence < sequence) continue;
    return field === 'due_date' ? plannedDate(repeat) : usualAssigneeId(repeat);
  }
  return undefined;
}

/** Setting a repeat back to its usual date or person takes the change off the list. */
export function withRepeatChanged(
  task: Task,
  sequence: number,
  values: Partial<Record<PlanField, string>>,
  only_this_time: boolean
): Task {
  let changes = changesAhead(task);
  for (const field of PLAN_FIELDS) {
    const value = values[field];
    if (value === undefined) continue;
    const change = { sequence, field, value, only_this_time };
    changes = changes.filter(older => !replaces(change, older));
    if (value !== usualValue(withChangesAhead(task, changes), sequence, field))
      changes.push(change);
  }
  if (changes.length > LIMITS.repeatChanges) {
    const message = `A series holds at most ${LIMITS.repeatChanges} changes to its coming repeats.`;
    throw invalid('change_repeat', message);
  }
  return withChangesAhead(task, changes);
}
