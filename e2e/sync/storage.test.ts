// The device's storage: its limits, a full disk, the working set, and formats old and new.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { storeChanges } from '@campus-safety/server';
import { Device } from './device';
import { callsTo, startField } from './field';

async function addContainers({ campus, server, room }, count) {
  const model = await campus.put('containers', {
    ...{ chemical_name: 'Ethanol', amount: 1, unit: 'L' },
    ...{ room_id: room.id, received_date: campus.today },
  });
  const changes = Array.from({ length: count - 1 }, () => ({
    resource: 'containers',
    record: { ...model, id: randomUUID() },
  }));
  await server.database.write(server.institution.id, journal =>
    storeChanges(journal, changes, server.now())
  );
}

test('20,000 containers and five queued photos load after a restart, from small values', async () => {
  const field = await startField();
  await addContainers(field, 20_000);
  const task = await field.schedule();
  const phone = await field.phoneOf();
  phone.setOnline(false);
  const photo_ids = Array.from({ length: 5 }, () => phone.takePhoto(field.jpeg));
  await phone.save('issues', randomUUID(), field.issue({ photo_ids }));

  await phone.kill();
  phone.disk.charsRead = 0;
  await phone.open();
  expect(phone.tables.tasks.all()).toEqual([task]);
  expect(phone.disk.charsRead).toBeLessThan(20_000);
  await phone.engine.start();
  expect(phone.tables.containers.all()).toHaveLength(20_000);
  expect(Math.max(...[...phone.disk.values.values()].map(value => value.length))).toBeLessThan(3e5);

  const run = await phone.beginRun(task.id);
  phone.disk.charsWritten = 0;
  await phone.save('inspections', run, { results: [{ item_id: 'item-0', answer: 'pass' }] });
  expect(phone.disk.charsWritten).toBeLessThan(3_000);

  await phone.sync();
  expect(await field.campus.list('issues')).toMatchObject([{ photo_ids }]);
});

test('a first sync that is cut off resumes where it stopped, and misses no change made meanwhile', async () => {
  const field = await startField();
  await addContainers(field, 12_000);
  const phone = new Device(field.server, field.server.technician);
  const restPages = () => callsTo(phone, '/sync/working-set?part=rest');
  phone.network.mishapFor = () => (restPages().length > 1 ? 'lost-request' : undefined);
  await phone.start();
  const [held] = phone.tables.containers.all();
  expect(phone.snapshot.isHomeReady).toBe(true);
  expect(phone.tables.containers.all().length).toBeLessThan(12_000);

  await field.campus.put('containers', { id: held.id, amount: 7 });
  phone.network.mishapFor = () => undefined;
  await phone.restart();
  expect(restPages().filter(page => !page.includes('after='))).toHaveLength(1);
  expect(phone.tables.containers.all()).toHaveLength(12_000);
  expect(phone.tables.containers.get(held.id).amount).toBe(7);
  await phone.kill();
});

test('on a full disk the cache goes before unsent work, and comes back when there is room', async () => {
  const field = await startField();
  await addContainers(field, 500);
  const task = await field.schedule();
  const phone = await field.phoneOf();
  phone.setOnline(false);
  phone.disk.capacity = phone.disk.used;
  await phone.inspect(task.id);
  expect(phone.snapshot.isStorageFailing).toBe(true);

  await phone.restart();
  expect(phone.tables.tasks.get(task.id).status).toBe('done');
  expect(phone.tables.containers.all()).toEqual([]);

  phone.disk.capacity = Infinity;
  await phone.sync();
  await phone.restart();
  expect(phone.tables.containers.all()).toHaveLength(500);
  expect(await field.campus.list('inspections')).toHaveLength(1);
});

test('a save that the disk can’t take fails aloud, and earlier work is untouched', async () => {
  const { phoneOf, issue, campus } = await startField();
  const phone = await phoneOf();
  phone.setOnline(false);
  await phone.save('issues', randomUUID(), issue({ title: 'Saved' }));
  phone.disk.capacity = 0;
  await expect(phone.save('issues', randomUUID(), issue())).rejects.toThrow(/storage is full/);
  expect(phone.tables.issues.all()).toMatchObject([{ title: 'Saved' }]);

  phone.disk.capacity = Infinity;
  await phone.restart();
  await phone.sync();
  expect(await campus.list('issues')).toMatchObject([{ title: 'Saved' }]);
});

test('old records are evicted, but not a running series’ last inspection or history that was asked for', async () => {
  let time = '2027-01-04T15:00:00Z';
  const { phoneOf, schedule, campus, issue } = await startField({ now: () => new Date(time) });
  const [yearly, once] = [await schedule({ repeat: 'yearly' }), await schedule({ repeat: 'none' })];
  const phone = await phoneOf();
  const [kept] = [await phone.inspect(yearly.id), await phone.inspect(once.id)];
  await phone.sync();
  const held = resource => phone.tables[resource].all().map(record => record.id);

  for (const month of ['02', '03']) {
    time = `2027-${month}-03T15:00:00Z`;
    await phone.save('issues', randomUUID(), issue());
    await phone.sync();
  }
  await phone.restart();
  expect(held('inspections')).toEqual([kept]);
  expect(phone.tables.tasks.all()).toMatchObject([{ due_date: '2028-01-04' }]);

  await phone.engine.pullHistory('tasks', { series_id: once.series_id });
  time = '2027-04-02T15:00:00Z';
  await phone.save('issues', randomUUID(), issue());
  await phone.sync();
  phone.setOnline(false);
  await phone.restart();
  expect(held('tasks')).toContain(once.id);
  expect(await campus.list('inspections', phone.session)).toHaveLength(2);
});

