import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { createHttpApi } from '../../packages/client/src/http-api.ts';

test.each([
  ['a code that the app knows', 403, { code: 'forbidden', message: 'No.' }, 'forbidden'],
  ['a code of a newer server', 409, { code: 'moon_is_full', message: 'Not tonight.' }, 'refused'],
  ['a gateway’s own JSON', 502, { code: 502, message: 'Bad gateway' }, 'unreachable'],
  ['a captive portal', 200, '<html>Log in to the Wi-Fi</html>', 'unreachable'],
])('%s is told apart', async (_answer, status, body, code) => {
  const server = createServer((_request, response) =>
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body)),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const api = createHttpApi(`http://127.0.0.1:${server.address().port}`, () => null);
  await expect(api.checkHealth({})).rejects.toMatchObject({ code });
});
