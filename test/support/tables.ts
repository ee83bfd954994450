import type { Page } from '@playwright/test';

export const inDialog = (page: Page, name: string | RegExp) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });
export const rowOf = (page: Page, words: string) =>
  page.getByRole('row').filter({ hasText: words, visible: true });
