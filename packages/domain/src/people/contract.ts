import { z } from 'zod';
import { defineErrors } from '../api/errors.ts';
import { clearable, email, id, idParams, isoDate, line, page, pageQuery, paragraph } from '../api/fields.ts';
import { ROLES } from '../api/permissions.ts';
import { defineRoutes } from '../api/route.ts';
import { revision } from '../api/revision.ts';
import { cpf, pis } from '../identifiers.ts';
import { LANGUAGES } from '../language.ts';
import { phone } from '../profiles/phone.ts';
import { EMPLOYEE_KINDS } from '../timesheet/plan.ts';

export const personName = line(120);

export const person = z.object({
  id,
  companyId: id.nullable(),
  role: z.enum(ROLES),
  /** The legal name. */
  name: z.string(),
  /** The social name, if the person gave one in their profile, or else the legal one. */
  displayName: z.string(),
  email: z.string().nullable(),
  pis: z.string().nullable(),
  cpf: z.string().nullable(),
  employeeNumber: z.string().nullable(),
  jobTitle: z.string().nullable(),
  phone: z.string().nullable(),
  // Today's terms, and the latest contract. A candidate has neither.
  kind: z.enum(EMPLOYEE_KINDS),
  establishmentId: id.nullable(),
  teamId: id.nullable(),
  siteIds: z.array(id),
  scheduleId: id.nullable(),
  cycleStartsOn: z.string().nullable(),
  payRulesId: id.nullable(),
  hiredOn: z.string().nullable(),
  lastDay: z.string().nullable(),
  timekeepingStartsOn: z.string().nullable(),
  active: z.boolean(),
  notifyEmail: z.boolean(),
  language: z.enum(LANGUAGES),
  faceEnrolledAt: z.string().nullable(),
  selfEnrollmentAllowed: z.boolean(),
  faceBlockedUntil: z.string().nullable(),
  createdAt: z.string(),
  revision,
});
export type Person = z.output<typeof person>;

/** Punches name their worker by PIS or CPF, so nobody clocks in without one. */
export function canClockIn(someone: {
  role: Person['role'];
  pis?: string | null;
  cpf?: string | null;
}): boolean {
  return someone.role !== 'candidate' && Boolean(someone.pis ?? someone.cpf);
}

/** The terms that HR changes from a date on. */
export const termChanges = z.object({
  kind: z.enum(EMPLOYEE_KINDS).optional(),
  /** Null is the company's own. */
  establishmentId: clearable(id),
  teamId: clearable(id),
  /** Empty allows every site of the company. */
  siteIds: z.array(id).max(500).optional(),
  scheduleId: clearable(id),
  /** A first day of the schedule's cycle; by default, the day on which the person starts on it. */
  cycleStartsOn: clearable(isoDate),
  /** Null is the company's default. */
  payRulesId: clearable(id),
  /** Of the latest contract, whatever `effectiveOn` says. Nothing is missed before it. Null is the day of hiring. */
  timekeepingStartsOn: clearable(isoDate),
  /** When the change starts. Without it that is today, but a first schedule or site also covers all earlier days. */
  effectiveOn: clearable(isoDate),
});
export type TermChanges = z.output<typeof termChanges>;

const personFields = termChanges.extend({
  role: z.enum(ROLES),
  name: personName,
  email: clearable(email),
  pis: clearable(pis),
  cpf: clearable(cpf),
  employeeNumber: clearable(line(20)),
  jobTitle: clearable(line(100)),
  phone: clearable(phone),
  /** `effectiveOn` for a change from one schedule to another, apart from the other terms. */
  scheduleEffectiveOn: clearable(isoDate),
  /** The first day of the latest contract. A date after that contract ended begins another. */
  hiredOn: clearable(isoDate),
  selfEnrollmentAllowed: z.boolean().optional(),
});

export const newPerson = personFields
  .refine((fields) => fields.role !== 'employee' || canClockIn(fields), {
    error: 'pis_or_cpf_required',
    path: ['pis'],
  })
  .refine((fields) => fields.role === 'employee' || fields.email, {
    error: 'email_required',
    path: ['email'],
  });
export type NewPerson = z.output<typeof newPerson>;

export const personChanges = personFields.partial().extend({
  revision,
  /** For a change of the caller's own e-mail: the code that was mailed to the new address. */
  emailCode: clearable(line(20)),
});
export type PersonChanges = z.output<typeof personChanges>;

export const PEOPLE_SORTS = ['name', 'employeeNumber', 'jobTitle', 'team', 'schedule', 'hiredOn'] as const;

const peopleQuery = pageQuery.extend({
  search: paragraph(120).optional(),
  /** Employees and HR when absent. */
  role: z.enum([...ROLES, 'any']).optional(),
  state: z.enum(['active', 'inactive']).optional(),
  teamId: id.optional(),
  siteId: id.optional(),
  establishmentId: id.optional(),
  /** `missing` is those of `none` who need one: they clock in, and are not exempt. */
  scheduleId: z.enum(['none', 'missing']).or(id).optional(),
  sort: z.enum(PEOPLE_SORTS).optional(),
  direction: z.enum(['asc', 'desc']).optional(),
});
export type PeopleQuery = z.output<typeof peopleQuery>;

