// Walks through every screen and sheet of the core job, stopping at each for a check.
import type { Locator, Page } from '@playwright/test';
import { EYEWASH_ITEMS, type Campus } from './campus';
import { addPhotos } from './photos';
import { answer, passTheRest, runItem } from './run';
import { selectAll } from './schedule';
import { answerDialog, button, card, field, pick, picker, radio, sheet, shown } from './steps';

/** `action` is the stop's main control, or else something that shows that it has loaded. */
export type Check = (name: string, action: Locator) => Promise<void>;

const [PATH, WATER] = EYEWASH_ITEMS as [string, string];

export async function planAWeek(campus: Campus): Promise<void> {
  await campus.inspect(await campus.schedule({ dueIn: -14 }), { 1: 'Barely a trickle' });
  await campus.schedule({ room: '205', type: 'inventory_check', title: 'Count the solvents' });
}

/** Checks a sheet, and closes it. */
export async function visit(opener: Locator, title: string, check: Check): Promise<void> {
  await opener.click();
  const opened = sheet(opener.page(), title);
  await check(title, button(opened, 'Close'));
  await button(opened, 'Close').click();
}

export async function managersTour(page: Page, check: Check): Promise<void> {
  await check('Home', button(page, 'Coming up'));
  await page.getByRole('tab', { name: 'Schedule' }).click();
  await check('Schedule', card(page, 'Room 204').first());
  await visit(button(page, 'Filters'), 'Filters', check);
  await visit(button(page, 'Export'), 'Export inspections', check);

  await selectAll(page);
  await check('Selecting', button(page, 'Reassign'));
  for (const change of ['Reassign', 'Move', 'Cancel']) {
    await button(page, change).click();
    await check(change, card(page, new RegExp(`^${change} \\d`)));
    await button(page, 'Close').click();
  }
  await button(page, 'Catch up').click();
  await check('Catch up', button(page, 'Skip missed dates'));
  await answerDialog(page, 'Not now');
  await button(page, 'Done selecting').click();
  await button(page, 'Next week').click();
  await check('Next week', button(page, 'Today'));
  await card(page, 'Projected').first().click();
  await check('Projected repeat', card(page, /^Open the task/));
  await card(page, /^Open the task/).click();
  await check('Task, for a manager', button(page, 'Edit'));
  await button(page, 'Edit').click();
  await check('Edit task', button(page, 'Save'));

  await page.goto('/app/task-form');
  await button(page, 'Schedule 1 task').click();
  await check('New task, with errors', button(page, 'Schedule 1 task'));
  await pick(page, 'Template', 'Eyewash');
  await picker(page, 'Location').click();
  await page.getByRole('checkbox', { name: /^Science Hall.*2 rooms/ }).click();
  await check('Location', button(page, 'Done (2)'));
  await button(page, 'Done (2)').click();
  await visit(picker(page, 'Assignee'), 'Assignee', check);
  await picker(page, 'Due date').click();
  await check('Calendar', button(page, 'Next'));
  await button(page, 'Close').click();
  await radio(page, 'Weekly').click();
  await check('New task, filled in', button(page, 'Schedule 2 tasks'));
}

export async function techniciansTour(page: Page, check: Check): Promise<void> {
  await page.context().grantPermissions([]);
  await check('Home', card(page, 'Room 204'));
  await card(page, 'Room 204').click();
  await check('Task', button(page, 'Start inspection'));
  await visit(button(page, 'Couldn’t do it'), 'What stopped you?', check);
  await button(page, 'Start inspection').click();
  await check('Run', button(runItem(page, PATH), 'Pass'));
  await button(page, 'Submit').click({ force: true });
  await check('Run, with an answer missing', runItem(page, PATH).getByRole('alert'));

  await answer(page, WATER, 'Fail');
  await addPhotos(button(runItem(page, WATER), 'Add photo'), 2);
  await check('Run, with a Fail', card(page, /^View photo/).nth(1));
  await visit(card(page, /^View photo/).first(), 'Photos', check);
  await button(page, 'Raise issue').click();
  await field(page, 'Description').fill('Still only a trickle');
  await check('Issue form', button(page, 'Save issue'));
  await button(page, 'Save issue').click();
  await passTheRest(page);
  await check('Run, answered', button(page, 'Submit'));
  await button(page, 'Submit').click();
  await check('Fail with no note', button(page, 'Submit anyway'));
  await button(page, 'Submit anyway').click();
  await check('Summary', button(page, 'Next stop'));

  await button(page, 'Next stop').click();
  await button(page, 'Mark done').click();
  await check('Task, done', shown(page, /^Next due/));
  await button(page, 'Go to Home').click();
  await card(page, /Room 204.*Eyewash check/s).click();
  await card(page, /^Due .*Done/)
    .first()
    .click();
  await check('Inspection record', card(page, /^View photo/).first());
}
