// axe on every screen and sheet, and the core job on a small screen, in large text and by keyboard.
import type { Page } from '@playwright/test';
import { axeViolations, unreadableWords, withTextAt } from './support/audits';
import { managersTour, planAWeek, techniciansTour, visit, type Check } from './support/core-tours';
import { DESKTOP } from './support/browser';
import { expect, submitSignIn, test } from './support/fixtures';
import { PASSWORD } from './support/stand-in';
import {
  answerDialog,
  button,
  card,
  field,
  picker,
  press,
  radio,
  sheet,
  shown,
} from './support/steps';

test.describe.configure({ timeout: 300_000 });

/** `faultsOf` must find nothing once the stop's action has been scrolled into view. */
const checking =
  (page: Page, faultsOf: (page: Page) => Promise<string[]>): Check =>
  async (name, action) => {
    await action.scrollIntoViewIfNeeded();
    await expect(action).toBeInViewport();
    expect.soft(await faultsOf(page), name).toEqual([]);
  };

/** Loads each path, and checks it once it shows the given words. */
async function checkScreens(page: Page, screens: Record<string, string | RegExp>): Promise<void> {
  for (const [path, words] of Object.entries(screens)) {
    await page.goto(`/app${path}`);
    await checking(page, axeViolations)(path, shown(page, words).first());
  }
}

for (const [role, tour] of [
  ['manager', managersTour],
  ['technician', techniciansTour],
] as const) {
  test(`axe passes the ${role}’s core job`, async ({ deviceOf, server, campus }) => {
    await planAWeek(campus);
    const page = await deviceOf(server[role]);
    await tour(page, checking(page, axeViolations));
  });

  for (const percent of [100, 200]) {
    test(`at 320 px and ${percent}% text, the ${role} can read and reach it all`, async ({
      deviceOf,
      server,
      campus,
    }) => {
      await planAWeek(campus);
      const viewport = { width: 320, height: 640 };
      const page = await deviceOf(server[role], { viewport, prepare: withTextAt(percent) });
      await expect(shown(page, /^Hello/)).toHaveCSS('font-size', `${(14 * percent) / 100}px`);
      await tour(page, checking(page, unreadableWords));
    });
  }
}

test('axe passes the signed-out screens', async ({ newDevice, server }) => {
  const page = await newDevice();
  await checkScreens(page, {
    '/set-up?token=sample': 'Create campus',
    '/set-password?token=sample': 'Save and continue',
    '/reset-password': 'Send reset link',
    '/sign-in': 'Reset it',
  });
  await submitSignIn(page, server.manager.user.email, 'not the password');
  await checking(page, axeViolations)('Refused sign-in', page.getByRole('alert'));
});

test('axe passes the inventory and the assets', async ({ deviceOf, server, campus }) => {
  const room_id = (await campus.addScienceHall()).room.id;
  const container = await campus.put('containers', {
    chemical_name: 'Ethanol',
    amount: 1,
    unit: 'L',
    hazard_classes: ['flammable'],
    room_id,
    received_date: campus.date(-90),
    expiry_date: campus.date(10),
  });
  const asset = await campus.put('assets', {
    type: 'aed',
    label: 'Hall AED',
    room_id,
    check_interval_days: 30,
  });
  await campus.put('asset_checks', { asset_id: asset.id, result: 'needs_attention', note: 'Torn' });
  const page = await deviceOf(server.manager);
  const check = checking(page, axeViolations);

  await checkScreens(page, { '/inventory': 'Ethanol' });
  await visit(button(page, 'Filters'), 'Filters', check);
  await checkScreens(page, {
    [`/container-form?id=${container.id}`]: 'Save container',
    [`/containers/${container.id}`]: 'Ethanol',
  });
  await button(page, 'Dispose').click();
  await check('Dispose', button(page, 'Save disposal'));
  await checkScreens(page, {
    '/safety-assets': 'Hall AED',
    [`/asset-form?id=${asset.id}`]: 'Save asset',
    [`/safety-asset/${asset.id}`]: 'Torn',
  });
  await button(page, 'Log a check').click();
  await check('Log a check', button(page, 'Save check'));
});

