import { type AccessRows, ANY_HR, ANY_SUPERVISOR, ITS_HR, ITS_SUPERVISOR, type World } from './rows.ts';

const ofOwner = ({ owner }: World) => ({ query: { personId: owner.id } });
const errand = { date: '2026-12-07', reason: 'personal' } as const;
const carnival = { date: '2027-02-09', name: 'Carnaval' };

async function pendingJustification({ owner }: World) {
  const { id } = await owner.api.createJustification({ body: errand });
  return { params: { id }, body: { comment: 'Seen' } };
}

async function approvedJustification(world: World) {
  const input = await pendingJustification(world);
  await world.supervisor.api.approveJustification(input);
  return input;
}

const powerCut = ({ owner }: World) => ({
  body: { personIds: [owner.id], date: '2026-12-07', action: 'excuse', text: 'Power cut' },
});

export const rows: AccessRows = {
  listDays: { statuses: ITS_HR, supervisors: ITS_SUPERVISOR, input: ofOwner },

  listJustifications: { statuses: ITS_HR, supervisors: ITS_SUPERVISOR, input: ofOwner },
  countPendingJustifications: { statuses: ANY_HR, supervisors: ANY_SUPERVISOR },
  createJustification: {
    statuses: ITS_HR,
    input: ({ owner }) => ({ body: { ...errand, personId: owner.id } }),
  },
  approveJustification: { statuses: ITS_HR, supervisors: [404, 'ok'], input: pendingJustification },
  rejectJustification: { statuses: ITS_HR, supervisors: [404, 'ok'], input: pendingJustification },
  annulJustification: { statuses: ITS_HR, supervisors: [404, 'ok'], input: approvedJustification },
  getJustificationEffect: {
    ownCompany: true,
    statuses: ITS_HR,
    supervisors: [404, 'ok'],
    input: async (world) => ({ params: (await pendingJustification(world)).params }),
  },
  withdrawJustification: {
    statuses: [401, 404, 403, 404, 'ok'],
    async input({ hr, owner }) {
      const { id } = await hr.api.createJustification({ body: { ...errand, personId: owner.id } });
      return { params: { id } };
    },
  },
  previewJustification: {
    statuses: ITS_HR,
    changesNothing: true,
    input: ({ owner }) => ({ body: { ...errand, personId: owner.id } }),
  },

  listCorrections: { statuses: ANY_HR },
  previewCorrection: { statuses: ITS_HR, changesNothing: true, input: powerCut },
  createCorrection: { statuses: ITS_HR, input: powerCut },
  annulCorrection: {
    statuses: ITS_HR,
    async input(world) {
      const { id } = await world.hr.api.createCorrection(powerCut(world));
      return { params: { id }, body: { comment: 'Wrong day' } };
    },
  },

  getTodaysAttendance: { statuses: ANY_HR, supervisors: ANY_SUPERVISOR },
  getRecentAttendance: { statuses: ANY_HR, supervisors: ANY_SUPERVISOR },
  listAttendance: {
    statuses: ANY_HR,
    supervisors: ANY_SUPERVISOR,
    input: () => ({ query: { figure: 'absent' } }),
  },

  listHolidays: { statuses: ANY_HR },
  createHoliday: {
    statuses: ANY_HR,
    input: () => ({ body: { date: '2027-05-27', name: 'Corpus Christi' } }),
  },
  deleteHoliday: {
    statuses: ITS_HR,
    input: async ({ hr }) => ({ params: { id: (await hr.api.createHoliday({ body: carnival })).id } }),
  },
};
