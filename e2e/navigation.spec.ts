// Moving between screens in a browser, which has a stack of its own.
import { expect, test } from './support/fixtures';
import { button, card, cardTitled } from './support/steps';

const title = page => page.getByRole('heading', { level: 1 });

test('the browser’s Back and Forward walk through the route groups', async ({
  campus,
  server,
  deviceOf,
}) => {
  await campus.addScienceHall();
  const page = await deviceOf(server.manager, { path: '/more' });
  await card(page, /^Locations/).click();
  await cardTitled(page, 'Science Hall').click();
  await expect(title(page)).toHaveText('Building');

  await page.goBack();
  await expect(title(page)).toHaveText('Locations');
  await page.goBack();
  await expect(title(page)).toHaveText('More');
  await page.goForward();
  await expect(title(page)).toHaveText('Locations');
  await button(page, 'Back').click();
  await expect(title(page)).toHaveText('More');
  await expect(page).toHaveURL(/\/more$/);
});

test('a covered list takes no focus, and keeps its search and its place', async ({
  campus,
  server,
  deviceOf,
}) => {
  const { id: building_id } = await campus.put('buildings', { name: 'Annex', code: 'ANX' });
  for (let number = 100; number < 130; number++) {
    await campus.put('rooms', { building_id, name: `${number}` });
  }
  const page = await deviceOf(server.manager, { path: `/locations/${building_id}` });
  const search = page.getByLabel('Search rooms');
  await search.fill('12');
  const last = cardTitled(page, 'Room 129');
  await expect(async () => {
    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, 2000);
    await expect(last).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();

  await last.click();
  await expect(title(page)).toHaveText('Edit room');
  await search.focus();
  await expect(search).not.toBeFocused();

  await button(page, 'Back').click();
  await expect(search).toHaveValue('12');
  await expect(last).toBeInViewport({ ratio: 1 });
});

test('icons are drawn in the font that the app loads', async ({ server, deviceOf }) => {
  const page = await deviceOf(server.technician);
  const icon = page.getByRole('tab', { name: 'Home' }).locator('[aria-hidden]');
  const fontStatus = () =>
    icon.evaluate(element => {
      const { fontFamily } = getComputedStyle(element);
      return [...document.fonts].find(font => font.family === fontFamily)?.status;
    });
  await expect.poll(fontStatus).toBe('loaded');
});
