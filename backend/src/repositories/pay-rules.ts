import type { Dated, PayRules } from '@batente/domain';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { payRules, payRuleVersions } from '../db/schema/pay-rules.ts';

export interface PayRulesHistory {
  id: string;
  name: string;
  archived: boolean;
  versions: Dated<PayRules>[];
}

/** The company's default first and the others by name, archived ones included. */
export function findPayRules(db: Database, companyId: string, id?: string): Promise<PayRulesHistory[]> {
  const { rules, effectiveOn, changed } = payRuleVersions;
  return db
    .select({
      id: payRules.id,
      name: payRules.name,
      archived: payRules.archived,
      versions: sql<Dated<PayRules>[]>`jsonb_agg(
        ${rules} || jsonb_build_object('effectiveOn', ${effectiveOn}, 'changed', ${changed}) order by ${effectiveOn})`,
    })
    .from(payRules)
    .innerJoin(payRuleVersions, eq(payRuleVersions.payRulesId, payRules.id))
    .where(and(eq(payRules.companyId, companyId), id ? eq(payRules.id, id) : undefined))
    .groupBy(payRules.id)
    .orderBy(ne(payRules.id, companyId), payRules.name, payRules.id);
}

/** Adds the rules, or replaces them and all their versions. */
export async function savePayRules(
  db: Database,
  companyId: string,
  { id, versions, ...details }: PayRulesHistory,
): Promise<void> {
  await db
    .insert(payRules)
    .values({ id, companyId, ...details })
    .onConflictDoUpdate({ target: payRules.id, set: details });
  await db.delete(payRuleVersions).where(eq(payRuleVersions.payRulesId, id));
  await db
    .insert(payRuleVersions)
    .values(
      versions.map(({ effectiveOn, changed, ...rules }) => ({ payRulesId: id, effectiveOn, changed, rules })),
    );
}
