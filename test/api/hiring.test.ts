import { admissionGaps, hiringRefusal, isPermission, reachOf, type Route, routes } from '@batente/domain';
import { expect, test } from 'vitest';
import { apiAt } from '../support/client.ts';
import { actingAs, createCompany, facePunch, sync, weekdays } from '../support/company.ts';
import { askFor, documentsOf, sendDocument } from '../support/documents.ts';
import { addFormerEmployee, applicationsOf, createHiringCompany, invite } from '../support/hiring.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
const CPF = '52998224725';

const setUp = () => createHiringCompany(server);

const askedOf = async (person) =>
  (await documentsOf(person)).filter(({ archived }) => !archived).map(({ docType }) => docType);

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

test("a former HR manager who applies has a candidate's rights only, and only while an application is open", async () => {
  const world = await setUp();
  const { hr, move, addCandidate } = world;
  const { former } = await addFormerEmployee(server, world, { role: 'hr' });
  const { params } = await invite(server, hr, 'Baker', former.email);
  await expect(former.api.getMyProfile({}), 'the token from before').rejects.toMatchObject({ status: 401 });

  const { email } = former;
  await apiAt(server.url).requestCode({ body: { email } });
  const code = (await server.takeMail(email, /^\d{6} /)).subject.slice(0, 6);
  const { token, person } = await apiAt(server.url).verifyCode({ body: { email, code } });
  const api = apiAt(server.url, () => token);
  expect(person.role).toBe('candidate');
  expect((await api.updatePreferences({ body: { notifyEmail: true } })).person.role).toBe('candidate');

  for (const [name, route] of Object.entries<Route>(routes)) {
    if (!isPermission(route.access) || reachOf(route.access, 'candidate')) continue;
    const answer = await fetch(`${server.url}/api${route.path.replace(/:\w+/g, former.id)}`, {
      method: route.method,
      headers: { authorization: `Bearer ${token}` },
    });
    await answer.arrayBuffer();
    expect(answer.status, name).toBe(403);
  }
  const stranger = await addCandidate();
  await expect(api.getProfile({ params: { personId: stranger.id } })).rejects.toMatchObject({ status: 403 });
  await expect(api.listDocuments({ query: { personId: stranger.id } })).rejects.toMatchObject({
    status: 403,
  });

  const punches = [facePunch(server.clock.now())];
  await expect(sync(server, { api }, punches)).rejects.toMatchObject({ status: 403 });
  expect(await sync(server, former, punches), 'left on their old phone, for HR to judge').toMatchObject([
    { error: expect.anything() },
  ]);
  for (const remove of [api.eraseCandidate, hr.api.eraseCandidate, hr.api.revokeCandidateInvitation])
    await expect(remove({ params: { personId: former.id } })).rejects.toMatchObject({
      code: 'not_a_candidate',
    });
  expect(await hr.api.getPerson({ params: { id: former.id } })).toMatchObject({ role: 'hr', active: false });

  await move(params, 'not_selected');
  await expect(api.getMyProfile({})).rejects.toMatchObject({ code: 'person_inactive' });
});

test("rehiring through an application leaves the first contract's days as they were", async () => {
  const world = await setUp();
  const { hr, opening, names } = world;
  const { former, firstContractDays } = await addFormerEmployee(server, world);
  const before = await firstContractDays();
  expect(before.map(({ status }) => status)).toEqual(expect.arrayContaining(['late', 'absent']));

  const evenings = await hr.api.createSchedule({ body: weekdays('14:00', '22:00') });
  await hr.api.updateOpening({ params: opening, body: { ...opening, scheduleId: evenings.id } });
  await invite(server, hr);
  server.clock.advance(1000);
  const { params } = await invite(server, hr, 'Baker', former.email);
  expect(await names({})).toEqual(['Ana Souza', 'Bia Reis']);

  await expect(hr.api.hireApplicant({ params, body: { hiredOn: '2026-12-08' } })).rejects.toMatchObject({
    code: 'contracts_overlap',
  });
  expect(await hr.api.hireApplicant({ params, body: {} })).toMatchObject({
    active: true,
    hiredOn: '2026-12-14',
    lastDay: null,
    scheduleId: evenings.id,
  });
  expect(await firstContractDays()).toEqual(before);
  expect(await names({})).toEqual(['Bia Reis']);
});

