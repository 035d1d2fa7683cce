// The safety assets, filtered by type and building, and sorted by distance on request.
import type { AssetType } from '@campus-safety/domain';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { FilterChips } from '@/components/records/FilterChips';
import { WhyEmpty } from '@/components/records/WhyEmpty';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { ListScreen } from '@/components/ui/ListScreen';
import { Notice } from '@/components/ui/Notice';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { Row } from '@/components/ui/Row';
import { useBuildingOptions } from '@/hooks/useNames';
import { useNearest, type Nearest } from '@/hooks/useNearest';
import { useTable } from '@/hooks/useRecords';
import { syncNow } from '@/hooks/useSync';
import { useTableInView } from '@/hooks/useTableInView';
import { distancesFrom, orderAssets } from '@/lib/asset-order';
import { countOf } from '@/lib/format';
import { ASSET_TYPE_LABELS } from './asset-labels';
import { AssetCard } from './AssetCard';

const ADD = { label: 'Add asset', onPress: () => router.push('/asset-form') };
const EVERY_BUILDING = { value: '', label: 'All buildings' };

const LOCATION_NOTES: Partial<Record<Nearest['status'], string>> = {
  locating: 'Finding your location…',
  failed: 'Your location couldn’t be found. Check that location is on, and try again.',
  denied: 'To sort by distance, allow location for this app in your settings.',
};

export function AssetList(): ReactElement {
  const assets = useTableInView('assets');
  const buildings = useTable('buildings');
  const buildingOptions = useBuildingOptions();
  const [type, setType] = useState<AssetType | null>(null);
  const [buildingId, setBuildingId] = useState(EVERY_BUILDING.value);
  const [isPicking, setPicking] = useState(false);
  const { status, position, toggle } = useNearest();
  const building = buildings.get(buildingId);

  const distances = useMemo(
    () => position && distancesFrom(position, buildings.all()),
    [position, buildings]
  );
  const items = useMemo(() => {
    const placed = building ? assets.where('building_id', building.id) : assets.all();
    const matching = placed.filter(asset => type === null || asset.type === type);
    return orderAssets(matching, buildings.all(), distances);
  }, [assets, buildings, building, type, distances]);

  const clear = (): void => {
    setType(null);
    setBuildingId(EVERY_BUILDING.value);
  };
  const toolbar = (
    <>
      <Row>
        <Chip
          label={building?.name ?? EVERY_BUILDING.label}
          icon="business"
          onPress={() => setPicking(true)}
        />
        {status !== 'denied' && (
          <Chip
            label="Nearest"
            icon="navigate"
            selected={status === 'on' || status === 'locating'}
            onPress={toggle}
          />
        )}
      </Row>
      <FilterChips label="Type" labels={ASSET_TYPE_LABELS} value={type} onSelect={setType} />
    </>
  );
  const note = LOCATION_NOTES[status];
  return (
    <ListScreen
      title="Safety assets"
      subtitle={countOf(items.length, 'asset')}
      actions={<IconButton icon="add" variant="primary" {...ADD} />}
      toolbar={toolbar}
    >
      <List
        viewKey={`${type} ${buildingId} ${status}`}
        data={items}
        keyExtractor={asset => asset.id}
        renderItem={({ item }) => <AssetCard asset={item} distances={distances} />}
        onRefresh={syncNow}
        header={note ? <Notice icon="navigate" message={note} /> : null}
        empty={
          <WhyEmpty
            icon="medkit"
            title="No safety assets yet"
            action={ADD}
            onClearFilters={type || building ? clear : undefined}
          />
        }
      />
      {isPicking && (
        <PickerSheet
          title="Building"
          options={[EVERY_BUILDING, ...buildingOptions]}
          value={buildingId}
          onSelect={setBuildingId}
          onClose={() => setPicking(false)}
        />
      )}
    </ListScreen>
  );
}
