import { expect, test } from 'vitest';
import { actingAs } from '../support/company.ts';
import { HR_CPF, verifyWholeLedger } from '../support/ledger.ts';
import { restoreDatabase } from './fixtures.ts';

test('a CPF that was edited under 1.0.0 leaves old receipts, and a punch that it refused can be accepted', async () => {
  const { hrId, employeeId, old, upgrade } = await restoreDatabase('1.0.0');
  const [sealed] = (await old.query('select pis, cpf from public.people where id = $1', [employeeId])).rows;
  await old.query('update public.people set cpf = $2 where id = $1', [employeeId, HR_CPF]);
  const refused = { personId: employeeId, id: crypto.randomUUID() };
  await old.query(
    `insert into public.rejected_punches
     select id, $2, company_id, 'face_blocked', '2026-12-05T11:00Z', 'face', now() from public.people where id = $1`,
    [employeeId, refused.id],
  );

  const RECORDER_NUMBER = '00099000010000001';
  const server = await upgrade({ RECORDER_NUMBER });
  const hr = await actingAs(server, hrId);
  const [earlier] = (await hr.api.listPunches({ query: { personId: employeeId } })).items;
  expect(await hr.api.getReceipt({ params: earlier })).toMatchObject({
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
