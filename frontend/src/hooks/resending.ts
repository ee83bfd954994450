import { createResender } from '@batente/client';
import type { CallOptions } from '@batente/domain';
import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../runtime/contexts';

/** How many writes each record has had from this device, by its route parameters. */
const writesMade = new Map<string, number>();

type Send = <Answer>(
  route: string,
  params: object | undefined,
  write: (options: CallOptions) => Promise<Answer>,
) => Promise<Answer>;

/** Sends one form's or button's writes so that trying again after a lost answer changes nothing more. */
export function useResending(firstKey?: string): Send {
  const { newId } = useServices();
  const [resend] = useState(() => createResender(newId, firstKey));
  return async (route, params, write) => {
    // "Deactivate" after "reactivate" is a new write, even if an earlier "deactivate" was never answered.
    const record = hashKey([params]);
    const count = writesMade.get(record) ?? 0;
    const answer = await resend(`${route} ${record} ${count}`, write);
    if (params) writesMade.set(record, count + 1);
    return answer;
  };
}
