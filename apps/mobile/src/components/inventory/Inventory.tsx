// The chemical inventory. Its parts read the search themselves, so typing leaves its frame alone.
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { ListScreen } from '@/components/ui/ListScreen';
import { ADD_CONTAINER, FoundContainers } from './FoundContainers';
import { FiltersButton, FoundSummary, SearchAndChips } from './InventoryControls';
import { InventoryViewProvider } from './InventoryView';

export function Inventory(): ReactElement {
  return (
    <InventoryViewProvider>
      <ListScreen
        title="Inventory"
        subtitle={<FoundSummary />}
        actions={
          <>
            <FiltersButton />
            <IconButton icon="add" variant="primary" {...ADD_CONTAINER} />
          </>
        }
        toolbar={<SearchAndChips />}
      >
        <FoundContainers />
      </ListScreen>
    </InventoryViewProvider>
  );
}
