import { DAY_MINUTES, type Instant, timeOfMinutes, toWallMinute } from '@batente/domain';

/** "08:25" */
export function timeAt(zone: string, minute: Instant): string {
  const wallMinute = toWallMinute(zone, minute);
  return timeOfMinutes(wallMinute - Math.floor(wallMinute / DAY_MINUTES) * DAY_MINUTES);
}
