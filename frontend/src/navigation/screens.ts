import { type AuditParams, auditScreens } from '../screens/audit/screens';
import { type ClockParams, clockScreens } from '../screens/clock/screens';
import { type ClosingParams, closingScreens } from '../screens/closings/screens';
import { type DayParams, dayScreens } from '../screens/days/screens';
import { type DocumentParams, documentScreens } from '../screens/documents/screens';
import { type EmployeeParams, employeeScreens } from '../screens/employees/screens';
import { type LeaveParams, leaveScreens } from '../screens/leaves/screens';
import { type LegalFileParams, legalFileScreens } from '../screens/legal-files/screens';
import { type OrganizationParams, organizationScreens } from '../screens/organization/screens';
import { type PeopleImportParams, peopleImportScreens } from '../screens/people-import/screens';
import { type ProfileParams, profileScreens } from '../screens/profiles/screens';
import { type PunchHistoryParams, punchHistoryScreens } from '../screens/punch-history/screens';
import { type RotaParams, rotaScreens } from '../screens/rota/screens';
import { type ScheduleParams, scheduleScreens } from '../screens/schedules/screens';
import { type SettingsParams, settingsScreens } from '../screens/settings/screens';
import { type SiteParams, siteScreens } from '../screens/sites/screens';
import { type TimesheetParams, timesheetScreens } from '../screens/timesheets/screens';
import type { Screens } from './screen';

export type ScreenParams = AuditParams &
  ClockParams &
  ClosingParams &
  DayParams &
  DocumentParams &
  EmployeeParams &
  PeopleImportParams &
  LeaveParams &
  LegalFileParams &
  OrganizationParams &
  ProfileParams &
  PunchHistoryParams &
  RotaParams &
  ScheduleParams &
  SettingsParams &
  SiteParams &
  TimesheetParams;

export const screens: Screens<ScreenParams> = {
  ...auditScreens,
  ...clockScreens,
  ...closingScreens,
  ...dayScreens,
  ...documentScreens,
  ...employeeScreens,
  ...peopleImportScreens,
  ...leaveScreens,
  ...legalFileScreens,
  ...organizationScreens,
  ...profileScreens,
  ...punchHistoryScreens,
  ...rotaScreens,
  ...scheduleScreens,
  ...settingsScreens,
  ...siteScreens,
  ...timesheetScreens,
};
