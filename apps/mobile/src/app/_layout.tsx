// The root of the app.
import type { ReactElement } from 'react';
import { PushListener } from '@/components/push/PushListener';
import { AppProviders } from '@/components/shell/AppProviders';
import { ScreenStack } from '@/components/shell/ScreenStack';
import { SessionGate } from '@/components/shell/SessionGate';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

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
