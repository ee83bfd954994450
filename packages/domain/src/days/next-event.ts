import { pairPunches } from './pairing.ts';
import type { WorkCalendar } from './work-calendar.ts';

export interface NextEvent {
  kind: 'entry' | 'breakStart' | 'breakEnd' | 'exit';
  /** When it is planned; null where the schedule gives no hour. */
  minute: number | null;
}

/** The punch that a person is expected to make next, given their recent punches as minutes. */
export function nextEvent(calendar: WorkCalendar, punches: number[], now: number): NextEvent {
  const today = calendar.workDayOf(now);
  const { shift, breakMin } = calendar.planOn(today);
  const { counted, incomplete } = pairPunches(
    punches.filter((minute) => calendar.workDayOf(minute) === today),
    breakMin,
  );
  const last = counted.at(-1);
  const breakFitsAfter = (minute: number): boolean =>
    breakMin > 0 && !!shift && minute + breakMin < shift.end;

  if (incomplete) {
    return counted.length === 1 && breakFitsAfter(now)
      ? { kind: 'breakStart', minute: null }
      : { kind: 'exit', minute: shift?.end ?? null };
  }
  if (shift && now < shift.end) {
    if (last === undefined) return { kind: 'entry', minute: shift.start };
    if (counted.length === 2 && breakFitsAfter(last)) return { kind: 'breakEnd', minute: last + breakMin };
  }
  const comingShifts = Array.from({ length: 14 }, (_, index) => calendar.planOn(today + 1 + index).shift);
  return { kind: 'entry', minute: comingShifts.find(Boolean)?.start ?? null };
}
