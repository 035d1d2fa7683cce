import { randomUUID } from 'node:crypto';
import { viewFor } from '..';
import { Campus, refusalOf } from './campus';

let campus;
beforeEach(() => {
  campus = new Campus();
});

test('a record belongs to its writer’s institution, whatever the write says', () => {
  expect(campus.issue({ institution_id: randomUUID(), reporter_id: campus.ben.id })).toMatchObject({
    institution_id: campus.institution_id,
    reporter_id: campus.ana.id,
  });
});

test.each(['building', 'room', 'template'])('a technician can’t change or delete a %s', kind => {
  expect(
    refusalOf(() => campus.put(`${kind}s`, campus[kind], { name: 'Mine' }, campus.ana)).status
  ).toBe(403);
  expect(refusalOf(() => campus.delete(`${kind}s`, campus[kind], campus.ana)).status).toBe(403);
});

test.each(['task', 'container', 'issue', 'incident'])('nobody deletes any %s', kind => {
  expect(refusalOf(() => campus.delete(`${kind}s`, campus[kind](), campus.admin)).status).toBe(403);
});

test('a technician deletes only an asset that they added, and no write brings it back', () => {
  const asset = campus.asset();
  expect(refusalOf(() => campus.delete('assets', asset, campus.ben)).status).toBe(403);
  const deleted = campus.delete('assets', asset, campus.ana);
  expect(campus.delete('assets', asset)).toEqual(deleted);
  expect(refusalOf(() => campus.put('assets', asset, asset)).message).toBe(
    'This asset was deleted.'
  );
});

test.each([
  ['containers', 'container', 'Ethanol'],
  ['assets', 'asset', 'AED 1'],
  ['issues', 'issue', 'Leak'],
  ['incidents', 'incident', 'Incident (spill)'],
  ['tasks', 'inspectionTask', 'Rounds, due 2027-01-04'],
])('a room and its building stay while %s are in it, and list them', (resource, make, label) => {
  const { id } = campus[make]();
  expect(refusalOf(() => campus.delete('rooms', campus.room))).toMatchObject({
    status: 409,
    holders: [{ resource, id, label }],
  });
  expect(refusalOf(() => campus.delete('buildings', campus.building)).holders).toContainEqual({
    resource: 'rooms',
    id: campus.room.id,
    label: '204',
  });
});

test('an empty room goes, then its building, and nothing more is put in either', () => {
  campus.delete('rooms', campus.room);
  campus.delete('buildings', campus.building);
  expect(refusalOf(() => campus.container()).fields).toHaveProperty('room_id');
  expect(
    refusalOf(() => campus.issue({ room_id: null, building_id: campus.building.id })).fields
  ).toHaveProperty('building_id');
});

test('the administrator alone sets roles and deactivates, and stays the only one', () => {
  const { admin, manager, ana } = campus;
  const refused = (user, fields, actor) =>
    refusalOf(() => campus.put('users', user, fields, actor)).status;
  expect(refused(ana, { role: 'manager' }, ana)).toBe(403);
  expect(refused(ana, { active: false }, manager)).toBe(403);
  expect(refused(ana, { name: 'Anna' }, admin)).toBe(403);
  expect(refused(manager, { role: 'admin' }, admin)).toBe(400);
  expect(refused(admin, { role: 'manager' }, admin)).toBe(400);
  expect(refused(admin, { active: false }, admin)).toBe(400);
  campus.put('users', ana, { active: false }, admin);
  expect(campus.put('users', ana, { active: true, role: 'manager' }, admin)).toMatchObject({
    active: true,
    role: 'manager',
  });
});

test('a push token is seen by its user alone', () => {
  const record = campus.put('users', campus.ana, { push_token: 'sample' }, campus.ana);
  const seenBy = user => viewFor(user, { resource: 'users', record }).record.push_token;
  expect([campus.ana, campus.admin].map(seenBy)).toEqual(['sample', null]);
});
