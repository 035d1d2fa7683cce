// A form's choice among many options. Cleared, its value is null.
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { FieldProps } from './field-props';
import { PickerBox, type PickerBoxOptions } from './PickerBox';

interface Props<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, PickerBoxOptions {
  /** Called after the user changes the value: to clear a field that depends on it, say. */
  onChanged?: () => void;
}

export function PickerField<Values extends FieldValues, Output>({
  control,
  name,
  onChanged,
  ...box
}: Props<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  const change = (next: string | null): void => {
    if (next === value) return;
    onChange(next);
    onChanged?.();
  };
  return (
    <PickerBox
      {...box}
      ref={ref}
      error={fieldState.error?.message}
      value={value}
      onSelect={change}
      onClear={() => change(null)}
    />
  );
}
