import { generateCnpj } from '@brazilian-utils/brazilian-utils/generate-cnpj';
import { weekdays } from '../../support/company.ts';
import { type AccessRows, ANY_HR, ITS_HR, type World } from './rows.ts';

const DATE = '2030-01-07';
const owner = ({ owner: { id } }: World) => ({ params: { id } });
const branch = () => ({ legalName: 'Filial Santos', cnpj: generateCnpj(), address: 'Rua do Porto, 1' });
const team = { name: 'Loja', supervisorIds: [] };
const ownTeam = async ({ hr }: World) => ({ params: { id: (await hr.api.createTeam({ body: team })).id } });
const ownPayRules = async ({ hr }: World) => ({
  params: { id: (await hr.api.createPayRules({ body: { name: 'Comércio' } })).id },
});

async function dismissedOwner(world: World) {
  await world.hr.api.terminatePerson({ ...owner(world), body: { lastDay: '2026-11-30' } });
  return owner(world);
}

export const rows: AccessRows = {
  listTerms: { statuses: ITS_HR, input: owner },
  changeTerms: {
    statuses: ITS_HR,
    input: (world) => ({ body: { personIds: [world.owner.id], kind: 'intern' } }),
  },
  undoTermsChange: {
    statuses: ITS_HR,
    async input(world) {
      await world.hr.api.updatePerson({ ...owner(world), body: { kind: 'intern', effectiveOn: DATE } });
      return { params: { id: world.owner.id, date: DATE } };
    },
  },
  terminatePerson: { statuses: ITS_HR, input: (world) => ({ ...owner(world), body: { lastDay: DATE } }) },
  cancelTermination: { statuses: ITS_HR, input: dismissedOwner },
  rehirePerson: {
    statuses: ITS_HR,
    input: async (world) => ({ ...(await dismissedOwner(world)), body: { hiredOn: DATE } }),
  },
  measureImpact: {
    statuses: ITS_HR,
    changesNothing: true,
    input: (world) => ({ body: { route: 'terminatePerson', ...owner(world), body: { lastDay: DATE } } }),
  },
  deleteScheduleVersion: {
    statuses: ITS_HR,
    ownCompany: true,
    async input({ hr, schedule: { id } }) {
      await hr.api.updateSchedule({ params: { id }, body: { ...weekdays('07:00'), effectiveOn: DATE } });
      return { params: { id, date: DATE } };
    },
  },

  listEstablishments: { statuses: ANY_HR },
  createEstablishment: { statuses: ANY_HR, input: () => ({ body: branch() }) },
  updateEstablishment: {
    statuses: ITS_HR,
    input: ({ company }) => ({ params: { id: company.id }, body: branch() }),
  },

  listTeams: { statuses: ANY_HR, supervisors: ['ok', 'ok'] },
  listTeamMembers: { statuses: ANY_HR, supervisors: ['ok', 'ok'] },
  createTeam: { statuses: ANY_HR, input: () => ({ body: team }) },
  updateTeam: {
    statuses: ITS_HR,
    input: async (world) => ({ ...(await ownTeam(world)), body: { ...team, name: 'Balcão' } }),
  },
  deleteTeam: { statuses: ITS_HR, input: ownTeam },

  listPayRules: { statuses: ANY_HR },
  createPayRules: { statuses: ANY_HR, input: () => ({ body: { name: 'Comércio' } }) },
  updatePayRules: {
    statuses: ITS_HR,
    input: async (world) => ({ ...(await ownPayRules(world)), body: { name: 'Comércio', bankMonths: 6 } }),
  },
  deletePayRules: { statuses: ITS_HR, input: ownPayRules },
  deletePayRulesVersion: {
    statuses: ITS_HR,
    ownCompany: true,
    async input({ hr, company: { id } }) {
      await hr.api.updatePayRules({
        params: { id },
        body: { name: 'CLT', bankMonths: 6, effectiveOn: DATE },
      });
      return { params: { id, date: DATE } };
    },
  },
};
