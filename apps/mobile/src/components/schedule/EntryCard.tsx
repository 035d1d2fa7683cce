// A task, or a repeat projected from one, in the Schedule's list.
import { isBehind, isOverdue, isUnfinished, type Plan, type Task } from '@campus-safety/domain';
import { memo, type ReactElement } from 'react';
import { TaskCard } from '@/components/tasks/TaskCard';
import { Badge } from '@/components/ui/Badge';
import { useToday } from '@/hooks/useSession';
import { countOf } from '@/lib/format';
import { datesBehind, isProjected, type Entry } from '@/lib/schedule/entries';

interface Props {
  entry: Entry;
  hideAssignee: boolean;
  hideDate: boolean;
  selected: boolean | undefined;
  onToggle: ((entries: readonly Entry[]) => void) | undefined;
  onOpenProjected: (key: string) => void;
}

/** The task that a projected repeat will become. */
const asTask = ({ task, plan, status }: Entry): Task => ({ ...task, ...plan, status });

const ChangedBadge = ({ plan }: { plan: Plan }): ReactElement | null =>
  (plan.planned_date ?? plan.usual_assignee_id) ? <Badge label="Changed this time" /> : null;

function ProjectedBadge({ entry: { skip, plan } }: { entry: Entry }): ReactElement {
  return skip ? (
    <Badge label={`Will be skipped: ${skip.reason}`} icon="remove-circle" />
  ) : (
    <>
      <Badge label="Projected" icon="repeat" />
      <ChangedBadge plan={plan} />
    </>
  );
}

function PlanBadges({ task }: { task: Task }): ReactElement | null {
  const today = useToday();
  if (!isUnfinished(task)) return task.cancel_reason ? <Badge label={task.cancel_reason} /> : null;
  const behind = isBehind(task, today) ? datesBehind(task, today) : 0;
  return (
    <>
      {behind > Number(isOverdue(task, today)) && (
        <Badge label={`Behind by ${countOf(behind, 'date')}`} tone="amber" />
      )}
      <ChangedBadge plan={task} />
    </>
  );
}

export const EntryCard = memo(function EntryCard({
  entry,
  onToggle,
  onOpenProjected,
  ...card
}: Props): ReactElement {
  const toggle = onToggle && isUnfinished(entry) ? () => onToggle([entry]) : undefined;
  const onPress = card.selected === undefined ? undefined : toggle;
  return isProjected(entry) ? (
    <TaskCard
      {...card}
      task={asTask(entry)}
      standing={<ProjectedBadge entry={entry} />}
      onPress={onPress ?? (() => onOpenProjected(entry.key))}
      onLongPress={toggle}
    />
  ) : (
    <TaskCard
      {...card}
      task={entry.task}
      badges={<PlanBadges task={entry.task} />}
      onPress={onPress}
      onLongPress={toggle}
    />
  );
});
