// The places that a task can be scheduled for, as the task form's picker lists them.
import {
  isUnfinished,
  type Building,
  type Place,
  type Room,
  type Task,
} from '@campus-safety/domain';
import { searchWords } from '@/components/ui/options';
import { byName, sortedBy } from '@/lib/natural-order';
import { roomLabel, walkingKey } from '@/lib/places';

export interface PlaceGroup {
  building: Building;
  rooms: readonly Room[];
  /** False when a search found only some of the building's rooms. */
  isWhole: boolean;
}

/** A place is chosen by the id of its room, or of its building when it has no room. */
export const placeId = ({ building_id, room_id }: Place): string => room_id ?? building_id ?? '';

export const placeGroups = (
  buildings: readonly Building[],
  roomsIn: (buildingId: string) => readonly Room[]
): PlaceGroup[] =>
  byName(buildings).map(building => ({
    building,
    rooms: sortedBy(roomsIn(building.id), walkingKey),
    isWhole: true,
  }));

export function matchingGroups(groups: readonly PlaceGroup[], query: string): PlaceGroup[] {
  const words = searchWords(query);
  return groups.flatMap(group => {
    const name = `${group.building.name} ${group.building.code}`.toLowerCase();
    const rest = words.filter(word => !name.includes(word));
    if (rest.length === 0) return [group];
    const rooms = group.rooms.filter(room => {
      const text = roomLabel(room).toLowerCase();
      return rest.every(word => text.includes(word));
    });
    return rooms.length > 0 ? [{ ...group, rooms, isWhole: false }] : [];
  });
}

/** What one tap on a building chooses: its rooms, or itself if it has none. */
export const idsIn = ({ building, rooms }: PlaceGroup): string[] =>
  rooms.length > 0 ? rooms.map(room => room.id) : [building.id];

/** The places with an unfinished task among these. */
export const scheduledPlaceIds = (tasks: readonly Task[]): Set<string> =>
  new Set(tasks.filter(isUnfinished).map(placeId));
