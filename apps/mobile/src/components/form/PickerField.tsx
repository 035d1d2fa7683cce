// A form's choice among many options. Cleared, its value is null, or an empty list.
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { toggled } from '@/components/ui/options';
import type { FieldProps } from './field-props';
import { PickerBox, type PickerBoxOptions } from './PickerBox';

interface Props<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, PickerBoxOptions {
  /** The value is a list. */
  multiple?: boolean;
  /** Called after the user changes the value: to clear a field that depends on it, say. */
  onChanged?: () => void;
}

export function PickerField<Values extends FieldValues, Output>({
  control,
  name,
  multiple,
  onChanged,
  ...box
}: Props<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const chosen: string[] = value ?? [];
  const change = (next: string | string[] | null): void => {
    if (next === value) return;
    onChange(next);
    onChanged?.();
  };
  return (
    <PickerBox
      {...box}
      ref={ref}
      error={fieldState.error?.message}
      value={multiple ? chosen : value}
      onSelect={pressed => change(multiple ? toggled(chosen, pressed) : pressed)}
      onClear={() => change(multiple ? [] : null)}
    />
  );
}
