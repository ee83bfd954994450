import type { CycleShift, ScheduleVersion } from '@batente/domain';

export type ScheduleHours = Pick<ScheduleVersion, 'regime' | 'days' | 'cycle' | 'worksHolidays'>;

export const OFFICE_HOURS: CycleShift = { start: '08:00', end: '17:00' };
export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
const OFFICE_WEEK = MONDAY_TO_FRIDAY.map((weekday) => ({ weekday, ...OFFICE_HOURS }));

export const PRESETS = {
  weekly: { regime: 'fixed', days: OFFICE_WEEK, cycle: null, worksHolidays: false },
  '12x36': {
    regime: '12x36',
    days: [],
    cycle: [{ start: '07:00', end: '19:00' }, null],
    worksHolidays: true,
  },
  rotating: {
    regime: 'fixed',
    days: [],
    cycle: [OFFICE_HOURS, OFFICE_HOURS, OFFICE_HOURS, OFFICE_HOURS, null, null],
    worksHolidays: false,
  },
  flexible: { regime: 'flexible', days: OFFICE_WEEK, cycle: null, worksHolidays: false },
} satisfies Record<string, ScheduleHours>;
export type Preset = keyof typeof PRESETS;

export function presetOf({ regime, cycle }: ScheduleHours): Preset {
  if (regime !== 'fixed') return regime;
  return cycle ? 'rotating' : 'weekly';
}

/** Fixed weekly hours with every other choice at its default, which is all that the short form asks about. */
export function isPlainWeek(version: ScheduleVersion): boolean {
  const { days, breakPreassigned, worksHolidays, timezone } = version;
  const hasOwnBreaks = days.some(({ breakMin }) => breakMin != null);
  return presetOf(version) === 'weekly' && breakPreassigned && !hasOwnBreaks && !worksHolidays && !timezone;
}
