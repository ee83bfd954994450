import { randomUUID } from 'node:crypto';
import {
  addDays,
  ApiError,
  canClockIn,
  defaultCycleStart,
  type EmploymentPeriod,
  firstPeriod,
  type Language,
  latestContractDate,
  latestTerms,
  maySignIn,
  type NewPerson,
  type PersonChanges,
  SINCE_ALWAYS,
  termsOn,
  timekeepingStartAfter,
  withHiringDate,
  withTerms,
  withTimekeepingStart,
} from '@batente/domain';
import type { PersonDetails } from '../../repositories/people-bulk.ts';
import type { ScheduleHistory } from '../../repositories/schedules.ts';

// The rules of adding and changing a person. They do no I/O, so that a form and a 10,000-row import share them.

/** A person with their employment history, which is empty for a candidate. */
export interface PersonRecord extends PersonDetails {
  history: EmploymentPeriod[];
}

/** What the rules need to know of the company. The lists leave out what was archived. */
export interface PeopleRules {
  companyId: string;
  today: string;
  /** The last date of the latest closed period. */
  closedThrough: string | null;
  /** Who makes the change. New people get their language. */
  author: { id: string; language: Language };
  /** An address that the author has shown to be theirs. */
  provenEmail?: string;
  schedules: Map<string, ScheduleHistory>;
  siteIds: Set<string>;
  teamIds: Set<string>;
  establishmentIds: Set<string>;
  payRulesIds: Set<string>;
}

/** Someone keeps a schedule or pay rules that were archived, but nobody new is given them. */
function requireKnownIds(rules: PeopleRules, history: EmploymentPeriod[], changes: PersonChanges): void {
  const isUnknown = (
    term: 'scheduleId' | 'teamId' | 'establishmentId' | 'payRulesId',
    known: { has(id: string): boolean },
  ): boolean => {
    const id = changes[term];
    return Boolean(id && !known.has(id) && termsOn(history, rules.today)[term] !== id);
  };
  if (isUnknown('scheduleId', rules.schedules)) throw new ApiError('unknown_schedule');
  if (isUnknown('teamId', rules.teamIds)) throw new ApiError('unknown_team');
  if (isUnknown('establishmentId', rules.establishmentIds)) throw new ApiError('unknown_establishment');
  if (isUnknown('payRulesId', rules.payRulesIds)) throw new ApiError('unknown_pay_rules');
  if (changes.siteIds?.some((id) => !rules.siteIds.has(id))) throw new ApiError('unknown_site');
}

/** A first schedule or first sites also cover the latest contract's earlier days, except closed ones. */
export function firstOpenDate({ closedThrough, today }: PeopleRules, history: EmploymentPeriod[]): string {
  const { hiredOn } = latestTerms(history);
  if (closedThrough && hiredOn && hiredOn <= closedThrough) return addDays(closedThrough, 1);
  const beganOn = latestContractDate(history);
  return beganOn < today ? beganOn : today;
}

function withSchedule(
  rules: PeopleRules,
  history: EmploymentPeriod[],
  changes: PersonChanges,
): EmploymentPeriod[] {
  const isFirst = history.every((period) => period.scheduleId === null);
  const date =
    changes.effectiveOn ??
    (isFirst ? firstOpenDate(rules, history) : (changes.scheduleEffectiveOn ?? rules.today));
  const inForce = termsOn(history, date);
  const { scheduleId = inForce.scheduleId } = changes;
  const versions = rules.schedules.get(scheduleId ?? '')?.versions;
  if (scheduleId === inForce.scheduleId)
    return !scheduleId || versions?.every(({ weekly }) => weekly)
      ? history
      : withTerms(history, date, { cycleStartsOn: changes.cycleStartsOn ?? undefined });

  const startsOn = date === SINCE_ALWAYS ? (inForce.hiredOn ?? rules.today) : date;
  const cycle = versions?.findLast(({ weekly }) => !weekly);
  // Someone who worked here before time-keeping started may be on any day of the cycle.
  if (cycle && !changes.cycleStartsOn && timekeepingStartAfter(inForce, startsOn))
    throw new ApiError('cycle_start_required');
  return withTerms(history, date, {
    scheduleId,
    cycleStartsOn: cycle ? (changes.cycleStartsOn ?? defaultCycleStart(cycle, startsOn)) : null,
  });
}

