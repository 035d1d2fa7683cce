// The edges of what Overview counts.
import { RecordSet } from '@campus-safety/domain';
import { tablesOver } from '@/services/sync/table';
import { figuresOf } from '../figures';

function figuresWith(resource, records) {
  const set = new RecordSet();
  for (const record of records) set.put({ resource, record });
  return figuresOf(tablesOver(set), '2027-03-01', 'America/Los_Angeles');
}
const ids = records => records.map(record => record.id);

test('the last 30 days begin at the campus’s midnight, and include today', () => {
  const { recentIncidents } = figuresWith('incidents', [
    { id: 'too old', occurred_at: '2027-01-31T07:59:59.000Z' },
    { id: 'first', occurred_at: '2027-01-31T08:00:00.000Z' },
    { id: 'today', occurred_at: '2027-03-01T18:00:00.000Z' },
  ]);
  expect(ids(recentIncidents)).toEqual(['today', 'first']);
});

test('overdue tasks are grouped by person, whoever has most first', () => {
  const task = (id, assignee_id, due_date, status = 'open') => ({
    id,
    assignee_id,
    due_date,
    status,
  });
  const { overdue } = figuresWith('tasks', [
    task('a', 'max', '2027-01-01'),
    task('b', 'tess', '2027-02-28', 'in_progress'),
    task('c', 'tess', '2027-02-01'),
    task('due today', 'tess', '2027-03-01'),
    task('cancelled', 'ada', '2027-02-01', 'cancelled'),
  ]);
  expect([...overdue].map(([person, tasks]) => [person, ids(tasks)])).toEqual([
    ['tess', ['c', 'b']],
    ['max', ['a']],
  ]);
});
