// The inventory's hazard and room filters.
import { useMemo, type ReactElement } from 'react';
import { PickerBox } from '@/components/form/PickerBox';
import { FilterSheet } from '@/components/ui/FilterSheet';
import { NO_FILTERS, type InventoryFilters } from '@/hooks/useInventory';
import { useTable } from '@/hooks/useRecords';
import { naturalKey, sortedBy } from '@/lib/natural-order';
import { placeLabel } from '@/lib/places';
import { hazardOptions } from './container-labels';

interface Props {
  filters: InventoryFilters;
  onApply: (filters: InventoryFilters) => void;
  onClose: () => void;
}

export function InventoryFilterSheet({ filters, onApply, onClose }: Props): ReactElement {
  const containers = useTable('containers');
  const buildings = useTable('buildings');
  const rooms = useTable('rooms');
  const hazards = useMemo(
    () => hazardOptions(containers.all().flatMap(container => container.hazard_classes)),
    [containers]
  );
  const roomOptions = useMemo(() => {
    const options = rooms.all().map(room => ({
      value: room.id,
      label: placeLabel(buildings.get(room.building_id), room),
    }));
    return sortedBy(options, option => naturalKey(option.label));
  }, [rooms, buildings]);

  return (
    <FilterSheet
      groups={[{ key: 'hazards', label: 'Hazard class', options: hazards }]}
      value={filters}
      defaults={{ ...filters, roomId: null, hazards: NO_FILTERS.hazards }}
      onApply={onApply}
      onClose={onClose}
    >
      {(draft, change) => (
        <PickerBox
          label="Room"
          placeholder="Any room"
          optional
          options={roomOptions}
          value={draft.roomId}
          onSelect={roomId => change({ roomId })}
          onClear={() => change({ roomId: null })}
        />
      )}
    </FilterSheet>
  );
}
