import { account } from './texts/account';
import { activation } from './texts/activation';
import { audit } from './texts/audit';
import { bank } from './texts/bank';
import { candidates } from './texts/candidates';
import { checklists } from './texts/checklists';
import { clock } from './texts/clock';
import { closings } from './texts/closings';
import { common } from './texts/common';
import { dashboard } from './texts/dashboard';
import { dated } from './texts/dated';
import { device } from './texts/device';
import { documents } from './texts/documents';
import { employees } from './texts/employees';
import { employment } from './texts/employment';
import { face } from './texts/face';
import { groups } from './texts/groups';
import { hiring } from './texts/hiring';
import { holidays } from './texts/holidays';
import { identity } from './texts/identity';
import { justifications } from './texts/justifications';
import { leaves } from './texts/leaves';
import { legalFiles } from './texts/legal-files';
import { organization } from './texts/organization';
import { payroll } from './texts/payroll';
import { peopleImport } from './texts/people-import';
import { profile } from './texts/profile';
import { qr } from './texts/qr';
import { record671 } from './texts/record-671';
import { reminders } from './texts/reminders';
import { punchHistory } from './texts/punch-history';
import { rota } from './texts/rota';
import { schedules } from './texts/schedules';
import { settings } from './texts/settings';
import { sharedClock } from './texts/shared-clock';
import { sites } from './texts/sites';
import { table } from './texts/table';
import { timeline } from './texts/timeline';
import { timesheets } from './texts/timesheets';
import { uploads } from './texts/uploads';

export const namespaces = {
  account,
  activation,
  audit,
  bank,
  candidates,
  hiring,
  identity,
  checklists,
  clock,
  closings,
  common,
  dashboard,
  dated,
  device,
  documents,
  employees,
  peopleImport,
  employment,
  face,
  groups,
  holidays,
  justifications,
  leaves,
  legalFiles,
  organization,
  payroll,
  profile,
  qr,
  record671,
  punchHistory,
  rota,
  schedules,
  settings,
  sharedClock,
  reminders,
  sites,
  table,
  timeline,
  timesheets,
  uploads,
};
