import type { LegalFileKind, LineError } from './contract.ts';
import { type Entry, recorderNumberIn, REPEAT_REASON, type Source } from './entries.ts';
import type { Layout, Reading, Written } from './layout.ts';
import { ACJEF, AFD_1510, AFD_595, AFD_671, AFDT, TREATED } from './layouts.ts';
import { workerColumnOf671 } from './worker-number.ts';

/** One layout of a record between a header and a trailer. */
export interface RecordForm {
  kind: LegalFileKind;
  type: unknown;
  length: number;
  hasChecksum: boolean;
  /** Whether a line of this type has this layout. */
  fits(line: string): boolean;
  /** Null for a sound record that holds nothing to import. */
  read(line: string): Entry | LineError | null;
}

function form<Values>(
  kind: LegalFileKind,
  { table, length, read }: Layout<Values>,
  entryOf: (values: Reading<Values>, line: string) => Entry | LineError | null,
  fits: (line: string, length: number) => boolean = (line) => line.length === length,
): RecordForm {
  return {
    kind,
    type: table.type,
    length,
    hasChecksum: 'crc' in table,
    fits: (line) => fits(line, length),
    read: (line) => entryOf(read(line), line),
  };
}

type Read<L> = Reading<Written<L>>;

/** Only ordinance 671 writes dates with dashes. */
const is671 = (line: string): boolean => line[14] === '-';

function workerOf(column: string | null, line: string): string {
  return is671(line) ? workerColumnOf671(column ?? '') : (column ?? '').padEnd(12);
}

function punch({ nsr, at, worker }: Read<typeof AFD_1510.punch>, line: string): Entry | LineError {
  if (at === null) return 'bad_date';
  if (nsr === null) return 'bad_field';
  return { type: 'punch', worker: workerOf(worker, line), nsr, minute: at, isMoment: is671(line) };
}

function punch671(
  { nsr, at, worker }: Omit<Read<typeof AFD_671.punch>, 'crc'>,
  line: string,
): Entry | LineError {
  return punch({ nsr, at: at && at.minute, worker }, line);
}

/** No word has such a pair of characters. It is what an accent becomes when a file is saved again as UTF-8. */
export const isGarbled = (line: string): boolean => /[Â-Å][\x80-\xbf]|â\x80/.test(line);

function employee({ worker, name }: Omit<Read<typeof AFD_1510.employee>, 'at'>, line: string): Entry {
  return { type: 'employee', worker: workerOf(worker, line), name: name && !isGarbled(line) ? name : '' };
}

const nothing = (): null => null;

function mark(values: Read<typeof AFDT.mark>): Entry | LineError | null {
  const { at, worker, direction, origin } = values;
  const reason = values.reason ?? '';
  if (at === null) return 'bad_date';
  if (!worker || !direction || !origin) return 'bad_field';
  // A pre-assigned break comes from the schedule, and a typed time that was set aside never counted.
  if (origin === 'P' || (origin === 'I' && direction === 'D')) return null;
  const setAside = reason === REPEAT_REASON ? 'repeated' : 'disregarded';
  const type = origin === 'I' ? 'added' : direction === 'D' ? setAside : 'counted';
  return { type, worker, minute: at, recorderNumber: recorderNumberIn(values.recorder), reason };
}

function shift(values: Read<typeof ACJEF.shift>, line: string): Entry | LineError {
  const { worker, day, firstEntry, missingMin } = values;
  const { dayMin, nightMin, overtime1, overtime2, overtime3, overtime4 } = values;
  if (day === null) return 'bad_date';
  const workedMin = [dayMin, nightMin, overtime1, overtime2, overtime3, overtime4].reduce<number>(
    (sum, minutes) => sum + (minutes ?? NaN),
    0,
  );
  if (!worker || missingMin === null || Number.isNaN(workedMin) || /[^ -~]/.test(line)) return 'bad_field';
  const totals = { firstEntry, workedMin, missingMin, acjefColumns: line };
  return { type: 'totals', worker, day, totals };
}

/** How much longer than its layout a line can get when each accent is saved as two bytes. */
const MAX_EXTRA_LENGTH = 50;

const stretched = (line: string, length: number): boolean =>
  line.length >= length && line.length <= length + MAX_EXTRA_LENGTH;

const stretchedBeforeChecksum = (line: string, length: number): boolean =>
  stretched(line, length) && /^[\da-f]{4}$/i.test(line.slice(-4));

/** For a record that ends in text, whose blanks may also have been trimmed. */
const endingInText =
  (width: number) =>
  (line: string, length: number): boolean =>
    line.length >= length - width && line.length <= length + MAX_EXTRA_LENGTH;

const FURTHER_BREAK_WIDTH = 8;

