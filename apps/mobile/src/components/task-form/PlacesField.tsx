// The places of a new task, with a flag on those that already have its template scheduled.
import type { Place } from '@campus-safety/domain';
import { router } from 'expo-router';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { SelectBox } from '@/components/form/SelectBox';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { currentTables, useTable } from '@/hooks/useRecords';
import { countOf, formatCount } from '@/lib/format';
import { placeLabel } from '@/lib/places';
import { placeId, scheduledPlaceIds } from '@/lib/schedule/place-choices';
import { PlacesSheet } from './PlacesSheet';
import type { TaskForm } from './task-form';

const MOST_NAMED = 3;

interface Props {
  form: TaskForm;
  places: readonly Place[];
  onChange: (places: readonly Place[]) => void;
}

export const PlacesField = memo(function PlacesField({
  form: { control },
  places,
  onChange,
}: Props): ReactElement {
  const buildings = useTable('buildings');
  const rooms = useTable('rooms');
  // As they were when the form opened, or saving would flag the very tasks that it adds.
  const [tasks] = useState(() => currentTables().tasks.all());
  const [isOpen, setOpen] = useState(false);
  const [type, templateId] = useWatch({ control, name: ['type', 'template_id'] });
  // The first place stands for all of them when the form is checked.
  const {
    field: { ref, onChange: setBuilding },
    fieldState,
  } = useController({ control, name: 'building_id' });
  const isInspection = type === 'inspection';
  const scheduled = useMemo(
    () =>
      scheduledPlaceIds(
        isInspection && templateId ? tasks.filter(task => task.template_id === templateId) : []
      ),
    [tasks, isInspection, templateId]
  );
  const doubled = places.filter(place => scheduled.has(placeId(place)));

  const change = (next: readonly Place[]): void => {
    onChange(next);
    setBuilding(next[0]?.building_id ?? null);
  };
  const placeOf = (id: string): Place => {
    const room = rooms.get(id);
    return { building_id: room?.building_id ?? id, room_id: room?.id ?? null };
  };
  const named = (some: readonly Place[]): string => {
    const names = some
      .slice(0, MOST_NAMED)
      .map(place => placeLabel(buildings.get(place.building_id), rooms.get(place.room_id)));
    const more = some.length - names.length;
    return names.join('; ') + (more > 0 ? ` and ${formatCount(more)} more` : '');
  };
  const buildingIds = [...new Set(places.map(place => place.building_id))];
  const within =
    buildingIds.length === 1
      ? buildings.get(buildingIds[0])?.name
      : countOf(buildingIds.length, 'building');

  return (
    <>
      {buildings.all().length === 0 && (
        <Notice message="There is no building to schedule work in yet.">
          <Button
            label="Add a building"
            compact
            onPress={() => router.push('/locations/building-form')}
          />
        </Notice>
      )}
      <SelectBox
        ref={ref}
        label="Location"
        placeholder="Choose rooms or buildings"
        text={places.length > 1 ? `${countOf(places.length, 'place')} in ${within}` : named(places)}
        hint={places.length > 1 ? 'Each place gets a task of its own.' : undefined}
        optional={!isInspection}
        error={fieldState.error?.message}
        onPress={() => setOpen(true)}
        onClear={() => change([])}
      />
      {doubled.length > 0 && (
        <Notice
          tone="amber"
          title={`Already scheduled in ${countOf(doubled.length, 'place')}`}
          message={`This template is already due in ${named(doubled)}.`}
        >
          <Button
            label={doubled.length === 1 ? 'Leave it out' : 'Leave them out'}
            variant="secondary"
            compact
            onPress={() => change(places.filter(place => !scheduled.has(placeId(place))))}
          />
        </Notice>
      )}
      {isOpen && (
        <PlacesSheet
          initialIds={places.map(placeId)}
          scheduled={scheduled}
          onDone={ids => {
            change(ids.map(placeOf));
            setOpen(false);
          }}
        />
      )}
    </>
  );
});
