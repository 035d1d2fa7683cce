// Changing the plan: reassigning, moving, cancelling and catching up.
import { button } from './support/run';
import {
  addBen,
  card,
  choose,
  expect,
  pickDate,
  radio,
  selectAll,
  sheet,
  test,
} from './support/schedule';

test('handing one person’s week to another takes at most 10 taps', async ({
  day,
  openSchedule,
}) => {
  for (let n = 0; n < 40; n++) await day.schedule({ room: `${n}`, dueIn: (n % 6) - 1 });
  await day.schedule({ room: 'Next week', dueIn: 6 });
  await day.schedule({ room: 'Office', assignee_id: day.server.manager.user.id });
  const ben = await addBen(day);
  const page = await openSchedule();
  await page.getByRole('tab', { name: 'Home' }).click();
  let taps = 0;
  await page.exposeFunction('countTap', () => taps++);
  await page.evaluate('addEventListener("pointerdown", () => countTap(), true)');

  await page.getByRole('tab', { name: 'Schedule' }).click();
  await radio(page, 'Tess Sample').click();
  await selectAll(page);
  await button(page, 'Reassign').click();
  await choose(page, 'Assign to', 'Ben Sample');
  await button(page, 'Reassign 40 tasks').click();

  const bens = async () => (await day.stored('tasks')).filter(task => task.assignee_id === ben);
  await expect.poll(bens).toHaveLength(40);
  expect(taps).toBeGreaterThan(0);
  expect(taps).toBeLessThanOrEqual(10);
  await button(page, 'Next week').click();
  await expect(radio(page, 'Tess Sample · 41')).toBeAttached();
});

test('tasks from several days move and keep their spacing', async ({ day, openSchedule }) => {
  for (const dueIn of [0, 1, 2]) await day.schedule({ room: `${dueIn}`, dueIn });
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
    .poll(() => day.taskStates())
    .toEqual(['2027-01-28 open', '2027-02-01 open', '2027-02-03 open']);
});

test('a projected repeat is reassigned without touching the task before it', async ({
  day,
  openSchedule,
}) => {
  const { assignee_id } = await day.schedule();
  const ben = await addBen(day);
  const page = await openSchedule();
  await button(page, 'Next week').click();
  await card(page, 'Projected').click();
  await button(page, 'Reassign').click();
  await choose(page, 'Assign to', 'Ben Sample');
  await radio(page, 'From now on').click();
  await button(page, 'Reassign 1 task').click();
  await expect
    .poll(() => day.stored('tasks'))
    .toMatchObject([{ assignee_id, repeat_changes: [{ value: ben, only_this_time: false }] }]);
});

test('next week’s leave is covered before this week’s task is done, in a week that was to be skipped', async ({
  day,
  openSchedule,
}) => {
  const task = await day.schedule();
  const skip = { from: '2027-02-03', to: '2027-02-03', reason: 'Tess is away' };
  await day.put('tasks', { skip }, { id: task.id });
  const ben = await addBen(day);
  const page = await openSchedule();
  await card(page, /Room /).click();
  await button(page, 'Don’t skip Feb 3, 2027').click();
  await expect(page.getByText('Tess is away')).toBeHidden();
  await button(page, 'Back').click();

  await button(page, 'Next week').click();
  await card(page, 'Projected').click();
  await button(page, 'Reassign').click();
  await choose(page, 'Assign to', 'Ben Sample');
  await expect(radio(page, 'This time only')).toBeChecked();
  await button(page, 'Reassign 1 task').click();
  await expect(radio(page, 'Ben Sample · 1')).toBeAttached();
  await card(page, /Projected.*Changed this time/s).click();
  await card(page, /^Open the task due/).click();
  await expect(page.getByText('On Wed, Feb 3: Ben Sample')).toBeVisible();

  await expect
    .poll(() => day.stored('tasks'))
    .toMatchObject([{ repeat_changes: [{ value: ben }] }]);
  await day.inspect(task);
  expect((await day.stored('tasks')).find(({ status }) => status === 'open')).toMatchObject({
    due_date: '2027-02-03',
    assignee_id: ben,
    usual_assignee_id: task.assignee_id,
  });
});

