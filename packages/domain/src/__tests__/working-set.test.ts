import { activityTime, companionsOf, isForHome, startOfDay, workingSetStart } from '..';
import { Campus } from './campus';

let campus;
beforeEach(() => {
  campus = new Campus();
});

test.each([
  ['2027-01-04', '2026-12-01', '2026-11-30'],
  ['2027-03-31', '2027-02-01', '2027-01-31'],
  ['2028-04-01', '2028-03-01', '2028-02-29'],
])('on %s a device holds everything from %s, in the earliest zone too', (today, first, start) => {
  expect(workingSetStart(today)).toBe(start);
  expect(startOfDay(first, 'Pacific/Kiritimati') >= start).toBe(true);
});

test.each([
  ['task', { status: 'done' }],
  ['task', { status: 'cancelled' }],
  ['issue', { status: 'closed' }],
  ['incident', { status: 'closed', review_note: 'Cleaned' }],
])('a record (%s) is held for good until %j, and ages from then', (kind, finish) => {
  const resource = `${kind}s`;
  const record = campus[kind]();
  expect(activityTime({ resource, record })).toBeNull();
  campus.now = '2027-06-01T12:00:00.000Z';
  expect(activityTime({ resource, record: campus.put(resource, record, finish) })).toBe(campus.now);
});

test('a task cancelled ahead of time is held until its due date has aged', () => {
  const record = campus.put('tasks', campus.task({ due_date: '2027-09-01' }), {
    status: 'cancelled',
  });
  expect(activityTime({ resource: 'tasks', record })).toBe('2027-09-01');
});

test('a running series holds its latest inspection through skipped dates, and an issue its comments', () => {
  const held = (resource, record) =>
    companionsOf({ resource, record }).flatMap(campus.records.answer);
  const task = campus.inspectionTask();
  const run = campus.submit(task);
  campus.put('tasks', campus.unfinished(task), { status: 'cancelled' });
  expect(held('tasks', campus.unfinished(task))).toEqual([run]);
  expect(held('tasks', campus.current('tasks', task))).toEqual([]);

  const issue = campus.issue({ status: 'resolved' });
  const comment = campus.add('comments', { issue_id: issue.id, text: 'Seen' });
  expect(held('issues', issue)).toEqual([comment]);
  expect(held('issues', campus.put('issues', issue, { status: 'closed' }))).toEqual([]);
});

test('Home waits for places, people and unfinished work, and not for the rest', () => {
  campus.submit(campus.inspectionTask());
  campus.issue();
  campus.issue({ status: 'resolved' });
  campus.container();
  campus.asset();
  const forHome = campus.records
    .changes()
    .filter(isForHome)
    .map(({ resource }) => resource);
  expect(forHome).toEqual([
    ...Array(4).fill('users'),
    'buildings',
    'rooms',
    'templates',
    'tasks',
    'issues',
  ]);
});
