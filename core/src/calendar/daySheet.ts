import type { Block } from '../blocks/model';
import type { Booking } from '../bookings/model';
import { holdsStation, STATUS_LABEL } from '../bookings/status';
import { html, type Html } from '../html';
import type { Station } from '../stations/model';
import type { Studio } from '../studios/model';
import { formatDay, spanOf, type Day } from '../time';
import { formatSpan, piecesOn } from './layout';

export type DaySheet = {
  studio: Pick<Studio, 'name' | 'timezone'>;
  day: Day;
  stations: readonly Station[];
  bookings: readonly Booking[];
  blocks: readonly Block[];
};

function line(row: Booking | Block, zone: string): Html {
  const cells =
    'label' in row
      ? ['', '', row.label, 'Blocked', '']
      : [
          row.plate,
          row.customerName,
          row.services.map(({ name }) => name).join(', '),
          STATUS_LABEL[row.status],
          row.notes,
        ];
  return html`<tr>
    ${[formatSpan(spanOf(row), zone), ...cells].map((cell) => html`<td>${cell}</td>`)}
  </tr>`;
}

const COLUMNS = ['Time', 'Plate', 'Customer', 'Work', 'Status', 'Notes'];

/** A printable page with one table of the day's jobs for each station. */
export function daySheet({ studio, day, stations, bookings, blocks }: DaySheet): Html {
  const rows = [...bookings.filter(({ status }) => holdsStation(status)), ...blocks];
  const pieces = piecesOn(day, rows, studio.timezone).sort((a, b) => a.start - b.start);
  const title = `${studio.name}, ${formatDay(day, 'dddd D MMMM YYYY')}`;
  const tables = stations.map((station) => {
    const lines = pieces
      .filter(({ row }) => row.stationId === station.id)
      .map(({ row }) => line(row, studio.timezone));
    const table = html`<table>
      <thead>
        <tr>
          ${COLUMNS.map((name) => html`<th>${name}</th>`)}
        </tr>
      </thead>
      ${lines}
    </table>`;
    return html`<h2>${station.name}</h2>
      ${lines.length > 0 ? table : html`<p>No bookings</p>`}`;
  });
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          body {
            font:
              11pt system-ui,
              sans-serif;
          }
          h1 {
            font-size: 16pt;
          }
          h2 {
            font-size: 13pt;
            break-after: avoid;
          }
          table {
            width: 100%;
            border-collapse: collapse;
            table-layout: fixed;
          }
          tr {
            break-inside: avoid;
          }
          th,
          td {
            padding: 4pt;
            border-bottom: 0.5pt solid gray;
            text-align: left;
            vertical-align: top;
            overflow-wrap: anywhere;
          }
        </style>
      </head>
      <body>
        <h1>${title}</h1>
        ${tables}
      </body>
    </html>`;
}
