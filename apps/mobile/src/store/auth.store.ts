// Who is signed in, and to which server. The session service writes it.
import type { Session } from '@campus-safety/domain';
import { create } from 'zustand';
import { DEFAULT_SERVER } from '@/services/server-address';

/** Something that keeps the whole app from being used. */
export interface Obstacle {
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
}

interface AuthState {
  isStarting: boolean;
  session: Session | null;
  serverUrl: string;
  /** Why the server ended the last session, to show at Sign in. */
  signedOutReason: string | null;
  obstacle: Obstacle | null;
}

export const useAuthStore = create<AuthState>(() => ({
  isStarting: true,
  session: null,
  serverUrl: DEFAULT_SERVER,
  signedOutReason: null,
  obstacle: null,
}));
