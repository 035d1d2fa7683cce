// One line in a manager's hero: how the whole team's day stands.
import { isOverdue, isUnfinished } from '@campus-safety/domain';
import { useMemo, type ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { useDayStart } from '@/hooks/useDayRoute';
import { useToday } from '@/hooks/useSession';
import { useTableInView } from '@/hooks/useTableInView';

export function TeamDay(): ReactElement | null {
  const tasks = useTableInView('tasks');
  const today = useToday();
  const dayStart = useDayStart();
  const { done, due, overdue } = useMemo(() => {
    const tally = { done: 0, due: 0, overdue: 0 };
    for (const task of tasks.all()) {
      if (isOverdue(task, today)) tally.overdue += 1;
      else if (isUnfinished(task) && task.due_date === today) tally.due += 1;
      else if ((task.completed_at ?? '') >= dayStart) tally.done += 1;
    }
    return tally;
  }, [tasks, today, dayStart]);
  if (done + due + overdue === 0) return null;
  return (
    <Text variant="label" color="onPrimaryMuted">
      Team: {done} done · {due} due today · {overdue} overdue
    </Text>
  );
}
