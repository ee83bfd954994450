import { button, DESKTOP, field, storedOn, text } from '../support/chromium.ts';
import { cutApi, queuePunch, signOutAnyway } from '../support/clock-screen.ts';
import { createCompany } from '../support/company.ts';
import { blockFace } from '../support/ledger.ts';
import { pairCompanion } from '../support/qr.ts';
import { expect, test } from './fixtures.ts';

test('dismissed workers’ queued punches reach HR, who accepts them, also from someone who had signed out', async ({
  server,
  open,
}) => {
  const { hr, addEmployee } = await createCompany(server);
  const [signedIn, signedOut] = [await addEmployee(), await addEmployee({ name: 'Bruno Lima' })];
  let link;
  for (const worker of [signedIn, signedOut]) {
    const phone = await open(worker);
    await cutApi(phone);
    await queuePunch(phone);
    if (worker === signedOut) await signOutAnyway(phone);
    await hr.api.deactivatePerson({ params: worker });
    await hr.api.signOutEverywhere({ params: worker });
    await phone.unrouteAll();
    await phone.reload();
    await expect(field(phone, 'E-mail')).toBeVisible();
    await expect(text(phone, /^failed$/)).toBeVisible();
    await expect(text(phone, 'will count if it is accepted')).toBeVisible();
    [link] = (await server.takeMail(hr.email, new RegExp(`Rejected punches from ${worker.name}`))).text.match(
      /http\S+/,
    );
  }

  const desk = await open(hr, { path: link, viewport: DESKTOP });
  await expect(text(desk, 'Bruno Lima')).toBeVisible();
  await desk.getByRole('checkbox').first().click();
  await button(desk, 'Accept').click();
  await desk.getByRole('dialog').getByRole('button', { name: 'Accept' }).click();
  await expect(text(desk, 'No rejected punches')).toBeVisible();
  expect((await hr.api.listPunches({ query: {} })).items).toMatchObject([
    { personId: signedOut.id, nsr: 2 },
    { personId: signedIn.id, nsr: 1 },
  ]);
});

test('a device that missed a withdrawal of consent is refused, erases its template and offers QR', async ({
  server,
  open,
}) => {
  const ana = await (await createCompany(server)).addEmployee();
  const page = await open(ana);
  await cutApi(page);
  await ana.api.eraseFace({ params: ana });
  await button(page, 'Clock').click();
  await expect(text(page, 'Saved on this device')).toBeVisible();
  await page.unrouteAll();
  await expect(text(page, 'The server rejected this punch')).toBeVisible();
  await expect(button(page, 'Scan QR')).toBeVisible();
  await expect.poll(() => storedOn(page)).not.toContain('face-template');
});

test('the blocked screen offers QR and another check, and the camera then waits for a tap', async ({
  server,
  open,
}) => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  await blockFace(ana, server.clock.now());
  const page = await open(ana, { path: '/clock/face' });
  await expect(button(page, 'Scan QR')).toBeVisible();
  await button(page, 'Check again').click();
  await expect(text(page, 'Nothing has changed yet')).toBeVisible();

  await hr.api.unblockFace({ params: ana });
  await button(page, 'Check again').click();
  await expect(text(page, 'You can clock in by face now')).toBeVisible();
  await button(page, 'Clock').click();
  await expect(text(page, 'NSR 1')).toBeVisible();
});

test('someone with no face enrolled who scans a revoked code is not told to use their face', async ({
  server,
  open,
}) => {
  const company = await createCompany(server);
  const page = await open(await company.addEmployee({ enrolled: false }));
  await button(page, 'Scan QR').click();
  await expect(text(page, 'Point at the QR code')).toBeVisible();
  const companion = await pairCompanion(server, company);
  const code = await companion.nextCode();
  await companion.revoke();
  // The device knows the server's time only roughly, and the scan must come after the revocation.
  await page.clock.setFixedTime(Date.now() + 3000);
  await page.evaluate((seen) => globalThis.scanQrCode(seen), code);
  await expect(page.getByRole('alert')).toContainText('Scan another device’s code');
  await expect(page.getByRole('alert')).not.toContainText('face');
});

test('an approximate location is not called being on site', async ({ server, open }) => {
  const page = await open(await (await createCompany(server)).addEmployee(), {
    scene: { place: 'approximate' },
  });
  await expect(text(page, 'Your location is approximate')).toBeVisible();
  await expect(text(page, 'You are at')).toBeHidden();
});

test('at 320 px with text at 150%, Clock’s button is in view and a punch’s time is on one line', async ({
  server,
  open,
}) => {
  const ana = await (await createCompany(server)).addEmployee();
  const page = await open(ana, { viewport: { width: 320, height: 568 } });
  await cutApi(page);
  await queuePunch(page);
  await queuePunch(page);
  // As a phone's text size does, which the clock's digits follow only up to 120%.
  await page.evaluate(() => {
    const sizes = [...document.querySelectorAll('[dir=auto]')].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, scale: element.role === 'timer' ? 1.2 : 1.5 };
    });
    for (const { element, fontSize, lineHeight, scale } of sizes) {
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  });
  await expect(button(page, 'Clock')).toBeInViewport({ ratio: 1 });
  for (const time of await page
    .getByText(/^\d\d:\d\d(:\d\d)?$/)
    .filter({ visible: true })
    .all()) {
    const { width, height } = await time.boundingBox();
    expect(height).toBeLessThan(Math.min(width, 100));
  }
});
