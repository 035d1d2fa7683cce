import { firstStop, planDay, stopAfter } from '../day-route';

const MORNING = {
  today: '2027-01-06',
  dayStart: '2027-01-06T06:00:00.000Z',
  now: Date.parse('2027-01-06T15:00:00Z'),
};
const BUILDINGS = { a: { name: 'Annex' }, s: { name: 'Science Hall' } };

/** An id such as `s:204` names the building and the room, with the floor after a slash. */
function task(id, fields = {}) {
  const [building_id, room_id] = id.split(':');
  return {
    id,
    series_id: id,
    title: 'Eyewash',
    building_id,
    room_id,
    assignee_id: 'me',
    status: 'open',
    due_date: MORNING.today,
    completed_at: null,
    ...fields,
  };
}

const done = (id, completed_at, fields = {}) =>
  task(id, { status: 'done', completed_by: 'me', completed_at, ...fields });

function plan(tasks, { inspections = [], attempts = [], moment = MORNING } = {}) {
  const records = {
    tasks: { all: () => tasks },
    inspections: { all: () => inspections },
    task_attempts: { all: () => attempts },
    buildings: { get: id => BUILDINGS[id] },
    rooms: { get: id => id && { name: id.split('/')[0], floor: id.split('/')[1] ?? null } },
  };
  return planDay(records, 'me', moment);
}

const idsOf = route => route.stops.map(stop => stop.task.id);

test('overdue comes first, then buildings by name, then floors and rooms in walking order', () => {
  const inOrder = [
    task('s:99/9', { due_date: '2027-01-05' }),
    task('a:1/1'),
    task('s:70/B1'),
    task('s:2/1'),
    task('s:10/1'),
    task('s:1/2'),
    task('s:1/10'),
    task('nowhere'),
  ];
  expect(idsOf(plan([...inOrder].reverse()))).toEqual(inOrder.map(({ id }) => id));
});

test('the day holds only the person’s own tasks that are due, and counts what they did today', () => {
  const route = plan([
    task('s:1'),
    task('s:2', { assignee_id: 'colleague' }),
    task('s:3', { due_date: '2027-01-07' }),
    task('s:4', { status: 'cancelled' }),
    done('s:5', '2027-01-06T14:00:00.000Z'),
    done('s:6', '2027-01-06T05:59:00.000Z'),
    done('s:7', '2027-01-06T14:00:00.000Z', { completed_by: 'colleague' }),
  ]);
  expect(idsOf(route)).toEqual(['s:1']);
  expect(route).toMatchObject({ done: 1, total: 2 });
});

test('the next stop goes on from here, then round to what was left behind', () => {
  const [first, second, third] = [task('s:1'), task('s:2'), task('s:3')];
  expect(stopAfter(plan([first, third]), second)).toBe(third);
  expect(stopAfter(plan([first]), third)).toBe(first);
  expect(stopAfter(plan([]), first)).toBeUndefined();
});

test('the repeat of a task just done is listed, but neither counted nor led to', () => {
  const finished = done('s:1', '2027-01-06T14:00:00.000Z', { due_date: '2026-12-16' });
  const repeat = task('s:1', { id: 'repeat', due_date: '2026-12-23' });
  const other = task('s:2');
  const route = plan([finished, repeat, other]);
  expect(idsOf(route)).toEqual(['repeat', 's:2']);
  expect(route.total).toBe(2);
  expect(firstStop(route)).toBe(other);
  expect(stopAfter(route, other)).toBeUndefined();
});

test('work done just before midnight is still just done after it, but not next morning', () => {
  const tasks = [done('s:1', '2027-01-06T05:50:00.000Z'), task('s:1', { id: 'repeat' })];
  const moment = { ...MORNING, now: Date.parse('2027-01-06T06:05:00Z') };
  expect(firstStop(plan(tasks, { moment }))).toBeUndefined();
  expect(firstStop(plan(tasks)).id).toBe('repeat');
});

test('a task that couldn’t be done is passed over for that day only', () => {
  const tasks = [task('s:1'), task('s:2')];
  const triedAt = at => plan(tasks, { attempts: [{ task_id: 's:1', at }] });
  expect(firstStop(triedAt('2027-01-06T14:00:00.000Z')).id).toBe('s:2');
  expect(firstStop(triedAt('2027-01-05T14:00:00.000Z')).id).toBe('s:1');
});

test('only the person’s own drafts are runs to resume', () => {
  const draft = { task_id: 's:1', inspector_id: 'me', submitted_at: null, started_at: '' };
  const inspections = [draft, { ...draft, task_id: 's:2', inspector_id: 'colleague' }];
  const route = plan([task('s:1'), task('s:2')], { inspections });
  expect(route.runs).toEqual([draft]);
  expect(firstStop(route).id).toBe('s:2');
});
