import { type Access, ApiError } from '@batente/domain';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context.ts';
import { findAccountHolder } from '../repositories/people.ts';
import { actorWith } from '../services/access.ts';
import type { CallerFor } from './controller.ts';

/** Decides from the token and the database, never from what the request says about itself. */
export async function authorize(context: Context, access: Access, header = ''): Promise<CallerFor<Access>> {
  if (access === 'public') return null;
  const token = header.replace(/^Bearer /i, '');
  if (access === 'companion') return { companionId: context.tokens.readCompanion(token) };
  if (access === 'token') return context.tokens.readSender(token);

  const claims = context.tokens.readPerson(token);
  const holder = await findAccountHolder(context.db, claims.sub);
  if (holder?.sessionEpoch !== claims.epoch) throw new ApiError('signed_out');
  if (!holder.active) throw new ApiError('person_inactive');
  if (access === 'account') return holder;
  return actorWith(context, holder, access);
}

/** The person or companion who made an authorised request. On a public route, everyone is the same caller. */
export function callerIdOf(request: FastifyRequest): string {
  const caller = request.getDecorator<{ id?: string; sub?: string; companionId?: string } | null>('actor');
  return caller?.companionId ?? caller?.sub ?? caller?.id ?? '';
}