const FORMS = [
  form('afd', AFD_1510.punch, punch),
  form('afd', AFD_595.punch, punch),
  form('afdt', AFDT.mark, mark, endingInText(100)),
  form('acjef', ACJEF.shift, shift),
  form(
    'acjef',
    ACJEF.schedule,
    nothing,
    (line, length) => line.length >= length && (line.length - length) % FURTHER_BREAK_WIDTH === 0,
  ),
  form('afd', AFD_595.employee, employee, stretchedBeforeChecksum),
  form('afd', AFD_1510.employee, employee, endingInText(53)),
  form('afd', AFD_595.employer, nothing, stretchedBeforeChecksum),
  form('afd', AFD_1510.employer, nothing, endingInText(262)),
  form('afd', AFD_1510.adjustment, nothing),
  form('afd', AFD_595.adjustment, nothing),
  form('afd', AFD_595.event, nothing),
];

const FORMS_671 = [
  form('afd', AFD_671.punch, punch671),
  form('afd', AFD_671.softwarePunch, punch671),
  form('afd', AFD_671.employee, employee, stretched),
  form('afd', AFD_671.employer, nothing, stretched),
  form('afd', AFD_671.adjustment, nothing),
  form('afd', AFD_671.event, nothing),
];

export const typeOf = (line: string): string => line.charAt(9);

/** Whether a line opens as every record does, with a running number and a type. */
export const isNumbered = (line: string): boolean => /^\d{9}[1-9]/.test(line);

/** Records 3 that may end in blanks of their own: a PIS before a blank, and a shift with no balance. */
const OWN_BLANKS = new Map([
  [AFD_1510.punch.length - 1, 1],
  [ACJEF.shift.length - 4, 4],
  [ACJEF.shift.length - 5, 5],
]);

/** Drops the blanks and control characters that editors and export tools leave at the end of a line. */
export function withoutPadding(line: string): string {
  let end = line.length;
  while (line.charAt(end - 1) <= ' ' && end > 0) end--;
  return line.slice(0, typeOf(line) === '3' ? end + (OWN_BLANKS.get(end) ?? 0) : end);
}

export function formOf(line: string, kind: LegalFileKind): RecordForm | LineError {
  const type = typeOf(line);
  const forms = is671(line) ? FORMS_671 : FORMS;
  const found = forms.find((each) => each.type === type && each.kind === kind && each.fits(line));
  if (found && (line.length === found.length || isNumbered(line))) return found;
  const known = type === '1' || forms.some((each) => each.type === type && each.kind === kind);
  return known && isNumbered(line) ? 'bad_length' : 'unknown_record';
}

/** The file that a line must be from, where only one of them has such a line. */
export function kindShownBy(line: string): LegalFileKind | null {
  if (!isNumbered(line)) return null;
  if (typeOf(line) === '2') {
    if (/^[\d ]{51}[ESD][\d ]{2}[OIP]/i.test(line)) return 'afdt';
    return /^\d{30}$/.test(line) ? 'acjef' : null;
  }
  return (['afd', 'acjef'] as const).find((kind) => typeof formOf(line, kind) !== 'string') ?? null;
}

export interface Header extends Source {
  isAfd: boolean;
}

const HEADERS = [AFD_671.header, AFD_595.header, AFD_1510.header, TREATED.header];

/** A stretched header can be as long as another layout's, so the one whose last date makes sense is taken. */
export function headerIn(line: string): Header | null {
  if (typeOf(line) !== '1' || !isNumbered(line)) return null;
  const layout =
    HEADERS.find(({ length, read }) => stretched(line, length) && read(line).generatedAt !== null) ??
    HEADERS.find(({ length }) => length === line.length);
  if (!layout) return null;
  const values = layout.read(line);
  return {
    employerId: values.employerId?.replace(/[^0-9A-Z]/gi, '').padStart(14, '0') ?? null,
    recorderNumber: recorderNumberIn('recorder' in values ? (values.recorder as string) : null),
    isAfd: layout !== TREATED.header,
  };
}

const AFD_TRAILERS = [AFD_1510.trailer, AFD_595.trailer, AFD_671.trailer];

export function isTrailer(line: string): boolean {
  return line.startsWith('999999999') || /^\d{9}9$/.test(line);
}

/** Whether a trailer agrees with how many records of each type came before it, the header among them. */
export function trailerAgrees(line: string, counts: Map<string, number>): boolean {
  const { length } = line;
  if (length === TREATED.trailer.length) {
    const before = [...counts.values()].reduce((sum, count) => sum + count, 0);
    const { lineNumber } = TREATED.trailer.read(line);
    // Some programs repeat the number of the line before.
    return lineNumber === before + 1 || lineNumber === before;
  }
  const stated = AFD_TRAILERS.find((layout) => layout.length === length)?.read(line);
  if (!stated) return false;
  return Object.entries(stated).every(([column, count]) => count === (counts.get(column.slice(-1)) ?? 0));
}
