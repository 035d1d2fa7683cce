// The signed-in user and their campus. For screens under a signed-in layout.
import type { Institution, Session, User } from '@campus-safety/domain';
import { createContext, use } from 'react';
import { useTodayStore } from '@/store/today.store';

/** A context, so that no screen is drawn once more with nobody signed in. */
export const SessionContext = createContext<Session | null>(null);

function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('This screen belongs under a signed-in layout.');
  return session;
}

/** As the server knows them. Their unsent profile edits are in the `users` table. */
export const useCurrentUser = (): User => useSession().user;

export const useInstitution = (): Institution => useSession().institution;

export const useTimeZone = (): string => useInstitution().time_zone;

export const useToday = (): string => useTodayStore(state => state.today);
