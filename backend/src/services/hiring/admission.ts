import { isOpenStage, STAGES } from '@batente/domain';
import type { Context } from '../../context.ts';
import {
  type ApplicationRow,
  findApplications,
  updateReapplying,
  updateStages,
  updateTurnedDown,
} from '../../repositories/applications.ts';
import { findAssignments, lockChecklists } from '../../repositories/checklists.ts';
import { findOpenings } from '../../repositories/openings.ts';
import { markApplied } from '../../repositories/profiles.ts';
import { findTeams, updateTeam } from '../../repositories/teams.ts';
import type { RecordChange } from '../audit.ts';
import { addAssignees, removeAssignees } from '../checklist-assignments.ts';

// What follows from a change of stage or a hiring. Callers hold the company's lock.

/** The people of these applications, by the checklist of their opening. */
async function peopleByChecklist(
  { db }: Context,
  companyId: string,
  applications: ApplicationRow[],
): Promise<(checklistId: string) => string[]> {
  const checklistOf = new Map(
    (await findOpenings(db, companyId)).map(({ id, checklistId }) => [id, checklistId]),
  );
  return (checklistId) =>
    applications
      .filter(({ openingId }) => checklistOf.get(openingId) === checklistId)
      .map(({ personId }) => personId);
}

/**
 * Call it after these people's applications change. An ex-employee may sign in while one of theirs is open.
 * An offer asks for its opening's documents, and they stop being asked for if it falls through.
 */
export async function applyStageEffects(
  context: Context,
  companyId: string,
  personIds: string[],
): Promise<void> {
  if (personIds.length === 0) return;
  const { db } = context;
  await updateTurnedDown(db, personIds);
  const returning = new Set(await updateReapplying(db, personIds));
  const offers = await findApplications(db, companyId, { personIds, stage: 'offer' });
  const offeredWith = await peopleByChecklist(context, companyId, offers);

  for (const checklist of await lockChecklists(db, companyId)) {
    const offered = new Set(offeredWith(checklist.id));
    // An ex-employee who comes back as a candidate does not owe what was asked of them as an employee.
    const outdated = (await findAssignments(db, checklist.id, personIds)).filter(
      ({ personId, byOffer }) => !offered.has(personId) && (byOffer || returning.has(personId)),
    );
    await removeAssignees(
      context,
      checklist,
      outdated.map(({ personId }) => personId),
    );
    await addAssignees(context, checklist, [...offered], { byOffer: true });
  }
}

export interface Hire {
  personId: string;
  /** The application that they were hired through. By default it is the one that got furthest. */
  applicationId?: string;
  /** False for someone who was only deactivated, and is let back in. */
  isNewContract: boolean;
}

/** Otherwise a former supervisor who is hired as a cashier would see their old team's days again. */
async function endSupervision(
  { db }: Context,
  companyId: string,
  record: RecordChange,
  personIds: Set<string>,
): Promise<void> {
  for (const { id, name, supervisors } of await findTeams(db, companyId)) {
    const kept = supervisors.filter((supervisor) => !personIds.has(supervisor.id));
    if (kept.length === supervisors.length) continue;
    await updateTeam(db, id, { supervisorIds: kept.map((supervisor) => supervisor.id) });
    const [before, after] = [supervisors, kept].map((list) => ({
      supervisorIds: list.map((supervisor) => supervisor.name),
    }));
    record({ action: 'team.changed', subject: name, before, after });
  }
}

/** For people who have just joined the staff or come back to it, by whichever route. Their other applications end. */
export async function admitPeople(
  context: Context,
  companyId: string,
  record: RecordChange,
  hires: Hire[],
): Promise<void> {
  if (hires.length === 0) return;
  const { db, clock } = context;
  const personIds = hires.map(({ personId }) => personId);
  const named = new Set(hires.map(({ applicationId }) => applicationId));
  const rankOf = ({ id, stage }: ApplicationRow): number =>
    named.has(id) ? STAGES.length : STAGES.indexOf(stage);

  const open = (await findApplications(db, companyId, { personIds })).filter(({ stage }) =>
    isOpenStage(stage),
  );
  const byRank = open.toSorted((a, b) => rankOf(a) - rankOf(b));
  const winners = [...new Map(byRank.map((application) => [application.personId, application])).values()];
  await updateStages(
    db,
    open.map(({ id }) => id),
    { stage: 'not_selected' },
    clock.now(),
  );
  await updateStages(
    db,
    winners.map(({ id }) => id),
    { stage: 'hired' },
    clock.now(),
  );
  await markApplied(
    db,
    winners.map(({ personId }) => personId),
  );

  const newcomers = hires.filter((hire) => hire.isNewContract).map(({ personId }) => personId);
  await endSupervision(context, companyId, record, new Set(newcomers));
  const hiredWith = await peopleByChecklist(context, companyId, winners);
  for (const checklist of await lockChecklists(db, companyId)) {
    const assignees = [...hiredWith(checklist.id), ...(checklist.forNewHires ? newcomers : [])];
    await addAssignees(context, checklist, assignees);
  }
  await applyStageEffects(
    context,
    companyId,
    open.map(({ personId }) => personId),
  );
}
