// The root of the app.
import type { ReactElement } from 'react';
import { PushListener } from '@/components/push/PushListener';
import { AppProviders } from '@/components/shell/AppProviders';
import { AppCrashScreen, CrashScreen } from '@/components/shell/CrashScreen';
import { ScreenStack } from '@/components/shell/ScreenStack';
import { SessionGate } from '@/components/shell/SessionGate';

export const ErrorBoundary = AppCrashScreen;

// Each screen fails by itself, so the stack survives and Try again returns to that screen.
export const unstable_settings = { screenErrorBoundary: CrashScreen };

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <SessionGate>
        <ScreenStack />
        <PushListener />
      </SessionGate>
    </AppProviders>
  );
}
