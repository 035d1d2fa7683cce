// A run's answers. They show at once, and each change is saved as it is made.
import { LIMITS, type Inspection, type ItemResult } from '@campus-safety/domain';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { holdUnsaved, unsavedResults } from '@/services/unsaved-results';
import { currentTables } from './useRecords';
import { saveRecord } from './useSave';

export type ResultChange = Partial<Omit<ItemResult, 'item_id'>>;
type Entered = ReadonlyMap<string, ItemResult>;

export const blankResult = (item_id: string): ItemResult => ({
  item_id,
  answer: null,
  note: null,
  photo_ids: [],
});

export const byItem = (results: readonly ItemResult[]): Entered =>
  new Map(results.map(result => [result.item_id, result]));

/** What was entered on this screen, over what is stored, in the order of the items. */
function resultsOf({ items, results }: Inspection, entered: Entered): ItemResult[] {
  const stored = byItem(results);
  return items.flatMap(({ id }) => entered.get(id) ?? stored.get(id) ?? []);
}

/** An overlong note is flagged at its field. It must not keep the other answers from the disk. */
const withinLimits = (result: ItemResult): ItemResult => ({
  ...result,
  note: result.note?.slice(0, LIMITS.noteLength) ?? null,
});

interface RunResults {
  results: ItemResult[];
  /** Returns the results with the change in them. */
  change: (itemId: string, change: ResultChange) => ItemResult[];
  /** Why the latest change isn't on the disk. */
  failure: string | undefined;
  saveAgain: () => void;
}

export function useRunResults(run: Inspection): RunResults {
  const { id } = run;
  const [entered, setEntered] = useState<Entered>(() => byItem(unsavedResults(id)));
  // Taps can come faster than the screen is drawn, and each must build on the last.
  const latest = useRef(entered);
  const [failure, setFailure] = useState<string>();

  const current = useCallback((): ItemResult[] => {
    const stored = currentTables().inspections.get(id);
    return stored ? resultsOf(stored, latest.current) : [];
  }, [id]);

  // Keystrokes made during a write go together in the next, so the disk is never far behind.
  const writing = useRef({ isBusy: false, isBehind: false });
  const save = useCallback(async (): Promise<void> => {
    const state = writing.current;
    state.isBehind = true;
    if (state.isBusy) return;
    state.isBusy = true;
    while (state.isBehind) {
      state.isBehind = false;
      await saveRecord('inspections', id, { results: current().map(withinLimits) }).then(
        () => {
          if (!state.isBehind) holdUnsaved(id, []);
          setFailure(undefined);
        },
        (error: Error) => setFailure(error.message)
      );
    }
    state.isBusy = false;
  }, [id, current]);

  const change = useCallback(
    (itemId: string, fields: ResultChange): ItemResult[] => {
      const before = current().find(result => result.item_id === itemId) ?? blankResult(itemId);
      latest.current = new Map(latest.current).set(itemId, { ...before, ...fields });
      setEntered(latest.current);
      void save();
      holdUnsaved(id, [...latest.current.values()].map(withinLimits));
      return current();
    },
    [id, current, save]
  );

  useEffect(() => {
    if (latest.current.size > 0) void save();
  }, [save]);

  const results = useMemo(() => resultsOf(run, entered), [run, entered]);
  return { results, change, failure, saveAgain: () => void save() };
}
