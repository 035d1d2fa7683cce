// The chemical inventory: its containers, searched and filtered.
import { router } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { FilterChips } from '@/components/records/FilterChips';
import { WhyEmpty } from '@/components/records/WhyEmpty';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { ListScreen } from '@/components/ui/ListScreen';
import { Notice } from '@/components/ui/Notice';
import { SearchPill } from '@/components/ui/SearchPill';
import { usePlaceLabel } from '@/hooks/useNames';
import {
  NO_FILTERS,
  useInventory,
  useInventoryFilters,
  type InventoryFilters,
} from '@/hooks/useInventory';
import { syncNow } from '@/hooks/useSync';
import { countOf } from '@/lib/format';
import { EXPIRY_LABELS, hazardLabel } from './container-labels';
import { ContainerCard } from './ContainerCard';
import { InventoryFilterSheet } from './InventoryFilterSheet';

const STANDING_LABELS = { ...EXPIRY_LABELS, disposed: { label: 'Disposed' } };
const ADD = { label: 'Add container', onPress: () => router.push('/container-form') };

export function Inventory(): ReactElement {
  const [filters, change] = useInventoryFilters();
  const { containers, isApproximate } = useInventory(filters);
  const [isFiltering, setFiltering] = useState(false);
  const room = usePlaceLabel({ room_id: filters.roomId });
  const inForce = [room, ...filters.hazards.map(hazardLabel)].filter(Boolean);
  const viewKey = JSON.stringify(filters);
  const isFiltered = viewKey !== JSON.stringify(NO_FILTERS);

  const show = useCallback(
    (standing: InventoryFilters['standing']): void => change({ standing }),
    [change]
  );

  const actions = (
    <>
      <IconButton
        icon="filter"
        label="Filters"
        count={inForce.length}
        onPress={() => setFiltering(true)}
      />
      <IconButton icon="add" variant="primary" {...ADD} />
    </>
  );
  const toolbar = (
    <>
      <SearchPill
        label="Search by name or CAS"
        value={filters.query}
        onChangeText={query => change({ query })}
      />
      <FilterChips
        label="Show"
        allLabel="Active"
        labels={STANDING_LABELS}
        value={filters.standing}
        onSelect={show}
      />
    </>
  );
  const header =
    isApproximate && containers.length > 0 ? (
      <Notice message="No exact match. These are spelt much the same, so check the label." />
    ) : null;
  return (
    <ListScreen
      title="Inventory"
      subtitle={[countOf(containers.length, 'container'), ...inForce].join(' · ')}
      actions={actions}
      toolbar={toolbar}
    >
      <List
        viewKey={viewKey}
        data={containers}
        keyExtractor={container => container.id}
        renderItem={({ item }) => <ContainerCard container={item} />}
        onRefresh={syncNow}
        header={header}
        empty={
          <WhyEmpty
            icon="flask"
            title="No containers in stock"
            action={ADD}
            onClearFilters={isFiltered ? () => change(NO_FILTERS) : undefined}
          />
        }
      />
      {isFiltering && (
        <InventoryFilterSheet
          filters={filters}
          onApply={change}
          onClose={() => setFiltering(false)}
        />
      )}
    </ListScreen>
  );
}
