import { expect, test } from 'vitest';
import { createCompany, facePunch, sync, uniqueEmail } from '../support/company.ts';
import { askFor } from '../support/documents.ts';
import { useServer } from './use-server.ts';

const server = await useServer();

test('a name is found with any apostrophe or none, in every list', async () => {
  const { hr, addCandidate } = await createCompany(server);
  const { checklist } = await askFor(hr, await addCandidate({ name: "João D'Ávila" }), [
    { docType: 'Conta d’água' },
  ]);
  for (const search of ['d’avila', 'davila', "D'ÁVILA", 'd´avila']) {
    const pages = await Promise.all([
      hr.api.listPeople({ query: { search, role: 'any' } }),
      hr.api.listCandidates({ query: { search } }),
      hr.api.listDocuments({ query: { search: `${search} d'agua` } }),
      hr.api.listChecklistPeople({ params: checklist, query: { search } }),
    ]);
    expect(
      pages.map(({ items }) => items.length),
      search,
    ).toEqual([1, 1, 1, 1]);
  }
});

test('a social name is shown everywhere but in legal records, and either name finds the person', async () => {
  server.clock.set('2026-12-07T12:00:00-03:00');
  const { hr, addEmployee } = await createCompany(server);
  const sol = await addEmployee({ name: 'Zeca Prado' });
  await sol.api.saveMyProfile({ body: { socialName: 'Bruna Prado' } });
  await sync(server, sol, [facePunch(server.clock.now())]);
  await sol.api.createJustification({ body: { date: '2026-12-04', reason: 'personal', text: 'Bank' } });
  const { checklist } = await askFor(hr, sol);

  const query = { personId: sol.id, from: '2026-12-04', to: '2026-12-07' };
  const lists = await Promise.all([
    hr.api.listChecklistPeople({ params: checklist, query: {} }),
    hr.api.listDocuments({ query }),
    hr.api.listDays({ query }),
    hr.api.listPunches({ query }),
    hr.api.listJustifications({ query }),
  ]);
  expect(lists.map(({ items: [first] }) => first.personName ?? first.name)).toEqual(
    Array(5).fill('Bruna Prado'),
  );
  await sync(server, sol, [facePunch('2026-12-03T08:00:00-03:00', { offline: true })]);
  const summary = await hr.api.summarizeExport({
    query: { kind: 'afdt', from: '2026-12-03', to: '2026-12-03' },
  });
  expect(summary.items[0].incompleteDays).toMatchObject([{ name: 'Bruna Prado' }]);
  for (const search of ['zeca', 'bruna', '']) {
    const [first] = (await hr.api.listPeople({ query: { search } })).items;
    expect(first).toMatchObject({ name: 'Zeca Prado', displayName: 'Bruna Prado' });
  }
  const receipt = JSON.stringify(await hr.api.getReceipt({ params: lists[3].items[0] }));
  expect(receipt).toContain('Zeca Prado');
});

test("HR's own e-mail changes only with a code that reached the new address", async () => {
  const { hr } = await createCompany(server);
  const [email, mistyped] = [uniqueEmail(), uniqueEmail()];
  const change = (body) => hr.api.updatePerson({ params: { id: hr.id }, body });
  await expect(change({ email: mistyped })).rejects.toMatchObject({
    fields: { emailCode: 'email_code_needed' },
  });
  await change({ email: hr.email, name: 'Helena P. Prado' });

  await hr.api.sendOwnEmailCode({ body: { email } });
  const emailCode = (await server.takeMail(email, /confirms your new e-mail/)).subject.slice(0, 6);
  await expect(change({ email: mistyped, emailCode })).rejects.toMatchObject({ code: 'email_code_wrong' });
  server.clock.advance(31 * 60_000);
  await expect(change({ email, emailCode })).rejects.toMatchObject({ code: 'email_code_wrong' });
  server.clock.advance(-17 * 60_000);
  expect((await change({ email, emailCode })).email).toBe(email);
});
