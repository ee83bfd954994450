import { EMPLOYEE_FACE } from '../../../dev/standins/world.ts';
import { pairCompanion } from '../../support/qr.ts';
import { badgeOf } from '../../support/shared-clock.ts';
import { type AccessRow, type AccessRows, ITS_HR } from './rows.ts';

/** What each kind of device gets is in device-access.test.ts. */
const DEVICES_ONLY: AccessRow = { statuses: [401, 401, 401, 401, 401] };

export const rows: AccessRows = {
  setCompanionMode: {
    statuses: ITS_HR,
    input: async (world) => ({
      params: { id: (await pairCompanion(world.server, world)).id },
      body: { sharedClock: true },
    }),
  },
  checkInSharedClock: DEVICES_ONLY,
  syncSharedClock: DEVICES_ONLY,
  reportSharedClockAttempts: { ...DEVICES_ONLY, input: ({ owner }) => ({ params: { id: owner.id } }) },
  printBadges: { statuses: ITS_HR, input: ({ site }) => ({ body: { siteId: site.id } }) },
  revokeBadge: {
    statuses: ITS_HR,
    input: (world) =>
      badgeOf(world.server, world, world.owner).then(() => ({ params: { id: world.owner.id } })),
  },
  getSharedClockStatus: { statuses: ITS_HR, input: ({ owner }) => ({ params: { id: owner.id } }) },
  agreeToSharedClocks: {
    // The other company's HR has no template.
    statuses: [401, 'ok', 403, 404, 'ok'],
    ownCompany: true,
    async input({ hr }) {
      await hr.api.updatePerson({ params: { id: hr.id }, body: { cpf: '11144477735' } });
      await hr.api.enrollFace({ params: { id: hr.id }, body: { vector: EMPLOYEE_FACE, consent: true } });
      return {};
    },
  },
};
