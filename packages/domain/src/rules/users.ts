// People keep their own profile; the administrator sets roles and deactivates.
import { isAdmin } from '../access';
import { forbidden, invalid, notFound } from '../refusal';
import { notificationFields, userFields, type User } from '../schemas/users';
import { differs, readFields, type Rules } from './common';
import type { Ledger } from './ledger';

function checkAccessChange(ledger: Ledger, user: User, existing: User): void {
  if (user.role === existing.role && user.active === existing.active) return;
  if (!isAdmin(ledger.actor)) {
    throw forbidden('Only the administrator can change roles or deactivate people.');
  }
  if (isAdmin(existing)) {
    throw invalid(
      user.active ? 'role' : 'active',
      'The administrator can’t be demoted or deactivated.'
    );
  }
  if (isAdmin(user)) throw invalid('role', 'An institution has one administrator.');
}

export const userRules: Rules<'users'> = {
  *upsert(ledger, existing) {
    if (!existing) throw notFound('This person was not found. People join by invitation.');
    const isSelf = existing.id === ledger.actor.id;
    if (!isSelf && !isAdmin(ledger.actor)) throw forbidden('You can edit only your own profile.');

    const { role, active, ...profile } = readFields(ledger, userFields, existing);
    // Others are shown no push token, so what they send back for it means nothing.
    if (!isSelf && differs({ ...profile, push_token: existing.push_token }, existing)) {
      throw forbidden('People edit their own profiles.');
    }
    const user = { ...existing, ...(isSelf && profile), role, active };
    checkAccessChange(ledger, user, existing);
    ledger.put('users', user);
  },
};

export const notificationRules: Rules<'notifications'> = {
  *upsert(ledger, existing) {
    if (!existing) throw notFound();
    const { delivered_at, seen_at } = readFields(ledger, notificationFields, existing);
    ledger.put('notifications', {
      ...existing,
      delivered_at: existing.delivered_at ?? (delivered_at && ledger.timeOfWork(delivered_at)),
      seen_at: existing.seen_at ?? (seen_at && ledger.timeOfWork(seen_at)),
    });
  },
};
