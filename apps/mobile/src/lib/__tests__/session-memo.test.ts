import { useAuthStore } from '@/store/auth.store';
import { sessionMemo } from '../session-memo';

test('a result is kept while its user is signed in, and no longer', () => {
  const counted = sessionMemo(records => ({ count: records.length }));
  const records = ['a'];
  const first = counted(records);
  useAuthStore.setState({ session: { token: 't' } });
  expect(counted(records)).toBe(first);
  useAuthStore.setState({ session: null });
  expect(counted(records)).not.toBe(first);
});
