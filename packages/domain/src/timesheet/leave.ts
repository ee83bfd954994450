import { DAY_MINUTES, dayOfDate, minutesOfTime } from '../time/calendar.ts';
import { fromWallMinute } from '../time/zones.ts';
import { minutesBetween } from './cycle.ts';
import type { DatePlan } from './plan.ts';
import { intersectSpans, lengthOfSpans, type Span } from './spans.ts';

/**
 * What leave does to the planned time that it covers.
 * - `paid`: it is excused.
 * - `suspended`: the contract is suspended, so nothing is expected.
 * - `deducted`: it is missing, and a whole day costs the week's rest pay.
 * - `bank`: it is debited from the hour bank.
 */
export type LeaveEffect = 'paid' | 'suspended' | 'deducted' | 'bank';

export const LEAVE_EFFECTS = {
  vacation: 'paid',
  sick: 'paid',
  medical_visit: 'paid',
  work_accident: 'paid',
  maternity: 'paid',
  paternity: 'paid',
  bereavement: 'paid',
  marriage: 'paid',
  blood_donation: 'paid',
  civic_duty: 'paid',
  notice_period: 'paid',
  other_paid: 'paid',
  social_security: 'suspended',
  unpaid: 'suspended',
  suspension: 'deducted',
  bank_day_off: 'bank',
} as const satisfies Record<string, LeaveEffect>;

export type LeaveKind = keyof typeof LEAVE_EFFECTS;
export const LEAVE_KINDS = Object.keys(LEAVE_EFFECTS) as [LeaveKind, ...LeaveKind[]];

/** Whole work dates or, with both times, some hours of each. After a night shift, "05:00" is the next morning. */
export interface TimeOff {
  from: string;
  to: string;
  fromTime: string | null;
  toTime: string | null;
}

export interface LeavePeriod extends TimeOff {
  kind: LeaveKind;
}

export const suspendsContract = (kind: LeaveKind): boolean => LEAVE_EFFECTS[kind] === 'suspended';

/** The stretch that time off covers on one work date. A whole date's reaches past any shift that the date can have. */
export function spanOfTimeOff(
  { fromTime, toTime }: TimeOff,
  { date, zone, shift, startsAt }: DatePlan,
): Span {
  if (fromTime === null || toTime === null)
    return { start: startsAt - DAY_MINUTES, end: startsAt + 3 * DAY_MINUTES };

  const spanOn = (day: number): Span => {
    const start = day * DAY_MINUTES + minutesOfTime(fromTime);
    return {
      start: fromWallMinute(zone, start),
      end: fromWallMinute(zone, start + minutesBetween(fromTime, toTime)),
    };
  };
  const overlap = (span: Span): number => (shift ? lengthOfSpans(intersectSpans([span], [shift])) : 0);
  const [sameDay, nextDay] = [spanOn(dayOfDate(date)), spanOn(dayOfDate(date) + 1)];
  return overlap(nextDay) > overlap(sameDay) ? nextDay : sameDay;
}
