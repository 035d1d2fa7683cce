// Edits a task. A repeating one's date and assignee change for this time only, or from now on.
import {
  isUnfinished,
  changesAhead,
  comingDates,
  withPlanEdited,
  taskFields,
  type Task,
} from '@campus-safety/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FieldFrame } from '@/components/form/FieldFrame';
import { PlaceFields } from '@/components/records/PlaceFields';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { saveRecord, useSubmit } from '@/hooks/useSave';
import { changedFields } from '@/lib/changed-fields';
import { optionsOf } from '@/lib/labels';
import { REACH_LABELS, type Reach } from '@/lib/schedule/plan-change';
import { showToast } from '@/store/feedback.store';
import { PlanFields } from './PlanFields';
import { withoutUnusedTemplate, type TaskValues } from './task-form';
import { WhatFields } from './WhatFields';

const REACH_LABEL = 'A new date or assignee applies';

export function EditTaskForm({ task }: { task: Task }): ReactElement {
  // A task that is finished while the form is open still passes the edit on to its series.
  const [opened] = useState(task);
  if (isUnfinished(opened)) return <Fields task={opened} />;
  return (
    <DetailScreen title="Edit task">
      <EmptyState
        icon="lock-closed"
        tone="grey"
        title={`This task is ${opened.status}`}
        message="It stays on record as it is. To change the plan, edit the series’ next task."
      />
    </DetailScreen>
  );
}

function Fields({ task }: { task: Task }): ReactElement {
  const defaultValues: TaskValues = task;
  const form = useForm({ resolver: zodResolver(taskFields), defaultValues });
  const [reach, setReach] = useState<Reach>('onward');
  const [type, repeat] = useWatch({ control: form.control, name: ['type', 'repeat'] });
  const leave = useLeaveGuard(form.formState.isDirty);
  const repeats = task.repeat !== 'none' && repeat !== 'none';
  const isOnce = repeats && reach === 'once';

  const [submit, isSaving] = useSubmit(form, async values => {
    const changes = changedFields(task, withoutUnusedTemplate(values));
    if (Object.keys(changes).length > 0) {
      await saveRecord('tasks', task.id, { ...changes, only_this_time: isOnce });
      showToast('Task saved.');
    }
    leave();
  });

  return (
    <DetailScreen
      title="Edit task"
      footer={<Button label="Save" loading={isSaving} onPress={submit} />}
    >
      <WhatFields form={form} />
      <PlaceFields form={form} isBuildingOptional={type !== 'inspection'} />
      <PlanFields
        form={form}
        assigneeId={task.assignee_id}
        datesAfter={(due_date, step) =>
          comingDates(
            withPlanEdited(task, { ...changedFields(task, { due_date }), repeat: step }, isOnce)
          )
        }
      />
      {repeat !== task.repeat && changesAhead(task).length > 0 && (
        <Notice
          tone="amber"
          message="Changing how often it repeats clears the dates and people planned for its coming repeats."
        />
      )}
      {repeats && (
        <FieldFrame label={REACH_LABEL} hint="Every other change holds from now on.">
          <ChipGroup
            label={REACH_LABEL}
            options={optionsOf(REACH_LABELS)}
            value={reach}
            onSelect={setReach}
          />
        </FieldFrame>
      )}
    </DetailScreen>
  );
}
