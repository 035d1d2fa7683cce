// The browser's key-value storage. localStorage would be full at about 5 MB.
import { database, startingWith, tabChannel, writeAsOwner } from './browser-database';
import type { DeviceStorage } from './sync/ports';

export const deviceStorage: DeviceStorage = {
  keys: async prefix => (await database).getAllKeys('values', startingWith(prefix)),
  async read(keys) {
    const { store } = (await database).transaction('values');
    return Promise.all(keys.map(async key => (await store.get(key)) ?? null));
  },
  write: entries =>
    writeAsOwner('values', store => {
      for (const [key, value] of entries) {
        if (value === null) store.delete(key);
        else store.put(value, key);
      }
    }),
};

export function onStorageTaken(handler: (takeBack: () => void) => void): void {
  tabChannel.onmessage = () => handler(() => location.reload());
}
