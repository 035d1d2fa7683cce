import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { FIXED_USERS, item, newId, openCampus, PASSWORD, tokenOf } from './support/campus';

const SCRIPT = `entry-${'a'.repeat(32)}.js`;
const webRoot = mkdtempSync(path.join(tmpdir(), 'campus-web-'));
writeFileSync(path.join(webRoot, 'index.html'), '<title>The app</title>');
writeFileSync(path.join(webRoot, 'sw.js'), '// worker');
writeFileSync(path.join(webRoot, SCRIPT), '// script\n'.repeat(500));
afterAll(() => rmSync(webRoot, { recursive: true }));

describe('the web app', () => {
  const get = async (url, headers?) =>
    (await openCampus({ webRoot })).call(null, 'GET', url, undefined, headers);

  test.each(['/', '/app'])('%s leads to it', async url => {
    expect((await get(url)).headers.location).toBe('/app/');
  });

  test.each(['/app/', '/app/tasks/1', '/app/set-up?token=a.b'])(
    '%s is its page, checked on each visit',
    async url => {
      expect(await get(url)).toMatchObject({
        statusCode: 200,
        body: '<title>The app</title>',
        headers: { 'cache-control': 'no-cache' },
      });
    }
  );

  test('hashed files are compressed and kept; the worker is not kept; a missing script is missing', async () => {
    const { headers } = await get(`/app/${SCRIPT}`, { 'accept-encoding': 'gzip' });
    expect(headers).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': expect.stringContaining('immutable'),
    });
    expect((await get('/app/sw.js')).headers['cache-control']).toBe('no-cache');
    expect((await get('/app/entry-old.js')).statusCode).toBe(404);
  });
});

describe('headers', () => {
  test('over plain http there is a content policy, and nothing that demands TLS', async () => {
    const { headers } = await (await openCampus({ webRoot })).call(null, 'GET', '/app/');
    expect(headers).toMatchObject({
      'referrer-policy': 'no-referrer',
      'x-content-type-options': 'nosniff',
    });
    expect(headers['content-security-policy']).toMatch(/script-src 'self';.*img-src 'self' blob:/);
    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
    expect(headers).not.toHaveProperty('strict-transport-security');
  });

  test('behind a TLS proxy browsers are told to stay on https', async () => {
    const { call } = await openCampus({ publicUrl: 'https://safety.sample.test' });
    expect((await call(null, 'GET', '/health')).headers['strict-transport-security']).toMatch(
      /^max-age=/
    );
  });

  test('a page on another origin may send a token, and no cookies', async () => {
    const asked = {
      origin: 'http://localhost:8081',
      'access-control-request-method': 'PUT',
      'access-control-request-headers': 'authorization',
    };
    const { headers } = await (
      await openCampus()
    ).call(null, 'OPTIONS', '/tasks/1', undefined, asked);
    expect(headers).toMatchObject({
      'access-control-allow-origin': '*',
      'access-control-allow-headers': 'authorization',
    });
    expect(headers).not.toHaveProperty('access-control-allow-credentials');
  });
});

test('requests past a limit or in the wrong form get a refusal in the usual shape', async () => {
  const { call, manager } = await openCampus();
  const json = { 'content-type': 'application/json' };
  const url = `/buildings/${newId()}`;
  const attempts = [
    [413, 'PUT', url, { name: 'x'.repeat(1_100_000) }],
    [400, 'PUT', url, { name: 'x'.repeat(201), code: 'X' }],
    [400, 'PUT', url, '{"name":', json],
    [
      400,
      'PUT',
      url,
      `{"a":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
      { ...json, 'idempotency-key': 'k' },
    ],
    [415, 'PUT', url, 'name=x', { 'content-type': 'application/x-www-form-urlencoded' }],
    [400, 'PUT', '/buildings/1', { name: 'x', code: 'X' }],
    [
      400,
      'POST',
      '/sync/push',
      { items: Array.from({ length: 201 }, () => item('rooms', newId(), {})) },
    ],
    [400, 'GET', '/tasks?limit=0'],
    [400, 'GET', '/tasks/%E0%A4%A'],
    [404, 'GET', '/nothing'],
  ];
  for (const [status, ...request] of attempts) {
    const answer = await call(manager, ...request);
    expect([request[1], answer.statusCode, answer.json()]).toMatchObject([
      request[1],
      status,
      { code: expect.stringMatching(/^[a-z_]+$/), message: expect.any(String) },
    ]);
  }
});

test('the log holds no token, link, password or incident text, even of failures', async () => {
  let log = '';
  const campus = await openCampus({
    webRoot,
    log: { level: 'trace', stream: { write: line => (log += line) } },
  });
  const { call, admin, technician } = campus;
  const link = tokenOf((await campus.ok(admin, 'POST', `/users/${admin.user.id}/link`)).url);
  for (const page of ['/app/set-password', '/app/missing.js', '/nothing', '/%E0%A4%A'])
    await call(null, 'GET', `${page}?token=${link}`);
  await campus.signIn(FIXED_USERS.admin.email, PASSWORD);
  await call(null, 'POST', '/auth/sign-in', `{"password":"${PASSWORD}" x`, {
    'content-type': 'application/json',
  });
  await campus.put(technician, 'incidents', campus.incident());
  await campus.database.sql.schema.alterTable('records').dropColumn('has_companions').execute();
  const failed = await call(technician, 'PUT', `/incidents/${newId()}`, campus.incident());

  expect([failed.statusCode, failed.json().code]).toEqual([500, 'server_error']);
  expect(log).toMatch(/"route":"\/incidents\/:id".*has_companions/);
  for (const secret of [link, admin.token, technician.token, PASSWORD, 'left hand'])
    expect(log).not.toContain(secret);
});
