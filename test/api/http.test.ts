import { routes } from '@batente/domain';
import { expect, test } from 'vitest';
import { createCompany, sync } from '../support/company.ts';
import { facePunch } from '../support/punches.ts';
import { useServer } from './use-server.ts';

const server = await useServer({
  variables: {
    PUBLIC_URL: 'https://ponto.batente.test',
    MAP_TILES_URL: 'https://{s}.tiles.test/{z}/{x}/{y}.png',
  },
});
const ana = await (await createCompany(server)).addEmployee();

function call(method: string, path: string, body?: string, headers = {}) {
  return fetch(`${server.url}/api${path}`, {
    method,
    body,
    headers: { authorization: `Bearer ${ana.token()}`, 'content-type': 'application/json', ...headers },
  });
}

test.each([
  ['an unknown path', 404, 'not_found', () => call('GET', '/nothing/here')],
  ['the bare prefix', 404, 'not_found', () => call('GET', '')],
  ['a change to a punch', 404, 'not_found', () => call('DELETE', `/punches/${ana.id}`)],
  ['a broken address', 400, 'invalid_request', () => call('GET', '/punches/%zz')],
  ['a parameter given twice', 400, 'invalid_request', () => call('GET', '/punches?flag=any&flag=any')],
  ['broken JSON', 400, 'invalid_request', () => call('POST', '/punches/sync', '{"punches": [')],
  ['no body', 400, 'invalid_request', () => call('POST', '/punches/sync')],
  ['a null body', 400, 'invalid_request', () => call('POST', '/punches/sync', 'null')],
  [
    'deep nesting',
    400,
    'invalid_request',
    () => call('POST', '/punches/sync', '['.repeat(1e5) + ']'.repeat(1e5)),
  ],
  [
    'XML',
    400,
    'invalid_request',
    () => call('POST', '/punches/sync', '<a/>', { 'content-type': 'text/xml' }),
  ],
  ['a body over 1 MB', 413, 'too_large', () => call('POST', '/punches/sync', ' '.repeat(2 ** 20 + 1))],
])('%s is answered with %i and {code, message}', async (_name, status, code, request) => {
  const response = await request();
  expect([response.status, await response.json()]).toMatchObject([
    status,
    { code, message: expect.any(String) },
  ]);
});

test('answers carry the security headers and are never cached', async () => {
  const headers = Object.fromEntries((await call('GET', '/me')).headers);
  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'strict-transport-security': 'max-age=31536000',
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'strict-origin',
  });
  expect(headers['content-security-policy'].split(';')).toEqual(
    expect.arrayContaining([
      "default-src 'self'",
      "script-src 'self' 'wasm-unsafe-eval'",
      "img-src 'self' data: blob: https://*.tiles.test",
      "frame-ancestors 'none'",
    ]),
  );
});

test('a large answer is compressed for whoever can read that, and a small one is not', async () => {
  await sync(
    server,
    ana,
    Array.from({ length: 30 }, () => facePunch(server.clock.now())),
  );
  const list = await call('GET', '/punches');
  expect(list.headers.get('content-encoding')).toBe('gzip');
  expect((await list.json()).items).toHaveLength(30);

  const plain = [
    await call('GET', '/health'),
    await call('GET', '/punches', undefined, { 'accept-encoding': 'identity' }),
  ];
  expect(plain.map(({ headers }) => headers.get('content-encoding'))).toEqual([null, null]);
});

test('the OpenAPI page describes the parameters, body and answer of every route, files included', async () => {
  const text = await (await fetch(`${server.url}/api/openapi.json`)).text();
  expect(text, 'no reference that could dangle').not.toContain('$ref');
  const { openapi, paths } = JSON.parse(text);
  expect(openapi).toBe('3.1.0');
  const binary = { type: 'string', format: 'binary' };
  const json = { 'application/json': { schema: {} } };

  for (const { path, method, body, response, status } of Object.values(routes)) {
    const {
      parameters = [],
      requestBody,
      responses,
    } = paths[`/api${path.replace(/:(\w+)/g, '{$1}')}`][method.toLowerCase()];
    const inPath = parameters.filter((parameter) => parameter.in === 'path').map(({ name }) => `:${name}`);
    expect(inPath.sort(), path).toEqual(path.match(/:\w+/g)?.sort() ?? []);

    const upload = { 'multipart/form-data': { schema: { properties: { file: binary } } } };
    const answer = responses[status ?? (response ? 200 : 204)];
    expect([requestBody?.content, answer.content, responses.default.content], path).toMatchObject([
      body && (body === 'file' ? upload : json),
      response && (response === 'file' ? { '*/*': { schema: binary } } : json),
      json,
    ]);
  }
});
