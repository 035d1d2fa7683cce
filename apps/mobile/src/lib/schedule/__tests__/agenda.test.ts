import { countsByDay, inOrder, loadsByPerson, sectionsOf } from '../agenda';
import { datesBehind, entriesAround, weekOf } from '../entries';
import { matchingEntries } from '../filters';
import { idsIn, matchingGroups, placeGroups } from '../place-choices';
import { campusOn } from './campus';

const TODAY = '2027-01-06';
const NO_FILTER = { buildingId: null, types: [], statuses: [] };

function listed(campus, date, { query = '', ...filters } = {}) {
  const tables = campus.tables();
  const span = { date, week: weekOf(date), today: TODAY };
  const all = inOrder(entriesAround(tables.tasks.all(), span.week, TODAY), tables);
  const entries = matchingEntries(all, { ...NO_FILTER, ...filters }, query, tables, TODAY);
  const sections = sectionsOf(entries, span, query !== '');
  const titles = sections.map(({ key, entries }) => [key, ...entries.map(e => e.task.title)]);
  return { entries, span, titles };
}

test.each([
  ['2027-01-04', '2027-01-04', '2027-01-10'],
  ['2027-01-03', '2026-12-28', '2027-01-03'],
  ['2027-03-14', '2027-03-08', '2027-03-14'],
])('the week of %s runs from Monday %s to Sunday %s', (date, monday, sunday) => {
  expect([weekOf(date)[0], weekOf(date)[6]]).toEqual([monday, sunday]);
});

test('overdue work comes first, and only today; a past day lists its own', () => {
  const campus = campusOn(TODAY);
  campus.task('2026-12-31', { title: 'Weekly' });
  campus.task('2027-01-05', { title: 'Late', repeat: 'none' });
  campus.task(TODAY, { title: 'Now', repeat: 'none' });
  expect(listed(campus, TODAY).titles).toEqual([
    ['overdue', 'Weekly', 'Late'],
    [TODAY, 'Now'],
    ['2027-01-07', 'Weekly'],
  ]);
  expect(listed(campus, '2027-01-04').titles[0]).toEqual(['2027-01-05', 'Late']);
});

test('repeats are projected by the same steps that the series will take, never into the past', () => {
  const campus = campusOn(TODAY);
  campus.task('2027-01-31', { repeat: 'monthly' });
  const behind = campus.task('2026-12-21', { title: 'Behind' });
  expect(campus.entriesOn('2027-03-28')).toMatchObject([{ stepsAhead: 2, status: 'open' }]);
  expect(campus.entriesOn('2027-03-31', '2027-01-04')).toEqual([]);
  expect(datesBehind(behind, TODAY)).toBe(3);
});

test('a day is in walking order, with finished work last', () => {
  const campus = campusOn(TODAY);
  const building_id = campus.add('buildings', { name: 'Hall', code: 'H' }).id;
  for (const [name, status] of [['10'], ['1', 'done'], ['2']]) {
    const room_id = campus.add('rooms', { building_id, name }).id;
    campus.task(TODAY, { title: name, room_id, status, repeat: 'none' });
  }
  expect(listed(campus, TODAY).titles).toEqual([[TODAY, '2', '10', '1']]);
});

test('counts take in projected repeats and leave out skipped ones', () => {
  const campus = campusOn(TODAY);
  campus.task('2027-01-05');
  campus.task('2027-01-12', { assignee_id: campus.ben.id });
  campus.task('2027-01-05', { skip: { from: '2027-01-11', to: '2027-01-15', reason: 'Shut' } });
  const { entries, span, titles } = listed(campus, '2027-01-11');
  expect(titles).toEqual([['2027-01-12', 'Check', 'Check', 'Check']]);
  expect(countsByDay(entries).get('2027-01-12')).toBe(2);
  expect(loadsByPerson(entries, span).get(campus.ana.id)).toEqual({ week: 1, overdue: 2 });
});

test('filters combine, and a search reads title, place and person beyond the week', () => {
  const campus = campusOn(TODAY);
  const building_id = campus.add('buildings', { name: 'Science Hall', code: 'SCI' }).id;
  campus.task('2027-06-01', { title: 'Hood', repeat: 'yearly', building_id });
  campus.task('2027-01-05', { title: 'Count', repeat: 'none', type: 'inventory_check' });
  campus.task(TODAY, { title: 'Walk', building_id });
  const titles = options => listed(campus, TODAY, options).titles;
  expect(titles({ query: ' ANA, sci hood' })).toEqual([['later', 'Hood']]);
  expect(titles({ statuses: ['overdue'] })).toEqual([['overdue', 'Count']]);
  expect(titles({ buildingId: building_id })).toEqual([[TODAY, 'Walk']]);
  expect(titles({ buildingId: building_id, types: ['inventory_check'] })).toEqual([]);
});

test('a search of places narrows a building to its matching rooms', () => {
  const campus = campusOn(TODAY);
  const hall = campus.add('buildings', { name: 'Science Hall', code: 'SCI' });
  const shed = campus.add('buildings', { name: 'Shed', code: 'SH' });
  const [a, b] = ['204', '310'].map(name => campus.add('rooms', { building_id: hall.id, name }));
  const { buildings, rooms } = campus.tables();
  const groups = placeGroups(buildings.all(), id => rooms.where('building_id', id));
  const found = query => matchingGroups(groups, query).flatMap(idsIn);
  expect(found('')).toEqual([a.id, b.id, shed.id]);
  expect(found('sci 31')).toEqual([b.id]);
  expect(found('gym')).toEqual([]);
});
