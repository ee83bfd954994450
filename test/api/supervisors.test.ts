import { LEAVE_KINDS, routes } from '@batente/domain';
import { beforeEach, expect, test } from 'vitest';
import { send } from '../support/client.ts';
import { createCompany } from '../support/company.ts';
import { december, moment, punchAt } from '../support/days.ts';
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

test('someone who has left the company is in no team', async () => {
  const { hr, supervisor, ana } = await teamOfOne();
  await hr.api.terminatePerson({ params: ana, body: { lastDay: december(4) } });
  expect((await supervisor.api.listTeamMembers({})).items).toEqual([]);
  await expect(supervisor.api.listDays({ query: { personId: ana.id } })).rejects.toMatchObject({
    status: 403,
  });
});

test('what was written before joining a team, or was withdrawn, is for HR alone', async () => {
  const { hr, team, supervisor, addEmployee } = await teamOfOne();
  const bia = await addEmployee();
  await bia.api.createJustification(errand(7, { text: 'Therapy' }));
  await hr.api.changeTerms({ body: { personIds: [bia.id], teamId: team.id, effectiveOn: december(1) } });
  await bia.api.withdrawJustification({
    params: await bia.api.createJustification(errand(8, { text: 'Therapy' })),
  });
  await bia.api.createJustification(errand(9, { text: 'Moving house' }));

  const textsFor = async ({ api }) =>
    (await api.listJustifications({ query: { personId: bia.id } })).items.map(({ text }) => text);
  expect(await textsFor(supervisor)).toEqual(['Moving house']);
  expect(await textsFor(hr)).toHaveLength(3);
});

test.each([
  ['a whole day', {}, []],
  ['an afternoon', { fromTime: '13:00', toTime: '17:00' }, ['08:00', '12:00']],
])('%s of leave reads the same to a supervisor, whatever its kind', async (_name, hours, times) => {
  const { hr, team, supervisor, addEmployee } = await teamOfOne();
  const rules = await hr.api.createPayRules({ body: { name: 'Bank', bankMonths: 6 } });
  const bia = await addEmployee({ teamId: team.id, payRulesId: rules.id });
  await punchAt(server, bia, 16, ...times);
  server.clock.set(moment(16, '16:00'));
  const dates = { from: december(16), to: december(16) };
  const leave = { ...dates, ...hours, personIds: [bia.id] };
  const [{ id }] = (await hr.api.createLeaves({ body: { ...leave, kind: 'sick' } })).items;

  const readings = new Map([hr, supervisor].map((reader) => [reader, new Set()]));
  for (const kind of LEAVE_KINDS.filter((each) => each !== 'vacation')) {
    await hr.api.updateLeave({ params: { id }, body: { ...leave, kind } });
    for (const [{ api }, seen] of readings) {
      server.clock.set(moment(16, '16:00'));
      const today = await api.listAttendance({ query: { figure: 'onLeave' } });
      server.clock.set(moment(17, '06:00'));
      seen.add(JSON.stringify([today, await api.listDays({ query: { ...dates, personId: bia.id } })]));
    }
  }
  expect([...readings.values()].map(({ size }) => size)).toEqual([LEAVE_KINDS.length - 1, 1]);
});

test("a team's punches come without the seal, from which a CPF can be worked out, or the place", async () => {
  const { supervisor, ana } = await teamOfOne();
  await punchAt(server, ana, 16, '08:00');
  const punchesFor = async ({ api }) => (await api.listPunches({ query: { personId: ana.id } })).items;
  expect(await punchesFor(supervisor)).toMatchObject([{ nsr: 1, seal: null, lat: null, lng: null }]);
  expect(await punchesFor(ana)).toMatchObject([{ seal: expect.any(String), lat: expect.any(Number) }]);
});

test("no read and no mail gives a supervisor anything medical, a PIS, a CPF or another team's people", async () => {
  const company = await teamOfOne();
  const { hr, team, supervisor, ana } = company;
  const otherTeam = (await addTeam(company, 'Entregas')).team;
  const zuleica = await company.addEmployee({ name: 'Zuleica', teamId: otherTeam.id });
  const fileOf = async (member) => [(await uploadPdf(member, 'dengue.pdf')).id];
  const decide = ({ id }) => ({ params: { id }, body: { comment: 'Dengue' } });
  const ids = [ana.id, team.id, zuleica.id, otherTeam.id];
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
  keep(await zuleica.api.createJustification(errand(7)));
  await hr.api.createLeaves({
    body: { personIds: [zuleica.id], kind: 'vacation', from: december(1), to: december(4) },
  });
  await punchAt(server, zuleica, 16, '12:00');

  const period = { from: december(1), to: december(31), month: '2026-12' };
  const filters = [ana, zuleica, {}].map(({ id }) => ({ personId: id })).concat({ teamId: otherTeam.id });
  const answers = [];
  for (const [name, route] of Object.entries(routes).filter(([, { method }]) => method === 'GET')) {
    // Each choice that a query offers, such as every state of a list.
    const choices = Object.entries(route.query?.shape ?? {}).flatMap(([key, field]) =>
      ((field.unwrap?.() ?? field).options ?? []).map((option) => ({ [key]: option })),
    );
    const inputs = route.params
      ? ids.map((id) => ({ params: { id, personId: id, date: december(15) }, query: period }))
      : [...filters, ...choices].map((query) => ({ query: { ...period, ...query } }));
    for (const input of inputs) {
      const response = await send(server.url, supervisor.token(), { route, ...input });
      const answer = `${response.headers.get('content-disposition')} ${await response.text()}`;
      expect(answer, name).not.toMatch(
        new RegExp(`dengue|medical|sick|maternity|zuleica|entregas|${zuleica.id}|${ana.pis}|${ana.cpf}`, 'i'),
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
