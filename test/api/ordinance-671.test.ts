import { hash } from 'node:crypto';
import { generateCpf } from '@brazilian-utils/brazilian-utils/generate-cpf';
import { generatePis } from '@brazilian-utils/brazilian-utils/generate-pis';
import { expect, test } from 'vitest';
import { recordDueChanges } from '../../backend/src/services/legal-files/record-671.ts';
import { OPERATOR_SETTINGS } from '../../dev/server/settings.ts';
import { fileOf } from '../support/client.ts';
import { afd, clockFile, importFile, JOSE, linesOf } from '../support/clock-files.ts';
import { AFTER_PERIOD, closePeriod, PERIOD, punchDates, workPeriod } from '../support/closings.ts';
import { createCompany, createEmptyCompany, facePunch, sync, weekdays } from '../support/company.ts';
import { december, moment, punchAt } from '../support/days.ts';
import { addBranch, BRANCH, HR_CPF, start671, tamper, verifyWholeLedger } from '../support/ledger.ts';
import { importLines } from '../support/people-files.ts';
import { useServer } from './use-server.ts';

const server = await useServer({ variables: OPERATOR_SETTINGS });
const { pool } = server.context;

const days = (first, last = first) => ({ from: december(first), to: december(last) });

async function bakery() {
  server.clock.set(moment(7, '07:00'));
  const company = await createCompany(server);
  const { hr } = company;
  const afd671 = (query = {}) => hr.api.exportAfd({ query: { ...days(1, 31), layout: '671', ...query } });
  return {
    ...company,
    jose: await company.addEmployee(JOSE),
    afd671,
    /** Each record's type, and a record 5's operation. */
    kinds: async (query?) =>
      linesOf(await afd671(query))
        .slice(1, -2)
        .map((line) => (line[9] === '5' ? line[34] : line[9]))
        .join(' '),
    aej: async (query) => linesOf(await hr.api.exportAej({ query })),
  };
}

/** As an inspector would, from the file alone. */
function firstBrokenNsr(lines) {
  let previous = '';
  for (const line of lines.filter((each) => each[9] === '7')) {
    if (hash('sha256', line.slice(0, 73) + previous) !== line.slice(73)) return Number(line.slice(0, 9));
    previous = line.slice(73);
  }
  return null;
}

test('the record starts only with an address and everyone’s CPF, and until then punches alone take NSRs', async () => {
  const { company, hr, jose, addEmployee, kinds } = await bakery();
  const ana = await addEmployee();
  expect(await punchAt(server, jose, 7, '08:00')).toMatchObject([{ nsr: 1 }]);
  expect(await hr.api.getRecord671({ params: company })).toMatchObject({
    started: null,
    missing: ['address', 'cpfs'],
    withoutCpf: { count: 2, people: [{ id: ana.id }, { id: hr.id }] },
    inpiNumber: '5120270000001',
    certificate: null,
  });
  await expect(start671(hr, company)).rejects.toMatchObject({ status: 409, fields: { cpfs: 'required' } });

  await hr.api.updatePerson({ params: ana, body: { cpf: generateCpf() } });
  for (const answer of await Promise.all([start671(hr, company), start671(hr, company)]))
    expect(answer).toMatchObject({ started: { date: december(7), nsr: 2 }, missing: [] });
  expect(await kinds()).toBe('7 2 I I I');
});

test('a staff of several hundred is recorded with consecutive NSRs and sound seals', async () => {
  const { company, hr, jose } = await bakery();
  const cpfs = new Set<string>();
  while (cpfs.size < 520) cpfs.add(generateCpf());
  await importLines(hr, 'Nome;CPF', ...[...cpfs].map((cpf) => `Ana Souza;${cpf}`));
  await punchAt(server, jose, 7, '08:00');
  await start671(hr, company);
  // The first punch, the employer and 522 people come before it.
  expect(await punchAt(server, jose, 7, '12:00')).toMatchObject([{ nsr: 525 }]);
  expect(await verifyWholeLedger(hr)).toMatchObject({ soundUpTo: 525, fault: null });
});

