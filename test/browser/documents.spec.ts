import { drawDocument } from '../../dev/seed/draw-document.ts';
import { button, DESKTOP, field, setScene, text } from '../support/chromium.ts';
import { createCompany } from '../support/company.ts';
import { askFor, documentsOf, sendDocument } from '../support/documents.ts';
import { chooseFile } from '../support/file-dialogs.ts';
import { pdfBytes } from '../support/uploads.ts';
import { expect, test } from './fixtures.ts';

const FIELDS = { number: '48213907', issuedOn: '2026-12-01', expiresOn: '2027-11-20' };
const ocrText = 'Nº 48213907\nData de emissão: 01/12/2026\nValidade: 20/11/2027';
const photo = await drawDocument('Atestado de saúde', 'Ana Souza', FIELDS);

const choosePhoto = (page) => chooseFile(page, 'atestado.jpg', photo);
const removeFile = (page) => button(page, /^Remove atestado/).click();
const count = (page, name) => page.getByRole('radio', { name, exact: true });

async function setUp(server) {
  server.clock.set('2026-12-07T10:00:00-03:00');
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  const { params } = await askFor(hr, ana);
  return { hr, ana, params };
}

test('acceptance check 10: OCR and expiry', async ({ server, open }) => {
  const { hr, ana } = await setUp(server);
  const page = await open(ana, { path: '/my-documents', scene: { ocrText } });
  await button(page, /Atestado de saúde.*pending/).click();
  await choosePhoto(page);
  await expect(field(page, 'Expiry date')).toHaveValue('2027-11-20');
  await button(page, 'Confirm and send').click();
  await expect(button(page, /Atestado de saúde.*submitted/)).toBeVisible();

  const hrPage = await open(hr, { path: '/documents', viewport: DESKTOP });
  await button(hrPage.getByRole('row', { name: /submitted/ }), 'Ana Souza').click();
  await expect(button(hrPage, 'Enlarge atestado.jpg')).toBeVisible();
  await expect(text(hrPage, '48213907')).toBeVisible();
  await button(hrPage, 'Accept').evaluate((accept) => [accept.click(), accept.click()]);
  await expect(count(hrPage, 'Accepted: 1')).toBeVisible();
  await expect(text(hrPage, 'Document accepted'), 'a double tap shows no error').toBeVisible();
  expect(await documentsOf(ana)).toMatchObject([{ state: 'accepted', validityDays: 365, ocrFields: FIELDS }]);

  server.clock.set('2027-11-20T23:30:00-03:00');
  const nextYear = await open(ana, { path: '/my-documents' });
  await expect(button(nextYear, /accepted.*expires soon.*Valid until 20.11.2027/)).toBeVisible();
  server.clock.set('2027-11-21T00:00:00-03:00');
  await nextYear.reload();
  await button(nextYear, /Atestado de saúde.*expired/).click();
  await expect(button(nextYear, 'Confirm and send')).toBeVisible();
  await field(nextYear, 'Issue date').fill('2026-01-10');
  await expect(text(nextYear, 'Was valid until 10/01/2027')).toBeVisible();
});

test('unreadable files leave the fields blank, and neither a suggestion nor a failure loses what was typed', async ({
  server,
  open,
}) => {
  const { ana, params } = await setUp(server);
  const page = await open(ana, { path: `/my-documents/${params.id}`, scene: { ocrText } });
  const values = () =>
    Promise.all(
      ['Document number', 'Issue date', 'Expiry date'].map((name) => field(page, name).inputValue()),
    );
  await button(page, 'Confirm and send').click();
  await expect(text(page, 'Add a photo or a PDF')).toBeVisible();

  await choosePhoto(page);
  await expect.poll(values).toEqual(Object.values(FIELDS));
  for (const garbled of ['', '~~ l1|I 9/?4 §§ ;;']) {
    await setScene(page, { ocrText: garbled });
    await removeFile(page);
    await chooseFile(page, 'atestado.pdf', pdfBytes());
    await expect(text(page, 'We could not read this PDF')).toBeVisible();
    await expect.poll(values).toEqual(['', '', '']);
    await removeFile(page);
    await choosePhoto(page);
    await expect(text(page, 'We could not read this photo')).toBeVisible();
    expect(await values()).toEqual(['', '', '']);
  }

  await removeFile(page);
  await field(page, 'Document number').fill('AB-77');
  await field(page, 'Issue date').pressSequentially('03');
  await setScene(page, { ocrText });
  await page.route('**/api/uploads', (route) => route.abort());
  await choosePhoto(page);
  await expect.poll(values).toEqual(['AB-77', '', '2027-11-20']);
  await field(page, 'Issue date').fill('2026-12-03');
  await button(page, 'Confirm and send').click();
  await expect(text(page, 'The server cannot be reached')).toBeVisible();

  await page.unrouteAll();
  await button(page, 'Confirm and send').click();
  await expect(button(page, /submitted/)).toBeVisible();
  expect(await documentsOf(ana)).toMatchObject([
    { ocrFields: { ...FIELDS, number: 'AB-77', issuedOn: '2026-12-03' } },
  ]);
});

