import type { LiveFace } from '@batente/camera';
import type { FaceGateKeeper, QueuedPunch } from '@batente/client/offline';
import {
  BADGE_PREFIX,
  clockCorrection,
  type FaceVector,
  findInRoster,
  isBlocked,
  judgeMatch,
  MAX_MISMATCHES,
  packedVector,
  type RosterEntry,
} from '@batente/domain';
import type { Services } from '../services';
import type { Proof, SharedClock } from './shared-clock';

/** A badge that passes the camera again this soon is probably an accident. */
const REPEAT_MS = 60_000;

/** Whom someone at the clock says that they are. */
export interface Visitor {
  person: RosterEntry;
  /** Absent when they typed their number. */
  badge: string | undefined;
  gate: FaceGateKeeper;
}

export type Problem =
  'unknownBadge' | 'unknownNumber' | 'ambiguousNumber' | 'needsBadge' | 'blocked' | 'notSaved';

/** Where one person's use of the clock stands. */
export type Visit =
  | { stage: 'waiting' }
  | { stage: 'showingCode' }
  | { stage: 'face'; visitor: Visitor; template: FaceVector }
  | { stage: 'repeat' | 'unfinished' | 'broken'; visitor: Visitor }
  | { stage: 'mismatch'; visitor: Visitor; attemptsLeft: number }
  | { stage: 'saved'; firstName: string; punch: QueuedPunch }
  | { stage: 'problem'; problem: Problem };

const problem = (problem: Problem): Visit => ({ stage: 'problem', problem });

/** The steps of a visit, each of which answers with the next stage. */
export interface VisitSteps {
  /** `given` is a badge's code, an employee number or a CPF. */
  identify(given: string): Promise<Visit>;
  /** Goes on to the face check, or takes the badge alone from someone who has no usable template. */
  prove(visitor: Visitor): Promise<Visit>;
  byBadge(visitor: Visitor): Promise<Visit>;
  byFace(visitor: Visitor, template: FaceVector, face: LiveFace): Promise<Visit>;
}

export function createVisitSteps(
  clock: SharedClock,
  { faceEngine, newId, sha256 }: Pick<Services, 'faceEngine' | 'newId' | 'sha256'>,
): VisitSteps {
  function isBlockedNow({ gate }: Visitor): boolean {
    const serverNow = Date.now() + clockCorrection(clock.time.store.getState().offsetMs ?? 0);
    return isBlocked(gate.store.getState().gate, serverNow);
  }

  // The queue keeps only its last few synced punches, and a rush makes more than that in a minute.
  const lastPunchOf = new Map<string, QueuedPunch>();

  function hasJustPunched({ id }: RosterEntry): boolean {
    const { entries } = clock.queue.store.getState();
    const last = lastPunchOf.get(id) ?? entries.findLast(({ punch }) => punch.personId === id)?.punch;
    if (!last || Math.abs(Date.now() - Date.parse(last.at)) >= REPEAT_MS) return false;
    return !entries.some(({ punch, state }) => punch.id === last.id && state === 'failed');
  }

  async function save({ person, badge }: Visitor, proof: Proof): Promise<Visit> {
    const punch = await clock.record(person.id, { ...proof, qrCode: badge }).catch(() => null);
    if (!punch) return problem('notSaved');
    lastPunchOf.set(person.id, punch);
    return { stage: 'saved', firstName: person.firstName, punch };
  }

  const byBadge = async (visitor: Visitor): Promise<Visit> =>
    visitor.badge
      ? save(visitor, { method: 'badge' })
      : problem(isBlockedNow(visitor) ? 'blocked' : 'needsBadge');

  async function prove(visitor: Visitor): Promise<Visit> {
    const { face } = visitor.person;
    const isUsable = face && (face.engine ?? faceEngine.name) === faceEngine.name && !isBlockedNow(visitor);
    return isUsable
      ? { stage: 'face', visitor, template: packedVector.decode(face.vector) }
      : byBadge(visitor);
  }

  return {
    prove,
    byBadge,
    async identify(given) {
      const { site } = clock.store.getState();
      const badge = given.startsWith(BADGE_PREFIX) ? given : undefined;
      const [person, another] = site ? await findInRoster(site.roster, given, sha256) : [];
      if (another) return problem('ambiguousNumber');
      if (!person) {
        // HR may have added them, or printed their badge, a moment ago.
        clock.refresh();
        return problem(badge ? 'unknownBadge' : 'unknownNumber');
      }
      const visitor = { person, badge, gate: await clock.gates.of(person.id) };
      return badge && hasJustPunched(person) ? { stage: 'repeat', visitor } : prove(visitor);
    },
    async byFace(visitor, template, { faces, check, mirrored }) {
      const { gate } = visitor;
      const { score, matched } = judgeMatch(template, faces);
      gate.count({ id: newId(), matched });
      if (!matched) {
        clock.refresh();
        const attemptsLeft = MAX_MISMATCHES - gate.store.getState().gate.mismatches;
        return isBlockedNow(visitor) ? problem('blocked') : { stage: 'mismatch', visitor, attemptsLeft };
      }
      const visit = await save(visitor, { method: 'face', matchScore: score, faceCheck: check });
      if (visit.stage === 'saved') gate.notePunch(mirrored);
      return visit;
    },
  };
}
