// The user's own details, their notifications, and signing out.
import type { ReactElement } from 'react';
import { NotificationSetting } from '@/components/push/NotificationSetting';
import { LastUpdated } from '@/components/sync/LastUpdated';
import { RejectionNotice } from '@/components/sync/RejectionNotice';
import { Button } from '@/components/ui/Button';
import { DetailRow } from '@/components/ui/DetailRow';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { RowGroup } from '@/components/ui/RowGroup';
import { useProfile } from '@/hooks/useProfile';
import { useAction } from '@/hooks/useSave';
import { useUnsentCount } from '@/hooks/useSync';
import { countOf } from '@/lib/format';
import { signOut } from '@/services/session.service';
import { confirm } from '@/store/feedback.store';
import { PersonCard } from './PersonCard';
import { ProfileForm } from './ProfileForm';

const mayLeaveUnsent = (count: number): Promise<boolean> =>
  confirm({
    title: `Sign out with ${countOf(count, 'unsent change')}?`,
    message:
      'Unsent work stays on this device, and nobody else sees it until you sign in here again.',
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay',
    destructive: true,
  });

export function ProfileScreen(): ReactElement {
  const user = useProfile();
  const unsent = useUnsentCount();
  const [leave] = useAction(async () => {
    if (unsent === 0 || (await mayLeaveUnsent(unsent))) await signOut();
  });

  return (
    <DetailScreen title="Profile">
      <RejectionNotice resource="users" id={user.id} />
      <PersonCard user={user} />
      <RowGroup>
        <DetailRow icon="mail" label="E-mail" value={user.email} />
      </RowGroup>
      <ProfileForm user={user} />
      <NotificationSetting />
      <Button label="Sign out" icon="log-out" variant="dangerOutline" onPress={() => leave()} />
      <LastUpdated record={user} />
    </DetailScreen>
  );
}
