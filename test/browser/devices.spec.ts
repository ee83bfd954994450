import type { Page } from '@playwright/test';
import { button, DESKTOP, field, openFromDrawer, setScene, storedOn, text } from '../support/chromium.ts';
import { createCompany } from '../support/company.ts';
import { december, moment, punchAt } from '../support/days.ts';
import { expect, test } from './fixtures.ts';

/** The next write to the address reaches the server, and its answer does not come back. */
async function loseNextAnswer(page: Page, address: string) {
  let lost = false;
  await page.route(address, async (route) => {
    if (lost || route.request().method() === 'GET') return route.continue();
    lost = true;
    await route.fetch();
    await route.abort();
  });
}

test('a manager who loses the role, and then the job, keeps nothing of the others on the device', async ({
  server,
  open,
}) => {
  const { hr, addEmployee } = await createCompany(server);
  await addEmployee({ name: 'Zuleica Ramos' });
  const [marta, otto] = [
    await addEmployee({ role: 'hr', name: 'Marta Lins' }),
    await addEmployee({ role: 'hr', name: 'Otto Reis' }),
  ];
  const [demoted, dismissed] = [
    await open(marta, { path: '/employees' }),
    await open(otto, { path: '/employees' }),
  ];
  for (const page of [demoted, dismissed]) await expect.poll(() => storedOn(page)).toContain('Zuleica');

  await hr.api.updatePerson({ params: marta, body: { role: 'employee' } });
  // The list is still being read again when the app learns of the change.
  await demoted.route('**/api/people?*', () => undefined);
  await demoted.reload();
  await expect(button(demoted, 'Clock')).toBeEnabled();
  await expect.poll(() => storedOn(demoted)).toMatch(/^(?!.*Zuleica).*getClockSetup/);

  await hr.api.deactivatePerson({ params: otto });
  await dismissed.reload();
  await expect(field(dismissed, 'E-mail')).toBeVisible();
  await expect(text(dismissed, 'This account was deactivated')).toBeVisible();
  await expect.poll(() => storedOn(dismissed)).not.toMatch(/Zuleica|Otto|face-template|"token"/);
});

test('a justification outlives a reload, and is filed once however often it is sent', async ({
  server,
  open,
}) => {
  server.clock.set(moment(8, '09:00'));
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  const filed = async () => (await hr.api.listJustifications({ query: {} })).items;
  const page = await open(ana, { path: `/timeline/${ana.id}/${december(7)}` });
  await field(page, 'Reason').selectOption('Personal');
  await field(page, 'What happened').fill('The bridge was flooded');
  await loseNextAnswer(page, '**/api/justifications');
  await button(page, 'Submit justification').click();
  await expect(text(page, 'The server cannot be reached')).toBeVisible();
  await hr.api.approveJustification({ params: (await filed())[0], body: {} });

  await page.reload();
  await expect(field(page, 'What happened')).toHaveValue('The bridge was flooded');
  await button(page, 'Submit justification').click();
  await expect(field(page, 'What happened')).toBeHidden();
  expect(await filed()).toHaveLength(1);
  await expect.poll(() => storedOn(page)).not.toContain('form-draft');
});

test('any form may be sent again after its answer was lost', async ({ server, open }) => {
  const { hr, addEmployee } = await createCompany(server);
  const desk = await open(hr, { path: '/sites/new', viewport: DESKTOP });
  await field(desk, 'Name').fill('Filial');
  await button(desk, 'Use my location').click();
  await loseNextAnswer(desk, '**/api/sites');
  await button(desk, 'Save').click();
  await expect(text(desk, 'The server cannot be reached')).toBeVisible();
  await button(desk, 'Save').click();
  await expect(desk).not.toHaveURL(/new/);
  expect((await hr.api.listSites({})).items.map(({ name }) => name)).toEqual(['Filial', 'Matriz']);

  const phone = await open(await addEmployee({ enrolled: false, selfEnrollmentAllowed: true }), {
    path: '/face-enrollment',
  });
  await loseNextAnswer(phone, '**/api/people/*/face');
  await phone.route('**/api/me', (route) => route.abort());
  await button(phone, /^I agree/).click();
  await expect(text(phone, 'The server cannot be reached')).toBeVisible();
  // No two sets of photos give the same template.
  await setScene(phone, { atCamera: 'stranger' });
  await button(phone, 'Try again').click();
  await expect(phone).toHaveURL('/clock');
});

test('a timeline that was never read shows no totals offline', async ({ server, open }) => {
  const ana = await (await createCompany(server)).addEmployee();
  await punchAt(server, ana, 4, '08:00');
  const page = await open(ana);
  await expect(button(page, 'Clock')).toBeEnabled();
  await page.context().setOffline(true);
  await openFromDrawer(page, 'Timeline');
  await expect(button(page, /4 December 2026/)).toBeVisible();
  await expect(text(page, 'Absences')).toBeHidden();
  await page.context().setOffline(false);
  await expect(text(page, /^Absences\s*3$/)).toBeVisible();
});

test('at 320 px with text at 150%, a title and a period are not cut', async ({ server, open }) => {
  const ana = await (await createCompany(server)).addEmployee();
  const path = '/timeline?from=2026-11-21&to=2026-12-20';
  const page = await open(ana, { path, locale: 'pt-BR', viewport: { width: 320, height: 568 } });
  for (const words of [text(page, 'Linha do tempo'), text(page, '21/11/2026')]) {
    const isCut = await words.evaluate((element) => {
      element.style.fontSize = `${parseFloat(getComputedStyle(element).fontSize) * 1.5}px`;
      return element.scrollWidth > element.clientWidth || element.getBoundingClientRect().right > innerWidth;
    });
    expect(isCut).toBe(false);
  }
});
