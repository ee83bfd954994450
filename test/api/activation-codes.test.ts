import { execFileSync } from 'node:child_process';
import { DAY_MS } from '@batente/domain';
import { expect, test } from 'vitest';
import which from 'which';
import { apiAt } from '../support/client.ts';
import { createCompany, facePunch, sync, uniqueEmail } from '../support/company.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
const { hr, addEmployee, addCandidate } = await createCompany(server);
const WRONG = { status: 401, code: 'activation_code_wrong' };

const codeOf = async ({ id }) => (await hr.api.issueActivationCode({ params: { id } })).code;
const activate = (code: string) => server.api.activate({ body: { code } });

test('someone with no e-mail signs in once with their code, however they type it, and clocks in', async () => {
  const ana = await addEmployee({ email: null });
  const typed = ` ${(await codeOf(ana)).toLowerCase().replaceAll('-', ' ')}`;
  const outcomes = await Promise.allSettled([activate(typed), activate(typed)]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);

  const { token, person } = outcomes.find(({ status }) => status === 'fulfilled').value;
  expect(person.id).toBe(ana.id);
  const api = apiAt(server.url, () => token);
  expect(await sync(server, { api }, [facePunch(server.clock.now())])).toMatchObject([{ nsr: 1 }]);
  await server.mailSettled();

  server.clock.advance(45 * DAY_MS);
  expect((await api.getAccount({})).person.id, 'a vacation does not sign them out').toBe(ana.id);
});

test('showing a code again gives the same one until its last day', async () => {
  const ana = await addEmployee({ email: null });
  const code = await codeOf(ana);
  server.clock.advance(5 * DAY_MS);
  expect(await codeOf(ana)).toBe(code);
  server.clock.advance(1.5 * DAY_MS);
  expect(await codeOf(ana)).not.toBe(code);
});

test.each([
  ['seven days', () => server.clock.advance(7 * DAY_MS)],
  ['being cancelled', (params) => hr.api.revokeActivationCode({ params })],
  ['a sign-out everywhere', (params) => hr.api.signOutEverywhere({ params })],
  ['a deactivation', (params) => hr.api.deactivatePerson({ params })],
  [
    'a reactivation',
    (params) => hr.api.deactivatePerson({ params }).then(() => hr.api.reactivatePerson({ params })),
  ],
  [
    'a promotion to HR',
    (params) => hr.api.updatePerson({ params, body: { role: 'hr', email: uniqueEmail() } }),
  ],
])('a code does not outlive %s', async (_what, happen) => {
  const { id } = await addEmployee({ email: null });
  const code = await codeOf({ id });
  await happen({ id });
  await expect(activate(code)).rejects.toMatchObject(WRONG);
});

test('HR gets no code for someone who has an e-mail', async () => {
  for (const person of [await addEmployee(), await addCandidate(), hr])
    await expect(codeOf(person)).rejects.toMatchObject({ code: 'activation_not_needed' });
});

test.skipIf(!which.sync('pdftotext', { nothrow: true }))(
  'the cards of a selection come site by site, and sign in those who need one',
  async () => {
    const branch = await hr.api.createSite({ body: { name: 'Filial', lat: -23, lng: -46, radiusM: 100 } });
    const [abel, zeca, bia, withEmail] = await Promise.all([
      addEmployee({ name: 'Abel Lima', email: null, siteIds: [branch.id] }),
      addEmployee({ name: 'Zeca Brandão', email: null }),
      addEmployee({ name: 'Bia Nóbrega', email: null }),
      addEmployee(),
    ]);
    const { bytes } = await hr.api.printActivationCodes({
      body: { personIds: [abel.id, zeca.id, bia.id, withEmail.id] },
    });
    const text = execFileSync('pdftotext', ['-raw', '-', '-'], { input: bytes }).toString();
    expect(text).toMatch(/Bia Nóbrega.*Zeca Brandão.*Filial · .*Abel Lima/s);
    const sessions = await Promise.all(text.match(/\w{4}-\w{4}-\w{4}/g).map(activate));
    expect(sessions.map(({ person }) => person.id)).toEqual([bia.id, zeca.id, abel.id]);
  },
);
