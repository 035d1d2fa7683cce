// The day's route as the rows of one list: runs in progress, then overdue and today by building.
import type { Inspection } from '@campus-safety/domain';
import type { DayRoute, Stop } from '@/lib/day-route';
import type { Tone } from '@/theme/tokens';

export type RouteRow = { key: string } & (
  | { kind: 'section'; title: string; count: number; tone: Tone }
  | { kind: 'building'; buildingId: string | null }
  | { kind: 'run'; run: Inspection }
  | { kind: 'stop'; stop: Stop }
);

const section = (title: string, tone: Tone, count: number): RouteRow[] =>
  count === 0 ? [] : [{ kind: 'section', key: title, title, tone, count }];

function byBuilding(title: string, tone: Tone, stops: readonly Stop[]): RouteRow[] {
  const rows = section(title, tone, stops.length);
  stops.forEach((stop, index) => {
    const buildingId = stop.task.building_id;
    if (buildingId !== stops[index - 1]?.task.building_id) {
      rows.push({ kind: 'building', key: `${title}/${buildingId}`, buildingId });
    }
    rows.push({ kind: 'stop', key: stop.task.id, stop });
  });
  return rows;
}

export function routeRows({ runs, stops }: DayRoute, today: string): RouteRow[] {
  const notBegun = stops.filter(stop => !stop.isRunning);
  // These go last, or each stop of a series that is behind would seem to come straight back.
  const repeats = notBegun.filter(stop => stop.passedOver === 'repeat');
  const waiting = notBegun.filter(stop => stop.passedOver !== 'repeat');
  const overdue = waiting.filter(stop => stop.task.due_date < today);
  const dueToday = waiting.filter(stop => stop.task.due_date === today);
  return [
    ...section('In progress', 'blue', runs.length),
    ...runs.map((run): RouteRow => ({ kind: 'run', key: run.id, run })),
    ...byBuilding('Overdue', 'red', overdue),
    ...byBuilding('Today', 'teal', dueToday),
    ...byBuilding('Just done, and due again', 'grey', repeats),
  ];
}
