// The containers that pass the inventory's search and filters.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { WhyEmpty } from '@/components/records/WhyEmpty';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { NO_FILTERS } from '@/hooks/useInventory';
import { syncNow } from '@/hooks/useSync';
import { ContainerCard } from './ContainerCard';
import { useInventoryView } from './InventoryView';

export const ADD_CONTAINER = {
  label: 'Add container',
  onPress: (): void => router.push('/container-form'),
};

export function FoundContainers(): ReactElement {
  const { filters, change, containers, isApproximate } = useInventoryView();
  const viewKey = JSON.stringify(filters);
  const isFiltered = viewKey !== JSON.stringify(NO_FILTERS);
  const header =
    isApproximate && containers.length > 0 ? (
      <Notice message="No exact match. Only the closest names are listed, so check the label." />
    ) : null;
  return (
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
          action={ADD_CONTAINER}
          onClearFilters={isFiltered ? () => change(NO_FILTERS) : undefined}
        />
      }
    />
  );
}
