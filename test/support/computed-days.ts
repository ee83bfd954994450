import { dayOfDate, minuteOf, minutesOfTime } from '../../packages/domain/src/time/calendar.ts';
import {
  computeTimesheet,
  LEGAL_PAY_RULES,
  type PlanTerms,
  type ScheduleCycle,
  sharedCalendars,
} from '../../packages/domain/src/timesheet/index.ts';

// Times are São Paulo's in December 2026, whose 7th is a Monday.
export const ZONE = 'America/Sao_Paulo';
export const date = (day: number) => `2026-12-${String(day).padStart(2, '0')}`;

/** Hours from 24 on are of the next day. */
export const at = (day: number, time: string) => minuteOf(`${date(day)}T00:00-03:00`) + minutesOfTime(time);

export const punchesOn = (day: number, times: string) =>
  (times.match(/\S+/g) ?? []).map((time) => ({ id: `${day} ${time}`, minute: at(day, time) }));

/** "08:00–17:00/60" from Monday to Friday. */
export function week(hours = '08:00–17:00/60', changes: Partial<ScheduleCycle> = {}): ScheduleCycle {
  const [start, end, breakMin = 0] = hours.split(/[–/]/);
  const shift = { start, end };
  return {
    regime: 'fixed',
    cycle: [null, shift, shift, shift, shift, shift, null],
    weekly: true,
    breakMin: Number(breakMin),
    breakPreassigned: true,
    worksHolidays: false,
    toleranceMin: 10,
    timezone: null,
    ...changes,
  };
}

export const terms = (changes: Partial<PlanTerms> = {}): PlanTerms => ({
  effectiveOn: '0001-01-01',
  employed: true,
  kind: 'regular',
  zone: ZONE,
  siteIds: [],
  schedule: week(),
  cycleStartsOn: null,
  payRules: LEGAL_PAY_RULES,
  ...changes,
});

export function factsOf({ schedule = week(), rules, kind = 'regular', history, overrides, ...facts }) {
  const ownTerms = history ?? [terms({ schedule, kind, payRules: { ...LEGAL_PAY_RULES, ...rules } })];
  const calendar = sharedCalendars([])(ownTerms, overrides);
  return { calendar, punches: [], corrections: [], leaves: [], importedTotals: [], ...facts };
}

export const daysOf = (given, first = 7, last = first) =>
  computeTimesheet(
    factsOf(given),
    dayOfDate(date(first)),
    dayOfDate(date(last)),
    given.now ?? at(31, '12:00'),
  );

export const dayOn = (day: number, times: string, given = {}) =>
  daysOf({ punches: punchesOn(day, times), ...given }, day)[0];

const CAUSE = { reason: 'other', text: '' } as const;
const timeOff = (first: number, last: number, hours?: string) => {
  const [fromTime = null, toTime = null] = hours?.split('–') ?? [];
  return { from: date(first), to: date(last), fromTime, toTime };
};
const punchAt = (day: number, time: string) => ({
  punchId: `${day} ${time}`,
  minute: at(day, time),
  ...CAUSE,
});

export const excuse = (first: number, last = first, hours?: string) => ({
  type: 'excuse',
  ...timeOff(first, last, hours),
  ...CAUSE,
});
export const leave = (kind: string, first: number, last = first, hours?: string) => ({
  kind,
  ...timeOff(first, last, hours),
});
export const added = (day: number, time: string) => ({
  type: 'add',
  minute: at(day, time),
  date: date(day),
  ...CAUSE,
});
export const disregarded = (day: number, time: string) => ({ type: 'disregard', ...punchAt(day, time) });
export const moved = (day: number, time: string, to: number) => ({
  type: 'move',
  ...punchAt(day, time),
  date: date(to),
});
