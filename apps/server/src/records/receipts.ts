// Idempotency keys. They are kept for good, since a device may repeat a write at any later time.
import { invalid, Refusal } from '@campus-safety/domain';
import { digest } from '../accounts/secrets';
import { statement } from '../database/statement';
import type { Sql, Tables } from '../database/tables';
import { SERVER_LIMITS } from '../limits';

export type Receipt = Omit<Tables['receipts'], 'outcome'>;

/** The same content gives the same JSON, in whatever order its keys were sent. */
function sorted(value: unknown, depth: number): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (depth > SERVER_LIMITS.bodyDepth) throw invalid('body', 'The fields are nested too deeply.');
  if (Array.isArray(value)) return value.map(item => sorted(item, depth + 1));
  const entries = Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1));
  return Object.fromEntries(entries.map(([key, item]) => [key, sorted(item, depth + 1)]));
}

export function receiptFor(userId: string, key: string, request: unknown[]): Receipt {
  return {
    key: digest(`${userId}/${key}`),
    fingerprint: digest(JSON.stringify(sorted(request, 0))),
  };
}

const selectReceipt = statement((sql, { key }: Receipt) =>
  sql.selectFrom('receipts').select(['fingerprint', 'outcome']).where('key', '=', key)
);

const insertReceipt = statement((sql, { key, fingerprint, outcome }: Tables['receipts']) =>
  sql.insertInto('receipts').values({ key, fingerprint, outcome })
);

/**
 * Runs `first` unless the key was used before, when `again` gets what `first` asked to remember.
 * The institution's lock must be held. With no receipt, `first` always runs.
 */
export async function once<Memo, Result>(
  sql: Sql,
  receipt: Receipt | undefined,
  first: () => Promise<{ memo: Memo; result: Result }>,
  again: (memo: Memo) => Promise<Result>
): Promise<Result> {
  const [earlier] = receipt ? await selectReceipt(sql, receipt) : [];
  if (earlier) {
    if (earlier.fingerprint === receipt?.fingerprint) return again(JSON.parse(earlier.outcome));
    const message = 'This idempotency key was already used for a different change.';
    throw new Refusal(409, { code: 'key_reused', message });
  }
  const { memo, result } = await first();
  if (receipt) await insertReceipt(sql, { ...receipt, outcome: JSON.stringify(memo) });
  return result;
}
