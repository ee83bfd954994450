import { ON_SITE } from '../../dev/standins/world.ts';

/** A face punch made on site. */
export function facePunch(at: string | Date, changes = {}) {
  return {
    id: crypto.randomUUID(),
    at: new Date(at).toISOString(),
    method: 'face' as const,
    ...ON_SITE,
    livenessPassed: true,
    matchScore: 0.9,
    offline: false,
    deviceId: 'test-phone',
    ...changes,
  };
}
