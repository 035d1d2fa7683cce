// Makes a database that has gone back in time safe to serve again.
import { nextStamp } from '../database/stamps';
import type { Sql } from '../database/tables';

/**
 * A device's cache may hold what the database no longer does, so every device must sign in and
 * pull afresh. Links go too, since some were spent after the backup. New stamps begin after
 * `latestStamp`, or a client whose cursor lies in the lost time would miss them.
 */
export async function endSignIns(sql: Sql, latestStamp: string, now: Date): Promise<void> {
  await sql.transaction().execute(async transaction => {
    await transaction.deleteFrom('sessions').execute();
    await transaction.deleteFrom('links').execute();
    const last_stamp = nextStamp(latestStamp, now);
    await transaction
      .updateTable('institutions')
      .set({ last_stamp })
      .where('last_stamp', '<', last_stamp)
      .execute();
  });
}
