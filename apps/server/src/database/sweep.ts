// Removes sign-ins, links and attempt counts that have expired. Nothing depends on when it runs.
import type { Sql } from './tables';

export async function sweepExpired(sql: Sql, now: Date): Promise<void> {
  const time = now.toISOString();
  await sql.deleteFrom('sessions').where('expires_at', '<=', time).execute();
  await sql.deleteFrom('links').where('expires_at', '<=', time).execute();
  await sql.deleteFrom('throttles').where('resets_at', '<=', time).execute();
}
