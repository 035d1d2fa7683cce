import sharp from 'sharp';
import { canvas, formWith, newId, openCampus } from './support/campus';

test('a rotated 4000×3000 JPEG is stored upright at 1500×2000, without its location', async () => {
  const { ok, call, technician } = await openCampus();
  const gps = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } };
  const upload = await canvas(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge(gps)
    .jpeg()
    .toBuffer();
  expect(await sharp(upload).metadata()).toMatchObject({ orientation: 6, exif: expect.anything() });
  const { id } = await ok(technician, 'POST', '/photos', formWith(upload));
  const stored = await call(technician, 'GET', `/photos/${id}`);
  expect(stored.headers).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'no-store',
  });
  const { width, height, orientation, exif } = await sharp(stored.rawPayload).metadata();
  expect([width, height, orientation, exif]).toEqual([1500, 2000, undefined, undefined]);
});

test.each([
  ['a PNG', 415, async () => formWith(await canvas().png().toBuffer())],
  ['an empty file', 415, async () => formWith(Buffer.alloc(0))],
  [
    'half a JPEG',
    415,
    async () => formWith((await canvas(800, 600).jpeg().toBuffer()).subarray(0, 1500)),
  ],
  ['too many bytes', 413, async () => formWith(Buffer.alloc(16 * 1024 * 1024))],
  [
    'too many pixels',
    413,
    async () => formWith(await canvas(8000, 7000).jpeg({ optimiseCoding: false }).toBuffer()),
  ],
  ['another field', 400, async () => formWith(await canvas().jpeg().toBuffer(), 'image')],
  ['JSON', 400, async () => ({ file: 'photo' })],
])('%s is refused with %i', async (_, status, body) => {
  const { call, technician, database } = await openCampus();
  const answer = await call(technician, 'POST', '/photos', await body());
  expect([answer.statusCode, Object.keys(answer.json().fields)]).toEqual([status, ['file']]);
  expect(await database.sql.selectFrom('photos').select('id').execute()).toEqual([]);
});

test('an id or a key can be repeated, but not reused for another photo or by another user', async () => {
  const { ok, status, technician, manager } = await openCampus();
  const [jpeg, other] = await Promise.all(
    [canvas(), canvas(9, 9)].map(image => image.jpeg().toBuffer())
  );
  const key = { 'idempotency-key': 'one' };
  const { id } = await ok(technician, 'POST', '/photos', formWith(jpeg), key);
  expect(await ok(technician, 'POST', '/photos', formWith(jpeg), key)).toEqual({ id });
  expect(await ok(technician, 'POST', `/photos?id=${id}`, formWith(jpeg))).toEqual({ id });
  expect(await status(technician, 'POST', '/photos', formWith(other), key)).toBe(409);
  expect(await status(technician, 'POST', `/photos?id=${id}`, formWith(other))).toBe(409);
  expect(await status(manager, 'POST', `/photos?id=${id}`, formWith(jpeg))).toBe(409);
});

test('a photo is seen by its owner, and by whoever sees a record that holds it', async () => {
  const campus = await openCampus();
  const { put, technician, manager } = campus;
  const colleague = await campus.addPerson('technician');
  const photo_ids = [await campus.upload(technician)];
  const seenBy = () =>
    Promise.all(
      [technician, manager, colleague].map(as =>
        campus.status(as, 'GET', `/photos/${photo_ids[0]}`)
      )
    );
  expect(await seenBy()).toEqual([200, 404, 404]);
  await put(technician, 'incidents', campus.incident({ photo_ids }));
  expect(await seenBy()).toEqual([200, 200, 404]);
  const issue = await put(technician, 'issues', campus.issue({ photo_ids }));
  await put(manager, 'issues', { title: 'Edited by another', photo_ids }, issue.id);
  expect(await seenBy()).toEqual([200, 200, 200]);
  await put(technician, 'issues', { photo_ids: [] }, issue.id);
  expect(await seenBy()).toEqual([200, 200, 404]);
});

test('only an uploaded photo can be attached, and only by its owner', async () => {
  const campus = await openCampus();
  const { call, manager } = campus;
  for (const id of [newId(), await campus.upload(campus.technician)]) {
    const issue = await call(
      manager,
      'PUT',
      `/issues/${newId()}`,
      campus.issue({ photo_ids: [id] })
    );
    expect(Object.keys(issue.json().fields)).toEqual(['photo_ids']);
    const draft = {
      template_id: campus.template.id,
      results: [{ item_id: 'flow', photo_ids: [id] }],
    };
    expect(
      Object.keys((await call(manager, 'PUT', `/inspections/${newId()}`, draft)).json().fields)
    ).toEqual(['results']);
  }
  expect([await campus.list(manager, 'issues'), await campus.list(manager, 'inspections')]).toEqual(
    [[], []]
  );
});
