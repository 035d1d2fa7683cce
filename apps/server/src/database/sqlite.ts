// The embedded database: one SQLite file, synced to disk at every commit.
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Driver,
  SqliteAdapter,
  type SqliteDatabase,
  SqliteDialect,
  type SqliteDialectConfig,
  SqliteDriver,
} from 'kysely';
import type { Engine } from './engine';

export const IN_MEMORY = ':memory:';

const MAX_CACHED_STATEMENTS = 500;

class ImmediateDriver extends SqliteDriver {
  // A plain BEGIN fails as locked, without waiting, when another process writes first.
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

class AtomicMigrationsAdapter extends SqliteAdapter {
  // Kysely assumes otherwise, which would let a crash leave half a migration behind.
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class DurableSqliteDialect extends SqliteDialect {
  constructor(private readonly config: SqliteDialectConfig) {
    super(config);
  }

  override createDriver(): Driver {
    return new ImmediateDriver(this.config);
  }

  override createAdapter(): SqliteAdapter {
    return new AtomicMigrationsAdapter();
  }
}

/** Kysely prepares a statement each time that it runs one. */
function withCachedStatements(connection: Sqlite.Database): SqliteDatabase {
  const cache = new Map<string, Sqlite.Statement>();
  return {
    close: () => connection.close(),
    prepare(text) {
      let prepared = cache.get(text);
      if (!prepared) {
        if (cache.size >= MAX_CACHED_STATEMENTS) cache.clear();
        prepared = connection.prepare(text.replace(/\$\d+/g, '?'));
        cache.set(text, prepared);
      }
      return prepared;
    },
  };
}

export function openSqlite(file: string, onAnnouncement: (institutionId: string) => void): Engine {
  if (file !== IN_MEMORY) mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  const connection = new Sqlite(file, { timeout: 15_000 });
  connection.pragma('journal_mode = WAL');
  // In WAL mode the default skips the sync, and a power cut would lose acknowledged writes.
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // An upsert would otherwise copy the pages that it touches to a temporary file.
  connection.pragma('temp_store = MEMORY');
  // Index pages are rewritten often, and a longer log copies each back to the file fewer times.
  connection.pragma('wal_autocheckpoint = 20000');
  // In KB. The system's file cache holds the rest.
  connection.pragma('cache_size = -6000');
  return {
    kind: 'sqlite',
    dialect: new DurableSqliteDialect({ database: withCachedStatements(connection) }),
    announce: async (_sql, institutionId) => onAnnouncement(institutionId),
    close: async () => void connection.close(),
  };
}
