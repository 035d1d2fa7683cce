// The core job on a new server: a manager schedules by the API, and a technician works in the app.
const assert = require('node:assert/strict');
const { randomUUID } = require('node:crypto');
const { chromium, expect } = require('@playwright/test');
const { findChromium } = require('./chromium');

const PASSWORD = 'sample-password';
const TECHNICIAN = 'technician@sample.test';
const DUE = '2026-01-05';
const NEXT_DUE = '2026-01-12';

const clientOf = (url, token) => async (method, route, body) => {
  const response = await fetch(url + route, {
    method,
    headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
    body: body && JSON.stringify(body),
  });
  const answer = await response.json();
  assert.ok(response.ok, `${method} ${route}: ${answer.message}`);
  return answer;
};

async function schedule(url, setUpToken) {
  const signedOut = clientOf(url);
  const { token } = await signedOut('POST', '/auth/set-up', {
    token: setUpToken,
    institution_name: 'Sample University',
    time_zone: 'UTC',
    name: 'Ada Sample',
    email: 'admin@sample.test',
    password: PASSWORD,
  });
  const admin = clientOf(url, token);
  const invite = await admin('POST', '/users/invite', { email: TECHNICIAN, role: 'technician' });
  const inviteToken = new URL(invite.invite_url).searchParams.get('token');
  await signedOut('POST', '/auth/set-password', { token: inviteToken, password: PASSWORD });

  const add = async (resource, fields) =>
    (await admin('PUT', `/${resource}/${randomUUID()}`, fields)).id;
  const items = [{ id: 'clear', text: 'The water runs clear' }];
  await add('tasks', {
    title: 'Eyewash check',
    type: 'inspection',
    template_id: await add('templates', { name: 'Eyewash', items }),
    building_id: await add('buildings', { name: 'Science Hall', code: 'SCI' }),
    assignee_id: invite.user.id,
    due_date: DUE,
    repeat: 'weekly',
  });
  return admin;
}

async function inspect(page, url) {
  const press = name => page.getByRole('button', { name, exact: true }).click();
  await page.goto(url);
  await page.getByLabel('E-mail', { exact: true }).fill(TECHNICIAN);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await press('Sign in');
  await page
    .getByRole('button', { name: /Eyewash check/ })
    .first()
    .click();
  await press('Start inspection');
  await press('Pass');
  await press('Submit');
  // The service worker becomes ready only if every file of the build is there to be cached.
  const isCached = () => page.evaluate('navigator.serviceWorker.controller !== null');
  await expect.poll(isCached, { timeout: 60_000 }).toBe(true);
}

async function doCoreJob(url, setUpToken) {
  const admin = await schedule(url, setUpToken);
  const tasks = async () =>
    (await admin('GET', '/tasks')).items.map(task => `${task.due_date} ${task.status}`).sort();
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    await inspect(await browser.newPage(), url);
    await expect.poll(tasks, { timeout: 30_000 }).toEqual([`${DUE} done`, `${NEXT_DUE} open`]);
  } finally {
    await browser.close();
  }
}

module.exports = { doCoreJob };
