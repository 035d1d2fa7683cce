import { item, newId, openCampus } from './support/campus';

async function linesOf(campus, query = '') {
  const answer = await campus.call(campus.manager, 'GET', `/exports/inspections.csv?${query}`);
  expect(answer.headers['content-type']).toBe('text/csv; charset=utf-8');
  expect([...answer.rawPayload.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  return answer.body.split('\r\n').slice(1, -1);
}

test('work submitted offline is dated by the campus’s clock, not by its arrival', async () => {
  const campus = await openCampus({ timeZone: 'America/Los_Angeles' });
  const task = await campus.put(campus.manager, 'tasks', campus.task({ due_date: '2027-01-31' }));
  await campus.put(
    campus.technician,
    'inspections',
    campus.submission(task, { submitted_at: null })
  );
  campus.clock.time = '2027-02-01T18:00:00.000Z';
  const { id } = await campus.put(
    campus.technician,
    'inspections',
    campus.submission(task, { submitted_at: '2027-01-31T17:30:00-08:00' })
  );
  const opening = '2027-01-31,17:30,2027-01-31,Science Hall,204,Weekly eyewash,Eyewash,Tess Sample';
  expect(await linesOf(campus, 'from=2027-01-31&to=2027-01-31')).toEqual([
    `${opening},1,Water flows,Pass,,0,,2027-02-01,${id}`,
    `${opening},2,Sign is visible,Pass,,0,,2027-02-01,${id}`,
  ]);
  expect(await linesOf(campus, 'from=2027-02-01')).toEqual([]);
  expect(await linesOf(campus, 'to=2027-01-30')).toEqual([]);
  expect(await linesOf(campus)).toHaveLength(2);
});

test.each([
  ['=SUM(A1)', "'=SUM(A1)"],
  ['+1', "'+1"],
  ['-1', "'-1"],
  ['@cell', "'@cell"],
  ['a;=1', '"a;=1"'],
  ['Café, "bad"\nleak', '"Café, ""bad""\nleak"'],
])('the note %j stays one cell of text', async (note, cell) => {
  const campus = await openCampus();
  const results = ['flow', 'sign'].map(item_id => ({ item_id, answer: 'fail', note }));
  await campus.put(campus.technician, 'inspections', {
    template_id: campus.template.id,
    submitted_at: campus.clock.time,
    results,
  });
  expect((await linesOf(campus))[0]).toContain(`,Fail,${cell},0,`);
});

test('a long export is complete, and can be narrowed to a building or a room', async () => {
  const campus = await openCampus();
  const { manager, building, room, template } = campus;
  const annex = await campus.put(manager, 'buildings', { name: 'Annex', code: 'ANX' });
  for (const place of [
    { room_id: room.id },
    { building_id: building.id },
    { building_id: annex.id },
  ]) {
    const fields = campus.submission({ id: null }, { template_id: template.id, ...place });
    await campus.push(
      manager,
      ...Array.from({ length: 150 }, () => item('inspections', newId(), fields))
    );
  }
  const queries = ['', `building_id=${building.id}`, `room_id=${room.id}`];
  const exports = await Promise.all(queries.map(query => linesOf(campus, query)));
  expect(exports.map(lines => [lines.length, new Set(lines).size])).toEqual([
    [900, 900],
    [600, 600],
    [300, 300],
  ]);
});

test.each(['from=01/04/2027', 'from=2027-02-01&to=2027-01-01', 'room_id=204'])(
  '%s is refused',
  async query => {
    const campus = await openCampus();
    expect(await campus.status(campus.manager, 'GET', `/exports/inspections.csv?${query}`)).toBe(
      400
    );
  }
);
