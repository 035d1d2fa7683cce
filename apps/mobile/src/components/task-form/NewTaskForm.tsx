// Schedules one task, or one series for each of many places.
import { taskFields, type Place } from '@campus-safety/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { newId } from '@/lib/new-id';
import { useRef, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { saveEdits, useSubmit } from '@/hooks/useSave';
import { useToday } from '@/hooks/useSession';
import { countOf } from '@/lib/format';
import { placeId } from '@/lib/schedule/place-choices';
import { showToast } from '@/store/feedback.store';
import { showAddedTasks } from '@/store/schedule.store';
import { PlacesField } from './PlacesField';
import { PlanFields } from './PlanFields';
import { withoutUnusedTemplate, type TaskValues } from './task-form';
import { WhatFields } from './WhatFields';

const NOWHERE: Place = { building_id: null, room_id: null };

export function NewTaskForm(): ReactElement {
  const defaultValues: TaskValues = {
    type: 'inspection',
    template_id: null,
    title: '',
    building_id: null,
    assignee_id: '',
    due_date: useToday(),
    repeat: 'none',
  };
  const form = useForm({ resolver: zodResolver(taskFields), defaultValues });
  const [places, setPlaces] = useState<readonly Place[]>([]);
  const leave = useLeaveGuard(form.formState.isDirty);
  // Each place keeps its task's id, so saving twice can't schedule it twice.
  const ids = useRef(new Map<string, string>());
  const counted = countOf(Math.max(places.length, 1), 'task');

  const [submit, isSaving] = useSubmit(form, async values => {
    const fields = withoutUnusedTemplate(values);
    const edits = (places.length > 0 ? places : [NOWHERE]).map(place => {
      const id = ids.current.get(placeId(place)) ?? newId();
      ids.current.set(placeId(place), id);
      return { resource: 'tasks' as const, id, fields: { ...fields, ...place } };
    });
    await saveEdits(edits);
    showToast(`Scheduled ${counted}.`);
    showAddedTasks(fields.due_date);
    leave();
  });

  return (
    <DetailScreen
      title="New task"
      footer={<Button label={`Schedule ${counted}`} loading={isSaving} onPress={submit} />}
    >
      <WhatFields form={form} />
      <PlacesField form={form} places={places} onChange={setPlaces} />
      <PlanFields form={form} />
    </DetailScreen>
  );
}
