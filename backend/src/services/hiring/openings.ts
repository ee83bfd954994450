import {
  ApiError,
  foldForSearch,
  type Opening,
  type OpeningFields,
  type Page,
  STAGES,
} from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import { findApplications } from '../../repositories/applications.ts';
import { findChecklists } from '../../repositories/checklists.ts';
import { lockCompany } from '../../repositories/companies.ts';
import {
  countApplications,
  deleteOpening,
  findOpenings,
  findTitles,
  hasApplications,
  insertOpening,
  type OpeningRow,
  updateOpening,
} from '../../repositories/openings.ts';
import { orNotFound } from '../access.ts';
import { audited, type RecordChange } from '../audit.ts';
import { loadPeopleRules } from '../people/save.ts';
import { requireRevision, revisionOf } from '../revisions.ts';
import { applyStageEffects } from './admission.ts';

type EditableFields = Omit<OpeningRow, 'id' | 'companyId' | 'createdAt'>;

function editableFields(opening: OpeningFields): EditableFields {
  const { title, places, listed, closed } = opening;
  const { teamId = null, siteId = null, scheduleId = null, checklistId = null } = opening;
  return { title, places, teamId, siteId, scheduleId, checklistId, listed, closed };
}

/** An audited change under the company's lock, which changes to people take too. */
export function changingHiring<T>(
  context: Context,
  actor: Actor,
  change: (context: Context, record: RecordChange) => Promise<T>,
): Promise<T> {
  return audited(context, actor, async (context, record) => {
    await lockCompany(context.db, actor.companyId);
    // The log is of what HR does, and must keep no trace of a candidate who later erases their data.
    return change(context, actor.scope.reach === 'company' ? record : () => undefined);
  });
}

export async function listOpenings({ db }: Context, { companyId }: Actor): Promise<Page<Opening>> {
  const rows = await findOpenings(db, companyId);
  const groups = await countApplications(db, companyId);
  const sizes = new Map(groups.map(({ openingId, stage, size }) => [openingId + stage, size]));
  const items = rows.map((row) => ({
    ...row,
    revision: revisionOf(editableFields(row)),
    createdAt: row.createdAt.toISOString(),
    counts: Object.fromEntries(
      STAGES.map((stage) => [stage, sizes.get(row.id + stage) ?? 0]),
    ) as Opening['counts'],
  }));
  return { items, nextCursor: null };
}

async function readOpening(context: Context, actor: Actor, id: string): Promise<Opening> {
  return orNotFound((await listOpenings(context, actor)).items.find((opening) => opening.id === id));
}

export async function findOpening({ db }: Context, { companyId }: Actor, id: string): Promise<OpeningRow> {
  return orNotFound((await findOpenings(db, companyId)).find((opening) => opening.id === id));
}

async function findOpenOpenings({ db }: Context, { companyId }: Actor): Promise<OpeningRow[]> {
  return (await findOpenings(db, companyId)).filter(({ closed }) => !closed);
}

export async function listListedOpenings(context: Context, actor: Actor): Promise<Page<OpeningRow>> {
  return { items: (await findOpenOpenings(context, actor)).filter(({ listed }) => listed), nextCursor: null };
}

export async function listPositions(context: Context, actor: Actor): Promise<Page<string>> {
  return { items: await findTitles(context.db, actor.companyId), nextCursor: null };
}

/** "padeiro" finds "Padeiro". */
async function findByTitle(context: Context, actor: Actor, title: string): Promise<OpeningRow | undefined> {
  const open = await findOpenOpenings(context, actor);
  return open.find((opening) => foldForSearch(opening.title) === foldForSearch(title));
}

async function requireValid(
  context: Context,
  actor: Actor,
  fields: EditableFields,
  id?: string,
): Promise<void> {
  const { title, closed, teamId, siteId, scheduleId, checklistId } = fields;
  const namesake = await findByTitle(context, actor, title);
  if (namesake && namesake.id !== id && !closed) throw new ApiError('opening_title_taken');

  const known = await loadPeopleRules(context, actor);
  if (teamId && !known.teamIds.has(teamId)) throw new ApiError('unknown_team');
  if (siteId && !known.siteIds.has(siteId)) throw new ApiError('unknown_site', { siteId: 'unknown_site' });
  if (scheduleId && !known.schedules.has(scheduleId)) throw new ApiError('unknown_schedule');
  if (checklistId && (await findChecklists(context.db, actor.companyId, checklistId)).length === 0)
    throw new ApiError('unknown_checklist');
}

function createOpening(
  { db, clock }: Context,
  { companyId }: Actor,
  record: RecordChange,
  fields: Partial<EditableFields> & { title: string },
): Promise<OpeningRow> {
  record({ action: 'opening.created', subject: fields.title, after: fields });
  return insertOpening(db, { ...fields, companyId, createdAt: clock.now() });
}

/** The open opening with this title, which is added if there is none. Call it inside `changingHiring`. */
export async function openingTitled(
  context: Context,
  actor: Actor,
  record: RecordChange,
  title: string,
): Promise<OpeningRow> {
  return (await findByTitle(context, actor, title)) ?? createOpening(context, actor, record, { title });
}

export function addOpening(context: Context, actor: Actor, body: OpeningFields): Promise<Opening> {
  const fields = editableFields(body);
  return changingHiring(context, actor, async (context, record) => {
    await requireValid(context, actor, fields);
    const { id } = await createOpening(context, actor, record, fields);
    return readOpening(context, actor, id);
  });
}

export function changeOpening(
  context: Context,
  actor: Actor,
  id: string,
  body: OpeningFields,
): Promise<Opening> {
  const after = editableFields(body);
  return changingHiring(context, actor, async (context, record) => {
    const before = editableFields(await findOpening(context, actor, id));
    requireRevision(revisionOf(before), body.revision);
    await requireValid(context, actor, after, id);
    await updateOpening(context.db, id, after);

    if (after.checklistId !== before.checklistId) {
      const offers = await findApplications(context.db, actor.companyId, { openingId: id, stage: 'offer' });
      await applyStageEffects(
        context,
        actor.companyId,
        offers.map(({ personId }) => personId),
      );
    }
    const verb = after.closed === before.closed ? 'changed' : after.closed ? 'ended' : 'reopened';
    record({ action: `opening.${verb}`, subject: after.title, before, after });
    return readOpening(context, actor, id);
  });
}

export function removeOpening(context: Context, actor: Actor, id: string): Promise<void> {
  return changingHiring(context, actor, async (context, record) => {
    const opening = await findOpening(context, actor, id);
    if (await hasApplications(context.db, id)) throw new ApiError('opening_in_use');
    await deleteOpening(context.db, id);
    record({ action: 'opening.deleted', subject: opening.title, before: editableFields(opening) });
  });
}
