import { addDays, type AuditEntry, type AuditQuery, id, type Page, startOfDate } from '@batente/domain';
import type { Actor, Context } from '../context.ts';
import { findRecordNames, pageOfAuditEntries } from '../repositories/audit.ts';
import { narrowScope } from './access.ts';

const isId = (value: unknown): value is string => typeof value === 'string' && id.safeParse(value).success;

function idsIn(fields: AuditEntry['after']): string[] {
  return Object.values(fields ?? {})
    .flat()
    .filter(isId);
}

function withNames(fields: AuditEntry['after'], names: Map<string, string>): AuditEntry['after'] {
  const named = (value: unknown): unknown =>
    Array.isArray(value) ? value.map(named) : (names.get(String(value)) ?? value);
  return fields && Object.fromEntries(Object.entries(fields).map(([field, value]) => [field, named(value)]));
}

export async function listAuditEntries(
  context: Context,
  actor: Actor,
  { from, to, personId, ...query }: AuditQuery,
): Promise<Page<AuditEntry>> {
  const { timezone } = actor.company;
  const page = await pageOfAuditEntries(context.db, await narrowScope(context, actor, personId), {
    ...query,
    since: from ? startOfDate(timezone, from) : undefined,
    before: to ? startOfDate(timezone, addDays(to, 1)) : undefined,
  });
  const ids = page.items.flatMap(({ before, after }) => [...idsIn(before), ...idsIn(after)]);
  const names = await findRecordNames(context.db, actor.companyId, [...new Set(ids)]);
  const items = page.items.map((entry) => ({
    ...entry,
    at: entry.at.toISOString(),
    before: withNames(entry.before, names),
    after: withNames(entry.after, names),
  }));
  return { ...page, items };
}
