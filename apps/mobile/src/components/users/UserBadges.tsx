// A person's role, and whether they can sign in.
import type { User } from '@campus-safety/domain';
import type { ReactElement } from 'react';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { ROLE_LABELS } from '@/lib/labels';
import { STANDING_LABELS, standingOf } from './user-standing';

export function UserBadges({ user }: { user: User }): ReactElement {
  const standing = standingOf(user);
  return (
    <>
      <Badge {...ROLE_LABELS[user.role]} />
      {standing !== 'active' && <Badge {...STANDING_LABELS[standing]} />}
      <SyncBadge resource="users" id={user.id} />
    </>
  );
}
