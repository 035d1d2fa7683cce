// Says when a series is next due.
import type { Task } from '@campus-safety/domain';
import { useToday } from '@/hooks/useSession';
import { useTableInView } from '@/hooks/useTableInView';
import { formatDay } from '@/lib/format';

/** `next` is the series' unfinished task, if it has one. */
export function useNextDue(seriesId: string | null): { next: Task | undefined; message: string } {
  const today = useToday();
  const [next] = useTableInView('tasks').where('open_series_id', seriesId);
  if (!next) return { next, message: 'It doesn’t repeat.' };
  const behind = next.due_date < today ? '\nThis series is behind.' : '';
  return { next, message: `Next due ${formatDay(next.due_date, today)}.${behind}` };
}
