import type { payrollRoutes } from '@batente/domain';
import type { Controller } from '../http/controller.ts';
import {
  exportPayroll,
  readPayrollSettings,
  savePayrollSettings,
  summarizePayroll,
} from '../services/payroll.ts';

export const payrollController: Controller<typeof payrollRoutes> = {
  getPayrollSettings: ({ context, actor }) => readPayrollSettings(context, actor),
  savePayrollSettings: ({ context, actor, body }) => savePayrollSettings(context, actor, body),
  summarizePayroll: ({ context, actor, params }) => summarizePayroll(context, actor, params.id),
  exportPayroll: ({ context, actor, params, query }) =>
    exportPayroll(context, actor, params.id, query.format),
};
