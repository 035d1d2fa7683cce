import {
  closedAfterTest,
  FIXED_USERS,
  openCampus,
  PASSWORD,
  startEmptyStandIn,
  tokenOf,
} from './support/campus';

const { email } = FIXED_USERS.technician;

const setPassword = (campus, url, password = 'a new password') =>
  campus.call(null, 'POST', '/auth/set-password', { token: tokenOf(url), password });

const linkFor = async (campus, { user }) =>
  (await campus.ok(campus.admin, 'POST', `/users/${user.id}/link`)).url;

describe('set-up', () => {
  async function begin() {
    const standIn = closedAfterTest(await startEmptyStandIn());
    const form = {
      institution_name: 'Sample U',
      time_zone: 'US/Eastern',
      name: 'Ada',
      email: ' Ada@Sample.test ',
      password: PASSWORD,
    };
    const send = (link, fields = {}) =>
      standIn.call(null, 'POST', '/auth/set-up', { ...form, token: tokenOf(link), ...fields });
    return { standIn, send, link: await standIn.setUpLink() };
  }

  test('a link makes one administrator, even when it is sent twice at once', async () => {
    const { send, link } = await begin();
    const answers = await Promise.all([send(link), send(link)]);
    expect(answers.map(answer => answer.statusCode).sort()).toEqual([200, 400]);
    expect(answers.find(answer => answer.statusCode === 200).json()).toMatchObject({
      token: expect.any(String),
      user: { role: 'admin', email: 'ada@sample.test', active: true },
      institution: { name: 'Sample U', time_zone: 'America/New_York' },
    });
  });

  test('a refused form names its field, stores nothing and leaves the link working', async () => {
    const { standIn, send, link } = await begin();
    await send(await standIn.setUpLink());
    expect((await send(link, { time_zone: 'Mars' })).json().fields).toHaveProperty('time_zone');
    expect((await send(link)).json().fields).toHaveProperty('email');
    expect(
      await standIn.database.sql.selectFrom('institutions').select('id').execute()
    ).toHaveLength(1);
    expect((await send(link, { email: 'other@sample.test' })).statusCode).toBe(200);
  });
});

describe('signing in', () => {
  test('ignores the address’s case, and does not tell a wrong password from a stranger', async () => {
    const campus = await openCampus();
    expect((await campus.signIn(email.toUpperCase(), PASSWORD)).json().user.role).toBe(
      'technician'
    );
    const wrong = await campus.signIn(email, 'wrong');
    expect(wrong.statusCode).toBe(401);
    expect((await campus.signIn('nobody@sample.test', 'wrong')).body).toBe(wrong.body);
  });

  test('signing out ends that token alone, with or without a JSON content type', async () => {
    const campus = await openCampus();
    const second = (await campus.signIn(email, PASSWORD)).json();
    await campus.ok(second, 'POST', '/auth/sign-out', undefined, {
      'content-type': 'application/json',
    });
    expect(await campus.status(second, 'GET', '/tasks')).toBe(401);
    expect(await campus.status(campus.technician, 'GET', '/tasks')).toBe(200);
  });

  test('a token lasts while it is used, and ends after 90 idle days', async () => {
    const campus = await openCampus();
    campus.clock.time = '2027-03-20T00:00:00Z';
    await campus.list(campus.technician, 'tasks');
    campus.clock.time = '2027-05-20T00:00:00Z';
    expect(await campus.status(campus.technician, 'GET', '/tasks')).toBe(200);
    expect(await campus.status(campus.manager, 'GET', '/tasks')).toBe(401);
  });

  test('the database holds no password, token or link', async () => {
    const campus = await openCampus();
    const link = tokenOf(await linkFor(campus, campus.technician));
    const dump = JSON.stringify(
      await Promise.all(
        ['accounts', 'sessions', 'links'].map(table =>
          campus.database.sql.selectFrom(table).selectAll().execute()
        )
      )
    );
    expect(dump).toContain('$argon2id$');
    for (const secret of [PASSWORD, campus.admin.token, link]) expect(dump).not.toContain(secret);
  });
});

