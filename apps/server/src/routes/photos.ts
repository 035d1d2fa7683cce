// Uploading and reading photos.
import { randomUUID } from 'node:crypto';
import { invalid, notFound, recordId } from '@campus-safety/domain';
import multipart from '@fastify/multipart';
import type { FastifyError, FastifyRequest } from 'fastify';
import { digest } from '../accounts/secrets';
import { countAttempt } from '../accounts/throttle';
import type { Context } from '../context';
import { MEGABYTE, SERVER_LIMITS } from '../limits';
import { normalisePhoto, refusePhoto } from '../photos/normalise';
import { readPhoto, storePhoto } from '../photos/photos';
import { once, receiptFor } from '../records/receipts';
import { type Api, idempotencyKeyOf, queryOf, soughtIdParameters } from './api';

const UPLOAD_FORM = 'Send one photo as multipart form data, in a field named file.';

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  let upload: Buffer | undefined;
  try {
    for await (const part of request.files()) {
      const bytes = await part.toBuffer();
      if (part.fieldname === 'file') upload = bytes;
    }
  } catch (error) {
    if ((error as FastifyError).code !== 'FST_REQ_FILE_TOO_LARGE')
      throw invalid('file', UPLOAD_FORM);
    throw refusePhoto(
      413,
      'too_large',
      `A photo can be at most ${SERVER_LIMITS.photoBytes / MEGABYTE} MB.`
    );
  }
  if (!upload) throw invalid('file', UPLOAD_FORM);
  return upload;
}

export async function addPhotoRoutes(api: Api, { database, now }: Context): Promise<void> {
  await api.register(multipart, {
    limits: { fileSize: SERVER_LIMITS.photoBytes, files: 1, fields: 10, fieldSize: 1024 },
  });

  api.post(
    '/photos',
    { schema: { summary: 'Upload a JPEG', querystring: queryOf({ id: recordId.optional() }) } },
    async request => {
      const { user, institution } = request.caller;
      const key = idempotencyKeyOf(request);
      const upload = await readUpload(request);
      await countAttempt(database.sql, [{ rate: 'photosByUser', subject: user.id }], now());
      const uploadHash = digest(upload);
      const receipt =
        key === undefined
          ? undefined
          : receiptFor(user.id, key, ['photo', request.query.id, uploadHash]);
      const photo = {
        id: request.query.id ?? randomUUID(),
        ownerId: user.id,
        uploadHash,
        bytes: await normalisePhoto(upload),
      };
      return database.write(institution.id, journal =>
        once(
          journal.sql,
          receipt,
          async () => {
            await storePhoto(journal, photo, now());
            return { memo: photo.id, result: { id: photo.id } };
          },
          async id => ({ id })
        )
      );
    }
  );

  api.get(
    '/photos/:id',
    { schema: { summary: 'Read a photo', params: soughtIdParameters } },
    async ({ caller, params }, reply) => {
      const bytes = await readPhoto(database.sql, caller.user, params.id);
      if (!bytes) throw notFound('This photo was not found.');
      reply.type('image/jpeg');
      return bytes;
    }
  );
}
