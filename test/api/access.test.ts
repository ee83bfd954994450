import { isPermission, reachOf, type Route, routes } from '@batente/domain';
import { expect, test } from 'vitest';
import { send } from '../support/client.ts';
import { createCompany, type Member } from '../support/company.ts';
import { addTeam } from '../support/teams.ts';
import type { AccessRow, AccessRows } from './access/rows.ts';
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

async function countAuditEntries(author: Member) {
  const sql = 'select count(*)::int from audit_entries where author_id = $1';
  return (await server.context.pool.query(sql, [author.id])).rows[0].count;
}

/** A write that an employee could not make, or one that names somebody else. */
function mustBeAudited({ method, access }: Route, input: object | undefined, owner: Member) {
  if (method === 'GET' || !isPermission(access)) return false;
  return (
    !reachOf(access, 'employee') || Boolean(input?.params) || JSON.stringify(input ?? {}).includes(owner.id)
  );
}

/** A company with one of each caller. */
async function createCallers() {
  const company = await createCompany(server);
  const [own, other] = await Promise.all([addTeam(company), addTeam(company, 'Entregas')]);
  const [owner, employee, candidate] = await Promise.all([
    company.addEmployee({ teamId: own.team.id }),
    company.addEmployee(),
    company.addCandidate(),
  ]);
  return { company, own, other, owner, employee, candidate };
}

/** Reads change nothing, so they share one company. */
const readers = await createCallers();

/** The callers, and a function that makes the row's call as one of them. */
async function prepare(route: Route, row: AccessRow) {
  const { company, own, other, owner, employee, candidate } =
    route.method === 'GET' && !row.ownCompany ? readers : await createCallers();
  const { hr } = company;
  const input = await row.input?.({ ...company, ...own, server, owner });

  async function statusFor(caller: Member | null) {
    const manages = caller === hr || caller === own.supervisor;
    const entriesBefore = manages && (await countAuditEntries(caller));
    const response = await send(server.url, caller?.token() ?? null, { route, ...input });
    const answer = await response.text();
    if (!manages) expect(answer, 'nothing of the owner reaches anyone else').not.toContain(owner.id);
    if (caller !== hr) expect(answer, 'only HR gets a PIS').not.toContain(owner.pis);
    if (manages && response.ok && !row.changesNothing && mustBeAudited(route, input, owner))
      expect(await countAuditEntries(caller), 'the change is in the audit log').toBeGreaterThan(
        entriesBefore,
      );
    return response.ok ? 'ok' : response.status;
  }

  async function statusesFor(callers: (Member | null)[]) {
    const statuses = [];
    for (const caller of callers) statuses.push(await statusFor(caller));
    return statuses;
  }
  return { hr, employee, candidate, supervisors: [other.supervisor, own.supervisor], statusesFor };
}

test.each(Object.entries(rows))('%s admits only who it should, and logs its changes', async (name, row) => {
  const route = routes[name];
  let world = await prepare(route, row);
  if (isPermission(route.access)) {
    const expected = row.supervisors ?? [row.statuses[1], row.statuses[1]];
    expect(await world.statusesFor(world.supervisors), 'the supervisors').toEqual(expected);
    // A change that the supervisor has made leaves nothing for HR to change.
    if (row.supervisors && route.method !== 'GET') world = await prepare(route, row);
  }
  const { employee, candidate, hr, statusesFor } = world;
  expect(await statusesFor([null, employee, candidate, otherCompany.hr, hr])).toEqual(row.statuses);
});
