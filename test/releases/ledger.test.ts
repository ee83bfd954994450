import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { projectPath } from '../../scripts/expo.ts';
import { actingAs } from '../support/company.ts';
import { createThrowawayDatabase } from '../support/database.ts';
import { HR_CPF, verifyWholeLedger } from '../support/ledger.ts';
import { startTestServer } from '../support/server.ts';

const read = (name: string) => gunzipSync(readFileSync(projectPath('test/fixtures/1.0.0', name))).toString();

test('a CPF that was edited under 1.0.0 leaves old receipts, and a punch that it refused can be accepted', async () => {
  const { APP_SECRET, hrId, employeeId } = JSON.parse(read('answers.json.gz'));
  const database = await createThrowawayDatabase();
  onTestFinished(database.drop);
  const loader = new pg.Pool({ connectionString: database.url });
  await loader.query(read('database.sql.gz'));
  const [sealed] = (await loader.query('select pis, cpf from public.people where id = $1', [employeeId]))
    .rows;
  await loader.query('update public.people set cpf = $2 where id = $1', [employeeId, HR_CPF]);
  const refused = { personId: employeeId, id: crypto.randomUUID() };
  await loader.query(
    `insert into public.rejected_punches
     select id, $2, company_id, 'face_blocked', '2026-12-05T11:00Z', 'face', now() from public.people where id = $1`,
    [employeeId, refused.id],
  );
  await loader.end();

  const RECORDER_NUMBER = '00099000010000001';
  const server = await startTestServer({
    variables: { DATABASE_URL: database.url, APP_SECRET, RECORDER_NUMBER },
  });
  onTestFinished(server.stop);
  const hr = await actingAs(server, hrId);
  const [old] = (await hr.api.listPunches({ query: { personId: employeeId } })).items;
  expect(await hr.api.getReceipt({ params: old })).toMatchObject({
    ...sealed,
    recorderNumber: RECORDER_NUMBER,
  });

  await hr.api.acceptRejectedPunches({ body: { punches: [refused] } });
  expect(await hr.api.getReceipt({ params: refused })).toMatchObject({
    at: '2026-12-05T11:00:00.000Z',
    cpf: HR_CPF,
  });
  expect(await verifyWholeLedger(hr)).toMatchObject({ fault: null });
});
