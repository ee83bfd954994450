import { ApiError } from '@batente/domain';
import { findActiveAccountHolders, insertPerson } from '../../backend/src/repositories/people.ts';
import type { Server } from '../../backend/src/server.ts';
import type { Mailbox } from '../standins/mailbox.ts';
import { TEST_LOGINS } from '../standins/world.ts';
import { demoQrCode } from './demo-qr-code.ts';
import { demoBadges, pairDemoClock } from './demo-shared-clock.ts';

/** What the dev panel and the stand-in scanner ask the server for. */
export function servePanelRoutes({ http, context }: Server, mailbox: Mailbox): void {
  http.get('/dev/mail', () => mailbox.sent.slice(-15).reverse());

  http.post<{ Body: { personId: string; expired: boolean } }>('/dev/qr-code', ({ body }) =>
    demoQrCode(context, body.personId, body.expired),
  );

  http.post('/dev/shared-clock', () => pairDemoClock(context));
  http.post<{ Body: { token: string } }>('/dev/badges', ({ body }) => demoBadges(context, body.token));

  http.post<{ Body: { email: string } }>('/dev/sign-in', async ({ body: { email } }) => {
    const login = TEST_LOGINS.find((each) => each.email === email);
    if (!login) throw new ApiError('not_found');
    const [holder] = await findActiveAccountHolders(context.db, email);
    if (!holder && !context.settings.HR_SIGNUP_EMAILS.includes(email)) throw new ApiError('person_inactive');
    return {
      token: context.tokens.forPerson(
        holder ?? (await insertPerson(context.db, { role: 'hr', name: 'founder', email })),
      ),
    };
  });
}
