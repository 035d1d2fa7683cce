import { comingDates, comingRepeats, LIMITS } from '..';
import { BOTH_ORDERS, Campus, refusalOf } from './campus';

let campus;
let task;
let toBen;
beforeEach(() => {
  campus = new Campus();
  task = campus.task();
  toBen = { assignee_id: campus.ben.id };
});

const change = fields => campus.put('tasks', task, fields);
const once = (ahead, values) =>
  change({ change_repeat: { ahead, ...values }, only_this_time: true });
const onward = (ahead, values) => change({ change_repeat: { ahead, ...values } });

/** The next repeats as "01-11 Ana", once it is checked that they come about as projected. */
function nextRepeats(count) {
  const repeats = comingRepeats(campus.unfinished(task));
  return Array.from({ length: count }, () => {
    campus.finish(task);
    expect(campus.unfinished(task)).toMatchObject(repeats.next().value);
    return campus.story(task).at(-1).replace(' open', '');
  });
}

describe.each(BOTH_ORDERS)('a completion and a change that arrive %s', (_, arrive) => {
  test.each([
    ['once', once, 1, ['01-13 Ben', '01-18 Ana', '01-25 Ana']],
    ['once', once, 2, ['01-11 Ana', '01-13 Ben', '01-25 Ana']],
    ['onward', onward, 1, ['01-13 Ben', '01-20 Ben', '01-27 Ben']],
    ['onward', onward, 2, ['01-11 Ana', '01-13 Ben', '01-20 Ben']],
  ])('give one plan (%s, case %#)', (_reach, write, ahead, plan) => {
    arrive(
      () => write(ahead, { ...toBen, due_date: '2027-01-13' }),
      () => campus.finish(task)
    );
    campus.finish(task, 3);
    expect(campus.story(task).slice(0, 4)).toEqual(
      ['01-04 Ana', ...plan].map(each => `${each} done`)
    );
    expect(campus.unfinished(task)).not.toHaveProperty('repeat_changes');
  });

  test('withdraw a skip that still lies ahead', () => {
    const range = { from: '2027-01-18', to: '2027-01-31' };
    change({ skip: { ...range, reason: 'Break' } });
    arrive(
      () => change({ withdraw_skip: range }),
      () => campus.finish(task)
    );
    expect(nextRepeats(2)).toEqual(['01-18 Ana', '01-25 Ana']);
  });
});

test('a covered repeat remembers its usual person and date, and that person may still work it', () => {
  once(1, { ...toBen, due_date: '2027-01-12' });
  campus.finish(task);
  const next = campus.unfinished(task);
  expect(next).toMatchObject({ planned_date: '2027-01-11', usual_assignee_id: campus.ana.id });
  expect(campus.put('tasks', next, { status: 'done' }, campus.ana).status).toBe('done');
});

test('a repeat that is finished by then takes a change from now on, and refuses one for that time', () => {
  campus.finish(task, 2);
  expect(refusalOf(() => once(1, toBen)).status).toBe(409);
  onward(1, { ...toBen, due_date: '2027-01-12' });
  expect(campus.story(task).at(-1)).toBe('01-19 Ben open');
});

test('giving a repeat back its usual person leaves no change behind', () => {
  once(2, toBen);
  expect(once(2, { assignee_id: campus.ana.id })).toEqual(task);
});

test('from now on replaces later handovers, and leaves a later cover', () => {
  onward(3, { assignee_id: campus.admin.id });
  once(2, { assignee_id: campus.manager.id });
  change(toBen);
  expect(nextRepeats(3)).toEqual(['01-11 Ben', '01-18 Max', '01-25 Ben']);
});

test('a cover stays with its repeat when the series moves, and goes when its step changes', () => {
  once(1, toBen);
  once(3, toBen);
  change({ due_date: '2027-01-03' });
  expect(nextRepeats(2)).toEqual(['01-10 Ben', '01-17 Ana']);
  expect(change({ repeat: 'monthly' }).status).toBe('done');
  expect(nextRepeats(1)).toEqual(['02-17 Ana']);
});

test('a skip goes by the date that a repeat was moved to, and outlasts a repeat moved past it', () => {
  change({ skip: { from: '2027-01-11', to: '2027-01-18', reason: 'Break' } });
  const [following] = comingDates(once(1, { due_date: '2027-01-20' }));
  expect(following).toBe('2027-01-20');
  campus.finish(task, 2);
  expect(campus.story(task).slice(1)).toEqual([
    '01-20 Ana done',
    '01-18 Ana cancelled',
    '01-25 Ana open',
  ]);
});

test('a skip that is already on record can’t be withdrawn', () => {
  const range = { from: '2027-01-11', to: '2027-01-11' };
  change({ skip: { ...range, reason: 'Break' } });
  campus.finish(task);
  expect(refusalOf(() => change({ withdraw_skip: range })).message).toMatch('already skipped');
});

test('a change needs a coming repeat, something new, an active person and room on the list', () => {
  const statusOf = write => refusalOf(write).status;
  expect(statusOf(() => once(0, toBen))).toBe(400);
  expect(statusOf(() => once(LIMITS.repeatsAhead + 1, toBen))).toBe(400);
  expect(statusOf(() => once(1, {}))).toBe(400);
  for (let ahead = 1; ahead <= LIMITS.repeatChanges; ahead++) once(ahead, toBen);
  expect(refusalOf(() => once(LIMITS.repeatChanges + 1, toBen)).message).toMatch('at most 60');
  campus.put('users', campus.ben, { active: false }, campus.admin);
  expect(refusalOf(() => once(1, toBen)).message).toMatch('Ben is deactivated');
  change({ repeat: 'none' });
  expect(statusOf(() => once(1, { due_date: '2027-01-12' }))).toBe(409);
  campus.finish(task);
  expect(statusOf(() => once(1, { due_date: '2027-01-12' }))).toBe(409);
});
