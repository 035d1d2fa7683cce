// A form's time zone, chosen from the browser's list.
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '@/components/form/field-props';
import { PickerField } from '@/components/form/PickerField';

// The list leaves out some zones that a device may be set to, such as UTC.
const ZONES = new Set([
  new Intl.DateTimeFormat().resolvedOptions().timeZone,
  ...Intl.supportedValuesOf('timeZone'),
]);
const OPTIONS = [...ZONES].map(zone => ({ value: zone, label: zone.replaceAll('_', ' ') }));

export function TimeZoneField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>
): ReactElement {
  return <PickerField {...props} options={OPTIONS} />;
}
