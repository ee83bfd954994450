import { readFile, writeFile } from 'node:fs/promises';
import { type Page, test } from '@playwright/test';
import { button } from './chromium.ts';

/** Picks a file from disk, since Playwright takes seconds to hand a large buffer to a page. Its name gives its type. */
export async function chooseFile(
  page: Page,
  name: string,
  bytes: Buffer,
  label: string | RegExp = /^(Choose a file|Escolher arquivo)$/,
) {
  const path = test.info().outputPath(name);
  await writeFile(path, bytes);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, label).click()]);
  await chooser.setFiles(path);
}

export async function download(page: Page, label: string) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}
