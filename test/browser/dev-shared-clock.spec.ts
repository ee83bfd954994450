import { seedCompany } from '../../dev/seed/company.ts';
import { button, openDevice, text } from '../support/chromium.ts';
import { startTestServer } from '../support/server.ts';
import { expect, test } from './fixtures.ts';

test('the dev panel drives the shared clock with no camera', async ({ browser }) => {
  const server = await startTestServer({ webApp: 'dev/app', devPanel: true });
  const { page, faults } = await openDevice(browser, server.url, { scene: { showPanel: true } });
  async function choose(...names: (string | RegExp)[]): Promise<void> {
    await button(page, 'Dev panel').click();
    for (const name of names) await button(page, name).click();
  }

  try {
    await seedCompany(server.context);
    await page.goto('/dev/companion');
    await choose('Pair as the demo company’s shared clock');
    await expect(text(page, 'Show your badge to the camera')).toBeVisible();
    await button(page, /^Ana Souza/).click();
    await expect(page.getByRole('alert')).toContainText(/Hello, Ana!.*NSR 1/);

    await choose('A stranger', /^Bruno Lima/);
    await expect(page.getByRole('alert')).toContainText('2 attempts are left');
    await expect(page.getByText(/Ana|Bruno/)).toHaveCount(0);
    expect(faults).toEqual([]);
  } finally {
    await page.context().close();
    await server.stop();
  }
});
