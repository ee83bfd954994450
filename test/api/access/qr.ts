import { pairCompanion } from '../../support/qr.ts';
import { type AccessRows, ANY_HR, ITS_HR } from './rows.ts';

export const rows: AccessRows = {
  getMapTiles: { statuses: ANY_HR },
  offerPairing: { statuses: ITS_HR, input: ({ site }) => ({ params: { id: site.id } }) },
  pairCompanion: {
    statuses: [401, 401, 401, 401, 401],
    input: () => ({ body: { code: '22222-22222', name: 'Gate tablet' } }),
  },
  listCompanions: { statuses: ANY_HR },
  revokeCompanion: {
    statuses: ITS_HR,
    input: async (world) => ({ params: { id: (await pairCompanion(world.server, world)).id } }),
  },
  issueQrCode: { statuses: [401, 401, 401, 401, 401] },
  verifyQrCode: {
    statuses: [401, 'ok', 403, 400, 'ok'],
    input: async (world) => ({ body: { code: await (await pairCompanion(world.server, world)).nextCode() } }),
  },
};
