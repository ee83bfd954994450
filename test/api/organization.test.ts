import { beforeEach, expect, test } from 'vitest';
import { COMPANY, createCompany } from '../support/company.ts';
import { dayOf, december, moment, punchAt } from '../support/days.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
beforeEach(() => server.clock.set(moment(1, '09:00')));

const BRANCH = { legalName: 'A Filial', cnpj: '11.222.333/0002-62', address: 'Rua do Porto, 1' };

test('the company is its own first establishment, and a branch counts its own NSRs', async () => {
  const { hr, company, addEmployee } = await createCompany(server);
  const branch = await hr.api.createEstablishment({ body: BRANCH });
  await hr.api.updateCompany({ body: { legalName: 'Padaria Nova' } });
  expect((await hr.api.listEstablishments({})).items).toMatchObject([
    { id: company.id, legalName: 'Padaria Nova', cnpj: COMPANY.cnpj },
    { id: branch.id, cnpj: '11222333000262' },
  ]);
  await expect(hr.api.createEstablishment({ body: BRANCH })).rejects.toMatchObject({
    fields: { cnpj: 'cnpj_taken' },
  });

  const [ana, bia] = [await addEmployee(), await addEmployee({ establishmentId: branch.id })];
  await punchAt(server, ana, 7, '08:00');
  expect(await punchAt(server, bia, 7, '08:01')).toMatchObject([{ nsr: 1 }]);
});

test('pay rules start as the law, and a figure changes from its date on', async () => {
  const { hr, company, addEmployee } = await createCompany(server);
  const rules = await hr.api.createPayRules({ body: { name: 'Comércio' } });
  const ana = await addEmployee({ payRulesId: rules.id });
  for (const day of [7, 8, 9]) await punchAt(server, ana, day, '08:00', '12:00', '13:00', '18:00');
  server.clock.set(moment(10, '09:00'));
  await hr.api.updatePayRules({
    params: rules,
    body: { name: rules.name, bankMonths: 6, effectiveOn: december(9) },
  });
  await hr.api.updatePayRules({
    params: rules,
    body: { name: rules.name, overtimePercent: 60, effectiveOn: december(8) },
  });

  expect((await dayOf(ana, 7)).hours.overtime).toEqual([{ percent: 50, day: 60, night: 0 }]);
  expect((await dayOf(ana, 8)).hours.overtime).toEqual([{ percent: 60, day: 60, night: 0 }]);
  expect((await dayOf(ana, 9)).hours.bankCredit).toBe(60);
  expect((await hr.api.listPayRules({})).items).toMatchObject([
    { id: company.id, overtimePercent: 50, bankMonths: null },
    { id: rules.id, overtimePercent: 60, bankMonths: 6 },
  ]);
  await expect(hr.api.deletePayRules({ params: company })).rejects.toMatchObject({
    code: 'default_pay_rules',
  });
});

test('a supervisor lists only their own team, and deleting it ends that from today', async () => {
  const { hr, addEmployee, addCandidate } = await createCompany(server);
  const rui = await addEmployee({ name: 'Rui' });
  const team = await hr.api.createTeam({ body: { name: 'Loja', supervisorIds: [rui.id] } });
  await hr.api.createTeam({ body: { name: 'Fábrica', supervisorIds: [] } });
  const ana = await addEmployee({ teamId: team.id });
  expect((await rui.api.listTeams({})).items).toMatchObject([
    { name: 'Loja', memberCount: 1, supervisors: [{ name: 'Rui' }] },
  ]);
  await expect(
    hr.api.updateTeam({ params: team, body: { name: 'Loja', supervisorIds: [(await addCandidate()).id] } }),
  ).rejects.toMatchObject({ code: 'unknown_supervisor' });

  await hr.api.deleteTeam({ params: team });
  expect((await hr.api.listTerms({ params: ana })).items).toMatchObject([
    { teamId: team.id },
    { effectiveOn: december(1), teamId: null },
  ]);
  await expect(rui.api.listTeams({})).rejects.toMatchObject({ status: 403 });
});

test("another company's team, establishment or pay rules cannot be given to an employee", async () => {
  const [{ addEmployee }, other] = [await createCompany(server), await createCompany(server)];
  const team = await other.hr.api.createTeam({ body: { name: 'Loja' } });
  await expect(addEmployee({ teamId: team.id })).rejects.toMatchObject({ code: 'unknown_team' });
  await expect(addEmployee({ establishmentId: other.company.id })).rejects.toMatchObject({
    code: 'unknown_establishment',
  });
  await expect(addEmployee({ payRulesId: other.company.id })).rejects.toMatchObject({
    code: 'unknown_pay_rules',
  });
});
