import type { Page } from '@playwright/test';
import { button, DESKTOP, field, navigateInApp, openFromDrawer, text } from '../support/chromium.ts';
import { createCompany, createEmptyCompany } from '../support/company.ts';
import { DAY_CASES, dayOf, december, moment, playCase, punchAt } from '../support/days.ts';
import { chooseFile } from '../support/file-dialogs.ts';
import { executableBytes, hugePhotoBytes, MB, pdfBytes, plainPhoto } from '../support/uploads.ts';
import { expect, test } from './fixtures.ts';

const rowOf = (page: Page, day: number) => button(page, new RegExp(`day, ${day} December 2026`));
const confirm = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

test('acceptance check 7: lateness', async ({ server, open }) => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee({ hiredOn: december(7) });
  server.clock.set(moment(7, '08:25'));
  const page = await open(ana);
  // Signing in must not use up the minute.
  server.clock.set(moment(7, '08:25'));
  await page.clock.setSystemTime(moment(7, '08:25'));
  await button(page, 'Clock').click();
  await expect(text(page, 'NSR 1')).toBeVisible();

  await navigateInApp(page, '/timeline');
  await expect(rowOf(page, 7)).toHaveAccessibleName(/late 15 min.*08:25/);
  expect(await dayOf(ana, 7)).toMatchObject({ status: 'late', lateMin: 15 });

  const hrPage = await open(hr);
  await button(hrPage, '1 Late').click();
  await button(hrPage, /Ana Souza.*late 15 min/).click();
  await expect(button(hrPage, /08:25 Entry NSR 1/)).toBeVisible();
});

