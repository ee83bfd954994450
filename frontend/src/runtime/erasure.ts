import { ignoreError } from '@batente/client/offline';
import { type Account, ApiError } from '@batente/domain';
import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';
import type { Services } from '../services/services';
import { forgetTemplate } from '../stores/face-template';
import { forgetDrafts } from '../stores/form-drafts';
import { forgetProfileDraft } from '../stores/profile-draft';
import { forgetReads, isNeededToClockIn } from '../stores/read-cache';
import type { Connection } from './person-api';

/** At the end of a session. Unsent punches stay, and so do unsent profile changes of someone who can come back. */
export async function eraseSession(
  { storage, secrets, files, notifications }: Services,
  personId: string,
  wasDeactivated: boolean,
): Promise<void> {
  files.eraseCopies();
  await Promise.all([
    forgetReads(storage),
    forgetTemplate(secrets),
    forgetDrafts(storage),
    notifications?.replaceAll([]).catch(ignoreError),
    wasDeactivated && forgetProfileDraft(storage, personId),
  ]);
}

function hasLostRights(before: Account, now: Account): boolean {
  if (before === now || now.person.role === 'hr') return false;
  const stillSupervised = new Set(now.supervisedIds);
  return before.person.role === 'hr' || (before.supervisedIds ?? []).some((id) => !stillSupervised.has(id));
}

/** Erases what the person was once shown and may no longer see. Returns how to stop. */
export function eraseOnLostRights(
  { files, storage }: Services,
  queries: QueryClient,
  connection: StoreApi<Connection>,
): () => void {
  function eraseAllButClockIn(): void {
    files.eraseCopies();
    // Not `resetQueries`, which would go back to the answers that were restored from the device.
    for (const query of queries.getQueryCache().getAll()) {
      if (isNeededToClockIn(query.queryKey)) continue;
      // A read that is under way would put the old answer back when its screen closes.
      void query.cancel({ silent: true });
      query.setState({ data: undefined, status: 'pending', fetchStatus: 'idle' });
    }
    void queries.refetchQueries({
      type: 'active',
      predicate: ({ queryKey }) => !isNeededToClockIn(queryKey),
    });
  }

  const currentAccount = (): Account | undefined => queries.getQueryData(['getAccount']);
  let account = currentAccount();
  const stops = [
    queries.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated') return;
      const { action, query } = event;
      if (
        action.type === 'error' &&
        action.error instanceof ApiError &&
        [403, 404].includes(action.error.status)
      )
        query.setState({ data: undefined });

      const before = account;
      account = currentAccount();
      if (!before || !account || !hasLostRights(before, account)) return;
      eraseAllButClockIn();
      // HR's draft may be about someone else's day.
      if (before.person.role === 'hr') void forgetDrafts(storage);
    }),
    // Once a sign-in has expired the app cannot learn of a dismissal, so it erases as if there had been one.
    connection.subscribe(
      (now, before) => now.sessionExpired && !before.sessionExpired && eraseAllButClockIn(),
    ),
  ];
  return () => stops.forEach((stop) => stop());
}
