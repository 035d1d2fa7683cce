// One task in a list: what, where, who and how it stands.
import { isOverdue, isUnfinished, wasDoneLate, type Task } from '@campus-safety/domain';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { RowCard } from '@/components/ui/RowCard';
import { personLabel, usePlaceLabel } from '@/hooks/useNames';
import { useRecord, useTable } from '@/hooks/useRecords';
import { useTimeZone, useToday } from '@/hooks/useSession';
import { formatDay } from '@/lib/format';
import {
  ATTEMPT_REASON_LABELS,
  REPEAT_LABELS,
  TASK_STATUS_LABELS,
  TASK_TYPE_LABELS,
} from '@/lib/labels';
import { newestFirst } from '@/lib/natural-order';

interface Props {
  task: Task;
  hideAssignee?: boolean;
  hideDate?: boolean;
  /** When given, the card is a checkbox. */
  selected?: boolean;
  /** Opens the task by default. */
  onPress?: () => void;
  onLongPress?: () => void;
  /** Shown after the task's own badges. */
  badges?: ReactNode;
  /** Takes the place of the badges that say how the task stands. */
  standing?: ReactNode;
}

export function TaskCard({
  task,
  hideAssignee,
  hideDate,
  selected,
  onPress = () => router.push(`/tasks/${task.id}`),
  onLongPress,
  badges,
  standing = <Standing task={task} />,
}: Props): ReactElement {
  const today = useToday();
  const person = useRecord('users', task.completed_by ?? task.assignee_id);
  const place = usePlaceLabel(task);
  const plan = [
    !hideAssignee && personLabel(person),
    !hideDate && `Due ${formatDay(task.due_date, today)}`,
    task.repeat !== 'none' && REPEAT_LABELS[task.repeat].label,
  ];
  const { icon, tone } = TASK_TYPE_LABELS[task.type];
  return (
    <RowCard
      title={task.title}
      subtitle={[place, plan.filter(Boolean).join(' · ')].filter(Boolean).join('\n')}
      icon={selected === undefined ? icon : undefined}
      tone={isUnfinished(task) ? tone : 'grey'}
      selected={selected}
      onPress={onPress}
      onLongPress={onLongPress}
      badges={
        <>
          {standing}
          {isUnfinished(task) && person?.active === false && (
            <Badge label="Needs reassigning" tone="amber" icon="person-remove" />
          )}
          {badges}
        </>
      }
    />
  );
}

export function Standing({ task }: { task: Task }): ReactElement {
  const today = useToday();
  const timeZone = useTimeZone();
  const attempts = useTable('task_attempts').where('task_id', task.id);
  const [attempt] = isUnfinished(task) ? newestFirst(attempts, ({ at }) => at) : [];
  const overdue = isOverdue(task, today);
  return (
    <>
      {overdue && <Badge label="Overdue" tone="red" />}
      {wasDoneLate(task, timeZone) ? (
        <Badge label="Done late" tone="amber" />
      ) : (
        !(overdue && task.status === 'open') && <Badge {...TASK_STATUS_LABELS[task.status]} />
      )}
      {attempt && (
        <Badge
          label={`Couldn’t do it: ${ATTEMPT_REASON_LABELS[attempt.reason].label}`}
          tone="amber"
        />
      )}
      <SyncBadge resource="tasks" id={task.id} />
    </>
  );
}
