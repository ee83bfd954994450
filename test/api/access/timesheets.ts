import { AFTER_PERIOD, closePeriod, PERIOD } from '../../support/closings.ts';
import { type AccessRows, ANY_HR, ITS_HR, type World } from './rows.ts';

async function closing({ server, hr, owner }: World) {
  server.clock.set(AFTER_PERIOD);
  const [earlier] = (await hr.api.listClosings({})).items;
  return { params: { id: (earlier ?? (await closePeriod(hr))).id, personId: owner.id } };
}
const ofOwner = async (world: World) => ({ query: { personId: (await closing(world)).params.personId } });
const withOwner = async (world: World) => ({
  ...(await closing(world)),
  body: { personIds: [world.owner.id] },
});

export const rows: AccessRows = {
  printTimesheets: { statuses: ANY_HR, input: () => ({ query: PERIOD }) },
  printTimesheet: {
    statuses: ITS_HR,
    input: ({ owner }) => ({ params: { personId: owner.id }, query: PERIOD }),
  },
  downloadLeavingFile: {
    statuses: ITS_HR,
    ownCompany: true,
    async input({ hr, owner }) {
      await hr.api.terminatePerson({ params: owner, body: { lastDay: '2026-11-30' } });
      return { params: { id: owner.id } };
    },
  },
  listAcknowledgements: { statuses: ITS_HR, input: ofOwner },
  countAcknowledgements: { statuses: ITS_HR, input: ofOwner },
  listDisputes: { statuses: ANY_HR, input: () => ({ query: PERIOD }) },
  getClosedTimesheet: { statuses: ITS_HR, input: closing },
  // Everyone answers only for themselves, so the owner's hash is of no use to a colleague or to HR.
  answerTimesheet: {
    statuses: [401, 409, 403, 404, 404],
    ownCompany: true,
    changesNothing: true,
    async input(world) {
      const { params } = await closing(world);
      const { hash } = await world.owner.api.getClosedTimesheet({ params });
      return { params, body: { hash, answer: 'agreed' } };
    },
  },
  remindOfTimesheets: { statuses: ITS_HR, ownCompany: true, input: withOwner },
  recordPaperSignatures: { statuses: ITS_HR, ownCompany: true, input: withOwner },

  getPayrollSettings: { statuses: ANY_HR },
  savePayrollSettings: {
    statuses: ANY_HR,
    input: () => ({ body: { eventCodes: [{ event: 'night', code: '25' }] } }),
  },
  summarizePayroll: { statuses: ITS_HR, input: closing },
  exportPayroll: { statuses: ITS_HR, input: closing },
};
