import { EMPLOYEE_FACE, SITE_CENTRE } from '../../../dev/standins/world.ts';
import { COMPANY, facePunch, sync, uniqueEmail, weekdays } from '../../support/company.ts';
import {
  type AccessRows,
  ANY_HR,
  ANY_MEMBER,
  ANY_STAFF,
  ITS_HR,
  ITS_SUPERVISOR,
  OPEN,
  type World,
} from './rows.ts';

const owner = ({ owner: { id } }: World) => ({ params: { id } });
const siteFields = { name: 'Filial', ...SITE_CENTRE, radiusM: 100 };
const now = () => new Date().toISOString();

export const rows: AccessRows = {
  checkHealth: { statuses: OPEN },
  requestCode: { statuses: OPEN, input: () => ({ body: { email: uniqueEmail() } }) },
  verifyCode: {
    statuses: [401, 401, 401, 401, 401],
    input: ({ owner: { email } }) => ({ body: { email, code: '000000' } }),
  },
  renewToken: { statuses: ANY_MEMBER },
  getAccount: { statuses: ANY_MEMBER },
  updatePreferences: { statuses: ANY_MEMBER, input: () => ({ body: { notifyEmail: true } }) },
  createCompany: { statuses: [401, 403, 403, 409, 409], input: () => ({ body: COMPANY }) },
  getCompany: { statuses: ANY_MEMBER },
  updateCompany: { statuses: ANY_HR, ownCompany: true, input: () => ({ body: { allowNoLocation: true } }) },

  listPeople: { statuses: ANY_HR },
  getPerson: { statuses: ITS_HR, input: owner },
  createPerson: {
    statuses: ANY_HR,
    input: () => ({ body: { role: 'hr', name: 'Rui', email: uniqueEmail() } }),
  },
  updatePerson: { statuses: ITS_HR, input: (world) => ({ ...owner(world), body: { role: 'hr' } }) },
  deactivatePerson: { statuses: ITS_HR, input: owner },
  reactivatePerson: {
    statuses: ITS_HR,
    async input(world) {
      await world.hr.api.deactivatePerson(owner(world));
      return owner(world);
    },
  },
  resendInvitation: { statuses: ITS_HR, input: owner },
  signOutEverywhere: { statuses: ITS_HR, input: owner },

  listSites: { statuses: ANY_HR },
  createSite: { statuses: ANY_HR, input: () => ({ body: siteFields }) },
  updateSite: {
    statuses: ITS_HR,
    ownCompany: true,
    input: ({ site }) => ({ params: { id: site.id }, body: siteFields }),
  },
  deleteSite: { statuses: ITS_HR, ownCompany: true, input: ({ site }) => ({ params: { id: site.id } }) },
  listSchedules: { statuses: ANY_HR },
  createSchedule: { statuses: ANY_HR, input: () => ({ body: weekdays() }) },
  updateSchedule: {
    statuses: ITS_HR,
    ownCompany: true,
    input: ({ schedule }) => ({ params: { id: schedule.id }, body: weekdays('09:00') }),
  },
  deleteSchedule: {
    statuses: ITS_HR,
    ownCompany: true,
    input: ({ schedule }) => ({ params: { id: schedule.id } }),
  },

  enrollFace: {
    statuses: ITS_HR,
    input: (world) => ({ ...owner(world), body: { vector: EMPLOYEE_FACE, consent: true } }),
  },
  getFaceTemplate: { statuses: [401, 403, 403, 404, 403], input: owner },
  eraseFace: { statuses: ITS_HR, input: owner },
  unblockFace: { statuses: ITS_HR, input: owner },
  reportFaceAttempts: { statuses: ANY_STAFF, input: () => ({ body: { sentAt: now(), attempts: [] } }) },

  getClockSetup: { statuses: ANY_STAFF },
  syncPunches: { statuses: ANY_STAFF, input: () => ({ body: { sentAt: now(), punches: [] } }) },
  listPunches: {
    statuses: ITS_HR,
    supervisors: ITS_SUPERVISOR,
    input: (world) => ({ query: { personId: world.owner.id } }),
  },
  getReceipt: {
    statuses: ITS_HR,
    async input(world) {
      const [stored] = await sync(world.server, world.owner, [facePunch(now())]);
      return { params: { id: stored!.id } };
    },
  },
};
