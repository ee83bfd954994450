import { serverUrl } from '@batente/client';
import { ApiError } from '@batente/domain';

/** Calls one of the routes that only `npm run dev` serves. */
export async function askDevServer<Answer>(route: string, body?: object): Promise<Answer> {
  const request = body && {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
  const response = await fetch(`${serverUrl()}/dev/${route}`, request).catch(() => null);
  if (!response) throw new ApiError('unreachable');
  const answer = await response.json();
  if (!response.ok) throw new ApiError(answer.code);
  return answer;
}
