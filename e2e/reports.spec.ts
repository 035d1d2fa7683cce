// Issues and incidents, from the report to closing.
import { randomUUID } from 'node:crypto';
import { plusDays } from '@campus-safety/domain';
import { expect, test, KEEPS_APP } from './support/fixtures';
import { addPhotos, SAMPLE_WIDTH } from './support/photos';
import {
  answerDialog,
  button,
  cardTitled,
  choose,
  expectErrors,
  field,
  pick,
  pickDate,
  picker,
  shown,
  shownExactly,
} from './support/steps';

/** The app's files are then on the device, so any screen opens offline. */
const appIsKept = page => page.evaluate(() => navigator.serviceWorker.ready.then(() => true));

test('acceptance check 9: an issue filed offline with 2 photos reaches a second device', async ({
  deviceOf,
  server,
  campus,
}) => {
  await campus.addBuilding();
  const second = await deviceOf(server.manager);
  await second.goto('/app/issues');
  await expect(shownExactly(second, 'No issues to show')).toBeVisible();
  const page = await deviceOf(server.technician, KEEPS_APP);
  await appIsKept(page);
  await page.context().grantPermissions([]);
  await page.context().setOffline(true);

  await button(page, 'Report').first().click();
  await cardTitled(page, 'Issue').click();
  await field(page, 'Title').fill('Cracked sash');
  await pick(page, 'Building', 'Science Hall');
  await addPhotos(button(page, 'Add photo'), 2);
  await expect(shownExactly(page, '2 of 5 photos')).toBeVisible();
  await button(page, 'Save issue').click();
  await expect(shownExactly(page, 'Pending')).toBeVisible();
  expect(await campus.list('issues')).toEqual([]);

  await page.context().setOffline(false);
  await expect(shownExactly(page, 'Pending')).toBeHidden();
  await cardTitled(second, 'Cracked sash').click();
  const photos = second.getByRole('button', { name: /^View photo/ }).locator('img');
  await expect
    .poll(() => photos.evaluateAll(images => images.map(image => image.naturalWidth)))
    .toEqual([SAMPLE_WIDTH, SAMPLE_WIDTH]);
});

test('a pending critical issue says that nobody has been told yet', async ({
  deviceOf,
  server,
  campus,
}) => {
  await campus.addBuilding();
  const page = await deviceOf(server.technician, KEEPS_APP);
  await page.goto('/app/issue-form');
  await field(page, 'Title').fill('Gas smell');
  await appIsKept(page);
  await page.context().setOffline(true);
  await choose(page, 'Critical');
  await expect(shown(page, /Nobody will be told until/)).toBeVisible();
  await pick(page, 'Building', 'Science Hall');
  await button(page, 'Save issue').click();
  await expect(shownExactly(page, 'Nobody has been told yet')).toBeVisible();
  await page.context().setOffline(false);
  await expect(shownExactly(page, 'Nobody has been told yet')).toBeHidden();
});

test('a reporter edits, comments and resolves, and only a manager assigns and closes', async ({
  deviceOf,
  server,
  campus,
}) => {
  const { id: building_id } = await campus.addBuilding();
  const { id } = await campus.put(
    'issues',
    { title: 'Blocked exit', severity: 'high', building_id },
    server.technician
  );
  const page = await deviceOf(server.technician);
  await page.goto(`/app/issues/${id}`);
  await button(page, 'Edit issue').click();
  await field(page, 'Description').fill('Boxes in the way');
  await button(page, 'Save issue').click();
  await button(page, 'Add comment').click();
  await expectErrors(page, ['Write a comment.']);
  await field(page, 'Your comment').fill('Moving them <b>now</b>');
  await button(page, 'Add comment').click();
  await expect(field(page, 'Your comment')).toHaveValue('');
  for (const move of ['Start work', 'Resolve']) {
    await button(page, move).click();
    await answerDialog(page, move);
    await expect(button(page, move)).toBeHidden();
    await expect(button(page, 'Edit issue')).toBeHidden();
  }
  await expect(page.getByRole('button', { name: /Close issue|Assignee/ })).toBeHidden();

  const manager = await deviceOf(server.manager);
  await manager.goto('/app/issues');
  await choose(manager, 'Open');
  await expect(shownExactly(manager, 'Nothing matches')).toBeVisible();
  await choose(manager, 'Resolved');
  await cardTitled(manager, 'Blocked exit').click();
  await expect(shownExactly(manager, 'Boxes in the way')).toBeVisible();
  await expect(shownExactly(manager, 'Moving them <b>now</b>')).toBeVisible();
  await manager.getByRole('button', { name: 'Assignee' }).click();
  await manager.getByRole('radio', { name: 'Tess Sample' }).click();
  await button(manager, 'Close issue').click();
  await answerDialog(manager, 'Close issue');
  await expect
    .poll(() => campus.list('issues'))
    .toMatchObject([
      {
        assignee_id: server.technician.user.id,
        history: ['open', 'in_progress', 'resolved', 'closed'].map(status => ({ status })),
      },
    ]);
  await expect(shown(page, /^Max Sample · /)).toBeVisible();
});

