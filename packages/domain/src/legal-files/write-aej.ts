import { minuteOf, timeOfMinutes, weekdayOf } from '../time/calendar.ts';
import type { BankEntry } from '../timesheet/bank.ts';
import { plannedMinutes, usualBreak } from '../timesheet/breaks.ts';
import type { WorkCalendar } from '../timesheet/calendars.ts';
import { nightWork, reduceNight } from '../timesheet/night.ts';
import type { DatePlan, PlannedShift } from '../timesheet/plan.ts';
import { lengthOfSpans, subtractSpans } from '../timesheet/spans.ts';
import { isUnjustifiedAbsence } from '../timesheet/totals.ts';
import { spellMoment, toLatin1, zonedMinute } from './fields.ts';
import { type Heading671, idKindOf, inpiNumberOf } from './heading.ts';
import { Sheet } from './layout.ts';
import { AEJ } from './layouts.ts';
import { collectSchedules, timesOf } from './schedule-codes.ts';
import { type TreatedDay, treatedMarks } from './treated-marks.ts';
import { SIGNATURE_LINE } from './write-afd-671.ts';

type RecordName = keyof typeof AEJ;
type Values<Name extends RecordName> = Partial<Record<(typeof AEJ)[Name]['fields'][number], string | number>>;

interface Employee {
  name: string;
  cpf: string | null;
}

interface PersonDays {
  calendar: WorkCalendar;
  days: TreatedDay[];
  /** The hour bank, if the person has one. */
  ledger: { entries: BankEntry[] } | null;
}

interface AejContents {
  people: Employee[];
  /** The numbers of the other recorders whose punches were imported. */
  importedRecorders: string[];
  calendars: AsyncIterable<WorkCalendar>;
  /** In the order of `people`. */
  workforce: AsyncIterable<PersonDays>;
}

const [REP_C, REP_A, REP_P] = [1, 2, 3];
const [WEEKLY_REST, UNJUSTIFIED_ABSENCE, HOUR_BANK] = [1, 2, 3];
const [CREDIT, DEBIT] = [1, 2];
const OWN_RECORDER_KEY = 1;
/** Constitutional Amendment 141. */
const TWO_REST_DAYS_FROM = '2026-12-16';

const text = (value: string, width: number): string => toLatin1(value).replaceAll('|', ' ').slice(0, width);
const time = (minute: number): string => timeOfMinutes(minute).replace(':', '');
const codeText = (code: number): string => String(code).padStart(4, '0');

/** The file does not say what made it, but an INPI number is shorter than a maker's, and a REP-A may have only nines. */
function recorderRecord(key: number, number: string): Values<'recorder'> {
  if (/^9+$/.test(number)) return { key, kind: REP_A, number };
  return /^0{4}51/.test(number)
    ? { key, kind: REP_P, number: inpiNumberOf(number) }
    : { key, kind: REP_C, number };
}

function scheduleRecord(plan: DatePlan, shift: PlannedShift): Values<'schedule'> {
  const nightMin = lengthOfSpans(nightWork(plan, subtractSpans([shift], [usualBreak(shift)])).spans);
  const { start, end, pause } = timesOf(plan.zone, shift);
  const [entry1, exit1, entry2, exit2] = (pause ? [start, pause.start, pause.end, end] : [start, end]).map(
    time,
  );
  return { minutes: plannedMinutes(shift) - nightMin + reduceNight(nightMin), entry1, exit1, entry2, exit2 };
}

const isDayOff = ({ shift, regime }: DatePlan): boolean => !shift && regime !== null;

/** The paid weekly rest is the last day off, or the last two, of the week that ends on Sunday. */
function isWeeklyRest(
  { day, date, plan, employed, counted, leave }: TreatedDay,
  calendar: WorkCalendar,
): boolean {
  if (!employed || !isDayOff(plan) || counted.length > 0 || leave.length > 0) return false;
  let laterDaysOff = 0;
  for (let next = day + 1; weekdayOf(next) !== 1; next++) if (isDayOff(calendar(next))) laterDaysOff++;
  return laterDaysOff < (date < TWO_REST_DAYS_FROM ? 1 : 2);
}

