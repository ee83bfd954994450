import { DAY_MS, MINUTE_MS } from '@batente/domain';
import { expect, test } from 'vitest';
import { apiAt } from '../support/client.ts';
import { allowFounder, COMPANY, createCompany, uniqueEmail } from '../support/company.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
const WRONG = { status: 401, code: 'code_wrong' };

async function codeFor(email: string) {
  await server.api.requestCode({ body: { email } });
  return (await server.takeMail(email.trim().toLowerCase(), /^\d{6} /)).subject.slice(0, 6);
}
const verify = (email: string, code: string, companyId?: string) =>
  server.api.verifyCode({ body: { email, code, companyId } });
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

test('a founder signs in with no company, and keeps their token after founding one', async () => {
  const email = allowFounder(server);
  const { token, person } = await verify(email, await codeFor(`  ${email.toUpperCase()} `));
  expect(person).toEqual({ id: expect.any(String), role: 'hr', companyId: null });

  const api = apiAt(server.url, () => token);
  await expect(api.listSites({})).rejects.toMatchObject({ status: 403, code: 'company_missing' });
  const outcomes = await Promise.allSettled(
    [1, 2].map(() => api.createCompany({ body: { ...COMPANY, cnpj: '11.222.333/0001-81' } })),
  );
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect(await api.getCompany({})).toMatchObject({ cnpj: '11222333000181', allowNoLocation: true });
});

test('an unknown address gets the same answers as a known one, and no mail', async () => {
  const [known, unknown] = [allowFounder(server), uniqueEmail()];
  const answersTo = async (email: string) => {
    const answers = [];
    for (let request = 0; request < 6; request++)
      answers.push(await server.api.requestCode({ body: { email } }).catch(({ status }) => status));
    return answers;
  };
  const answers = await answersTo(known);
  expect(answers).toEqual([...Array(5).fill({ expiresInSeconds: 600 }), 429]);
  expect(await answersTo(unknown)).toEqual(answers);
  await server.mailSettled();
  expect(server.mailbox.sent.filter(({ to }) => to === unknown)).toEqual([]);

  server.clock.advance(15 * MINUTE_MS);
  await expect(server.api.requestCode({ body: { email: known } })).resolves.toBeDefined();
});

test('a code works once, even when sent twice at the same moment', async () => {
  const email = allowFounder(server);
  const code = await codeFor(email);
  const outcomes = await Promise.allSettled([verify(email, code), verify(email, code)]);
  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('a code lasts ten minutes', async () => {
  const email = allowFounder(server);
  const code = await codeFor(email);
  server.clock.advance(10 * MINUTE_MS);
  await expect(verify(email, code)).rejects.toMatchObject(WRONG);
});

test.each([
  [4, 'fulfilled'],
  [5, 'rejected'],
])('after %i wrong tries the right code is %s', async (tries, status) => {
  const email = allowFounder(server);
  const code = await codeFor(email);
  for (let count = 0; count < tries; count++)
    await expect(verify(email, otherThan(code))).rejects.toMatchObject(WRONG);
  expect(await Promise.allSettled([verify(email, code)])).toMatchObject([{ status }]);
});

test('someone in two companies picks one after giving the right code', async () => {
  const email = uniqueEmail();
  const companies = [await createCompany(server), await createCompany(server, { legalName: 'Oficina Dois' })];
  for (const { addEmployee } of companies) await addEmployee({ email });
  const code = await codeFor(email);

  await expect(verify(email, otherThan(code))).rejects.toMatchObject(WRONG);
  const choice = await verify(email, code);
  expect(choice.companies.map(({ legalName }) => legalName).sort()).toEqual([
    'Oficina Dois',
    COMPANY.legalName,
  ]);
  expect((await verify(email, code, companies[1].company.id)).person.companyId).toBe(companies[1].company.id);
});

test('a deactivated person cannot use a code that they already had', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  const code = await codeFor(ana.email);
  await hr.api.deactivatePerson({ params: ana });
  await expect(verify(ana.email, code)).rejects.toMatchObject(WRONG);
  await expect(ana.api.getAccount({})).rejects.toMatchObject({ status: 403, code: 'person_inactive' });
});

test('a token lasts 30 days unless it is renewed', async () => {
  const { hr } = await createCompany(server);
  const token = hr.token();
  server.clock.advance(29 * DAY_MS);
  const renewed = await apiAt(server.url, () => token).renewToken({});
  server.clock.advance(2 * DAY_MS);
  await expect(apiAt(server.url, () => token).getAccount({})).rejects.toMatchObject({
    status: 401,
    code: 'session_expired',
  });
  expect((await apiAt(server.url, () => renewed.token).getAccount({})).person.id).toBe(hr.id);
});

test("signing out everywhere ends a lost phone's token, for sync too", async () => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  await hr.api.signOutEverywhere({ params: ana });
  await expect(ana.api.getFaceTemplate({ params: ana })).rejects.toMatchObject({ status: 401 });
  await expect(
    ana.api.syncPunches({ body: { sentAt: new Date().toISOString(), punches: [] } }),
  ).rejects.toMatchObject({ status: 401 });

  const { token } = await verify(ana.email, await codeFor(ana.email));
  expect((await apiAt(server.url, () => token).getAccount({})).person.id).toBe(ana.id);
});
