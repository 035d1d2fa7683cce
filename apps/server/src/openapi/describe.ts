// Builds the OpenAPI document from the routes and the schemas that check their input.
import * as domain from '@campus-safety/domain';
import swagger, { type SwaggerTransform } from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { buildApp } from '../app';
import { openDatabase } from '../database/database';

const WRITABLE_FIELDS: Record<domain.Resource, z.ZodObject[]> = {
  users: [domain.userFields],
  buildings: [domain.buildingFields],
  rooms: [domain.roomFields],
  templates: [domain.templateFields],
  tasks: [domain.taskFields, domain.taskActions],
  task_attempts: [domain.taskAttemptFields],
  inspections: [domain.inspectionStartFields, domain.inspectionWorkFields],
  containers: [domain.containerFields, domain.disposalFields],
  container_events: [],
  assets: [domain.assetFields],
  asset_checks: [domain.assetCheckFields],
  issues: [domain.issueFields, domain.issueHandlingFields],
  comments: [domain.commentFields],
  incidents: [domain.incidentFields, domain.incidentReviewFields],
  notifications: [domain.notificationFields],
};

const REFUSAL = {
  type: 'object' as const,
  required: ['code', 'message'],
  properties: {
    code: { type: 'string' as const },
    message: { type: 'string' as const },
    fields: { type: 'object' as const, additionalProperties: { type: 'string' as const } },
    holders: { type: 'array' as const, items: { type: 'object' as const } },
  },
};

const RESPONSES = {
  200: { description: 'Done. api.md describes each answer.', type: 'null' },
  '4xx': { description: 'Refused', $ref: 'Refusal#' },
};

const KEY_HEADER = z.object({ 'Idempotency-Key': domain.writeSchema.shape.id.optional() });

/** Adds the input that a handler checks for itself, and that the route therefore does not declare. */
function furtherInput(method: unknown, url: string): object {
  if (method === 'PUT') {
    const shapes = WRITABLE_FIELDS[url.split('/')[1] as domain.Resource].map(({ shape }) => shape);
    return { headers: KEY_HEADER, body: z.object(Object.assign({}, ...shapes)).partial() };
  }
  if (url === '/photos') {
    return {
      headers: KEY_HEADER,
      consumes: ['multipart/form-data'],
      body: z.object({ file: z.file() }),
    };
  }
  return method === 'DELETE' || url === '/users/invite' ? { headers: KEY_HEADER } : {};
}

const transform: SwaggerTransform = route => {
  const input = { ...route.schema, ...furtherInput(route.route.method, route.url) };
  const { schema, url } = jsonSchemaTransform({ ...route, schema: input });
  return { url, schema: { ...schema, response: RESPONSES } };
};

export async function describeApi(): Promise<object> {
  const database = await openDatabase();
  const app = await buildApp({
    database,
    extend: instance =>
      instance.addSchema({ $id: 'Refusal', ...REFUSAL }).register(swagger, {
        transform,
        refResolver: { buildLocalReference: ({ $id }) => String($id) },
        openapi: {
          openapi: '3.1.0',
          info: { title: 'Campus Safety API', version: '1' },
          components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
          security: [{ bearer: [] }],
        },
      }),
  });
  await app.ready();
  // A format says briefly what zod's pattern for it spells out.
  const document = JSON.stringify(app.swagger(), (_key, value) =>
    value?.format ? { ...value, pattern: undefined } : value
  );
  await app.close();
  await database.close();
  return JSON.parse(document);
}
