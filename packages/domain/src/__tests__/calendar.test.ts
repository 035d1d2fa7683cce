import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { buildSync } from 'esbuild';
import { canonicalTimeZone, clockIn, dateIn, momentAt, startOfDay } from '..';

const STEPS = [
  ['2027-01-31', 'monthly', '2027-02-28'],
  ['2027-02-28', 'monthly', '2027-03-28'],
  ['2028-01-31', 'monthly', '2028-02-29'],
  ['2027-03-31', 'monthly', '2027-04-30'],
  ['2027-12-31', 'monthly', '2028-01-31'],
  ['2100-01-29', 'monthly', '2100-02-28'],
  ['2028-02-29', 'yearly', '2029-02-28'],
  ['2027-03-01', 'yearly', '2028-03-01'],
  ['2028-02-22', 'weekly', '2028-02-29'],
  ['2027-12-28', 'weekly', '2028-01-04'],
];

const DAYS = Array.from({ length: 731 }, (_, day) => new Date(Date.UTC(2027, 0, 1 + day)));
const dateOf = moment => moment.toISOString().slice(0, 10);

/** The same arithmetic in UTC, where no clock changes. */
function stepOf(day, repeat) {
  const [year, month, date] = [day.getUTCFullYear(), day.getUTCMonth(), day.getUTCDate()];
  if (repeat === 'weekly') return dateOf(new Date(Date.UTC(year, month, date + 7)));
  const target = month + (repeat === 'monthly' ? 1 : 12);
  const last = new Date(Date.UTC(year, target + 1, 0)).getUTCDate();
  return dateOf(new Date(Date.UTC(year, target, Math.min(date, last))));
}

describe('repeat dates, on a device in', () => {
  const cases = [
    ...STEPS,
    ...DAYS.flatMap(day =>
      ['weekly', 'monthly', 'yearly'].map(repeat => [dateOf(day), repeat, stepOf(day, repeat)])
    ),
  ];
  // Jest's own process can't change its zone, so each zone gets a process.
  const [program] = buildSync({
    stdin: {
      resolveDir: path.join(__dirname, '..'),
      contents: `import { nextDueDate } from './schedule';
        console.log(JSON.stringify({
          offset: new Date('2027-01-15T12:00:00Z').getTimezoneOffset(),
          dates: ${JSON.stringify(cases)}.map(([date, repeat]) => nextDueDate(date, repeat)),
        }));`,
    },
    bundle: true,
    write: false,
  }).outputFiles;

  test.each([
    ['UTC', 0],
    ['America/Los_Angeles', 480],
    ['America/Santiago', 180],
    ['Australia/Lord_Howe', -660],
    ['Pacific/Kiritimati', -840],
    ['Pacific/Pago_Pago', 660],
  ])('%s, hold at month ends, in leap years and across clock changes', (TZ, offset) => {
    const printed = execFileSync(process.execPath, {
      input: program.text,
      env: { ...process.env, TZ },
    });
    expect(JSON.parse(String(printed))).toEqual({ offset, dates: cases.map(([, , next]) => next) });
  });
});

test.each([
  ['UTC', '2027-01-01', '2027-01-01T00:00'],
  ['America/Los_Angeles', '2027-02-01', '2027-02-01T08:00'],
  ['America/Los_Angeles', '2027-03-14', '2027-03-14T08:00'],
  ['America/Los_Angeles', '2027-03-15', '2027-03-15T07:00'],
  ['America/Los_Angeles', '2027-11-08', '2027-11-08T08:00'],
  // The clocks skip midnight on the first of these days, and show it twice on the second.
  ['America/Havana', '2027-03-14', '2027-03-14T05:00'],
  ['America/Havana', '2027-11-07', '2027-11-07T04:00'],
  ['Asia/Kathmandu', '2028-02-29', '2028-02-28T18:15'],
  ['Pacific/Kiritimati', '2027-01-01', '2026-12-31T10:00'],
  ['Pacific/Pago_Pago', '2027-01-01', '2027-01-01T11:00'],
])('on a campus in %s, %s begins at %s UTC', (zone, date, utc) => {
  const start = `${utc}:00.000Z`;
  expect(startOfDay(date, zone)).toBe(start);
  expect(dateIn(start, zone)).toBe(date);
  expect(dateIn(Date.parse(start) - 1, zone)).toBe(dateOf(new Date(Date.parse(date) - 1)));
});

test.each([
  ['America/Los_Angeles', '2027-01-31', 17, 30, '2027-02-01T01:30'],
  ['America/Los_Angeles', '2027-03-14', 1, 59, '2027-03-14T09:59'],
  ['America/Los_Angeles', '2027-03-14', 3, 0, '2027-03-14T10:00'],
  ['America/Los_Angeles', '2027-11-07', 23, 45, '2027-11-08T07:45'],
  ['Pacific/Auckland', '2027-04-04', 0, 5, '2027-04-03T11:05'],
  ['Asia/Kathmandu', '2027-01-01', 0, 0, '2026-12-31T18:15'],
])('in %s, %s at %i:%i is %s UTC', (zone, date, hours, minutes, utc) => {
  const moment = `${utc}:00.000Z`;
  expect(momentAt(date, { hours, minutes }, zone)).toBe(moment);
  expect(clockIn(moment, zone)).toEqual({ hours, minutes });
});

test('a zone is known whatever its case, and a made-up one is not', () => {
  expect(canonicalTimeZone('america/chicago')).toBe('America/Chicago');
  expect(canonicalTimeZone('Campus/North')).toBeNull();
});