function withSites(
  rules: PeopleRules,
  history: EmploymentPeriod[],
  { siteIds, effectiveOn }: PersonChanges,
): EmploymentPeriod[] {
  if (!siteIds) return history;
  const isFirst = history.every((period) => period.siteIds.length === 0);
  const date = effectiveOn ?? (isFirst ? firstOpenDate(rules, history) : rules.today);
  // Those that stay keep their order, so that the same sites in another order are no change.
  const kept = termsOn(history, date).siteIds.filter((id) => siteIds.includes(id));
  return withTerms(history, date, { siteIds: [...new Set([...kept, ...siteIds])] });
}

function editHistory(
  rules: PeopleRules,
  before: EmploymentPeriod[],
  fields: PersonChanges,
): EmploymentPeriod[] {
  const { companyId, today } = rules;
  const isNew = before.length === 0;
  const changes = isNew ? { ...fields, effectiveOn: SINCE_ALWAYS } : fields;
  let history = isNew ? [firstPeriod(companyId, { hiredOn: today })] : before;
  requireKnownIds(rules, history, changes);

  if (changes.hiredOn) history = withHiringDate(history, changes.hiredOn);
  if (changes.timekeepingStartsOn !== undefined)
    history = withTimekeepingStart(history, changes.timekeepingStartsOn);
  history = withTerms(history, changes.effectiveOn ?? today, {
    kind: changes.kind,
    teamId: changes.teamId,
    establishmentId: changes.establishmentId === null ? companyId : changes.establishmentId,
    payRulesId: changes.payRulesId === null ? companyId : changes.payRulesId,
  });
  return withSites(rules, withSchedule(rules, history, changes), changes);
}

/** Someone who comes back signs in again. */
export function withActive(person: PersonRecord, active: boolean): PersonRecord {
  return { ...person, active, sessionEpoch: person.sessionEpoch + Number(active && !person.active) };
}

/** A contract that ends or begins also decides whether the person is active. */
export function withHistory(person: PersonRecord, history: EmploymentPeriod[], today: string): PersonRecord {
  const before = person.history.at(-1);
  const { lastDay, deactivated } = latestTerms(history);
  const endChanged = before && (before.lastDay !== lastDay || before.deactivated !== deactivated);
  return withActive({ ...person, history }, endChanged ? maySignIn(history, today) : person.active);
}

/** The person after a change, or a refusal. Giving a candidate another role hires them. */
export function editPerson(rules: PeopleRules, before: PersonRecord, changes: PersonChanges): PersonRecord {
  const {
    role = before.role,
    name = before.name,
    email = before.email,
    pis = before.pis,
    cpf = before.cpf,
    employeeNumber = before.employeeNumber,
    jobTitle = before.jobTitle,
    phone = before.phone,
    selfEnrollmentAllowed = before.selfEnrollmentAllowed,
  } = changes;
  // Whoever held the old address must not stay signed in.
  const lostAddress = before.email !== null && email !== before.email && before.id !== rules.author.id;
  const after = {
    ...before,
    ...{ role, name, email, pis, cpf, employeeNumber, jobTitle, phone, selfEnrollmentAllowed },
    sessionEpoch: before.sessionEpoch + Number(lostAddress),
  };

  if (role === 'candidate' && before.role !== 'candidate') throw new ApiError('staff_to_candidate');
  if (before.role === 'candidate' && role !== 'candidate' && !before.active)
    throw new ApiError('candidate_archived');
  if (role !== 'employee' && !email && (before.email || role !== before.role))
    throw new ApiError('email_required');
  if (before.id === rules.author.id && email && email !== before.email && email !== rules.provenEmail)
    throw new ApiError('email_code_needed');
  // Earlier punches go into the legal files under this number, so it can be corrected but not removed.
  if (!canClockIn(after) && (role === 'employee' || canClockIn(before)))
    throw new ApiError('pis_or_cpf_required');
  if (role === 'candidate') return after;
  return withHistory(after, editHistory(rules, before.history, changes), rules.today);
}

/** A person who is not stored yet, or a refusal. */
export function draftPerson(rules: PeopleRules, fields: NewPerson): PersonRecord {
  const blank: PersonRecord = {
    id: randomUUID(),
    role: fields.role,
    name: fields.name,
    email: null,
    pis: null,
    cpf: null,
    employeeNumber: null,
    jobTitle: null,
    phone: null,
    active: true,
    language: rules.author.language,
    selfEnrollmentAllowed: false,
    sessionEpoch: 0,
    history: [],
  };
  return editPerson(rules, blank, fields);
}
