// The chemical inventory: its form, flags, search, filters, history and disposal.
import { plusDays } from '@campus-safety/domain';
import { expect, test } from './support/fixtures';
import {
  answerDialog,
  button,
  cardTitled,
  choose,
  expectErrors,
  field,
  pick,
  pickDate,
  scrollToEnd,
  shown,
  shownExactly,
  titlesInOrder,
} from './support/steps';

async function addRooms(campus) {
  const { id: building_id } = await campus.addBuilding();
  const room = await campus.put('rooms', { building_id, name: '204' });
  const store = await campus.put('rooms', { building_id, name: 'Store' });
  const { today } = campus;
  const stock = (chemical_name, fields = {}) =>
    campus.put('containers', {
      chemical_name,
      amount: 1,
      unit: 'L',
      room_id: room.id,
      received_date: '2020-01-01',
      ...fields,
    });
  return { store, today, stock };
}

async function fillEthanol(page, amount) {
  await field(page, 'Chemical name').fill('Ethanol');
  await field(page, 'Amount').fill(amount);
  await choose(page, 'L');
  await pick(page, 'Building', 'Science Hall');
  await pick(page, 'Room', 'Room 204');
}

test('acceptance check 5: a bad CAS check digit is refused, and a good one saves', async ({
  deviceOf,
  server,
  campus,
}) => {
  await addRooms(campus);
  const page = await deviceOf(server.technician);
  await page.goto('/app/inventory');
  await expect(shownExactly(page, 'No containers in stock')).toBeVisible();
  await button(page, 'Add container').last().click();
  await fillEthanol(page, '2');
  await field(page, 'CAS number').fill('64-17-6');
  await button(page, 'Save container').click();
  await expectErrors(page, ['check digit is wrong']);

  await field(page, 'CAS number').fill('64-17-5');
  await button(page, 'Save container').click();
  await expect(cardTitled(page, 'Ethanol')).toContainText('2 L · CAS 64-17-5');
  await expect.poll(() => campus.list('containers')).toMatchObject([{ cas: '64-17-5', amount: 2 }]);
});

test('acceptance check 6: a container expiring in 10 days is flagged and counted on Home', async ({
  deviceOf,
  server,
  campus,
}) => {
  const { today, stock } = await addRooms(campus);
  await stock('Acetone');
  await stock('Ether', { expiry_date: plusDays(today, -1) });
  const page = await deviceOf(server.technician);
  const count = page.getByRole('button', { name: 'Containers expiring within 30 days' });
  await expect(count.getByText('0', { exact: true })).toBeVisible();

  await page.getByRole('tab', { name: 'Inventory' }).click();
  await expect(cardTitled(page, 'Ether')).toContainText('Expired');
  await cardTitled(page, 'Acetone').click();
  await button(page, 'Edit').click();
  await pickDate(page, 'Expiry date', plusDays(today, 10));
  await button(page, 'Save container').click();
  await expect(shownExactly(page, 'Near expiry')).toBeVisible();
  await button(page, 'Back').click();
  await expect(cardTitled(page, 'Acetone')).toContainText('Near expiry');

  // A search left behind must not hide what Home counted.
  await page.getByRole('searchbox').fill('ether');
  await page.getByRole('tab', { name: 'Home' }).click();
  await count.getByText('1', { exact: true }).click();
  await expect.poll(() => titlesInOrder(page, ['Acetone', 'Ether'])).toEqual(['Acetone']);
  await choose(page, 'Active');
  await expect(cardTitled(page, 'Ether')).toBeVisible();
});

test('acceptance check 7: disposal needs a reason, and moves the container under Disposed', async ({
  deviceOf,
  server,
  campus,
}) => {
  await (await addRooms(campus)).stock('Acetone');
  const page = await deviceOf(server.technician);
  await page.goto('/app/inventory');
  await cardTitled(page, 'Acetone').click();
  await button(page, 'Dispose').click();
  await field(page, 'Reason').fill('  ');
  await button(page, 'Save disposal').click();
  await expectErrors(page, ['Give a reason for the disposal.']);

  await field(page, 'Reason').fill('Collected as waste');
  await button(page, 'Save disposal').click();
  await expect(shownExactly(page, 'Disposed of')).toBeVisible();
  await expect(button(page, 'Edit')).toBeHidden();
  await button(page, 'Back').click();
  await expect(shownExactly(page, 'No containers in stock')).toBeVisible();
  await choose(page, 'Disposed');
  await expect(cardTitled(page, 'Acetone')).toContainText('Disposed');
  await expect
    .poll(() => campus.list('containers'))
    .toMatchObject([{ status: 'disposed', disposal_reason: 'Collected as waste' }]);
});

