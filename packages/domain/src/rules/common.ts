// Steps that the rules of several resources share.
import equal from 'fast-deep-equal';
import type * as z from 'zod';

import { isManager } from '../access';
import { LIMITS } from '../limits';
import type { LookupKey } from '../lookups';
import { conflict, forbidden, invalid, parseOrRefuse, Refusal, type Holder } from '../refusal';
import {
  labelOf,
  RESOURCE_NOUNS,
  type LiveChange,
  type Records,
  type Resource,
} from '../resources';
import { roomId } from '../schemas/fields';
import type { Place } from '../schemas/places';
import type { Ledger, Steps } from './ledger';

export interface Rules<R extends Resource> {
  upsert: (ledger: Ledger, existing: Records[R] | undefined) => Steps<void>;
  /** Throws if the record may not go. Without it, the resource's records are never deleted. */
  beforeDelete?: (ledger: Ledger, existing: Records[R]) => Steps<void>;
}

/** The fields after a write: those sent, over those stored, over the defaults. */
export const readFields = <Schema extends z.ZodType>(
  ledger: Ledger,
  schema: Schema,
  existing: object | undefined
): z.output<Schema> => parseOrRefuse(schema, { ...existing, ...ledger.write.payload });

export const differs = <Fields extends object>(
  fields: Fields,
  existing: NoInfer<Fields>
): boolean =>
  (Object.keys(fields) as (keyof Fields)[]).some(key => !equal(fields[key], existing[key]));

export function requireManager(ledger: Ledger, action: string): void {
  if (!isManager(ledger.actor)) throw forbidden(`Only a manager can ${action}.`);
}

/** As `readFields`, for a record with a place. A room sent alone brings its building with it. */
export function* readPlacedFields<Schema extends z.ZodType<Place>>(
  ledger: Ledger,
  schema: Schema,
  existing: Place | undefined,
  sent: Record<string, unknown> = ledger.write.payload
): Steps<z.output<Schema>> {
  const input: Record<string, unknown> = { ...existing, ...sent };
  const changesBuilding = 'building_id' in sent && sent.building_id !== existing?.building_id;
  if (changesBuilding && !('room_id' in sent)) input.room_id = null;

  const { data: room_id } = roomId.safeParse(input.room_id);
  const needsRoom = room_id !== undefined && (changesBuilding || room_id !== existing?.room_id);
  const room = needsRoom ? yield* ledger.linked('rooms', room_id, 'room_id') : undefined;
  if (room && !sent.building_id) input.building_id = room.building_id;

  const fields = parseOrRefuse(schema, input);
  if (room && room.building_id !== fields.building_id) {
    throw invalid('room_id', 'This room is in another building.');
  }
  if (!room) yield* checkLink(ledger, 'buildings', 'building_id', fields, existing);
  return fields;
}

/** Checks a link only when it changes, so that a record outlives what it points to. */
export function* checkLink<R extends Resource, Field extends string>(
  ledger: Ledger,
  resource: R,
  field: Field,
  fields: Record<Field, string | null>,
  existing: Record<Field, string | null> | undefined
): Steps<Records[R] | undefined> {
  const id = fields[field];
  if (id === null || id === existing?.[field]) return undefined;
  return yield* ledger.linked(resource, id, field);
}

export function* checkAssignee(
  ledger: Ledger,
  fields: { assignee_id: string | null },
  existing: { assignee_id: string | null } | undefined
): Steps<void> {
  const assignee = yield* checkLink(ledger, 'users', 'assignee_id', fields, existing);
  if (assignee && !assignee.active) {
    throw invalid('assignee_id', `${assignee.name} is deactivated. Choose someone else.`);
  }
}

export function* refuseIfHeld(
  ledger: Ledger,
  by: LookupKey,
  holdingResources: readonly Resource[]
): Steps<void> {
  const { entity, record_id } = ledger.write;
  const holders: Holder[] = [];
  for (const resource of holdingResources) {
    for (const record of yield* ledger.find(resource, by, record_id, LIMITS.holdersListed)) {
      holders.push({ resource, id: record.id, label: labelOf({ resource, record } as LiveChange) });
    }
  }
  if (holders.length === 0) return;
  const message = `This ${RESOURCE_NOUNS[entity]} can’t be deleted while other records use it.`;
  throw new Refusal(409, { code: 'in_use', message, holders });
}

type LogResource = 'task_attempts' | 'asset_checks' | 'comments';

interface LogEntry {
  user_id: string;
  at: string;
}

/** Rules for a log whose entries never change. Sending an entry again is harmless. */
export function appendOnly<R extends LogResource, Fields extends { at: string | null }>(
  resource: R,
  schema: z.ZodType<Fields>,
  append: (ledger: Ledger, entry: Fields & LogEntry) => Steps<void>
): Rules<R> {
  return {
    *upsert(ledger, existing) {
      const fields = readFields(ledger, schema, existing);
      if (!existing) {
        const at = ledger.timeOfWork(fields.at);
        return yield* append(ledger, { ...fields, user_id: ledger.actor.id, at });
      }
      const isRepeat =
        existing.user_id === ledger.actor.id &&
        !differs<object>({ ...fields, at: existing.at }, existing);
      if (!isRepeat) throw conflict(`A saved ${RESOURCE_NOUNS[resource]} can’t be changed.`);
      ledger.put(resource, existing);
    },
  };
}
