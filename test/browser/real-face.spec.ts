import { basename } from 'node:path';
import { LIVENESS_TIME_LIMIT_MS } from '@batente/domain';
import type { Photo } from '@batente/engines';
import { test as base, expect as baseExpect, type Page } from '@playwright/test';
import { createActor, type Footage } from '../support/actor.ts';
import { button, signIn, text } from '../support/chromium.ts';
import { openPhoneEngines, openWebEngines } from '../support/engines.ts';
import { framesOf, openDeviceFilming, sampleClips, slidesOf, templateOf } from '../support/faces.ts';
import { createFramePlayer } from '../support/frame-player.ts';
import { type Installation, startProduction } from '../support/production.ts';
import { hasSamples, NO_SAMPLES } from '../support/samples.ts';

// A busy machine studies few frames a second.
const TIMEOUT_MS = 40_000;
const expect = baseExpect.configure({ timeout: TIMEOUT_MS });

interface Faces {
  anasClip: string;
  ana: Footage<Photo>;
  stranger: Footage<Photo>;
  /** Made by the phone's engine page at 3 frames a second, so each match also crosses from phone to browser. */
  template: number[];
}

const test = base.extend<
  { open(who: { email: string }, footage: Footage<Photo>): Promise<Page> },
  { server: Installation; faces: Faces }
