// Hands the chosen tasks to someone else.
import { taskShape } from '@campus-safety/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { PickerField } from '@/components/form/PickerField';
import { usePeopleOptions } from '@/hooks/useNames';
import { useTable } from '@/hooks/useRecords';
import { useSubmit } from '@/hooks/useSave';
import { countOf } from '@/lib/format';
import { REACHES, type Reach } from '@/lib/schedule/plan-change';
import { reassignment } from '@/lib/schedule/reassign';
import { ChangeSheet, hasRepeats, saveChange, type ChangeProps } from './ChangeSheet';
import { ReachField } from './ReachField';

const schema = z.object({ assignee_id: taskShape.assignee_id, reach: z.enum(REACHES) });

const HINTS: Record<Reach, string> = {
  once: 'Later repeats stay with their usual person.',
  onward: 'Later repeats go to the new person too.',
};

export function ReassignSheet({ entries, onClose, onDone }: ChangeProps): ReactElement {
  const users = useTable('users');
  const isForGood =
    entries.every(({ assigneeId }) => !users.get(assigneeId)?.active) &&
    entries.some(({ plan }) => plan.usual_assignee_id === null);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { assignee_id: '', reach: (isForGood ? 'onward' : 'once') as Reach },
  });
  const { control } = form;
  const [assigneeId, reach] = useWatch({ control, name: ['assignee_id', 'reach'] });
  const change = reassignment(entries, assigneeId, reach);
  const counted = countOf(change.count, 'task');
  const name = users.get(assigneeId)?.name;
  const isTheirs = entries.every(entry => entry.assigneeId === assigneeId);
  const [submit, isSaving] = useSubmit(form, async () => {
    await saveChange(change, `Reassigned ${counted} to ${name}.`);
    onDone();
  });
  return (
    <ChangeSheet
      title="Reassign"
      confirmLabel={`Reassign ${counted}`}
      onConfirm={submit}
      {...{ entries, change, isSaving, onClose }}
    >
      <PickerField
        control={control}
        name="assignee_id"
        label="Assign to"
        hint={isTheirs ? `This is already assigned to ${name}.` : undefined}
        options={usePeopleOptions()}
      />
      {hasRepeats(entries) && <ReachField control={control} hints={HINTS} />}
    </ChangeSheet>
  );
}
