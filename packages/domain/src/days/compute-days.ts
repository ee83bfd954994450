import { type EmploymentPeriod, isEmployedOn, termsOn } from '../employment/terms.ts';
import { type Approval, excusesTime } from './approval.ts';
import { type Pairing, pairInTimeOrder } from './pairing.ts';
import { type DayPlan, momentOnWorkDay, type WorkCalendar } from './work-calendar.ts';

export const DAY_STATUSES = ['ok', 'late', 'absent', 'justified', 'off'] as const;
export type DayStatus = (typeof DAY_STATUSES)[number];

export const MARK_KINDS = ['entry', 'exit', 'repeat', 'disregarded'] as const;

/** All that the computation needs of a punch. The id only tells apart two punches of one minute. */
export interface DayPunch {
  minute: number;
  id?: string;
}

/** A time on a day: a punch, or a forgotten time that a justification added. */
export interface Mark<P extends DayPunch = DayPunch> {
  minute: number;
  /** Only entries and exits are counted. */
  kind: (typeof MARK_KINDS)[number];
  /** Null for an added time. */
  punch: P | null;
  /** What added or disregarded it. */
  approval: Approval | null;
}

/** A day's totals from another system's ACJEF. */
export interface ImportedTotals {
  date: string;
  /** "08:25" */
  firstEntry: string | null;
  /** Overtime included. */
  workedMin: number;
  /** Absence and lateness. */
  missingMin: number;
  /** As the file gave them, to be written back on export. */
  acjefColumns: string;
}

/** What is known about one person. The lists may come in any order. */
export interface DayFacts<P extends DayPunch = DayPunch> {
  calendar: WorkCalendar;
  employment: EmploymentPeriod[];
  punches: P[];
  approvals: Approval[];
  importedTotals: ImportedTotals[];
}

export interface ComputedDay<P extends DayPunch = DayPunch> extends Pairing {
  day: number;
  date: string;
  plan: DayPlan;
  /** In time order. */
  marks: Mark<P>[];
  /** Null while a scheduled day has no punch and has not ended. */
  status: DayStatus | null;
  lateMin: number;
  /** The date and its shift are both over, so an entry with no exit is no longer work in progress. */
  ended: boolean;
  /** False while deactivated, and before hiring unless the day was worked. */
  employed: boolean;
  /** An approval forgives the day's lateness and missing hours. */
  excused: boolean;
  /** Stands in for punches on a day that has none. */
  importedTotals: ImportedTotals | null;
}

function employedOn(history: EmploymentPeriod[], date: string, worked: boolean): boolean {
  const terms = termsOn(history, date);
  // Imported history is often older than the day on which its people were added.
  return isEmployedOn(worked ? { ...terms, hiredOn: date } : terms, date);
}

/** Every mark starts as a repeat, until its day counts it. */
function marksInTimeOrder<P extends DayPunch>({ punches, approvals }: DayFacts<P>): Mark<P>[] {
  const marks = punches.map((punch): Mark<P> => ({
    minute: punch.minute,
    kind: 'repeat',
    punch,
    approval: null,
  }));
  const disregarded = new Set<string>();
  for (const approval of approvals) {
    const { addedMinute, disregardedPunchId: id, disregardedMinute } = approval;
    if (addedMinute !== null) marks.push({ minute: addedMinute, kind: 'repeat', punch: null, approval });
    if (id === null || disregarded.has(id)) continue;
    disregarded.add(id);
    const wrong = marks.find(
      (mark) => mark.minute === disregardedMinute && !mark.approval && (mark.punch?.id ?? id) === id,
    );
    if (wrong) Object.assign(wrong, { kind: 'disregarded', approval });
  }
  return marks.sort((a, b) => a.minute - b.minute);
}

function pairMarks(marks: Mark[], breakMin: number): Pairing {
  const minutes: number[] = [];
  for (const mark of marks) if (mark.kind !== 'disregarded') minutes.push(mark.minute);
  const pairing = pairInTimeOrder(minutes, breakMin);
  let next = 0;
  for (const mark of marks) {
    if (mark.kind !== 'disregarded' && mark.minute === pairing.counted[next])
      mark.kind = next++ % 2 === 0 ? 'entry' : 'exit';
  }
  return pairing;
}

function statusBeforeApproval(day: ComputedDay): DayStatus | null {
  const attended = day.lateMin > 0 ? 'late' : 'ok';
  if (day.importedTotals) {
    if (day.workedMin > 0) return attended;
    return day.importedTotals.missingMin > 0 ? 'absent' : 'off';
  }
  if (!day.plan.shift) return 'off';
  if (day.counted.length > 0) return attended;
  if (!day.employed) return 'off';
  return day.ended ? 'absent' : null;
}

/** One that only mends punches goes with its time, which a new schedule can move to the work date beside it. */
function covers(approval: Approval, { date, marks }: ComputedDay): boolean {
  return excusesTime(approval)
    ? approval.date <= date && date <= approval.endDate
    : marks.some((mark) => mark.approval === approval);
}

/** One person's days from `firstDay` to `lastDay`, as they stand at the minute `now`. */
export function computeDays<P extends DayPunch>(
  facts: DayFacts<P>,
  firstDay: number,
  lastDay: number,
  now: number,
): ComputedDay<P>[] {
  const { calendar, employment, approvals } = facts;
  const allMarks = marksInTimeOrder(facts);
  const totalsByDate = new Map(facts.importedTotals.map((totals) => [totals.date, totals]));

  let taken = 0;
  function takeMarksBefore(minute: number): Mark<P>[] {
    const first = taken;
    while ((allMarks[taken]?.minute ?? Infinity) < minute) taken++;
    return allMarks.slice(first, taken);
  }
  takeMarksBefore(calendar.startOf(firstDay));

  const days: ComputedDay<P>[] = [];
  for (let day = firstDay; day <= lastDay; day++) {
    const plan = calendar.planOn(day);
    const { date, shift } = plan;
    const marks = takeMarksBefore(calendar.startOf(day + 1));
    const { counted, pairs, deductedBreakMin, workedMin, incomplete } = pairMarks(marks, plan.breakMin);
    const importedTotals = marks.length === 0 ? (totalsByDate.get(date) ?? null) : null;
    // Some programs write 00:00 as the first entry of a day with no work.
    const arrival =
      importedTotals?.firstEntry && importedTotals.workedMin > 0
        ? momentOnWorkDay(calendar, day, importedTotals.firstEntry)
        : counted[0];

    const computed: ComputedDay<P> = {
      day,
      date,
      plan,
      marks,
      counted,
      pairs,
      deductedBreakMin,
      workedMin: importedTotals?.workedMin ?? workedMin,
      incomplete,
      status: null,
      lateMin: shift && arrival != null ? Math.max(0, arrival - shift.start - plan.toleranceMin) : 0,
      ended: now >= plan.endsAt,
      employed: employedOn(employment, date, counted.length > 0),
      excused: false,
      importedTotals,
    };
    computed.status = statusBeforeApproval(computed);
    const isWorkingDay = computed.status !== 'off' || (shift !== null && computed.employed);
    for (const approval of approvals) {
      if (!isWorkingDay || !covers(approval, computed)) continue;
      computed.status = 'justified';
      computed.excused ||= excusesTime(approval);
    }
    days.push(computed);
  }
  return days;
}
