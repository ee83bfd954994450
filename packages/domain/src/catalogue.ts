import { activationErrors, activationRoutes } from './accounts/activation.ts';
import { accountErrors, accountRoutes } from './accounts/contract.ts';
import { commonErrors } from './api/errors.ts';
import { auditRoutes } from './audit/contract.ts';
import { clockInErrors, faceRoutes, punchRoutes } from './clock-in/contract.ts';
import { bankErrors, bankRoutes } from './closings/bank-contract.ts';
import { closingErrors, closingRoutes } from './closings/contract.ts';
import { dayErrors, dayRoutes } from './days/contract.ts';
import { documentErrors, documentRoutes } from './documents/contract.ts';
import { employmentErrors, employmentRoutes } from './employment/contract.ts';
import { hiringErrors, hiringRoutes } from './hiring/contract.ts';
import type { Language } from './language.ts';
import { leaveErrors, leaveRoutes } from './leaves/contract.ts';
import { legalFileErrors, legalFileRoutes } from './legal-files/contract.ts';
import { organizationErrors, organizationRoutes } from './organization/contract.ts';
import { payrollErrors, payrollRoutes } from './payroll/contract.ts';
import { peopleErrors, peopleRoutes } from './people/contract.ts';
import { peopleImportErrors, peopleImportRoutes } from './people/import-contract.ts';
import { profileErrors, profileRoutes } from './profiles/contract.ts';
import { qrErrors, qrRoutes } from './qr/contract.ts';
import { punchHistoryErrors, punchHistoryRoutes } from './punch-history/contract.ts';
import { rotaErrors, rotaRoutes } from './rota/contract.ts';
import { scheduleErrors, scheduleRoutes } from './schedules/contract.ts';
import { sharedClockErrors, sharedClockRoutes } from './shared-clock/contract.ts';
import { siteErrors, siteRoutes } from './sites/contract.ts';
import { tableErrors, tableRoutes } from './tables/contract.ts';
import { timesheetReportErrors, timesheetReportRoutes } from './timesheet-reports/contract.ts';
import { uploadErrors, uploadRoutes } from './uploads/contract.ts';

/** Every route of the API. The server, its OpenAPI page and the apps' clients are all built from this. */
export const routes = {
  ...accountRoutes,
  ...activationRoutes,
  ...peopleRoutes,
  ...peopleImportRoutes,
  ...employmentRoutes,
  ...organizationRoutes,
  ...siteRoutes,
  ...scheduleRoutes,
  ...rotaRoutes,
  ...faceRoutes,
  ...punchRoutes,
  ...qrRoutes,
  ...sharedClockRoutes,
  ...punchHistoryRoutes,
  ...profileRoutes,
  ...hiringRoutes,
  ...dayRoutes,
  ...closingRoutes,
  ...bankRoutes,
  ...leaveRoutes,
  ...auditRoutes,
  ...timesheetReportRoutes,
  ...payrollRoutes,
  ...uploadRoutes,
  ...tableRoutes,
  ...documentRoutes,
  ...legalFileRoutes,
};
export type RouteName = keyof typeof routes;

export const errors = {
  ...commonErrors,
  ...accountErrors,
  ...activationErrors,
  ...peopleErrors,
  ...peopleImportErrors,
  ...employmentErrors,
  ...organizationErrors,
  ...siteErrors,
  ...scheduleErrors,
  ...rotaErrors,
  ...clockInErrors,
  ...qrErrors,
  ...sharedClockErrors,
  ...punchHistoryErrors,
  ...profileErrors,
  ...hiringErrors,
  ...dayErrors,
  ...closingErrors,
  ...bankErrors,
  ...leaveErrors,
  ...timesheetReportErrors,
  ...payrollErrors,
  ...uploadErrors,
  ...tableErrors,
  ...documentErrors,
  ...legalFileErrors,
};
export type ErrorCode = keyof typeof errors;

export function isErrorCode(code: unknown): code is ErrorCode {
  return typeof code === 'string' && Object.hasOwn(errors, code);
}

/** `fallback` stands in for a code that this version does not know. */
export function errorText(code: string, language: Language, fallback: ErrorCode = 'invalid'): string {
  return errors[isErrorCode(code) ? code : fallback][language];
}

/** A refusal. The server throws it, and the apps' clients throw it again on their side. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  /** Error codes by the dotted path of the field that they concern. */
  readonly fields: Record<string, string> | undefined;

  constructor(code: ErrorCode, fields?: Record<string, string>) {
    const { en, status = 400, field } = errors[code];
    const causes = Object.entries(fields ?? {})
      .filter(([, cause]) => cause !== code)
      .map(([path, cause]) => `${path}: ${errorText(cause, 'en')}`);
    super([en, ...causes].join(' '));
    this.code = code;
    this.status = status;
    this.fields = fields ?? (field ? { [field]: code } : undefined);
  }
}
