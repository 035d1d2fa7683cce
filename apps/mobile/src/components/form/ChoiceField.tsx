// A form's choice among a few options, as chips.
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { toggled, type Option } from '@/components/ui/options';
import type { FieldProps } from './field-props';
import { FieldFrame } from './FieldFrame';

interface Props<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly Option[];
  /** The value is a list. */
  multiple?: boolean;
}

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  multiple,
  ...frame
}: Props<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const chosen: string[] = value ?? [];
  return (
    <FieldFrame {...frame} error={fieldState.error?.message}>
      <ChipGroup<string>
        ref={ref}
        label={frame.label}
        options={options}
        value={multiple ? chosen : value}
        onSelect={pressed => onChange(multiple ? toggled(chosen, pressed) : pressed)}
      />
    </FieldFrame>
  );
}
