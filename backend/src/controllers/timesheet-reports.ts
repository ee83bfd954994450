import type { timesheetReportRoutes } from '@batente/domain';
import type { Controller } from '../http/controller.ts';
import {
  answerTimesheet,
  countAcknowledgements,
  listAcknowledgements,
  listDisputes,
  readClosedTimesheet,
  recordPaperSignatures,
  remindOfTimesheets,
} from '../services/timesheet-reports/acknowledge.ts';
import { leavingFile } from '../services/timesheet-reports/leaving-file.ts';
import { timesheetPdf, timesheetsPdf } from '../services/timesheet-reports/print.ts';

export const timesheetReportController: Controller<typeof timesheetReportRoutes> = {
  printTimesheets: ({ context, actor, query }) => timesheetsPdf(context, actor, query),
  printTimesheet: ({ context, actor, params, query }) => timesheetPdf(context, actor, params.personId, query),
  downloadLeavingFile: ({ context, actor, params }) => leavingFile(context, actor, params.id),
  listAcknowledgements: ({ context, actor, query }) => listAcknowledgements(context, actor, query),
  countAcknowledgements: ({ context, actor, query }) => countAcknowledgements(context, actor, query),
  listDisputes: ({ context, actor, query }) => listDisputes(context, actor, query),
  getClosedTimesheet: ({ context, actor, params }) =>
    readClosedTimesheet(context, actor, params.id, params.personId),
  answerTimesheet: ({ context, actor, params, body }) => answerTimesheet(context, actor, params.id, body),
  remindOfTimesheets: ({ context, actor, params, body }) =>
    remindOfTimesheets(context, actor, params.id, body.personIds ?? null),
  recordPaperSignatures: ({ context, actor, params, body }) =>
    recordPaperSignatures(context, actor, params.id, body.personIds),
};
