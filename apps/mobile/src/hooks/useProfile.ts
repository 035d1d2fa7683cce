// The signed-in user with their unsent profile edits.
import type { User } from '@campus-safety/domain';
import { useRecord } from './useRecords';
import { useCurrentUser } from './useSession';

export function useProfile(): User {
  const user = useCurrentUser();
  return useRecord('users', user.id) ?? user;
}
