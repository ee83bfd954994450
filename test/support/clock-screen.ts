import { expect, type Page } from '@playwright/test';
import { button, field, text } from './chromium.ts';

/** The browser goes on saying that it is online, as on a network with no way out. */
export async function cutApi(page: Page) {
  await expect(button(page, 'Clock')).toBeEnabled();
  await page.waitForFunction(() => localStorage.getItem('cached-reads')?.includes('getClockSetup'));
  await page.route('**/api/**', (route) => route.abort());
}

export async function queuePunch(page: Page) {
  await button(page, 'Clock').click();
  await expect(text(page, 'Saved on this device')).toBeVisible();
  await button(page, 'Done').click();
  await expect(text(page, 'pending sync')).toBeVisible();
}

export async function signOutAnyway(page: Page) {
  await button(page, 'Open menu').click();
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(field(page, 'E-mail')).toBeVisible();
}
