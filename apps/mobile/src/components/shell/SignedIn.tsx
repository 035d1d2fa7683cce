// Guards a group of routes, and gives its screens the session and the sync banner.
import type { User } from '@campus-safety/domain';
import { Redirect } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { CriticalIssueBanner } from '@/components/push/CriticalIssueBanner';
import { FirstSync } from '@/components/sync/FirstSync';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { BannerSlot } from '@/components/ui/BannerSlot';
import { SessionContext } from '@/hooks/useSession';
import { useAuthStore } from '@/store/auth.store';
import { useRecordsStore } from '@/store/records.store';

const BANNER = (
  <>
    <CriticalIssueBanner />
    <SyncBanner />
  </>
);

interface Props {
  /** Anyone else is sent to Home. */
  allows?: (user: User) => boolean;
  children: ReactNode;
}

export function SignedIn({ allows, children }: Props): ReactElement {
  const session = useAuthStore(state => state.session);
  const isHomeReady = useRecordsStore(state => state.isHomeReady);
  if (!session) return <Redirect href="/sign-in" />;
  if (allows && !allows(session.user)) return <Redirect href="/" />;
  if (!isHomeReady) return <FirstSync />;
  return (
    <SessionContext key={session.user.id} value={session}>
      <BannerSlot value={BANNER}>{children}</BannerSlot>
    </SessionContext>
  );
}
