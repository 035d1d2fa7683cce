// Security headers, the web app's content policy, and CORS.
import { IncomingMessage, type OutgoingHttpHeaders, ServerResponse } from 'node:http';
import { Socket } from 'node:net';
import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

const SELF = "'self'";
const NONE = "'none'";

// There is no upgrade-insecure-requests: a trial on a campus network runs over plain http.
const CONTENT_POLICY = {
  defaultSrc: [SELF],
  scriptSrc: [SELF],
  // React Native for the web writes its styles into the page.
  styleSrc: [SELF, "'unsafe-inline'"],
  imgSrc: [SELF, 'blob:', 'data:'],
  mediaSrc: [SELF, 'blob:'],
  fontSrc: [SELF, 'data:'],
  connectSrc: [SELF, 'blob:', 'data:'],
  workerSrc: [SELF, 'blob:'],
  objectSrc: [NONE],
  baseUri: [SELF],
  formAction: [SELF],
  frameAncestors: [NONE],
};

/** Helmet runs once, since its headers are the same for every answer. */
function securityHeaders(overTls: boolean): OutgoingHttpHeaders {
  const setHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    strictTransportSecurity: overTls && { includeSubDomains: false },
    // Browsers ignore these two over plain http, and complain of them in the console.
    crossOriginOpenerPolicy: overTls,
    originAgentCluster: overTls,
    xFrameOptions: { action: 'deny' },
  });
  const response = new ServerResponse(new IncomingMessage(new Socket()));
  setHeaders(response.req, response, () => {});
  return response.getHeaders();
}

export async function addSecurity(app: FastifyInstance, overTls: boolean): Promise<void> {
  // No cache may hand one user's answers to the next. The web app's files set their own rule.
  const headers = { ...securityHeaders(overTls), 'cache-control': 'no-store' };
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });

  // Any origin is safe: there are no cookies, so a page can send only a token that it was given.
  await app.register(cors, {
    origin: '*',
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['content-disposition', 'retry-after'],
    strictPreflight: false,
    maxAge: 7200,
  });
}
