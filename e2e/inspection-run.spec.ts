// The run: answers, notes, photos and issues, and what happens when the world changes under it.
import type { Locator, Page } from '@playwright/test';
import { EYEWASH_ITEMS } from './support/campus';
import { expect, test } from './support/fixtures';
import { addPhotos } from './support/photos';
import {
  answer,
  doInspection,
  expectAnswer,
  expectSummary,
  passTheRest,
  runItem,
  startNext,
} from './support/run';
import { button, card, press, shown } from './support/steps';

const [PATH, WATER, TAG] = EYEWASH_ITEMS;

const noteOf = (page: Page, item: string): Locator =>
  runItem(page, item).getByRole('textbox', { name: 'Note' });

test('answers are large, none is preselected, and quick taps all count', async ({
  deviceOf,
  server,
  campus,
}) => {
  await campus.schedule();
  const page = await deviceOf(server.technician);
  await startNext(page);
  await expect(page.getByRole('button', { pressed: true })).toHaveCount(0);
  for (const name of ['Pass', 'Fail', 'N/A']) {
    const box = await button(runItem(page, PATH), name).boundingBox();
    expect(Math.min(box!.width, box!.height)).toBeGreaterThanOrEqual(56);
  }
  await button(page, 'Pass').evaluateAll(all => all.forEach(one => (one as HTMLElement).click()));
  await button(page, 'Back').click();
  await expect(card(page, 'Room 204')).toContainText('3 of 3 answered');
});

test('Submit tapped twice finishes once and stays on the summary', async ({
  deviceOf,
  server,
  campus,
}) => {
  await campus.schedule({ room: '1' });
  await campus.schedule({ room: '2', repeat: 'none' });
  const page = await deviceOf(server.technician);
  await startNext(page);
  await passTheRest(page);
  await button(page, 'Submit').dblclick({ delay: 60 });

  await expect(shown(page, `Next due ${campus.words(7)}`)).toBeVisible();
  await expect
    .poll(() => campus.taskStates())
    .toEqual([`${campus.date()} done`, `${campus.date()} open`, `${campus.date(7)} open`]);
  expect(await campus.list('inspections')).toHaveLength(1);
  await expectSummary(page);
});

const storedOnDevice = (page: Page): Promise<string> =>
  page.evaluate(async () => {
    const resultOf = request =>
      new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open('campus-safety'));
    return String(await resultOf(database.transaction('values').objectStore('values').getAll()));
  });

test('a killed app resumes with its answers and a half-typed note', async ({
  deviceOf,
  server,
  campus,
}) => {
  const items = Array.from({ length: 10 }, (_, n) => `Check ${n + 1}`);
  await campus.schedule({ items });
  const page = await deviceOf(server.technician);
  server.setFault('offline');
  await startNext(page);
  for (const item of items.slice(0, 6)) await answer(page, item, 'Pass');
  await button(runItem(page, 'Check 7'), 'Add note').click();
  await page.keyboard.type('The cap is cr');
  // A test types faster than a disk writes. Nothing but the keystrokes may cause this write.
  await expect.poll(() => storedOnDevice(page)).toContain('The cap is cr');

  const reopened = await page.context().newPage();
  await page.close();
  await reopened.goto(server.url);
  await button(reopened, 'Resume').click();
  await expect(reopened.getByRole('button', { name: 'Pass', pressed: true })).toHaveCount(6);
  await expect(noteOf(reopened, 'Check 7')).toHaveValue('The cap is cr');
  await expect(button(runItem(reopened, 'Check 7'), 'Pass')).toBeInViewport();
});

test('a reload keeps an answer and a note that a slow disk had not taken yet', async ({
  deviceOf,
  server,
  campus,
}) => {
  await campus.schedule();
  const page = await deviceOf(server.technician);
  await startNext(page);
  await page.evaluate(() => {
    indexedDB.open('campus-safety').onsuccess = ({ target }) => {
      const store = target.result.transaction('values', 'readwrite').objectStore('values');
      const keepBusy = () => (store.count().onsuccess = keepBusy);
      keepBusy();
    };
  });
  await answer(page, PATH, 'Fail');
  await noteOf(page, PATH).fill('A cart blocks it');
  await page.reload();

  await expectAnswer(page, PATH, 'Fail');
  await expect
    .poll(async () => (await campus.list('inspections'))[0]?.results)
    .toMatchObject([{ answer: 'fail', note: 'A cart blocks it' }]);
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
});

