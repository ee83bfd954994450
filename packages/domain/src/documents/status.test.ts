import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../time/calendar.ts';
import { documentExpiry, requestStatusOf, hasExpired } from './status.ts';

const TODAY = '2026-12-07';
const fields = (issuedOn, expiresOn) => ({ number: null, issuedOn, expiresOn });

test.each([
  ['the confirmed date', '2026-01-10', '2030-05-01', 365, '2030-05-01'],
  ['the issue date plus the validity', '2026-01-10', null, 365, '2027-01-10'],
  ['the day of sending plus the validity', null, null, 90, '2027-03-07'],
  ['never, with no date and no validity', '2026-01-10', null, null, null],
])('a document expires on %s', (_name, issuedOn, expiresOn, validityDays, expected) => {
  expect(documentExpiry(fields(issuedOn, expiresOn), validityDays, TODAY)).toBe(expected);
});

const expiry = (min, max) => fc.integer({ min, max }).map((days) => addDays(TODAY, days));
const file = (state, expiresOn = fc.option(expiry(-50, 50))) =>
  fc.record({
    uploadId: fc.uuid(),
    state: fc.constant(state),
    expiresOn,
    comment: fc.constant(state === 'rejected' ? 'Blurred' : null),
  });
const validFile = file('accepted', fc.option(expiry(0, 50)));
const rejections = fc.array(file('rejected'), { minLength: 1 });

test('no number of rejected renewals loses a valid document', () => {
  fc.assert(
    fc.property(validFile, rejections, (valid, rejected) => {
      expect(requestStatusOf([...rejected, valid], TODAY)).toEqual({
        state: 'accepted',
        uploadId: valid.uploadId,
        validThrough: valid.expiresOn,
        comment: 'Blurred',
      });
    }),
  );
});

test('a request with a renewal under review expires with that renewal', () => {
  fc.assert(
    fc.property(validFile, file('submitted'), expiry(0, 60), (valid, renewal, day) => {
      const status = requestStatusOf([renewal, valid], TODAY);
      expect(status).toMatchObject({ state: 'submitted', uploadId: renewal.uploadId });
      expect(hasExpired(status.validThrough, day)).toBe(hasExpired(renewal.expiresOn, day));
    }),
  );
});

test('a rejection with no valid document behind it returns the request to pending', () => {
  fc.assert(
    fc.property(rejections, fc.array(file('accepted', expiry(-50, -1))), (rejected, expired) => {
      expect(requestStatusOf([...rejected, ...expired], TODAY)).toEqual({
        state: 'pending',
        uploadId: null,
        validThrough: null,
        comment: 'Blurred',
      });
    }),
  );
});
