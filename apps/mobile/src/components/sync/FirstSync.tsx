// Shown after signing in, until Home has what it needs.
import type { ReactElement } from 'react';
import { AuthScreen } from '@/components/ui/AuthScreen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useAction } from '@/hooks/useSave';
import { syncNow, useConnection, useFirstSync } from '@/hooks/useSync';
import { countOf } from '@/lib/format';
import { signOut } from '@/services/session.service';

export function FirstSync(): ReactElement {
  const progress = useFirstSync();
  const isCutOff = useConnection() !== 'online';
  const [retry, isRetrying] = useAction(syncNow);
  const [leave] = useAction(signOut);
  const received = progress?.received ?? 0;
  return (
    <AuthScreen title="Getting your work" subtitle={`${countOf(received, 'record')} so far`}>
      <ProgressBar label="First sync" value={received} total={progress?.total ?? 0} />
      {isCutOff && (
        <>
          <Notice tone="amber" message="The server can’t be reached. This goes on when it can." />
          <Button label="Try again" loading={isRetrying} onPress={() => retry()} />
          <Button label="Sign out" variant="secondary" onPress={() => leave()} />
        </>
      )}
    </AuthScreen>
  );
}
