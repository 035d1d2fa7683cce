// Adds one room or a whole building's worth, typed or pasted one a line.
import { invalid, roomFields, type Building } from '@campus-safety/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { newId } from '@/lib/new-id';
import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { TextField } from '@/components/form/TextField';
import { WithRecord } from '@/components/records/WithRecord';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { Notice } from '@/components/ui/Notice';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useTable } from '@/hooks/useRecords';
import { saveEdits, useSubmit } from '@/hooks/useSave';
import { countOf } from '@/lib/format';
import { showToast } from '@/store/feedback.store';
import { MOST_PASTED_ROOMS, readPastedRooms } from './pasted-rooms';
import { RoomsPreview } from './RoomsPreview';

const TITLE = 'Add rooms';
const resolver = zodResolver(roomFields.pick({ floor: true }).extend({ lines: z.string() }));

export function AddRoomsScreen(): ReactElement {
  const { building_id } = useLocalSearchParams<{ building_id: string }>();
  return (
    <WithRecord resource="buildings" id={building_id} title={TITLE}>
      {building => <AddRoomsForm building={building} />}
    </WithRecord>
  );
}

function AddRoomsForm({ building }: { building: Building }): ReactElement {
  const inBuilding = useTable('rooms').where('building_id', building.id);
  const form = useForm({ resolver, defaultValues: { lines: '', floor: '' } });
  const { control, formState } = form;
  const leave = useLeaveGuard(formState.isDirty);

  const lines = useDeferredValue(useWatch({ control, name: 'lines' }));
  const floor = useDeferredValue(String(useWatch({ control, name: 'floor' })));
  const preview = useMemo(
    () => readPastedRooms(lines, inBuilding, floor),
    [lines, inBuilding, floor]
  );

  const [save, isSaving] = useSubmit(form, async values => {
    const { rooms, existing, problem } = readPastedRooms(
      values.lines,
      inBuilding,
      values.floor ?? ''
    );
    if (problem) throw invalid('lines', problem);
    if (rooms.length + existing === 0) throw invalid('lines', 'Enter at least one room.');
    await saveEdits(
      rooms.map(room => ({
        resource: 'rooms',
        id: newId(),
        fields: { ...room, building_id: building.id },
      }))
    );
    if (rooms.length > 0) showToast(`${countOf(rooms.length, 'room')} added`);
    else showToast('The building already has these rooms', 'info');
    leave();
  });

  const count = preview.rooms.length;
  return (
    <DetailScreen
      title={TITLE}
      subtitle={building.name}
      footer={
        <Button
          label={count > 0 ? `Save ${countOf(count, 'room')}` : 'Save'}
          loading={isSaving}
          onPress={save}
        />
      }
    >
      <TextField
        control={control}
        name="lines"
        kind="multiline"
        label="Rooms"
        numberOfLines={7}
        placeholder={'Such as:\n101\n102\nLoading dock'}
        hint={`One a line, up to ${countOf(MOST_PASTED_ROOMS, 'room')} at a time. From a spreadsheet, paste the column of rooms, with their floors beside it if you like.`}
      />
      <TextField
        control={control}
        name="floor"
        kind="code"
        label="Floor"
        hint="For the rooms above that name none."
        optional
      />
      {!!preview.problem && !formState.errors.lines && (
        <Notice tone="amber" message={preview.problem} />
      )}
      <RoomsPreview {...preview} />
    </DetailScreen>
  );
}
