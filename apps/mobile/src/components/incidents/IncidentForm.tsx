// Reports an incident.
import { incidentFields } from '@campus-safety/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { TextField } from '@/components/form/TextField';
import { PhotosField } from '@/components/records/PhotosField';
import { PlaceFields } from '@/components/records/PlaceFields';
import { RecordForm } from '@/components/records/RecordForm';
import { optionsOf } from '@/lib/labels';
import { INCIDENT_TYPE_LABELS } from './incident-labels';

const TYPE_OPTIONS = optionsOf(INCIDENT_TYPE_LABELS);

export function IncidentForm(): ReactElement {
  const [occurred_at] = useState(() => new Date().toISOString());
  const form = useForm({
    resolver: zodResolver(incidentFields),
    defaultValues: {
      occurred_at,
      building_id: '',
      description: '',
      people_involved: '',
      immediate_actions: '',
      photo_ids: [],
    },
  });
  const { control } = form;
  const prose = { control, kind: 'multiline' } as const;
  return (
    <RecordForm
      resource="incidents"
      noun="Incident"
      form={form}
      onSaved={id => router.replace(`/incidents/${id}`)}
    >
      <ChoiceField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
      <DateTimeField control={control} name="occurred_at" label="Occurred at" />
      <PlaceFields form={form} />
      <TextField {...prose} name="description" label="Description" />
      <TextField
        {...prose}
        name="people_involved"
        label="People involved"
        hint="Only you and managers can see this report."
        optional
      />
      <TextField {...prose} name="immediate_actions" label="Immediate actions" optional />
      <PhotosField control={control} name="photo_ids" />
    </RecordForm>
  );
}
