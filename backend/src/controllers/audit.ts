import type { auditRoutes } from '@batente/domain';
import type { Controller } from '../http/controller.ts';
import { listAuditEntries } from '../services/audit-log.ts';

export const auditController: Controller<typeof auditRoutes> = {
  listAuditEntries: ({ context, actor, query }) => listAuditEntries(context, actor, query),
};
