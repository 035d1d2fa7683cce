// A task's fields.
import { comingDates, isUnfinished, type Task } from '@campus-safety/domain';
import type { ReactElement } from 'react';
import { DetailRow } from '@/components/ui/DetailRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { usePersonLabel, usePlaceLabel } from '@/hooks/useNames';
import { useRecord } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useSession';
import { countOf, formatDate, formatDay } from '@/lib/format';
import { REPEAT_LABELS, TASK_TYPE_LABELS } from '@/lib/labels';

const lines = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join('\n');

function repeatInWords(task: Task, today: string): string {
  if (task.repeat === 'none') return 'Doesn’t repeat';
  const { label } = REPEAT_LABELS[task.repeat];
  if (!isUnfinished(task)) return label;
  const [following] = comingDates(task);
  return lines(
    following ? `${label}, then ${formatDay(following, today)}` : label,
    ...task.skips.map(
      ({ from, to, reason }) => `Skips ${formatDate(from)} to ${formatDate(to)}: ${reason}`
    )
  );
}

export function TaskFacts({ task }: { task: Task }): ReactElement {
  const today = useToday();
  const template = useRecord('templates', task.template_id);
  const floor = useRecord('rooms', task.room_id)?.floor;
  const place = usePlaceLabel(task);
  const assignee = usePersonLabel(task.assignee_id);
  const usualAssignee = usePersonLabel(task.usual_assignee_id);
  const type = TASK_TYPE_LABELS[task.type];
  return (
    <RowGroup>
      <DetailRow
        icon="location"
        label="Location"
        value={[place || 'No set place', floor && `Floor ${floor}`].filter(Boolean).join(' · ')}
      />
      <DetailRow
        icon="calendar"
        label="Due"
        value={lines(
          `${formatDay(task.due_date, today)}${task.due_date === today ? ' (today)' : ''}`,
          task.planned_date && `Moved this time only, from ${formatDay(task.planned_date, today)}`
        )}
      />
      <DetailRow
        icon={type.icon}
        label="Type"
        value={lines(
          type.label,
          template && `${template.name} · ${countOf(template.items.length, 'item')}`
        )}
      />
      <DetailRow
        icon="person"
        label="Assignee"
        value={lines(assignee, usualAssignee && `This time only, for ${usualAssignee}`)}
      />
      <DetailRow icon="repeat" label="Repeat" value={repeatInWords(task, today)} />
    </RowGroup>
  );
}
