import { allowedSites, QR_LIFETIME_MS } from '@batente/domain';
import type { Context } from '../../backend/src/context.ts';
import { findSites } from '../../backend/src/repositories/sites.ts';
import { orNotFound } from '../../backend/src/services/access.ts';
import { describePerson } from '../../backend/src/services/people/read.ts';
import { issueQrCode } from '../../backend/src/services/qr-codes.ts';
import { listCompanions, offerPairing, pairCompanion } from '../../backend/src/services/qr-companions.ts';
import { actorOf } from '../seed/company.ts';

const DEVICE_NAME = 'Stand-in device';

/** A real code of the person's site, from a device that is paired for the purpose the first time. */
export async function demoQrCode(
  context: Context,
  personId: string,
  expired: boolean,
): Promise<{ code: string }> {
  const person = await actorOf(context, personId);
  const { siteIds } = await describePerson(context, person.company, person);
  const site = orNotFound(allowedSites(await findSites(context.db, person.companyId), siteIds)[0]);

  async function pairDevice(): Promise<string> {
    const { code, companionId } = await offerPairing(context, person, site.id);
    await pairCompanion(context, { code, name: DEVICE_NAME });
    return companionId;
  }
  const { items } = await listCompanions(context, person);
  const device = items.find(({ siteId, name }) => siteId === site.id && name === DEVICE_NAME);

  const issuedAt = new Date(context.clock.now().getTime() - (expired ? QR_LIFETIME_MS + 5000 : 0));
  return issueQrCode({ ...context, clock: { now: () => issuedAt } }, device?.id ?? (await pairDevice()));
}
