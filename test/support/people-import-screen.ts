import type { Page } from '@playwright/test';
import { button } from './chromium.ts';
import { chooseFile } from './file-dialogs.ts';

/** From Employees to the file's preview. */
export async function previewThroughScreen(page: Page, rows: string[][]) {
  await button(page, 'Import a spreadsheet').click();
  const bytes = Buffer.from(rows.map((cells) => cells.join(';')).join('\r\n'), 'latin1');
  await chooseFile(page, 'funcionários.csv', bytes, 'Choose a spreadsheet');
}

export async function importThroughScreen(page: Page, rows: string[][]) {
  await previewThroughScreen(page, rows);
  await button(page, `Import ${rows.length - 1} people`).click();
  await page.getByText('Imported', { exact: true }).waitFor();
}
