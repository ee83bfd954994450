import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { SITE_CENTRE, TWO_KM_AWAY } from '../../dev/standins/world.ts';
import { createCompany, createEmptyCompany, facePunch, sync, weekdays } from '../support/company.ts';
import { DAY_CASES, dayOf, december, moment, playCase, punchAt } from '../support/days.ts';
import { useServer } from './use-server.ts';

const server = await useServer();

describe.each([
  ['America/Sao_Paulo', 180],
  ['Asia/Tokyo', -540],
])('with the server in %s', (zone, offset) => {
  beforeAll(() => {
    vi.stubEnv('TZ', zone);
    expect(new Date(december(7)).getTimezoneOffset()).toBe(offset);
  });
  afterAll(() => void vi.unstubAllEnvs());

  test.each(DAY_CASES)('$name', async (dayCase) => {
    const employee = await playCase(server, await createCompany(server), dayCase);
    const { items, nextCursor } = await employee.api.listDays({ query: {} });
    expect([items.length, nextCursor]).toEqual([31, null]);
    expect(Object.fromEntries(items.map((day) => [Number(day.date.slice(8)), day]))).toMatchObject(
      dayCase.records,
    );
  });
});

test('a period that is backwards or longer than a year is refused', async () => {
  const { api } = await (await createCompany(server)).addEmployee();
  await expect(api.listDays({ query: { from: december(8), to: december(7) } })).rejects.toMatchObject({
    fields: { to: 'invalid_period' },
  });
  await expect(api.listDays({ query: { from: '1900-01-01', to: '2199-12-31' } })).rejects.toMatchObject({
    status: 400,
    code: 'too_many_days',
  });
});

test("HR who names nobody pages through everyone's days", async () => {
  const { hr, addEmployee } = await createCompany(server);
  await Promise.all([1, 2, 3, 4].map(() => addEmployee({ enrolled: false })));
  const query = { from: '2026-01-01', to: '2026-12-31' };
  const first = await hr.api.listDays({ query });
  const second = await hr.api.listDays({ query: { ...query, cursor: first.nextCursor! } });
  const keys = [...first.items, ...second.items].map(({ personId, date }) => personId + date);
  expect([keys.length, new Set(keys).size, second.nextCursor]).toEqual([4 * 365, 4 * 365, null]);
  expect((await hr.api.listDays({ query: { personId: hr.id } })).items).toEqual([]);
});

describe('holidays', () => {
  test("are the ten national ones and the company's own, which can be deleted", async () => {
    server.clock.set(moment(31, '12:00'));
    const { hr, addEmployee } = await createCompany(server);
    const ana = await addEmployee();
    const body = { date: december(8), name: 'Imaculada Conceição' };
    const { id } = await hr.api.createHoliday({ body });
    await expect(hr.api.createHoliday({ body })).rejects.toMatchObject({
      status: 409,
      code: 'holiday_exists',
    });

    const { items } = await hr.api.listHolidays({ query: {} });
    expect(items).toHaveLength(11);
    expect(items.slice(-2)).toMatchObject([
      { id, ...body },
      { id: null, date: december(25) },
    ]);
    expect(await dayOf(ana, 8)).toMatchObject({ status: 'off', holiday: body.name });

    await hr.api.deleteHoliday({ params: { id: id! } });
    expect(await dayOf(ana, 8)).toMatchObject({ status: 'absent', holiday: null });
  });

  test('of a site are for its people, and for those with no sites chosen only if it closed every site', async () => {
    server.clock.set(moment(31, '12:00'));
    const { hr, site, addEmployee } = await createCompany(server);
    await hr.api.createHoliday({ body: { date: december(7), name: 'The only site', siteIds: [site.id] } });
    const branch = await hr.api.createSite({ body: { name: 'Filial', ...SITE_CENTRE, radiusM: 100 } });
    await hr.api.createHoliday({ body: { date: december(8), name: 'The branch', siteIds: [branch.id] } });

    const statusesAt = async (siteIds: string[]) => {
      const employee = await addEmployee({ siteIds });
      return [(await dayOf(employee, 7)).status, (await dayOf(employee, 8)).status];
    };
    expect(await statusesAt([site.id])).toEqual(['off', 'absent']);
    expect(await statusesAt([branch.id])).toEqual(['absent', 'off']);
    expect(await statusesAt([])).toEqual(['off', 'absent']);

    const foreign = {
      date: december(9),
      name: 'Elsewhere',
      siteIds: [(await createCompany(server)).site.id],
    };
    await expect(hr.api.createHoliday({ body: foreign })).rejects.toMatchObject({ code: 'unknown_site' });
  });

  test('that are past stay as they were when someone moves or their site is deleted', async () => {
    server.clock.set(moment(8, '12:00'));
    const { hr, site, addEmployee } = await createCompany(server);
    const branch = await hr.api.createSite({ body: { name: 'Filial', ...SITE_CENTRE, radiusM: 100 } });
    for (const [index, { id }] of [site, branch, site, branch].entries())
      await hr.api.createHoliday({ body: { date: december(7 + index), name: 'Local', siteIds: [id] } });
    const ana = await addEmployee({ siteIds: [] });
    await hr.api.updatePerson({ params: { id: ana.id }, body: { siteIds: [site.id] } });
    server.clock.set(moment(9, '12:00'));
    await hr.api.updatePerson({ params: { id: ana.id }, body: { siteIds: [branch.id] } });
    server.clock.set(moment(14, '12:00'));
    await hr.api.deleteSite({ params: branch });

    const { items } = await ana.api.listDays({ query: { from: december(7), to: december(10) } });
    expect(items.map(({ status }) => status)).toEqual(['off', 'absent', 'absent', 'off']);
  });
});