test("an ex-employee who starts earlier than planned has the opening's terms from their first day", async () => {
  const world = await setUp();
  const { hr, site } = world;
  const { former } = await addFormerEmployee(server, world);
  const evenings = await hr.api.createSchedule({ body: weekdays('14:00', '22:00') });
  const { params } = await invite(server, hr, 'Baker', former.email);
  await hr.api.hireApplicant({ params, body: { hiredOn: '2026-12-28', scheduleId: evenings.id } });
  await hr.api.updatePerson({ params: former, body: { hiredOn: '2026-12-21' } });
  expect((await hr.api.listTerms({ params: former })).items.slice(1)).toMatchObject([
    { effectiveOn: '2026-12-21', scheduleId: evenings.id, siteIds: [site.id] },
  ]);
});

test("an offer's mail asks an ex-employee for what has expired, and not for what is still valid", async () => {
  const { hr, checklist, move, addEmployee } = await setUp();
  const ana = await addEmployee();
  await hr.api.assignChecklist({ params: checklist, body: { personIds: [ana.id] } });
  await server.takeMail(ana.email, /asks you for documents/);
  const [rg, aso] = await documentsOf(ana);
  await sendDocument(ana, rg);
  await sendDocument(ana, aso, { expiresOn: '2026-01-31' });
  await hr.api.deactivatePerson({ params: ana });

  await move((await invite(server, hr, 'Baker', ana.email)).params, 'offer');
  const { text } = await server.takeMail(ana.email, /asks you for documents/);
  expect(text.match(/• \w+/g)).toEqual(['• ASO', '• CNH']);
});

test('an ex-employee who applies owes nothing from their old checklists, and reactivating them ends the process', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  await askFor(hr, ana);
  await hr.api.deactivatePerson({ params: { id: ana.id } });
  const { person } = await invite(server, hr, 'Baker', ana.email);
  expect(await askedOf(person)).toEqual([]);

  await hr.api.reactivatePerson({ params: { id: ana.id } });
  expect(await actingAs(server, ana.id)).toMatchObject({ role: 'employee', reapplying: false });
});

test('a former supervisor has no team or bank as a candidate, and does not get the team back when hired', async () => {
  const world = await setUp();
  const { hr } = world;
  const rules = await hr.api.createPayRules({ body: { name: 'Banco', bankMonths: 6 } });
  const { former } = await addFormerEmployee(server, world, { payRulesId: rules.id });
  const colleague = await world.addEmployee();
  await hr.api.createTeam({ body: { name: 'Forno', supervisorIds: [former.id, colleague.id] } });

  const { person, params } = await invite(server, hr, 'Baker', former.email);
  expect(await person.api.getAccount({})).toMatchObject({ supervises: false, hasBank: false });
  await hr.api.hireApplicant({ params, body: {} });
  const hired = await actingAs(server, former.id);
  expect(await hired.api.getAccount({})).toMatchObject({ supervises: false, hasBank: true });
  expect((await hr.api.listTeams({})).items).toMatchObject([{ supervisorIds: [colleague.id] }]);
});

test('an ex-employee who fills in their profile and is not selected is neither hired nor can be', async () => {
  const world = await setUp();
  const { hr, move, names } = world;
  const { former } = await addFormerEmployee(server, world);
  const refusal = async () => hiringRefusal(await hr.api.getProfile({ params: { personId: former.id } }));
  const { person, params } = await invite(server, hr, 'Baker', former.email);
  await person.api.saveMyProfile({ body: { city: 'Santos' } });
  expect(await refusal()).toBeNull();

  await move(params, 'not_selected');
  expect([await names({ state: 'hired' }), await refusal()]).toEqual([[], 'application_ended']);

  await move(params, 'offer');
  await hr.api.hireApplicant({ params, body: { hiredOn: '2027-02-01' } });
  expect([await names({ state: 'hired' }), await refusal()]).toEqual([['Ana Souza'], 'already_employed']);
});
