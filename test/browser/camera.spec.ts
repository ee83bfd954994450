import { ON_SITE } from '../../dev/standins/world.ts';
import { button, openDevice, signIn, text } from '../support/chromium.ts';
import { startProduction } from '../support/production.ts';
import { expect, test } from './fixtures.ts';

/** Runs in the page. A preview's camera opens only at `openCamera()`, and every track and constraint is noted. */
function watchCamera() {
  const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  const watched = Object.assign(globalThis, { tracks: [], constraints: [], openCamera: undefined });
  navigator.mediaDevices.getUserMedia = async (wanted) => {
    const given =
      wanted.video === true ? null : await new Promise((resolve) => (watched.openCamera = resolve));
    watched.openCamera = undefined;
    const stream = given ?? (await open(wanted));
    for (const track of stream.getTracks()) {
      track.getCapabilities = () => ({ focusMode: ['manual', 'continuous'] });
      track.applyConstraints = async (constraints) => void watched.constraints.push(constraints);
      if (wanted.video !== true) watched.tracks.push(track);
    }
    return stream;
  };
}

test('the web camera is never left on, keeps its focus, and is given up on when it shows nothing', async ({
  browser,
}) => {
  const server = await startProduction();
  const { page, faults } = await openDevice(browser, server.url, {
    serviceWorkers: 'block',
    permissions: ['camera', 'geolocation'],
    geolocation: { latitude: ON_SITE.lat, longitude: ON_SITE.lng },
  });
  try {
    await page.goto('/');
    await signIn(page, server, (await (await server.createCompany()).addEmployee()).email);
    await page.evaluate(watchCamera);
    const askForCamera = async (screen: string) => {
      await button(page, screen).click();
      await expect.poll(() => page.evaluate('!!globalThis.openCamera')).toBe(true);
    };

    for (const screen of ['Clock', 'Scan QR']) {
      await test.step(`going back from ${screen} while the camera opens`, async () => {
        await askForCamera(screen);
        await page.goBack();
        await expect(page.locator('video')).toHaveCount(0);
        await page.evaluate('tracks.length = 0; openCamera()');
        await expect.poll(() => page.evaluate('tracks.map((track) => track.readyState)')).toEqual(['ended']);
      });
    }

    await askForCamera('Clock');
    await page.evaluate('openCamera(new MediaStream())');
    await expect(text(page, 'The face check could not run')).toBeVisible({ timeout: 30_000 });

    await askForCamera('Try again');
    await page.evaluate('openCamera()');
    await expect(text(page, 'Put your face inside the oval')).toBeVisible();
    expect(await page.evaluate('JSON.stringify(constraints)')).not.toContain('manual');
    expect(faults).toEqual([]);
  } finally {
    await page.context().close();
    await server.stop();
  }
});
