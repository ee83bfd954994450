import type { Roster, RosterEntry } from './contract.ts';

/** Capitals and digits make the smallest QR code, which is read from furthest away. */
export const BADGE_PREFIX = 'BATENTE-BADGE:';

/** Each device gets digests of its own, so that they match no table of hashed CPFs. */
export const cpfKey = (companionId: string, cpf: string): string => `${companionId}:${cpf}`;

/** As people type it: "0042" for 42, "a 17" for A-17. */
const looseNumber = (number: string): string =>
  number
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/^0+(?=.)/, '');

/** Who a badge's code, an employee number or a CPF may be. More than one means that a number is ambiguous. */
export async function findInRoster(
  { companionId, people }: Roster,
  given: string,
  sha256: (text: string) => Promise<string>,
): Promise<RosterEntry[]> {
  if (given.startsWith(BADGE_PREFIX)) {
    const digest = await sha256(given);
    return people.filter(({ badgeDigest }) => badgeDigest === digest);
  }
  const digest = await sha256(cpfKey(companionId, looseNumber(given).padStart(11, '0')));
  const exact = people.filter(
    ({ employeeNumber, cpfDigest }) => employeeNumber === given || cpfDigest === digest,
  );
  if (exact.length > 0) return exact;
  return people.filter(
    ({ employeeNumber }) => employeeNumber && looseNumber(employeeNumber) === looseNumber(given),
  );
}
