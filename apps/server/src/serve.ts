// Runs the server as a process: listens, says where, and stops cleanly on a signal.
import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { createSetUpLink } from './accounts/links';
import { buildApp } from './app';
import { openDatabase } from './database/database';
import { sweepExpired } from './database/sweep';
import { keepHeapSmall } from './heap';
import { HOUR_MS } from './limits';
import { OperatorError } from './operator-error';
import { publicUrlOf, type Settings } from './settings';
import { WEB_BUILD } from './web-build';

const STOP_SIGNALS = ['SIGTERM', 'SIGINT'] as const;
const STOP_GRACE_MS = 10_000;

async function listen(app: FastifyInstance, { host, port }: Settings): Promise<number> {
  await app.ready();
  try {
    await app.listen({ host, port });
    return (app.server.address() as AddressInfo).port;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop what is using it, or set PORT to another.`
        : `Cannot listen on ${host} port ${port} (${code}). Check HOST and PORT.`
    );
  }
}

export async function serve(settings: Settings): Promise<void> {
  keepHeapSmall();
  const database = await openDatabase(settings);
  const { publicUrl, mail, trustProxy, requestsPerMinute, logLevel } = settings;
  const app = await buildApp({
    database,
    webRoot: WEB_BUILD,
    publicUrl,
    mail,
    trustProxy,
    requestsPerMinute,
    log: { level: logLevel },
  });
  const sweep = (): Promise<void> =>
    sweepExpired(database.sql, new Date()).catch(err => app.log.error({ err }, 'The sweep failed'));
  const sweeper = setInterval(sweep, HOUR_MS);

  async function stop(): Promise<void> {
    STOP_SIGNALS.forEach(signal => process.off(signal, stop));
    clearInterval(sweeper);
    // Requests under way may finish, but a stalled one must not keep the server up.
    const deadline = setTimeout(() => app.server.closeAllConnections(), STOP_GRACE_MS);
    await app.close();
    clearTimeout(deadline);
    await database.close();
  }

  try {
    const url = publicUrlOf({ ...settings, port: await listen(app, settings) });
    STOP_SIGNALS.forEach(signal => process.on(signal, stop));
    await sweep();
    console.log(`Campus Safety is running at ${url}`);
    if (!(await database.sql.selectFrom('institutions').select('id').limit(1).executeTakeFirst())) {
      const link = await createSetUpLink(database.sql, { publicUrl: url });
      console.log(`Set up your institution with this link, which works once:\n${link}`);
    }
  } catch (error) {
    await stop();
    throw error;
  }
}