test('bad input is named at its field, and what was typed stays', async ({
  deviceOf,
  server,
  campus,
}) => {
  await addRooms(campus);
  const page = await deviceOf(server.technician);
  await page.goto('/app/inventory');
  await button(page, 'Add container').first().click();
  await fillEthanol(page, '1,000');
  await field(page, 'CAS number').fill(' CAS 64–17–5 ');
  await button(page, 'Save container').click();
  await expectErrors(page, ['can be read two ways']);
  await field(page, 'Amount').fill('0');
  await expectErrors(page, ['greater than 0']);
  await button(page, 'Back').click();
  await answerDialog(page, 'Keep editing');
  await expect(field(page, 'Chemical name')).toHaveValue('Ethanol');

  await field(page, 'Amount').fill('0,5');
  await button(page, 'Save container').dblclick();
  await expect
    .poll(() => campus.list('containers'))
    .toMatchObject([{ cas: '64-17-5', amount: 0.5 }]);
});

test('an edit keeps a stored amount and a colleague’s change, and goes in the history', async ({
  deviceOf,
  server,
  campus,
}) => {
  const { id } = await (await addRooms(campus)).stock('Acetone', { amount: 1.125 });
  const page = await deviceOf(server.technician);
  await page.goto(`/app/containers/${id}`);
  await button(page, 'Edit').click();
  await expect(field(page, 'Amount')).toHaveValue('1.125');
  await campus.put('containers', { id, cas: '67-64-1' });
  await field(page, 'Amount').fill('');
  await field(page, 'Amount').fill('1.125');
  await pick(page, 'Room', 'Store');
  await button(page, 'Save container').click();
  await expect(
    shownExactly(page, 'From Science Hall · Room 204 to Science Hall · Store')
  ).toBeVisible();
  await expect(shownExactly(page, 'Amount changed')).toBeHidden();

  await button(page, 'Edit').click();
  await field(page, 'Amount').fill('0.75');
  await button(page, 'Save container').click();
  await expect(shownExactly(page, 'From 1.125 L to 0.75 L')).toBeVisible();
  await expect
    .poll(() => campus.list('containers'))
    .toMatchObject([{ cas: '67-64-1', amount: 0.75 }]);
});

test('search and the room and hazard filters narrow the list', async ({
  deviceOf,
  server,
  campus,
}) => {
  const { store, stock } = await addRooms(campus);
  await stock('Methanol', { cas: '67-56-1', hazard_classes: ['flammable'], room_id: store.id });
  await stock('Ethanol', { cas: '64-17-5', hazard_classes: ['flammable'] });
  await stock('Nitric acid', { hazard_classes: ['corrosive'], room_id: store.id });
  const page = await deviceOf(server.technician);
  await page.goto('/app/inventory');
  const listed = expect.poll(() => titlesInOrder(page, ['Methanol', 'Ethanol', 'Nitric acid']));
  await listed.toEqual(['Ethanol', 'Methanol', 'Nitric acid']);

  await page.getByRole('searchbox').fill('67 56 1');
  await listed.toEqual(['Methanol']);
  await page.getByRole('searchbox').fill('nitirc');
  await listed.toEqual(['Nitric acid']);
  await expect(shown(page, /No exact match/)).toBeVisible();
  await page.getByRole('searchbox').fill('zzz');
  await button(page, 'Clear filters').click();

  await button(page, 'Filters').click();
  await page.getByRole('checkbox', { name: 'Flammable' }).click();
  await pick(page, 'Room', 'Science Hall · Store');
  await button(page, 'Apply').click();
  await listed.toEqual(['Methanol']);
});

test('a long list scrolls to its last container', async ({ deviceOf, server, campus }) => {
  const { stock } = await addRooms(campus);
  await Promise.all(Array.from({ length: 450 }, (_, index) => stock(`Buffer ${index + 1}`)));
  const page = await deviceOf(server.technician);
  await page.getByRole('tab', { name: 'Inventory' }).click();
  await scrollToEnd(page, 'Buffer 1', 'Buffer 450');
});

test('a card that grows while it is shown moves the next one down', async ({
  deviceOf,
  server,
  campus,
}) => {
  const { store, stock } = await addRooms(campus);
  await stock('Acetone', { room_id: store.id });
  await stock('Benzene');
  const page = await deviceOf(server.technician, { path: '/inventory' });
  async function gap() {
    const upper = await cardTitled(page, 'Acetone').boundingBox();
    const lower = await cardTitled(page, 'Benzene').boundingBox();
    return Math.round(lower.y - upper.y - upper.height);
  }
  await expect.poll(gap).toBe(12);

  const name = 'Solvent store behind the loading dock of the north wing';
  await campus.put('rooms', { id: store.id, name });
  await expect(cardTitled(page, 'Acetone')).toContainText(name);
  await expect.poll(gap).toBe(12);
});
