// Who does a task, when, and how often, with the dates that follow.
import { repeatDates, type Repeat } from '@campus-safety/domain';
import { memo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { PickerField } from '@/components/form/PickerField';
import { usePeopleOptions } from '@/hooks/useNames';
import { useToday } from '@/hooks/useSession';
import { formatDay } from '@/lib/format';
import { optionsOf, REPEAT_LABELS } from '@/lib/labels';
import type { TaskForm } from './task-form';

const DATES_PREVIEWED = 3;

interface Props {
  form: TaskForm;
  /** The assignee when the form opened, who is offered even if inactive. */
  assigneeId?: string;
  /** The dates that follow, for a series with a plan of its own. */
  datesAfter?: (dueDate: string, repeat: Repeat) => Iterable<string>;
}

export const PlanFields = memo(function PlanFields({
  form,
  assigneeId,
  datesAfter = repeatDates,
}: Props): ReactElement {
  const { control } = form;
  const today = useToday();
  const [dueDate, repeat = 'none'] = useWatch({ control, name: ['due_date', 'repeat'] });
  const coming: string[] = [];
  for (const date of datesAfter(dueDate, repeat)) {
    coming.push(formatDay(date, today));
    if (coming.length === DATES_PREVIEWED) break;
  }
  return (
    <>
      <PickerField
        control={control}
        name="assignee_id"
        label="Assignee"
        options={usePeopleOptions(assigneeId)}
      />
      <DateField
        control={control}
        name="due_date"
        label="Due date"
        hint={dueDate < today ? 'This date has passed, so the task is overdue.' : undefined}
      />
      <ChoiceField
        control={control}
        name="repeat"
        label="Repeat"
        hint={coming.length > 0 ? `Then ${coming.join(' · ')} …` : undefined}
        options={optionsOf(REPEAT_LABELS)}
      />
    </>
  );
});
