import {
  type PayrollTotals,
  type TimesheetDay,
  type TimesheetTotals,
  timesheetTotals,
} from '@batente/domain';
import type { Context } from '../../context.ts';
import { batchesOf } from '../../event-loop.ts';
import type { PunchField, PunchWith } from '../../repositories/timesheet-facts.ts';
import { findWaivers, type Waiver } from '../../repositories/waivers.ts';
import { type BankLedger, bankTotalsOf, loadBankLedgers } from '../bank/ledger.ts';
import { byPerson, type Period } from '../timesheet/groups.ts';
import { type PersonDays, readTimesheet, type TimesheetScope } from '../timesheet/read.ts';

const PEOPLE_AT_ONCE = 500;

export interface PersonTotals<Person, Day = TimesheetDay> extends PersonDays<Person, Day> {
  totals: PayrollTotals;
  ledger: BankLedger | null;
}

function afterWaivers(
  { lostRestDates, workedHolidays, ...sums }: TimesheetTotals,
  restWaivers: Waiver[],
  holidayWaivers: Waiver[],
): Omit<PayrollTotals, 'bank'> {
  const isWaived = (waivers: Waiver[], date: string): boolean => waivers.some((each) => each.date === date);
  const paidHolidays = workedHolidays.filter(({ date }) => !isWaived(holidayWaivers, date));
  return {
    ...sums,
    lostRestDates: lostRestDates.filter((date) => !isWaived(restWaivers, date)),
    waivedRestDates: lostRestDates.filter((date) => isWaived(restWaivers, date)),
    paidHolidayDates: paidHolidays.map(({ date }) => date),
    waivedHolidayDates: workedHolidays
      .map(({ date }) => date)
      .filter((date) => isWaived(holidayWaivers, date)),
    holidayMin: paidHolidays.reduce((sum, { minutes }) => sum + minutes, 0) || undefined,
  };
}

/** `readTimesheet`, with each person's totals for payroll. The table, the PDF and a closing all read this. */
export async function* readPayrollTotals<Person extends { id: string }, Field extends PunchField = never>(
  context: Pick<Context, 'db' | 'clock'>,
  { company, people: everyone }: TimesheetScope<Person>,
  period: Period,
  punchFields: readonly Field[] = [],
): AsyncGenerator<PersonTotals<Person, TimesheetDay<PunchWith<Field>>>, undefined> {
  for (const people of batchesOf(everyone, PEOPLE_AT_ONCE)) {
    const ids = people.map(({ id }) => id);
    const [ledgerOf, restWaiversOf, holidayWaiversOf] = await Promise.all([
      loadBankLedgers(context, company, ids, period),
      findWaivers(context.db, 'rest_waiver', ids, period).then(byPerson),
      findWaivers(context.db, 'holiday_waiver', ids, period).then(byPerson),
    ]);
    for await (const read of readTimesheet(context, { company, people }, period, punchFields)) {
      const { id } = read.person;
      const ledger = ledgerOf(id, read.days);
      const totals = {
        ...afterWaivers(timesheetTotals(read.days), restWaiversOf(id), holidayWaiversOf(id)),
        bank: ledger && bankTotalsOf(ledger),
      };
      yield { ...read, totals, ledger };
    }
  }
}
