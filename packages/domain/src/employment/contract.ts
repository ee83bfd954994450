import { z } from 'zod';
import { companyChanges } from '../accounts/contract.ts';
import { defineErrors } from '../api/errors.ts';
import { id, idParams, isoDate, page } from '../api/fields.ts';
import { STAFF } from '../api/permissions.ts';
import { defineRoutes } from '../api/route.ts';
import { payRulesFields } from '../organization/pay-rules.ts';
import { type Person, person, personChanges, termChanges } from '../people/contract.ts';
import { scheduleFields } from '../schedules/contract.ts';

const MAX_PEOPLE_CHANGED = 20_000;

const terms = person
  .pick({
    hiredOn: true,
    lastDay: true,
    timekeepingStartsOn: true,
    kind: true,
    teamId: true,
    siteIds: true,
    scheduleId: true,
    cycleStartsOn: true,
  })
  .extend({ deactivated: z.boolean(), establishmentId: id, payRulesId: id });
const period = terms.extend({ effectiveOn: z.string(), changed: z.array(terms.keyof()) });

export const selectionChanges = termChanges.extend({
  personIds: z.array(id).min(1).max(MAX_PEOPLE_CHANGED),
  selfEnrollmentAllowed: personChanges.shape.selfEnrollmentAllowed,
});
export type SelectionChanges = z.output<typeof selectionChanges>;

export const termination = z.object({ lastDay: isoDate });
export const rehiring = termChanges.pick({ timekeepingStartsOn: true }).extend({
  hiredOn: isoDate,
  role: z.enum(STAFF).optional(),
});
export type Rehiring = z.output<typeof rehiring>;

/** An HR manager who has left gets that access back only if HR chooses it. */
export const defaultRehiringRole = ({ role, active }: Pick<Person, 'role' | 'active'>): Rehiring['role'] =>
  role === 'hr' && active ? 'hr' : 'employee';

const idAndDate = z.object({ id, date: isoDate });

/** A call that can reach into the past, with the input that it would be sent. */
const datedCall = z.discriminatedUnion('route', [
  z.object({ route: z.literal('updatePerson'), params: idParams, body: personChanges }),
  z.object({ route: z.literal('changeTerms'), body: selectionChanges }),
  z.object({ route: z.literal('undoTermsChange'), params: idAndDate }),
  z.object({ route: z.literal('terminatePerson'), params: idParams, body: termination }),
  z.object({ route: z.literal('cancelTermination'), params: idParams }),
  z.object({ route: z.literal('rehirePerson'), params: idParams, body: rehiring }),
  z.object({ route: z.literal('updateSchedule'), params: idParams, body: scheduleFields }),
  z.object({ route: z.literal('deleteScheduleVersion'), params: idAndDate }),
  z.object({ route: z.literal('updatePayRules'), params: idParams, body: payRulesFields }),
  z.object({ route: z.literal('deletePayRulesVersion'), params: idAndDate }),
  z.object({ route: z.literal('updateCompany'), body: companyChanges }),
]);
export type DatedCall = z.output<typeof datedCall>;

const impact = z.object({
  /** How many different dates before today get another plan, for anyone. */
  endedDays: z.number(),
  people: z.number(),
  firstDate: z.string().nullable(),
});
export type Impact = z.output<typeof impact>;

export const employmentRoutes = defineRoutes({
  listTerms: {
    method: 'GET',
    path: '/people/:id/terms',
    access: 'people.manage',
    summary: "A person's contracts and terms over time, oldest first",
    params: idParams,
    response: page(period),
  },
  changeTerms: {
    method: 'POST',
    path: '/people/terms',
    access: 'people.manage',
    summary: 'Change the schedule, team, sites or other terms of many people from a date on',
    body: selectionChanges,
    response: z.object({ changed: z.number() }),
  },
  undoTermsChange: {
    method: 'DELETE',
    path: '/people/:id/terms/:date',
    access: 'people.manage',
    summary: 'Undo the change of terms, or the rehiring, that starts on a date',
    params: idAndDate,
  },
  terminatePerson: {
    method: 'POST',
    path: '/people/:id/termination',
    access: 'people.manage',
    summary: "Set the last day of a person's contract, past or ahead. They are deactivated after it",
    params: idParams,
    body: termination,
    response: person,
  },
  cancelTermination: {
    method: 'DELETE',
    path: '/people/:id/termination',
    access: 'people.manage',
    summary: 'Take back the last day, so that the contract goes on unbroken',
    params: idParams,
  },
  rehirePerson: {
    method: 'POST',
    path: '/people/:id/rehire',
    access: 'people.manage',
    summary:
      'Begin another contract. Earlier ones stand, and someone who has left is an employee unless `role` is given',
    params: idParams,
    body: rehiring,
    response: person,
  },
  measureImpact: {
    method: 'POST',
    path: '/impact',
    access: 'people.manage',
    summary: 'How many ended days a dated change would alter. Nothing is saved',
    body: datedCall,
    response: impact,
  },
});

export const employmentErrors = defineErrors({
  last_day_before_hiring: {
    field: 'lastDay',
    en: 'The last day cannot come before the day of hiring.',
    pt: 'O último dia não pode ser anterior à admissão.',
  },
  contracts_overlap: {
    status: 409,
    field: 'hiredOn',
    en: 'A new contract starts after the last day of the one before.',
    pt: 'Um novo contrato começa depois do último dia do anterior.',
  },
  not_hired: {
    status: 409,
    en: 'A candidate has no contract yet.',
    pt: 'Um candidato ainda não tem contrato.',
  },
});
