import { z } from 'zod';
import { defineErrors } from '../api/errors.ts';
import { clearable, id, idParams, isoDate, spreadsheetFormat } from '../api/fields.ts';
import { defineRoutes } from '../api/route.ts';
import type { Translated } from '../language.ts';
import { peopleRoutes } from './contract.ts';

export const MAX_PEOPLE_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_PEOPLE_FILE_ROWS = 20_000;
export const MAX_PEOPLE_FILE_COLUMNS = 200;

/** What a column can hold, with its title in an exported file. */
export const PEOPLE_COLUMNS = {
  name: { en: 'Name', pt: 'Nome' },
  surname: { en: 'Surname', pt: 'Sobrenome' },
  cpf: { en: 'CPF', pt: 'CPF' },
  pis: { en: 'PIS', pt: 'PIS' },
  employeeNumber: { en: 'Employee number', pt: 'Matrícula' },
  jobTitle: { en: 'Job title', pt: 'Cargo' },
  email: { en: 'E-mail', pt: 'E-mail' },
  phone: { en: 'Phone', pt: 'Telefone' },
  hiredOn: { en: 'Hired on', pt: 'Admissão' },
  lastDay: { en: 'Last day', pt: 'Desligamento' },
  status: { en: 'Status', pt: 'Situação' },
  schedule: { en: 'Schedule', pt: 'Escala' },
  cycleStartsOn: { en: 'Cycle start', pt: 'Início do ciclo' },
  sites: { en: 'Sites', pt: 'Locais' },
  team: { en: 'Team', pt: 'Equipe' },
  establishment: { en: 'Establishment', pt: 'Estabelecimento' },
} satisfies Record<string, Translated>;
export type PeopleColumn = keyof typeof PEOPLE_COLUMNS;
export const peopleColumn = z.enum(Object.keys(PEOPLE_COLUMNS) as PeopleColumn[]);
export const PEOPLE_DATE_COLUMNS: PeopleColumn[] = ['hiredOn', 'lastDay', 'cycleStartsOn'];

const rowError = z.object({
  /** As a spreadsheet numbers it. */
  row: z.number(),
  code: z.string(),
  name: z.string().optional(),
  field: peopleColumn.optional(),
  value: z.string().optional(),
});
export type PeopleRowError = z.output<typeof rowError>;

const rowChanges = z.object({
  row: z.number(),
  name: z.string(),
  changes: z.array(
    z.object({ field: peopleColumn, before: z.string().nullable(), after: z.string().nullable() }),
  ),
});
export type PeopleRowChanges = z.output<typeof rowChanges>;

const peopleImport = z.object({
  id,
  fileName: z.string(),
  state: z.enum(['preview', 'committed']),
  added: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  /** How many get an invitation if the commit asks for them: those whose e-mail is new. */
  invitable: z.number(),
  /** Of those whom the file adds, rehires or gives a first schedule, if there are any. A preview has the default. */
  timekeepingStartsOn: z.string().optional(),
  errors: z.array(rowError),
  /** After the commit, the new people who need an activation code. */
  idsWithoutEmail: z.array(id),
  // The rest is only in a preview. The two lists of people stop at 1,000.
  columns: z.array(
    z.object({ title: z.string(), field: peopleColumn.nullable(), samples: z.array(z.string()) }),
  ),
  /** Further sheets of the file that list people, and were not read. */
  otherSheets: z.array(z.string()),
  additions: z.array(rowChanges),
  updates: z.array(rowChanges),
});
export type PeopleImport = z.output<typeof peopleImport>;

export const peopleImportChoices = z.object({
  invite: z.enum(['true', 'false']).default('false'),
  /** Tomorrow by default. */
  timekeepingStartsOn: clearable(isoDate),
});
export type PeopleImportChoices = z.output<typeof peopleImportChoices>;

const peopleExportQuery = peopleRoutes.listPeople.query
  .omit({ cursor: true, limit: true })
  .extend({ format: spreadsheetFormat.default('xlsx') });
