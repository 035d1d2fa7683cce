// The kinds of field that records are made of. Forms and the server check input with the same ones.
import * as z from 'zod';

import { LIMITS } from '../limits';

/** What the server sets on every record. */
export interface Stamped {
  id: string;
  institution_id: string;
  updated_at: string;
}

export const tooLong = (max: number): string => `Use at most ${max} characters.`;

const blankToNull = (value: unknown): unknown =>
  value === undefined || (typeof value === 'string' && value.trim() === '') ? null : value;

/** Absent, null and blank all mean "none". */
export const optional = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess(blankToNull, schema.nullable()).default(null);

export const id = (message: string) => z.guid(message).toLowerCase();

/** A pasted NUL can't be seen, and PostgreSQL's text can't hold one. */
const typedText = (message: string) =>
  z.string(message).overwrite(typed => typed.replaceAll('\0', '').trim());

export const text = (max: number) => typedText('Enter text.').max(max, tooLong(max));

export const requiredText = (message: string, max: number = LIMITS.nameLength) =>
  typedText(message).min(1, message).max(max, tooLong(max));

export const optionalText = (max: number = LIMITS.nameLength) =>
  optional(text(max)).overwrite(typed => typed || null);

const isPlausibleYear = (value: string): boolean => value >= '1900' && value < '2200';

export const date = (message: string) =>
  z.iso.date(message).refine(isPlausibleYear, 'Choose a date between 1900 and 2199.');

/** Stored in UTC to the millisecond, so that timestamps compare as text. */
export const timestamp = (message: string) =>
  z.iso
    .datetime({ offset: true, error: message })
    .refine(isPlausibleYear, 'Choose a time between 1900 and 2199.')
    .transform(value => new Date(value).toISOString());

export const flag = (byDefault: boolean) => z.boolean('Choose yes or no.').default(byDefault);

export const photoIds = z
  .array(id('This photo was not found.'), 'Send a list of photos.')
  .max(LIMITS.photos, `Attach at most ${LIMITS.photos} photos.`)
  .transform(ids => [...new Set(ids)])
  .default([]);

export const buildingId = id('Choose a building.');

export const roomId = id('Choose a room.');