test('what Home reads at start-up does not grow with the changes that it has pulled', async () => {
  const field = await startField();
  const phone = await field.phoneOf();
  await addContainers(field, 6_000);
  await phone.sync();
  await phone.kill();
  phone.disk.charsRead = 0;
  await phone.open();
  expect(phone.disk.charsRead).toBeLessThan(20_000);
  await phone.engine.start();
  expect(phone.tables.containers.all()).toHaveLength(6_000);
});

describe('on a campus where others have work too', () => {
  async function reopened() {
    const field = await startField();
    const { manager, technician } = field.server;
    const own = await field.schedule();
    const others = await field.schedule({ assignee_id: manager.user.id });
    const phone = await field.phoneOf();
    const reopen = async () => {
      await phone.sync();
      phone.setOnline(false);
      await phone.kill();
      await phone.open();
    };
    await reopen();
    return { ...field, manager, technician, own, others, phone, reopen };
  }

  test('a technician’s Home waits only for their own tasks, and the team’s follow offline', async () => {
    const { phone, own, others } = await reopened();
    expect(phone.tables.tasks.all()).toEqual([own]);
    await phone.engine.start();
    expect(phone.tables.tasks.all()).toEqual([own, others]);
  });

  test('a manager’s Home, which counts the team’s day, has every task', async () => {
    const { phoneOf, manager } = await reopened();
    const phone = await phoneOf(manager);
    await phone.kill();
    await phone.open();
    expect(phone.tables.tasks.all()).toHaveLength(2);
  });

  test('Home opens with what was handed over or resolved since, never with an older version', async () => {
    const { phone, campus, issue, own, others, manager, technician, reopen } = await reopened();
    await phone.engine.start();
    const { id } = await campus.put('issues', issue());
    await phone.sync();
    await campus.put('issues', { id, status: 'resolved' });
    await campus.put('tasks', { id: own.id, assignee_id: manager.user.id });
    await campus.put('tasks', { id: others.id, assignee_id: technician.user.id });
    await reopen();
    const mine = phone.tables.tasks.all().filter(task => task.assignee_id === technician.user.id);
    expect(mine).toMatchObject([{ id: others.id }]);
    expect(phone.tables.issues.get(id).status).toBe('resolved');
  });

  test('the team’s tasks outlast a full disk', async () => {
    const field = await reopened();
    const { phone, own, others } = field;
    await addContainers(field, 500);
    phone.setOnline(true);
    await phone.signInAs(field.technician);
    phone.setOnline(false);
    phone.disk.capacity = phone.disk.used;
    await phone.inspect(own.id);
    await phone.restart();
    expect(phone.tables.containers.all()).toEqual([]);
    expect(phone.tables.tasks.get(others.id)).toEqual(others);
  });

  test('the team’s tasks are pulled again if their part of the cache is lost', async () => {
    const { phone, others } = await reopened();
    for (const [key, value] of phone.disk.values) {
      if (value.includes(others.id)) phone.disk.values.delete(key);
    }
    await phone.engine.start();
    await phone.sync();
    expect(phone.tables.tasks.get(others.id)).toEqual(others);
  });
});

test('data from a newer format is left alone', async () => {
  const { phoneOf } = await startField();
  const phone = await phoneOf();
  await phone.kill();
  phone.disk.values.set('format', '2');
  const before = new Map(phone.disk.values);
  await expect(phone.open()).rejects.toThrow(/newer version/);
  expect(phone.disk.values).toEqual(before);
});

test('a device’s store from release 0.1.0 opens whole, and its unsent work is accepted', async () => {
  const release = JSON.parse(readFileSync(path.join(__dirname, 'releases/0.1.0.json'), 'utf8'));
  const { server, campus } = await startField({ now: () => new Date('2027-01-06T15:00:00Z') });
  const session = JSON.parse(release.session);
  const phone = new Device(server, session);
  for (const [key, value] of Object.entries(release)) phone.disk.values.set(key, value);
  phone.network.isDown = true;
  await phone.start();
  expect(phone.tables.containers.all()).toMatchObject([{ chemical_name: 'Ethanol' }]);
  expect(phone.tables.tasks.all().map(task => task.status)).toEqual(['done', 'open']);
  expect(phone.tables.issues.all()).toMatchObject([{ title: 'Leak' }]);

  for (const resource of ['buildings', 'rooms', 'templates']) {
    for (const record of phone.tables[resource].all()) await campus.put(resource, { ...record });
  }
  await campus.put('tasks', { ...phone.tables.tasks.all()[0], status: 'open' });
  phone.network.isDown = false;
  await phone.signInAs(server.technician);
  await phone.kill();
  expect(await campus.list('inspections')).toMatchObject([{ outcome: 'finished_task' }]);
  expect(await campus.list('issues')).toMatchObject([{ title: 'Leak' }]);
});
