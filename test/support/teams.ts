import type { TestCompany } from './company.ts';

/** A team with no members yet. Its supervisor is not in it. */
export async function addTeam({ hr, addEmployee }: TestCompany, name = 'Balcão') {
  const supervisor = await addEmployee({ name: 'Sônia Reis' });
  const team = await hr.api.createTeam({ body: { name, supervisorIds: [supervisor.id] } });
  return { team, supervisor };
}
