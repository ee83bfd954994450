import { defaultCycleStart } from '../schedules/versions.ts';
import { dateOfDay, DAY_MINUTES, minutesOfTime, weekdayOf } from '../time/calendar.ts';
import { SINCE_ALWAYS, versionOn } from '../time/dated.ts';
import { MAX_DAYS_IN_A_ROW } from '../timesheet/alerts.ts';
import {
  breakOfShift,
  MAX_WORK_WITHOUT_BREAK_MIN,
  minutesBetween,
  type ScheduleCycle,
  shiftInCycle,
} from '../timesheet/cycle.ts';
import { NORMAL_DAY_MIN } from '../timesheet/differences.ts';
import { LEGAL_PAY_RULES } from '../timesheet/pay-rules.ts';
import type { DatePlan } from '../timesheet/plan.ts';

const HOUR = 60;

/** Constitutional Amendment 141 shortens the week in two steps. */
const WEEKLY_LIMITS = [
  { effectiveOn: SINCE_ALWAYS, workMin: 44 * HOUR, restDays: 1 },
  { effectiveOn: '2026-12-16', workMin: 42 * HOUR, restDays: 2 },
  { effectiveOn: '2027-12-16', workMin: 40 * HOUR, restDays: 2 },
];
const INTERN_WEEK_MIN = 30 * HOUR;
const MAX_SUNDAYS_IN_A_ROW = { sundays_in_commerce: 2, no_sunday_off: 6 } as const;

export const PLAN_WARNINGS = [
  'week_too_long',
  'too_few_rest_days',
  'day_too_long',
  'day_needs_agreement',
  'break_too_short',
  'rest_too_short',
  'seventh_day',
  'no_sunday_off',
  'sundays_in_commerce',
] as const;

export interface PlanWarning {
  code: (typeof PLAN_WARNINGS)[number];
  /** For a whole week, its Monday. */
  date: string;
  /** Minutes or days, as fits the code. */
  planned: number;
  limit: number;
}

/** Whether these break the law depends on an agreement or on the trade, which the product does not know. */
export const isAdvice = ({ code }: PlanWarning): boolean =>
  code === 'day_needs_agreement' || code === 'sundays_in_commerce';

export const coversWeek = ({ code }: PlanWarning): boolean =>
  code === 'week_too_long' || code === 'too_few_rest_days';

export type PlannedDay = Pick<DatePlan, 'date' | 'shift' | 'regime' | 'kind' | 'payRules'>;

const workOf = ({ shift }: PlannedDay): number => (shift ? shift.end - shift.start - shift.breakMin : 0);

function maxWorkOf({ kind, regime }: PlannedDay): number {
  if (kind === 'apprentice' || kind === 'intern') return 6 * HOUR;
  return regime === '12x36' ? 12 * HOUR : 10 * HOUR;
}

function* dayWarnings(plan: PlannedDay, lastWorked: PlannedDay | undefined): Generator<PlanWarning> {
  const { date, shift, regime, payRules } = plan;
  if (!shift) return;
  const work = workOf(plan);
  if (work > maxWorkOf(plan)) yield { code: 'day_too_long', date, planned: work, limit: maxWorkOf(plan) };
  else if (work > NORMAL_DAY_MIN && regime !== '12x36')
    yield { code: 'day_needs_agreement', date, planned: work, limit: NORMAL_DAY_MIN };

  const shortDayBreak = work > 4 * HOUR ? 15 : 0;
  const minBreak = work > MAX_WORK_WITHOUT_BREAK_MIN ? payRules.minBreakMin : shortDayBreak;
  if (shift.breakMin < minBreak)
    yield { code: 'break_too_short', date, planned: shift.breakMin, limit: minBreak };

  if (!lastWorked?.shift || regime === 'flexible') return;
  const rest = Math.max(0, shift.start - lastWorked.shift.end);
  const minRest = lastWorked.regime === '12x36' ? 36 * HOUR : 11 * HOUR;
  if (rest < minRest) yield { code: 'rest_too_short', date, planned: rest, limit: minRest };
}

/** A week in which the law changes is judged by the limits of its Monday. */
function* weekWarnings(week: PlannedDay[]): Generator<PlanWarning> {
  const [monday] = week;
  if (!monday) return;
  const { date } = monday;
  const { workMin, restDays } = versionOn(WEEKLY_LIMITS, date);
  const limit = monday.kind === 'intern' ? INTERN_WEEK_MIN : workMin;
  const work = week.reduce((sum, plan) => sum + workOf(plan), 0);
  // 12x36 alternates weeks of three and four shifts, under an article of its own.
  if (work > limit && monday.regime !== '12x36') yield { code: 'week_too_long', date, planned: work, limit };
  const daysOff = week.filter(({ shift }) => !shift).length;
  if (daysOff < restDays) yield { code: 'too_few_rest_days', date, planned: daysOff, limit: restDays };
}

/**
 * Where one person's plans, for the consecutive days from `firstDay` on, break the limits in force on their dates.
 * Only whole weeks, Monday to Sunday, are judged as weeks.
 */
export function planWarnings(plans: PlannedDay[], firstDay: number): PlanWarning[] {
  const warnings: PlanWarning[] = [];
  let lastWorked: PlannedDay | undefined;
  let daysInARow = 0;
  let sundaysInARow = 0;
  for (const [index, plan] of plans.entries()) {
    const { date, shift } = plan;
    warnings.push(...dayWarnings(plan, lastWorked));
    if (shift) lastWorked = plan;
    daysInARow = shift ? daysInARow + 1 : 0;
    if (daysInARow === MAX_DAYS_IN_A_ROW + 1)
      warnings.push({ code: 'seventh_day', date, planned: daysInARow, limit: MAX_DAYS_IN_A_ROW });

    if (weekdayOf(firstDay + index) !== 0) continue;
    if (index >= 6) warnings.push(...weekWarnings(plans.slice(index - 6, index + 1)));
    sundaysInARow = shift ? sundaysInARow + 1 : 0;
    for (const code of ['sundays_in_commerce', 'no_sunday_off'] as const) {
      const limit = MAX_SUNDAYS_IN_A_ROW[code];
      if (sundaysInARow === limit + 1) warnings.push({ code, date, planned: sundaysInARow, limit });
    }
  }
  return warnings;
}

/** The first warning of each kind for a regular employee who follows a schedule from `firstDay` on. */
export function scheduleWarnings(schedule: ScheduleCycle, firstDay: number): PlanWarning[] {
  // Within N weeks, a cycle of N days has started on every weekday that it ever will.
  const weeks = Math.max(8, schedule.cycle.length + 1);
  const cycleStartsOn = defaultCycleStart(schedule, dateOfDay(firstDay));
  const plans = Array.from({ length: weeks * 7 }, (_, index): PlannedDay => {
    const day = firstDay + index;
    const hours = shiftInCycle(schedule, cycleStartsOn, day);
    const start = day * DAY_MINUTES + minutesOfTime(hours?.start ?? '');
    const shift = hours && {
      start,
      end: start + minutesBetween(hours.start, hours.end),
      breakMin: breakOfShift(hours, schedule.breakMin),
      breakStart: null,
    };
    return {
      date: dateOfDay(day),
      shift,
      regime: schedule.regime,
      kind: 'regular',
      payRules: LEGAL_PAY_RULES,
    };
  });
  const warnings = planWarnings(plans, firstDay);
  return PLAN_WARNINGS.flatMap((code) => warnings.find((warning) => warning.code === code) ?? []);
}