test('changes to the employer and employees take NSRs between the punches, in both AFDs', async () => {
  const { company, hr, jose, addEmployee, addCandidate, afd671, kinds } = await bakery();
  await start671(hr, company);
  await punchAt(server, jose, 7, '08:00');
  await hr.api.updatePerson({ params: jose, body: { name: 'José Novo' } });
  await hr.api.updatePerson({ params: jose, body: { jobTitle: 'Padeiro' } });
  await addCandidate();
  await hr.api.updateCompany({ body: { legalName: 'Nova Padaria' } });
  const ana = await addEmployee();
  expect(await punchAt(server, ana, 7, '08:10')).toMatchObject([{ nsr: 7 }]);
  await hr.api.updatePerson({ params: ana, body: { cpf: generateCpf() } });
  await hr.api.updatePerson({ params: ana, body: { cpf: generateCpf() } });
  await hr.api.deactivatePerson({ params: jose });
  await hr.api.reactivatePerson({ params: jose });

  expect(await kinds()).toBe('2 I I 7 A 2 7 I E I E I');
  expect(linesOf(await afd671())[5].slice(0, -4)).toBe(
    `00000000552026-12-07T08:00:00-0300A0${JOSE.cpf}${'José Novo'.padEnd(56)}${HR_CPF}`,
  );
  const old = linesOf(await hr.api.exportAfd({ query: days(7) }));
  expect(
    old
      .slice(1, -1)
      .map((line) => line[9])
      .join(''),
  ).toBe('255352355555');
  expect(old.at(-1)).toBe(afd.trailer(2, 2, 0, 8));
  expect(await verifyWholeLedger(hr)).toMatchObject({ soundUpTo: 12, fault: null });
  expect(await verifyWholeLedger(hr, 6)).toMatchObject({ soundUpTo: 12, fault: null });
});

test('HR is told of the periods whose punches were sealed before their person had a CPF', async () => {
  const { hr, jose, addEmployee } = await bakery();
  const ana = await addEmployee();
  await punchAt(server, jose, 7, '08:00');
  await punchAt(server, ana, 8, '08:00');
  await hr.api.updatePerson({ params: ana, body: { cpf: generateCpf() } });
  await punchAt(server, ana, 9, '08:00');
  await sync(server, ana, [facePunch(moment(7, '17:00'))]);
  const lacksCpfs = async (day) =>
    (await hr.api.summarizeExport({ query: { kind: 'afd', ...days(day) } })).items[0].lacksCpfs;
  expect(await Promise.all([7, 8, 9].map(lacksCpfs))).toEqual([false, true, false]);
});

test('a planned transfer is recorded in both establishments on its date, and splits the AEJ', async () => {
  const { company, hr, jose, afd671, kinds, aej } = await bakery();
  const branch = await addBranch(hr);
  for (const establishment of [company, branch]) await start671(hr, establishment);
  await hr.api.updatePerson({ params: jose, body: { establishmentId: branch.id, effectiveOn: december(8) } });
  await punchAt(server, jose, 7, '08:00', '12:00');
  server.clock.set(moment(8, '00:10'));
  await recordDueChanges(server.context);
  await punchAt(server, jose, 8, '08:00', '12:00');

  const ofBranch = { establishmentId: branch.id };
  expect([await kinds(), await kinds(ofBranch)]).toEqual(['2 I I 7 7 E', '2 I 7 7']);
  const file = await afd671(ofBranch);
  expect(file.name).toBe(`AFD5120270000001${BRANCH.cnpj}REP_P.txt`);
  expect(linesOf(file)[2].slice(-15, -4)).toBe(HR_CPF);
  const datesIn = (lines) =>
    lines.filter((line) => line.startsWith('05|')).map((line) => line.split('|')[2].slice(8, 10));
  expect([datesIn(await aej(days(7, 8))), datesIn(await aej({ ...days(7, 8), ...ofBranch }))]).toEqual([
    ['07', '07'],
    ['08', '08'],
  ]);
});

