// An issue's optional asset and container, chosen among those at the issue's place.
import type { Asset, Container, issueFields } from '@campus-safety/domain';
import { useMemo, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import type * as z from 'zod';
import { ASSET_TYPE_LABELS } from '@/components/assets/asset-labels';
import { PickerField } from '@/components/form/PickerField';
import { quantityLabel } from '@/components/inventory/container-labels';
import type { Option } from '@/components/ui/options';
import { useTable, type Table } from '@/hooks/useRecords';
import { naturalKey, sortedBy } from '@/lib/natural-order';
import { roomLabel } from '@/lib/places';

interface Props {
  control: Control<z.input<typeof issueFields>, unknown, z.output<typeof issueFields>>;
}

/** The linked record stays among the options when it, or the issue, has moved elsewhere. */
function linkOptions<Item extends Asset | Container>(
  nearby: readonly Item[],
  linked: Item | undefined,
  rooms: Table<'rooms'>,
  describe: (item: Item) => [label: string, detail: string]
): Option[] {
  const options = [...new Set(linked ? [linked, ...nearby] : nearby)].map(item => {
    const [label, detail] = describe(item);
    const room = rooms.get(item.room_id);
    return { value: item.id, label, description: room ? `${detail} · ${roomLabel(room)}` : detail };
  });
  return sortedBy(options, option => naturalKey(option.label));
}

export function IssueLinkFields({ control }: Props): ReactElement {
  const [buildingId, roomId, assetId, containerId] = useWatch({
    control,
    name: ['building_id', 'room_id', 'asset_id', 'container_id'],
  }) as (string | null)[];
  const rooms = useTable('rooms');
  const assets = useTable('assets');
  const containers = useTable('containers');

  const assetOptions = useMemo(
    () =>
      linkOptions(assets.where('building_id', buildingId), assets.get(assetId), rooms, asset => [
        asset.label,
        ASSET_TYPE_LABELS[asset.type].label,
      ]),
    [assets, rooms, buildingId, assetId]
  );
  const containerOptions = useMemo(() => {
    const roomIds = roomId ? [roomId] : rooms.where('building_id', buildingId).map(({ id }) => id);
    const nearby = roomIds
      .flatMap(id => containers.where('room_id', id))
      .filter(container => container.status === 'active');
    return linkOptions(nearby, containers.get(containerId), rooms, container => [
      container.chemical_name,
      quantityLabel(container),
    ]);
  }, [containers, rooms, buildingId, roomId, containerId]);

  const noneOf = (things: string): string =>
    buildingId ? `There are no ${things} at this place.` : 'Choose a building first.';
  return (
    <>
      <PickerField
        control={control}
        name="asset_id"
        label="Linked asset"
        optional
        options={assetOptions}
        emptyMessage={noneOf('assets')}
      />
      <PickerField
        control={control}
        name="container_id"
        label="Linked container"
        optional
        options={containerOptions}
        emptyMessage={noneOf('containers')}
      />
    </>
  );
}
