// The frame of a screen that a single-use link opens.
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { AuthScreen } from '@/components/ui/AuthScreen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAuthStore } from '@/store/auth.store';

export const openHome = (): void => router.replace('/');

interface Props {
  title: string;
  subtitle: string;
  token: string;
  children: ReactNode;
}

export function LinkScreen({ title, subtitle, token, children }: Props): ReactElement {
  const user = useAuthStore(state => state.session?.user);
  const footer = (
    <Button
      label={user ? 'Go to Home' : 'I already have an account'}
      variant="text"
      onPress={openHome}
    />
  );
  return (
    <AuthScreen title={title} subtitle={subtitle} footer={footer}>
      {!!token && user && (
        <Notice
          message={`${user.name} is signed in here. Going on signs them out; their unsent work is kept.`}
        />
      )}
      {token ? (
        children
      ) : (
        <Notice tone="red" message="This link is incomplete. Copy all of it, and open it again." />
      )}
    </AuthScreen>
  );
}
