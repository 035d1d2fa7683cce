// Adds or edits a container.
import { containerFields, field, UNITS, type Container } from '@campus-safety/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { PlaceFields } from '@/components/records/PlaceFields';
import { RecordForm } from '@/components/records/RecordForm';
import { useRecord } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useSession';
import { hazardOptions } from './container-labels';

/** The building only narrows the choice of room, and is not stored. */
const formFields = containerFields
  .extend({ building_id: field.buildingId })
  .transform(({ building_id, ...fields }) => fields);

const UNIT_OPTIONS = UNITS.map(unit => ({ value: unit, label: unit }));

export function ContainerForm({ container }: { container?: Container }): ReactElement {
  const today = useToday();
  const room = useRecord('rooms', container?.room_id);
  const form = useForm({
    resolver: zodResolver(formFields),
    defaultValues: {
      chemical_name: '',
      cas: '',
      amount: '',
      hazard_classes: [],
      room_id: '',
      received_date: today,
      ...container,
      building_id: room?.building_id ?? '',
    },
  });
  const { control } = form;
  return (
    <RecordForm resource="containers" noun="Container" record={container} form={form} needsRoom>
      <TextField control={control} name="chemical_name" label="Chemical name" />
      <TextField
        control={control}
        name="cas"
        label="CAS number"
        kind="signed"
        hint="Such as 64-17-5."
        optional
      />
      <TextField control={control} name="amount" label="Amount" kind="decimal" />
      <ChoiceField control={control} name="unit" label="Unit" options={UNIT_OPTIONS} />
      <PlaceFields form={form} isRoomRequired />
      <ChoiceField
        control={control}
        name="hazard_classes"
        label="Hazard classes"
        options={hazardOptions(container?.hazard_classes ?? [])}
        multiple
        optional
      />
      <DateField control={control} name="received_date" label="Received date" />
      <DateField control={control} name="expiry_date" label="Expiry date" optional />
    </RecordForm>
  );
}
