// The ways in. A set-up, invite or reset link opens even while someone else is signed in.
import { Redirect, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { ScreenStack } from '@/components/shell/ScreenStack';
import { useAuthStore } from '@/store/auth.store';

const ONLY_WHILE_SIGNED_OUT = ['/sign-in', '/reset-password'];

export default function AuthLayout(): ReactElement {
  const isSignedIn = useAuthStore(state => state.session !== null);
  const pathname = usePathname();
  if (isSignedIn && ONLY_WHILE_SIGNED_OUT.includes(pathname)) return <Redirect href="/" />;
  return <ScreenStack />;
}
