// Says what an unsent item is, and where syncing stands.
import { isLive, labelOf, RESOURCE_NOUNS, changeOf } from '@campus-safety/domain';
import type { Tables } from '@/hooks/useRecords';
import { countOf } from '@/lib/format';
import { placeLabel } from '@/lib/places';
import type { OutboxItem } from '@/services/sync/outbox-item';

function actionOf({ entity, op, payload, existing }: OutboxItem): string {
  const noun = RESOURCE_NOUNS[entity];
  if (op === 'delete') return `Deleted ${noun}`;
  if (entity === 'inspections') {
    return payload.submitted_at ? 'Submitted inspection' : 'Inspection in progress';
  }
  if (entity === 'tasks' && payload.status === 'done') return 'Task marked done';
  return `${existing ? 'Changed' : 'New'} ${noun}`;
}

export function describeItem(item: OutboxItem, tables: Tables): { title: string; detail: string } {
  const record = tables[item.entity].get(item.record_id);
  const change = record && changeOf(item.entity, record);
  const room = record && 'room_id' in record ? tables.rooms.get(record.room_id) : undefined;
  const buildingId = record && 'building_id' in record ? record.building_id : room?.building_id;
  const detail = [
    change && isLive(change) && labelOf(change),
    placeLabel(tables.buildings.get(buildingId), room),
    item.uploads.length > 0 && countOf(item.uploads.length, 'photo'),
  ];
  return { title: actionOf(item), detail: detail.filter(Boolean).join(' · ') };
}
