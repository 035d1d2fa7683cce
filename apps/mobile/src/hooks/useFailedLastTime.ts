// The items that failed in the latest inspection of the same place with the same template.
import type { Inspection, ItemResult } from '@campus-safety/domain';
import { useMemo } from 'react';
import { newestFirst } from '@/lib/natural-order';
import { currentTables, useIsLoading } from './useRecords';

/** By item id. Worked out once a run, not on each answer. */
export function useFailedLastTime(run: Inspection): ReadonlyMap<string, ItemResult> {
  const { template_id, building_id, room_id } = run;
  const isLoading = useIsLoading();
  return useMemo(() => {
    const here = (isLoading ? [] : currentTables().inspections.all()).filter(
      other =>
        other.room_id === room_id &&
        other.building_id === building_id &&
        other.template_id === template_id &&
        other.submitted_at !== null
    );
    const [last] = newestFirst(here, other => other.submitted_at ?? '');
    const failed = last?.results.filter(result => result.answer === 'fail') ?? [];
    return new Map(failed.map(result => [result.item_id, result]));
  }, [template_id, building_id, room_id, isLoading]);
}
