import { DAY_MS } from '@batente/domain';
import { expect, test } from 'vitest';
import { purgeOldPeopleImports } from '../../backend/src/services/people-import/imports.ts';
import { SITE_CENTRE } from '../../dev/standins/world.ts';
import { fileOf } from '../support/client.ts';
import { AFTER_PERIOD, closePeriod } from '../support/closings.ts';
import { createCompany, createEmptyCompany, uniqueEmail, weekdays } from '../support/company.ts';
import { december, moment } from '../support/days.ts';
import { addFormerEmployee } from '../support/hiring.ts';
import { importLines, previewLines } from '../support/people-files.ts';
import { useServer } from './use-server.ts';

const server = await useServer({ variables: { LOG_LEVEL: 'silent' } });
const [CPF_A, CPF_B, CPF_C] = ['11144477735', '52998224725', '39053344705'];

const employeesOf = async (hr) => (await hr.api.listPeople({ query: { role: 'employee' } })).items;
const commit = (hr, { id }, query = {}) => hr.api.commitPeopleImport({ params: { id }, query });

test('a preview saves nothing, and commits that are repeated or simultaneous add each person once', async () => {
  const { hr } = await createEmptyCompany(server);
  const lines = ['nome;cpf', `Ana;${CPF_A}`, 'Bia;123', `Caio;${CPF_B}`];
  const [first, second] = [await previewLines(hr, ...lines), await previewLines(hr, ...lines)];
  expect(first).toMatchObject({
    added: 2,
    updated: 0,
    errors: [{ row: 3, code: 'invalid_cpf', name: 'Bia', value: '123' }],
  });
  expect(await employeesOf(hr)).toEqual([]);

  expect(await Promise.all([commit(hr, first), commit(hr, first)])).toMatchObject([
    { added: 2 },
    { added: 2 },
  ]);
  expect(await commit(hr, second)).toMatchObject({ state: 'committed', added: 0, unchanged: 2 });
  expect(await employeesOf(hr)).toMatchObject([{ name: 'Ana' }, { name: 'Caio' }]);
});

test('a commit that breaks off saves nobody, and can be tried again', async () => {
  const { hr, company } = await createEmptyCompany(server);
  const preview = await previewLines(hr, 'nome;cpf', `Ana;${CPF_A}`);
  const alter = (change: string) => server.context.pool.query(`alter table employment_terms ${change}`);
  await alter(`add constraint disk_fault check (company_id <> '${company.id}') not valid`);
  await expect(commit(hr, preview)).rejects.toMatchObject({ status: 500 });
  expect(await employeesOf(hr)).toEqual([]);
  await alter('drop constraint disk_fault');
  expect(await commit(hr, preview)).toMatchObject({ added: 1 });
});

test('invitations go out only if HR asks', async () => {
  const { hr } = await createEmptyCompany(server);
  const [silent, invited] = [uniqueEmail(), uniqueEmail()];
  await importLines(hr, 'name,cpf,email', `Ana,${CPF_A},${silent}`);
  await commit(hr, await previewLines(hr, 'name,cpf,email', `Bia,${CPF_B},${invited}`), { invite: 'true' });
  await server.mailSettled();
  expect(server.mailbox.sent.filter(({ to }) => [silent, invited].includes(to))).toMatchObject([
    { to: invited },
  ]);
});

test('people are matched by CPF, PIS or number, and a blank cell erases nothing', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee({ name: 'Ana', cpf: CPF_A, jobTitle: 'Caixa' });
  const bia = await addEmployee({ name: 'Bia' });
  await addEmployee({ name: 'Caio', employeeNumber: '0042' });
  const preview = await previewLines(
    hr,
    'nome;cpf;pis;matricula;cargo;email',
    `Ana Lima;${CPF_A};;;;`,
    `;${CPF_B};${bia.pis};;-;`,
    ';;;42;Padeiro;',
  );
  expect(preview.updates).toEqual([
    { row: 2, name: 'Ana', changes: [{ field: 'name', before: 'Ana', after: 'Ana Lima' }] },
    { row: 3, name: 'Bia', changes: [{ field: 'cpf', before: null, after: '529.982.247-25' }] },
    { row: 4, name: 'Caio', changes: [{ field: 'jobTitle', before: null, after: 'Padeiro' }] },
  ]);
  await commit(hr, preview);
  expect(await employeesOf(hr)).toMatchObject([
    { name: 'Ana Lima', jobTitle: 'Caixa', email: ana.email, pis: ana.pis },
    { cpf: CPF_B },
    { employeeNumber: '0042', jobTitle: 'Padeiro' },
  ]);
});

