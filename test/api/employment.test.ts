import { beforeEach, expect, test } from 'vitest';
import { deactivateAfterLastDay } from '../../backend/src/services/people/contracts.ts';
import { actingAs, createCompany, facePunch, sync, weekdays } from '../support/company.ts';
import { dayOf, december, moment, punchAt } from '../support/days.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
beforeEach(() => server.clock.set(moment(1, '09:00')));

async function absencesOf(hr, { id: personId }, from = december(1), to = december(31)) {
  const { items } = await hr.api.listDays({ query: { personId, from, to } });
  return items
    .flatMap(({ date, status }) => (status === 'absent' ? Number(date.slice(8)) : []))
    .sort((a, b) => a - b);
}

test('a last day that is recorded a month late leaves no absence after it', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  server.clock.set('2027-01-05T12:00:00-03:00');
  const input = { params: { id: ana.id }, body: { lastDay: december(4) } };
  expect(await hr.api.terminatePerson(input)).toMatchObject({
    lastDay: december(4),
    active: false,
    faceEnrolledAt: null,
  });
  expect(await absencesOf(hr, ana, december(5), '2027-01-04')).toEqual([]);
  expect(await absencesOf(hr, ana)).toEqual([1, 2, 3, 4]);

  await hr.api.cancelTermination({ params: ana });
  expect(await hr.api.getPerson({ params: ana })).toMatchObject({ lastDay: null, active: true });
  expect(await absencesOf(hr, ana, december(5), december(8))).toEqual([7, 8]);
  await expect(hr.api.terminatePerson({ ...input, body: { lastDay: '2026-10-30' } })).rejects.toMatchObject({
    fields: { lastDay: 'last_day_before_hiring' },
  });
});

test('with a last day ahead, a night worker punches the exit of their last shift and is then deactivated', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const night = await hr.api.createSchedule({ body: weekdays('22:00', '06:00') });
  const ana = await addEmployee({ scheduleId: night.id });
  expect(await hr.api.terminatePerson({ params: ana, body: { lastDay: december(7) } })).toMatchObject({
    active: true,
  });
  await punchAt(server, ana, 7, '22:00');

  server.clock.set(moment(8, '06:00'));
  await deactivateAfterLastDay(server.context);
  expect(await sync(server, ana, [facePunch(moment(8, '06:00'))])).toMatchObject([{ nsr: 2 }]);
  server.clock.set(moment(8, '12:01'));
  await deactivateAfterLastDay(server.context);
  expect(await hr.api.getPerson({ params: ana })).toMatchObject({ active: false, faceEnrolledAt: null });
});

test.each([
  ['the rehiring call', 'terminatePerson', ['rehirePerson']],
  ['a new hiring date', 'terminatePerson', ['updatePerson']],
  ['reactivating after a last day', 'terminatePerson', ['reactivatePerson', 'updatePerson']],
  ['reactivating after a deactivation', 'deactivatePerson', ['reactivatePerson', 'updatePerson']],
])('rehiring by %s leaves both contracts standing', async (_name, leave, comeBack) => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  const bodies = {
    terminatePerson: { lastDay: december(2) },
    rehirePerson: { hiredOn: december(14) },
    updatePerson: { hiredOn: december(14) },
  };
  server.clock.set(moment(3, '09:00'));
  await hr.api[leave]({ params: ana, body: bodies[leave] });
  server.clock.set(moment(16, '09:00'));
  for (const route of comeBack) await hr.api[route]({ params: ana, body: bodies[route] });

  expect(await hr.api.getPerson({ params: ana })).toMatchObject({
    active: true,
    hiredOn: december(14),
    lastDay: null,
  });
  expect(await absencesOf(hr, ana)).toEqual([1, 2, 14, 15]);
  await expect(ana.api.getAccount({})).rejects.toMatchObject({ status: 401 });
  expect((await (await actingAs(server, ana.id)).api.getAccount({})).person.id).toBe(ana.id);
});

