// Backing up the embedded database while it serves, and restoring it.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { sqliteFileIn } from '../..';
import { prepareDemo } from '../../demo/demo';
import { HOUR_MS } from '../../limits';
import { backUp } from '../backup';
import { restore } from '../restore';
import { withSqlite } from '../sqlite-files';
import { openServer } from './served';

let folder: string;
let dataDir: string;
let backup: string;

beforeEach(async () => {
  folder = fs.mkdtempSync(path.join(os.tmpdir(), 'backup-'));
  dataDir = path.join(folder, 'data');
  backup = path.join(folder, 'nightly', 'backup.db');
  await prepareDemo(dataDir);
});
afterEach(() => fs.rmSync(folder, { recursive: true }));

const addBuilding = async (call, name) =>
  (await call('PUT', `/buildings/${randomUUID()}`, { name, code: 'NEW' })).json();

test('a backup made while serving restores every record and photo on another machine', async () => {
  const server = await openServer({ dataDir });
  await addBuilding(server.callWith(await server.signIn()), 'Still in the log');
  const before = await server.contents();
  await backUp(dataDir, backup);
  await server.close();
  expect(fs.readdirSync(path.dirname(backup))).toEqual(['backup.db']);
  expect(fs.statSync(backup).mode & 0o077).toBe(0);

  const elsewhere = path.join(folder, 'elsewhere');
  expect(await restore(elsewhere, backup)).toBeUndefined();
  const restored = await openServer({ dataDir: elsewhere });
  expect(Object.keys(before.photos)).toHaveLength(2);
  expect(await restored.contents()).toEqual(before);
  await restored.close();
});

test('a restore ends every sign-in and link, and keeps what it replaces', async () => {
  const server = await openServer({ dataDir });
  const token = await server.signIn();
  const call = server.callWith(token);
  const invite = await call('POST', '/users/invite', { email: 'new@demo.test', role: 'manager' });
  await backUp(dataDir, backup);
  const later = await addBuilding(call, 'After the backup');
  await server.close();

  const kept = await restore(dataDir, backup);
  const restored = await openServer({ dataDir });
  expect((await restored.callWith(token)('GET', '/buildings')).statusCode).toBe(401);
  const accepted = await restored.callWith('')('POST', '/auth/set-password', {
    token: new URL(invite.json().invite_url).searchParams.get('token'),
    password: 'a new password',
  });
  expect(accepted.json().code).toBe('link_expired');
  expect((await restored.contents()).records['buildings']).not.toContainEqual(later);
  await restored.close();

  const replaced = await openServer({ dataDir: path.dirname(kept!) });
  expect((await replaced.contents()).records['buildings']).toContainEqual(later);
  await replaced.close();
});

test('a cursor from the lost time misses no new write, though the clock has gone back', async () => {
  await backUp(dataDir, backup);
  const fast = await openServer({ dataDir }, () => new Date(Date.now() + HOUR_MS));
  const lost = await addBuilding(fast.callWith(await fast.signIn()), 'Lost');
  await fast.close();

  await restore(dataDir, backup);
  const restored = await openServer({ dataDir });
  const call = restored.callWith(await restored.signIn());
  const added = await addBuilding(call, 'New');
  const pulled = await call('GET', `/buildings?updated_since=${lost.updated_at}`);
  expect(pulled.json().items).toEqual([added]);
  await restored.close();
});

test('a restore is refused while a server is running, which goes on working', async () => {
  await backUp(dataDir, backup);
  const server = await openServer({ dataDir });
  await expect(restore(dataDir, backup)).rejects.toThrow('Stop it, then restore');
  expect(await addBuilding(server.callWith(await server.signIn()), 'A')).toHaveProperty('id');
  await server.close();
});

test.each([
  ['missing', () => fs.rmSync(backup), 'There is no file'],
  ['empty', () => fs.truncateSync(backup), 'not a Campus Safety backup'],
  ['text', () => fs.writeFileSync(backup, 'name,code\n'.repeat(99)), 'not a database'],
  ['cut short', () => fs.truncateSync(backup, 300_000), /malformed|damaged/],
  [
    'overwritten in the middle',
    () => fs.writeFileSync(backup, fs.readFileSync(backup).fill(0, 200_000, 220_000)),
    /malformed|damaged/,
  ],
  [
    'another program’s',
    () => {
      fs.rmSync(backup);
      new Sqlite(backup).exec('create table notes (text)').close();
    },
    'not a Campus Safety backup',
  ],
  [
    'from a later release',
    () => withSqlite(backup, {}, db => db.exec("insert into kysely_migration values ('999', '3')")),
    /999|newer|later/,
  ],
])('a backup that is %s is refused, and nothing changes', async (_, spoil, reason) => {
  await backUp(dataDir, backup);
  spoil();
  const before = fs.readFileSync(sqliteFileIn(dataDir));
  const files = fs.readdirSync(dataDir);
  await expect(restore(dataDir, backup)).rejects.toThrow(reason);
  expect(fs.readFileSync(sqliteFileIn(dataDir)).equals(before)).toBe(true);
  expect(fs.readdirSync(dataDir)).toEqual(files);
});

test('a damaged database can be restored over', async () => {
  await backUp(dataDir, backup);
  const damage = 'not a database any more'.repeat(99);
  fs.writeFileSync(sqliteFileIn(dataDir), damage);
  expect(fs.readFileSync((await restore(dataDir, backup))!, 'utf8')).toBe(damage);
  const restored = await openServer({ dataDir });
  expect((await restored.contents()).records['tasks']).not.toHaveLength(0);
  await restored.close();
});

test('a backup overwrites no file, and needs a database to copy', async () => {
  await backUp(dataDir, backup);
  await expect(backUp(dataDir, backup)).rejects.toThrow('already exists');
  await expect(backUp(folder, `${backup}2`)).rejects.toThrow('Check DATA_DIR');
});
