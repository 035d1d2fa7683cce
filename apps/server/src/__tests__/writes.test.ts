import { nextTaskId } from '@campus-safety/domain';
import { canvas, formWith, item, newId, openCampus } from './support/campus';

const keysOf = ({ changes }) =>
  changes.map(({ resource, record }) => `${resource} ${record.status ?? ''}`.trim());

describe('records', () => {
  test('absent fields keep their value, and the server sets the stamp', async () => {
    const { put, ok, manager, building } = await openCampus();
    const renamed = await put(
      manager,
      'buildings',
      { name: 'Main', updated_at: '2001-01-01' },
      building.id
    );
    expect(renamed).toEqual({
      ...building,
      name: 'Main',
      updated_at: expect.stringMatching(/^2027-.*\.\d{6}Z$/),
    });
    expect(renamed.updated_at > building.updated_at).toBe(true);
    expect(await ok(manager, 'GET', `/buildings/${building.id.toUpperCase()}`)).toEqual(renamed);
  });

  test('bad input names its fields and stores nothing', async () => {
    const campus = await openCampus();
    const answer = await campus.call(
      campus.manager,
      'PUT',
      `/tasks/${newId()}`,
      campus.task({ title: ' ', due_date: '2027-02-30' })
    );
    expect([answer.statusCode, Object.keys(answer.json().fields)]).toEqual([
      400,
      ['title', 'due_date'],
    ]);
    expect(await campus.list(campus.manager, 'tasks')).toEqual([]);
  });

  test('a deletion can be repeated, reaches pollers, and cannot be undone by a late write', async () => {
    const { ok, list, status, manager, room } = await openCampus();
    const path = `/rooms/${room.id}`;
    const tombstone = await ok(manager, 'DELETE', path);
    expect(Object.keys(tombstone)).toEqual(['id', 'updated_at', 'deleted_at']);
    expect(await ok(manager, 'DELETE', path)).toEqual(tombstone);
    expect(await list(manager, `rooms?updated_since=${room.updated_at}`)).toEqual([tombstone]);
    expect([await status(manager, 'GET', path), await status(manager, 'PUT', path, room)]).toEqual([
      404, 409,
    ]);
  });

  test('a room in use stays, and what holds it is listed', async () => {
    const campus = await openCampus();
    const { id } = await campus.put(campus.technician, 'issues', campus.issue());
    const answer = await campus.call(campus.manager, 'DELETE', `/rooms/${campus.room.id}`);
    expect([answer.statusCode, answer.json().holders]).toEqual([
      409,
      [{ resource: 'issues', id, label: 'Blocked exit' }],
    ]);
  });

  test('a write that fails leaves the writes committed with it standing', async () => {
    const { database, institution, put, manager, list } = await openCampus();
    const failing = database.write(institution.id, async ({ sql }) => {
      await sql.deleteFrom('records').where('resource', '=', 'rooms').execute();
      await sql.insertInto('sessions').values({ token_hash: 'x' }).execute();
    });
    const standing = database.write(institution.id, ({ sql }) =>
      sql.deleteFrom('records').where('resource', '=', 'templates').execute()
    );
    expect((await Promise.allSettled([failing, standing])).map(({ status }) => status)).toEqual([
      'rejected',
      'fulfilled',
    ]);
    expect([
      (await list(manager, 'rooms')).length,
      (await list(manager, 'templates')).length,
    ]).toEqual([1, 0]);
    await put(manager, 'buildings', { name: 'Annex', code: 'ANX' });
  });

  test('writes on both sides of failing ones are each stored once, in order', async () => {
    const { database, institution } = await openCampus();
    const append = letter =>
      database.write(institution.id, async ({ sql }) => {
        const { name } = await sql
          .updateTable('institutions')
          .set(row => ({ name: row('name', '||', letter) }))
          .returning('name')
          .executeTakeFirstOrThrow();
        if (letter === '!') throw new Error('Failed');
        return name.slice(institution.name.length);
      });
    const outcomes = await Promise.allSettled([...'ab!c!!d'].map(append));
    expect(outcomes.map(({ value, reason }) => value ?? reason.message)).toEqual([
      'a',
      'ab',
      'Failed',
      'abc',
      'Failed',
      'Failed',
      'abcd',
    ]);
  });

  test('a next task never overwrites another institution’s record', async () => {
    const campus = await openCampus();
    const task = await campus.put(campus.manager, 'tasks', campus.task({ type: 'other' }));
    const outsider = await campus.addPerson('admin', await campus.addInstitution('Other College'));
    const fields = {
      title: 'Theirs',
      type: 'other',
      assignee_id: outsider.user.id,
      due_date: '2027-01-04',
    };
    const theirs = await campus.put(outsider, 'tasks', fields, nextTaskId(task.id));
    await campus.call(campus.technician, 'PUT', `/tasks/${task.id}`, { status: 'done' });
    expect(await campus.list(outsider, 'tasks')).toEqual([theirs]);
  });
});

