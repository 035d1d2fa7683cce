// Photo bytes. They live in the database, so backups and further processes need nothing else.
import { type Actor, conflict } from '@campus-safety/domain';
import { digest } from '../accounts/secrets';
import type { Journal } from '../database/journal';
import { statement } from '../database/statement';
import type { Sql } from '../database/tables';
import { isVisibleTo, type Viewer, viewerOf } from '../records/visible';

export interface NewPhoto {
  id: string;
  ownerId: string;
  /** What is kept. */
  bytes: Buffer;
  /** The digest of what was sent, by which a repeat is recognised. */
  uploadHash?: string;
}

export async function storePhoto(
  { sql, institutionId }: Journal,
  photo: NewPhoto,
  now: Date
): Promise<void> {
  const { id, ownerId: owner_id, bytes, uploadHash: upload_hash = digest(bytes) } = photo;
  await sql
    .insertInto('photos')
    .values({
      id,
      institution_id: institutionId,
      owner_id,
      created_at: now.toISOString(),
      upload_hash,
      bytes,
    })
    .onConflict(taken => taken.doNothing())
    .execute();
  const stored = await sql
    .selectFrom('photos')
    .select(['owner_id', 'upload_hash'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (stored.owner_id !== owner_id || stored.upload_hash !== upload_hash) {
    throw conflict('Another photo already has this id.');
  }
}

const selectPhoto = statement((sql, values: Viewer & { id: string }) =>
  sql
    .selectFrom('photos')
    .select('bytes')
    .where('id', '=', values.id)
    .where('institution_id', '=', values.institutionId)
    .where(row =>
      row('owner_id', '=', values.userId).or(
        row.exists(
          row
            .selectFrom('photo_uses')
            .innerJoin('records', join =>
              join
                .onRef('records.id', '=', 'photo_uses.record_id')
                .onRef('records.resource', '=', 'photo_uses.resource')
            )
            .select('records.id')
            .whereRef('photo_uses.photo_id', '=', 'photos.id')
            .where(isVisibleTo(values))
        )
      )
    )
);

export async function readPhoto(sql: Sql, actor: Actor, id: string): Promise<Buffer | undefined> {
  const [photo] = await selectPhoto(sql, { ...viewerOf(actor), id });
  return photo?.bytes;
}
