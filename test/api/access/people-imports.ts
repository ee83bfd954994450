import { csvOf } from '../../support/people-files.ts';
import { type AccessRows, ANY_HR, ITS_HR, type World } from './rows.ts';

const file = () => ({ body: csvOf('nome;cpf', 'Iracema;45501237881') });
const preview = async ({ hr }: World) => ({ params: { id: (await hr.api.previewPeopleImport(file())).id } });
const withoutEmail = async ({ addEmployee }: World) =>
  (await addEmployee({ email: null, enrolled: false })).id;

export const rows: AccessRows = {
  previewPeopleImport: { statuses: ANY_HR, input: file, changesNothing: true },
  getPeopleImport: { statuses: ITS_HR, input: preview },
  mapPeopleImport: {
    statuses: ITS_HR,
    input: async (world) => ({ ...(await preview(world)), body: { fields: ['name', null] } }),
    changesNothing: true,
  },
  commitPeopleImport: { statuses: ITS_HR, input: preview },
  exportPeople: { statuses: ANY_HR },

  issueActivationCode: {
    statuses: ITS_HR,
    input: async (world) => ({ params: { id: await withoutEmail(world) } }),
  },
  revokeActivationCode: { statuses: ITS_HR, input: ({ owner: { id } }) => ({ params: { id } }) },
  printActivationCodes: {
    statuses: ITS_HR,
    input: async (world) => ({ body: { personIds: [await withoutEmail(world)] } }),
  },
  activate: { statuses: [401, 401, 401, 401, 401], input: () => ({ body: { code: 'AAAA-AAAA-AAAA' } }) },
};
