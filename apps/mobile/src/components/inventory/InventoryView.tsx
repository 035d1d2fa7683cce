// Shares the inventory's filters, and the containers that pass them, among its parts.
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useInventory, useInventoryFilters, type InventoryFilters } from '@/hooks/useInventory';
import { usePlaceLabel } from '@/hooks/useNames';
import type { Found } from '@/lib/container-search';
import { hazardLabel } from './container-labels';

interface InventoryView extends Found {
  filters: InventoryFilters;
  /** The names of the filters that the sheet has put in force. */
  inForce: string[];
  change: (to: Partial<InventoryFilters>) => void;
}

const ViewContext = createContext<InventoryView | null>(null);

export function InventoryViewProvider({ children }: { children: ReactNode }): ReactElement {
  const [filters, change] = useInventoryFilters();
  const found = useInventory(filters);
  const room = usePlaceLabel({ room_id: filters.roomId });
  const inForce = [room, ...filters.hazards.map(hazardLabel)].filter(Boolean);
  return <ViewContext value={{ filters, inForce, change, ...found }}>{children}</ViewContext>;
}

export function useInventoryView(): InventoryView {
  const view = use(ViewContext);
  if (!view) throw new Error('This part belongs on the Inventory screen.');
  return view;
}