describe('the dashboard', () => {
  test('of a new company shows what is left to set up', async () => {
    const { hr } = await createEmptyCompany(server);
    await hr.api.createSchedule({ body: weekdays() });
    expect(await hr.api.getTodaysAttendance({})).toMatchObject({
      present: 0,
      setUp: { sites: false, schedules: true, employees: false },
    });
  });

  test('counts each figure, and lists the same days behind it', async () => {
    const { hr, addEmployee } = await createCompany(server);
    const nights = await hr.api.createSchedule({ body: weekdays('22:00', '09:30') });
    const hire = (name: string, fields = {}) => addEmployee({ name, hiredOn: december(7), ...fields });
    const [ana, bruno, , erica, fabio] = await Promise.all([
      hire('Ana'),
      hire('Bruno'),
      hire('Carla'),
      hire('Érica', { scheduleId: nights.id }),
      hire('Fábio'),
    ]);
    const leave = await fabio.api.createJustification({
      body: { date: december(7), endDate: december(9), reason: 'medical' },
    });
    await hr.api.approveJustification({ params: { id: leave.id }, body: {} });
    await punchAt(server, ana, 7, '08:00', '12:00', '13:00');
    await punchAt(server, erica, 7, '22:00');
    await punchAt(server, ana, 8, '08:00');
    server.clock.set(moment(8, '08:40'));
    await sync(server, bruno, [facePunch(moment(8, '08:40'), TWO_KM_AWAY)]);

    expect(await hr.api.getTodaysAttendance({})).toMatchObject({
      date: december(8),
      present: 3,
      late: 1,
      notYetIn: 1,
    });
    const recent = await hr.api.getRecentAttendance({});
    expect([recent.days.length, recent.flaggedPunches]).toEqual([14, 1]);
    expect(recent.days.at(-2)).toEqual({
      date: december(7),
      present: 2,
      late: 0,
      notYetIn: 0,
      absent: 2,
      incomplete: 1,
    });

    const expected = {
      present: ['08 Ana', '08 Bruno', '07 Érica'],
      late: ['08 Bruno'],
      notYetIn: ['08 Carla'],
      absent: ['07 Bruno', '07 Carla'],
      incomplete: ['07 Ana'],
    };
    for (const [figure, lines] of Object.entries(expected)) {
      const { items } = await hr.api.listAttendance({ query: { figure } });
      expect(items.map(({ date, personName }) => `${date.slice(8)} ${personName}`)).toEqual(lines);
    }
    const first = await hr.api.listAttendance({ query: { figure: 'present', limit: 1 } });
    const { items, nextCursor } = await hr.api.listAttendance({
      query: { figure: 'present', limit: 1, cursor: first.nextCursor! },
    });
    expect([...first.items, ...items]).toMatchObject([{ personName: 'Ana' }, { personName: 'Bruno' }]);
    expect(await hr.api.listAttendance({ query: { figure: 'present', cursor: nextCursor! } })).toMatchObject({
      items: [{ personName: 'Érica', times: ['22:00'] }],
      nextCursor: null,
    });
  });
});
