import { z } from 'zod';
import { id, idParams } from '../api/fields.ts';
import { defineRoutes } from '../api/route.ts';

export const FACE_ALERT_DAYS = 30;
/** Honest people get a flag now and then, so fewer than this make no habit. */
export const MIN_DOUBTFUL_CHECKS = 3;
export const MAX_FACE_ALERTS = 100;

const named = z.object({ id, name: z.string() });

const faceAlerts = z.object({
  /** The closest pairs first. `person` enrolled after `colleague`. */
  lookalikes: z.array(
    z.object({ person: named, colleague: named, score: z.number(), enrolledAt: z.string() }),
  ),
  /** Those with the most doubtful checks first. `punches` counts all their face and badge punches. */
  doubtful: z.array(named.extend({ doubtfulPunches: z.number(), punches: z.number() })),
  /** Those with the most people first. Shared clocks are left out. */
  sharedDevices: z.array(
    z.object({ deviceId: z.string(), people: z.array(named.extend({ punches: z.number() })) }),
  ),
});
export type FaceAlerts = z.output<typeof faceAlerts>;

export const faceAlertRoutes = defineRoutes({
  getFaceAlerts: {
    method: 'GET',
    path: '/face-alerts',
    access: 'punches.review',
    summary:
      'Templates that look alike, and the last 30 days’ repeated doubtful checks and devices of several people',
    response: faceAlerts,
  },
  dismissLookalike: {
    method: 'DELETE',
    path: '/people/:id/face/lookalike',
    access: 'punches.review',
    summary: 'Note that a template which looks like a colleague’s is of another person',
    params: idParams,
  },
});
