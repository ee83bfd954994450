import { button, DESKTOP, field, openFromDrawer, text } from '../support/chromium.ts';
import { AFTER_PERIOD, PERIOD, punchDates, workPeriod } from '../support/closings.ts';
import { createCompany } from '../support/company.ts';
import { december } from '../support/days.ts';
import { inspectDialog } from '../support/inspect-screen.ts';
import { expect, test } from './fixtures.ts';

test('HR sets a cut-off, waives a lost rest, closes over an open item and reopens for a late punch', async ({
  server,
  open,
}) => {
  server.clock.set(AFTER_PERIOD);
  const { hr, addEmployee } = await createCompany(server);
  const [ana, zeca] = await Promise.all(
    ['Ana Souza', 'Zeca Lima'].map((name) => addEmployee({ name, hiredOn: PERIOD.from })),
  );
  await workPeriod(server, ana, { [december(9)]: '' });
  await workPeriod(server, zeca, { [december(14)]: '08:00' });

  const page = await open(hr, { viewport: DESKTOP });
  await openFromDrawer(page, 'Closing');
  await button(page, /Cut-off at month/).click();
  await field(page, 'Last day of each period').selectOption('20');
  await button(page, 'Save').click();
  await expect(text(page, '21/11/2026 – 20/12/2026')).toBeVisible();
  await openFromDrawer(page, 'Dashboard');
  await button(page, /The last period is still open.*21\/11\/2026 – 20\/12\/2026/).click();
  await expect(page.getByRole('row')).toContainText([
    'Employee',
    /Zeca Lima.*14\/12/,
    /Ana Souza.*160:00.*152:00.*08:00/,
  ]);

  await button(page, /Incomplete day, Zeca Lima/).click();
  await expect(page).toHaveURL(new RegExp(`${zeca.id}/2026-12-14`));
  await page.goBack();
  await text(page, 'Ana Souza').click();
  await page.getByRole('switch', { name: /13 December/ }).click();
  await expect(text(page, 'Waived')).toBeVisible();
  await page.goBack();

  await button(page, 'Close period').click();
  await expect(page.getByRole('dialog')).toContainText('1 incomplete day');
  await inspectDialog(page);
  await button(page, 'Close anyway').click();
  await expect(text(page, 'Closed on 23/12/2026 by Helena Prado')).toBeVisible();

  await punchDates(server, zeca, { [december(14)]: '18:00' });
  await page.reload();
  await expect(text(page, '1 day with a punch after closing')).toBeVisible();
  await button(page, 'Reopen').click();
  await expect(field(page, 'Reason')).toBeFocused();
  await field(page, 'Reason').fill('Zeca’s phone was offline');
  await page.keyboard.press('Escape');
  await expect(button(page, 'Keep editing')).toBeVisible();
  await inspectDialog(page);
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Reason')).toHaveValue('Zeca’s phone was offline');
  await inspectDialog(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Reopen' }).click();
  await expect(page.getByRole('row', { name: /Zeca Lima/ })).toContainText(/161:00.*01:00/);
});

test('HR opens an hour bank, and the employee reads what expires when', async ({ server, open }) => {
  server.clock.set(AFTER_PERIOD);
  const { hr, addEmployee } = await createCompany(server);
  const rules = await hr.api.createPayRules({ body: { name: 'Banco', bankMonths: 6 } });
  const ana = await addEmployee({ payRulesId: rules.id });
  await punchDates(server, ana, { [december(14)]: '08:00 18:00' });
  await hr.api.createLeaves({
    body: { personIds: [ana.id], kind: 'bank_day_off', from: december(18), to: december(18) },
  });

  const page = await open(hr);
  await openFromDrawer(page, 'Hour Bank');
  await text(page, 'Ana Souza').click();
  await button(page, 'Add an entry').click();
  await page.getByRole('radio', { name: 'Opening balance' }).click();
  await field(page, 'Hours').fill('10,5');
  await field(page, 'Date').fill(december(1));
  await field(page, 'Reason').fill('From the old system');
  await button(page, 'Save').click();
  await expect(text(page, /Give hours and minutes/)).toBeVisible();
  await field(page, 'Hours').fill('10h30');
  await button(page, 'Save').click();
  await expect(text(page, 'Balance +03:30')).toBeVisible();

  const phone = await open(ana);
  await openFromDrawer(phone, 'My Hour Bank');
  await expect(phone.getByRole('main').last()).toContainText(
    /\+03:30.*Expires 01\/06\/2027\s*02:30.*Expires 14\/06\/2027\s*01:00/,
  );
  await expect(button(phone, 'Add an entry')).toHaveCount(0);
});
