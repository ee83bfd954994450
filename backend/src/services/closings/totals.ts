import {
  isWholeAbsence,
  type PayrollTotals,
  startOfDate,
  type TimesheetDay,
  timesheetTotals,
} from '@batente/domain';
import type { Context } from '../../context.ts';
import { findRestWaivers, findUnrecordedBefore } from '../../repositories/closed-timesheets.ts';
import type { PunchField, PunchWith } from '../../repositories/timesheet-facts.ts';
import { type BankLedger, bankTotalsOf, loadBankLedgers } from '../bank/ledger.ts';
import { byPerson, type Period } from '../timesheet/groups.ts';
import { type PersonDays, readTimesheet, type TimesheetScope } from '../timesheet/read.ts';

const PEOPLE_AT_ONCE = 500;

export interface PersonTotals<Person, Day = TimesheetDay> extends PersonDays<Person, Day> {
  totals: PayrollTotals;
  ledger: BankLedger | null;
}

/**
 * Whoever starts clocking in on a Wednesday, years after being hired, seems to have missed that Monday and Tuesday.
 * In their first period, only its own absences cost a weekly rest.
 */
function forgiveEarlierAbsences(days: TimesheetDay[]): void {
  for (const day of days) {
    if (day.closed || isWholeAbsence(day)) return;
    day.losesWeeklyRest = false;
  }
}

/** `readTimesheet`, with each person's totals for payroll. The table, the PDF and a closing all read this. */
export async function* readPayrollTotals<Person extends { id: string }, Field extends PunchField = never>(
  context: Pick<Context, 'db' | 'clock'>,
  { company, people: everyone }: TimesheetScope<Person>,
  period: Period,
  punchFields: readonly Field[] = [],
): AsyncGenerator<PersonTotals<Person, TimesheetDay<PunchWith<Field>>>, undefined> {
  for (let start = 0; start < everyone.length; start += PEOPLE_AT_ONCE) {
    const people = everyone.slice(start, start + PEOPLE_AT_ONCE);
    const ids = people.map(({ id }) => id);
    const [ledgerOf, waiversOf, newcomers] = await Promise.all([
      loadBankLedgers(context, company, ids, period),
      findRestWaivers(context.db, ids, period.from, period.to).then(byPerson),
      findUnrecordedBefore(context.db, ids, period.from, startOfDate(company.timezone, period.from)),
    ]);
    for await (const read of readTimesheet(context, { company, people }, period, punchFields)) {
      if (newcomers.has(read.person.id)) forgiveEarlierAbsences(read.days);
      const { lostRestDates, ...sums } = timesheetTotals(read.days);
      const isWaived = (date: string): boolean =>
        waiversOf(read.person.id).some((waiver) => waiver.date === date);
      const ledger = ledgerOf(read.person.id, read.days);
      const totals = {
        ...sums,
        lostRestDates: lostRestDates.filter((date) => !isWaived(date)),
        waivedRestDates: lostRestDates.filter(isWaived),
        bank: ledger && bankTotalsOf(ledger),
      };
      yield { ...read, totals, ledger };
    }
  }
}
