// The names of places and people, alone and as a picker's options.
import type { Place, User } from '@campus-safety/domain';
import { useMemo } from 'react';
import type { Option } from '@/components/ui/options';
import { countOf } from '@/lib/format';
import { ROLE_LABELS } from '@/lib/labels';
import { byName, sortedBy } from '@/lib/natural-order';
import { placeLabel, roomLabel, walkingKey } from '@/lib/places';
import { useRecord, useTable } from './useRecords';

/** "Science Hall · Room 204". A room alone is enough. */
export function usePlaceLabel({ building_id, room_id }: Partial<Place>): string {
  const room = useRecord('rooms', room_id);
  return placeLabel(useRecord('buildings', building_id ?? room?.building_id), room);
}

export function personLabel(user: User | undefined): string {
  if (!user) return '';
  return user.active ? user.name : `${user.name} (inactive)`;
}

export const usePersonLabel = (id: string | null | undefined): string =>
  personLabel(useRecord('users', id));

/** Active people, and `alsoId` if it is someone who no longer is. */
export function usePeopleOptions(alsoId?: string | null): Option[] {
  const users = useTable('users');
  return useMemo(
    () =>
      byName(users.all().filter(user => user.active || user.id === alsoId)).map(user => ({
        value: user.id,
        label: personLabel(user),
        description: ROLE_LABELS[user.role].label,
      })),
    [users, alsoId]
  );
}

export function useBuildingOptions(): Option[] {
  const buildings = useTable('buildings');
  return useMemo(
    () =>
      byName(buildings.all()).map(({ id, name, code }) => ({
        value: id,
        label: name,
        description: code,
      })),
    [buildings]
  );
}

export function useRoomOptions(buildingId: string | null | undefined): Option[] {
  const rooms = useTable('rooms');
  return useMemo(
    () =>
      sortedBy(rooms.where('building_id', buildingId), walkingKey).map(room => ({
        value: room.id,
        label: roomLabel(room),
        description: room.floor ? `Floor ${room.floor}` : undefined,
      })),
    [rooms, buildingId]
  );
}

/** Templates that aren't archived, and `alsoId` if it is one that is. */
export function useTemplateOptions(alsoId?: string | null): Option[] {
  const templates = useTable('templates');
  return useMemo(
    () =>
      byName(templates.all().filter(({ id, archived }) => !archived || id === alsoId)).map(
        ({ id, name, items, archived }) => ({
          value: id,
          label: name,
          description: archived ? 'Archived' : countOf(items.length, 'item'),
        })
      ),
    [templates, alsoId]
  );
}
