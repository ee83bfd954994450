import {
  type DatePlan,
  dayOfDate,
  type Rota,
  type RotaDay,
  type RotaQuery,
  type RotaShift,
} from '@batente/domain';
import type { Actor, Context } from '../../context.ts';
import { mapYielding } from '../../event-loop.ts';
import { findRotaPeople } from '../../repositories/rota.ts';
import { actorWith, todayAt } from '../access.ts';
import { loadPlans, shiftOfPlan } from './plans.ts';

/** Gathers the different shifts of a rota. People share their plans, so each plan is looked at once. */
function shiftList(): { shifts: RotaShift[]; positionOf(plan: DatePlan): number | undefined } {
  const shifts: RotaShift[] = [];
  const byHours = new Map<string, number>();
  const byPlan = new Map<DatePlan, number | undefined>();
  function positionOf(plan: DatePlan): number | undefined {
    const shift = byPlan.has(plan) ? null : shiftOfPlan(plan);
    if (shift) {
      const hours = Object.values(shift).join();
      if (!byHours.has(hours)) byHours.set(hours, shifts.push(shift) - 1);
      byPlan.set(plan, byHours.get(hours));
    }
    return byPlan.get(plan);
  }
  return { shifts, positionOf };
}

export async function readRota(context: Context, actor: Actor, query: RotaQuery): Promise<Rota> {
  // A supervisor who is not in their own team is not on its rota, nor in its counts.
  const { company, scope } =
    actor.scope.reach === 'team' ? await actorWith(context, actor, 'rota.edit') : actor;
  const { from, to } = query;
  const today = todayAt(context, company);
  const [, nearestToToday = today] = [from, today, to].sort();
  const rows = await findRotaPeople(context.db, scope, query, nearestToToday);
  const personIds = rows.map(({ id }) => id);
  const plansOf = await loadPlans(context.db, company, personIds, query);

  const { shifts, positionOf } = shiftList();
  const firstDay = dayOfDate(from);
  const length = dayOfDate(to) - firstDay + 1;
  const people = await mapYielding(rows, (person) => {
    const { calendar, leaveOn, warnings } = plansOf(person.id);
    const days = Array.from({ length }, (_, index): RotaDay | null => {
      const plan = calendar(firstDay + index);
      if (!plan.employed || plan.kind === 'exempt') return null;
      return {
        shift: positionOf(plan),
        changed: plan.overridden || undefined,
        holiday: plan.holiday ?? undefined,
        leave: leaveOn(plan.date),
      };
    });
    return { ...person, days, warnings };
  });
  return { from, to, shifts, people, total: rows[0]?.total ?? 0 };
}
