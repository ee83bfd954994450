import type { ScheduleTerm, WorkingHours } from './contract.ts';

/** The date of a schedule's first hours and of a person's first schedule, which cover all earlier days. */
export const SINCE_ALWAYS = '0001-01-01';

export interface ScheduleAssignment {
  effectiveOn: string;
  scheduleId: string | null;
}

export interface ScheduleVersion {
  effectiveOn: string;
  hours: WorkingHours;
}

/** The hours that hold on a date, from a list in date order. */
export function hoursOn(terms: ScheduleTerm[], date: string): WorkingHours | null {
  return terms.findLast((term) => term.effectiveOn <= date)?.hours ?? null;
}

/** Merges which schedule a person followed with what each schedule said. Both lists are in date order. */
export function scheduleTerms(
  assignments: ScheduleAssignment[],
  allVersions: (ScheduleVersion & { scheduleId: string })[],
): ScheduleTerm[] {
  return assignments.flatMap(({ effectiveOn, scheduleId }, index) => {
    const versions = allVersions.filter((version) => version.scheduleId === scheduleId);
    const until = assignments[index + 1]?.effectiveOn ?? '9999-12-31';
    return [
      { effectiveOn, hours: hoursOn(versions, effectiveOn) },
      ...versions.filter((version) => version.effectiveOn > effectiveOn && version.effectiveOn < until),
    ];
  });
}