test.each([
  ['has left', 2, undefined, 'employee'],
  ['has left', 2, 'hr', 'hr'],
  ['is still at work', 11, undefined, 'hr'],
])(
  'rehiring an HR manager who %s (day %i), with the role %s, makes them %s',
  async (_state, day, role, expected) => {
    const { hr, addEmployee } = await createCompany(server);
    const ana = await addEmployee({ role: 'hr' });
    server.clock.set(moment(10, '09:00'));
    await hr.api.terminatePerson({ params: ana, body: { lastDay: december(day) } });
    expect(await hr.api.rehirePerson({ params: ana, body: { hiredOn: december(14), role } })).toMatchObject({
      active: true,
      role: expected,
    });
  },
);

test("a person's dated changes each hold until the next change of the same term, and can be undone", async () => {
  const { hr, schedule, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  const [early, late] = [
    await hr.api.createSchedule({ body: weekdays('06:00', '15:00') }),
    await hr.api.createSchedule({ body: weekdays('10:00', '19:00') }),
  ];
  const team = await hr.api.createTeam({ body: { name: 'Loja' } });
  server.clock.set(moment(15, '09:00'));
  await hr.api.updatePerson({ params: ana, body: { scheduleId: late.id, scheduleEffectiveOn: december(9) } });
  await hr.api.updatePerson({
    params: ana,
    body: { scheduleId: early.id, teamId: team.id, effectiveOn: december(2) },
  });

  const starts = () => Promise.all([1, 2, 8, 9].map(async (day) => (await dayOf(ana, day)).shift?.start));
  expect(await starts()).toEqual(['08:00', '06:00', '06:00', '10:00']);
  expect(await hr.api.getPerson({ params: ana })).toMatchObject({ scheduleId: late.id, teamId: team.id });

  await hr.api.undoTermsChange({ params: { id: ana.id, date: december(2) } });
  expect(await starts()).toEqual(['08:00', '08:00', '08:00', '10:00']);
  expect((await hr.api.listTerms({ params: ana })).items).toMatchObject([
    { scheduleId: schedule.id },
    { effectiveOn: december(9), scheduleId: late.id, teamId: null },
  ]);
});

test('undoing a transfer does not put someone back in a site or team that was deleted since', async () => {
  const { hr, site, addEmployee } = await createCompany(server);
  const shop = await hr.api.createSite({ body: { ...site, name: 'Loja' } });
  const team = await hr.api.createTeam({ body: { name: 'Loja' } });
  const ana = await addEmployee({ siteIds: [shop.id], teamId: team.id });
  await hr.api.updatePerson({ params: ana, body: { siteIds: [site.id], teamId: null } });
  server.clock.set(moment(7, '09:00'));
  await hr.api.deleteSite({ params: shop });
  await hr.api.deleteTeam({ params: team });

  await hr.api.undoTermsChange({ params: { id: ana.id, date: december(1) } });
  expect(await hr.api.getPerson({ params: ana })).toMatchObject({ siteIds: [], teamId: null });
});

test('a new company zone leaves past days as they were, unless it is dated back', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  await punchAt(server, ana, 7, '08:25', '17:00');
  server.clock.set(moment(9, '07:00'));
  await hr.api.updateCompany({ body: { timezone: 'America/Manaus' } });
  await punchAt(server, ana, 9, '09:00');
  expect(await dayOf(ana, 7)).toMatchObject({ status: 'late', lateMin: 15, timezone: 'America/Sao_Paulo' });
  expect(await dayOf(ana, 9)).toMatchObject({ status: 'ok', marks: [{ time: '08:00' }] });

  const body = { timezone: 'America/Manaus', timezoneEffectiveOn: december(7) };
  expect(await hr.api.measureImpact({ body: { route: 'updateCompany', body } })).toMatchObject({
    endedDays: 2,
  });
  await hr.api.updateCompany({ body });
  expect(await dayOf(ana, 7)).toMatchObject({ lateMin: 0 });
  await expect(
    hr.api.updateCompany({ body: { ...body, timezoneEffectiveOn: december(10) } }),
  ).rejects.toMatchObject({
    code: 'zone_change_ahead',
  });
});

