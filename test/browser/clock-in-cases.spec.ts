import { button, field, openFromDrawer, setScene, signIn, storedOn, text } from '../support/chromium.ts';
import { cutApi, queuePunch, signOutAnyway } from '../support/clock-screen.ts';
import { createCompany, type Member } from '../support/company.ts';
import { expect, test } from './fixtures.ts';

const punchesOf = async (member: Member) => (await member.api.listPunches({ query: {} })).items;

test('each punch is recorded once, whatever fails on the way', async ({ server, open }) => {
  const ana = await (await createCompany(server)).addEmployee();
  const page = await open(ana);
  await expect(button(page, 'Clock')).toBeEnabled();

  await test.step('a lost answer stays pending and ends as one punch with one receipt', async () => {
    await page.route('**/punches/sync', (route) => route.fetch().then(() => route.abort()));
    await queuePunch(page);
    await expect.poll(() => punchesOf(ana)).toHaveLength(1);
    await page.unrouteAll({ behavior: 'wait' });

    await expect(text(page, 'NSR 1')).toBeVisible();
    await server.mailSettled();
    expect(await punchesOf(ana)).toHaveLength(1);
    expect(
      server.mailbox.sent.filter(({ to, subject }) => to === ana.email && subject.includes('NSR')),
    ).toHaveLength(1);
  });

  await test.step('a punch syncs while the device wrongly says that it is offline', async () => {
    await page.evaluate(() => {
      Object.defineProperty(navigator, 'onLine', { value: false });
      dispatchEvent(new Event('offline'));
    });
    await button(page, 'Clock').click();
    await expect(text(page, 'NSR 2')).toBeVisible();
    expect(await punchesOf(ana)).toMatchObject([{ nsr: 2, offline: false }, { nsr: 1 }]);
    await button(page, 'Done').click();
  });

  await test.step('Receipts says so when it could not read the server’s punches', async () => {
    await page.route('**/api/punches?*', (route) =>
      route.fulfill({ status: 500, json: { code: 'server_error' } }),
    );
    await openFromDrawer(page, 'Receipts');
    await expect(text(page, 'Only the punches on this device')).toBeVisible();
    await page.unrouteAll();
    await openFromDrawer(page, 'Clock');
  });

  await test.step('with storage full, the screen says "not saved" unless the server took the punch', async () => {
    await cutApi(page);
    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new DOMException('Full', 'QuotaExceededError');
      };
    });
    await button(page, 'Clock').click();
    await expect(text(page, 'The punch was not saved')).toBeVisible();

    await page.unrouteAll();
    await button(page, 'Try again').click();
    await expect(text(page, 'NSR 3')).toBeVisible();
    expect(await punchesOf(ana)).toHaveLength(3);
  });
});

test('when location never answers, the punch is saved at once and sent with no location', async ({
  server,
  open,
}) => {
  const ana = await (await createCompany(server)).addEmployee();
  server.clock.set('2026-12-07T08:09:58-03:00');
  const page = await open(ana, { scene: { place: 'noAnswer' } });
  await page.clock.setFixedTime('2026-12-07T08:09:58-03:00');
  server.clock.set('2026-12-07T08:09:58-03:00');
  await button(page, 'Clock').click();
  await expect(text(page, 'Saved on this device')).toBeVisible();
  await page.clock.fastForward(10_000);
  await expect(text(page, 'no location')).toBeVisible();
  expect(await punchesOf(ana)).toMatchObject([{ at: '2026-12-07T11:09:58.000Z', flags: ['no_location'] }]);
});

test('with location denied, the company’s setting decides', async ({ server, open }) => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  const page = await open(ana, { scene: { place: 'denied' } });
  await button(page, 'Clock').click();
  await expect.poll(() => punchesOf(ana)).toMatchObject([{ flags: ['no_location'] }]);

  await hr.api.updateCompany({ body: { allowNoLocation: false } });
  await page.goto('/clock');
  await expect(text(page, /Allow Location for Batente in the settings of the browser/)).toBeVisible();
  await expect(button(page, 'Clock')).toBeDisabled();
});

test('someone who goes back while the punch waits for a fix is told whether it was saved', async ({
  server,
  open,
}) => {
  const { hr, addEmployee } = await createCompany(server);
  await hr.api.updateCompany({ body: { allowNoLocation: false } });
  const ana = await addEmployee();
  server.clock.set('2026-12-07T08:00:00-03:00');
  const page = await open(ana, { scene: { place: 'noAnswer' } });
  async function passAndGoBack() {
    await button(page, 'Clock').click();
    await expect(text(page, /^Checking/)).toBeVisible();
    await button(page, 'Back').click();
  }

  await button(page, 'Clock').click();
  await expect(text(page, /^Checking/)).toBeVisible();
  await page.clock.fastForward(10_000);
  await expect(text(page, 'Your location was not found in time')).toBeVisible();
  await button(page, 'Back').click();

  await passAndGoBack();
  await page.clock.fastForward(10_000);
  await expect(page.getByRole('alert')).toContainText('The punch was not saved');

  await passAndGoBack();
  await setScene(page, { place: 'onSite' });
  await expect(page.getByRole('alert')).toContainText('Your punch was saved');
  await expect(text(page, 'NSR 1')).toBeVisible();
  await expect(page).toHaveURL('/clock');
});