export const peopleRoutes = defineRoutes({
  listPeople: {
    method: 'GET',
    path: '/people',
    access: 'people.manage',
    summary:
      'People by name, searched by name, e-mail, PIS, CPF or number, and filtered by their terms of today',
    query: peopleQuery,
    response: page(person),
  },
  getPerson: {
    method: 'GET',
    path: '/people/:id',
    access: 'people.manage',
    summary: 'One person',
    params: idParams,
    response: person,
  },
  createPerson: {
    method: 'POST',
    path: '/people',
    access: 'people.manage',
    status: 201,
    summary: 'Add a person, and mail their invitation if they have an e-mail',
    body: newPerson,
    response: person,
  },
  updatePerson: {
    method: 'PUT',
    path: '/people/:id',
    access: 'people.manage',
    summary: 'Change a person. Fields that are left out keep their value',
    params: idParams,
    body: personChanges,
    response: person,
  },
  sendOwnEmailCode: {
    method: 'POST',
    path: '/me/email-code',
    access: 'people.manage',
    summary: 'Mail a code to the address that the caller wants to change their own to',
    body: z.object({ email }),
  },
  deactivatePerson: {
    method: 'DELETE',
    path: '/people/:id',
    access: 'people.manage',
    summary: 'Deactivate a person and erase their face template. Their punches stay',
    params: idParams,
  },
  reactivatePerson: {
    method: 'POST',
    path: '/people/:id/reactivate',
    access: 'people.manage',
    summary: 'Let a deactivated person back in',
    params: idParams,
  },
  resendInvitation: {
    method: 'POST',
    path: '/people/:id/invite',
    access: 'people.manage',
    summary: "Mail a person's invitation again",
    params: idParams,
  },
  signOutEverywhere: {
    method: 'POST',
    path: '/people/:id/sign-out',
    access: 'people.manage',
    summary: "End all of a person's sign-ins, as after a lost phone",
    params: idParams,
  },
});

export const peopleErrors = defineErrors({
  pis_or_cpf_required: {
    field: 'pis',
    en: 'An employee needs a PIS or a CPF.',
    pt: 'O funcionário precisa de PIS ou CPF.',
  },
  email_taken: {
    status: 409,
    field: 'email',
    en: 'Someone in the company already has this e-mail.',
    pt: 'Alguém na empresa já usa este e-mail.',
  },
  email_code_needed: {
    field: 'emailCode',
    en: 'Changing your own e-mail takes a code sent to the new address.',
    pt: 'Para trocar o seu próprio e-mail, é preciso o código enviado ao novo endereço.',
  },
  email_code_wrong: {
    field: 'emailCode',
    en: 'This code is wrong, has expired or was sent to another address.',
    pt: 'Este código está errado, expirou ou foi enviado a outro endereço.',
  },
  pis_taken: {
    status: 409,
    field: 'pis',
    en: 'Someone in the company already has this PIS.',
    pt: 'Alguém na empresa já tem este PIS.',
  },
  cpf_taken: {
    status: 409,
    field: 'cpf',
    en: 'Someone in the company already has this CPF.',
    pt: 'Alguém na empresa já tem este CPF.',
  },
  employee_number_taken: {
    status: 409,
    field: 'employeeNumber',
    en: 'Someone in the company already has this number.',
    pt: 'Alguém na empresa já tem esta matrícula.',
  },
  email_required: {
    field: 'email',
    en: 'HR managers and candidates need an e-mail.',
    pt: 'Quem é do RH ou candidato precisa de e-mail.',
  },
  unknown_schedule: {
    field: 'scheduleId',
    en: 'This schedule does not exist.',
    pt: 'Esta escala não existe.',
  },
  cycle_start_required: {
    field: 'cycleStartsOn',
    en: 'This schedule rotates. Give the cycle’s start: any date on which the person is on its day 1.',
    pt: 'Esta escala é de revezamento. Informe o início do ciclo: qualquer data em que a pessoa está no dia 1.',
  },
  unknown_site: {
    field: 'siteIds',
    en: 'One of these sites does not exist.',
    pt: 'Um destes locais não existe.',
  },
  last_hr: {
    status: 409,
    en: 'The company needs at least one active HR manager.',
    pt: 'A empresa precisa de pelo menos uma pessoa ativa no RH.',
  },
  staff_to_candidate: {
    status: 409,
    field: 'role',
    en: 'Someone who was hired cannot become a candidate.',
    pt: 'Quem já foi contratado não pode virar candidato.',
  },
  cannot_invite: {
    status: 409,
    en: 'Only an active person with an e-mail can be invited.',
    pt: 'Só é possível convidar uma pessoa ativa e com e-mail.',
  },
});
