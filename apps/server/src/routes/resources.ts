// List, read, write and delete, the same for every resource.
import {
  changeOf,
  LOOKUP_KEYS,
  type LookupKey,
  notFound,
  recordId,
  type Resource,
  RESOURCE_NOUNS,
  RESOURCES,
  type StoredRecord,
  viewFor,
  writeSchema,
} from '@campus-safety/domain';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Context } from '../context';
import { findLive } from '../records/find';
import { pullResource } from '../records/pull';
import { type IncomingWrite, writeRecords } from '../records/write';
import {
  type Api,
  idempotencyKeyOf,
  idParameters,
  JSON_TYPE,
  limitParameter,
  queryOf,
  sinceParameter,
  soughtIdParameters,
} from './api';
import { pageJson } from './page-json';

const STATUS_FORM = 'Send one status, such as open.';

const lookupParameters = Object.fromEntries(
  LOOKUP_KEYS.map(key => [key, recordId.optional()])
) as Record<LookupKey, z.ZodOptional<typeof recordId>>;

const listQuery = queryOf({
  updated_since: sinceParameter,
  limit: limitParameter,
  status: z
    .string(STATUS_FORM)
    .regex(/^[a-z_]+$/, STATUS_FORM)
    .optional(),
  ...lookupParameters,
});

function addRoutesOf(api: Api, context: Context, resource: Resource): void {
  const { sql } = context.database;
  const noun = RESOURCE_NOUNS[resource];
  const tags = [resource];

  async function write(
    request: FastifyRequest,
    sent: Pick<IncomingWrite, 'op' | 'record_id' | 'payload'>
  ): Promise<StoredRecord | undefined> {
    const { applied, refusal } = await writeRecords(context, request.caller, [
      { entity: resource, id: idempotencyKeyOf(request), ...sent },
    ]);
    if (refusal) throw refusal;
    return applied
      .flat()
      .find(change => change.resource === resource && change.record.id === sent.record_id)?.record;
  }

  api.get(
    `/${resource}`,
    { schema: { summary: `List ${resource}, oldest change first`, tags, querystring: listQuery } },
    async ({ caller, query: { updated_since: since, limit, ...filters } }, reply) => {
      const { rows, ...rest } = await pullResource(
        sql,
        caller,
        resource,
        { since, limit },
        filters
      );
      reply.type(JSON_TYPE);
      return pageJson(
        'items',
        rows.map(row => row.body),
        rest
      );
    }
  );

  api.get(
    `/${resource}/:id`,
    { schema: { summary: `Read one ${noun}`, tags, params: soughtIdParameters } },
    async ({ caller, params }) => {
      const record = await findLive(sql, caller.institution.id, resource, params.id);
      const shown = record && viewFor(caller.user, changeOf(resource, record));
      if (!shown) throw notFound(`This ${noun} was not found.`);
      return shown.record;
    }
  );

  api.put(
    `/${resource}/:id`,
    {
      schema: {
        summary: `Create or change one ${noun}`,
        tags,
        params: idParameters,
        body: writeSchema.shape.payload,
      },
    },
    async request =>
      (await write(request, {
        op: 'upsert',
        record_id: request.params.id,
        payload: request.body,
      })) ?? {}
  );

  api.delete(
    `/${resource}/:id`,
    { schema: { summary: `Delete one ${noun}`, tags, params: soughtIdParameters } },
    async request =>
      (await write(request, { op: 'delete', record_id: request.params.id, payload: {} })) ?? {}
  );
}

export function addResourceRoutes(api: Api, context: Context): void {
  for (const resource of RESOURCES) addRoutesOf(api, context, resource);
}
