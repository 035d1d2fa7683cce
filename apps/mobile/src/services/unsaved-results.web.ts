// Holds a run's latest answers until IndexedDB has them. A page that is reloaded or closed drops
// its unfinished IndexedDB writes, while one to localStorage is done before the tap returns.
import type { ItemResult } from '@campus-safety/domain';

const keyOf = (runId: string): string => `campus-safety/unsaved/${runId}`;

/** An empty list lets them go. */
export function holdUnsaved(runId: string, results: ItemResult[]): void {
  if (results.length > 0) localStorage.setItem(keyOf(runId), JSON.stringify(results));
  else localStorage.removeItem(keyOf(runId));
}

export const unsavedResults = (runId: string): ItemResult[] =>
  JSON.parse(localStorage.getItem(keyOf(runId)) ?? '[]');
