// A container's arrival, moves, changes of amount and disposal, newest first.
import type { ContainerEvent } from '@campus-safety/domain';
import type { ReactElement } from 'react';
import { Log, LogEntry } from '@/components/records/Log';
import { useHistory } from '@/hooks/useHistory';
import { useTable } from '@/hooks/useRecords';
import { newestFirst } from '@/lib/natural-order';
import { placeLabel } from '@/lib/places';
import { quantityLabel } from './container-labels';

function describe(
  { kind, detail }: ContainerEvent,
  placeOf: (roomId: string) => string
): { text: string; note: string | null } {
  switch (kind) {
    case 'created':
      return { text: 'Added', note: `${quantityLabel(detail)} in ${placeOf(detail.room_id)}` };
    case 'moved':
      return {
        text: 'Moved',
        note: `From ${placeOf(detail.from_room_id)} to ${placeOf(detail.to_room_id)}`,
      };
    case 'amount_changed':
      return {
        text: 'Amount changed',
        note: `From ${quantityLabel(detail.from)} to ${quantityLabel(detail.to)}`,
      };
    case 'disposed':
      return { text: 'Disposed of', note: detail.reason };
  }
}

export function ContainerHistory({ containerId }: { containerId: string }): ReactElement {
  const older = useHistory('container_events', 'container_id', containerId);
  const events = useTable('container_events').where('container_id', containerId);
  const rooms = useTable('rooms');
  const buildings = useTable('buildings');
  const placeOf = (roomId: string): string => {
    const room = rooms.get(roomId);
    return room ? placeLabel(buildings.get(room.building_id), room) : 'a deleted room';
  };
  return (
    <Log title="History" older={older} emptyMessage="No changes are on record.">
      {newestFirst(events, ({ at }) => at).map(event => (
        <LogEntry key={event.id} entry={event} {...describe(event, placeOf)} />
      ))}
    </Log>
  );
}
