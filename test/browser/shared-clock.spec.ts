import { execFileSync } from 'node:child_process';
import { expect as baseExpect, type Page, test } from '@playwright/test';
import sharp from 'sharp';
import { button, DESKTOP, field, signIn, text } from '../support/chromium.ts';
import { openDeviceFilming, photoOf, sampleClips, slidesOf } from '../support/faces.ts';
import { download } from '../support/file-dialogs.ts';
import { inventedRows } from '../support/people-files.ts';
import { importThroughScreen } from '../support/people-import-screen.ts';
import { startProduction } from '../support/production.ts';
import { hasSamples, NO_SAMPLES } from '../support/samples.ts';

// A busy machine studies few frames a second.
const expect = baseExpect.configure({ timeout: 40_000 });
const TABLET = { width: 1024, height: 768 };

/** The first card of a printed sheet, held a little askew before a camera. */
async function pictureOfBadge(pdf: Buffer) {
  const card = execFileSync('pdftoppm', '-png -r 144 -x 110 -y 76 -W 486 -H 306 -'.split(' '), {
    input: pdf,
  });
  const askew = await sharp(card).rotate(8, { background: '#888' }).toBuffer();
  return photoOf(
    await sharp(askew).resize(480, 480, { fit: 'contain', background: '#888' }).blur(0.6).jpeg().toBuffer(),
  );
}

/** Runs in the page. */
async function everythingStored(): Promise<string> {
  const answerTo = (request: IDBRequest) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const database = await answerTo(indexedDB.open('batente-companion'));
  const values = await answerTo(database.transaction('items').objectStore('items').getAll());
  return values.map(atob).join() + JSON.stringify(localStorage);
}

/** Runs in the page, because a greeting is too brief to poll for. It also says yes when a badge returns within a minute. */
function watchTheClock(): void {
  const alertsShown = new Set();
  Object.assign(globalThis, { alertsShown });
  new MutationObserver(() => {
    for (const alert of document.querySelectorAll('[role=alert]')) alertsShown.add(alert.textContent);
  }).observe(document.body, { childList: true, subtree: true, characterData: true });
  setInterval(() => {
    for (const each of document.querySelectorAll<HTMLElement>('[role=button]'))
      if (each.textContent.includes('Record another punch')) each.click();
  }, 300);
}

test.skip(!hasSamples, NO_SAMPLES);

test('of 120 imported people, two with no e-mail clock in on a shared clock, also offline and across a restart', async ({
  browser,
}) => {
  // It holds an import, an enrolment and four punches.
  test.slow();
  const server = await startProduction();
  const footage = await slidesOf((await sampleClips('turn-close'))[0]);
  const office = await openDeviceFilming(browser, server.url, footage, {
    viewport: DESKTOP,
    serviceWorkers: 'block',
  });
  const gate = await openDeviceFilming(browser, server.url, footage, { viewport: TABLET });
  const desk = office.page;
  const context = gate.page.context();
  let tablet: Page = gate.page;

  const holdUp = (picture) => tablet.evaluate((held) => void (globalThis.testCamera.held = held), picture);

  async function restartTablet(): Promise<void> {
    await (await context.newCDPSession(tablet)).send('Network.clearBrowserCache');
    await tablet.close();
    tablet = await context.newPage();
    await tablet.goto('/companion/');
  }

  try {
    const { hr, site } = await server.createCompany();
    await desk.goto('/employees');
    await signIn(desk, server, hr.email);
    await importThroughScreen(desk, inventedRows(120));
    const { items: people } = await hr.api.listPeople({ query: { role: 'employee', limit: 200 } });
    expect(people).toHaveLength(120);
    const withNoEmail = people.filter(({ email }) => !email);
    const [byFace, byBadge] = [withNoEmail[0], withNoEmail.at(-1)!];

    await desk.goto(`/employees/${byFace.id}`);
    await button(desk, /^Enroll/).click();
    await button(desk, 'I agree, start').click();
    await expect(text(desk, 'Face enrolled')).toBeVisible();

    await test.step('HR pairs the tablet and makes it a shared clock', async () => {
      await desk.goto(`/sites/${site.id}`);
      await button(desk, 'Pair a device').click();
      await tablet.goto('/companion/');
      await field(tablet, 'Pairing code').fill(await text(desk, /^\w{5}-\w{5}$/).innerText());
      await button(tablet, 'Pair').click();
      await text(desk, 'Use as a shared clock').click();
      await expect(text(desk, 'taking punches')).toBeVisible();
    });

    await desk.goto(`/employees/${byBadge.id}`);
    const badge = await pictureOfBadge((await download(desk, 'Print badge')).bytes);
    await expect(text(tablet, 'Show your badge to the camera')).toBeVisible();
    await expect
      .poll(() => tablet.evaluate(() => navigator.serviceWorker.controller?.state))
      .toBe('activated');
    await Promise.all([tablet.waitForResponse('**/shared-clock/check-in'), tablet.reload()]);

    async function bothClockIn(...statuses: string[]): Promise<void> {
      const greeting = ({ name }, status: string) =>
        expect
          .poll(() => tablet.evaluate(() => [...globalThis.alertsShown].join('\n')))
          .toMatch(new RegExp(`Hello, ${name.split(' ')[0]}!.*\\d\\d:\\d\\d${status}`));
      await tablet.evaluate(watchTheClock);
      await field(tablet, 'Employee number or CPF').fill(byFace.cpf!);
      await button(tablet, 'Continue').click();
      await greeting(byFace, statuses[0]);
      await holdUp(badge);
      await greeting(byBadge, statuses[1]);
      await holdUp(null);
      await expect(text(tablet, 'Show your badge to the camera')).toBeVisible();
    }
    await bothClockIn('NSR 1', 'NSR 2');

    await context.setOffline(true);
    await restartTablet();
    await bothClockIn('pending sync', 'pending sync');
    await restartTablet();
    await expect(text(tablet, '2 punches wait to be sent.')).toBeVisible();
    const onDisk = await tablet.evaluate(everythingStored);
    expect(onDisk.length).toBeGreaterThan(10_000);
    for (const secret of [byFace.id, 'firstName', 'BATENTE-BADGE']) expect(onDisk).not.toContain(secret);

    await context.setOffline(false);
    const punches = async () =>
      (await hr.api.listPunches({ query: {} })).items.map(({ nsr, personId, method, flags }) => [
        nsr,
        personId,
        method,
        flags,
      ]);
    await expect.poll(punches).toEqual([
      [4, byBadge.id, 'badge', ['offline']],
      [3, byFace.id, 'face', ['offline']],
      [2, byBadge.id, 'badge', []],
      [1, byFace.id, 'face', []],
    ]);

    await hr.api.revokeCompanion({ params: (await hr.api.listCompanions({})).items[0] });
    await tablet.reload();
    await expect(field(tablet, 'Pairing code')).toBeVisible();
    expect((await tablet.evaluate(everythingStored)).length).toBeLessThan(300);
    expect([...office.faults, ...gate.faults]).toEqual([]);
  } finally {
    await Promise.all([office.close(), gate.close()]);
    await server.stop();
  }
});
