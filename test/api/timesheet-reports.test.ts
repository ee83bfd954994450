import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { AFTER_PERIOD, closePeriod, PERIOD, punchDates, workPeriod } from '../support/closings.ts';
import { createCompany } from '../support/company.ts';
import { december } from '../support/days.ts';
import { askFor, sendDocument } from '../support/documents.ts';
import { pagesOf, rowsOf } from '../support/timesheets.ts';
import { uploadPdf } from '../support/uploads.ts';
import { useServer } from './use-server.ts';

const server = await useServer();

async function bakery() {
  server.clock.set(AFTER_PERIOD);
  const company = await createCompany(server);
  const hire = (name, fields = {}) => company.addEmployee({ name, hiredOn: PERIOD.from, ...fields });
  const ana = await hire('Ana Souza', { cpf: '11144477735', jobTitle: 'Padeira', employeeNumber: '7' });
  return { ...company, hire, ana, zeca: await hire('Zeca Lima') };
}
const print = (member, { id }, query = PERIOD) =>
  member.api.printTimesheet({ params: { personId: id }, query }).then(pagesOf);
const read = (member, { id }) => member.api.getClosedTimesheet({ params: { id, personId: member.id } });
const answer = async (member, closing, fields = {}) =>
  member.api.answerTimesheet({
    params: closing,
    body: { hash: (await read(member, closing)).hash, answer: 'agreed', ...fields },
  });
const statesIn = async (hr, { id }) =>
  (await hr.api.listAcknowledgements({ query: { closingId: id } })).items.map(({ state }) => state);

test('a timesheet has the fields of article 84, names no illness, and is a draft until it is closed', async () => {
  const { hr, ana } = await bakery();
  await workPeriod(server, ana, {
    [december(7)]: '08:00 08:01 12:00 13:00',
    [december(8)]: '',
    [december(9)]: '',
  });
  const mended = await ana.api.createJustification({
    body: { date: december(7), reason: 'medical', text: 'Dengue', addedTime: '18:00' },
  });
  await hr.api.approveJustification({ params: mended, body: { comment: 'Dengue' } });
  await hr.api.createLeaves({
    body: { personIds: [ana.id], kind: 'sick', from: december(8), to: december(8), note: 'Dengue' },
  });

  const [draft, ...others] = await print(ana, ana);
  expect(others).toEqual([]);
  for (const words of [
    ...[
      'Espelho de Ponto Eletrônico',
      'DRAFT',
      '21/11/2026 to 20/12/2026',
      'Issued on 23/12/2026',
      'Employee’s signature',
    ],
    ...['Padaria São João Ltda', '11.222.333/0001-81', 'Ana Souza 111.444.777-35 7 Padeira 21/11/2026'],
    '04/12 Fri 08:00–17:00 (01:00) 08:00 12:00p 13:00p 17:00 08:00 08:00',
    '07/12 Mon 08:00–17:00 (01:00) 08:00 08:01d 12:00 13:00 18:00i 08:00 09:00 01:00',
    '08/12 Tue 08:00–17:00 (01:00) Sick leave',
    '09/12 Wed 08:00–17:00 (01:00) Absent',
  ])
    expect(draft).toContain(words);

  const closed = await read(ana, await closePeriod(hr));
  const [final] = await print(hr, ana);
  expect(final).toContain(closed.hash);
  expect(final).not.toContain('DRAFT');
  expect(draft + final + JSON.stringify(closed)).not.toMatch(/dengue/i);
});

test('everyone gets a page for each month of their contract, cut at the company’s cut-off', async () => {
  const { hr, hire } = await bakery();
  await hr.api.updateCompany({ body: { cutOffDay: 20 } });
  await hire('Bia Reis', { hiredOn: '2026-11-03' });
  const pages = pagesOf(await hr.api.printTimesheets({ query: { from: '2026-10-01', to: PERIOD.to } }));
  expect(pages.map((page) => `${page.match(/\S+(?= to)/)} ${page.match(/Ana|Bia|Zeca/)}`)).toEqual([
    '21/10/2026 Bia',
    '21/11/2026 Ana',
    '21/11/2026 Bia',
    '21/11/2026 Zeca',
  ]);
  expect(pagesOf(await hr.api.printTimesheets({ query: { from: '2020-01-01', to: '2020-01-31' } }))).toEqual([
    expect.stringContaining('There are no working days'),
  ]);
});

test('a month of very many punches runs on to further pages, and loses none', async () => {
  const { hr, ana } = await bakery();
  const times = Array.from({ length: 16 }, (_, hour) => `${String(hour + 6).padStart(2, '0')}:07`).join(' ');
  for (let day = 1; day <= 18; day++) await punchDates(server, ana, { [december(day)]: times });
  const pages = await print(hr, ana);
  expect(pages.map((page) => page.includes('Ana Souza'))).toEqual([true, true]);
  expect(pages.join('').match(/\b(09|21):07\b/g)).toHaveLength(2 * 18);
});

