// The tables, as Kysely sees them. Times are ISO text and flags are 0 or 1, on both databases.
import type { Institution, LookupKey, Resource } from '@campus-safety/domain';
import type { Kysely } from 'kysely';

export type LinkKind = 'set_up' | 'invite' | 'reset';

type Flag = 0 | 1;

/** One record of any resource. Every column but `body` is derived from it by `rowOf`. */
export interface RecordRow extends Record<LookupKey, string | null> {
  id: string;
  resource: Resource;
  institution_id: string;
  updated_at: string;
  deleted: Flag;
  status: string | null;
  /** Set when only this user, and perhaps managers, may see the record. */
  viewer_id: string | null;
  for_managers: Flag;
  /** Its place in the working set: the time from which it ages, `home` or `lasting`. */
  activity: string | null;
  has_companions: Flag;
  /** The JSON for everyone but the user that the record describes, where that differs. */
  others_body: string | null;
  body: string;
}

export interface Tables {
  institutions: Institution & { last_stamp: string };
  records: RecordRow;
  accounts: {
    user_id: string;
    institution_id: string;
    email: string;
    password_hash: string | null;
  };
  sessions: { token_hash: string; user_id: string; expires_at: string };
  links: { token_hash: string; kind: LinkKind; user_id: string | null; expires_at: string };
  throttles: { key: string; count: number; resets_at: string };
  /** What each idempotency key was used for, and what came of it. */
  receipts: { key: string; fingerprint: string; outcome: string };
  photos: {
    id: string;
    institution_id: string;
    owner_id: string;
    created_at: string;
    upload_hash: string;
    bytes: Buffer;
  };
  photo_uses: { photo_id: string; resource: Resource; record_id: string };
}

export type Sql = Kysely<Tables>;
