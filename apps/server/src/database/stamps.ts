// `updated_at` stamps: ISO times to the microsecond, of fixed width so that they sort as text.
export const FIRST_STAMP = '1970-01-01T00:00:00.000000Z';

const MILLISECOND_END = 23;

/** The stamp for any ISO time, keeping the digits that `Date` would drop. */
export function toStamp(time: string): string {
  const microseconds = /\.\d{3}(\d{1,3})/.exec(time)?.[1] ?? '';
  return `${new Date(time).toISOString().slice(0, MILLISECOND_END)}${microseconds.padEnd(3, '0')}Z`;
}

/** Now, or a microsecond after the last stamp when the clock has not passed it. */
export function nextStamp(last: string, now: Date): string {
  const current = `${now.toISOString().slice(0, MILLISECOND_END)}000Z`;
  if (current > last) return current;
  const millisecond = last.slice(0, MILLISECOND_END);
  const microsecond = Number(last.slice(MILLISECOND_END, -1)) + 1;
  if (microsecond < 1000) return `${millisecond}${String(microsecond).padStart(3, '0')}Z`;
  return nextStamp(FIRST_STAMP, new Date(Date.parse(`${millisecond}Z`) + 1));
}
