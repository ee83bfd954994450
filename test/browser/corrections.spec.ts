import { button, DESKTOP, field, openFromDrawer, storedOn, text } from '../support/chromium.ts';
import { createCompany } from '../support/company.ts';
import { dayOf, december, moment, punchAt } from '../support/days.ts';
import { inDialog, rowOf } from '../support/tables.ts';
import { addTeam } from '../support/teams.ts';
import { expect, test } from './fixtures.ts';

test('a power cut at a site is mended in eight actions and undone as one', async ({ server, open }) => {
  const { hr, site, addEmployee } = await createCompany(server);
  const branch = await hr.api.createSite({ body: { name: 'Filial', lat: -23, lng: -46, radiusM: 100 } });
  const people = await Promise.all(
    [site, site, branch].map(({ id }, index) => addEmployee({ name: `Pessoa ${index}`, siteIds: [id] })),
  );
  await punchAt(server, people[0], 7, '13:00', '17:00');
  async function afd() {
    server.clock.set(moment(8, '09:00'));
    return (await hr.api.exportAfd({ query: { from: december(7), to: december(7) } })).bytes;
  }
  const missing = () => Promise.all(people.map(async (person) => (await dayOf(person, 7)).hours.missing));
  const afdBefore = await afd();
  const page = await open(hr, { viewport: DESKTOP });

  await openFromDrawer(page, 'Bulk Corrections');
  await button(page, 'Correct many people').click();
  await field(page, 'Who').selectOption('Site: Matriz');
  await field(page, 'Day').fill(december(7));
  await field(page, 'What happened').fill('Power cut');
  await button(page, 'See who it changes').click();
  await expect(text(page, 'adds 08:00, 12:00 · missing 4h → 0 min')).toBeVisible();
  await button(page, 'Correct 2 people').click();
  await expect(rowOf(page, 'Power cut')).toBeVisible();
  expect(await missing()).toEqual([0, 0, 480]);
  expect(await afd()).toEqual(afdBefore);

  await button(page, 'Undo: Power cut').click();
  await field(page, 'Comment').fill('Wrong day');
  await inDialog(page, 'Undo').click();
  await expect(rowOf(page, 'Power cut')).toContainText('undone');
  expect(await missing()).toEqual([240, 480, 480]);
});

test("HR mends days from the timesheet's rows, sees them first, and annuls a mistake", async ({
  server,
  open,
}) => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee({ hiredOn: december(7) });
  await punchAt(server, ana, 7, '08:00');
  await punchAt(server, ana, 8, '07:00', '07:04', '12:00', '13:00', '17:00');
  server.clock.set(moment(9, '09:00'));
  const page = await open(hr, { viewport: DESKTOP, path: `/timeline?personId=${ana.id}` });

  await button(page, /^Period: /).click();
  await field(page, 'From').fill('2025-01-01');
  await inDialog(page, 'Apply').click();
  await expect(text(page, 'at most 366 days')).toBeVisible();
  await inDialog(page, 'Cancel').click();

  await button(page, 'Correct 07/12/2026').click();
  await field(page, 'Reason').selectOption('Personal');
  await inDialog(page, 'Save and approve').click();
  await expect(text(page, 'Type a time like 08:00')).toBeVisible();
  await field(page, 'Time to add').fill('18:20');
  await expect(page.getByRole('group', { name: 'As it would be' })).toContainText('overtime 1h 20min');
  await inDialog(page, 'Save and approve').click();
  await expect(rowOf(page, '07/12')).toContainText('01:20');

  await button(page, '07/12 Mon').click();
  await expect(text(page, 'Work outside the planned hours: 17:00–18:20')).toBeVisible();
  await button(page, 'Annul').click();
  await field(page, 'Comment').fill('It was 15:20');
  await inDialog(page, 'Annul').click();
  await expect(text(page, /^incomplete$/)).toBeVisible();
  await button(page, 'Back').click();

  await button(page, '07/12 Mon').focus();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await button(page, 'Disregard 07:04').click();
  await inDialog(page, 'Save and approve').click();
  await expect(button(page, /07:04 Disregarded/)).toBeVisible();
});

test('a supervisor approves on a phone, whose storage has nothing medical and forgets who leaves the team', async ({
  server,
  open,
}) => {
  server.clock.set(moment(10, '09:00'));
  const company = await createCompany(server);
  const { team, supervisor } = await addTeam(company);
  const ana = await company.addEmployee({ teamId: team.id });
  await ana.api.createJustification({
    body: { date: december(7), reason: 'personal', text: 'Moving house' },
  });
  await ana.api.createJustification({ body: { date: december(8), reason: 'medical', text: 'Dengue' } });
  await company.hr.api.createLeaves({
    body: { personIds: [ana.id], kind: 'sick', from: december(9), to: december(11), note: 'Dengue' },
  });
  const page = await open(supervisor);

  await openFromDrawer(page, 'Justifications');
  await button(page, 'Approve').click();
  await expect(page.getByRole('group', { name: 'As it is' })).toContainText('absent');
  await inDialog(page, 'Approve').click();
  await expect(text(page, 'No justification is waiting')).toBeVisible();

  await openFromDrawer(page, 'Leave');
  await expect(text(page, /^On leave$/)).toBeVisible();
  await openFromDrawer(page, 'Timeline');
  await button(page, /^Employee: /).click();
  await inDialog(page, /Ana Souza/).click();
  await expect(button(page, /Wednesday, 9 December 2026 On leave/)).toBeVisible();

  await expect.poll(() => storedOn(page)).toContain('Moving house');
  expect(await storedOn(page)).not.toMatch(/dengue|medical|\bsick\b/i);

  await company.hr.api.updatePerson({ params: ana, body: { teamId: null } });
  await page.goto('/my-shifts');
  await expect.poll(() => storedOn(page)).not.toContain('Ana Souza');
});
