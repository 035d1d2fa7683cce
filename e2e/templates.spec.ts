// Writing, reordering and archiving templates, and adding the starters.
import { expect, test } from './support/fixtures';
import { button } from './support/steps';

const item = (page, place) => page.getByRole('textbox', { name: `Item ${place}`, exact: true });
const storedItems = async campus =>
  (await campus.list('templates'))[0]?.items.map(({ id, text }) => `${id}:${text}`);

async function editTemplate(deviceOf, server, campus, letters) {
  const items = [...letters].map(id => ({ id, text: id.toUpperCase() }));
  const { id } = await campus.put('templates', { name: 'Eyewash', items });
  return deviceOf(server.manager, { path: `/template-form?id=${id}` });
}

async function centreOf(page, place) {
  const { x, y, width, height } = await page.getByTestId(`drag-handle-${place}`).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Moves a frame at a time, as a hand does. */
async function glide(page, start, end, moveTo) {
  for (let step = 1; step <= 20; step++) {
    await moveTo({ x: start.x, y: start.y + ((end.y - start.y) * step) / 20 });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

async function drag(page, from, to) {
  await page.getByTestId(`drag-handle-${from}`).hover();
  const [start, end] = [await centreOf(page, from), await centreOf(page, to)];
  await page.mouse.down();
  await expect(item(page, from)).toHaveCSS('pointer-events', 'none');
  await glide(page, start, end, ({ x, y }) => page.mouse.move(x, y));
  await page.mouse.up();
}

test('Enter begins the next item, and blank rows are dropped', async ({
  deviceOf,
  server,
  campus,
}) => {
  const page = await deviceOf(server.manager, { path: '/templates' });
  await expect(page.getByText('No templates yet')).toBeVisible();
  await button(page, 'New template').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Enter the template’s name.')).toBeVisible();
  await expect(page.getByText('Add at least one item.')).toBeVisible();

  await page.getByLabel('Name').fill('Fume hood');
  await item(page, 1).click();
  await page.keyboard.type('Sash moves\n\nAlarm works\n');
  await expect(item(page, 4)).toBeFocused();
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: /^Fume hood/ })).toContainText('2 items');
  await expect
    .poll(() => campus.list('templates'))
    .toMatchObject([
      {
        items: [
          { text: 'Sash moves', order: 0 },
          { text: 'Alarm works', order: 1 },
        ],
      },
    ]);
});

test('items keep their ids through moves by keyboard, rewording and removal', async ({
  deviceOf,
  server,
  campus,
}) => {
  const page = await editTemplate(deviceOf, server, campus, 'abcd');
  await button(page, 'Move down from place 1').focus();
  await page.keyboard.press('Enter');
  await expect(button(page, 'Move down from place 2')).toBeFocused();
  await page.keyboard.press('Enter');
  await button(page, 'Move up from place 4').click();
  await item(page, 1).fill('B reworded');
  await button(page, 'Remove from place 2').click();
  await button(page, 'Save').click();
  await expect.poll(() => storedItems(campus)).toEqual(['b:B reworded', 'd:D', 'a:A']);
});

test('items are reordered by drag, far down a long list too', async ({
  deviceOf,
  server,
  campus,
}) => {
  const page = await editTemplate(deviceOf, server, campus, 'abcdefghijkl');
  await drag(page, 1, 3);
  await expect(item(page, 3)).toHaveValue('A');
  await drag(page, 12, 10);
  await expect(item(page, 10)).toHaveValue('L');
  await drag(page, 11, 9);
  await expect(item(page, 9)).toHaveValue('J');
  await button(page, 'Save').click();
  await expect
    .poll(() => storedItems(campus))
    .toEqual([...'bcadefghjilk'].map(id => `${id}:${id.toUpperCase()}`));
});

test('a finger on the handle drags an item, and does not scroll', async ({
  deviceOf,
  server,
  campus,
}) => {
  const page = await editTemplate(deviceOf, server, campus, 'abcdefgh');
  const [start, end] = [await centreOf(page, 1), await centreOf(page, 3)];
  const devTools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', start);
  await expect(item(page, 1)).toHaveCSS('pointer-events', 'none');
  await glide(page, start, end, point => touch('touchMove', point));
  await touch('touchEnd');
  await expect(item(page, 3)).toHaveValue('A');
});

test('leaving with unsaved items asks first', async ({ deviceOf, server, campus }) => {
  const page = await editTemplate(deviceOf, server, campus, 'ab');
  await item(page, 2).fill('Half typed');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(item(page, 2)).toHaveValue('Half typed');
});

test('a starter is added with a tap, then edited, archived and restored', async ({
  deviceOf,
  server,
  campus,
}) => {
  const page = await deviceOf(server.manager, { path: '/templates' });
  await expect(page.getByText('not proof of compliance')).toBeVisible();
  await button(page, 'Add AED').click();
  await expect(button(page, 'Add AED')).toBeHidden();
  await page.getByRole('button', { name: /^AED/ }).click();
  await item(page, 1).fill('The green light blinks');
  await button(page, 'Save').click();

  await button(page, 'Archive AED').click();
  await button(page, 'Archive').click();
  await expect.poll(() => campus.list('templates')).toMatchObject([{ archived: true }]);
  await page.getByRole('radio', { name: 'Archived' }).click();
  await button(page, 'Restore AED').click();
  await expect(page.getByText('Nothing is archived')).toBeVisible();
  await expect.poll(() => campus.list('templates')).toMatchObject([{ archived: false }]);
  const items = await storedItems(campus);
  expect(items).toHaveLength(6);
  expect(items[0]).toContain('The green light blinks');
});
