import {
  addDays,
  allowedSites,
  type ClockSetup,
  hoursOn,
  type Page,
  type Punch,
  type PunchQuery,
  type Receipt,
  startOfDate,
  termsOn,
} from '@batente/domain';
import type { Actor, Context } from '../context.ts';
import { findApprovals } from '../repositories/day-facts.ts';
import { findEmploymentHistory } from '../repositories/employment.ts';
import { findReceipt, pageOfPunches } from '../repositories/punches.ts';
import { findSites } from '../repositories/sites.ts';
import { orNotFound, requireInScope, todayAt, visiblePerson } from './access.ts';
import { faceGateOf } from './faces.ts';
import { holidayDates } from './holidays.ts';
import { loadScheduleTerms } from './schedules.ts';

export async function listPunches(context: Context, actor: Actor, query: PunchQuery): Promise<Page<Punch>> {
  const personId = query.personId ?? (actor.role === 'hr' ? undefined : actor.id);
  if (personId) await visiblePerson(context, actor, personId);

  // One person's dates are read in their own zone, and the whole company's in its zone.
  const terms = personId ? (await loadScheduleTerms(context.db, actor.companyId, personId))(personId) : [];
  const startOf = (date: string): Date =>
    startOfDate(hoursOn(terms, date)?.timezone ?? actor.company.timezone, date);
  return pageOfPunches(context.db, actor.companyId, {
    ...query,
    personId,
    since: query.from ? startOf(query.from) : undefined,
    before: query.to ? startOf(addDays(query.to, 1)) : undefined,
  });
}

export async function readReceipt(context: Context, actor: Actor, punchId: string): Promise<Receipt> {
  const stored = await findReceipt(context.db, punchId);
  const receipt = orNotFound(stored?.receipt.companyId === actor.companyId ? stored.receipt : undefined);
  requireInScope(actor, receipt.personId);
  return receipt;
}

export async function readClockSetup(context: Context, actor: Actor): Promise<ClockSetup> {
  const { db } = context;
  const today = todayAt(context, actor.company);
  const [termsOf, holidays, sites, recent, corrections] = await Promise.all([
    loadScheduleTerms(db, actor.companyId, actor.id),
    holidayDates(db, actor, addDays(today, -2), addDays(today, 60)),
    findSites(db, actor.companyId),
    pageOfPunches(db, actor.companyId, { personId: actor.id, limit: 20 }),
    findApprovals(db, [actor.id], addDays(today, -1), today),
  ]);
  return {
    terms: termsOf(actor.id),
    holidays,
    sites: allowedSites(
      sites,
      termsOn(await findEmploymentHistory(db, actor.companyId, actor.id), today).siteIds,
    ),
    faceGate: faceGateOf(actor),
    recentPunches: recent.items,
    corrections,
  };
}
