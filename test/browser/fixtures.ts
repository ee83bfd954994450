import { setTimeout as sleep } from 'node:timers/promises';
import { wallClock } from '@batente/domain';
import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';
import { type DeviceOptions, openDevice, signIn } from '../support/chromium.ts';
import { COMPANY } from '../support/company.ts';
import { startTestServer, type TestServer } from '../support/server.ts';
import { storeSession } from '../support/stored-session.ts';

interface Fixtures {
  /**
   * Opens the dev app on a fresh device and signs in, unless `who` is null: by their token, or else through the screen.
   * The device's clock starts at the server's. The test fails on an uncaught error or a request to another host.
   */
  open(
    who: { email: string; token?(): string } | null,
    options?: DeviceOptions & { path?: string; deviceTime?: string },
  ): Promise<Page>;
}

/** A punch that is made just before midnight would soon be missing from today's lists. */
async function letMidnightPass() {
  const dateIn = (ms: number) => wallClock(COMPANY.timezone, Date.now() + ms).date;
  while (dateIn(0) !== dateIn(30_000)) await sleep(1000);
}

// Specs that need neither fixture use it too, because Playwright starts new workers for each other `test`.
export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer({ webApp: 'dev/app', fewConnections: true });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  async open({ browser, server }, provide) {
    await letMidnightPass();
    const devices: { context: BrowserContext; faults: string[] }[] = [];
    await provide(async (who, { path = '/', deviceTime, ...options } = {}) => {
      const { page, faults } = await openDevice(browser, server.url, options);
      devices.push({ context: page.context(), faults });
      const time = new Date(deviceTime ?? server.clock.now());
      if (Math.abs(time.getTime() - Date.now()) > 1000) await page.clock.install({ time });
      if (who?.token) await storeSession(page, who.token());
      await page.goto(path);
      if (who?.token) await page.getByRole('heading').first().waitFor();
      else if (who) await signIn(page, server, who.email);
      return page;
    });
    server.clock.reset();
    for (const { context } of devices) await context.close();
    expect(devices.flatMap(({ faults }) => faults)).toEqual([]);
  },
});

export { expect };
