// Which of the Schedule's entries a person wants to see.
import {
  isManager,
  isUnfinished,
  type Building,
  type Room,
  type TaskStatus,
  type TaskType,
  type User,
} from '@campus-safety/domain';
import { searchWords } from '@/components/ui/options';
import { placeLabel } from '@/lib/places';
import { sessionMemo } from '@/lib/session-memo';
import type { Entry } from './entries';

export type StatusFilter = TaskStatus | 'overdue';

export interface Filters {
  /** Null is the whole team. */
  personId: string | null;
  buildingId: string | null;
  types: TaskType[];
  statuses: StatusFilter[];
}

interface Lookup<Item> {
  get(id: string | null): Item | undefined;
}

export interface Directory {
  buildings: Lookup<Building>;
  rooms: Lookup<Room>;
  users: Lookup<User>;
}

export const startingFilters = (user: User): Filters => ({
  personId: isManager(user) ? null : user.id,
  buildingId: null,
  types: [],
  statuses: [],
});

export const isOverdueEntry = (entry: Entry, today: string): boolean =>
  isUnfinished(entry) && entry.date < today;

function searchText({ task, assigneeId }: Entry, { buildings, rooms, users }: Directory): string {
  const building = buildings.get(task.building_id);
  const place = placeLabel(building, rooms.get(task.room_id));
  return [task.title, place, building?.code, users.get(assigneeId)?.name].join(' ').toLowerCase();
}

/** Kept from one keystroke to the next. */
const searchTexts = sessionMemo((entries: readonly Entry[], directory: Directory): string[] =>
  entries.map(entry => searchText(entry, directory))
);

/** Leaves the person out, so that everyone's count can be taken from the result. */
export function matchingEntries(
  entries: readonly Entry[],
  { buildingId, types, statuses }: Omit<Filters, 'personId'>,
  query: string,
  directory: Directory,
  today: string
): Entry[] {
  const words = searchWords(query);
  const texts = words.length > 0 ? searchTexts(entries, directory) : [];
  const hasStatus = (entry: Entry): boolean =>
    statuses.includes(entry.status) ||
    (statuses.includes('overdue') && isOverdueEntry(entry, today));
  return entries.filter((entry, index) => {
    if (buildingId && entry.task.building_id !== buildingId) return false;
    if (types.length > 0 && !types.includes(entry.task.type)) return false;
    if (statuses.length > 0 && !hasStatus(entry)) return false;
    return words.every(word => texts[index]?.includes(word));
  });
}