describe('idempotency keys', () => {
  test('a repeat changes nothing; another body is refused; keys are per user', async () => {
    const { call, put, manager, admin, building } = await openCampus();
    const send = (as, body) =>
      call(as, 'PUT', `/buildings/${building.id}`, body, { 'idempotency-key': 'one' });
    await send(manager, { name: 'First', code: 'A' });
    const later = await put(admin, 'buildings', { name: 'Later' }, building.id);
    expect((await send(manager, { code: 'A', name: 'First' })).json()).toEqual(later);
    expect((await send(manager, { name: 'Other' })).json().code).toBe('key_reused');
    expect((await send(admin, { name: 'Other' })).json().name).toBe('Other');
  });

  test('a key that is not well-formed text is refused', async () => {
    const campus = await openCampus();
    const critical = {
      ...item('issues', newId(), campus.issue({ severity: 'critical' })),
      id: '\ud800',
    };
    const answer = await campus.call(campus.technician, 'POST', '/sync/push', {
      items: [critical],
    });
    expect([answer.statusCode, Object.keys(answer.json().fields)]).toEqual([400, ['items.0.id']]);
  });

  test('copies that arrive together are applied once', async () => {
    const campus = await openCampus();
    const critical = item('issues', newId(), campus.issue({ severity: 'critical' }));
    const answers = await Promise.all(
      Array.from({ length: 8 }, () => campus.push(campus.technician, critical))
    );
    expect(new Set(answers.map(answer => JSON.stringify(answer))).size).toBe(1);
    expect(await campus.list(campus.manager, 'notifications')).toHaveLength(1);
  });

  test('a lost reply to a photo and to a critical issue gives one photo, one issue and one push', async () => {
    const campus = await openCampus();
    const { technician, manager } = campus;
    const [photoId, jpeg] = [newId(), await canvas().jpeg().toBuffer()];
    const critical = item(
      'issues',
      newId(),
      campus.issue({ severity: 'critical', photo_ids: [photoId] })
    );
    for (const send of [
      () => campus.ok(technician, 'POST', `/photos?id=${photoId}`, formWith(jpeg)),
      () => campus.push(technician, critical),
    ]) {
      campus.setFault('lost-reply');
      await expect(send()).rejects.toThrow('destroyed');
      campus.setFault(undefined);
      await send();
    }
    expect(await campus.database.sql.selectFrom('photos').select('id').execute()).toEqual([
      { id: photoId },
    ]);
    expect(await campus.list(manager, 'issues')).toHaveLength(1);
    expect(await campus.list(manager, 'notifications')).toHaveLength(1);
  });
});

describe('pushing an outbox', () => {
  test('stops at the first refusal, keeps what came before, and forgets the refusal', async () => {
    const { push, list, manager } = await openCampus();
    const buildingId = newId();
    const building = item('buildings', buildingId, { name: 'Annex', code: 'ANX' });
    const room = item('rooms', newId(), { name: '1', building_id: buildingId });
    const results = await push(
      manager,
      item('buildings', newId(), { name: 'Gym', code: 'GYM' }),
      room,
      building
    );
    expect(results).toEqual([
      { id: expect.any(String), changes: [expect.anything()] },
      { id: room.id, status: 400, refusal: expect.objectContaining({ code: 'invalid' }) },
    ]);
    expect(await list(manager, 'buildings')).toHaveLength(2);
    expect((await push(manager, building, room)).map(keysOf)).toEqual([['buildings'], ['rooms']]);
  });

  test('each item sees what the one before it did to a record that both read', async () => {
    const { push, manager, room, issue, put, building } = await openCampus();
    const spare = await put(manager, 'rooms', { building_id: building.id, name: '205' });
    const results = await push(
      manager,
      item('rooms', room.id, { name: '206' }),
      item('rooms', room.id, { floor: '2' }),
      item('rooms', spare.id, {}, 'delete'),
      item('issues', newId(), issue({ room_id: spare.id }))
    );
    expect(results[1].changes[0].record).toMatchObject({ name: '206', floor: '2' });
    expect(results[3].refusal.fields).toHaveProperty('room_id');
  });

  test('answers with every record that changed, and a repeat with their current versions', async () => {
    const campus = await openCampus();
    const task = await campus.put(campus.manager, 'tasks', campus.task());
    const submit = item('inspections', newId(), campus.submission(task));
    expect(keysOf((await campus.push(campus.technician, submit))[0])).toEqual([
      'inspections',
      'tasks done',
      'tasks open',
    ]);
    const renamed = await campus.put(
      campus.manager,
      'tasks',
      { title: 'Renamed' },
      nextTaskId(task.id)
    );
    expect((await campus.push(campus.technician, submit))[0].changes[2].record).toEqual(renamed);
  });

  test('two phones that submit one task keep both inspections and make one next task', async () => {
    const campus = await openCampus();
    const task = await campus.put(campus.manager, 'tasks', campus.task());
    await Promise.all(
      [campus.technician, campus.manager].map(as =>
        campus.push(as, item('inspections', newId(), campus.submission(task)))
      )
    );
    const inspections = await campus.list(campus.manager, `inspections?series_id=${task.id}`);
    expect(inspections.map(({ outcome }) => outcome)).toEqual([
      'finished_task',
      'task_already_done',
    ]);
    expect(await campus.list(campus.manager, 'tasks?status=open')).toMatchObject([
      { due_date: '2027-01-11' },
    ]);
  });

  test.each(['technician', 'manager'])(
    'work done offline and a reassignment both hold when the %s syncs first',
    async first => {
      const campus = await openCampus();
      const task = await campus.put(campus.manager, 'tasks', campus.task());
      const plan = {
        title: 'Renamed',
        assignee_id: (await campus.addPerson('technician')).user.id,
      };
      const syncs = [
        () => campus.push(campus.technician, item('inspections', newId(), campus.submission(task))),
        () => campus.push(campus.manager, item('tasks', task.id, plan)),
      ];
      for (const sync of first === 'manager' ? syncs.reverse() : syncs) await sync();
      expect(await campus.list(campus.manager, `tasks?series_id=${task.id}`)).toMatchObject([
        { status: 'done', completed_by: campus.technician.user.id },
        { status: 'open', due_date: '2027-01-11', ...plan },
      ]);
    }
  );
});
