// Names and orders the places on campus.
import type { Building, Room } from '@campus-safety/domain';
import { naturalKey } from './natural-order';

/** "Room 204", but "Loading dock". */
export const roomLabel = ({ name }: Pick<Room, 'name'>): string =>
  /^[a-z]{0,2}-?\d/i.test(name) ? `Room ${name}` : name;

export const placeLabel = (building: Building | undefined, room: Room | undefined): string =>
  [building?.name, room && roomLabel(room)].filter(Boolean).join(' · ');

/** Basements come lowest and the ground floor next, then the numbered floors. */
function floorKey(floor: string | null): string {
  const key = naturalKey(floor);
  if (/^(b|-|lower|ll|sub)/.test(key)) return `0${key}`;
  return /^g/.test(key) ? '1' : `2${key}`;
}

/** The order in which a building is walked: by floor, then by room. */
export const walkingKey = (room: Room | undefined): string =>
  room ? `${floorKey(room.floor)}\n${naturalKey(room.name)}` : '';
