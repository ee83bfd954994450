import { expect, test } from 'vitest';
import { createCompany, uniqueEmail, weekdays } from '../support/company.ts';
import { useServer } from './use-server.ts';

const server = await useServer();

test('adding an employee cleans what was pasted and mails an invitation that keeps markup as text', async () => {
  const { hr } = await createCompany(server, { legalName: '<b>Pães</b> & Cia' });
  const email = uniqueEmail();
  server.clock.set('2026-12-08T01:30:00Z');
  const person = await hr.api.createPerson({
    body: {
      role: 'employee',
      name: '  José \t da Conceição ',
      email: ` ${email.toUpperCase()}`,
      pis: '120.34567.89-9',
      cpf: '',
    },
  });
  expect(person).toMatchObject({
    name: 'José da Conceição',
    email,
    pis: '12034567899',
    cpf: null,
    hiredOn: '2026-12-07',
    active: true,
  });

  const { html } = await server.takeMail(email, /invited you/);
  expect(html).toContain('&lt;b&gt;Pães&lt;/b&gt; &amp; Cia');
  expect(html).toContain(`/sign-in?email=${encodeURIComponent(email)}`);
});

test.each([
  [{ pis: '12034567890' }, { pis: 'invalid_pis' }],
  [{ pis: null }, { pis: 'pis_or_cpf_required' }],
  [{ cpf: '111.444.777-36' }, { cpf: 'invalid_cpf' }],
  [{ email: 'ana@' }, { email: 'invalid_email' }],
  [{ name: '   ' }, { name: 'required' }],
  [{ name: 'Ana\u0000' }, { name: 'invalid_text' }],
  [{ name: 'a'.repeat(121) }, { name: 'too_long' }],
  [{ hiredOn: '2026-02-30' }, { hiredOn: 'invalid_date' }],
])('%j is refused beside its field', async (changes, fields) => {
  const { addEmployee } = await createCompany(server);
  await expect(addEmployee(changes)).rejects.toMatchObject({ status: 400, fields });
});

test("another company's schedule or site cannot be given to an employee", async () => {
  const [{ hr, addEmployee }, other] = [await createCompany(server), await createCompany(server)];
  await expect(addEmployee({ scheduleId: other.schedule.id })).rejects.toMatchObject({
    code: 'unknown_schedule',
  });
  await expect(addEmployee({ siteIds: [other.site.id] })).rejects.toMatchObject({ code: 'unknown_site' });
  expect((await hr.api.listPeople({ query: { role: 'employee' } })).items).toEqual([]);
});

test.each(['email', 'pis', 'cpf'])('two people of one company cannot share their %s', async (field) => {
  const { addEmployee } = await createCompany(server);
  const first = await addEmployee({ cpf: '11144477735' });
  await expect(addEmployee({ [field]: first[field] })).rejects.toMatchObject({
    status: 409,
    fields: { [field]: `${field}_taken` },
  });
});

test('search ignores accents, case, word order and punctuation, and pages lose nobody', async () => {
  const { hr, addEmployee } = await createCompany(server);
  await addEmployee({ name: 'João Araújo', cpf: '11144477735' });
  for (const name of ['Zuleica', 'Ângela', 'Bruno', 'Bruno']) await addEmployee({ name });
  const namesFor = async (search: string) =>
    (await hr.api.listPeople({ query: { search } })).items.map(({ name }) => name);
  for (const search of ['araujo JOAO', 'Araújo', '111.444.777-35'])
    expect(await namesFor(search)).toEqual(['João Araújo']);
  expect(await namesFor('%')).toEqual([]);

  const names = [];
  let cursor;
  do {
    const page = await hr.api.listPeople({ query: { limit: 2, cursor } });
    names.push(...page.items.map(({ name }) => name));
    cursor = page.nextCursor;
  } while (cursor);
  expect(names).toEqual(['Ângela', 'Bruno', 'Bruno', 'Helena Prado', 'João Araújo', 'Zuleica']);
  for (const bad of ['?', btoa('["a","b"]')])
    await expect(hr.api.listPeople({ query: { cursor: bad } })).rejects.toMatchObject({ status: 400 });
});