export type PeopleExportQuery = z.output<typeof peopleExportQuery>;

export const peopleImportRoutes = defineRoutes({
  previewPeopleImport: {
    method: 'POST',
    path: '/people/imports',
    access: 'people.manage',
    status: 201,
    summary: 'Read an XLSX or CSV of employees, and say what it would add and change',
    body: 'file',
    response: peopleImport,
  },
  getPeopleImport: {
    method: 'GET',
    path: '/people/imports/:id',
    access: 'people.manage',
    summary: 'What an import would do now, or what it did. It is kept for a day',
    params: idParams,
    response: peopleImport,
  },
  mapPeopleImport: {
    method: 'PUT',
    path: '/people/imports/:id/columns',
    access: 'people.manage',
    summary: "Say what each of the preview's columns holds. Null ignores one",
    params: idParams,
    body: z.object({
      fields: z
        .array(peopleColumn.nullable())
        .max(MAX_PEOPLE_FILE_COLUMNS)
        .refine((fields) => fields.every((field, index) => !field || fields.indexOf(field) === index)),
    }),
    response: peopleImport,
  },
  commitPeopleImport: {
    method: 'POST',
    path: '/people/imports/:id/commit',
    access: 'people.manage',
    summary: 'Save every row that has no error, all or none. Repeating it changes nothing',
    params: idParams,
    query: peopleImportChoices,
    response: peopleImport,
  },
  exportPeople: {
    method: 'GET',
    path: '/people/export',
    access: 'people.manage',
    summary: 'People as a spreadsheet that can be edited and imported again',
    query: peopleExportQuery,
    response: 'file',
  },
});

export const peopleImportErrors = defineErrors({
  spreadsheet_unreadable: {
    status: 415,
    en: 'This file cannot be read. Open it in your spreadsheet program and save it as XLSX or CSV, with no password.',
    pt: 'Não foi possível ler este arquivo. Abra no seu programa de planilhas e salve como XLSX ou CSV, sem senha.',
  },
  spreadsheet_too_large: {
    status: 413,
    en: 'This spreadsheet is too large. Send up to 20,000 rows, 200 columns and 10 MB at a time.',
    pt: 'Esta planilha é grande demais. Envie até 20.000 linhas, 200 colunas e 10 MB por vez.',
  },
  spreadsheet_empty: {
    en: 'This spreadsheet has no rows of people.',
    pt: 'Esta planilha não tem nenhuma linha de funcionário.',
  },
  cell_garbled: {
    en: 'Its accents are garbled. Correct the text, or save the file as XLSX or CSV UTF-8.',
    pt: 'Os acentos estão corrompidos. Corrija o texto ou salve o arquivo como XLSX ou CSV UTF-8.',
  },
  cell_formula_error: { en: 'The cell holds a formula’s error.', pt: 'A célula contém um erro de fórmula.' },
  cell_digits_lost: {
    en: 'The spreadsheet rounded this number. Format the column as text and type it again.',
    pt: 'A planilha arredondou este número. Formate a coluna como texto e digite de novo.',
  },
  cell_month_first: {
    en: 'This file’s dates seem to have the month first. Write them as 31/01/2024.',
    pt: 'As datas deste arquivo parecem ter o mês antes do dia. Escreva como 31/01/2024.',
  },
  cell_name_ambiguous: {
    en: 'More than one has this name. Rename one of them first.',
    pt: 'Há mais de um cadastro com este nome. Renomeie um deles antes.',
  },
  cell_missing: { en: 'Someone new needs this.', pt: 'É obrigatório para um novo funcionário.' },
  row_repeated: { en: 'An earlier row already has this.', pt: 'Já consta em uma linha anterior.' },
  row_is_candidate: {
    en: 'This is a candidate. Hire them from Candidates.',
    pt: 'Esta pessoa é candidata. Faça a admissão em Candidatos.',
  },
  row_needs_last_day: {
    en: 'This person has left, but the row has no last day.',
    pt: 'A pessoa consta como desligada, mas a linha não tem a data de desligamento.',
  },
});
