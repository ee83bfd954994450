import type { SecretStore } from '@batente/client';
import { createSerialQueue, ignoreError } from '@batente/client/offline';
import type { TokenClaims } from '@batente/domain';
import { jwtDecode } from 'jwt-decode';
import { createStore, type StoreApi } from 'zustand/vanilla';

const TOKEN_KEY = 'token';

interface SessionState {
  token: string | null;
  claims: TokenClaims | null;
  /** The last session ended because its person was deactivated. */
  wasDeactivated: boolean;
  /** Takes up the stored token: at the start, and after another tab may have signed in or out. */
  restore(): Promise<void>;
  signIn(token: string): Promise<void>;
  /** Keeps a fresher token, unless its person has signed out meanwhile, here or in another tab. */
  renew(token: string): Promise<void>;
  signOut(): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(secrets: SecretStore): SessionStore {
  // Where the token could not be stored, it lasts for as long as the app stays open.
  let heldInMemory = false;
  const serially = createSerialQueue();

  return createStore<SessionState>((set, get) => {
    const hold = (token: string | null): void =>
      set(
        token
          ? { token, claims: jwtDecode<TokenClaims>(token), wasDeactivated: false }
          : { token, claims: null },
      );

    async function restore(): Promise<void> {
      if (!heldInMemory) await secrets.read(TOKEN_KEY).then(hold).catch(ignoreError);
    }

    async function keep(token: string | null): Promise<void> {
      heldInMemory = true;
      const storing = token ? secrets.write(TOKEN_KEY, token) : secrets.remove(TOKEN_KEY);
      await storing.then(() => (heldInMemory = false), ignoreError);
      hold(token);
    }

    return {
      token: null,
      claims: null,
      wasDeactivated: false,
      restore: () => serially(restore),
      signIn: (token) => serially(() => keep(token)),
      signOut: () => serially(() => keep(null)),
      renew: (token) =>
        serially(async () => {
          await restore();
          if (get().claims?.sub === jwtDecode(token).sub) await keep(token);
        }),
    };
  });
}
