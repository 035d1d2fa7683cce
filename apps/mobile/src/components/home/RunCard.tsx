// A run that was begun and not submitted, with the way back into it.
import { isOverdue, labelOf, type Inspection } from '@campus-safety/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { answeredLabel } from '@/components/inspections/run-labels';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/RowCard';
import { usePlaceLabel } from '@/hooks/useNames';
import { useRecord } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useSession';

export function RunCard({ run }: { run: Inspection }): ReactElement {
  const task = useRecord('tasks', run.task_id);
  const today = useToday();
  const resume = (): void => router.push(`/inspections/${run.id}`);
  return (
    <RowCard
      title={task?.title ?? labelOf({ resource: 'inspections', record: run })}
      subtitle={usePlaceLabel(run)}
      onPress={task ? () => router.push(`/tasks/${task.id}`) : resume}
      badges={
        <>
          {task && isOverdue(task, today) && <Badge label="Overdue" tone="red" />}
          <Badge label={answeredLabel(run.items, run.results)} tone="blue" />
          <SyncBadge resource="inspections" id={run.id} />
        </>
      }
      actions={<Button label="Resume" icon="play" onPress={resume} />}
    />
  );
}
