import type { SecretStore } from '@batente/client';
import type { TokenClaims } from '@batente/domain';
import { jwtDecode } from 'jwt-decode';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { carryOn } from '../services/storage';

const TOKEN_KEY = 'token';

interface SessionState {
  token: string | null;
  claims: TokenClaims | null;
  /** Takes up the stored token: at the start, and after another tab may have signed in or out. */
  restore(): Promise<void>;
  signIn(token: string): Promise<void>;
  signOut(): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(secrets: SecretStore): SessionStore {
  // Where the token could not be stored, it lasts for as long as the app stays open.
  let heldInMemory = false;

  return createStore<SessionState>((set) => {
    const hold = (token: string | null): void =>
      set({ token, claims: token ? jwtDecode<TokenClaims>(token) : null });
    return {
      token: null,
      claims: null,
      async restore() {
        await secrets
          .read(TOKEN_KEY)
          .then((token) => heldInMemory || hold(token))
          .catch(carryOn);
      },
      async signIn(token) {
        heldInMemory = true;
        await secrets.write(TOKEN_KEY, token).then(() => (heldInMemory = false), carryOn);
        hold(token);
      },
      async signOut() {
        await secrets.remove(TOKEN_KEY).catch(() => (heldInMemory = true));
        hold(null);
      },
    };
  });
}
