// Whatever happens between three devices and the server, nothing is lost or doubled.
// HISTORIES and SEED choose how many histories run, and which.
import { isUnfinished, photoIdsIn, RESOURCES } from '@campus-safety/domain';
import fc from 'fast-check';
import { startEmptyStandIn } from '../support/stand-in';
import { History, steps } from './history';
import { holdTimers, smallJpeg } from './set-up';

const numRuns = Number(process.env.HISTORIES ?? 60);
const DEFAULT_SEED = 20270106;
const seed = Number(process.env.SEED ?? DEFAULT_SEED);

let server;
let jpeg;

beforeAll(async () => {
  server = await startEmptyStandIn();
  jpeg = await smallJpeg();
  holdTimers();
});

afterAll(() => {
  jest.useRealTimers();
  return server.close();
});

const byId = records => Object.fromEntries(records.map(record => [record.id, record]));

/** Everything that a device's user may see, as the server has it. */
async function serverView({ session }) {
  const answer = await server.call(session, 'GET', '/sync/changes?limit=5000');
  const view = Object.fromEntries(RESOURCES.map(resource => [resource, {}]));
  for (const { resource, record } of answer.json().changes) {
    if (!record.deleted_at) view[resource][record.id] = record;
  }
  return view;
}

async function expectDevicesToMatch({ devices }) {
  for (const device of devices) {
    const held = RESOURCES.map(resource => [resource, byId(device.tables[resource].all())]);
    expect(device.snapshot.outbox).toEqual([]);
    expect(Object.fromEntries(held)).toEqual(await serverView(device));
  }
}

async function expectSavedWorkStored({ saved, givenUp }, stored) {
  const poured = Object.values(stored.container_events)
    .filter(event => event.kind === 'amount_changed')
    .map(event => event.detail.to.amount);
  expect(poured).toEqual([...new Set(poured)]);

  for (const { device, itemId, resource, id, fields } of saved) {
    if (givenUp.has(itemId)) continue;
    expect(device.network.accepted).toContain(itemId);
    if (resource === 'containers') expect(poured).toContain(fields.amount);
    if (resource === 'issues' || resource === 'task_attempts') {
      expect(stored[resource][id]).toMatchObject(fields);
    }
    if (resource !== 'inspections') continue;
    expect(stored.inspections[id].submitted_at).not.toBeNull();
    expect(photoIdsIn(stored.inspections[id])).toEqual(fields.photo_ids);
    for (const photoId of fields.photo_ids) {
      expect((await server.call(device.session, 'GET', `/photos/${photoId}`)).statusCode).toBe(200);
    }
  }
  const critical = Object.values(stored.issues).filter(issue => issue.severity === 'critical');
  expect(Object.values(stored.notifications)).toHaveLength(critical.length);
}

/** A device may foresee a task that the server never makes. Work on it is refused, or labelled. */
function expectNoneReopened({ reopened, givenUp }, { inspections }) {
  const finishedNothing = ({ itemId, id }) =>
    givenUp.has(itemId) || inspections[id]?.outcome === 'task_missing';
  expect(reopened.filter(work => !finishedNothing(work)).map(({ id }) => id)).toEqual([]);
}

/** Called after every step, with the finished tasks that were seen so far. */
async function expectSoundSeries(history, finished) {
  const tasks = await history.campus.list('tasks');
  const openSeries = tasks.filter(isUnfinished).map(task => task.series_id);
  expect(openSeries).toEqual([...new Set(openSeries)]);
  for (const task of tasks) {
    if (finished.has(task.id)) expect(task).toEqual(finished.get(task.id));
    else if (!isUnfinished(task)) finished.set(task.id, task);
  }
}

const nothingIsLostOrDoubled = ({ breaksIdempotency }) =>
  fc.asyncProperty(steps, async planned => {
    const history = await History.begin(server, jpeg);
    try {
      for (const device of history.devices) device.network.breaksIdempotency = breaksIdempotency;
      const finished = new Map();
      for (const step of planned) {
        await history.take(step);
        await expectSoundSeries(history, finished);
      }
      await history.heal();
      await expectSoundSeries(history, finished);
      await expectDevicesToMatch(history);
      const stored = await serverView(history.devices[0]);
      await expectSavedWorkStored(history, stored);
      expectNoneReopened(history, stored);
    } finally {
      await Promise.all(history.devices.map(device => device.kill()));
    }
  });

test(
  `${numRuns} random histories lose nothing and double nothing`,
  () =>
    fc.assert(nothingIsLostOrDoubled({ breaksIdempotency: false }), {
      numRuns,
      seed,
      endOnFailure: true,
    }),
  numRuns * 5_000
);

test('the histories find doubled records when idempotency is broken', async () => {
  const outcome = await fc.check(nothingIsLostOrDoubled({ breaksIdempotency: true }), {
    numRuns: 500,
    // Another seed may first meet another symptom.
    seed: DEFAULT_SEED,
    endOnFailure: true,
  });
  expect(outcome.failed).toBe(true);
  // The failed check is the one that no amount was poured twice.
  expect(outcome.errorInstance.matcherResult.actual).toEqual(
    expect.arrayContaining([expect.any(Number)])
  );
}, 300_000);
