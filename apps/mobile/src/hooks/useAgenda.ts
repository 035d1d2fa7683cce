// The Schedule's sections and counts. Each step is redone only when what it reads changes.
import { useMemo } from 'react';
import {
  countsByDay,
  inOrder,
  loadsByPerson,
  sectionsOf,
  type Load,
  type Section,
} from '@/lib/schedule/agenda';
import { entriesAround, weekOf } from '@/lib/schedule/entries';
import { matchingEntries, type Filters } from '@/lib/schedule/filters';
import { useTable, type Table } from './useRecords';
import { useToday } from './useSession';
import { useTableInView } from './useTableInView';

export interface Agenda {
  tasks: Table<'tasks'>;
  week: readonly string[];
  sections: Section[];
  dayCounts: Map<string, number>;
  loads: Map<string, Load>;
  /** The first date after this week on which a matching task is due. */
  nextDate: string | undefined;
}

export function useAgenda(date: string, filters: Filters, typedQuery: string): Agenda {
  const today = useToday();
  const tasks = useTableInView('tasks');
  const buildings = useTable('buildings');
  const rooms = useTable('rooms');
  const users = useTable('users');
  const query = typedQuery.trim();
  const { personId, buildingId, types, statuses } = filters;

  const directory = useMemo(() => ({ buildings, rooms, users }), [buildings, rooms, users]);
  const [monday = date] = weekOf(date);
  const week = useMemo(() => weekOf(monday), [monday]);
  const entries = useMemo(
    () => inOrder(entriesAround(tasks.all(), week, today), directory),
    [tasks, week, today, directory]
  );
  const teams = useMemo(
    () => matchingEntries(entries, { buildingId, types, statuses }, query, directory, today),
    [entries, buildingId, types, statuses, query, directory, today]
  );
  return useMemo(() => {
    const span = { date, week, today };
    const shown = personId ? teams.filter(entry => entry.assigneeId === personId) : teams;
    const sunday = week.at(-1) ?? date;
    return {
      tasks,
      week,
      sections: sectionsOf(shown, span, query !== ''),
      dayCounts: countsByDay(shown),
      loads: loadsByPerson(teams, span),
      nextDate: shown.find(entry => entry.date > sunday)?.date,
    };
  }, [tasks, teams, personId, date, week, today, query]);
}
