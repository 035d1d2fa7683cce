// The mails that the server sends. They are plain text, so users' words stay words.
import { type Change, isLive, type Session, type User } from '@campus-safety/domain';
import type { PasswordLink } from '../accounts/links';
import type { Context } from '../context';
import { DAY_MS, HOUR_MS, LINK_LIFETIME_MS } from '../limits';
import { findLive } from '../records/find';
import type { Mail } from './mailer';

const paragraphs = (...texts: string[]): string => `${texts.filter(Boolean).join('\n\n')}\n`;

export function passwordLinkMail(
  user: User,
  { kind, url }: PasswordLink,
  institutionName: string
): Mail {
  if (kind === 'invite') {
    return {
      to: user.email,
      subject: `Join ${institutionName} on Campus Safety`,
      text: paragraphs(
        `You are invited to Campus Safety at ${institutionName}, as a ${user.role}. Choose your password here:`,
        url,
        `The link works once, within ${LINK_LIFETIME_MS.invite / DAY_MS} days.`
      ),
    };
  }
  return {
    to: user.email,
    subject: 'Reset your Campus Safety password',
    text: paragraphs(
      `Choose a new password for Campus Safety at ${institutionName} here:`,
      url,
      `The link works once, within ${LINK_LIFETIME_MS.reset / HOUR_MS} hours. If you did not ask for it, ignore this message: your password stays as it is.`
    ),
  };
}

/** Mails each manager whom one committed write notified. It does not wait for the mail server. */
export async function mailCriticalIssues(
  context: Context,
  writer: Session,
  changes: Change[]
): Promise<void> {
  const { mailer, database } = context;
  if (!mailer) return;
  const live = changes.filter(isLive);
  const issue = live.find(change => change.resource === 'issues')?.record;
  const notifications = live.filter(change => change.resource === 'notifications');
  if (!issue || notifications.length === 0) return;

  const building = await findLive(
    database.sql,
    issue.institution_id,
    'buildings',
    issue.building_id
  );
  const room = issue.room_id
    ? await findLive(database.sql, issue.institution_id, 'rooms', issue.room_id)
    : undefined;
  const text = paragraphs(
    `${writer.user.name} reported a critical issue: ${issue.title}`,
    `Where: ${[building?.name, room?.name].filter(Boolean).join(', ')}`,
    issue.description,
    `${context.publicUrl()}/app/issues/${issue.id}`
  );
  for (const { record } of notifications) {
    const manager = await findLive(database.sql, issue.institution_id, 'users', record.user_id);
    if (manager)
      void mailer.send({ to: manager.email, subject: `Critical issue: ${issue.title}`, text });
  }
}
