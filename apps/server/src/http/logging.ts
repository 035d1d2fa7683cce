// What the log may hold: routes and statuses, never addresses with queries, headers or bodies.
import type { FastifyInstance, FastifyServerOptions } from 'fastify';

export interface LogOptions {
  level: string;
  stream?: { write(line: string): void };
}

export function loggerOptions(log: LogOptions | undefined): FastifyServerOptions['logger'] {
  if (!log) return false;
  return {
    ...log,
    serializers: {
      req: request => ({ method: request.method, route: request.routeOptions?.url }),
      // A database error's other properties can quote the row that it refused.
      err: ({ name, code, message, stack = '' }) => ({ type: name, code, message, stack }),
    },
  };
}

/** Refusals are logged at `info`. Every poll would be noise, so successes need `debug`. */
export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, done) => {
    const status = reply.statusCode;
    const entry = { req: request, status, ip: status >= 400 ? request.ip : undefined };
    request.log[status >= 400 ? 'info' : 'debug'](entry, 'answered');
    done();
  });
}
