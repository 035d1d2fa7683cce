// Which records hold which photos. Whoever may see such a record may see the photo.
import { type Change, invalid, photoIdsIn, type StoredRecord } from '@campus-safety/domain';
import { statement } from '../database/statement';
import type { Sql, Tables } from '../database/tables';

export const recordPhotoUse = statement(
  (sql, { photo_id, resource, record_id }: Tables['photo_uses']) =>
    sql
      .insertInto('photo_uses')
      .values({ photo_id, resource, record_id })
      .onConflict(conflict => conflict.doNothing())
);

function photosOnlyIn(record: StoredRecord | undefined, other: StoredRecord | undefined): string[] {
  const only = new Set(photoIdsIn(record ?? {}));
  for (const id of photoIdsIn(other ?? {})) only.delete(id);
  return [...only];
}

/** Attaching a photo shows it to others, so only its owner may. */
export async function checkNewPhotos(
  sql: Sql,
  userId: string,
  { record }: Change,
  previous: StoredRecord | undefined
): Promise<void> {
  const added = photosOnlyIn(record, previous);
  if (added.length === 0) return;
  const owned = await sql
    .selectFrom('photos')
    .select('id')
    .where('id', 'in', added)
    .where('owner_id', '=', userId)
    .execute();
  if (owned.length < added.length) {
    throw invalid(
      'results' in record ? 'results' : 'photo_ids',
      'A photo was not uploaded by you, or cannot be found. Remove it and add it again.'
    );
  }
}

export async function releaseDroppedPhotos(
  sql: Sql,
  { resource, record }: Change,
  previous: StoredRecord | undefined
): Promise<void> {
  const dropped = photosOnlyIn(previous, record);
  if (dropped.length === 0) return;
  await sql
    .deleteFrom('photo_uses')
    .where('photo_id', 'in', dropped)
    .where('resource', '=', resource)
    .where('record_id', '=', record.id)
    .execute();
}
