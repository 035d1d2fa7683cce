// Turns an upload into what is kept: an upright JPEG of bounded size, with no metadata.
import { LIMITS, Refusal } from '@campus-safety/domain';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { SERVER_LIMITS } from '../limits';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
// Optimised coding would hold the whole picture in memory, to save a few percent of its size.
const JPEG_OPTIONS = { quality: 85, optimiseCoding: false };

// No photo is decoded twice, so sharp's cache would only hold memory.
sharp.cache(false);

export function refusePhoto(status: number, code: string, message: string): Refusal {
  return new Refusal(status, { code, message, fields: { file: message } });
}

function refuseUnreadable(): never {
  throw refusePhoto(
    415,
    'not_a_jpeg',
    'This file is not a readable JPEG photo. Take or choose it again.'
  );
}

async function normalise(upload: Buffer): Promise<Buffer> {
  // Checked first, so that no other format's decoder ever sees an upload.
  if (!upload.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) refuseUnreadable();
  const image = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata().catch(refuseUnreadable);
  if (width * height > SERVER_LIMITS.photoPixels) {
    throw refusePhoto(
      413,
      'too_large',
      `A photo can have at most ${SERVER_LIMITS.photoPixels / 1e6} megapixels.`
    );
  }
  return image
    .autoOrient()
    .resize(LIMITS.photoLongSide, LIMITS.photoLongSide, { fit: 'inside', withoutEnlargement: true })
    .jpeg(JPEG_OPTIONS)
    .toBuffer()
    .catch(refuseUnreadable);
}

// A picture takes tens of megabytes while it is decoded.
const inTurn = pLimit(1);

export const normalisePhoto = (upload: Buffer): Promise<Buffer> => inTurn(normalise, upload);
