// Remembers a function's last result, and lets go of its records when their user signs out.
import memoizeOne from 'memoize-one';
import { useAuthStore } from '@/store/auth.store';

export const sessionMemo: typeof memoizeOne = (work, isEqual) => {
  const remembering = memoizeOne(work, isEqual);
  useAuthStore.subscribe(({ session }) => {
    if (!session) remembering.clear();
  });
  return remembering;
};
