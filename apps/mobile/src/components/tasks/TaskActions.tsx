// What whoever works a task can do with it: start, resume or finish it, or say that they couldn't.
import { isUnfinished, type Task } from '@campus-safety/domain';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useStartStop } from '@/hooks/useDayRoute';
import { saveRecord, useAction } from '@/hooks/useSave';
import { CouldNotDo } from './CouldNotDo';
import { TapGuard } from './TapGuard';

interface Props {
  task: Task;
  /** The user has a draft for it. */
  isBegun: boolean;
}

export function TaskActions({ task, isBegun }: Props): ReactElement {
  const [start, isStarting] = useStartStop('replace');
  const [markDone, isMarking] = useAction(() =>
    saveRecord('tasks', task.id, { status: 'done', completed_at: new Date().toISOString() })
  );
  const couldNotDo = isUnfinished(task) && <CouldNotDo taskId={task.id} />;
  if (task.type === 'inspection') {
    return (
      <Row>
        {couldNotDo}
        <Button
          label={isBegun ? 'Resume' : 'Start inspection'}
          icon="play"
          loading={isStarting}
          onPress={() => start(task)}
          gloved
        />
      </Row>
    );
  }
  return (
    <TapGuard>
      <Row>
        {couldNotDo}
        <Button
          label="Mark done"
          icon="checkmark"
          loading={isMarking}
          onPress={() => markDone()}
          gloved
        />
      </Row>
    </TapGuard>
  );
}
