import type { Page } from '@playwright/test';
import { seedDemoCompany } from '../../dev/seed/index.ts';
import { button, DESKTOP, navigateInApp, openDevice, PHONE, signIn } from '../support/chromium.ts';
import { allowFounder } from '../support/company.ts';
import { inspectDialog, inspectScreen } from '../support/inspect-screen.ts';
import { pairTourDevices, screenPatterns, screenTour } from '../support/screen-tour.ts';
import { startTestServer, type TestServer } from '../support/server.ts';
import { storeSession } from '../support/stored-session.ts';
import { expect, test } from './fixtures.ts';

const DEVICES = {
  'a dark phone in Portuguese': { viewport: PHONE, colorScheme: 'dark', locale: 'pt-BR' },
  'a light desktop in English': { viewport: DESKTOP, colorScheme: 'light' },
} as const;

/** Buttons of Punch History, and the role of what each opens. */
const OPENERS = [
  [/^(Flag|Alerta):/, 'dialog'],
  [/^(Person|Pessoa):/, 'dialog'],
  [/^(Period|Período):/, 'dialog'],
  [/^(My account|Minha conta)$/, 'menu'],
  [/^(Open menu|Abrir menu)$/, 'navigation'],
] as const;

// In one worker, so that they share the demo company. That is the longest job of a run, so this file sorts first.
test.describe.configure({ mode: 'default' });

let server: TestServer;
let tour: Awaited<ReturnType<typeof screenTour>>;

test.beforeAll(async () => {
  server = await startTestServer({ webApp: 'dev/app', fewConnections: true });
  await seedDemoCompany(server.context);
  tour = await screenTour(server);
});
test.afterAll(() => server.stop());

test('the tour visits every screen', () => {
  const visited = Object.values(tour).flatMap(({ paths }) => paths);
  const isVisited = (pattern: string) =>
    visited.some((path) => new RegExp(`^${pattern.replace(/:\w+/g, '[^/]+')}$`).test(path));
  expect(screenPatterns().filter((pattern) => !isVisited(pattern))).toEqual([]);
});

for (const [device, options] of Object.entries(DEVICES)) {
  test.describe(`on ${device}`, () => {
    let page: Page;
    let faults: string[];

    test.beforeEach(async ({ browser }) => {
      ({ page, faults } = await openDevice(browser, server.url, {
        ...options,
        serviceWorkers: 'block',
        scene: { stepMs: 600_000 },
      }));
    });
    test.afterEach(async () => {
      await page.context().close();
      expect(faults).toEqual([]);
    });

    for (const role of ['hr', 'supervisor', 'employee', 'candidate']) {
      test(`the ${role}'s screens are accessible and finished`, async () => {
        test.slow();
        await storeSession(page, tour[role].who.token());
        for (const [index, path] of tour[role].paths.entries()) {
          await (index === 0 ? page.goto(`/${path}`) : navigateInApp(page, `/${path}`));
          // Beside Justifications, HR's drawer has an open group with a count.
          await inspectScreen(page, { withDrawer: index === 0 || path === 'justifications' });
          expect(decodeURIComponent(new URL(page.url()).pathname)).toBe(`/${path}`);
        }
      });
    }

    // Once is enough, and only a phone's drawer opens and closes. The closing's journey has light dialogs.
    if (options.viewport === PHONE) {
      test('menus and pickers are accessible, Escape gives the focus back, and motion can be reduced', async () => {
        await storeSession(page, tour.hr.who.token());
        // The other tests ask for reduced motion.
        await page.emulateMedia({ reducedMotion: 'no-preference' });
        await page.goto('/punches');
        for (const [name, role] of OPENERS) {
          await button(page, name).press('Enter');
          await inspectDialog(page, role);
          await page.keyboard.press('Escape');
          await expect(button(page, name)).toBeFocused();
        }

        const sliding = () =>
          page
            .locator('[style*="transition: transform"]')
            .first()
            .evaluate((drawer) => getComputedStyle(drawer).transitionDuration);
        expect(await sliding()).not.toBe('0s');
        await page.emulateMedia({ reducedMotion: 'reduce' });
        expect(await sliding()).toBe('0s');
      });
    }

    test('Sign-in, company set-up, the companion and the shared clock are accessible and finished', async () => {
      await page.goto('/sign-in');
      await inspectScreen(page);
      await signIn(page, server, allowFounder(server));
      await inspectScreen(page);

      const tokens = await pairTourDevices(server, tour);
      await page.goto('/companion');
      await inspectScreen(page);

      await storeSession(page, tokens.companion, 'companion-token');
      await page.goto('/companion');
      await expect(page.getByRole('img', { name: /^QR code/ })).toBeVisible();
      await inspectScreen(page);

      await storeSession(page, tokens.sharedClock, 'companion-token');
      await page.goto('/dev/companion');
      const number = page.getByRole('textbox');
      await expect(number).toBeVisible();
      await inspectScreen(page);
      await number.fill(tour.employee.who.cpf!);
      await number.press('Enter');
      await expect(button(page, /^Cancel(ar)?$/)).toBeVisible();
      await inspectScreen(page);
      await button(page, /^Cancel(ar)?$/).click();
      await button(page, /^(Use my phone|Usar meu celular)$/).click();
      await expect(page.getByRole('img', { name: /^QR code/ })).toBeVisible();
      await inspectScreen(page);
    });
  });
}
