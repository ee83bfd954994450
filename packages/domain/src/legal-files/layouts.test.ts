import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MINUTES, dayOfDate } from '../time/calendar.ts';
import { date, duration, moment, time, wallTime } from './fields.ts';
import { Sheet } from './layout.ts';
import * as files from './layouts.ts';

const { AEJ, ...fixedWidthFiles } = files;
const layouts = Object.entries(fixedWidthFiles).flatMap(([file, records]) =>
  Object.entries(records).map(([record, layout]) => [`${file} ${record}`, layout]),
);

function lineOf(layout, values) {
  const sheet = new Sheet();
  sheet.add(layout, values);
  const line = Buffer.from(sheet.take()).toString('latin1');
  expect(line).toMatch(new RegExp(`^[ -~¡-ÿ]{${layout.length}}\\r\\n$`));
  return line.slice(0, -2);
}

const LAST_DAY = dayOfDate('2199-12-31');
const latinName = fc.string({ unit: fc.constantFrom(...'AaZz çÃéÊõüÑ-.&'), maxLength: 200, size: 'max' });

function valuesFor(field, names) {
  if (field === date) return fc.nat(LAST_DAY);
  if (field === wallTime) return fc.nat(LAST_DAY * DAY_MINUTES);
  if (field === moment)
    return fc.record({
      minute: fc.integer({ min: DAY_MINUTES, max: LAST_DAY * DAY_MINUTES }),
      offset: fc.integer({ min: -720, max: 840 }),
    });
  if (field === time) return fc.option(fc.nat(DAY_MINUTES - 1));
  if (field === duration) return fc.nat(99 * 60 + 59);
  if (field.stretches) return names;
  const { width } = field;
  const sample = field.read('0'.repeat(width), 0, width);
  if (typeof sample === 'number') return fc.nat(10 ** width - 1);
  if (sample) return fc.stringMatching(new RegExp(`^[0-9A-Z ]{${width}}$`));
  return fc.constantFrom(...[...'ADEINOPS'].filter((letter) => field.read(letter, 0, 1)));
}

const columnsOf = (layout) => Object.entries(layout.table).filter(([, field]) => typeof field !== 'string');
const recordsOf = (layout, names) =>
  fc.record(Object.fromEntries(columnsOf(layout).map(([name, field]) => [name, valuesFor(field, names)])));

test('each record has its official length', () => {
  const lengths = (records) => Object.values(records).map((layout) => layout.length);
  expect(lengths(files.AFD_1510)).toEqual([232, 299, 34, 34, 87, 46]);
  expect(lengths(files.AFD_595)).toEqual([236, 317, 38, 49, 106, 24, 55]);
  expect(lengths(files.AFD_671)).toEqual([302, 331, 50, 73, 118, 36, 137, 64]);
  expect(lengths({ ...files.TREATED, ...files.AFDT, ...files.ACJEF })).toEqual([215, 10, 155, 30, 91]);
});

test.each(layouts)('%s reads back what it wrote, with long names cut', (_name, layout) => {
  fc.assert(
    fc.property(recordsOf(layout, latinName), (values) => {
      const read = layout.read(lineOf(layout, values));
      for (const [name, { stretches, width }] of columnsOf(layout))
        expect(read[name]).toEqual(stretches ? values[name].slice(0, width).trim() : values[name]);
    }),
    { numRuns: 40 },
  );
});

const anyName = fc.string({ unit: 'binary', maxLength: 200, size: 'max' });

test.each(layouts.filter(([, layout]) => columnsOf(layout).some(([, field]) => field.stretches)))(
  '%s keeps every other column in place whatever the script of a name',
  (_name, layout) => {
    fc.assert(
      fc.property(recordsOf(layout, anyName), (values) => {
        const read = layout.read(lineOf(layout, values));
        for (const [name, field] of columnsOf(layout))
          if (!field.stretches) expect(read[name]).toEqual(values[name]);
      }),
      { numRuns: 40 },
    );
  },
);

test.each([
  ['Jose\u0301 Conceic\u0327a\u0303o', 'José Conceição'],
  ['Nguyễn Dvořák', 'Nguyen Dvorák'],
  ['田中 😀 Ana', '?? ? Ana'],
  ['D’Ávila – filial\r\n2\t3\u00853', "D'Ávila - filial  2 3 3"],
])('%j is written as %j', (name, written) => {
  const line = lineOf(files.AFD_1510.employee, {
    nsr: 1,
    at: 0,
    operation: 'I',
    worker: '012345678900',
    name,
  });
  expect(line.slice(35)).toBe(written.padEnd(52));
});
