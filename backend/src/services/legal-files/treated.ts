import { setImmediate } from 'node:timers/promises';
import { legalFileName, writeAcjef, writeAej, writeAfdt } from '@batente/domain/legal-files';
import type { Context } from '../../context.ts';
import { findImportedRecorders } from '../../repositories/ledger-records.ts';
import { belongsInFile, findTermsElsewhere } from '../../repositories/legal-files.ts';
import { companyScope } from '../../repositories/scope.ts';
import { type Employee, findEmployees } from '../../repositories/timesheet-facts.ts';
import { readPayrollTotals } from '../closings/totals.ts';
import { streamCalendars } from '../timesheet/calendars.ts';
import { byPerson } from '../timesheet/groups.ts';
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
  const period = { from, to };
  const people = await findEmployees(
    context.db,
    companyScope(company.id),
    'pis',
    belongsInFile(establishmentId, period, company.timezone),
  );
  const personIds = people.map(({ id }) => id);
  const elsewhereOf = byPerson(await findTermsElsewhere(context.db, establishmentId, personIds, period));
  return {
    company,
    people,
    async *daysHere(items) {
      for await (const item of items) {
        const elsewhere = elsewhereOf(item.person.id);
        const days = item.days.filter(
          ({ date }) => !elsewhere.some(({ effectiveOn, until }) => effectiveOn <= date && date < until),
        );
        yield { ...item, days };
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
