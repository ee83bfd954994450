import { dequal } from 'dequal/lite';
import { dayOfDate } from '../time/calendar.ts';
import { versionOn } from '../time/dated.ts';
import type { WorkCalendar } from '../timesheet/calendars.ts';
import { LEGAL_PAY_RULES, type PayRules } from '../timesheet/pay-rules.ts';
import type { DatePlan, PlannedShift, PlanTerms } from '../timesheet/plan.ts';

const PAY_FIGURES = Object.keys(LEGAL_PAY_RULES) as (keyof PayRules)[];

/** A person's terms, and the calendar that they give. */
export interface PlannedWork {
  terms: PlanTerms[];
  calendar: WorkCalendar;
}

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

const shiftDue = ({ employed, shift }: DatePlan): PlannedShift | null => (employed ? shift : null);

/** The days before today whose planned work a change alters. */
export function alteredDays(before: PlannedWork, after: PlannedWork, today: string): number[] {
  const dates = [...new Set([...before.terms, ...after.terms].map(({ effectiveOn }) => effectiveOn))]
    .filter((date) => date < today)
    .sort();
  const days: number[] = [];
  for (const [index, from] of dates.entries()) {
    const [was, is] = [versionOn(before.terms, from), versionOn(after.terms, from)];
    if ((!was.employed && !is.employed) || dequal(was, is)) continue;
    const sameSettings = dequal(settingsOf(was), settingsOf(is));
    const end = dayOfDate(dates[index + 1] ?? today);
    for (let day = dayOfDate(from); day < end; day++) {
      const shift = shiftDue(after.calendar(day));
      if ((shift && !sameSettings) || !dequal(shift, shiftDue(before.calendar(day)))) days.push(day);
    }
  }
  return days;
}
