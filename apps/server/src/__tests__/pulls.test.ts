import { nextTaskId } from '@campus-safety/domain';
import { item, newId, openCampus } from './support/campus';

const idsOf = changes => changes.map(({ record }) => record.id);

describe('lists and changes', () => {
  test('a poller misses nothing and sees stamps rise while others write', async () => {
    const campus = await openCampus({ now: () => new Date() });
    const { manager, building } = campus;
    const written = [];
    let writing = true;
    const writers = Array.from({ length: 8 }, async () => {
      for (let count = 0; count < 25; count++)
        written.push(await campus.put(manager, 'rooms', { building_id: building.id, name: 'Lab' }));
    });
    const done = Promise.all(writers).finally(() => (writing = false));
    const seen = [];
    for (let cursor = campus.room.updated_at, more = true; more;) {
      const wasWriting = writing;
      const page = await campus.ok(manager, 'GET', `/rooms?limit=7&updated_since=${cursor}`);
      seen.push(...page.items);
      cursor = page.cursor;
      more = wasWriting || page.has_more;
      await new Promise(setImmediate);
    }
    await done;
    expect(seen).toEqual(written.sort((a, b) => a.updated_at.localeCompare(b.updated_at)));
  });

  test('stamps keep rising when the clock goes back', async () => {
    const campus = await openCampus();
    const { cursor } = await campus.ok(campus.manager, 'GET', '/sync/changes');
    campus.clock.time = '2027-01-04T14:00:00Z';
    const issue = await campus.put(campus.technician, 'issues', campus.issue());
    expect(await campus.ok(campus.manager, 'GET', `/sync/changes?since=${cursor}`)).toEqual({
      changes: [{ resource: 'issues', record: issue }],
      cursor: issue.updated_at,
      has_more: false,
      user: campus.manager.user,
    });
  });

  test('updated_since takes a time in any zone, or nothing', async () => {
    const campus = await openCampus();
    campus.clock.time = '2027-01-04T16:00:00Z';
    const annex = await campus.put(campus.manager, 'buildings', { name: 'Annex', code: 'ANX' });
    const since = time => campus.list(campus.manager, `buildings?updated_since=${time}`);
    expect(await since('2027-01-04T17:30:00+02:00')).toEqual([annex]);
    expect(await since('')).toEqual([campus.building, annex]);
    expect(await campus.status(campus.manager, 'GET', '/buildings?updated_since=yesterday')).toBe(
      400
    );
  });

  test('a large answer is compressed', async () => {
    const { push, call, manager, building } = await openCampus();
    await push(
      manager,
      ...Array.from({ length: 50 }, () =>
        item('rooms', newId(), { building_id: building.id, name: 'Lab' })
      )
    );
    expect(
      (await call(manager, 'GET', '/rooms', undefined, { 'accept-encoding': 'gzip' })).headers[
        'content-encoding'
      ]
    ).toBe('gzip');
  });
});

describe('privacy', () => {
  const PULLS = [
    'sync/changes',
    'sync/working-set?part=home',
    'sync/working-set?part=rest',
    'users',
    'incidents',
    'notifications',
  ];

  async function everythingShown(campus, as, ...more) {
    const paths = [...PULLS, `incidents?room_id=${campus.room.id}`, ...more];
    return JSON.stringify(await Promise.all(paths.map(path => campus.ok(as, 'GET', `/${path}`))));
  }

  test('an incident reaches its reporter and managers, and a colleague only once promoted', async () => {
    const campus = await openCampus();
    const colleague = await campus.addPerson('technician');
    const { id } = await campus.put(campus.technician, 'incidents', campus.incident());
    for (const as of [campus.technician, campus.manager])
      expect(await everythingShown(campus, as)).toContain(id);
    expect(await everythingShown(campus, colleague)).not.toContain(id);
    await campus.put(campus.admin, 'users', { role: 'manager' }, colleague.user.id);
    expect(await everythingShown(campus, colleague)).toContain(id);
  });

  test('a push token is shown to its user alone, and survives a change of role', async () => {
    const campus = await openCampus();
    const { id } = await campus.put(
      campus.technician,
      'users',
      { push_token: 'device-token' },
      campus.technician.user.id
    );
    expect(
      (await campus.put(campus.admin, 'users', { role: 'manager', push_token: null }, id))
        .push_token
    ).toBeNull();
    expect(await everythingShown(campus, campus.admin, `users/${id}`)).not.toContain(
      'device-token'
    );
    expect(await campus.list(campus.technician, 'users')).toContainEqual(
      expect.objectContaining({ push_token: 'device-token' })
    );
  });

  test('a notification is shown to its manager alone', async () => {
    const campus = await openCampus();
    const [{ changes }] = await campus.push(
      campus.technician,
      item('issues', newId(), campus.issue({ severity: 'critical' }))
    );
    expect(changes.map(change => change.resource)).toEqual(['issues']);
    const [notification, ...others] = await campus.list(campus.manager, 'notifications');
    expect([notification.user_id, others]).toEqual([campus.manager.user.id, []]);
    expect(await everythingShown(campus, campus.admin)).not.toContain(notification.id);
  });
});

describe('the working set', () => {
  async function pull(campus, part, limit) {
    const pages = [];
    do {
      pages.push(
        await campus.ok(
          campus.technician,
          'GET',
          `/sync/working-set?part=${part}&limit=${limit}&after=${pages.at(-1)?.next ?? ''}`
        )
      );
    } while (pages.at(-1).next);
    return { ...pages[0], ids: pages.flatMap(page => idsOf(page.changes)).sort() };
  }

  test.each([1, 2, 1000])(
    'holds what is unfinished, recent or its companion, in pages of %i',
    async limit => {
      const campus = await openCampus();
      const { put, manager, technician } = campus;
      const first = await put(manager, 'tasks', campus.task());
      await put(technician, 'task_attempts', { task_id: first.id, reason: 'locked' });
      await put(technician, 'inspections', campus.submission(first));
      const second = { id: nextTaskId(first.id) };
      const latest = await put(technician, 'inspections', campus.submission(second));
      const attempt = await put(technician, 'task_attempts', {
        task_id: nextTaskId(second.id),
        reason: 'locked',
      });
      const [open, resolved, closed] = await Promise.all(
        ['open', 'resolved', 'closed'].map(async status => {
          const { id } = await put(manager, 'issues', campus.issue({ status }));
          return [id, (await put(manager, 'comments', { issue_id: id, text: 'Seen' })).id];
        })
      );
      await campus.ok(
        manager,
        'DELETE',
        `/rooms/${(await put(manager, 'rooms', { building_id: campus.building.id, name: '1' })).id}`
      );
      campus.clock.time = '2027-03-15T12:00:00.000Z';
      const recent = await put(manager, 'comments', {
        issue_id: closed[0],
        text: 'For the record',
      });

      const home = await pull(campus, 'home', limit);
      const always = [
        campus.admin.user,
        manager.user,
        technician.user,
        campus.building,
        campus.room,
        campus.template,
      ];
      expect(home.ids).toEqual(
        [...always.map(({ id }) => id), nextTaskId(second.id), open[0]].sort()
      );
      expect(home).toMatchObject({ total: 8, as_of: recent.updated_at });
      expect((await pull(campus, 'rest', limit)).ids).toEqual(
        [recent.id, ...resolved, open[1], latest.id, attempt.id].sort()
      );
    }
  );

  test('refuses a bookmark that it did not make', async () => {
    const campus = await openCampus();
    expect(
      await campus.status(campus.technician, 'GET', '/sync/working-set?part=rest&after=2')
    ).toBe(400);
  });
});
