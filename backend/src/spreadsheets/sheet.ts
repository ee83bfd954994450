export interface SheetRow {
  /** As a spreadsheet program shows it. */
  number: number;
  /** Trimmed. A date cell reads "2026-12-07". */
  cells: string[];
}

export interface Sheet {
  name: string;
  /** Without the blank ones. */
  rows: SheetRow[];
}

export class TooLarge extends Error {}

// Far over what a list of people may have. The server cannot be interrupted while it takes in the result.
const MAX_ROWS = 60_000;
const MAX_CELLS = 2_000_000;
// Longer than any field, so a cut cell is still refused as too long.
const MAX_CELL_LENGTH = 1000;

function textOf(cell: unknown): string {
  const text = cell instanceof Date ? (cell.toJSON()?.slice(0, 10) ?? '#VALUE!') : String(cell ?? '');
  return text.trim().slice(0, MAX_CELL_LENGTH);
}

const withoutBlankEnd = (cells: string[]): string[] => cells.slice(0, cells.findLastIndex(Boolean) + 1);

export function sheetOf(name: string, data: unknown[][]): Sheet {
  const rows = data.map((cells, index) => ({ number: index + 1, cells: withoutBlankEnd(cells.map(textOf)) }));
  return { name, rows: rows.filter(({ cells }) => cells.length > 0) };
}

export function withinLimits(sheets: Sheet[]): Sheet[] {
  const rows = sheets.flatMap((sheet) => sheet.rows);
  const cellCount = rows.reduce((count, { cells }) => count + cells.length, 0);
  if (rows.length > MAX_ROWS || cellCount > MAX_CELLS) throw new TooLarge();
  return sheets;
}
