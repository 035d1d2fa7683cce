import { isBehind, isOverdue, nextTaskId } from '..';
import { BOTH_ORDERS, Campus, refusalOf } from './campus';

let campus;
beforeEach(() => {
  campus = new Campus();
});

const change = (task, fields, actor?) => campus.put('tasks', task, fields, actor);
const skip = (from, to) => ({ skip: { from, to, reason: 'Closed' } });

describe('a task', () => {
  test('is overdue only after its due date, and only while unfinished', () => {
    const task = campus.task();
    expect(isOverdue(task, '2027-01-04')).toBe(false);
    const overdue = ['open', 'in_progress', 'done', 'cancelled'].filter(status =>
      isOverdue({ ...task, status }, '2027-01-05')
    );
    expect(overdue).toEqual(['open', 'in_progress']);
  });

  test.each([
    ['weekly', ['2027-02-07']],
    ['monthly', ['2027-02-28']],
    ['yearly', ['2028-01-31']],
    ['none', []],
  ])('due 01-31 that repeats %s is followed by %j, however late it is done', (repeat, dates) => {
    const task = campus.task({ repeat, due_date: '2027-01-31' });
    campus.now = '2028-06-01T12:00:00.000Z';
    change(task, { status: 'done' }, campus.ana);
    expect(campus.series(task).slice(1)).toMatchObject(
      dates.map(due_date => ({
        due_date,
        id: nextTaskId(task.id),
        status: 'open',
        completed_at: null,
      }))
    );
  });

  test('marked done twice keeps its first completion and has one next task', () => {
    const task = campus.task();
    const done = change(task, { status: 'done' }, campus.ana);
    campus.now = '2027-01-05T12:00:00.000Z';
    expect(change(task, { status: 'done' })).toEqual(done);
    expect(campus.story(task)).toEqual(['01-04 Ana done', '01-11 Ana open']);
  });

  test.each([
    ['done', 'cancelled'],
    ['done', 'open'],
    ['cancelled', 'done'],
    ['cancelled', 'in_progress'],
  ])('that is %s can’t become %s', (first, second) => {
    const task = change(campus.task(), { status: first });
    expect(refusalOf(() => change(task, { status: second })).status).toBe(409);
  });

  test('for an inspection needs a template and a building, and can’t be marked done', () => {
    expect(Object.keys(refusalOf(() => campus.task({ type: 'inspection' })).fields)).toEqual([
      'template_id',
      'building_id',
    ]);
    expect(refusalOf(() => change(campus.inspectionTask(), { status: 'done' })).status).toBe(409);
  });

  test.each([
    { status: 'cancelled' },
    { stop_repeating: true },
    { catch_up: true },
    { due_date: '2027-02-01' },
    skip('2027-01-11', '2027-01-11'),
    { withdraw_skip: { from: '2027-01-11', to: '2027-01-11' } },
    { change_repeat: { ahead: 1, due_date: '2027-01-12' } },
  ])('takes %j from a manager only', fields => {
    const task = campus.task();
    expect(refusalOf(() => change(task, fields, campus.ana)).status).toBe(403);
    expect(() => change(task, fields)).not.toThrow();
  });

  test('is scheduled by a manager, and not worked by a bystander', () => {
    const task = campus.task();
    expect(refusalOf(() => campus.add('tasks', task, campus.ana)).status).toBe(403);
    expect(refusalOf(() => change(task, { status: 'done' }, campus.ben)).status).toBe(403);
  });

  test('that couldn’t be done stays due, and the attempt never changes', () => {
    const task = campus.task();
    const attempt = campus.add('task_attempts', { task_id: task.id, reason: 'locked' }, campus.ana);
    expect(campus.current('tasks', task)).toEqual(task);
    const resend = fields => campus.put('task_attempts', attempt, fields, campus.ana);
    expect(resend({ reason: 'locked' })).toEqual(attempt);
    expect(refusalOf(() => resend({ reason: 'unsafe' })).status).toBe(409);
    expect(refusalOf(() => campus.delete('task_attempts', attempt)).status).toBe(403);
  });
});

