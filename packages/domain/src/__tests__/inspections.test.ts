import { randomUUID } from 'node:crypto';
import { completionThisMonth, nextTaskId, wasDoneLate } from '..';
import { BOTH_ORDERS, Campus, ITEMS, passes, refusalOf } from './campus';

let campus;
let task;
beforeEach(() => {
  campus = new Campus();
  task = campus.inspectionTask();
});

const begin = (fields = {}) =>
  campus.add('inspections', { task_id: task.id, ...fields }, campus.ana);
const save = (run, fields, actor = campus.ana) => campus.put('inspections', run, fields, actor);
const completionOn = today =>
  completionThisMonth(campus.all('tasks'), campus.all('inspections'), today, campus.timeZone);

test('a draft starts its task, and submitting finishes it and makes the next', () => {
  const run = begin();
  expect(run).toMatchObject({ template_name: 'Eyewash', items: ITEMS, room_id: campus.room.id });
  expect(campus.story(task)).toEqual(['01-04 Ana in_progress']);
  save(run, { results: passes(), submitted_at: campus.now });
  expect(campus.series(task)).toMatchObject([
    { status: 'done', inspection_id: run.id },
    { status: 'open', due_date: '2027-01-11', previous_inspection_id: run.id },
  ]);
});

test.each([
  ['left out', passes().slice(0, 2), '“Check C” has no answer'],
  [
    'only noted',
    [...passes().slice(0, 2), { item_id: 'C', note: 'Later' }],
    '“Check C” has no answer',
  ],
  ['answered twice', [...passes(), ...passes()], 'different item'],
  ['unknown', [...passes(), { item_id: 'Z', answer: 'na' }], 'different item'],
])('a submission with an item %s is refused', (_, results, message) => {
  expect(refusalOf(() => campus.submit(task, campus.ana, { results })).message).toMatch(message);
  expect(campus.story(task)).toEqual(['01-04 Ana open']);
});

test('each item takes five photos and no more', () => {
  const results = length =>
    passes().map(result => ({ ...result, photo_ids: Array.from({ length }, () => randomUUID()) }));
  expect(refusalOf(() => begin({ results: results(6) })).message).toBe('Attach at most 5 photos.');
  expect(begin({ results: results(5) }).results.flatMap(each => each.photo_ids)).toHaveLength(15);
});

test('a draft is changed or deleted by its inspector alone', () => {
  const run = begin();
  for (const actor of [campus.ben, campus.manager]) {
    expect(refusalOf(() => save(run, { results: [] }, actor)).status).toBe(403);
    expect(refusalOf(() => campus.delete('inspections', run, actor)).status).toBe(403);
  }
  expect(campus.delete('inspections', run, campus.ana)).toHaveProperty('deleted_at');
});

test('a task is open again once its last draft is discarded', () => {
  const [own, managers] = [begin(), campus.add('inspections', { task_id: task.id })];
  campus.delete('inspections', own, campus.ana);
  expect(campus.story(task)).toEqual(['01-04 Ana in_progress']);
  campus.delete('inspections', managers);
  expect(campus.story(task)).toEqual(['01-04 Ana open']);
});

test('discarding a draft leaves a task that someone else has done', () => {
  const run = begin();
  campus.submit(task, campus.manager);
  campus.delete('inspections', run, campus.ana);
  expect(campus.story(task)).toEqual(['01-04 Ana done', '01-11 Ana open']);
});

test('a submitted inspection can be sent again, but never changes', () => {
  const run = campus.submit(task);
  expect(save(run, { ...run, template_name: 'Other' })).toEqual(run);
  const failed = passes().map(result => ({ ...result, answer: 'fail' }));
  expect(refusalOf(() => save(run, { results: failed })).status).toBe(409);
  expect(refusalOf(() => save(run, { submitted_at: null })).status).toBe(409);
  expect(refusalOf(() => campus.delete('inspections', run, campus.ana)).status).toBe(409);
});

