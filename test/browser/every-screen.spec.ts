import { expect, type Page, test } from '@playwright/test';
import axe from 'axe-core';
import { seedDemoCompany } from '../../dev/seed/index.ts';
import { DESKTOP, openDevice, PHONE, signIn } from '../support/chromium.ts';
import { allowFounder } from '../support/company.ts';
import { screenPatterns, screenTour } from '../support/screen-tour.ts';
import { startTestServer, type TestServer } from '../support/server.ts';
import { storeSession } from '../support/stored-session.ts';

const DEVICES = {
  'a dark phone in Portuguese': { viewport: PHONE, colorScheme: 'dark', locale: 'pt-BR' },
  'a light desktop in English': { viewport: DESKTOP, colorScheme: 'light' },
} as const;
const DEVELOPER_WORDS =
  /\b(undefined|null|NaN|[a-z]+_[a-z]+|[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4})\b|^[a-z]+[.:][a-z][\w.]+(?<!jpg|pdf|csv)$|\{\{|ran into a problem|teve um problema|could not be loaded|possível carregar/m;
// HR has most of the screens, so several workers share them.
const TOUR_PARTS = Object.entries({ hr: 4, employee: 1, candidate: 1 }).flatMap(([role, parts]) =>
  Array.from({ length: parts }, (_, part) => ({ role, part, parts })),
);

let server: TestServer;
let tour: Awaited<ReturnType<typeof screenTour>>;

test.beforeAll(async () => {
  server = await startTestServer({ webApp: 'dev/app' });
  await seedDemoCompany(server.context);
  tour = await screenTour(server);
});
test.afterAll(() => server.stop());

function smallTargets() {
  return [
    ...document.querySelectorAll(
      'button, select, input, [role=link], [role=radio], [role=checkbox], [role=switch]',
    ),
  ]
    .filter((control) => {
      const { width, height } = control.getBoundingClientRect();
      // A table's rows are lower where the only pointer is a mouse.
      const least = control.closest('[role=row]') ? 35.5 : 43.5;
      // So that a month fits, a rota's days are narrower there, but above WCAG's 24 px.
      if (control.closest('[data-testid=rota]') && innerWidth >= 1024) return width < 24 || height < least;
      return width > 0 && Math.min(width, height) < least;
    })
    .map((control) => `Under 44 px: ${control.ariaLabel ?? control.textContent}`);
}

async function inspect(page: Page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /^(Loading|Carregando)$/ })).toHaveCount(0);
  await page.evaluate(axe.source);
  // A field's label fades into place, and is too faint until it has.
  await expect.soft
    .poll(
      async () => {
        const { violations } = await page.evaluate(() => globalThis.axe.run({ resultTypes: ['violations'] }));
        const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
        return [
          ...serious.map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`),
          ...(await page.evaluate(smallTargets)),
          ...((await page.locator('body').innerText()).match(DEVELOPER_WORDS)?.slice(0, 1) ?? []),
        ];
      },
      { message: page.url(), timeout: 10_000 },
    )
    .toEqual([]);
}

test('the tour visits every screen', () => {
  const visited = Object.values(tour).flatMap(({ paths }) => paths);
  const isVisited = (pattern: string) =>
    visited.some((path) => new RegExp(`^${pattern.replace(/:\w+/g, '[^/]+')}$`).test(path));
  expect(screenPatterns().filter((pattern) => !isVisited(pattern))).toEqual([]);
});

for (const [device, options] of Object.entries(DEVICES)) {
  for (const { role, part, parts } of TOUR_PARTS) {
    test(`the ${role}'s screens are accessible and finished on ${device}, ${part + 1} of ${parts}`, async ({
      browser,
    }) => {
      test.slow();
      const { page, faults } = await openDevice(browser, server.url, {
        ...options,
        scene: { stepMs: 600_000 },
      });
      await storeSession(page, tour[role].who.token());
      for (const path of tour[role].paths.filter((_path, index) => index % parts === part)) {
        await page.goto(`/${path}`);
        await inspect(page);
        expect(decodeURIComponent(new URL(page.url()).pathname)).toBe(`/${path}`);
      }
      expect(faults).toEqual([]);
      await page.context().close();
    });
  }

  test(`the screens outside the drawer are accessible and finished on ${device}`, async ({ browser }) => {
    const { page, faults } = await openDevice(browser, server.url, options);
    for (const path of ['/companion', '/sign-in']) {
      await page.goto(path);
      await inspect(page);
    }
    await signIn(page, server, allowFounder(server));
    await inspect(page);
    expect(faults).toEqual([]);
    await page.context().close();
  });
}
