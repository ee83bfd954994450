import { hash } from 'node:crypto';
import {
  ApiError,
  type AttemptReport,
  type CheckIn,
  type CheckInAnswer,
  cpfKey,
  type FaceGate,
  type FaceVector,
  LAST_SHIFT_MS,
  packedVector,
  type RosterEntry,
  wallClock,
} from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import { yieldToRequests } from '../../event-loop.ts';
import {
  findFaceCounts,
  findRoster,
  findRosterVersion,
  type PeopleChoice,
  updateMode,
} from '../../repositories/shared-clocks.ts';
import { orNotFound, todayAt } from '../access.ts';
import { audited } from '../audit.ts';
import { countFaceAttempts, faceGateOf } from '../faces.ts';
import { placeOfCompanion } from '../qr-companions.ts';

export function setCompanionMode(
  context: Context,
  actor: Actor,
  id: string,
  sharedClock: boolean,
): Promise<void> {
  return audited(context, actor, async ({ db }, record) => {
    const { name } = orNotFound(await updateMode(db, actor.companyId, id, sharedClock));
    record({ action: sharedClock ? 'shared_clock.started' : 'shared_clock.ended', subject: name });
  });
}

function peopleAt(
  context: Context,
  place: { companyId: string; siteId: string; timezone: string },
): PeopleChoice {
  const from = wallClock(place.timezone, context.clock.now().getTime() - LAST_SHIFT_MS).date;
  return { companyId: place.companyId, site: { id: place.siteId, from, to: todayAt(context, place) } };
}

async function rosterFor(
  { db, vault }: Context,
  companionId: string,
  choice: PeopleChoice,
): Promise<RosterEntry[]> {
  const entries: RosterEntry[] = [];
  for (const { id, name, employeeNumber, cpf, badgeDigest, encryptedVector, engine } of await findRoster(
    db,
    choice,
  )) {
    entries.push({
      id,
      firstName: name.split(' ')[0] ?? name,
      employeeNumber,
      cpfDigest: cpf && hash('sha256', cpfKey(companionId, cpf)),
      badgeDigest,
      face: encryptedVector
        ? { vector: packedVector.encode(vault.decrypt(encryptedVector) as FaceVector), engine }
        : null,
    });
    await yieldToRequests();
  }
  return entries;
}

export async function checkIn(
  context: Context,
  companionId: string,
  { waitingPunches, rosterVersion }: CheckIn,
): Promise<CheckInAnswer> {
  const now = context.clock.now();
  const place = await placeOfCompanion(context, companionId, waitingPunches);
  const answer = { ...place, serverTime: now.toISOString() };
  if (!place.sharedClock) return { ...answer, gates: [] };

  const choice = peopleAt(context, place);
  // The version is read first, so that a change in between is fetched at the next check-in.
  const version = await findRosterVersion(context.db, choice);
  const roster =
    version === rosterVersion
      ? undefined
      : { companionId, version, people: await rosterFor(context, companionId, choice) };
  const gates = (await findFaceCounts(context.db, choice, now)).map((counts) => ({
    ...counts,
    gate: faceGateOf(counts),
  }));
  return { ...answer, roster, gates };
}

export async function countAttemptsAtClock(
  context: Context,
  companionId: string,
  personId: string,
  report: AttemptReport,
): Promise<FaceGate> {
  const place = await placeOfCompanion(context, companionId);
  if (!place.sharedClock) throw new ApiError('shared_clock_off');
  const [person] = await findRoster(context.db, { ...peopleAt(context, place), personIds: [personId] });
  const { id, name: displayName } = orNotFound(person);
  return countFaceAttempts(context, { id, displayName, companyId: place.companyId }, report);
}
