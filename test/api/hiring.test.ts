import { admissionGaps } from '@batente/domain';
import { expect, test } from 'vitest';
import { createCompany } from '../support/company.ts';
import { askedOf, askFor, documentsOf, sendDocument } from '../support/documents.ts';
import { applicationsOf, createHiringCompany, invite } from '../support/hiring.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
const CPF = '52998224725';

const setUp = () => createHiringCompany(server);

test('one person has one profile and an application for each opening, each with its own stage', async () => {
  const { hr, opening, move, stagesOf, names } = await setUp();
  const { person: bia, params } = await invite(server, hr);
  const second = await invite(server, hr, 'Cashier', bia.email);
  expect(second.person.id).toBe(bia.id);

  await move(params, 'interview');
  await bia.api.saveMyProfile({ body: { answers: Array(40).fill(1) } });
  await bia.api.submitMyProfile({});
  expect(await stagesOf(bia)).toEqual({ Baker: 'interview', Cashier: 'in_review' });
  expect(await hr.api.listCandidates({ query: {} })).toMatchObject({ total: 1, items: { length: 1 } });
  expect(await names({ openingId: opening.id, stage: 'in_review' })).toEqual([]);
  expect((await hr.api.listOpenings({})).items).toMatchObject([
    { title: 'Cashier', places: 1, counts: { in_review: 1 } },
    { title: 'Baker', counts: { interview: 1, in_review: 0 } },
  ]);

  await move(params, 'not_selected', true);
  expect((await server.takeMail(bia.email, /Your application/)).text).toContain('Baker');
  expect(await names({})).toEqual(['Bia Reis']);
  await bia.api.withdrawApplication(second);
  expect([await names({}), await names({ stage: 'not_selected' }), await names({ search: 'bia' })]).toEqual([
    [],
    ['Bia Reis'],
    ['Bia Reis'],
  ]);

  await bia.api.createApplication({ body: { personId: bia.id, openingId: second.openingId } });
  expect(await names({}), 'after applying again').toEqual(['Bia Reis']);
  await hr.api.deleteApplication(second);
  expect(await hr.api.listCandidates({ query: {} })).toMatchObject({ total: 0, items: [] });
});

test('a candidate applies by themselves only for a listed opening, and cannot undo a refusal', async () => {
  const { hr, opening, move, stagesOf, addCandidate } = await setUp();
  const caio = await addCandidate();
  const apply = () => caio.api.createApplication({ body: { personId: caio.id, openingId: opening.id } });
  expect((await caio.api.listListedOpenings({})).items).toEqual([]);
  await expect(apply()).rejects.toMatchObject({ status: 404 });

  await hr.api.updateOpening({ params: opening, body: { ...opening, listed: true } });
  expect((await caio.api.listListedOpenings({})).items).toEqual([{ id: opening.id, title: 'Baker' }]);
  await Promise.all([apply(), apply()]);
  expect(await stagesOf(caio)).toEqual({ Baker: 'in_review' });
  await move((await applicationsOf(hr, caio))[0], 'not_selected');
  await expect(apply()).rejects.toMatchObject({ code: 'application_ended' });
});

test("an opening refuses a twin, another company's terms, a stale edit, and deletion while in use", async () => {
  const { hr, opening, site } = await setUp();
  const change = (changes) => hr.api.updateOpening({ params: opening, body: { ...opening, ...changes } });
  await expect(hr.api.createOpening({ body: { title: 'báker' } })).rejects.toMatchObject({
    code: 'opening_title_taken',
  });
  await expect(change({ checklistId: (await setUp()).checklist.id })).rejects.toMatchObject({
    code: 'unknown_checklist',
  });

  await invite(server, hr);
  await expect(hr.api.deleteOpening({ params: opening })).rejects.toMatchObject({ code: 'opening_in_use' });
  await change({ closed: true });
  await expect(change({ places: 3 })).rejects.toMatchObject({ code: 'edit_conflict' });
  expect((await invite(server, hr)).openingId).not.toBe(opening.id);

  await hr.api.deleteSite({ params: site });
  expect((await hr.api.listOpenings({})).items[1]).toMatchObject({
    id: opening.id,
    closed: true,
    siteId: null,
  });
});

