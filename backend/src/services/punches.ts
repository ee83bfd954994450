import {
  addDays,
  allowedSites,
  type ClockSetup,
  dayOfDate,
  type Page,
  type Punch,
  type PunchQuery,
  type Receipt,
  routes,
  startOfDate,
  termsOn,
} from '@batente/domain';
import type { Actor, Context } from '../context.ts';
import type { OutgoingFile } from '../files.ts';
import { receiptPdf } from '../pdf/receipt.ts';
import { findEmploymentHistory } from '../repositories/employment.ts';
import { findTemplate } from '../repositories/faces.ts';
import { findReceipt, pageOfPunches } from '../repositories/punches.ts';
import { personScope } from '../repositories/scope.ts';
import { findSites } from '../repositories/sites.ts';
import { signerAt } from '../signing/certificate.ts';
import { narrowScope, orNotFound, requireInScope, seesAsSupervisor, todayAt } from './access.ts';
import { faceGateOf } from './faces.ts';
import { loadCalendars } from './timesheet/calendars.ts';
import { readClockDays } from './timesheet/clock-days.ts';

/** A seal is a hash of the CPF and the seal before it, so two in a row give the CPF away. A place may be a clinic. */
const HIDDEN_FROM_SUPERVISORS = { seal: null, lat: null, lng: null };

export async function listPunches(context: Context, actor: Actor, query: PunchQuery): Promise<Page<Punch>> {
  // A supervisor who names nobody is looking at their own receipts.
  const personId = query.personId ?? (actor.scope.reach === 'company' ? undefined : actor.id);
  const scope = await narrowScope(context, actor, personId);

  // One person's dates are read in their own zone, and the whole company's in its zone.
  const calendar = personId ? (await loadCalendars(context.db, actor.company, [personId]))(personId) : null;
  const startOf = (date: string): Date =>
    startOfDate(calendar ? calendar(dayOfDate(date)).zone : actor.company.timezone, date);
  const page = await pageOfPunches(context.db, scope, {
    ...query,
    since: query.from ? startOf(query.from) : undefined,
    before: query.to ? startOf(addDays(query.to, 1)) : undefined,
  });
  if (!personId || !seesAsSupervisor(actor, personId)) return page;
  return { ...page, items: page.items.map((punch) => ({ ...punch, ...HIDDEN_FROM_SUPERVISORS })) };
}

/** Latest first, and without the columns that are only the server's. */
export async function allPunchesOf(
  context: Context,
  actor: Actor,
  personId: string,
  cursor?: string,
): Promise<Punch[]> {
  const page = await listPunches(context, actor, { personId, limit: 500, cursor });
  const { items, nextCursor } = routes.listPunches.response.parse(page);
  return nextCursor ? [...items, ...(await allPunchesOf(context, actor, personId, nextCursor))] : items;
}

export async function readReceipt(context: Context, actor: Actor, punchId: string): Promise<Receipt> {
  const stored = await findReceipt(context.db, punchId);
  const receipt = orNotFound(stored?.receipt.companyId === actor.companyId ? stored.receipt : undefined);
  requireInScope(actor, receipt.personId);
  return receipt;
}

/** Made and signed on request, so that the morning rush pays nothing for it. */
export async function printReceipt(context: Context, actor: Actor, punchId: string): Promise<OutgoingFile> {
  const receipt = await readReceipt(context, actor, punchId);
  const now = context.clock.now();
  return {
    name: `Comprovante_${receipt.employer.cnpj}_${receipt.nsr ?? receipt.id}.pdf`,
    contentType: 'application/pdf',
    content: await receiptPdf(receipt, actor.language, signerAt(context.signer, now), now),
  };
}

export async function readClockSetup(context: Context, actor: Actor): Promise<ClockSetup> {
  const { db } = context;
  const today = todayAt(context, actor.company);
  const [history, sites, recent] = await Promise.all([
    findEmploymentHistory(db, actor.companyId, actor.id),
    findSites(db, actor.companyId),
    pageOfPunches(db, personScope(actor.companyId, actor.id), { limit: 20 }),
  ]);
  return {
    // Read after the recent punches, because the phone assumes that `days` includes all of them.
    days: await readClockDays(context, actor.company, actor),
    sites: allowedSites(sites, termsOn(history, today).siteIds),
    faceGate: faceGateOf(actor),
    faceMisses: (await findTemplate(context.db, actor.id))?.misses ?? 0,
    recentPunches: recent.items,
  };
}
