import { badInput, Refusal } from '@studio/core/contract/problem';
import { IMPORT_LIMITS } from '@studio/core/imports/api';
import { recognise } from '@studio/core/imports/columns';
import { parse, type Info } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import { readSheet as readWorksheet } from 'read-excel-file/node';
import { unprotectCell } from './cellText';
import { readVcards } from './readVcards';

/** `line` counts lines of a CSV, rows of a worksheet, or cards of a vCard file. */
export type SheetRow = { line: number; cells: string[] };
export type Sheet = { headers: string[]; rows: SheetRow[] };

const HEADER_WITHIN = 20;

const tooLarge = (message: string): Refusal => new Refusal(413, { code: 'too_large', message });

function readCsv(content: string): SheetRow[] {
  const head = content.split('\n', HEADER_WITHIN).join('\n');
  const knownHeaders = (delimiter: string): number =>
    head.split(new RegExp(`[${delimiter}\n]`)).filter(recognise).length;
  const count = (delimiter: string): number => head.split(delimiter).length;
  const [delimiter] = [',', ';', '\t', '|'].sort(
    (a, b) => knownHeaders(b) - knownHeaders(a) || count(b) - count(a),
  );
  const options = {
    delimiter,
    info: true,
    relaxColumnCount: true,
    relaxQuotes: true,
    skipRecordsWithEmptyValues: true,
    to: IMPORT_LIMITS.rows + HEADER_WITHIN + 1,
  };
  const records = parse(content, options) as unknown as { record: string[]; info: Info }[];
  return records.map(({ record, info }) => ({
    line: info.lines - record.join('').split('\n').length + 1,
    cells: record,
  }));
}

async function readXlsx(bytes: Buffer): Promise<SheetRow[]> {
  let unpacked = 0;
  unzipSync(bytes, { filter: ({ originalSize }) => ((unpacked += originalSize), false) });
  if (unpacked > IMPORT_LIMITS.unpackedBytes)
    throw tooLarge('This workbook unpacks to more than 60 MB. Split it, or save it as CSV.');
  const rows = (await readWorksheet(bytes)) as (string | number | boolean | null)[][];
  return rows
    .map((cells, index) => ({ line: index + 1, cells: cells.map((cell) => String(cell ?? '')) }))
    .filter(({ cells }) => cells.some(Boolean));
}

async function readRows(bytes: Buffer, encoding: string): Promise<SheetRow[]> {
  if (bytes.subarray(0, 4).toString('latin1') === 'PK\x03\x04') return readXlsx(bytes);
  const content = new TextDecoder(encoding, { fatal: true }).decode(bytes).replace(/\r+\n?/g, '\n');
  return /^\s*BEGIN:VCARD/i.test(content)
    ? readVcards(content).map((cells, line) => ({ line, cells }))
    : readCsv(content);
}

/** Reads a file as a table. Its header is the early row with the most known headers, so a title above it is skipped. */
export async function readSheet(bytes: Buffer, encoding = 'utf-8'): Promise<Sheet> {
  const all = await readRows(bytes, encoding).catch((error: Error & { code?: string }) => {
    if (error instanceof Refusal) throw error;
    if (error.code !== 'ERR_ENCODING_INVALID_ENCODED_DATA')
      throw badInput({ file: `This is not a readable CSV, XLSX or vCard file: ${error.message}` });
    throw badInput({
      encoding: `This file is not ${encoding} text. Choose the encoding that it was saved in, such as windows-1250 from Excel in Central Europe.`,
    });
  });
  const known = all.slice(0, HEADER_WITHIN).map(({ cells }) => cells.filter(recognise).length);
  const [header, ...rows] = all.slice(Math.max(0, known.indexOf(Math.max(...known))));
  if (!header) throw badInput({ file: 'This file is empty' });
  if (rows.length > IMPORT_LIMITS.rows)
    throw tooLarge('This file has more than 50,000 rows. Split it into smaller ones.');
  return {
    headers: header.cells,
    rows: rows.map(({ line, cells }) => ({
      line,
      cells: cells.map((cell) => unprotectCell(cell.trim().normalize('NFC'))),
    })),
  };
}
