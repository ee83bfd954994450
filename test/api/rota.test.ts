import { countWorking, swapChanges } from '@batente/domain';
import { beforeEach, expect, test } from 'vitest';
import { AFTER_PERIOD, closePeriod, PERIOD } from '../support/closings.ts';
import { createCompany, weekdays } from '../support/company.ts';
import { dayOf, december, moment, punchAt } from '../support/days.ts';
import { addTeam } from '../support/teams.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
beforeEach(() => server.clock.set(moment(7, '07:00')));

const WEEK = { from: december(7), to: december(13) };
const OFFICE = { start: '08:00', end: '17:00', breakMin: 60 };
const cell = ({ id }, day: number) => ({ personId: id, date: december(day) });
const setShift = (by, { id }, day: number, shift) =>
  by.api.setShift({ params: { id, date: december(day) }, body: { shift } });

async function swap(by, first, second) {
  const changes = swapChanges([await by.api.getRota({ query: WEEK })], first, second);
  await by.api.changeShifts({ body: { changes } });
}

test('a swapped day off is neither an absence nor overtime, is mailed and logged, and can be swapped back', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  const before = await hr.api.getRota({ query: WEEK });
  await swap(hr, cell(ana, 9), cell(ana, 12));
  expect((await server.takeMail(ana.email, /shifts have changed/)).text).toMatch(
    /09\/12\/2026: day off \(was 08:00–17:00.*\n12\/12\/2026: 08:00–17:00/,
  );

  await punchAt(server, ana, 12, '08:00', '17:00');
  server.clock.set(moment(14, '07:00'));
  expect(await dayOf(ana, 9)).toMatchObject({ status: 'off', hours: { missing: 0 } });
  expect(await dayOf(ana, 12)).toMatchObject({
    status: 'ok',
    hours: { normal: 480, overtime: [] },
    alerts: [],
  });
  const log = (await hr.api.listAuditEntries({ query: { personId: ana.id } })).items;
  expect(log.filter(({ action }) => action === 'shift.changed')).toHaveLength(2);

  await swap(hr, cell(ana, 9), cell(ana, 12));
  expect(await hr.api.getRota({ query: WEEK })).toEqual(before);
});

test('two guards trade their days, and someone is on each day all the same', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const { id: scheduleId } = await hr.api.createSchedule({
    body: { ...weekdays(), days: [], regime: '12x36', cycle: [{ start: '07:00', end: '19:00' }, null] },
  });
  const ana = await addEmployee({ name: 'Ana', scheduleId, cycleStartsOn: december(7) });
  const bia = await addEmployee({ name: 'Bia', scheduleId, cycleStartsOn: december(8) });
  await swap(hr, cell(ana, 9), cell(bia, 10));

  const rota = await hr.api.getRota({ query: WEEK });
  expect(
    rota.people.map(({ days }) => days.map(({ shift }) => (shift === undefined ? '-' : 'x')).join('')),
  ).toEqual(['x--xx-x', '-xx--x-']);
  expect(countWorking(rota)).toEqual([1, 1, 1, 1, 1, 1, 1]);
  expect(rota.people[0].warnings).toEqual([
    { code: 'rest_too_short', date: december(11), planned: 720, limit: 2160 },
  ]);
});

test('a sixth day is warned of under the limits of its own week, and is saved all the same', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  const saturday = (date: string) => ({
    body: { changes: [{ personId: ana.id, date, shift: { start: '08:00', end: '12:00' } }] },
  });
  expect(await hr.api.checkShifts(saturday(december(5)))).toEqual({ warnings: [], endedDays: 1 });
  expect((await hr.api.checkShifts(saturday('2027-01-09'))).warnings).toMatchObject([
    { personName: 'Ana Souza', code: 'week_too_long', limit: 42 * 60 },
    { code: 'too_few_rest_days' },
  ]);

  const query = { from: '2027-01-09', to: '2027-01-09' };
  expect((await hr.api.getRota({ query })).people[0].days).toEqual([{}]);
  await hr.api.changeShifts(saturday('2027-01-09'));
  expect(await hr.api.getRota({ query })).toMatchObject({
    shifts: [{ start: '08:00', end: '12:00', breakMin: 0 }],
    people: [{ days: [{ shift: 0, changed: true }], warnings: [{ date: '2027-01-04' }, {}] }],
  });
  await hr.api.resetShift({ params: { id: ana.id, date: '2027-01-09' } });
  expect((await hr.api.getRota({ query })).people[0].warnings).toEqual([]);
});

