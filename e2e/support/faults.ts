// The stand-in's switch: makes the real server misbehave as networks and servers do.
import { setTimeout as pause } from 'node:timers/promises';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

export type Fault =
  /** Answers as usual, after a delay. */
  | 'slow'
  /** Drops the connection before the server sees the request. */
  | 'offline'
  /** Answers each write or upload with a refusal, and stores nothing. Reads work. */
  | 'rejecting'
  | 'server-error'
  | 'unauthorized'
  /** The server does the work, and its answer is cut off on the way back. */
  | 'lost-reply'
  /** Answers 200 with a Wi-Fi sign-in page. */
  | 'portal';

/** One fault for every API request, or a choice for each. The web app's files are always served. */
export type FaultRule = Fault | undefined | ((request: FastifyRequest) => Fault | undefined);

const REJECTION = { code: 'rejected', message: 'The server refused this change.' };

const PORTAL_PAGE = '<!doctype html><title>Campus Wi-Fi</title><h1>Sign in to the network</h1>';

function reject(request: FastifyRequest, reply: FastifyReply): FastifyReply | undefined {
  if (request.method === 'GET' || request.url.startsWith('/auth/')) return undefined;
  if (request.url !== '/sync/push') return reply.code(422).send(REJECTION);
  const [first] = (request.body as { items: { id: string }[] }).items;
  return reply.send({ results: [{ id: first?.id, status: 422, refusal: REJECTION }] });
}

export class FaultSwitch {
  rule: FaultRule;
  slowMs = 1500;
  private readonly chosen = new WeakMap<FastifyRequest, Fault>();

  install(app: FastifyInstance): void {
    const { chosen } = this;
    const apply = async (request: FastifyRequest, reply: FastifyReply): Promise<unknown> => {
      if (request.url === '/' || request.url.startsWith('/app') || chosen.has(request)) return;
      const fault = typeof this.rule === 'function' ? this.rule(request) : this.rule;
      if (!fault) return;
      chosen.set(request, fault);
      // An HTTP answer to a WebSocket would leave its socket open for good.
      const dropsSocket = request.headers.upgrade && fault !== 'slow';
      return this.misbehave(dropsSocket ? 'offline' : fault, request, reply);
    };
    // A network's faults come before the token is checked; the others wait to see the body.
    app.addHook('onRequest', async (request, reply) =>
      typeof this.rule === 'string' && this.rule !== 'rejecting' ? apply(request, reply) : undefined
    );
    app.addHook('preValidation', apply);
    app.addHook('onSend', (request, reply, payload, done) => {
      if (chosen.get(request) !== 'lost-reply') return done(null, payload);
      // Chromium silently sends a request again when no byte of an answer came.
      reply.raw.writeHead(200, { 'content-length': 1000 });
      reply.raw.write('{', () => reply.raw.destroy());
      reply.hijack();
    });
  }

  private async misbehave(
    fault: Fault,
    request: FastifyRequest,
    reply: FastifyReply
  ): Promise<unknown> {
    switch (fault) {
      case 'slow':
        return pause(this.slowMs);
      case 'offline':
        reply.hijack();
        return void reply.raw.destroy();
      case 'rejecting':
        return reject(request, reply);
      case 'server-error':
        return reply.code(503).send({ code: 'server_error', message: 'The server is down.' });
      case 'unauthorized':
        return reply.code(401).send({ code: 'signed_out', message: 'Sign in again.' });
      case 'portal':
        return reply.type('text/html').send(PORTAL_PAGE);
      case 'lost-reply':
        return undefined;
    }
  }
}
