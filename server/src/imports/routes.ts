import {
  exportCustomers,
  exportHistory,
  IMPORT_LIMITS,
  importCustomers,
  undoImport,
} from '@studio/core/imports/api';
import { recognise } from '@studio/core/imports/columns';
import type { FastifyReply } from 'fastify';
import type { Api } from '../http/api';
import { readUpload } from '../http/upload';
import { customersCsv, historyCsv } from './exports';
import { planImport } from './planImport';
import { rowReader } from './readRow';
import { readSheet } from './readSheet';
import { readExisting, removeUnused, storeImport } from './store';

const PREVIEWED = 10;

const sendCsv = (reply: FastifyReply, name: string, csv: string): FastifyReply =>
  reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${name}.csv"`)
    .send(csv);

export function addImportRoutes(api: Api): void {
  api.exchange(importCustomers, async ({ query, request, read, write }) => {
    const { country, existing } = await read(async ({ tx, studio }) => ({
      country: (await studio()).country,
      existing: await readExisting(tx),
    }));
    const bytes = await readUpload(request, IMPORT_LIMITS.bytes);
    const { headers, rows } = await readSheet(bytes, query.encoding);
    const columns = headers.map((header, index) => ({
      header,
      field: query.columns ? (query.columns[index] ?? null) : recognise(header),
    }));
    const plan = await planImport(
      rows,
      rowReader(
        columns.map(({ field }) => field),
        country,
      ),
      existing,
    );
    return {
      id: query.dryRun ? null : await storeImport(plan, write),
      created: plan.customers.length,
      skipped: plan.skipped,
      vehicles: plan.vehicles.length,
      problems: plan.problems,
      columns,
      preview: plan.customers.slice(0, PREVIEWED).map(({ id, name, phone = null, email = null }) => ({
        name,
        phone,
        email,
        plates: plan.vehicles.filter(({ customerId }) => customerId === id).map(({ plate }) => plate),
      })),
    };
  });

  api.route(undoImport, ({ tx }, { params }) => removeUnused(tx, params.id));

  api.exchange(exportCustomers, async ({ reply, read }) =>
    sendCsv(reply, 'customers', await read(customersCsv)),
  );

  api.exchange(exportHistory, async ({ reply, read }) =>
    sendCsv(reply, 'service-history', await read(historyCsv)),
  );
}