test('a supervisor sees their team, no kind of leave but vacation, and cannot change their own past', async () => {
  const company = await createCompany(server);
  const { hr, addEmployee } = company;
  const { team, supervisor } = await addTeam(company);
  await hr.api.updatePerson({ params: supervisor, body: { teamId: team.id } });
  const ana = await addEmployee({ name: 'Ana', teamId: team.id, hiredOn: december(8) });
  const outsider = await addEmployee({ name: 'Bia' });
  await hr.api.createLeaves({
    body: { personIds: [ana.id], kind: 'sick', from: december(9), to: december(9) },
  });
  await hr.api.createLeaves({
    body: { personIds: [ana.id], kind: 'vacation', from: december(10), to: december(29) },
  });

  const rota = await supervisor.api.getRota({ query: WEEK });
  expect(rota.people.map(({ name }) => name)).toEqual(['Ana', 'Sônia Reis']);
  expect(rota.people[0].days.slice(0, 4)).toEqual([
    null,
    { shift: 0 },
    { shift: 0, leave: 'whole_day' },
    { shift: 0, leave: 'vacation' },
  ]);
  expect(countWorking(rota)).toEqual([1, 2, 1, 1, 1, 0, 0]);
  expect((await supervisor.api.getRota({ query: { ...WEEK, search: ana.pis } })).people).toEqual([]);
  expect((await ana.api.getRota({ query: WEEK })).people).toMatchObject([{ id: ana.id }]);

  await expect(setShift(supervisor, supervisor, 7, null)).rejects.toMatchObject({ code: 'own_past_shift' });
  await setShift(supervisor, supervisor, 8, null);
  const changes = [ana, outsider].map((person) => ({ ...cell(person, 8), shift: null }));
  await expect(supervisor.api.changeShifts({ body: { changes } })).rejects.toMatchObject({ status: 403 });
  expect(
    (await hr.api.getRota({ query: { ...WEEK, teamId: team.id } })).people.map(({ days }) => days[1]),
  ).toEqual([{ shift: 0 }, { changed: true }]);
});

test('a closed day cannot be changed', async () => {
  const company = await createCompany(server);
  const ana = await company.addEmployee();
  server.clock.set(AFTER_PERIOD);
  await closePeriod(company.hr);
  await expect(
    company.hr.api.setShift({
      params: { id: ana.id, date: PERIOD.to },
      body: { shift: { ...OFFICE, start: '09:00' } },
    }),
  ).rejects.toMatchObject({ status: 409, code: 'period_closed' });
});

test('people are told of new hours, a new schedule and their undoing, but not of a new tolerance', async () => {
  const { hr, schedule, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  const subject = async () => (await server.takeMail(ana.email, /working hours change/)).subject;
  await hr.api.updateSchedule({ params: schedule, body: { ...weekdays(), toleranceMin: 5 } });
  await hr.api.updateSchedule({
    params: schedule,
    body: { ...weekdays('07:00', '16:00'), effectiveOn: december(14) },
  });
  expect(await subject()).toContain('14/12/2026');
  await hr.api.deleteScheduleVersion({ params: { id: schedule.id, date: december(14) } });
  expect(await subject()).toContain('14/12/2026');

  const night = await hr.api.createSchedule({ body: weekdays('22:00', '06:00') });
  await hr.api.changeTerms({
    body: { personIds: [ana.id], scheduleId: night.id, effectiveOn: december(21) },
  });
  expect(await subject()).toContain('21/12/2026');
  await hr.api.undoTermsChange({ params: { id: ana.id, date: december(21) } });
  expect(await subject()).toContain('21/12/2026');
});

test('planning a rest day that was worked takes its overtime away, so the person is told', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  await setShift(hr, ana, 5, OFFICE);
  expect((await server.takeMail(ana.email, /shifts have changed/)).text).toContain('05/12/2026: 08:00–17:00');
});

test('no shift is swapped with someone who is on leave', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const [ana, bia] = [await addEmployee(), await addEmployee()];
  await setShift(hr, ana, 12, OFFICE);
  await hr.api.createLeaves({ body: { personIds: [bia.id], kind: 'vacation', ...WEEK } });
  expect(swapChanges([await hr.api.getRota({ query: WEEK })], cell(ana, 12), cell(bia, 12))).toBeNull();
});

test('a supervisor who is not in the team is not on its rota', async () => {
  const company = await createCompany(server);
  const { team, supervisor } = await addTeam(company);
  const { id } = await company.addEmployee({ teamId: team.id });
  expect((await supervisor.api.getRota({ query: WEEK })).people).toMatchObject([{ id }]);
});
