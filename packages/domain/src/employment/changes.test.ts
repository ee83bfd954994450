import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ApiError } from '../catalogue.ts';
import { addDays } from '../time/calendar.ts';
import {
  contractsOf,
  withDeactivated,
  withHiringDate,
  withLastDay,
  withReactivation,
  withRehiring,
} from './changes.ts';
import { companyZoneOn, withCompanyZone } from './company-zone.ts';
import { firstPeriod, isEmployedOn, maySignIn, termsOn } from './terms.ts';

const date = (day: number) => addDays('2026-11-30', day);
const hired = [firstPeriod('company', { hiredOn: date(1) })];
const employedDays = (history, count = 12) =>
  Array.from({ length: count }, (_, index) => index + 1).filter((day) =>
    isEmployedOn(termsOn(history, date(day)), date(day)),
  );

test('a new hiring date after a deactivation is a second contract', () => {
  const back = withReactivation(withDeactivated(hired, date(4), true), date(10));
  const history = withHiringDate(back, date(9));
  expect(contractsOf(history)).toMatchObject([
    { hiredOn: date(1), lastDay: date(3) },
    { hiredOn: date(9), lastDay: null },
  ]);
  expect(employedDays(history)).toEqual([1, 2, 3, 9, 10, 11, 12]);
});

test('dating the return of someone who has left again does not let them back in', () => {
  const back = withReactivation(withDeactivated(hired, date(3), true), date(6));
  const history = withHiringDate(withDeactivated(back, date(9), true), date(6));
  expect([employedDays(history), maySignIn(history, date(12))]).toEqual([[1, 2, 6, 7, 8], false]);
});

test('the first day of a second contract can be corrected, but not into the first', () => {
  const history = withRehiring(withLastDay(hired, date(3)), date(9));
  expect(employedDays(withHiringDate(history, date(11)))).toEqual([1, 2, 3, 11, 12]);
  expect(() => withHiringDate(history, date(3))).toThrow(/starts after the last day/);
});

test('whatever HR does, contracts stay in order, and a change of today leaves earlier days alone', () => {
  const step = fc.record({
    action: fc.constantFrom('lastDay', 'cancel', 'rehire', 'hiredOn', 'deactivate', 'reactivate'),
    day: fc.integer({ min: 1, max: 30 }),
    wait: fc.nat(3),
  });
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      let [history, today] = [hired, 1];
      for (const { action, day, wait } of steps) {
        today += wait;
        const before = history;
        try {
          history = {
            lastDay: () => withLastDay(history, date(day)),
            cancel: () => withLastDay(history, null),
            rehire: () => withRehiring(history, date(day)),
            hiredOn: () => withHiringDate(history, date(day)),
            deactivate: () => withDeactivated(history, date(today), true),
            reactivate: () => withReactivation(history, date(today)),
          }[action]();
        } catch (error) {
          expect(error).toBeInstanceOf(ApiError);
          expect(['lastDay', 'rehire', 'hiredOn']).toContain(action);
          continue;
        }
        contractsOf(history).forEach(({ hiredOn, lastDay }, index, contracts) => {
          expect(lastDay === null || hiredOn <= lastDay).toBe(true);
          if (index > 0) expect(contracts[index - 1].lastDay < hiredOn).toBe(true);
        });
        if (action === 'rehire') expect(maySignIn(history, date(today))).toBe(true);
        if (!action.endsWith('activate')) continue;
        expect(maySignIn(history, date(today))).toBe(action === 'reactivate');
        expect(employedDays(history, today - 1)).toEqual(employedDays(before, today - 1));
      }
    }),
    { numRuns: 500 },
  );
});

test("a company's zone holds until its next change", () => {
  let company = { timezone: 'A', formerZones: [] };
  company = withCompanyZone(withCompanyZone(company, date(9), 'C'), date(3), 'B');
  expect([2, 3, 8, 9].map((day) => companyZoneOn(company, date(day)))).toEqual(['A', 'B', 'B', 'C']);
  expect(withCompanyZone(withCompanyZone(company, date(9), 'B'), date(3), 'A')).toEqual({
    timezone: 'A',
    formerZones: [],
  });
});
