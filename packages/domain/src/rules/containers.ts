// Anyone keeps the containers. Each change of place or amount goes in their history.
import { conflict } from '../refusal';
import {
  containerFields,
  disposalFields,
  type Container,
  type ContainerHappening,
  type Quantity,
} from '../schemas/containers';
import { checkLink, differs, readFields, type Rules } from './common';
import { derivedId } from './ledger';

const quantityOf = ({ amount, unit }: Container): Quantity => ({ amount, unit });

function* happenings(
  before: Container | undefined,
  after: Container
): Generator<ContainerHappening> {
  const to = quantityOf(after);
  if (!before) yield { kind: 'created', detail: { ...to, room_id: after.room_id } };
  if (before && before.room_id !== after.room_id) {
    yield { kind: 'moved', detail: { from_room_id: before.room_id, to_room_id: after.room_id } };
  }
  if (before && differs(to, before)) {
    yield { kind: 'amount_changed', detail: { from: quantityOf(before), to } };
  }
  if (after.status === 'disposed') {
    yield { kind: 'disposed', detail: { reason: after.disposal_reason } };
  }
}

export const containerRules: Rules<'containers'> = {
  *upsert(ledger, existing) {
    const container = {
      ...(existing ?? ledger.stamp()),
      ...readFields(ledger, containerFields, existing),
      ...readFields(ledger, disposalFields, existing),
    };
    ledger.put('containers', container);
    if (existing?.status === 'disposed') {
      if (!differs(container, existing)) return;
      throw conflict('This container was disposed of, and can’t be changed.');
    }
    yield* checkLink(ledger, 'rooms', 'room_id', container, existing);
    const { actor, write, at } = ledger;
    for (const happening of happenings(existing, container)) {
      ledger.put('container_events', {
        ...ledger.stamp(derivedId(`${happening.kind}/${actor.id}/${write.id}`)),
        ...happening,
        container_id: container.id,
        user_id: actor.id,
        at,
      });
    }
  },
};
