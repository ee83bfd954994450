import { formatDate, wallClock } from '@batente/domain';

/** "07/12/2026 08:25" */
export function momentText(
  zone: string,
  moment: string,
  precision: 'time' | 'timeWithSeconds' = 'time',
): string {
  const clock = wallClock(zone, moment);
  return `${formatDate(clock.date)} ${clock[precision]}`;
}
