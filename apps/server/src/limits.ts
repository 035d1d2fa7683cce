// The server's limits on sizes, lifetimes and rates. docs/api.md lists them for users.
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const MEGABYTE = 1024 * 1024;

export const SERVER_LIMITS = {
  bodyBytes: MEGABYTE,
  pushBodyBytes: 8 * MEGABYTE,
  bodyDepth: 16,
  photoBytes: 15 * MEGABYTE,
  photoPixels: 52_000_000,
  pageRecords: 5000,
  defaultPageRecords: 1000,
  /** For one user, unless set. A script can load a whole inventory, a request a record, within it. */
  requestsPerMinute: 60_000,
  /** A sign-in ends after this long unused. */
  sessionIdleMs: 90 * DAY_MS,
} as const;

export const LINK_LIFETIME_MS = {
  set_up: DAY_MS,
  invite: 7 * DAY_MS,
  reset: 2 * HOUR_MS,
} as const;

export interface Rate {
  max: number;
  windowMs: number;
}

// A whole campus may share one address, so the tight limits are per account.
export const RATES = {
  failedSignInsByAccountAndAddress: { max: 10, windowMs: 15 * MINUTE_MS },
  failedSignInsByAccount: { max: 100, windowMs: 15 * MINUTE_MS },
  failedSignInsByAddress: { max: 2000, windowMs: 15 * MINUTE_MS },
  resetRequestsByAccount: { max: 5, windowMs: HOUR_MS },
  resetRequestsByAddress: { max: 1000, windowMs: HOUR_MS },
  linksByUser: { max: 1000, windowMs: HOUR_MS },
  photosByUser: { max: 5000, windowMs: HOUR_MS },
} as const satisfies Record<string, Rate>;
