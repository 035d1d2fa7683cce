// What can be said of a SQLite database from outside the server that uses it.
import { open } from 'node:fs/promises';
import Sqlite from 'better-sqlite3';

/** The database and the log beside it, which holds its latest writes after a crash. */
export const sqliteFilesOf = (file: string): string[] => [file, `${file}-wal`, `${file}-shm`];

export function withSqlite<Result>(
  file: string,
  options: Sqlite.Options,
  work: (connection: Sqlite.Database) => Result
): Result {
  const connection = new Sqlite(file, { fileMustExist: true, ...options });
  try {
    return work(connection);
  } finally {
    connection.close();
  }
}

/** A server holds a shared lock for as long as it lives, so an exclusive one can't be had. */
export function isInUse(file: string): boolean {
  try {
    withSqlite(file, { timeout: 0 }, connection => {
      connection.exec('pragma locking_mode = exclusive; begin exclusive; rollback');
    });
    return false;
  } catch (error) {
    // Any other failure means a damaged file, which may be replaced.
    return /^SQLITE_BUSY/.test((error as { code: string }).code);
  }
}

export async function syncToDisk(file: string): Promise<void> {
  const handle = await open(file, 'r+');
  await handle.sync().finally(() => handle.close());
}
