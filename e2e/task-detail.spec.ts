// Task detail: marking done, saying that it couldn't be done, and the history of a series.
import { nextTaskId } from '@campus-safety/domain';
import { expect, expectRunIn, ITEMS, shown, startNext, stopCard, test } from './support/day';
import { answer, button, expectAnswer, runItem } from './support/run';

test('Mark done tapped twice finishes once and names the next date', async ({ day, open }) => {
  await day.schedule({ room: '1', type: 'inventory_check' });
  await day.schedule({ room: '2', type: 'other', repeat: 'none' });
  const page = await open('technician');
  await button(page, 'Start next').click();
  await button(page, 'Mark done').dblclick({ delay: 60 });

  await expect(shown(page, `Next due ${day.words(7)}`)).toBeVisible();
  await expect
    .poll(() => day.taskStates())
    .toEqual([`${day.date()} done`, `${day.date()} open`, `${day.date(7)} open`]);
  await button(page, 'Next stop').click();
  await expect(shown(page, 'Science Hall · Room 2')).toBeVisible();
  await expect(button(page, 'Mark done')).toBeVisible();
});

test('a task that couldn’t be done stays due, and the manager sees why', async ({ day, open }) => {
  const task = await day.schedule({ room: '1' });
  await day.schedule({ room: '2' });
  const page = await open('technician');
  await stopCard(page, 'Room 1').click();
  await button(page, 'Couldn’t do it').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Exam until four');
  await button(page, 'In use').click();
  await expect(button(page, 'Next stop')).toBeVisible();
  await button(page, 'Back').click();
  await expect(stopCard(page, 'Room 1')).toContainText('Couldn’t do it: In use');
  await startNext(page);
  await expectRunIn(page, '2');

  const manager = await open('manager', `/tasks/${task.id}`);
  await expect(shown(manager, 'In use: Exam until four')).toBeVisible();
  await expect(shown(manager, /Tess Sample tried on .* The task is still due/)).toBeVisible();
  expect(await day.taskStates()).toContain(`${day.date()} open`);
});

test('giving up in a run keeps its answers, and leaves no blank draft', async ({ day, open }) => {
  await day.schedule({ room: '1' });
  await day.schedule({ room: '2' });
  const page = await open('technician');
  await startNext(page);
  await button(page, 'Couldn’t do it').click();
  await button(page, 'Locked').click();
  await button(page, 'Next stop').click();
  await expectRunIn(page, '2');
  await answer(page, ITEMS[0], 'Pass');
  await button(page, 'Couldn’t do it').click();
  await button(page, 'Unsafe').click();
  await button(page, 'Go to Home').click();

  await expect(stopCard(page, 'Room 1')).toContainText('Couldn’t do it: Locked');
  await button(page, 'Resume').click();
  await expectAnswer(page, ITEMS[0], 'Pass');
  await expect.poll(async () => (await day.stored('task_attempts')).length).toBe(2);
  await expect.poll(async () => (await day.stored('inspections')).length).toBe(1);
});

test('the history shows done, late, skipped and extra, and opens a record', async ({
  day,
  open,
}) => {
  const late = await day.schedule({ dueIn: -14 });
  const { id, room_id } = await day.inspect(late, { 1: 'Barely a trickle' });
  await day.put('issues', { title: 'Weak flow', severity: 'high', room_id, inspection_id: id });
  await day.inspect(late, {}, day.server.manager);
  const skippedId = nextTaskId(late.id);
  await day.put('tasks', { status: 'cancelled', cancel_reason: 'Lab closed' }, { id: skippedId });
  await day.inspect({ ...late, id: nextTaskId(skippedId) });
  const page = await open('manager', `/tasks/${nextTaskId(nextTaskId(skippedId))}`);

  const entries = page.getByRole('button', { name: /^Due / });
  await expect(entries).toHaveText([
    /Tess Sample.*Done(?! late)/,
    /Max Sample.*Extra: task was already done/,
    /Tess Sample.*Done late.*1 failed/,
  ]);
  await expect(shown(page, /Max Sample.*Lab closed/s)).toBeVisible();
  await expect(shown(page, /^Skipped$/)).toBeVisible();
  await expect(button(page, 'Edit')).toBeVisible();
  await expect(button(page, 'Reassign')).toBeVisible();

  await entries.last().click();
  await expect(runItem(page, ITEMS[1])).toContainText('Barely a trickle');
  await expect(page.getByRole('button', { name: 'Weak flow' })).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('older history loads on demand, and says so when it can’t', async ({ day, open }) => {
  const old = await day.schedule({ type: 'other', repeat: 'yearly', dueIn: -300 });
  const completed_at = `${day.date(-300)}T12:00:00Z`;
  await day.put('tasks', { status: 'done', completed_at }, { id: old.id });
  const page = await open('technician', `/tasks/${nextTaskId(old.id)}`);
  await expect(button(page, 'Show older history')).toBeVisible();
  await expect(shown(page, `Due ${day.words(-300)}`)).toHaveCount(0);

  await page.context().setOffline(true);
  await button(page, 'Show older history').click();
  await expect(shown(page, 'Older history will load when you are back online.')).toBeVisible();
  await page.context().setOffline(false);
  await expect(shown(page, `Due ${day.words(-300)}`)).toBeVisible();
});

test('a technician can read a colleague’s task, but not work or change it', async ({
  day,
  open,
}) => {
  const task = await day.schedule({ assignee_id: day.server.manager.user.id });
  const page = await open('technician', `/tasks/${task.id}`);
  await expect(page.getByRole('heading', { name: 'Eyewash check' })).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(1);
  await expect(button(page, 'Back')).toBeVisible();
});
