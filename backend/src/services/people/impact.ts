import {
  alteredDays,
  type DatedCall,
  dateOfDay,
  type Impact,
  type PlannedWork,
  SINCE_ALWAYS,
} from '@batente/domain';
import { type Actor, type Context, withoutSaving } from '../../context.ts';
import type { Database } from '../../db/connection.ts';
import { yieldToRequests } from '../../event-loop.ts';
import { findCompany, lockCompany } from '../../repositories/companies.ts';
import { findPersonIds } from '../../repositories/people-bulk.ts';
import { todayAt } from '../access.ts';
import { changeCompany } from '../accounts.ts';
import { changePayRules, removePayRulesVersion } from '../pay-rules.ts';
import { changeSchedule, removeScheduleVersion } from '../schedules.ts';
import { loadCalendars } from '../timesheet/calendars.ts';
import { cancelTermination, rehirePerson, terminatePerson, undoTermsChange } from './contracts.ts';
import { changePerson, changeTerms } from './people.ts';
import { loadPlanTerms } from './plan-terms.ts';

function applyCall(context: Context, actor: Actor, call: DatedCall): Promise<unknown> {
  switch (call.route) {
    case 'updatePerson':
      return changePerson(context, actor, call.params.id, call.body);
    case 'changeTerms':
      return changeTerms(context, actor, call.body);
    case 'undoTermsChange':
      return undoTermsChange(context, actor, call.params.id, call.params.date);
    case 'terminatePerson':
      return terminatePerson(context, actor, call.params.id, call.body.lastDay);
    case 'cancelTermination':
      return cancelTermination(context, actor, call.params.id);
    case 'rehirePerson':
      return rehirePerson(context, actor, call.params.id, call.body);
    case 'updateSchedule':
      return changeSchedule(context, actor, call.params.id, call.body);
    case 'deleteScheduleVersion':
      return removeScheduleVersion(context, actor, call.params.id, call.params.date);
    case 'updatePayRules':
      return changePayRules(context, actor, call.params.id, call.body);
    case 'deletePayRulesVersion':
      return removePayRulesVersion(context, actor, call.params.id, call.params.date);
    case 'updateCompany':
      return changeCompany(context, actor, call.body);
  }
}

/** Undefined when the call may concern anyone. */
function peopleNamedBy(call: DatedCall): string[] | undefined {
  switch (call.route) {
    case 'changeTerms':
      return [...new Set(call.body.personIds)];
    case 'updatePerson':
    case 'undoTermsChange':
    case 'terminatePerson':
    case 'cancelTermination':
    case 'rehirePerson':
      return [call.params.id];
    default:
      return undefined;
  }
}

async function loadPlannedWork(
  db: Database,
  companyId: string,
  personIds: string[],
  today: string,
): Promise<(personId: string) => PlannedWork> {
  const company = await findCompany(db, companyId);
  const termsOf = await loadPlanTerms(db, company, personIds);
  const calendarOf = await loadCalendars(db, company, personIds, { from: SINCE_ALWAYS, to: today });
  return (personId) => ({ terms: termsOf(personId), calendar: calendarOf(personId) });
}

/** Makes the change and takes it back, so that the count and any refusal are those of really saving it. */
export async function measureImpact(context: Context, actor: Actor, call: DatedCall): Promise<Impact> {
  const personIds = peopleNamedBy(call) ?? (await findPersonIds(context.db, actor.companyId));
  const today = todayAt(context, actor.company);
  const [before, after] = await withoutSaving(context, async (context) => {
    await lockCompany(context.db, actor.companyId);
    const workBefore = await loadPlannedWork(context.db, actor.companyId, personIds, today);
    await applyCall(context, actor, call);
    return [workBefore, await loadPlannedWork(context.db, actor.companyId, personIds, today)];
  });

  const days = new Set<number>();
  let people = 0;
  for (const id of personIds) {
    const altered = alteredDays(before(id), after(id), today);
    if (altered.length > 0) people++;
    for (const day of altered) days.add(day);
    await yieldToRequests();
  }
  return { endedDays: days.size, people, firstDate: days.size > 0 ? dateOfDay(Math.min(...days)) : null };
}
