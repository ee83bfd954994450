import { dayOfDate, type Instant } from '../time/calendar.ts';
import { markOwnDates, type OwnClock } from './next-event.ts';

/** `needed` is asked with the number of entries and exits that the work date has so far. */
const KINDS = [
  { kind: 'startsSoon', edge: 'start', offsetMin: -10, needed: (marks: number): boolean => marks === 0 },
  { kind: 'entryMissing', edge: 'start', offsetMin: 5, needed: (marks: number): boolean => marks === 0 },
  // The entry may be made on a shared clock while the app is closed, so this one does not wait for it.
  {
    kind: 'ends',
    edge: 'end',
    offsetMin: 0,
    needed: (marks: number): boolean => marks === 0 || marks % 2 === 1,
  },
  { kind: 'exitMissing', edge: 'end', offsetMin: 15, needed: (marks: number): boolean => marks % 2 === 1 },
] as const;

/** An iPhone keeps at most 64 for one app. */
const MAX_REMINDERS = 60;

export interface Reminder {
  kind: (typeof KINDS)[number]['kind'];
  at: Instant;
  /** The shift's start or end, and the zone to show it in. */
  planned: Instant;
  zone: string;
}

/** The reminders that are still to come, earliest first. Flexible hours have none. */
export function plannedReminders(clock: OwnClock, now: Instant): Reminder[] {
  const marksByDay = new Map(markOwnDates(clock).map(({ day, counted }) => [day, counted.length]));
  return clock.days
    .flatMap(({ date, zone, shift, flexible }) => {
      if (!shift || flexible) return [];
      const marks = marksByDay.get(dayOfDate(date)) ?? 0;
      return KINDS.filter(({ needed }) => needed(marks)).map(({ kind, edge, offsetMin }) => ({
        kind,
        at: shift[edge] + offsetMin,
        planned: shift[edge],
        zone,
      }));
    })
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_REMINDERS);
}
