// The routes that need no token: health, and the ways to sign in.
import {
  resetRequest,
  setPasswordRequest,
  setUpRequest,
  signInRequest,
} from '@campus-safety/domain';
import { findUserByEmail } from '../accounts/accounts';
import { createPasswordLink } from '../accounts/links';
import { setPassword, setUp, signIn } from '../accounts/sign-in';
import { countAttempt } from '../accounts/throttle';
import type { Context } from '../context';
import { passwordLinkMail } from '../mail/messages';
import type { Api } from './api';

async function mailResetLink(
  { database: { sql }, mailer, publicUrl, now }: Context,
  email: string
): Promise<void> {
  const user = mailer && (await findUserByEmail(sql, email));
  if (!mailer || !user?.active) return;
  const { name } = await sql
    .selectFrom('institutions')
    .select('name')
    .where('id', '=', user.institution_id)
    .executeTakeFirstOrThrow();
  const link = await createPasswordLink(sql, user.id, { publicUrl: publicUrl(), now: now() });
  await mailer.send(passwordLinkMail(user, link, name));
}

export function addOpenRoutes(api: Api, context: Context): void {
  const { sql } = context.database;

  api.get(
    '/health',
    { schema: { summary: 'Check that the database answers', security: [] } },
    async () => {
      await sql.selectFrom('institutions').select('id').limit(1).execute();
      return { status: 'ok' };
    }
  );

  api.post(
    '/auth/set-up',
    {
      schema: {
        summary: 'Create an institution and its administrator',
        security: [],
        body: setUpRequest,
      },
    },
    request => setUp(context, request.body)
  );

  api.post(
    '/auth/sign-in',
    { schema: { summary: 'Sign in', security: [], body: signInRequest } },
    request => signIn(context, request.body, request.ip)
  );

  api.post(
    '/auth/set-password',
    {
      schema: {
        summary: 'Accept an invite or finish a reset',
        security: [],
        body: setPasswordRequest,
      },
    },
    request => setPassword(context, request.body, request.ip)
  );

  api.post(
    '/auth/request-reset',
    { schema: { summary: 'Have a reset link mailed', security: [], body: resetRequest } },
    async ({ body: { email }, ip, log }, reply) => {
      await countAttempt(
        sql,
        [
          { rate: 'resetRequestsByAddress', subject: ip },
          { rate: 'resetRequestsByAccount', subject: email },
        ],
        context.now()
      );
      // The answer goes first, so that its timing does not reveal who has an account.
      await reply.send({ mail_enabled: context.mailer !== undefined });
      await mailResetLink(context, email).catch(err => log.error({ err }, 'A reset link failed'));
    }
  );
}
