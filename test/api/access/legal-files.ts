import { afd, clockFile } from '../../support/clock-files.ts';
import { type AccessRows, ANY_HR, ITS_HR, type World } from './rows.ts';

const period = () => ({ query: { from: '2026-12-01', to: '2026-12-31', kind: 'afdt' } });
const file = () => ({ body: clockFile([afd.header(), afd.punch(1, '07 08:00')]) });
const previewed = async ({ hr }: World) => ({ params: { id: (await hr.api.previewImport(file())).id } });

export const rows: AccessRows = {
  exportAfd: { statuses: ANY_HR, input: period },
  exportAfdt: { statuses: ANY_HR, input: period },
  exportAcjef: { statuses: ANY_HR, input: period },
  summarizeExport: { statuses: ANY_HR, input: period },
  previewImport: { statuses: ANY_HR, input: file },
  commitImport: { statuses: ITS_HR, input: previewed },
  getImport: { statuses: ITS_HR, input: previewed },
  listImports: { statuses: ANY_HR },
};
