import { generateCpf } from '@brazilian-utils/brazilian-utils/generate-cpf';
import { generatePis } from '@brazilian-utils/brazilian-utils/generate-pis';
import { expect, test } from 'vitest';
import { TWO_KM_AWAY } from '../../dev/standins/world.ts';
import { actingAs, createCompany, facePunch, sync } from '../support/company.ts';
import { blockFace, tamper, verifyWholeLedger } from '../support/ledger.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
const { pool } = server.context;

async function allPages(list, query = {}) {
  const { items, nextCursor } = await list({ query: { ...query, limit: 2 } });
  return nextCursor ? [...items, ...(await allPages(list, { ...query, cursor: nextCursor }))] : items;
}

/** NSRs 1 to 3 are Ana's, 4 and 5 Bruno's. */
async function companyWithPunches() {
  server.clock.set('2026-12-09T08:00:00-03:00');
  const company = await createCompany(server);
  const [ana, bruno] = await Promise.all([
    company.addEmployee(),
    company.addEmployee({ name: 'Bruno Lima' }),
  ]);
  await sync(server, ana, [
    facePunch('2026-12-07T23:59:59.999-03:00'),
    facePunch('2026-12-08T00:00:00-03:00', TWO_KM_AWAY),
    facePunch(server.clock.now()),
  ]);
  await sync(server, bruno, [
    facePunch('2026-12-08T00:00:00-03:00'),
    facePunch('2026-12-08T00:00:00-03:00', TWO_KM_AWAY),
  ]);
  return { ...company, ana, bruno };
}

test('HR pages through punches by person, dates and flag', async () => {
  const { hr, ana, bruno } = await companyWithPunches();
  const nsrs = async (query = {}) => (await allPages(hr.api.listPunches, query)).map(({ nsr }) => nsr);
  expect(await nsrs({ personId: ana.id })).toEqual([3, 2, 1]);
  expect((await nsrs()).sort()).toEqual([1, 2, 3, 4, 5]);
  expect((await nsrs({ from: '2026-12-08', to: '2026-12-08' })).sort()).toEqual([2, 4, 5]);
  expect(await nsrs({ to: '2026-12-07' })).toEqual([1]);
  expect((await nsrs({ flag: 'any' })).sort()).toEqual([1, 2, 4, 5]);
  expect((await nsrs({ flag: 'any_but_offline' })).sort()).toEqual([2, 5]);
  expect(await nsrs({ flag: 'outside_site', personId: bruno.id })).toEqual([5]);
  expect(await nsrs({ flag: 'mock_location' })).toEqual([]);
  const cursor = Buffer.from('["soon","x"]').toString('base64url');
  await expect(nsrs({ cursor })).rejects.toMatchObject({ status: 400 });
});

test('blocked people are listed until unblocked, deactivated or 12 hours have passed', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const staff = await Promise.all(['Diego', 'Érica', 'Carla', 'Ana'].map((name) => addEmployee({ name })));
  for (const member of staff.slice(0, 3)) await blockFace(member, server.clock.now());
  const names = async () => (await allPages(hr.api.listBlockedPeople)).map(({ name }) => name);
  expect(await names()).toEqual(['Carla', 'Diego', 'Érica']);

  await hr.api.unblockFace({ params: { id: staff[0].id } });
  await hr.api.deactivatePerson({ params: { id: staff[1].id } });
  expect(await names()).toEqual(['Carla']);
  server.clock.advance(12 * 3_600_000);
  expect(await names()).toEqual([]);
});

test('a rejected punch is listed once, until it is accepted', async () => {
  const { hr, ana, bruno } = await companyWithPunches();
  const [taken] = (await bruno.api.listPunches({ query: {} })).items;
  const punches = [{}, { id: taken.id }, { id: 'garbled' }].map((changes) =>
    facePunch(server.clock.now(), changes),
  );
  const errors = async () => (await allPages(hr.api.listRejectedPunches)).map(({ error }) => error).sort();

  await hr.api.deactivatePerson({ params: { id: ana.id } });
  await sync(server, ana, punches);
  await sync(server, ana, [...punches, ...punches]);
  expect(await errors()).toEqual(['id_conflict', 'invalid_punch', 'person_inactive']);

  await hr.api.reactivatePerson({ params: { id: ana.id } });
  await sync(server, await actingAs(server, ana.id), punches);
  expect(await errors()).toEqual(['id_conflict', 'invalid_punch']);
});

test('an empty ledger is sound', async () => {
  const { hr } = await createCompany(server);
  expect(await verifyWholeLedger(hr)).toEqual({
    finished: true,
    soundUpTo: 0,
    lastNsr: 0,
    lastSeal: '',
    fault: null,
  });
});

test('a corrected PIS, a new zone and imported punches leave the ledger sound', async () => {
  const { company, hr, ana } = await companyWithPunches();
  await hr.api.updatePerson({ params: { id: ana.id }, body: { pis: generatePis(), cpf: generateCpf() } });
  await hr.api.updateCompany({ body: { timezone: 'America/Manaus' } });
  await pool.query(
    `insert into punches (company_id, person_id, nsr, at, timezone, method, device_id)
     select $1, $2, unnest('{2,99,null}'::int[]), now(), 'UTC', 'import', 'old clock'`,
    [company.id, ana.id],
  );
  const [{ id }] = await sync(server, ana, [facePunch(server.clock.now())]);
  const { seal } = await ana.api.getReceipt({ params: { id } });
  for (const after of [0, 3, 6, 99])
    expect(await verifyWholeLedger(hr, after)).toMatchObject({ soundUpTo: 6, lastSeal: seal, fault: null });
});

