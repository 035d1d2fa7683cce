// Assembles the HTTP server over an open database.
import type { AddressInfo } from 'node:net';
import { constants as zlib } from 'node:zlib';
import compress from '@fastify/compress';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import { limitRequests } from './accounts/request-rate';
import { authenticate, signedOut } from './accounts/sessions';
import type { Context } from './context';
import type { Database } from './database/database';
import { loggerOptions, type LogOptions, logRequests } from './http/logging';
import { addRefusals, sendFailure } from './http/refusals';
import { addSecurity } from './http/security';
import { addWebApp } from './http/web-app';
import { MINUTE_MS, SERVER_LIMITS } from './limits';
import { createMailer } from './mail/mailer';
import { addAccountRoutes } from './routes/accounts';
import type { Api } from './routes/api';
import { addExportRoutes } from './routes/exports';
import { addLiveChannel } from './routes/live';
import { addOpenRoutes } from './routes/open';
import { addPhotoRoutes } from './routes/photos';
import { addResourceRoutes } from './routes/resources';
import { addSyncRoutes } from './routes/sync';
import { publicUrlOf, type Settings } from './settings';

export interface AppOptions extends Partial<
  Pick<Settings, 'publicUrl' | 'mail' | 'trustProxy' | 'requestsPerMinute'>
> {
  /** The caller closes it, after the app. */
  database: Database;
  /** The folder of the web build. Without one, only the API is served. */
  webRoot?: string;
  now?: () => Date;
  /** Without it nothing is logged. */
  log?: LogOptions;
  /** Runs before any route is added, for hooks and plugins that must see them all. */
  extend?: (app: FastifyInstance) => unknown;
}

// JSON of like records shrinks tenfold even at the fastest settings.
const FAST_COMPRESSION = {
  globalDecompression: false,
  threshold: 4096,
  zlibOptions: { level: 1 },
  brotliOptions: { params: { [zlib.BROTLI_PARAM_QUALITY]: 1 } },
};

async function addSignedInRoutes(
  api: Api,
  context: Context,
  requestsPerMinute: number = SERVER_LIMITS.requestsPerMinute
): Promise<void> {
  const countRequest = limitRequests(requestsPerMinute);
  api.decorateRequest('caller');
  api.addHook('onRequest', async request => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const now = context.now();
    const caller = token && (await authenticate(context.database.sql, token, now));
    if (!caller) throw signedOut();
    countRequest(caller.user.id, now);
    request.caller = caller;
  });
  await api.register(compress, FAST_COMPRESSION);
  addAccountRoutes(api, context);
  addResourceRoutes(api, context);
  addSyncRoutes(api, context);
  addExportRoutes(api, context);
  await api.register(scope => addPhotoRoutes(scope, context));
}

export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const { database, publicUrl, mail, webRoot, now = () => new Date() } = options;
  const app = Fastify({
    logger: loggerOptions(options.log),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: options.trustProxy,
    bodyLimit: SERVER_LIMITS.bodyBytes,
    requestTimeout: 5 * MINUTE_MS,
    frameworkErrors: sendFailure,
  });
  const context: Context = {
    database,
    now,
    mailer: mail && createMailer(mail, app.log),
    publicUrl: () => {
      const { address = 'localhost', port = 80 } = (app.server.address() ??
        {}) as Partial<AddressInfo>;
      return publicUrlOf({ publicUrl, host: address, port });
    },
  };
  app.addHook('onClose', async () => context.mailer?.close());

  addRefusals(app);
  logRequests(app);
  await addSecurity(app, publicUrl?.startsWith('https:') ?? false);
  await options.extend?.(app);
  await addLiveChannel(app, context);
  addOpenRoutes(app, context);
  await app.register(api => addSignedInRoutes(api, context, options.requestsPerMinute));
  if (webRoot) await addWebApp(app, webRoot);
  return app;
}
