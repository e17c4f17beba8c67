import { z } from 'zod';
import { endpoint } from '../contract/endpoint';
import { byId, text } from '../contract/fields';
import { importField } from './columns';

export const IMPORT_LIMITS = {
  bytes: 10 * 1024 * 1024,
  unpackedBytes: 60 * 1024 * 1024,
  rows: 50_000,
} as const;

export const ENCODINGS = ['utf-8', 'windows-1250', 'windows-1251', 'windows-1252', 'utf-16le'] as const;

const importResult = z.object({
  /** For undoing it. Null on a dry run. */
  id: z.string().nullable(),
  created: z.number(),
  skipped: z.number(),
  vehicles: z.number(),
  problems: z.array(z.object({ row: z.number(), message: z.string() })),
  columns: z.array(z.object({ header: z.string(), field: importField.nullable() })),
  /** The first new customers, as they are stored. */
  preview: z.array(
    z.object({
      name: z.string(),
      phone: z.string().nullable(),
      email: z.string().nullable(),
      plates: z.array(z.string()),
    }),
  ),
});
export type ImportResult = z.output<typeof importResult>;

export const importCustomers = endpoint({
  method: 'POST',
  path: '/customers/import',
  summary: 'Import customers and vehicles from CSV, XLSX or vCard',
  access: 'admin',
  multipart: true,
  query: z.object({
    dryRun: z.stringbool().optional(),
    encoding: z.enum(ENCODINGS).optional(),
    /** The field of each column, separated by commas. An empty entry leaves its column out. */
    columns: text(4000)
      .transform((list) => list.split(',').map((field) => field || null))
      .pipe(z.array(importField.nullable()))
      .optional(),
  }),
  response: importResult,
});

export const undoImport = endpoint({
  method: 'DELETE',
  path: '/imports/:id',
  summary: 'Remove the records of an import that were not used or edited since',
  access: 'admin',
  params: byId,
  response: z.object({ customers: z.number(), vehicles: z.number() }),
});

export const exportCustomers = endpoint({
  method: 'GET',
  path: '/customers/export',
  summary: 'Export customers and their vehicles as CSV',
  access: 'admin',
  response: z.string(),
});

export const exportHistory = endpoint({
  method: 'GET',
  path: '/bookings/export',
  summary: 'Export the service history as CSV',
  access: 'admin',
  response: z.string(),
});
