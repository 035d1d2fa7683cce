// The buttons at the top of the inventory.
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';

export const ADD_CONTAINER = {
  label: 'Add container',
  onPress: (): void => router.push('/container-form'),
};

interface Props {
  filtersInForce: number;
  onFilter: () => void;
}

export const InventoryActions = memo(function InventoryActions({
  filtersInForce,
  onFilter,
}: Props): ReactElement {
  return (
    <>
      <IconButton icon="filter" label="Filters" count={filtersInForce} onPress={onFilter} />
      <IconButton icon="add" variant="primary" {...ADD_CONTAINER} />
    </>
  );
});
