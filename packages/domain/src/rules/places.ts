// Managers keep the buildings and rooms; one that is in use stays.
import { invalid } from '../refusal';
import { buildingFields, roomFields } from '../schemas/places';
import { checkLink, readFields, refuseIfHeld, requireManager, type Rules } from './common';

const PLACED = ['assets', 'issues', 'incidents', 'tasks', 'inspections'] as const;

export const buildingRules: Rules<'buildings'> = {
  *upsert(ledger, existing) {
    requireManager(ledger, 'change buildings');
    const fields = readFields(ledger, buildingFields, existing);
    ledger.put('buildings', { ...(existing ?? ledger.stamp()), ...fields });
  },
  *beforeDelete(ledger) {
    requireManager(ledger, 'delete a building');
    yield* refuseIfHeld(ledger, 'building_id', ['rooms', ...PLACED]);
  },
};

export const roomRules: Rules<'rooms'> = {
  *upsert(ledger, existing) {
    requireManager(ledger, 'change rooms');
    const fields = readFields(ledger, roomFields, existing);
    if (existing && fields.building_id !== existing.building_id) {
      throw invalid('building_id', 'A room can’t move to another building. Add a room there.');
    }
    yield* checkLink(ledger, 'buildings', 'building_id', fields, existing);
    ledger.put('rooms', { ...(existing ?? ledger.stamp()), ...fields });
  },
  *beforeDelete(ledger) {
    requireManager(ledger, 'delete a room');
    yield* refuseIfHeld(ledger, 'room_id', ['containers', ...PLACED]);
  },
};
