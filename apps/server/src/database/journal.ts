// An institution's records, locked for writing. The lock makes stamps rise in commit order.
import type { StoredRecord } from '@campus-safety/domain';
import type { Engine } from './engine';
import { nextStamp } from './stamps';
import { statement } from './statement';
import type { Sql } from './tables';

export interface Journal {
  /** The open transaction. Work must use this and wait on nothing else, or every writer waits. */
  sql: Sql;
  institutionId: string;
  stamp(now: Date): string;
  /** Records read under this lock, by `recordKey`. A batch's writes share their template and people. */
  known: Map<string, StoredRecord>;
}

// An update that changes nothing takes the row's lock on both databases.
const lockInstitution = statement((sql, { id }: { id: string }) =>
  sql
    .updateTable('institutions')
    .set(row => ({ last_stamp: row.ref('last_stamp') }))
    .where('id', '=', id)
    .returning('last_stamp')
);

const saveLastStamp = statement((sql, { id, stamp }: { id: string; stamp: string }) =>
  sql.updateTable('institutions').set({ last_stamp: stamp }).where('id', '=', id)
);

export async function withJournal<Result>(
  engine: Pick<Engine, 'announce'>,
  transaction: Sql,
  institutionId: string,
  work: (journal: Journal) => Promise<Result>
): Promise<Result> {
  const [institution] = await lockInstitution(transaction, { id: institutionId });
  if (!institution) throw new Error(`There is no institution ${institutionId}`);
  let last = institution.last_stamp;
  const result = await work({
    sql: transaction,
    institutionId,
    known: new Map(),
    stamp: now => (last = nextStamp(last, now)),
  });
  await saveLastStamp(transaction, { id: institutionId, stamp: last });
  await engine.announce(transaction, institutionId);
  return result;
}
