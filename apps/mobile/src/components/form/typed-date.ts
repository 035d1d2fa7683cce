// Reads a date as people type or paste it.
import { fromLocalDate } from '@campus-safety/domain';
import { isExists } from 'date-fns/isExists';

/** Year, month and day with any separator, or none, as YYYY-MM-DD. Null if that is no real date. */
export function readTypedDate(typed: string): string | null {
  const parts = /^(\d{4})(?:\D+(\d\d?)\D+(\d\d?)|(\d\d)(\d\d))$/.exec(typed.trim());
  if (!parts) return null;
  const [year = 0, month = 0, day = 0] = parts.slice(1).filter(Boolean).map(Number);
  return isExists(year, month - 1, day) ? fromLocalDate(new Date(year, month - 1, day)) : null;
}
