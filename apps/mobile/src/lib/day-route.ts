// A person's day as a route: what is due, in walking order, and which stop comes next.
import {
  earlierOf,
  isUnfinished,
  type Building,
  type Inspection,
  type Room,
  type Task,
  type TaskAttempt,
} from '@campus-safety/domain';
import { naturalKey, newestFirst, sortedBy } from './natural-order';
import { walkingKey } from './places';

/** Work this recent counts as just done, even if midnight has passed since. */
const JUST_DONE_MS = 4 * 60 * 60_000;
const AFTER_EVERY_NAME = '\uffff';

export interface DayRecords {
  tasks: { all(): readonly Task[] };
  inspections: { all(): readonly Inspection[] };
  task_attempts: { all(): readonly TaskAttempt[] };
  buildings: { get(id: string | null): Building | undefined };
  rooms: { get(id: string | null): Room | undefined };
}

export interface Moment {
  today: string;
  /** When today began on the campus. */
  dayStart: string;
  now: number;
}

export interface Stop {
  task: Task;
  position: string;
  /** Why the route goes past it: it couldn't be done today, or it repeats what was just done. */
  passedOver: 'attempted' | 'repeat' | null;
  isRunning: boolean;
}

export interface DayRoute {
  /** The person's drafts, newest first. */
  runs: Inspection[];
  /** Overdue, then today; each by building, floor and room. */
  stops: Stop[];
  done: number;
  total: number;
  positionOf: (task: Task) => string;
}

export const isDraftOf = (userId: string, run: Inspection): boolean =>
  run.submitted_at === null && run.inspector_id === userId;

export function planDay(records: DayRecords, userId: string, moment: Moment): DayRoute {
  const { today, dayStart, now } = moment;
  const recently = earlierOf(dayStart, new Date(now - JUST_DONE_MS).toISOString());

  function positionOf(task: Task): string {
    const building = records.buildings.get(task.building_id);
    return [
      task.due_date < today ? 0 : 1,
      building ? naturalKey(building.name) : AFTER_EVERY_NAME,
      task.building_id,
      walkingKey(records.rooms.get(task.room_id)),
      naturalKey(task.title),
      task.id,
    ].join('\n');
  }

  const due: Task[] = [];
  const seriesJustDone = new Set<string>();
  let done = 0;
  for (const task of records.tasks.all()) {
    if (task.completed_at !== null && task.completed_at >= recently) {
      seriesJustDone.add(task.series_id);
      if (task.completed_by === userId && task.completed_at >= dayStart) done += 1;
    } else if (task.assignee_id === userId && isUnfinished(task) && task.due_date <= today) {
      due.push(task);
    }
  }

  const drafts = records.inspections.all().filter(run => isDraftOf(userId, run));
  const running = new Set(drafts.map(run => run.task_id));
  const attemptsToday = records.task_attempts.all().filter(({ at }) => at >= dayStart);
  const attempted = new Set(attemptsToday.map(attempt => attempt.task_id));
  const stops = due.map((task): Stop => {
    const asAttempted = attempted.has(task.id) ? 'attempted' : null;
    return {
      task,
      position: positionOf(task),
      passedOver: seriesJustDone.has(task.series_id) ? 'repeat' : asAttempted,
      isRunning: running.has(task.id),
    };
  });

  return {
    runs: newestFirst(drafts, run => run.started_at),
    stops: sortedBy(stops, stop => stop.position),
    done,
    total: done + stops.filter(stop => stop.passedOver !== 'repeat').length,
    positionOf,
  };
}

/** Runs in progress have a Resume of their own, so this is the first stop not yet begun. */
export const firstStop = ({ stops }: DayRoute): Task | undefined =>
  stops.find(stop => !stop.passedOver && !stop.isRunning)?.task;

/** Goes on from where `task` is, and then round to whatever was left behind. */
export function stopAfter({ stops, positionOf }: DayRoute, task?: Task): Task | undefined {
  const here = task ? positionOf(task) : '';
  const open = stops.filter(stop => !stop.passedOver && stop.task.series_id !== task?.series_id);
  return (open.find(stop => stop.position > here) ?? open[0])?.task;
}
