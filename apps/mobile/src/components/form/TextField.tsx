// A form's text field. Its value is the text as typed; the form's schema reads numbers from it.
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { FieldProps } from './field-props';
import { TextBox, type TextBoxOptions } from './TextBox';

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...box
}: FieldProps<Values, Output> & TextBoxOptions): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextBox
      {...box}
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
