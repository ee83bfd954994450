import { EMPLOYEE_FACE } from '../../dev/standins/world.ts';
import { button, DESKTOP, field, openFromDrawer, setScene, signIn, text } from '../support/chromium.ts';
import { createCompany, uniqueEmail, weekdays } from '../support/company.ts';
import { chooseFile } from '../support/file-dialogs.ts';
import { addFormerEmployee, applicationsOf, invite } from '../support/hiring.ts';
import { plainPhoto } from '../support/uploads.ts';
import { expect, test } from './fixtures.ts';

const radio = (page, name) => page.getByRole('radio', { name, exact: true });

test('an ex-employee applies for two openings, sends both sides of a card, is hired for one and clocks in', async ({
  server,
  open,
}) => {
  test.slow();
  const company = await createCompany(server);
  const { hr } = company;
  const { former, firstContractDays } = await addFormerEmployee(server, company);
  const daysBefore = await firstContractDays();
  const evenings = await hr.api.createSchedule({ body: weekdays('14:00', '22:00') });
  await hr.api.createChecklist({
    body: { name: 'Admissão', items: [{ docType: 'RG' }, { docType: 'ASO' }] },
  });
  await hr.api.createOpening({ body: { title: 'Cashier', listed: true } });

  const desk = await open(hr, { path: '/openings/new', viewport: DESKTOP });
  await field(desk, 'Title').fill('Baker');
  await field(desk, 'Schedule').selectOption(evenings.name);
  await field(desk, 'Document checklist').selectOption('Admissão');
  await button(desk, 'Save').click();
  await button(desk, 'Invite candidates').first().click();
  await field(desk, 'E-mail addresses').fill(former.email);
  await button(desk, 'Send invitation').click();
  await button(desk, 'See candidates').click();

  const phone = await open({ email: former.email });
  await button(phone, 'Apply for Cashier').click();
  await expect(button(phone, /^Withdraw from/)).toHaveCount(2);

  await button(desk, 'Ana Souza (ex-employee)').click();
  await button(desk, 'Change stage: Baker').dblclick();
  await radio(desk, 'Offer').click();
  await button(desk, 'Move').click();
  await server.takeMail(former.email, /has an offer for you/);

  await openFromDrawer(phone, 'My Documents');
  await button(phone, /^RG.*pending/).click();
  await setScene(phone, { ocrText: 'CARTEIRA DE IDENTIDADE' });
  await chooseFile(phone, 'front.jpg', await plainPhoto().jpeg().toBuffer());
  await expect(text(phone, 'We could not read this photo')).toBeVisible();
  await setScene(phone, { ocrText: '12.345.678-9' });
  await chooseFile(phone, 'back.jpg', await plainPhoto().jpeg().toBuffer());
  await expect(field(phone, 'Document number')).toHaveValue('12.345.678-9');
  await button(phone, 'Confirm and send').click();
  await expect(button(phone, /^RG.*submitted/)).toBeVisible();

  await button(desk, 'Hire').click();
  await expect(text(desk, /Still to be sent: ASO\.\s+Waiting for a review: RG/)).toBeVisible();
  await expect(radio(desk, 'Baker')).toBeChecked();
  await expect(field(desk, 'Schedule')).toHaveValue(evenings.id);
  await button(desk, 'Confirm hiring').click();
  await expect(text(desk, 'Ana Souza is now on the team')).toBeVisible();
  await hr.api.enrollFace({ params: { id: former.id }, body: { vector: EMPLOYEE_FACE, consent: true } });

  await phone.goto('/clock');
  await signIn(phone, server, former.email);
  await button(phone, 'Clock').click();
  await expect(text(phone, 'NSR 5')).toBeVisible();
  expect(await applicationsOf(hr, former)).toMatchObject([
    { title: 'Baker', stage: 'hired' },
    { title: 'Cashier', stage: 'not_selected' },
  ]);
  expect(await firstContractDays()).toEqual(daysBefore);
});

test("adding an employee with an archived candidate's e-mail names them and leads to hiring them", async ({
  server,
  open,
}) => {
  const { hr } = await createCompany(server);
  const { person: bia } = await invite(server, hr);
  await bia.api.saveMyProfile({ body: { cpf: '52998224725' } });
  await hr.api.deactivatePerson({ params: { id: bia.id } });

  const page = await open(hr, { path: '/employees/new' });
  await field(page, /^(Full name|Name)$/).fill('Beatriz');
  await field(page, 'E-mail').fill(bia.email);
  await field(page, 'CPF').fill('52998224725');
  await button(page, /^Save/).click();
  await expect(text(page, 'belongs to Bia Reis, an archived candidate')).toBeVisible();
  await button(page, 'Restore and hire').click();
  await button(page, 'Confirm hiring').click();
  await expect(text(page, 'Bia Reis is now on the team')).toBeVisible();
});

test('HR changes their own e-mail with a code, and an invitation for someone else asks which account', async ({
  server,
  open,
}) => {
  const { hr } = await createCompany(server);
  const email = uniqueEmail();
  const page = await open(hr, { path: `/employees/${hr.id}/edit` });
  await field(page, 'E-mail').fill(email);
  await button(page, 'Save').click();
  await expect(text(page, 'takes a code sent to the new address')).toBeVisible();
  await button(page, 'Send code').click();
  const { subject } = await server.takeMail(email, /confirms/);
  await field(page, 'Code sent to the new address').fill(subject.slice(0, 6));
  await button(page, 'Save').click();
  await expect(text(page, /^Saved$/)).toBeVisible();

  const { person: bia } = await invite(server, hr);
  const [link] = (await server.takeMail(bia.email, /fill in your profile/)).text.match(/http\S+/)!;
  await page.goto(link);
  await button(page, 'Stay as Helena Prado').click();
  await expect(page).toHaveURL(/dashboard/);
  await page.goto(link);
  await button(page, `Sign in as ${bia.email}`).click();
  await expect(field(page, 'E-mail')).toHaveValue(bia.email);
  await signIn(page, server, bia.email);
  await expect(text(page, 'Your application for Baker')).toBeVisible();
});
