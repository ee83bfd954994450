import { ApiError, type Holiday, nationalHolidays, type NewHoliday, type Page } from '@batente/domain';
import type { Actor, Context } from '../context.ts';
import { deleteHoliday, findHolidays, insertHoliday } from '../repositories/holidays.ts';
import { findSites } from '../repositories/sites.ts';
import { orNotFound, todayAt } from './access.ts';
import { audited } from './audit.ts';
import { keepingClosedPlans } from './closings/guard.ts';

export async function listHolidays(
  context: Context,
  actor: Actor,
  askedYear?: number,
): Promise<Page<Holiday>> {
  const year = askedYear ?? Number(todayAt(context, actor.company).slice(0, 4));
  const items = [...nationalHolidays(year), ...(await findHolidays(context.db, actor.companyId))]
    .filter(({ date }) => date.startsWith(String(year)))
    .map((holiday) => ({ id: null, ...holiday }))
    .sort((a, b) => a.date.localeCompare(b.date));
  return { items, nextCursor: null };
}

export function addHoliday(context: Context, actor: Actor, fields: NewHoliday): Promise<Holiday> {
  return audited(context, actor, async ({ db }, record) => {
    const sites = await findSites(db, actor.companyId);
    const siteIds = sites.map(({ id }) => id).filter((id) => fields.siteIds.includes(id));
    if (siteIds.length < new Set(fields.siteIds).size) throw new ApiError('unknown_site');
    const everySite = siteIds.length === 0 || siteIds.length === sites.length;
    record({ action: 'holiday.created', subject: fields.name, after: { date: fields.date, siteIds } });
    return keepingClosedPlans(db, actor.companyId, { since: fields.date }, () =>
      insertHoliday(db, { ...fields, companyId: actor.companyId, siteIds, everySite }),
    );
  });
}

export function removeHoliday(context: Context, actor: Actor, id: string): Promise<void> {
  return audited(context, actor, async ({ db }, record) => {
    const { name, date, siteIds } = orNotFound(
      (await findHolidays(db, actor.companyId)).find((holiday) => holiday.id === id),
    );
    await keepingClosedPlans(db, actor.companyId, { since: date }, () =>
      deleteHoliday(db, actor.companyId, id),
    );
    record({ action: 'holiday.deleted', subject: name, before: { date, siteIds } });
  });
}
