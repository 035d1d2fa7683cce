// The inventory's search and filters, and the containers that pass them.
import { expiryFlagOn, type ExpiryFlag } from '@campus-safety/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { containerSearch, type Found } from '@/lib/container-search';
import { useToday } from './useSession';
import { useTableInView } from './useTableInView';

export interface InventoryFilters {
  query: string;
  /** Null is every container that is not disposed of. */
  standing: ExpiryFlag | 'disposed' | null;
  roomId: string | null;
  /** A container passes with any of them. */
  hazards: string[];
}

export const NO_FILTERS: InventoryFilters = {
  query: '',
  standing: null,
  roomId: null,
  hazards: [],
};

/** A link's `?expiry=` replaces every filter, so the list holds exactly what the link counted. */
const linkedFilters = (expiry: string | undefined): InventoryFilters | null =>
  expiry === 'near_expiry' || expiry === 'expired' ? { ...NO_FILTERS, standing: expiry } : null;

export function useInventoryFilters(): [InventoryFilters, (to: Partial<InventoryFilters>) => void] {
  const { expiry } = useLocalSearchParams<{ expiry?: string }>();
  const [own, setOwn] = useState(NO_FILTERS);
  const change = useCallback(
    (changes: Partial<InventoryFilters>): void => {
      const linked = linkedFilters(expiry);
      setOwn(before => ({ ...(linked ?? before), ...changes }));
      if (linked) router.setParams({ expiry: undefined });
    },
    [expiry]
  );
  return [linkedFilters(expiry) ?? own, change];
}

export function useInventory({ query, standing, roomId, hazards }: InventoryFilters): Found {
  const table = useTableInView('containers');
  const today = useToday();
  const search = useMemo(() => {
    const flagOf = expiryFlagOn(today);
    const status = standing === 'disposed' ? 'disposed' : 'active';
    const flag = standing === 'disposed' ? null : standing;
    const passing = table
      .all()
      .filter(
        container =>
          container.status === status &&
          (flag === null || flagOf(container) === flag) &&
          (roomId === null || container.room_id === roomId) &&
          (hazards.length === 0 || container.hazard_classes.some(each => hazards.includes(each)))
      );
    return containerSearch(passing);
  }, [table, today, standing, roomId, hazards]);
  return useMemo(() => search(query), [search, query]);
}
