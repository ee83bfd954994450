import { ignoreError } from '@batente/client/offline';
import { type Api, ApiError, type CallOptions } from '@batente/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppRuntime } from './app-runtime';

export interface Connection {
  /** Whether the server answered last time, or the device has since said that the network is gone. */
  online: boolean;
  /** This does not close the app, so that the person can still clock in. */
  sessionExpired: boolean;
}

/** The API with one person's token. It follows what each answer says about the connection and the sign-in. */
export function createPersonApi(
  { services, session, handIn }: AppRuntime,
  personId: string,
): { api: Api; connection: StoreApi<Connection> } {
  const connection = createStore<Connection>(() => ({ online: true, sessionExpired: false }));
  // A late retry must never go out with the token of whoever signed in next.
  const ownToken = (): string | null =>
    session.getState().claims?.sub === personId ? session.getState().token : null;

  function noteRefusal({ code }: ApiError, token: string): void {
    connection.setState({ online: code !== 'unreachable' });
    if (code === 'signed_out' || code === 'person_inactive') {
      // The server now takes this token for nothing but handing in the queue.
      void handIn.keepToken(personId, token).catch(ignoreError);
      if (code === 'person_inactive') session.setState({ wasDeactivated: true });
      void session.getState().signOut();
    }
    if (code === 'session_expired') connection.setState({ sessionExpired: true });
  }

  const methods = Object.entries(services.createApi(ownToken)).map(([name, call]) => [
    name,
    async (input: never, options?: CallOptions) => {
      try {
        const answer = await call(input, options);
        connection.setState({ online: true, ...(name === 'getAccount' && { sessionExpired: false }) });
        return answer;
      } catch (error) {
        const token = ownToken();
        if (error instanceof ApiError && token) noteRefusal(error, token);
        throw error;
      }
    },
  ]);
  return { api: Object.fromEntries(methods) as Api, connection };
}
