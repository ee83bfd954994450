import { dequal } from 'dequal/lite';
import { dayOfDate } from '../time/calendar.ts';
import { versionOn } from '../time/dated.ts';
import { breakOfShift, shiftInCycle } from '../timesheet/cycle.ts';
import { LEGAL_PAY_RULES, type PayRules } from '../timesheet/pay-rules.ts';
import type { PlanTerms } from '../timesheet/plan.ts';

const PAY_FIGURES = Object.keys(LEGAL_PAY_RULES) as (keyof PayRules)[];

/** What decides a working day's figures, apart from its shift. */
function settingsOf({ kind, zone, schedule, payRules }: PlanTerms): unknown[] {
  return [
    kind,
    zone,
    schedule?.regime,
    schedule?.breakPreassigned,
    schedule?.toleranceMin,
    ...PAY_FIGURES.map((figure) => payRules[figure]),
  ];
}

function hoursOf({ employed, schedule, cycleStartsOn }: PlanTerms): unknown[] {
  return [employed, cycleStartsOn, schedule?.weekly, schedule?.cycle, schedule?.breakMin];
}

function sameShiftOn(day: number, a: PlanTerms, b: PlanTerms, sameSettings: boolean): boolean {
  const first = a.employed && a.schedule && shiftInCycle(a.schedule, a.cycleStartsOn, day);
  const second = b.employed && b.schedule && shiftInCycle(b.schedule, b.cycleStartsOn, day);
  if (!first || !second) return !first && !second;
  return (
    sameSettings &&
    first.start === second.start &&
    first.end === second.end &&
    first.breakStart === second.breakStart &&
    breakOfShift(first, a.schedule?.breakMin ?? 0) === breakOfShift(second, b.schedule?.breakMin ?? 0)
  );
}

/** The days before today whose planned work differs between two versions of a person's terms. */
export function alteredDays(before: PlanTerms[], after: PlanTerms[], today: string): number[] {
  const dates = [...new Set([...before, ...after].map(({ effectiveOn }) => effectiveOn))]
    .filter((date) => date < today)
    .sort();
  const days: number[] = [];
  for (const [index, from] of dates.entries()) {
    const [a, b] = [versionOn(before, from), versionOn(after, from)];
    if (!a.employed && !b.employed) continue;
    const sameSettings = dequal(settingsOf(a), settingsOf(b));
    if (sameSettings && dequal(hoursOf(a), hoursOf(b))) continue;
    const end = dayOfDate(dates[index + 1] ?? today);
    for (let day = dayOfDate(from); day < end; day++)
      if (!sameShiftOn(day, a, b, sameSettings)) days.push(day);
  }
  return days;
}
