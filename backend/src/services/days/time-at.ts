import { MINUTE_MS, wallClock } from '@batente/domain';

/** "08:25" */
export const timeAt = (zone: string, minute: number): string => wallClock(zone, minute * MINUTE_MS).time;
