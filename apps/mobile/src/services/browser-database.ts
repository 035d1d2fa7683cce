// The browser's IndexedDB, owned by one tab at a time. The newest tab takes it, and from then on
// an older tab's writes fail, so two tabs can never overwrite each other's outbox.
import { openDB, unwrap, type DBSchema, type IDBPDatabase } from 'idb';
import { newId } from '@/lib/new-id';

interface Schema extends DBSchema {
  values: { key: string; value: string };
  photos: { key: string; value: Blob };
}

type Store = 'values' | 'photos';

const NAME = 'campus-safety';
const OWNER_KEY = 'owner';
const thisTab = newId();

export const tabChannel = new BroadcastChannel(NAME);

async function claim(): Promise<IDBPDatabase<Schema>> {
  const opened = await openDB<Schema>(NAME, 1, {
    upgrade(fresh) {
      fresh.createObjectStore('values');
      fresh.createObjectStore('photos');
    },
  });
  await opened.put('values', thisTab, OWNER_KEY);
  tabChannel.postMessage(thisTab);
  // Asks the browser not to evict unsent work when it is short of space.
  void navigator.storage?.persist();
  return opened;
}

export const database = claim();

export const startingWith = (prefix: string): IDBKeyRange =>
  IDBKeyRange.bound(prefix, `${prefix}\uffff`);

/** `write` gets the bare store: a promise for each of a thousand requests costs more than they do. */
export async function writeAsOwner(
  name: Store,
  write: (store: IDBObjectStore) => void
): Promise<void> {
  const stores: Store[] = ['values', name];
  const transaction = (await database).transaction(stores, 'readwrite', { durability: 'strict' });
  const writeIfOwner = async (): Promise<void> => {
    const owner = await transaction.objectStore('values').get(OWNER_KEY);
    if (owner !== thisTab) throw new Error('Campus Safety is now open in another tab.');
    write(unwrap(transaction.objectStore(name)));
    // Or the disk would wait until the page has heard back from every request.
    transaction.commit();
  };
  await Promise.all([writeIfOwner(), transaction.done]);
}
