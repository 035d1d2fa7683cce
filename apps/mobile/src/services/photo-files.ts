// One user's photos in the documents folder. The camera writes to a cache that the phone may purge.
import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from './sync/ports';

const EXTENSION = '.jpg';

export function openPhotoFiles(userId: string): PhotoFiles {
  const folder = new Directory(Paths.document, 'photos', userId);
  folder.create({ intermediates: true, idempotent: true });
  const fileOf = (id: string): File => new File(folder, id + EXTENSION);
  const uri = async (id: string): Promise<string | null> =>
    fileOf(id).exists ? fileOf(id).uri : null;
  return {
    keep: (id, jpegUri) => new File(jpegUri).move(fileOf(id)),
    store: async (id, jpeg) => fileOf(id).write(new Uint8Array(jpeg)),
    ids: async () => folder.list().map(({ name }) => name.slice(0, -EXTENSION.length)),
    uri,
    async part(id) {
      const found = await uri(id);
      return found === null ? null : { uri: found, name: id + EXTENSION, type: 'image/jpeg' };
    },
    remove: async id => fileOf(id).delete(),
  };
}
