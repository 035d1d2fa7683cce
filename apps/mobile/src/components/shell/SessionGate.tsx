// Holds the app back until the stored session is known, or while something keeps it from use.
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AuthScreen } from '@/components/ui/AuthScreen';
import { Button } from '@/components/ui/Button';
import { restoreSession } from '@/services/session.service';
import { useAuthStore } from '@/store/auth.store';

export function SessionGate({ children }: { children: ReactNode }): ReactElement | null {
  const isStarting = useAuthStore(state => state.isStarting);
  const obstacle = useAuthStore(state => state.obstacle);
  useEffect(() => void restoreSession(), []);
  if (!obstacle) return isStarting ? null : <>{children}</>;
  return (
    <AuthScreen title={obstacle.title} subtitle={obstacle.message}>
      <Button {...obstacle.action} />
    </AuthScreen>
  );
}
