import {
  type AcknowledgementState,
  formatCnpj,
  formatCpf,
  formatDate,
  formatPis,
  type Language,
  REPORT_WORDS,
  type TimesheetReport,
  totalLines,
} from '@batente/domain';
import { mapYielding, yieldToRequests } from '../event-loop.ts';
import { INKS, openSheet } from './sheet.ts';
import { createPen, LEFT, LINE, type Pen, WIDTH } from './timesheet-pen.ts';
import { BAND_HEIGHT, drawTableHead, drawTableTotal, linesOfDay } from './timesheet-table.ts';
import { TIMESHEET_WORDS } from './timesheet-words.ts';

export interface PrintedTimesheet extends TimesheetReport {
  /** Only a whole closed period has one. */
  hash: string | null;
  answer: { state: Exclude<AcknowledgementState, 'pending'>; date: string } | null;
}

interface Printing {
  language: Language;
  today: string;
}

type Field = [label: string, value: string | null, share: number];

const TOP = 28;
const BOTTOM = 800;
const RIGHT = LEFT + WIDTH;
const GAP = 14;
const TOTAL_COLUMNS = 3;
const TOTAL_HEIGHT = 12;
const SIGNATURE_HEIGHT = 48;

function drawFields(pen: Pen, fields: Field[], top: number): number {
  let x = LEFT;
  let bottom = top;
  for (const [label, value, share] of fields) {
    pen.put('small', label, x, top);
    bottom = Math.max(bottom, top + 8 + pen.putWrapped('value', value || '–', x, top + 8, share * WIDTH - 6));
    x += share * WIDTH;
  }
  return bottom + 3;
}

/** Starts a page with all that identifies the timesheet, and returns where its content may begin. */
function startPage(pen: Pen, report: PrintedTimesheet, { language, today }: Printing): number {
  const words = TIMESHEET_WORDS[language];
  const { fields } = words;
  const { employer, employee, hash } = report;
  pen.put('title', words.title, LEFT, TOP);
  pen.putRight('period', words.period(formatDate(report.from), formatDate(report.to)), RIGHT, TOP + 4);
  if (report.draft) pen.put('draft', words.draft, LEFT + pen.widthOf('title', words.title) + GAP, TOP + 6);
  pen.fill(INKS.primary, LEFT, TOP + 22, WIDTH, 1);

  const lastDay: Field[] = employee.lastDay ? [[fields.lastDay, formatDate(employee.lastDay), 0.11]] : [];
  const rows: Field[][] = [
    [
      [fields.employer, employer.legalName, 0.34],
      ['CNPJ', formatCnpj(employer.cnpj), 0.19],
      ...(employer.address ? [[fields.address, employer.address, 0.47] satisfies Field] : []),
    ],
    [
      [fields.employee, employee.name, 0.34],
      employee.cpf
        ? ['CPF', formatCpf(employee.cpf), 0.14]
        : ['PIS', employee.pis && formatPis(employee.pis), 0.14],
      [fields.number, employee.employeeNumber, 0.14],
      [fields.jobTitle, employee.jobTitle, employee.lastDay ? 0.16 : 0.27],
      [fields.hiredOn, employee.hiredOn && formatDate(employee.hiredOn), 0.11],
      ...lastDay,
    ],
  ];
  const bottom = rows.reduce((top, row) => drawFields(pen, row, top), TOP + 28);

  pen.put('small', `${words.issuedOn} ${formatDate(today)} · Batente`, LEFT, BOTTOM + LINE);
  if (hash) pen.putRight('hash', `SHA-256 ${hash}`, RIGHT, BOTTOM + LINE + 2.5);
  return bottom + 2;
}

function drawSignatures(pen: Pen, { answer }: PrintedTimesheet, language: Language): void {
  const { signatures, answers } = TIMESHEET_WORDS[language];
  const y = BOTTOM - LINE - 2;
  let x = LEFT;
  for (const [label, width] of [
    [signatures.employee, 250],
    [signatures.date, 80],
    [signatures.employer, WIDTH - 330 - 2 * GAP],
  ] as const) {
    pen.fill(INKS.quiet, x, y, width, 0.5);
    pen.put('quiet', label, x, y + 2);
    x += width + GAP;
  }
  if (answer) pen.put('strong', `${answers[answer.state]} ${formatDate(answer.date)}.`, LEFT, y - LINE - 2);
}

async function drawTimesheet(pen: Pen, report: PrintedTimesheet, printing: Printing): Promise<void> {
  const { language } = printing;
  let y = startPage(pen, report, printing);
  if (report.timekeepingStartsOn) {
    pen.put('cell', REPORT_WORDS[language].start(report.timekeepingStartsOn), LEFT, y);
    y += LINE + 4;
  }
  /** Whether a page had to be turned. */
  function makeRoom(height: number): boolean {
    if (y + height <= BOTTOM) return false;
    pen.sheet.addPage();
    y = startPage(pen, report, printing);
    return true;
  }

  const tableLines = [
    ...(await mapYielding(report.days, (day) => linesOfDay(pen, day, language))).flat(),
    { height: BAND_HEIGHT, draw: (top: number) => drawTableTotal(pen, report.totals, language, top) },
  ];
  for (const [index, { height, draw }] of tableLines.entries()) {
    await yieldToRequests();
    if (makeRoom(height) || index === 0) {
      drawTableHead(pen, language, y);
      y += BAND_HEIGHT;
    }
    draw(y);
    y += height;
  }

  const totals = totalLines(report.totals, language);
  const rowCount = Math.ceil(totals.length / TOTAL_COLUMNS);
  makeRoom(2 * LINE + rowCount * TOTAL_HEIGHT + SIGNATURE_HEIGHT);
  pen.put('small', REPORT_WORDS[language].marksKey, LEFT, y + 2);
  if (report.totals.hours.nightReduced > 0)
    pen.putRight('small', TIMESHEET_WORDS[language].nightNote, RIGHT, y + 2);
  const width = (WIDTH + GAP) / TOTAL_COLUMNS - GAP;
  totals.forEach(({ label, value }, index) => {
    const x = LEFT + Math.floor(index / rowCount) * (width + GAP);
    const top = y + 2 * LINE + (index % rowCount) * TOTAL_HEIGHT;
    pen.put('cell', label, x, top);
    pen.putRight('strong', value, x + width, top);
    pen.fill(INKS.rule, x, top + LINE + 0.5, width, 0.4);
  });
  drawSignatures(pen, report, language);
}

/** One PDF of any number of timesheets. Each is sent on as soon as it is drawn. */
export async function* printTimesheets(
  reports: AsyncIterable<PrintedTimesheet>,
  printing: Printing,
): AsyncIterable<Buffer> {
  const words = TIMESHEET_WORDS[printing.language];
  const sheet = openSheet(words.title, printing.language);
  const pen = createPen(sheet);
  let count = 0;
  for await (const report of reports) {
    if (count++ > 0) {
      sheet.flushPages();
      sheet.addPage();
      yield sheet.read() as Buffer;
    }
    await drawTimesheet(pen, report, printing);
  }
  if (count === 0) pen.put('period', words.nobody, LEFT, TOP);
  sheet.end();
  yield* sheet as AsyncIterable<Buffer>;
}
