// The phone's key-value storage, which holds the outbox and the cached lists.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceStorage } from './sync/ports';

export const deviceStorage: DeviceStorage = {
  keys: async prefix => (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix)),
  async read(keys) {
    const values = new Map(keys.length > 0 ? await AsyncStorage.multiGet(keys) : []);
    return keys.map(key => values.get(key) ?? null);
  },
  async write(entries) {
    const kept = entries.filter((entry): entry is [string, string] => entry[1] !== null);
    const deleted = entries.filter(([, value]) => value === null).map(([key]) => key);
    if (kept.length > 0) await AsyncStorage.multiSet(kept);
    if (deleted.length > 0) await AsyncStorage.multiRemove(deleted);
  },
};

/** On a phone nothing else uses the app's storage, so the handler is never called. */
export const onStorageTaken: (handler: (takeBack: () => void) => void) => void = () => undefined;
