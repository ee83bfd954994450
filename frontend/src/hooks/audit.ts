import type { AuditEntry, RouteInput } from '@batente/domain';
import { type List, useApiList } from './api';

export const useAuditEntries = (query: RouteInput<'listAuditEntries'>['query']): List<AuditEntry> =>
  useApiList('listAuditEntries', { query });