test('the AFD has no gap, imports into a fresh company, and its own bytes give away an altered punch', async () => {
  const { company, hr, jose, afd671 } = await bakery();
  await start671(hr, company);
  await punchAt(server, jose, 7, '08:00');
  const [late] = await sync(server, jose, [facePunch(moment(4, '17:00'))]);
  await hr.api.updatePerson({ params: jose, body: { name: 'José Novo' } });
  await punchAt(server, jose, 7, '17:00');
  await punchAt(server, jose, 8, '08:00');

  const file = await afd671(days(7));
  const lines = linesOf(file);
  expect(lines[0].slice(206, 226)).toBe(december(4) + december(7));
  expect(lines.slice(1, -2).map((line) => Number(line.slice(0, 9)))).toEqual([1, 2, 3, 4, 5, 6, 7]);
  expect(firstBrokenNsr(lines)).toBeNull();
  const imported = await importFile((await createEmptyCompany(server)).hr, fileOf(file.name, file.bytes));
  expect(imported).toMatchObject({ rows: 3, errors: [], warnings: [], people: [{ cpf: JOSE.cpf }] });

  await tamper(
    pool,
    "update punches set sealed_text = replace(sealed_text, 'T17:00', 'T16:00') where id = $1",
    [late.id],
  );
  expect(firstBrokenNsr(linesOf(await afd671(days(7))))).toBe(late.nsr);
});

test.each(['1510', '671'])(
  'the company’s own %s AFD adds nothing after a number is corrected',
  async (layout) => {
    const { company, hr, jose, addEmployee } = await bakery();
    await start671(hr, company);
    await punchAt(server, jose, 7, '08:00');
    await hr.api.updatePerson({ params: jose, body: { pis: generatePis(), cpf: generateCpf() } });
    await punchAt(server, jose, 7, '12:00');
    const { name, bytes } = await hr.api.exportAfd({ query: { ...days(7), layout } });
    const nothingNew = { rows: 0, skipped: 2, people: [], errors: [] };
    expect(await importFile(hr, fileOf(name, bytes))).toMatchObject(nothingNew);

    // The numbers were a colleague's, whose own punch of that minute is on another clock.
    const colleague = await addEmployee({ ...JOSE, name: 'José Filho' });
    expect(await importFile(hr, fileOf(name, bytes))).toMatchObject(nothingNew);
    expect(await importFile(hr, clockFile([afd.header(), afd.punch(90, '07 08:00')]))).toMatchObject({
      rows: 1,
    });
    expect((await colleague.api.listPunches({ query: {} })).items).toMatchObject([{ nsr: 90 }]);
  },
);

test.each([
  ['changed', `update ledger_events set change = change || '{"name": "Outro"}' where nsr = 3`, 'altered', 3],
  ['emptied', `update ledger_events set change = '{}' where nsr = 3`, 'altered', 3],
  ['deleted', 'delete from ledger_events where nsr = 2', 'missing', 2],
  [
    'added',
    'insert into ledger_events select company_id, establishment_id, 9, at, offset_min, change, seal from ledger_events where nsr = 3',
    'not_issued',
    9,
  ],
])('verification names a record 5 that was %s', async (_how, statement, kind, nsr) => {
  const { company, hr, jose } = await bakery();
  await start671(hr, company);
  await punchAt(server, jose, 7, '08:00');
  await tamper(pool, `${statement} and company_id = $1`, [company.id], 'ledger_events');
  expect((await verifyWholeLedger(hr)).fault).toEqual({ kind, nsr, punchId: null });
});

