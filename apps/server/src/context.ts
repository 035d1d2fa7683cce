// What every route works with.
import type { Database } from './database/database';
import type { Mailer } from './mail/mailer';

export interface Context {
  database: Database;
  now(): Date;
  /** The start of every link. It never comes from a request, whose Host header anyone can set. */
  publicUrl(): string;
  mailer?: Mailer;
}
