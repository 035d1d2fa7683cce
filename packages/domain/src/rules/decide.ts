// The one write path: may this user make this write, and which records result?
import { viewFor } from '../access';
import type { Write } from '../protocol';
import { conflict, forbidden, notFound } from '../refusal';
import {
  changeOf,
  isTombstone,
  RESOURCE_NOUNS,
  type Resource,
  type StoredRecord,
} from '../resources';
import { assetCheckRules, assetRules } from './assets';
import type { Rules } from './common';
import { containerRules } from './containers';
import { incidentRules } from './incidents';
import { inspectionRules } from './inspections';
import { commentRules, issueRules } from './issues';
import { Ledger, type Decision, type Query, type Steps, type WriteContext } from './ledger';
import { buildingRules, roomRules } from './places';
import { taskAttemptRules, taskRules } from './tasks';
import { templateRules } from './templates';
import { notificationRules, userRules } from './users';

const RULES: { [R in Resource]: Rules<R> } = {
  users: userRules,
  buildings: buildingRules,
  rooms: roomRules,
  templates: templateRules,
  tasks: taskRules,
  task_attempts: taskAttemptRules,
  inspections: inspectionRules,
  containers: containerRules,
  container_events: {
    upsert() {
      throw forbidden('A container’s history is written when the container changes.');
    },
  },
  assets: assetRules,
  asset_checks: assetCheckRules,
  issues: issueRules,
  comments: commentRules,
  incidents: incidentRules,
  notifications: notificationRules,
};

function* apply<R extends Resource>(ledger: Ledger, resource: R): Steps<void> {
  const { op, record_id: id, existing: expectsRecord } = ledger.write;
  const noun = RESOURCE_NOUNS[resource];
  const rules: Rules<R> = RULES[resource];
  const [stored] = yield* ledger.query<R>({ resource, id });

  const isHidden = stored && !viewFor(ledger.actor, changeOf(resource, stored));
  if (isHidden || (!stored && (expectsRecord || op === 'delete'))) {
    throw notFound(`This ${noun} was not found.`);
  }
  if (stored && isTombstone(stored)) {
    if (op === 'upsert') throw conflict(`This ${noun} was deleted.`);
    return ledger.put(resource, stored);
  }
  if (op === 'upsert' || !stored) return yield* rules.upsert(ledger, stored);

  if (!rules.beforeDelete) throw forbidden(`Every ${noun} stays on record, and can’t be deleted.`);
  yield* rules.beforeDelete(ledger, stored);
  ledger.put(resource, { id, updated_at: ledger.now, deleted_at: ledger.now });
}

/** Throws a `Refusal`, or returns the resulting records. The written record is always among them. */
export function* decideWrite(write: Write, context: WriteContext): Steps<Decision> {
  const ledger = new Ledger(write, context);
  yield* apply(ledger, write.entity);
  return ledger.decision();
}

/** Decides a write against records that are at hand. */
export function decideNow(
  write: Write,
  context: WriteContext,
  answer: (query: Query) => readonly StoredRecord[]
): Decision {
  const steps = decideWrite(write, context);
  let step = steps.next();
  while (!step.done) step = steps.next(answer(step.value));
  return step.value;
}
