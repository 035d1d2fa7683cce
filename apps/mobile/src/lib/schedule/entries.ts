// What the Schedule lists: stored tasks, and the repeats projected from them.
import {
  isUnfinished,
  plannedDate,
  plusDays,
  repeatDates,
  skipCovering,
  toLocalNoon,
  usualAssigneeId,
  workingSetStart,
  type Skip,
  type Task,
  type TaskStatus,
} from '@campus-safety/domain';

export interface Entry {
  key: string;
  /** The task itself, or the unfinished one that a repeat is projected from. */
  task: Task;
  date: string;
  assigneeId: string;
  status: TaskStatus;
  /** 0 for a stored task, 1 for the repeat after it, and so on. */
  stepsAhead: number;
  /** The planned skip that covers a projected date. */
  skip?: Skip;
}

export const isProjected = (entry: Entry): boolean => entry.stepsAhead > 0;

export const storedEntry = (task: Task): Entry => ({
  key: task.id,
  task,
  date: task.due_date,
  assigneeId: task.assignee_id,
  status: task.status,
  stepsAhead: 0,
});

export function projectedEntry(task: Task, date: string, stepsAhead: number): Entry {
  const skip = skipCovering(task.skips, date);
  return {
    key: `${task.series_id}/${date}`,
    task,
    date,
    assigneeId: usualAssigneeId(task),
    status: skip ? 'cancelled' : 'open',
    stepsAhead,
    skip,
  };
}

/** Monday to Sunday. */
export function weekOf(date: string): string[] {
  const sinceMonday = (toLocalNoon(date).getDay() + 6) % 7;
  return Array.from({ length: 7 }, (_, day) => plusDays(date, day - sinceMonday));
}

/** The dates of a task's later repeats up to `last`, skipped ones included. */
export function repeatsUntil(task: Task, last: string): string[] {
  const dates: string[] = [];
  for (const date of repeatDates(plannedDate(task), task.repeat)) {
    if (date > last) break;
    dates.push(date);
  }
  return dates;
}

/** How many dates of a series, this task's among them, have gone by undone. */
export const datesBehind = (task: Task, today: string): number =>
  Number(task.due_date < today) +
  repeatsUntil(task, plusDays(today, -1)).filter(date => !skipCovering(task.skips, date)).length;

/** The week's tasks and repeats, and every unfinished task outside it. No repeat lies in the past. */
export function entriesAround(
  tasks: readonly Task[],
  week: readonly string[],
  today: string
): Entry[] {
  const [first = today] = week;
  const last = week.at(-1) ?? today;
  // A campus's series share a few start dates, and stepping a date is slow on a phone.
  const stepped = new Map<string, string[]>();
  const entries: Entry[] = [];
  for (const task of tasks) {
    const unfinished = isUnfinished(task);
    if (unfinished || (first <= task.due_date && task.due_date <= last)) {
      entries.push(storedEntry(task));
    }
    if (!unfinished || task.repeat === 'none') continue;
    const plan = task.repeat + plannedDate(task);
    const dates = stepped.get(plan) ?? repeatsUntil(task, last);
    stepped.set(plan, dates);
    // A series repeats at most once in a week.
    const date = dates.at(-1);
    if (date && date >= first && date >= today) {
      entries.push(projectedEntry(task, date, dates.length));
    }
  }
  return entries;
}

/** Whether tasks that were finished around this date may be missing from the device. */
export const isOlderThanDevice = (date: string, today: string): boolean =>
  date < workingSetStart(today);
