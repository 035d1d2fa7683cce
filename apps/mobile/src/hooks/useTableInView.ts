// A table that stands still while its screen is covered, so that hidden screens do no work.
import type { Resource } from '@campus-safety/domain';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useRecordsStore } from '@/store/records.store';
import { currentTables, type Table } from './useRecords';

export function useTableInView<R extends Resource>(resource: R): Table<R> {
  const isFocused = useIsFocused();
  const [held, hold] = useState(() => currentTables()[resource] as Table<R>);
  const table = useRecordsStore(state => (isFocused ? (state.tables[resource] as Table<R>) : held));
  if (table !== held) hold(table);
  return table;
}
