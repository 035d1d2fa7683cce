// Hands tasks to someone else.
import {
  isUnfinished,
  repeatsThroughChanges,
  usualAssigneeId,
  type Task,
  type User,
} from '@campus-safety/domain';
import { projectedEntry, storedEntry, type Entry } from './entries';
import { planEdit, reachedBy, type PlanChange, type Reach } from './plan-change';

export function reassignment(
  entries: readonly Entry[],
  assignee_id: string,
  reach: Reach
): PlanChange {
  const edits = reachedBy(entries, reach)
    .filter(
      ({ assigneeId, plan }) =>
        assigneeId !== assignee_id || (reach === 'onward' && usualAssigneeId(plan) !== assignee_id)
    )
    .map(entry => planEdit(entry, { assignee_id }, reach));
  return { edits, count: edits.length, warnings: [] };
}

/** A person's unfinished tasks, and of each other series the first repeat that will come to them. */
export function workLeftTo(person: User, tasks: readonly Task[]): Entry[] {
  return tasks.filter(isUnfinished).flatMap(task => {
    if (task.assignee_id === person.id) return [storedEntry(task)];
    if (task.usual_assignee_id !== person.id && !task.repeat_changes) return [];
    const next = repeatsThroughChanges(task).find(({ assignee_id }) => assignee_id === person.id);
    return next ? [projectedEntry(task, next)] : [];
  });
}
