import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { MAX_LEGAL_FILE_BYTES } from '@batente/domain';
import { expect, test } from 'vitest';
import { fileOf } from '../support/client.ts';
import { afd, textOfLines } from '../support/clock-files.ts';
import { createEmptyCompany } from '../support/company.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
const PUNCHES = ['07 08:00', '07 12:00', '07 13:00'].map((time, index) => afd.punch(index + 1, time));

test.each([
  ['import_file_empty', ''],
  ['import_file_empty', '\ufeff\r\n'],
  ['import_file_is_pdf', '%PDF-1.7\n'.padEnd(3_000_000, 'x')],
  ['import_file_unrecognized', 'nome;pis;data\nJosé;12345678900;07/12/2026\n'],
  ['import_file_unrecognized', Buffer.from(textOfLines(PUNCHES), 'utf16le')],
])('refuses at once with %s', async (code, content) => {
  const { hr } = await createEmptyCompany(server);
  await expect(hr.api.previewImport({ body: fileOf('AFD.txt', content) })).rejects.toMatchObject({
    status: 400,
    code,
  });
  expect((await hr.api.listImports({ query: {} })).items).toEqual([]);
});

test('refuses a file over 200 MB before any of it is sent', async () => {
  const { hr } = await createEmptyCompany(server);
  const headers = {
    authorization: `Bearer ${hr.token()}`,
    'content-type': 'multipart/form-data; boundary=x',
    'content-length': MAX_LEGAL_FILE_BYTES + 100_000,
  };
  const upload = request(`${server.url}/api/imports`, { method: 'POST', headers });
  const response = await new Promise((resolve) => upload.on('response', resolve).flushHeaders());
  expect([response.statusCode, await json(response)]).toMatchObject([413, { code: 'import_file_too_large' }]);
  upload.destroy();
});
