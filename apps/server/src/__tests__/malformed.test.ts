import fc from 'fast-check';
import { canvas, item, newId, openCampus, PASSWORD, tokenOf } from './support/campus';
import { addOneOfEach, routeCollector } from './support/samples';

const RUNS = Number(process.env.FUZZ_RUNS ?? 3000);

const AWKWARD = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  'x\udfffy',
  '__proto__',
  'constructor',
  "'; --",
  '$1',
  '0000-01-01',
  '9999-12-31T23:59:59-23:59',
  '2199-12-31',
  'x'.repeat(6000),
  'rest~\0~~',
  1e308,
  -1,
  0.5,
  null,
  true,
  [],
  [null],
  [[]],
  {},
];
const awkward = fc.constantFrom(...AWKWARD);

const FIELDS =
  'status skip withdraw_skip change_repeat catch_up stop_repeating only_this_time completed_at cancel_reason submitted_at started_at results items photo_ids at role active phone push_token lat lng cas hazard_classes expiry_date disposal_reason last_checked assignee_id series_id room_id review_note delivered_at seen_at note';
const PARAMETERS = 'updated_since since limit status part after id from to room_id series_id';

test('no malformed request to any route gets a 5xx', async () => {
  const { routes, extend } = routeCollector();
  let log = '';
  const campus = await openCampus({
    extend,
    log: { level: 'error', stream: { write: line => (log += line) } },
  });
  const samples = await addOneOfEach(campus);
  const jpeg = await canvas().jpeg().toBuffer();
  const ids = Object.values(samples).map(({ id }) => id);
  const junk = fc.oneof(
    { weight: 4, arbitrary: awkward },
    fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
    fc.constantFrom(...ids)
  );
  const spoiled = (good, more = []) =>
    fc
      .dictionary(fc.constantFrom(...Object.keys(good), ...more), junk, { maxKeys: 2 })
      .map(bad => ({ ...good, ...bad }));
  const payloadFor = resource => spoiled(samples[resource].fields, FIELDS.split(' '));
  const idFor = resource => fc.oneof(fc.uuid(), fc.constant(samples[resource]?.id ?? newId()));
  const pushed = fc
    .constantFrom(...Object.keys(samples))
    .chain(entity =>
      fc.record({
        entity: fc.constant(entity),
        id: fc.oneof(fc.uuid(), awkward),
        op: fc.constant('upsert'),
        record_id: idFor(entity),
        payload: payloadFor(entity),
      })
    )
    .chain(write => fc.oneof(fc.constant(write), spoiled(write, ['at', 'existing'])));
  const token = tokenOf(await campus.setUpLink());
  const account = {
    token,
    email: 'new@sample.test',
    password: PASSWORD,
    name: 'N',
    role: 'manager',
    institution_name: 'U',
    time_zone: 'UTC',
  };

  function bodyFor(url, resource) {
    const json = values => values.map(value => ['application/json', JSON.stringify(value)]);
    const raw = fc.tuple(
      fc.constantFrom(
        'application/json',
        'text/plain',
        'multipart/form-data',
        'multipart/form-data; boundary=b',
        ';'
      ),
      fc.uint8Array().map(bytes => Buffer.from(bytes))
    );
    const part = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';
    const cutUpload = fc
      .tuple(fc.nat(jpeg.length), fc.constantFrom('', '\r\n--b--\r\n'))
      .map(([length, end]) => [
        'multipart/form-data; boundary=b',
        Buffer.concat([Buffer.from(part), jpeg.subarray(0, length), Buffer.from(end)]),
      ]);
    const near =
      url === '/photos'
        ? cutUpload
        : url === '/sync/push'
          ? json(fc.record({ items: fc.array(pushed, { maxLength: 2 }) }))
          : json(
              url.endsWith(':id') && samples[resource] ? payloadFor(resource) : spoiled(account)
            );
    return fc.oneof({ weight: 6, arbitrary: near }, json(junk), raw);
  }

  // Byte by byte, since encodeURIComponent refuses a lone surrogate.
  const inUrl = value =>
    Buffer.from(String(JSON.stringify(value)?.startsWith('"') ? value : JSON.stringify(value)))
      .toString('hex')
      .replace(/../g, '%$&');
  const often = [
    'POST /sync/push',
    'POST /sync/push',
    'POST /photos',
    'PUT /tasks/:id',
    'PUT /inspections/:id',
  ];
  const request = fc
    .oneof({ weight: 3, arbitrary: fc.constantFrom(...routes) }, fc.constantFrom(...often))
    .chain(route => {
      const [method, url] = route.split(' ');
      const resource = url.split('/')[1];
      return fc.record({
        method: fc.constant(method),
        path: fc
          .oneof({ weight: 5, arbitrary: idFor(resource) }, junk.map(inUrl))
          .map(id => url.replace(':id', id)),
        query: fc.array(fc.tuple(fc.constantFrom(...PARAMETERS.split(' ')), junk.map(inUrl)), {
          maxLength: 2,
        }),
        body: method === 'GET' ? fc.constant([]) : bodyFor(url, resource),
        key: fc.option(fc.uuid(), { nil: undefined }),
        role: fc.constantFrom('admin', 'technician'),
      });
    });

  await fc.assert(
    fc.asyncProperty(request, async ({ method, path, query, body: [type, body], key, role }) => {
      const as = path === '/auth/sign-out' ? await campus.addPerson('technician') : campus[role];
      const url = `${path}?${[...query.map(pair => pair.join('=')), ...(path === '/sync/working-set' ? ['part=rest'] : [])].join('&')}`;
      const headers = {
        ...(type && { 'content-type': type }),
        ...(key && { 'idempotency-key': key }),
      };
      const { statusCode } = await campus.call(as, method, url, body, headers);
      expect(log).toBe('');
      expect(statusCode).toBeLessThan(500);
    }),
    { numRuns: RUNS, endOnFailure: true }
  );
}, 300_000);

