import { hash } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { agreesWithSealedText, sealedText } from './seal.ts';

const at = (time: string) => Date.parse(`2027-01-04T${time}-03:00`);
const worker = { zone: 'America/Sao_Paulo', workerId: '11144477735', collector: 'phone' } as const;

test('a day of punches gives the records 7 of the worked example', () => {
  const punches = [
    { nsr: 3, at: at('08:25:59'), storedAt: at('08:25:59'), offline: false },
    { nsr: 4, at: at('12:00:00'), storedAt: at('12:40:10'), offline: true },
    { nsr: 5, at: at('13:00:00'), storedAt: at('13:00:01'), offline: false },
    { nsr: 6, at: at('18:00:00'), storedAt: at('18:00:01'), offline: false },
  ];
  let seal = '';
  const records = punches.map((punch) => {
    const text = sealedText({ ...worker, ...punch });
    seal = hash('sha256', text + seal);
    return text + seal;
  });
  expect(records).toEqual([
    '00000000372027-01-04T08:25:00-03000111444777352027-01-04T08:25:00-030001027a2f46895bd471da9f105f708b18e2d17182e2d879c7def41f50baabc95ce50',
    '00000000472027-01-04T12:00:00-03000111444777352027-01-04T12:40:00-030001144e916b5fc706d89b7332d1dfab4201b4cdfabb0409a0c939bcb6e34a60bf35a',
    '00000000572027-01-04T13:00:00-03000111444777352027-01-04T13:00:00-0300010198b5a6039aa88d0bb275cc1c2bbc668c8d2846c2fb3f5986dccc037a11c546b',
    '00000000672027-01-04T18:00:00-03000111444777352027-01-04T18:00:00-030001064a5368bca4011992ce73fd0fc3a708ea9656a2365f21641070135d0d627694f',
  ]);
});

test('the text has the offset of its zone and names a browser', () => {
  const punch = { ...worker, nsr: 1, at: at('09:00:00'), storedAt: at('09:00:00'), offline: false };
  expect(sealedText({ ...punch, zone: 'America/Manaus', collector: 'browser' })).toBe(
    '00000000172027-01-04T08:00:00-04000111444777352027-01-04T08:00:00-0400020',
  );
});

const moment = fc.integer({ min: 0, max: Date.parse('2199-12-31') });
const facts = fc.record({
  nsr: fc.integer({ min: 1, max: 999_999_998 }),
  at: moment,
  storedAt: moment,
  zone: fc.constantFrom(
    'America/Sao_Paulo',
    'America/Rio_Branco',
    'America/St_Johns',
    'Asia/Kathmandu',
    'UTC',
  ),
  workerId: fc.stringMatching(/^\d{11}$/),
  collector: fc.constantFrom('phone', 'browser', undefined),
  offline: fc.boolean(),
});

test('a punch agrees with its own sealed text, and with no change to what was sealed', () => {
  fc.assert(
    fc.property(facts, (sealed) => {
      const text = sealedText(sealed);
      expect(text).toHaveLength(73);
      expect(agreesWithSealedText({ ...sealed, collector: undefined }, text)).toBe(true);
      expect(agreesWithSealedText(sealed, '')).toBe(false);
      for (const change of [
        { nsr: sealed.nsr + 1 },
        { at: sealed.at - 60_000 },
        { storedAt: sealed.storedAt + 60_000 },
        { offline: !sealed.offline },
        { workerId: `1${sealed.workerId}` },
        { zone: 'Asia/Tokyo' },
        { zone: 'nowhere' },
      ]) {
        expect(agreesWithSealedText({ ...sealed, ...change }, text)).toBe(false);
      }
    }),
  );
});
