import { askFor, HEALTH_CERTIFICATE, sendDocument } from '../../support/documents.ts';
import { uploadPdf } from '../../support/uploads.ts';
import { type AccessRows, ANY_HR, ITS_HR, type World } from './rows.ts';

const fields = { name: 'Admissão', items: [HEALTH_CERTIFICATE] };

const checklist =
  (body?: object) =>
  async ({ hr, owner }: World) => ({
    params: { id: (await askFor(hr, owner)).checklist.id, personId: owner.id },
    body,
  });

const submitted =
  (body?: object) =>
  async ({ hr, owner }: World) => {
    const { params } = await askFor(hr, owner);
    await sendDocument(owner, params);
    return { params, query: { personId: owner.id }, body };
  };

export const rows: AccessRows = {
  listChecklists: { statuses: ANY_HR },
  createChecklist: { statuses: ANY_HR, input: () => ({ body: fields }) },
  updateChecklist: { statuses: ITS_HR, input: checklist(fields) },
  deleteChecklist: { statuses: ITS_HR, input: checklist() },
  listChecklistPeople: { statuses: ITS_HR, input: checklist() },
  getChecklistProgress: { statuses: ITS_HR, input: checklist() },
  remindOfChecklist: { statuses: ITS_HR, input: checklist({}) },
  assignChecklist: { statuses: ITS_HR, ownCompany: true, input: checklist({ allEmployees: true }) },
  unassignChecklist: { statuses: ITS_HR, input: checklist() },

  listDocuments: { statuses: ITS_HR, input: submitted() },
  countDocuments: { statuses: ITS_HR, input: submitted() },
  getDocument: { statuses: ITS_HR, input: submitted() },
  submitDocument: {
    statuses: ITS_HR,
    input: async ({ hr, owner }) => ({
      params: (await askFor(hr, owner)).params,
      body: { uploadId: (await uploadPdf(hr)).id },
    }),
  },
  acceptDocument: { statuses: ITS_HR, input: submitted() },
  correctDocument: { statuses: ITS_HR, input: submitted({ ocrFields: { number: '4821' } }) },
  reopenDocument: {
    statuses: ITS_HR,
    async input(world) {
      const input = await submitted()(world);
      await world.hr.api.acceptDocument(input);
      return input;
    },
  },
  rejectDocument: { statuses: ITS_HR, input: submitted({ comment: 'Blurred' }) },
};
