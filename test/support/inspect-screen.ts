import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

const DEVELOPER_WORDS =
  /\b(undefined|null|NaN|[a-z]+_[a-z]+|[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4})\b|^[a-z]+[.:][a-z][\w.]+(?<!jpg|pdf|csv)$|\{\{|ran into a problem|teve um problema|could not be loaded|possível carregar/m;

/** Runs in the page. */
async function seriousViolations() {
  const { violations } = await globalThis.axe.run({ resultTypes: ['violations'], selectors: false });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}

/** Runs in the page. */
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

/** Runs in the page. */
function rowsOnlyForAMouse() {
  return [...document.querySelectorAll('[role=row]')]
    .filter((row) => getComputedStyle(row).cursor === 'pointer' && !row.querySelector('[tabindex="0"]'))
    .map((row) => `Opens only by mouse: ${row.textContent}`);
}

async function expectArrowKeysInTable(page: Page) {
  const control = page.locator('[tabindex="0"]');
  const rows = page.locator('[role=table]').first().locator('[role=row]').filter({ has: control });
  if ((await rows.count()) < 2) return;
  await rows.first().locator(control).first().press('ArrowDown');
  await expect.soft(rows.nth(1).locator(':focus'), `the arrow keys at ${page.url()}`).toBeAttached();
}

/** Checks the screen that is showing with axe, for small targets, for a developer's words, and by keyboard. */
export async function inspectScreen(page: Page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /^(Loading|Carregando)$/ })).toHaveCount(0);
  if (await page.evaluate('!globalThis.axe')) await page.evaluate(axe.source);
  // A field's label fades into place, and is too faint until it has.
  await expect.soft
    .poll(
      async () => [
        ...(await page.evaluate(seriousViolations)),
        ...(await page.evaluate(smallTargets)),
        ...(await page.evaluate(rowsOnlyForAMouse)),
        ...((await page.locator('body').innerText()).match(DEVELOPER_WORDS)?.slice(0, 1) ?? []),
      ],
      { message: page.url(), timeout: 10_000 },
    )
    .toEqual([]);
  await expectArrowKeysInTable(page);
}
