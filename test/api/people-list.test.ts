import { expect, test } from 'vitest';
import { createCompany, weekdays } from '../support/company.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
const { hr, addEmployee } = await createCompany(server);
const early = await hr.api.createSchedule({ body: weekdays('06:00', '15:00') });
const team = await hr.api.createTeam({ body: { name: 'Balcão', supervisorIds: [] } });
for (const fields of [
  { name: 'Ana', employeeNumber: '10', jobTitle: 'Zeladora', hiredOn: '2026-03-02', teamId: team.id },
  { name: 'Bia', employeeNumber: '9', jobTitle: 'Árbitra', hiredOn: '2026-02-02', scheduleId: early.id },
  { name: 'Caio', jobTitle: 'caixa', hiredOn: '2026-01-02', scheduleId: null },
  { name: 'Davi', kind: 'exempt', scheduleId: null },
])
  await addEmployee(fields);

test.each([
  ['name', 'ABCD'],
  ['employeeNumber', 'CDBA'],
  ['jobTitle', 'DBCA'],
  ['team', 'BCDA'],
  ['schedule', 'CDBA'],
  ['hiredOn', 'CBAD'],
])('sorted by %s, the pages follow on in both directions', async (sort, expected) => {
  async function initials(direction: string, cursor?: string) {
    const page = await hr.api.listPeople({ query: { role: 'employee', sort, direction, cursor, limit: 1 } });
    expect(page.total).toBe(cursor ? undefined : 4);
    return page.items[0].name[0] + (page.nextCursor ? await initials(direction, page.nextCursor) : '');
  }
  expect([await initials('asc'), await initials('desc')]).toEqual([
    expected,
    [...expected].reverse().join(''),
  ]);
});

test('only those who clock in and are not exempt are missing a schedule', async () => {
  expect((await hr.api.listPeople({ query: { scheduleId: 'missing' } })).items).toMatchObject([
    { name: 'Caio' },
  ]);
});