test.each([
  [false, '01-13 Ben open'],
  [true, '01-11 Ana open'],
])('a new date and assignee with only_this_time %s are followed by %s', (only_this_time, next) => {
  const task = campus.task();
  change(task, { due_date: '2027-01-06', assignee_id: campus.ben.id, only_this_time });
  change(task, { title: 'Renamed' });
  campus.finish(task);
  expect(campus.story(task)).toEqual(['01-06 Ben done', next]);
});

test('a skip is of at most a year, in order, and has a reason', () => {
  const task = campus.task();
  const faults = fields => Object.keys(refusalOf(() => change(task, fields)).fields);
  expect(faults(skip('2027-02-01', '2027-01-31'))).toEqual(['skip.to']);
  expect(faults(skip('2027-02-01', '2028-02-02'))).toEqual(['skip.to']);
  expect(faults({ skip: { from: '2027-02-01', to: '2027-02-01', reason: ' ' } })).toEqual([
    'skip.reason',
  ]);
  expect(change(task, skip('2027-02-01', '2028-01-31')).skips).toHaveLength(1);
});

describe.each(BOTH_ORDERS)('writes that arrive %s', (_, arrive) => {
  let task;
  beforeEach(() => {
    task = campus.task();
  });
  const doneAnd = fields =>
    arrive(
      () => change(task, { status: 'done' }, campus.ana),
      () => change(task, fields)
    );

  test('a task done three weeks late, which two managers catch up, leaves one due 02-01', () => {
    campus.now = '2027-01-27T12:00:00.000Z';
    const next = { id: nextTaskId(task.id) };
    change(task, { status: 'done' }, campus.ana);
    expect(isBehind(campus.current('tasks', next), '2027-01-27')).toBe(true);
    arrive(
      () => change(next, { catch_up: true }),
      () => change(task, { catch_up: true })
    );
    expect(campus.story(task)).toEqual([
      '01-04 Ana done',
      '01-11 Ana cancelled',
      '01-18 Ana cancelled',
      '01-25 Ana cancelled',
      '02-01 Ana open',
    ]);
    expect(isBehind(campus.unfinished(task), '2027-01-27')).toBe(false);
  });

  test('a deactivated person keeps a task whose title is edited, and is given no more', () => {
    arrive(
      () => campus.put('users', campus.ana, { active: false }, campus.admin),
      () => change(task, { title: 'Renamed' })
    );
    expect(campus.current('tasks', task)).toMatchObject({
      title: 'Renamed',
      assignee_id: campus.ana.id,
    });
    expect(refusalOf(() => campus.task()).fields).toHaveProperty('assignee_id');
  });

  test('one week cancelled by two managers is skipped once, and the repeat goes on', () => {
    const cancel = actor => () =>
      change(task, { status: 'cancelled', cancel_reason: 'Closed' }, actor);
    arrive(cancel(campus.manager), cancel(campus.admin));
    expect(campus.story(task)).toEqual(['01-04 Ana cancelled', '01-11 Ana open']);
  });

  test('a repeat that is stopped stays stopped, though one week of it was cancelled too', () => {
    arrive(
      () => change(task, { status: 'cancelled' }),
      () => change(task, { status: 'cancelled', stop_repeating: true })
    );
    expect(campus.unfinished(task)).toBeUndefined();
  });

  test('a task renamed and reassigned is credited to who did it, and the next has the changes', () => {
    doneAnd({ title: 'Renamed', assignee_id: campus.ben.id });
    expect(campus.series(task)).toMatchObject([
      { status: 'done', completed_by: campus.ana.id },
      { status: 'open', title: 'Renamed', assignee_id: campus.ben.id, due_date: '2027-01-11' },
    ]);
  });

  test('a new date from now on gives the same next date', () => {
    doneAnd({ due_date: '2027-01-06' });
    expect(campus.unfinished(task).due_date).toBe('2027-01-13');
  });

  test('skipped dates go on record with their reason and who chose them', () => {
    doneAnd(skip('2027-01-10', '2027-01-20'));
    const skipped = {
      status: 'cancelled',
      cancel_reason: 'Closed',
      cancelled_by: campus.manager.id,
    };
    expect(campus.series(task).slice(1)).toMatchObject([
      { ...skipped, due_date: '2027-01-11' },
      { ...skipped, due_date: '2027-01-18' },
      { status: 'open', due_date: '2027-01-25', skips: [] },
    ]);
  });
});