test('the AEJ has imported recorders, preset breaks, repeats, night hours, rest days and absences', async () => {
  const { hr, jose, addEmployee, aej } = await bakery();
  const nights = await hr.api.createSchedule({ body: weekdays('22:00', '06:00') });
  const ines = await addEmployee({ name: 'Inês | Araújo', pis: null, cpf: HR_CPF, scheduleId: nights.id });
  await importFile(hr, clockFile([afd.header(), afd.punch(1, '11 08:00')]));
  await punchAt(server, jose, 11, '17:00', '17:01');
  await punchAt(server, jose, 12, '08:00', '10:00');
  await punchAt(server, ines, 10, '22:00');
  await punchAt(server, ines, 11, '01:00', '02:00', '06:00');
  server.clock.set(moment(14, '09:00'));

  expect((await aej(days(10, 13))).slice(1, -3)).toEqual([
    '02|1|3|5120270000001',
    '02|2|1|00099000010000001',
    `03|1|${JOSE.cpf}|${JOSE.name}`,
    `03|2|${HR_CPF}|Inês   Araújo`,
    '04|0000|0|0000|0000||',
    '04|0001|480|0800|1200|1300|1700',
    '04|0002|480|2200|0130|0230|0600',
    '05|1|2026-12-11T08:00:00-0300|2|E|1|O|0001|',
    '05|1|2026-12-11T12:00:00-0300|1|S|1|P||',
    '05|1|2026-12-11T13:00:00-0300|1|E|2|P||',
    '05|1|2026-12-11T17:00:00-0300|1|S|2|O||',
    '05|1|2026-12-11T17:01:00-0300|1|D|0|O||Marcação repetida',
    '05|1|2026-12-12T08:00:00-0300|1|E|1|O|0000|',
    '05|1|2026-12-12T10:00:00-0300|1|S|1|O||',
    '05|2|2026-12-10T22:00:00-0300|1|E|1|O|0002|',
    '05|2|2026-12-11T01:00:00-0300|1|S|1|O||',
    '05|2|2026-12-11T02:00:00-0300|1|E|2|O||',
    '05|2|2026-12-11T06:00:00-0300|1|S|2|O||',
    '07|1|2|2026-12-10||',
    '07|1|1|2026-12-13||',
    '07|2|2|2026-12-11||',
    '07|2|1|2026-12-13||',
  ]);
  server.clock.set(moment(21, '09:00'));
  expect((await aej(days(19, 20))).filter((line) => line.startsWith('07|1|'))).toEqual([
    '07|1|1|2026-12-19||',
    '07|1|1|2026-12-20||',
  ]);
});

test('the AEJ has the hour bank’s movements, and leaves out those who had left before the period', async () => {
  const { hr, jose, addEmployee, aej } = await bakery();
  const bank = await hr.api.createPayRules({ body: { name: 'Banco', bankMonths: 6 } });
  const ana = await addEmployee({ cpf: HR_CPF, payRulesId: bank.id });
  await hr.api.terminatePerson({ params: jose, body: { lastDay: '2026-11-20' } });
  await punchAt(server, ana, 7, '08:00', '12:00', '13:00', '18:00');
  await punchAt(server, ana, 8, '08:00', '12:00', '13:00', '16:30');
  server.clock.set(moment(9, '09:00'));
  const payment = { date: december(8), kind: 'payment', minutes: -20, reason: 'Pago em folha' };
  await hr.api.addBankEntry({ params: { personId: ana.id }, body: payment });
  expect((await aej(days(7, 8))).filter((line) => /^0[37]/.test(line))).toEqual([
    `03|1|${HR_CPF}|Ana Souza`,
    '07|1|3|2026-12-07|60|1',
    '07|1|3|2026-12-08|30|2',
    '07|1|3|2026-12-08|20|2',
  ]);
});

test('closing a period leaves its AEJ as it was, and a punch that comes later is in the AFD alone', async () => {
  const { hr, jose, aej, afd671 } = await bakery();
  await importFile(hr, clockFile([afd.header(), afd.punch(1, '04 08:00')]));
  server.clock.set(AFTER_PERIOD);
  await workPeriod(server, jose, { '2026-12-04': '17:00', '2026-12-08': '' });
  const open = (await aej(PERIOD)).slice(1);
  await closePeriod(hr);
  await punchDates(server, jose, { '2026-12-08': '08:00' });

  expect((await aej(PERIOD)).slice(1)).toEqual(open);
  expect(linesOf(await afd671(days(8))).join()).toContain('2026-12-08T08:00');
});
