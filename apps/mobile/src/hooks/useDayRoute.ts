// The signed-in user's route for today, and starting a stop on it.
import { startOfDay, type Inspection, type Task } from '@campus-safety/domain';
import { newId } from '@/lib/new-id';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { isDraftOf, planDay, type DayRecords, type DayRoute } from '@/lib/day-route';
import { serialQueue } from '@/lib/serial-queue';
import { currentTables } from './useRecords';
import { saveRecord, useAction } from './useSave';
import { useCurrentUser, useTimeZone, useToday } from './useSession';
import { useTableInView } from './useTableInView';

export function useDayStart(): string {
  const today = useToday();
  const timeZone = useTimeZone();
  return useMemo(() => startOfDay(today, timeZone), [today, timeZone]);
}

const planNow = (records: DayRecords, userId: string, today: string, dayStart: string): DayRoute =>
  planDay(records, userId, { today, dayStart, now: Date.now() });

export function useDayRoute(): DayRoute {
  const userId = useCurrentUser().id;
  const today = useToday();
  const dayStart = useDayStart();
  const tasks = useTableInView('tasks');
  const inspections = useTableInView('inspections');
  const task_attempts = useTableInView('task_attempts');
  const buildings = useTableInView('buildings');
  const rooms = useTableInView('rooms');
  return useMemo(
    () => planNow({ tasks, inspections, task_attempts, buildings, rooms }, userId, today, dayStart),
    [tasks, inspections, task_attempts, buildings, rooms, userId, today, dayStart]
  );
}

// One start at a time, so that each sees the draft that the one before it wrote.
const inTurn = serialQueue();

async function draftIdFor(task: Task, userId: string): Promise<string> {
  const { inspections, templates } = currentTables();
  const isTheirs = (run: Inspection): boolean => run.task_id === task.id && isDraftOf(userId, run);
  const begun = inspections.all().find(isTheirs);
  if (begun) return begun.id;

  const id = newId();
  const template = templates.get(task.template_id);
  await saveRecord('inspections', id, {
    task_id: task.id,
    task_title: task.title,
    series_id: task.series_id,
    due_date: task.due_date,
    template_id: task.template_id,
    template_name: template?.name,
    items: template?.items,
    building_id: task.building_id,
    room_id: task.room_id,
    started_at: new Date().toISOString(),
  });
  return id;
}

/** Starts or resumes an inspection's run. Any other task opens, to be marked done. */
export function useStartStop(
  navigation: 'push' | 'replace'
): [start: (task: Task) => void, isStarting: boolean] {
  const userId = useCurrentUser().id;
  return useAction(async (task: Task) => {
    if (task.type !== 'inspection') return router[navigation](`/tasks/${task.id}`);
    router[navigation](`/inspections/${await inTurn(() => draftIdFor(task, userId))}`);
  });
}