test('a person deactivated with a punch queued sees it fail, keeps it, and can send it once let back in', async ({
  server,
  open,
}) => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  const page = await open(ana);
  await cutApi(page);
  await queuePunch(page);
  await hr.api.deactivatePerson({ params: ana });
  await page.unrouteAll();
  await expect(text(page, 'This account was deactivated.')).toBeVisible();

  await page.reload();
  await expect(text(page, /^failed$/)).toBeVisible();
  await hr.api.reactivatePerson({ params: ana });
  await page.reload();
  await signIn(page, server, ana.email);
  await text(page, /^failed$/).click();
  await button(page, 'Send again').click();
  await expect(text(page, 'NSR 1')).toBeVisible();
});

test('a phone that says 08:00 at 08:40 is corrected online, and flagged offline', async ({
  server,
  open,
}) => {
  const ana = await (await createCompany(server)).addEmployee();
  server.clock.set('2026-12-07T08:40:00-03:00');
  const page = await open(ana, { deviceTime: '2026-12-07T08:00:00-03:00', timezoneId: 'Asia/Tokyo' });
  await expect(text(page, 'clock is 40 min off')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^08:4/);
  await button(page, 'Clock').click();
  await expect(text(page, /^07\/12\/2026 08:0\d:\d\d$/)).toBeVisible();
  await button(page, 'Done').click();

  await cutApi(page);
  await queuePunch(page);
  await expect(text(page, 'Offline. Showing')).toBeVisible();
  await page.unrouteAll();
  await expect
    .poll(() => punchesOf(ana))
    .toMatchObject([
      { at: expect.stringContaining('T11:4'), offline: false },
      { at: expect.stringContaining('T11:0'), flags: ['offline', 'clock_suspect'] },
    ]);
});

test('a secure store that cannot be read loses neither the template nor the queue', async ({
  server,
  open,
}) => {
  const ana = await (await createCompany(server)).addEmployee();
  const page = await open(ana);
  await cutApi(page);
  await queuePunch(page);

  await test.step('after one failed read, offline, the template is there at the next start', async () => {
    await page.addInitScript(() => {
      const { get } = IDBObjectStore.prototype;
      IDBObjectStore.prototype.get = function (key) {
        if (key === 'face-template' && !sessionStorage.mended) throw new Error('Unreadable');
        return get.call(this, key);
      };
    });
    await page.reload();
    await expect(text(page, 'Connect to the internet once')).toBeVisible();
    await page.evaluate(() => (sessionStorage.mended = true));
    await page.reload();
    await queuePunch(page);
  });

  await test.step('when it stays unreadable, signing in again brings back the template and sends the queue', async () => {
    await page.addInitScript(
      () => (SubtleCrypto.prototype.decrypt = () => Promise.reject(new Error('Unreadable'))),
    );
    await page.reload();
    await page.unrouteAll();

    await signIn(page, server, ana.email);
    await expect.poll(() => punchesOf(ana)).toHaveLength(2);
    await button(page, 'Clock').click();
    await expect(text(page, 'NSR 3')).toBeVisible();
  });
});

test('on a shared phone, a queued punch is handed in as its owner’s, and the next person never sees it', async ({
  server,
  open,
}) => {
  const { hr, addEmployee } = await createCompany(server);
  const [ana, bruno] = [await addEmployee(), await addEmployee({ name: 'Bruno Lima' })];
  const page = await open(ana);
  await cutApi(page);
  await queuePunch(page);
  await signOutAnyway(page);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Ana Souza');
  await expect(text(page, 'pending sync')).toBeVisible();
  await page.unrouteAll();

  await signIn(page, server, bruno.email);
  await expect.poll(() => punchesOf(hr)).toMatchObject([{ personId: ana.id, offline: true }]);
  await expect(text(page, 'None yet')).toBeVisible();
  await button(page, 'Clock').click();
  await expect(text(page, 'NSR 2')).toBeVisible();
});

test('an expired sign-in does not stop a punch, and a lost phone forgets the face template', async ({
  server,
  open,
}) => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  const page = await open(ana);
  await expect(button(page, 'Clock')).toBeEnabled();
  server.clock.advance(31 * 86_400_000);
  await queuePunch(page);
  await button(page, 'Sign in again').click();
  await signIn(page, server, ana.email);
  await expect(text(page, 'NSR 1')).toBeVisible();

  await expect.poll(() => storedOn(page)).toContain('face-template');
  await hr.api.signOutEverywhere({ params: ana });
  await page.reload();
  await expect(field(page, 'E-mail')).toBeVisible();
  await expect.poll(() => storedOn(page)).not.toMatch(/face-template|"token"|Ana Souza/);
});

test('mismatches count through airplane mode and restarts, an empty frame does not, and HR unblocks', async ({
  server,
  open,
}) => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  const page = await open(ana, { scene: { atCamera: 'nobody' } });
  await cutApi(page);
  await button(page, 'Clock').click();
  await expect(text(page, 'This does not count as an attempt')).toBeVisible();
  await setScene(page, { atCamera: 'stranger' });
  for (const outcome of ['2 attempts are left', 'One attempt is left', 'Face clock-in is blocked']) {
    await page.reload();
    await expect(text(page, outcome)).toBeVisible();
  }
  await page.unrouteAll();

  const [link] = (await server.takeMail(hr.email, /blocked/)).text.match(/http\S+/);
  const hrPage = await open(hr, { path: link });
  await button(hrPage, 'Unblock').click();
  await expect(text(hrPage, 'Face enrolled')).toBeVisible();
  await setScene(page, { atCamera: 'employee' });
  await page.goto('/clock');
  await button(page, 'Clock').click();
  await expect(text(page, 'NSR 1')).toBeVisible();
});
