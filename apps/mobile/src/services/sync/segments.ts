// The cache on disk: segments that never change, and one manifest that says which of them count.
// Writing the manifest is the commit, so a crash at any point leaves the last whole state.
import type { Change, Role, WorkingSetPart } from '@campus-safety/domain';

import type { DeviceStorage, StorageEntry } from './ports';

const PREFIX = 'cache/';
const MANIFEST_KEY = `${PREFIX}manifest`;

/** Far below the 2 MB that Android allows a value, and quick to parse between two frames. */
const SEGMENT_CHARS = 200_000;

/** `home` is read first, and is the last to leave a full disk. `history` was loaded on demand. */
export type Shelf = 'home' | 'rest' | 'history';

/** The home shelf is in two parts, and Home shows without waiting for `afterHome`. */
export type Shelves = Record<Shelf | 'afterHome', readonly string[]>;

export const EMPTY_SHELVES: Shelves = { home: [], afterHome: [], rest: [], history: [] };

export interface PullPosition {
  /** Every change up to here has been pulled. Null before the first page. */
  cursor: string | null;
  /** The next page of the working set, until the last has come. */
  backfill: { part: WorkingSetPart; after: string | null } | null;
}

export interface Manifest extends PullPosition {
  userId: string;
  role: Role;
  syncedAt: string | null;
  shelves: Shelves;
  nextSegment: number;
  /** Roughly how many characters have been appended since the shelf was last rewritten. */
  clutter: { home: number; rest: number };
  /** The working set's first date when old records were last evicted. */
  evictedFor: string | null;
  /** The disk filled, so only the home shelf is kept and the rest must be pulled again. */
  isShed: boolean;
}

export const emptyManifest = (userId: string, role: Role): Manifest => ({
  userId,
  role,
  cursor: null,
  backfill: { part: 'home', after: null },
  syncedAt: null,
  shelves: EMPTY_SHELVES,
  nextSegment: 0,
  clutter: { home: 0, rest: 0 },
  evictedFor: null,
  isShed: false,
});

export async function readManifest(storage: DeviceStorage): Promise<Manifest | null> {
  const [stored] = await storage.read([MANIFEST_KEY]);
  return stored ? (JSON.parse(stored) as Manifest) : null;
}

export const writeManifest = (storage: DeviceStorage, manifest: Manifest): Promise<void> =>
  storage.write([[MANIFEST_KEY, JSON.stringify(manifest)]]);

export async function readSegments(
  storage: DeviceStorage,
  keys: readonly string[]
): Promise<Change[]> {
  const values = await storage.read(keys);
  return values.flatMap(value => {
    if (value === null) throw new Error('Part of the cache is missing.');
    return JSON.parse(value) as Change[];
  });
}

function* segmentTexts(changes: readonly Change[]): Generator<string> {
  let texts: string[] = [];
  let chars = 0;
  for (const change of changes) {
    const text = JSON.stringify(change);
    if (chars > 0 && chars + text.length > SEGMENT_CHARS) {
      yield `[${texts.join()}]`;
      texts = [];
      chars = 0;
    }
    texts.push(text);
    chars += text.length;
  }
  if (chars > 0) yield `[${texts.join()}]`;
}

/** Adds segments to a shelf of a manifest that is yet to be committed. Returns their size. */
export async function appendSegments(
  storage: DeviceStorage,
  draft: Manifest,
  shelf: keyof Shelves,
  changes: readonly Change[]
): Promise<number> {
  let chars = 0;
  for (const text of segmentTexts(changes)) {
    const key = `${PREFIX}${draft.nextSegment++}`;
    await storage.write([[key, text]]);
    draft.shelves = { ...draft.shelves, [shelf]: [...draft.shelves[shelf], key] };
    chars += text.length;
  }
  return chars;
}

/** Deletes the segments that the committed manifest doesn't list. */
export async function sweepSegments(storage: DeviceStorage, manifest: Manifest): Promise<void> {
  const listed = new Set([MANIFEST_KEY, ...Object.values(manifest.shelves).flat()]);
  await deleteKeys(storage, key => !listed.has(key));
}

export async function eraseCache(storage: DeviceStorage): Promise<void> {
  await storage.write([[MANIFEST_KEY, null]]);
  await deleteKeys(storage, () => true);
}

async function deleteKeys(storage: DeviceStorage, isDead: (key: string) => boolean): Promise<void> {
  const dead = (await storage.keys(PREFIX)).filter(isDead);
  if (dead.length > 0) await storage.write(dead.map((key): StorageEntry => [key, null]));
}
