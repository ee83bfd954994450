import { button, field, openFromDrawer, setScene, text } from '../support/chromium.ts';
import { allowFounder, createCompany } from '../support/company.ts';
import { firstReleaseReads } from '../support/first-release-reads.ts';
import { expect, test } from './fixtures.ts';

test('acceptance check 1: empty-state sign-in', async ({ server, open }) => {
  const page = await open({ email: allowFounder(server) });
  await expect(page).toHaveURL(/company-setup/);
  await field(page, 'Legal name').fill('Padaria São João Ltda');
  await field(page, 'CNPJ').fill('12.ABC.345/01DE-36');
  await button(page, 'Create company').click();
  await expect(text(page, 'This CNPJ is not valid')).toBeVisible();

  await field(page, 'CNPJ').fill('12abc34501de35');
  await expect(field(page, 'CNPJ')).toHaveValue('12.ABC.345/01DE-35');
  await button(page, 'Create company').click();
  await expect(page).toHaveURL(/employees/);
  await expect(text(page, 'Add your first employee')).toBeVisible();
});

test('acceptance check 2: online punch', async ({ server, open }) => {
  const ana = await (await createCompany(server)).addEmployee();
  const page = await open(ana);
  await expect(text(page, 'You are at Matriz')).toBeVisible();
  await button(page, 'Clock').click();

  await expect(text(page, 'Comprovante de Registro de Ponto do Trabalhador')).toBeVisible();
  await expect(text(page, 'NSR 1')).toBeVisible();
  await expect(text(page, 'inside site')).toBeVisible();
  const { items } = await ana.api.listPunches({ query: {} });
  expect(items).toMatchObject([{ nsr: 1, outsideSite: false, offline: false, flags: [] }]);
  expect((await server.takeMail(ana.email, /NSR 1$/)).text).toContain(items[0].seal);
});

test('acceptance check 3: offline punch', async ({ server, open }) => {
  const ana = await (await createCompany(server)).addEmployee();
  const page = await open(ana);
  await expect(button(page, 'Clock')).toBeEnabled();
  await page.context().setOffline(true);
  await button(page, 'Clock').click();
  await expect(text(page, 'pending sync')).toBeVisible();
  // The badge shows before the first try has failed, and only that failure makes the punch an offline one.
  await expect
    .poll(() => page.evaluate(() => Object.values(localStorage).join()))
    .toContain('"offline":true');
  expect((await ana.api.listPunches({ query: {} })).items).toEqual([]);

  await page.context().setOffline(false);
  await expect(text(page, 'NSR 1')).toBeVisible();
  await expect(text(page, 'pending sync')).toBeHidden();
  expect((await ana.api.listPunches({ query: {} })).items).toMatchObject([{ nsr: 1, flags: ['offline'] }]);
});

test('acceptance check 4: face mismatch', async ({ server, open }) => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  const page = await open(ana, { scene: { atCamera: 'stranger' } });
  await button(page, 'Clock').click();
  for (const warning of ['2 attempts are left', 'One attempt is left']) {
    await expect(text(page, warning)).toBeVisible();
    await button(page, 'Try again').click();
  }
  await expect(text(page, 'Face clock-in is blocked')).toBeVisible();
  await expect(text(page, 'Contact HR')).toBeVisible();
  await server.takeMail(hr.email, /blocked for Ana Souza/);

  const privateWindow = await open(ana);
  await expect(text(privateWindow, 'Face clock-in is blocked')).toBeVisible();
  await expect(button(privateWindow, 'Clock')).toBeDisabled();
  expect((await ana.api.listPunches({ query: {} })).items).toEqual([]);
});

test('acceptance check 5: outside geofence', async ({ server, open }) => {
  const { hr, addEmployee } = await createCompany(server);
  const page = await open(await addEmployee());
  await setScene(page, { place: 'farAway' });
  await button(page, 'Clock').click();
  await expect(text(page, 'NSR 1')).toBeVisible();

  const hrPage = await open(hr, { path: '/employees' });
  await expect(hrPage).toHaveURL(/employees/);
  await openFromDrawer(hrPage, 'Dashboard');
  await expect(hrPage.getByRole('button', { name: /Ana Souza.*outside site/ })).toBeVisible();
});

test('the next event counts a forgotten entry that HR approved', async ({ server, open }) => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  server.clock.set('2026-12-07T12:00:00-03:00');
  const forgotten = await ana.api.createJustification({
    body: { date: '2026-12-07', reason: 'personal', addedTime: '08:00' },
  });
  await hr.api.approveJustification({ params: forgotten, body: {} });

  const page = await open(ana);
  await expect(text(page, /^Break$/)).toBeVisible();
  await button(page, 'Clock').click();
  await button(page, 'Done').click();
  await expect(text(page, 'Back from break')).toBeVisible();
});

test('a device updated from 1.0.0 clocks in before it has reached the server', async ({ server, open }) => {
  const { addEmployee, site } = await createCompany(server);
  const ana = await addEmployee();
  const page = await open(ana);
  await expect(button(page, 'Clock')).toBeEnabled();
  await page.goto('/manifest.json');
  await page.evaluate(
    (reads) => localStorage.setItem('cached-reads', reads),
    firstReleaseReads(await ana.api.getAccount({}), [site]),
  );

  await page.context().route('**/api/**', (route) => route.abort());
  await page.goto('/');
  await button(page, 'Clock').click();
  await expect(text(page, 'pending sync')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'My account').click();
  await expect(text(page, 'Ana Souza')).toBeVisible();

  await page.context().unrouteAll();
  await page.reload();
  await expect(text(page, 'NSR 1')).toBeVisible();
});
