// The task form: many places at once, its errors, and edits to a repeating task.
import { addBen, expect, test } from './support/schedule';
import { button, card, pick, pickDate, radio } from './support/steps';

test('every room of a building is one form, less those already scheduled', async ({
  openSchedule,
  campus,
}) => {
  const { building_id } = await campus.schedule({ room: '204', dueIn: 1 });
  for (const name of ['101', '102', '103']) await campus.put('rooms', { building_id, name });
  await campus.put('templates', {
    name: 'Retired',
    archived: true,
    items: [{ id: 'a', text: 'A' }],
  });
  const page = await openSchedule();

  await button(page, 'New task').click();
  await button(page, 'Template').click();
  await expect(radio(page, 'Retired')).toHaveCount(0);
  await radio(page, 'Eyewash').click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Eyewash');
  await button(page, 'Location').click();
  await page.getByRole('checkbox', { name: /^Science Hall.*4 rooms/ }).click();
  await button(page, 'Done (4)').click();
  await expect(page.getByText('already due in Science Hall · Room 204')).toBeVisible();
  await button(page, 'Leave it out').click();
  await pick(page, 'Assignee', 'Tess Sample');
  await pickDate(page, 'Due date', '2027-03-31');
  await radio(page, 'Monthly').click();
  await expect(page.getByText('Then Fri, Apr 30 · Sun, May 30')).toBeVisible();
  await button(page, 'Schedule 3 tasks').click();

  await expect(radio(page, 'Wed, Mar 31, 3 tasks')).toBeChecked();
  await button(page, 'Select').first().click();
  // The toast would lie over the selection's buttons.
  expect(await page.getByText('Scheduled 3 tasks.').count()).toBe(0);
  const added = async () => (await campus.list('tasks')).filter(task => task.repeat === 'monthly');
  await expect.poll(added).toHaveLength(3);
  expect(new Set((await added()).flatMap(task => [task.series_id, task.room_id])).size).toBe(6);
});

test('a search finds a room, and a building can be the place itself', async ({
  openSchedule,
  campus,
}) => {
  const { building_id } = await campus.schedule({ room: '204', dueIn: 30 });
  const room = await campus.put('rooms', { building_id, name: '310' });
  const page = await openSchedule();
  await button(page, 'New task').click();
  await radio(page, 'Other').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Fire drill');
  await button(page, 'Location').click();
  await page.getByRole('checkbox', { name: 'Science Hall as one place' }).click();
  await page.getByRole('searchbox', { name: 'Search buildings and rooms' }).fill('SCI 31');
  await button(page, 'Select all 1').click();
  await button(page, 'Done (2)').click();
  await pick(page, 'Assignee', 'Tess Sample');
  await button(page, 'Schedule 2 tasks').click();

  const drills = async () => (await campus.list('tasks')).filter(task => task.type === 'other');
  await expect.poll(drills).toMatchObject([{ building_id, room_id: null }, { room_id: room.id }]);
});

test('an empty campus is led to a building and a template, and errors sit at their fields', async ({
  openSchedule,
  campus,
}) => {
  const page = await openSchedule();
  await expect(page.getByText('Add a building first')).toBeVisible();
  await button(page, 'New task').click();
  await expect(button(page, 'Add a template')).toBeVisible();
  await button(page, 'Schedule 1 task').click();
  await expect(page.getByRole('alert')).toContainText([
    'An inspection needs a template.',
    'Enter a title.',
    'An inspection needs a building.',
    'Choose who will do it.',
  ]);
  await button(page, 'Add a building').click();
  await expect(page).toHaveURL(/building-form/);
  expect(await campus.list('tasks')).toEqual([]);
});

test('an edit previews the repeats as they are planned, and warns before it clears that plan', async ({
  openSchedule,
  campus,
}) => {
  const { id } = await campus.schedule();
  const change_repeat = { ahead: 1, due_date: '2027-02-05' };
  await campus.put('tasks', { id, change_repeat, only_this_time: true });
  const page = await openSchedule();
  await card(page, 'Room 204').click();
  await button(page, 'Edit').click();
  await expect(page.getByText('Then Fri, Feb 5 · Wed, Feb 10')).toBeVisible();

  await radio(page, 'Monthly').click();
  await expect(page.getByText('Then Sat, Feb 27 · Sat, Mar 27')).toBeVisible();
  await expect(page.getByText('clears the dates and people planned')).toBeVisible();
});

for (const [reach, next] of [
  ['This time only', /Room 204.*Tess Sample.*Projected/s],
  ['From now on', /Room 204.*Ben Sample.*Projected/s],
] as const) {
  test(`an edit holds "${reach}"`, async ({ openSchedule, server, campus }) => {
    await campus.schedule();
    const ben = await addBen(server);
    const page = await openSchedule();
    await card(page, 'Room 204').click();
    await button(page, 'Edit').click();
    await pick(page, 'Assignee', 'Ben Sample');
    await radio(page, reach).click();
    await button(page, 'Save').click();
    await expect.poll(() => campus.list('tasks')).toMatchObject([{ assignee_id: ben }]);
    await button(page, 'Back').click();
    await button(page, 'Next week').click();
    await expect(card(page, next)).toBeVisible();
  });
}
