// Copies the embedded database, photos included, into one file while the server goes on serving.
import { existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sqliteFileIn } from '../database/database';
import { OperatorError } from '../operator-error';
import { syncToDisk, withSqlite } from './sqlite-files';

export async function backUp(dataDir: string, target: string): Promise<void> {
  const source = sqliteFileIn(dataDir);
  if (!existsSync(source)) {
    throw new OperatorError(`There is no database in ${dataDir}. Check DATA_DIR.`);
  }
  if (existsSync(target)) {
    throw new OperatorError(`${target} already exists. Name a new file for the backup.`);
  }
  // Only a whole backup ever bears the name that was asked for.
  const partial = `${target}.${process.pid}.partial`;
  try {
    await mkdir(path.dirname(target), { recursive: true });
    await writeFile(partial, '', { mode: 0o600 });
    try {
      // One read transaction: a consistent copy, and writers never wait for it.
      withSqlite(source, {}, connection => connection.prepare('vacuum into ?').run(partial));
      await syncToDisk(partial);
      await rename(partial, target);
    } finally {
      await rm(partial, { force: true });
    }
  } catch (cause) {
    throw new OperatorError(`Cannot back up to ${target}: ${(cause as Error).message}`, { cause });
  }
}
