import { execFileSync } from 'node:child_process';
import { STATEMENTS } from '@batente/domain';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { createCompany, facePunch, type Member, sync, uniqueEmail } from '../support/company.ts';
import { askFor, sendDocument } from '../support/documents.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
server.clock.set('2026-12-07T12:00:00-03:00');
const { hr, addCandidate, addEmployee } = await createCompany(server);

const ANSWERS = STATEMENTS.map(({ reversed }): number => (reversed ? 2 : 4));
const CPF = '52998224725';
const of = ({ id }: { id: string }) => ({ params: { personId: id } });
const save = (member: Member, body: object) => member.api.saveMyProfile({ body });

async function submit(member: Member, body = {}) {
  await save(member, { answers: ANSWERS, ...body });
  return member.api.submitMyProfile({});
}

test('acceptance check 11: the server refuses 39 answers and scores 40', async () => {
  const caio = await addCandidate();
  await save(caio, {
    answers: ANSWERS.slice(0, 39),
    traits: { openness: 100 },
    completedAt: '2026-12-07T12:00:00Z',
  });
  await expect(caio.api.submitMyProfile({})).rejects.toMatchObject({ status: 400, code: 'answers_missing' });
  expect(await hr.api.getProfile(of(caio))).toMatchObject({
    state: 'started',
    traits: null,
    completedAt: null,
  });

  const profile = await submit(caio);
  expect(Object.values(profile.traits!)).toEqual([75, 75, 75, 75, 75]);
  expect(profile).toMatchObject({ state: 'complete', questionnaireVersion: 1 });
  expect(await caio.api.submitMyProfile({})).toEqual(profile);
  expect(await caio.api.getProfile(of(caio))).toEqual(profile);
});

test.each([0, 6, 2.5, '3'])('an answer of %j is refused, and the draft stays', async (value) => {
  const caio = await addCandidate();
  await save(caio, { answers: [5] });
  for (const body of [
    { answers: [value, ...ANSWERS.slice(1)] },
    { edits: [{ list: 'answers', key: 0, value }] },
  ]) {
    await expect(save(caio, body)).rejects.toMatchObject({ status: 400 });
  }
  expect((await caio.api.getMyProfile({})).answers).toEqual([5]);
});

test('a profile grows part by part to 100%, stored in one spelling', async () => {
  const caio = await addCandidate();
  expect(await caio.api.getMyProfile({})).toMatchObject({ state: 'invited', completion: 5 });
  await save(caio, {
    phone: '+55 (11) 98765-4321',
    cpf: '529.982.247-25',
    city: ' Santos ',
    stateCode: 'sp',
  });
  const job = { role: 'Baker', start: 'mar/2021', end: '01/2020', current: true };
  expect(
    await save(caio, {
      education: 'Cookery',
      experience: [job],
      skills: ['Excel', 'excel'],
      answers: [3, null, 3],
    }),
  ).toMatchObject({
    phone: '11987654321',
    cpf: CPF,
    city: 'Santos',
    stateCode: 'SP',
    experience: [{ id: expect.any(String), start: '2021-03', end: null }],
    skills: ['excel'],
    completion: 47,
    missing: ['languages', 'answers', 'submission'],
  });
  const full = await submit(caio, { languages: [{ name: 'Libras', level: 'basic' }] });
  expect(full).toMatchObject({ completion: 100, missing: [] });
  expect(await save(caio, full), 'what was read can be written back').toEqual(full);
});

test('a job keeps the fields that another program gives it, or is refused whole', async () => {
  const caio = await addCandidate();
  const job = { id: 'a', company: 'Padaria', title: 'Baker', years: 2, remote: false };
  await save(caio, { experience: [job] });
  for (const other of [{ tasks: [['bread']] }, { title: 'x'.repeat(4000) }, { title: '\u0000' }])
    await expect(save(caio, { experience: [{ ...job, ...other }] })).rejects.toMatchObject({ status: 400 });
  expect((await hr.api.getProfile(of(caio))).experience).toEqual([job]);
  expect((await save(caio, { experience: [job, job] })).experience).toHaveLength(2);
});

test('edits sent at the same moment from several devices all stay', async () => {
  const caio = await addCandidate();
  const edits = [
    ...ANSWERS.slice(0, 12).map((value, key) => ({ list: 'answers', key, value })),
    ...['a', 'b'].map((key) => ({ list: 'experience', key, value: { role: 'Cook' } })),
  ];
  await Promise.all([...edits, ...edits].map((edit) => save(caio, { edits: [edit] })));
  const { answers, experience } = await save(caio, {
    edits: [{ list: 'experience', key: 'a', value: null }],
  });
  expect(answers).toEqual(ANSWERS.slice(0, 12));
  expect(experience).toEqual([{ id: 'b', role: 'Cook' }]);
});

test('submitted answers are fixed until HR reopens them, and the rest stays editable', async () => {
  const caio = await addCandidate();
  await submit(caio);
  const change = { edits: [{ list: 'answers', key: 0, value: 5 }] };
  await expect(save(caio, change)).rejects.toMatchObject({ status: 409, code: 'answers_fixed' });
  expect(await save(caio, { city: 'Recife' })).toMatchObject({ city: 'Recife', state: 'complete' });

  await hr.api.reopenQuestionnaire(of(caio));
  await server.takeMail(caio.email, /reopened your questionnaire/);
  expect(await save(caio, change)).toMatchObject({ state: 'started', traits: null });
  expect((await caio.api.submitMyProfile({})).traits).toMatchObject({ openness: 78.125, stability: 75 });
});

