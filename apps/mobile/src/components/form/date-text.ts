// Calendar dates (YYYY-MM-DD) as pickers and people give them. No step goes through UTC.
import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';

export function toDateText(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Reads year, month and day with any separator, or none. Null if that is no real date. */
export function readTypedDate(typed: string): string | null {
  const parts = /^(\d{4})(?:\D+(\d\d?)\D+(\d\d?)|(\d\d)(\d\d))$/.exec(typed.trim());
  if (!parts) return null;
  const [year = 0, month = 0, day = 0] = parts.slice(1).filter(Boolean).map(Number);
  return isExists(year, month - 1, day) ? toDateText(new Date(year, month - 1, day)) : null;
}
