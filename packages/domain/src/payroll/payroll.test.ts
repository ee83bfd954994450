import { expect, test } from 'vitest';
import { NO_HOURS } from '../timesheet/hours.ts';
import { payrollSettings } from './contract.ts';
import { dominioCodeFaults, peopleWithoutDominioNumber, writeDominio } from './dominio.ts';
import { payrollEntries } from './events.ts';
import { payrollTable } from './table.ts';

const establishment = { id: crypto.randomUUID(), cnpj: '11222333000181' };
const period = { from: '2026-12-21', to: '2027-01-20' };

function personWith({ hours = {}, ...totals }) {
  const nothing = { absentMin: 0, absentDates: [], lostRestDates: [], leave: [], bank: null };
  const entries = payrollEntries({ ...nothing, ...totals, hours: { ...NO_HOURS, ...hours } });
  return { name: 'Ana', cpf: null, employeeNumber: '7', establishment, entries };
}

const settingsWith = (codes: Record<string, string>, others = {}) =>
  payrollSettings.parse({
    eventCodes: Object.entries(codes).map(([event, code]) => ({ event, code })),
    companyCodes: [{ establishmentId: establishment.id, code: '25' }],
    ...others,
  });

const overtime = personWith({ hours: { normal: 9000, overtime: [{ percent: 50, day: 90, night: 0 }] } });
const absentee = personWith({
  hours: { missing: 1460 },
  absentMin: 1440,
  absentDates: ['2027-01-04', '2027-01-05', '2027-01-07'],
  lostRestDates: ['2027-01-10'],
  leave: [{ kind: 'vacation', dates: ['2026-12-31', '2027-01-01'], minutes: 0 }],
});

test.each([
  [{}, '100000000007202701000000150110000001500000000025'],
  [{ hourFormat: 'clock' }, '100000000007202701000000150110000001300000000025'],
  [{ eventDigits: 4 }, '1000000000072027010150110000001500000000025'],
])('1:30 of event 150 for employee 7 of company 25 in Domínio, with %o', (options, line) => {
  expect(writeDominio([overtime], period.to, settingsWith({ 'overtime:50': '150' }, options))).toBe(
    `${line}\r\n`,
  );
});

test('Domínio gets each absence by its date, and minutes are added before they are converted', () => {
  const lines = writeDominio([absentee], period.to, settingsWith({ absence: '40', lost_rest: '42' })).split(
    '\r\n',
  );
  expect(lines.map((line) => (line.startsWith('10') ? Number(line.slice(29, 38)) : line))).toEqual([
    300,
    '11202701041',
    '11202701051',
    '11202701071',
    100,
    '11202701102',
    '',
  ]);

  const shortfalls = personWith({ hours: { breakShort: 20, restShort: 20 } });
  const [line] = writeDominio(
    [shortfalls],
    period.to,
    settingsWith({ break_short: '9', rest_short: '09' }),
  ).split('\r\n');
  expect(line.slice(29, 38)).toBe('000000067');
});

test('a whole absence is deducted as a day and not again as hours', () => {
  const rows = payrollTable(period, settingsWith({ missing: 'A1' }), 'en').rowsOf(absentee);
  expect(rows.map((row) => row.slice(4).map((cell) => cell?.date ?? cell))).toEqual([
    ['A1', 'Lateness and hours missed', 0.33, 'decimal hours', period.from, period.to],
    [null, 'Absence', 2, 'days', '2027-01-04', '2027-01-05'],
    [null, 'Absence', 1, 'days', '2027-01-07', '2027-01-07'],
    [null, 'Weekly rest lost', 1, 'days', '2027-01-10', '2027-01-10'],
    [null, 'Leave: Vacation', 2, 'days', '2026-12-31', '2027-01-01'],
  ]);
});

test('what would leave pay out of a Domínio file, or give it to the wrong person, is found', () => {
  const codes = { 'overtime:50': 'HE', 'overtime:100': '12345', missing: '40', absence: '040' };
  const uncoded = ['normal', 'night', 'leave:sick', 'leave_hours:medical_visit', 'leave_hours:unpaid'];
  const events = [...uncoded, ...Object.keys(codes)].map((event) => ({
    event,
    days: Number(event === 'absence'),
  }));
  expect(
    Object.fromEntries(
      dominioCodeFaults(settingsWith(codes, { eventDigits: 4 }), events, [establishment.id, 'branch']),
    ),
  ).toEqual({
    branch: 'dominio_code_missing',
    night: 'dominio_code_missing',
    'leave_hours:unpaid': 'dominio_code_missing',
    'overtime:50': 'dominio_code_invalid',
    'overtime:100': 'dominio_code_invalid',
    missing: 'dominio_code_mixed',
    absence: 'dominio_code_mixed',
  });

  const people = ['7', '007', '8', 'A9', null].map((employeeNumber) => ({ employeeNumber }));
  expect(peopleWithoutDominioNumber(people).map(({ employeeNumber }) => employeeNumber)).toEqual([
    '7',
    '007',
    'A9',
    null,
  ]);
});
