import type { Context } from '../../backend/src/context.ts';
import { findActiveAccountHolders, findActiveHr } from '../../backend/src/repositories/people.ts';
import { findDevice } from '../../backend/src/repositories/shared-clocks.ts';
import { findSites } from '../../backend/src/repositories/sites.ts';
import { orNotFound } from '../../backend/src/services/access.ts';
import { offerPairing, pairCompanion } from '../../backend/src/services/qr-companions.ts';
import { issueBadges } from '../../backend/src/services/shared-clock/badges.ts';
import { setCompanionMode } from '../../backend/src/services/shared-clock/devices.ts';
import { actorOf } from '../seed/company.ts';
import { SITE_CENTRE, TEST_LOGINS } from '../standins/world.ts';

/** Pairs a device with the demo company's head office, and makes it a shared clock. */
export async function pairDemoClock(context: Context): Promise<{ token: string }> {
  const { email } = orNotFound(TEST_LOGINS.find(({ role }) => role === 'HR manager'));
  const [manager] = await findActiveAccountHolders(context.db, email);
  const hr = await actorOf(context, orNotFound(manager).id);
  const sites = await findSites(context.db, hr.companyId);
  const site = orNotFound(sites.find(({ lat }) => lat === SITE_CENTRE.lat) ?? sites[0]);

  const { code, companionId } = await offerPairing(context, hr, site.id);
  const paired = await pairCompanion(context, { code, name: 'Stand-in shared clock' });
  await setCompanionMode(context, hr, companionId, true);
  return paired;
}

/** The real badges of the people at a device's site. */
export async function demoBadges(context: Context, token: string): Promise<object[]> {
  const { companyId, siteId } = orNotFound(await findDevice(context.db, context.tokens.readCompanion(token)));
  const [manager] = await findActiveHr(context.db, companyId);
  const badges = await issueBadges(context, await actorOf(context, orNotFound(manager).id), { siteId });
  return badges.map(({ name, employeeNumber, code }) => ({ name, employeeNumber, code }));
}
