// A table that stands still while its screen is covered, so that hidden screens do no work.
import type { Resource } from '@campus-safety/domain';
import { useNavigation } from 'expo-router';
import { useCallback, useRef, useSyncExternalStore } from 'react';
import { useRecordsStore } from '@/store/records.store';
import { currentTables, type Table } from './useRecords';

/** Being covered or uncovered draws the screen again only if the table changed meanwhile. */
export function useTableInView<R extends Resource>(resource: R): Table<R> {
  const navigation = useNavigation();
  const seen = useRef(currentTables()[resource]);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        useRecordsStore.subscribe(onChange),
        navigation.addListener('focus', onChange),
      ];
      return () => stops.forEach(stop => stop());
    },
    [navigation]
  );
  return useSyncExternalStore(subscribe, () => {
    if (navigation.isFocused()) seen.current = currentTables()[resource];
    return seen.current as Table<R>;
  });
}
