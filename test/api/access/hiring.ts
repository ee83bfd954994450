import { randomUUID } from 'node:crypto';
import { uniqueEmail } from '../../support/company.ts';
import { invite } from '../../support/hiring.ts';
import { type AccessRows, ANY_HR, ANY_MEMBER, ITS_HR, type World } from './rows.ts';

async function opening({ hr }: World) {
  const { id } = await hr.api.createOpening({ body: { title: randomUUID() } });
  return { params: { id } };
}

const application =
  (body?: object) =>
  async ({ server, hr }: World) => ({ params: (await invite(server, hr)).params, body });

export const rows: AccessRows = {
  listOpenings: { statuses: ANY_HR },
  listListedOpenings: { statuses: ANY_MEMBER },
  createOpening: { statuses: ANY_HR, ownCompany: true, input: () => ({ body: { title: randomUUID() } }) },
  updateOpening: {
    statuses: ITS_HR,
    ownCompany: true,
    input: async (world) => ({ ...(await opening(world)), body: { title: 'Baker', places: 2 } }),
  },
  deleteOpening: { statuses: ITS_HR, input: opening },

  createApplication: {
    statuses: ITS_HR,
    input: async (world) => ({
      body: { personId: (await world.addCandidate()).id, openingId: (await opening(world)).params.id },
    }),
  },
  changeStage: {
    statuses: ITS_HR,
    input: async ({ server, hr }) => ({
      body: { ids: [(await invite(server, hr)).params.id], stage: 'interview' },
    }),
  },
  withdrawApplication: { statuses: ITS_HR, input: application() },
  deleteApplication: { statuses: ITS_HR, input: application() },
  hireApplicant: { statuses: ITS_HR, input: application({ cpf: '52998224725' }) },
  sendOwnEmailCode: {
    statuses: ANY_HR,
    changesNothing: true,
    input: () => ({ body: { email: uniqueEmail() } }),
  },
};