test('issues closed long ago load on demand', async ({ deviceOf, server, campus }) => {
  const { id: building_id } = await campus.addBuilding();
  const payload = { title: 'Old leak', severity: 'low', status: 'closed', building_id };
  const write = {
    id: 'old',
    entity: 'issues',
    op: 'upsert',
    record_id: randomUUID(),
    payload,
    at: '2020-01-01T12:00:00Z',
  };
  await server.call(server.manager, 'POST', '/sync/push', { items: [write] });
  const page = await deviceOf(server.technician);
  await page.goto('/app/issues');
  await expect(shownExactly(page, 'No issues to show')).toBeVisible();
  await button(page, 'Load older closed issues').click();
  await expect(cardTitled(page, 'Old leak')).toBeVisible();
});

test('an incident in the future is refused, and the report is kept until it is put right', async ({
  deviceOf,
  server,
  campus,
}) => {
  await campus.addBuilding();
  const { today } = campus;
  const page = await deviceOf(server.technician);
  await page.goto('/app/incidents');
  await expect(shownExactly(page, 'No incidents to show')).toBeVisible();
  await button(page, 'Report an incident').last().click();
  await choose(page, 'Spill');
  await pickDate(page, 'Occurred at: date', plusDays(today, 2));
  await pick(page, 'Building', 'Science Hall');
  await field(page, 'Description').fill('A flask of acid broke');
  await field(page, 'People involved').fill('One student');
  await field(page, 'Immediate actions').fill('Neutralised it');
  await button(page, 'Save incident').click();
  await expectErrors(page, ['can’t be in the future']);

  await pickDate(page, 'Occurred at: date', plusDays(today, -2));
  await button(page, 'Save incident').click();
  await expect(shownExactly(page, 'Submitted')).toBeVisible();
  await expect(page.getByRole('button', { name: /Start review|Close incident/ })).toHaveCount(0);
  await expect
    .poll(() => campus.list('incidents'))
    .toMatchObject([
      {
        type: 'spill',
        description: 'A flask of acid broke',
        people_involved: 'One student',
        immediate_actions: 'Neutralised it',
      },
    ]);
});

test('an incident’s time is the campus’s, on a device in another zone too', async ({
  deviceOf,
  server,
  campus,
}) => {
  await campus.addBuilding();
  const page = await deviceOf(server.technician, {
    path: '/incident-form',
    timezoneId: 'Asia/Kathmandu',
  });
  await choose(page, 'Spill');
  await pickDate(page, 'Occurred at: date', '2026-06-01');
  const [time] = /\d+:\d\d\s[AP]M/.exec(await picker(page, 'Occurred at: time').innerText());
  await pick(page, 'Building', 'Science Hall');
  await field(page, 'Description').fill('A flask broke');
  await button(page, 'Save incident').click();
  await expect(shownExactly(page, `Jun 1, 2026, ${time}`)).toBeVisible();
});

test('acceptance check 11: closing an incident takes a review note', async ({
  deviceOf,
  server,
  campus,
}) => {
  const { id: building_id } = await campus.addBuilding();
  const report = {
    type: 'fire',
    occurred_at: server.now().toISOString(),
    building_id,
    description: 'A bin smouldered',
  };
  await campus.put('incidents', report, server.technician);
  const page = await deviceOf(server.manager);
  await page.goto('/app/incidents');
  await cardTitled(page, 'Fire').click();
  await button(page, 'Start review').click();
  await expect(shownExactly(page, 'Under review')).toBeVisible();
  await button(page, 'Close incident').click();
  await button(page, 'Save and close').click();
  await expectErrors(page, ['Write a review note before closing.']);

  await field(page, 'Review note').fill('Bins replaced');
  await button(page, 'Close').click();
  await answerDialog(page, 'Keep editing');
  await button(page, 'Save and close').click();
  await expect(shownExactly(page, 'Closed')).toBeVisible();
  await expect(shownExactly(page, 'Bins replaced')).toBeVisible();
  await expect
    .poll(() => campus.list('incidents'))
    .toMatchObject([{ status: 'closed', review_note: 'Bins replaced' }]);
});

test('with no building yet, each form says what to do', async ({ deviceOf, server }) => {
  const page = await deviceOf(server.technician);
  for (const record of ['issue', 'incident', 'container', 'asset']) {
    await page.goto(`/app/${record}-form`);
    await expect(shownExactly(page, 'Ask a manager to add a building first')).toBeVisible();
  }
  const manager = await deviceOf(server.manager);
  await manager.goto('/app/issue-form');
  await button(manager, 'Open Locations').click();
  await expect(manager).toHaveURL(/locations/);
});
