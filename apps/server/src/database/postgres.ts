// PostgreSQL, shared by several server processes that hear each other through LISTEN and NOTIFY.
import { PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Engine } from './engine';

const CHANNEL = 'campus_safety_changes';
const RECONNECT_MS = 1000;

const ignore = (): void => {};

/** Returns a function that stops listening. A lost connection is made again. */
async function listen(
  config: pg.ClientConfig,
  onAnnouncement: (institutionId: string) => void
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let wanted = false;

  async function connect(): Promise<void> {
    client = new pg.Client(config);
    client.on('error', ignore);
    client.on('notification', ({ payload }) => payload && onAnnouncement(payload));
    client.on('end', () => {
      if (wanted) retry = setTimeout(() => connect().catch(ignore), RECONNECT_MS);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  await connect();
  wanted = true;
  return async () => {
    wanted = false;
    clearTimeout(retry);
    await client.end();
  };
}

export async function openPostgres(
  connectionString: string,
  onAnnouncement: (institutionId: string) => void
): Promise<Engine> {
  const config: pg.ClientConfig = {
    connectionString,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // A process that hangs must not hold an institution's lock against the others.
    idle_in_transaction_session_timeout: 60_000,
  };
  const stopListening = await listen(config, onAnnouncement);
  const pool = new pg.Pool(config);
  // A dropped connection fails the query that uses it; unheard, it would end the process too.
  pool.on('error', ignore);
  pool.on('connect', client => client.on('error', ignore));
  return {
    kind: 'postgres',
    dialect: new PostgresDialect({ pool }),
    announce: async (transaction, institutionId) => {
      await sql`select pg_notify(${CHANNEL}, ${institutionId})`.execute(transaction);
    },
    close: stopListening,
  };
}
