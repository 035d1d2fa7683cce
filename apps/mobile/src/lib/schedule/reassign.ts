// Hands tasks to someone else.
import {
  isUnfinished,
  repeatDates,
  plannedDate,
  usualAssigneeId,
  type Task,
  type User,
} from '@campus-safety/domain';
import { isProjected, projectedEntry, storedEntry, type Entry } from './entries';
import type { Directory } from './filters';
import { reachedBy, taskEdit, warningOf, type PlanChange, type Reach } from './plan-change';

export function reassignment(
  entries: readonly Entry[],
  assignee_id: string,
  reach: Reach,
  users: Directory['users']
): PlanChange {
  const { targets, warnings } = reachedBy(entries, reach);
  const changing = targets.filter(
    ({ assigneeId, task }) =>
      assigneeId !== assignee_id || (reach === 'onward' && usualAssigneeId(task) !== assignee_id)
  );
  const takenAlong: string[] = [];
  const edits = changing.flatMap(entry => {
    const { task } = entry;
    const edit = taskEdit(task, { assignee_id, only_this_time: reach === 'once' });
    if (!isProjected(entry) || task.assignee_id === assignee_id) return [edit];
    // The unfinished task carries the plan but wasn't chosen, so it goes back to whoever had it.
    if (users.get(task.assignee_id)?.active) {
      return [edit, taskEdit(task, { assignee_id: task.assignee_id, only_this_time: true })];
    }
    takenAlong.push(task.due_date);
    return [edit];
  });
  return {
    edits,
    count: changing.length,
    warnings: [
      ...warnings,
      ...warningOf(
        takenAlong,
        'earlier task',
        counted => `This also reassigns ${counted} held by someone inactive.`
      ),
    ],
  };
}

/** A person's unfinished tasks, and the next repeat of each series that will come back to them. */
export function workLeftTo(person: User, tasks: readonly Task[]): Entry[] {
  return tasks.filter(isUnfinished).flatMap(task => {
    if (task.assignee_id === person.id) return [storedEntry(task)];
    if (task.usual_assignee_id !== person.id) return [];
    const next = repeatDates(plannedDate(task), task.repeat).next().value;
    return next ? [projectedEntry(task, next, 1)] : [];
  });
}
