// Reads rooms typed or pasted one a line, as a spreadsheet copies them: a floor may follow a tab.
import { roomFields, type Room } from '@campus-safety/domain';
import Papa from 'papaparse';
import { countOf } from '@/lib/format';

export const MOST_PASTED_ROOMS = 1000;

export type PastedRoom = Pick<Room, 'name' | 'floor'>;

export interface PastedRooms {
  rooms: PastedRoom[];
  /** Lines that name a room a second time. */
  repeats: number;
  /** Rooms that the building already has. */
  existing: number;
  /** Title and header lines. */
  headings: string[];
  /** Why nothing can be added. */
  problem: string | null;
}

interface Line {
  number: number;
  cells: string[];
}

const ROOM_HEADING = /^(rooms?|rm\.?|name|number|(room|rm\.?)[ _]?(name|number|no\.?|#|id)s?):?$/i;
const FLOOR_HEADING = /^(floors?|level|floor[ _]?(number|no\.?|#)):?$/i;
const NUMBERED = /^(room |rm\.? )?[a-z]{0,3}[- ]?\d/i;
/** "101, 102" may be two rooms, or a room and its floor. */
const LISTED = /[;|]|^\S*\d\S* ?,|, ?\S*\d\S*(,|$)/;
/** A line without a letter or digit is a rule or a stray mark. */
const WORDED = /[\p{L}\p{N}]/u;
const roomSchema = roomFields.omit({ building_id: true });

const tidy = (cell: string): string =>
  cell
    .normalize()
    .replace(/[\u200B\u2060\uFEFF]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/^[ ,;]+|[ ,;]+$/g, '');

const isHeader = ({ cells }: Line): boolean => {
  const filled = cells.filter(Boolean);
  return (
    filled.some(cell => ROOM_HEADING.test(cell)) &&
    (filled.length === 1 ||
      filled.some(cell => FLOOR_HEADING.test(cell)) ||
      !NUMBERED.test(filled.at(-1) ?? ''))
  );
};

/** A comma or semicolon parts columns only under a header that shows it to. */
const delimiterOf = (text: string): string =>
  [',', ';'].find(mark =>
    text.split('\n', 5).some(line => {
      const cells = line.replaceAll('"', '').split(mark).map(tidy);
      return (
        cells.some(cell => ROOM_HEADING.test(cell)) && cells.some(cell => FLOOR_HEADING.test(cell))
      );
    })
  ) ?? '\t';

/** "204" and "Room 204" are one room. Two "Restroom"s are two, if their floors differ. */
class RoomSet {
  private readonly floors = new Map<string, (string | null)[]>();

  /** False if it was there already. */
  add({ name, floor }: PastedRoom): boolean {
    const key = tidy(name)
      .toLowerCase()
      .replace(/^(room|rm\.?) (?=\S*\d)/, '');
    const level = floor?.toLowerCase() ?? null;
    const known = this.floors.get(key) ?? [];
    if (known.some(other => other === null || level === null || other === level)) return false;
    this.floors.set(key, [...known, level]);
    return true;
  }
}

class LineProblem extends Error {
  constructor(number: number, message: string) {
    super(`Line ${number}: ${message}`);
  }
}

function readLines(pasted: string): Line[] {
  const text = pasted.replace(/\r\n?|[\u2028\u2029]/g, '\n').replace(/(^|\t)[^\S\n\t]+"/gm, '$1"');
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: delimiterOf(text),
    newline: '\n',
  });
  if (errors[0]) {
    throw new LineProblem((errors[0].row ?? 0) + 1, 'a quotation mark is out of place. Remove it.');
  }
  return data
    .map((cells, index) => ({ number: index + 1, cells: cells.map(tidy) }))
    .filter(({ cells }) => cells.some(cell => WORDED.test(cell)));
}

function readRoom(
  { number, cells }: Line,
  header: Line | undefined,
  usualFloor: string
): PastedRoom {
  const filled = cells.filter(Boolean);
  const columns = header?.cells ?? [];
  const under = (heading: RegExp): string | undefined =>
    cells[columns.findIndex(cell => heading.test(cell))];
  const isTable = columns.filter(Boolean).length > 1 && cells.length > 1;
  const [name = '', floor] = isTable ? [under(ROOM_HEADING), under(FLOOR_HEADING)] : filled;
  if (!isTable && filled.length > 2) {
    throw new LineProblem(
      number,
      'it has more than two columns. Paste only the room and its floor.'
    );
  }
  if (filled.length === 1 && !isTable && LISTED.test(name)) {
    throw new LineProblem(
      number,
      `“${name.slice(0, 40)}” may be a list. Put each room on its own line, and its floor after a tab.`
    );
  }
  if (FLOOR_HEADING.test(name)) {
    throw new LineProblem(number, 'this heads a column of floors. Copy the rooms with it.');
  }
  const room = roomSchema.safeParse({ name, floor: floor || usualFloor });
  if (!room.success) throw new LineProblem(number, room.error.issues[0]?.message ?? '');
  return room.data;
}

/** With no header to tell, a floor whose room cell is empty would pass for a room. */
function refuseLoneFloor(lines: readonly Line[]): void {
  const pair = lines.find(({ cells }) => cells.filter(Boolean).length === 2);
  const floorColumn = pair?.cells.findLastIndex(Boolean);
  const lone = lines.find(
    ({ cells }) => cells.findIndex(Boolean) === floorColumn && cells.filter(Boolean).length === 1
  );
  if (lone) throw new LineProblem(lone.number, 'it has a floor but no room.');
}

/** `usualFloor` is for the lines that name none. */
export function readPastedRooms(
  pasted: string,
  inBuilding: readonly PastedRoom[],
  usualFloor = ''
): PastedRooms {
  const nothing: PastedRooms = { rooms: [], repeats: 0, existing: 0, headings: [], problem: null };
  const result: PastedRooms = { ...nothing, rooms: [], headings: [] };
  const seen = new RoomSet();
  const held = new RoomSet();
  for (const room of inBuilding) held.add(room);
  try {
    const lines = readLines(pasted);
    const firstTable = lines.find(line => isHeader(line) && line.cells.filter(Boolean).length > 1);
    let header: Line | undefined;
    if (!firstTable) refuseLoneFloor(lines);
    for (const line of lines) {
      const filled = line.cells.filter(Boolean);
      const isTitle =
        line.number < (firstTable?.number ?? 0) &&
        filled.length === 1 &&
        !NUMBERED.test(filled[0] ?? '');
      if (isTitle || isHeader(line)) {
        header = isTitle ? header : line;
        result.headings.push(filled.join(', '));
        continue;
      }
      const room = readRoom(line, header, usualFloor);
      if (!seen.add(room)) result.repeats += 1;
      else if (!held.add(room)) result.existing += 1;
      else result.rooms.push(room);
    }
  } catch (error) {
    if (error instanceof LineProblem) return { ...nothing, problem: error.message };
    throw error;
  }
  if (result.rooms.length <= MOST_PASTED_ROOMS) return result;
  const most = countOf(MOST_PASTED_ROOMS, 'room');
  return {
    ...nothing,
    problem: `This is ${countOf(result.rooms.length, 'room')}. Add at most ${most} at a time.`,
  };
}
