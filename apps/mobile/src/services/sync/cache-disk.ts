// Keeps the synced records on disk: appends each change, tidies now and then, and yields its room
// when the disk is full. Its callers run one job at a time.
import { plusDays, workingSetStart, type Change } from '@campus-safety/domain';

import { agedOut, belongsAtHome, isOthersWork, keyOf } from './eviction';
import type { DeviceStorage } from './ports';
import {
  appendSegments,
  EMPTY_SHELVES,
  eraseCache,
  sweepSegments,
  writeManifest,
  type Manifest,
  type Shelf,
} from './segments';

/** A small segment still costs a read at start-up, so it counts as this many characters more. */
const SEGMENT_OVERHEAD = 8_000;
const CLUTTER_LIMITS = { home: 1_000_000, rest: 6_000_000 };
const HISTORY_KEPT = 5_000;

export class CacheDisk {
  manifest: Manifest;
  /** The records on the home shelf, at their newest. A newer version must go there too. */
  readonly atHome = new Map<string, Change>();
  readonly inHistory = new Set<string>();
  /** False once the cache has given up all its room. It then lives in memory until the next start. */
  private isKept = true;
  private readonly storage: DeviceStorage;

  constructor(storage: DeviceStorage, manifest: Manifest) {
    this.storage = storage;
    this.manifest = manifest;
  }

  /** `shelf` takes what Home doesn't need. `today` is the server's, as the device's may be wrong. */
  async append(
    changes: readonly Change[],
    shelf: Shelf,
    update: Partial<Manifest>,
    today: string
  ): Promise<void> {
    const draft = { ...this.manifest, ...update };
    const chars = await this.shelve(draft, changes, shelf, today);
    if (shelf === 'home' && chars > 0 && this.manifest.backfill?.part !== 'home') {
      draft.clutter = { ...draft.clutter, home: draft.clutter.home + chars + SEGMENT_OVERHEAD };
    }
    await this.commit(draft);
  }

  /** Moves what Home no longer needs off its shelf, so that start-up stays quick. */
  async tidyHome(today: string): Promise<void> {
    const { shelves, clutter } = this.manifest;
    if (clutter.home < CLUTTER_LIMITS.home) return;
    const draft = { ...this.manifest, shelves: { ...shelves, home: [], afterHome: [] } };
    draft.clutter = { home: 0, rest: clutter.rest + clutter.home };
    await this.rewrite(draft, [...this.atHome.values()], [], today);
  }

  /** Rewrites every shelf without its stale versions and aged records, and returns the latter. */
  async evict(everything: () => Change[], today: string): Promise<Change[]> {
    const start = workingSetStart(today);
    const { evictedFor, clutter, backfill } = this.manifest;
    if (backfill || (evictedFor === start && clutter.rest < CLUTTER_LIMITS.rest)) return [];

    const all = everything();
    const aged = new Set(agedOut(all, start));
    const requested = new Set([...this.inHistory].slice(-HISTORY_KEPT));
    const history = [...aged].filter(change => requested.has(keyOf(change)));
    const draft: Manifest = {
      ...this.manifest,
      shelves: EMPTY_SHELVES,
      clutter: { home: 0, rest: 0 },
      evictedFor: start,
    };
    this.inHistory.clear();
    const kept = all.filter(change => !aged.has(change));
    await this.rewrite(draft, kept, history, today);
    return [...aged].filter(change => !requested.has(keyOf(change)));
  }

  /** Frees room: first what Home doesn't need, then everything. False when nothing was left. */
  async shed(): Promise<boolean> {
    if (!this.isKept) return false;
    if (this.manifest.isShed) {
      this.isKept = false;
      await eraseCache(this.storage);
      return true;
    }
    const shelves = { ...this.manifest.shelves, rest: [], history: [] };
    this.manifest = { ...this.manifest, shelves, isShed: true };
    // Segments go first, as a full disk may not take the manifest. A gap is noticed on loading.
    await sweepSegments(this.storage, this.manifest);
    return true;
  }

  private async rewrite(
    draft: Manifest,
    changes: readonly Change[],
    history: readonly Change[],
    today: string
  ): Promise<void> {
    const before = [...this.atHome];
    this.atHome.clear();
    try {
      await this.shelve(draft, changes, 'rest', today);
      await this.shelve(draft, history, 'history', today);
      await this.commit(draft);
    } catch (error) {
      for (const [key, change] of before) this.atHome.set(key, change);
      throw error;
    }
    await sweepSegments(this.storage, draft);
  }

  private async shelve(
    draft: Manifest,
    changes: readonly Change[],
    shelf: Shelf,
    today: string
  ): Promise<number> {
    if (!this.isKept) return 0;
    const recently = plusDays(today, -1);
    const user = { id: draft.userId, role: draft.role };
    const isShownAtHome = (change: Change | undefined): boolean =>
      !!change && belongsAtHome(change, recently) && !isOthersWork(change, user);
    const home: Change[] = [];
    const afterHome: Change[] = [];
    const others: Change[] = [];
    for (const change of changes) {
      const key = keyOf(change);
      if (shelf === 'history') this.inHistory.add(key);
      const older = this.atHome.get(key);
      if (shelf === 'home' || older || belongsAtHome(change, recently)) {
        this.atHome.set(key, change);
        (isShownAtHome(change) || isShownAtHome(older) ? home : afterHome).push(change);
      } else others.push(change);
    }
    if (!draft.isShed) await appendSegments(this.storage, draft, shelf, others);
    const chars = await appendSegments(this.storage, draft, 'afterHome', afterHome);
    return chars + (await appendSegments(this.storage, draft, 'home', home));
  }

  private async commit(draft: Manifest): Promise<void> {
    if (this.isKept) await writeManifest(this.storage, draft);
    this.manifest = draft;
  }
}
