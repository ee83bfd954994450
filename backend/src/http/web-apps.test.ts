import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import fastify from 'fastify';
import { afterAll, expect, test } from 'vitest';
import { answerError } from './errors.ts';
import { serveWebApps } from './web-apps.ts';

const SCRIPT = `index-${'0a'.repeat(16)}.js`;

const root = await mkdtemp(join(tmpdir(), 'batente-'));
afterAll(() => rm(root, { recursive: true }));
const folders = { app: join(root, 'app'), companion: join(root, 'companion') };
for (const [name, folder] of Object.entries(folders)) {
  await mkdir(folder);
  await writeFile(join(folder, 'index.html'), name);
  await writeFile(join(folder, SCRIPT), 'script');
  await writeFile(join(folder, `${SCRIPT}.gz`), gzipSync('script'));
}
await writeFile(join(root, 'outside.txt'), 'not served');

const http = fastify({ frameworkErrors: answerError }).setErrorHandler(answerError);
await serveWebApps(http, folders);

test.each([
  ['/', 'app'],
  ['/punches/blocked', 'app'],
  ['/sign-in?email=ana.souza@batente.test', 'app'],
  ['/companion/', 'companion'],
])('%s is the page of the %s, which is checked again on each visit', async (url, name) => {
  const { body, headers } = await http.inject({ url, headers: { 'accept-encoding': 'gzip' } });
  expect([body, headers['cache-control']]).toEqual([name, 'no-cache']);
  expect((await http.inject({ url, headers: { 'if-none-match': headers.etag } })).statusCode).toBe(304);
});

test('the companion is found without its last slash', async () => {
  expect((await http.inject('/companion')).headers.location).toBe('/companion/');
});

test('a file named after its content is kept for good, and sent compressed to whoever can read that', async () => {
  const { headers, rawPayload } = await http.inject({
    url: SCRIPT,
    headers: { 'accept-encoding': 'gzip, br' },
  });
  expect(headers).toMatchObject({
    'content-encoding': 'gzip',
    'content-type': expect.stringContaining('javascript'),
    'cache-control': 'public, max-age=31536000, immutable',
    vary: expect.stringMatching(/accept-encoding/i),
  });
  expect(gunzipSync(rawPayload).toString()).toBe('script');
  expect((await http.inject(SCRIPT)).body).toBe('script');
});

test.each(['/gone.js', '/companion/gone.js', '/..%2foutside.txt', '/%00.js', '/%zz'])(
  '%s is refused',
  async (url) => {
    expect((await http.inject(url)).json().code).toMatch(/not_found|invalid_request/);
  },
);
