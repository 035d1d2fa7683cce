// Which of the Schedule's entries are selected. Only what is listed and unfinished can be.
import { isUnfinished } from '@campus-safety/domain';
import { useCallback, useMemo, useState } from 'react';
import { toggledAll } from '@/components/ui/options';
import type { Section } from '@/lib/schedule/agenda';
import type { Entry } from '@/lib/schedule/entries';

export interface Selection {
  /** Null while the list isn't selecting. */
  keys: ReadonlySet<string> | null;
  selectable: Entry[];
  selected: Entry[];
  /** Selects the entries, or clears them if all of them are selected. Starts selecting if need be. */
  toggle: (entries: readonly Entry[]) => void;
  stop: () => void;
}

export function useSelection(sections: readonly Section[]): Selection {
  const [keys, setKeys] = useState<ReadonlySet<string> | null>(null);
  const toggle = useCallback((entries: readonly Entry[]) => {
    const pressed = entries.filter(isUnfinished).map(({ key }) => key);
    setKeys(current => toggledAll(current ?? [], pressed));
  }, []);
  return useMemo(() => {
    const selectable = sections.flatMap(({ entries }) => entries.filter(isUnfinished));
    const selected = keys ? selectable.filter(({ key }) => keys.has(key)) : [];
    return { keys, selectable, selected, toggle, stop: () => setKeys(null) };
  }, [sections, keys, toggle]);
}
