// The three ways to a session: a password, a set-up link, and an invite or reset link.
import {
  Refusal,
  type Session,
  type setPasswordRequest,
  type setUpRequest,
  type signInRequest,
} from '@campus-safety/domain';
import type { z } from 'zod';
import type { Context } from '../context';
import { withJournal } from '../database/journal';
import { findLive } from '../records/find';
import { createInstitution, createUser, findAccount, storeUser } from './accounts';
import { readLink, spendLink } from './links';
import { hashPassword, passwordMatches } from './secrets';
import { endAccess, startSession } from './sessions';
import { countAttempt, forgetAttempts, refuseIfSpent, type Tally } from './throttle';

const wrongCredentials = (): Refusal =>
  new Refusal(401, { code: 'wrong_credentials', message: 'The e-mail or password is not right.' });

const accountTallies = (email: string, address: string): Tally[] => [
  { rate: 'failedSignInsByAccountAndAddress', subject: `${address} ${email}` },
  { rate: 'failedSignInsByAccount', subject: email },
];

export async function signIn(
  { database, now }: Context,
  { email, password }: z.output<typeof signInRequest>,
  address: string
): Promise<Session> {
  const tallies: Tally[] = [
    ...accountTallies(email, address),
    { rate: 'failedSignInsByAddress', subject: address },
  ];
  await refuseIfSpent(database.sql, tallies, now());
  const account = await findAccount(database.sql, 'email', email);
  const matches = await passwordMatches(account?.password_hash, password);
  if (!account || !matches) {
    await countAttempt(database.sql, tallies, now());
    throw wrongCredentials();
  }
  return database.write(account.institution_id, async ({ sql }) => {
    // Checking took a while: guesses sent all at once may have spent the limit, or a reset landed.
    await refuseIfSpent(sql, tallies, now());
    const current = await findAccount(sql, 'email', email);
    if (current?.password_hash !== account.password_hash) throw wrongCredentials();
    return startSession(sql, account.user_id, now());
  });
}

export async function setUp(
  { database, now }: Context,
  request: z.output<typeof setUpRequest>
): Promise<Session> {
  const { token, institution_name, time_zone, name, email, password } = request;
  await readLink(database.sql, token, ['set_up'], now());
  const passwordHash = await hashPassword(password);
  return database.sql.transaction().execute(async sql => {
    await spendLink(sql, token);
    const institution = await createInstitution(sql, { name: institution_name, time_zone }, now());
    const admin = await withJournal(database, sql, institution.id, journal =>
      createUser(journal, { name, email, role: 'admin', passwordHash }, now())
    );
    return startSession(sql, admin.id, now());
  });
}

export async function setPassword(
  { database, now }: Context,
  { token, password }: z.output<typeof setPasswordRequest>,
  address: string
): Promise<Session> {
  const userId = (await readLink(database.sql, token, ['invite', 'reset'], now()))!;
  const { institution_id, email } = (await findAccount(database.sql, 'user_id', userId))!;
  const password_hash = await hashPassword(password);
  return database.write(institution_id, async journal => {
    const { sql } = journal;
    await spendLink(sql, token);
    await endAccess(sql, userId);
    await sql
      .updateTable('accounts')
      .set({ password_hash })
      .where('user_id', '=', userId)
      .execute();
    for (const tally of accountTallies(email, address)) await forgetAttempts(sql, tally);
    const user = await findLive(sql, institution_id, 'users', userId);
    if (user?.joined_at === null)
      await storeUser(journal, { ...user, joined_at: now().toISOString() }, now());
    return startSession(sql, userId, now());
  });
}
