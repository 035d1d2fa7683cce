// The campus's buildings. A new institution is asked for its first.
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListScreen } from '@/components/ui/ListScreen';
import { matchingOptions } from '@/components/ui/options';
import { RowCard } from '@/components/ui/RowCard';
import { SearchPill } from '@/components/ui/SearchPill';
import { ShortList } from '@/components/ui/ShortList';
import { useBuildingOptions } from '@/hooks/useNames';
import { useTable } from '@/hooks/useRecords';
import { syncNow } from '@/hooks/useSync';
import { countOf } from '@/lib/format';

const addBuilding = (): void => router.push('/locations/building-form');

export function LocationsScreen(): ReactElement {
  const buildings = useBuildingOptions();
  const rooms = useTable('rooms');
  const [query, setQuery] = useState('');
  const hasAny = buildings.length > 0;

  const empty = hasAny ? (
    <EmptyState icon="search" tone="grey" title="No building matches that search" />
  ) : (
    <EmptyState
      icon="business"
      title="Add your first building"
      message="Tasks, containers and assets all need a place."
      action={{ label: 'Add building', icon: 'add', onPress: addBuilding }}
    />
  );
  return (
    <ListScreen
      back
      title="Locations"
      subtitle={
        hasAny
          ? `${countOf(buildings.length, 'building')} · ${countOf(rooms.all().length, 'room')}`
          : undefined
      }
      actions={
        hasAny && (
          <IconButton icon="add" label="Add building" variant="primary" onPress={addBuilding} />
        )
      }
      toolbar={
        hasAny && <SearchPill label="Search buildings" value={query} onChangeText={setQuery} />
      }
    >
      <ShortList
        screenful={8}
        viewKey={query}
        data={matchingOptions(buildings, query)}
        keyExtractor={building => building.value}
        onRefresh={syncNow}
        empty={empty}
        renderItem={({ item: { value: id, label, description: code } }) => (
          <RowCard
            icon="business"
            tone="blue"
            title={label}
            subtitle={`${code} · ${countOf(rooms.where('building_id', id).length, 'room')}`}
            badges={<SyncBadge resource="buildings" id={id} />}
            onPress={() => router.push(`/locations/${id}`)}
          />
        )}
      />
    </ListScreen>
  );
}
