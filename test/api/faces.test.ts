import { MINUTE_MS } from '@batente/domain';
import { expect, test } from 'vitest';
import { EMPLOYEE_FACE } from '../../dev/standins/world.ts';
import { createCompany, facePunch, type Member, sync } from '../support/company.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
const enrollment = { vector: EMPLOYEE_FACE, consent: true as const };

const minutesAgo = (minutes: number) =>
  new Date(server.clock.now().getTime() - minutes * MINUTE_MS).toISOString();
const mismatch = (at = minutesAgo(0)) => ({ id: crypto.randomUUID(), at, matched: false });
const report = (member: Member, attempts: object[], sentAt = minutesAgo(0)) =>
  member.api.reportFaceAttempts({ body: { sentAt, attempts } });

test('a person enrols on their own device only when allowed, and only once', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee({ enrolled: false });
  const enroll = () => ana.api.enrollFace({ params: ana, body: enrollment });
  await expect(enroll()).rejects.toMatchObject({ status: 403 });
  await hr.api.updatePerson({ params: ana, body: { selfEnrollmentAllowed: true } });
  await enroll();
  await expect(enroll()).rejects.toMatchObject({ status: 403 });
  expect((await ana.api.getFaceTemplate({ params: ana })).vector).toEqual(EMPLOYEE_FACE);
});

test.each([{ consent: false }, { consent: undefined }, { vector: EMPLOYEE_FACE.slice(1) }])(
  'an enrolment needs consent and 128 numbers (%#)',
  async (changes) => {
    const { hr, addEmployee } = await createCompany(server);
    const ana = await addEmployee({ enrolled: false });
    await expect(
      hr.api.enrollFace({ params: ana, body: { ...enrollment, ...changes } }),
    ).rejects.toMatchObject({ status: 400 });
  },
);

test('a template is stored encrypted, and erased on withdrawal and on deactivation', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const [ana, bruno] = [await addEmployee(), await addEmployee()];
  const stored = async () =>
    (
      await server.context.pool.query(
        'select encrypted_vector from face_templates where person_id = any($1)',
        [[ana.id, bruno.id]],
      )
    ).rows;
  const [{ encrypted_vector: ciphertext }] = await stored();
  expect(ciphertext + atob(ciphertext)).not.toContain(String(EMPLOYEE_FACE[0]));

  await ana.api.eraseFace({ params: ana });
  await hr.api.deactivatePerson({ params: bruno });
  expect(await stored()).toEqual([]);
});

test('a punch queued before consent was withdrawn still syncs', async () => {
  const ana = await (await createCompany(server)).addEmployee();
  await ana.api.eraseFace({ params: ana });
  expect(await sync(server, ana, [facePunch(minutesAgo(5))])).toMatchObject([{ nsr: 1 }]);
});

test('mismatches count once each, across devices, and a match starts the count again', async () => {
  const ana = await (await createCompany(server)).addEmployee();
  const two = [mismatch(), mismatch()];
  await report(ana, two);
  expect(await report(ana, two)).toEqual({ mismatches: 2, blockedUntil: null });
  expect(await report(ana, [{ ...mismatch(), matched: true }, mismatch()])).toEqual({
    mismatches: 1,
    blockedUntil: null,
  });
});

test('a block refuses only the face punches made during it, and HR is told once', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  server.clock.advance(60 * MINUTE_MS);
  const attempts = [22, 21, 20].map((minutes) => mismatch(minutesAgo(minutes)));
  await report(ana, attempts);
  await report(ana, [...attempts, mismatch()]);
  await hr.api.unblockFace({ params: ana });
  server.clock.advance(MINUTE_MS);

  const results = await sync(
    server,
    ana,
    [30, 10, 0].map((minutes) => facePunch(minutesAgo(minutes))),
  );
  expect(results).toMatchObject([{ nsr: 1 }, { error: 'face_blocked' }, { nsr: 2 }]);
  await server.mailSettled();
  expect(
    server.mailbox.sent.filter(({ to, subject }) => to === hr.email && subject.includes('blocked')),
  ).toHaveLength(1);
});

test('mismatches from before a new enrolment do not block it when an offline device reports them', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  const attempts = [mismatch(), mismatch(), mismatch()];
  server.clock.advance(10 * MINUTE_MS);
  await hr.api.enrollFace({ params: ana, body: enrollment });
  expect(await report(ana, attempts)).toEqual({ mismatches: 0, blockedUntil: null });
});

test('a block lasts 12 hours by the server, whatever the phone’s clock says', async () => {
  const ana = await (await createCompany(server)).addEmployee();
  const phoneTime = minutesAgo(24 * 60);
  await report(
    ana,
    [1, 2, 3].map(() => mismatch(phoneTime)),
    phoneTime,
  );
  server.clock.advance((12 * 60 - 2) * MINUTE_MS);
  expect(await sync(server, ana, [facePunch(minutesAgo(0))])).toMatchObject([{ error: 'face_blocked' }]);
  server.clock.advance(3 * MINUTE_MS);
  expect(await sync(server, ana, [facePunch(minutesAgo(0))])).toMatchObject([{ nsr: 1 }]);
});

test('mismatches made while the phone’s clock ran a year ahead block for 12 hours too', async () => {
  const ana = await (await createCompany(server)).addEmployee();
  const { blockedUntil } = await report(
    ana,
    [1, 2, 3].map(() => mismatch(minutesAgo(-365 * 24 * 60))),
  );
  expect((Date.parse(blockedUntil) - server.clock.now().getTime()) / MINUTE_MS).toBeCloseTo(12 * 60, 0);
});
