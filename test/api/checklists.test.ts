import { expect, test } from 'vitest';
import { createCompany } from '../support/company.ts';
import { askFor, documentsOf, sendDocument } from '../support/documents.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
const ITEMS = [{ docType: 'RG' }, { docType: 'CPF', required: false }];

async function setUp() {
  const company = await createCompany(server);
  const ana = await company.addEmployee();
  const { checklist, requests } = await askFor(company.hr, ana, ITEMS);
  const params = { id: checklist.id };
  const saveItems = (items) => company.hr.api.updateChecklist({ params, body: { name: 'Admissão', items } });
  const assign = (body) => company.hr.api.assignChecklist({ params, body });
  return { ...company, ana, checklist, requests, params, saveItems, assign };
}

const typesOf = async (member) => (await documentsOf(member)).map(({ docType }) => docType);

async function requestMails({ email }) {
  await server.mailSettled();
  return server.mailbox.sent.filter(({ to, subject }) => to === email && /asks you/.test(subject));
}

test('assigning twice adds nothing and mails once', async () => {
  const { ana, assign, requests } = await setUp();
  expect(requests).toMatchObject([
    { docType: 'RG', required: true, validityDays: null, state: 'pending', fileUrl: null },
    { docType: 'CPF', required: false },
  ]);
  expect(await assign({ personIds: [ana.id, ana.id] })).toEqual({ added: 0 });
  expect(await documentsOf(ana)).toEqual(requests);
  expect(await requestMails(ana)).toMatchObject([
    { text: expect.stringContaining('• RG\n• CPF (optional)') },
  ]);
});

test('"all employees" leaves out candidates and the deactivated, and mails only those who want mail', async () => {
  const { hr, addEmployee, addCandidate, assign, params } = await setUp();
  const [bruno, gone, caio] = await Promise.all([
    addEmployee({ name: 'Bruno' }),
    addEmployee(),
    addCandidate(),
  ]);
  await hr.api.deactivatePerson({ params: { id: gone.id } });
  await bruno.api.updatePreferences({ body: { notifyEmail: false } });

  expect(await assign({ allEmployees: true })).toEqual({ added: 2 });
  const { items } = await hr.api.listChecklistPeople({ params, query: {} });
  expect(items.map(({ name }) => name)).toEqual(['Ana Souza', 'Bruno', 'Helena Prado']);
  expect((await hr.api.listChecklists({})).items).toMatchObject([{ peopleCount: 3 }]);
  expect(await typesOf(caio)).toEqual([]);
  expect(await requestMails(bruno)).toEqual([]);
});

test("another company's person cannot be assigned", async () => {
  const { hr, assign } = await setUp();
  const stranger = (await createCompany(server)).hr;
  await expect(assign({ personIds: [hr.id, stranger.id] })).rejects.toMatchObject({
    code: 'unknown_assignee',
  });
  expect(await typesOf(hr)).toEqual([]);
});

test('a new item reaches those already assigned, and someone assigned at the same moment', async () => {
  const { ana, addCandidate, assign, saveItems } = await setUp();
  const caio = await addCandidate();
  await Promise.all([saveItems([...ITEMS, { docType: 'CNH' }]), assign({ personIds: [caio.id] })]);
  expect(await typesOf(ana)).toEqual(['RG', 'CPF', 'CNH']);
  expect(await typesOf(caio)).toEqual(['RG', 'CPF', 'CNH']);
  expect((await requestMails(ana)).map(({ text }) => text.match(/• .*/g))).toContainEqual(['• CNH']);
});

test.each([
  ['removing its item', ({ saveItems }) => saveItems([{ docType: 'CNH' }])],
  [
    'unassigning',
    ({ hr, ana, params }) => hr.api.unassignChecklist({ params: { ...params, personId: ana.id } }),
  ],
  ['deleting the checklist', ({ hr, params }) => hr.api.deleteChecklist({ params })],
])('%s keeps a submitted file and drops what was never sent', async (_name, change) => {
  const world = await setUp();
  const { hr, ana, requests } = world;
  const { id, uploadId } = await sendDocument(ana, requests[0]);
  await change(world);

  expect(await typesOf(ana)).not.toContain('CPF');
  const { items } = await hr.api.listDocuments({ query: { state: 'submitted' } });
  expect(items).toMatchObject([{ id, docType: 'RG', archived: true, uploadId }]);
  expect((await hr.api.getUpload({ params: { id: uploadId } })).bytes).toHaveLength(2000);

  await hr.api.rejectDocument({ params: { id }, query: {}, body: { comment: 'Not needed' } });
  expect((await hr.api.countDocuments({ query: { search: 'RG' } })).all).toBe(0);
  expect((await ana.api.getDocument({ params: { id } })).files).toHaveLength(1);
  await expect(sendDocument(ana, { id })).rejects.toMatchObject({ status: 409, code: 'document_archived' });
});

test('an item or a person that comes back keeps what was sent', async () => {
  const { hr, ana, requests, params, saveItems, assign } = await setUp();
  const { id } = await sendDocument(ana, requests[0]);
  const restored = [{ id, state: 'submitted', archived: false }, { docType: 'CPF' }];

  await saveItems(ITEMS.slice(1));
  await saveItems(ITEMS);
  expect(await documentsOf(ana)).toMatchObject(restored);

  await hr.api.unassignChecklist({ params: { ...params, personId: ana.id } });
  await saveItems(ITEMS);
  expect(await documentsOf(ana)).toMatchObject([{ id, archived: true }]);
  await assign({ personIds: [ana.id] });
  expect(await documentsOf(ana)).toMatchObject(restored);
});

