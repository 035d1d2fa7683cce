// The manual's backup of PostgreSQL, with the real pg_dump and pg_restore.
import { execFileSync } from 'node:child_process';
import { createTestDatabase } from '../../../../../e2e/support/test-database';
import { FIRST_STAMP } from '../../database/stamps';
import { createSampleCampus } from '../../demo/sample-campus';
import { endSignIns } from '../end-sign-ins';
import { openServer } from './served';

const testOnPostgres = process.env.TEST_DATABASE_URL ? test : test.skip;

testOnPostgres('a dump restores every record and photo, and no sign-in survives', async () => {
  const [source, target] = [await createTestDatabase(), await createTestDatabase()];
  const server = await openServer(source);
  await createSampleCampus(server.database, { now: new Date(), timeZone: 'UTC' });
  const token = await server.signIn();
  const before = await server.contents();
  const dump = execFileSync('pg_dump', ['--format=custom', source.databaseUrl!], {
    maxBuffer: Infinity,
  });
  await server.close();

  const options = ['--no-owner', '--single-transaction', '--dbname', target.databaseUrl!];
  execFileSync('pg_restore', options, { input: dump });
  const restored = await openServer(target);
  await endSignIns(restored.database.sql, FIRST_STAMP, new Date());
  expect((await restored.callWith(token)('GET', '/tasks')).statusCode).toBe(401);
  expect(await restored.contents()).toEqual(before);
  await restored.close();
  await Promise.all([source.drop(), target.drop()]);
});
