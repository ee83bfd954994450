import { fileOf } from '../../support/client.ts';
import { pdfBytes, uploadPdf } from '../../support/uploads.ts';
import { type AccessRows, ANY_MEMBER, ITS_HR } from './rows.ts';

export const rows: AccessRows = {
  createUpload: { statuses: ANY_MEMBER, input: () => ({ body: fileOf('atestado.pdf', pdfBytes()) }) },
  getUpload: {
    statuses: ITS_HR,
    input: async ({ owner }) => ({ params: { id: (await uploadPdf(owner)).id } }),
  },
};
