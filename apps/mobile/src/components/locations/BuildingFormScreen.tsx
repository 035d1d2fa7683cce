// Adds or edits a building.
import { buildingFields, type Building } from '@campus-safety/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { TextField } from '@/components/form/TextField';
import { WithRecord } from '@/components/records/WithRecord';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useTable } from '@/hooks/useRecords';
import { saveRecord, useNewId, useSubmit } from '@/hooks/useSave';
import { changedFields } from '@/lib/changed-fields';
import { naturalKey } from '@/lib/natural-order';
import { confirm, showToast } from '@/store/feedback.store';

const resolver = zodResolver(buildingFields);

/** A question and no rule: a refusal would strand the rooms of a namesake that was added offline. */
async function mayUseName(name: string, buildings: readonly Building[]): Promise<boolean> {
  const namesake = buildings.find(other => naturalKey(other.name) === naturalKey(name));
  if (!namesake) return true;
  return confirm({
    title: `${namesake.name} is already a building`,
    message: 'Two with one name are hard to tell apart in tasks and records.',
    confirmLabel: 'Save anyway',
    cancelLabel: 'Keep editing',
  });
}

export function BuildingFormScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  if (!id) return <BuildingForm />;
  return (
    <WithRecord resource="buildings" id={id} title="Edit building">
      {building => <BuildingForm building={building} />}
    </WithRecord>
  );
}

function BuildingForm({ building }: { building?: Building }): ReactElement {
  const [opened] = useState(building);
  const newId = useNewId();
  const id = opened?.id ?? newId;
  const buildings = useTable('buildings');
  const form = useForm({
    resolver,
    defaultValues: {
      name: opened?.name ?? '',
      code: opened?.code ?? '',
      lat: String(opened?.lat ?? ''),
      lng: String(opened?.lng ?? ''),
    },
  });
  const { control } = form;
  const leave = useLeaveGuard(form.formState.isDirty);
  const [save, isSaving] = useSubmit(form, async values => {
    const others = buildings.all().filter(other => other.id !== id);
    if (values.name !== opened?.name && !(await mayUseName(values.name, others))) return;
    await saveRecord('buildings', id, changedFields(opened, values));
    showToast('Building saved');
    leave(opened ? undefined : () => router.replace(`/locations/${newId}`));
  });

  return (
    <DetailScreen
      title={opened ? 'Edit building' : 'New building'}
      footer={<Button label="Save" loading={isSaving} onPress={save} />}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        onSubmitEditing={save}
      />
      <TextField
        control={control}
        name="code"
        kind="code"
        label="Code"
        autoCapitalize="characters"
        hint="The short form on signs and timetables, such as SCI."
        onSubmitEditing={save}
      />
      <TextField
        control={control}
        name="lat"
        kind="signed"
        label="Latitude"
        placeholder="Such as 41.7897"
        optional
        onSubmitEditing={save}
      />
      <TextField
        control={control}
        name="lng"
        kind="signed"
        label="Longitude"
        placeholder="Such as -87.5997"
        hint="With coordinates, its safety assets can be sorted by distance."
        optional
        onSubmitEditing={save}
      />
    </DetailScreen>
  );
}
