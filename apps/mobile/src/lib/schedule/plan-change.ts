// What every change of plan works out before it is saved: the writes, and what to tell the manager.
import { plannedDate, type Task } from '@campus-safety/domain';
import { countOf, formatDate } from '@/lib/format';
import type { Labels } from '@/lib/labels';
import { sortedBy } from '@/lib/natural-order';
import type { Edit } from '@/services/sync/enqueue';
import { isProjected, repeatsUntil, type Entry } from './entries';

export const REACHES = ['once', 'onward'] as const;
export type Reach = (typeof REACHES)[number];

export const REACH_LABELS = {
  once: { label: 'This time only' },
  onward: { label: 'From now on' },
} as const satisfies Labels<Reach>;

export interface PlanChange {
  edits: Edit[];
  /** How many of the chosen tasks change. */
  count: number;
  /** Each way in which the result differs from what was chosen. */
  warnings: string[];
}

export const taskEdit = (task: Task, fields: object): Edit => ({
  resource: 'tasks',
  id: task.id,
  fields,
});

/** The nearest chosen entry of each series. */
export function firstOfEachSeries(entries: readonly Entry[]): Entry[] {
  const firsts = new Map<string, Entry>();
  for (const entry of entries) {
    const known = firsts.get(entry.task.id);
    if (!known || entry.stepsAhead < known.stepsAhead) firsts.set(entry.task.id, entry);
  }
  return [...firsts.values()];
}

/** The first and last of some dates. */
export function dateRange(dates: readonly string[]): [from: string, to: string] {
  const sorted = sortedBy(dates, date => date);
  return [sorted[0] ?? '', sorted.at(-1) ?? ''];
}

/** "Jan 6, 2027", or "Jan 6, 2027 to Jan 8, 2027". */
export function datesInWords(dates: readonly string[]): string {
  const [from, to] = dateRange(dates);
  return from === to ? formatDate(from) : `${formatDate(from)} to ${formatDate(to)}`;
}

/** One warning about some dates, or none if there are none. */
export const warningOf = (
  dates: readonly string[],
  noun: string,
  say: (counted: string) => string
): string[] =>
  dates.length > 0 ? [say(`${countOf(dates.length, noun)} (${datesInWords(dates)})`)] : [];

export const datesOf = (entries: readonly Entry[]): string[] => entries.map(({ date }) => date);

/** The entries that a reassignment or a move acts on, and what that leaves out or takes along. */
export function reachedBy(
  entries: readonly Entry[],
  reach: Reach
): { targets: Entry[]; warnings: string[] } {
  if (reach === 'once') {
    return {
      targets: entries.filter(entry => !isProjected(entry)),
      warnings: warningOf(
        datesOf(entries.filter(isProjected)),
        'projected repeat',
        counted =>
          `${counted} will not change. A repeat can change for one time once the task before it is finished. Until then, choose “From now on”.`
      ),
    };
  }
  const targets = firstOfEachSeries(entries);
  const stepped = new Map<string, string[]>();
  const between = targets.flatMap(({ task, date, stepsAhead }) => {
    if (stepsAhead < 2) return [];
    const plan = task.repeat + plannedDate(task) + date;
    const dates = stepped.get(plan) ?? repeatsUntil(task, date).slice(0, -1);
    stepped.set(plan, dates);
    return dates;
  });
  return {
    targets,
    warnings: warningOf(between, 'earlier repeat', counted => `This also changes ${counted}.`),
  };
}
