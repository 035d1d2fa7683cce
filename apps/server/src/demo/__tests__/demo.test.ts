// The demo shows every part of the job on whatever day it is run, and keeps away from real data.
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {
  checkFlag,
  dateIn,
  expiryFlagOn,
  isBehind,
  isOverdue,
  isUnfinished,
  RESOURCES,
  wasDoneLate,
} from '@campus-safety/domain';
import { buildApp, createInstitution, findAll, openDatabase, sqliteFileIn } from '../..';
import { demoSettings, prepareDemo } from '../demo';
import { createSampleCampus } from '../sample-campus';
import { DEMO_PASSWORD, DEMO_SIGN_INS } from '../setting';

test.each([
  ['2027-01-06T15:00:00Z', 'America/Chicago'],
  ['2027-03-31T07:00:30Z', 'America/Los_Angeles'],
  ['2028-02-29T10:59:00Z', 'Pacific/Auckland'],
])('the sample campus made at %s in %s is lived in', async (time, timeZone) => {
  const database = await openDatabase();
  const now = new Date(time);
  const { id } = await createSampleCampus(database, { now, timeZone });
  const all = resource => findAll(database.sql, id, resource) as Promise<never[]>;
  const records = Object.fromEntries(
    await Promise.all(RESOURCES.map(async resource => [resource, await all(resource)]))
  );
  await database.close();
  const { tasks, users, inspections, issues, containers, assets, incidents } = records;
  const today = dateIn(time, timeZone);
  const technician = users.find(user => user.email === 'technician@demo.test');
  const own = tasks.filter(task => task.assignee_id === technician.id && isUnfinished(task));
  const dueToday = own.filter(task => task.due_date === today);
  const distinct = values => new Set(values).size;

  for (const resource of RESOURCES) expect(records[resource]).not.toHaveLength(0);
  expect(own.some(task => isOverdue(task, today))).toBe(true);
  expect(own.filter(task => task.status === 'in_progress')).toHaveLength(1);
  expect(distinct(dueToday.map(task => task.building_id))).toBeGreaterThanOrEqual(2);

  const failed = inspections.find(run => run.results.some(result => result.answer === 'fail'));
  expect(dueToday.map(task => task.previous_inspection_id)).toContain(failed.id);
  expect(issues.find(issue => issue.inspection_id === failed.id).status).toBe('open');

  expect(tasks.some(task => wasDoneLate(task, timeZone))).toBe(true);
  expect(tasks.some(task => task.status === 'cancelled')).toBe(true);
  expect(tasks.some(task => task.skips.some(skip => skip.from > today))).toBe(true);
  const leaver = users.find(user => !user.active);
  expect(tasks.some(task => task.assignee_id === leaver.id && isBehind(task, today))).toBe(true);

  expect(distinct(containers.map(expiryFlagOn(today)))).toBe(3);
  expect(distinct(assets.map(asset => checkFlag(asset, today)))).toBe(3);
  expect(distinct(issues.map(issue => issue.status))).toBe(4);
  expect(distinct(incidents.map(incident => incident.status))).toBe(3);
  expect(inspections.filter(run => run.submitted_at > now.toISOString())).toEqual([]);
});

describe('the demo’s folder', () => {
  let dataDir: string;
  beforeEach(() => void (dataDir = mkdtempSync(path.join(os.tmpdir(), 'demo-'))));
  afterEach(() => rmSync(dataDir, { recursive: true }));

  async function campusId() {
    const database = await openDatabase({ dataDir });
    const rows = await database.sql.selectFrom('institutions').select('id').execute();
    await database.close();
    expect(rows).toHaveLength(1);
    return rows[0].id;
  }

  test('takes each printed sign-in', async () => {
    await prepareDemo(dataDir);
    const database = await openDatabase({ dataDir });
    const app = await buildApp({ database });
    for (const { email, role } of Object.values(DEMO_SIGN_INS)) {
      const body = { email, password: DEMO_PASSWORD };
      const answer = await app.inject({ method: 'POST', url: '/auth/sign-in', body });
      expect(answer.json().user.role).toBe(role);
    }
    await app.close();
    await database.close();
  });

  test('is kept through the day, and made afresh next week or on request', async () => {
    const now = new Date('2027-01-06T12:00:00');
    await prepareDemo(dataDir, { now });
    const first = await campusId();
    await prepareDemo(dataDir, { now: new Date('2027-01-06T18:00:00') });
    expect(await campusId()).toBe(first);
    await prepareDemo(dataDir, { now, fresh: true });
    const second = await campusId();
    await prepareDemo(dataDir, { now: new Date('2027-01-13T12:00:00') });
    expect(new Set([first, second, await campusId()]).size).toBe(3);
  });

  test('is not remade under a running demo', async () => {
    await prepareDemo(dataDir);
    const running = await openDatabase({ dataDir });
    await expect(prepareDemo(dataDir, { fresh: true })).rejects.toThrow('Stop it first');
    await running.close();
  });

  test('is refused when it holds real data', async () => {
    const real = await openDatabase({ dataDir });
    await createInstitution(real.sql, { name: 'Real', time_zone: 'UTC' }, new Date());
    await real.close();
    const before = readFileSync(sqliteFileIn(dataDir));
    await expect(prepareDemo(dataDir, { fresh: true })).rejects.toThrow('not the demo’s');
    expect(readFileSync(sqliteFileIn(dataDir)).equals(before)).toBe(true);
  });
});

test('the demo ignores the real database and mail server', () => {
  const settings = demoSettings({
    DATA_DIR: 'real',
    DATABASE_URL: 'postgres://db.sample.test/real',
    SMTP_URL: 'smtps://mail.sample.test',
    MAIL_FROM: 'safety@sample.test',
  });
  expect(settings).toMatchObject({
    dataDir: path.resolve('real-demo'),
    databaseUrl: undefined,
    mail: undefined,
  });
});
