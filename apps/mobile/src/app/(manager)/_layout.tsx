// Screens for managers, the administrator included.
import { isManager } from '@campus-safety/domain';
import type { ReactElement } from 'react';
import { ScreenStack } from '@/components/shell/ScreenStack';
import { SignedIn } from '@/components/shell/SignedIn';

export default function ManagerLayout(): ReactElement {
  return (
    <SignedIn allows={isManager}>
      <ScreenStack />
    </SignedIn>
  );
}