test('the company always keeps one HR manager, even when two remove each other at once', async () => {
  const { hr, addPerson } = await createCompany(server);
  await expect(hr.api.deactivatePerson({ params: hr })).rejects.toMatchObject({
    status: 409,
    code: 'last_hr',
  });
  await expect(
    hr.api.updatePerson({ params: hr, body: { role: 'employee', pis: '12034567899' } }),
  ).rejects.toMatchObject({ code: 'last_hr' });

  const second = await addPerson({ role: 'hr' });
  const outcomes = await Promise.allSettled([
    hr.api.deactivatePerson({ params: second }),
    second.api.deactivatePerson({ params: hr }),
  ]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a change of role or address holds at once, whatever an older token says', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const manager = await addEmployee({ role: 'hr' });
  await hr.api.updatePerson({ params: manager, body: { role: 'employee' } });
  await expect(manager.api.listPeople({ query: {} })).rejects.toMatchObject({ status: 403 });
  await hr.api.updatePerson({ params: manager, body: { email: uniqueEmail() } });
  await expect(manager.api.getAccount({})).rejects.toMatchObject({ status: 401 });
});

test('new hours and a new schedule start on their dates and leave earlier days alone', async () => {
  const { hr, schedule, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  const night = await hr.api.createSchedule({ body: weekdays('22:00', '06:00') });
  server.clock.set('2026-12-10T12:00:00-03:00');
  await hr.api.updateSchedule({ params: schedule, body: weekdays('07:00', '16:00') });
  await hr.api.updatePerson({
    params: ana,
    body: { scheduleId: night.id, scheduleEffectiveOn: '2026-12-21' },
  });
  await hr.api.deleteSchedule({ params: schedule });

  const { days } = await ana.api.getClockSetup({});
  const starts = days
    .filter(({ date }) => /12-(09|10|18|21)/.test(date))
    .map(({ shift }) => new Date(shift.start * 60_000));
  expect(starts).toEqual(
    ['09T08', '10T07', '18T07', '21T22'].map((start) => new Date(`2026-12-${start}:00-03:00`)),
  );
  expect((await hr.api.listSchedules({})).items).toEqual([night]);
});

test.each([
  [{ days: [] }, { days: 'no_work_days' }],
  [{ days: [{ weekday: 1, start: '8h', end: '17:00' }] }, { 'days.0.start': 'invalid_time' }],
  [
    { days: [1, 1].map((weekday) => ({ weekday, start: '08:00', end: '17:00' })) },
    { days: 'repeated_weekday' },
  ],
  [{ breakMin: -1 }, { breakMin: 'invalid_break' }],
  [{ ...weekdays('08:00', '15:00'), breakMin: 420 }, { breakMin: 'break_fills_shift' }],
  [
    { days: [{ weekday: 1, start: '08:00', end: '09:00', breakMin: 60 }] },
    { 'days.0.breakMin': 'break_fills_shift' },
  ],
  [
    { days: [{ weekday: 1, start: '08:00', end: '17:00', breakMin: 120, breakStart: '16:00' }] },
    { 'days.0.breakStart': 'break_outside_shift' },
  ],
  [{ cycle: [{ start: '07:00', end: '19:00' }, null] }, { cycle: 'days_and_cycle' }],
  [{ days: [], cycle: [null, null] }, { cycle: 'no_work_days' }],
  [{ days: [], cycle: Array(85).fill({ start: '07:00', end: '19:00' }) }, { cycle: 'invalid_cycle' }],
  [{ timezone: 'Brasília' }, { timezone: 'invalid_timezone' }],
])('a schedule with %j is refused', async (changes, fields) => {
  const { hr } = await createCompany(server);
  await expect(hr.api.createSchedule({ body: { ...weekdays(), ...changes } })).rejects.toMatchObject({
    status: 400,
    fields,
  });
});