test('axe passes issues, incidents and the overview', async ({ deviceOf, server, campus }) => {
  await planAWeek(campus);
  const room_id = (await campus.addScienceHall()).room.id;
  const issue = await campus.put(
    'issues',
    { title: 'Gas leak', severity: 'critical', room_id },
    server.technician
  );
  await campus.put('comments', { issue_id: issue.id, text: 'Valve closed' });
  const incident = await campus.put('incidents', {
    type: 'spill',
    occurred_at: server.now().toISOString(),
    room_id,
    description: 'A flask broke',
  });
  const page = await deviceOf(server.manager);
  const check = checking(page, axeViolations);

  await check('Critical issue banner', button(page, 'Open critical issue'));
  await checkScreens(page, {
    '/report': 'Incident',
    '/issues': 'Gas leak',
    [`/issues/${issue.id}`]: 'Valve closed',
  });
  await card(page, 'Assignee').click();
  await check('Assignee', radio(page, 'Tess Sample'));
  await checkScreens(page, {
    '/incidents': 'Spill',
    [`/incidents/${incident.id}`]: 'A flask broke',
  });
  await button(page, 'Start review').click();
  await button(page, 'Close incident').click();
  await check('Review', button(page, 'Save and close'));

  await checkScreens(page, { '/incident-form': 'Save incident' });
  await picker(page, 'Occurred at: time').click();
  await check('Clock', sheet(page, 'Occurred at').getByText('PM'));
  await button(page, 'Type it').click();
  await check('Typed time', button(page, 'Use the clock'));
  await checkScreens(page, { '/overview': 'Tess Sample' });
  await card(page, /^Inspection completion/).click();
  await check('Figure', card(page, 'Eyewash').first());
});

test('axe passes the set-up screens and accounts', async ({ deviceOf, server, campus }) => {
  const { building, room, template } = await campus.addScienceHall();
  const page = await deviceOf(server.admin);
  const check = checking(page, axeViolations);
  await check('First steps', button(page, 'Schedule a task'));
  await checkScreens(page, {
    '/more': 'Templates',
    '/profile': 'Sign out',
    '/nowhere': 'Home',
    '/templates': '3 items',
    [`/template-form?id=${template.id}`]: 'Add item',
    '/locations': 'Science Hall',
    [`/locations/building-form?id=${building.id}`]: 'Latitude',
    [`/locations/room-form?id=${room.id}`]: 'Name or number',
    [`/locations/${building.id}`]: 'Room 204',
  });
  await button(page, 'Delete building').click();
  await answerDialog(page, 'Delete');
  await check('In use', sheet(page, 'Science Hall is in use').getByRole('alert'));
  await button(page, 'Close').click();
  await button(page, 'Add rooms').click();
  await field(page, 'Rooms').fill('204\n205');
  await check('Add rooms', button(page, 'Save 1 room'));

  await checkScreens(page, {
    '/users': 'Tess Sample',
    [`/users/${server.technician.user.id}`]: 'Deactivate',
    '/users/invite': 'Send invite',
  });
  await field(page, 'E-mail').fill('noor@sample.test');
  await button(page, 'Send invite').click();
  await check('Invite link', button(page, 'Copy link'));
});

test('axe passes unsent and rejected work', async ({ deviceOf, server, campus }) => {
  const { building, room } = await campus.addScienceHall();
  const path = `/issue-form?title=Leak&building_id=${building.id}&room_id=${room.id}`;
  const page = await deviceOf(server.technician, { path });
  const check = checking(page, axeViolations);
  await expect(button(page, 'Room, Room 204')).toBeVisible();
  server.setFault(request => (request.headers['sec-fetch-mode'] ? 'offline' : undefined));
  await button(page, 'Save issue').click();
  await expect(button(page, 'Save issue')).toBeHidden();
  await checkScreens(page, { '/sync': 'Not sent yet' });

  await server.call(server.manager, 'DELETE', `/rooms/${room.id}`);
  server.setFault(undefined);
  await button(page, 'Sync now').click();
  await check('Rejected', button(page, 'Correct'));
  await button(page, 'Correct').click();
  await check('Correction', button(page, 'Send again'));
  await checkScreens(await page.context().newPage(), { '/sync': 'Sync now' });
  await check('Open in another tab', button(page, 'Use it here'));
});

