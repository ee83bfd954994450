import {
  ApiError,
  cpf,
  foldForSearch,
  MAX_PEOPLE_FILE_COLUMNS,
  MAX_PEOPLE_FILE_ROWS,
  PEOPLE_COLUMNS,
  type PeopleColumn,
  peopleColumn,
  pis,
} from '@batente/domain';
import type { Sheet, SheetRow } from '../../spreadsheets/sheet.ts';

/** The part of a file that lists people. */
export interface PeopleTable {
  titles: string[];
  rows: SheetRow[];
  otherSheets: string[];
}

/** What each column holds. */
export type Mapping = (PeopleColumn | null)[];

const MAX_ROWS_ABOVE_HEADER = 30;
const MAX_SHEETS_SEARCHED = 20;
const MAX_TITLE_LENGTH = 80;

/** Besides the export's own titles. Where a file has several, the earliest here wins: "Matrícula" over "Código". */
const USUAL_TITLES: Record<PeopleColumn, string> = {
  name: 'nome completo, full name, funcionario, colaborador, empregado, trabalhador, employee, primeiro nome, first name, given name',
  surname: 'ultimo nome, last name, family name',
  cpf: 'cpf mf, cpf number',
  pis: 'pis pasep, pis nit, pis pasep nit, nis, nit, pasep, pis nis, pis number',
  employeeNumber:
    'matr, mat, registro, chapa, employee id, staff number, re, number, codigo, cod, numero, matricula esocial',
  jobTitle: 'funcao, cargo funcao, descricao cargo, nome cargo, ocupacao, position, job',
  email:
    'email, email corporativo, e mail corporativo, work email, email address, e mail address, endereco email, endereco e mail, email pessoal, e mail pessoal',
  phone: 'celular, telefone celular, whatsapp, fone, tel, mobile, phone number, mobile phone',
  hiredOn: 'admitido em, adm, contratacao, hire, hired, hiring, admission, start, inicio',
  lastDay: 'demissao, rescisao, demitido em, desligado em, ultimo dia, termination',
  status: 'ativo, active',
  schedule: 'jornada, escala trabalho, jornada trabalho, work schedule',
  cycleStartsOn: 'inicio escala',
  sites: 'local, local trabalho, locais trabalho, site',
  team: 'time',
  establishment: 'cnpj estabelecimento',
};

/** Other systems use these for things that a company here may not have, so they count only if a cell names one that it has. */
const LOOSE_TITLES = {
  schedule: 'horario, horario trabalho, turno, shift',
  team: 'departamento, depto, setor, area, department',
  establishment: 'filial, cnpj, empresa, cnpj empresa, unidade, branch',
  sites: 'unidade, loja, posto, lotacao, filial, location',
};
export type NamedColumn = keyof typeof LOOSE_TITLES;

// A wall clock's list of users has these. They are dropped before anything is stored or shown.
const SECRET_TITLE =
  /senha|pass(word|code|wd)|\b(pin|pwd|face|facial|foto|photo)\b|digita(l|is)|biometri|finger|template|rfid|barras/;
const TOTAL_LABEL = /^((sub|grand )?tota(l|is)|quantidade|qtde?)( geral| de \p{L}+)?[\s\d:.=]*$/iu;
const FILLER_WORDS =
  /\b(d[aeo]s?|of|a|data|dt|date|obrigatorio|opcional|required|optional|dd|mm|aaaa|yyyy)\b/g;
const OWNER_WORDS = /\b(funcionario|colaborador|empregado|trabalhador|employee|numero|num|nro?|no?)\b/g;

const wordsOf = (text: string): string => (text.match(/[a-z\d]+/g) ?? []).join(' ');

/** "Data de Admissão *" and "dataAdmissao" both give "admissao". */
function titleKey(title: string): string {
  const spaced = title
    .slice(0, MAX_TITLE_LENGTH)
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .replace(/\b(\w)\./g, '$1');
  return wordsOf(wordsOf(foldForSearch(spaced)).replace(FILLER_WORDS, ''));
}

const KEYS_BY_FIELD = peopleColumn.options.map((field) => ({
  field,
  keys: [...Object.values(PEOPLE_COLUMNS[field]).map(titleKey), ...USUAL_TITLES[field].split(', ')],
}));