test('a run finishes on the items it began with, whatever the template becomes', async ({
  deviceOf,
  server,
  campus,
}) => {
  const task = await campus.schedule();
  const page = await deviceOf(server.technician);
  server.setFault(request => (request.headers['sec-fetch-mode'] ? 'offline' : undefined));
  await startNext(page);
  await answer(page, PATH, 'Pass');
  await answer(page, WATER, 'N/A');
  const items = [
    { id: 'item-0', text: 'Reworded' },
    { id: 'item-2', text: TAG },
    { id: 'item-3', text: 'Added' },
  ];
  await campus.put('templates', { id: task.template_id, items, archived: true });
  server.setFault(undefined);
  await page.reload();
  await doInspection(page);
  await expect.poll(() => campus.taskStates()).toContain(`${campus.date()} done`);

  const manager = await deviceOf(server.manager, { path: `/tasks/${task.id}` });
  await button(manager, 'View record').click();
  await expect(runItem(manager, PATH)).toContainText('Pass');
  await expect(runItem(manager, WATER)).toContainText('N/A');
  await expect(runItem(manager, TAG)).toContainText('Pass');
  await expect(manager.getByText(/Reworded|Added/)).toHaveCount(0);
});

test('a Fail shows last time’s failure and the room’s open issues', async ({
  deviceOf,
  server,
  campus,
}) => {
  const earlier = await campus.schedule({ repeat: 'none' });
  await campus.inspect(earlier, { 1: 'Barely a trickle' });
  const elsewhere = await campus.schedule({ room: '205', repeat: 'none' });
  await campus.inspect(elsewhere, { 0: 'Blocked by boxes' });
  for (const [title, { room_id }, status] of [
    ['Weak flow', earlier, 'open'],
    ['Old leak', earlier, 'resolved'],
    ['Next door', elsewhere, 'open'],
  ] as const) {
    await campus.put('issues', { title, room_id, status, severity: 'low' });
  }
  await campus.schedule();
  const page = await deviceOf(server.technician);
  await startNext(page);

  await expect(runItem(page, WATER)).toContainText('Failed last time here: Barely a trickle');
  await expect(runItem(page, PATH)).not.toContainText('Failed last time');
  await answer(page, WATER, 'Fail');
  await expect(runItem(page, WATER)).toContainText('1 issue is already open here.');
  await expect(runItem(page, WATER).getByRole('button', { name: 'Weak flow' })).toBeVisible();
  await expect(button(page, 'Raise issue')).toBeInViewport();
});

test('a Fail with no note asks before it is submitted', async ({ deviceOf, server, campus }) => {
  await campus.schedule();
  const page = await deviceOf(server.technician);
  await startNext(page);
  await answer(page, PATH, 'Fail');
  await passTheRest(page);
  await button(page, 'Submit').click();
  await expect(shown(page, '1 failed item has no note')).toBeVisible();
  await button(page, 'Add a note').click();
  await expect(noteOf(page, PATH)).toBeFocused();

  await noteOf(page, PATH).fill('   ');
  await button(page, 'Submit').click();
  await button(page, 'Submit anyway').click();
  await expectSummary(page);
});

test('an overlong note is flagged, and the answers are still saved', async ({
  deviceOf,
  server,
  campus,
}) => {
  await campus.schedule();
  const page = await deviceOf(server.technician);
  await startNext(page);
  await answer(page, PATH, 'Fail');
  await noteOf(page, PATH).fill('x'.repeat(2001));
  await passTheRest(page);
  await button(page, 'Submit').click();
  await expect(runItem(page, PATH)).toContainText('Use at most 2000 characters.');
  await expect(noteOf(page, PATH)).toBeFocused();
  await expect.poll(async () => (await campus.list('inspections'))[0]?.results.length).toBe(3);
  expect(await campus.taskStates()).toEqual([`${campus.date()} in_progress`]);
});

test('a save that fails is shown, and the answer is kept for another try', async ({
  deviceOf,
  server,
  campus,
}) => {
  await campus.schedule();
  const page = await deviceOf(server.technician);
  await startNext(page);
  const freeTheDisk = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
  await answer(page, PATH, 'Pass');
  await expect(shown(page, 'Your last change isn’t saved')).toBeVisible();
  await expectAnswer(page, PATH, 'Pass');

  await freeTheDisk.evaluate(free => free());
  await button(page, 'Try again').click();
  await expect(shown(page, 'Your last change isn’t saved')).toHaveCount(0);
  await page.reload();
  await expectAnswer(page, PATH, 'Pass');
});

