import { button, DESKTOP, field, openFromDrawer, text } from '../support/chromium.ts';
import { punchDates } from '../support/closings.ts';
import { createCompany } from '../support/company.ts';
import { december, moment } from '../support/days.ts';
import { download } from '../support/file-dialogs.ts';
import { inDialog, rowOf } from '../support/tables.ts';
import { addTeam } from '../support/teams.ts';
import { expect, test } from './fixtures.ts';

test('people with no schedule are pointed out, and get one as a selection', async ({ server, open }) => {
  const { hr, schedule, addEmployee } = await createCompany(server);
  for (const name of ['Ana', 'Bia']) await addEmployee({ name, scheduleId: null });
  await addEmployee({ name: 'Caio' });
  const page = await open(hr, { viewport: DESKTOP, path: '/employees' });

  await button(page, 'See who').click();
  await expect(text(page, /^2 people$/)).toBeVisible();
  await button(page, 'Name').click();
  await expect(page.getByRole('rowheader')).toHaveText(['Bia', 'Ana']);
  for (const key of ['ArrowDown', 'ArrowLeft', 'Space']) await page.keyboard.press(key);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Select Bia');
  for (const key of ['Home', 'Space']) await page.keyboard.press(key);
  await expect(text(page, '2 selected')).toBeVisible();
  for (const key of ['End', 'Enter']) await page.keyboard.press(key);
  await field(page, 'Schedule').selectOption(schedule.name);
  await inDialog(page, /^(Save|Apply)$/).click();
  await expect(text(page, 'Nothing matches')).toBeVisible();

  await openFromDrawer(page, 'Audit Log');
  await expect(rowOf(page, 'Changed an employee')).toHaveCount(2);
  await button(page, 'Export').click();
  const file = (await download(page, 'CSV')).bytes.toString();
  expect(file).toMatch(/Helena Prado,Changed an employee,Bia,.*Schedule: 08:00 to 17:00/);
});

test('on a phone, people are selected and put in a team', async ({ server, open }) => {
  const company = await createCompany(server);
  const { team } = await addTeam(company);
  for (const name of ['Ana', 'Bia', 'Caio']) await company.addEmployee({ name });
  const page = await open(company.hr, { path: '/employees' });

  await test.step('after a search, the keyboard meets the cards in the order that they are shown', async () => {
    const cards = page.getByRole('main').getByRole('button', { name: /Ana|Bia|Caio/ });
    await page.getByRole('searchbox').fill('caio');
    await expect(cards).toHaveText([/Caio/]);
    await page.getByRole('searchbox').clear();
    await expect(cards).toHaveText([/Ana/, /Bia/, /Caio/]);
  });

  await button(page, 'Select').click();
  for (const name of [/^Ana/, /^Caio/]) await page.getByRole('checkbox', { name }).check();
  await button(page, 'Other changes').click();
  await field(page, 'What to change').selectOption('Team');
  await inDialog(page, 'Save').click();
  await expect(text(page, 'Fill in this field.')).toBeVisible();
  await field(page, 'Team').selectOption(team.name);
  await inDialog(page, /^(Save|Apply)$/).click();
  await expect(text(page, 'None selected')).toBeVisible();
  const { items } = await company.hr.api.listPeople({ query: { teamId: team.id } });
  expect(items.map(({ name }) => name)).toEqual(['Ana', 'Caio']);
});

test('at 1024 px, a timesheet with many kinds of hour shows them all without scrolling sideways', async ({
  server,
  open,
}) => {
  server.clock.set(moment(14, '07:00'));
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee({ hiredOn: december(7) });
  await punchDates(server, ana, {
    [december(7)]: '08:00 12:00 12:30 23:00',
    [december(8)]: '08:00 17:00',
    [december(12)]: '08:00 12:00',
  });
  const page = await open(hr, {
    viewport: { width: 1024, height: 768 },
    path: `/timeline?personId=${ana.id}`,
  });

  await expect(button(page, 'Correct 07/12/2026')).toBeInViewport({ ratio: 1 });
  await expect(rowOf(page, '12/12')).toContainText(/Overtime 100%\s*04:00/);
  await expect(rowOf(page, 'Total')).toContainText(/Missing\s*24:00/);
});
