import type { Route } from '@batente/domain';
import { createCompany } from '../../support/company.ts';
import type { TestServer } from '../../support/server.ts';
import { addTeam } from '../../support/teams.ts';
import type { AccessRow, AccessRows } from './rows.ts';

const tables = import.meta.glob(['./*.ts', '!./rows.ts', '!./worlds.ts'], { eager: true, import: 'rows' });
export const rows: AccessRows = Object.assign({}, ...Object.values(tables));

/** A company with one of each caller. */
async function createWorld(server: TestServer) {
  const company = await createCompany(server);
  const [{ team, supervisor }, otherTeam] = await Promise.all([
    addTeam(company),
    addTeam(company, 'Entregas'),
  ]);
  const [owner, employee, candidate] = await Promise.all([
    company.addEmployee({ teamId: team.id }),
    company.addEmployee(),
    company.addCandidate(),
  ]);
  return {
    ...company,
    server,
    team,
    supervisor,
    otherSupervisor: otherTeam.supervisor,
    owner,
    employee,
    candidate,
  };
}

/** Making a company takes longer than a row's calls, so reads share one, and writes another with a new owner each. */
export async function createWorlds(server: TestServer) {
  const [ofReads, ofWrites] = await Promise.all([createWorld(server), createWorld(server)]);
  return async (route: Route, row: AccessRow) => {
    if (row.ownCompany) return createWorld(server);
    if (route.method === 'GET') return ofReads;
    return { ...ofWrites, owner: await ofWrites.addEmployee({ teamId: ofWrites.team.id }) };
  };
}
