// The inspections export.
import { Readable } from 'node:stream';
import { field, forbidden, invalid, isManager } from '@campus-safety/domain';
import type { Context } from '../context';
import { inspectionsCsv } from '../exports/inspections-csv';
import { type Api, queryOf } from './api';

const exportQuery = queryOf({
  from: field.date('Enter the first date as YYYY-MM-DD.').optional(),
  to: field.date('Enter the last date as YYYY-MM-DD.').optional(),
  building_id: field.buildingId.optional(),
  room_id: field.roomId.optional(),
});

export function addExportRoutes(api: Api, { database }: Context): void {
  api.get(
    '/exports/inspections.csv',
    { schema: { summary: 'Export submitted inspections (managers)', querystring: exportQuery } },
    async ({ caller, query }, reply) => {
      if (!isManager(caller.user)) throw forbidden('Only a manager can export inspections.');
      const { from, to } = query;
      if (from && to && to < from) throw invalid('to', 'The last date is before the first.');
      const name = ['inspections', from, to].filter(Boolean).join('_');
      reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="${name}.csv"`);
      return Readable.from(inspectionsCsv(database.sql, caller, query), { objectMode: false });
    }
  );
}
