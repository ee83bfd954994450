import { hash } from 'node:crypto';
import { Readable } from 'node:stream';
import { expect, test } from 'vitest';
import {
  date,
  daysOf,
  disregarded,
  factsOf,
  punchesOn,
  ZONE,
} from '../../../../test/support/computed-days.ts';
import { sealedText } from '../clock-in/seal.ts';
import { dayOfDate, minuteOf } from '../time/calendar.ts';
import { toWallMinute } from '../time/zones.ts';
import { computeTimesheet } from '../timesheet/index.ts';
import { zonedMinute } from './fields.ts';
import { writeAej } from './write-aej.ts';
import { writeAfd671 } from './write-afd-671.ts';
import { writeAfd } from './write-afd.ts';

// José is hired, arrives late, works an hour over and is absent the next day. His punch at noon was offline.

const at = (time) => Date.parse(`2027-01-04T${time}-03:00`);
const company = { legalName: 'PADARIA SÃO JOÃO LTDA', cnpj: '11222333000181', timezone: ZONE };
const jose = { name: 'JOSÉ DA CONCEIÇÃO', cpf: '11144477735', pis: '12345678900' };
const TIMES = ['08:25', '12:00', '13:00', '18:00'];

const heading = {
  company,
  from: '2027-01-04',
  to: '2027-01-05',
  now: new Date('2027-01-06T09:00:59-03:00'),
  recorderNumber: '9'.repeat(17),
  inpiNumber: '5120270000001',
  developer: { name: 'Example Software Ltda', id: company.cnpj, email: 'dev@example.com' },
  program: { name: 'Example Clock', version: '1.0.0' },
};

const events = [
  { type: 'employer', time: '07:00', ...company, address: 'RUA A, 1' },
  { type: 'employee', time: '07:10', operation: 'I', ...jose },
].map((event, index) => ({
  ...event,
  nsr: index + 1,
  at: zonedMinute(ZONE, minuteOf(at(event.time))),
  authorCpf: '52998224725',
}));

const sha256Of = async (pieces) => hash('sha256', Buffer.concat(await Readable.from(pieces).toArray()));

test('the 671 AFD has the known bytes', async () => {
  let seal = '';
  const punches = TIMES.map((time, index) => {
    const offline = time === '12:00';
    const storedAt = at(offline ? '12:40' : time);
    const text = sealedText({
      nsr: index + 3,
      at: at(time),
      storedAt,
      zone: ZONE,
      workerId: jose.cpf,
      offline,
    });
    return { line: text + (seal = hash('sha256', text + seal)) };
  });
  expect(await sha256Of(writeAfd671(heading, [events, punches]))).toBe(
    '72ae092b150ed559d000668491a4596e278350976e95477a179342d0d7fd0b9a',
  );
});

test('the 1510 AFD of the same records has the known bytes, and no place for the service’s events', async () => {
  const punches = TIMES.map((time, index) => ({
    type: 'punch',
    nsr: index + 3,
    at: toWallMinute(ZONE, minuteOf(at(time))),
    worker: `0${jose.pis}`,
  }));
  const outage = { ...events[0], type: 'service', nsr: 7, available: false };
  expect(await sha256Of(writeAfd(heading, [events, punches, [outage]]))).toBe(
    'dc608bd94e32612153b597f0b88fb4ebd4ea0f769a07b349771db679c6f1006c',
  );
});

test('the AEJ has the known bytes', async () => {
  const facts = factsOf({ punches: TIMES.map((time) => ({ minute: minuteOf(at(time)), recorder: null })) });
  const days = computeTimesheet(facts, dayOfDate(heading.from), dayOfDate(heading.to), minuteOf(heading.now));
  const { calendar } = facts;
  const contents = {
    people: [jose],
    importedRecorders: [],
    calendars: [calendar],
    workforce: [{ calendar, days }],
  };
  expect(await sha256Of(writeAej(heading, contents))).toBe(
    '21f6a6b250a6d1e1dfec43a5c897c634c10312f818d6966c701483b3827b2780',
  );
});

test('a day whose only punch was disregarded is an absence in the AEJ, as it is for payroll', async () => {
  const given = { punches: punchesOn(7, '08:00'), corrections: [disregarded(7, '08:00')] };
  const { calendar } = factsOf(given);
  const pieces = writeAej(
    { ...heading, from: date(7), to: date(7) },
    {
      people: [jose],
      importedRecorders: [],
      calendars: [calendar],
      workforce: [{ calendar, days: daysOf(given) }],
    },
  );
  expect(String(Buffer.concat(await Readable.from(pieces).toArray()))).toContain('07|1|2|2026-12-07||');
});
