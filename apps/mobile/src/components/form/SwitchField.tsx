// A form's yes or no.
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { FieldProps } from './field-props';
import { SwitchRow } from './SwitchRow';

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow label={label} hint={hint} value={!!field.value} onChange={field.onChange} />;
}
