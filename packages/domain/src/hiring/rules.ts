import type { ErrorCode } from '../catalogue.ts';
import type { Profile } from '../profiles/schemas.ts';
import { isOpenStage } from './schemas.ts';

/** Why a person cannot be hired from their profile, or null if they can. An ex-employee needs an open application. */
export function hiringRefusal({ role, state, formerEmployee, applications }: Profile): ErrorCode | null {
  if (role === 'candidate') return state === 'archived' ? 'candidate_archived' : null;
  if (!formerEmployee) return 'already_employed';
  return applications.some(({ stage }) => isOpenStage(stage)) ? null : 'application_ended';
}