test('a change for a selection is all or nothing, and lists follow it on its date', async () => {
  const { hr, site, addEmployee } = await createCompany(server);
  const people = [await addEmployee({ name: 'Ana' }), await addEmployee({ name: 'Bia', scheduleId: null })];
  const personIds = people.map(({ id }) => id);
  const stranger = await (await createCompany(server)).addEmployee();
  const { id: teamId } = await hr.api.createTeam({ body: { name: 'Loja' } });
  const names = async (query) =>
    (await hr.api.listPeople({ query: { role: 'employee', ...query } })).items.map(({ name }) => name);

  await expect(
    hr.api.changeTerms({ body: { personIds: [...personIds, stranger.id], teamId } }),
  ).rejects.toMatchObject({ status: 404 });
  const body = { personIds, teamId, siteIds: [site.id], effectiveOn: december(7) };
  expect(await hr.api.changeTerms({ body })).toEqual({ changed: 2 });
  expect(await hr.api.changeTerms({ body })).toEqual({ changed: 0 });
  expect(await names({ teamId })).toEqual([]);

  server.clock.set(moment(7, '00:00'));
  expect(await names({ teamId, siteId: site.id })).toEqual(['Ana', 'Bia']);
  expect(await names({ scheduleId: 'none' })).toEqual(['Bia']);
});

test('HR lets many people enrol their own face at once', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const { id } = await addEmployee({ enrolled: false });
  await hr.api.changeTerms({ body: { personIds: [id], selfEnrollmentAllowed: true } });
  expect(await hr.api.getPerson({ params: { id } })).toMatchObject({ selfEnrollmentAllowed: true });
});

test('an employee needs no e-mail, and their number is theirs alone', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee({ email: undefined, employeeNumber: ' 0042 ', phone: '+55 (11) 98765-4321' });
  expect(await hr.api.getPerson({ params: ana })).toMatchObject({
    email: null,
    employeeNumber: '0042',
    phone: '11987654321',
  });
  expect((await hr.api.listPeople({ query: { search: '0042' } })).items.map(({ id }) => id)).toContain(
    ana.id,
  );
  await expect(addEmployee({ employeeNumber: '0042' })).rejects.toMatchObject({
    code: 'employee_number_taken',
  });
  await expect(hr.api.updatePerson({ params: ana, body: { role: 'hr' } })).rejects.toMatchObject({
    code: 'email_required',
  });
});

test('sending back a person as they were read changes nothing, and an older reading is a conflict', async () => {
  const { hr, site, addEmployee } = await createCompany(server);
  const ana = await addEmployee({ siteIds: [site.id] });
  const read = await hr.api.getPerson({ params: ana });
  expect(await hr.api.updatePerson({ params: ana, body: read })).toEqual(read);
  expect((await hr.api.listTerms({ params: ana })).items).toHaveLength(1);
  await hr.api.updatePerson({ params: ana, body: { kind: 'apprentice' } });
  await expect(hr.api.updatePerson({ params: ana, body: read })).rejects.toMatchObject({
    code: 'edit_conflict',
  });
});

test('the last HR manager cannot be given a last day, nor leave beside one who has', async () => {
  const { hr, addPerson } = await createCompany(server);
  const body = { lastDay: december(31) };
  await expect(hr.api.terminatePerson({ params: hr, body })).rejects.toMatchObject({ code: 'last_hr' });
  await hr.api.terminatePerson({ params: await addPerson({ role: 'hr' }), body });
  await expect(hr.api.deactivatePerson({ params: hr })).rejects.toMatchObject({ code: 'last_hr' });
});
