// A building, with its rooms in walking order.
import type { Building } from '@campus-safety/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { WithRecord } from '@/components/records/WithRecord';
import { LastUpdated } from '@/components/sync/LastUpdated';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { matchingOptions, MOST_WITHOUT_SEARCH } from '@/components/ui/options';
import { Row } from '@/components/ui/Row';
import { RowCard } from '@/components/ui/RowCard';
import { SearchPill } from '@/components/ui/SearchPill';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ShortList } from '@/components/ui/ShortList';
import { useRoomOptions } from '@/hooks/useNames';
import { syncNow } from '@/hooks/useSync';
import { goBack } from '@/lib/navigation';
import { PlaceRejection } from './Holders';
import { useDeletePlace } from './useDeletePlace';

export function BuildingScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRecord resource="buildings" id={id} title="Building">
      {building => <BuildingRooms building={building} />}
    </WithRecord>
  );
}

function BuildingRooms({ building }: { building: Building }): ReactElement {
  const { id, name, code, lat, lng } = building;
  const rooms = useRoomOptions(id);
  const [query, setQuery] = useState('');
  const shown = useMemo(() => matchingOptions(rooms, query), [rooms, query]);
  const { remove, holdersSheet } = useDeletePlace();

  const header = (
    <>
      <PlaceRejection resource="buildings" id={id} />
      <RowCard
        icon="business"
        tone="blue"
        title={name}
        subtitle={`${code} · ${lat === null ? 'No coordinates' : `${lat}, ${lng}`}`}
        badges={<SyncBadge resource="buildings" id={id} />}
        actions={
          <>
            <IconButton
              icon="pencil"
              label="Edit building"
              variant="plain"
              onPress={() => router.push(`/locations/building-form?id=${id}`)}
            />
            <IconButton
              icon="trash-outline"
              label="Delete building"
              variant="plain"
              onPress={() => remove({ resource: 'buildings', id, name }, goBack)}
            />
          </>
        }
      />
      <SectionHeader title="Rooms" count={rooms.length} />
      {(rooms.length > MOST_WITHOUT_SEARCH || query !== '') && (
        <SearchPill label="Search rooms" value={query} onChangeText={setQuery} />
      )}
    </>
  );
  const empty =
    rooms.length > 0 ? (
      <EmptyState icon="search" tone="grey" title="No room matches that search" />
    ) : (
      <EmptyState
        icon="grid"
        title="No rooms yet"
        message="Type them, or paste a column from a spreadsheet."
      />
    );

  return (
    <DetailScreen
      title="Building"
      scroll={false}
      footer={
        <Button
          label="Add rooms"
          icon="add"
          onPress={() => router.push(`/locations/add-rooms?building_id=${id}`)}
        />
      }
    >
      <ShortList
        screenful={7}
        data={shown}
        keyExtractor={room => room.value}
        onRefresh={syncNow}
        header={header}
        empty={empty}
        ListFooterComponent={<LastUpdated record={building} />}
        renderItem={({ item: room }) => (
          <RowCard
            title={room.label}
            subtitle={room.description}
            trailing={
              <Row>
                <SyncBadge resource="rooms" id={room.value} />
                <Icon name="pencil" />
              </Row>
            }
            onPress={() => router.push(`/locations/room-form?id=${room.value}`)}
            actions={
              <IconButton
                icon="trash-outline"
                label={`Delete ${room.label}`}
                variant="plain"
                onPress={() => remove({ resource: 'rooms', id: room.value, name: room.label })}
              />
            }
          />
        )}
      />
      {holdersSheet}
    </DetailScreen>
  );
}
