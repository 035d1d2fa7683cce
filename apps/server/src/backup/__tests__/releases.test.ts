// Every release's database must open whole. To add one, back up its demo and gzip the file.
// A fixture is never remade: if this fails, a migration is missing.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { nextTaskId } from '@campus-safety/domain';
import { sqliteFileIn } from '../..';
import { withSqlite } from '../sqlite-files';
import { openServer } from './served';

const RELEASES = path.join(__dirname, 'releases');

test.each(fs.readdirSync(RELEASES))('%s opens whole, and work goes on in it', async name => {
  const dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'release-'));
  const file = sqliteFileIn(dataDir);
  fs.writeFileSync(file, gunzipSync(fs.readFileSync(path.join(RELEASES, name))));
  const rows = query => withSqlite(file, {}, db => db.prepare(query).all()) as never[];
  const written = rows("select resource, body from records where resource <> 'notifications'");
  const pictures = rows('select id, bytes from photos');
  expect(written.length).toBeGreaterThan(500);
  expect(pictures).toHaveLength(2);

  const server = await openServer({ dataDir });
  const { records, photos } = await server.contents();
  for (const { resource, body } of written) {
    const record = JSON.parse(body);
    // A later release may add fields, and must keep these.
    expect(records[resource].find(({ id }) => id === record.id)).toMatchObject(record);
  }
  for (const { id, bytes } of pictures) expect(photos[id]).toBe(bytes.toString('base64'));

  const call = server.callWith(await server.signIn());
  const task = records['tasks'].find(each => each.status === 'open' && each.sequence > 5);
  const { items } = records['templates'].find(({ id }) => id === task.template_id);
  const submitted = await call('PUT', `/inspections/${randomUUID()}`, {
    task_id: task.id,
    results: items.map(({ id }) => ({ item_id: id, answer: 'pass' })),
    submitted_at: new Date(),
  });
  expect(submitted.json().outcome).toBe('finished_task');
  expect((await call('GET', `/tasks/${nextTaskId(task.id)}`)).statusCode).toBe(200);
  await server.close();
  fs.rmSync(dataDir, { recursive: true });
});
