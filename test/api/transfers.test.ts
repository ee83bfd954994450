import { once } from 'node:events';
import { expect, test } from 'vitest';
import { describeUploads } from '../../backend/src/services/uploads.ts';
import { retryWhileBusy } from '../../packages/client/src/retry.ts';
import { fileOf } from '../support/client.ts';
import { createCompany } from '../support/company.ts';
import { MB, pdfBytes, stallDownload, stallUpload, uploadPdf } from '../support/uploads.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
const company = await createCompany(server);
const ana = await company.addEmployee();

async function sendAndFetch(member) {
  const { id } = await uploadPdf(member);
  expect((await member.api.getUpload({ params: { id } })).bytes).toHaveLength(pdfBytes().length);
}

test.each(['uploads', 'downloads'])(
  'someone who stalls 60 %s is refused, holds up no colleague, and is served again after hanging up',
  async (kind) => {
    const caio = await company.addCandidate();
    const { id } = await caio.api.createUpload({ body: fileOf('a.pdf', pdfBytes(10 * MB)) });
    const sockets = Array.from({ length: 60 }, () =>
      kind === 'uploads'
        ? stallUpload(server.url, caio.token(), pdfBytes())
        : stallDownload(server.url, caio.token(), `/uploads/${id}`),
    );
    const [answer] = await once(sockets.at(-1), 'data');
    expect(String(answer)).toMatch(/^HTTP\/1.1 429.*server_busy/s);
    await sendAndFetch(ana);

    for (const socket of sockets) socket.destroy();
    await retryWhileBusy(() => sendAndFetch(caio));
  },
);

test('30 files sent at once are all stored, and the newest 12 are kept', async () => {
  const caio = await company.addCandidate();
  const stored = await Promise.all(Array.from({ length: 30 }, () => uploadPdf(caio)));
  const ids = stored.map(({ id }) => id);
  expect(await describeUploads(server.context, ids)).toHaveLength(12);
});
