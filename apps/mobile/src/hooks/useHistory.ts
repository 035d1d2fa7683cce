// Brings records older than the working set into the tables, on demand.
import { Refusal, type LookupKey, type Records, type Resource } from '@campus-safety/domain';
import { useEffect, useState } from 'react';
import { workspace } from '@/services/workspace.service';
import { useIsLoading, useRecord } from './useRecords';
import { useConnection } from './useSync';

/** `unavailable` means that the server could not be asked. It is asked again on reconnecting. */
export type HistoryState = 'loading' | 'loaded' | 'unavailable';

type Request = { resource: Resource } & ({ id: string } | { filter: Record<string, string> });

async function pull(request: Request): Promise<void> {
  const { engine } = workspace();
  if ('id' in request) await engine.pullRecord(request.resource, request.id);
  else await engine.pullHistory(request.resource, request.filter);
}

function usePull(request: Request | null): HistoryState {
  const key = request && JSON.stringify(request);
  const connection = useConnection();
  const [ended, setEnded] = useState<{ key: string; state: HistoryState }>();
  useEffect(() => {
    if (key === null) return;
    let isCurrent = true;
    void pull(JSON.parse(key) as Request)
      .then((): HistoryState => 'loaded')
      .catch((error: unknown): HistoryState =>
        error instanceof Refusal ? 'loaded' : 'unavailable'
      )
      .then(state => isCurrent && setEnded({ key, state }));
    return () => {
      isCurrent = false;
    };
  }, [key, connection]);
  if (key === null) return 'loaded';
  return ended?.key === key ? ended.state : 'loading';
}

/** Loads every record with this value. Pass null until the history is wanted. */
export const useHistory = (
  resource: Resource,
  by: LookupKey | 'status',
  value: string | null | undefined
): HistoryState => usePull(value ? { resource, filter: { [by]: value } } : null);

/** A record from the device, or from the server if the device doesn't hold it. */
export function useRecordOnDemand<R extends Resource>(
  resource: R,
  id: string | null | undefined
): [record: Records[R] | undefined, state: HistoryState] {
  const record = useRecord(resource, id);
  const isLoading = useIsLoading();
  const state = usePull(id && !record && !isLoading ? { resource, id } : null);
  return [record, id && !record && isLoading ? 'loading' : state];
}
