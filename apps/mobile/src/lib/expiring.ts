// The containers that have expired or soon will. Home and Overview share one pass over the stock.
import { expiryFlagOn, type Container, type ExpiryFlag } from '@campus-safety/domain';
import { sessionMemo } from './session-memo';

export type Expiring = Record<ExpiryFlag, readonly Container[]>;

export const expiringAmong = sessionMemo(
  (containers: readonly Container[], today: string): Expiring => {
    const flagOf = expiryFlagOn(today);
    const flagged: Record<ExpiryFlag, Container[]> = { expired: [], near_expiry: [] };
    for (const container of containers) {
      const flag = flagOf(container);
      if (flag) flagged[flag].push(container);
    }
    return flagged;
  }
);
