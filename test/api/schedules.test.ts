import { beforeEach, expect, test } from 'vitest';
import { createCompany, weekdays } from '../support/company.ts';
import { dayOf, december, moment, punchAt } from '../support/days.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
beforeEach(() => server.clock.set(moment(15, '09:00')));

const startsOf = (person, ...days: number[]) =>
  Promise.all(days.map(async (day) => (await dayOf(person, day)).shift?.start ?? null));

test('hours for the 9th and then hours for the 2nd both stand', async () => {
  const { hr, schedule, addEmployee } = await createCompany(server);
  await hr.api.updateSchedule({
    params: schedule,
    body: { ...weekdays('10:00', '19:00'), effectiveOn: december(9) },
  });
  await hr.api.updateSchedule({
    params: schedule,
    body: { ...weekdays('06:00', '15:00'), effectiveOn: december(2) },
  });
  expect(await startsOf(await addEmployee(), 1, 2, 8, 9)).toEqual(['08:00', '06:00', '06:00', '10:00']);
});

test("a new tolerance from today changes neither today's hours nor those planned for February", async () => {
  const { hr, schedule } = await createCompany(server);
  await hr.api.updateSchedule({
    params: schedule,
    body: { ...weekdays('07:00', '16:00'), effectiveOn: '2027-02-01' },
  });
  const [current] = (await hr.api.listSchedules({})).items;
  expect(current.days[0].start).toBe('08:00');

  const { versions } = await hr.api.updateSchedule({
    params: schedule,
    body: { ...current, effectiveOn: null, toleranceMin: 5 },
  });
  expect(
    versions.map(({ effectiveOn, days, toleranceMin }) => [effectiveOn, days[0].start, toleranceMin]),
  ).toEqual([
    ['0001-01-01', '08:00', 10],
    [december(15), '08:00', 5],
    ['2027-02-01', '07:00', 5],
  ]);
  await expect(hr.api.updateSchedule({ params: schedule, body: current })).rejects.toMatchObject({
    code: 'edit_conflict',
  });
});

test('a change dated back says how many ended days it alters, and its version can be removed', async () => {
  const { hr, schedule, addEmployee } = await createCompany(server);
  const ana = await addEmployee({ hiredOn: december(1) });
  await addEmployee({ hiredOn: december(14) });
  await addEmployee({ scheduleId: null });
  const params = { id: schedule.id };
  const body = { ...weekdays('07:00', '16:00'), effectiveOn: '2025-12-15' };
  const impactOf = (call) => hr.api.measureImpact({ body: call });

  expect(await impactOf({ route: 'updateSchedule', params, body })).toEqual({
    endedDays: 10,
    people: 2,
    firstDate: december(1),
  });
  expect(await impactOf({ route: 'updateSchedule', params, body: weekdays('07:00') })).toMatchObject({
    endedDays: 0,
  });
  expect(await startsOf(ana, 7)).toEqual(['08:00']);

  await hr.api.updateSchedule({ params, body });
  expect(await startsOf(ana, 7)).toEqual(['07:00']);
  const version = { params: { ...params, date: body.effectiveOn } };
  expect(await impactOf({ route: 'deleteScheduleVersion', ...version })).toMatchObject({ endedDays: 10 });
  await hr.api.deleteScheduleVersion(version);
  expect(await startsOf(ana, 7)).toEqual(['08:00']);
  await expect(hr.api.deleteScheduleVersion(version)).rejects.toMatchObject({ status: 404 });
});

test('two crews share one 12x36 schedule, which works holidays', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const guards = await hr.api.createSchedule({
    body: {
      name: 'Portaria',
      regime: '12x36',
      cycle: [{ start: '07:00', end: '19:00' }, null],
      breakMin: 60,
      toleranceMin: 10,
    },
  });
  expect(guards).toMatchObject({ days: [], worksHolidays: true, breakPreassigned: true });
  const odd = await addEmployee({ scheduleId: guards.id, cycleStartsOn: december(1) });
  const even = await addEmployee({ scheduleId: guards.id, hiredOn: december(2) });
  server.clock.set(moment(31, '09:00'));
  expect(await startsOf(odd, 24, 25, 26)).toEqual([null, '07:00', null]);
  expect(await startsOf(even, 24, 25, 26)).toEqual(['07:00', null, '07:00']);
});

test('each day has its own break, and a short day has none', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const days = [
    { weekday: 1, start: '08:00', end: '18:00', breakMin: 120, breakStart: '12:00' },
    { weekday: 2, start: '08:00', end: '17:00' },
    { weekday: 6, start: '08:00', end: '12:00' },
  ];
  const ana = await addEmployee({
    scheduleId: (await hr.api.createSchedule({ body: { ...weekdays(), days } })).id,
  });
  await punchAt(server, ana, 7, '08:00', '18:00');
  await punchAt(server, ana, 8, '08:00', '17:00');
  await punchAt(server, ana, 12, '08:00', '12:00');
  expect(await Promise.all([7, 8, 12].map(async (day) => (await dayOf(ana, day)).workedMin))).toEqual([
    480, 480, 240,
  ]);
});

test('a weekly schedule that becomes a cycle starts it on that date', async () => {
  const { hr, schedule, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  const cycle = [{ start: '07:00', end: '16:00' }, null, null, null, null];
  await hr.api.updateSchedule({
    params: schedule,
    body: { ...weekdays(), days: [], cycle, effectiveOn: december(9) },
  });
  expect(await startsOf(ana, 8, 9, 10, 14)).toEqual(['08:00', '07:00', null, '07:00']);
});

test('holidays and days changed in the rota are not counted as altered', async () => {
  const { hr, schedule, addEmployee } = await createCompany(server);
  const { id } = await addEmployee();
  server.clock.set(moment(26, '09:00'));
  await hr.api.setShift({ params: { id, date: december(24) }, body: { shift: null } });
  const body = { ...weekdays('07:00'), effectiveOn: december(21) };
  expect(
    await hr.api.measureImpact({ body: { route: 'updateSchedule', params: { id: schedule.id }, body } }),
  ).toMatchObject({ endedDays: 3 });
});
