import { hiringRefusal, isPermission, reachOf, type Route, routes } from '@batente/domain';
import { expect, test } from 'vitest';
import { apiAt } from '../support/client.ts';
import { actingAs, createCompany, facePunch, sync, weekdays } from '../support/company.ts';
import { askedOf, askFor, documentsOf, sendDocument } from '../support/documents.ts';
import { addFormerEmployee, createHiringCompany, invite } from '../support/hiring.ts';
import { useServer } from './use-server.ts';

const server = await useServer();

const setUp = () => createHiringCompany(server);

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