test('a row never takes over someone else', async () => {
  const { hr, addEmployee, addCandidate } = await createCompany(server);
  const ana = await addEmployee({ name: 'Ana', cpf: CPF_A, employeeNumber: '7' });
  const [bia, caio] = [await addEmployee({ name: 'Bia' }), await addCandidate()];
  const { errors, added, updated } = await previewLines(
    hr,
    'nome;cpf;pis;matricula;email;situação',
    `Outra Pessoa;${CPF_B};;7;`,
    `Outra Pessoa;${CPF_B};${ana.pis};;`,
    `Ana;${CPF_A};${bia.pis};;`,
    `Outra Pessoa;${CPF_B};;;${bia.email}`,
    `Caio;${CPF_B};;;${caio.email}`,
    `Saiu;${CPF_B};;;;Demitido`,
    `;${CPF_B}`,
    'Sem Número',
  );
  expect([added, updated]).toEqual([0, 0]);
  expect(errors.map(({ code }) => code)).toEqual([
    'employee_number_taken',
    'pis_taken',
    'pis_taken',
    'email_taken',
    'row_is_candidate',
    'row_needs_last_day',
    'cell_missing',
    'pis_or_cpf_required',
  ]);
});

test('terms are matched by name, and adding a missing schedule mends the preview', async () => {
  const { hr, site } = await createCompany(server);
  const shop = await hr.api.createSite({ body: { name: 'Loja, centro', ...SITE_CENTRE, radiusM: 100 } });
  const team = await hr.api.createTeam({ body: { name: 'Balcão', supervisorIds: [] } });
  const branch = await hr.api.createEstablishment({
    body: { legalName: 'Filial', cnpj: '11222333000262', address: 'Rua A, 1' },
  });
  const preview = await previewLines(
    hr,
    'nome,cpf,escala,locais,setor,cnpj,turno',
    `Ana,${CPF_A},MANHA,"matriz; Loja, centro",balcao,11.222.333/0002-62,1º`,
  );
  expect(preview.errors).toMatchObject([{ code: 'unknown_schedule', field: 'schedule', value: 'MANHA' }]);

  const schedule = await hr.api.createSchedule({ body: { ...weekdays(), name: 'Manhã' } });
  expect(await hr.api.getPeopleImport({ params: preview })).toMatchObject({ added: 1, errors: [] });
  await commit(hr, preview);
  expect(await employeesOf(hr)).toMatchObject([
    { scheduleId: schedule.id, siteIds: [site.id, shop.id], teamId: team.id, establishmentId: branch.id },
  ]);
});

test('HR maps the columns of a file with unknown titles, or with none', async () => {
  const { hr } = await createEmptyCompany(server);
  for (const header of [['Pessoa;Doc'], []]) {
    const { id, added } = await previewLines(hr, ...header, `Ana;${CPF_A}`, `Bia;${CPF_B}`);
    expect(added).toBe(0);
    expect(await hr.api.mapPeopleImport({ params: { id }, body: { fields: ['name', 'cpf'] } })).toMatchObject(
      { added: 2, errors: [] },
    );
  }
});

