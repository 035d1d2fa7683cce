// A list's filters as groups of chips. Nothing changes until Apply.
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { ChipGroup } from './ChipGroup';
import { toggled, type Option } from './options';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** A filter whose value is a list takes several chips; any other takes one. */
export interface FilterGroup<Filters> {
  key: keyof Filters & string;
  label: string;
  options: readonly Option[];
}

interface Props<Filters> {
  groups: readonly FilterGroup<Filters>[];
  value: Filters;
  /** What Reset returns to, and what pressing a chosen chip again returns its filter to. */
  defaults: Filters;
  onApply: (filters: Filters) => void;
  onClose: () => void;
  /** Further controls, for a filter with too many choices for chips. */
  children?: (draft: Filters, change: (changes: Partial<Filters>) => void) => ReactNode;
}

export function FilterSheet<Filters extends object>({
  groups,
  value,
  defaults,
  onApply,
  onClose,
  children,
}: Props<Filters>): ReactElement {
  const [draft, setDraft] = useState(value);

  const select = (key: keyof Filters, pressed: string): void => {
    const current = draft[key];
    const single = current === pressed ? defaults[key] : pressed;
    setDraft({ ...draft, [key]: Array.isArray(current) ? toggled(current, pressed) : single });
  };
  const apply = (): void => {
    onApply(draft);
    onClose();
  };

  const footer = (
    <Row gap="md">
      <Button label="Reset" variant="neutral" grow onPress={() => setDraft(defaults)} />
      <Button label="Apply" grow onPress={apply} />
    </Row>
  );
  return (
    <Sheet title="Filters" onClose={onClose} footer={footer}>
      {groups.map(({ key, label, options }) => (
        <View key={key}>
          <Text variant="link">{label}</Text>
          <ChipGroup
            label={label}
            options={options}
            value={draft[key] as string | string[] | null}
            onSelect={pressed => select(key, pressed)}
          />
        </View>
      ))}
      {children?.(draft, changes => setDraft(current => ({ ...current, ...changes })))}
    </Sheet>
  );
}
