// Screens for the administrator.
import { isAdmin } from '@campus-safety/domain';
import type { ReactElement } from 'react';
import { ScreenStack } from '@/components/shell/ScreenStack';
import { SignedIn } from '@/components/shell/SignedIn';

export default function AdminLayout(): ReactElement {
  return (
    <SignedIn allows={isAdmin}>
      <ScreenStack />
    </SignedIn>
  );
}
