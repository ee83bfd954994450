import type { Page } from '@playwright/test';
import { resumeImports } from '../../backend/src/services/legal-files/import-work.ts';
import { button, field, openFromDrawer, text } from '../support/chromium.ts';
import { afd, clockFile, JOSE, STRANGER_PIS, textOfLines } from '../support/clock-files.ts';
import { allowFounder, createCompany, facePunch, sync } from '../support/company.ts';
import { chooseFile, download } from '../support/file-dialogs.ts';
import { expect, test } from './fixtures.ts';

const importFile = (page: Page, name: string, bytes: Buffer) =>
  chooseFile(page, name, bytes, 'Choose a file to import');
const figure = (page: Page, label: string, value: number) => text(page, new RegExp(`^${label}${value}$`));
const punchesAt = (...times: string[]) =>
  times.map((time) => facePunch(`2026-12-${time}-03:00`, { offline: true }));

test('acceptance check 9: AFD round trip', async ({ server, open }) => {
  server.clock.set('2026-12-31T18:00-03:00');
  const { hr, addEmployee } = await createCompany(server);
  await sync(server, await addEmployee(), punchesAt('01T08:00', '01T17:00', '31T08:00'));
  await sync(
    server,
    await addEmployee({ pis: null, cpf: JOSE.cpf }),
    punchesAt('07T08:00:05', '07T08:00:40'),
  );

  const source = await open(hr);
  await openFromDrawer(source, 'Files');
  await expect(text(source, 'This file holds 5 punches.')).toBeVisible();
  const exported = await download(source, 'Export AFD');

  const page = await open({ email: allowFounder(server) });
  await field(page, 'Legal name').fill('Mercado Novo Ltda');
  await field(page, 'CNPJ').fill('12.ABC.345/01DE-35');
  await button(page, 'Create company').click();
  await expect(text(page, 'Add your first employee')).toBeVisible();
  await openFromDrawer(page, 'Files');
  await importFile(page, exported.name, exported.bytes);
  await expect(figure(page, 'Punches to add', 5)).toBeVisible();
  await expect(figure(page, 'Lines with errors', 0)).toBeVisible();

  await button(page, 'Confirm import').click();
  await expect(text(page, 'Import finished')).toBeVisible();
  await expect(figure(page, 'People added', 2)).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /AFD9+\.txt.*Imported 5 punches/)).toBeVisible();
});

test('Files names what is wrong with a file, and the days to justify before an export', async ({
  server,
  open,
}) => {
  server.clock.set('2026-12-15T09:00-03:00');
  const { hr, addEmployee } = await createCompany(server);
  await sync(server, await addEmployee(JOSE), punchesAt('07T08:00'));
  const page = await open(hr);
  await openFromDrawer(page, 'Files');

  await importFile(page, 'espelho.pdf', Buffer.from('%PDF-1.7\n'.padEnd(5_000_000)));
  await expect(text(page, 'This is a PDF.')).toBeVisible();
  const lines = [
    afd.header(),
    afd.punch(1, '07 08:00'),
    afd.punch(2, '08 08:00', '0'),
    afd.punch(3, '08 08:00', `0${STRANGER_PIS}`),
  ];
  await importFile(page, 'relogio.txt', Buffer.from(textOfLines(lines), 'latin1'));
  await expect(figure(page, 'Duplicates skipped', 1)).toBeVisible();
  await expect(text(page, /^Line 3The line is too short/)).toBeVisible();
  await expect(text(page, /^Line 4Unknown PIS/)).toBeVisible();
  await expect(text(page, 'This file has nothing new to import.')).toBeVisible();

  await button(page, 'Back').click();
  await page.getByRole('radio', { name: /^AFDT/ }).click();
  await expect(text(page, '1 incomplete day')).toBeVisible();
  await button(page, `07/12/2026 · ${JOSE.name}`).click();
  await expect(text(page, 'Monday, 07/12/2026')).toBeVisible();
});

test('Files follows an import that outlasts its request', async ({ server, open }) => {
  const { company, hr } = await createCompany(server);
  const { id } = await hr.api.previewImport({ body: clockFile([afd.punch(1, '07 08:00')]) });
  // The import cannot go on while this connection holds its company's turn.
  const turn = await server.context.pool.connect();
  await turn.query('select pg_advisory_lock(hashtext($1), 1)', [`imports of ${company.id}`]);
  await turn.query("update imports set state = 'committing' where id = $1", [id]);

  const page = await open(hr);
  await openFromDrawer(page, 'Files');
  await button(page, /AFD\.txt.*Importing/).click();
  await expect(figure(page, 'Punches to add', 1)).toBeVisible();
  await turn.query('select pg_advisory_unlock_all()');
  turn.release();
  await resumeImports(server.context);
  await expect(text(page, 'Import finished')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /AFD\.txt.*Imported 1 punch/)).toBeVisible();
});
