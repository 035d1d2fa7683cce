import { RESOURCES } from '@campus-safety/domain';
import { canvas, formWith, newId, openCampus } from './support/campus';
import { addOneOfEach, routeCollector } from './support/samples';

// The technician made the sample records that a technician can; the colleague is another technician.
const CALLERS = ['signed out', 'outsider', 'colleague', 'technician', 'manager', 'admin'];

const ANYONE = [200, 200, 200, 200, 200, 200];
const SIGNED_IN = [401, 200, 200, 200, 200, 200];
const CAMPUS = [401, 404, 200, 200, 200, 200];
const MANAGERS = [401, 404, 403, 403, 200, 200];
const NOBODY = [401, 404, 403, 403, 403, 403];
const AUTHOR = [401, 404, 403, 200, 403, 403];
const LOG_AUTHOR = [401, 404, 409, 200, 409, 409];
const AUTHOR_AND_MANAGERS = [401, 404, 403, 200, 200, 200];
const CONFIDENTIAL = [401, 404, 404, 200, 200, 200];
const ADDRESSEE = [401, 404, 404, 404, 200, 404];

// The statuses of reading, changing and deleting one record.
const RECORDS = {
  users: [CAMPUS, [401, 404, 403, 200, 403, 200], NOBODY],
  buildings: [CAMPUS, MANAGERS, MANAGERS],
  rooms: [CAMPUS, MANAGERS, MANAGERS],
  templates: [CAMPUS, MANAGERS, MANAGERS],
  tasks: [CAMPUS, MANAGERS, NOBODY],
  task_attempts: [CAMPUS, LOG_AUTHOR, NOBODY],
  inspections: [CAMPUS, AUTHOR, [401, 404, 403, 200, 200, 200]],
  containers: [CAMPUS, CAMPUS, NOBODY],
  container_events: [CAMPUS, NOBODY, NOBODY],
  assets: [CAMPUS, CAMPUS, AUTHOR_AND_MANAGERS],
  asset_checks: [CAMPUS, LOG_AUTHOR, NOBODY],
  issues: [CAMPUS, AUTHOR_AND_MANAGERS, NOBODY],
  comments: [CAMPUS, LOG_AUTHOR, NOBODY],
  incidents: [CONFIDENTIAL, CONFIDENTIAL, [401, 404, 404, 403, 403, 403]],
  notifications: [ADDRESSEE, ADDRESSEE, [401, 404, 404, 404, 403, 404]],
};

const refusedAlike = status => CALLERS.map(() => status);
const deadLink = { token: 'unknown', password: 'long-enough' };
const setUp = {
  ...deadLink,
  institution_name: 'U',
  time_zone: 'UTC',
  name: 'N',
  email: 'n@sample.test',
};

// Each row is a route, its statuses, and the path and body to try it with.
const TABLE = [
  ['OPTIONS *', refusedAlike(204), () => ['/tasks']],
  ['GET /health', ANYONE],
  // Open to all until the first message; the live channel's own tests cover that.
  ['GET /live', refusedAlike(404)],
  [
    'POST /auth/sign-in',
    refusedAlike(401),
    () => [null, { email: 'a@sample.test', password: 'x' }],
  ],
  ['POST /auth/set-up', refusedAlike(400), () => [null, setUp]],
  ['POST /auth/set-password', refusedAlike(400), () => [null, deadLink]],
  ['POST /auth/request-reset', ANYONE, () => [null, { email: `${newId()}@sample.test` }]],
  ['POST /auth/sign-out', SIGNED_IN],
  [
    'POST /users/invite',
    [401, 200, 403, 403, 403, 200],
    () => [null, { email: `${newId()}@sample.test`, role: 'manager' }],
  ],
  [
    'POST /users/:id/link',
    [401, 404, 403, 403, 403, 200],
    ({ users }) => [`/users/${users.id}/link`],
  ],
  ['POST /sync/push', SIGNED_IN, () => [null, { items: [] }]],
  ['GET /sync/changes', SIGNED_IN],
  ['GET /sync/working-set', SIGNED_IN, () => ['/sync/working-set?part=home']],
  ['GET /exports/inspections.csv', [401, 200, 403, 403, 200, 200]],
  ['POST /photos', SIGNED_IN, ({ jpeg }) => [null, formWith(jpeg)]],
  ['GET /photos/:id', [401, 404, 404, 200, 404, 404], ({ photoId }) => [`/photos/${photoId}`]],
  ...Object.entries(RECORDS).flatMap(([resource, [read, change, remove]]) => {
    const path = samples => `/${resource}/${samples[resource].id}`;
    // An unchanged issue may be sent back by anyone, so each caller sends a title of their own.
    const edit = () => (resource === 'issues' ? { title: newId() } : {});
    return [
      [`GET /${resource}`, SIGNED_IN],
      [`GET /${resource}/:id`, read, samples => [path(samples)]],
      [
        `PUT /${resource}/:id`,
        change,
        samples => [path(samples), { ...samples[resource].fields, ...edit() }],
      ],
      [`DELETE /${resource}/:id`, remove, samples => [path(samples)]],
    ];
  }),
];

