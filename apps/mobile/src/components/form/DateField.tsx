// A form's date, as YYYY-MM-DD. Cleared, its value is null.
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { DateBox } from './DateBox';
import type { DateLimits } from './DateSheet';
import type { FieldProps } from './field-props';

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...box
}: FieldProps<Values, Output> & DateLimits): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <DateBox
      {...box}
      ref={ref}
      value={value}
      onPick={onChange}
      onClear={() => onChange(null)}
      error={fieldState.error?.message}
    />
  );
}
