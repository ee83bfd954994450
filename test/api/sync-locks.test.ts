import { generateCpf } from '@brazilian-utils/brazilian-utils/generate-cpf';
import { generatePis } from '@brazilian-utils/brazilian-utils/generate-pis';
import { expect, test } from 'vitest';
import { inClientTransaction } from '../../backend/src/db/connection.ts';
import { OPERATOR_SETTINGS } from '../../dev/server/settings.ts';
import { AFTER_PERIOD, closePeriod } from '../support/closings.ts';
import { createCompany, facePunch, sync, uniqueEmail } from '../support/company.ts';
import { addBranch, BRANCH, start671, verifyWholeLedger } from '../support/ledger.ts';
import { importLines } from '../support/people-files.ts';
import { eventually } from '../support/server.ts';
import { useServer } from './use-server.ts';

const server = await useServer({ variables: OPERATOR_SETTINGS });
const { pool } = server.context;

const WAITING = "select from pg_stat_activity where datname = current_database() and wait_event = 'relation'";

/** Stops a change of HR's just before it ends, with all its locks, and punches meanwhile. */
async function punchDuring(change: () => Promise<unknown>, member) {
  const [changing, results] = await inClientTransaction(pool, async (client) => {
    await client.query('lock table audit_entries in exclusive mode');
    const changing = change();
    await eventually(async () => (await pool.query(WAITING)).rowCount, 'the change to reach the log');
    return [changing, await sync(server, member, [facePunch(server.clock.now())])];
  });
  await changing;
  return results;
}

test.each([
  [
    'an edit of their numbers and e-mail',
    (hr, ana) =>
      hr.api.updatePerson({
        params: ana,
        body: { cpf: generateCpf(), pis: generatePis(), employeeNumber: '7', email: uniqueEmail() },
      }),
  ],
  ['an import that changes them', (hr, ana) => importLines(hr, 'Nome;CPF', `Ana Nova;${ana.cpf}`)],
])('someone’s punch does not wait for %s', async (_what, change) => {
  const { company, hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee({ cpf: generateCpf() });
  await start671(hr, company);

  const [punch] = await punchDuring(() => change(hr, ana), ana);
  expect(await hr.api.getReceipt({ params: punch })).toMatchObject({
    nsr: 4,
    personName: ana.name,
    cpf: ana.cpf,
  });
  const { lastNsr, fault } = await verifyWholeLedger(hr);
  expect([lastNsr > 4, fault]).toEqual([true, null]);
});

test('a branch’s first punch does not wait for an edit of its CNPJ', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const branch = await addBranch(hr);
  const ana = await addEmployee({ establishmentId: branch.id });
  const body = { ...BRANCH, cnpj: '11222333000343' };
  expect(await punchDuring(() => hr.api.updateEstablishment({ params: branch, body }), ana)).toMatchObject([
    { nsr: 1 },
  ]);
});

test('asking what a change would alter does not take the ledger’s lock', async () => {
  const { company, hr } = await createCompany(server);
  await start671(hr, company);
  const impact = await inClientTransaction(pool, async (client) => {
    await client.query('select from nsr_counters where company_id = $1 for update', [company.id]);
    return hr.api.measureImpact({ body: { route: 'updateCompany', body: { legalName: 'Nova Padaria' } } });
  });
  expect(impact).toMatchObject({ endedDays: 0 });
});

test('a rush that meets edits, an import, an acceptance and a closing fails none of them', async () => {
  server.clock.set(AFTER_PERIOD);
  const { company, hr, addEmployee } = await createCompany(server);
  const [leaver, ...staff] = await Promise.all(
    Array.from({ length: 9 }, () => addEmployee({ cpf: generateCpf() })),
  );
  await start671(hr, company);
  await hr.api.deactivatePerson({ params: leaver });
  const [{ id }] = await sync(server, leaver, [facePunch('2026-12-18T17:00-03:00')]);

  let isHrDone = false;
  const work = Promise.all([
    importLines(hr, 'Nome;CPF', ...staff.map(({ cpf }) => `Ana Nova;${cpf}`)),
    ...staff.slice(0, 3).map((params) => hr.api.updatePerson({ params, body: { pis: generatePis() } })),
    hr.api.acceptRejectedPunches({ body: { punches: [{ personId: leaver.id, id }] } }),
    closePeriod(hr),
  ]).finally(() => (isHrDone = true));
  const nsrs = [];
  async function keepPunching(member) {
    while (!isHrDone) nsrs.push((await sync(server, member, [facePunch(server.clock.now())]))[0].nsr);
  }
  await Promise.all([work, ...staff.map(keepPunching)]);

  // The employer, ten people, one exclusion, eight new names, three new numbers and the accepted punch.
  expect(await verifyWholeLedger(hr)).toMatchObject({ soundUpTo: 24 + new Set(nsrs).size, fault: null });
  expect(new Set(nsrs).size).toBe(nsrs.length);
});
