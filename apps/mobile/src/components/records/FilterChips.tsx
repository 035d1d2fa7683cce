// A list's one-line filter. Its first chip, whose value is null, filters nothing.
import { memo, type ReactElement } from 'react';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ChipRow } from '@/components/ui/ChipRow';
import type { Labels } from '@/lib/labels';

interface Props<Value extends string> {
  label: string;
  allLabel?: string;
  labels: Labels<Value>;
  value: Value | null;
  onSelect: (value: Value | null) => void;
}

const ALL = 'all';

function Chips<Value extends string>({
  label,
  allLabel = 'All',
  labels,
  value,
  onSelect,
}: Props<Value>): ReactElement {
  const values = Object.keys(labels) as Value[];
  const options = values.map(each => ({ value: each, label: labels[each].label }));
  return (
    <ChipRow>
      <ChipGroup<Value | typeof ALL>
        label={label}
        options={[{ value: ALL, label: allLabel }, ...options]}
        value={value ?? ALL}
        onSelect={pressed => onSelect(pressed === ALL ? null : pressed)}
      />
    </ChipRow>
  );
}

// `memo` would drop the type parameter.
export const FilterChips = memo(Chips) as typeof Chips;
