import { TWO_KM_AWAY } from '../../dev/standins/world.ts';
import { button, navigateInApp, openFromDrawer, text } from '../support/chromium.ts';
import { createCompany, sync } from '../support/company.ts';
import { blockFace, tamper } from '../support/ledger.ts';
import { facePunch } from '../support/punches.ts';
import { expect, test } from './fixtures.ts';

test('HR narrows the history to a flagged punch, and reads its detail and receipt', async ({
  server,
  open,
}) => {
  server.clock.set('2026-12-08T09:30:00-03:00');
  const { hr, addEmployee } = await createCompany(server);
  const [ana, bruno] = await Promise.all([addEmployee(), addEmployee({ name: 'Bruno Lima' })]);
  await sync(server, ana, [facePunch('2026-12-08T07:55:00-03:00', TWO_KM_AWAY)]);
  await sync(server, bruno, [
    facePunch('2026-12-07T08:10:00-03:00', TWO_KM_AWAY),
    facePunch('2026-12-08T08:00:00-03:00', TWO_KM_AWAY),
    facePunch('2026-12-08T09:00:00-03:00'),
  ]);

  const page = await open(hr);
  await openFromDrawer(page, 'Punch History');
  const cards = button(page, /NSR \d/);
  await expect(cards).toHaveCount(4);
  await button(page, /^Flag:/).click();
  await page.getByRole('radio', { name: 'outside site' }).click();
  await expect(cards).toHaveCount(3);
  await button(page, /^Person:/).click();
  await page.getByRole('dialog').getByText('Bruno Lima').click();
  await expect(cards).toHaveCount(2);
  await button(page, /^Period:/).click();
  await button(page, 'Today').click();
  await expect(page).toHaveURL(/from=2026-12-08/);
  await page.reload();
  await expect(cards).toHaveCount(1);

  await cards.click();
  await expect(page.getByRole('img', { name: 'Plan of Matriz' })).toBeVisible();
  for (const words of [/beyond the radius of every/, /^2 km$/, '± 12 m', '90%', /^1h 30min$/, 'test-phone'])
    await expect(text(page, words)).toBeVisible();
  await button(page, 'Receipt').click();
  await expect(text(page, 'SHA-256')).toBeVisible();
});

test('HR sees the punch that a block refused, lifts the block and verifies the records', async ({
  server,
  open,
}) => {
  const { company, hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  await blockFace(ana, server.clock.now());
  await sync(server, ana, [facePunch(server.clock.now())]);

  const page = await open(hr, { path: '/punches?flag=nonsense&from=yesterday' });
  await expect(text(page, 'No punches yet')).toBeVisible();
  await button(page, /1\s*Rejected punches/).click();
  await expect(text(page, 'Face clock-in was blocked')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, /1\s*Blocked people/).click();
  await button(page, 'Unblock Ana Souza').click();
  await expect(text(page, 'Nobody is blocked')).toBeVisible();
  const punches = [1, 2, 3].map(() => facePunch(server.clock.now()));
  expect(await sync(server, ana, punches)).toMatchObject([{ nsr: 1 }, { nsr: 2 }, { nsr: 3 }]);

  await test.step('verification passes, gives no verdict offline, and names a punch that was changed', async () => {
    await navigateInApp(page, '/punches/verify');
    await button(page, 'Verify now').click();
    await expect(text(page, 'All 3 records are in sequence')).toBeVisible();

    await page.context().setOffline(true);
    await button(page, 'Verify again').click();
    await expect(text(page, 'The server cannot be reached')).toBeVisible();
    await expect(text(page, 'The records are intact')).toBeHidden();

    await page.context().setOffline(false);
    const change = "update punches set at = at - interval '1 hour' where company_id = $1 and nsr = 2";
    await tamper(server.context.pool, change, [company.id]);
    await button(page, 'Try again').click();
    await expect(text(page, 'The first problem is at NSR 2')).toBeVisible();
    await button(page, 'Open the punch').click();
    await expect(text(page, 'Sync delay')).toBeVisible();
  });
});
