// What differs between SQLite and PostgreSQL, behind one interface.
import type { Dialect } from 'kysely';
import type { Sql } from './tables';

export type EngineKind = 'sqlite' | 'postgres';

export interface Engine {
  kind: EngineKind;
  dialect: Dialect;
  /**
   * Tells every server process that an institution changed. Called inside the transaction: whatever
   * a listener then reads, it reads after the commit.
   */
  announce(sql: Sql, institutionId: string): Promise<void>;
  close(): Promise<void>;
}
