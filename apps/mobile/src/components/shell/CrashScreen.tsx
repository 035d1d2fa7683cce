// Takes the place of a screen that failed to draw, so that the user is never left with a blank.
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { AuthScreen } from '@/components/ui/AuthScreen';
import { Button } from '@/components/ui/Button';
import { AppProviders } from './AppProviders';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <AppProviders>
      <AuthScreen
        title="This screen couldn’t open"
        subtitle="Your saved work is safe. If it happens again, reopen the app with a connection."
      >
        <Button label="Try again" onPress={() => void retry()} />
      </AuthScreen>
    </AppProviders>
  );
}
