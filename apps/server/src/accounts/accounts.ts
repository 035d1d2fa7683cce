// Institutions and their users' accounts. A user's profile and role are an ordinary record.
import { randomUUID } from 'node:crypto';
import {
  changeOf,
  type Institution,
  isAdmin,
  Refusal,
  type Role,
  type User,
} from '@campus-safety/domain';
import type { Journal } from '../database/journal';
import { FIRST_STAMP } from '../database/stamps';
import type { Sql, Tables } from '../database/tables';
import { findAll, findLive } from '../records/find';
import { storeChanges } from '../records/store';

export interface NewInstitution {
  id?: string;
  name: string;
  time_zone: string;
}

export interface NewUser {
  id?: string;
  name: string;
  email: string;
  role: Role;
  /** From `hashPassword`. Without one the user is invited, and cannot sign in yet. */
  passwordHash?: string;
}

export async function createInstitution(
  sql: Sql,
  { id = randomUUID(), name, time_zone }: NewInstitution,
  now: Date
): Promise<Institution> {
  const institution = { id, name, time_zone, created_at: now.toISOString() };
  await sql
    .insertInto('institutions')
    .values({ ...institution, last_stamp: FIRST_STAMP })
    .execute();
  return institution;
}

export async function storeUser(journal: Journal, user: User, now: Date): Promise<User> {
  const [stored] = await storeChanges(journal, [changeOf('users', user)], now);
  return stored!.record as User;
}

export async function createUser(journal: Journal, newUser: NewUser, now: Date): Promise<User> {
  const { id = randomUUID(), name, role, passwordHash } = newUser;
  const email = newUser.email.toLowerCase();
  const institution_id = journal.institutionId;
  const created = await journal.sql
    .insertInto('accounts')
    .values({ user_id: id, institution_id, email, password_hash: passwordHash ?? null })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returning('user_id')
    .executeTakeFirst();
  if (!created) {
    const message = 'Someone already has an account with this e-mail address.';
    throw new Refusal(409, { code: 'email_taken', message, fields: { email: message } });
  }
  const time = now.toISOString();
  return storeUser(
    journal,
    {
      id,
      institution_id,
      name,
      email,
      role,
      active: true,
      phone: null,
      push_token: null,
      notifications_enabled: true,
      joined_at: passwordHash ? time : null,
      updated_at: time,
    },
    now
  );
}

export function findAccount(
  sql: Sql,
  by: 'email' | 'user_id',
  value: string
): Promise<Tables['accounts'] | undefined> {
  return sql.selectFrom('accounts').selectAll().where(by, '=', value).executeTakeFirst();
}

export async function findUserByEmail(sql: Sql, email: string): Promise<User | undefined> {
  const account = await findAccount(sql, 'email', email.trim().toLowerCase());
  return account && findLive(sql, account.institution_id, 'users', account.user_id);
}

/** Makes a user the institution's one administrator, active, and the former one a manager. */
export async function makeAdmin(journal: Journal, userId: string, now: Date): Promise<void> {
  for (const user of await findAll(journal.sql, journal.institutionId, 'users')) {
    if (user.id === userId) await storeUser(journal, { ...user, role: 'admin', active: true }, now);
    else if (isAdmin(user)) await storeUser(journal, { ...user, role: 'manager' }, now);
  }
}
