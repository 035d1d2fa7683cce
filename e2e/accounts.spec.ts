// Setting up, signing in and out, invitations, resets, roles and deactivation.
import { expect, homeTab, signIn, submitSignIn, test } from './support/fixtures';
import { startMailServer } from './support/mail-server';
import { FIXED_USERS, PASSWORD } from './support/stand-in';
import { button } from './support/steps';

async function choosePassword(page, link, password) {
  await page.goto(link);
  await page.getByLabel('Password').fill(password);
  await page.getByLabel('Password').press('Enter');
}

test.describe('on a device in Chicago', () => {
  test.use({ timezoneId: 'America/Chicago' });

  test('the set-up link makes a campus in the device’s zone, though someone is signed in', async ({
    newDevice,
    server,
  }) => {
    const page = await newDevice();
    await page.goto('/app/');
    await signIn(page, FIXED_USERS.technician.email);

    await page.goto(await server.setUpLink());
    await expect(page.getByText('Tess Sample is signed in here')).toBeVisible();
    await button(page, 'Create campus').click();
    await expect(page.getByText('Enter the institution’s name.')).toBeVisible();
    await page.getByLabel('Institution').fill('Second Sample College');
    await page.getByLabel('Your name').fill('Bo Sample');
    await page.getByLabel('E-mail').fill('bo@sample.test');
    await page.getByLabel('Password').fill(PASSWORD);
    await button(page, 'Create campus').click();

    await page.getByRole('tab', { name: 'More' }).click();
    await expect(page.getByText('Administrator · Second Sample College')).toBeVisible();
    const answer = await server.call(null, 'POST', '/auth/sign-in', {
      email: 'bo@sample.test',
      password: PASSWORD,
    });
    expect(answer.json().institution.time_zone).toBe('America/Chicago');
  });
});

test('a wrong password and an unreachable server are shown inline, and the form is kept', async ({
  newDevice,
  server,
}) => {
  const page = await newDevice();
  await page.goto('/app/');
  await submitSignIn(page, ' Technician@Sample.test ', 'not the password');
  await expect(page.getByRole('alert')).toContainText('The e-mail or password is not right.');
  await expect(page.getByLabel('Password')).toHaveValue('not the password');

  server.setFault('offline');
  await page.getByLabel('Password').fill(PASSWORD);
  await page.getByLabel('Password').press('Enter');
  await expect(page.getByRole('alert')).toContainText('Check your connection and try again.');

  server.setFault(undefined);
  await page.getByLabel('E-mail').press('Enter');
  await expect(homeTab(page)).toBeVisible();
});

test('an invited person sets a password from the copied link, which works once', async ({
  newDevice,
  deviceOf,
  server,
}) => {
  const page = await newDevice();
  const admin = await deviceOf(server.admin, { path: '/users' });
  await admin.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(admin, 'Invite').click();
  await admin.getByLabel('E-mail').fill(FIXED_USERS.manager.email);
  await admin.getByRole('radio', { name: 'Manager' }).click();
  await button(admin, 'Send invite').click();
  await expect(admin.getByRole('alert')).toContainText('already has an account');
  await admin.getByLabel('E-mail').fill('Noor@Sample.test');
  await admin.getByLabel('Name').fill('Noor Sample');
  await button(admin, 'Send invite').click();
  await button(admin, 'Copy link').click();
  await expect(admin.getByText('Link copied')).toBeVisible();
  const link = await admin.evaluate(() => navigator.clipboard.readText());
  await button(admin, 'Done').click();
  const row = admin.getByRole('button', { name: /Noor Sample/ });
  await expect(row).toContainText(/Manager.*Invited/);

  await choosePassword(page, link, 'short');
  await expect(page.getByRole('alert')).toContainText('at least 8 characters');
  await choosePassword(page, link, PASSWORD);
  await expect(homeTab(page)).toBeVisible();
  await expect(row).not.toContainText('Invited');

  await choosePassword(page, link, 'another password');
  await expect(page.getByRole('alert')).toContainText('has been used or has expired');
});

test('an invitation whose reply is lost can be sent again, and makes one person', async ({
  deviceOf,
  server,
  campus,
}) => {
  const admin = await deviceOf(server.admin, { path: '/users/invite' });
  await admin.getByLabel('E-mail').fill('noor@sample.test');
  server.setFault(request => (request.url === '/users/invite' ? 'lost-reply' : undefined));
  await button(admin, 'Send invite').click();
  await expect(admin.getByRole('alert')).toContainText('can’t be reached');
  server.setFault(undefined);
  await button(admin, 'Send invite').click();
  await expect(admin.getByLabel('Invite link')).toHaveValue(/token=/);
  expect(await campus.list('users')).toHaveLength(4);
});

