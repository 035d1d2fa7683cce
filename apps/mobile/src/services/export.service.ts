// The spreadsheet of submitted inspections, from the server to the user's files.
import { callApi } from './api.service';
import { handOverCsv } from './csv-file';

const TIMEOUT_MS = 300_000;
const BYTE_ORDER_MARK = '\uFEFF';

export interface ExportRange {
  from: string;
  to: string;
  building_id: string | null;
  room_id: string | null;
}

/** Resolves to false, and hands over nothing, when no inspection is in the range. */
export async function exportInspections(range: ExportRange): Promise<boolean> {
  const answer = await callApi<string>(
    { url: '/exports/inspections.csv', params: range, timeout: TIMEOUT_MS },
    text => typeof text === 'string' && !text.trimStart().startsWith('<')
  );
  const csv = answer.trimStart();
  if (!csv.trimEnd().includes('\n')) return false;
  // Reading the answer as text drops the mark, without which Excel garbles accents.
  await handOverCsv(`inspections_${range.from}_${range.to}.csv`, BYTE_ORDER_MARK + csv);
  return true;
}
