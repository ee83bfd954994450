import { apiAt } from '../support/client.ts';

/** Makes a recorded call. A file's bytes become text, so that the answer can be kept as JSON. */
export async function answerTo(serverUrl: string, { token, route, input }) {
  const answer = await apiAt(serverUrl, () => token)[route](input);
  return answer.bytes ? { text: Buffer.from(answer.bytes).toString() } : answer;
}