function absencesOf(day: TreatedDay, { calendar, ledger }: PersonDays): Values<'absence'>[] {
  const absences: Values<'absence'>[] = [];
  if (isWeeklyRest(day, calendar)) absences.push({ kind: WEEKLY_REST });
  if (isUnjustifiedAbsence(day)) absences.push({ kind: UNJUSTIFIED_ABSENCE });
  for (const { date, minutes } of ledger?.entries ?? []) {
    if (date === day.date && minutes !== 0)
      absences.push({ kind: HOUR_BANK, minutes: Math.abs(minutes), movement: minutes > 0 ? CREDIT : DEBIT });
  }
  return absences;
}

/** Ordinance 671's AEJ, piece by piece, with its records in the order of their types. */
export async function* writeAej(heading: Heading671, contents: AejContents): AsyncGenerator<Uint8Array> {
  const { company, developer, program, from, to, now } = heading;
  const [sheet, absences] = [new Sheet(), new Sheet()];
  const counts = {
    header: 0,
    recorder: 0,
    person: 0,
    schedule: 0,
    mark: 0,
    contract: 0,
    absence: 0,
    program: 0,
    trailer: 0,
  };
  function add<Name extends RecordName>(name: Name, values: Values<Name>, target = sheet): void {
    const { type, fields } = AEJ[name];
    let line: string = type;
    for (const field of fields) line += `|${values[field as keyof Values<Name>] ?? ''}`;
    target.addLine(line);
    counts[name]++;
  }

  add('header', {
    idKind: idKindOf(company.cnpj),
    id: company.cnpj,
    name: text(company.legalName, 150),
    from,
    to,
    generatedAt: spellMoment(zonedMinute(company.timezone, minuteOf(now))),
    version: '002',
  });
  add('recorder', { key: OWN_RECORDER_KEY, kind: REP_P, number: heading.inpiNumber });
  const recorderKeys = new Map(
    contents.importedRecorders.map((number, index) => [number, OWN_RECORDER_KEY + 1 + index]),
  );
  for (const [number, key] of recorderKeys) add('recorder', recorderRecord(key, number));
  for (const [index, { cpf, name }] of contents.people.entries())
    add('person', { key: index + 1, cpf: cpf ?? '', name: text(name, 150) });
  yield sheet.take();

  const { schedules, hasUnscheduled, codeOf } = await collectSchedules(
    contents.calendars,
    heading,
    scheduleRecord,
  );
  // Every shift must name a schedule, also one that is worked on a day off.
  if (hasUnscheduled) add('schedule', { code: codeText(0), minutes: 0, entry1: time(0), exit1: time(0) });
  for (const [index, schedule] of schedules.entries())
    add('schedule', { ...schedule, code: codeText(index + 1) });

  let personKey = 0;
  for await (const person of contents.workforce) {
    personKey++;
    for (const day of person.days) {
      for (const { minute, punch, direction, pair, origin, reason } of treatedMarks(day)) {
        add('mark', {
          personKey,
          at: spellMoment(zonedMinute(day.plan.zone, minute)),
          // The layout lets an added or preset time name no recorder, but some readers refuse an empty key.
          recorderKey: punch?.recorder ? recorderKeys.get(punch.recorder) : OWN_RECORDER_KEY,
          direction,
          pair,
          origin,
          scheduleCode: direction === 'E' && pair === 1 ? codeText(codeOf(day.plan)) : '',
          reason: reason && text(reason, 150),
        });
      }
      for (const absence of absencesOf(day, person))
        add('absence', { personKey, date: day.date, ...absence }, absences);
    }
    if (sheet.isFull) yield sheet.take();
  }
  yield sheet.take();
  yield absences.take();

  add('program', {
    name: text(program.name, 150),
    version: text(program.version, 8),
    developerIdKind: idKindOf(developer.id),
    developerId: developer.id,
    developerName: text(developer.name, 150),
    developerEmail: text(developer.email, 50),
  });
  add('trailer', counts);
  sheet.addLine(SIGNATURE_LINE);
  yield sheet.take();
}