test('axe passes a first sync that is cut off', async ({ newDevice, server }) => {
  const page = await newDevice();
  server.setFault(request => (request.url.startsWith('/sync/') ? 'server-error' : undefined));
  await page.goto('/app/');
  await submitSignIn(page, server.technician.user.email);
  await checking(page, axeViolations)('First sync', button(page, 'Try again'));
});

test('axe passes the camera, whose photo is attached', async ({ deviceOf, server, campus }) => {
  await campus.addBuilding();
  const page = await deviceOf(server.technician, { path: '/issue-form', permissions: ['camera'] });
  await button(page, 'Add photo').click();
  await expect(button(page, 'Take photo')).toBeEnabled();
  await checking(page, axeViolations)('Camera', button(page, 'Take photo'));
  await button(page, 'Take photo').click();
  await expect(button(page, 'View photo 1')).toBeVisible();
});

test('axe passes a screen that failed to draw, which can be tried again', async ({
  deviceOf,
  server,
}) => {
  const page = await deviceOf(server.technician);
  await page.addInitScript(() => {
    const { prototype } = Intl.NumberFormat;
    const format = Object.getOwnPropertyDescriptor(prototype, 'format')!;
    Object.assign(window, { mend: () => Object.defineProperty(prototype, 'format', format) });
    Reflect.deleteProperty(prototype, 'format');
  });
  await page.reload();
  await expect(shown(page, 'This screen couldn’t open')).toBeVisible();
  await page.evaluate('void mend()');
  await checking(page, axeViolations)('Crash', button(page, 'Try again'));
  await button(page, 'Try again').click();
  await expect(shown(page, 'Nothing to do today')).toBeVisible();
});

test('axe passes Home and the Schedule on a desktop', async ({ deviceOf, server, campus }) => {
  await planAWeek(campus);
  await checkScreens(await deviceOf(server.technician, DESKTOP), {
    '/': 'Room 204',
    '/schedule': 'Room 204',
  });
});

test('a manager schedules and reassigns a task by keyboard alone', async ({
  newDevice,
  server,
  campus,
}) => {
  await campus.addScienceHall();
  const page = await newDevice();
  await page.goto('/app/');
  await press(field(page, 'E-mail'), 'Home');
  await page.keyboard.type(server.manager.user.email);
  await press(page.getByLabel('Password', { exact: true }), 'Home');
  await page.keyboard.type(`${PASSWORD}\n`);

  await press(page.getByRole('tab', { name: 'Schedule' }));
  await expect(shown(page, /^Hello/)).toBeHidden();
  await press(button(page, 'New task'));
  await press(picker(page, 'Template'));
  await press(radio(page, 'Eyewash'), 'Space');
  await expect(picker(page, 'Template')).toBeFocused();
  await press(picker(page, 'Location'));
  await press(page.getByRole('checkbox', { name: 'Room 204' }), 'Space');
  await press(button(page, 'Done (1)'));
  await press(picker(page, 'Assignee'));
  await press(radio(page, 'Tess Sample'));
  await press(picker(page, 'Due date'));
  await press(field(page, 'Type a date'), 'Home');
  await page.keyboard.type(`${campus.date(10)}\n`);
  await press(radio(page, 'Weekly'), 'Space');
  await press(button(page, 'Schedule 1 task'));
  await expect
    .poll(() => campus.list('tasks'))
    .toMatchObject([
      { assignee_id: server.technician.user.id, due_date: campus.date(10), repeat: 'weekly' },
    ]);

  await press(button(page, 'Select'));
  await press(page.getByRole('checkbox', { name: 'Room 204' }), 'Space');
  await press(button(page, 'Reassign'));
  await press(picker(page, 'Assign to'), 'Escape');
  await expect(button(page, 'Reassign')).toBeFocused();
  await press(button(page, 'Reassign'));
  await press(picker(page, 'Assign to'));
  await press(radio(sheet(page, 'Assign to'), 'Max Sample'));
  await press(button(page, 'Reassign 1 task'));
  await expect
    .poll(() => campus.list('tasks'))
    .toMatchObject([{ assignee_id: server.manager.user.id }]);
});
