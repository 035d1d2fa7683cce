// What the user can put right in a rejected item. The device checks input as the server does, so
// a refusal at a field means that something it points to has changed, or that the clock is wrong.
import type { OutboxItem } from '@/services/sync/outbox-item';

const CORRECTIONS = {
  building_id: 'place',
  room_id: 'place',
  assignee_id: 'assignee',
  template_id: 'template',
  asset_id: 'link',
  container_id: 'link',
  inspection_id: 'link',
  occurred_at: 'time',
  last_checked: 'last_check',
} as const;

type Field = keyof typeof CORRECTIONS;

export interface Correctable {
  field: Field;
  kind: (typeof CORRECTIONS)[Field];
}

export function correctableFields({ entity, rejection }: OutboxItem): Correctable[] {
  return Object.keys(rejection?.fields ?? {})
    .filter((field): field is Field => field in CORRECTIONS)
    .map(field => ({ field, kind: CORRECTIONS[field] }))
    .filter(({ kind }) => kind !== 'link' || entity === 'issues');
}
