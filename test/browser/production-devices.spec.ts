import { ON_SITE } from '../../dev/standins/world.ts';
import { button, field, openDevice, signIn, text } from '../support/chromium.ts';
import { createCompany } from '../support/company.ts';
import { download } from '../support/file-dialogs.ts';
import { startTestServer, type TestServer } from '../support/server.ts';
import { expect, test } from './fixtures.ts';

let server: TestServer;
test.beforeAll(async () => void (server = await startTestServer({ webApp: 'frontend' })));
test.afterAll(() => server.stop());

/** WebKit's rule: a page's first wake lock needs a tap. */
function refuseWakeLockWithoutTap() {
  let tapped = false;
  addEventListener('pointerdown', () => (tapped = true), { capture: true });
  navigator.wakeLock.request = async () => {
    if (!tapped) throw new DOMException('Permission was denied', 'NotAllowedError');
    return {} as WakeLockSentinel;
  };
}

test('an unattended companion gets through a lost answer, a restart behind a failing proxy, and the end of its site', async ({
  browser,
}) => {
  const { hr, site } = await createCompany(server);
  const { page, faults } = await openDevice(browser, server.url);
  const code = page.getByRole('img', { name: 'QR code for clocking in' });
  await page.addInitScript(refuseWakeLockWithoutTap);
  await page.goto('/companion');
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await field(page, 'Pairing code').fill((await hr.api.offerPairing({ params: site })).code);
  await page
    .context()
    .route('**/api/companions', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Pair').click();
  await expect(text(page, 'The server cannot be reached')).toBeVisible();
  await button(page, 'Pair').click();
  await expect(code).toBeVisible();

  await page.context().route('**/*', (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }));
  await page.reload();
  await expect(text(page, 'No connection')).toBeVisible();
  await page.context().unrouteAll();
  await expect(code).toBeVisible();

  await button(page, 'Tap to keep the screen on').click();
  await expect(text(page, 'keep the screen on')).toBeHidden();

  await hr.api.deleteSite({ params: site });
  await page.reload();
  await expect(text(page, 'The site of this device was deleted')).toBeVisible();
  expect(faults).toEqual([]);
  await page.context().close();
});

test('the device check tries the real camera and engines, and its report holds nothing personal', async ({
  browser,
}) => {
  const ana = await (await createCompany(server)).addEmployee({ enrolled: false });
  const { page, faults } = await openDevice(browser, server.url, {
    permissions: ['camera', 'geolocation'],
    geolocation: { latitude: ON_SITE.lat, longitude: ON_SITE.lng, accuracy: 2000 },
  });
  await page.goto('/');
  await signIn(page, server, ana.email);
  await expect(text(page, 'Install Batente on this device')).toBeVisible();
  await page.goto('/settings');
  await button(page, 'Check this device').click();
  server.clock.advance(600_000);
  await button(page, 'Start the check').click();
  await expect(button(page, 'Share the result')).toBeVisible({ timeout: 60_000 });
  server.clock.reset();
  await expect(page.locator('video')).toHaveCount(0);

  const report = (await download(page, 'Share the result')).bytes.toString();
  expect(report.trim().split('\n').slice(2)).toEqual(
    [
      /^Camera: .* [\d.]+ frames a second/,
      /^Face check: .* [\d,]+ ms/,
      /^Document reading: Works/,
      /^Location: Attention. Accurate only to 2,000 m. Allow precise location/,
      /^Date and time: Attention. 10 min from/,
      /^Time zones: Works/,
      /^Secure store: Works/,
      /^Storage for punches: Attention.*Add to Home Screen/,
      /^Server: Works/,
    ].map((line) => expect.stringMatching(line)),
  );
  expect(report).not.toMatch(/Ana|Padaria|@|23\.56|46\.65|undefined/);
  expect(faults).toEqual([]);
  await page.context().close();
});