// A link or an address is spent by its first use, so random requests seldom reach the database here.
test.each(['/auth/set-up', '/users/invite', '/auth/set-password'])(
  'no awkward value in any field of an otherwise good %s gets a 5xx',
  async url => {
    const { call, ok, admin, setUpLink } = await openCampus();
    const person = () => ({ email: `${newId()}@sample.test`, name: 'N', role: 'manager' });
    const goodBody = {
      '/auth/set-up': async () => ({
        ...person(),
        token: tokenOf(await setUpLink()),
        password: PASSWORD,
        institution_name: 'U',
        time_zone: 'UTC',
      }),
      '/users/invite': person,
      '/auth/set-password': async () => ({
        token: tokenOf((await ok(admin, 'POST', '/users/invite', person())).invite_url),
        password: PASSWORD,
      }),
    }[url];
    await ok(admin, 'POST', url, await goodBody());
    const failed = [];
    for (const field of Object.keys(await goodBody())) {
      for (const value of AWKWARD) {
        const body = { ...(await goodBody()), [field]: value };
        if ((await call(admin, 'POST', url, body)).statusCode >= 500) failed.push([field, value]);
      }
    }
    expect(failed).toEqual([]);
  },
  120_000
);

test('a NUL pasted into a name is dropped', async () => {
  const { ok, put, manager, setUpLink } = await openCampus();
  const { institution } = await ok(null, 'POST', '/auth/set-up', {
    token: tokenOf(await setUpLink()),
    institution_name: 'Sample\0 College \0',
    time_zone: 'UTC',
    name: 'N',
    email: 'new@sample.test',
    password: PASSWORD,
  });
  expect(institution.name).toBe('Sample College');
  expect((await put(manager, 'buildings', { name: 'Annex\0', code: 'ANX' })).name).toBe('Annex');
});

test('a note of nothing but a NUL is no note', async () => {
  const { put, status, manager, technician, incident } = await openCampus();
  const { id } = await put(technician, 'incidents', incident());
  const close = review_note =>
    status(manager, 'PUT', `/incidents/${id}`, { status: 'closed', review_note });
  expect(await close('\0 ')).toBe(400);
  expect(await close('Guard fitted')).toBe(200);
});

test('a NUL in an idempotency key is refused, since dropping it would merge two keys', async () => {
  const { status, technician, issue } = await openCampus();
  const items = [{ ...item('issues', newId(), issue()), id: 'a\0b' }];
  expect(await status(technician, 'POST', '/sync/push', { items })).toBe(400);
});
