import type { FaceAttempt, FaceGate } from './contract.ts';

export const MAX_MISMATCHES = 3;
const BLOCK_MS = 12 * 3_600_000;

export const OPEN_GATE: FaceGate = { mismatches: 0, blockedUntil: null };

export function isBlocked(gate: Pick<FaceGate, 'blockedUntil'>, now: number): boolean {
  return gate.blockedUntil !== null && now < Date.parse(gate.blockedUntil);
}

/** The third mismatch in a row blocks face punches. The device and the server count by this one rule. */
export function afterAttempt(gate: FaceGate, attempt: Pick<FaceAttempt, 'at' | 'matched'>): FaceGate {
  const moment = Date.parse(attempt.at);
  if (isBlocked(gate, moment)) return gate;
  if (attempt.matched) return OPEN_GATE;
  const mismatches = gate.mismatches + 1;
  return mismatches < MAX_MISMATCHES
    ? { mismatches, blockedUntil: null }
    : { mismatches: 0, blockedUntil: new Date(moment + BLOCK_MS).toISOString() };
}
