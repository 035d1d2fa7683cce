// Listens for critical issues while a manager is signed in. Technicians are asked for nothing.
import { isManager } from '@campus-safety/domain';
import { router, usePathname } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useRecord } from '@/hooks/useRecords';
import { showFailure } from '@/hooks/useSave';
import { deviceChannel } from '@/services/push/device-channel';
import { deliverNotifications, markSeen, registerDevice } from '@/services/push/push.service';
import { useAuthStore } from '@/store/auth.store';
import { useRecordsStore } from '@/store/records.store';

export function PushListener(): ReactElement | null {
  const user = useAuthStore(state => state.session?.user);
  const isHomeReady = useRecordsStore(state => state.isHomeReady);
  if (!user || !isManager(user) || !isHomeReady) return null;
  return <ManagerListener key={user.id} userId={user.id} />;
}

function ManagerListener({ userId }: { userId: string }): null {
  const isWanted = useRecord('users', userId)?.notifications_enabled;
  const shownIssueId = /^\/issues\/(.+)$/.exec(usePathname())?.[1];

  useEffect(() => {
    if (isWanted) registerDevice(userId).catch(showFailure);
  }, [userId, isWanted]);
  useEffect(() => deliverNotifications(userId, showFailure), [userId]);
  useEffect(() => deviceChannel.onOpen(({ issueId }) => router.push(`/issues/${issueId}`)), []);
  useEffect(() => {
    if (shownIssueId) markSeen(userId, shownIssueId).catch(showFailure);
  }, [userId, shownIssueId]);
  return null;
}
