// Arranges the Schedule's entries into sections, and counts them by day and by person.
import type { Building, Room } from '@campus-safety/domain';
import { naturalKey, sortedBy } from '@/lib/natural-order';
import { walkingKey } from '@/lib/places';
import type { Entry } from './entries';
import { isOverdueEntry, type Directory } from './filters';

export interface Section {
  /** A date, `overdue` or `later`. */
  key: string;
  entries: Entry[];
}

export interface Span {
  /** The chosen day, with which the list begins. */
  date: string;
  week: readonly string[];
  today: string;
}

export interface Load {
  week: number;
  overdue: number;
}

const placeKeys = new WeakMap<Building | Room, string>();

function placeKey(place: Building | Room | undefined): string {
  if (!place) return '';
  const key =
    placeKeys.get(place) ?? ('floor' in place ? walkingKey(place) : naturalKey(place.name));
  placeKeys.set(place, key);
  return key;
}

/** By date, with what is still to do first, in the order in which the campus is walked. */
export const inOrder = (entries: readonly Entry[], { buildings, rooms }: Directory): Entry[] =>
  sortedBy(entries, ({ date, status, task }) => {
    const rank = status === 'cancelled' ? 2 : Number(status === 'done');
    const building = placeKey(buildings.get(task.building_id));
    return `${date}${rank}${building}\n${placeKey(rooms.get(task.room_id))}\n${task.title}`;
  });

/**
 * The chosen day and the rest of its week, after everything overdue when that day is today.
 * `withLater` adds the tasks beyond the week, so that a search finds a yearly one too.
 */
export function sectionsOf(
  entries: readonly Entry[],
  { date, week, today }: Span,
  withLater: boolean
): Section[] {
  const last = week.at(-1) ?? date;
  const keys = ['overdue', ...week.filter(day => day >= date), ...(withLater ? ['later'] : [])];
  const sections = new Map(keys.map((key): [string, Entry[]] => [key, []]));
  for (const entry of entries) {
    if (date === today && isOverdueEntry(entry, today)) sections.get('overdue')?.push(entry);
    else sections.get(entry.date > last ? 'later' : entry.date)?.push(entry);
  }
  return [...sections]
    .filter(([, held]) => held.length > 0)
    .map(([key, held]) => ({ key, entries: held }));
}

/** What is cancelled or skipped is not work, and isn't counted. */
export function countsByDay(entries: readonly Entry[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { date, status } of entries) {
    if (status !== 'cancelled') counts.set(date, (counts.get(date) ?? 0) + 1);
  }
  return counts;
}

export function loadsByPerson(entries: readonly Entry[], { week, today }: Span): Map<string, Load> {
  const loads = new Map<string, Load>();
  for (const entry of entries) {
    const load = loads.get(entry.assigneeId) ?? { week: 0, overdue: 0 };
    if (entry.status !== 'cancelled' && week.includes(entry.date)) load.week++;
    if (isOverdueEntry(entry, today)) load.overdue++;
    loads.set(entry.assigneeId, load);
  }
  return loads;
}
