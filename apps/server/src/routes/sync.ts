// What a device syncs through: its outbox up, changes and its first working set down.
import { type PushAnswer, pushRequest, type PushResult } from '@campus-safety/domain';
import * as z from 'zod';
import type { Context } from '../context';
import { SERVER_LIMITS } from '../limits';
import { pullChanges } from '../records/pull';
import type { ShownRow } from '../records/visible';
import { readWorkingSet } from '../records/working-set';
import { writeRecords } from '../records/write';
import { type Api, JSON_TYPE, limitParameter, queryOf, sinceParameter } from './api';
import { pageJson } from './page-json';

const changesQuery = queryOf({ since: sinceParameter, limit: limitParameter });

const workingSetQuery = queryOf({
  part: z.enum(['home', 'rest'], 'The part must be home or rest.'),
  after: z.string('Send `after` once.').optional(),
  limit: limitParameter,
});

const answerJson = ({ rows, ...rest }: { rows: ShownRow[] }): Buffer =>
  pageJson(
    'changes',
    rows.map(row => `{"resource":"${row.resource}","record":${row.body}}`),
    rest
  );

export function addSyncRoutes(api: Api, context: Context): void {
  const { sql } = context.database;

  api.post(
    '/sync/push',
    {
      bodyLimit: SERVER_LIMITS.pushBodyBytes,
      schema: {
        summary: 'Apply outbox items in order, up to the first refusal',
        body: pushRequest,
      },
    },
    async ({ caller, body: { items } }): Promise<PushAnswer> => {
      const { applied, refusal } = await writeRecords(context, caller, items);
      const results = items.flatMap(({ id }, index): PushResult[] => {
        const changes = applied[index];
        if (changes) return [{ id, changes }];
        return refusal && index === applied.length
          ? [{ id, status: refusal.status, refusal: refusal.body }]
          : [];
      });
      return { results };
    }
  );

  api.get(
    '/sync/changes',
    { schema: { summary: 'Pull the changes to every resource', querystring: changesQuery } },
    async ({ caller, query }, reply) => {
      const answer = { ...(await pullChanges(sql, caller, query)), user: caller.user };
      reply.type(JSON_TYPE);
      return answerJson(answer);
    }
  );

  api.get(
    '/sync/working-set',
    {
      schema: {
        summary: 'Pull the records that a device starts with',
        querystring: workingSetQuery,
      },
    },
    async ({ caller, query }, reply) => {
      const answer = await readWorkingSet(sql, caller, query, context.now());
      reply.type(JSON_TYPE);
      return answerJson(answer);
    }
  );
}