test.each([
  ['xlsx', 'pt'],
  ['csv', 'pt'],
  ['csv', 'en'],
])('an exported %s in %s imports again with no change', async (format, language) => {
  const { hr, site, addEmployee } = await createCompany(server);
  await hr.api.updatePreferences({ body: { language } });
  await hr.api.createSchedule({ body: weekdays() });
  await addEmployee({
    name: '=1+1',
    cpf: '00123456010',
    employeeNumber: '007',
    phone: '+351 912 345 678',
    siteIds: [site.id],
  });
  const { id } = await addEmployee({
    name: 'João "Jota"; D\'Ávila',
    email: null,
    jobTitle: '-',
    phone: '11987654321',
  });
  await hr.api.terminatePerson({ params: { id }, body: { lastDay: '2026-11-30' } });

  const { name, bytes } = await hr.api.exportPeople({ query: { format } });
  const preview = await hr.api.previewPeopleImport({ body: fileOf(name, bytes) });
  expect(preview).toMatchObject({ added: 0, updated: 0, unchanged: 3, errors: [] });
  expect(preview.columns.filter(({ field }) => !field)).toEqual([]);
  if (format === 'csv') expect(Buffer.from(bytes).toString()).toContain("'=1+1");
});

test('a manager with no CPF yet is matched by e-mail, and a spreadsheet cannot change that address', async () => {
  const { hr } = await createEmptyCompany(server);
  expect(await importLines(hr, 'nome;cpf;email', `Helena Prado;${CPF_C};${hr.email}`)).toMatchObject({
    added: 0,
    updated: 1,
  });
  expect((await previewLines(hr, 'cpf;email', `${CPF_C};${uniqueEmail()}`)).errors).toMatchObject([
    { code: 'email_code_needed' },
  ]);
});

test("a row that borrows a manager's e-mail does not take over their record", async () => {
  const { hr } = await createEmptyCompany(server);
  const lines = ['nome;cpf;email', `João Lima;${CPF_A};${hr.email}`, `Helena M. Prado;${CPF_B};${hr.email}`];
  expect(await importLines(hr, ...lines)).toMatchObject({ errors: [{ row: 2, code: 'email_taken' }] });
  expect(await hr.api.getPerson({ params: hr })).toMatchObject({ name: 'Helena M. Prado', cpf: CPF_B });
});

test('a row that dismisses the last HR manager is a bad row, and the others are saved', async () => {
  const { hr, addPerson } = await createEmptyCompany(server);
  const colleague = await addPerson({ role: 'hr' });
  const lines = ['email;demissão', `${colleague.email};31/12/2099`, `${hr.email};31/12/2099`];
  const outcome = { updated: 1, errors: [{ row: 3, code: 'last_hr', field: 'lastDay' }] };
  expect(await previewLines(hr, ...lines)).toMatchObject(outcome);
  expect(await importLines(hr, ...lines)).toMatchObject(outcome);
});

test('a row that rehires a former HR manager gives them the access of an employee', async () => {
  const { hr, addPerson } = await createEmptyCompany(server);
  const { id } = await addPerson({ role: 'hr', cpf: CPF_A, hiredOn: '2020-03-02' });
  await hr.api.terminatePerson({ params: { id }, body: { lastDay: '2021-03-01' } });
  await importLines(hr, 'cpf;admissão;cargo', `${CPF_A};02/03/2026;Caixa`);
  expect(await hr.api.getPerson({ params: { id } })).toMatchObject({ active: true, role: 'employee' });
});

test.each([
  ['has begun', 16],
  ['is ahead', 3],
])("a row's terms start with the new contract that %s", async (_when, today) => {
  server.clock.set(moment(today, '09:00'));
  const { hr, schedule, addEmployee } = await createCompany(server);
  const ana = await addEmployee({ cpf: CPF_A });
  const evenings = await hr.api.createSchedule({ body: { ...weekdays('14:00', '22:00'), name: 'Tarde' } });
  await hr.api.terminatePerson({ params: ana, body: { lastDay: december(8) } });

  const lines = ['cpf;admissão;escala', `${CPF_A};14/12/2026;Tarde`];
  expect((await previewLines(hr, ...lines)).updates[0].changes.at(-1)).toMatchObject({ after: 'Tarde' });
  await importLines(hr, ...lines);
  expect((await hr.api.listTerms({ params: ana })).items).toMatchObject([
    { scheduleId: schedule.id },
    { effectiveOn: december(14), scheduleId: evenings.id },
  ]);
  expect(await previewLines(hr, ...lines)).toMatchObject({ unchanged: 1 });
});

