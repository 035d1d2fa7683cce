// What the Schedule lists: stored tasks, and the repeats projected from them.
import {
  changesAhead,
  comingRepeats,
  isUnfinished,
  plannedDate,
  plusDays,
  skipCovering,
  toLocalNoon,
  usualAssigneeId,
  workingSetStart,
  type Plan,
  type Skip,
  type Task,
  type TaskStatus,
} from '@campus-safety/domain';

export interface Entry {
  key: string;
  /** The task itself, or the unfinished one that a repeat is projected from. */
  task: Task;
  /** This entry's own date and person, and the usual ones where they differ. */
  plan: Plan;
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
  plan: task,
  date: task.due_date,
  assigneeId: task.assignee_id,
  status: task.status,
  stepsAhead: 0,
});

export function projectedEntry(task: Task, plan: Plan): Entry {
  const skip = skipCovering(task.skips, plan.due_date);
  return {
    key: `${task.series_id}/${plan.sequence}`,
    task,
    plan,
    date: plan.due_date,
    assigneeId: plan.assignee_id,
    status: skip ? 'cancelled' : 'open',
    stepsAhead: plan.sequence - task.sequence,
    skip,
  };
}

/** Monday to Sunday. */
export function weekOf(date: string): string[] {
  const sinceMonday = (toLocalNoon(date).getDay() + 6) % 7;
  return Array.from({ length: 7 }, (_, day) => plusDays(date, day - sinceMonday));
}

/** Today in this week, and Monday in any other. */
export function openingDay(dayInWeek: string, today: string): string {
  const week = weekOf(dayInWeek);
  return week.includes(today) ? today : (week[0] ?? dayInWeek);
}

/** A task's later repeats that are due up to `last`, skipped ones included. */
function repeatsUntil(task: Task, last: string): Plan[] {
  const repeats: Plan[] = [];
  for (const repeat of comingRepeats(task)) {
    if (repeat.due_date <= last) repeats.push(repeat);
    else if (changesAhead(task).every(({ sequence }) => sequence < repeat.sequence)) break;
  }
  return repeats;
}

/** How many dates of a series, this task's among them, have gone by undone. */
export const datesBehind = (task: Task, today: string): number =>
  Number(task.due_date < today) +
  repeatsUntil(task, plusDays(today, -1)).filter(
    ({ due_date }) => !skipCovering(task.skips, due_date)
  ).length;

/** The week's tasks and repeats, and every unfinished task outside it. No repeat lies in the past. */
export function entriesAround(
  tasks: readonly Task[],
  week: readonly string[],
  today: string
): Entry[] {
  const [first = today] = week;
  const last = week.at(-1) ?? today;
  // A campus's series share a few start dates, and stepping a date is slow on a phone.
  const stepped = new Map<string, Entry[]>();
  const project = (task: Task): Entry[] =>
    repeatsUntil(task, last)
      .filter(({ due_date }) => due_date >= first && due_date >= today)
      .map(plan => projectedEntry(task, plan));
  const entries: Entry[] = [];
  for (const task of tasks) {
    const unfinished = isUnfinished(task);
    if (unfinished || (first <= task.due_date && task.due_date <= last)) {
      entries.push(storedEntry(task));
    }
    if (!unfinished || task.repeat === 'none') continue;
    if (task.repeat_changes) {
      entries.push(...project(task));
      continue;
    }
    const start = task.repeat + plannedDate(task);
    const alike = stepped.get(start) ?? project(task);
    stepped.set(start, alike);
    for (const { plan, stepsAhead } of alike) {
      const own = { sequence: task.sequence + stepsAhead, assignee_id: usualAssigneeId(task) };
      entries.push(projectedEntry(task, { ...plan, ...own }));
    }
  }
  return entries;
}

/** Whether tasks that were finished around this date may be missing from the device. */
export const isOlderThanDevice = (date: string, today: string): boolean =>
  date < workingSetStart(today);
