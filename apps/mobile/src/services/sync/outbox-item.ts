// One unsent write, and how it depends on those before it.
import type { LiveChange, RefusalBody, Write } from '@campus-safety/domain';

export interface OutboxItem extends Write {
  at: string;
  /** Its place in the order of sending. */
  position: number;
  /** From the first attempt on, the write is frozen: the server may hold it under this id. */
  attempts: number;
  /** Photos that must reach the server first. */
  uploads: string[];
  /** The ids of the records that it brings into being, a foreseen next task included. */
  creates: string[];
  /** The record that it creates, to show if the rules come to refuse it. */
  preview?: LiveChange;
  rejection?: RefusalBody & { photo_id?: string };
}

export const toWrite = (item: OutboxItem): Write => {
  const { id, entity, op, record_id, payload, at, existing } = item;
  return { id, entity, op, record_id, payload, at, existing };
};

const linkedIds = ({ record_id, payload }: OutboxItem): unknown[] => [
  record_id,
  ...Object.keys(payload)
    .filter(key => key.endsWith('_id'))
    .map(key => payload[key]),
];

/** The items that `isRoot` picks, with every later item that builds on one of them. */
export function withDependants(
  items: readonly OutboxItem[],
  isRoot: (item: OutboxItem) => boolean
): Set<OutboxItem> {
  const found = new Set<OutboxItem>();
  const written = new Set<string>();
  const created = new Set<unknown>();
  for (const item of items) {
    const depends =
      found.size > 0 &&
      (written.has(item.record_id) || linkedIds(item).some(id => created.has(id)));
    if (!depends && !isRoot(item)) continue;
    found.add(item);
    written.add(item.record_id);
    for (const id of item.creates) created.add(id);
  }
  return found;
}

/** The rejected items and those that wait behind them. */
export const stalledItems = (items: readonly OutboxItem[]): Set<OutboxItem> =>
  withDependants(items, item => item.rejection !== undefined);

/** The fields that take a photo off a write, as a correction. */
export function withoutPhoto({ payload }: OutboxItem, photoId: string): Record<string, unknown> {
  type Attaching = { photo_ids?: string[] };
  const strip = ({ photo_ids = [] }: Attaching): Attaching => ({
    photo_ids: photo_ids.filter(id => id !== photoId),
  });
  const results = payload.results as Attaching[] | undefined;
  return results
    ? { results: results.map(result => ({ ...result, ...strip(result) })) }
    : strip(payload);
}
