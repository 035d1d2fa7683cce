// Edits a room's name and floor.
import { roomFields, type Room } from '@campus-safety/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { TextField } from '@/components/form/TextField';
import { WithRecord } from '@/components/records/WithRecord';
import { LastUpdated } from '@/components/sync/LastUpdated';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRecord } from '@/hooks/useRecords';
import { saveRecord, useSubmit } from '@/hooks/useSave';
import { changedFields } from '@/lib/changed-fields';
import { showToast } from '@/store/feedback.store';
import { PlaceRejection } from './Holders';

const TITLE = 'Edit room';
const resolver = zodResolver(roomFields.omit({ building_id: true }));

export function RoomFormScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRecord resource="rooms" id={id} title={TITLE}>
      {room => <RoomForm room={room} />}
    </WithRecord>
  );
}

function RoomForm({ room }: { room: Room }): ReactElement {
  const [opened] = useState(room);
  const building = useRecord('buildings', room.building_id);
  const form = useForm({
    resolver,
    defaultValues: { name: opened.name, floor: opened.floor ?? '' },
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const [save, isSaving] = useSubmit(form, async values => {
    await saveRecord('rooms', room.id, changedFields(opened, values));
    showToast('Room saved');
    leave();
  });
  return (
    <DetailScreen
      title={TITLE}
      subtitle={building?.name}
      footer={<Button label="Save" loading={isSaving} onPress={save} />}
    >
      <PlaceRejection resource="rooms" id={room.id} />
      <TextField control={form.control} name="name" label="Name or number" onSubmitEditing={save} />
      <TextField
        control={form.control}
        name="floor"
        kind="code"
        label="Floor"
        optional
        onSubmitEditing={save}
      />
      <LastUpdated record={room} />
    </DetailScreen>
  );
}
