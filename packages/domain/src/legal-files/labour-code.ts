import type { Pairing } from '../days/pairing.ts';
import type { DayPlan, Span } from '../days/work-calendar.ts';
import { DAY_MINUTES } from '../time/calendar.ts';
import { toWallMinute } from '../time/zones.ts';

// Article 58 of the labour code. It has nothing to do with a schedule's own tolerance, which only decides who is late.
const TOLERANCE_PER_PUNCH_MIN = 5;
const TOLERANCE_PER_DAY_MIN = 10;

// Article 73: night runs from 22:00 to 05:00, and its hour lasts 52 minutes and 30 seconds.
const DAY_STARTS = 5 * 60;
const DAY_LENGTH = 22 * 60 - DAY_STARTS;
const NIGHT_FACTOR = 8 / 7;

type WorkedDay = Pick<Pairing, 'pairs' | 'deductedBreakMin'> & {
  plan: Pick<DayPlan, 'zone' | 'shift' | 'breakMin'>;
};

/** Night time is in reduced minutes. */
interface Hours {
  dayMin: number;
  nightMin: number;
}

const lengthOf = (spans: Span[]): number => spans.reduce((sum, { start, end }) => sum + end - start, 0);

function without(spans: Span[], holes: Span[]): Span[] {
  let rest = spans;
  for (const hole of holes) {
    const cut: Span[] = [];
    for (const { start, end } of rest) {
      if (start < hole.start) cut.push({ start, end: Math.min(end, hole.start) });
      if (end > hole.end) cut.push({ start: Math.max(start, hole.end), end });
    }
    rest = cut;
  }
  return rest;
}

function firstMinutes(spans: Span[], minutes: number): Span[] {
  const taken: Span[] = [];
  for (const { start, end } of spans) {
    const left = minutes - lengthOf(taken);
    if (left > 0) taken.push({ start, end: Math.min(end, start + left) });
  }
  return taken;
}

/** A schedule's break has a length but no hour, so where one is needed it stands in the middle. */
export function centredBreak({ start, end }: Span, breakMin: number): Span {
  const breakStart = start + Math.floor((end - start - breakMin) / 2);
  return { start: breakStart, end: breakStart + breakMin };
}

/** Where a break that was deducted without being punched is shown: at the schedule's hour if the day spans it. */
export function presetBreak({ plan, pairs: [presence], deductedBreakMin }: WorkedDay): Span | null {
  if (!presence || deductedBreakMin === 0) return null;
  const planned = centredBreak(plan.shift ?? presence, deductedBreakMin);
  const fits = planned.start > presence.start && planned.end < presence.end;
  return fits ? planned : centredBreak(presence, deductedBreakMin);
}

/** The parts of a shift that lie between two stretches of work. */
function pausesIn(shift: Span, worked: Span[]): Span[] {
  const start = Math.max(shift.start, worked[0]?.start ?? Infinity);
  const end = Math.min(shift.end, worked.at(-1)?.end ?? -Infinity);
  return start < end ? without([{ start, end }], worked) : [];
}

/** The shift less its break, which starts when the real one does or, if none was taken, fills time not worked. */
function plannedWork(shift: Span, breakMin: number, worked: Span[], pauses: Span[]): Span[] {
  const rest = pauses.length > 0 ? pauses : without([shift], worked);
  const planned = without([shift], firstMinutes(rest, breakMin));
  const owedMin = breakMin - lengthOf(rest);
  if (owedMin <= 0) return planned;
  const resumed = pauses[0]?.end ?? centredBreak(shift, breakMin).start;
  const after = without(planned, [{ start: shift.start, end: resumed }]);
  return without(planned, firstMinutes([...after, ...without(planned, after)], owedMin));
}

function isTolerated(differences: number[]): boolean {
  const sizes = differences.map(Math.abs);
  const total = sizes.reduce((sum, size) => sum + size);
  return total <= TOLERANCE_PER_DAY_MIN && sizes.every((size) => size <= TOLERANCE_PER_PUNCH_MIN);
}

function daytimeUpTo(zone: string, minute: number): number {
  const sinceDawn = toWallMinute(zone, minute) - DAY_STARTS;
  const days = Math.floor(sinceDawn / DAY_MINUTES);
  return days * DAY_LENGTH + Math.min(sinceDawn - days * DAY_MINUTES, DAY_LENGTH);
}

function hoursIn(zone: string, spans: Span[]): Hours {
  let dayMin = 0;
  for (const { start, end } of spans) dayMin += daytimeUpTo(zone, end) - daytimeUpTo(zone, start);
  return { dayMin, nightMin: Math.round((lengthOf(spans) - dayMin) * NIGHT_FACTOR) };
}

/** A day as the labour code counts it: work inside the planned hours, work outside them, and those missed by `now`. */
export function labourHours(
  day: WorkedDay,
  now: number,
): { ordinary: Hours; overtime: Hours; missingMin: number } {
  const { zone, shift, breakMin } = day.plan;
  const preset = presetBreak(day);
  let worked = preset ? without(day.pairs, [preset]) : day.pairs;
  let planned: Span[] = [];

  if (shift) {
    const pauses = pausesIn(shift, worked);
    const tolerated = isTolerated([
      (worked[0]?.start ?? Infinity) - shift.start,
      (worked.at(-1)?.end ?? Infinity) - shift.end,
      pauses.length > 0 ? lengthOf(pauses) - breakMin : 0,
    ]);
    if (tolerated) worked = without([shift], pauses);
    planned = plannedWork(shift, breakMin, worked, pauses);
    if (tolerated && pauses.length > 0) worked = planned;
  }

  const overtime = without(worked, planned);
  const ordinary = without(worked, overtime);
  return {
    ordinary: hoursIn(zone, ordinary),
    overtime: hoursIn(zone, overtime),
    missingMin: lengthOf(without(planned, [...worked, { start: now, end: Infinity }])),
  };
}
