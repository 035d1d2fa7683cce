// Buildings and rooms: adding, pasting, editing and deleting them.
import { expect, test } from './support/fixtures';
import { button } from './support/steps';

test('a new institution is asked for a building, and bad coordinates lose nothing', async ({
  deviceOf,
  server,
  campus,
}) => {
  const page = await deviceOf(server.manager, { path: '/locations' });
  await expect(page.getByText('Add your first building')).toBeVisible();
  await button(page, 'Add building').click();
  await page.getByLabel('Name').fill('Science Hall');
  await page.getByLabel('Code').fill('SCI');
  await page.getByLabel('Latitude').fill('41,7897');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Enter the longitude too');
  await page.getByLabel('Longitude').fill('−87.5997');
  await button(page, 'Save').click();
  await expect(page.getByText('No rooms yet')).toBeVisible();

  await button(page, 'Edit building').click();
  await page.getByLabel('Code').fill('SH');
  await button(page, 'Save').click();
  await expect
    .poll(() => campus.list('buildings'))
    .toMatchObject([{ name: 'Science Hall', code: 'SH', lat: 41.7897, lng: -87.5997 }]);
});

test('a second building of the same name is saved only after a question', async ({
  deviceOf,
  server,
  campus,
}) => {
  await campus.addScienceHall();
  const page = await deviceOf(server.manager, { path: '/locations' });
  await expect(page.getByRole('button', { name: /Science Hall/ })).toBeVisible();
  await button(page, 'Add building').click();
  await page.getByLabel('Name').fill(' science hall ');
  await page.getByLabel('Code').fill('SH');
  await button(page, 'Save').click();
  const question = page.getByRole('dialog', { name: 'Science Hall is already a building' });
  await button(question, 'Keep editing').click();
  await expect(page.getByLabel('Code')).toHaveValue('SH');
  expect(await campus.list('buildings')).toHaveLength(1);

  await button(page, 'Save').click();
  await button(question, 'Save anyway').click();
  await expect.poll(() => campus.list('buildings')).toHaveLength(2);
});

test('rooms pasted from a spreadsheet are previewed, and added once each', async ({
  deviceOf,
  server,
  campus,
}) => {
  const { building } = await campus.addScienceHall();
  const page = await deviceOf(server.manager, { path: `/locations/${building.id}` });
  await button(page, 'Add rooms').click();
  const lines = page.getByRole('textbox', { name: 'Rooms' });
  await lines.fill('101, 102');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Line 1');

  await lines.fill(
    '\uFEFFRoom\tFloor\r\n10\t1\r\n\r\n 2\u00A0\t1\r\n"Loading dock"\tG\r\n204\t2\r\n10\t1\r\n'
  );
  await expect(page.getByRole('group', { name: 'Preview' })).toContainText(
    /3 new rooms.*1 already in this building; 1 repeat/
  );
  await button(page, 'Save 3 rooms').click();
  for (const name of [/^Loading dock\s*Floor G/, /^Room 2\s*Floor 1/, /^Room 10\s*Floor 1/]) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
  await expect
    .poll(async () => (await campus.list('rooms')).map(room => room.name).sort())
    .toEqual(['10', '2', '204', 'Loading dock']);
});

test('acceptance check 12: a room that holds a container is not deleted, and the container is listed', async ({
  deviceOf,
  server,
  campus,
}) => {
  const { building, room } = await campus.addScienceHall();
  await campus.put('containers', {
    chemical_name: 'Ethanol',
    amount: 1,
    unit: 'L',
    room_id: room.id,
    received_date: '2026-01-05',
  });
  const page = await deviceOf(server.manager, { path: `/locations/${building.id}` });
  await button(page, 'Delete Room 204').click();
  await button(page, 'Delete').click();

  const refusal = page.getByRole('dialog', { name: 'Room 204 is in use' });
  await expect(refusal.getByRole('alert')).toContainText('can’t be deleted');
  await refusal.getByRole('button', { name: /Ethanol/ }).click();
  await expect(page).toHaveURL(/\/containers\//);
  expect(await campus.list('rooms')).toHaveLength(1);
});

test('a building is held by its rooms, and can go once they have', async ({
  deviceOf,
  server,
  campus,
}) => {
  await campus.addScienceHall();
  const page = await deviceOf(server.manager, { path: '/locations' });
  await page.getByRole('button', { name: /Science Hall/ }).click();
  await button(page, 'Delete building').click();
  await button(page, 'Delete').click();
  await page
    .getByRole('dialog', { name: 'Science Hall is in use' })
    .getByRole('button', { name: /204/ })
    .click();
  await page.getByLabel('Name or number').fill('205');
  await button(page, 'Save').click();

  for (const name of ['Delete Room 205', 'Delete building']) {
    await button(page, name).click();
    await button(page, 'Delete').click();
  }
  await expect(page.getByText('Add your first building')).toBeVisible();
  await expect.poll(() => campus.list('buildings')).toEqual([]);
});

test('a deletion that only the server can refuse brings the room back, with its holder', async ({
  deviceOf,
  server,
  campus,
}) => {
  const { building, room } = await campus.addScienceHall();
  const page = await deviceOf(server.manager, { path: `/locations/${building.id}` });
  await expect(button(page, 'Delete Room 204')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Delete Room 204').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No rooms yet')).toBeVisible();
  await campus.put('assets', {
    type: 'aed',
    label: 'Hall AED',
    room_id: room.id,
    check_interval_days: 30,
  });
  await page.context().setOffline(false);

  await page.getByRole('button', { name: /Room 204.*Not accepted/ }).click();
  await expect(page.getByRole('button', { name: /Hall AED/ })).toBeVisible();
});