test('an employee cannot change the name, PIS or CPF of the legal files', async () => {
  const ana = await addEmployee();
  for (const body of [{ name: 'Outra Pessoa' }, { cpf: CPF }]) {
    await expect(save(ana, body)).rejects.toMatchObject({ status: 403, code: 'identity_fixed' });
  }
  await save(ana, { name: ana.name, socialName: 'Aninha', pis: '12056412545' });
  expect((await ana.api.getAccount({})).person).toMatchObject({ name: ana.name, pis: ana.pis, cpf: null });
});

test('a candidate neither learns nor takes a colleague’s CPF', async () => {
  await save(await addCandidate(), { cpf: '11144477735' });
  await addEmployee({ cpf: '11144477735' });
  expect(await save(await addCandidate(), { cpf: '11144477735' })).toMatchObject({ cpf: '11144477735' });
});

test('nobody reads the notes about themselves, even once they are in HR', async () => {
  const caio = await addCandidate();
  const { id } = await hr.api.addProfileNote({ ...of(caio), body: { text: 'Asks for too much.' } });
  await expect(caio.api.listProfileNotes(of(caio))).rejects.toMatchObject({ status: 403 });
  await hr.api.updatePerson({ params: { id: caio.id }, body: { role: 'hr' } });
  await expect(caio.api.listProfileNotes(of(caio))).rejects.toMatchObject({ status: 403 });
  await expect(caio.api.deleteProfileNote({ params: { personId: caio.id, id } })).rejects.toMatchObject({
    status: 404,
  });
  expect((await hr.api.listProfileNotes(of(caio))).items).toMatchObject([{ authorName: 'Helena Prado' }]);
});

test('markup in a name stays text in the mail and the PDF, and "Nguyễn" prints right', async () => {
  const name = 'Linh <b>Nguyễn</b>';
  const email = uniqueEmail();
  await hr.api.inviteCandidates({ body: { position: '<i>Baker</i>', addresses: `${name} <${email}>` } });
  const { html } = await server.takeMail(email, /fill in your profile/);
  expect(html).toContain('Linh &lt;b&gt;Nguyễn&lt;/b&gt;');
  expect(html).not.toMatch(/<[bi]>/);

  const linh = await addCandidate({ name });
  await submit(linh, { answers: Array(40).fill(5) });
  await hr.api.addProfileNote({ ...of(linh), body: { text: 'A private remark' } });
  const pdf = await hr.api.getProfilePdf({ ...of(linh), query: { language: 'pt' } });
  const printed = execFileSync('pdftotext', ['-', '-'], { input: pdf.bytes }).toString();
  for (const words of [
    name,
    'Estabilidade 50',
    'Leia este resultado com cautela',
    'Perguntas para a entrevista',
  ])
    expect(printed).toContain(words);
  expect(printed).not.toMatch(/A private remark|não pôde ser impressa/);
});

test('a PDF says so when the profile has letters that it cannot print', async () => {
  const wei = await addCandidate({ name: '李 伟 Li' });
  await wei.api.saveMyProfile({ body: { city: 'القاهرة', skills: ['Dim sum 🥟'] } });
  const pdf = await hr.api.getProfilePdf({ ...of(wei), query: {} });
  const printed = execFileSync('pdftotext', ['-', '-'], { input: pdf.bytes }).toString();
  for (const words of ['Some text could not be printed', '[…] Li', 'Dim sum […]'])
    expect(printed).toContain(words);
});

test('the download holds the person’s records and files, and none of HR’s notes', async () => {
  const ana = await addEmployee();
  await submit(ana, { city: 'Santos' });
  await sync(server, ana, [facePunch(server.clock.now())]);
  await sync(server, await addEmployee(), [facePunch(server.clock.now())]);
  await hr.api.addProfileNote({ ...of(ana), body: { text: 'A private remark' } });
  const sent = await sendDocument(ana, (await askFor(hr, ana)).params);
  await ana.api.createJustification({ body: { date: '2026-12-07', reason: 'medical', text: 'Dentist' } });

  const files = unzipSync((await ana.api.downloadMyData({})).bytes);
  const read = (name: string) => JSON.parse(strFromU8(files[`${name}.json`]!));
  expect(read('account').person).toMatchObject({ name: 'Ana Souza', pis: ana.pis });
  expect(read('profile')).toMatchObject({ city: 'Santos', answers: ANSWERS });
  expect(read('justifications')).toMatchObject([{ text: 'Dentist' }]);
  expect(read('documents')).toEqual([sent]);
  const { upload } = sent.files[0]!;
  expect(files[`files/${upload.id}-${upload.name}`]).toHaveLength(upload.size);
  expect(read('punches')).toMatchObject([{ personId: ana.id }]);
  expect(
    Object.values(files)
      .map((bytes) => strFromU8(bytes))
      .join(),
  ).not.toMatch(/A private remark|sessionEpoch/);
});
