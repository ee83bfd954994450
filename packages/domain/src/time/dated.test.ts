import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  firstDifference,
  firstVersion,
  SINCE_ALWAYS,
  versionOn,
  withChange,
  withoutChange,
} from './dated.ts';

const dateOf = (day: number) => `2026-12-${String(day).padStart(2, '0')}`;
const DAYS = Array.from({ length: 12 }, (_, index) => index + 1);
const first = [firstVersion({ a: 0, b: 0 })];
const change = fc.record({
  day: fc.constantFrom(...DAYS),
  name: fc.constantFrom('a', 'b'),
  value: fc.nat(3),
});
const apply = (history, { day, name, value }) => withChange(history, dateOf(day), { [name]: value });

test('a change holds until the next change of the same value, and touches nothing else', () => {
  fc.assert(
    fc.property(fc.array(change), change, (earlier, last) => {
      const before = earlier.reduce(apply, first);
      const after = apply(before, last);
      const next = before.find(
        ({ effectiveOn, changed }) => effectiveOn > dateOf(last.day) && changed.includes(last.name),
      );
      for (const day of DAYS) {
        const { a, b } = versionOn(before, dateOf(day));
        const isCovered = day >= last.day && (!next || dateOf(day) < next.effectiveOn);
        expect(versionOn(after, dateOf(day))).toMatchObject({
          a,
          b,
          ...(isCovered && { [last.name]: last.value }),
        });
      }
    }),
  );
});

test('removing a new version gives the history back', () => {
  fc.assert(
    fc.property(fc.array(change, { maxLength: 6 }), change, (earlier, last) => {
      const before = earlier.filter(({ day }) => day !== last.day).reduce(apply, first);
      expect(withoutChange(apply(before, last), dateOf(last.day))).toEqual(before);
    }),
  );
});

test('setting a value back on its date leaves no version, and the first version cannot be removed', () => {
  expect(withChange(withChange(first, dateOf(9), { a: 1 }), dateOf(9), { a: 0 })).toEqual(first);
  expect(withoutChange(first, SINCE_ALWAYS)).toEqual(first);
});

test('values of a group are set together', () => {
  const groups = [['a', 'b']];
  const history = withChange(withChange(first, dateOf(9), { a: 1 }, groups), dateOf(2), { b: 2 }, groups);
  expect(versionOn(history, dateOf(9))).toMatchObject({ a: 1, b: 0 });
});

test('two histories first differ on the first date whose versions differ', () => {
  fc.assert(
    fc.property(fc.array(change), fc.array(change), (earlier, later) => {
      const before = earlier.reduce(apply, first);
      const after = later.reduce(apply, before);
      const differs = (date: string) => !isDeepStrictEqual(versionOn(before, date), versionOn(after, date));
      expect(firstDifference(before, after)).toBe(DAYS.map(dateOf).find(differs));
    }),
  );
});
