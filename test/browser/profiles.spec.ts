import { STATEMENTS } from '@batente/domain';
import type { Page } from '@playwright/test';
import { EMPLOYEE_FACE } from '../../dev/standins/world.ts';
import { button, DESKTOP, field, navigateInApp, openFromDrawer, signIn, text } from '../support/chromium.ts';
import { createCompany, uniqueEmail } from '../support/company.ts';
import { download } from '../support/file-dialogs.ts';
import { expect, test } from './fixtures.ts';

const ANSWERS = STATEMENTS.map(({ reversed }) => (reversed ? 2 : 4));
const ALL_AT_75 = /Openness 75, Conscientiousness 75, Extraversion 75, Agreeableness 75, Stability 75/;

const point = (page: Page, place: number, answer = ANSWERS[place]!) =>
  page
    .getByRole('radiogroup', { name: STATEMENTS[place]!.en })
    .getByRole('radio')
    .nth(answer - 1);
const confirm = (page: Page, name: string) => page.getByRole('dialog').getByRole('button', { name }).click();

test('acceptance check 11: candidate profile', async ({ server, open }) => {
  const caio = await (await createCompany(server)).addCandidate();
  const page = await open(caio);
  await button(page, 'Got it, let’s start').click();
  await button(page, 'Back').click();
  await button(page, /^Questionnaire/).click();
  for (let first = 0; first < 40; first += 5) {
    await expect(point(page, first, 1)).toBeFocused();
    await page.keyboard.type(ANSWERS.slice(first, Math.min(first + 5, 39)).join(''));
    await button(page, 'Next').click();
  }
  await expect(text(page, 'Answer number 40 to submit')).toBeVisible();
  await expect(button(page, 'Submit')).toBeDisabled();

  await point(page, 39).click();
  await button(page, 'Submit').click();
  await expect(page.getByRole('img', { name: ALL_AT_75 })).toBeInViewport();
  await expect(page.getByText('not a validated psychological test')).toHaveCount(1);
  await expect(page.getByText('Interview')).toHaveCount(0);
});

test('from an invitation, through a reload and a lost connection, to the hire and the first punch', async ({
  server,
  open,
}) => {
  test.slow();
  const { hr, schedule } = await createCompany(server);
  const email = uniqueEmail('linh');
  const name = 'Linh <b>Nguyễn</b>';
  const desk = await open(hr, { path: '/candidates/invite', viewport: DESKTOP });
  await field(desk, 'Position').fill('Baker');
  await field(desk, 'E-mail addresses').fill(`E-mail\n${email}\n${hr.email}`);
  await button(desk, 'Send 2 invitations').click();
  await expect(text(desk, 'Already in Employees')).toBeVisible();

  const [link] = (await server.takeMail(email, /fill in your profile/)).text.match(/http\S+/)!;
  const phone = await open(null, { path: link });
  await expect(field(phone, 'E-mail')).toHaveValue(email);
  await signIn(phone, server, email);
  await button(phone, 'Got it, let’s start').click();

  await test.step('a reload keeps what was typed, even half of a CPF', async () => {
    await field(phone, 'Full name').fill(name);
    await field(phone, 'CPF').fill('529982');
    await field(phone, 'Phone').fill('+55 11 98765-4321');
    await phone.reload();
    await expect(field(phone, 'Phone')).toHaveValue('(11) 98765-4321');
    await expect(field(phone, 'CPF')).toHaveValue('529.982');
    await expect(text(phone, 'This CPF is not valid')).toBeVisible();
    await field(phone, 'CPF').fill('52998224725');
    await field(phone, 'City').fill('São Luís');
    await field(phone, 'State').selectOption('Maranhão');
    await button(phone, 'Next').click();
  });

  await test.step('the steps go on offline', async () => {
    await phone.context().setOffline(true);
    await phone.getByRole('radio', { name: 'Technical course' }).click();
    await button(phone, 'Next').click();
    await button(phone, 'Add a job').click();
    await field(phone, 'Role').fill('Pastry cook');
    await field(phone, 'Start').pressSequentially('032021');
    await phone.getByRole('switch', { name: 'I work here now' }).click();
    await button(phone, 'Done').click();
    await expect(text(phone, 'Since 03/2021 · Current job')).toBeVisible();
    await button(phone, 'Next').click();
    await phone.getByRole('checkbox', { name: 'Portuguese' }).click();
    await field(phone, 'Other skills').fill('Sourdough, Croissants');
    await button(phone, 'Next').click();
    for (let place = 0; place < 5; place++) await point(phone, place).click();
    await expect(text(phone, 'Saved on this device')).toBeVisible();
    await phone.context().setOffline(false);
    await expect(text(phone, /^Saved$/)).toBeVisible();
    await button(phone, 'Back').click();
  });

  await test.step('another device goes on where the first stopped', async () => {
    const laptop = await open({ email }, { viewport: DESKTOP });
    await expect(text(laptop, '55%')).toBeVisible();
    await button(laptop, 'Continue').click();
    for (let first = 5; first < 40; first += 5) {
      await expect(point(laptop, first, 1)).toBeFocused();
      await laptop.keyboard.type(ANSWERS.slice(first, first + 5).join(''));
      await button(laptop, 'Next').click();
    }
    await expect(text(laptop, 'Sourdough · Croissants')).toBeVisible();
    await button(laptop, 'Submit').click();
    await expect(laptop.getByRole('img', { name: ALL_AT_75 })).toBeVisible();
  });

  await test.step('HR reads the analysis and hires without retyping', async () => {
    await button(desk, 'See candidates').click();
    await button(desk.getByRole('row', { name: /Baker.*In review.*Complete · 100%/ }), name).click();
    await expect(text(desk, 'Methodical and thorough')).toBeVisible();
    await desk.getByRole('radio', { name: 'Interview' }).click();
    await expect(text(desk, 'Tell me about an idea of yours')).toBeVisible();
    await field(desk, 'New note').fill('Starts on Monday.');
    await button(desk, 'Add note').click();
    await expect(button(desk, 'Delete note')).toBeVisible();
    expect((await download(desk, 'Download PDF')).name).toBe('profile-linh-b-nguyen-b.pdf');

    await button(desk, 'Hire').click();
    await expect(field(desk, 'CPF')).toHaveValue('529.982.247-25');
    await field(desk, 'Schedule').selectOption(schedule.name);
    await button(desk, 'Confirm hiring').click();
    await expect(text(desk, `${name} is now on the team`)).toBeVisible();
  });

  const [hired] = (await hr.api.listCandidates({ query: { state: 'hired' } })).items;
  expect(hired).toMatchObject({ name, email, position: 'Baker', completion: 100 });
  await hr.api.enrollFace({
    params: { id: hired!.personId },
    body: { vector: EMPLOYEE_FACE, consent: true },
  });
  await phone.reload();
  await expect(text(phone, 'Your profile at Padaria')).toBeVisible();
  await openFromDrawer(phone, 'Clock');
  await button(phone, 'Clock').click();
  await expect(text(phone, 'NSR 1')).toBeVisible();
});

