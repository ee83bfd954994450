import type { Minutes } from '../time/calendar.ts';
import type { OvertimeAtRate } from './contract.ts';
import { isHolidayShift, isRestDay } from './differences.ts';
import type { DatePlan } from './plan.ts';

// Article 59 of the labour code.
export const MAX_OVERTIME_MIN = 120;
const MAX_BANKED_DAY_MIN = 600;

/** `night` is in reduced minutes. */
type DayAndNight = Pick<OvertimeAtRate, 'day' | 'night'>;

export const isTrainee = ({ kind }: Pick<DatePlan, 'kind'>): boolean =>
  kind === 'apprentice' || kind === 'intern';

/** Apprentices and interns may not offset hours, whatever their pay rules say. */
export const usesBank = ({
  employed,
  kind,
  payRules,
}: Pick<DatePlan, 'employed' | 'kind' | 'payRules'>): boolean =>
  employed && payRules.bankMonths !== null && kind === 'regular';

function takeFrom(from: DayAndNight, minutes: Minutes, first: keyof DayAndNight): DayAndNight {
  const taken = { day: 0, night: 0 };
  for (const part of [first, first === 'day' ? 'night' : 'day'] as const) {
    taken[part] = Math.min(from[part], minutes - taken.day - taken.night);
    from[part] -= taken[part];
  }
  return taken;
}

/** Adds minutes to a list that has one item a rate, lowest first. */
export function addOvertime(rates: OvertimeAtRate[], { percent, day, night }: OvertimeAtRate): void {
  if (day + night === 0) return;
  const same = rates.find((rate) => rate.percent === percent);
  if (same) {
    same.day += day;
    same.night += night;
  } else {
    rates.push({ percent, day, night });
    rates.sort((a, b) => a.percent - b.percent);
  }
}

export function overtimeMinutes(rates: readonly OvertimeAtRate[]): Minutes {
  return rates.reduce((sum, { day, night }) => sum + day + night, 0);
}

/** Divides a day's overtime between the bank and the rates at which the rest is paid. */
export function priceOvertime(
  plan: DatePlan,
  { day, night, begins }: DayAndNight & { begins: keyof DayAndNight },
  normalMin: Minutes,
): { overtime: OvertimeAtRate[]; bankCredit: Minutes } {
  const { overtimePercent, restDayPercent, overtimeTier } = plan.payRules;
  if (day + night === 0) return { overtime: [], bankCredit: 0 };
  if (isRestDay(plan) || isHolidayShift(plan))
    return { overtime: [{ percent: restDayPercent, day, night }], bankCredit: 0 };

  const pastTier = { day, night };
  const firstTier = takeFrom(pastTier, overtimeTier?.afterMin ?? day + night, begins);
  const bankable = usesBank(plan)
    ? Math.max(0, Math.min(MAX_OVERTIME_MIN, MAX_BANKED_DAY_MIN - normalMin))
    : 0;
  const banked = takeFrom(firstTier, bankable, 'day');
  const overtime: OvertimeAtRate[] = [];
  addOvertime(overtime, { percent: overtimePercent, ...firstTier });
  if (overtimeTier) addOvertime(overtime, { percent: overtimeTier.percent, ...pastTier });
  return { overtime, bankCredit: banked.day + banked.night };
}
