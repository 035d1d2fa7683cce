// Why a write was refused, in words that the person who made it can act on.
import type { z } from 'zod';

export interface Holder {
  resource: string;
  id: string;
  label: string;
}

export interface RefusalBody {
  code: string;
  message: string;
  /** A message for each field at fault, keyed by its dotted path. */
  fields?: Record<string, string>;
  holders?: Holder[];
}

export class Refusal extends Error {
  readonly status: number;
  readonly body: RefusalBody;

  constructor(status: number, body: RefusalBody) {
    super(body.message);
    this.status = status;
    this.body = body;
  }
}

export const invalid = (field: string, message: string): Refusal =>
  new Refusal(400, { code: 'invalid', message, fields: { [field]: message } });

export const forbidden = (message: string): Refusal =>
  new Refusal(403, { code: 'forbidden', message });

export const notFound = (message = 'This record was not found.'): Refusal =>
  new Refusal(404, { code: 'not_found', message });

export const conflict = (message: string): Refusal =>
  new Refusal(409, { code: 'conflict', message });

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown
): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const fields: Record<string, string> = {};
  for (const issue of parsed.error.issues) fields[issue.path.join('.') || 'body'] ??= issue.message;
  const message = [...new Set(Object.values(fields))].slice(0, 3).join(' ');
  throw new Refusal(400, { code: 'invalid', message, fields });
}