test("an offer asks for the opening's documents, and stops asking if it falls through", async () => {
  const { hr, move } = await setUp();
  const { person: bia, params } = await invite(server, hr);
  await askFor(hr, bia, [{ docType: 'Portfolio' }]);
  await move(params, 'offer');
  expect(await askedOf(bia)).toEqual(['Portfolio', 'RG', 'ASO', 'CNH']);

  const sent = await sendDocument(bia, (await documentsOf(bia))[1]);
  await move(params, 'not_selected');
  expect(await askedOf(bia)).toEqual(['Portfolio']);
  await move(params, 'offer');
  expect(await bia.api.getDocument({ params: sent })).toEqual(sent);
});

test("hiring takes the opening's terms, keeps its documents asked for, and ends the other applications", async () => {
  const { hr, site, schedule, move, stagesOf } = await setUp();
  await hr.api.createChecklist({ body: { name: 'Todos', forNewHires: true, items: [{ docType: 'Conta' }] } });
  const { person: bia, params } = await invite(server, hr);
  await bia.api.saveMyProfile({ body: { cpf: CPF, phone: '11987654321' } });
  await move((await invite(server, hr, 'Cashier', bia.email)).params, 'offer');
  await move(params, 'offer');
  await sendDocument(bia, (await documentsOf(bia))[0]);
  expect(admissionGaps(await documentsOf(bia), (await hr.api.listChecklists({})).items)).toEqual({
    owed: ['ASO'],
    underReview: ['RG'],
    notAsked: ['Conta'],
  });

  expect(await hr.api.hireApplicant({ params, body: {} })).toMatchObject({
    role: 'employee',
    jobTitle: 'Baker',
    cpf: CPF,
    phone: '11987654321',
    scheduleId: schedule.id,
    siteIds: [site.id],
  });
  expect(await stagesOf(bia)).toEqual({ Baker: 'hired', Cashier: 'not_selected' });
  expect(await askedOf(bia)).toEqual(['RG', 'ASO', 'CNH', 'Conta']);
  await expect(move(params, 'offer')).rejects.toMatchObject({ code: 'application_ended' });
  await expect(hr.api.hireApplicant({ params, body: {} })).rejects.toMatchObject({
    code: 'already_employed',
  });
});

test('a checklist for new hires reaches whoever is added or hired from then on, and nobody else', async () => {
  const { hr, addEmployee, addCandidate } = await createCompany(server);
  const veteran = await addEmployee();
  await hr.api.createChecklist({ body: { name: 'Todos', forNewHires: true, items: [{ docType: 'Conta' }] } });
  const [added, candidate, { person: hired }] = [
    await addEmployee(),
    await addCandidate(),
    await invite(server, hr),
  ];
  await hr.api.updatePerson({ params: { id: hired.id }, body: { role: 'employee', cpf: CPF } });
  await hr.api.updatePerson({ params: { id: veteran.id }, body: { hiredOn: '2026-10-01' } });

  expect(await Promise.all([added, hired, candidate, veteran].map(askedOf))).toEqual([
    ['Conta'],
    ['Conta'],
    [],
    [],
  ]);
  expect(await applicationsOf(hr, hired)).toMatchObject([{ stage: 'hired' }]);
  expect((await hr.api.listCandidates({ query: { state: 'hired' } })).items).toMatchObject([
    { personId: hired.id },
  ]);
});

test('a candidate who was archived meanwhile cannot be hired by either route', async () => {
  const { hr } = await createCompany(server);
  const { person, params } = await invite(server, hr);
  const body = { role: 'employee', cpf: CPF };
  await hr.api.deactivatePerson({ params: { id: person.id } });
  for (const hire of [
    () => hr.api.hireApplicant({ params, body }),
    () => hr.api.updatePerson({ params: { id: person.id }, body }),
  ])
    await expect(hire()).rejects.toMatchObject({ status: 409, code: 'candidate_archived' });
});
