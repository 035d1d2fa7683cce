// Calendar dates as `YYYY-MM-DD` strings, which sort and compare as text, and the campus's "today".
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';

const QUARTER_HOUR_MS = 15 * 60_000;
const QUARTER_HOURS_A_DAY = 96;

/** Noon on the device's clock, which no clock change skips or repeats. */
export const toLocalNoon = (date: string): Date => new Date(`${date}T12:00:00`);

export const fromLocalDate = (date: Date): string => formatISO(date, { representation: 'date' });

export const plusDays = (date: string, days: number): string =>
  fromLocalDate(addDays(toLocalNoon(date), days));

/** A day that the target month lacks falls back to its last day. */
export const plusMonths = (date: string, months: number): string =>
  fromLocalDate(addMonths(toLocalNoon(date), months));

export const firstOfMonth = (date: string): string => `${date.slice(0, 7)}-01`;

export const earlierOf = (a: string, b: string): string => (a < b ? a : b);

export const laterOf = (a: string, b: string): string => (a > b ? a : b);

// Making a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** The date that the calendar in `timeZone` shows at a moment. */
export function dateIn(moment: string | number, timeZone: string): string {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  formatters.set(timeZone, formatter);
  const [month, day, year] = formatter.format(new Date(moment)).split('/');
  return `${year}-${month}-${day}`;
}

/** The first moment of a date in `timeZone`, so that many timestamps can be compared as text. */
export function startOfDay(date: string, timeZone: string): string {
  const midnightUtc = Date.parse(`${date}T00:00:00Z`);
  let before = -QUARTER_HOURS_A_DAY;
  let within = QUARTER_HOURS_A_DAY;
  while (within - before > 1) {
    const middle = Math.floor((before + within) / 2);
    if (dateIn(midnightUtc + middle * QUARTER_HOUR_MS, timeZone) < date) before = middle;
    else within = middle;
  }
  return new Date(midnightUtc + within * QUARTER_HOUR_MS).toISOString();
}

export interface ClockTime {
  hours: number;
  minutes: number;
}

/** The time that a clock in `timeZone` shows at a moment. */
export function clockIn(moment: string | number, timeZone: string): ClockTime {
  const options = { timeZone, hour: 'numeric', minute: 'numeric', hourCycle: 'h23' } as const;
  const text = new Intl.DateTimeFormat('en-US', options).format(new Date(moment));
  const [hours = 0, minutes = 0] = text.split(':').map(Number);
  return { hours, minutes };
}

const msIntoDay = ({ hours, minutes }: ClockTime): number => (hours * 60 + minutes) * 60_000;

/** When a clock in `timeZone` shows this date and time. A time that it skips gives one near it. */
export function momentAt(date: string, time: ClockTime, timeZone: string): string {
  const wanted = Date.parse(date) + msIntoDay(time);
  const corrected = (guess: number): number =>
    guess + wanted - Date.parse(dateIn(guess, timeZone)) - msIntoDay(clockIn(guess, timeZone));
  // Twice, since the clocks may change between the first guess and the moment.
  return new Date(corrected(corrected(wanted))).toISOString();
}

/** The zone's canonical name, or null for an unknown one. iOS refuses some aliases. */
export function canonicalTimeZone(name: string): string | null {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}