test('acceptance check 8: justified absence', async ({ server, open }) => {
  server.clock.set(moment(8, '09:00'));
  const { hr, addEmployee } = await createCompany(server);
  const page = await open(await addEmployee());
  await openFromDrawer(page, 'Timeline');
  await expect(rowOf(page, 7)).toHaveAccessibleName(/absent/);
  await rowOf(page, 7).click();
  await field(page, 'Reason').selectOption('Medical');
  await field(page, 'What happened').fill('Fever all day');
  await chooseFile(page, 'atestado.jpg', await plainPhoto().jpeg().toBuffer());
  await button(page, 'Submit justification').click();
  await expect(text(page, /^pending$/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(rowOf(page, 7)).toHaveAccessibleName(/absent.*justification pending/);

  const hrPage = await open(hr, { viewport: DESKTOP });
  await button(hrPage, 'Attendance 1').click();
  await hrPage.getByRole('link', { name: 'Justifications 1' }).click();
  await expect(text(hrPage, 'Fever all day')).toBeVisible();
  await button(hrPage, 'Approve: Ana Souza, 07/12/2026').click();
  await expect(button(hrPage, 'Enlarge atestado.jpg').locator('img')).toHaveJSProperty('naturalWidth', 640);
  await confirm(hrPage, 'Approve');
  await expect(text(hrPage, 'No justification is waiting')).toBeVisible();
  await expect(hrPage.getByRole('link', { name: 'Justifications', exact: true })).toBeVisible();

  await page.reload();
  await expect(rowOf(page, 7)).toHaveAccessibleName(/2026 justified$/);
});

test('the timeline reads the same with the server and the browser in Tokyo', async ({ server, open }) => {
  const machineZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  process.env.TZ = 'Asia/Tokyo';
  try {
    const company = await createCompany(server);
    for (const dayCase of DAY_CASES) await playCase(server, company, dayCase);
    const page = await open(company.hr, {
      path: '/timeline',
      timezoneId: 'Asia/Tokyo',
      viewport: { width: 600, height: 3400 },
    });
    for (const { name, rows } of DAY_CASES) {
      await button(page, /^(Choose an employee|Employee: )/).click();
      await page.getByRole('dialog').getByRole('button', { name }).click();
      await expect(button(page, `Employee: ${name}`)).toBeVisible();
      await expect(rowOf(page, 31)).toBeVisible();
      for (const [day, words] of Object.entries(rows)) {
        const row = expect(rowOf(page, Number(day)), name);
        await (words ? row.toHaveAccessibleName(words) : row.toBeHidden());
      }
    }
  } finally {
    process.env.TZ = machineZone;
  }
});

test('refused attachments leave the form as it was, and a 15 MB photo goes through', async ({
  server,
  open,
}) => {
  server.clock.set(moment(8, '09:00'));
  const ana = await (await createCompany(server)).addEmployee();
  const page = await open(ana, { path: `/timeline/${ana.id}/${december(7)}` });
  await field(page, 'What happened').fill('Fever all day');
  await chooseFile(page, 'one.pdf', pdfBytes());

  await chooseFile(page, 'large.pdf', pdfBytes(11 * MB));
  await expect(text(page, 'This file is 11 MB, and the limit is 10 MB')).toBeVisible();
  await chooseFile(page, 'program.pdf', executableBytes());
  await expect(text(page, 'This file is not a photo or a PDF')).toBeVisible();

  const photo = await hugePhotoBytes();
  expect(photo.length).toBeGreaterThan(15 * MB);
  await chooseFile(page, 'two.jpg', photo);
  await expect(button(page, 'Remove two.jpg')).toBeVisible();
  await chooseFile(page, 'three.pdf', pdfBytes());
  await expect(button(page, 'Remove three.pdf')).toBeVisible();
  await button(page, 'Choose a file').click();
  await expect(text(page, 'You can attach at most 3 files')).toBeVisible();

  await button(page, 'Submit justification').click();
  await expect(text(page, 'Choose one of the reasons')).toBeVisible();
  await field(page, 'Reason').selectOption('Medical');
  await button(page, 'Submit justification').click();
  await expect(text(page, /^pending$/)).toBeVisible();
  expect((await dayOf(ana, 7)).justifications).toMatchObject([
    { text: 'Fever all day', files: [{ name: 'one.pdf' }, { name: 'two.jpg' }, { name: 'three.pdf' }] },
  ]);
});

test('a forgotten exit is rejected with a comment, sent again and approved', async ({ server, open }) => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  await punchAt(server, ana, 7, '08:00', '12:00', '13:00');
  server.clock.set(moment(8, '09:00'));
  await ana.api.createJustification({ body: { date: december(7), reason: 'personal', addedTime: '19:00' } });
  const path = `/timeline/${ana.id}/${december(7)}`;

  const hrPage = await open(hr, { path });
  await button(hrPage, 'Reject').click();
  await confirm(hrPage, 'Reject');
  await expect(text(hrPage, 'Tell the employee why')).toBeVisible();
  await field(hrPage, 'Comment').fill('The shop closed at five');
  await confirm(hrPage, 'Reject');
  await expect(text(hrPage, /^rejected$/)).toBeVisible();

  const page = await open(ana, { path });
  await expect(text(page, 'The shop closed at five')).toBeVisible();
  await button(page, 'Justify').click();
  await field(page, 'Reason').selectOption('Personal');
  await field(page, 'Time to add').fill('13:01');
  await button(page, 'Submit justification').click();
  await expect(text(page, 'already has a punch at about this time')).toBeVisible();
  await field(page, 'Time to add').fill('17:00');
  await button(page, 'Submit justification').click();
  await expect(text(page, /^pending$/)).toBeVisible();

  await hrPage.reload();
  await button(hrPage, 'Approve').click();
  await confirm(hrPage, 'Approve');
  await expect(text(hrPage, /^8h$/)).toBeVisible();
  await expect(text(hrPage, /^incomplete$/)).toBeHidden();
});

test('offline the next morning, the timeline shows the saved days and a queued punch', async ({
  server,
  open,
}) => {
  const ana = await (await createCompany(server)).addEmployee();
  await punchAt(server, ana, 7, '08:25', '17:00');
  const page = await open(ana);
  await expect(button(page, 'Clock')).toBeEnabled();
  await openFromDrawer(page, 'Timeline');
  await expect(rowOf(page, 7)).toBeVisible();

  await page.context().setOffline(true);
  server.clock.set(moment(8, '08:00'));
  await page.clock.setSystemTime(moment(8, '08:00'));
  await openFromDrawer(page, 'Clock');
  await button(page, 'Clock').click();
  await expect(text(page, 'pending sync')).toBeVisible();
  await button(page, 'Back').click();
  await openFromDrawer(page, 'Timeline');
  await expect(rowOf(page, 8)).toHaveAccessibleName(/08:0\d pending sync/);
  await rowOf(page, 7).click();
  await expect(button(page, /08:25 Entry NSR 1/)).toBeVisible();
  await button(page, 'Back').click();

  await page.context().setOffline(false);
  await expect(rowOf(page, 8)).toHaveAccessibleName(/on time Entry 08:0\d offline/);
});

test('a new company is led through its set-up, and keeps its own holidays', async ({ server, open }) => {
  const page = await open((await createEmptyCompany(server)).hr);
  await button(page, /^Add a schedule/).click();
  await expect(page).toHaveURL(/schedules/);
  await button(page, 'Back').click();

  await openFromDrawer(page, 'Holidays');
  await button(page, 'Add holiday').click();
  await field(page, 'Name').fill('Carnaval');
  await field(page, 'Date').fill('2024-02-13');
  await button(page, 'Save').click();
  await expect(page.getByRole('img', { name: 'Friday, 29 March 2024' })).toBeVisible();
  await button(page, 'Delete Carnaval').click();
  await confirm(page, 'Delete');
  await expect(text(page, /^Carnaval$/)).toBeHidden();
});
