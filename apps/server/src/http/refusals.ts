// Gives every failure the one shape, `{code, message, fields?}`.
import { notFound, parseOrRefuse, Refusal } from '@campus-safety/domain';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { TooManyAttempts } from '../accounts/throttle';

const UNREADABLE = { code: 'invalid', message: 'The request could not be read.' };

const FRAMEWORK_REFUSALS: Record<number, Refusal['body']> = {
  413: { code: 'too_large', message: 'This is too large to send. Shorten it or split it up.' },
  415: { code: 'wrong_type', message: 'Send JSON, with the Content-Type application/json.' },
};

export function sendFailure(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  reply.type('application/json').removeHeader('content-disposition');
  if (error instanceof Refusal) {
    if (error instanceof TooManyAttempts)
      reply.header('retry-after', Math.ceil(error.waitMs / 1000));
    reply.code(error.status).send(error.body);
  } else if (error.statusCode && error.statusCode >= 400 && error.statusCode < 500) {
    reply.code(error.statusCode).send(FRAMEWORK_REFUSALS[error.statusCode] ?? UNREADABLE);
  } else {
    request.log.error({ req: request, err: error }, 'A request failed');
    reply.code(500).send({ code: 'server_error', message: 'The server had a problem. Try again.' });
  }
}

export function addRefusals(app: FastifyInstance): void {
  app.setErrorHandler(sendFailure);
  app.setNotFoundHandler(async () => {
    throw notFound('There is nothing at this address.');
  });
  app.setValidatorCompiler<z.ZodType>(({ schema }) => input => {
    try {
      return { value: parseOrRefuse(schema, input ?? {}) };
    } catch (error) {
      return { error: error as Error };
    }
  });

  // Clients label an empty body as JSON too, on a DELETE or a sign-out.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, undefined) : parseJson(request, body, done))
  );
}
