// A form's `building_id` and `room_id`. Choosing another building clears the room.
import type { ReactElement } from 'react';
import { useWatch, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { PickerField } from '@/components/form/PickerField';
import { useBuildingOptions, useRoomOptions } from '@/hooks/useNames';

interface Props<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  isBuildingOptional?: boolean;
  isRoomRequired?: boolean;
}

export function PlaceFields<Values extends FieldValues, Output>({
  form: { control, setValue },
  isBuildingOptional,
  isRoomRequired,
}: Props<Values, Output>): ReactElement {
  const building = 'building_id' as Path<Values>;
  const room = 'room_id' as Path<Values>;
  const buildingId: string | null = useWatch({ control, name: building });
  return (
    <>
      <PickerField
        control={control}
        name={building}
        label="Building"
        optional={isBuildingOptional}
        options={useBuildingOptions()}
        onChanged={() => setValue(room, null as never, { shouldDirty: true })}
      />
      <PickerField
        control={control}
        name={room}
        label="Room"
        optional={!isRoomRequired}
        options={useRoomOptions(buildingId)}
      />
    </>
  );
}
