import { OPERATOR_SETTINGS } from '../../../dev/server/settings.ts';
import { afd, clockFile } from '../../support/clock-files.ts';
import { facePunch, sync } from '../../support/company.ts';
import { addBranch, HR_CPF } from '../../support/ledger.ts';
import { type AccessRows, ANY_HR, ITS_HR, type World } from './rows.ts';

const period = () => ({ query: { from: '2026-12-01', to: '2026-12-31', kind: 'afdt' } });
const file = () => ({ body: clockFile([afd.header(), afd.punch(1, '07 08:00')]) });
const previewed = async ({ hr }: World) => ({ params: { id: (await hr.api.previewImport(file())).id } });

export const rows: AccessRows = {
  exportAfd: { statuses: ANY_HR, input: period },
  exportAfdt: { statuses: ANY_HR, input: period },
  exportAcjef: { statuses: ANY_HR, input: period },
  exportAej: { statuses: ANY_HR, input: period },
  exportInspection: { statuses: ANY_HR, input: period },
  getReceiptPdf: {
    statuses: ITS_HR,
    input: async ({ server, owner }) => ({
      params: (await sync(server, owner, [facePunch(server.clock.now())]))[0],
    }),
  },
  getRecord671: { statuses: ITS_HR, input: ({ company }) => ({ params: company }) },
  startRecord671: {
    statuses: ITS_HR,
    ownCompany: true,
    async input({ server, hr }) {
      Object.assign(server.context.settings, OPERATOR_SETTINGS);
      await hr.api.updatePerson({ params: hr, body: { cpf: HR_CPF } });
      return { params: await addBranch(hr), body: {} };
    },
  },
  summarizeExport: { statuses: ANY_HR, input: period },
  previewImport: { statuses: ANY_HR, changesNothing: true, input: file },
  commitImport: { statuses: ITS_HR, input: previewed },
  getImport: { statuses: ITS_HR, input: previewed },
  listImports: { statuses: ANY_HR },
};
