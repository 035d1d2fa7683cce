// One stop of the route. Most share a title, so the room leads.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Standing } from '@/components/tasks/TaskCard';
import { RowCard } from '@/components/ui/RowCard';
import { useRecord } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useSession';
import { useSyncState } from '@/hooks/useSync';
import type { Stop } from '@/lib/day-route';
import { formatDay } from '@/lib/format';
import { TASK_TYPE_LABELS } from '@/lib/labels';
import { roomLabel } from '@/lib/places';

export function StopCard({ stop: { task, passedOver } }: { stop: Stop }): ReactElement {
  const today = useToday();
  const room = useRecord('rooms', task.room_id);
  const isSynced = useSyncState('tasks', task.id) === 'synced';
  const isDueToday = task.due_date === today;
  const isPlain = isDueToday && task.status === 'open' && !passedOver && isSynced;
  const { icon, tone } = TASK_TYPE_LABELS[task.type];
  const details = [room && task.title, !isDueToday && `Due ${formatDay(task.due_date, today)}`];
  return (
    <RowCard
      title={room ? roomLabel(room) : task.title}
      subtitle={details.filter(Boolean).join('\n')}
      icon={icon}
      tone={passedOver ? 'grey' : tone}
      badges={!isPlain && <Standing task={task} />}
      onPress={() => router.push(`/tasks/${task.id}`)}
    />
  );
}
