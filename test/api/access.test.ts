import { isPermission, reachOf, type Route, routes } from '@batente/domain';
import { expect, test } from 'vitest';
import { send } from '../support/client.ts';
import { createCompany, type Member } from '../support/company.ts';
import type { AccessRow } from './access/rows.ts';
import { createWorlds, rows } from './access/worlds.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
const worldFor = await createWorlds(server);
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

/** The callers, and a function that makes the row's call as one of them. */
async function prepare(route: Route, row: AccessRow) {
  const world = await worldFor(route, row);
  const { hr, supervisor, otherSupervisor, owner, employee, candidate } = world;
  const input = await row.input?.(world);

  async function statusFor(caller: Member | null) {
    const manages = caller === hr || caller === supervisor;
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
  return { hr, employee, candidate, supervisors: [otherSupervisor, supervisor], statusesFor };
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
