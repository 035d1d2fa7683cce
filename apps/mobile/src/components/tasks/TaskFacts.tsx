// A task's fields.
import {
  changesAhead,
  comingDates,
  isUnfinished,
  plannedDate,
  repeatsThroughChanges,
  type Task,
  type User,
} from '@campus-safety/domain';
import type { ReactElement } from 'react';
import { DetailRow } from '@/components/ui/DetailRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { usePersonLabel, usePlaceLabel } from '@/hooks/useNames';
import { useRecord, useTable } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useSession';
import { countOf, formatDate, formatDay } from '@/lib/format';
import { REPEAT_LABELS, TASK_TYPE_LABELS } from '@/lib/labels';

const lines = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join('\n');

type Users = { get: (id: string) => User | undefined };

const changesInWords = (task: Task, today: string, users: Users): string[] =>
  repeatsThroughChanges(task).flatMap(repeat =>
    changesAhead(task)
      .filter(({ sequence }) => sequence === repeat.sequence)
      .map(({ field, value, only_this_time }) => {
        const day = formatDay(field === 'due_date' ? value : repeat.due_date, today);
        if (field === 'assignee_id') {
          return `${only_this_time ? 'On' : 'From'} ${day}: ${users.get(value)?.name ?? 'someone else'}`;
        }
        if (!only_this_time) return `New dates from ${day}`;
        return `${formatDay(plannedDate(repeat), today)} moves to ${day}`;
      })
  );

function repeatInWords(task: Task, today: string, users: Users): string {
  if (task.repeat === 'none') return 'Doesn’t repeat';
  const { label } = REPEAT_LABELS[task.repeat];
  if (!isUnfinished(task)) return label;
  const [following] = comingDates(task);
  return lines(
    following ? `${label}, then ${formatDay(following, today)}` : label,
    ...changesInWords(task, today, users),
    ...task.skips.map(
      ({ from, to, reason }) => `Skips ${formatDate(from)} to ${formatDate(to)}: ${reason}`
    )
  );
}

export function TaskFacts({ task }: { task: Task }): ReactElement {
  const today = useToday();
  const users = useTable('users');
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
        value={lines(place || 'No set place', floor && `Floor ${floor}`)}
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
      <DetailRow icon="repeat" label="Repeat" value={repeatInWords(task, today, users)} />
    </RowGroup>
  );
}
