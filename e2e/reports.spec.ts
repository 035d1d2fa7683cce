// Issues and incidents, from the report to closing.
import { randomUUID } from 'node:crypto';
import { plusDays } from '@campus-safety/domain';
import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import {
  answerDialog,
  card,
  choose,
  expectErrors,
  field,
  pick,
  shown,
  typeDate,
} from './support/records';
import { button } from './support/run';

const addBuilding = campus => campus.put('buildings', { name: 'Science Hall', code: 'SCI' });

async function jpeg(background) {
  const image = sharp({ create: { width: 320, height: 240, channels: 3, background } });
  return {
    name: `${background}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await image.jpeg().toBuffer(),
  };
}

const KEEPS_APP = { serviceWorkers: 'allow' } as const;

/** The app's files are then on the device, so any screen opens offline. */
const appIsKept = page => page.evaluate(() => navigator.serviceWorker.ready.then(() => true));

test('acceptance check 9: an issue filed offline with 2 photos reaches a second device', async ({
  deviceOf,
  server,
  campus,
}) => {
  await addBuilding(campus);
  const second = await deviceOf(server.manager);
  await second.goto('/app/issues');
  await expect(shown(second, 'No issues to show')).toBeVisible();
  const page = await deviceOf(server.technician, KEEPS_APP);
  await appIsKept(page);
  await page.context().grantPermissions([]);
  await page.context().setOffline(true);

  await button(page, 'Report').first().click();
  await card(page, 'Issue').click();
  await field(page, 'Title').fill('Cracked sash');
  await pick(page, 'Building', 'Science Hall');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photo').click();
  await (await chooser).setFiles([await jpeg('red'), await jpeg('blue')]);
  await expect(shown(page, '2 of 5 photos')).toBeVisible();
  await button(page, 'Save issue').click();
  await expect(shown(page, 'Pending')).toBeVisible();
  expect(await campus.list('issues')).toEqual([]);

  await page.context().setOffline(false);
  await expect(shown(page, 'Pending')).toBeHidden();
  await card(second, 'Cracked sash').click();
  const photos = second.getByRole('button', { name: /^View photo/ }).locator('img');
  await expect
    .poll(() => photos.evaluateAll(images => images.map(image => image.naturalWidth)))
    .toEqual([320, 320]);
});

test('a pending critical issue says that nobody has been told yet', async ({
  deviceOf,
  server,
  campus,
}) => {
  await addBuilding(campus);
  const page = await deviceOf(server.technician, KEEPS_APP);
  await page.goto('/app/issue-form');
  await field(page, 'Title').fill('Gas smell');
  await appIsKept(page);
  await page.context().setOffline(true);
  await choose(page, 'Critical');
  await expect(shown(page, /Nobody will be told until/)).toBeVisible();
  await pick(page, 'Building', 'Science Hall');
  await button(page, 'Save issue').click();
  await expect(shown(page, 'Nobody has been told yet')).toBeVisible();
  await page.context().setOffline(false);
  await expect(shown(page, 'Nobody has been told yet')).toBeHidden();
});

test('a reporter edits, comments and resolves, and only a manager assigns and closes', async ({
  deviceOf,
  server,
  campus,
}) => {
  const { id: building_id } = await addBuilding(campus);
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
  await expect(shown(manager, 'Nothing matches')).toBeVisible();
  await choose(manager, 'Resolved');
  await card(manager, 'Blocked exit').click();
  await expect(shown(manager, 'Boxes in the way')).toBeVisible();
  await expect(shown(manager, 'Moving them <b>now</b>')).toBeVisible();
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
  const { id: building_id } = await addBuilding(campus);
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
  await expect(shown(page, 'No issues to show')).toBeVisible();
  await button(page, 'Load older closed issues').click();
  await expect(card(page, 'Old leak')).toBeVisible();
});

test('an incident in the future is refused, and the report is kept until it is put right', async ({
  deviceOf,
  server,
  campus,
}) => {
  await addBuilding(campus);
  const { today } = campus;
  const page = await deviceOf(server.technician);
  await page.goto('/app/incidents');
  await expect(shown(page, 'No incidents to show')).toBeVisible();
  await button(page, 'Report an incident').last().click();
  await choose(page, 'Spill');
  await typeDate(page, 'Occurred at: date', plusDays(today, 2));
  await pick(page, 'Building', 'Science Hall');
  await field(page, 'Description').fill('A flask of acid broke');
  await field(page, 'People involved').fill('One student');
  await field(page, 'Immediate actions').fill('Neutralised it');
  await button(page, 'Save incident').click();
  await expectErrors(page, ['can’t be in the future']);

  await typeDate(page, 'Occurred at: date', plusDays(today, -2));
  await button(page, 'Save incident').click();
  await expect(shown(page, 'Submitted')).toBeVisible();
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

test('acceptance check 11: closing an incident takes a review note', async ({
  deviceOf,
  server,
  campus,
}) => {
  const { id: building_id } = await addBuilding(campus);
  const report = {
    type: 'fire',
    occurred_at: server.now().toISOString(),
    building_id,
    description: 'A bin smouldered',
  };
  await campus.put('incidents', report, server.technician);
  const page = await deviceOf(server.manager);
  await page.goto('/app/incidents');
  await card(page, 'Fire').click();
  await button(page, 'Start review').click();
  await expect(shown(page, 'Under review')).toBeVisible();
  await button(page, 'Close incident').click();
  await button(page, 'Save and close').click();
  await expectErrors(page, ['Write a review note before closing.']);

  await field(page, 'Review note').fill('Bins replaced');
  await button(page, 'Close').click();
  await answerDialog(page, 'Keep editing');
  await button(page, 'Save and close').click();
  await expect(shown(page, 'Closed')).toBeVisible();
  await expect(shown(page, 'Bins replaced')).toBeVisible();
  await expect
    .poll(() => campus.list('incidents'))
    .toMatchObject([{ status: 'closed', review_note: 'Bins replaced' }]);
});

test('with no building yet, each form says what to do', async ({ deviceOf, server }) => {
  const page = await deviceOf(server.technician);
  for (const record of ['issue', 'incident', 'container', 'asset']) {
    await page.goto(`/app/${record}-form`);
    await expect(shown(page, 'Ask a manager to add a building first')).toBeVisible();
  }
  const manager = await deviceOf(server.manager);
  await manager.goto('/app/issue-form');
  await button(manager, 'Open Locations').click();
  await expect(manager).toHaveURL(/locations/);
});