/** A title must be known whole, so "CPF da Empresa" and "Nome da Mãe" are nobody's CPF and name. */
function mapByTitle(titles: string[]): Mapping {
  const spellings = titles.map(titleKey).map((key) => [key, wordsOf(key.replace(OWNER_WORDS, ''))]);
  const mapping: Mapping = titles.map(() => null);
  for (const { field, keys } of KEYS_BY_FIELD) {
    const column = keys
      .map((key) => spellings.findIndex((each, index) => !mapping[index] && each.includes(key)))
      .find((index) => index >= 0);
    if (column !== undefined) mapping[column] = field;
  }
  return mapping;
}

export function guessMapping(
  { titles, rows }: PeopleTable,
  exists: (field: NamedColumn, name: string) => boolean,
): Mapping {
  const mapping = mapByTitle(titles);
  const firstRows = rows.slice(0, 200);
  for (const field of Object.keys(LOOSE_TITLES) as NamedColumn[]) {
    const column = titles.findIndex(
      (title, index) =>
        !mapping[index] &&
        LOOSE_TITLES[field].split(', ').includes(titleKey(title)) &&
        firstRows.some(({ cells }) => exists(field, cells[index] ?? '')),
    );
    if (column >= 0 && !mapping.includes(field)) mapping[column] = field;
  }
  return mapping;
}

const namesSomeone = ({ cells }: SheetRow): boolean =>
  cells.some((cell) => /^\d{3}/.test(cell) && (cpf.safeParse(cell).success || pis.safeParse(cell).success));

const isTotal = (row: SheetRow): boolean =>
  row.cells.some((cell) => TOTAL_LABEL.test(cell)) && !namesSomeone(row);

/** The header is the row with the most known titles or, if none is known, the first of the widest. */
function tableIn({ name, rows }: Sheet): Omit<PeopleTable, 'otherSheets'> & { name: string; known: number } {
  const top = rows.slice(0, MAX_ROWS_ABOVE_HEADER + 1);
  if (top.some(({ cells }) => cells.findLastIndex(Boolean) >= MAX_PEOPLE_FILE_COLUMNS))
    throw new ApiError('spreadsheet_too_large');
  const width = Math.max(0, ...top.map(({ cells }) => cells.findLastIndex(Boolean) + 1));
  const firstPerson = top.findIndex(namesSomeone);
  const [header = { index: -1, cells: [], known: 0 }] = top
    .slice(0, firstPerson < 0 ? undefined : firstPerson)
    .map(({ cells }, index) => ({
      index,
      cells,
      known: mapByTitle(cells.slice(0, width)).filter(Boolean).length,
    }))
    .sort((a, b) => b.known - a.known || b.cells.filter(Boolean).length - a.cells.filter(Boolean).length);

  const titles = Array.from({ length: width }, (_, column) => header.cells[column] ?? '');
  // A printed report repeats its header on each page.
  const isHeader = ({ cells }: SheetRow): boolean =>
    titles.every((title, column) => title === (cells[column] ?? ''));
  const below = rows.slice(header.index + 1).filter((row) => !isHeader(row) && !isTotal(row));
  return { name, titles, rows: below, known: header.known };
}

export function findPeopleTable(sheets: Sheet[]): PeopleTable {
  const [table, ...others] = sheets
    .slice(0, MAX_SHEETS_SEARCHED)
    .map(tableIn)
    .filter(({ rows }) => rows.length > 0)
    .sort((a, b) => b.known - a.known || b.rows.length - a.rows.length);
  if (!table) throw new ApiError('spreadsheet_empty');
  if (table.rows.length > MAX_PEOPLE_FILE_ROWS) throw new ApiError('spreadsheet_too_large');

  const kept = table.titles.flatMap((title, column) => {
    const isUsed = title !== '' || table.rows.some(({ cells }) => cells[column]);
    return isUsed && !SECRET_TITLE.test(titleKey(title)) ? column : [];
  });
  const keptOf = (cells: string[]): string[] => kept.map((column) => cells[column] ?? '');
  return {
    titles: keptOf(table.titles).map((title) => title.slice(0, MAX_TITLE_LENGTH)),
    rows: table.rows.map(({ number, cells }) => ({ number, cells: keptOf(cells) })),
    otherSheets: others.filter(({ known }) => known >= 2).map(({ name }) => name),
  };
}
