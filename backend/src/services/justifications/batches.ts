import { randomUUID } from 'node:crypto';
import {
  ApiError,
  batchChanges,
  type BatchPreview,
  type CorrectionBatch,
  type DayChange,
  endedIncomplete,
  minuteOf,
  type NewBatch,
  type Page,
  type PageQuery,
  type TimesheetDay,
} from '@batente/domain';
import { type Actor, type Context, withoutSaving } from '../../context.ts';
import { lockCompany } from '../../repositories/companies.ts';
import { findBatchPeople, insertBatch, pageOfBatches } from '../../repositories/correction-batches.ts';
import { findJustifications } from '../../repositories/justifications.ts';
import { countStaff } from '../../repositories/people-list.ts';
import { findSites } from '../../repositories/sites.ts';
import type { Employee } from '../../repositories/timesheet-facts.ts';
import { orNotFound } from '../access.ts';
import { audited } from '../audit.ts';
import { timeAt } from '../days/time-at.ts';
import { readTimesheet } from '../timesheet/read.ts';
import { annulDecisions, mailOutcome, requireChangeableDays } from './decide.ts';
import { ownIdToExclude, describeChanges } from './read.ts';

interface PersonDay {
  person: Employee;
  day: TimesheetDay;
}

async function readDayOfEach(
  context: Context,
  { company }: Actor,
  people: Employee[],
  date: string,
): Promise<PersonDay[]> {
  const all = [];
  for await (const { person, days } of readTimesheet(context, { company, people }, { from: date, to: date }))
    all.push({ person, day: orNotFound(days[0]) });
  return all;
}

async function chosenPeople(context: Context, actor: Actor, batch: NewBatch): Promise<Employee[]> {
  const { db } = context;
  const { personIds, siteId } = batch;
  const scope = personIds ? { ...actor.scope, personIds } : actor.scope;
  if (personIds && (await countStaff(db, scope)) < new Set(personIds).size) throw new ApiError('not_found');
  if (siteId) orNotFound((await findSites(db, actor.companyId)).find(({ id }) => id === siteId));
  const excludedId = await ownIdToExclude(context, actor);
  return (await findBatchPeople(db, scope, batch)).filter(({ id }) => id !== excludedId);
}

/** Stores a batch, and returns each chosen person's day from before it, with what it changes there. */
async function saveBatch(
  context: Context,
  actor: Actor,
  id: string,
  batch: NewBatch,
): Promise<(PersonDay & { changes: DayChange[] })[]> {
  const { date, text } = batch;
  const at = context.clock.now();
  const days = await readDayOfEach(context, actor, await chosenPeople(context, actor, batch), date);
  // Someone who says that they were ill that day must not be filled in as having worked.
  const pending = await findJustifications(context.db, actor.scope, {
    state: 'pending',
    from: date,
    to: date,
  });
  const undecidedIds = new Set(pending.map(({ personId }) => personId));
  const planned = days.map((each) => ({
    ...each,
    changes: undecidedIds.has(each.person.id) ? [] : batchChanges(batch, each.day, minuteOf(at)),
  }));
  const members = planned.flatMap(({ person, changes }) =>
    changes.length > 0 ? { personId: person.id, date, endDate: date, changes } : [],
  );
  await requireChangeableDays(context, actor, members);
  await insertBatch(
    context.db,
    { id, companyId: actor.companyId, authorId: actor.id, date, text, at },
    members,
  );
  return planned;
}

const missingMinutes = ({ hours }: TimesheetDay): number => hours.missing + hours.bankDebit;

export function previewBatch(context: Context, actor: Actor, batch: NewBatch): Promise<BatchPreview> {
  return withoutSaving(context, async (context) => {
    const planned = (await saveBatch(context, actor, randomUUID(), batch)).filter(
      ({ day, changes }) => changes.length > 0 || missingMinutes(day) > 0 || endedIncomplete(day),
    );
    const daysAfter = await readDayOfEach(
      context,
      actor,
      planned.map(({ person }) => person),
      batch.date,
    );
    const people = planned.map(({ person, day, changes }, index) => {
      const after = orNotFound(daysAfter[index]).day;
      return {
        personId: person.id,
        personName: person.displayName,
        changes: changes.length > 0,
        times: day.counted.map((minute) => timeAt(day.plan.zone, minute)),
        addedTimes: describeChanges(changes, day.plan.zone).addedTimes,
        missingBeforeMin: missingMinutes(day),
        missingAfterMin: missingMinutes(after),
        incompleteAfter: endedIncomplete(after),
      };
    });
    return { people };
  });
}

export function listBatches({ db }: Context, actor: Actor, query: PageQuery): Promise<Page<CorrectionBatch>> {
  return pageOfBatches(db, actor.scope, query);
}

async function readBatch({ db }: Context, actor: Actor, id: string): Promise<CorrectionBatch> {
  return orNotFound((await pageOfBatches(db, actor.scope, { id, limit: 1 })).items[0]);
}

export function applyBatch(context: Context, actor: Actor, batch: NewBatch): Promise<CorrectionBatch> {
  const { date, text } = batch;
  const id = randomUUID();
  return audited(context, actor, async (context, record) => {
    // If two corrections are sent at once, the second must see what the first one changed.
    await lockCompany(context.db, actor.companyId);
    const corrected = (await saveBatch(context, actor, id, batch)).filter(
      ({ changes }) => changes.length > 0,
    );
    if (corrected.length === 0) throw new ApiError('nothing_to_correct');

    for (const { person, day, changes } of corrected) {
      const after = { ...describeChanges(changes, day.plan.zone), comment: text };
      record({ action: 'correction.created', personId: person.id, subject: date, after });
    }
    const notices = corrected.map(({ person, changes }) => ({
      personId: person.id,
      date,
      endDate: date,
      changes,
    }));
    await mailOutcome(context, notices, 'corrected');
    return readBatch(context, actor, id);
  });
}

export function annulBatch(
  context: Context,
  actor: Actor,
  id: string,
  comment: string,
): Promise<CorrectionBatch> {
  return audited(context, actor, async (context, record) => {
    await readBatch(context, actor, id);
    for (const { personId, date } of await annulDecisions(context, actor, { batchId: id }, comment))
      record({ action: 'correction.annulled', personId, subject: date, after: { comment } });
    return readBatch(context, actor, id);
  });
}
