import { ApiError } from '../catalogue.ts';
import { addDays } from '../time/calendar.ts';
import { SINCE_ALWAYS, withChange, withoutChange } from '../time/dated.ts';
import { type EmploymentPeriod, type EmploymentTerms, latestTerms, type TermName, termsOn } from './terms.ts';

const CONTRACT: TermName[] = ['hiredOn', 'lastDay', 'timekeepingStartsOn'];
const SCHEDULE: TermName[] = ['scheduleId', 'cycleStartsOn'];

/** Each term holds from the date until its own next change. */
export function withTerms(
  history: EmploymentPeriod[],
  date: string,
  terms: Partial<EmploymentTerms>,
): EmploymentPeriod[] {
  return withChange<EmploymentTerms>(history, date, terms, [CONTRACT, SCHEDULE]);
}

/** The periods in which the person's contracts begin, oldest first. */
export function contractsOf<Period extends { changed: string[] }>(history: Period[]): Period[] {
  return history.filter(({ changed }, index) => index === 0 || changed.includes('hiredOn'));
}

/** When the latest contract's terms begin. For a first contract that is `SINCE_ALWAYS`. */
export const latestContractDate = (history: EmploymentPeriod[]): string =>
  contractsOf(history).at(-1)?.effectiveOn ?? SINCE_ALWAYS;

/** Ends the latest contract on any date, past or ahead. Null takes the end back. */
export function withLastDay(history: EmploymentPeriod[], lastDay: string | null): EmploymentPeriod[] {
  const { hiredOn } = latestTerms(history);
  if (lastDay && hiredOn && lastDay < hiredOn) throw new ApiError('last_day_before_hiring');
  return withTerms(history, latestContractDate(history), { lastDay });
}

/** For the latest contract. Null counts every day since its first. */
export function withTimekeepingStart(
  history: EmploymentPeriod[],
  timekeepingStartsOn: string | null,
): EmploymentPeriod[] {
  return withTerms(history, latestContractDate(history), { timekeepingStartsOn });
}

/** When the latest contract ended. For someone who was only deactivated by `date`, it is the day before that. */
function contractEndBefore(history: EmploymentPeriod[], date: string): string | null {
  const { hiredOn, lastDay } = latestTerms(history);
  if (lastDay) return lastDay < date ? lastDay : null;
  const deactivation = history.findLast(
    ({ effectiveOn, deactivated, changed }) =>
      deactivated && changed.includes('deactivated') && effectiveOn <= date,
  );
  return deactivation && hiredOn && hiredOn < deactivation.effectiveOn
    ? addDays(deactivation.effectiveOn, -1)
    : null;
}

/** Forgets the deactivations and reactivations that come after one date, up to another. */
function withoutDeactivations(history: EmploymentPeriod[], after: string, upTo = '9999'): EmploymentPeriod[] {
  return history
    .filter(({ effectiveOn }) => after < effectiveOn && effectiveOn <= upTo)
    .reduce(
      (periods, { effectiveOn }) => withoutChange<EmploymentTerms>(periods, effectiveOn, ['deactivated']),
      history,
    );
}

/** The gap between the two contracts takes the place of any deactivation in it. */
function withNextContract(history: EmploymentPeriod[], hiredOn: string): EmploymentPeriod[] {
  const lastDay = contractEndBefore(history, hiredOn);
  if (!lastDay) throw new ApiError('contracts_overlap');
  const ended = withoutDeactivations(withLastDay(history, lastDay), lastDay, hiredOn);
  return withTerms(ended, hiredOn, { hiredOn, lastDay: null, timekeepingStartsOn: null, deactivated: false });
}

/** Begins another contract, with the terms that the last one ended on, and lets the person back in. */
export function withRehiring(history: EmploymentPeriod[], hiredOn: string): EmploymentPeriod[] {
  return withoutDeactivations(withNextContract(history, hiredOn), hiredOn);
}

/**
 * Corrects the first day of the latest contract. A date after that contract ended begins another, in which a later
 * deactivation still holds.
 */
export function withHiringDate(history: EmploymentPeriod[], hiredOn: string): EmploymentPeriod[] {
  const { hiredOn: current, lastDay, timekeepingStartsOn } = latestTerms(history);
  if (hiredOn === current) return history;
  if (contractEndBefore(history, hiredOn)) return withNextContract(history, hiredOn);
  const beganOn = latestContractDate(history);
  if (beganOn === SINCE_ALWAYS) return withTerms(history, SINCE_ALWAYS, { hiredOn });
  const beforeRehiring = withoutChange<EmploymentTerms>(history, beganOn, CONTRACT);
  if (!contractEndBefore(beforeRehiring, hiredOn)) throw new ApiError('contracts_overlap');
  // A contract that begins earlier takes along the terms that it began with.
  const { effectiveOn, changed, ...terms } = termsOn(history, hiredOn < beganOn ? beganOn : hiredOn);
  const cleared = history
    .filter((period) => hiredOn < period.effectiveOn && period.effectiveOn <= beganOn)
    .reduce(withoutTermsChange, beforeRehiring);
  return withTerms(cleared, hiredOn, { ...terms, hiredOn, lastDay, timekeepingStartsOn, deactivated: false });
}

/** Lets someone back in from today. If their contract has ended, that is a new one. */
export function withReactivation(history: EmploymentPeriod[], today: string): EmploymentPeriod[] {
  const { lastDay } = latestTerms(history);
  return lastDay && lastDay < today ? withRehiring(history, today) : withDeactivated(history, today, false);
}

/** Deactivates or reactivates from today on. A rehiring that is planned for later does not undo it. */
export function withDeactivated(
  history: EmploymentPeriod[],
  today: string,
  deactivated: boolean,
): EmploymentPeriod[] {
  return withoutDeactivations(withTerms(history, today, { deactivated }), today);
}

/** Undoes what a period set, a rehiring included. A deactivation is undone by reactivating. */
export function withoutTermsChange(
  history: EmploymentPeriod[],
  { effectiveOn, changed }: EmploymentPeriod,
): EmploymentPeriod[] {
  const names = changed.filter((name) => name !== 'deactivated');
  return withoutChange<EmploymentTerms>(history, effectiveOn, names);
}

/** Changes the terms in force from a date on, and those of every later period. */
export function withTermsFrom(
  history: EmploymentPeriod[],
  date: string,
  change: (terms: EmploymentTerms) => Partial<EmploymentTerms>,
): EmploymentPeriod[] {
  return history
    .filter((_period, index) => (history[index + 1]?.effectiveOn ?? '9999') > date)
    .reduce(
      (periods, period) =>
        withTerms(periods, period.effectiveOn > date ? period.effectiveOn : date, change(period)),
      history,
    );
}