test("HR rejects from a person's file, and the person sees why", async ({ server, open }) => {
  const { hr, ana, params } = await setUp(server);
  await sendDocument(ana, params);
  const page = await open(hr, { path: `/documents?personId=${ana.id}` });
  await button(page, /Atestado de saúde.*submitted/).click();
  await button(page, 'Reject').click();
  await field(page, 'Reason').fill('The stamp is cut off');
  await button(page.getByRole('dialog'), 'Reject').click();
  await expect(count(page, 'Pending: 1')).toBeVisible();
  await expect(page).toHaveURL(new RegExp(ana.id));

  const own = await open(ana, { path: '/my-documents' });
  await expect(button(own, /pending.*rejected.*The stamp is cut off/)).toBeVisible();
});

test('HR starts from the hiring checklist, assigns it and edits it', async ({ server, open }) => {
  const { hr, addEmployee, addCandidate } = await createCompany(server);
  const [ana, caio] = [await addEmployee(), await addCandidate()];
  const page = await open(hr, { path: '/checklists', viewport: DESKTOP });
  await text(page, 'Add your first checklist').waitFor();
  await button(page, 'Add checklist').click();
  await button(page, 'Start from the hiring checklist').click();
  await button(page, 'Save').click();

  await button(page, 'Assign people').click();
  await button(page.getByRole('dialog'), /^Caio Nogueira .*@/).click();
  await expect(text(page, 'Assigned to 1 person')).toBeVisible();
  await page.keyboard.press('Escape');
  await button(page, 'Assign all employees').click();
  await button(page, 'Assign').click();
  await expect(text(page, 'Assigned to 3 people')).toBeVisible();

  const [first, , ...others] = await documentsOf(caio);
  await button(page, 'Edit').click();
  await field(page, 'Document type').first().fill('RG');
  await button(page, 'Remove document 2').click();
  await button(page, 'Add a document').click();
  await field(page, 'Document type').last().fill('CNH');
  await field(page, 'Validity in days').last().fill('1.825');
  await button(page, 'Save').click();
  await expect(button(page, 'Assign people')).toBeVisible();
  expect(await documentsOf(caio)).toMatchObject([
    { id: first.id, docType: 'RG' },
    ...others,
    { docType: 'CNH', validityDays: 1825 },
  ]);

  await button(page, 'Remove Ana Souza').click();
  await button(page, 'Remove').click();
  await expect(text(page, 'Assigned to 2 people')).toBeVisible();
  expect(await documentsOf(ana)).toEqual([]);
});

test('from the grid, HR files both sides of a card, corrects it, undoes the acceptance and reminds the rest', async ({
  server,
  open,
}) => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  const { checklist, params } = await askFor(hr, ana, [{ docType: 'RG' }, { docType: 'CPF' }]);
  const scene = { ocrText: 'CARTEIRA DE IDENTIDADE' };
  const page = await open(hr, { path: `/checklists/${checklist.id}`, viewport: DESKTOP, scene });
  await button(page, 'RG of Ana Souza: pending').click();
  await button(page, 'Attach a file').click();
  await chooseFile(page, 'front.jpg', photo);
  await expect(text(page, 'We could not read this photo')).toBeVisible();
  await setScene(page, { ocrText: '12.345.678-9\nExpedição: 05/06/2018' });
  await chooseFile(page, 'back.jpg', photo);
  await expect(field(page, 'Document number')).toHaveValue('12.345.678-9');
  await button(page, 'Confirm and send').click();
  await expect(text(page, 'Accepted by Helena Prado')).toBeVisible();
  await expect(button(page, 'Enlarge back.jpg')).toBeVisible();

  await button(page, 'Correct the details').click();
  await field(page, 'Document number').fill('12.345.678-X');
  await button(page, 'Save').click();
  await button(page, 'Undo the acceptance').click();
  await button(page, 'Accept').click();
  await expect(button(page, 'RG of Ana Souza: accepted')).toBeVisible();
  expect((await ana.api.getDocument({ params })).ocrFields).toMatchObject({
    number: '12.345.678-X',
    issuedOn: '2018-06-05',
  });

  await button(page, 'Remind 1 person').click();
  await button(page, 'Remind').click();
  expect((await server.takeMail(ana.email, /^Reminder/)).text).toContain('• CPF');
});

test("a checklist form joins a colleague's edit, and asks what a renamed item's files mean", async ({
  server,
  open,
}) => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  const { checklist, params } = await askFor(hr, ana, [{ docType: 'CNH' }]);
  await sendDocument(ana, params);
  const page = await open(hr, { path: `/checklists/${checklist.id}/edit` });
  await field(page, 'Checklist name').fill('Motoristas');
  await hr.api.updateChecklist({
    params: checklist,
    body: { ...checklist, items: [...checklist.items, { docType: 'CPF' }] },
  });
  await button(page, 'Save').click();
  await button(page, 'Bring in the changes').click();
  await expect(field(page, 'Document type').last()).toHaveValue('CPF');

  await field(page, 'Document type').first().fill('Comprovante de residência');
  await button(page, 'Save').click();
  await expect(text(page, 'Files were sent under the old name')).toBeVisible();
  await page.getByRole('radio', { name: 'No, ask for it anew' }).click();
  await button(page, 'Save').click();
  await expect(text(page, 'Pending: Comprovante de residência, CPF')).toBeVisible();
  expect((await documentsOf(ana))[0]).toMatchObject({
    checklistName: 'Motoristas',
    docType: 'CNH',
    archived: true,
  });
});
