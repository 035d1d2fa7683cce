// A device's first pull: what Home needs, then the rest, then the companions of unfinished records.
import {
  companionsOf,
  dateIn,
  invalid,
  type LiveChange,
  type LookupKey,
  type Resource,
  type WorkingSetAnswer,
  type WorkingSetPart,
  workingSetStart,
} from '@campus-safety/domain';
import * as z from 'zod';
import type { Caller } from '../accounts/sessions';
import type { Sql } from '../database/tables';
import { type ActivityQuery, type Position, positionOf, selectAfter } from './by-activity';
import { inInstitutionUnindexed, parseBody } from './find';
import { FOR_HOME } from './store';
import { selectShown, type ShownRow, type Viewer, viewerOf } from './visible';

export interface WorkingSetPage extends Omit<WorkingSetAnswer, 'changes'> {
  rows: ShownRow[];
}

interface Bookmark {
  phase: WorkingSetPart | 'companions';
  /** Kept from the first page, so that midnight cannot open a gap between two pages. */
  start: string;
  after: Position;
}

const word = z.string().regex(/^[\w:.-]*$/);
const bookmarkParts = z.tuple([z.enum(['home', 'rest', 'companions']), word, word, word]);

const writeBookmark = ({ phase, start, after }: Bookmark): string =>
  [phase, start, ...after].join('~');

function readBookmark(text: string): Bookmark {
  const { data } = bookmarkParts.safeParse(text.split('~'));
  if (!data) throw invalid('after', 'Send the `next` of the page before.');
  const [phase, start, ...after] = data;
  return { phase, start, after };
}

function selectPhase(sql: Sql, viewer: Viewer, { phase, after }: Bookmark): ActivityQuery {
  const query = selectAfter(sql, viewer, after).where('institution_id', '=', viewer.institutionId);
  if (phase === 'companions') return query.where('has_companions', '=', 1);
  return query.where('activity', phase === 'home' ? '<=' : '!=', FOR_HOME);
}

/** Only those too old to have been sent already. */
async function readCompanions(
  sql: Sql,
  viewer: Viewer,
  parents: ShownRow[],
  start: string
): Promise<ShownRow[]> {
  const groups = new Map<
    string,
    { resource: Resource; column: LookupKey | 'id'; values: string[] }
  >();
  for (const parent of parents) {
    const change = { resource: parent.resource, record: parseBody(parent) } as LiveChange;
    for (const query of companionsOf(change)) {
      if (!('id' in query || 'by' in query)) continue;
      const [column, value] = 'id' in query ? (['id', query.id] as const) : [query.by, query.value];
      const name = `${query.resource}.${column}`;
      const group = groups.get(name) ?? { resource: query.resource, column, values: [] };
      groups.set(name, group);
      group.values.push(value);
    }
  }
  const found = [...groups.values()].map(({ resource, column, values }) =>
    selectShown(sql, viewer)
      .where(column, 'in', values)
      .where('resource', '=', resource)
      .where(inInstitutionUnindexed(viewer.institutionId))
      .where('activity', '<', start)
      .execute()
  );
  return (await Promise.all(found)).flat();
}

async function readFrom(
  sql: Sql,
  viewer: Viewer,
  bookmark: Bookmark,
  limit: number
): Promise<Pick<WorkingSetPage, 'rows' | 'next'>> {
  const { phase, start } = bookmark;
  const walked = await selectPhase(sql, viewer, bookmark).limit(limit).execute();
  const rows = phase === 'companions' ? await readCompanions(sql, viewer, walked, start) : walked;
  const last = walked[limit - 1];
  if (last) return { rows, next: writeBookmark({ phase, start, after: positionOf(last) }) };
  if (phase !== 'rest') return { rows, next: null };
  const companions = await readFrom(
    sql,
    viewer,
    { phase: 'companions', start, after: [FOR_HOME, ''] },
    limit
  );
  return { rows: [...rows, ...companions.rows], next: companions.next };
}

export async function readWorkingSet(
  sql: Sql,
  { user, institution, lastStamp }: Caller,
  { part, after, limit }: { part: WorkingSetPart; after?: string; limit: number },
  now: Date
): Promise<WorkingSetPage> {
  const viewer = viewerOf(user);
  if (after)
    return { ...(await readFrom(sql, viewer, readBookmark(after), limit)), as_of: lastStamp };

  const start = workingSetStart(dateIn(now.getTime(), institution.time_zone));
  const bookmark: Bookmark = {
    phase: part,
    start,
    after: [part === 'home' ? FOR_HOME : start, ''],
  };
  const { total } = await selectPhase(sql, viewer, bookmark)
    .clearSelect()
    .clearOrderBy()
    .select(row => row.fn.countAll().as('total'))
    .executeTakeFirstOrThrow();
  return {
    ...(await readFrom(sql, viewer, bookmark, limit)),
    as_of: lastStamp,
    total: Number(total),
  };
}
