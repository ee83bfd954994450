import { addDays, DAY_MS, hiringChecklist, type OpeningFields } from '@batente/domain';
import { generateCpf } from '@brazilian-utils/brazilian-utils/generate-cpf';
import type { Context } from '../../backend/src/context.ts';
import { findTeams } from '../../backend/src/repositories/teams.ts';
import { todayAt } from '../../backend/src/services/access.ts';
import { addChecklist } from '../../backend/src/services/checklists.ts';
import { addOpening } from '../../backend/src/services/hiring/openings.ts';
import { terminatePerson } from '../../backend/src/services/people/contracts.ts';
import { addPerson } from '../../backend/src/services/people/people.ts';
import { type Demo, emailOf } from './company.ts';

export const FORMER_EMPLOYEE = 'Roberto Sampaio';

export async function seedOpenings(context: Context, { hr, sites, schedules }: Demo): Promise<void> {
  const [office, factory, shop] = sites.map(({ id }) => id);
  const shopTeam = (await findTeams(context.db, hr.companyId)).find(({ name }) => name.startsWith('Loja'));
  const checklist = await addChecklist(context, hr, { ...hiringChecklist('pt'), forNewHires: true });
  const openings: Omit<OpeningFields, 'closed'>[] = [
    {
      title: 'Atendente de loja',
      places: 2,
      listed: true,
      siteId: shop,
      teamId: shopTeam?.id,
      scheduleId: schedules.at(-1)?.id,
    },
    { title: 'Auxiliar de padaria', places: 3, listed: true, siteId: factory, scheduleId: schedules[1]?.id },
    { title: 'Analista financeiro', places: 1, listed: false, siteId: office, scheduleId: schedules[0]?.id },
  ];
  for (const [index, opening] of openings.entries()) {
    const clock = { now: (): Date => new Date(context.clock.now().getTime() - (14 + 5 * index) * DAY_MS) };
    await addOpening({ ...context, clock }, hr, { ...opening, checklistId: checklist.id, closed: false });
  }
}

/** Someone who left long before the demo's history begins, and applies again. */
export async function seedFormerEmployee(context: Context, { hr }: Demo): Promise<void> {
  const today = todayAt(context, hr.company);
  const { id } = await addPerson(context, hr, {
    role: 'employee',
    name: FORMER_EMPLOYEE,
    email: emailOf(FORMER_EMPLOYEE),
    cpf: generateCpf(),
    employeeNumber: '87',
    jobTitle: 'Auxiliar de produção',
    hiredOn: addDays(today, -860),
  });
  await terminatePerson(context, hr, id, addDays(today, -420));
}
