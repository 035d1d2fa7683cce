// One user's photos in IndexedDB. The bytes are stored, as a `blob:` address dies with the page.
import { database, startingWith, writeAsOwner } from './browser-database';
import type { PhotoFiles } from './sync/ports';

export function openPhotoFiles(userId: string): PhotoFiles {
  const prefix = `${userId}/`;
  const uris = new Map<string, string>();
  const part = async (id: string): Promise<Blob | null> =>
    (await (await database).get('photos', prefix + id)) ?? null;
  const store = (id: string, jpeg: ArrayBuffer): Promise<void> =>
    writeAsOwner('photos', photos =>
      photos.put(new Blob([jpeg], { type: 'image/jpeg' }), prefix + id)
    );
  return {
    keep: async (id, jpegUri) => store(id, await (await fetch(jpegUri)).arrayBuffer()),
    store,
    async ids() {
      const keys = await (await database).getAllKeys('photos', startingWith(prefix));
      return keys.map(key => key.slice(prefix.length));
    },
    async uri(id) {
      const blob = await part(id);
      if (blob && !uris.has(id)) uris.set(id, URL.createObjectURL(blob));
      return uris.get(id) ?? null;
    },
    part,
    remove(id) {
      URL.revokeObjectURL(uris.get(id) ?? '');
      uris.delete(id);
      return writeAsOwner('photos', photos => photos.delete(prefix + id));
    },
  };
}
