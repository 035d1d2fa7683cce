import { behindAmong, cancellation, catchingUp, withdrawal } from '../cancel';
import { loadsByPerson } from '../agenda';
import { weekOf } from '../entries';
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
  const toBen = (entries, reach) => apply(reassignment(entries, campus.ben.id, reach));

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

  test('from a later repeat on leaves the repeats on the way alone', () => {
    const task = campus.task('2027-01-07');
    expect(toBen(campus.entriesOn('2027-01-21'), 'onward').edits).toHaveLength(1);
    expect(campus.story(task, 3)).toEqual([
      '01-07 Ana done',
      '01-14 Ana done',
      '01-21 Ben done',
      '01-28 Ben open',
    ]);
  });

  test('a projected repeat is covered this time only, and counts for whoever covers it', () => {
    const task = campus.task('2027-01-07');
    toBen(campus.entriesOn('2027-01-14'), 'once');
    const span = { date: '2027-01-14', week: weekOf('2027-01-14'), today: '2027-01-06' };
    expect([...loadsByPerson(campus.entriesOn('2027-01-14'), span)]).toEqual([
      [campus.ben.id, { week: 1, overdue: 0 }],
    ]);
    expect(campus.story(task, 2)).toEqual(['01-07 Ana done', '01-14 Ben done', '01-21 Ana open']);
  });

  test('series that share their dates are each projected with their own person', () => {
    campus.task('2027-01-07');
    campus.task('2027-01-07', { assignee_id: campus.ben.id });
    const people = campus.entriesOn('2027-01-14').map(entry => entry.assigneeId);
    expect(people).toEqual([campus.ana.id, campus.ben.id]);
  });

  test('an inactive person’s work includes a repeat that they were to cover', () => {
    campus.task('2027-01-07');
    toBen(campus.entriesOn('2027-01-21'), 'once');
    campus.deactivate(campus.ben);
    expect(workLeftTo(campus.ben, campus.tables().tasks.all())).toMatchObject([
      { date: '2027-01-21' },
    ]);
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

  test('a monthly repeat reaches a day that the month before it lacks', () => {
    const task = campus.task('2027-02-07', { repeat: 'monthly' });
    moved(['2027-03-07'], '2027-03-31', 'onward');
    expect(campus.story(task, 2)).toEqual(['02-07 Ana done', '03-31 Ana done', '04-30 Ana open']);
  });

  test.each(['2027-01-12', '2027-02-02'])(
    'a repeat moved once to %s is listed there alone',
    date => {
      campus.task('2027-01-07');
      moved(['2027-01-21'], date, 'once');
      const listed = campus.entriesOn('2027-01-14', '2027-01-21', '2027-01-28', date);
      expect(listed.map(entry => entry.date)).toEqual(['2027-01-14', '2027-01-28', date]);
    }
  );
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

  test('a withdrawn skip leaves its date due', () => {
    const task = campus.task('2027-01-07');
    cancelled(['2027-01-14'], 'one');
    apply(withdrawal(task, campus.entriesOn('2027-01-14')[0].skip));
    expect(campus.story(task, 1)).toEqual(['01-07 Ana done', '01-14 Ana open']);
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