test('without mail, a reset goes through the administrator’s link', async ({
  newDevice,
  deviceOf,
  server,
}) => {
  const page = await newDevice();
  const { email, id } = FIXED_USERS.technician;
  await page.goto('/app/');
  await button(page, 'Reset it').click();
  await expect(page.getByRole('heading', { name: 'Reset your password' })).toBeVisible();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await button(page, 'Send reset link').click();
  await expect(page.getByText('Ask your administrator for a link')).toBeVisible();

  const admin = await deviceOf(server.admin, { path: `/users/${id}` });
  await button(admin, 'Make a password reset link').click();
  await choosePassword(
    page,
    await admin.getByLabel('Reset link', { exact: true }).inputValue(),
    'a new password'
  );
  await expect(homeTab(page)).toBeVisible();
  const withOld = await server.call(null, 'POST', '/auth/sign-in', { email, password: PASSWORD });
  expect(withOld.statusCode).toBe(401);
});

test.describe('with a mail server', () => {
  let smtp;
  test.beforeAll(async () => (smtp = await startMailServer()));
  test.afterAll(() => smtp.close());
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern.
  test.use({ serverOptions: ({}, provide) => provide({ mail: smtp.settings }) });

  test('an invitation and a reset each come as a link that signs the person in', async ({
    newDevice,
    deviceOf,
    server,
  }) => {
    const email = 'noor@sample.test';
    const admin = await deviceOf(server.admin, { path: '/users/invite' });
    await admin.getByLabel('E-mail').fill(email);
    await button(admin, 'Send invite').click();
    await expect(admin.getByText(`The invitation was mailed to ${email}.`)).toBeVisible();
    const first = await newDevice();
    await choosePassword(first, smtp.inbox[0].link, PASSWORD);
    await expect(homeTab(first)).toBeVisible();

    const second = await newDevice();
    await second.goto('/app/');
    await button(second, 'Reset it').click();
    await expect(second.getByRole('heading', { name: 'Reset your password' })).toBeVisible();
    await second.getByRole('textbox', { name: 'E-mail' }).fill(email);
    await button(second, 'Send reset link').click();
    await expect(second.getByText('Check your mail')).toBeVisible();
    await expect.poll(() => smtp.inbox.map(({ to }) => to)).toEqual([email, email]);
    await choosePassword(second, smtp.inbox[1].link, 'a new password');
    await expect(homeTab(second)).toBeVisible();
  });
});

test('a deactivated person is signed out, and signs in again once reactivated', async ({
  deviceOf,
  server,
  campus,
}) => {
  const { email, id } = FIXED_USERS.technician;
  const technician = await deviceOf(server.technician);
  const admin = await deviceOf(server.admin, { path: `/users/${id}` });
  await button(admin, 'Deactivate').click();
  await button(admin.getByRole('dialog'), 'Deactivate').click();
  await expect(button(technician, 'Sign in')).toBeVisible();
  await expect(technician.getByText(/deactivated|signed out/)).toBeVisible();

  await button(admin, 'Reactivate').click();
  await expect
    .poll(async () => (await campus.list('users')).find(user => user.id === id).active)
    .toBe(true);
  await signIn(technician, email);
});

test('More offers what the role allows, and follows a change of role', async ({
  deviceOf,
  server,
}) => {
  const technician = await deviceOf(server.technician, { path: '/templates' });
  await technician.getByRole('tab', { name: 'More' }).click();
  const offered = technician.getByRole('button', { name: /^(Overview|Templates|Locations|Users)/ });
  await expect(technician.getByRole('button', { name: /^Incidents/ })).toBeVisible();
  await expect(offered).toHaveCount(0);

  const admin = await deviceOf(server.admin, { path: `/users/${FIXED_USERS.technician.id}` });
  await admin.getByRole('radio', { name: 'Manager' }).click();
  await button(admin, 'Change role').click();
  await expect(async () => {
    await technician.getByRole('tab', { name: 'More' }).click();
    await expect(offered).toHaveText([/Overview/, /Templates/, /Locations/], { timeout: 1000 });
  }).toPass();
});

test('signing out warns of unsent work, which is sent when its user returns', async ({
  deviceOf,
  server,
  campus,
}) => {
  const { email, id } = FIXED_USERS.technician;
  const page = await deviceOf(server.technician, { path: '/profile' });
  await page.getByLabel('Phone').fill(' 555 0100 ');
  server.setFault('offline');
  await button(page, 'Save').click();
  await expect(page.getByText('Pending')).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 unsent change');
  await button(page, 'Sign out anyway').click();
  await expect(button(page, 'Sign in')).toBeVisible();

  server.setFault(undefined);
  await signIn(page, email);
  await expect
    .poll(async () => (await campus.list('users')).find(user => user.id === id).phone)
    .toBe('555 0100');
});
