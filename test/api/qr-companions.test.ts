import { MINUTE_MS } from '@batente/domain';
import { expect, test } from 'vitest';
import { createCompany } from '../support/company.ts';
import { pairCompanion } from '../support/qr.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
const offerAt = ({ hr, site }) => hr.api.offerPairing({ params: { id: site.id } });
const pairWith = (code) => server.api.pairCompanion({ body: { code, name: 'Portaria' } });
const WRONG_CODE = { status: 401, fields: { code: 'pairing_code_wrong' } };
const REVOKED = { status: 401, code: 'companion_revoked' };

test('a pairing code is stored hashed and pairs one device, however many send it together', async () => {
  const company = await createCompany(server);
  const { code, companionId, companionUrl } = await offerAt(company);
  expect(companionUrl).toBe(`${server.url}/companion`);
  const { rows } = await server.context.pool.query('select * from pairing_offers where id = $1', [
    companionId,
  ]);
  expect(JSON.stringify(rows[0])).not.toMatch(new RegExp(code.replace('-', '-?')));
  expect((await company.hr.api.listCompanions({})).items).toEqual([]);

  const typed = code.toLowerCase().replace('-', ' ');
  const tries = await Promise.allSettled(Array.from({ length: 6 }, () => pairWith(typed)));
  expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  await expect(pairWith(code)).rejects.toMatchObject(WRONG_CODE);
  expect((await company.hr.api.listCompanions({})).items).toMatchObject([
    { id: companionId, siteId: company.site.id, name: 'Portaria' },
  ]);
  expect((await (await createCompany(server)).hr.api.listCompanions({})).items).toEqual([]);
});

test('a pairing code lasts ten minutes, and an unused one is cleared away', async () => {
  const company = await createCompany(server);
  const [early, late] = [await offerAt(company), await offerAt(company)];
  server.clock.advance(9 * MINUTE_MS);
  await pairWith(early.code);
  server.clock.advance(MINUTE_MS);
  await expect(pairWith(late.code)).rejects.toMatchObject(WRONG_CODE);

  const { companionId } = await offerAt(company);
  expect((await server.context.pool.query('select id from pairing_offers')).rows).toEqual([
    { id: companionId },
  ]);
});

test("a companion gets its site's codes, each good for 30 seconds, and is listed as last seen then", async () => {
  const company = await createCompany(server);
  const companion = await pairCompanion(server, company);
  const listed = async () => (await company.hr.api.listCompanions({})).items[0];
  server.clock.advance(MINUTE_MS);
  expect(await listed()).toMatchObject({ online: false });

  const shown = await companion.api.issueQrCode({});
  expect(shown).toMatchObject({ siteId: company.site.id, siteName: 'Matriz', timezone: 'America/Sao_Paulo' });
  expect(Date.parse(shown.expiresAt) - Date.parse(shown.serverTime)).toBe(30_000);
  expect(await listed()).toMatchObject({ online: true, lastSeenAt: shown.serverTime });
});

test('revoking a companion ends it alone', async () => {
  const company = await createCompany(server);
  const [lost, kept] = [await pairCompanion(server, company), await pairCompanion(server, company)];
  await lost.revoke();
  await expect(lost.nextCode()).rejects.toMatchObject(REVOKED);
  await expect(kept.nextCode()).resolves.toMatch(/^BATENTE:/);
  expect((await company.hr.api.listCompanions({})).items).toMatchObject([{ id: kept.id }]);
});

test('deleting a site ends its companions and its pairing codes', async () => {
  const company = await createCompany(server);
  const { hr, site } = company;
  const elsewhere = await pairCompanion(server, { hr, site: await hr.api.createSite({ body: site }) });
  const companion = await pairCompanion(server, company);
  const { code } = await offerAt(company);
  await hr.api.deleteSite({ params: { id: site.id } });

  await expect(companion.nextCode()).rejects.toMatchObject({ status: 401, code: 'companion_site_deleted' });
  await expect(pairWith(code)).rejects.toMatchObject(WRONG_CODE);
  await expect(offerAt(company)).rejects.toMatchObject({ status: 404 });
  expect((await hr.api.listCompanions({})).items).toMatchObject([{ id: elsewhere.id }]);
});
