import { addDays, dayOfDate, weekdayOf } from '@batente/domain';
import { beforeEach } from 'vitest';
import { closePeriod, punchDates } from '../support/closings.ts';
import { createCompany } from '../support/company.ts';
import { rowsOf } from '../support/timesheets.ts';
import { useServer } from './use-server.ts';

// Months worked out by hand, from the punches to the payroll file. July and August 2027 have 22 weekdays each and no
// holiday, and July begins on a Thursday.
export const JULY = { from: '2027-07-01', to: '2027-07-31' };
export const AUGUST = { from: '2027-08-01', to: '2027-08-31' };

const weekdaysOf = ({ from, to }) =>
  Array.from({ length: dayOfDate(to) - dayOfDate(from) + 1 }, (_, index) => addDays(from, index)).filter(
    (date) => weekdayOf(dayOfDate(date)) % 6 !== 0,
  );

/** A test file's server, with its clock after both months. */
export async function useBakery() {
  const server = await useServer();
  beforeEach(() => server.clock.set('2027-09-06T12:00-03:00'));

  const work = (member, period, exceptions = {}) =>
    punchDates(server, member, {
      ...Object.fromEntries(weekdaysOf(period).map((date) => [date, '08:00 17:00'])),
      ...exceptions,
    });

  async function bakery() {
    const company = await createCompany(server);
    const { api } = company.hr;
    await api.savePayrollSettings({ body: { hourFormat: 'clock' } });
    const bank = await api.createPayRules({ body: { name: 'Banco', bankMonths: 1 } });
    const rowsIn = async (closing) => rowsOf(await api.exportPayroll({ params: closing, query: {} }));
    return {
      ...company,
      rowsIn,
      withBank: { payRulesId: bank.id },
      close: (period) => closePeriod(company.hr, period),
      reopen: (closing) => api.reopenClosing({ params: closing, body: { comment: 'Engano' } }),
      payrollOf: async (closing) => (await rowsIn(closing)).map((row) => `${row.Event} ${row.Quantity}`),
    };
  }

  return { server, work, bakery };
}
