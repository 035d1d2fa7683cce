import { nextStamp, toStamp } from '../database/stamps';
import { canvas, eventually, formWith, newId } from './support/campus';
import { connectLive } from './support/live-client';
import { newInstallation, request } from './support/process';

const building = { name: 'Hall', code: 'H' };

/** Repeats `send` until the server is gone, keeping the id of each thing that it acknowledged. */
async function keepSending(acknowledged, send, isWanted = () => true) {
  while (isWanted()) {
    const answer = await send().catch(() => undefined);
    if (!answer) return;
    expect(answer.status).toBe(200);
    acknowledged.push(answer.body.id);
  }
}

async function pollBuildings(url, as, isWriting = () => false) {
  const ids = [];
  for (let cursor = '', more = true; more;) {
    const wasWriting = isWriting();
    const { body } = await request(url, as, 'GET', `/buildings?updated_since=${cursor}`);
    ids.push(...body.items.map(({ id }) => id));
    cursor = body.cursor;
    more = wasWriting || body.has_more;
  }
  return ids;
}

test('killed 20 times during writes and uploads, the server loses nothing that it acknowledged', async () => {
  const { serve } = await newInstallation();
  const jpeg = await canvas(640, 480).jpeg().toBuffer();
  const [buildings, photos] = [[], []];
  let server = await serve();
  const admin = await server.setUp();
  for (let kills = 0; kills < 20; kills++) {
    const { url } = server;
    const photosBefore = photos.length;
    const senders = [1, 2, 3].flatMap(() => [
      keepSending(buildings, () => request(url, admin, 'PUT', `/buildings/${newId()}`, building)),
      keepSending(photos, () => request(url, admin, 'POST', '/photos', formWith(jpeg))),
    ]);
    await eventually(() => expect(photos.length).toBeGreaterThan(photosBefore + (kills % 5)));
    await server.kill('SIGKILL');
    await Promise.all(senders);
    server = await serve();
  }
  const stored = new Set(await pollBuildings(server.url, admin));
  expect(buildings.length).toBeGreaterThan(20);
  expect(buildings.filter(id => !stored.has(id))).toEqual([]);
  for (const id of photos)
    expect((await request(server.url, admin, 'GET', `/photos/${id}`)).status).toBe(200);
}, 300_000);

const onPostgres = process.env.TEST_DATABASE_URL ? describe : describe.skip;

onPostgres('two processes on PostgreSQL', () => {
  async function startTwo() {
    const { serve } = await newInstallation();
    const [first, second] = await Promise.all([serve(), serve()]);
    return { first, second, admin: await first.setUp() };
  }

  test('a poller misses nothing while both take writes and one is killed', async () => {
    const { first, second, admin } = await startTwo();
    const acknowledged = [];
    let writing = true;
    const writers = [first, second].flatMap(({ url }) =>
      [1, 2, 3, 4].map(() =>
        keepSending(
          acknowledged,
          () => request(url, admin, 'PUT', `/buildings/${newId()}`, building),
          () => acknowledged.length < 800
        )
      )
    );
    const polled = pollBuildings(second.url, admin, () => writing);
    await eventually(() => expect(acknowledged.length).toBeGreaterThan(400));
    await first.kill('SIGKILL');
    await Promise.all(writers).finally(() => (writing = false));
    const seen = await polled;
    expect(acknowledged.filter(id => !seen.includes(id))).toEqual([]);
    expect(seen).toEqual(await pollBuildings(second.url, admin));
  });

  test('they share photos, live changes and throttles', async () => {
    const { first, second, admin } = await startTwo();
    const { heard } = await connectLive(second.url, admin);
    await request(first.url, admin, 'PUT', `/buildings/${newId()}`, building);
    await eventually(() => expect(heard.flat()).toEqual(['buildings']));

    const { body } = await request(
      first.url,
      admin,
      'POST',
      '/photos',
      formWith(await canvas().jpeg().toBuffer())
    );
    expect((await request(second.url, admin, 'GET', `/photos/${body.id}`)).status).toBe(200);

    const guess = ({ url }) =>
      request(url, null, 'POST', '/auth/sign-in', { email: admin.user.email, password: 'wrong' });
    await Promise.all(Array.from({ length: 10 }, () => guess(first)));
    expect((await guess(second)).status).toBe(429);
  });
});

test('stamps carry over a millisecond, and keep digits that Date would drop', () => {
  expect(nextStamp('2027-12-31T23:59:59.999999Z', new Date(0))).toBe('2028-01-01T00:00:00.000000Z');
  expect(toStamp('2027-01-04T10:00:00.12345-05:00')).toBe('2027-01-04T15:00:00.123450Z');
});
