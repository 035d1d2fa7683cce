// Takes the place of a screen that failed to draw, so that the user is never left with a blank.
import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { AuthScreen } from '@/components/ui/AuthScreen';
import { Button } from '@/components/ui/Button';
import { AppProviders } from './AppProviders';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <AuthScreen
      title="This screen couldn’t open"
      subtitle="Your saved work is safe. If it happens again, reopen the app with a connection."
    >
      <Button label="Try again" onPress={() => void retry()} />
      {router.canGoBack() && <Button label="Back" variant="text" onPress={() => router.back()} />}
    </AuthScreen>
  );
}

/** For a layout that fails, which takes the providers with it. */
export function AppCrashScreen(props: ErrorBoundaryProps): ReactElement {
  return (
    <AppProviders>
      <CrashScreen {...props} />
    </AppProviders>
  );
}
