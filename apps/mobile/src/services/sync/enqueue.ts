// Turns a user's edits into outbox items, refusing at once what the server would refuse.
import {
  inspectionStartFields,
  isLive,
  photoIdsIn,
  RecordSet,
  type Change,
  type Resource,
} from '@campus-safety/domain';

import type { OutboxItem } from './outbox-item';
import type { SyncPorts } from './ports';
import type { View } from './view';

export interface Edit {
  resource: Resource;
  id: string;
  /** Null deletes the record. */
  fields: object | null;
}

export const isDraftEdit = (item: OutboxItem): boolean =>
  item.entity === 'inspections' && item.op === 'upsert' && !item.payload.submitted_at;

/** Each write to a run carries its start, so it stands alone if a restored server lacks the draft. */
function payloadOf({ resource, fields }: Edit, before: object | undefined): OutboxItem['payload'] {
  const start = Object.entries(resource === 'inspections' && fields ? (before ?? {}) : {}).filter(
    ([key]) => key in inspectionStartFields.shape || key === 'results'
  );
  // Through JSON, so that the device plays exactly what the server will get.
  return JSON.parse(JSON.stringify({ ...Object.fromEntries(start), ...fields }));
}

const takesIn = (last: OutboxItem, item: OutboxItem): boolean =>
  isDraftEdit(last) &&
  last.attempts === 0 &&
  !last.rejection &&
  last.record_id === item.record_id &&
  item.op === 'upsert';

export interface Enqueued {
  put: OutboxItem[];
  changes: Change[];
}

/** All or nothing: throws the first `Refusal`. An edit that changes nothing makes no item. */
export function enqueue(
  edits: readonly Edit[],
  items: readonly OutboxItem[],
  view: View,
  synced: RecordSet,
  { now, newId }: Pick<SyncPorts, 'now' | 'newId'>
): Enqueued {
  const records = new RecordSet(view.records);
  const put = new Map<number, OutboxItem>();
  const at = now();
  let last = items.at(-1);
  for (const edit of edits) {
    const { resource: entity, id: record_id } = edit;
    const before = records.get(entity, record_id);
    const write = {
      id: newId(),
      entity,
      op: edit.fields ? ('upsert' as const) : ('delete' as const),
      record_id,
      payload: payloadOf(edit, before),
      at,
      existing: before !== undefined && entity !== 'inspections',
    };
    const { changes } = view.decide(write, records);
    if (changes.length === 0) continue;

    const onServer = photoIdsIn(synced.get(entity, record_id) ?? {});
    const target = changes.filter(isLive).find(({ record }) => record.id === record_id);
    let item: OutboxItem = {
      ...write,
      position: (last?.position ?? 0) + 1,
      attempts: 0,
      uploads: photoIdsIn(write.payload).filter(id => !onServer.includes(id)),
      creates: changes
        .filter(({ resource, record }) => !records.get(resource, record.id))
        .map(({ record }) => record.id),
      preview: before ? undefined : target,
    };
    if (last && takesIn(last, item)) {
      const creates = [...last.creates, ...item.creates];
      item = { ...item, position: last.position, creates, preview: last.preview && target };
    }
    for (const change of changes) records.put(change);
    put.set(item.position, item);
    last = item;
  }
  return { put: [...put.values()], changes: records.changes() };
}
