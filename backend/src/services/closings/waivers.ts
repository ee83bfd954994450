import type { Actor, Context } from '../../context.ts';
import { setWaiver, type Waiver, type WaiverKind } from '../../repositories/waivers.ts';
import { visiblePerson } from '../access.ts';
import { audited } from '../audit.ts';
import { requireOpenDays } from './guard.ts';

export async function changeWaiver(
  context: Context,
  actor: Actor,
  kind: WaiverKind,
  { personId, date }: Waiver,
  waived: boolean,
): Promise<void> {
  await visiblePerson(context, actor, personId);
  await audited(context, actor, async ({ db }, record) => {
    await requireOpenDays(db, actor.companyId, [{ personId, from: date, to: date }]);
    await setWaiver(db, kind, { personId, date }, waived);
    record({ action: `${kind}.${waived ? 'created' : 'deleted'}`, personId, subject: date });
  });
}
