import { type Browser, type BrowserContextOptions, chromium, expect, type Page } from '@playwright/test';
import which from 'which';
import type { Scene } from '../../dev/app/src/scene.ts';

export const PHONE = { width: 360, height: 740 };
export const DESKTOP = { width: 1440, height: 900 };

const DISABLED_FEATURES = [
  // For each new device, Chromium would load its address bar's pop-ups and start a process that no page uses.
  // That costs as much as opening the app.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // Chromium reads only the last --disable-features, so these repeat what Playwright's own list turns off.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

function chromiumPath() {
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  const path =
    process.env.CHROMIUM_PATH ?? names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}

interface Launch {
  /** A .y4m or .mjpeg file that plays as the camera. */
  cameraClip?: string;
  args?: string[];
  disabledFeatures?: string[];
}

export function launchOptions({ cameraClip, args = [], disabledFeatures = [] }: Launch = {}) {
  return {
    executablePath: chromiumPath(),
    // The browser's own date and time inputs follow its language, not the page's.
    env: { ...process.env, LANGUAGE: 'en_GB' },
    args: [
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      `--disable-features=${[...DISABLED_FEATURES, ...disabledFeatures]}`,
      '--use-fake-device-for-media-stream',
      ...(cameraClip ? [`--use-file-for-fake-video-capture=${cameraClip}`] : []),
      ...args,
    ],
  };
}

export const launchChromium = (options?: Launch) => chromium.launch(launchOptions(options));

export interface DeviceOptions extends BrowserContextOptions {
  scene?: Partial<Scene>;
}

/** A fresh device with one tab. `faults` collects uncaught errors, content-policy refusals and requests to other hosts. */
export async function openDevice(
  browser: Browser,
  serverUrl: string,
  { scene, ...options }: DeviceOptions = {},
) {
  const context = await browser.newContext({
    baseURL: serverUrl,
    viewport: PHONE,
    locale: 'en-GB',
    timezoneId: 'America/Sao_Paulo',
    reducedMotion: 'reduce',
    ...options,
  });
  const faults: string[] = [];
  context.on('request', (request) => {
    if (/^(http|ws)/.test(request.url()) && !request.url().startsWith(serverUrl))
      faults.push(`Request to another host: ${request.url()}`);
  });
  context.on('weberror', (error) => faults.push(String(error.error().stack)));
  context.on(
    'console',
    (message) => /Content Security Policy/.test(message.text()) && faults.push(message.text()),
  );
  await context.addInitScript(
    (state) =>
      location.protocol === 'http:' &&
      !localStorage.getItem('dev-scene') &&
      localStorage.setItem('dev-scene', JSON.stringify({ state, version: 0 })),
    { showPanel: false, stepMs: 30, ...scene },
  );
  return { page: await context.newPage(), faults };
}

/** All that a device has stored, as text. */
export const storedOn = async (page: Page) =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }));

/** Changes what the dev app's stand-ins see. */
export const setScene = (page: Page, scene: Partial<Scene>) =>
  page.evaluate((changes) => globalThis.setScene(changes), scene);

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

/** Screens below the top one stay in the page, hidden, so a text is looked for among what is visible. */
export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words).filter({ visible: true }).first();

/** Signs in through the screen, which must be showing. */
export async function signIn(
  page: Page,
  server: { takeMail(to: string, subject: RegExp): Promise<{ subject: string }> },
  email: string,
) {
  await field(page, 'E-mail').fill(email);
  await page.keyboard.press('Enter');
  const { subject } = await server.takeMail(email, /^\d{6} /);
  const code = page.getByRole('textbox', { name: /^(Code|Código)$/ });
  await code.fill(subject.slice(0, 6));
  await page.keyboard.press('Enter');
  await expect(page).not.toHaveURL(/sign-in/, { timeout: 20_000 });
}

export async function openFromDrawer(page: Page, item: string) {
  if (page.viewportSize()!.width < 768) await button(page, /^(Open menu|Abrir menu)$/).click();
  const drawer = page.getByRole('navigation');
  const link = drawer.getByRole('link', { name: new RegExp(`^${item}( \\d+\\+?)?$`) });
  const foldedGroup = drawer.locator('[aria-expanded=false]').first();
  await drawer.waitFor();
  while (!(await link.isVisible()) && (await foldedGroup.isVisible())) await foldedGroup.click();
  await link.click();
}

/** Changes the address as the browser's Back button does, which is several times quicker than loading the app again. */
export async function navigateInApp(page: Page, path: string) {
  const leftHeading = await page.getByRole('heading').first().elementHandle();
  await page.evaluate((address) => {
    history.replaceState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await leftHeading.waitForElementState('hidden');
}
