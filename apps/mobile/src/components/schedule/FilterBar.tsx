// The Schedule's search, its filter sheet, and a chip to remove each filter in force.
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PickerBox } from '@/components/form/PickerBox';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { FilterSheet, type FilterGroup } from '@/components/ui/FilterSheet';
import { IconButton } from '@/components/ui/IconButton';
import { toggled } from '@/components/ui/options';
import { SearchPill } from '@/components/ui/SearchPill';
import { useBuildingOptions, usePeopleOptions } from '@/hooks/useNames';
import { useRecord } from '@/hooks/useRecords';
import { useCurrentUser } from '@/hooks/useSession';
import { optionsOf, TASK_STATUS_LABELS, TASK_TYPE_LABELS, type Labels } from '@/lib/labels';
import { startingFilters, type Filters, type StatusFilter } from '@/lib/schedule/filters';
import { spacing } from '@/theme/tokens';

const STATUS_LABELS: Labels<StatusFilter> = {
  overdue: { label: 'Overdue', tone: 'red' },
  ...TASK_STATUS_LABELS,
};

const GROUPS: FilterGroup<Filters>[] = [
  { key: 'types', label: 'Type', options: optionsOf(TASK_TYPE_LABELS) },
  { key: 'statuses', label: 'Status', options: optionsOf(STATUS_LABELS) },
];

interface Props {
  filters: Filters;
  query: string;
  onFilter: (filters: Filters) => void;
  onSearch: (query: string) => void;
}

export function FilterBar({ filters, query, onFilter, onSearch }: Props): ReactElement {
  const user = useCurrentUser();
  const [isOpen, setOpen] = useState(false);
  const { types, statuses } = filters;
  const building = useRecord('buildings', filters.buildingId);
  const inForce: [label: string, without: Partial<Filters>][] = [];
  if (filters.buildingId) inForce.push([building?.name ?? 'Building', { buildingId: null }]);
  for (const type of types) {
    inForce.push([TASK_TYPE_LABELS[type].label, { types: toggled(types, type) }]);
  }
  for (const status of statuses) {
    inForce.push([STATUS_LABELS[status].label, { statuses: toggled(statuses, status) }]);
  }
  return (
    <>
      <View style={styles.bar}>
        <View style={styles.search}>
          <SearchPill label="Search tasks" value={query} onChangeText={onSearch} />
        </View>
        <IconButton
          icon="filter"
          label="Filters"
          count={inForce.length}
          onPress={() => setOpen(true)}
        />
      </View>
      {inForce.length > 0 && (
        <ChipRow>
          {inForce.map(([label, without]) => (
            <Chip
              key={label}
              label={label}
              icon="close"
              selected
              onPress={() => onFilter({ ...filters, ...without })}
            />
          ))}
        </ChipRow>
      )}
      {isOpen && (
        <FilterSheet
          groups={GROUPS}
          value={filters}
          defaults={startingFilters(user)}
          onApply={onFilter}
          onClose={() => setOpen(false)}
        >
          {(draft, change) => <PersonAndBuilding draft={draft} change={change} />}
        </FilterSheet>
      )}
    </>
  );
}

interface PickersProps {
  draft: Filters;
  change: (changes: Partial<Filters>) => void;
}

function PersonAndBuilding({ draft, change }: PickersProps): ReactElement {
  return (
    <>
      <PickerBox
        label="Person"
        placeholder="The whole team"
        optional
        options={usePeopleOptions(draft.personId)}
        value={draft.personId}
        onSelect={personId => change({ personId })}
        onClear={() => change({ personId: null })}
      />
      <PickerBox
        label="Building"
        placeholder="Every building"
        optional
        options={useBuildingOptions()}
        value={draft.buildingId}
        onSelect={buildingId => change({ buildingId })}
        onClear={() => change({ buildingId: null })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
});
