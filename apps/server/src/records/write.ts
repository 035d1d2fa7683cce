// The one write path: drives the domain's rules inside a transaction and stores what they decide.
import { randomUUID } from 'node:crypto';
import {
  type Change,
  changeOf,
  type Decision,
  decideWrite,
  isLive,
  notFound,
  type Query,
  recordKey,
  Refusal,
  type Resource,
  RESOURCE_NOUNS,
  type StoredRecord,
  viewFor,
  type Write,
} from '@campus-safety/domain';
import { type Caller, endAccess } from '../accounts/sessions';
import type { Context } from '../context';
import type { Journal } from '../database/journal';
import { mailCriticalIssues } from '../mail/messages';
import { checkNewPhotos, releaseDroppedPhotos } from '../photos/uses';
import { findRecords, parseBody, selectById } from './find';
import { once, receiptFor } from './receipts';
import { storeChanges } from './store';

/** Without an `id` a write has no idempotency key. */
export type IncomingWrite = Omit<Write, 'id'> & { id?: string };

export interface WriteOutcome {
  /** For each write that was applied, the records that it touched, as the caller may see them. */
  applied: Change[][];
  /** Why the write after those was refused. Later ones were not tried. */
  refusal?: Refusal;
}

interface Verdict extends Decision {
  /** The records that the rules read by id, as they were. */
  before: Map<string, StoredRecord>;
}

async function decide(
  { sql, institutionId, known }: Journal,
  caller: Caller,
  write: Write,
  now: Date
): Promise<Verdict> {
  const before = new Map<string, StoredRecord>();
  const foreign = new Set<string>();
  const refuseIfForeign = (resource: Resource, id: string): void => {
    if (foreign.has(recordKey(resource, id)))
      throw notFound(`This ${RESOURCE_NOUNS[resource]} was not found.`);
  };

  async function read(
    query: { resource: Resource; id: string },
    key: string
  ): Promise<StoredRecord | undefined> {
    const [row] = await selectById(sql, query);
    if (row?.institution_id === institutionId) return parseBody(row);
    if (row) foreign.add(key);
    refuseIfForeign(write.entity, write.record_id);
    return undefined;
  }

  async function answer(query: Query): Promise<StoredRecord[]> {
    if (!('id' in query)) return findRecords(sql, institutionId, query);
    const key = recordKey(query.resource, query.id);
    const record = known.get(key) ?? (await read(query, key));
    if (!record) return [];
    known.set(key, record);
    before.set(key, record);
    return [record];
  }

  const steps = decideWrite(write, {
    actor: caller.user,
    now: now.toISOString(),
    timeZone: caller.institution.time_zone,
  });
  let step = steps.next();
  while (!step.done) step = steps.next(await answer(step.value));
  for (const { resource, record } of step.value.changes) refuseIfForeign(resource, record.id);
  return { before, ...step.value };
}

/** Every refusal comes before the first row is written, so a refused write has nothing to undo. */
async function apply(journal: Journal, caller: Caller, write: Write, now: Date): Promise<Decision> {
  const { sql } = journal;
  const { changes, unchanged, before } = await decide(journal, caller, write, now);
  const previous = ({ resource, record }: Change): StoredRecord | undefined =>
    before.get(recordKey(resource, record.id));
  for (const change of changes) await checkNewPhotos(sql, caller.user.id, change, previous(change));
  for (const change of changes) {
    await releaseDroppedPhotos(sql, change, previous(change));
    if (isLive(change) && change.resource === 'users' && !change.record.active) {
      await endAccess(sql, change.record.id);
    }
  }
  return { changes: await storeChanges(journal, changes, now), unchanged };
}

function applyOnce(
  journal: Journal,
  caller: Caller,
  write: IncomingWrite,
  now: Date
): Promise<Decision> {
  const { id: key, entity, op, record_id, payload } = write;
  return once<[Resource, string][], Decision>(
    journal.sql,
    key === undefined
      ? undefined
      : receiptFor(caller.user.id, key, [entity, op, record_id, payload]),
    async () => {
      const result = await apply(journal, caller, { ...write, id: key ?? randomUUID() }, now);
      const touched = [...result.changes, ...result.unchanged];
      return { result, memo: touched.map(({ resource, record }) => [resource, record.id]) };
    },
    async touched => {
      const unchanged: Change[] = [];
      for (const [resource, id] of touched) {
        const current = await findRecords(journal.sql, journal.institutionId, { resource, id });
        unchanged.push(...current.map(record => changeOf(resource, record)));
      }
      return { changes: [], unchanged };
    }
  );
}

async function applyInOrder(
  journal: Journal,
  caller: Caller,
  writes: IncomingWrite[],
  now: () => Date
): Promise<{ decisions: Decision[]; refusal?: Refusal }> {
  const decisions: Decision[] = [];
  try {
    for (const write of writes) decisions.push(await applyOnce(journal, caller, write, now()));
    return { decisions };
  } catch (error) {
    if (error instanceof Refusal) return { decisions, refusal: error };
    throw error;
  }
}

/** Applies writes in order, up to the first refusal, and resolves once they are on disk. */
export async function writeRecords(
  context: Context,
  caller: Caller,
  writes: IncomingWrite[]
): Promise<WriteOutcome> {
  const { decisions, refusal } = await context.database.write(caller.institution.id, journal =>
    applyInOrder(journal, caller, writes, context.now)
  );
  for (const { changes } of decisions) await mailCriticalIssues(context, caller, changes);
  const applied = decisions.map(({ changes, unchanged }) =>
    [...changes, ...unchanged].flatMap(change => viewFor(caller.user, change) ?? [])
  );
  return { applied, refusal };
}
