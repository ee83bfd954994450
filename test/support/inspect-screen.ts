import { expect, type Locator, type Page } from '@playwright/test';
import axe from 'axe-core';

const DEVELOPER_WORDS =
  /\b(undefined|null|NaN|[a-z]+_[a-z]+|[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4})\b|^[a-z]+[.:][a-z][\w.]+(?<!jpg|pdf|csv)$|\{\{|ran into a problem|teve um problema|could not be loaded|possível carregar/m;

/** Runs in the page. */
async function seriousViolations(area: Element, leftOut: string[]) {
  const { violations } = await globalThis.axe.run(
    { include: [area], exclude: leftOut },
    // The rule on regions is slow, and what it finds is never serious.
    {
      resultTypes: ['violations'],
      selectors: false,
      elementRef: true,
      rules: { region: { enabled: false } },
    },
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes: [node] }) => `${id}: ${node.element.cloneNode().outerHTML} ${node.failureSummary}`);
}

/** Runs in the page. */
function smallTargets(area: Element) {
  return [
    ...area.querySelectorAll(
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
function rowsOnlyForAMouse(area: Element) {
  return [...area.querySelectorAll('[role=row]')]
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

/** Checks a part of the page with axe, for small targets and for a developer's words. */
async function inspectArea(area: Locator, leftOut: string[] = []) {
  const page = area.page();
  await expect(area.getByRole('progressbar', { name: /^(Loading|Carregando)$/ })).toHaveCount(0);
  if (await page.evaluate('!globalThis.axe'))
    await page.evaluate(`${axe.source}; axe.configure({ noHtml: true })`);
  const element = await area.elementHandle();
  // A field's label fades into place, and is too faint until it has.
  await expect.soft
    .poll(
      async () => [
        ...(await element.evaluate(seriousViolations, leftOut)),
        ...(await element.evaluate(smallTargets)),
        ...(await element.evaluate(rowsOnlyForAMouse)),
        ...((await element.innerText()).match(DEVELOPER_WORDS)?.slice(0, 1) ?? []),
      ],
      { message: page.url(), timeout: 10_000 },
    )
    .toEqual([]);
}

/** Checks the screen that is showing, and its table by keyboard. A tour need not check the drawer each time. */
export async function inspectScreen(page: Page, { withDrawer = true } = {}) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await inspectArea(page.locator('html'), withDrawer ? [] : ['[role=navigation]']);
  await expectArrowKeysInTable(page);
}

/** Checks the topmost dialog or menu, and that it has taken the focus and keeps it. */
export async function inspectDialog(page: Page, role: 'dialog' | 'menu' | 'navigation' = 'dialog') {
  const dialog = page.getByRole(role).last();
  const focused = dialog.locator(':focus:not([aria-hidden])');
  await expect(focused).toBeVisible();
  await inspectArea(dialog);
  for (const key of ['Shift+Tab', 'Tab']) {
    await page.keyboard.press(key);
    await expect(focused).toBeAttached();
  }
}
