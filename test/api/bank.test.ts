import { expect, test } from 'vitest';
import { closePeriod, punchDates } from '../support/closings.ts';
import { createCompany } from '../support/company.ts';
import { useServer } from './use-server.ts';

const server = await useServer();

async function openBank(now: string) {
  server.clock.set(`${now}T12:00-03:00`);
  const { hr, addEmployee } = await createCompany(server);
  const rules = await hr.api.createPayRules({ body: { name: 'Banco de horas', bankMonths: 6 } });
  const ana = await addEmployee({ payRulesId: rules.id });
  const params = { personId: ana.id };
  return {
    ...{ hr, ana, addEmployee },
    bankOn: (on?: string) => hr.api.getBank({ params, query: { on } }),
    enter: (kind: string, date: string, minutes: number) =>
      hr.api.addBankEntry({ params, body: { kind, date, minutes, reason: 'Acordo' } }),
    totalsOf: async (from: string, to: string) =>
      (await hr.api.listClosingRows({ query: { from, to, ...params } })).items[0].totals.bank,
  };
}

const linesOf = ({ entries }) =>
  entries.map(({ date, kind, minutes, balanceMin }) => [date.slice(5), kind, minutes, balanceMin].join(' '));
const codeOf = (call: Promise<unknown>) =>
  call.then(
    () => 'accepted',
    ({ code }) => code,
  );

test('the oldest credit is spent first, and the rest is paid at its term or on leaving, however the months are closed', async () => {
  const { hr, ana, bankOn, totalsOf } = await openBank('2027-10-10');
  await punchDates(server, ana, {
    '2027-01-11': '08:00 19:00',
    '2027-02-15': '08:00 18:30',
    '2027-03-10': '08:00 13:30',
    '2027-04-05': '08:00 17:45',
  });
  expect(await ana.api.getBank({ params: { personId: ana.id }, query: { on: '2027-02-01' } })).toMatchObject({
    balanceMin: 120,
    bankMonths: 6,
  });
  await hr.api.terminatePerson({ params: ana, body: { lastDay: '2027-09-01' } });

  async function check() {
    expect(linesOf(await bankOn())).toEqual([
      '01-11 overtime 120 120',
      '02-15 overtime 90 210',
      '03-10 missing -150 60',
      '04-05 overtime 45 105',
      '08-15 expired -60 45',
      '09-01 leaving -45 0',
    ]);
    expect(await bankOn('2027-08-14')).toMatchObject({
      balanceMin: 105,
      expiring: [
        { date: '2027-08-15', minutes: 60 },
        { date: '2027-10-05', minutes: 45 },
      ],
    });
    expect(await totalsOf('2027-02-01', '2027-02-28')).toEqual({
      openingMin: 120,
      balanceMin: 210,
      paidMin: 0,
      deductedMin: 0,
    });
    expect(await totalsOf('2027-08-01', '2027-08-31')).toEqual({
      openingMin: 105,
      balanceMin: 45,
      paidMin: 60,
      deductedMin: 0,
    });
    expect(await totalsOf('2027-09-01', '2027-09-30')).toEqual({
      openingMin: 45,
      balanceMin: 0,
      paidMin: 45,
      deductedMin: 0,
    });
  }
  await check();
  for (const [month, lastDay] of [
    ['03', 31],
    ['02', 28],
    ['08', 31],
    ['09', 30],
  ]) {
    await closePeriod(hr, { from: `2027-${month}-01`, to: `2027-${month}-${lastDay}` });
    await check();
  }
});

test('an opening balance stands for all earlier days, and HR adjusts, pays and deducts with a reason', async () => {
  const { hr, ana, addEmployee, bankOn, enter, totalsOf } = await openBank('2027-03-05');
  await addEmployee({ name: 'No bank' });
  await punchDates(server, ana, { '2027-01-11': '08:00 19:00', '2027-02-02': '08:25 12:00 13:00 18:00' });
  await enter('opening', '2027-02-01', 600);
  const mistake = await enter('adjustment', '2027-02-03', 6000);
  await hr.api.deleteBankEntry({ params: { personId: ana.id, id: mistake.id } });
  await enter('payment', '2027-02-04', -500);
  await enter('adjustment', '2027-02-05', -235);
  await enter('deduction', '2027-02-06', 40);

  expect(linesOf(await bankOn())).toEqual([
    '02-01 opening 600 600',
    '02-02 overtime 60 660',
    '02-02 missing -25 635',
    '02-04 payment -500 135',
    '02-05 adjustment -235 -100',
    '02-06 deduction 40 -60',
  ]);
  expect(await totalsOf('2027-02-01', '2027-02-28')).toEqual({
    openingMin: 0,
    balanceMin: -60,
    paidMin: 500,
    deductedMin: 40,
  });
  expect((await hr.api.listBanks({ query: {} })).items).toMatchObject([
    { personId: ana.id, balanceMin: -60 },
  ]);

  for (const [kind, date, minutes, code] of [
    ['opening', '2027-01-01', 0, 'bank_already_opened'],
    ['adjustment', '2027-01-31', 10, 'before_opening_balance'],
    ['payment', '2027-02-10', -1, 'more_than_bank_balance'],
    ['deduction', '2027-02-10', 61, 'more_than_bank_balance'],
    ['adjustment', '2027-02-10', 0, 'invalid_request'],
  ])
    expect(await codeOf(enter(kind, date, minutes))).toBe(code);
});

test('credit is still paid when the last day is recorded after its period closed', async () => {
  const { hr, ana, enter, totalsOf } = await openBank('2027-04-05');
  await enter('opening', '2027-02-01', 600);
  await closePeriod(hr, { from: '2027-02-01', to: '2027-02-28' });
  await hr.api.terminatePerson({ params: ana, body: { lastDay: '2027-02-28' } });
  expect(await totalsOf('2027-02-01', '2027-02-28')).toMatchObject({ balanceMin: 600, paidMin: 0 });
  expect(await totalsOf('2027-03-01', '2027-03-31')).toMatchObject({ balanceMin: 0, paidMin: 600 });
});
