import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { describeUploads } from '../../backend/src/services/uploads.ts';
import { retryWhileBusy } from '../../packages/client/src/retry.ts';
import { fileOf } from '../support/client.ts';
import { createCompany, facePunch } from '../support/company.ts';
import { MB, pdfBytes, stallDownload, stallJson, stallUpload, uploadPdf } from '../support/uploads.ts';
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

test('people who trickle uploads into every place give way to a colleague', async () => {
  const senders = await Promise.all(Array.from({ length: 6 }, () => company.addCandidate()));
  const sockets = [...senders, ...senders].map((caio) => stallUpload(server.url, caio.token(), pdfBytes()));
  const trickle = setInterval(() => sockets.forEach((socket) => socket.write(' ')), 200);
  onTestFinished(() => {
    clearInterval(trickle);
    for (const socket of sockets) socket.destroy();
  });
  // Whatever comes after this answer is behind all twelve.
  await expect(ana.api.getUpload({ params: ana })).rejects.toMatchObject({ status: 404 });
  await sendAndFetch(ana);
});

test.each([
  ['a stranger', '/auth/code', ''],
  ['an HR manager', '/spreadsheets', company.hr.token()],
])(
  '%s who stalls 60 large bodies at %s is refused, and holds up no sign-in or queue',
  async (_who, path, token) => {
    const sockets = Array.from({ length: 60 }, () =>
      stallJson(server.url, token, path, Buffer.alloc(MB / 2, ' ')),
    );
    const [answer] = await Promise.any(sockets.map((socket) => once(socket, 'data')));
    expect(String(answer)).toMatch(/^HTTP\/1.1 429.*server_busy/s);

    await server.api.requestCode({ body: { email: ana.email } });
    const sentAt = server.clock.now().toISOString();
    const punches = Array.from({ length: 500 }, () => facePunch(sentAt));
    const { results } = await ana.api.syncPunches({ body: { sentAt, punches } });
    expect(results.filter((result) => 'nsr' in result)).toHaveLength(500);
    for (const socket of sockets) socket.destroy();
  },
);

test('30 files sent at once are all stored, and the newest 12 are kept', async () => {
  const caio = await company.addCandidate();
  const stored = await Promise.all(Array.from({ length: 30 }, () => uploadPdf(caio)));
  const ids = stored.map(({ id }) => id);
  expect(await describeUploads(server.context, ids)).toHaveLength(12);
});
