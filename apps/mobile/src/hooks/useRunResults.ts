// A run's store of answers. Only the parts that read it are drawn again when one is given.
import type { Inspection, ItemResult } from '@campus-safety/domain';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createRunStore, resultsOf, type RunStore } from '@/store/run.store';

export function useRunStore(runId: string): RunStore {
  const [store] = useState(() => createRunStore(runId));
  // A reload may have left answers that never reached the disk.
  useEffect(() => void store.getState().save(), [store]);
  return store;
}

export const useRunResults = (run: Inspection, store: RunStore): ItemResult[] =>
  resultsOf(
    run,
    useStore(store, state => state.entered)
  );
