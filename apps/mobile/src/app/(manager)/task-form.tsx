// Schedules tasks, or edits the one named by `id`.
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { WithRecord } from '@/components/records/WithRecord';
import { EditTaskForm } from '@/components/task-form/EditTaskForm';
import { NewTaskForm } from '@/components/task-form/NewTaskForm';

export default function TaskForm(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  if (!id) return <NewTaskForm />;
  return (
    <WithRecord resource="tasks" id={id} title="Edit task">
      {task => <EditTaskForm key={task.id} task={task} />}
    </WithRecord>
  );
}
