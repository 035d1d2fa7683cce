// Rooms as people type them and spreadsheets copy them.
import { MOST_PASTED_ROOMS, readPastedRooms } from '../pasted-rooms';

const room = (name, floor = null) => ({ name, floor });

test.each([
  ['clean lines', '101\t1\nLoading dock\tG'],
  ['Windows line ends and a BOM', '\uFEFF101\t1\r\nLoading dock\tG\r\n'],
  ['blank lines and empty rows', '\n101\t1\n\t\n  \n---\nLoading dock\tG\n\n'],
  ['stray and non-breaking spaces', ' 101\u00A0\t 1\nLoading\u00A0 dock\u200B\tG '],
  ['control characters', '101\u0000\t1\nLoading\u0007dock\tG\u001A'],
  ['quoted cells', '"101"\t"1"\n "Loading\ndock"\t"G"'],
  ['a header', 'Room number\tFloor\n101\t1\nLoading dock\tG'],
  ['a title over the header', 'Science Hall survey\n\nRoom\tFloor\n101\t1\nLoading dock\tG'],
  ['columns in another order', 'Floor\tUse\tRoom\n1\tLab\t101\nG\t\tLoading dock'],
  ['an empty first column', '\t101\t1\n\tLoading dock\tG'],
  ['commas under a header', 'Room,Floor\n101,1\n"Loading dock",G'],
  ['repeats', '101\t1\nRoom 101\nLoading dock\tG\nLOADING DOCK\tg'],
])('%s give the same rooms', (_, text) => {
  expect(readPastedRooms(text, [])).toMatchObject({
    rooms: [room('101', '1'), room('Loading dock', 'G')],
    problem: null,
  });
});

test('rooms that exist and repeats are counted, not added', () => {
  expect(readPastedRooms('204\n205\n205\nroom 204', [room('204', '2')])).toMatchObject({
    rooms: [room('205')],
    existing: 1,
    repeats: 2,
  });
});

test('one name on two floors is two rooms', () => {
  expect(readPastedRooms('Restroom\t1\nRestroom\t2', []).rooms).toHaveLength(2);
});

test('the usual floor is for lines that name none', () => {
  expect(readPastedRooms('201\n301\t3', [], '2').rooms).toEqual([
    room('201', '2'),
    room('301', '3'),
  ]);
});

test('names keep their zeros, commas and inch marks', () => {
  const names = ['007', 'Stores, east', '24" telescope dome'];
  expect(readPastedRooms(names.join('\n'), []).rooms).toEqual(names.map(name => room(name)));
});

test.each([
  ['100\n101, 102, 103', /^Line 2: .* may be a list/],
  ['101\t1\n\t2', /^Line 2: it has a floor but no room/],
  ['101;1', /^Line 1: .* may be a list/],
  ['101\t102\t103', /^Line 1: it has more than two columns/],
  ['101\n"102\n103', /^Line 2: a quotation mark/],
  ['Floor\n1\n2', /^Line 1: this heads a column of floors/],
  [`101\n\n${'x'.repeat(201)}`, /^Line 3: Use at most 200 characters/],
])('%j adds nothing, and says why', (text, problem) => {
  expect(readPastedRooms(text, [])).toMatchObject({
    rooms: [],
    problem: expect.stringMatching(problem),
  });
});

test('the limit is taken, and one more is refused with both numbers', () => {
  const lines = count => Array.from({ length: count }, (_, index) => index).join('\n');
  expect(readPastedRooms(lines(MOST_PASTED_ROOMS), []).rooms).toHaveLength(MOST_PASTED_ROOMS);
  expect(readPastedRooms(lines(MOST_PASTED_ROOMS + 1), []).problem).toBe(
    'This is 1,001 rooms. Add at most 1,000 rooms at a time.'
  );
});
