// Seeing the plan: days, counts, projected repeats, filters, older weeks and the export.
import { readFile } from 'node:fs/promises';
import { doInspection } from './support/run';
import { addBen, expect, test } from './support/schedule';
import { button, card, pick, pickDate, radio, shown } from './support/steps';

test('overdue comes first, then each day, and later weeks are projected', async ({
  openSchedule,
  server,
  campus,
}) => {
  await campus.schedule({ room: '3', dueIn: 2 });
  await campus.schedule({ room: '2', assignee_id: await addBen(server) });
  await campus.schedule({ room: '1', dueIn: -1, repeat: 'none' });
  const page = await openSchedule();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Overdue',
    'Today',
    'Fri, Jan 29',
  ]);
  await expect(radio(page, 'Fri, Jan 29, 1 task')).toBeVisible();
  await expect(radio(page, 'Tess Sample · 2')).toBeAttached();

  await pickDate(page, 'Jump to a date', '2027-06-07');
  await expect(card(page, 'Projected')).toHaveCount(2);
  await expect(radio(page, 'Wed, Jun 9, 1 task')).toBeVisible();
  expect(await campus.list('tasks')).toHaveLength(3);

  await page.setViewportSize({ width: 1280, height: 800 });
  await card(page, /^Ben Sample.*1 task this week/s).click();
  await expect(card(page, 'Projected')).toHaveText([/Room 2/]);
});

test('person, type, status, building and search each narrow the list', async ({
  openSchedule,
  server,
  campus,
}) => {
  await campus.schedule({ room: '1', dueIn: -1, repeat: 'none' });
  await campus.schedule({ room: '2', building: 'Annex', assignee_id: server.manager.user.id });
  await campus.schedule({ room: '3', type: 'inventory_check', title: 'Count solvents' });
  await campus.schedule({ room: '4', dueIn: 90, repeat: 'yearly', title: 'Hood survey' });
  const page = await openSchedule();
  const cards = card(page, /Room \d/);
  await expect(cards).toHaveCount(3);
  await radio(page, 'Mine').click();
  await expect(cards).toHaveText([/Room 2/]);
  await radio(page, 'Team').click();

  for (const [set, room] of [
    [() => page.getByRole('checkbox', { name: 'Inventory check' }).click(), /Room 3/],
    [() => page.getByRole('checkbox', { name: 'Overdue' }).click(), /Room 1/],
    [() => pick(page, 'Building', 'Annex'), /Room 2/],
  ] as const) {
    await button(page, 'Filters').click();
    await set();
    await button(page, 'Apply').click();
    await expect(cards).toHaveText([room]);
    await page.getByRole('checkbox', { checked: true }).click();
    await expect(cards).toHaveCount(3);
  }

  await page.getByRole('searchbox', { name: 'Search tasks' }).fill(' HOOD science');
  await expect(cards).toHaveText([/Room 4.*Apr 27/s]);
  await page.getByRole('searchbox', { name: 'Search tasks' }).fill('boiler');
  await button(page, 'Clear filters').click();
  await expect(cards).toHaveCount(3);
});

test('a technician opens coming work, and can’t change the plan', async ({
  openSchedule,
  server,
  campus,
}) => {
  await campus.schedule({ dueIn: 2 });
  await campus.schedule({ room: '9', assignee_id: await addBen(server) });
  const page = await openSchedule('technician');
  await expect(card(page, /Room \d/)).toHaveText([/Room 204/]);
  await expect(page.getByRole('button', { name: /^(Select|New task|Export)$/ })).toHaveCount(0);
  await button(page, 'Next week').click();
  await card(page, 'Projected').click();
  await expect(button(page, 'Reassign')).toHaveCount(0);
  await button(page, 'Open the task due Fri, Jan 29').click();
  await expect(button(page, 'Start inspection')).toBeVisible();
});

test('a week older than the device holds says so, and loads for a building', async ({
  openSchedule,
  campus,
}) => {
  await campus.schedule({
    type: 'other',
    repeat: 'none',
    due_date: '2026-06-03',
    status: 'done',
    completed_at: '2026-06-03T10:00:00Z',
  });
  const page = await openSchedule();
  await pickDate(page, 'Jump to a date', '2026-06-01');
  await expect(page.getByText('Older tasks aren’t on this device')).toBeVisible();
  await button(page, 'Filters').click();
  await pick(page, 'Building', 'Science Hall');
  await button(page, 'Apply').click();
  await expect(card(page, /Room 204.*Done/s)).toBeVisible();
});

test('the export downloads one building’s inspections, accents intact', async ({
  openSchedule,
  campus,
}) => {
  await campus.inspect(await campus.schedule({ building: 'École' }), { 0: '=1+1' });
  await campus.inspect(await campus.schedule({ building: 'Annex' }));
  const page = await openSchedule();
  await button(page, 'Export').click();
  await pickDate(page, 'To', '2026-12-01');
  await button(page, 'Export CSV').click();
  await expect(page.getByText('The last date is before the first.')).toBeVisible();
  await pickDate(page, 'To', '2027-01-02');
  await button(page, 'Export CSV').click();
  await expect(page.getByText('No inspection was submitted')).toBeVisible();

  await pickDate(page, 'To', '2027-01-31');
  await pick(page, 'Building', 'École');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export CSV').click(),
  ]);
  expect(download.suggestedFilename()).toBe('inspections_2027-01-01_2027-01-31.csv');
  const csv = await readFile(await download.path(), 'utf8');
  expect(csv).toMatch(/^\uFEFF"?Date/);
  expect(csv.match(/École/g)).toHaveLength(3);
  expect(csv).toContain("'=1+1");
  expect(csv).not.toContain('Annex');
});

test('work that is coming up can be started early from Schedule', async ({
  openSchedule,
  campus,
}) => {
  await campus.schedule({ dueIn: 1 });
  const page = await openSchedule('technician');
  await page.getByRole('tab', { name: 'Home' }).click();
  await button(page, 'Coming up').click();
  await card(page, 'Eyewash check').first().click();
  await button(page, 'Start inspection').click();
  await doInspection(page);
  await expect(shown(page, `Next due ${campus.words(8)}`)).toBeVisible();
});