describe('invites and resets', () => {
  const invitation = { email: 'New.Person@sample.test', role: 'manager' };

  test('an invited person joins through a link that works once', async () => {
    const campus = await openCampus({ publicUrl: 'https://safety.sample.test' });
    const invite = await campus.ok(campus.admin, 'POST', '/users/invite', invitation, {
      host: 'other.test',
      'x-forwarded-host': 'other.test',
    });
    expect(invite).toMatchObject({ mailed: false, user: { role: 'manager', joined_at: null } });
    expect(invite.invite_url).toMatch(/^https:\/\/safety\.sample\.test\/app\/set-password\?token=/);
    expect((await campus.signIn(invitation.email, PASSWORD)).statusCode).toBe(401);
    expect((await setPassword(campus, invite.invite_url, 'short')).json().fields).toHaveProperty(
      'password'
    );
    expect((await setPassword(campus, invite.invite_url)).json().user.joined_at).toBe(
      campus.clock.time
    );
    expect((await setPassword(campus, invite.invite_url)).json().code).toBe('link_expired');
    expect((await campus.signIn(invitation.email, 'a new password')).statusCode).toBe(200);
  });

  test('an address is invited once across institutions, but a repeat with its key succeeds', async () => {
    const campus = await openCampus();
    const invite = (as, headers?) => campus.call(as, 'POST', '/users/invite', invitation, headers);
    const first = await invite(campus.admin, { 'idempotency-key': 'k' });
    expect((await invite(campus.admin, { 'idempotency-key': 'k' })).json().user).toEqual(
      first.json().user
    );
    const outsider = await campus.addPerson('admin', await campus.addInstitution('Other College'));
    for (const as of [campus.admin, outsider])
      expect((await invite(as)).json().code).toBe('email_taken');
  });

  test('a reset ends older sign-ins, the old password and other links', async () => {
    const campus = await openCampus();
    const links = [
      await linkFor(campus, campus.technician),
      await linkFor(campus, campus.technician),
    ];
    const session = (await setPassword(campus, links[1])).json();
    expect(await campus.status(session, 'GET', '/tasks')).toBe(200);
    expect(await campus.status(campus.technician, 'GET', '/tasks')).toBe(401);
    expect((await campus.signIn(email, PASSWORD)).statusCode).toBe(401);
    expect((await setPassword(campus, links[0])).statusCode).toBe(400);
  });

  test('a link expires, and a set-up link sets no password', async () => {
    const campus = await openCampus();
    const link = await linkFor(campus, campus.technician);
    expect((await setPassword(campus, await campus.setUpLink())).statusCode).toBe(400);
    campus.clock.time = '2027-01-04T17:00:01Z';
    expect((await setPassword(campus, link)).statusCode).toBe(400);
  });
});

test('deactivation ends sign-ins and links for good, and keeps tasks assigned', async () => {
  const campus = await openCampus();
  const { admin, technician } = campus;
  const task = await campus.put(admin, 'tasks', campus.task());
  const link = await linkFor(campus, technician);
  await campus.put(admin, 'users', { active: false }, technician.user.id);
  expect(await campus.status(technician, 'GET', '/tasks')).toBe(401);
  expect((await campus.signIn(email, PASSWORD)).json().code).toBe('deactivated');
  expect(await campus.status(admin, 'POST', `/users/${technician.user.id}/link`)).toBe(409);
  expect(await campus.list(admin, 'tasks')).toEqual([task]);

  await campus.put(admin, 'users', { active: true }, technician.user.id);
  expect(await campus.status(technician, 'GET', '/tasks')).toBe(401);
  expect((await setPassword(campus, link)).statusCode).toBe(400);
  expect((await campus.signIn(email, PASSWORD)).statusCode).toBe(200);
});

describe('throttles', () => {
  const guess = (campus, count, headers?) =>
    Promise.all(Array.from({ length: count }, () => campus.signIn(email, 'wrong', headers)));

  test('ten wrong passwords, even at once, pause an account at that address for 15 minutes', async () => {
    const campus = await openCampus();
    const statuses = (await guess(campus, 14)).map(answer => answer.statusCode);
    expect(statuses.filter(status => status === 401)).toHaveLength(10);
    const paused = await campus.signIn(email, PASSWORD);
    expect([paused.statusCode, paused.headers['retry-after']]).toEqual([429, '900']);
    campus.clock.time = '2027-01-04T15:15:00Z';
    expect((await campus.signIn(email, PASSWORD)).statusCode).toBe(200);
  });

  test('a whole campus mistyping behind one address locks nobody out', async () => {
    const campus = await openCampus();
    const typos = Array.from({ length: 120 }, (_, index) =>
      campus.signIn(`person${index % 60}@sample.test`, 'typo')
    );
    expect(new Set((await Promise.all(typos)).map(answer => answer.statusCode))).toEqual(
      new Set([401])
    );
    expect((await campus.signIn(email, PASSWORD)).statusCode).toBe(200);
  });

  test.each([
    ['a trusted proxy', ['loopback'], 200],
    ['anyone else', ['192.0.2.1'], 429],
  ])('a forwarded address from %s', async (_, trustProxy, status) => {
    const campus = await openCampus({ trustProxy });
    await guess(campus, 10, { 'x-forwarded-for': '198.51.100.1' });
    expect(
      (await campus.signIn(email, PASSWORD, { 'x-forwarded-for': '198.51.100.2' })).statusCode
    ).toBe(status);
  });

  test('reset requests are limited alike for known and unknown addresses', async () => {
    const campus = await openCampus();
    for (const address of [email, 'nobody@sample.test']) {
      const statuses = [];
      while (statuses.length < 6)
        statuses.push(await campus.status(null, 'POST', '/auth/request-reset', { email: address }));
      expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
    }
  });
});
