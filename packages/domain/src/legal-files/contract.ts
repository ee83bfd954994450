import { z } from 'zod';
import { defineErrors } from '../api/errors.ts';
import { boundedText, id, idParams, isoDate, page, pageQuery, periodInOrder } from '../api/fields.ts';
import { defineRoutes } from '../api/route.ts';
import { dayOfDate } from '../time/calendar.ts';
import { record671Errors, record671Routes } from './record-671-contract.ts';

/** What can be imported. */
export const LEGAL_FILE_KINDS = ['afd', 'afdt', 'acjef'] as const;
export type LegalFileKind = (typeof LEGAL_FILE_KINDS)[number];

const EXPORT_KINDS = [...LEGAL_FILE_KINDS, 'aej'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

export const MAX_LEGAL_FILE_BYTES = 200 * 1024 * 1024;
const MAX_EXPORT_DAYS = 366;

export const exportPeriod = z
  .object({ from: isoDate, to: isoDate })
  .check(periodInOrder)
  .refine(({ from, to }) => !(dayOfDate(to) - dayOfDate(from) >= MAX_EXPORT_DAYS), {
    error: 'export_period_too_long',
    path: ['to'],
  });
export type ExportPeriod = z.output<typeof exportPeriod>;

/** The company's own establishment, unless one is given. */
const exportQuery = exportPeriod.safeExtend({ establishmentId: id.optional() });
export type ExportQuery = z.output<typeof exportQuery>;

/** `signed=true` gives a ZIP of the file and its signature. */
const signableQuery = exportQuery.safeExtend({ signed: boundedText(5).pipe(z.stringbool()).optional() });

const exportSummaryQuery = exportQuery.safeExtend({
  kind: z.enum(EXPORT_KINDS),
  cursor: isoDate.optional(),
});
export type ExportSummaryQuery = z.output<typeof exportSummaryQuery>;

const exportSummary = z.object({
  punches: z.number(),
  /** For the AFD: some punches were sealed under a PIS, which ordinance 671's layout then has in the CPF's place. */
  lacksCpfs: z.boolean().optional(),
  incompleteCount: z.number(),
  /** The first of the days with an entry and no exit. The AFD pairs nothing, so it has none. */
  incompleteDays: z.array(z.object({ personId: id, name: z.string(), date: z.string() })),
});
export type ExportSummary = z.output<typeof exportSummary>;

/** Why a line is left out. */
const lineError = z.enum([
  'bad_length',
  'bad_date',
  'bad_field',
  'bad_checksum',
  'unknown_record',
  'unknown_pis',
]);
export type LineError = z.output<typeof lineError>;

/** What is odd about a line or a file that is read all the same. */
const lineWarning = z.enum([
  'no_header',
  'no_trailer',
  'wrong_counts',
  'other_encoding',
  'unknown_checksum',
  'other_employer',
  'different_duplicate',
]);
export type LineWarning = z.output<typeof lineWarning>;

const importTotals = z.object({
  /** Null until the file has been read, and when no record tells. */
  kind: z.enum(LEGAL_FILE_KINDS).nullable(),
  /** The dates of the file's first and last records, whatever its header says. */
  from: z.string().nullable(),
  to: z.string().nullable(),
  /** The punches that it adds. */
  rows: z.number(),
  /** The approved justifications that an AFDT adds. */
  corrections: z.number(),
  /** The days whose totals an ACJEF adds. */
  days: z.number(),
  skipped: z.number(),
  peopleCount: z.number(),
  errorCount: z.number(),
  warningCount: z.number(),
});
export type ImportTotals = z.output<typeof importTotals>;

/** Each list is cut at this length. Its full length is among the totals. */
export const MAX_IMPORT_LIST = 1000;

const importLists = z.object({
  people: z.array(z.object({ name: z.string(), pis: z.string().nullable(), cpf: z.string().nullable() })),
  errors: z.array(z.object({ line: z.number(), code: lineError })),
  warnings: z.array(z.object({ line: z.number(), code: lineWarning })),
});
export type ImportLists = z.output<typeof importLists>;

/** A large file is answered in one of these states, and is then asked for until it leaves them. */
export const WORKING_IMPORT_STATES = ['reading', 'committing'] as const;
export const IMPORT_STATES = ['preview', 'committed', 'failed', ...WORKING_IMPORT_STATES] as const;
export type ImportState = (typeof IMPORT_STATES)[number];

export function isImportWorking({ state }: { state: ImportState }): boolean {
  return WORKING_IMPORT_STATES.some((working) => working === state);
}

const importSummary = importTotals.extend({
  id,
  fileName: z.string(),
  state: z.enum(IMPORT_STATES),
  /** The error code of a failed import. */
  failure: z.string().nullable(),
  createdAt: z.string(),
});
export type ImportSummary = z.output<typeof importSummary>;

const importJob = importSummary.extend(importLists.shape);
export type ImportJob = z.output<typeof importJob>;

const download = { method: 'GET', access: 'files.manage', query: exportQuery, response: 'file' } as const;

export const legalFileRoutes = defineRoutes({
  ...record671Routes,
  exportAfd: {
    ...download,
    path: '/files/afd',
    summary: "The AFD: an establishment's own records, in NSR order. The layout is 1510 unless given",
    query: signableQuery.safeExtend({ layout: z.enum(['1510', '671']).optional() }),
  },
  exportAej: {
    ...download,
    path: '/files/aej',
    summary: "Ordinance 671's AEJ: schedules, entries, exits and absences",
    query: signableQuery,
  },
  exportInspection: {
    ...download,
    path: '/files/inspection',
    summary:
      "A ZIP of ordinance 671's AFD and AEJ with their signatures, the timesheets and the imported files",
  },
  getReceiptPdf: {
    method: 'GET',
    path: '/punches/:id/pdf',
    access: 'receipts.read',
    summary: "A punch's receipt as a PDF, signed if the server has a certificate",
    params: idParams,
    response: 'file',
  },
  exportAfdt: { ...download, path: '/files/afdt', summary: 'The AFDT: entries and exits, with corrections' },
  exportAcjef: { ...download, path: '/files/acjef', summary: "The ACJEF: each shift's hours" },
  summarizeExport: {
    method: 'GET',
    path: '/files/summary',
    access: 'files.manage',
    summary: 'The punches and incomplete days in a file. Each page covers up to 31 days of the period',
    query: exportSummaryQuery,
    response: page(exportSummary),
  },
  previewImport: {
    method: 'POST',
    path: '/imports',
    access: 'files.manage',
    status: 201,
    summary: 'Read an AFD, AFDT or ACJEF and say what it would add',
    body: 'file',
    response: importJob,
  },
  commitImport: {
    method: 'POST',
    path: '/imports/:id/commit',
    access: 'files.manage',
    summary: 'Add all that a previewed file holds, or nothing. Harmless when repeated',
    params: idParams,
    response: importJob,
  },
  getImport: {
    method: 'GET',
    path: '/imports/:id',
    access: 'files.manage',
    summary: 'One import. Ask again while its state is reading or committing',
    params: idParams,
    response: importJob,
  },
  listImports: {
    method: 'GET',
    path: '/imports',
    access: 'files.manage',
    summary: 'Imports, latest first',
    query: pageQuery,
    response: page(importSummary),
  },
});

export const legalFileErrors = defineErrors({
  ...record671Errors,
  export_period_too_long: {
    en: 'A file covers at most one year. Choose a shorter period.',
    pt: 'Um arquivo cobre no máximo um ano. Escolha um período menor.',
  },
  import_file_empty: { en: 'This file is empty.', pt: 'Este arquivo está vazio.' },
  import_file_is_pdf: {
    en: 'This is a PDF. Choose the text file that the clock or the payroll program wrote.',
    pt: 'Este arquivo é um PDF. Escolha o arquivo de texto gerado pelo relógio ou pelo programa de ponto.',
  },
  import_file_unrecognized: {
    en: 'This is not an AFD, AFDT or ACJEF. Choose the original text file: not zipped, and not saved again as a spreadsheet or in UTF-16.',
    pt: 'Este arquivo não é um AFD, AFDT ou ACJEF. Escolha o arquivo de texto original, sem compactar e sem salvar de novo como planilha ou em UTF-16.',
  },
  import_file_too_large: {
    status: 413,
    en: 'This file is over the limit of 200 MB. Export it again in shorter periods.',
    pt: 'Este arquivo passa do limite de 200 MB. Exporte-o de novo em períodos menores.',
  },
  import_file_too_varied: {
    en: 'This file names more than 50,000 people or clocks. Export it again in parts.',
    pt: 'Este arquivo cita mais de 50.000 pessoas ou relógios. Exporte-o de novo em partes.',
  },
  import_failed: {
    status: 409,
    en: 'This import failed and added nothing. Choose the file again.',
    pt: 'Esta importação falhou e nada foi adicionado. Escolha o arquivo de novo.',
  },
});
