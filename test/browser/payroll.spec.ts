import { unzipSync } from 'fflate';
import { findActiveAccountHolders } from '../../backend/src/repositories/people.ts';
import { todayAt } from '../../backend/src/services/access.ts';
import { seedDemoCompany } from '../../dev/seed/index.ts';
import { TEST_LOGINS } from '../../dev/standins/world.ts';
import {
  button,
  DESKTOP,
  field,
  navigateInApp,
  openDevice,
  openFromDrawer,
  signIn,
  text,
} from '../support/chromium.ts';
import { actingAs } from '../support/company.ts';
import { download } from '../support/file-dialogs.ts';
import { startTestServer } from '../support/server.ts';
import { pagesOf, rowsOf } from '../support/timesheets.ts';
import { expect, test } from './fixtures.ts';

test('HR takes the demo company from an open period to a payroll file, and an employee answers on a phone', async ({
  browser,
}) => {
  const server = await startTestServer({ webApp: 'dev/app', fewConnections: true });
  const { page: desk, faults } = await openDevice(browser, server.url, { viewport: DESKTOP });
  const { page: phone, faults: phoneFaults } = await openDevice(browser, server.url);
  const [employee, hr] = TEST_LOGINS;
  try {
    // Early on a 21st the night shift is still at work, and the period cannot be closed.
    server.clock.set('2027-01-07T12:00-03:00');
    await seedDemoCompany(server.context);
    for (const page of [desk, phone]) await page.clock.install({ time: server.clock.now() });
    await desk.goto('/');
    await signIn(desk, server, hr.email);
    await openFromDrawer(desk, 'Closing');
    await expect(text(desk, /^21\/\d\d\/\d{4} – 20\//)).toBeVisible();
    await button(desk, 'Close period').click();
    await desk
      .getByRole('dialog')
      .getByRole('button', { name: /^Close (anyway|period)$/ })
      .click();

    await button(desk, 'Payroll file').click();
    await desk.getByRole('radio', { name: 'Domínio' }).click();
    await expect(text(desk, 'has not been tried in Domínio')).toBeVisible();
    await button(desk, 'Save and download').click();
    await expect(text(desk, 'Domínio needs this code')).toBeVisible();
    await desk.getByRole('radio', { name: 'CSV' }).click();
    await desk.getByRole('group', { name: 'Normal hours' }).getByLabel('Code').fill('001');
    expect(rowsOf(await download(desk, 'Save and download'))).toContainEqual(
      expect.objectContaining({ Code: '001', Event: 'Normal hours', Unit: 'decimal hours' }),
    );

    await phone.goto('/');
    await signIn(phone, server, employee.email);
    await button(phone, 'Check my timesheet').click();
    await button(phone, 'Dispute').click();
    await field(phone, 'What is wrong').fill('I stayed late on the 3rd');
    await button(phone, 'Send').click();
    await expect(text(phone, 'You disputed this timesheet')).toBeVisible();

    await button(desk, 'Back').click();
    await button(desk, 'Acknowledgements').click();
    await expect(desk.getByRole('row', { name: /Disputed.*I stayed late on the 3rd/ })).toBeVisible();
    await desk
      .getByRole('row', { name: /Not answered/ })
      .first()
      .getByRole('checkbox')
      .click();
    await button(desk, 'Record paper signature').click();
    await button(desk, 'Record').click();
    await expect(text(desk, 'Signed on paper: 1')).toBeVisible();

    await button(phone, 'I agree').click();
    await expect(text(phone, 'You agreed with this timesheet')).toBeVisible();
    expect(pagesOf(await download(phone, 'Timesheet PDF'))).toEqual([
      expect.stringContaining('agreed in the app'),
    ]);

    const [leaver] = await findActiveAccountHolders(server.context.db, employee.email);
    const [manager] = await findActiveAccountHolders(server.context.db, hr.email);
    const { api } = await actingAs(server, manager.id);
    await api.reopenClosing({ params: (await api.listClosings({})).items[0], body: { comment: 'The 3rd' } });
    await phone.reload();
    await expect(text(phone, 'This period was reopened')).toBeVisible();

    const lastDay = todayAt(server.context, manager.company!);
    await api.terminatePerson({ params: leaver, body: { lastDay } });
    await navigateInApp(desk, `/employees/${leaver.id}`);
    expect(Object.keys(unzipSync((await download(desk, 'Download the ZIP')).bytes))).toContain(
      'timesheets.pdf',
    );
    expect([...faults, ...phoneFaults]).toEqual([]);
  } finally {
    for (const page of [desk, phone]) await page.context().close();
    await server.stop();
  }
});