const RESEAL_2 = `at = at + interval '1 hour', sealed_text = replace(sealed_text, 'T00:00', 'T01:00'),
  seal = encode(sha256((replace(sealed_text, 'T00:00', 'T01:00')
    || (select seal from punches where company_id = $1 and nsr = 1))::bytea), 'hex')`;

test.each([
  ['the first punch is deleted', 'delete from punches where nsr = 1', 'missing', 1],
  ['two punches are deleted', 'delete from punches where nsr in (2, 4)', 'missing', 2],
  ['the last punch is deleted', 'delete from punches where nsr = 5', 'missing', 5],
  ['a punch is passed off as imported', "update punches set method = 'import' where nsr = 3", 'missing', 3],
  ['a time is changed', "update punches set at = at - interval '1 minute' where nsr > 2", 'altered', 3],
  ['a zone is changed', "update punches set timezone = 'America/Rio_Branco' where nsr = 2", 'altered', 2],
  ['a zone is garbled', "update punches set timezone = 'nowhere' where nsr = 2", 'altered', 2],
  [
    'a punch is copied to an establishment that does not exist',
    `insert into punches (company_id, establishment_id, nsr, person_id, at, timezone, method, device_id)
     select company_id, gen_random_uuid(), nsr, person_id, at, timezone, method, device_id from punches where nsr = 1`,
    'not_issued',
    1,
  ],
  ['a sync time is emptied', 'update punches set synced_at = null where nsr = 2', 'altered', 2],
  ['an offline mark is cleared', 'update punches set offline = false where nsr = 2', 'altered', 2],
  [
    'a punch is given to a colleague',
    'update punches set person_id = (select person_id from punches where company_id = $1 and nsr = 5) where nsr = 2',
    'altered',
    2,
  ],
  [
    'a sealed text is changed',
    "update punches set sealed_text = sealed_text || '0' where nsr = 4",
    'broken_seal',
    4,
  ],
  ['a seal is emptied', 'update punches set seal = null where nsr = 4', 'broken_seal', 4],
  ['a changed punch is sealed again', `update punches set ${RESEAL_2} where nsr = 2`, 'broken_seal', 3],
  ['the counter is set back', 'update nsr_counters set last_nsr = 3 where true', 'not_issued', 4],
  [
    'a punch is slipped in with no NSR',
    `insert into punches (company_id, person_id, at, timezone, method, device_id)
     select company_id, person_id, at, timezone, method, device_id from punches where nsr = 1`,
    'not_issued',
    null,
  ],
  ['the chain ends elsewhere', "update nsr_counters set last_seal = 'other' where true", 'wrong_end', 5],
])('verification names the first bad punch when %s', async (_name, statement, kind, nsr) => {
  const { company, hr } = await companyWithPunches();
  await tamper(pool, `${statement} and company_id = $1`, [company.id]);
  const punchId = kind === 'missing' ? null : expect.any(String);
  expect((await verifyWholeLedger(hr)).fault).toEqual({ kind, nsr, punchId });
});

test('a long ledger is verified in steps, each linked to the last', async () => {
  const { company, hr } = await companyWithPunches();
  await pool.query(
    `with recursive chain as (
       select person_id, nsr, at, synced_at, sealed_text, seal from punches where company_id = $1 and nsr = 5
       union all
       select person_id, nsr + 1, at, synced_at, text, encode(sha256((text || seal)::bytea), 'hex')
       from chain, concat(lpad((nsr + 1)::text, 9, '0'), substr(sealed_text, 10)) as text where nsr < 50010
     ), counted as (
       update nsr_counters set last_nsr = nsr, last_seal = seal from chain where company_id = $1 and nsr = 50010
     )
     insert into punches (person_id, nsr, at, synced_at, sealed_text, seal, company_id, establishment_id, timezone, method, offline, device_id)
     select *, $1, $1, 'America/Sao_Paulo', 'face', true, 'phone' from chain where nsr > 5`,
    [company.id],
  );
  expect(await hr.api.verifyLedger({ query: {} })).toMatchObject({
    finished: false,
    soundUpTo: 50_000,
    fault: null,
  });
  expect(await verifyWholeLedger(hr, 50_000)).toMatchObject({ soundUpTo: 50_010, fault: null });

  await tamper(pool, 'delete from punches where company_id = $1 and nsr = 50001', [company.id]);
  expect((await verifyWholeLedger(hr, 50_000)).fault).toMatchObject({ kind: 'missing', nsr: 50_001 });
  await tamper(pool, 'delete from punches where company_id = $1 and nsr between 2001 and 4000', [company.id]);
  expect((await verifyWholeLedger(hr)).fault).toMatchObject({ kind: 'missing', nsr: 2001 });
});
