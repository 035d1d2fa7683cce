// What all lists and records share: a prompt when empty, and the time of the last change.
import { formatMoment } from '../apps/mobile/src/lib/format';
import { expect, test } from './support/fixtures';
import { shown } from './support/steps';

const openTab = (page, name) => page.getByRole('tab', { name }).click();

test('empty lists say so, and offer to add only where the role allows', async ({
  campus,
  server,
  deviceOf,
}) => {
  await campus.addScienceHall();
  for (const [who, scheduleButtons] of [
    [server.technician, 0],
    [server.manager, 2],
  ] as const) {
    const page = await deviceOf(who);
    await expect(shown(page, 'Nothing to do today')).toBeVisible();
    await openTab(page, 'Schedule');
    await expect(shown(page, /^Nothing is due/)).toBeVisible();
    const add = page.getByRole('button', { name: /^(New task|Schedule a task)$/ });
    await expect(add).toHaveCount(scheduleButtons);
    await openTab(page, 'Assets');
    await expect(shown(page, 'No safety assets yet')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Add asset' }).last()).toBeVisible();
  }
});

test('a record shows a colleague’s edit, and when it was made', async ({
  campus,
  server,
  deviceOf,
}) => {
  const { id } = await (await campus.addScienceHall()).schedule();
  const page = await deviceOf(server.technician);
  await page.goto(`/app/tasks/${id}`);
  const { updated_at } = await campus.put('tasks', { id, title: 'Shower check' });
  await expect(page.getByRole('heading', { name: 'Shower check' })).toBeVisible();
  const moment = formatMoment(updated_at, server.institution.time_zone).replace(/\s/g, ' ');
  await expect(shown(page, `Updated ${moment}`)).toBeVisible();
});
