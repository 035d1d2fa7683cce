// Changing the plan: reassigning, moving, cancelling and catching up.
import { addBen, expect, selectAll, test } from './support/schedule';
import { button, card, pick, pickDate, radio, sheet } from './support/steps';

test('handing one person’s week to another takes at most 10 taps', async ({
  openSchedule,
  server,
  campus,
}) => {
  for (let n = 0; n < 40; n++) await campus.schedule({ room: `${n}`, dueIn: (n % 6) - 1 });
  await campus.schedule({ room: 'Next week', dueIn: 6 });
  await campus.schedule({ room: 'Office', assignee_id: server.manager.user.id });
  const ben = await addBen(server);
  const page = await openSchedule();
  await page.getByRole('tab', { name: 'Home' }).click();
  let taps = 0;
  await page.exposeFunction('countTap', () => taps++);
  await page.evaluate('addEventListener("pointerdown", () => countTap(), true)');

  await page.getByRole('tab', { name: 'Schedule' }).click();
  await radio(page, 'Tess Sample').click();
  await selectAll(page);
  await button(page, 'Reassign').click();
  await pick(page, 'Assign to', 'Ben Sample');
  await button(page, 'Reassign 40 tasks').click();

  const bens = async () => (await campus.list('tasks')).filter(task => task.assignee_id === ben);
  await expect.poll(bens).toHaveLength(40);
  expect(taps).toBeGreaterThan(0);
  expect(taps).toBeLessThanOrEqual(10);
  await button(page, 'Next week').click();
  await expect(radio(page, 'Tess Sample · 41')).toBeAttached();
});

test('tasks from several days move and keep their spacing', async ({ openSchedule, campus }) => {
  for (const dueIn of [0, 1, 2]) await campus.schedule({ room: `${dueIn}`, dueIn });
  const page = await openSchedule();
  await button(page, 'Select').first().click();
  await page.getByRole('checkbox', { name: 'Room 0' }).click();
  await page.getByRole('checkbox', { name: 'Room 2' }).click();
  await button(page, 'Move').click();
  await pickDate(page, 'New date', '2027-02-01');
  await radio(page, 'Keep their spacing').click();
  await expect(page.getByText('They will be due Feb 1, 2027 to Feb 3, 2027.')).toBeVisible();
  await button(page, 'Move 2 tasks').click();
  await expect
    .poll(() => campus.taskStates())
    .toEqual(['2027-01-28 open', '2027-02-01 open', '2027-02-03 open']);
});

test('a projected repeat is reassigned without touching the task before it', async ({
  openSchedule,
  server,
  campus,
}) => {
  const { assignee_id } = await campus.schedule();
  const ben = await addBen(server);
  const page = await openSchedule();
  await button(page, 'Next week').click();
  await card(page, 'Projected').click();
  await button(page, 'Reassign').click();
  await pick(page, 'Assign to', 'Ben Sample');
  await radio(page, 'From now on').click();
  await button(page, 'Reassign 1 task').click();
  await expect
    .poll(() => campus.list('tasks'))
    .toMatchObject([{ assignee_id, repeat_changes: [{ value: ben, only_this_time: false }] }]);
});

test('next week’s leave is covered before this week’s task is done, in a week that was to be skipped', async ({
  server,
  campus,
  openSchedule,
}) => {
  const task = await campus.schedule();
  const skip = { from: '2027-02-03', to: '2027-02-03', reason: 'Tess is away' };
  await campus.put('tasks', { id: task.id, skip });
  const ben = await addBen(server);
  const page = await openSchedule();
  await card(page, /Room /).click();
  await button(page, 'Don’t skip Feb 3, 2027').click();
  await expect(page.getByText('Tess is away')).toBeHidden();
  await button(page, 'Back').click();

  await button(page, 'Next week').click();
  await card(page, 'Projected').click();
  await button(page, 'Reassign').click();
  await pick(page, 'Assign to', 'Ben Sample');
  await expect(radio(page, 'This time only')).toBeChecked();
  await button(page, 'Reassign 1 task').click();
  await expect(radio(page, 'Ben Sample · 1')).toBeAttached();
  await card(page, /Projected.*Changed this time/s).click();
  await card(page, /^Open the task due/).click();
  await expect(page.getByText('On Wed, Feb 3: Ben Sample')).toBeVisible();

  await expect
    .poll(() => campus.list('tasks'))
    .toMatchObject([{ repeat_changes: [{ value: ben }] }]);
  await campus.inspect(task);
  expect((await campus.list('tasks')).find(({ status }) => status === 'open')).toMatchObject({
    due_date: '2027-02-03',
    assignee_id: ben,
    usual_assignee_id: task.assignee_id,
  });
});

