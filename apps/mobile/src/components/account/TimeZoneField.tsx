// A form's time zone. It is typed, since a phone's engine has no list of zones.
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '@/components/form/field-props';
import { TextField } from '@/components/form/TextField';

export function TimeZoneField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>
): ReactElement {
  return <TextField {...props} kind="code" placeholder="America/Chicago" />;
}
