import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, addMonths } from '../time/calendar.ts';
import { bankBalance, EMPTY_BANK, settleBank } from './bank.ts';

const entry = (date: string, minutes: number, months = 6) => ({
  date,
  minutes,
  kind: minutes > 0 ? 'overtime' : 'missing',
  expiresOn: minutes > 0 ? addMonths(date, months) : null,
});
const settle = (entries, until, lastDays = []) => settleBank(EMPTY_BANK, entries, { until, lastDays });

test('a debit spends the oldest credit, and what is left is paid at its term or on leaving', () => {
  const entries = [
    entry('2027-01-11', 120),
    entry('2027-02-15', 90),
    entry('2027-03-10', -150),
    entry('2027-04-05', 45),
  ];
  expect(settle(entries, '2027-08-14').state.credits).toEqual([
    { minutes: 60, expiresOn: '2027-08-15' },
    { minutes: 45, expiresOn: '2027-10-05' },
  ]);
  const settled = settle(entries, '2027-12-31', ['2027-09-01']);
  expect(settled.entries.slice(4)).toMatchObject([
    { date: '2027-08-15', kind: 'expired', minutes: -60 },
    { date: '2027-09-01', kind: 'leaving', minutes: -45 },
  ]);
  expect(settled.state).toEqual(EMPTY_BANK);
});

test('a credit pays off debt first, and a debt neither expires nor is deducted on leaving', () => {
  const { entries, state } = settle([entry('2027-01-11', -100), entry('2027-01-12', 30)], '2028-01-01', [
    '2027-10-01',
  ]);
  expect([entries.length, bankBalance(state)]).toEqual([2, -70]);
});

test('a term that ends in a shorter month ends with it', () => {
  expect([addMonths('2026-08-31', 6), addMonths('2027-08-31', 6)]).toEqual(['2027-02-28', '2028-02-29']);
});

test('the balance is the sum of the entries, wherever the bank is stopped and taken up again', () => {
  const someDate = fc.nat(400).map((days) => addDays('2027-01-01', days));
  const movements = fc.array(
    fc
      .tuple(someDate, fc.integer({ min: -480, max: 480 }), fc.integer({ min: 1, max: 12 }))
      .map((made) => entry(...made)),
    { maxLength: 40, size: 'max' },
  );
  fc.assert(
    fc.property(movements, someDate, fc.array(someDate, { maxLength: 2 }), (all, stop, lastDays) => {
      const whole = settle(all, '2028-03-01', lastDays);
      expect(whole.entries.reduce((sum, { minutes }) => sum + minutes, 0)).toBe(bankBalance(whole.state));
      const first = settle(all, stop, lastDays);
      const rest = settleBank(
        first.state,
        all.filter(({ date }) => date > stop),
        {
          until: '2028-03-01',
          lastDays: lastDays.filter((date) => date > stop),
        },
      );
      expect({ entries: [...first.entries, ...rest.entries], state: rest.state }).toEqual(whole);
    }),
  );
});
