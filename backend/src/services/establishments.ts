import type { Establishment, EstablishmentFields, Page } from '@batente/domain';
import type { Actor, Context } from '../context.ts';
import { lockCompany, updateCompany } from '../repositories/companies.ts';
import {
  type EstablishmentRow,
  findEstablishments,
  insertEstablishment,
  updateEstablishment,
} from '../repositories/establishments.ts';
import { orNotFound } from './access.ts';
import { audited } from './audit.ts';
import { requireRevision, revisionOf } from './revisions.ts';

function toEstablishment(row: EstablishmentRow): Establishment {
  return { ...row, revision: revisionOf([row.legalName, row.cnpj, row.address]) };
}

export async function listEstablishments({ db }: Context, actor: Actor): Promise<Page<Establishment>> {
  return { items: (await findEstablishments(db, actor.companyId)).map(toEstablishment), nextCursor: null };
}

export function addEstablishment(
  context: Context,
  actor: Actor,
  { revision: _revision, ...fields }: EstablishmentFields,
): Promise<Establishment> {
  return audited(context, actor, async ({ db }, record) => {
    const after = await insertEstablishment(db, { ...fields, companyId: actor.companyId });
    record({ action: 'establishment.created', subject: after.legalName, after });
    return toEstablishment(after);
  });
}

export function changeEstablishment(
  context: Context,
  actor: Actor,
  id: string,
  { revision, ...fields }: EstablishmentFields,
): Promise<Establishment> {
  return audited(context, actor, async ({ db }, record) => {
    await lockCompany(db, actor.companyId);
    const before = orNotFound((await findEstablishments(db, actor.companyId)).find((row) => row.id === id));
    requireRevision(toEstablishment(before).revision, revision);
    const after = await updateEstablishment(db, id, fields);
    if (id === actor.companyId) await updateCompany(db, id, { legalName: after.legalName, cnpj: after.cnpj });
    record({ action: 'establishment.changed', subject: after.legalName, before, after });
    return toEstablishment(after);
  });
}
