/** What a spreadsheet would run as a formula, or mangle as a number. */
const UNSAFE = /^'*([=+\-@\t\r]|(0\d+|\d+e\d+|\d{12,})$)/i;

/** Keeps a cell as text in a spreadsheet, with a leading apostrophe. */
export const protectCell = (cell: string): string => (UNSAFE.test(cell) ? `'${cell}` : cell);

export const unprotectCell = (cell: string): string =>
  cell.startsWith("'") && UNSAFE.test(cell) ? cell.slice(1) : cell;
