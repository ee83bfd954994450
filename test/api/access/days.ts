import { type AccessRows, ANY_HR, ITS_HR, type World } from './rows.ts';

const ofOwner = ({ owner }: World) => ({ query: { personId: owner.id } });
const illness = { date: '2026-12-07', reason: 'medical' } as const;
const carnival = { date: '2027-02-09', name: 'Carnaval' };

async function pendingJustification({ owner }: World) {
  const { id } = await owner.api.createJustification({ body: illness });
  return { params: { id }, body: { comment: 'Seen' } };
}

export const rows: AccessRows = {
  listDays: { statuses: ITS_HR, input: ofOwner },

  listJustifications: { statuses: ITS_HR, input: ofOwner },
  countPendingJustifications: { statuses: ANY_HR },
  createJustification: {
    statuses: ITS_HR,
    input: ({ owner }) => ({ body: { ...illness, personId: owner.id } }),
  },
  approveJustification: { statuses: ITS_HR, input: pendingJustification },
  rejectJustification: { statuses: ITS_HR, input: pendingJustification },

  getTodaysAttendance: { statuses: ANY_HR },
  getRecentAttendance: { statuses: ANY_HR },
  listAttendance: { statuses: ANY_HR, input: () => ({ query: { figure: 'absent' } }) },

  listHolidays: { statuses: ANY_HR },
  createHoliday: { statuses: ANY_HR, input: () => ({ body: carnival }) },
  deleteHoliday: {
    statuses: ITS_HR,
    input: async ({ hr }) => ({ params: { id: (await hr.api.createHoliday({ body: carnival })).id } }),
  },
};
