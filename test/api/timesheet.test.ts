import { addDays, overtimeMinutes } from '@batente/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { linesOf } from '../support/clock-files.ts';
import { punchDates } from '../support/closings.ts';
import { createCompany, facePunch, sync, weekdays } from '../support/company.ts';
import { dayOf, december, moment } from '../support/days.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
server.clock.set(moment(31, '12:00'));

test('a night is the same alone as in its month, although only the first of 40 shows where nights begin', async () => {
  const ana = await (await createCompany(server)).addEmployee({ scheduleId: null });
  const dates = Array.from({ length: 40 }, (_, index) => [
    addDays('2026-11-20', index),
    index === 0 ? '19:00' : '07:00 19:00',
  ]);
  await punchDates(server, ana, Object.fromEntries(dates));
  const { items } = await ana.api.listDays({ query: {} });
  for (const day of [24, 25]) {
    expect(await dayOf(ana, day)).toEqual(items[day - 1]);
    expect(items[day - 1].marks).toMatchObject([{ time: '19:00' }, { time: '07:00', dayOffset: 1 }]);
  }
});

test('a forgotten 02:00 ends the day that it is added to', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  await punchDates(server, ana, {
    [december(7)]: '08:00 12:00 13:00',
    [december(8)]: '08:40 12:00 13:00 17:00',
  });
  const { id } = await ana.api.createJustification({
    body: { date: december(7), reason: 'personal', addedTime: '02:00' },
  });
  await hr.api.approveJustification({ params: { id }, body: {} });
  expect([await dayOf(ana, 7), await dayOf(ana, 8)]).toMatchObject([
    { workedMin: 1020 },
    { lateMin: 30, workedMin: 440 },
  ]);
});

test('the Timeline and the ACJEF agree on every day', async () => {
  const schedules = fc.constantFrom(weekdays(), weekdays('22:00', '06:00'), {
    ...weekdays(),
    regime: 'flexible',
  });
  const minutes = fc.array(fc.noBias(fc.nat(10 * 1440)), { minLength: 30, maxLength: 50 });
  const duration = (line: string, at: number) =>
    Number(line.slice(at, at + 2)) * 60 + Number(line.slice(at + 2, at + 4));

  await fc.assert(
    fc.asyncProperty(schedules, fc.constantFrom(null, 6), minutes, async (body, bankMonths, punched) => {
      const { hr, addEmployee } = await createCompany(server);
      const rules = await hr.api.createPayRules({
        body: { name: 'Acordo', bankMonths, overtimeTier: { afterMin: 120, percent: 75 } },
      });
      const ana = await addEmployee({
        scheduleId: (await hr.api.createSchedule({ body })).id,
        payRulesId: rules.id,
      });
      await sync(
        server,
        ana,
        punched.map((minute) =>
          facePunch(new Date(Date.parse(moment(7, '00:00')) + minute * 60_000), { offline: true }),
        ),
      );

      const query = { from: december(6), to: december(18) };
      const records = linesOf(await hr.api.exportAcjef({ query })).filter((line) => line[9] === '3');
      const { items } = await ana.api.listDays({ query });
      expect(items.flatMap(({ marks }) => marks)).toHaveLength(punched.length);
      expect(
        records.map((line) => ({
          date: december(Number(line.slice(22, 24))),
          normal: duration(line, 38) + duration(line, 42),
          overtime: [46, 55, 64, 73].reduce((sum, at) => sum + duration(line, at), 0),
          missing: duration(line, 82),
          balance: (line[86] === '1' ? 1 : -1) * duration(line, 87),
        })),
      ).toEqual(
        items
          .filter(({ shift, marks }) => shift || marks.length > 0)
          .map(({ date, hours: { normal, overtime, missing, bankCredit, bankDebit } }) => ({
            ...{ date, normal, missing },
            overtime: overtimeMinutes(overtime),
            balance: bankCredit - bankDebit,
          })),
      );
    }),
    { numRuns: 6, endOnFailure: true },
  );
});

test('a day left at noon lacks 4 hours in the Timeline, the ACJEF and Closing', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  await punchDates(server, ana, { [december(7)]: '08:00 12:00' });
  const query = { from: december(7), to: december(7) };
  expect(await dayOf(ana, 7)).toMatchObject({ hours: { missing: 240 }, alerts: ['left_early'] });
  const record = linesOf(await hr.api.exportAcjef({ query })).find((line) => line[9] === '3');
  expect(record?.slice(82, 86)).toBe('0400');
  expect((await hr.api.listClosingRows({ query })).items[0].totals.hours.missing).toBe(240);
});
