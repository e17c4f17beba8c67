import { STATUS_LABEL } from '@studio/core/bookings/status';
import { importField, labelOf } from '@studio/core/imports/columns';
import { formatTime } from '@studio/core/time';
import { stringify } from 'csv-stringify/sync';
import type { Scope } from '../scope';
import { protectCell } from './cellText';

/** The byte-order mark tells Excel that the file is UTF-8. */
const toCsv = (rows: unknown[][]): string =>
  stringify(rows, {
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;]/,
    cast: { string: protectCell, boolean: (value) => (value ? 'yes' : 'no') },
  });

const FIELDS = importField.exclude(['firstName', 'lastName']).options;

export async function customersCsv({ tx }: Scope): Promise<string> {
  const rows = await tx
    .selectFrom('customers as c')
    .leftJoin('vehicles as v', (join) =>
      join.onRef('v.customerId', '=', 'c.id').on('v.deletedAt', 'is', null),
    )
    .select([
      'c.id as reference',
      'c.name',
      'c.phone',
      'c.email',
      'c.preferredChannel',
      'c.marketingConsent',
      'c.notes',
    ])
    .select([
      'v.plate',
      'v.make',
      'v.model',
      'v.year',
      'v.colour',
      'v.vin',
      'v.notes as vehicleNotes',
      'v.archived',
    ])
    .where('c.deletedAt', 'is', null)
    .orderBy('c.name')
    .orderBy('v.plate')
    .execute();
  return toCsv([FIELDS.map(labelOf), ...rows.map((row) => FIELDS.map((field) => row[field]))]);
}

export async function historyCsv({ tx, studio }: Scope): Promise<string> {
  const { timezone } = await studio();
  const bookings = await tx
    .selectFrom('bookings as b')
    .innerJoin('stations as s', 's.id', 'b.stationId')
    .select([
      'b.start',
      'b.end',
      'b.customerName',
      'b.plate',
      's.name as station',
      'b.services',
      'b.total',
      'b.status',
      'b.notes',
    ])
    .where('b.deletedAt', 'is', null)
    .orderBy('b.start')
    .execute();
  const local = (time: string): string => formatTime(Date.parse(time), timezone, 'YYYY-MM-DD HH:mm');
  return toCsv([
    ['Start', 'End', 'Customer', 'Plate', 'Station', 'Services', 'Total', 'Status', 'Notes'],
    ...bookings.map((row) => [
      local(row.start),
      local(row.end),
      row.customerName,
      row.plate,
      row.station,
      row.services.map(({ name }) => name).join(' + '),
      row.total,
      STATUS_LABEL[row.status],
      row.notes,
    ]),
  ]);
}
