// Task detail: marking done, saying that it couldn't be done, and the history of a series.
import { nextTaskId } from '@campus-safety/domain';
import { EYEWASH_ITEMS } from './support/campus';
import { expect, test } from './support/fixtures';
import { answer, expectAnswer, expectRunIn, runItem, startNext } from './support/run';
import { button, card, shown } from './support/steps';

test('Mark done tapped twice finishes once and names the next date', async ({
  deviceOf,
  server,
  campus,
}) => {
  await campus.schedule({ room: '1', type: 'inventory_check' });
  await campus.schedule({ room: '2', type: 'other', repeat: 'none' });
  const page = await deviceOf(server.technician);
  await button(page, 'Start next').click();
  await button(page, 'Mark done').dblclick({ delay: 60 });

  await expect(shown(page, `Next due ${campus.words(7)}`)).toBeVisible();
  await expect
    .poll(() => campus.taskStates())
    .toEqual([`${campus.date()} done`, `${campus.date()} open`, `${campus.date(7)} open`]);
  await button(page, 'Next stop').click();
  await expect(shown(page, 'Science Hall · Room 2')).toBeVisible();
  await expect(button(page, 'Mark done')).toBeVisible();
});

test('a task that couldn’t be done stays due, and the manager sees why', async ({
  deviceOf,
  server,
  campus,
}) => {
  const task = await campus.schedule({ room: '1' });
  await campus.schedule({ room: '2' });
  const page = await deviceOf(server.technician);
  await card(page, 'Room 1').click();
  await button(page, 'Couldn’t do it').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Exam until four');
  await button(page, 'In use').click();
  await expect(button(page, 'Next stop')).toBeVisible();
  await button(page, 'Back').click();
  await expect(card(page, 'Room 1')).toContainText('Couldn’t do it: In use');
  await startNext(page);
  await expectRunIn(page, '2');

  const manager = await deviceOf(server.manager, { path: `/tasks/${task.id}` });
  await expect(shown(manager, 'In use: Exam until four')).toBeVisible();
  await expect(shown(manager, /Tess Sample tried on .* The task is still due/)).toBeVisible();
  expect(await campus.taskStates()).toContain(`${campus.date()} open`);
});

test('giving up in a run keeps its answers, and leaves no blank draft', async ({
  deviceOf,
  server,
  campus,
}) => {
  await campus.schedule({ room: '1' });
  await campus.schedule({ room: '2' });
  const page = await deviceOf(server.technician);
  await startNext(page);
  await button(page, 'Couldn’t do it').click();
  await button(page, 'Locked').click();
  await button(page, 'Next stop').click();
  await expectRunIn(page, '2');
  await answer(page, EYEWASH_ITEMS[0], 'Pass');
  await button(page, 'Couldn’t do it').click();
  await button(page, 'Unsafe').click();
  await button(page, 'Go to Home').click();

  await expect(card(page, 'Room 1')).toContainText('Couldn’t do it: Locked');
  await button(page, 'Resume').click();
  await expectAnswer(page, EYEWASH_ITEMS[0], 'Pass');
  await expect.poll(async () => (await campus.list('task_attempts')).length).toBe(2);
  await expect.poll(async () => (await campus.list('inspections')).length).toBe(1);
});

test('the history shows done, late, skipped and extra, and opens a record', async ({
  deviceOf,
  server,
  campus,
}) => {
  const late = await campus.schedule({ dueIn: -14 });
  const { id, room_id } = await campus.inspect(late, { 1: 'Barely a trickle' });
  await campus.put('issues', { title: 'Weak flow', severity: 'high', room_id, inspection_id: id });
  await campus.inspect(late, {}, server.manager);
  const skippedId = nextTaskId(late.id);
  await campus.put('tasks', { id: skippedId, status: 'cancelled', cancel_reason: 'Lab closed' });
  await campus.inspect({ ...late, id: nextTaskId(skippedId) });
  const page = await deviceOf(server.manager, {
    path: `/tasks/${nextTaskId(nextTaskId(skippedId))}`,
  });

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
  await expect(runItem(page, EYEWASH_ITEMS[1])).toContainText('Barely a trickle');
  await expect(page.getByRole('button', { name: 'Weak flow' })).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('older history loads on demand, and says so when it can’t', async ({
  deviceOf,
  server,
  campus,
}) => {
  const old = await campus.schedule({ type: 'other', repeat: 'yearly', dueIn: -300 });
  const completed_at = `${campus.date(-300)}T12:00:00Z`;
  await campus.put('tasks', { id: old.id, status: 'done', completed_at });
  const page = await deviceOf(server.technician, { path: `/tasks/${nextTaskId(old.id)}` });
  await expect(button(page, 'Show older history')).toBeVisible();
  await expect(shown(page, `Due ${campus.words(-300)}`)).toHaveCount(0);

  await page.context().setOffline(true);
  await button(page, 'Show older history').click();
  await expect(shown(page, 'Older history will load when you are back online.')).toBeVisible();
  await page.context().setOffline(false);
  await expect(shown(page, `Due ${campus.words(-300)}`)).toBeVisible();
});

test('a technician can read a colleague’s task, but not work or change it', async ({
  deviceOf,
  server,
  campus,
}) => {
  const task = await campus.schedule({ assignee_id: server.manager.user.id });
  const page = await deviceOf(server.technician, { path: `/tasks/${task.id}` });
  await expect(page.getByRole('heading', { name: 'Eyewash check' })).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(1);
  await expect(button(page, 'Back')).toBeVisible();
});
