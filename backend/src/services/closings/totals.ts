import { type PayrollTotals, type TimesheetDay, timesheetTotals } from '@batente/domain';
import type { Context } from '../../context.ts';
import { findRestWaivers } from '../../repositories/closed-timesheets.ts';
import type { PunchField, PunchWith } from '../../repositories/timesheet-facts.ts';
import { type BankLedger, bankTotalsOf, loadBankLedgers } from '../bank/ledger.ts';
import { byPerson, type Period } from '../timesheet/groups.ts';
import { type PersonDays, readTimesheet, type TimesheetScope } from '../timesheet/read.ts';

const PEOPLE_AT_ONCE = 500;

export interface PersonTotals<Person, Day = TimesheetDay> extends PersonDays<Person, Day> {
  totals: PayrollTotals;
  ledger: BankLedger | null;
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
    const [ledgerOf, waiversOf] = await Promise.all([
      loadBankLedgers(context, company, ids, period),
      findRestWaivers(context.db, ids, period.from, period.to).then(byPerson),
    ]);
    for await (const read of readTimesheet(context, { company, people }, period, punchFields)) {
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
