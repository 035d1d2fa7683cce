import { behindAmong, cancellation, catchingUp } from '../cancel';
import { move } from '../move';
import { reassignment, workLeftTo } from '../reassign';
import { campusOn } from './campus';

let campus;
beforeEach(() => {
  campus = campusOn('2027-01-06');
});

function apply(change) {
  campus.save(change.edits);
  return change;
}

describe('reassigning', () => {
  const toBen = (entries, reach) =>
    apply(reassignment(entries, campus.ben.id, reach, campus.tables().users));

  test.each([
    ['once', 'Ana'],
    ['onward', 'Ben'],
  ])('%s gives the next task to %s', (reach, next) => {
    const task = campus.task('2027-01-07');
    expect(toBen(campus.entriesOn('2027-01-07'), reach).warnings).toEqual([]);
    expect(campus.story(task, 1)).toEqual(['01-07 Ben done', `01-14 ${next} open`]);
  });

  test('from a projected repeat on leaves the task before it alone', () => {
    const task = campus.task('2027-01-07');
    expect(toBen(campus.entriesOn('2027-01-14'), 'onward').warnings).toEqual([]);
    expect(campus.story(task, 1)).toEqual(['01-07 Ana done', '01-14 Ben open']);
  });

  test('names the repeats on the way that change too', () => {
    campus.task('2027-01-07');
    expect(toBen(campus.entriesOn('2027-01-28'), 'onward').warnings).toEqual([
      'This also changes 2 earlier repeats (Jan 14, 2027 to Jan 21, 2027).',
    ]);
  });

  test('this time only never falls on another date than the projected one', () => {
    campus.task('2027-01-07');
    expect(toBen(campus.entriesOn('2027-01-14'), 'once')).toMatchObject({
      edits: [],
      count: 0,
      warnings: [expect.stringContaining('1 projected repeat (Jan 14, 2027) will not change')],
    });
  });

  test('an inactive person’s earlier task goes along, with a warning', () => {
    const task = campus.task('2027-01-07');
    campus.deactivate(campus.ana);
    expect(toBen(campus.entriesOn('2027-01-14'), 'onward').warnings).toEqual([
      expect.stringContaining('1 earlier task (Jan 7, 2027)'),
    ]);
    expect(campus.story(task)).toEqual(['01-07 Ben open']);
  });

  test('an inactive person’s work includes a series that would come back to them', () => {
    const task = campus.task('2027-01-07');
    toBen(campus.entriesOn('2027-01-07'), 'once');
    campus.deactivate(campus.ana);
    expect(toBen(workLeftTo(campus.ana, campus.tables().tasks.all()), 'onward').count).toBe(1);
    expect(campus.story(task, 1)).toEqual(['01-07 Ben done', '01-14 Ben open']);
  });
});

describe('moving', () => {
  const moved = (dates, date, reach, spread = 'together') =>
    apply(move(campus.entriesOn(...dates), { date, reach, spread }));

  test.each([
    ['once', '01-14'],
    ['onward', '01-15'],
  ])('%s has the next task due %s', (reach, next) => {
    const task = campus.task('2027-01-07');
    moved(['2027-01-07'], '2027-01-08', reach);
    expect(campus.story(task, 1)).toEqual(['01-08 Ana done', `${next} Ana open`]);
  });

  test.each([
    ['together', '01-11'],
    ['apart', '01-13'],
  ])('several days, %s, puts the last on %s', (spread, last) => {
    const tasks = [campus.task('2027-01-06'), campus.task('2027-01-08')];
    moved(['2027-01-06', '2027-01-08'], '2027-01-11', 'once', spread);
    expect(tasks.flatMap(task => campus.story(task))).toEqual([
      '01-11 Ana open',
      `${last} Ana open`,
    ]);
  });

  test.each([
    ['weekly', '2027-01-14', '2027-01-12'],
    ['monthly', '2027-02-07', '2027-02-20'],
    ['yearly', '2028-01-07', '2028-03-01'],
  ])(
    'a projected %s repeat lands on the date, and the task before it stays',
    (repeat, from, to) => {
      const task = campus.task('2027-01-07', { repeat });
      moved([from], to, 'onward');
      expect(campus.story(task, 1)).toEqual(['01-07 Ana done', `${to.slice(5)} Ana open`]);
    }
  );

  test('a repeat that can’t reach the date stays, with a warning', () => {
    campus.task('2027-02-07', { repeat: 'monthly' });
    expect(moved(['2027-03-07'], '2027-03-31', 'onward')).toMatchObject({
      edits: [],
      warnings: [expect.stringContaining('will not move')],
    });
  });
});

describe('cancelling', () => {
  const cancelled = (dates, kind, from = '', to = '') =>
    apply(cancellation(campus.entriesOn(...dates), { kind, from, to, reason: 'Shut' }));

  test('a task and its projected repeat together skips both, and the series goes on', () => {
    const task = campus.task('2027-01-07');
    cancelled(['2027-01-07', '2027-01-14'], 'one');
    expect(campus.story(task)).toEqual([
      '01-07 Ana cancelled',
      '01-14 Ana cancelled',
      '01-21 Ana open',
    ]);
  });

  test('a projected repeat alone skips that date and no other', () => {
    const task = campus.task('2027-01-07');
    cancelled(['2027-01-14'], 'one');
    expect(campus.story(task, 1)).toEqual([
      '01-07 Ana done',
      '01-14 Ana cancelled',
      '01-21 Ana open',
    ]);
  });

  test('a break planned from a later week skips its dates, and cancels single tasks in it', () => {
    const series = campus.task('2027-01-07');
    const inside = campus.task('2027-01-15', { repeat: 'none' });
    const outside = campus.task('2027-01-12', { repeat: 'none' });
    const dates = ['2027-01-12', '2027-01-14', '2027-01-15'];
    expect(cancelled(dates, 'range', '2027-01-13', '2027-01-22')).toMatchObject({
      count: 2,
      warnings: ['Outside these dates, and still due: 1 selected task (Jan 12, 2027).'],
    });
    expect(campus.story(series, 1).slice(1)).toEqual([
      '01-14 Ana cancelled',
      '01-21 Ana cancelled',
      '01-28 Ana open',
    ]);
    expect([campus.story(inside), campus.story(outside)]).toEqual([
      ['01-15 Ana cancelled'],
      ['01-12 Ana open'],
    ]);
  });

  test('stopping from a projected repeat says that the task before it goes too', () => {
    const task = campus.task('2027-01-07');
    expect(cancelled(['2027-01-14'], 'stop').warnings).toEqual([
      expect.stringContaining('also cancels 1 earlier task (Jan 7, 2027)'),
    ]);
    expect(campus.story(task)).toEqual(['01-07 Ana cancelled']);
  });

  test('catching up touches only the chosen series that are behind', () => {
    const behind = campus.task('2026-12-28');
    campus.task('2027-01-07');
    expect(behindAmong(campus.entriesOn('2027-01-11'), '2027-01-06')).toEqual([]);
    const chosen = campus.entriesOn('2026-12-28', '2027-01-07');
    expect(apply(catchingUp(behindAmong(chosen, '2027-01-06'))).count).toBe(1);
    expect(campus.story(behind)).toEqual([
      '12-28 Ana cancelled',
      '01-04 Ana cancelled',
      '01-11 Ana open',
    ]);
  });
});
