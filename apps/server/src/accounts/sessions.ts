// Sign-ins. Every request reads its user afresh, so a change of role or a deactivation holds at once.
import { type Institution, Refusal, type Session, type User } from '@campus-safety/domain';
import { statement } from '../database/statement';
import type { Sql } from '../database/tables';
import { DAY_MS, SERVER_LIMITS } from '../limits';
import { parseBody } from '../records/find';
import { digest, newToken } from './secrets';

export interface Caller extends Session {
  /** The institution's latest stamp when the token was checked. All up to it is committed. */
  lastStamp: string;
}

export const signedOut = (): Refusal =>
  new Refusal(401, { code: 'signed_out', message: 'You have been signed out. Sign in again.' });

const expiryFrom = (now: Date): string =>
  new Date(now.getTime() + SERVER_LIMITS.sessionIdleMs).toISOString();

const selectSession = statement((sql, { tokenHash }: { tokenHash: string }) =>
  sql
    .selectFrom('sessions')
    .innerJoin('records', 'records.id', 'sessions.user_id')
    .innerJoin('institutions', 'institutions.id', 'records.institution_id')
    .select([
      'expires_at',
      'body',
      'institutions.id',
      'name',
      'time_zone',
      'created_at',
      'last_stamp',
    ])
    .where('token_hash', '=', tokenHash)
    .where('resource', '=', 'users')
);

export async function authenticate(
  sql: Sql,
  token: string,
  now: Date
): Promise<Caller | undefined> {
  const tokenHash = digest(token);
  const [row] = await selectSession(sql, { tokenHash });
  if (!row) return undefined;
  const user = parseBody<User>(row);
  const msLeft = Date.parse(row.expires_at) - now.getTime();
  if (!user.active || msLeft <= 0) return undefined;
  if (msLeft < SERVER_LIMITS.sessionIdleMs - DAY_MS) {
    await sql
      .updateTable('sessions')
      .set({ expires_at: expiryFrom(now) })
      .where('token_hash', '=', tokenHash)
      .execute();
  }
  const institution: Institution = {
    id: row.id,
    name: row.name,
    time_zone: row.time_zone,
    created_at: row.created_at,
  };
  return { token, user, institution, lastStamp: row.last_stamp };
}

export async function startSession(sql: Sql, userId: string, now: Date): Promise<Session> {
  const token = newToken();
  await sql
    .insertInto('sessions')
    .values({ token_hash: digest(token), user_id: userId, expires_at: expiryFrom(now) })
    .execute();
  const caller = await authenticate(sql, token, now);
  if (!caller) {
    throw new Refusal(401, {
      code: 'deactivated',
      message: 'This account is deactivated. Ask your administrator.',
    });
  }
  return { token, user: caller.user, institution: caller.institution };
}

export async function endSession(sql: Sql, token: string): Promise<void> {
  await sql.deleteFrom('sessions').where('token_hash', '=', digest(token)).execute();
}

/** Ends a user's sign-ins and the links that could start one. */
export async function endAccess(sql: Sql, userId: string): Promise<void> {
  await sql.deleteFrom('sessions').where('user_id', '=', userId).execute();
  await sql.deleteFrom('links').where('user_id', '=', userId).execute();
}
