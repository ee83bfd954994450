import { randomUUID } from 'node:crypto';
import { type Dated, firstVersion, versionOn, withoutChange } from '@batente/domain';
import type { Actor, Context } from '../context.ts';
import type { Database } from '../db/connection.ts';
import { lockCompany } from '../repositories/companies.ts';
import { orNotFound } from './access.ts';
import { audited } from './audit.ts';
import { keepingClosedPlans } from './closings/guard.ts';
import { requireRevision, revisionOf } from './revisions.ts';

interface VersionedRecord<Values> {
  id: string;
  name: string;
  archived: boolean;
  versions: Dated<Values>[];
}

type Edit<Values> = Record<'before' | 'after', VersionedRecord<Values>>;

interface VersionedRecords<Values> {
  list(context: Context, actor: Actor): Promise<VersionedRecord<Values>[]>;
  add(context: Context, actor: Actor, name: string, values: Values): Promise<VersionedRecord<Values>>;
  change(
    context: Context,
    actor: Actor,
    request: { id: string; effectiveOn: string; name?: string; revision?: string },
    change: (versions: Dated<Values>[]) => Dated<Values>[],
  ): Promise<Edit<Values>>;
  removeVersion(context: Context, actor: Actor, id: string, date: string): Promise<Edit<Values>>;
  archive: (context: Context, actor: Actor, id: string) => Promise<void>;
}

/** What schedules and pay rules share: a name, dated versions, and audited changes to both. */
export function versionedRecords<Values extends object>(
  kind: 'schedule' | 'pay_rules',
  find: (db: Database, companyId: string, id?: string) => Promise<VersionedRecord<Values>[]>,
  save: (db: Database, companyId: string, record: VersionedRecord<Values>) => Promise<void>,
): VersionedRecords<Values> {
  const findInUse = async (db: Database, actor: Actor, id?: string): Promise<VersionedRecord<Values>[]> =>
    (await find(db, actor.companyId, id)).filter(({ archived }) => !archived);

  async function lock(db: Database, actor: Actor, id: string): Promise<VersionedRecord<Values>> {
    await lockCompany(db, actor.companyId);
    return orNotFound((await findInUse(db, actor, id))[0]);
  }

  function describe({ name, versions }: VersionedRecord<Values>, date: string): object {
    const { effectiveOn: _from, changed: _changed, ...values } = versionOn(versions, date);
    return { name, ...values };
  }

  const change: VersionedRecords<Values>['change'] = (context, actor, request, changeVersions) =>
    audited(context, actor, async ({ db }, record) => {
      const before = await lock(db, actor, request.id);
      requireRevision(revisionOf(before), request.revision);
      const { effectiveOn, name = before.name } = request;
      const versions = changeVersions(before.versions);
      if (name === before.name && versions === before.versions) return { before, after: before };

      await keepingClosedPlans(db, actor.companyId, { since: effectiveOn }, () =>
        save(db, actor.companyId, { ...before, name, versions }),
      );
      const after = await lock(db, actor, request.id);
      record({
        action: `${kind}.changed`,
        subject: name,
        before: describe(before, effectiveOn),
        after: { ...describe(after, effectiveOn), effectiveOn },
      });
      return { before, after };
    });

  return {
    list: ({ db }, actor) => findInUse(db, actor),
    add: (context, actor, name, values) =>
      audited(context, actor, async ({ db }, record) => {
        const id = randomUUID();
        await save(db, actor.companyId, { id, name, archived: false, versions: [firstVersion(values)] });
        record({ action: `${kind}.created`, subject: name, after: values });
        return lock(db, actor, id);
      }),
    change,
    removeVersion(context, actor, id, effectiveOn) {
      return change(context, actor, { id, effectiveOn }, (versions) => {
        orNotFound(versions.find((version) => version.effectiveOn === effectiveOn));
        return withoutChange<Values>(versions, effectiveOn);
      });
    },
    archive: (context, actor, id) =>
      audited(context, actor, async ({ db }, record) => {
        const before = await lock(db, actor, id);
        await save(db, actor.companyId, { ...before, archived: true });
        record({ action: `${kind}.deleted`, subject: before.name });
      }),
  };
}
