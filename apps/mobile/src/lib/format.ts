// Dates, times and counts in words. Times are the campus's, wherever the device is.
import { plusDays, toLocalNoon } from '@campus-safety/domain';

const formatters = new Map<string, Intl.DateTimeFormat>();

function formatter(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const key = JSON.stringify(options);
  const known = formatters.get(key) ?? new Intl.DateTimeFormat('en-US', options);
  formatters.set(key, known);
  return known;
}

const DAY = { month: 'short', day: 'numeric' } as const;
const TIME = { hour: 'numeric', minute: '2-digit' } as const;

export const formatDateAs = (date: string, options: Intl.DateTimeFormatOptions): string =>
  formatter(options).format(toLocalNoon(date));

/** "Jan 6, 2027" */
export const formatDate = (date: string): string => formatDateAs(date, { ...DAY, year: 'numeric' });

/** "Wed, Jan 6", with the year if it isn't this one. */
export function formatDay(date: string, today: string): string {
  const year = date.slice(0, 4) === today.slice(0, 4) ? undefined : 'numeric';
  return formatDateAs(date, { ...DAY, weekday: 'short', year });
}

/** As `formatDay`, but "Today", "Tomorrow" and "Yesterday". */
export function formatNearDay(date: string, today: string): string {
  if (date === today) return 'Today';
  if (date === plusDays(today, 1)) return 'Tomorrow';
  return date === plusDays(today, -1) ? 'Yesterday' : formatDay(date, today);
}

/** "Jan 6, 2027, 2:05 PM". The server's stamps are finer than every engine can parse. */
export const formatMoment = (timestamp: string, timeZone: string): string =>
  formatter({ ...DAY, year: 'numeric', ...TIME, timeZone }).format(
    new Date(`${timestamp.slice(0, 19)}Z`)
  );

/** "2:05 PM" */
export const formatTime = (timestamp: string, timeZone: string): string =>
  formatter({ ...TIME, timeZone }).format(new Date(timestamp));

// `toLocaleString` would make a new formatter each time.
const counts = new Intl.NumberFormat('en-US');

/** "2,400" */
export const formatCount = (count: number): string => counts.format(count);

/** "1 task", "2,400 rooms" */
export const countOf = (count: number, noun: string, plural: string = `${noun}s`): string =>
  `${formatCount(count)} ${count === 1 ? noun : plural}`;

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
