// Puts a backup in place of the embedded database, and keeps the one that it replaces.
import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { openDatabase, sqliteFileIn } from '../database/database';
import { FIRST_STAMP } from '../database/stamps';
import { OperatorError } from '../operator-error';
import { endSignIns } from './end-sign-ins';
import { isInUse, sqliteFilesOf, syncToDisk, withSqlite } from './sqlite-files';

const NEWEST_STAMP = 'select max(last_stamp) from institutions';

function refuseIfInUse(file: string): void {
  if (existsSync(file) && isInUse(file)) {
    throw new OperatorError(`A server is using ${file}. Stop it, then restore.`);
  }
}

function checkWhole(file: string): void {
  withSqlite(file, {}, connection => {
    if (connection.pragma('integrity_check(1)', { simple: true }) !== 'ok') {
      throw new Error('it is damaged');
    }
    const ownTables = "select 1 from sqlite_master where name in ('institutions', 'photo_uses')";
    if (connection.prepare(ownTables).all().length < 2) {
      throw new Error('it is not a Campus Safety backup');
    }
  });
}

/** A database that is being replaced may be missing or unreadable. Then the clock must do. */
function newestStampIn(file: string): string {
  try {
    const stamp = withSqlite(file, {}, connection =>
      connection.prepare(NEWEST_STAMP).pluck().get()
    );
    return typeof stamp === 'string' ? stamp : FIRST_STAMP;
  } catch {
    return FIRST_STAMP;
  }
}

/** Readies a copy in `staging`, so that a bad backup is found out before anything is touched. */
async function stage(backup: string, staging: string, stamp: string, now: Date): Promise<void> {
  const file = sqliteFileIn(staging);
  try {
    await copyFile(backup, file);
    await chmod(file, 0o600);
    checkWhole(file);
    const database = await openDatabase({ dataDir: staging });
    await endSignIns(database.sql, stamp, now).finally(database.close);
    await syncToDisk(file);
  } catch (error) {
    const { message } = ((error as Error).cause ?? error) as Error;
    throw new OperatorError(`Cannot restore ${backup}: ${message}. Nothing was changed.`);
  }
}

async function setAside(file: string, now: Date): Promise<string | undefined> {
  const parts = sqliteFilesOf(file).filter(part => existsSync(part));
  if (parts.length === 0) return undefined;
  const time = now.toISOString().slice(0, 19).replaceAll(':', '');
  const folder = await mkdtemp(path.join(path.dirname(file), `replaced-${time}-`));
  for (const part of parts) await rename(part, path.join(folder, path.basename(part)));
  return sqliteFileIn(folder);
}

/** Returns where the replaced database now is, if there was one. */
export async function restore(
  dataDir: string,
  backup: string,
  now: Date = new Date()
): Promise<string | undefined> {
  const file = sqliteFileIn(dataDir);
  if (!existsSync(backup)) throw new OperatorError(`There is no file ${backup}.`);
  refuseIfInUse(file);
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const staging = await mkdtemp(path.join(dataDir, 'restoring-'));
  try {
    await stage(backup, staging, newestStampIn(file), now);
    // Staging a large backup takes long enough for a server to have been started.
    refuseIfInUse(file);
    const kept = await setAside(file, now);
    await rename(sqliteFileIn(staging), file);
    return kept;
  } finally {
    await rm(staging, { recursive: true, force: true });
  }
}
