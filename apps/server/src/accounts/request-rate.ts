// Limits each user's requests. The count is this process's own, since a write for each would cost
// more than most requests do.
import { MINUTE_MS } from '../limits';
import { TooManyAttempts } from './throttle';

/** Returns a function that counts one request, and refuses it past the limit. */
export function limitRequests(perMinute: number): (userId: string, now: Date) => void {
  const counts = new Map<string, number>();
  let countedMinute = 0;
  return (userId, now) => {
    const minute = Math.floor(now.getTime() / MINUTE_MS);
    if (minute !== countedMinute) counts.clear();
    countedMinute = minute;
    const count = (counts.get(userId) ?? 0) + 1;
    counts.set(userId, count);
    if (count > perMinute) {
      throw new TooManyAttempts((minute + 1) * MINUTE_MS - now.getTime(), 'requests');
    }
  };
}
