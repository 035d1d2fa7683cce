// Opens SQLite or PostgreSQL and brings its tables up to date.
import { EventEmitter } from 'node:events';
import path from 'node:path';
import { Kysely } from 'kysely';
import { OperatorError } from '../operator-error';
import type { Engine } from './engine';
import { GroupCommitter } from './group-commit';
import type { Journal } from './journal';
import { migrate } from './migrations';
import { openPostgres } from './postgres';
import { IN_MEMORY, openSqlite } from './sqlite';
import type { Sql, Tables } from './tables';

export interface Database extends Engine {
  /** For reads, and for tables that belong to no institution. */
  sql: Sql;
  /**
   * Runs `work` all or nothing, and resolves once it is on disk. It is undone and run again if
   * another write in its commit fails, so it must change nothing outside the database.
   */
  write<Result>(
    institutionId: string,
    work: (journal: Journal) => Promise<Result>
  ): Promise<Result>;
  /** Emits `changed` with an institution's id after a write by any process. */
  events: EventEmitter<{ changed: [institutionId: string] }>;
}

/** With neither, the database is SQLite in memory. */
export interface DatabaseLocation {
  databaseUrl?: string;
  dataDir?: string;
}

export function sqliteFileIn(dataDir: string): string {
  return path.join(dataDir, 'campus-safety.db');
}

async function connect({ databaseUrl, dataDir }: DatabaseLocation): Promise<Database> {
  const events: Database['events'] = new EventEmitter();
  // Each live connection listens.
  events.setMaxListeners(0);
  const onAnnouncement = (institutionId: string): void =>
    void events.emit('changed', institutionId);
  const engine = databaseUrl
    ? await openPostgres(databaseUrl, onAnnouncement)
    : openSqlite(dataDir ? sqliteFileIn(dataDir) : IN_MEMORY, onAnnouncement);
  const sql = new Kysely<Tables>({ dialect: engine.dialect });
  const committer = new GroupCommitter(engine, sql);
  return {
    ...engine,
    sql,
    events,
    write: (institutionId, work) => committer.write(institutionId, work),
    close: async () => {
      await sql.destroy();
      await engine.close();
    },
  };
}

export async function openDatabase(location: DatabaseLocation = {}): Promise<Database> {
  let database: Database | undefined;
  try {
    database = await connect(location);
    await migrate(database.sql, database.kind);
    return database;
  } catch (cause) {
    await database?.close();
    const where = location.databaseUrl ? 'at DATABASE_URL' : `in ${location.dataDir}`;
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new OperatorError(`Cannot open the database ${where}: ${message || code}`, { cause });
  }
}
