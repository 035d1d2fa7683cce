// A list under another screen or tab keeps drawing only the rows near its view.
import { expect, test } from './support/fixtures';
import { button, card } from './support/steps';

const ROOMS = 120;

test('a covered list does not draw every row', async ({ deviceOf, server, campus }) => {
  for (let room = 1; room <= ROOMS; room++) await campus.schedule({ room: `${room}` });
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
