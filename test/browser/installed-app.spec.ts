import { cp, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import type { Locator, Page } from '@playwright/test';
import { projectPath } from '../../scripts/expo.ts';
import { button, field, openDevice, signIn, text } from '../support/chromium.ts';
import { createCompany, facePunch } from '../support/company.ts';
import { startTestServer, type TestServer } from '../support/server.ts';
import { expect, test } from './fixtures.ts';

// A copy of the production build, which a test may replace with a newer version.
let project: string;
let server: TestServer;

test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  await mkdir(projectPath('test-results'), { recursive: true });
  project = await mkdtemp(projectPath('test-results/app-'));
  await cp(projectPath('frontend/dist/web'), join(project, 'dist/web'), { recursive: true });
  server = await startTestServer({ webApp: relative(projectPath(), project) });
});

test.afterAll(async () => {
  await server.stop();
  await rm(project, { recursive: true });
});

async function rewrite(name: string, from: RegExp, to: string) {
  const path = join(project, 'dist/web', name);
  await writeFile(path, (await readFile(path, 'utf8')).replace(from, to));
  await rm(`${path}.gz`, { force: true });
}

/** A new worker may wait for the old one to go idle and stop, which Chromium does not let it do under a debugger. */
async function stopReplacedWorker(page: Page) {
  if (!(await page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting)))) return;
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('ServiceWorker.enable');
  await devTools.send('ServiceWorker.stopAllWorkers');
}

/** Puts a new version on the server, and has the open page look for it until `outcome` is there. */
async function publish(page: Page, version: string, outcome: Locator) {
  await rewrite('index.html', /<head>/, `<head><meta name="${version}">`);
  await rewrite('sw.js', /(url:"index\.html",revision:")\w+/, `$1${version}`);
  // The browser merges a check with one that is under way, which may have found the old version.
  await expect(async () => {
    await stopReplacedWorker(page);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(outcome).toBeAttached({ timeout: 5000 });
  }).toPass({ timeout: 30_000 });
}

async function upgrade(page: Page, version: string) {
  await publish(page, version, text(page, 'A new version is ready'));
  await button(page, 'Reload').click();
  await expect(page.locator(`meta[name=${version}]`)).toBeAttached();
}

test('Sign-in needs under 1 MB of compressed JavaScript, and no engine', async ({ browser }) => {
  const { page, faults } = await openDevice(browser, server.url, { serviceWorkers: 'block' });
  await page.goto('/');
  await expect(field(page, 'E-mail')).toBeVisible();
  const loaded = await page.evaluate(() =>
    performance.getEntriesByType('resource').map((entry) => entry.toJSON()),
  );
  const scriptBytes = loaded
    .filter(({ name }) => name.endsWith('.js'))
    .reduce((sum, { encodedBodySize }) => sum + encodedBodySize, 0);

  expect(scriptBytes).toBeGreaterThan(0);
  expect(scriptBytes).toBeLessThan(1_000_000);
  expect(loaded.filter(({ name }) => name.includes('/vendor/') && !name.endsWith('.ttf'))).toEqual([]);
  expect(faults).toEqual([]);
  await page.context().close();
});

test('an open page keeps to its own engine, offers a new version, and keeps the queue through it', async ({
  browser,
}) => {
  const ana = await (await createCompany(server)).addEmployee();
  const { page, faults } = await openDevice(browser, server.url);
  const engineStarted = page.waitForEvent('worker', { timeout: 0 });
  await page.goto('/');
  await signIn(page, server, ana.email);
  expect((await engineStarted).url()).toMatch(/\/vendor\/face\/[0-9a-f]{16}\/engine\.js$/);
  // A page that is loading at the moment when the worker takes over is left without it.
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.goto('/receipts');

  // Sync is held up on the server, since Playwright may miss the requests of a page that has a service worker.
  const ledgerLock = await server.context.pool.connect();
  await ledgerLock.query('begin; select from nsr_counters for update');
  const punch = facePunch(new Date());
  await page.evaluate(
    ([key, entry]) => localStorage.setItem(key, entry),
    [`punch:${ana.id}:${punch.id}`, JSON.stringify({ format: 1, punch, state: 'pending' })],
  );

  try {
    await upgrade(page, 'second');
    await expect(text(page, 'pending sync')).toBeVisible();
  } finally {
    ledgerLock.release(true);
  }
  await expect(text(page, 'NSR 1')).toBeVisible();

  await test.step('the offer also comes after a forced reload', async () => {
    const devTools = await page.context().newCDPSession(page);
    await Promise.all([page.waitForEvent('load'), devTools.send('Page.reload', { ignoreCache: true })]);
    await expect(text(page, 'NSR 1')).toBeVisible();
    expect(await page.evaluate(() => navigator.serviceWorker.controller)).toBeNull();
    await upgrade(page, 'third');
  });

  await test.step('a page whose device holds the files of 1.0.0 is reloaded unasked', async () => {
    await page.evaluate(async () => {
      const [name] = await caches.keys();
      await (await caches.open(name)).put('/vendor/face/engine.js?__WB_REVISION__=1', new Response(''));
    });
    await publish(page, 'fourth', page.locator('meta[name=fourth]'));
    await expect(text(page, 'NSR 1')).toBeVisible();
    expect(
      await page.evaluate(() => caches.match('/vendor/face/engine.js', { ignoreSearch: true })),
    ).toBeUndefined();
  });
  expect(faults).toEqual([]);
  await page.context().close();
});
