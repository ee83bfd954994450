import { addDays } from '@batente/domain';
import { button, DESKTOP, field, navigateInApp, openFromDrawer, PHONE, text } from '../support/chromium.ts';
import { punchDates } from '../support/closings.ts';
import { createCompany } from '../support/company.ts';
import { december, moment } from '../support/days.ts';
import { inDialog, rowOf } from '../support/tables.ts';
import { addTeam } from '../support/teams.ts';
import { expect, test } from './fixtures.ts';

const RULES = { breakMin: 60, toleranceMin: 10 };
const DECEMBER = Array.from({ length: 31 }, (_, index) => index + 1);

test('a month of 12x36, a rotating cycle, a swap by keyboard, a vacation and a half-day note has no absence or overtime', async ({
  server,
  open,
}) => {
  server.clock.set('2027-01-02T12:00-03:00');
  const { hr, addEmployee } = await createCompany(server);
  const shop = { start: '09:00', end: '18:00' };
  const guards = await hr.api.createSchedule({
    body: { name: 'Gate', regime: '12x36', cycle: [{ start: '19:00', end: '07:00' }, null], ...RULES },
  });
  const rotating = await hr.api.createSchedule({
    body: { name: 'Shop', cycle: [shop, shop, shop, shop, null, null], worksHolidays: true, ...RULES },
  });
  const gil = await addEmployee({ name: 'Gil', scheduleId: guards.id, cycleStartsOn: december(1) });
  const ivo = await addEmployee({
    name: 'Ivo',
    scheduleId: guards.id,
    cycleStartsOn: december(2),
    hiredOn: december(1),
  });
  const lia = await addEmployee({ name: 'Lia', scheduleId: rotating.id, cycleStartsOn: december(1) });
  // Her days have no contract, so the arrow keys pass over her row.
  await addEmployee({ name: 'Hana', hiredOn: december(31), scheduleId: null });

  const page = await open(hr, { path: '/leave/new', viewport: DESKTOP });
  await button(page, 'Add a person').click();
  await inDialog(page, /Lia/).click();
  await field(page, 'Kind').selectOption('Vacation');
  await field(page, 'First day').fill(december(7));
  await field(page, 'Last day').fill(december(26));
  await button(page, 'Save').click();
  await expect(rowOf(page, 'Lia')).toContainText('20 days');

  await openFromDrawer(page, 'Rota');
  await button(page, 'Previous month').click();
  await expect(button(page, 'Lia, Mon 07/12: Vacation')).toBeVisible();
  await button(page, /^Gil, Tue 01\/12/).focus();
  for (const key of ['ArrowRight', 'ArrowRight', 'Enter']) await page.keyboard.press(key);
  await button(page, 'Swap with another day').press('Enter');
  await expect(button(page, /^Gil, Thu 03\/12/)).toBeFocused();
  for (const key of ['ArrowDown', 'ArrowRight', 'Enter']) await page.keyboard.press(key);
  await button(page, 'Swap').press('Enter');
  await expect(text(page, 'Gil: The rest before 05/12/2026 is 12h. At least 36h is due.')).toBeVisible();
  await button(page, 'Save anyway').press('Enter');
  await expect(button(page, 'Gil, Thu 03/12: Day off, Changed')).toBeVisible();
  await expect(page.getByLabel('Thu 03/12: 2 people working')).toBeVisible();

  for (const [guard, days] of [
    [gil, [4, ...DECEMBER.filter((day) => day % 2 === 1 && day !== 3)]],
    [ivo, [3, ...DECEMBER.filter((day) => day % 2 === 0 && day !== 4)]],
  ]) {
    await punchDates(server, guard, Object.fromEntries(days.map((day) => [december(day), '19:00'])));
    await punchDates(
      server,
      guard,
      Object.fromEntries(days.map((day) => [addDays(december(day), 1), '07:00'])),
    );
  }
  const wholeDays = [1, 3, 4, 27, 28, 31].map((day) => [december(day), '09:00 18:00']);
  await punchDates(server, lia, { ...Object.fromEntries(wholeDays), [december(2)]: '14:00 18:00' });

  await navigateInApp(page, `/timeline/${lia.id}/${december(2)}`);
  await button(page, 'Record leave').click();
  await field(page, 'Kind').selectOption('Medical visit');
  await page.getByRole('switch', { name: 'Only some hours of one day' }).click();
  await field(page, 'From').fill('09:00');
  await field(page, 'Until').fill('13:00');
  await button(page, 'Save').click();
  await expect(page.getByRole('group', { name: 'Excused', exact: true })).toContainText(/4h.*09:00–13:00/);

  // Closing leaves a figure blank when it is zero. These are expected and worked, then excused or night.
  await openFromDrawer(page, 'Closing');
  const figuresOf = (name: string) => rowOf(page, name).getByRole('cell').filter({ hasText: /\d/ });
  await expect(figuresOf('Gil')).toHaveText(['176:00', '176:00', '109:36']);
  await expect(figuresOf('Ivo')).toHaveText(['165:00', '165:00', '102:45']);
  await expect(figuresOf('Lia')).toHaveText(['168:00', '52:00', '116:00']);
});

test('on phones, a supervisor reminds someone overdue and changes their day, which they then see offline', async ({
  server,
  open,
}) => {
  server.clock.set(moment(7, '09:00'));
  const company = await createCompany(server);
  const { team, supervisor } = await addTeam(company);
  const ana = await company.addEmployee({ teamId: team.id, phone: '11987654321' });
  await company.addEmployee({ name: 'Bruno Lima' });

  const page = await open(supervisor, { path: '/dashboard' });
  await button(page, /^1\s*Not in yet$/).click();
  await expect(button(page, '(11) 98765-4321')).toBeVisible();
  await expect(button(page, 'Remind: Ana Souza')).toBeVisible();
  await page.setViewportSize(DESKTOP);
  await expect(rowOf(page, 'Ana Souza')).toContainText('(11) 98765-4321');
  await button(page, 'Remind: Ana Souza').click();
  await expect(rowOf(page, 'Ana Souza')).toContainText('Reminded');
  await page.setViewportSize(PHONE);
  await expect(text(page, 'Reminded')).toBeVisible();

  await button(page, 'Back').click();
  await openFromDrawer(page, 'Rota');
  await button(page, /^Ana Souza, Wed 09\/12/).click();
  await expect(text(page, 'Bruno Lima')).toBeHidden();
  await page.getByRole('radio', { name: 'Day off' }).click();
  await page.context().setOffline(true);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog').getByText('The server cannot be reached')).toBeInViewport();
  await expect(button(page, 'Save')).toBeFocused();
  await page.context().setOffline(false);
  await button(page, 'Save').click();
  await expect(button(page, 'Ana Souza, Wed 09/12: Day off, Changed')).toBeVisible();

  const phone = await open(ana);
  await expect(text(phone, '09/12, Wednesday: Day off')).toBeVisible();
  await phone.context().setOffline(true);
  await button(phone, 'See my shifts').click();
  await expect(phone.getByRole('listitem').nth(2)).toHaveText(/Wed 09\/12.*Day off.*Changed/);
});
