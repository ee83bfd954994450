import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@batente/domain';
import { expect, test, vi } from 'vitest';
import { answerOnce, purgeIdempotentWrites } from '../../backend/src/services/idempotency.ts';
import { SITE_CENTRE } from '../../dev/standins/world.ts';
import { apiAt } from '../support/client.ts';
import { COMPANY, createCompany, createEmptyCompany } from '../support/company.ts';
import { BRANCH } from '../support/ledger.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
const newKey = () => ({ idempotencyKey: randomUUID() });
const body = { name: 'Filial', ...SITE_CENTRE, radiusM: 100 };
const siteNames = async (hr) => (await hr.api.listSites({})).items.map(({ name }) => name);

test('a write that is sent again is made once and gets its first answer', async () => {
  const { hr } = await createEmptyCompany(server);
  const key = newKey();
  const site = await hr.api.createSite({ body }, key);
  expect(await hr.api.createSite({ body }, key)).toEqual(site);
  expect(await siteNames(hr)).toEqual(['Filial']);

  await hr.api.deleteSite({ params: site }, key);
  await hr.api.deleteSite({ params: site }, key);
  await expect(hr.api.deleteSite({ params: site }, newKey())).rejects.toMatchObject({ code: 'not_found' });
});

test('ten tries at once make one record', async () => {
  const { hr } = await createEmptyCompany(server);
  const key = newKey();
  const outcomes = await Promise.all(
    Array.from({ length: 10 }, () =>
      hr.api.createSite({ body }, key).then(
        ({ name }) => name,
        ({ code }) => code,
      ),
    ),
  );
  expect(new Set([...outcomes, 'earlier_send_running'])).toEqual(new Set(['Filial', 'earlier_send_running']));
  expect(await siteNames(hr)).toEqual(['Filial']);
});

test('a form that was changed after its first try arrived is told so, and saves nothing more', async () => {
  const { hr } = await createEmptyCompany(server);
  const key = newKey();
  await hr.api.createSite({ body }, key);
  await expect(hr.api.createSite({ body: { ...body, name: 'Filial Sul' } }, key)).rejects.toMatchObject({
    status: 409,
    code: 'earlier_send_saved',
  });
  expect(await siteNames(hr)).toEqual(['Filial']);
});

test('a key is its sender’s alone, and a short one is refused', async () => {
  const [ours, theirs] = [await createEmptyCompany(server), await createEmptyCompany(server)];
  const key = newKey();
  const { id } = await ours.hr.api.createSite({ body }, key);
  expect((await theirs.hr.api.createSite({ body }, key)).id).not.toBe(id);
  await expect(ours.hr.api.createSite({ body }, { idempotencyKey: '1' })).rejects.toMatchObject({
    status: 400,
  });
});

test('pairing again gives the device its token, after a refusal too, and the database does not show it', async () => {
  const { hr, site } = await createCompany(server);
  const { code } = await hr.api.offerPairing({ params: site });
  const key = newKey();
  const pair = (code: string, options = key) =>
    server.api.pairCompanion({ body: { code, name: 'Gate' } }, options);
  await expect(pair('22222-22222')).rejects.toMatchObject({ code: 'pairing_code_wrong' });
  await pair(code);
  const { token } = await pair(code);
  expect(await apiAt(server.url, () => token).issueQrCode({})).toMatchObject({ siteName: 'Matriz' });
  await expect(pair(code, newKey())).rejects.toMatchObject({ code: 'pairing_code_wrong' });

  const { rows } = await server.context.pool.query('select * from idempotent_writes');
  expect(JSON.stringify(rows)).not.toContain(key.idempotencyKey);
  for (const row of rows) expect(() => server.context.vault.decrypt(row.encrypted_answer)).toThrow();
});

test('a write that failed after its commit is not run again, and its sender is told to check', async () => {
  const write = { key: randomUUID(), scope: 'test', input: null };
  const handle = vi.fn(() => Promise.reject(new Error('The connection broke.')));
  await expect(answerOnce(server.context, write, handle)).rejects.toThrow('The connection broke.');
  await expect(answerOnce(server.context, write, handle)).rejects.toMatchObject({
    code: 'earlier_send_unconfirmed',
  });
  expect(handle).toHaveBeenCalledOnce();
});

test('a form that the database refused is saved with the same key once it is corrected', async () => {
  const { hr } = await createEmptyCompany(server);
  const key = newKey();
  const addBranch = (cnpj: string) => hr.api.createEstablishment({ body: { ...BRANCH, cnpj } }, key);
  await expect(addBranch(COMPANY.cnpj)).rejects.toMatchObject({ status: 409 });
  expect(await addBranch(BRANCH.cnpj)).toMatchObject({ id: expect.any(String) });
});

test('a write whose process ended is not run again, and its sender is told to check', async () => {
  const write = { key: randomUUID(), scope: 'test', input: null };
  await new Promise((started) => void answerOnce(server.context, write, () => new Promise(started)));
  const repeat = () => answerOnce(server.context, write, async () => 'ran');
  await expect(repeat()).rejects.toMatchObject({ code: 'earlier_send_running' });
  server.clock.advance(3 * MINUTE_MS);
  await expect(repeat()).rejects.toMatchObject({ code: 'earlier_send_unconfirmed' });

  server.clock.advance(7 * DAY_MS);
  await purgeIdempotentWrites(server.context);
  expect(await repeat()).toBe('ran');
});
