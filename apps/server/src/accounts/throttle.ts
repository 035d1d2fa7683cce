// Counts attempts in fixed windows, in the database so that every process shares the count.
import { Refusal } from '@campus-safety/domain';
import { statement } from '../database/statement';
import type { Sql } from '../database/tables';
import { MINUTE_MS, RATES } from '../limits';
import { digest } from './secrets';

export interface Tally {
  rate: keyof typeof RATES;
  subject: string;
}

export class TooManyAttempts extends Refusal {
  constructor(
    readonly waitMs: number,
    what = 'attempts'
  ) {
    const minutes = Math.ceil(waitMs / MINUTE_MS);
    const message = `Too many ${what}. Try again in ${minutes} minute${minutes === 1 ? '' : 's'}.`;
    super(429, { code: 'too_many_attempts', message });
  }
}

// Hashed, since people type passwords into the e-mail field.
const keyOf = ({ rate, subject }: Tally): string => `${rate}:${digest(subject)}`;

const readWindow = statement((sql, { key, now }: { key: string; now: string }) =>
  sql
    .selectFrom('throttles')
    .select(['count', 'resets_at'])
    .where('key', '=', key)
    .where('resets_at', '>', now)
);

const addToWindow = statement(
  (sql, { key, now, resetsAt }: { key: string; now: string; resetsAt: string }) =>
    sql
      .insertInto('throttles')
      .values({ key, count: 1, resets_at: resetsAt })
      .onConflict(conflict =>
        conflict.column('key').doUpdateSet(row => {
          const whileOpen = () => row.case().when('throttles.resets_at', '>', now);
          return {
            count: whileOpen()
              .then(row('throttles.count', '+', 1))
              .else(1)
              .end(),
            resets_at: whileOpen()
              .then(row.ref('throttles.resets_at'))
              .else(row.ref('excluded.resets_at'))
              .end(),
          };
        })
      )
      .returning(['count', 'resets_at'])
);

const refusalUntil = (resetsAt: string, now: Date): Refusal =>
  new TooManyAttempts(Date.parse(resetsAt) - now.getTime());

export async function refuseIfSpent(sql: Sql, tallies: Tally[], now: Date): Promise<void> {
  for (const tally of tallies) {
    const [window] = await readWindow(sql, { key: keyOf(tally), now: now.toISOString() });
    if (window && window.count >= RATES[tally.rate].max) throw refusalUntil(window.resets_at, now);
  }
}

/** Counts one attempt, and refuses it if that passes a limit. */
export async function countAttempt(sql: Sql, tallies: Tally[], now: Date): Promise<void> {
  for (const tally of tallies) {
    const { max, windowMs } = RATES[tally.rate];
    const resetsAt = new Date(now.getTime() + windowMs).toISOString();
    const [window] = await addToWindow(sql, {
      key: keyOf(tally),
      now: now.toISOString(),
      resetsAt,
    });
    if (window && window.count > max) throw refusalUntil(window.resets_at, now);
  }
}

export async function forgetAttempts(sql: Sql, tally: Tally): Promise<void> {
  await sql.deleteFrom('throttles').where('key', '=', keyOf(tally)).execute();
}
