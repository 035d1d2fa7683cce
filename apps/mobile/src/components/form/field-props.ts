// What every field bound to react-hook-form takes.
import type { Control, FieldPath, FieldValues } from 'react-hook-form';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shown above the field, and its accessible name. */
  label: string;
  hint?: string;
  optional?: boolean;
}
