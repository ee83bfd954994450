import { uploadPdf } from '../../support/uploads.ts';
import { type AccessRows, ITS_HR, ITS_SUPERVISOR, type World } from './rows.ts';

const illness = { kind: 'sick', from: '2026-12-07', to: '2026-12-11' } as const;

async function leaveId({ hr, owner }: World, attachments: string[] = []) {
  return (await hr.api.createLeaves({ body: { ...illness, personIds: [owner.id], attachments } })).items[0]
    .id;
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
  removeLeaveAttachment: {
    statuses: ITS_HR,
    async input(world) {
      const uploadId = (await uploadPdf(world.hr)).id;
      return { params: { id: await leaveId(world, [uploadId]), uploadId } };
    },
  },
  cancelLeaves: { statuses: ITS_HR, input: async (world) => ({ body: { ids: [await leaveId(world)] } }) },
};
