import {
  ApiError,
  LEGAL_PAY_RULES,
  type NamedPayRules,
  type Page,
  type PayRules,
  type PayRulesFields,
  versionOn,
  withChange,
} from '@batente/domain';
import type { Actor, Context } from '../context.ts';
import { findPayRules, type PayRulesHistory, savePayRules } from '../repositories/pay-rules.ts';
import { todayAt } from './access.ts';
import { revisionOf } from './revisions.ts';
import { versionedRecords } from './versioned-records.ts';

const payRules = versionedRecords<PayRules>('pay_rules', findPayRules, savePayRules);

function toPayRules(rules: PayRulesHistory, date: string): NamedPayRules {
  return { ...rules, ...versionOn(rules.versions, date), revision: revisionOf(rules) };
}

export async function listPayRules(context: Context, actor: Actor): Promise<Page<NamedPayRules>> {
  const today = todayAt(context, actor.company);
  const items = (await payRules.list(context, actor)).map((rules) => toPayRules(rules, today));
  return { items, nextCursor: null };
}

export async function addPayRules(
  context: Context,
  actor: Actor,
  { name, effectiveOn: _from, revision: _revision, ...figures }: PayRulesFields,
): Promise<NamedPayRules> {
  const rules = await payRules.add(context, actor, name, { ...LEGAL_PAY_RULES, ...figures });
  return toPayRules(rules, todayAt(context, actor.company));
}

export async function changePayRules(
  context: Context,
  actor: Actor,
  id: string,
  { name, effectiveOn: from, revision, ...figures }: PayRulesFields,
): Promise<NamedPayRules> {
  const effectiveOn = from ?? todayAt(context, actor.company);
  const { after } = await payRules.change(context, actor, { id, effectiveOn, name, revision }, (versions) =>
    withChange<PayRules>(versions, effectiveOn, figures),
  );
  return toPayRules(after, effectiveOn);
}

export async function archivePayRules(context: Context, actor: Actor, id: string): Promise<void> {
  if (id === actor.companyId) throw new ApiError('default_pay_rules');
  await payRules.archive(context, actor, id);
}

export async function removePayRulesVersion(
  context: Context,
  actor: Actor,
  id: string,
  date: string,
): Promise<void> {
  await payRules.removeVersion(context, actor, id, date);
}
