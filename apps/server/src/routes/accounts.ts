// Signing out, and the administrator's invites and links.
import {
  conflict,
  forbidden,
  type InviteAnswer,
  inviteRequest,
  isAdmin,
  notFound,
  type User,
} from '@campus-safety/domain';
import type { FastifyRequest } from 'fastify';
import { createUser } from '../accounts/accounts';
import { createPasswordLink, type PasswordLink } from '../accounts/links';
import { endSession } from '../accounts/sessions';
import { countAttempt } from '../accounts/throttle';
import type { Context } from '../context';
import type { Journal } from '../database/journal';
import { passwordLinkMail } from '../mail/messages';
import { findLive } from '../records/find';
import { once, receiptFor } from '../records/receipts';
import { type Api, idempotencyKeyOf, soughtIdParameters } from './api';

export function addAccountRoutes(api: Api, { database, mailer, publicUrl, now }: Context): void {
  async function admitAdmin({ caller: { user } }: FastifyRequest): Promise<void> {
    if (!isAdmin(user)) throw forbidden('Only the administrator can invite people or make links.');
    await countAttempt(database.sql, [{ rate: 'linksByUser', subject: user.id }], now());
  }

  async function linkFor(
    { sql, institutionId }: Journal,
    userId: string
  ): Promise<{ user: User; link: PasswordLink }> {
    const user = await findLive(sql, institutionId, 'users', userId);
    if (!user) throw notFound('This person was not found.');
    if (!user.active) throw conflict(`${user.name} is deactivated. Reactivate them first.`);
    const link = await createPasswordLink(sql, userId, { publicUrl: publicUrl(), now: now() });
    return { user: { ...user, push_token: null }, link };
  }

  api.post('/auth/sign-out', { schema: { summary: 'End this token' } }, async ({ caller }) => {
    await database.write(caller.institution.id, ({ sql }) => endSession(sql, caller.token));
    return {};
  });

  api.post(
    '/users/invite',
    {
      onRequest: admitAdmin,
      schema: { summary: 'Invite a person (administrator)', body: inviteRequest },
    },
    async (request): Promise<InviteAnswer> => {
      const { caller, body } = request;
      const key = idempotencyKeyOf(request);
      const receipt =
        key === undefined ? undefined : receiptFor(caller.user.id, key, ['invite', body]);
      const name = body.name ?? body.email.slice(0, body.email.indexOf('@'));
      const { user, link } = await database.write(caller.institution.id, async journal => {
        const invite = async (): Promise<{ memo: string; result: string }> => {
          const { id } = await createUser(journal, { ...body, name }, now());
          return { memo: id, result: id };
        };
        return linkFor(journal, await once(journal.sql, receipt, invite, async id => id));
      });
      const mailed = await mailer?.send(passwordLinkMail(user, link, caller.institution.name));
      return { user, invite_url: link.url, mailed: mailed ?? false };
    }
  );

  api.post(
    '/users/:id/link',
    {
      onRequest: admitAdmin,
      schema: {
        summary: 'Make a fresh invite or reset link (administrator)',
        params: soughtIdParameters,
      },
    },
    async ({ caller, params }) => {
      const { link } = await database.write(caller.institution.id, journal =>
        linkFor(journal, params.id)
      );
      return { url: link.url };
    }
  );
}
