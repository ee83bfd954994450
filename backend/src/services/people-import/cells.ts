import {
  type ErrorCode,
  isoDate,
  PEOPLE_DATE_COLUMNS,
  type PeopleColumn,
  personChanges,
  line,
} from '@batente/domain';
import type { z } from 'zod';
import { dependsOnOrder, looksMonthFirst, toIsoDate } from './dates.ts';
import type { Mapping, PeopleTable } from './table.ts';

/** A row's values. A blank cell has none. */
export type RowValues = Partial<Record<PeopleColumn, string>>;

/** Why a row is left out. Thrown for each bad row, so it is no `Error`, whose stack is slow to make. */
export class RowProblem {
  constructor(
    readonly code: ErrorCode,
    readonly field?: PeopleColumn,
  ) {}
}

const { shape } = personChanges;
const SCHEMAS: Partial<Record<PeopleColumn, z.ZodType<string | null | undefined>>> = {
  name: shape.name,
  cpf: shape.cpf,
  pis: shape.pis,
  employeeNumber: shape.employeeNumber,
  jobTitle: shape.jobTitle,
  email: shape.email,
  phone: shape.phone,
  hiredOn: isoDate,
  lastDay: isoDate,
  cycleStartsOn: isoDate,
};
const anyText = line(1000);

const NUMBER_COLUMNS: PeopleColumn[] = ['cpf', 'pis', 'employeeNumber', 'phone'];
const STANDS_FOR_BLANK =
  /^([-–—./_() ]*|n\/[ad]|null|none|n[ãa]o (tem|possui|informado)|sem e-?mail|00\/00\/0+)$/i;
const FORMULA_ERROR = /^(#(N\/[AD]|[A-ZÚ/0]+[!?]|#+)|NaN|-?Infinity|-?inf)$/;
// UTF-8 that was read as Windows-1252 ("JoÃ£o"), a letter that was lost ("Jo?o"), or a DOS or Mac encoding ("JoÆo", "Jo‹o").
const GARBLED =
  /[\ufffd\u0080-\u009f]|[ÃÂ][¡-¿‰“”•š]|[a-z]Ã\u00a0|\p{L}\?|\?\p{L}|\p{L}[‚ƒ„†‡ˆ‹›™¡¢£µ]|[a-z][ÆŽ]/u;

/** Without invisible characters, and the marks that tell a spreadsheet that a cell is text: '=A and ="007". */
function plainText(cell: string): string {
  return cell
    .replace(/[\0\u200b\u200e\u200f\u202a-\u202e\ufeff]/g, '')
    .replace(/^'(?=[=+\-@＝＋－＠\d])|^="(.*)"$/, '$1')
    .trim();
}

/** Undoes what a spreadsheet does to digits that it takes for a number. */
function restoreDigits(field: PeopleColumn, cell: string): string {
  let text = cell.replace(/[０-９]/g, (digit) => digit.normalize('NFKC')).replace(/^(\d+)[.,]00?$/, '$1');
  if (/^\d{1,3}(,\d{3})+$/.test(text)) text = text.replaceAll(',', '');
  const [, first, decimals = '', exponent] = /^(\d)(?:[.,](\d+))?e\+(\d\d?)$/i.exec(text) ?? [];
  if (first) {
    if (decimals.length < Number(exponent)) throw new RowProblem('cell_digits_lost', field);
    text = first + decimals.slice(0, Number(exponent));
  }
  if (field === 'cpf' && /^\d{8,10}$/.test(text)) return text.padStart(11, '0');
  // Wall clocks write a PIS with twelve digits.
  return field === 'pis' ? text.replace(/^0(?=\d{11}$)/, '') : text;
}

function check(field: PeopleColumn, text: string): string {
  const { data, error } = (SCHEMAS[field] ?? anyText).safeParse(text);
  if (error) throw new RowProblem(error.issues[0]?.message as ErrorCode, field);
  return data ?? '';
}

/** Returns a reader of the table's rows, which throws a `RowProblem` for the first bad cell. */
export function createRowReader(
  { rows }: PeopleTable,
  mapping: Mapping,
  today: string,
): (cells: string[]) => RowValues {
  const cellsOf = (field: PeopleColumn): string[] =>
    rows.map(({ cells }) => cells[mapping.indexOf(field)] ?? '');
  const hasAccents = (text: string): boolean => /[^\0-~]/.test(text);

  const monthFirst = looksMonthFirst(PEOPLE_DATE_COLUMNS.flatMap(cellsOf));
  // A wrong encoding can also give plausible letters. So if most accented names are garbled, all of them are refused.
  const accented = cellsOf('name').filter(hasAccents);
  const wrongEncoding = accented.filter((name) => GARBLED.test(name)).length > accented.length / 2;

  function read(field: PeopleColumn, text: string): string {
    if (GARBLED.test(text) || (wrongEncoding && hasAccents(text)))
      throw new RowProblem('cell_garbled', field);
    if (FORMULA_ERROR.test(text)) throw new RowProblem('cell_formula_error', field);
    if (NUMBER_COLUMNS.includes(field)) return check(field, restoreDigits(field, text));
    if (!PEOPLE_DATE_COLUMNS.includes(field)) return check(field, text);
    if (monthFirst && dependsOnOrder(text)) throw new RowProblem('cell_month_first', field);
    return check(field, toIsoDate(text, today));
  }

  return (cells) => {
    const values: RowValues = {};
    for (const [column, field] of mapping.entries()) {
      const text = field ? plainText(cells[column] ?? '') : '';
      const isBlank = STANDS_FOR_BLANK.test(text) || (field === 'employeeNumber' && text === '0');
      if (field && !isBlank) values[field] = read(field, text);
    }
    const { name, surname } = values;
    if (name && surname && !name.endsWith(` ${surname}`)) values.name = check('name', `${name} ${surname}`);
    return values;
  };
}
