import { type Api, ApiError } from '@batente/domain';

/** A device's connection, which can be down or lose the server's answers. */
export function createLine() {
  const line = {
    state: 'up' as 'up' | 'down' | 'losesAnswers',
    to: (api: Api): Api =>
      new Proxy(api, {
        get: (target, route) => async (input) => {
          const answer = line.state === 'down' ? null : await target[route](input);
          if (line.state !== 'up' || !answer) throw new ApiError('unreachable');
          return answer;
        },
      }),
  };
  return line;
}
