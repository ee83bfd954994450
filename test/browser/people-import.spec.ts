import { button, DESKTOP, field, openFromDrawer, text } from '../support/chromium.ts';
import { fileOf } from '../support/client.ts';
import { createEmptyCompany } from '../support/company.ts';
import { download } from '../support/file-dialogs.ts';
import { inventedRows } from '../support/people-files.ts';
import { previewThroughScreen } from '../support/people-import-screen.ts';
import { expect, test } from './fixtures.ts';

test('an empty company imports 120 people, and one with no e-mail signs in with a code', async ({
  server,
  open,
}) => {
  const { hr } = await createEmptyCompany(server);
  const page = await open({ email: hr.email }, { viewport: DESKTOP });
  await openFromDrawer(page, 'Employees');
  const [header, ...people] = inventedRows(120);
  await previewThroughScreen(page, [header.with(1, 'Documento'), ...people, ['Zeca Errado', '9,88E+10']]);

  await expect(text(page, 'An employee needs a PIS or a CPF.')).toBeVisible();
  await field(page, 'Documento').selectOption('CPF');
  await expect(text(page, 'Row 122 · Zeca Errado')).toBeVisible();
  await button(page, 'Import 120 people').click();
  await expect(text(page, '120 people have no e-mail')).toBeVisible();
  expect((await download(page, 'Print activation codes')).bytes.toString('latin1')).toContain('/Count 12');

  await button(page, 'See employees').click();
  await expect(text(page, /^121 /)).toBeVisible();
  await button(page, 'Export').click();
  const exported = fileOf('employees.xlsx', (await download(page, 'Excel (.xlsx)')).bytes);
  expect(await hr.api.previewPeopleImport({ body: exported })).toMatchObject({ unchanged: 121, errors: [] });

  await text(page, 'Antônio Araújo').click();
  await button(page, 'Activation code').click();
  const code = await text(page, /^\w{4}-\w{4}-\w{4}$/).textContent();

  // The card is scanned on a device where someone else is signed in.
  await page.goto(`/sign-in?activation=${code}`);
  await button(page, 'Sign out and use the code').click();
  await expect(field(page, 'Activation code')).toHaveValue(code);
  await field(page, 'Activation code').clear();
  await button(page, 'Scan the code').click();
  await page.waitForFunction(() => Boolean(globalThis.scanQrCode));
  await page.evaluate((url) => globalThis.scanQrCode(url), `${server.url}/sign-in?activation=${code}`);
  await button(page, 'Sign in').click();
  await expect(button(page, 'Scan QR')).toBeVisible();
  await openFromDrawer(page, 'Settings');
  await expect(text(page, 'Appearance')).toBeVisible();
  await expect(text(page, 'Notification e-mails')).toBeHidden();
  await page.getByRole('main').getByRole('button', { name: 'Sign out' }).click();
  await expect(text(page, /new activation code from HR/)).toBeVisible();
});