test('work for a cancelled task, or for one that was never made, is kept and changes no task', () => {
  campus.put('tasks', task, { status: 'cancelled', stop_repeating: true });
  const own = { template_id: campus.template.id, room_id: campus.room.id, series_id: task.id };
  expect(campus.submit(task).outcome).toBe('task_cancelled');
  expect(campus.submit({ id: nextTaskId(task.id) }, campus.ana, own)).toMatchObject({
    ...own,
    outcome: 'task_missing',
  });
  expect(campus.story(task)).toEqual(['01-04 Ana cancelled']);
});

test('a device whose clock runs ahead can’t date work after its arrival', () => {
  const run = campus.submit(task, campus.ana, { submitted_at: '2027-03-01T00:00:00Z' });
  expect(run).toMatchObject({
    started_at: campus.now,
    submitted_at: campus.now,
    received_at: campus.now,
  });
});

test('the completion rate is uncapped, leaves out what is cancelled or no inspection, and may have none', () => {
  campus.task();
  campus.put('tasks', campus.inspectionTask({ repeat: 'none' }), { status: 'cancelled' });
  begin();
  expect(completionOn('2027-01-04').percent).toBe(0);
  campus.submit(task);
  expect(completionOn('2027-01-04').percent).toBe(50);
  campus.submit(task);
  campus.submit(task);
  expect(completionOn('2027-01-04').percent).toBe(150);
  expect(completionOn('2027-02-01')).toEqual({ submitted: [], due: [], percent: null });
});

describe.each(BOTH_ORDERS)('writes that arrive %s', (_, arrive) => {
  test('two phones’ submissions are both kept, and one task follows', () => {
    const runs = arrive(
      () => campus.submit(task),
      () => campus.submit(task, campus.manager)
    );
    expect(runs.map(run => run.outcome).sort()).toEqual(['finished_task', 'task_already_done']);
    expect(campus.story(task)).toEqual(['01-04 Ana done', '01-11 Ana open']);
  });

  test('work at 17:30 on 01-31 in Los Angeles is on time and January’s; next morning’s is not', () => {
    Object.assign(campus, { timeZone: 'America/Los_Angeles', now: '2027-02-01T18:00:00.000Z' });
    const tasks = [0, 1].map(() => campus.inspectionTask({ due_date: '2027-01-31' }));
    const [evening, morning] = arrive(
      () => campus.submit(tasks[0], campus.ana, { submitted_at: '2027-01-31T17:30:00-08:00' }),
      () => campus.submit(tasks[1])
    );
    expect(tasks.map(each => wasDoneLate(campus.current('tasks', each), campus.timeZone))).toEqual([
      false,
      true,
    ]);
    expect(completionOn('2027-01-31').submitted).toEqual([evening]);
    expect(completionOn('2027-02-01').submitted).toEqual([morning]);
  });

  test('a run finishes on the items it began with, whatever the template becomes', () => {
    const items = [{ id: 'A', text: 'Reworded' }, ITEMS[2], { id: 'D', text: 'New' }];
    const [draft] = arrive(
      () => begin({ template_name: 'Eyewash', items: ITEMS, results: passes().slice(0, 2) }),
      () => campus.put('templates', campus.template, { name: 'Old', items, archived: true })
    );
    expect(save(draft, { results: passes(), submitted_at: campus.now })).toMatchObject({
      template_name: 'Eyewash',
      items: ITEMS,
      outcome: 'finished_task',
    });
  });

  test('a submission for a task renamed and reassigned is credited to its inspector', () => {
    const changes = { title: 'Renamed', assignee_id: campus.ben.id };
    arrive(
      () => campus.submit(task),
      () => campus.put('tasks', task, changes)
    );
    expect(campus.series(task)).toMatchObject([
      { status: 'done', completed_by: campus.ana.id },
      changes,
    ]);
  });
});
