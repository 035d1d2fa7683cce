// One run's answers. They show at once, and each change is saved as it is made.
import { LIMITS, type Inspection, type ItemResult } from '@campus-safety/domain';
import { createStore, type StoreApi } from 'zustand';
import { holdUnsaved, unsavedResults } from '@/services/unsaved-results';
import { workspace } from '@/services/workspace.service';
import { useRecordsStore } from './records.store';

export type ResultChange = Partial<Omit<ItemResult, 'item_id'>>;
type ByItem = ReadonlyMap<string, ItemResult>;

interface RunState {
  entered: ByItem;
  /** Why the latest change isn't on the disk. */
  failure: string | undefined;
  results: () => ItemResult[];
  change: (itemId: string, change: ResultChange) => void;
  /** Writes whatever was entered. */
  save: () => Promise<void>;
}

export type RunStore = StoreApi<RunState>;

export const blankResult = (item_id: string): ItemResult => ({
  item_id,
  answer: null,
  note: null,
  photo_ids: [],
});

export const byItem = (results: readonly ItemResult[]): ByItem =>
  new Map(results.map(result => [result.item_id, result]));

/** What was entered on this screen, over what is stored, in the order of the items. */
export function resultsOf({ items, results }: Inspection, entered: ByItem): ItemResult[] {
  const stored = byItem(results);
  return items.flatMap(({ id }) => entered.get(id) ?? stored.get(id) ?? []);
}

/** An overlong note is flagged at its field. It must not keep the other answers from the disk. */
const withinLimits = (result: ItemResult): ItemResult => ({
  ...result,
  note: result.note?.slice(0, LIMITS.noteLength) ?? null,
});

export function createRunStore(id: string): RunStore {
  let isWriting = false;
  let isBehind = false;

  return createStore<RunState>((set, get) => {
    async function write(): Promise<void> {
      const fields = { results: get().results().map(withinLimits) };
      await workspace().engine.save([{ resource: 'inspections', id, fields }]);
      if (!isBehind) holdUnsaved(id, []);
    }

    return {
      entered: byItem(unsavedResults(id)),
      failure: undefined,

      results() {
        const stored = useRecordsStore.getState().tables.inspections.get(id);
        return stored ? resultsOf(stored, get().entered) : [];
      },

      change(itemId, fields) {
        const before = byItem(get().results()).get(itemId) ?? blankResult(itemId);
        const entered = new Map(get().entered).set(itemId, { ...before, ...fields });
        set({ entered });
        void get().save();
        holdUnsaved(id, [...entered.values()].map(withinLimits));
      },

      // Keystrokes made during a write go together in the next, so the disk is never far behind.
      async save() {
        isBehind = get().entered.size > 0;
        if (isWriting) return;
        isWriting = true;
        while (isBehind) {
          isBehind = false;
          set({
            failure: await write().then(
              () => undefined,
              (error: Error) => error.message
            ),
          });
        }
        isWriting = false;
      },
    };
  });
}
