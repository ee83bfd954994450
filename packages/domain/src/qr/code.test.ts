import { hash } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hadExpired, readQrCode, writeQrCode } from './code.ts';
import { newPairingCode, pairingCode } from './pairing-code.ts';

const sign = (text) => hash('sha256', text);
const claims = fc.record({
  companionId: fc.uuid(),
  expiresAt: fc.integer({ min: 0, max: Date.parse('2199-12-31') }),
});

test('a code reads back as it was written, and fits a QR symbol of 33 squares a side', () => {
  fc.assert(
    fc.property(fc.uuid(), claims, (companyId, written) => {
      const code = writeQrCode(companyId, written, sign);
      expect(readQrCode(companyId, code)).toEqual(written);
      expect(code).toMatch(/^[0-9A-Z:]{1,90}$/);
    }),
  );
});

test("another company's code, a cut one and any other text are not read", () => {
  const [ours, theirs] = ['aaaaaaaa-0000-4000-8000-000000000000', 'bbbbbbbb-0000-4000-8000-000000000000'];
  fc.assert(
    fc.property(
      claims,
      fc.integer({ min: 1, max: 70 }),
      fc.string({ minLength: 1 }),
      (written, cut, text) => {
        const code = writeQrCode(ours, written, sign);
        for (const other of [writeQrCode(theirs, written, sign), code.slice(0, -cut), code + text, text])
          expect(readQrCode(ours, other)).toBeNull();
      },
    ),
  );
});

test('a code is good up to its expiry and at no moment after', () => {
  fc.assert(
    fc.property(claims, fc.nat(), (written, ms) => {
      expect(hadExpired(written, written.expiresAt - ms)).toBe(false);
      expect(hadExpired(written, written.expiresAt + ms + 1)).toBe(true);
    }),
  );
});

test('a pairing code is the same in any case and spacing, and has no look-alike characters', () => {
  fc.assert(
    fc.property(fc.infiniteStream(fc.nat()), fc.constantFrom('', ' ', ' - ', '–', '.'), (random, gap) => {
      const code = newPairingCode((limit) => random.next().value % limit);
      expect(code).toMatch(/^[^01ILO]{5}-[^01ILO]{5}$/);
      expect(pairingCode.parse(` ${code.toLowerCase().replace('-', gap)}\n`)).toBe(code);
    }),
  );
});

test.each([
  ['', 'required'],
  ['ABCDE-FGH', 'pairing_code_length'],
  ['ABCDE-FGHJKM', 'pairing_code_length'],
])('the pairing code "%s" is refused as %s', (typed, cause) => {
  expect(pairingCode.safeParse(typed).error?.issues[0].message).toBe(cause);
});
