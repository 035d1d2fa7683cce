// Whether a person can sign in.
import type { User } from '@campus-safety/domain';
import type { Labels } from '@/lib/labels';

export type UserStanding = 'active' | 'invited' | 'deactivated';

export const STANDING_LABELS = {
  active: { label: 'Active', tone: 'green' },
  invited: { label: 'Invited', tone: 'amber' },
  deactivated: { label: 'Deactivated', tone: 'grey' },
} as const satisfies Labels<UserStanding>;

export function standingOf(user: User): UserStanding {
  if (!user.active) return 'deactivated';
  return user.joined_at === null ? 'invited' : 'active';
}
