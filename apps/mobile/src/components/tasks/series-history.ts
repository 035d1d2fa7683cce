// What has happened in a series, newest first: tasks done or skipped, extra inspections, attempts.
import {
  dateIn,
  wasDoneLate,
  type Inspection,
  type Task,
  type TaskAttempt,
} from '@campus-safety/domain';
import { extraLabel } from '@/components/inspections/run-labels';
import type { BadgeProps } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { ATTEMPT_REASON_LABELS } from '@/lib/labels';
import { newestFirst } from '@/lib/natural-order';

export interface HistoryEntry {
  id: string;
  resource: 'tasks' | 'inspections' | 'task_attempts';
  dueDate: string | null;
  at: string;
  userId: string | null;
  icon: IconName;
  standing: BadgeProps;
  why: string | null;
  inspectionId: string | null;
}

function ofTask(task: Task, timeZone: string): HistoryEntry[] {
  const at = task.completed_at ?? task.cancelled_at;
  if (at === null) return [];
  const done: BadgeProps = wasDoneLate(task, timeZone)
    ? { label: 'Done late', tone: 'amber' }
    : { label: 'Done', tone: 'green' };
  const isDone = task.status === 'done';
  return [
    {
      id: task.id,
      resource: 'tasks',
      dueDate: task.due_date,
      at,
      userId: task.completed_by ?? task.cancelled_by,
      icon: isDone ? 'checkmark-circle' : 'play-skip-forward',
      standing: isDone ? done : { label: 'Skipped', tone: 'grey' },
      why: task.cancel_reason,
      inspectionId: task.inspection_id,
    },
  ];
}

function ofExtra(run: Inspection): HistoryEntry[] {
  const label = extraLabel(run);
  if (!label || run.submitted_at === null) return [];
  return [
    {
      id: run.id,
      resource: 'inspections',
      dueDate: run.due_date,
      at: run.submitted_at,
      userId: run.inspector_id,
      icon: 'documents',
      standing: { label, tone: 'blue' },
      why: null,
      inspectionId: run.id,
    },
  ];
}

function ofAttempt(attempt: TaskAttempt, dueDate: string | null): HistoryEntry {
  const { label, icon } = ATTEMPT_REASON_LABELS[attempt.reason];
  return {
    id: attempt.id,
    resource: 'task_attempts',
    dueDate,
    at: attempt.at,
    userId: attempt.user_id,
    icon,
    standing: { label: `Couldn’t do it: ${label}`, tone: 'amber' },
    why: attempt.note,
    inspectionId: null,
  };
}

export function seriesHistory(
  tasks: readonly Task[],
  inspections: readonly Inspection[],
  attempts: readonly TaskAttempt[],
  timeZone: string
): HistoryEntry[] {
  const dueDates = new Map(tasks.map(task => [task.id, task.due_date]));
  const entries = [
    ...tasks.flatMap(task => ofTask(task, timeZone)),
    ...inspections.flatMap(ofExtra),
    ...attempts.map(attempt => ofAttempt(attempt, dueDates.get(attempt.task_id) ?? null)),
  ];
  return newestFirst(entries, ({ dueDate, at }) => `${dueDate ?? dateIn(at, timeZone)} ${at}`);
}

/** Tasks are numbered from 0, so a gap in the numbers is history that the device doesn't hold. */
export const hasOlderHistory = (tasks: readonly Task[]): boolean =>
  tasks.some(task => task.sequence >= tasks.length);
