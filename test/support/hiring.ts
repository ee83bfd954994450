import { actingAs, createCompany, type Member, type TestCompany, uniqueEmail } from './company.ts';
import { december, moment, punchAt } from './days.ts';
import type { TestServer } from './server.ts';

export const applicationsOf = async (hr: Member, { id }: { id: string }) =>
  (await hr.api.getProfile({ params: { personId: id } })).applications;

/** Invites an address, by default a new one. `params` names the application. */
export async function invite(
  server: TestServer,
  hr: Member,
  position = 'Baker',
  email = uniqueEmail(),
  name = 'Bia Reis',
) {
  const { invited } = await hr.api.inviteCandidates({ body: { position, addresses: `${name} <${email}>` } });
  const person = await actingAs(server, invited[0]!.personId);
  const { id, openingId } = (await applicationsOf(hr, person)).find(({ title }) => title === position)!;
  return { person, openingId, params: { id } };
}

/** Someone who worked a late day on 7 December 2026, missed the 8th and left that day. It is then the 14th. */
export async function addFormerEmployee(server: TestServer, { hr, addEmployee }: TestCompany, fields = {}) {
  server.clock.set(moment(1, '09:00:00'));
  const former = await addEmployee(fields);
  server.clock.set(moment(7, '18:00:00'));
  await punchAt(server, former, 7, '08:25', '12:00', '13:00', '17:00');
  server.clock.set(moment(14, '09:00:00'));
  await hr.api.terminatePerson({ params: { id: former.id }, body: { lastDay: december(8) } });
  const firstContractDays = async () =>
    (await hr.api.listDays({ query: { personId: former.id, from: december(1), to: december(13) } })).items;
  return { former, firstContractDays };
}

/** A company with the opening "Baker", which has a site, a schedule and a checklist. */
export async function createHiringCompany(server: TestServer) {
  const company = await createCompany(server);
  const { hr, site, schedule } = company;
  const items = [{ docType: 'RG' }, { docType: 'ASO' }, { docType: 'CNH', required: false }];
  const checklist = await hr.api.createChecklist({ body: { name: 'Admissão', items } });
  const opening = await hr.api.createOpening({
    body: { title: 'Baker', siteId: site.id, scheduleId: schedule.id, checklistId: checklist.id },
  });
  return {
    ...company,
    checklist,
    opening,
    move: ({ id }, stage, notify?) => hr.api.changeStage({ body: { ids: [id], stage, notify } }),
    stagesOf: async (person) =>
      Object.fromEntries((await applicationsOf(hr, person)).map(({ title, stage }) => [title, stage])),
    names: async (query) => (await hr.api.listCandidates({ query })).items.map(({ name }) => name),
  };
}
