import { MINUTE_MS } from '@batente/domain';
import type { Page } from '@playwright/test';
import { button, text } from '../support/chromium.ts';
import { createCompany } from '../support/company.ts';
import { pairCompanion } from '../support/qr.ts';
import type { TestServer } from '../support/server.ts';
import { expect, test } from './fixtures.ts';

async function atTheGate(server: TestServer) {
  const company = await createCompany(server);
  const ana = await company.addEmployee({ enrolled: false });
  const punches = async () => (await company.hr.api.listPunches({ query: {} })).items;
  return { ...company, ana, punches, companion: await pairCompanion(server, company) };
}

async function openScanner(page: Page) {
  await button(page, 'Scan QR').click();
  await expect(text(page, 'Point at the QR code')).toBeVisible();
}

/** Has the stand-in scanner report these codes in one burst, and answers with the device's time right after. */
const scan = (page: Page, ...codes: string[]) =>
  page.evaluate((seen) => {
    for (const code of seen) globalThis.scanQrCode(code);
    return Date.now();
  }, codes);

test('acceptance check 6: expired QR code', async ({ server, open }) => {
  const { ana, companion, punches } = await atTheGate(server);
  const [old, anotherOld] = [await companion.nextCode(), await companion.nextCode()];
  server.clock.advance(35_000);
  const page = await open(ana);
  await openScanner(page);
  await scan(page, old);
  await expect(page.getByRole('alert')).toContainText('expired code');

  await page.context().setOffline(true);
  await scan(page, 'https://batente.test/lunch-menu');
  await expect(text(page, 'not a clock-in code of your company')).toBeVisible();
  await scan(page, anotherOld);
  await expect(text(page, 'expired code')).toBeVisible();

  await page.context().setOffline(false);
  await scan(page, await companion.nextCode());
  await expect(text(page, 'NSR 1')).toBeVisible();
  expect(await punches()).toMatchObject([{ method: 'qr', outsideSite: false }]);
});

test('one scan that fires many times is one punch, and a colleague may scan the same code', async ({
  server,
  open,
}) => {
  const { ana, companion, punches, addEmployee } = await atTheGate(server);
  const bruno = await addEmployee({ name: 'Bruno Lima' });
  const pages = [await open(ana), await open(bruno)];
  for (const page of pages) await openScanner(page);

  const code = await companion.nextCode();
  for (const page of pages) await scan(page, 'a poster beside it', code, code, code, code);
  for (const page of pages) {
    await expect(text(page, 'Punch recorded')).toBeVisible();
    const onDevice = await page.evaluate(() =>
      Object.keys(localStorage).filter((key) => key.startsWith('punch:')),
    );
    expect(onDevice).toHaveLength(1);
    await expect(page.getByRole('alert')).toHaveCount(0);
  }
  expect((await punches()).map(({ personName }) => personName).sort()).toEqual(['Ana Souza', 'Bruno Lima']);
});

test('offline on a fast phone, a code is taken once and is still good when it syncs hours later', async ({
  server,
  open,
}) => {
  const { ana, companion, punches } = await atTheGate(server);
  const page = await open(ana, { deviceTime: new Date(Date.now() + 10 * MINUTE_MS).toISOString() });
  await openScanner(page);
  await page.context().setOffline(true);
  const code = await companion.nextCode();
  await scan(page, code);
  await expect(text(page, 'pending sync')).toBeVisible();

  await button(page, 'Done').click();
  await openScanner(page);
  await scan(page, code);
  await expect(text(page, 'You have already clocked in with this code')).toBeVisible();

  server.clock.advance(300 * MINUTE_MS);
  await page.context().setOffline(false);
  await expect.poll(punches).toMatchObject([{ nsr: 1, method: 'qr', offline: true }]);
});

test('a check that is never answered does not stop the punch, whose time is that of the scan', async ({
  server,
  open,
}) => {
  const { ana, companion, punches } = await atTheGate(server);
  const page = await open(ana);
  const checks = { asked: 0, timedOut: 0 };
  await page.route('**/qr/verify', () => void checks.asked++);
  page.on('requestfailed', (request) => request.url().endsWith('/qr/verify') && checks.timedOut++);
  await openScanner(page);

  const justAfterScan = await scan(page, await companion.nextCode());
  await expect(text(page, 'NSR 1')).toBeVisible();
  expect(checks).toEqual({ asked: 1, timedOut: 0 });
  expect(Date.parse((await punches())[0].at)).toBeLessThanOrEqual(justAfterScan);
});
