import { eventually, openCampus } from './support/campus';
import { connectLive } from './support/live-client';

test('each device hears only of changes that its user may see', async () => {
  const campus = await openCampus({ listen: true });
  const outsider = await campus.addPerson('admin', await campus.addInstitution('Other College'));
  const sessions = [campus.manager, await campus.addPerson('technician'), outsider];
  const devices = await Promise.all(sessions.map(session => connectLive(campus.url, session)));
  expect(devices.map(device => device.heard)).toEqual([[[]], [[]], [[]]]);

  await campus.put(campus.technician, 'incidents', campus.incident());
  await campus.put(campus.technician, 'issues', campus.issue({ severity: 'critical' }));
  await campus.put(outsider, 'buildings', { name: 'Library', code: 'LIB' });
  await eventually(() =>
    expect(devices.map(device => device.heard.flat().sort())).toEqual([
      ['incidents', 'issues', 'notifications'],
      ['issues'],
      ['buildings'],
    ])
  );
});

test('a demoted manager stops hearing of incidents', async () => {
  const campus = await openCampus({ listen: true });
  const { heard } = await connectLive(campus.url, campus.manager);
  await campus.put(campus.admin, 'users', { role: 'technician' }, campus.manager.user.id);
  await campus.put(campus.technician, 'incidents', campus.incident());
  await campus.put(campus.technician, 'issues', campus.issue());
  await eventually(() => expect(heard.flat().sort()).toEqual(['issues', 'users']));
});

test.each([
  ['signing out', campus => campus.ok(campus.technician, 'POST', '/auth/sign-out')],
  [
    'deactivation',
    campus => campus.put(campus.admin, 'users', { active: false }, campus.technician.user.id),
  ],
])('%s closes the channel with 4401', async (_, end) => {
  const campus = await openCampus({ listen: true });
  const { heard, closed } = await connectLive(campus.url, campus.technician);
  await end(campus);
  expect([await closed, heard]).toEqual([4401, [[]]]);
});

test.each([{ token: 'unknown' }, 'not JSON'])('the greeting %j is turned away', async greeting => {
  const campus = await openCampus({ listen: true });
  const { heard, closed } = await connectLive(campus.url, greeting);
  expect([await closed, heard]).toEqual([4401, []]);
});