test('people are told, agree or dispute, and HR follows up those who do not', async () => {
  const { hr, hire, ana, zeca } = await bakery();
  const [bia, caio] = [await hire('Bia Reis'), await hire('Caio Dias', { email: null })];
  const closing = await closePeriod(hr);
  expect((await server.takeMail(ana.email, /^Check your timesheet/)).text).toContain(
    `/timesheets/${closing.id}/${ana.id}`,
  );

  await answer(ana, closing);
  await expect(answer(zeca, closing, { answer: 'disputed' })).rejects.toMatchObject({
    fields: { comment: 'dispute_needs_comment' },
  });
  await answer(zeca, closing, { answer: 'disputed', comment: 'I had dengue on the 9th' });
  expect((await server.takeMail(hr.email, /^Zeca Lima disputed/)).text).not.toContain('dengue');

  expect(await hr.api.remindOfTimesheets({ params: closing, body: {} })).toEqual({
    mailed: 1,
    withoutMail: 1,
  });
  await server.takeMail(bia.email, /^Reminder/);
  expect(
    await hr.api.recordPaperSignatures({ params: closing, body: { personIds: [caio.id, zeca.id] } }),
  ).toEqual({ recorded: 1 });
  expect(await statesIn(hr, closing)).toEqual(['agreed', 'pending', 'paper', 'disputed']);
  expect(await hr.api.countAcknowledgements({ query: { closingId: closing.id } })).toEqual({
    agreed: 1,
    pending: 1,
    paper: 1,
    disputed: 1,
  });
  expect(await statesIn(ana, closing)).toEqual(['agreed']);
  expect((await print(hr, ana))[0]).toContain('The employee agreed in the app on 23/12/2026');
});

test('after a reopening, only a timesheet that changed asks again', async () => {
  const { hr, ana, zeca } = await bakery();
  const first = await closePeriod(hr);
  for (const member of [ana, zeca]) {
    await server.takeMail(member.email, /your timesheet/);
    await answer(member, first);
  }
  await answer(zeca, first, { answer: 'disputed', comment: 'I worked on the 7th' });
  const { hash } = await read(zeca, first);

  await hr.api.reopenClosing({ params: first, body: { comment: 'Zeca’s phone was offline' } });
  await expect(read(ana, first)).rejects.toMatchObject({ code: 'period_not_closed' });
  expect((await hr.api.listDisputes({ query: PERIOD })).items).toEqual([
    { personId: zeca.id, personName: 'Zeca Lima', comment: 'I worked on the 7th' },
  ]);
  await punchDates(server, zeca, { [december(7)]: '08:00 17:00' });
  await hr.api.updatePerson({ params: ana, body: { jobTitle: 'Confeiteira' } });
  const second = await closePeriod(hr);

  await server.takeMail(zeca.email, /your timesheet/);
  await server.mailSettled();
  expect(
    server.mailbox.sent.filter(({ to, subject }) => to === ana.email && /timesheet/.test(subject)),
  ).toEqual([]);
  expect(await statesIn(hr, second)).toEqual(['agreed', 'pending']);
  expect(await read(zeca, second)).toMatchObject({ changed: true });
  await expect(answer(zeca, second, { hash })).rejects.toMatchObject({ code: 'timesheet_changed' });
});

test('the leaving file has the person’s timesheets, punches and files, from their last day on', async () => {
  const { hr, hire, zeca } = await bakery();
  const ana = await hire('Ana Antiga', { hiredOn: '2015-03-02' });
  for (const member of [ana, zeca]) {
    await workPeriod(server, member);
    await sendDocument(member, (await askFor(hr, member)).params);
  }
  const attachments = [(await uploadPdf(ana, '..\\Declaração.pdf')).id];
  await ana.api.createJustification({
    body: { date: december(21), reason: 'personal', text: 'Mudança', attachments },
  });
  await hr.api.terminatePerson({ params: ana, body: { lastDay: december(24) } });
  await expect(hr.api.downloadLeavingFile({ params: ana })).rejects.toMatchObject({ code: 'has_not_left' });

  server.clock.set('2026-12-24T09:00-03:00');
  const files = unzipSync((await hr.api.downloadLeavingFile({ params: ana })).bytes);
  expect(Object.keys(files)).toEqual([
    'timesheets.pdf',
    'punches.csv',
    'documents/1-atestado-de-saude.pdf',
    'attachments/2-declaracao.pdf',
  ]);
  expect(pagesOf({ bytes: files['timesheets.pdf'] }).map((page) => page.match(/\S+ to \S+/)![0])).toEqual([
    '01/11/2026 to 30/11/2026',
    '01/12/2026 to 24/12/2026',
  ]);
  const punches = rowsOf({ bytes: files['punches.csv'] });
  expect(punches).toHaveLength(40);
  expect(punches[0]).toMatchObject({ NSR: '1', Date: '2026-11-23', Time: '08:00:00', Site: 'Matriz' });
});
