// One record of every resource, with the fields that wrote it, and the list of the server's routes.
import { newId } from './campus';

export async function addOneOfEach(campus) {
  const { put, list, manager, technician, building, room, template } = campus;
  const samples = {};
  async function add(resource, fields, as = technician, id = newId()) {
    samples[resource] = { id: (await put(as, resource, fields, id)).id, fields };
    return samples[resource];
  }
  await add('users', { name: 'Tess Sample' }, technician, technician.user.id);
  await add('buildings', { name: 'Annex', code: 'ANX' }, manager);
  await add('rooms', { building_id: building.id, name: '205' }, manager);
  await add('templates', { name: 'Shower', items: template.items }, manager);
  const task = await add('tasks', campus.task(), manager);
  await add('task_attempts', { task_id: task.id, reason: 'locked' });
  await add('inspections', { task_id: task.id, results: [{ item_id: 'flow', answer: 'fail' }] });
  await add('containers', {
    chemical_name: 'Ethanol',
    amount: 1,
    unit: 'L',
    room_id: room.id,
    received_date: '2027-01-01',
  });
  const asset = await add('assets', {
    type: 'aed',
    label: 'AED 1',
    building_id: building.id,
    check_interval_days: 30,
  });
  await add('asset_checks', { asset_id: asset.id, result: 'ok' });
  const issue = await add('issues', campus.issue({ severity: 'critical' }));
  await add('comments', { issue_id: issue.id, text: 'Still blocked' });
  await add('incidents', campus.incident());
  for (const resource of ['container_events', 'notifications']) {
    samples[resource] = { id: (await list(manager, resource))[0].id, fields: {} };
  }
  return samples;
}

export function routeCollector() {
  const routes: string[] = [];
  const extend = app =>
    app.addHook('onRoute', ({ method, url }) => {
      if (method !== 'HEAD') routes.push(`${method} ${url}`);
    });
  return { routes, extend };
}
