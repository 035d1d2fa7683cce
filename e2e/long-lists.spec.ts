// Lists that draw only the rows near their view.
import { expect, test } from './support/fixtures';
import { button, card } from './support/steps';

const ROOMS = 120;

test.beforeEach(async ({ campus }) => {
  for (let room = 1; room <= ROOMS; room++) await campus.schedule({ room: `${room}` });
});

test('a covered list does not draw every row', async ({ deviceOf, server }) => {
  const page = await deviceOf(server.technician);
  // Hidden rows count too.
  const rows = page.getByText(/^Room \d+/);

  /** Lets the list lay itself out until its count of rows holds for 30 frames. */
  async function rowsOnceSettled(): Promise<number> {
    const before = await rows.count();
    await page.evaluate(async () => {
      for (let frame = 0; frame < 30; frame++) await new Promise(requestAnimationFrame);
    });
    return (await rows.count()) === before ? before : rowsOnceSettled();
  }

  await card(page, /Room 1\b/).click();
  await expect(button(page, 'Start inspection')).toBeVisible();
  expect(await rowsOnceSettled()).toBeLessThan(ROOMS / 4);

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(card(page, /^Incidents/)).toBeVisible();
  expect(await rowsOnceSettled()).toBeLessThan(ROOMS / 4);
});

test('a search is corrected faster than a slow phone draws it', async ({ deviceOf, server }) => {
  const page = await deviceOf(server.manager, { path: '/schedule' });
  const search = page.getByRole('searchbox', { name: 'Search tasks' });
  await search.fill('117');
  await expect(card(page, /Room \d/)).toHaveText([/Room 117/]);

  const tools = await page.context().newCDPSession(page);
  await tools.send('Emulation.setCPUThrottlingRate', { rate: 6 });
  // Typed inside the page, so that a keystroke can land between any two turns of React's work.
  await page.evaluate(async () => {
    const { port1, port2 } = new MessageChannel();
    const turn = () =>
      new Promise(resolve => {
        port1.onmessage = resolve;
        port2.postMessage(null);
      });
    for (let turns = 1; turns <= 6; turns++) {
      document.execCommand('delete');
      for (let taken = 0; taken < turns; taken++) await turn();
      document.execCommand('insertText', false, '7');
      await new Promise(resolve => requestIdleCallback(resolve));
    }
  });
  await expect(search).toHaveValue('117');
  await expect(card(page, /Room \d/)).toHaveText([/Room 117/]);
});
