// Every migration, imported by name so that the server can be bundled. A released one never changes.
import { type Migration, Migrator } from 'kysely';
import type { EngineKind } from '../engine';
import type { Sql } from '../tables';
import { firstRelease } from './001-first-release';

function migrationsFor(kind: EngineKind): Record<string, Migration> {
  return { '001-first-release': firstRelease(kind) };
}

export async function migrate(sql: Sql, kind: EngineKind): Promise<void> {
  const provider = { getMigrations: async () => migrationsFor(kind) };
  const { error } = await new Migrator({ db: sql, provider }).migrateToLatest();
  if (error) throw error;
}
