import { generatePis } from '@brazilian-utils/brazilian-utils/generate-pis';
import { expect, test } from 'vitest';
import { remindOfExpiry } from '../../backend/src/services/document-reminders.ts';
import { createCompany } from '../support/company.ts';
import { askFor, documentsOf, sendDocument } from '../support/documents.ts';
import { uploadPdf } from '../support/uploads.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
const goTo = (date, time = '12:00') => server.clock.set(`${date}T${time}:00-03:00`);

async function setUp(items?) {
  goTo('2026-12-07');
  const company = await createCompany(server);
  const { api } = company.hr;
  const ana = await company.addEmployee();
  const { params, one, requests } = await askFor(company.hr, ana, items);
  return {
    ...company,
    ana,
    params,
    requests,
    send: (fields?) => sendDocument(ana, params, fields),
    read: () => ana.api.getDocument({ params }),
    accept: (query = {}) => api.acceptDocument({ params, query }),
    reject: (comment = 'Blurred') => api.rejectDocument({ ...one, body: { comment } }),
  };
}

test("a document is valid through its expiry date in the company's zone, and can then be sent again", async () => {
  const { hr, send, accept, read } = await setUp();
  const sent = await send({ number: ' 4821 ', issuedOn: '2026-12-01', expiresOn: '' });
  expect(sent).toMatchObject({ state: 'submitted', expiresOn: '2027-12-01', ocrFields: { number: '4821' } });
  expect(await accept()).toMatchObject({ state: 'accepted', expiring: false });

  goTo('2027-12-01', '23:58');
  expect(await read()).toMatchObject({ state: 'accepted', expiring: true });
  goTo('2027-12-02', '00:00');
  expect(await read()).toMatchObject({ state: 'expired', expiring: false, fileUrl: sent.fileUrl });
  expect(await hr.api.countDocuments({ query: {} })).toMatchObject({ all: 1, expired: 1, accepted: 0 });

  expect(await send()).toMatchObject({
    expiresOn: '2028-12-01',
    files: [{ state: 'submitted' }, { state: 'expired' }],
  });
});

test('a document that is sent after its expiry is kept, and is expired at once', async () => {
  const { send } = await setUp();
  for (const fields of [{ expiresOn: '2026-12-06' }, { issuedOn: '2025-12-06' }])
    expect(await send(fields)).toMatchObject({ state: 'expired', expiresOn: '2026-12-06' });
  expect(await send({ expiresOn: '2026-12-07' })).toMatchObject({ state: 'submitted', files: { length: 3 } });
});

test('a rejection needs a reason, mails it and returns the request to pending', async () => {
  const { ana, send, reject } = await setUp();
  await send();
  await expect(reject(' ')).rejects.toMatchObject({ fields: { comment: 'required' } });
  const comment = 'The <b>date</b> is cut off';
  expect(await reject(comment)).toMatchObject({
    state: 'pending',
    comment,
    files: [{ state: 'rejected', comment }],
  });

  const mail = await server.takeMail(ana.email, /rejected: Atestado de saúde/);
  expect(mail.text).toContain(comment);
  expect(mail.html).not.toContain('<b>');
  expect(await send()).toMatchObject({ state: 'submitted', comment: null });
});

test('a rejected renewal leaves the valid document in place, even one that expired while it waited', async () => {
  const { send, accept, reject } = await setUp();
  const { fileUrl } = await send({ expiresOn: '2027-06-30' });
  await accept();
  await send({ expiresOn: '2026-12-07' });
  goTo('2026-12-08');
  await expect(accept()).rejects.toMatchObject({ status: 409, code: 'renewal_expired' });
  expect(await reject()).toMatchObject({
    state: 'accepted',
    fileUrl,
    expiresOn: '2027-06-30',
    comment: 'Blurred',
  });
});

test('accepting or rejecting a document that is not submitted gives 409', async () => {
  const { send, accept, reject, read } = await setUp();
  async function expectConflictsWhile(state) {
    for (const decide of [accept, reject])
      await expect(decide()).rejects.toMatchObject({ status: 409, code: 'document_not_submitted' });
    expect((await read()).state).toBe(state);
  }
  await expectConflictsWhile('pending');
  await send();
  await accept();
  await expectConflictsWhile('accepted');
  goTo('2028-01-01');
  await expectConflictsWhile('expired');
});

