import { unzipSync } from 'fflate';
import { loadSigner } from '../../backend/src/signing/certificate.ts';
import { devSettings, OPERATOR_SETTINGS } from '../../dev/server/settings.ts';
import { createCertificates } from '../support/certificates.ts';
import { button, field, text } from '../support/chromium.ts';
import { JOSE } from '../support/clock-files.ts';
import { createCompany, facePunch, sync } from '../support/company.ts';
import { download } from '../support/file-dialogs.ts';
import { HR_CPF } from '../support/ledger.ts';
import { test as base, expect } from './fixtures.ts';

const test = base.extend<{ certificates: ReturnType<typeof createCertificates> }>({
  /** Sets the shared server up as an operator would, for this test alone. */
  async certificates({ server: { context } }, provide) {
    const certificates = createCertificates();
    const before = { ...context.settings };
    const { DATABASE_URL, PUBLIC_URL } = before;
    Object.assign(context.settings, devSettings({ DATABASE_URL, PUBLIC_URL, ...OPERATOR_SETTINGS }));
    context.signer = await loadSigner(certificates.pfx());
    await provide(certificates);
    for (const name of Object.keys(context.settings)) context.settings[name] = before[name];
    context.signer = null;
    certificates.remove();
  },
});

test('HR starts the 671 record and exports signed files, and a worker gets a signed receipt', async ({
  server,
  open,
  certificates,
}) => {
  const { hr, addEmployee } = await createCompany(server);
  const jose = await addEmployee(JOSE);
  const page = await open(hr, { path: '/files' });
  await page.getByRole('radio', { name: /^Everything for an inspector/ }).click();
  await expect(text(page, 'The 671 record has not started')).toBeVisible();
  await expect(page.getByRole('radiogroup', { name: 'Layout' })).toBeHidden();
  await button(page, 'Set up ordinance 671').click();
  await expect(text(page, '2 items are missing')).toBeVisible();
  await expect(button(page, 'Helena Prado')).toBeVisible();
  await expect(button(page, 'Start the 671 record')).toBeHidden();

  await hr.api.updatePerson({ params: hr, body: { cpf: HR_CPF } });
  await page.reload();
  await button(page, 'Start the 671 record').click();
  await expect(text(page, 'Fill in this field.')).toBeVisible();
  await field(page, 'Establishment’s address').fill('Rua A, 1, São Paulo');
  await button(page, 'Start the 671 record').click();
  await button(page, 'Start').click();
  await expect(text(page, /^Started on .*, at NSR 1$/)).toBeVisible();
  await sync(server, jose, [facePunch(server.clock.now())]);

  await button(page, 'Back').click();
  await expect(page.getByRole('radio', { name: 'Ordinance 671 (current)' })).toBeChecked();
  await page.getByRole('radio', { name: /^Everything for an inspector/ }).click();
  const [afd, signature] = Object.values(unzipSync((await download(page, 'Export for an inspector')).bytes));
  expect(certificates.opensslAccepts(afd, signature)).toBe(true);

  const [link] = (await server.takeMail(jose.email, /NSR 4/)).text.match(/http\S+/);
  const receipt = await download(await open(jose, { path: link }), 'Download PDF');
  expect(certificates.checkPdf(receipt.bytes)).toEqual({ pdfsig: true, openssl: true });
});
