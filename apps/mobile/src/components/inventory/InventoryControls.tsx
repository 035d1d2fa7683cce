// What narrows the inventory, and the line that says what is left.
import { useCallback, useState, type ReactElement } from 'react';
import { FilterChips } from '@/components/records/FilterChips';
import { IconButton } from '@/components/ui/IconButton';
import { SearchPill } from '@/components/ui/SearchPill';
import type { InventoryFilters } from '@/hooks/useInventory';
import { countOf } from '@/lib/format';
import { EXPIRY_LABELS } from './container-labels';
import { InventoryFilterSheet } from './InventoryFilterSheet';
import { useInventoryView } from './InventoryView';

const STANDING_LABELS = { ...EXPIRY_LABELS, disposed: { label: 'Disposed' } };

export function FoundSummary(): string {
  const { containers, inForce } = useInventoryView();
  return [countOf(containers.length, 'container'), ...inForce].join(' · ');
}

export function FiltersButton(): ReactElement {
  const { filters, change, inForce } = useInventoryView();
  const [isOpen, setOpen] = useState(false);
  const open = useCallback(() => setOpen(true), []);
  return (
    <>
      <IconButton icon="filter" label="Filters" count={inForce.length} onPress={open} />
      {isOpen && (
        <InventoryFilterSheet filters={filters} onApply={change} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

export function SearchAndChips(): ReactElement {
  const { filters, change } = useInventoryView();
  const show = useCallback(
    (standing: InventoryFilters['standing']): void => change({ standing }),
    [change]
  );
  return (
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
}
