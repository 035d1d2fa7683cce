// Moves tasks to other dates.
import { plusDays, toLocalNoon } from '@campus-safety/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { Entry } from './entries';
import {
  dateRange,
  datesOf,
  planEdit,
  reachedBy,
  type PlanChange,
  type Reach,
} from './plan-change';

export const SPREADS = ['together', 'apart'] as const;

export interface Move {
  date: string;
  /** `apart` takes the earliest task to the date, and the others as many days along. */
  spread: (typeof SPREADS)[number];
  reach: Reach;
}

export function move(
  entries: readonly Entry[],
  { date, spread, reach }: Move
): PlanChange & { newDates: string[] } {
  const targets = reachedBy(entries, reach);
  const [earliest] = dateRange(datesOf(targets));
  const days = differenceInCalendarDays(toLocalNoon(date), toLocalNoon(earliest));
  const dateFor = (entry: Entry): string =>
    spread === 'apart' ? plusDays(entry.date, days) : date;
  return {
    edits: targets.map(entry => planEdit(entry, { due_date: dateFor(entry) }, reach)),
    newDates: targets.map(dateFor),
    count: targets.length,
    warnings: [],
  };
}
