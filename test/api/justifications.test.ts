import { generatePis } from '@brazilian-utils/brazilian-utils/generate-pis';
import { beforeEach, expect, test } from 'vitest';
import { createCompany, type Member, weekdays } from '../support/company.ts';
import { dayOf, december, moment, punchAt } from '../support/days.ts';
import { uploadPdf } from '../support/uploads.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
const { hr, addEmployee, addPerson } = await createCompany(server);
const rui = await addPerson({ role: 'hr', name: 'Rui Alves', pis: generatePis() });

const laterThatWeek = () => server.clock.set(moment(10, '12:00'));
beforeEach(laterThatWeek);

const justify = (member: Member, fields = {}) =>
  member.api.createJustification({ body: { date: december(7), reason: 'personal', ...fields } });
const approve = (manager: Member, { id }: { id: string }, body = {}) =>
  manager.api.approveJustification({ params: { id }, body });
const reject = (manager: Member, { id }: { id: string }, comment?: string) =>
  manager.api.rejectJustification({ params: { id }, body: { comment } });

test('only approval justifies an absence, and its mail repeats nothing medical', async () => {
  const ana = await addEmployee();
  const file = await uploadPdf(ana, 'dengue.pdf');
  const sent = await justify(ana, { reason: 'medical', text: 'Dengue', attachments: [file.id] });
  expect(sent).toMatchObject({
    state: 'pending',
    attachments: [file.id],
    files: [file],
    reviewerId: null,
    canDecide: false,
  });
  expect((await dayOf(ana, 7)).status).toBe('absent');

  await approve(hr, sent, { comment: 'Dengue needs rest' });
  expect(await dayOf(ana, 7)).toMatchObject({
    status: 'justified',
    excused: true,
    justifications: [{ state: 'approved', reviewerId: hr.id }],
  });
  const mail = await server.takeMail(ana.email, /^Justification approved: 07\/12\/2026$/);
  expect(JSON.stringify(mail)).not.toMatch(/dengue|medical/i);
});

test('a rejection needs a comment, and leaves the day as it was', async () => {
  const ana = await addEmployee();
  const sent = await justify(ana, { addedTime: '08:00' });
  for (const comment of [undefined, '  '])
    await expect(reject(hr, sent, comment)).rejects.toMatchObject({
      status: 400,
      fields: { comment: 'rejection_needs_comment' },
    });
  await reject(hr, sent, 'No proof');
  expect(await dayOf(ana, 7)).toMatchObject({
    status: 'absent',
    marks: [],
    justifications: [{ state: 'rejected', comment: 'No proof' }],
  });
});

test('two HR deciding at once give one decision, one 409 and one mail', async () => {
  const ana = await addEmployee();
  for (const day of [1, 2, 3, 4, 7]) {
    const sent = await justify(ana, { date: december(day) });
    const outcomes = await Promise.all(
      [approve(hr, sent), reject(rui, sent, 'No')].map((call) => call.catch((error) => error)),
    );
    const [winner] = outcomes.filter((outcome) => outcome.state);
    expect(outcomes.filter((outcome) => outcome !== winner)).toMatchObject([
      { status: 409, code: 'justification_decided' },
    ]);
    expect((await dayOf(ana, day)).justifications).toMatchObject([
      { state: winner.state, reviewerId: winner.reviewerId },
    ]);
  }
  await server.mailSettled();
  expect(
    server.mailbox.sent.filter(({ to, subject }) => to === ana.email && subject.startsWith('Justification')),
  ).toHaveLength(5);
});

test('HR decides their own only while the company has no other', async () => {
  const countOf = async (manager: Member) => (await manager.api.countPendingJustifications({})).count;
  const own = await justify(rui);
  await expect(approve(rui, own)).rejects.toMatchObject({ status: 403, code: 'own_justification' });
  expect(await countOf(hr)).toBe((await countOf(rui)) + 1);
  expect((await rui.api.listJustifications({ query: { state: 'pending' } })).items).toHaveLength(
    await countOf(rui),
  );
  await approve(hr, own);

  const { hr: alone } = await createCompany(server);
  await expect(justify(alone)).rejects.toMatchObject({ code: 'cannot_clock_in' });
  await alone.api.updatePerson({ params: { id: alone.id }, body: { pis: generatePis() } });
  expect((await approve(alone, await justify(alone))).state).toBe('approved');
});

