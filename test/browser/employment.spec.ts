import { button, field, navigateInApp, openFromDrawer, text } from '../support/chromium.ts';
import { createCompany, weekdays } from '../support/company.ts';
import { dayOf, december, moment } from '../support/days.ts';
import { expect, test } from './fixtures.ts';

test("HR changes a schedule's tolerance beside planned hours, is asked about ended days, and removes the version", async ({
  server,
  open,
}) => {
  server.clock.set(moment(15, '09:00'));
  const { hr, schedule, addEmployee } = await createCompany(server);
  await addEmployee();
  await hr.api.updateSchedule({
    params: schedule,
    body: { ...weekdays('07:00', '16:00'), effectiveOn: '2027-02-01' },
  });
  const versions = async () =>
    (await hr.api.listSchedules({})).items[0].versions.map(
      ({ days, toleranceMin }) => `${days[0].start} ${toleranceMin}`,
    );

  const page = await open(hr, { path: `/schedules/${schedule.id}` });
  await field(page, 'Tolerance (minutes)').fill('5');
  await field(page, 'Changes start on').fill('2027-03-01');
  await expect(field(page, 'Monday: Start')).toHaveValue('07:00');
  await field(page, 'Changes start on').fill(december(7));
  await expect(field(page, 'Monday: Start')).toHaveValue('08:00');
  await button(page, 'Save').click();
  await expect(text(page, '6 ended days since 07/12/2026, for 1 person')).toBeVisible();
  await button(page, 'Keep editing').click();
  expect(await versions()).toEqual(['08:00 10', '07:00 10']);
  await button(page, 'Save').click();
  await button(page, 'Save anyway').click();
  await text(page, 'tolerance 5 min').click();
  expect(await versions()).toEqual(['08:00 10', '08:00 5', '07:00 5']);

  await button(page, 'Remove: From 07/12/2026').click();
  await button(page, 'Remove').click();
  await expect(field(page, 'Tolerance (minutes)')).toHaveValue('10');
  await page.getByRole('switch', { name: 'Saturday' }).click();
  await expect(text(page, 'The week of 21/12/2026 has 48h of work. The limit then is 42h.')).toBeVisible();
});

test('HR puts someone on 12x36 in a team, dismisses them and rehires them', async ({ server, open }) => {
  server.clock.set(moment(15, '09:00'));
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  const page = await open(hr, { path: '/schedules/new' });
  await field(page, 'Name').fill('Gate');
  await button(page, '12x36 and other options').click();
  await page.getByRole('radio', { name: '12x36' }).click();
  await button(page, 'Save').click();
  await expect(text(page, 'Day 1 of 2 · 07:00–19:00')).toBeVisible();

  await openFromDrawer(page, 'Teams');
  await button(page, 'Add team').click();
  await field(page, 'Name').fill('Guards');
  await button(page, 'Save').click();
  await button(page, 'Add to the team').click();
  await page.getByRole('dialog').getByText('Ana Souza').click();
  await expect(button(page, 'Remove Ana Souza')).toBeVisible();

  await navigateInApp(page, `/employees/${ana.id}/edit`);
  await field(page, 'Schedule').selectOption({ label: 'Gate' });
  await expect(field(page, 'Establishment')).toBeHidden();
  await field(page, 'First day of the cycle').fill(december(13));
  await button(page, 'Save').click();
  await button(page, 'Dismiss').click();
  expect((await dayOf(ana, 15)).shift).toMatchObject({ start: '07:00', end: '19:00' });

  await field(page, 'Last day').fill(december(11));
  await page.getByRole('dialog').getByRole('button', { name: 'Dismiss' }).click();
  await expect(text(page, '1 ended day, 14/12/2026')).toBeVisible();
  await button(page, 'Save anyway').click();
  await button(page, 'Rehire').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Rehire' }).click();
  await expect(text(page, 'Rehired on 15/12/2026')).toBeVisible();
  await expect(text(page, 'Last day on 11/12/2026')).toBeVisible();
});

test('HR turns on an hour bank and a second overtime rate', async ({ server, open }) => {
  const { hr, company } = await createCompany(server);
  const page = await open(hr, { path: `/pay-rules/${company.id}` });
  await page.getByRole('switch', { name: 'A higher rate after some time' }).click();
  await page.getByRole('switch', { name: 'Use an hour bank' }).click();
  await field(page, 'Higher rate (%)').fill('10');
  await field(page, 'Months to settle a credit').fill('');
  await button(page, 'Save').click();
  await expect(text(page, 'The rate is 50% to 300%.')).toBeVisible();
  await expect(text(page, 'within 1 to 12 months')).toBeVisible();
  await field(page, 'Higher rate (%)').fill('80');
  await field(page, 'Months to settle a credit').fill('12');
  await button(page, 'Save').click();
  await expect(text(page, '+80% after 2h')).toBeVisible();
  await expect(text(page, 'Hour bank of 12 months')).toBeVisible();
});
