// Submitted inspections as CSV, one row for each answered item, read a page at a time.
import { setImmediate } from 'node:timers/promises';
import {
  type Answer,
  dateIn,
  type Inspection,
  type InspectionOutcome,
  plusDays,
  startOfDay,
} from '@campus-safety/domain';
import { stringify } from 'csv-stringify/sync';
import type { Caller } from '../accounts/sessions';
import type { Sql } from '../database/tables';
import { type ActiveRow, type Position, positionOf, selectAfter } from '../records/by-activity';
import { findAll, inInstitutionUnindexed, parseBody } from '../records/find';
import { FOR_HOME } from '../records/store';
import { viewerOf } from '../records/visible';

export interface ExportRange {
  from?: string;
  to?: string;
  building_id?: string;
  room_id?: string;
}

// Small enough that a page is garbage before the collector moves it to the long-lived heap.
const PAGE_RECORDS = 25;

const HEADINGS = [
  'Date',
  'Time',
  'Due date',
  'Building',
  'Room',
  'Task',
  'Template',
  'Inspector',
  'Item number',
  'Item',
  'Answer',
  'Note',
  'Photos',
  'Remark',
  'Received',
  'Inspection id',
];

const ANSWER_LABELS: Record<Answer, string> = { pass: 'Pass', fail: 'Fail', na: 'N/A' };

const REMARKS: Record<InspectionOutcome, string> = {
  finished_task: '',
  task_already_done: 'The task was already done',
  task_cancelled: 'The task was cancelled',
  task_missing: 'The task was not on the schedule',
};

// Where a spreadsheet splits cells at semicolons or tabs, a bare one could start a formula.
const CSV_OPTIONS = { escape_formulas: true, quoted_match: /[;\t\r\n]/, record_delimiter: '\r\n' };

async function* readInspections(
  sql: Sql,
  { user, institution }: Caller,
  { from, to, ...place }: ExportRange
): AsyncGenerator<Inspection[]> {
  // A submitted inspection's activity is the time of its submission, and a draft's sorts last.
  const end = to ? startOfDay(plusDays(to, 1), institution.time_zone) : FOR_HOME;
  let after: Position | undefined = [from ? startOfDay(from, institution.time_zone) : '', ''];
  while (after) {
    const rows: ActiveRow[] = await selectAfter(sql, viewerOf(user), after)
      .where('activity', '<', end)
      .where(row => row.and({ ...place, resource: 'inspections' }))
      .where(row =>
        place.building_id || place.room_id
          ? inInstitutionUnindexed(institution.id)
          : row('institution_id', '=', institution.id)
      )
      .limit(PAGE_RECORDS)
      .execute();
    yield rows.map(parseBody<Inspection>);
    const last = rows[PAGE_RECORDS - 1];
    after = last && positionOf(last);
  }
}

export async function* inspectionsCsv(
  sql: Sql,
  caller: Caller,
  range: ExportRange
): AsyncGenerator<string> {
  const { id: institutionId, time_zone: timeZone } = caller.institution;
  const clock = new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'short' });
  const names = new Map<string, string>();
  for (const resource of ['buildings', 'rooms', 'users'] as const) {
    for (const { id, name } of await findAll(sql, institutionId, resource))
      names.set(`${resource}/${id}`, name);
  }

  function rowsOf(inspection: Inspection): unknown[][] {
    const { submitted_at, received_at, outcome } = inspection;
    if (!submitted_at) return [];
    const opening = [
      dateIn(submitted_at, timeZone),
      clock.format(new Date(submitted_at)),
      inspection.due_date,
      names.get(`buildings/${inspection.building_id}`),
      names.get(`rooms/${inspection.room_id}`),
      inspection.task_title,
      inspection.template_name,
      names.get(`users/${inspection.inspector_id}`),
    ];
    const closing = [
      outcome && REMARKS[outcome],
      received_at && dateIn(received_at, timeZone),
      inspection.id,
    ];
    const results = new Map(inspection.results.map(result => [result.item_id, result]));
    return inspection.items.flatMap((item, index) => {
      const result = results.get(item.id);
      if (!result?.answer) return [];
      return [
        [
          ...opening,
          index + 1,
          item.text,
          ANSWER_LABELS[result.answer],
          result.note,
          result.photo_ids.length,
          ...closing,
        ],
      ];
    });
  }

  // The byte order mark tells a spreadsheet that this is UTF-8.
  yield stringify([HEADINGS], { ...CSV_OPTIONS, bom: true });
  for await (const inspections of readInspections(sql, caller, range)) {
    yield stringify(inspections.flatMap(rowsOf), CSV_OPTIONS);
    // SQLite answers without yielding, so other requests need to be given their turn.
    await setImmediate();
  }
}
