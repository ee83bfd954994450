import type { Screens } from '../../navigation/screen';
import { AuditLogScreen } from './AuditLogScreen';

export type AuditParams = {
  AuditLog: { personId?: string; authorId?: string; from?: string; to?: string } | undefined;
};

export const auditScreens: Screens<AuditParams> = {
  AuditLog: {
    path: 'audit-log',
    title: 'audit:title',
    component: AuditLogScreen,
    access: 'audit.read',
    drawer: { group: 'company', order: 60, icon: 'clipboard-text-clock-outline' },
  },
};
