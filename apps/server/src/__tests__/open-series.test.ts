import { nextTaskId } from '@campus-safety/domain';
import { openCampus } from './support/campus';

test('a series’ unfinished task is found by a list, and by a change sent to a finished one', async () => {
  const { list, manager, put, submission, task, technician } = await openCampus();
  const first = await put(manager, 'tasks', task());
  await put(manager, 'tasks', task({ title: 'Another series' }));
  await put(technician, 'inspections', submission(first));
  const unfinished = () => list(manager, `tasks?open_series_id=${first.id}`);

  await put(manager, 'tasks', { title: 'Renamed' }, first.id);
  expect(await unfinished()).toMatchObject([{ id: nextTaskId(first.id), title: 'Renamed' }]);

  await put(manager, 'tasks', { stop_repeating: true, cancel_reason: 'Closed' }, first.id);
  expect(await unfinished()).toEqual([]);
});