test.each([
  [[], { items: 'checklist_size' }],
  [[{ docType: 'Título' }, { docType: ' titulo ' }], { 'items.1.docType': 'repeated_doc_type' }],
  [[{ docType: 'RG', validityDays: 0 }], { 'items.0.validityDays': 'invalid_validity_days' }],
])('the items %j are refused by field', async (items, fields) => {
  const { hr } = await createCompany(server);
  const saving = hr.api.createChecklist({ body: { name: 'Admissão', items } });
  await expect(saving).rejects.toMatchObject({ status: 400, fields });
});

test('renaming an item that has files is a spelling fix or a new request, as HR chooses', async () => {
  const { ana, checklist, requests, saveItems } = await setUp();
  const [rg, cpf] = checklist.items;
  const { id } = await sendDocument(ana, requests[0]);
  const rename = (docType, askAgain?) =>
    saveItems([
      { ...rg, docType, askAgain },
      { ...cpf, docType: 'PIS' },
    ]);

  await rename('Identidade', false);
  expect(await documentsOf(ana)).toMatchObject([
    { id, docType: 'Identidade', archived: false },
    { docType: 'PIS' },
  ]);

  await rename('Comprovante de residência', true);
  expect(await documentsOf(ana)).toMatchObject([
    { id, docType: 'Identidade', state: 'submitted', archived: true },
    { docType: 'PIS' },
    { docType: 'Comprovante de residência', state: 'pending' },
  ]);
});

test('a change based on an older revision is refused, but assigning people makes no new revision', async () => {
  const { hr, checklist, params } = await setUp();
  const save = (changes) => hr.api.updateChecklist({ params, body: { ...checklist, ...changes } });
  await save({ items: [...checklist.items, { docType: 'CNH' }] });
  await expect(save({ name: 'Contratação' })).rejects.toMatchObject({ status: 409, code: 'edit_conflict' });
  expect((await hr.api.listChecklists({})).items[0].items).toHaveLength(3);
});

test('rejecting the file of a removed item does not ask for another', async () => {
  const { hr, ana, requests, saveItems } = await setUp();
  const { id } = await sendDocument(ana, requests[0]);
  await saveItems(ITEMS.slice(1));
  await hr.api.rejectDocument({ params: { id }, query: {}, body: { comment: 'Blurred' } });
  const { text } = await server.takeMail(ana.email, /rejected/);
  expect(text).toContain('no longer asked for');
  expect(text).not.toContain('send another');
});

test('a search finds an expired file of a removed item, even once its owner has left', async () => {
  const { hr, ana, requests, saveItems } = await setUp();
  const { id } = await sendDocument(ana, requests[0], { expiresOn: '2020-01-01' });
  await saveItems(ITEMS.slice(1));
  await hr.api.deactivatePerson({ params: { id: ana.id } });
  const query = { search: 'ana rg' };
  expect((await hr.api.listDocuments({ query })).items).toMatchObject([{ id, state: 'expired' }]);
  expect(await hr.api.countDocuments({ query })).toMatchObject({ all: 1, expired: 1 });
  expect((await hr.api.countDocuments({ query: {} })).all).toBe(0);
});

test('the grid shows who owes a required document, and they are reminded once a day', async () => {
  server.clock.set('2026-12-07T12:00:00-03:00');
  const { hr, ana, addEmployee, assign, params, checklist, requests } = await setUp();
  const [bruno, carla] = [await addEmployee({ name: 'Bruno' }), await addEmployee({ name: 'Carla' })];
  await assign({ personIds: [bruno.id, carla.id] });
  await sendDocument(ana, requests[0], { expiresOn: '2026-12-06' });
  const { id } = await sendDocument(bruno, (await documentsOf(bruno))[0]);
  await hr.api.acceptDocument({ params: { id }, query: {} });
  await carla.api.updatePreferences({ body: { notifyEmail: false } });

  const rgId = checklist.items[0].id;
  const grid = async (query) =>
    (await hr.api.listChecklistPeople({ params, query })).items.map(({ name, owes, requests }) => [
      name,
      requests.find(({ itemId }) => itemId === rgId).state,
      owes,
    ]);
  const [first, second, third] = [
    ['Ana Souza', 'expired', true],
    ['Bruno', 'accepted', false],
    ['Carla', 'pending', true],
  ];
  expect(await grid({})).toEqual([first, second, third]);
  expect(await grid({ show: 'owing' })).toEqual([first, third]);
  expect(await hr.api.getChecklistProgress({ params })).toEqual({ owing: 2, accepted: { [rgId]: 1 } });

  const remind = async (body = {}) => Object.values(await hr.api.remindOfChecklist({ params, body }));
  expect(await remind({ personIds: [bruno.id] })).toEqual([0, 0, 0]);
  expect((await Promise.all([remind(), remind()])).sort()).toEqual([
    [0, 1, 1],
    [1, 0, 1],
  ]);
  const { text } = await server.takeMail(ana.email, /^Reminder/);
  expect(text.match(/• .*/g)).toEqual(['• RG (was valid until 06/12/2026)']);
  server.clock.set('2026-12-08T08:00:00-03:00');
  expect(await remind()).toEqual([1, 0, 1]);
});
