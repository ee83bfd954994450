import { type AccessRows, ANY_HR, ANY_SUPERVISOR, ITS_HR, ITS_SUPERVISOR, type World } from './rows.ts';

const ofOwner = ({ owner }: World) => ({ query: { personId: owner.id } });
const errand = { date: '2026-12-07', reason: 'personal' } as const;
const carnival = { date: '2027-02-09', name: 'Carnaval' };

async function pendingJustification({ owner }: World) {
  const { id } = await owner.api.createJustification({ body: errand });
  return { params: { id }, body: { comment: 'Seen' } };
}

export const rows: AccessRows = {
  listDays: { statuses: ITS_HR, supervisors: ITS_SUPERVISOR, input: ofOwner },

  listJustifications: { statuses: ITS_HR, supervisors: ITS_SUPERVISOR, input: ofOwner },
  countPendingJustifications: { statuses: ANY_HR, supervisors: ANY_SUPERVISOR },
  createJustification: {
    statuses: ITS_HR,
    input: ({ owner }) => ({ body: { ...errand, personId: owner.id } }),
  },
  approveJustification: { statuses: ITS_HR, supervisors: ITS_SUPERVISOR, input: pendingJustification },
  rejectJustification: { statuses: ITS_HR, supervisors: ITS_SUPERVISOR, input: pendingJustification },

  getTodaysAttendance: { statuses: ANY_HR, supervisors: ANY_SUPERVISOR },
  getRecentAttendance: { statuses: ANY_HR, supervisors: ANY_SUPERVISOR },
  listAttendance: {
    statuses: ANY_HR,
    supervisors: ANY_SUPERVISOR,
    input: () => ({ query: { figure: 'absent' } }),
  },

  listHolidays: { statuses: ANY_HR },
  createHoliday: { statuses: ANY_HR, input: () => ({ body: carnival }) },
  deleteHoliday: {
    statuses: ITS_HR,
    input: async ({ hr }) => ({ params: { id: (await hr.api.createHoliday({ body: carnival })).id } }),
  },
};