async function openWithCallers() {
  const campus = await openCampus();
  const outsider = await campus.addPerson('admin', await campus.addInstitution('Other College'));
  const colleague = await campus.addPerson('technician');
  const samples = {
    ...(await addOneOfEach(campus)),
    photoId: await campus.upload(campus.technician),
    jpeg: await canvas().jpeg().toBuffer(),
  };
  const sessions = [null, outsider, colleague, campus.technician, campus.manager, campus.admin];
  return { campus, samples, sessions, outsider };
}

test('the table holds every route', async () => {
  const { routes, extend } = routeCollector();
  await openCampus({ extend });
  expect(TABLE.map(([route]) => route).sort()).toEqual(['OPTIONS *', ...routes].sort());
});

test('every route answers each kind of caller as the table says', async () => {
  const { campus, samples, sessions } = await openWithCallers();
  const turn = ([route]) =>
    Number(route.startsWith('DELETE')) + 2 * Number(route.endsWith('sign-out'));
  const byCaller = statuses =>
    CALLERS.map((caller, index) => `${caller} ${statuses[index]}`).join(', ');
  const actual = {};
  for (const [route, , request = () => []] of [...TABLE].sort((a, b) => turn(a) - turn(b))) {
    const [method, url] = route.split(' ');
    const statuses = [];
    for (const session of sessions) {
      const [path, body] = request(samples);
      statuses.push(await campus.status(session, method, path ?? url, body));
    }
    actual[route] = byCaller(statuses);
  }
  expect(actual).toEqual(
    Object.fromEntries(TABLE.map(([route, statuses]) => [route, byCaller(statuses)]))
  );
});

test('no list, filter, pull or export shows a record of another institution', async () => {
  const { campus, samples, outsider } = await openWithCallers();
  await campus.put(campus.technician, 'inspections', campus.submission(samples.tasks));
  // So that the outsider's pulls do not end early on an old stamp.
  await campus.put(outsider, 'buildings', { name: 'Library', code: 'LIB' });
  const place = `building_id=${campus.building.id}`;
  const paths = [
    ...RESOURCES.flatMap(resource => [resource, `${resource}?${place}`, `${resource}?status=open`]),
    'sync/changes',
    'sync/working-set?part=home',
    'sync/working-set?part=rest',
    'exports/inspections.csv',
    `exports/inspections.csv?${place}`,
  ];
  for (const path of paths) {
    const { statusCode, body } = await campus.call(outsider, 'GET', `/${path}`);
    expect(statusCode).toBe(200);
    expect(body).not.toMatch(new RegExp(`${campus.institution.id}|Eyewash`));
  }
});

test('a write cannot name its institution or author, or link to another institution', async () => {
  const { campus, outsider } = await openWithCallers();
  const claimed = { institution_id: outsider.institution.id, reporter_id: campus.manager.user.id };
  expect(await campus.put(campus.technician, 'issues', campus.issue(claimed))).toMatchObject({
    institution_id: campus.institution.id,
    reporter_id: campus.technician.user.id,
  });
  const linked = await campus.call(outsider, 'PUT', `/rooms/${newId()}`, {
    name: '1',
    building_id: campus.building.id,
  });
  expect([linked.statusCode, Object.keys(linked.json().fields)]).toEqual([400, ['building_id']]);
});
