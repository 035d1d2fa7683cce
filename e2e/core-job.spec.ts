// The core job from an empty database, through the screens alone. Each check builds on the last.
import { dateIn, plusDays } from '@campus-safety/domain';
import { type Page } from '@playwright/test';
import { formatDay } from '../apps/mobile/src/lib/format';
import { EYEWASH_ITEMS } from './support/campus';
import { expect, test, zoneAtNoon } from './support/fixtures';
import { answer, expectAnswer, expectSummary, runItem } from './support/run';
import { PASSWORD, startEmptyStandIn, type EmptyStandIn } from './support/stand-in';
import { button, card, field, pick, shown } from './support/steps';

test.describe.configure({ mode: 'serial' });

const [PATH, WATER, TAG] = EYEWASH_ITEMS;
const timezoneId = zoneAtNoon();

let server: EmptyStandIn;
let manager: Page;
let technician: Page;

test.beforeAll(async ({ browser }) => {
  server = await startEmptyStandIn({ listen: true });
  manager = await browser.newPage({ timezoneId });
  technician = await browser.newPage({ timezoneId });
});

test.afterAll(async () => {
  await Promise.all([manager.close(), technician.close()]);
  await server.close();
});

test('acceptance check 1: a manager adds Science Hall with room 204', async () => {
  await manager.goto(await server.setUpLink());
  await field(manager, 'Institution').fill('Sample University');
  await field(manager, 'Your name').fill('Max Sample');
  await field(manager, 'E-mail').fill('manager@sample.test');
  await field(manager, 'Password').fill(PASSWORD);
  await button(manager, 'Create campus').click();

  await button(manager, 'Add a building').click();
  await field(manager, 'Name').fill('Science Hall');
  await field(manager, 'Code').fill('SCI');
  await button(manager, 'Save').click();
  await button(manager, 'Add rooms').click();
  await manager.getByRole('textbox', { name: 'Rooms' }).fill('204');
  await button(manager, 'Save 1 room').click();

  await expect(manager.getByRole('button', { name: /^Room 204/ })).toBeVisible();
  await expect(shown(manager, 'Science Hall')).toBeVisible();
});

test('acceptance check 2: a weekly inspection appears on the technician’s Home', async () => {
  await button(manager, 'Back').click();
  await button(manager, 'Invite your team').click();
  await field(manager, 'E-mail').fill('technician@sample.test');
  await field(manager, 'Name').fill('Tess Sample');
  await button(manager, 'Send invite').click();
  await technician.goto(await field(manager, 'Invite link').inputValue());
  await field(technician, 'Password').fill(PASSWORD);
  await button(technician, 'Save and continue').click();
  await expect(shown(technician, 'Nothing to do today')).toBeVisible();
  await button(manager, 'Done').click();

  await button(manager, 'Add a template').click();
  await button(manager, 'New template').click();
  await field(manager, 'Name').fill('Eyewash check');
  for (const [index, text] of EYEWASH_ITEMS.entries()) {
    if (index > 0) await button(manager, 'Add item').click();
    await field(manager, `Item ${index + 1}`).fill(text);
  }
  await button(manager, 'Save').click();
  await expect(manager.getByRole('button', { name: /^Eyewash check 3 items/ })).toBeVisible();
  await button(manager, 'Back').click();

  await button(manager, 'Schedule a task').click();
  await pick(manager, 'Template', 'Eyewash check');
  await button(manager, 'Location').click();
  await manager.getByRole('checkbox', { name: 'Room 204' }).click();
  await button(manager, 'Done (1)').click();
  await pick(manager, 'Assignee', 'Tess Sample');
  await manager.getByRole('radio', { name: 'Weekly' }).click();
  await button(manager, 'Schedule 1 task').click();

  await expect(manager).toHaveURL(/schedule$/);
  await expect(card(manager, 'Eyewash check')).toContainText('Tess Sample');
  await expect(card(technician, 'Eyewash check')).toContainText('Room 204');
});

test('acceptance check 3: Submit stays disabled and highlights the missing item', async () => {
  // Too short for all three items, so that Submit has to scroll.
  await technician.setViewportSize({ width: 390, height: 480 });
  await card(technician, 'Eyewash check').click();
  await button(technician, 'Start inspection').click();
  await answer(technician, PATH, 'Pass');
  await answer(technician, WATER, 'Pass');
  await expect(runItem(technician, TAG)).toBeInViewport({ ratio: 0.99 });
  await runItem(technician, PATH).scrollIntoViewIfNeeded();
  await expect(button(runItem(technician, TAG), 'Pass')).not.toBeInViewport();

  const submit = button(technician, 'Submit');
  await expect(submit).toBeDisabled();
  await submit.click({ force: true });
  await expect(runItem(technician, TAG).getByRole('alert')).toContainText('Answer this item');
  await expect(button(runItem(technician, TAG), 'Pass')).toBeInViewport({ ratio: 0.99 });
  await expect(technician.getByText('Answer this item')).toHaveCount(1);
  await expect(submit).toBeDisabled();
});

test('acceptance check 4: a Fail raises an issue, and the task repeats in 7 days', async () => {
  await answer(technician, TAG, 'Fail');
  await field(technician, 'Note').fill('The tag is missing');
  await button(technician, 'Raise issue').click();
  await expect(button(technician, 'Building, Science Hall')).toBeVisible();
  await expect(button(technician, 'Room, Room 204')).toBeVisible();
  await expect(shown(technician, `Item: ${TAG}`)).toBeVisible();
  await expect(field(technician, 'Description')).toHaveValue('The tag is missing');
  await button(technician, 'Save issue').click();

  await expect(runItem(technician, TAG)).toContainText('Issue raised');
  await expectAnswer(technician, PATH, 'Pass');
  await button(technician, 'Submit').click();
  await expectSummary(technician);
  const today = dateIn(Date.now(), timezoneId);
  const nextWeek = formatDay(plusDays(today, 7), today);
  await expect(shown(technician, `Next due ${nextWeek}`)).toBeVisible();

  await manager.getByRole('tab', { name: 'Schedule' }).click();
  await manager.getByRole('button', { name: /^Eyewash check.*Done/ }).click();
  await button(manager, 'View record').click();
  await expect(manager.getByRole('button', { name: `Failed: ${TAG}` })).toBeVisible();
  await button(manager, 'Back').click();
  await button(manager, 'Open the next one').click();
  await expect(shown(manager, nextWeek)).toBeVisible();
  await expect(shown(manager, /^Open$/)).toBeVisible();
});
