// Set-up, invite and reset links. Each works once, and expires.
import { Refusal } from '@campus-safety/domain';
import type { LinkKind, Sql } from '../database/tables';
import { LINK_LIFETIME_MS } from '../limits';
import { digest, newToken } from './secrets';

interface LinkOptions {
  publicUrl: string;
  now?: Date;
}

export interface PasswordLink {
  kind: Exclude<LinkKind, 'set_up'>;
  url: string;
}

async function createToken(
  sql: Sql,
  kind: LinkKind,
  userId: string | null,
  now: Date
): Promise<string> {
  const token = newToken();
  const expires_at = new Date(now.getTime() + LINK_LIFETIME_MS[kind]).toISOString();
  await sql
    .insertInto('links')
    .values({ token_hash: digest(token), kind, user_id: userId, expires_at })
    .execute();
  return token;
}

export async function createSetUpLink(
  sql: Sql,
  { publicUrl, now = new Date() }: LinkOptions
): Promise<string> {
  return `${publicUrl}/app/set-up?token=${await createToken(sql, 'set_up', null, now)}`;
}

/** An invite for a user who has no password yet, and a reset for one who has. */
export async function createPasswordLink(
  sql: Sql,
  userId: string,
  { publicUrl, now = new Date() }: LinkOptions
): Promise<PasswordLink> {
  const account = await sql
    .selectFrom('accounts')
    .select('password_hash')
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow();
  const kind = account.password_hash ? 'reset' : 'invite';
  return {
    kind,
    url: `${publicUrl}/app/set-password?token=${await createToken(sql, kind, userId, now)}`,
  };
}

function deadLink(): Refusal {
  return new Refusal(400, {
    code: 'link_expired',
    message: 'This link has been used or has expired. Ask for a new one.',
  });
}

/** The user that a live link is for: null for a set-up link. Refuses any other token. */
export async function readLink(
  sql: Sql,
  token: string,
  kinds: LinkKind[],
  now: Date
): Promise<string | null> {
  const link = await sql
    .selectFrom('links')
    .select('user_id')
    .where('token_hash', '=', digest(token))
    .where('kind', 'in', kinds)
    .where('expires_at', '>', now.toISOString())
    .executeTakeFirst();
  if (!link) throw deadLink();
  return link.user_id;
}

/** Of several requests that race with one link, one gets past this. */
export async function spendLink(sql: Sql, token: string): Promise<void> {
  const spent = await sql
    .deleteFrom('links')
    .where('token_hash', '=', digest(token))
    .executeTakeFirst();
  if (spent.numDeletedRows === 0n) throw deadLink();
}
