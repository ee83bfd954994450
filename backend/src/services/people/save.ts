import { isDeepStrictEqual } from 'node:util';
import {
  ApiError,
  canClockIn,
  contractsOf,
  type EmploymentPeriod,
  firstDifference,
  latestTerms,
  SINCE_ALWAYS,
  termsOn,
} from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import { batchesOf, mapYielding } from '../../event-loop.ts';
import { invitationLetter } from '../../mail/letters/accounts.ts';
import { queueLetters } from '../../mail/outbox.ts';
import { findLockedDates } from '../../repositories/closings.ts';
import { lockCompany } from '../../repositories/companies.ts';
import { findEmploymentHistories, replaceEmploymentHistories } from '../../repositories/employment.ts';
import { findEstablishments } from '../../repositories/establishments.ts';
import { revokeBadges } from '../../repositories/badges.ts';
import { deleteTemplate } from '../../repositories/faces.ts';
import { findPayRules } from '../../repositories/pay-rules.ts';
import {
  findPersonIds,
  lockPeople,
  type PersonDetails,
  upsertPeople,
} from '../../repositories/people-bulk.ts';
import { findActiveHr } from '../../repositories/people.ts';
import { findSchedules } from '../../repositories/schedules.ts';
import { findSites } from '../../repositories/sites.ts';
import { findTeams } from '../../repositories/teams.ts';
import { todayAt } from '../access.ts';
import type { Change, RecordChange } from '../audit.ts';
import { keepingClosedPlans } from '../closings/guard.ts';
import { admitPeople } from '../hiring/admission.ts';
import type { PeopleRules, PersonRecord } from './edit.ts';

/** `before` is null for someone new. */
export interface PersonEdit {
  before: PersonRecord | null;
  after: PersonRecord;
  /** For a hiring, the application that led to it. */
  applicationId?: string;
}

const idsOf = (rows: { id: string }[]): Set<string> => new Set(rows.map(({ id }) => id));

export async function loadPeopleRules(context: Context, actor: Actor): Promise<PeopleRules> {
  const { db } = context;
  const { companyId } = actor;
  const schedules = (await findSchedules(db, companyId)).filter(({ archived }) => !archived);
  return {
    companyId,
    today: todayAt(context, actor.company),
    closedThrough: (await findLockedDates(db, companyId))?.to ?? null,
    author: actor,
    schedules: new Map(schedules.map((schedule) => [schedule.id, schedule])),
    siteIds: idsOf(await findSites(db, companyId)),
    teamIds: idsOf(await findTeams(db, companyId)),
    establishmentIds: idsOf(await findEstablishments(db, companyId)),
    payRulesIds: idsOf((await findPayRules(db, companyId)).filter(({ archived }) => !archived)),
  };
}

/**
 * Reads some people, or all, in order to change them. A company's people change one transaction at a time, so that
 * two HR managers cannot each remove the other.
 */
export async function lockPersonRecords(
  { db }: Context,
  companyId: string,
  personIds?: string[],
): Promise<PersonRecord[]> {
  await lockCompany(db, companyId);
  // Every transaction locks people in the order of their ids, so that none deadlocks.
  const ids = [...new Set(personIds ?? (await findPersonIds(db, companyId)))].sort();
  const records: PersonRecord[] = [];
  for (const batch of batchesOf(ids)) {
    const rows = await lockPeople(db, companyId, batch);
    const histories = await findEmploymentHistories(db, companyId, { personIds: batch });
    records.push(...rows.map((row) => ({ ...row, history: histories.get(row.id) ?? [] })));
  }
  return records;
}

export const staysInHr = (person: Pick<PersonRecord, 'role' | 'active' | 'history'> | null): boolean =>
  person?.role === 'hr' && person.active && !person.history.at(-1)?.lastDay;

async function requireLastingHr({ db }: Context, companyId: string): Promise<void> {
  const managers = await findActiveHr(db, companyId);
  const histories = await findEmploymentHistories(db, companyId, { personIds: [...idsOf(managers)] });
  if (!managers.some((manager) => staysInHr({ ...manager, history: histories.get(manager.id) ?? [] })))
    throw new ApiError('last_hr');
}

function actionOf({ before, after }: PersonEdit): Change['action'] {
  const record = after.role === 'candidate' ? 'candidate' : 'person';
  if (!before) return `${record}.created`;
  if (before.role === 'candidate' && after.role !== 'candidate') return 'person.hired';
  const [was, is] = [before.history.at(-1), after.history.at(-1)];
  if (is?.lastDay && !was?.lastDay && is.hiredOn === was?.hiredOn) return 'person.terminated';
  if (was?.lastDay && !is?.lastDay && is?.hiredOn !== was.hiredOn) return 'person.rehired';
  if (before.active !== after.active) return `${record}.${after.active ? 'reactivated' : 'deactivated'}`;
  return `${record}.changed`;
}

