import { routes } from '@batente/domain';
import { beforeEach, expect, test } from 'vitest';
import { send } from '../support/client.ts';
import { createCompany } from '../support/company.ts';
import { december, moment } from '../support/days.ts';
import { addTeam } from '../support/teams.ts';
import { uploadPdf } from '../support/uploads.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
beforeEach(() => server.clock.set(moment(16, '12:00')));

async function teamOfOne() {
  const company = await createCompany(server);
  const { team, supervisor } = await addTeam(company);
  const ana = await company.addEmployee({ teamId: team.id, cpf: '52998224725' });
  return { ...company, team, supervisor, ana };
}
const errand = (day: number, fields = {}) => ({
  body: { date: december(day), reason: 'personal', ...fields },
});

test("a supervisor decides their team's justifications, but not medical ones, their own, or HR's decisions", async () => {
  const { hr, team, supervisor, ana, addEmployee } = await teamOfOne();
  await hr.api.updatePerson({ params: { id: supervisor.id }, body: { teamId: team.id } });
  const personal = await ana.api.createJustification(errand(7));
  const medical = await ana.api.createJustification(errand(8, { reason: 'medical' }));
  const own = await supervisor.api.createJustification(errand(7));
  await (await addEmployee()).api.createJustification(errand(7));
  const call = ({ id }) => ({ params: { id }, body: { comment: 'Seen' } });

  expect((await supervisor.api.listJustifications({ query: { state: 'pending' } })).items).toMatchObject([
    { id: personal.id, canDecide: true },
  ]);
  expect(await supervisor.api.countPendingJustifications({})).toEqual({ count: 1 });
  await expect(supervisor.api.approveJustification(call(medical))).rejects.toMatchObject({ status: 404 });
  await expect(supervisor.api.approveJustification(call(own))).rejects.toMatchObject({
    code: 'own_justification',
  });

  await hr.api.rejectJustification(call(personal));
  await expect(supervisor.api.annulJustification(call(personal))).rejects.toMatchObject({ status: 403 });
});

test('someone who stops supervising, or whose member moves on, loses the reach at once', async () => {
  const { hr, team, supervisor, ana } = await teamOfOne();
  const readDays = () => supervisor.api.listDays({ query: { personId: ana.id } });
  expect((await readDays()).items).toHaveLength(16);
  await hr.api.updatePerson({ params: { id: ana.id }, body: { teamId: null } });
  await expect(readDays()).rejects.toMatchObject({ status: 403 });

  await hr.api.deleteTeam({ params: { id: team.id } });
  expect((await supervisor.api.getAccount({})).supervises).toBe(false);
  await expect(supervisor.api.getTodaysAttendance({ query: {} })).rejects.toMatchObject({ status: 403 });
});

test('no read and no mail gives a supervisor a medical reason, text or file', async () => {
  const { hr, team, supervisor, ana } = await teamOfOne();
  const fileOf = async (member) => [(await uploadPdf(member, 'dengue.pdf')).id];
  const decide = ({ id }) => ({ params: { id }, body: { comment: 'Dengue' } });
  const ids = [ana.id, team.id];
  const keep = (record) => (ids.push(record.id, ...(record.attachments ?? [])), record);

  for (const day of [7, 8]) {
    const sent = keep(
      await ana.api.createJustification(
        errand(day, { reason: 'medical', text: 'Dengue', attachments: await fileOf(ana) }),
      ),
    );
    if (day === 7) await hr.api.approveJustification(decide(sent));
  }
  keep(await hr.api.createJustification(errand(9, { personId: ana.id, text: 'Dengue', approve: true })));
  const mislabelled = keep(await ana.api.createJustification(errand(10, { attachments: await fileOf(ana) })));
  await hr.api.approveJustification(decide(mislabelled));
  await hr.api.annulJustification(decide(mislabelled));
  for (const [kind, from, to] of [
    ['vacation', 1, 4],
    ['maternity', 11, 14],
    ['sick', 15, 31],
  ]) {
    const body = {
      personIds: [ana.id],
      kind,
      from: december(from),
      to: december(to),
      note: 'Dengue',
      attachments: await fileOf(hr),
    };
    keep({ ...body, ...(await hr.api.createLeaves({ body })).items[0] });
  }
  keep(await ana.api.createJustification(errand(7, { endDate: december(16) })));

  const period = { from: december(1), to: december(31), month: '2026-12', teamId: team.id };
  const answers = [];
  for (const [name, route] of Object.entries(routes).filter(([, { method }]) => method === 'GET')) {
    // Each choice that a query offers, such as every state of a list.
    const choices = Object.entries(route.query?.shape ?? {}).flatMap(([key, field]) =>
      ((field.unwrap?.() ?? field).options ?? []).map((option) => ({ [key]: option })),
    );
    const inputs = route.params
      ? ids.map((id) => ({ params: { id, personId: id, date: december(15) }, query: period }))
      : [{}, { personId: ana.id }, ...choices].map((query) => ({ query: { ...period, ...query } }));
    for (const input of inputs) {
      const response = await send(server.url, supervisor.token(), { route, ...input });
      const answer = `${response.headers.get('content-disposition')} ${await response.text()}`;
      expect(answer, name).not.toMatch(
        new RegExp(`dengue|medical|sick|maternity|${ana.pis}|${ana.cpf}`, 'i'),
      );
      answers.push(answer);
    }
  }
  expect(answers.join(), 'the team was read').toMatch(/"kind":"vacation".*"kind":null/);
  await expect(supervisor.api.listLeaves({ query: { kind: 'sick' } })).rejects.toMatchObject({ status: 403 });

  await server.mailSettled();
  const mail = server.mailbox.sent.filter(({ to }) => to === supervisor.email);
  expect(JSON.stringify(mail)).not.toMatch(/dengue|medical|sick|maternity/i);
});
