// Screens for everyone who is signed in.
import type { ReactElement } from 'react';
import { ScreenStack } from '@/components/shell/ScreenStack';
import { SignedIn } from '@/components/shell/SignedIn';

export default function FieldLayout(): ReactElement {
  return (
    <SignedIn>
      <ScreenStack />
    </SignedIn>
  );
}
