// Task detail.
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { WithRecord } from '@/components/records/WithRecord';
import { TaskDetail } from '@/components/tasks/TaskDetail';

export default function TaskRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithRecord resource="tasks" id={id} title="Task">
      {task => <TaskDetail key={task.id} task={task} />}
    </WithRecord>
  );
}