>({
  server: [
    async ({}, provide) => {
      const server = await startProduction();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  faces: [
    async ({ browser }, provide) => {
      const [anasClip, strangersClip] = await sampleClips('turn-close');
      const [ana, stranger] = await Promise.all([slidesOf(anasClip), slidesOf(strangersClip)]);
      const engines = await openPhoneEngines(browser, 'face');
      const template = await templateOf(ana, engines.host);
      await engines.close();
      await provide({ anasClip, ana, stranger, template });
    },
    { scope: 'worker' },
  ],

  async open({ browser, server }, provide) {
    const devices: Awaited<ReturnType<typeof openDeviceFilming>>[] = [];
    await provide(async (who, footage) => {
      const device = await openDeviceFilming(browser, server.url, footage);
      devices.push(device);
      await device.page.goto('/');
      await signIn(device.page, server, who.email);
      return device.page;
    });
    for (const device of devices) await device.close();
    expect(devices.flatMap(({ faults }) => faults)).toEqual([]);
  },
});

test.skip(!hasSamples, NO_SAMPLES);
// In one worker, so that they share the server and the template.
test.describe.configure({ mode: 'default' });

test('a person enrols their real face, clocks in, and is mailed the receipt with NSR 1', async ({
  server,
  faces,
  open,
}) => {
  const { hr, addEmployee } = await server.createCompany();
  const ana = await addEmployee({ face: null });
  await hr.api.updatePerson({ params: { id: ana.id }, body: { selfEnrollmentAllowed: true } });
  const page = await open(ana, faces.ana);
  await button(page, 'Enroll my face').click();
  await button(page, 'I agree, start').click();
  await expect(text(page, 'Face enrolled')).toBeVisible();

  await button(page, 'Clock').click();
  await expect(text(page, 'NSR 1')).toBeVisible();
  const { items } = await hr.api.listPunches({ query: { personId: ana.id } });
  expect(items).toMatchObject([{ nsr: 1, method: 'face', livenessPassed: true, flags: [] }]);
  expect((await server.takeMail(ana.email, /NSR 1$/)).text).toContain(items[0].seal);
});

test('another person’s real face fails three times and is blocked', async ({ server, faces, open }) => {
  const { hr, addEmployee } = await server.createCompany();
  const ana = await addEmployee({ face: faces.template });
  const page = await open(ana, faces.stranger);
  await button(page, 'Clock').click();
  for (const attemptsLeft of ['2 attempts are left', 'One attempt is left']) {
    await expect(text(page, attemptsLeft)).toBeVisible();
    await button(page, 'Try again').click();
  }
  await expect(text(page, 'Face clock-in is blocked')).toBeVisible();
  await server.takeMail(hr.email, /blocked for Ana Souza/);
  expect((await hr.api.listPunches({ query: { personId: ana.id } })).items).toEqual([]);
});

test('a flat photo of the right person never passes, however it is moved', async ({
  server,
  faces,
  open,
}) => {
  const { hr, addEmployee } = await server.createCompany();
  const ana = await addEmployee({ face: faces.template });
  const [clip] = await sampleClips(basename(faces.anasClip).replace('turn-close.mp4', 'moved'));
  const moved = await framesOf(clip, 6);
  const page = await open(ana, { framesPerSecond: 6, left: moved, right: moved, closed: moved });
  await page.clock.install();
  await button(page, 'Clock').click();
  await expect(text(page, /Turn your head/)).toBeVisible();

  const secondsFilmed = () => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
  await expect.poll(secondsFilmed).toBeGreaterThan((await secondsFilmed()) + moved.length / 6 + 1);
  await expect(page.getByRole('progressbar', { name: 'Face Check' })).toHaveAttribute(
    'aria-valuenow',
    /[01]/,
  );

  await page.clock.fastForward(LIVENESS_TIME_LIMIT_MS);
  await expect(text(page, 'This does not count as an attempt')).toBeVisible();
  expect((await hr.api.listPunches({ query: { personId: ana.id } })).items).toEqual([]);
});

test('a wrong turn and a prompt that is left are both counted, across a restart, and flag one punch', async ({
  server,
  faces,
  open,
}) => {
  const { hr, addEmployee } = await server.createCompany();
  const ana = await addEmployee({ face: faces.template });
  const page = await open(ana, faces.ana);
  await page.evaluate(`testCamera.answer = (cue) => ({ left: 'right', right: 'left' })[cue] ?? cue`);
  await button(page, 'Clock').click();
  await expect(text(page, 'That was the other side')).toBeVisible();
  await page.evaluate(`testCamera.answer = () => 'rest'`);
  await expect(text(page, /Turn your head to the/)).toBeVisible();

  await page.reload();
  await expect(text(page, 'NSR 1')).toBeVisible();
  await page.goto('/');
  await button(page, 'Clock').click();
  await expect(text(page, 'NSR 2')).toBeVisible();
  const { items } = await hr.api.listPunches({ query: { personId: ana.id } });
  expect(items.map(({ flags }) => flags)).toEqual([[], ['face_misses']]);
});

test('the engine reports slides at 10 frames a second, and refuses a stranger’s turns', async ({
  browser,
  faces,
}) => {
  const engines = await openWebEngines(browser, 'face');
  const { play } = createFramePlayer(engines.host);
  expect(await play(createActor(faces.ana), 10)).toMatchObject({
    passed: true,
    check: { abruptTurns: true },
  });

  const [ahead, closed] = faces.stranger.closed;
  const turned = faces.ana.right[1];
  const borrowed = [ahead, ahead, ahead, turned, ahead, turned, ahead, closed, ahead].map((photo) => ({
    ...photo,
  }));
  expect(await play(borrowed, 3)).toMatchObject({ passed: false, hints: ['onePerson'] });
  await engines.close();
});

test('with no network from a cold start, the app opens on Clock and takes a real-face punch', async ({
  server,
  faces,
  open,
}) => {
  const { hr, addEmployee } = await server.createCompany();
  const ana = await addEmployee({ face: faces.template });
  const firstVisit = await open(ana, faces.ana);
  await expect(button(firstVisit, 'Clock')).toBeEnabled();
  await expect(text(firstVisit, 'You are at Matriz')).toBeVisible();
  await expect
    .poll(() => firstVisit.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');

  const context = firstVisit.context();
  await (await context.newCDPSession(firstVisit)).send('Network.clearBrowserCache');
  await context.setOffline(true);
  await firstVisit.close();
  const page = await context.newPage();
  await page.goto('/');
  await expect(text(page, 'You are at Matriz')).toBeVisible();
  await button(page, 'Clock').click();
  await page.waitForEvent('requestfailed', {
    predicate: (request) => request.url().endsWith('/punches/sync'),
    timeout: TIMEOUT_MS,
  });
  await expect(text(page, 'pending sync')).toBeVisible();
  const punches = async () => (await hr.api.listPunches({ query: { personId: ana.id } })).items;
  expect(await punches()).toEqual([]);

  await context.setOffline(false);
  await expect(text(page, 'NSR 1')).toBeVisible();
  expect(await punches()).toMatchObject([{ nsr: 1, method: 'face', flags: ['offline'] }]);
});

test('the right face passes at the first attempt on a camera whose frames are turned by 90°', async ({
  server,
  faces,
  open,
}) => {
  const ana = await (await server.createCompany()).addEmployee({ face: faces.template });
  const page = await open(ana, await slidesOf(faces.anasClip, 'transpose=clock'));
  await button(page, 'Clock').click();
  await expect(text(page, 'NSR 1')).toBeVisible();
});