test('with the camera denied, an item takes five photos from the library', async ({
  deviceOf,
  server,
  campus,
}) => {
  await campus.schedule();
  const page = await deviceOf(server.technician);
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
  await startNext(page);
  await addPhotos(button(runItem(page, PATH), 'Add photo'), 6, 'png');

  await expect(page.getByRole('button', { name: /^View photo/ })).toHaveCount(5);
  await expect(button(runItem(page, PATH), 'Add photo')).toHaveCount(0);
  await doInspection(page);
  await expect.poll(() => campus.taskStates()).toContain(`${campus.date()} done`);

  const [record] = await campus.list('inspections');
  const manager = await deviceOf(server.manager, { path: `/inspections/${record!.id}` });
  await expect(runItem(manager, PATH).locator('img')).toHaveCount(5);
});

test('a draft is discarded after a question, and the task starts blank', async ({
  deviceOf,
  server,
  campus,
}) => {
  await campus.schedule();
  const page = await deviceOf(server.technician);
  await startNext(page);
  await answer(page, PATH, 'Pass');
  await button(page, 'Discard draft').click();
  await button(page, 'Keep it').click();
  await expectAnswer(page, PATH, 'Pass');

  await button(page, 'Discard draft').click();
  await button(page, 'Discard').click();
  await startNext(page);
  await expect(shown(page, '0 of 3 answered')).toBeVisible();
});

test('an issue outlives the draft that it was raised from', async ({
  deviceOf,
  server,
  campus,
}) => {
  await campus.schedule();
  const page = await deviceOf(server.technician);
  await startNext(page);
  await answer(page, PATH, 'Fail');
  await button(page, 'Raise issue').click();
  await button(page, 'Save issue').click();
  await button(page, 'Discard draft').click();
  await button(page, 'Discard').click();
  await expect.poll(() => campus.list('issues')).toHaveLength(1);
  await expect.poll(() => campus.list('inspections')).toEqual([]);

  await card(page, PATH).click();
  await expect(shown(page, 'A draft that was discarded')).toBeVisible();
});

test('a colleague’s draft can be read and not changed', async ({ deviceOf, server, campus }) => {
  const task = await campus.schedule();
  const results = [{ item_id: 'item-0', answer: 'fail', note: 'Boxes in the way' }];
  await campus.put('inspections', { task_id: task.id, results }, server.technician);
  const page = await deviceOf(server.manager, { path: `/tasks/${task.id}` });
  await button(page, 'View their answers').click();
  await expect(runItem(page, PATH)).toContainText('Boxes in the way');
  await expect(runItem(page, WATER)).toContainText('Not answered');
  await expect(page.getByRole('button', { name: /^(Pass|Submit)$/ })).toHaveCount(0);
});

test('a run whose task is cancelled meanwhile is kept as an extra', async ({
  deviceOf,
  server,
  campus,
}) => {
  const task = await campus.schedule();
  const page = await deviceOf(server.technician);
  await startNext(page);
  await campus.put('tasks', { id: task.id, status: 'cancelled', cancel_reason: 'Lab closed' });
  await expect(shown(page, 'This task was cancelled')).toBeVisible();
  await doInspection(page);
  await expect(shown(page, 'Extra: task was cancelled')).toBeVisible();
});

test('the core job can be done by keyboard alone', async ({ deviceOf, server, campus }) => {
  await campus.schedule({ room: '1' });
  await campus.schedule({ room: '2' });
  const page = await deviceOf(server.technician);

  await press(card(page, 'Room 1'));
  await press(button(page, 'Start inspection'));
  await press(button(runItem(page, PATH), 'Pass'), 'Space');
  await press(button(page, 'Submit'));
  await expect(button(runItem(page, WATER), 'Pass')).toBeFocused();
  await press(button(runItem(page, WATER), 'Fail'));
  await press(noteOf(page, WATER), 'W');
  await page.keyboard.type('eak flow');
  await press(button(runItem(page, TAG), 'N/A'));
  await press(button(page, 'Submit'));
  await expect(runItem(page, WATER)).toContainText('Weak flow');
  await press(button(page, 'Next stop'));
  await press(button(page, 'Couldn’t do it'));
  await press(button(page, 'Locked'));
  await press(button(page, 'Go to Home'));
  await expect(shown(page, '1 of 2 done')).toBeVisible();
});
