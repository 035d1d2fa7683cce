// Institutions, their people and the messages pushed to them.
import * as z from 'zod';

import { flag, optional, optionalText, requiredText, timestamp, type Stamped } from './fields';

export interface Institution {
  id: string;
  name: string;
  time_zone: string;
  created_at: string;
}

export const ROLES = ['technician', 'manager', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const profileFields = z.object({
  name: requiredText('Enter a name.'),
  phone: optionalText(40),
  push_token: optionalText(500),
  notifications_enabled: flag(true),
});

export const userFields = profileFields.extend({
  role: z.enum(ROLES, 'Choose a role.'),
  active: flag(true),
});

export interface User extends Stamped, z.output<typeof userFields> {
  email: string;
  /** Null until the invitation is accepted. */
  joined_at: string | null;
}

export const notificationFields = z.object({
  /** When a device raised it, which only one does. */
  delivered_at: optional(timestamp('Enter when it was delivered.')),
  /** When its manager opened or dismissed it. Until then each of their devices shows it. */
  seen_at: optional(timestamp('Enter when it was seen.')),
});

/** Tells one manager of one critical issue. */
export interface Notification extends Stamped, z.output<typeof notificationFields> {
  user_id: string;
  issue_id: string;
  title: string;
  created_at: string;
}
