import { ApiError, type TokenClaims } from '@batente/domain';
import { createSigner, createVerifier } from 'fast-jwt';
import type { Clock } from '../context.ts';
import type { PersonRow } from '../repositories/people.ts';
import type { Vault } from './vault.ts';

const LIFETIME_SECONDS = 30 * 24 * 3600;
// Someone with no e-mail needs HR to sign in again, so their token outlasts a 30-day vacation.
const LIFETIME_WITHOUT_EMAIL_SECONDS = 2 * LIFETIME_SECONDS;

type TokenHolder = Pick<PersonRow, 'id' | 'role' | 'companyId' | 'sessionEpoch'> & { email?: string | null };

/** People's and companions' tokens are signed with different keys, so neither passes for the other. */
export interface Tokens {
  forPerson(person: TokenHolder): string;
  readPerson(token: string): TokenClaims;
  /** A person's token that only `readSender` takes. */
  forHandIn(person: TokenHolder): string;
  /** For sync, which takes any token of a person and judges its expiry itself. */
  readSender(token: string): TokenClaims;
  forCompanion(companionId: string): string;
  readCompanion(token: string): string;
}

export function createTokens(vault: Vault, clock: Clock): Tokens {
  const nowInSeconds = (): number => Math.floor(clock.now().getTime() / 1000);

  function codec<Claims extends object>(
    purpose: string,
  ): { sign(claims: Claims): string; read(token: string): Claims } {
    const key = vault.keyFor(purpose);
    // Expiry is judged below, by the clock that the server was handed.
    const verify = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true });
    return {
      sign: createSigner({ key, algorithm: 'HS256' }),
      read(token) {
        try {
          return verify(token) as Claims;
        } catch {
          throw new ApiError('signed_out');
        }
      },
    };
  }
  const people = codec<TokenClaims & { handInOnly?: true }>('person tokens');
  const companions = codec<{ sub: string }>('companion tokens');

  function claimsOf({ id, role, companyId, sessionEpoch, email }: TokenHolder): TokenClaims {
    const iat = nowInSeconds();
    const exp = iat + (email === null ? LIFETIME_WITHOUT_EMAIL_SECONDS : LIFETIME_SECONDS);
    return { sub: id, role, companyId, epoch: sessionEpoch, iat, exp };
  }

  return {
    forPerson: (person) => people.sign(claimsOf(person)),
    forHandIn: (person) => people.sign({ ...claimsOf(person), handInOnly: true }),
    readSender: people.read,
    readPerson(token) {
      const claims = people.read(token);
      if (claims.handInOnly) throw new ApiError('signed_out');
      if (claims.exp <= nowInSeconds()) throw new ApiError('session_expired');
      return claims;
    },
    forCompanion: (sub) => companions.sign({ sub }),
    readCompanion: (token) => companions.read(token).sub,
  };
}
