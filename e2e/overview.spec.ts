// Overview's figures, and the lists that they open.
import { plusDays, plusMonths } from '@campus-safety/domain';
import { expect, test } from './support/fixtures';
import { FIXED_USERS } from './support/stand-in';

async function fillCampus(server, campus) {
  const { today } = campus;
  const { building, room, template } = await campus.addScienceHall();
  const [building_id, room_id, template_id] = [building.id, room.id, template.id];

  for (const [title, severity, status] of [
    ['Gas smell', 'high', 'open'],
    ['Blocked exit', 'high', 'in_progress'],
    ['Mended hood', 'high', 'resolved'],
    ['Faded sign', 'low', 'open'],
  ]) {
    await campus.put('issues', { title, severity, status, building_id });
  }
  for (const [type, daysAgo] of [
    ['spill', 29],
    ['fire', 31],
  ]) {
    const occurred_at = new Date(+server.now() - daysAgo * 86_400_000).toISOString();
    await campus.put('incidents', { type, occurred_at, building_id, description: 'A sample' });
  }
  for (const [chemical_name, days] of [
    ['Ether', -1],
    ['Acetone', 0],
    ['Toluene', 30],
    ['Ethanol', 31],
  ]) {
    await campus.put('containers', {
      chemical_name,
      amount: 1,
      unit: 'L',
      room_id,
      received_date: '2020-01-01',
      expiry_date: plusDays(today, days),
    });
  }
  const task = (title, due_date, role, type = 'other') =>
    campus.put('tasks', {
      title,
      due_date,
      type,
      template_id,
      building_id,
      assignee_id: FIXED_USERS[role].id,
    });
  await task('Count acids', plusDays(today, -1), 'technician');
  await task('Count bases', plusMonths(today, -3), 'technician');
  await task('Order tags', plusDays(today, -2), 'manager');
  await task('Check west', today, 'technician', 'inspection');
  await task('Check next month', plusMonths(today, 1), 'technician', 'inspection');
  await campus.inspect(await task('Check east', today, 'technician', 'inspection'));
}

async function expectRows(page, titles) {
  const rows = page.getByRole('main').getByRole('button');
  await expect(rows).toHaveCount(titles.length);
  for (const title of titles) await expect(rows.filter({ hasText: title })).toHaveCount(1);
}

test('each figure opens a list of exactly what it counted', async ({
  deviceOf,
  server,
  campus,
}) => {
  await fillCampus(server, campus);
  const page = await deviceOf(server.manager, { path: '/overview' });
  for (const [figure, titles] of Object.entries({
    Critical: [],
    High: ['Gas smell', 'Blocked exit'],
    Medium: [],
    Low: ['Faded sign'],
    Incidents: ['Spill'],
    Expired: ['Ether'],
    'Near expiry': ['Acetone', 'Toluene'],
    'Tess Sample': ['Count acids', 'Count bases'],
    'Max Sample': ['Order tags'],
  })) {
    await page.getByRole('button', { name: new RegExp(`^${figure}: ${titles.length}\\b`) }).click();
    await expect(page).toHaveURL(/overview\/\w+/);
    await expectRows(page, titles);
    await page.getByRole('button', { name: 'Back' }).click();
  }

  await page
    .getByRole('button', { name: 'Inspection completion: 50%, 1 submitted, 2 due' })
    .click();
  await expectRows(page, ['Check east']);
  await page.getByRole('radio', { name: 'Due (2)' }).click();
  await expectRows(page, ['Check east', 'Check west']);
});

test('an empty campus has no completion rate, and nothing overdue', async ({
  deviceOf,
  server,
}) => {
  const page = await deviceOf(server.manager, { path: '/overview' });
  await expect(page.getByText('Nothing is overdue')).toBeVisible();
  await page.getByRole('button', { name: 'Inspection completion: —, 0 submitted, 0 due' }).click();
  await expect(page.getByText('No inspections to show')).toBeVisible();
});
