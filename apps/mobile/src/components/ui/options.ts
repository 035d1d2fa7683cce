// What chips and pickers choose among.
import type { Tone } from '@/theme/tokens';
import type { IconName } from './Icon';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  /** A second line in a picker, which its search also reads. */
  description?: string;
  icon?: IconName;
  tone?: Tone;
}

/** A longer list of options gets a search box. */
export const MOST_WITHOUT_SEARCH = 7;

export function toggled<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter(each => each !== value) : [...values, value];
}

/** Adds the keys, or removes them if every one is there. */
export function toggledAll(chosen: Iterable<string>, keys: readonly string[]): Set<string> {
  const next = new Set(chosen);
  const hasAll = keys.every(key => next.has(key));
  for (const key of keys) next[hasAll ? 'delete' : 'add'](key);
  return next;
}

export const searchWords = (query: string): string[] =>
  query
    .toLowerCase()
    .split(/[\s,]+/)
    .filter(Boolean);

/** The options that hold every word of the query, in any order and case. */
export function matchingOptions<Value extends string>(
  options: readonly Option<Value>[],
  query: string
): readonly Option<Value>[] {
  const words = searchWords(query);
  if (words.length === 0) return options;
  return options.filter(({ label, description = '' }) => {
    const text = `${label} ${description}`.toLowerCase();
    return words.every(word => text.includes(word));
  });
}
