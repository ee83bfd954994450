import { button, field, navigateInApp, openFromDrawer, setScene, signIn, text } from '../support/chromium.ts';
import { createCompany, createEmptyCompany, uniqueEmail } from '../support/company.ts';
import { expect, test } from './fixtures.ts';

test('HR adds a schedule and an employee and enrols their face, and the employee clocks in from the invitation', async ({
  server,
  open,
}) => {
  const { hr } = await createEmptyCompany(server);
  const page = await open(hr, { path: '/employees' });
  await expect(button(page, /^Add a site/)).toBeVisible();
  await button(page, /^Add a schedule/).click();
  await field(page, 'Name').fill('Night');
  await field(page, 'Monday: Start').fill('22:00');
  await field(page, 'Monday: End').fill('06:00');
  await button(page, 'Copy Monday through Friday').click();
  await button(page, 'Save').click();
  await button(page, /^Add a schedule\s*Done/).click();
  await expect(text(page, 'Mon, Tue, Wed, Thu, Fri · 22:00–06:00')).toBeVisible();

  const email = uniqueEmail();
  await button(page, 'Back').click();

  await test.step('leaving a form with unsaved changes asks first', async () => {
    await button(page, 'Add employee').click();
    await field(page, 'Full name').fill('Ana');
    await button(page, 'Back').click();
    await button(page, 'Keep editing').click();
    await expect(field(page, 'Full name')).toHaveValue('Ana');
    await button(page, 'Back').click();
    await button(page, 'Discard').click();
    await expect(text(page, 'Add your first employee')).toBeVisible();
  });

  await button(page, 'Add employee').click();
  await field(page, 'Full name').fill('José da Conceição');
  await field(page, 'E-mail').fill(hr.email);
  await field(page, 'PIS').fill('120.34567.89-0');
  await field(page, 'Hired on').fill('2019-03-04');
  await button(page, 'Save and send invitation').click();
  await expect(text(page, 'This PIS is not valid')).toBeVisible();
  await field(page, 'PIS').fill('12034567899');
  await button(page, 'Save and send invitation').click();
  await expect(field(page, 'E-mail')).toHaveAttribute('aria-invalid', 'true');
  await expect(field(page, 'Full name')).toHaveValue('José da Conceição');
  await field(page, 'E-mail').fill(email);
  await button(page, 'Save and send invitation').click();

  await button(page, 'Enroll face on this device').click();
  await button(page, 'I agree, start').click();
  await expect(button(page, 'Enroll again on this device')).toBeVisible();
  const { items: daysSoFar } = await hr.api.listDays({ query: {} });
  expect(daysSoFar[0]).toMatchObject({ hasSchedule: true, employed: false, status: 'off' });

  const [link] = (await server.takeMail(email, /invited you/)).text.match(/http\S+/);
  const phone = await open(null, { path: link });
  await expect(field(phone, 'E-mail')).toHaveValue(email);
  await signIn(phone, server, email);
  await button(phone, 'Clock').click();
  await expect(text(phone, '120.34567.89-9')).toBeVisible();
});

test('HR finds, edits and deactivates an employee, and reads the list with the server unreachable', async ({
  server,
  open,
}) => {
  const { hr, schedule, addEmployee } = await createCompany(server);
  await addEmployee();
  const joao = await addEmployee({ name: 'João Araújo' });
  const page = await open(hr, { path: '/employees' });
  await page.getByRole('searchbox').pressSequentially('joao');
  await expect(text(page, 'Ana Souza')).toBeHidden();
  await text(page, 'João Araújo').click();
  await button(page, 'Edit').click();
  await field(page, 'CPF').fill('111.444.777-35');
  await button(page, 'Save').click();
  await expect(text(page, '111.444.777-35')).toBeVisible();

  await button(page, 'Deactivate').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Deactivate' }).click();
  await expect(button(page, 'Reactivate')).toBeVisible();
  expect(await hr.api.getPerson({ params: joao })).toMatchObject({
    active: false,
    cpf: '11144477735',
    scheduleId: schedule.id,
  });

  await test.step('a list shows what it last read, and an unread one offers a retry', async () => {
    await navigateInApp(page, '/employees');
    await page.waitForFunction(() => localStorage.getItem('cached-reads')?.includes('Ana Souza'));
    await page.route('**/api/**', (route) => route.abort());
    await page.reload();
    await expect(text(page, 'Offline. Showing what is saved')).toBeVisible();
    await expect(text(page, 'Ana Souza')).toBeVisible();

    await openFromDrawer(page, 'Holidays');
    await expect(button(page, 'Try again')).toBeVisible();
    await page.unrouteAll();
    await expect(text(page, 'Tiradentes')).toBeVisible();
  });
});

test('an expired code gets its message beside the field, and a new one works', async ({ server, open }) => {
  const { email } = await (await createCompany(server)).addCandidate();
  const page = await open(null);
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send code').click();
  const typeCode = async () =>
    field(page, 'Code').fill((await server.takeMail(email, /^\d{6} /)).subject.slice(0, 6));
  await typeCode();
  server.clock.advance(11 * 60_000);
  await button(page, 'Sign in').click();
  await expect(text(page, 'Wrong or expired code')).toBeVisible();

  await button(page, 'Send a new code').click();
  await typeCode();
  await button(page, 'Sign in').click();
  await expect(page).toHaveURL(/\/profile/);
});

test('an employee enrols on their own phone once the camera is allowed, and can withdraw consent', async ({
  server,
  open,
}) => {
  const ana = await (
    await createCompany(server)
  ).addEmployee({ enrolled: false, selfEnrollmentAllowed: true });
  const page = await open(ana, { scene: { atCamera: 'denied' } });
  await expect(button(page, 'Clock')).toBeDisabled();
  await button(page, 'Enroll my face').click();
  await button(page, 'I agree, start').click();
  await expect(text(page, /The camera confirms that it is really you.*Allow the camera/)).toBeVisible();
  await setScene(page, { atCamera: 'employee' });
  await button(page, 'Try again').click();
  await expect(button(page, 'Clock')).toBeEnabled();

  await openFromDrawer(page, 'Settings');
  await button(page, 'Withdraw consent').click();
  await button(page, 'Erase').click();
  await expect(button(page, 'Withdraw consent')).toBeHidden();
  await openFromDrawer(page, 'Clock');
  await expect(text(page, 'Ask HR to enroll it')).toBeVisible();
});

test('settings hold: the language on the device and in mail, and the two switches', async ({
  server,
  open,
}) => {
  const { hr } = await createEmptyCompany(server);
  const page = await open(hr, { path: '/settings' });
  await field(page, 'Notification e-mails').click();
  await field(page, 'Allow punches with no location').press('Space');
  await field(page, 'Português').click();
  await expect
    .poll(() => hr.api.getAccount({}))
    .toMatchObject({ person: { notifyEmail: false, language: 'pt' }, company: { allowNoLocation: false } });
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Configurações' })).toBeVisible();
});
