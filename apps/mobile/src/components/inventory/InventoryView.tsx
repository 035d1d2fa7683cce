// Shares the inventory's filters, and the containers that pass them, among its parts.
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useInventory, useInventoryFilters, type InventoryFilters } from '@/hooks/useInventory';
import type { Found } from '@/lib/container-search';

interface InventoryView extends Found {
  filters: InventoryFilters;
  change: (to: Partial<InventoryFilters>) => void;
}

const ViewContext = createContext<InventoryView | null>(null);

export function InventoryViewProvider({ children }: { children: ReactNode }): ReactElement {
  const [filters, change] = useInventoryFilters();
  const found = useInventory(filters);
  return <ViewContext value={{ filters, change, ...found }}>{children}</ViewContext>;
}

export function useInventoryView(): InventoryView {
  const view = use(ViewContext);
  if (!view) throw new Error('This part belongs on the Inventory screen.');
  return view;
}
