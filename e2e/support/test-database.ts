// An empty PostgreSQL database for one test, where TEST_DATABASE_URL names a server to make it on.
import { randomBytes } from 'node:crypto';
import pg from 'pg';

export interface TestDatabase {
  /** Undefined when tests run on SQLite. */
  databaseUrl?: string;
  drop(): Promise<void>;
}

async function runOn(serverUrl: string, command: string): Promise<void> {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(command).finally(() => client.end());
}

export async function createTestDatabase(): Promise<TestDatabase> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl) return { drop: async () => {} };
  const name = `campus_safety_test_${randomBytes(6).toString('hex')}`;
  await runOn(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    databaseUrl: url.href,
    drop: () => runOn(serverUrl, `drop database ${name} with (force)`),
  };
}
