import { drawDocument } from '../../dev/seed/draw-document.ts';
import { button, field, openDevice, signIn, text } from '../support/chromium.ts';
import { createCompany } from '../support/company.ts';
import { askFor, documentsOf } from '../support/documents.ts';
import { chooseFile } from '../support/file-dialogs.ts';
import { startTestServer, type TestServer } from '../support/server.ts';
import { plainPhoto } from '../support/uploads.ts';
import { expect, test } from './fixtures.ts';

const READING = { timeout: 60_000 };

let server: TestServer;
test.beforeAll(async () => void (server = await startTestServer({ webApp: 'frontend' })));
test.afterAll(() => server.stop());

test('on the production build, the real engine fills the expiry date while the person types', async ({
  browser,
}) => {
  server.clock.set('2026-12-07T10:00:00-03:00');
  const { hr, addCandidate } = await createCompany(server);
  const caio = await addCandidate();
  const { params } = await askFor(hr, caio);
  const issuedOn = '2026-03-15';
  const expiresOn = '2028-08-27';
  const { page, faults } = await openDevice(browser, server.url, { serviceWorkers: 'block' });
  await page.clock.install({ time: server.clock.now() });
  await page.goto(`/my-documents/${params.id}`);
  await signIn(page, server, caio.email);

  await chooseFile(page, 'wall.jpg', await plainPhoto().jpeg().toBuffer());
  await expect(text(page, 'We could not read this photo')).toBeVisible(READING);
  for (const name of ['Document number', 'Issue date', 'Expiry date'])
    await expect(field(page, name)).toHaveValue('');

  await button(page, 'Remove wall.jpg').click();

  const printer = await page.context().newPage();
  await printer.setContent('<h1>Carteira de Trabalho Digital</h1><p>CPF<br>529.982.247-25');
  const pdf = await printer.pdf();
  await printer.close();
  await chooseFile(page, 'ctps.pdf', pdf);
  await expect(field(page, 'Document number')).toHaveValue('529.982.247-25', READING);
  await button(page, 'Remove ctps.pdf').click();

  // The engine is held back until the number has been typed.
  let release;
  const typed = new Promise((resolve) => (release = resolve));
  await page.context().route('**/vendor/ocr/**', (route) => typed.then(() => route.continue()));
  const photo = await drawDocument('Atestado de saúde', caio.name, {
    number: '48213907',
    issuedOn,
    expiresOn,
  });
  await chooseFile(page, 'atestado.jpg', photo);
  await field(page, 'Document number').fill('AB-77');
  await expect(text(page, 'Reading the photo')).toBeVisible();
  release();

  await expect(field(page, 'Expiry date')).toHaveValue(expiresOn, READING);
  await button(page, 'Confirm and send').click();
  await expect(button(page, /submitted/)).toBeVisible();
  expect(await documentsOf(caio)).toMatchObject([
    { expiresOn, ocrFields: { number: 'AB-77', issuedOn, expiresOn } },
  ]);
  expect(faults).toEqual([]);
  await page.context().close();
});
