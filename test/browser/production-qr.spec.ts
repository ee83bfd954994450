import sharp from 'sharp';
import { ON_SITE } from '../../dev/standins/world.ts';
import { button, field, launchChromium, openDevice, signIn, text } from '../support/chromium.ts';
import { createCompany } from '../support/company.ts';
import { startTestServer } from '../support/server.ts';
import { expect, test } from './fixtures.ts';

const FRAME = { width: 640, height: 480, background: '#777' };

test("the production app scans a picture of the real companion's code", async ({ browser }, testInfo) => {
  const cameraClip = testInfo.outputPath('camera.mjpeg');
  await sharp({ create: { ...FRAME, channels: 3 } })
    .jpeg()
    .toFile(cameraClip);
  const server = await startTestServer({ webApp: 'frontend' });
  const browserWithCamera = await launchChromium({ cameraClip });
  try {
    const { hr, site, addEmployee } = await createCompany(server);
    const ana = await addEmployee({ enrolled: false });
    const { page: phone, faults: phoneFaults } = await openDevice(browserWithCamera, server.url, {
      permissions: ['camera', 'geolocation'],
      geolocation: { latitude: ON_SITE.lat, longitude: ON_SITE.lng },
    });
    await phone.goto('/');
    await signIn(phone, server, ana.email);

    const { page: tablet, faults: tabletFaults } = await openDevice(browser, server.url, {
      viewport: { width: 1024, height: 768 },
      colorScheme: 'dark',
      serviceWorkers: 'block',
    });
    const offer = await hr.api.offerPairing({ params: { id: site.id } });
    await tablet.goto(offer.companionUrl);
    await field(tablet, 'Pairing code').fill(offer.code);
    await button(tablet, 'Pair').click();

    /** The whole tablet, tilted and a little out of focus. Time is wound back, so that a slow machine expires no code. */
    async function pointAtTablet() {
      await expect(tablet.getByRole('img', { name: 'QR code for clocking in' })).toBeVisible();
      const shownAt = server.clock.now();
      const tilted = await sharp(await tablet.screenshot())
        .rotate(12, FRAME)
        .toBuffer();
      await sharp(tilted)
        .resize({ ...FRAME, fit: 'contain' })
        .blur(0.8)
        .jpeg()
        .toFile(cameraClip);
      server.clock.set(shownAt);
    }

    await test.step('the scan gives a receipt', async () => {
      await pointAtTablet();
      await button(phone, 'Scan QR').click();
      await expect(text(phone, 'Comprovante de Registro de Ponto do Trabalhador')).toBeVisible();
      await expect(text(phone, 'NSR 1')).toBeVisible();
      await server.takeMail(ana.email, /NSR 1$/);
    });

    await test.step('a second use is refused, also from a cold start with no network', async () => {
      await phone.waitForFunction(() => navigator.serviceWorker.controller);
      await phone.context().setOffline(true);
      await phone.goto('/clock/qr');
      await expect(text(phone, 'You have already clocked in with this code')).toBeVisible();
      await phone.context().setOffline(false);
    });

    await test.step('the next code is refused once its companion is revoked', async () => {
      await tablet.reload();
      await pointAtTablet();
      await hr.api.revokeCompanion({ params: { id: offer.companionId } });
      await phone.reload();
      await expect(text(phone, 'The device that showed this code was revoked')).toBeVisible();
    });

    expect((await ana.api.listPunches({ query: {} })).items).toMatchObject([
      { nsr: 1, method: 'qr', siteId: site.id, flags: [] },
    ]);
    expect([...phoneFaults, ...tabletFaults]).toEqual([]);
  } finally {
    await browserWithCamera.close();
    await server.stop();
  }
});
