// A critical issue reaches the managers. A test can't tap the system's notification, so the
// browser's Notification is replaced by one that keeps what it was asked to show.
import { expect, test } from './support/fixtures';
import { FIXED_USERS } from './support/stand-in';
import { button } from './support/steps';

const answering = answer => context =>
  context.addInitScript(permission => {
    window.raised = [];
    window.timesAsked = 0;
    window.Notification = class extends EventTarget {
      static permission = permission;
      static async requestPermission() {
        window.timesAsked += 1;
        return permission;
      }
      constructor(title, { body }) {
        super();
        window.raised.push(Object.assign(this, { title, body }));
      }
      close() {}
    };
  }, answer);

const raisedOn = page => page.evaluate(() => window.raised.map(({ title, body }) => [title, body]));

async function reportCritical(server, campus, title) {
  const { id: building_id } = await campus.addBuilding();
  return campus.put('issues', { title, severity: 'critical', building_id }, server.technician);
}

const expectDelivered = campus =>
  expect
    .poll(() => campus.list('notifications'))
    .toMatchObject([{ delivered_at: expect.any(String) }]);

const storedManager = async campus =>
  (await campus.list('users')).find(user => user.id === FIXED_USERS.manager.id);

test('acceptance check 10: a technician’s critical issue is pushed to a manager, and a tap opens it', async ({
  deviceOf,
  server,
  campus,
}) => {
  const building = await campus.addBuilding();
  const manager = await deviceOf(server.manager, {
    path: '/overview',
    prepare: answering('granted'),
  });
  await expect.poll(() => storedManager(campus)).toMatchObject({ push_token: expect.any(String) });

  const technician = await deviceOf(server.technician, {
    path: `/issue-form?building_id=${building.id}`,
    prepare: answering('granted'),
  });
  await technician.getByLabel('Title').fill('Gas leak');
  await technician.getByRole('radio', { name: 'Critical' }).click();
  await technician.getByRole('button', { name: /^(Save|Submit|Report)/ }).click();

  await expect
    .poll(() => raisedOn(manager))
    .toEqual([['Critical issue: Gas leak', 'Science Hall']]);
  await manager.evaluate(() => window.raised[0].dispatchEvent(new Event('click')));
  await expect(manager.getByRole('heading', { name: 'Gas leak' })).toBeVisible();
  await expect(button(manager, 'Open critical issue')).toBeHidden();
  expect(await technician.evaluate(() => [window.timesAsked, window.raised.length])).toEqual([
    0, 0,
  ]);

  await expectDelivered(campus);
  await manager.goto('/app/overview');
  await expect(button(manager, 'Critical: 1')).toBeVisible();
  expect(await raisedOn(manager)).toEqual([]);
});

test('with notifications denied, a waiting critical issue shows in the app and the lists work', async ({
  deviceOf,
  server,
  campus,
}) => {
  await reportCritical(server, campus, 'Gas leak');
  const page = await deviceOf(server.manager, { prepare: answering('denied') });
  await expect(page.getByRole('alert')).toContainText('Critical issue: Gas leak');
  await button(page, 'Open critical issue').click();
  await expect(page.getByRole('heading', { name: 'Gas leak' })).toBeVisible();
  expect(await raisedOn(page)).toEqual([]);
  await expectDelivered(campus);
  expect((await storedManager(campus)).push_token).toBeNull();

  await page.goto('/app/issues');
  await expect(page.getByRole('button', { name: /Gas leak/ })).toBeVisible();
  await page.goto('/app/profile');
  await expect(page.getByText('This device doesn’t allow notifications')).toBeVisible();
});

test('the strip stays through a reload and on another device, until it is dismissed or the issue is resolved', async ({
  deviceOf,
  server,
  campus,
}) => {
  const { building_id } = await reportCritical(server, campus, 'Gas leak');
  const desk = await deviceOf(server.manager, { prepare: answering('granted') });
  await expectDelivered(campus);
  await desk.reload();
  await expect(desk.getByRole('alert')).toContainText('Critical issue: Gas leak');

  const phone = await deviceOf(server.manager, { prepare: answering('granted') });
  await expect(phone.getByRole('alert')).toContainText('Critical issue: Gas leak');
  expect(await raisedOn(phone)).toEqual([]);
  await button(phone, 'Dismiss').click();
  await expect(button(desk, 'Open critical issue')).toBeHidden();

  const fields = { title: 'Flood', severity: 'critical', building_id };
  const flood = await campus.put('issues', fields, server.technician);
  await expect(desk.getByRole('alert')).toContainText('Critical issue: Flood');
  await campus.put('issues', { id: flood.id, status: 'resolved' }, server.technician);
  await expect(button(desk, 'Open critical issue')).toBeHidden();
  await expect
    .poll(() => campus.list('notifications'))
    .toMatchObject([{ seen_at: expect.any(String) }, { seen_at: expect.any(String) }]);
});

test('a manager who turned notifications off is not told', async ({ deviceOf, server, campus }) => {
  const page = await deviceOf(server.manager, { path: '/profile', prepare: answering('granted') });
  await expect.poll(() => storedManager(campus)).toMatchObject({ push_token: expect.any(String) });
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await expect
    .poll(() => storedManager(campus))
    .toMatchObject({ notifications_enabled: false, push_token: null });

  await reportCritical(server, campus, 'Gas leak');
  await expectDelivered(campus);
  expect(await raisedOn(page)).toEqual([]);
  await expect(button(page, 'Open critical issue')).toBeHidden();
});
