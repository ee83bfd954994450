import {
  ApiError,
  compareEvents,
  dominioCodeFaults,
  payrollEntries,
  payrollEventName,
  type PayrollFormat,
  type PayrollPerson,
  type PayrollSettings,
  payrollSettings,
  type PayrollSummary,
  payrollTable,
  peopleWithoutDominioNumber,
  writeDominio,
} from '@batente/domain';
import type { Actor, Context } from '../context.ts';
import { batchesOf, mapYielding } from '../event-loop.ts';
import { fileNameOf, type OutgoingFile } from '../files.ts';
import { lockCompany } from '../repositories/companies.ts';
import {
  findPayrollPersonIds,
  findPayrollRows,
  findPayrollSettings,
  type PayrollRow,
  putPayrollSettings,
} from '../repositories/payroll.ts';
import { spreadsheetFile } from '../spreadsheets/write.ts';
import { orNotFound } from './access.ts';
import { audited } from './audit.ts';
import { requireRevision, revisionOf } from './revisions.ts';
import type { Period } from './timesheet/groups.ts';
import { requireClosed } from './timesheet-reports/read.ts';

const MAX_NAMES_SHOWN = 5;
const numberOrder = new Intl.Collator('en', { numeric: true });

interface Payroll extends Period {
  people: (PayrollPerson & Omit<PayrollRow, 'totals'>)[];
}

export async function readPayrollSettings({ db }: Context, actor: Actor): Promise<PayrollSettings> {
  const settings = payrollSettings.parse((await findPayrollSettings(db, actor.companyId)) ?? {});
  return { ...settings, revision: revisionOf(settings) };
}

const inWords = ({ eventCodes, companyCodes, ...others }: PayrollSettings, { language }: Actor): object => ({
  ...others,
  eventCodes: eventCodes
    .map(({ event, code }) => `${payrollEventName(event, language)}: ${code}`)
    .sort()
    .join('; '),
  companyCodes: companyCodes.map(({ code }) => code).join(', '),
});

export function savePayrollSettings(
  context: Context,
  actor: Actor,
  { revision, ...fields }: PayrollSettings,
): Promise<PayrollSettings> {
  const hasCode = ({ code }: { code: string }): boolean => code !== '';
  const after = {
    ...fields,
    eventCodes: fields.eventCodes.filter(hasCode),
    companyCodes: fields.companyCodes.filter(hasCode),
  };
  if (new Set(after.eventCodes.map(({ event }) => event)).size < after.eventCodes.length)
    throw new ApiError('invalid_request', { eventCodes: 'invalid' });
  return audited(context, actor, async (context, record) => {
    await lockCompany(context.db, actor.companyId);
    const { revision: current, ...before } = await readPayrollSettings(context, actor);
    requireRevision(current, revision);
    await putPayrollSettings(context.db, actor.companyId, after);
    record({
      action: 'payroll_settings.changed',
      before: inWords(before, actor),
      after: inWords(after, actor),
    });
    return readPayrollSettings(context, actor);
  });
}

/** Those who have anything for payroll, by employee number, and last by name those who have none. */
async function readPayroll(context: Context, actor: Actor, closingId: string): Promise<Payroll> {
  const { id, from, to } = await requireClosed(context, actor.companyId, closingId);
  const people: Payroll['people'] = [];
  for (const personIds of batchesOf(await findPayrollPersonIds(context.db, id))) {
    for (const { totals, ...person } of await findPayrollRows(context.db, { id, to }, personIds)) {
      const entries = payrollEntries(orNotFound(totals));
      if (entries.length > 0) people.push({ entries, ...person });
    }
  }
  people.sort(({ employeeNumber: a }, { employeeNumber: b }) =>
    a && b ? numberOrder.compare(a, b) : Number(!a) - Number(!b),
  );
  return { from, to, people };
}

function summaryOf({ from, to, people }: Payroll): PayrollSummary {
  const events = new Map<string, PayrollSummary['events'][number]>();
  for (const { event, minutes, dates } of people.flatMap(({ entries }) => entries)) {
    const sum = events.get(event) ?? { people: 0, minutes: 0, days: 0 };
    events.set(event, {
      event,
      people: sum.people + 1,
      minutes: sum.minutes + minutes,
      days: sum.days + dates.length,
    });
  }
  const unnumbered = peopleWithoutDominioNumber(people);
  return {
    from,
    to,
    peopleCount: people.length,
    events: [...events.values()].sort((a, b) => compareEvents(a.event, b.event)),
    establishments: [
      ...new Map(people.map(({ establishment }) => [establishment.id, establishment])).values(),
    ],
    unnumbered: {
      count: unnumbered.length,
      firstNames: unnumbered.slice(0, MAX_NAMES_SHOWN).map(({ name }) => name),
    },
  };
}

export async function summarizePayroll(
  context: Context,
  actor: Actor,
  closingId: string,
): Promise<PayrollSummary> {
  return summaryOf(await readPayroll(context, actor, closingId));
}

export async function exportPayroll(
  context: Context,
  actor: Actor,
  closingId: string,
  format: PayrollFormat,
): Promise<OutgoingFile> {
  const { language } = actor;
  const payroll = await readPayroll(context, actor, closingId);
  const settings = await readPayrollSettings(context, actor);
  const name = fileNameOf({ en: 'payroll', pt: 'folha' }[language], payroll.from, payroll.to);
  if (format !== 'dominio') {
    const { headers, rowsOf } = payrollTable(payroll, settings, language);
    const rows = (await mapYielding(payroll.people, rowsOf)).flat();
    return spreadsheetFile({ name, format, language, headers, rows });
  }

  const { events, establishments, unnumbered } = summaryOf(payroll);
  if (unnumbered.count > 0) throw new ApiError('dominio_needs_numbers');
  if (
    dominioCodeFaults(
      settings,
      events,
      establishments.map(({ id }) => id),
    ).size > 0
  )
    throw new ApiError('dominio_needs_codes');
  return {
    name: `${name}-dominio.txt`,
    contentType: 'text/plain',
    content: Buffer.from(writeDominio(payroll.people, payroll.to, settings)),
  };
}