function termsIn(history: EmploymentPeriod[], date: string): object {
  if (history.length === 0) return {};
  const {
    effectiveOn: _from,
    changed: _changed,
    deactivated: _deactivated,
    ...terms
  } = termsOn(history, date);
  const { hiredOn, lastDay } = latestTerms(history);
  return { ...terms, hiredOn, lastDay };
}

/** The log shows the terms as of the last date on which a change was made or undone. */
function changeOf(edit: PersonEdit): Change {
  const { before, after } = edit;
  const setOn = (history: EmploymentPeriod[], date: string): unknown => {
    const period = history.find(({ effectiveOn }) => effectiveOn === date);
    return period?.changed.map((name) => [name, period[name]]);
  };
  const former = before?.history ?? [];
  const effectiveOn = [...former, ...after.history]
    .map((period) => period.effectiveOn)
    .sort()
    .findLast((date) => !isDeepStrictEqual(setOn(former, date) ?? [], setOn(after.history, date) ?? []));
  const describe = ({
    history,
    sessionEpoch: _epoch,
    language: _language,
    ...details
  }: PersonRecord): object => ({
    ...details,
    ...termsIn(history, effectiveOn ?? SINCE_ALWAYS),
  });
  return {
    action: actionOf(edit),
    personId: after.id,
    before: before && describe(before),
    after: { ...describe(after), effectiveOn },
  };
}

const isAtWork = (person: PersonRecord | null): boolean =>
  Boolean(person?.active && person.role !== 'candidate');

const startsContract = ({ before, after }: PersonEdit): boolean =>
  contractsOf(after.history).length > contractsOf(before?.history ?? []).length;

const detailsOf = ({ history: _history, ...details }: PersonRecord): PersonDetails => details;

/** Returns the edits that changed something. */
async function storeEdits(
  { db, clock }: Context,
  companyId: string,
  edits: PersonEdit[],
): Promise<PersonEdit[]> {
  const newDetails = edits.filter(
    ({ before, after }) => !before || !isDeepStrictEqual(detailsOf(before), detailsOf(after)),
  );
  await upsertPeople(
    db,
    companyId,
    newDetails.map(({ after }) => detailsOf(after)),
    clock.now(),
  );

  const newHistories = edits.filter(({ before, after }) => before?.history !== after.history);
  // Someone new, or who had no PIS or CPF, is not in the periods that closed without them.
  const rewritten = newHistories.flatMap(({ before, after }) =>
    before && canClockIn(before) ? { before, after } : [],
  );
  const personIds = rewritten.map(({ before }) => before.id);
  const [since] = rewritten
    .flatMap(({ before, after }) => firstDifference(before.history, after.history) ?? [])
    .sort();
  await keepingClosedPlans(db, companyId, { personIds, since }, () =>
    replaceEmploymentHistories(
      db,
      companyId,
      new Map(newHistories.map(({ after }) => [after.id, after.history])),
    ),
  );
  return [...new Set([...newDetails, ...newHistories])];
}

/**
 * Stores what `draftPerson` and `editPerson` gave. Call it inside `audited`, with people read by
 * `lockPersonRecords`. Returns the edits that changed something.
 */
export async function savePeople(
  context: Context,
  companyId: string,
  record: RecordChange,
  allEdits: PersonEdit[],
): Promise<PersonEdit[]> {
  const { db, clock } = context;
  const edits: PersonEdit[] = [];
  for (const batch of batchesOf(allEdits)) edits.push(...(await storeEdits(context, companyId, batch)));

  if (edits.some(({ before, after }) => staysInHr(before) && !staysInHr(after)))
    await requireLastingHr(context, companyId);
  const leaverIds = edits.flatMap(({ before, after }) => (before?.active && !after.active ? after.id : []));
  for (const id of leaverIds) await deleteTemplate(db, id, clock.now());
  if (leaverIds.length > 0) await revokeBadges(db, leaverIds, clock.now());
  await mapYielding(edits, (edit) => record(changeOf(edit)));
  const hires = edits
    .filter(
      ({ before, after }) => isAtWork(after) && (!isAtWork(before) || startsContract({ before, after })),
    )
    .map((edit) => ({
      personId: edit.after.id,
      applicationId: edit.applicationId,
      isNewContract: startsContract(edit),
    }));
  await admitPeople(context, companyId, record, hires);
  return edits;
}

/** Mails an invitation to those of them who are active and have an e-mail. */
export async function invitePeople(
  context: Context,
  { company }: Actor,
  people: Pick<PersonDetails, 'email' | 'language' | 'active'>[],
): Promise<void> {
  const letters = people.flatMap(({ email, language, active }) =>
    email && active
      ? [invitationLetter(email, language, company.legalName, context.settings.PUBLIC_URL)]
      : [],
  );
  await queueLetters(context, letters);
}
