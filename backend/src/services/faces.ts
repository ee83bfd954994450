import {
  afterAttempt,
  ApiError,
  type AttemptReport,
  canClockIn,
  type Enrollment,
  type FaceGate,
  type FaceTemplate,
  type FaceVector,
  isBlocked,
} from '@batente/domain';
import { type Actor, type Context, inTransaction } from '../context.ts';
import { faceBlockLetter } from '../mail/letters/clock-in.ts';
import { queueLetters } from '../mail/outbox.ts';
import {
  deleteTemplate,
  endBlocks,
  findTemplate,
  insertAttempts,
  insertBlock,
  putTemplate,
  updateMisses,
} from '../repositories/faces.ts';
import { findActiveHr, lockPerson, type PersonRow, updatePerson } from '../repositories/people.ts';
import { orNotFound, visiblePerson } from './access.ts';
import { audited } from './audit.ts';
import { findLookalike } from './face-alerts.ts';

type CheckedPerson = Pick<Actor, 'id' | 'companyId' | 'displayName'>;

export function faceGateOf(person: Pick<PersonRow, 'faceMismatches' | 'faceBlockedUntil'>): FaceGate {
  return { mismatches: person.faceMismatches, blockedUntil: person.faceBlockedUntil?.toISOString() ?? null };
}

export async function enrollFace(
  context: Context,
  actor: Actor,
  personId: string,
  enrollment: Enrollment,
): Promise<{ enrolledAt: string }> {
  await visiblePerson(context, actor, personId);
  const { vector, engine, sharedClockConsent } = enrollment;
  const now = context.clock.now();
  await audited(context, actor, async (context, record) => {
    const { db, vault } = context;
    const person = await lockPerson(db, personId);
    if (actor.scope.reach === 'self' && !person.selfEnrollmentAllowed)
      throw new ApiError('enrollment_not_allowed');
    if (!person.active || !canClockIn(person)) throw new ApiError('cannot_clock_in');
    const lookalike = await findLookalike(context, actor.companyId, personId, enrollment);
    const encryptedVector = vault.encrypt(vector);
    await putTemplate(db, {
      personId,
      encryptedVector,
      engine: engine ?? null,
      consentedAt: now,
      sharedClockConsentAt: sharedClockConsent ? now : null,
      enrolledBy: actor.id,
      misses: 0,
      lookalikeId: lookalike?.personId ?? null,
      lookalikeScore: lookalike?.score ?? null,
    });
    // The mismatches were against the template that this one replaces.
    await endBlocks(db, personId, now);
    record({ action: 'face.created', personId });
  });
  return { enrolledAt: now.toISOString() };
}

export async function readFaceTemplate(
  context: Context,
  actor: Actor,
  personId: string,
): Promise<FaceTemplate> {
  await visiblePerson(context, actor, personId);
  if (personId !== actor.id) throw new ApiError('forbidden');
  const { encryptedVector, engine, consentedAt } = orNotFound(await findTemplate(context.db, personId));
  return {
    vector: context.vault.decrypt(encryptedVector) as FaceVector,
    engine,
    enrolledAt: consentedAt.toISOString(),
  };
}

export async function eraseFace(context: Context, actor: Actor, personId: string): Promise<void> {
  await visiblePerson(context, actor, personId);
  await audited(context, actor, async ({ db }, record) => {
    await deleteTemplate(db, personId, context.clock.now());
    record({ action: 'face.erased', personId });
  });
}

export async function unblockFace(context: Context, actor: Actor, personId: string): Promise<void> {
  await visiblePerson(context, actor, personId);
  await audited(context, actor, async ({ db, clock }, record) => {
    await endBlocks(db, personId, clock.now());
    record({ action: 'face.unblocked', personId });
  });
}

async function tellHrOfBlock(context: Context, actor: CheckedPerson): Promise<void> {
  const managers = await findActiveHr(context.db, actor.companyId);
  const letters = managers.flatMap(({ email, language, notifyEmail }) =>
    email && notifyEmail ? [faceBlockLetter(email, language, actor, context.settings.PUBLIC_URL)] : [],
  );
  await queueLetters(context, letters);
}

export function countFaceAttempts(
  context: Context,
  actor: CheckedPerson,
  { sentAt, attempts, misses }: AttemptReport,
): Promise<FaceGate> {
  const now = context.clock.now().getTime();
  // An attempt dated after its report was made before the clock was put back, and must not block for longer.
  const momentOf = (at: string): Date => new Date(now - Math.max(Date.parse(sentAt) - Date.parse(at), 0));
  return inTransaction(context, async (context) => {
    const person = await lockPerson(context.db, actor.id);
    const before = faceGateOf(person);
    const uncounted = await insertAttempts(
      context.db,
      actor.id,
      attempts.map((attempt) => attempt.id),
    );

    let gate = before;
    for (const { id, at, matched } of attempts) {
      const startedAt = momentOf(at);
      const wasAgainstOldTemplate = person.faceEnrolledAt !== null && startedAt < person.faceEnrolledAt;
      if (!uncounted.delete(id) || wasAgainstOldTemplate) continue;
      const next = afterAttempt(gate, { at: startedAt.toISOString(), matched });
      if (next.blockedUntil && next !== gate) {
        await insertBlock(context.db, { personId: actor.id, startedAt, endsAt: new Date(next.blockedUntil) });
      }
      gate = next;
    }

    const faceBlockedUntil = gate.blockedUntil ? new Date(gate.blockedUntil) : null;
    await updatePerson(context.db, actor.id, { faceMismatches: gate.mismatches, faceBlockedUntil });
    if (misses !== undefined) await updateMisses(context.db, actor.id, misses);
    if (isBlocked(gate, now) && !isBlocked(before, now)) await tellHrOfBlock(context, actor);
    return gate;
  });
}