test('cancelling one week needs a reason, and the repeat goes on until it is stopped', async ({
  day,
  openSchedule,
}) => {
  await day.schedule();
  const page = await openSchedule();
  await selectAll(page);
  await button(page, 'Cancel').click();
  await button(page, 'Cancel 1 task').click();
  await expect(page.getByText('Give a reason.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Water is off');
  await button(page, 'Cancel 1 task').click();
  await expect(card(page, /Cancelled.*Water is off/s)).toBeVisible();
  await expect.poll(() => day.taskStates()).toEqual(['2027-01-27 cancelled', '2027-02-03 open']);

  await button(page, 'Next week').click();
  await selectAll(page);
  await button(page, 'Cancel').click();
  await radio(page, 'Stop repeating').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Lab closed');
  await button(page, 'Stop 1 series').click();
  await expect
    .poll(() => day.taskStates())
    .toEqual(['2027-01-27 cancelled', '2027-02-03 cancelled']);
});

test('a break is planned ahead from its own week, offline', async ({ day, openSchedule }) => {
  const task = await day.schedule();
  const page = await openSchedule();
  await button(page, 'Next week').click();
  day.server.setFault('offline');
  await selectAll(page);
  await button(page, 'Cancel').click();
  await radio(page, 'Skip a range of dates').click();
  await pickDate(page, 'Last date to skip', '2027-02-14');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Winter break');
  await button(page, 'Skip dates for 1 task').click();
  await button(page, 'Next week').click();
  await expect(card(page, 'Will be skipped: Winter break')).toBeVisible();
  await expect(radio(page, 'Wed, Feb 10, 0 tasks')).toBeVisible();

  day.server.setFault(undefined);
  await expect
    .poll(() => day.stored('tasks'), { timeout: 20_000 })
    .toMatchObject([{ status: 'open', skips: [{ reason: 'Winter break' }] }]);
  await day.inspect(task);
  expect(await day.taskStates()).toEqual([
    '2027-01-27 done',
    '2027-02-03 cancelled',
    '2027-02-10 cancelled',
    '2027-02-17 open',
  ]);
});

test('a series done three weeks late shows as behind, and Catch up records what it missed', async ({
  day,
  openSchedule,
}) => {
  await day.inspect(await day.schedule({ due_date: '2027-01-04' }));
  const page = await openSchedule();
  await expect(card(page, /Due Mon, Jan 11.*Behind by 3 dates/s)).toBeVisible();
  await selectAll(page);
  await button(page, 'Catch up').click();
  await button(page, 'Skip missed dates').click();
  await expect
    .poll(() => day.taskStates())
    .toEqual([
      '2027-01-04 done',
      '2027-01-11 cancelled',
      '2027-01-18 cancelled',
      '2027-01-25 cancelled',
      '2027-02-01 open',
    ]);
});

test('an inactive person keeps their tasks through an edit, until they are reassigned', async ({
  day,
  openSchedule,
}) => {
  const { admin, technician } = day.server;
  for (let n = 0; n < 12; n++) await day.schedule({ room: `${100 + n}`, dueIn: n * 3 });
  await day.put('users', { active: false }, { id: technician.user.id, as: admin });
  const ben = await addBen(day);
  const page = await openSchedule();
  await card(page, /Room 100.*Needs reassigning/s).click();
  await button(page, 'Edit').click();
  await expect(button(page, 'Assignee, Tess Sample (inactive)')).toBeVisible();
  await page.getByRole('textbox', { name: 'Title' }).fill('Renamed');
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await day.stored('tasks')).find(task => task.title === 'Renamed'))
    .toMatchObject({ assignee_id: technician.user.id });
  await button(page, 'Back').click();

  const notice = page.getByText('Tess Sample is inactive, with 12 tasks to reassign.');
  await expect(notice).toBeVisible();
  await card(page, /^Reassign them/).click();
  await expect(radio(sheet(page, 'Reassign'), 'From now on')).toBeChecked();
  await choose(page, 'Assign to', 'Ben Sample');
  await button(page, 'Reassign 12 tasks').click();
  await expect(notice).toBeHidden();
  await expect
    .poll(() => day.stored('tasks'))
    .toMatchObject(Array(12).fill({ assignee_id: ben, usual_assignee_id: null }));
});
