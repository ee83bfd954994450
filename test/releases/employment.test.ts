import { expect, test } from 'vitest';
import { actingAs } from '../support/company.ts';
import { restoreDatabase } from './fixtures.ts';

const SHORT_DAYS = [
  { weekday: 1, start: '08:00', end: '14:00' },
  { weekday: 5, start: '19:00', end: '00:30' },
  { weekday: 6, start: '14:00', end: '18:00' },
];

test("the moves, absences and schedule changes that 1.0.0 stored become one person's history", async () => {
  const { hrId, employeeId, old, upgrade } = await restoreDatabase('1.0.0');
  const ids = async (table: string) =>
    (await old.query(`select id from public.${table} order by name`)).rows.map(({ id }) => id);
  const [[factory, office], [day, morning]] = [await ids('sites'), await ids('schedules')];
  await old.query(`
    set search_path = public;
    update people set hired_on = '2025-01-06', site_ids = '{${office}}',
      former_sites = '[{"siteIds": ["${factory}"], "until": "2026-03-02"}, {"siteIds": [], "until": "2026-04-01"}]',
      inactive_periods = '[{"from": "2026-05-04", "until": "2026-05-11"}, {"from": "2026-06-01", "until": "2026-06-01"}]'
    where id = '${employeeId}';
    insert into schedule_assignments values ('${employeeId}', '2026-03-02', '${morning}'), ('${employeeId}', '2026-07-01', null);
    insert into schedule_versions
    select schedule_id, '2026-02-02', hours || '{"toleranceMin": 5}' from schedule_versions where schedule_id = '${day}';
    update schedule_versions set hours = hours || '${JSON.stringify({ days: SHORT_DAYS, breakMin: 15 })}'
    where schedule_id = '${morning}';
    insert into schedule_versions
    select schedule_id, '2026-02-02', hours from schedule_versions where schedule_id = '${morning}'`);

  const server = await upgrade();
  const { api } = await actingAs(server, hrId);
  const { items } = await api.listTerms({ params: { id: employeeId } });
  expect(items).toMatchObject([
    { effectiveOn: '0001-01-01', hiredOn: '2025-01-06', scheduleId: day, siteIds: [factory], changed: [] },
    {
      effectiveOn: '2026-03-02',
      scheduleId: morning,
      siteIds: [],
      changed: ['siteIds', 'scheduleId', 'cycleStartsOn'],
    },
    { effectiveOn: '2026-04-01', siteIds: [office], changed: ['siteIds'] },
    { effectiveOn: '2026-05-04', deactivated: true, changed: ['deactivated'] },
    { effectiveOn: '2026-05-11', deactivated: false, changed: ['deactivated'] },
    { effectiveOn: '2026-06-01', deactivated: false, changed: [] },
    {
      effectiveOn: '2026-07-01',
      scheduleId: null,
      siteIds: [office],
      changed: ['scheduleId', 'cycleStartsOn'],
    },
  ]);

  const [schedule, short] = (await api.listSchedules({})).items;
  // Its second version changed nothing. A break of 15 minutes stays with the shifts of over 4 hours.
  expect(short.versions.map(({ days }) => days)).toEqual([
    [{ ...SHORT_DAYS[0], breakMin: 15 }, { ...SHORT_DAYS[1], breakMin: 15 }, SHORT_DAYS[2]],
  ]);
  const body = { ...schedule, ...schedule.versions[0], breakMin: 90, effectiveOn: '2026-01-05' };
  expect((await api.updateSchedule({ params: { id: day }, body })).versions).toMatchObject([
    { breakMin: 60, toleranceMin: 10 },
    { breakMin: 90, toleranceMin: 10 },
    { breakMin: 90, toleranceMin: 5 },
  ]);
});
