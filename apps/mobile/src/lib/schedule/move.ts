// Moves tasks to other dates.
import { plusDays, plusMonths, toLocalNoon } from '@campus-safety/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isProjected, repeatsUntil, type Entry } from './entries';
import {
  dateRange,
  datesOf,
  reachedBy,
  taskEdit,
  warningOf,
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

/** The date that a series must be planned from for this entry to fall on `date`, if there is one. */
function startFor({ task, stepsAhead }: Entry, date: string): string | undefined {
  const start =
    task.repeat === 'weekly'
      ? plusDays(date, -7 * stepsAhead)
      : plusMonths(date, -stepsAhead * (task.repeat === 'yearly' ? 12 : 1));
  const lands = repeatsUntil({ ...task, planned_date: start }, date).at(-1) === date;
  return lands ? start : undefined;
}

export function move(
  entries: readonly Entry[],
  { date, spread, reach }: Move
): PlanChange & { newDates: string[] } {
  const { targets, warnings } = reachedBy(entries, reach);
  const [earliest] = dateRange(datesOf(targets));
  const days = differenceInCalendarDays(toLocalNoon(date), toLocalNoon(earliest));
  const newDates: string[] = [];
  const stuck: string[] = [];
  const edits = targets.flatMap(entry => {
    const { task } = entry;
    const due_date = spread === 'apart' ? plusDays(entry.date, days) : date;
    if (!isProjected(entry)) {
      newDates.push(due_date);
      return [taskEdit(task, { due_date, only_this_time: reach === 'once' })];
    }
    const start = startFor(entry, due_date);
    (start ? newDates : stuck).push(start ? due_date : entry.date);
    // The unfinished task carries the plan but wasn't chosen, so it goes back to its own date.
    const back = { due_date: task.due_date, only_this_time: true };
    return start ? [taskEdit(task, { due_date: start }), taskEdit(task, back)] : [];
  });
  return {
    edits,
    newDates,
    count: newDates.length,
    warnings: [
      ...warnings,
      ...warningOf(
        stuck,
        'projected repeat',
        counted => `${counted} will not move: a month on the way lacks that day.`
      ),
    ],
  };
}