test("approval mends a night's minutes and changes no punch", async () => {
  const nights = await hr.api.createSchedule({ body: weekdays('22:00', '06:00') });
  const ana = await addEmployee({ scheduleId: nights.id });
  const [, stray] = await punchAt(server, ana, 7, '22:30', '23:00');
  laterThatWeek();
  const punchesBefore = await ana.api.listPunches({ query: {} });

  const sent = await justify(ana, { addedTime: '06:00', disregardedPunchId: stray!.id });
  expect(sent).toMatchObject({ addedTime: '06:00', disregardedTime: '23:00', excusesTime: false });
  expect((await dayOf(ana, 7)).workedMin).toBe(30);
  await approve(hr, sent);
  expect(await dayOf(ana, 7)).toMatchObject({
    status: 'justified',
    excused: false,
    lateMin: 20,
    workedMin: 390,
    marks: [{ kind: 'entry' }, { kind: 'disregarded' }, { kind: 'exit', time: '06:00', punch: null }],
  });
  expect(await dayOf(ana, 8)).toMatchObject({ status: 'absent', marks: [] });
  expect(await ana.api.listPunches({ query: {} })).toEqual(punchesBefore);
});

test('what cannot be right is refused beside its field, and nothing is kept', async () => {
  const [ana, bruno] = await Promise.all([addEmployee(), addEmployee()]);
  await punchAt(server, ana, 7, '08:00');
  const [colleagues] = await punchAt(server, bruno, 7, '08:00');
  const [nextDays] = await punchAt(server, ana, 8, '08:00');
  laterThatWeek();
  const files = await Promise.all([1, 2, 3, 4].map(async () => (await uploadPdf(ana)).id));

  for (const [fields, refusal] of [
    [{ attachments: files }, { attachments: 'too_many_attachments' }],
    [{ reason: 'holiday' }, { reason: 'unknown_reason' }],
    [{ reason: 'other' }, { text: 'explanation_required' }],
    [{ endDate: december(6) }, { endDate: 'invalid_period' }],
    [{ endDate: '2028-01-01' }, { endDate: 'justification_too_long' }],
    [{ addedTime: '25:00' }, { addedTime: 'invalid_time' }],
    [{ addedTime: '08:01' }, { addedTime: 'time_already_marked' }],
    [{ date: december(10), addedTime: '17:00' }, { addedTime: 'time_in_future' }],
    [{ disregardedPunchId: colleagues!.id }, { disregardedPunchId: 'punch_outside_day' }],
    [{ disregardedPunchId: nextDays!.id }, { disregardedPunchId: 'punch_outside_day' }],
  ])
    await expect(justify(ana, fields)).rejects.toMatchObject({ status: 400, fields: refusal });
  await expect(justify(ana, { attachments: [files[0], (await uploadPdf(bruno)).id] })).rejects.toMatchObject({
    code: 'upload_unavailable',
  });

  expect((await ana.api.listJustifications({ query: {} })).items).toEqual([]);
  expect((await justify(ana, { attachments: files.slice(0, 3) })).files).toHaveLength(3);
});

test('a form that is sent twice asks HR once', async () => {
  const ana = await addEmployee();
  const fields = { addedTime: '08:00', attachments: [(await uploadPdf(ana)).id] };
  const [first, second] = await Promise.all([justify(ana, fields), justify(ana, fields)]);
  expect(second.id).toBe(first.id);
  expect((await justify(ana, { addedTime: '17:00' })).id).not.toBe(first.id);
});

test("HR can justify someone's day, and that person sees who did and opens the file", async () => {
  const ana = await addEmployee();
  const file = await uploadPdf(hr);
  await justify(hr, { personId: ana.id, attachments: [file.id] });
  expect((await dayOf(ana, 7)).justifications).toMatchObject([{ authorName: hr.name, files: [file] }]);
  expect((await ana.api.getUpload({ params: { id: file.id } })).mimeType).toBe('application/pdf');
});
