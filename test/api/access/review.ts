import { facePunch, sync } from '../../support/company.ts';
import { blockFace } from '../../support/ledger.ts';
import { type AccessRows, ANY_HR } from './rows.ts';

export const rows: AccessRows = {
  listBlockedPeople: {
    statuses: ANY_HR,
    input: ({ server, owner }) => blockFace(owner, server.clock.now()).then(() => ({})),
  },
  listRejectedPunches: {
    statuses: ANY_HR,
    input: ({ server, owner }) =>
      sync(server, owner, [facePunch(server.clock.now(), { matchScore: 0.1 })]).then(() => ({})),
  },
  verifyLedger: { statuses: ANY_HR },
};
