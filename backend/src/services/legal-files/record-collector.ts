import {
  ApiError,
  DAY_MINUTES,
  dayByPlan,
  fromWallMinute,
  type LineError,
  type LineWarning,
  MAX_IMPORT_LIST,
  timeOfMinutes,
  toWallMinute,
} from '@batente/domain';
import { type Entry, type Listener, recorderOf, type Source } from '@batente/domain/legal-files';
import type { Removal } from '../../repositories/import-removals.ts';
import type { StagedFile, StagedRecord } from '../../repositories/import-staging.ts';
import { MAX_PEOPLE_OR_RECORDERS, type ImportPeople, type ImportedPerson } from './import-people.ts';

/** Counts every remark about a line, and keeps the first ones. */
class Remarks<Code> {
  count = 0;
  private readonly kept: { line: number; code: Code }[] = [];

  add(line: number, code: Code): void {
    if (this.count++ < MAX_IMPORT_LIST) this.kept.push({ line, code });
  }

  addRemoved({ listedCount, listedLines }: Removal, code: Code): void {
    this.count += listedCount;
    this.kept.push(...listedLines.map((line) => ({ line, code })));
  }

  first(): { line: number; code: Code }[] {
    return this.kept.toSorted((a, b) => a.line - b.line).slice(0, MAX_IMPORT_LIST);
  }
}

/** Turns what the reader finds into records of the company's people, at true moments. */
export class RecordCollector implements Listener, StagedFile {
  readonly errors = new Remarks<LineError>();
  readonly warnings = new Remarks<LineWarning>();
  /** The CNPJs in the file's headers. */
  readonly employerIds = new Set<string>();
  readonly sources: StagedFile['sources'] = [];
  readonly types = new Set<StagedRecord['type']>();
  nsrsRise = true;
  firstDay = Infinity;
  lastDay = -Infinity;
  private records: StagedRecord[] = [];
  private readonly sourceByName = new Map<string, number>();
  private currentSource = 0;
  private lastNsr = -1;

  constructor(
    private readonly importPeople: ImportPeople,
    private readonly cnpjs: string[],
  ) {}

  error(line: number, code: LineError): void {
    this.errors.add(line, code);
  }

  warning(line: number, code: LineWarning): void {
    this.warnings.add(line, code);
  }

  source(line: number, source: Source): void {
    if (source.employerId !== null) this.employerIds.add(source.employerId);
    if (source.employerId !== null && !this.cnpjs.includes(source.employerId))
      this.warning(line, 'other_employer');
    const recorder = recorderOf(source);
    this.currentSource = this.sourceNamed(recorder ?? `line ${line}`, recorder, source.recorderNumber);
  }

  entry(line: number, entry: Entry): void {
    if (entry.type === 'employee') return this.importPeople.declare(entry.worker, entry.name);
    const worker = this.importPeople.find(entry.worker);
    if (!worker) return this.error(line, 'unknown_pis');
    const { id: personId, calendar } = worker;

    if (entry.type === 'totals') {
      const { firstEntry } = entry.totals;
      const details = { ...entry.totals, firstEntry: firstEntry === null ? null : timeOfMinutes(firstEntry) };
      this.noteDay(worker, entry.day);
      return this.keep({ line, type: 'totals', personId, minute: entry.day, day: entry.day, details });
    }

    const isMoment = entry.type === 'punch' && entry.isMoment;
    const { zone } = calendar(Math.floor(entry.minute / DAY_MINUTES));
    const minute = isMoment ? entry.minute : fromWallMinute(zone, entry.minute);
    this.noteDay(worker, Math.floor((isMoment ? toWallMinute(zone, minute) : entry.minute) / DAY_MINUTES));
    const day = dayByPlan(calendar, minute);
    if (entry.type === 'punch')
      return this.keep({
        line,
        type: 'punch',
        personId,
        minute,
        day,
        zone,
        source: this.currentSource,
        nsr: entry.nsr,
      });

    const { type, reason, recorderNumber } = entry;
    if (type === 'added' || type === 'disregarded')
      this.keep({ line, type, personId, minute, day, details: { reason } });
    if (type === 'added') return;
    const source = this.sourceNamed(recorderNumber, null, recorderNumber);
    this.keep({ line, type: 'punch', personId, minute, day, zone, source, counted: type === 'counted' });
  }

  /** The records found since the last call. */
  takeRecords(): StagedRecord[] {
    const { records } = this;
    this.records = [];
    return records;
  }

  private keep(record: StagedRecord): void {
    const { type, nsr = -1 } = record;
    this.nsrsRise &&= nsr > this.lastNsr;
    this.lastNsr = nsr;
    this.types.add(type);
    this.records.push(record);
  }

  private noteDay(worker: ImportedPerson, day: number): void {
    worker.firstDay = Math.min(worker.firstDay, day);
    this.firstDay = Math.min(this.firstDay, day);
    this.lastDay = Math.max(this.lastDay, day);
  }

  private sourceNamed(name: string, recorder: string | null, recorderNumber: string): number {
    const seen = this.sourceByName.get(name);
    if (seen !== undefined) return seen;
    if (this.sources.length >= MAX_PEOPLE_OR_RECORDERS) throw new ApiError('import_file_too_varied');
    this.sourceByName.set(structuredClone(name), this.sources.length);
    return this.sources.push(structuredClone({ recorder, recorderNumber })) - 1;
  }
}
