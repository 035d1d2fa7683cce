// A form's list of photo ids.
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { FieldProps } from '@/components/form/field-props';
import { PhotoField } from '@/components/photos/PhotoField';

export function PhotosField<Values extends FieldValues, Output>({
  control,
  name,
}: Pick<FieldProps<Values, Output>, 'control' | 'name'>): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return <PhotoField value={value} onChange={onChange} error={fieldState.error?.message} />;
}
