import { routes } from '@batente/domain';
import { expect, test } from 'vitest';
import { send } from '../support/client.ts';
import { createCompany } from '../support/company.ts';
import type { AccessRows } from './access/rows.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
const tables = import.meta.glob(['./access/*.ts', '!./access/rows.ts'], { eager: true, import: 'rows' });
const rows: AccessRows = Object.assign({}, ...Object.values(tables));
const otherCompany = await createCompany(server);

test('every route that the server serves has a row', async () => {
  const { paths } = await (await fetch(`${server.url}/api/openapi.json`)).json();
  const served = Object.values(paths).flatMap((methods) =>
    Object.values(methods).map(({ operationId }) => operationId),
  );
  expect(served.sort()).toEqual(Object.keys(rows).sort());
});

test.each(Object.entries(rows))('%s admits only who it should', async (name, row) => {
  const company = await createCompany(server);
  const [owner, employee, candidate] = await Promise.all([
    company.addEmployee(),
    company.addEmployee(),
    company.addCandidate(),
  ]);
  const input = await row.input?.({ ...company, server, owner });

  const statuses = [];
  for (const caller of [null, employee, candidate, otherCompany.hr, company.hr]) {
    const response = await send(server.url, caller?.token() ?? null, { route: routes[name], ...input });
    const answer = await response.text();
    statuses.push(response.ok ? 'ok' : response.status);
    if (caller !== company.hr)
      expect(answer, 'nothing of the owner reaches anyone else').not.toContain(owner.id);
  }
  expect(statuses).toEqual(row.statuses);
});