test('a decision falls once, and only on the file that was looked at', async () => {
  const { send, accept, reject } = await setUp();
  const { uploadId } = await send();
  await reject();
  await send();
  await expect(accept({ uploadId })).rejects.toMatchObject({ status: 409 });
  const outcomes = await Promise.allSettled([accept(), reject(), accept(), reject()]);
  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('sending the same file again changes nothing, and another replaces the one under review', async () => {
  const { ana, params, send, accept } = await setUp();
  const first = await send();
  const repeatFirst = () => ana.api.submitDocument({ params, body: { uploadId: first.uploadId } });
  expect(await repeatFirst()).toEqual(first);

  const second = await send();
  expect(second.files).toMatchObject([{ state: 'submitted' }, { state: 'replaced', underReview: false }]);
  expect(await repeatFirst()).toEqual(second);
  await expect(accept({ uploadId: first.uploadId })).rejects.toMatchObject({ status: 409 });
});

test('a renewal with a past expiry reads as expired, and either side can act on it', async () => {
  const { send, accept, reject } = await setUp();
  await send({ expiresOn: '2026-12-20' });
  await accept();
  expect(await send({ expiresOn: '2026-11-30' })).toMatchObject({ state: 'expired', expiring: false });
  expect(await reject()).toMatchObject({ state: 'accepted', expiresOn: '2026-12-20' });
  await send({ expiresOn: '2026-11-30' });
  expect(await send({ expiresOn: '2027-11-30' })).toMatchObject({ state: 'submitted', expiring: false });
});

test('a document takes up to four pages, each once, and a refusal claims none of them', async () => {
  const { ana, params } = await setUp();
  const ids = [];
  for (const page of [1, 2, 3, 4, 5]) ids.push((await uploadPdf(ana, `${page}.pdf`)).id);
  const submit = ([uploadId, ...moreUploadIds]) =>
    ana.api.submitDocument({ params, body: { uploadId, moreUploadIds } });

  await expect(submit(ids)).rejects.toMatchObject({ fields: { moreUploadIds: 'too_many_pages' } });
  await expect(submit([ids[0], ids[0]])).rejects.toMatchObject({ code: 'upload_unavailable' });
  const [{ upload, moreUploads }] = (await submit(ids.slice(0, 4))).files;
  expect([upload, ...moreUploads].map(({ name }) => name)).toEqual(['1.pdf', '2.pdf', '3.pdf', '4.pdf']);
});

test('HR sends a file for someone, corrects it and undoes its acceptance, each under their name', async () => {
  const { hr, ana, params, read } = await setUp();
  const { id: uploadId } = await uploadPdf(hr);
  const ocrFields = { number: '4821', issuedOn: '2026-12-01' };
  const sent = await hr.api.submitDocument({ params, body: { uploadId, ocrFields, accept: true } });
  expect(sent).toMatchObject({ state: 'accepted', expiresOn: '2027-12-01' });
  expect((await ana.api.getUpload({ params: { id: uploadId } })).bytes).toHaveLength(2000);

  const body = { revision: sent.files[0].revision, ocrFields: { ...ocrFields, issuedOn: '2026-01-12' } };
  expect(await hr.api.correctDocument({ params, body })).toMatchObject({
    state: 'accepted',
    expiresOn: '2027-01-12',
  });
  await expect(hr.api.correctDocument({ params, body })).rejects.toMatchObject({ code: 'edit_conflict' });

  const reopen = () => hr.api.reopenDocument({ params, query: {} });
  expect((await reopen()).state).toBe('submitted');
  await expect(reopen()).rejects.toMatchObject({ status: 409, code: 'document_not_accepted' });
  expect((await read()).files[0].events).toMatchObject(
    ['sent', 'accepted', 'corrected', 'reopened'].map((action) => ({ action, authorName: 'Helena Prado' })),
  );
});

test('nobody but HR accepts a file as they send it', async () => {
  const { ana, params } = await setUp();
  const body = { uploadId: (await uploadPdf(ana)).id, accept: true };
  await expect(ana.api.submitDocument({ params, body })).rejects.toMatchObject({ status: 403 });
});

test('an acceptance can be undone after a renewal was rejected', async () => {
  const { hr, params, send, accept, reject } = await setUp();
  const { uploadId } = await send();
  await accept();
  await send();
  await reject('Blurred');
  expect(await hr.api.reopenDocument({ params, query: {} })).toMatchObject({
    state: 'submitted',
    uploadId,
    comment: null,
  });
  expect(await reject('Not yours')).toMatchObject({ state: 'pending', comment: 'Not yours' });
});

test('dates that cannot be right are refused beside their field, and the upload stays usable', async () => {
  const { ana, params } = await setUp();
  const { id: uploadId } = await uploadPdf(ana);
  const submit = (ocrFields) => ana.api.submitDocument({ params, body: { uploadId, ocrFields } });
  for (const [ocrFields, field, code] of [
    [{ expiresOn: '2027-02-30' }, 'expiresOn', 'invalid_date'],
    [{ issuedOn: '2026-12-05', expiresOn: '2026-12-04' }, 'expiresOn', 'expiry_before_issue'],
    [{ issuedOn: '2026-12-08' }, 'issuedOn', 'issued_in_future'],
  ])
    await expect(submit(ocrFields)).rejects.toMatchObject({
      status: 400,
      fields: { [`ocrFields.${field}`]: code },
    });
  expect((await submit({ issuedOn: '2026-12-07' })).state).toBe('submitted');
});

test("nobody but the owner and HR can fetch a document's file, or send it as their own", async () => {
  const { hr, ana, send, addEmployee, addCandidate } = await setUp();
  const { fileUrl, uploadId } = await send();
  const colleague = await addEmployee();
  const callers = [ana, hr, colleague, await addCandidate(), (await createCompany(server)).hr, null];
  const answers = await Promise.all(
    callers.map((who) =>
      fetch(server.url + fileUrl, { headers: who ? { authorization: `Bearer ${who.token()}` } : {} }),
    ),
  );
  expect(answers.map(({ status }) => status)).toEqual([200, 200, 403, 403, 404, 401]);
  expect((await colleague.api.listDocuments({ query: {} })).items).toEqual([]);

  const { params } = await askFor(hr, colleague);
  await expect(colleague.api.submitDocument({ params, body: { uploadId } })).rejects.toMatchObject({
    code: 'upload_unavailable',
  });
});

test('each count is the length of its list, and deactivated people leave both', async () => {
  const expiries = ['2026-12-09', '2027-01-09', '2027-01-10', null];
  const { hr, ana, requests } = await setUp([...'ABCDEF'].map((docType) => ({ docType })));
  for (const [index, expiresOn] of expiries.entries()) {
    const { id } = await sendDocument(ana, requests[index], { expiresOn });
    await hr.api.acceptDocument({ params: { id }, query: {} });
  }
  await sendDocument(ana, requests[4]);
  goTo('2026-12-10');

  const counts = await hr.api.countDocuments({ query: {} });
  const expected = { expired: 'A', expiring: 'B', accepted: 'BCD', submitted: 'E', pending: 'F' };
  for (const [state, types] of Object.entries(expected)) {
    const { items } = await hr.api.listDocuments({ query: { state } });
    expect([items.map(({ docType }) => docType).join(''), counts[state]]).toEqual([types, types.length]);
  }

  await hr.api.deactivatePerson({ params: { id: ana.id } });
  expect((await hr.api.countDocuments({ query: {} })).all).toBe(0);
  expect((await hr.api.listDocuments({ query: {} })).items).toEqual([]);
  expect((await hr.api.listDocuments({ query: { personId: ana.id } })).items).toHaveLength(6);
});

test('the list is searched by person and type together, and pages by name', async () => {
  const items = [{ docType: 'Título de eleitor' }, { docType: 'Certificado NR-35' }];
  const { hr, addCandidate } = await setUp(items);
  await askFor(hr, await addCandidate({ name: 'João Henrique' }), items);
  async function find(search, cursor?) {
    const { items, nextCursor } = await hr.api.listDocuments({ query: { search, cursor, limit: 1 } });
    const found = items.map(({ personName, docType }) => personName[0] + docType[0]);
    return nextCursor ? [...found, ...(await find(search, nextCursor))] : found;
  }
  expect(await find('')).toEqual(['AT', 'AC', 'JT', 'JC']);
  expect(await find('TITULO')).toEqual(['AT', 'JT']);
  expect(await find('nr-35  joao')).toEqual(['JC']);
  expect(await find('nr')).toEqual(['AC', 'JC']);
  expect(await find('%')).toEqual([]);
  await askFor(hr, await addCandidate({ name: 'Tito' }), items);
  expect(await find('tit')).toEqual(['AT', 'JT', 'TT', 'TC']);
});

test('the person is mailed once before each expiry, however many servers look', async () => {
  const { hr, ana, send, accept } = await setUp();
  async function remindersBy(date) {
    goTo(date);
    await Promise.all([1, 2, 3].map(() => remindOfExpiry(server.context)));
    await server.mailSettled();
    const mails = server.mailbox.sent.filter(({ to, subject }) => to === ana.email && /soon/.test(subject));
    return mails.map(({ text }) => text.match(/saúde: (.*)/)[1]);
  }
  async function renew(expiresOn) {
    await send({ expiresOn });
    await accept();
  }

  await renew('2027-03-31');
  expect(await remindersBy('2027-02-28')).toEqual([]);
  expect(await remindersBy('2027-03-01')).toEqual(['31/03/2027']);
  expect(await remindersBy('2027-03-30')).toHaveLength(1);
  await renew('2027-08-31');
  expect(await remindersBy('2027-08-20')).toEqual(['31/03/2027', '31/08/2027']);
  await renew('2027-12-31');
  await hr.api.deactivatePerson({ params: { id: ana.id } });
  expect(await remindersBy('2027-12-20')).toHaveLength(2);
});

test('a hired candidate keeps their documents', async () => {
  const { hr, addCandidate } = await createCompany(server);
  const caio = await addCandidate();
  const { id, fileUrl } = await sendDocument(caio, (await askFor(hr, caio)).params);
  await hr.api.updatePerson({ params: { id: caio.id }, body: { role: 'employee', pis: generatePis() } });
  expect(await documentsOf(caio)).toMatchObject([{ id, state: 'submitted', fileUrl }]);
});