test('cancelling one week needs a reason, and the repeat goes on until it is stopped', async ({
  openSchedule,
  campus,
}) => {
  await campus.schedule();
  const page = await openSchedule();
  await selectAll(page);
  await button(page, 'Cancel').click();
  await button(page, 'Cancel 1 task').click();
  await expect(page.getByText('Give a reason.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Water is off');
  await button(page, 'Cancel 1 task').click();
  await expect(card(page, /Cancelled.*Water is off/s)).toBeVisible();
  await expect.poll(() => campus.taskStates()).toEqual(['2027-01-27 cancelled', '2027-02-03 open']);

  await button(page, 'Next week').click();
  await selectAll(page);
  await button(page, 'Cancel').click();
  await radio(page, 'Stop repeating').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Lab closed');
  await button(page, 'Stop 1 series').click();
  await expect
    .poll(() => campus.taskStates())
    .toEqual(['2027-01-27 cancelled', '2027-02-03 cancelled']);
});

test('a break is planned ahead from its own week, offline', async ({
  openSchedule,
  server,
  campus,
}) => {
  const task = await campus.schedule();
  const page = await openSchedule();
  await button(page, 'Next week').click();
  server.setFault('offline');
  await selectAll(page);
  await button(page, 'Cancel').click();
  await radio(page, 'Skip a range of dates').click();
  await pickDate(page, 'Last date to skip', '2027-02-14');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Winter break');
  await button(page, 'Skip dates for 1 task').click();
  await button(page, 'Next week').click();
  await expect(card(page, 'Will be skipped: Winter break')).toBeVisible();
  await expect(radio(page, 'Wed, Feb 10, 0 tasks')).toBeVisible();

  server.setFault(undefined);
  await expect
    .poll(() => campus.list('tasks'), { timeout: 20_000 })
    .toMatchObject([{ status: 'open', skips: [{ reason: 'Winter break' }] }]);
  await campus.inspect(task);
  expect(await campus.taskStates()).toEqual([
    '2027-01-27 done',
    '2027-02-03 cancelled',
    '2027-02-10 cancelled',
    '2027-02-17 open',
  ]);
});

test('a series done three weeks late shows as behind, and Catch up records what it missed', async ({
  openSchedule,
  campus,
}) => {
  await campus.inspect(await campus.schedule({ due_date: '2027-01-04' }));
  const page = await openSchedule();
  await expect(card(page, /Due Mon, Jan 11.*Behind by 3 dates/s)).toBeVisible();
  await selectAll(page);
  await button(page, 'Catch up').click();
  await button(page, 'Skip missed dates').click();
  await expect
    .poll(() => campus.taskStates())
    .toEqual([
      '2027-01-04 done',
      '2027-01-11 cancelled',
      '2027-01-18 cancelled',
      '2027-01-25 cancelled',
      '2027-02-01 open',
    ]);
});

test('an inactive person keeps their tasks through an edit, until they are reassigned', async ({
  openSchedule,
  server,
  campus,
}) => {
  const { admin, technician } = server;
  for (let n = 0; n < 12; n++) await campus.schedule({ room: `${100 + n}`, dueIn: n * 3 });
  await campus.put('users', { id: technician.user.id, active: false }, admin);
  const ben = await addBen(server);
  const page = await openSchedule();
  await card(page, /Room 100.*Needs reassigning/s).click();
  await button(page, 'Edit').click();
  await expect(button(page, 'Assignee, Tess Sample (inactive)')).toBeVisible();
  await page.getByRole('textbox', { name: 'Title' }).fill('Renamed');
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await campus.list('tasks')).find(task => task.title === 'Renamed'))
    .toMatchObject({ assignee_id: technician.user.id });
  await button(page, 'Back').click();

  const notice = page.getByText('Tess Sample is inactive, with 12 tasks to reassign.');
  await expect(notice).toBeVisible();
  await card(page, /^Reassign them/).click();
  await expect(radio(sheet(page, 'Reassign'), 'From now on')).toBeChecked();
  await pick(page, 'Assign to', 'Ben Sample');
  await button(page, 'Reassign 12 tasks').click();
  await expect(notice).toBeHidden();
  await expect
    .poll(() => campus.list('tasks'))
    .toMatchObject(Array(12).fill({ assignee_id: ben, usual_assignee_id: null }));
});
