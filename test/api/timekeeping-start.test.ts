import { expect, test } from 'vitest';
import { AFTER_PERIOD, closePeriod, PERIOD, punchDates } from '../support/closings.ts';
import { actingAs, createCompany } from '../support/company.ts';
import { dayOf, december, moment } from '../support/days.ts';
import { importLines, previewLines } from '../support/people-files.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
const CPF = '11144477735';

/** It is Wednesday afternoon, three working days before the period's end. */
async function movingIn() {
  server.clock.set(moment(16, '14:00'));
  const company = await createCompany(server);
  const { hr, schedule } = company;
  async function importAna(query = {}) {
    const preview = await previewLines(
      hr,
      'nome;cpf;admissão;escala',
      `Ana Souza;${CPF};04/03/2019;${schedule.name}`,
    );
    await hr.api.commitPeopleImport({ params: preview, query });
    const [{ id }] = (await hr.api.listPeople({ query: { search: CPF } })).items;
    return actingAs(server, id);
  }
  async function absencesOf({ id: personId }) {
    server.clock.set(AFTER_PERIOD);
    const { items } = await hr.api.listDays({ query: { personId, from: '2026-01-01', to: PERIOD.to } });
    return items.flatMap(({ status, date }) => (status === 'absent' ? date : []));
  }
  return { ...company, importAna, absencesOf };
}

test('imported people are expected from the next day, and the first closing charges nothing earlier', async () => {
  const { hr, importAna, absencesOf } = await movingIn();
  const ana = await importAna();
  expect(await absencesOf(ana)).toEqual([december(17), december(18)]);

  const { id } = await closePeriod(hr);
  const { report } = await hr.api.getClosedTimesheet({ params: { id, personId: ana.id } });
  expect(report).toMatchObject({
    employee: { hiredOn: '2019-03-04' },
    timekeepingStartsOn: december(17),
    days: [17, 18, 19, 20].map((day) => ({ date: december(day) })),
    totals: { hours: { expected: 960, missing: 960 }, lostRestDates: [december(20)] },
  });
  await expect(
    hr.api.updatePerson({ params: ana, body: { timekeepingStartsOn: december(14) } }),
  ).rejects.toMatchObject({ code: 'period_closed' });
});

test('HR names a later start, and afterwards an earlier one', async () => {
  const { hr, importAna, absencesOf } = await movingIn();
  const ana = await importAna({ timekeepingStartsOn: december(21) });
  expect((await ana.api.getClockSetup({})).days[0].date).toBe(december(21));
  expect(await absencesOf(ana)).toEqual([]);

  const body = { personIds: [ana.id], timekeepingStartsOn: december(16) };
  expect(await hr.api.measureImpact({ body: { route: 'changeTerms', body } })).toMatchObject({
    endedDays: 3,
  });
  await hr.api.changeTerms({ body });
  expect(await absencesOf(ana)).toEqual([16, 17, 18].map(december));
});

test('work before the start is paid, and a trial punch is neither late nor an open item', async () => {
  const { hr, addEmployee } = await movingIn();
  const ana = await addEmployee({ hiredOn: '2019-03-04', timekeepingStartsOn: december(21) });
  server.clock.set(AFTER_PERIOD);
  await punchDates(server, ana, { [december(16)]: '14:30', [december(17)]: '13:00 18:00' });

  expect(await dayOf(ana, 16)).toMatchObject({ lateMin: 0, incomplete: false, hours: { missing: 0 } });
  expect(await dayOf(ana, 17)).toMatchObject({
    timekeepingStartsOn: december(21),
    lateMin: 0,
    hours: { missing: 0, normal: 240, overtime: [{ percent: 50, day: 60 }] },
  });
  expect(await closePeriod(hr, { acceptOpenItems: false })).toMatchObject({ openItemCount: 0 });
});

test('a forgotten exit before the start is an open item, since the afternoon would go unpaid', async () => {
  const { hr, addEmployee } = await movingIn();
  const ana = await addEmployee({ hiredOn: december(17), timekeepingStartsOn: december(21) });
  server.clock.set(AFTER_PERIOD);
  await punchDates(server, ana, { [december(17)]: '08:00 12:00 13:00' });

  expect(await dayOf(ana, 17)).toMatchObject({ workedMin: 240, incomplete: true });
  expect(await closePeriod(hr)).toMatchObject({ openItemCount: 1 });
});

test.each([
  ['a real hiring date', {}, [15, 16, 17, 18]],
  ['a first schedule', { scheduleId: null }, [17, 18]],
  [
    'nothing that moves the start that HR chose',
    { scheduleId: null, timekeepingStartsOn: december(18) },
    [18],
  ],
])('a spreadsheet adds no absences when it gives someone %s', async (_what, fields, absentDays) => {
  const { addEmployee, importAna, absencesOf } = await movingIn();
  await addEmployee({ cpf: CPF, hiredOn: december(15), ...fields });
  expect(await absencesOf(await importAna())).toEqual(absentDays.map(december));
});

test('a manager who gets a CPF and a schedule after a closing is expected only from the next day', async () => {
  const { hr, schedule } = await movingIn();
  server.clock.set(AFTER_PERIOD);
  await closePeriod(hr);
  expect(await importLines(hr, 'email;cpf;escala', `${hr.email};${CPF};${schedule.name}`)).toMatchObject({
    updated: 1,
  });
  server.clock.set(moment(26, '12:00'));
  expect([await dayOf(hr, 23), await dayOf(hr, 24)]).toMatchObject([{ status: 'off' }, { status: 'absent' }]);
});

test('a first schedule for someone with closed days starts after them', async () => {
  const { hr, addEmployee, importAna } = await movingIn();
  await addEmployee({ cpf: CPF, scheduleId: null });
  server.clock.set(AFTER_PERIOD);
  await closePeriod(hr);
  expect(await dayOf(await importAna(), 21)).toMatchObject({ employed: true, shift: { start: '08:00' } });
});

test('each contract has its own start', async () => {
  const { hr, addEmployee, absencesOf } = await movingIn();
  const ana = await addEmployee({ timekeepingStartsOn: december(3) });
  await hr.api.terminatePerson({ params: ana, body: { lastDay: december(4) } });
  await hr.api.rehirePerson({
    params: ana,
    body: { hiredOn: december(14), timekeepingStartsOn: december(18) },
  });
  await hr.api.updatePerson({ params: ana, body: { hiredOn: december(10) } });
  expect(await absencesOf(ana)).toEqual([3, 4, 18].map(december));
});

test("a bank's opening balance is entered before the start, and only later days move it", async () => {
  const { hr, addEmployee } = await movingIn();
  const { id: payRulesId } = await hr.api.createPayRules({ body: { name: 'Banco', bankMonths: 6 } });
  const ana = await addEmployee({ payRulesId, timekeepingStartsOn: december(18) });
  const params = { personId: ana.id };
  await hr.api.addBankEntry({
    params,
    body: { kind: 'opening', date: december(16), minutes: -90, reason: 'Saldo' },
  });
  expect(await hr.api.getBank({ params, query: {} })).toMatchObject({ balanceMin: -90 });

  server.clock.set(AFTER_PERIOD);
  await punchDates(server, ana, { [december(17)]: '08:00 18:00', [december(18)]: '08:00 18:00' });
  expect(await hr.api.getBank({ params, query: {} })).toMatchObject({ balanceMin: -30 });
});
