import {
  ApiError,
  defaultRehiringRole,
  type EmploymentPeriod,
  type EmploymentTerms,
  LAST_SHIFT_MS,
  type Person,
  type Rehiring,
  withLastDay,
  withoutTermsChange,
  withRehiring,
  withTermsFrom,
} from '@batente/domain';
import { type Actor, type Context, inTransaction } from '../../context.ts';
import { mapYielding } from '../../event-loop.ts';
import { lockCompany } from '../../repositories/companies.ts';
import { findActivePastLastDay } from '../../repositories/employment.ts';
import { orNotFound, todayAt } from '../access.ts';
import { audited, type RecordChange } from '../audit.ts';
import { announceNewSchedules } from '../rota/announcements.ts';
import { editPerson, type PeopleRules, type PersonRecord, withActive, withHistory } from './edit.ts';
import { updatePersonRecord } from './people.ts';
import { readPerson } from './read.ts';
import { loadPeopleRules, lockPersonRecords, type PersonEdit, savePeople } from './save.ts';

function historyOf({ role, history }: PersonRecord): EmploymentPeriod[] {
  if (role === 'candidate') throw new ApiError('not_hired');
  return history;
}

function changeHistory(
  context: Context,
  actor: Actor,
  id: string,
  change: (history: EmploymentPeriod[]) => EmploymentPeriod[],
): Promise<PersonEdit[]> {
  return updatePersonRecord(context, actor, id, (person, today) =>
    withHistory(person, change(historyOf(person)), today),
  );
}

export async function terminatePerson(
  context: Context,
  actor: Actor,
  id: string,
  lastDay: string,
): Promise<Person> {
  await changeHistory(context, actor, id, (history) => withLastDay(history, lastDay));
  return readPerson(context, actor, id);
}

export async function cancelTermination(context: Context, actor: Actor, id: string): Promise<void> {
  await changeHistory(context, actor, id, (history) => withLastDay(history, null));
}

export async function rehirePerson(
  context: Context,
  actor: Actor,
  id: string,
  { hiredOn, timekeepingStartsOn = null, role }: Rehiring,
): Promise<Person> {
  const rules = await loadPeopleRules(context, actor);
  await updatePersonRecord(context, actor, id, (person, today) =>
    editPerson(rules, withHistory(person, withRehiring(historyOf(person), hiredOn), today), {
      timekeepingStartsOn,
      role: role ?? defaultRehiringRole(person),
    }),
  );
  return readPerson(context, actor, id);
}

/** Terms that hold again after an undo may name a site or a team that has been deleted since. */
function withoutDeleted(rules: PeopleRules, history: EmploymentPeriod[]): EmploymentPeriod[] {
  return withTermsFrom(history, rules.today, ({ siteIds, teamId }) => ({
    siteIds: siteIds.filter((id) => rules.siteIds.has(id)),
    teamId: teamId && rules.teamIds.has(teamId) ? teamId : null,
  }));
}

export function undoTermsChange(context: Context, actor: Actor, id: string, date: string): Promise<void> {
  return inTransaction(context, async (context) => {
    await lockCompany(context.db, actor.companyId);
    const rules = await loadPeopleRules(context, actor);
    const edits = await changeHistory(context, actor, id, (history) => {
      const period = orNotFound(history.find(({ effectiveOn }) => effectiveOn === date));
      return withoutDeleted(rules, withoutTermsChange(history, period));
    });
    await announceNewSchedules(context, actor, edits, date);
  });
}

/** Rewrites everyone's terms from today on, planned ones included, as when a site or a team is deleted. */
export async function changeEveryonesTerms(
  context: Context,
  actor: Actor,
  record: RecordChange,
  change: (terms: EmploymentTerms) => Partial<EmploymentTerms>,
): Promise<void> {
  const today = todayAt(context, actor.company);
  const edits = await mapYielding(await lockPersonRecords(context, actor.companyId), (before) => ({
    before,
    after: { ...before, history: withTermsFrom(before.history, today, change) },
  }));
  await savePeople(context, actor.companyId, record, edits);
}

export async function deactivateAfterLastDay(context: Context): Promise<void> {
  const moment = new Date(context.clock.now().getTime() - LAST_SHIFT_MS);
  for (const { companyId, personId, lastDay } of await findActivePastLastDay(context.db, moment)) {
    await audited(context, { id: null, companyId }, async (context, record) => {
      const people = await lockPersonRecords(context, companyId, [personId]);
      const edits = people
        // HR may have changed the last day meanwhile.
        .filter(({ history }) => history.at(-1)?.lastDay === lastDay)
        .map((before) => ({ before, after: withActive(before, false) }));
      await savePeople(context, companyId, record, edits);
    });
  }
}
