import { type AccessRows, ITS_HR, ITS_SUPERVISOR, type World } from './rows.ts';

const illness = { kind: 'sick', from: '2026-12-07', to: '2026-12-11' } as const;

async function leaveId({ hr, owner }: World) {
  return (await hr.api.createLeaves({ body: { ...illness, personIds: [owner.id] } })).items[0].id;
}

export const rows: AccessRows = {
  listLeaves: {
    statuses: ITS_HR,
    supervisors: ITS_SUPERVISOR,
    input: ({ owner }) => ({ query: { personId: owner.id } }),
  },
  getLeave: { statuses: ITS_HR, input: async (world) => ({ params: { id: await leaveId(world) } }) },
  createLeaves: { statuses: ITS_HR, input: ({ owner }) => ({ body: { ...illness, personIds: [owner.id] } }) },
  updateLeave: {
    statuses: ITS_HR,
    input: async (world) => ({
      params: { id: await leaveId(world) },
      body: { ...illness, to: '2026-12-09' },
    }),
  },
  cancelLeaves: { statuses: ITS_HR, input: async (world) => ({ body: { ids: [await leaveId(world)] } }) },
};
