// Keeps new photos on the device, and fetches those that others took.
import { newId } from '@/lib/new-id';
import { callApi } from './api.service';
import { workspace } from './workspace.service';

/** Returns the id under which the photo is attached and, later, uploaded. */
export async function keepPhoto(jpegUri: string): Promise<string> {
  const { engine, photos } = workspace();
  const id = newId();
  await engine.withRoom(() => photos.keep(id, jpegUri));
  return id;
}

const isJpeg = (bytes: Partial<ArrayBuffer>): boolean => {
  const [first, second] = new Uint8Array(bytes as ArrayBuffer);
  return first === 0xff && second === 0xd8;
};

export async function photoUri(id: string): Promise<string | null> {
  const { photos, signal } = workspace();
  const onDevice = await photos.uri(id);
  if (onDevice) return onDevice;
  const request = { url: `/photos/${id}`, responseType: 'arraybuffer', signal } as const;
  await photos.store(id, await callApi<ArrayBuffer>(request, isJpeg));
  return photos.uri(id);
}
