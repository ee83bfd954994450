import { setImmediate } from 'node:timers/promises';
import { termsOn } from '@batente/domain';
import { legalFileName, writeAcjef, writeAej, writeAfdt } from '@batente/domain/legal-files';
import type { Context } from '../../context.ts';
import { findEmploymentHistories } from '../../repositories/employment.ts';
import { findImportedRecorders } from '../../repositories/ledger-records.ts';
import { belongsInClosing } from '../../repositories/open-items.ts';
import { companyScope } from '../../repositories/scope.ts';
import { type Employee, findEmployees } from '../../repositories/timesheet-facts.ts';
import { readPayrollTotals } from '../closings/totals.ts';
import { streamCalendars } from '../timesheet/calendars.ts';
import { readMarks, readTimesheet, type TimesheetScope } from '../timesheet/read.ts';
import type { FileHeading, LegalFile } from './heading.ts';

interface EstablishmentScope extends TimesheetScope<Employee> {
  /** Leaves out the days that someone spent in another establishment, before or after a transfer. */
  daysHere<Item extends { person: Employee; days: { date: string }[] }>(
    items: AsyncIterable<Item>,
  ): AsyncIterable<Item>;
}

/** Everyone who was employed or punched in the period, and belonged to the establishment on one of its dates. */
export async function establishmentScope(
  context: Context,
  { company, establishmentId, from, to }: FileHeading,
): Promise<EstablishmentScope> {
  const people = await findEmployees(
    context.db,
    companyScope(company.id),
    'pis',
    belongsInClosing({ from, to }, company.timezone),
  );
  const histories = await findEmploymentHistories(context.db, company.id, { from, to });
  const isHere = (terms: { establishmentId: string }): boolean => terms.establishmentId === establishmentId;
  return {
    company,
    people: people.filter(({ id }) => histories.get(id)?.some(isHere)),
    async *daysHere(items) {
      for await (const item of items) {
        const history = histories.get(item.person.id) ?? [];
        if (history.every(isHere)) yield item;
        else yield { ...item, days: item.days.filter(({ date }) => isHere(termsOn(history, date))) };
      }
    },
  };
}

/** A client that reads as fast as we write would otherwise block every other request. */
async function* yieldingToEventLoop(pieces: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
  for await (const piece of pieces) yield await setImmediate(piece);
}

/** The files that are worked out from the timesheet. */
export function treatedFile(
  context: Context,
  kind: 'aej' | 'afdt' | 'acjef',
  heading: FileHeading,
): LegalFile {
  async function* pieces(): AsyncGenerator<Uint8Array> {
    const scope = await establishmentScope(context, heading);
    const personIds = scope.people.map(({ id }) => id);
    const calendars = streamCalendars(context.db, heading.company, personIds, heading);
    if (kind === 'acjef')
      return yield* writeAcjef(heading, calendars, scope.daysHere(readTimesheet(context, scope, heading)));
    if (kind === 'afdt')
      return yield* writeAfdt(heading, scope.daysHere(readMarks(context, scope, heading, ['recorder'])));
    const workforce = scope.daysHere(readPayrollTotals(context, scope, heading, ['recorder']));
    const importedRecorders = await findImportedRecorders(context.db, personIds, heading);
    yield* writeAej(heading, { people: scope.people, importedRecorders, calendars, workforce });
  }
  return { name: legalFileName(kind, heading), pieces: yieldingToEventLoop(pieces()) };
}