test('a row that rehires someone who was only deactivated makes no absences', async () => {
  server.clock.set(moment(3, '09:00'));
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee({ cpf: CPF_A });
  await hr.api.deactivatePerson({ params: ana });
  server.clock.set(moment(16, '09:00'));
  await importLines(hr, 'cpf;admissão', `${CPF_A};14/12/2026`);
  const query = { personId: ana.id, from: december(3), to: december(16) };
  expect((await hr.api.listDays({ query })).items.filter(({ status }) => status === 'absent')).toEqual([]);
  expect(await hr.api.getPerson({ params: ana })).toMatchObject({ timekeepingStartsOn: december(17) });
});

test('a first schedule does not reach back into an earlier contract', async () => {
  const company = await createCompany(server);
  const { hr, schedule } = company;
  const { former, firstContractDays } = await addFormerEmployee(server, company, { scheduleId: null });
  await hr.api.rehirePerson({ params: former, body: { hiredOn: december(14) } });
  const before = await firstContractDays();
  expect(await importLines(hr, 'pis;escala', `${former.pis};${schedule.name}`)).toMatchObject({ updated: 1 });
  expect(await firstContractDays()).toEqual(before);
});

test('a cycle start beside a weekly schedule changes nothing when the file is sent again', async () => {
  const { hr, schedule } = await createCompany(server);
  const lines = ['nome;cpf;escala;início do ciclo', `Ana;${CPF_A};${schedule.name};02/01/2027`];
  expect(await importLines(hr, ...lines)).toMatchObject({ added: 1 });
  expect(await importLines(hr, ...lines)).toMatchObject({ updated: 0, unchanged: 1 });
});

test("a rotating schedule needs each person's place in its cycle", async () => {
  const { hr } = await createEmptyCompany(server);
  const cycle = [{ start: '07:00', end: '19:00' }, null];
  await hr.api.createSchedule({ body: { name: '12x36', cycle, breakMin: 60, toleranceMin: 10 } });
  expect(
    await previewLines(
      hr,
      'nome;cpf;admissão;escala;início do ciclo',
      `Ana;${CPF_A};04/03/2019;12x36;`,
      `Bia;${CPF_B};04/03/2019;12x36;02/01/2027`,
    ),
  ).toMatchObject({ added: 1, errors: [{ row: 2, code: 'cycle_start_required', field: 'cycleStartsOn' }] });
});

test('a row that would change a closed day is a bad row, and the others are saved', async () => {
  server.clock.set(AFTER_PERIOD);
  const { hr, addEmployee } = await createCompany(server);
  for (const employeeNumber of ['1', '2', '3', '4', '5']) {
    const { id } = await addEmployee({ employeeNumber });
    if (employeeNumber === '5')
      await hr.api.terminatePerson({ params: { id }, body: { lastDay: '2026-11-30' } });
  }
  await closePeriod(hr);

  const lines = [
    'matrícula;admissão;demissão;nome;cpf',
    '1;22/11/2026',
    '2;01/03/2019',
    '3;;19/12/2026',
    '4;21/11/2026;20/12/2026',
    '5;20/12/2026',
    `6;01/03/2019;;Ana;${CPF_A}`,
  ];
  const errors = [
    { row: 2, code: 'period_closed', field: 'hiredOn' },
    { row: 4, code: 'period_closed', field: 'lastDay' },
  ];
  expect(await previewLines(hr, ...lines)).toMatchObject({ added: 1, updated: 3, errors });
  expect(await importLines(hr, ...lines)).toMatchObject({ state: 'committed', added: 1, updated: 3, errors });
});

test('a preview is forgotten after a day', async () => {
  const { hr } = await createEmptyCompany(server);
  const preview = await previewLines(hr, 'nome;cpf', `Ana;${CPF_A}`);
  server.clock.advance(DAY_MS + 1000);
  await purgeOldPeopleImports(server.context);
  await expect(commit(hr, preview)).rejects.toMatchObject({ status: 404 });
});
