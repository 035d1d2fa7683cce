// What every change of plan works out before it is saved: the writes, and what to tell the manager.
import type { PlanField, Task } from '@campus-safety/domain';
import { countOf, formatDate } from '@/lib/format';
import type { Labels } from '@/lib/labels';
import { sortedBy } from '@/lib/natural-order';
import type { Edit } from '@/services/sync/enqueue';
import { isProjected, type Entry } from './entries';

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

/** The entries that a reassignment or a move acts on. "From now on" covers a series' later ones. */
export const reachedBy = (entries: readonly Entry[], reach: Reach): readonly Entry[] =>
  reach === 'once' ? entries : firstOfEachSeries(entries);

/** Gives a task, or a repeat that is projected from it, a new date or assignee. */
export function planEdit(entry: Entry, values: Partial<Pick<Task, PlanField>>, reach: Reach): Edit {
  const fields = isProjected(entry)
    ? { change_repeat: { ahead: entry.stepsAhead, ...values } }
    : values;
  return taskEdit(entry.task, { ...fields, only_this_time: reach === 'once' });
}
