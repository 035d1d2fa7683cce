import { readSettings } from '../settings';
import { PASSWORD, tokenOf } from './support/campus';
import { connectLive } from './support/live-client';
import { ADMIN_EMAIL, newInstallation, request } from './support/process';

test('the server offers set-up until it is done, and stops cleanly on SIGTERM', async () => {
  const { serve } = await newInstallation();
  const first = await serve();
  const admin = await first.setUp();
  const device = await connectLive(first.url, admin);
  expect(await first.kill('SIGTERM')).toMatchObject({ code: 0, stderr: '' });
  await device.closed;

  const second = await serve();
  expect((await request(second.url, admin, 'GET', '/users')).body.items).toEqual([admin.user]);
  expect((await second.kill('SIGTERM')).stdout).not.toContain('token=');
});

test('a taken port, a bad setting or an unusable folder gives one clear line', async () => {
  const { serve, run } = await newInstallation();
  const { port } = new URL((await serve()).url);
  const cases = [
    [{ PORT: port }, /^Port \d+ is already in use\..*\n$/],
    [{ PORT: 'eighty' }, /^PORT must be a whole number.*\n$/],
    [{ DATABASE_URL: '', DATA_DIR: __filename }, /^Cannot open the database in .*\n$/],
  ];
  for (const [settings, line] of cases) {
    expect(await run(['serve'], settings).ended).toEqual({
      code: 1,
      stdout: '',
      stderr: expect.stringMatching(line),
    });
  }
});

test('commands make links and hand on the administrator role while the server runs', async () => {
  const { serve, run } = await newInstallation();
  const { url, setUp } = await serve();
  const admin = await setUp();
  const command = (...args) => run(args, { PUBLIC_URL: 'https://safety.sample.test/' }).ended;
  expect((await command('set-up-link')).stdout).toMatch(
    /^https:\/\/safety\.sample\.test\/app\/set-up\?token=\S+\n$/
  );

  await request(url, admin, 'POST', '/users/invite', {
    email: 'next@sample.test',
    role: 'manager',
  });
  expect((await command('make-admin', 'Next@sample.test')).code).toBe(0);
  expect(await command('make-admin', 'nobody@sample.test')).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Nobody has/),
  });
  const token = tokenOf((await command('reset-link', ADMIN_EMAIL)).stdout.trim());
  const { body: former } = await request(url, null, 'POST', '/auth/set-password', {
    token,
    password: PASSWORD,
  });
  const { items } = (await request(url, former, 'GET', '/users')).body;
  expect(Object.fromEntries(items.map(user => [user.email, user.role]))).toEqual({
    [ADMIN_EMAIL]: 'manager',
    'next@sample.test': 'admin',
  });
});

describe('settings', () => {
  test('blank means default, and the defaults stay on this machine', () => {
    expect(readSettings({ PORT: ' ', SMTP_URL: '' })).toMatchObject({
      port: 8080,
      host: '127.0.0.1',
      mail: undefined,
      trustProxy: ['loopback'],
    });
  });

  test.each([
    [{ PORT: '70000' }, 'PORT'],
    [{ PUBLIC_URL: 'safety.sample.test' }, 'PUBLIC_URL'],
    [{ PUBLIC_URL: 'https://sample.test/safety' }, 'PUBLIC_URL'],
    [{ DATABASE_URL: 'mysql://user:secret@host/db' }, 'DATABASE_URL'],
    [{ SMTP_URL: 'smtp://user:secret@mail.sample.test' }, 'MAIL_FROM'],
    [{ TRUST_PROXY: 'yes' }, 'TRUST_PROXY'],
  ])('%j is refused by name, without its value', (environment, name) => {
    expect(() => readSettings(environment)).toThrow(new RegExp(`^${name} must (?!.*secret)`));
  });
});