test('a reload keeps a half-typed job and skill, and a hiring drops a half-typed CPF', async ({
  server,
  open,
}) => {
  const { hr, addCandidate } = await createCompany(server);
  const caio = await addCandidate();
  await caio.api.saveMyProfile({ body: { noticeAccepted: true, experience: [{ role: 'Mistake' }] } });
  const page = await open(caio, { path: '/profile/personal' });
  await field(page, 'CPF').fill('529982');
  await button(page, 'Next').click();
  await button(page, 'Next').click();
  await button(page, 'Edit: Mistake').click();
  await field(page, 'Role').clear();
  await button(page, 'Done').click();
  await button(page, 'Add a job').click();
  await field(page, 'What you did').fill('Bread');
  await field(page, 'Start').pressSequentially('0320');

  await page.goto('/profile/skills');
  await field(page, 'Other skills').fill('Sourdough');
  await page.reload();
  await expect(field(page, 'Other skills')).toHaveValue('Sourdough');
  await button(page, 'Previous').click();
  await expect(field(page, 'Start')).toHaveValue('03/20');
  await field(page, 'Start').fill('03/2021');
  await field(page, 'Role').fill('Baker');
  await expect(text(page, /^Saved, except: CPF$/)).toBeVisible();
  expect(await caio.api.getMyProfile({})).toMatchObject({
    experience: [{ role: 'Baker', start: '2021-03', description: 'Bread' }],
    skills: ['Sourdough'],
  });

  await hr.api.updatePerson({ params: { id: caio.id }, body: { role: 'employee', cpf: '11144477735' } });
  await page.goto('/profile/personal');
  await expect(field(page, 'CPF')).toHaveValue('111.444.777-35');
});

test('HR compares candidates, archives and erases one, and the comparison goes on without them', async ({
  server,
  open,
}) => {
  const { hr, addCandidate } = await createCompany(server);
  for (const [name, answers] of [
    ['Bia Reis', ANSWERS],
    ['Davi Melo', Array(40).fill(5)],
  ] as const) {
    const { api } = await addCandidate({ name });
    await api.saveMyProfile({ body: { answers } });
    await api.submitMyProfile({});
  }
  const page = await open(hr, { path: '/candidates' });
  await button(page, 'Select').click();
  for (const name of ['Bia Reis', 'Davi Melo']) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Compare').click();
  await expect(
    page.getByRole('img', { name: /Bia Reis: Openness 75.*Davi Melo: Openness 50/ }),
  ).toBeVisible();
  const comparison = new URL(page.url()).pathname;

  await button(page, 'Davi Melo').click();
  await expect(text(page, 'Read this result with care')).toBeVisible();
  await button(page, 'Archive').click();
  await confirm(page, 'Archive');
  await expect(button(page, 'Restore')).toBeVisible();
  await button(page, 'Erase data').click();
  await confirm(page, 'Erase data');
  await expect(text(page, 'Bia Reis')).toBeVisible();
  await expect(text(page, 'Davi Melo')).toBeHidden();
  await navigateInApp(page, comparison);
  await expect(text(page, 'was erased, so they are left out')).toBeVisible();
  await expect(page.getByRole('img', { name: /Openness 75/ }).first()).toBeVisible();
  expect((await hr.api.listCandidates({ query: { state: 'archived' } })).items).toEqual([]);
});

test('a candidate downloads their data and erases it', async ({ server, open }) => {
  const { hr, addCandidate } = await createCompany(server);
  const page = await open(await addCandidate());
  expect((await download(page, 'Download my data')).name).toMatch(/^batente-my-data-.*\.zip$/);
  await button(page, 'Erase my data').click();
  await confirm(page, 'Erase');
  await expect(text(page, 'Your data was erased')).toBeVisible();
  await expect(page).toHaveURL(/sign-in/);
  expect((await hr.api.listCandidates({ query: {} })).items).toEqual([]);
});
