// What the route files share: the typed instance, the caller, and common parameters.
import { notFound, parseOrRefuse, recordId, writeSchema } from '@campus-safety/domain';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyRequest,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { Caller } from '../accounts/sessions';
import { FIRST_STAMP, toStamp } from '../database/stamps';
import { SERVER_LIMITS } from '../limits';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that needs a token. */
    caller: Caller;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const JSON_TYPE = 'application/json; charset=utf-8';

/** A query string, where a parameter left empty counts as left out. */
export const queryOf = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.preprocess(
    query =>
      Object.fromEntries(Object.entries(query as object).filter(([, value]) => value !== '')),
    z.object(shape)
  );

const CURSOR_FORM = 'Send the last cursor, or a time such as 2027-01-31T17:30:00Z.';

export const sinceParameter = z
  .string(CURSOR_FORM)
  // An offset's plus sign arrives as a space unless it was escaped.
  .overwrite(time => time.replace(' ', '+'))
  .pipe(z.iso.datetime({ offset: true, error: CURSOR_FORM }))
  .transform(toStamp)
  .default(FIRST_STAMP);

const LIMIT_FORM = 'The limit must be a whole number above 0.';

export const limitParameter = z.coerce
  .number(LIMIT_FORM)
  .int(LIMIT_FORM)
  .positive(LIMIT_FORM)
  .transform(limit => Math.min(limit, SERVER_LIMITS.pageRecords))
  .default(SERVER_LIMITS.defaultPageRecords);

export const idParameters = z.object({ id: recordId });

/** For reads, where an id that could not exist is simply not found. */
export const soughtIdParameters = z.object({
  id: z.string().transform(id => {
    const { data } = recordId.safeParse(id);
    if (!data) throw notFound();
    return data;
  }),
});

const keyHeader = z.object({ 'idempotency-key': writeSchema.shape.id.optional() });

export const idempotencyKeyOf = (request: FastifyRequest): string | undefined =>
  parseOrRefuse(keyHeader, request.headers)['idempotency-key'];
