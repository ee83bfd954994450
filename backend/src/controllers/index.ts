import type { routes } from '@batente/domain';
import type { Controller } from '../http/controller.ts';
import { accountController } from './accounts.ts';
import { activationController } from './activation.ts';
import { auditController } from './audit.ts';
import { clockInController } from './clock-in.ts';
import { closingController } from './closings.ts';
import { dayController } from './days.ts';
import { documentController } from './documents.ts';
import { hiringController } from './hiring.ts';
import { employmentController } from './employment.ts';
import { leaveController } from './leaves.ts';
import { legalFileController } from './legal-files.ts';
import { organizationController } from './organization.ts';
import { peopleImportController } from './people-imports.ts';
import { payrollController } from './payroll.ts';
import { peopleController } from './people.ts';
import { profileController } from './profiles.ts';
import { qrController } from './qr.ts';
import { punchHistoryController } from './punch-history.ts';
import { rotaController } from './rota.ts';
import { scheduleController } from './schedules.ts';
import { sharedClockController } from './shared-clock.ts';
import { siteController } from './sites.ts';
import { tableController } from './tables.ts';
import { timesheetReportController } from './timesheet-reports.ts';
import { uploadController } from './uploads.ts';

export const controllers: Controller<typeof routes> = {
  ...accountController,
  ...activationController,
  ...peopleController,
  ...peopleImportController,
  ...employmentController,
  ...organizationController,
  ...siteController,
  ...scheduleController,
  ...rotaController,
  ...clockInController,
  ...qrController,
  ...sharedClockController,
  ...punchHistoryController,
  ...profileController,
  ...hiringController,
  ...dayController,
  ...closingController,
  ...leaveController,
  ...auditController,
  ...timesheetReportController,
  ...payrollController,
  ...uploadController,
  ...tableController,
  ...documentController,
  ...legalFileController,
};
