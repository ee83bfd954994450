import { defaultCycleStart } from '../schedules/versions.ts';
import { addDays } from '../time/calendar.ts';
import { versionOn } from '../time/dated.ts';
import type { ScheduleCycle } from '../timesheet/cycle.ts';
import { LEGAL_PAY_RULES, type PayRules } from '../timesheet/pay-rules.ts';
import type { PlanTerms } from '../timesheet/plan.ts';
import { type CompanyZones, workZoneOn } from './company-zone.ts';
import { type EmploymentPeriod, isEmployedOn } from './terms.ts';
import { timekeepingStartAfter } from './timekeeping.ts';

/** All that is dated in a company. Versions are in date order, under the id of their schedule or pay rules. */
export interface CompanyHistory extends CompanyZones {
  schedules: Map<string, (ScheduleCycle & { effectiveOn: string })[]>;
  payRules: Map<string, (PayRules & { effectiveOn: string })[]>;
}

/** As much of a period of employment as planning reads. */
export type PlannedPeriod = Omit<EmploymentPeriod, 'changed' | 'establishmentId' | 'teamId'>;

/** Someone who is added today and hired for next week keeps time from then, although the form proposed tomorrow. */
const startOfTimekeeping = ({ hiredOn, timekeepingStartsOn }: PlannedPeriod): string | null =>
  hiredOn && timekeepingStartsOn && timekeepingStartsOn < hiredOn ? hiredOn : timekeepingStartsOn;

/** Merges a person's employment with what their schedules, their pay rules and the company's zone said on each date. */
export function planTermsOf(history: PlannedPeriod[], company: CompanyHistory): PlanTerms[] {
  return history.flatMap((period, index) => {
    const until = history[index + 1]?.effectiveOn ?? '9999-12-31';
    const schedules = period.scheduleId ? company.schedules.get(period.scheduleId) : undefined;
    const payRules = company.payRules.get(period.payRulesId);
    // Those who were on a weekly schedule when it became a cycle have no first day of their own.
    const firstCycle = schedules?.find(({ weekly }) => !weekly);
    const cycleStartsOn =
      period.cycleStartsOn ?? (firstCycle ? defaultCycleStart(firstCycle, firstCycle.effectiveOn) : null);
    const start = startOfTimekeeping(period);
    const laterDates = [
      period.hiredOn,
      start,
      period.lastDay && addDays(period.lastDay, 1),
      ...[...(schedules ?? []), ...(payRules ?? [])].map(({ effectiveOn }) => effectiveOn),
      ...company.formerZones.map((zone) => zone.until),
    ].filter((date): date is string => date !== null && period.effectiveOn < date && date < until);

    return [period.effectiveOn, ...new Set(laterDates.sort())].map((effectiveOn) => {
      const schedule = schedules ? versionOn(schedules, effectiveOn) : null;
      const timekeepingStartsOn = timekeepingStartAfter({ timekeepingStartsOn: start }, effectiveOn);
      return {
        effectiveOn,
        employed: !timekeepingStartsOn && isEmployedOn(period, effectiveOn),
        rehired:
          effectiveOn === period.hiredOn && index > 0 && history[index - 1]?.hiredOn !== period.hiredOn,
        timekeepingStartsOn,
        kind: period.kind,
        zone: workZoneOn(company, schedule, effectiveOn),
        siteIds: period.siteIds,
        schedule,
        cycleStartsOn,
        payRules: payRules ? versionOn(payRules, effectiveOn) : LEGAL_PAY_RULES,
      };
    });
  });
}
