// A phone app has no page that can be reloaded or closed under a write; see the web twin.
import type { ItemResult } from '@campus-safety/domain';

export const holdUnsaved: (runId: string, results: ItemResult[]) => void = () => {};

export const unsavedResults: (runId: string) => ItemResult[] = () => [];
