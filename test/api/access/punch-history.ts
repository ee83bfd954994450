import { facePunch, sync } from '../../support/company.ts';
import { blockFace } from '../../support/ledger.ts';
import { type AccessRows, ANY_HR, ANY_MEMBER, ITS_HR, type World } from './rows.ts';

async function refusedPunch({ server, hr, owner }: World) {
  await hr.api.signOutEverywhere({ params: owner });
  const [{ id }] = await sync(server, owner, [facePunch(server.clock.now())]);
  return { body: { punches: [{ id, personId: owner.id }] } };
}

export const rows: AccessRows = {
  listBlockedPeople: {
    statuses: ANY_HR,
    ownCompany: true,
    input: ({ server, owner }) => blockFace(owner, server.clock.now()).then(() => ({})),
  },
  listRejectedPunches: {
    statuses: ANY_HR,
    input: ({ server, owner }) =>
      sync(server, owner, [facePunch(server.clock.now(), { matchScore: 0.1 })]).then(() => ({})),
  },
  acceptRejectedPunches: { statuses: ITS_HR, input: refusedPunch },
  dismissRejectedPunches: { statuses: ITS_HR, input: refusedPunch },
  getFaceAlerts: { statuses: ANY_HR },
  dismissLookalike: { statuses: ITS_HR, input: ({ owner }) => ({ params: { id: owner.id } }) },
  countPunchReviews: { statuses: ANY_HR },
  issueHandInToken: { statuses: ANY_MEMBER },
  verifyLedger: { statuses: ANY_HR },
};
