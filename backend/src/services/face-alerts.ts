import {
  DAY_MS,
  type Enrollment,
  FACE_ALERT_DAYS,
  type FaceAlerts,
  type FaceVector,
  LOOKALIKE_SCORE,
  matchScore,
} from '@batente/domain';
import type { Actor, Context } from '../context.ts';
import {
  clearLookalike,
  findDoubtfulPeople,
  findLookalikes,
  findSharedDevices,
  templatesOfColleagues,
} from '../repositories/face-alerts.ts';
import { visiblePerson } from './access.ts';
import { audited } from './audit.ts';

/** The colleague whose template is closest to a new one, if it is close enough to be of the same face. */
export async function findLookalike(
  { db, vault }: Context,
  companyId: string,
  personId: string,
  { vector, engine }: Enrollment,
): Promise<{ personId: string; score: number } | undefined> {
  let closest: { personId: string; score: number } | undefined;
  for await (const colleague of templatesOfColleagues(db, companyId, personId)) {
    if (engine && colleague.engine && engine !== colleague.engine) continue;
    const score = matchScore(vector, vault.decrypt(colleague.encryptedVector) as FaceVector);
    if (score >= (closest?.score ?? LOOKALIKE_SCORE)) closest = { personId: colleague.personId, score };
  }
  return closest;
}

export async function readFaceAlerts({ db, clock }: Context, { companyId }: Actor): Promise<FaceAlerts> {
  const since = new Date(clock.now().getTime() - FACE_ALERT_DAYS * DAY_MS);
  const [lookalikes, doubtful, sharedDevices] = await Promise.all([
    findLookalikes(db, companyId),
    findDoubtfulPeople(db, companyId, since),
    findSharedDevices(db, companyId, since),
  ]);
  return { lookalikes, doubtful, sharedDevices };
}

export async function dismissLookalike(context: Context, actor: Actor, personId: string): Promise<void> {
  await visiblePerson(context, actor, personId);
  await audited(context, actor, async ({ db }, record) => {
    await clearLookalike(db, personId);
    record({ action: 'face.checked', personId });
  });
}
