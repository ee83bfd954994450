import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { punchDates } from '../support/closings.ts';
import { weekdays } from '../support/company.ts';
import { pagesOf } from '../support/timesheets.ts';
import { AUGUST, JULY, useBakery } from './use-bakery.ts';

const { server, work, bakery } = await useBakery();

const entriesOf = async (hr, { id }) =>
  (await hr.api.getBank({ params: { personId: id }, query: {} })).entries;
const balancesOf = async (hr, person) =>
  (await entriesOf(hr, person)).map(({ kind, balanceMin }) => `${kind} ${balanceMin}`);

test('a credit that expires is paid in that month, and the rest in the month of the last day', async () => {
  const { hr, addEmployee, withBank, close, payrollOf } = await bakery();
  const ana = await addEmployee({ ...withBank, hiredOn: '2027-07-05' });
  await work(
    ana,
    { from: '2027-07-05', to: '2027-08-13' },
    { '2027-07-06': '08:00 20:00', '2027-07-15': '08:00 16:30', '2027-07-20': '08:00 17:45' },
  );
  expect(await payrollOf(await close(JULY))).toEqual(['Normal hours 159:30', 'Overtime 50% 01:00']);

  await hr.api.terminatePerson({ params: ana, body: { lastDay: '2027-08-13' } });
  const august = await close(AUGUST);
  // 1:30 expires on 6 August, and 0:45 is left on the last day.
  expect(await payrollOf(august)).toEqual(['Normal hours 80:00', 'Bank hours to pay 02:15']);

  await hr.api.recordPaperSignatures({ params: august, body: { personIds: [ana.id] } });
  const files = unzipSync((await hr.api.downloadLeavingFile({ params: ana })).bytes);
  expect(pagesOf({ bytes: files['timesheets.pdf'] })).toEqual([
    expect.stringContaining('01/07/2027 to 31/07/2027'),
    expect.stringContaining('A signature on paper was recorded'),
  ]);
});

test('a debt of an earlier contract takes none of the overtime of the next', async () => {
  const { hr, addEmployee, withBank, close } = await bakery();
  const ana = await addEmployee(withBank);
  await punchDates(server, ana, { '2027-07-01': '08:00 12:00' });
  await hr.api.terminatePerson({ params: ana, body: { lastDay: '2027-07-01' } });
  await close(JULY);
  await hr.api.rehirePerson({ params: ana, body: { hiredOn: '2027-08-30' } });
  await hr.api.addBankEntry({
    params: { personId: ana.id },
    body: { date: '2027-08-30', kind: 'adjustment', minutes: 60, reason: 'Treinamento' },
  });
  expect(await balancesOf(hr, ana)).toEqual(['missing -240', 'written_off 0', 'adjustment 60']);
});

test('a contract that follows on the very next day starts with an empty bank', async () => {
  const { hr, addEmployee, withBank } = await bakery();
  const [owed, owing] = [await addEmployee(withBank), await addEmployee(withBank)];
  await punchDates(server, owed, { '2027-07-01': '08:00 18:00' });
  await punchDates(server, owing, { '2027-07-01': '08:00 12:00' });
  server.clock.set('2027-07-02T07:00-03:00');
  async function entriesAfterRehiring(person) {
    await hr.api.terminatePerson({ params: person, body: { lastDay: '2027-07-01' } });
    await hr.api.rehirePerson({ params: person, body: { hiredOn: '2027-07-02' } });
    const entries = await entriesOf(hr, person);
    return entries.map(({ date, kind, balanceMin }) => `${date} ${kind} ${balanceMin}`);
  }
  expect(await entriesAfterRehiring(owed)).toEqual(['2027-07-01 overtime 60', '2027-07-01 leaving 0']);
  expect(await entriesAfterRehiring(owing)).toEqual(['2027-07-01 missing -240', '2027-07-02 written_off 0']);
});

test.each(['before', 'after'])(
  'a rehiring on the day after a period, entered %s it closed, keeps the new contract’s hours',
  async (when) => {
    const { hr, addEmployee, withBank, close } = await bakery();
    const ana = await addEmployee(withBank);
    const adjust = (date, minutes) =>
      hr.api.addBankEntry({
        params: { personId: ana.id },
        body: { date, kind: 'adjustment', minutes, reason: 'Inventário' },
      });
    async function rehire() {
      await hr.api.terminatePerson({ params: ana, body: { lastDay: JULY.to } });
      await hr.api.rehirePerson({ params: ana, body: { hiredOn: AUGUST.from } });
    }
    await work(ana, JULY);
    server.clock.set('2027-08-01T12:00-03:00');
    await adjust(JULY.to, 300);
    if (when === 'before') await rehire();
    await close(JULY);
    if (when === 'after') await rehire();
    await adjust(AUGUST.from, 60);
    expect(await balancesOf(hr, ana)).toEqual(['adjustment 300', 'leaving 0', 'adjustment 60']);
  },
);

test('someone transferred is paid once, by the establishment of the last date, and their bank goes with them', async () => {
  const { hr, company, addEmployee, withBank, close, reopen, rowsIn, payrollOf } = await bakery();
  const branch = await hr.api.createEstablishment({
    body: { legalName: 'Filial', cnpj: '11222333000262', address: 'Rua A, 1' },
  });
  const ana = await addEmployee(withBank);
  await work(ana, { from: JULY.from, to: AUGUST.to }, { '2027-07-06': '08:00 19:00' });
  await hr.api.updatePerson({ params: ana, body: { establishmentId: branch.id, effectiveOn: '2027-08-16' } });

  const july = await close({ ...JULY, establishmentId: company.id });
  const august = await close({ ...AUGUST, establishmentId: branch.id });
  expect(await payrollOf(august)).toEqual(['Normal hours 176:00', 'Bank hours to pay 02:00']);
  expect((await rowsIn(august))[0].CNPJ).toBe('11222333000262');
  await expect(reopen(july)).rejects.toMatchObject({ code: 'closing_not_latest' });
  expect(await payrollOf(await close({ ...AUGUST, establishmentId: company.id }))).toEqual([]);
});

test('the earlier days that gave a closed bank its balance are locked with it', async () => {
  const { hr, addEmployee, withBank, close, reopen } = await bakery();
  const [ana, bia] = [await addEmployee(withBank), await addEmployee()];
  for (const member of [ana, bia]) await punchDates(server, member, { '2027-07-15': '08:00 12:00' });
  const august = await close(AUGUST);
  const excuse = ({ id }) =>
    hr.api.createCorrection({
      body: { personIds: [id], date: '2027-07-15', action: 'excuse', text: 'Sem luz' },
    });

  await excuse(bia);
  for (const write of [
    () => excuse(ana),
    () => hr.api.createHoliday({ body: { date: '2027-07-15', name: 'Local' } }),
  ])
    await expect(write()).rejects.toMatchObject({ code: 'period_closed' });
  await reopen(august);
  await excuse(ana);
  expect(await hr.api.getBank({ params: { personId: ana.id }, query: {} })).toMatchObject({ balanceMin: 0 });
});

test('a late punch on one of those days is listed as a difference, and reopening takes it in', async () => {
  const { hr, addEmployee, withBank, close, reopen } = await bakery();
  const [ana, zeca] = [await addEmployee(), await addEmployee({ ...withBank, name: 'Zeca' })];
  for (const member of [ana, zeca]) await punchDates(server, member, { '2027-07-15': '08:00' });
  const august = await close(AUGUST);
  expect(await hr.api.countOpenItems({ query: AUGUST })).toMatchObject({ late_punch: 0 });
  const rows = async () => (await hr.api.listClosingRows({ query: AUGUST })).items;

  for (const member of [ana, zeca]) await punchDates(server, member, { '2027-07-15': '12:00 13:00 18:00' });
  expect(await rows()).toMatchObject([
    { openItems: [{ kind: 'late_punch', date: '2027-07-15' }], totals: { bank: { openingMin: 0 } } },
    { personId: ana.id, openItems: [] },
  ]);
  await reopen(august);
  await close(AUGUST);
  expect((await rows())[1]).toMatchObject({ openItems: [], totals: { bank: { openingMin: 60 } } });
});

test('a month that was closed after the next one keeps its bank when that one is reopened', async () => {
  const { hr, addEmployee, withBank, close, reopen, payrollOf } = await bakery();
  const ana = await addEmployee(withBank);
  await punchDates(server, ana, { '2027-07-15': '08:00 18:00' });
  const august = await close(AUGUST);
  await close(JULY);
  await reopen(august);
  await hr.api.terminatePerson({ params: ana, body: { lastDay: JULY.to } });
  expect(await payrollOf(await close(AUGUST))).toEqual(['Bank hours to pay 01:00']);
});

test('a holiday that is worked as planned is paid double, unless another day off is given or it is 12x36', async () => {
  server.clock.set('2027-11-25T12:00-03:00');
  const { hr, addEmployee, withBank, close, rowsIn } = await bakery();
  // The Monday and the Saturday are national holidays.
  const [monday, friday, saturday] = ['2027-11-15', '2027-11-19', '2027-11-20'];
  const week = { from: monday, to: '2027-11-21' };
  const shift = { start: '08:00', end: '17:00' };
  async function worker(name, { rota = {}, punches = {}, schedule, ...fields }) {
    const own = schedule && (await hr.api.createSchedule({ body: { ...weekdays(), name, ...schedule } }));
    const member = await addEmployee({
      name,
      hiredOn: monday,
      ...fields,
      ...(own && { scheduleId: own.id }),
    });
    const changes = Object.entries(rota).map(([date, shift]) => ({ personId: member.id, date, shift }));
    if (changes.length > 0) await hr.api.changeShifts({ body: { changes } });
    await work(member, week, punches);
    return member;
  }
  const ana = await worker('Ana', {
    ...withBank,
    rota: { [monday]: shift },
    punches: { [monday]: '08:00 18:00' },
  });
  await worker('Bia', { rota: { [monday]: shift, [friday]: null }, punches: { [friday]: '' } });
  await worker('Caio', {
    rota: { [saturday]: shift, [friday]: null },
    punches: { [monday]: '', [friday]: '', [saturday]: '08:00 17:00' },
  });
  await worker('Davi', { schedule: { worksHolidays: true } });
  const eva = await worker('Eva', { schedule: { worksHolidays: true } });
  await hr.api.waiveHolidayPay({ params: { id: eva.id, date: monday }, body: { waived: true } });
  const fabio = await worker('Fábio', { rota: { [monday]: shift, [friday]: null } });
  await hr.api.resetShift({ params: { id: fabio.id, date: friday } });
  await worker('Gil', { schedule: { regime: '12x36' } });
  const hugo = await worker('Hugo', {
    schedule: { worksHolidays: true },
    rota: { [monday]: null, [week.to]: shift },
  });
  const swapBack = [
    { personId: hugo.id, date: monday, shift },
    { personId: hugo.id, date: week.to, shift: null },
  ];
  await hr.api.changeShifts({ body: { changes: swapBack } });

  const rows = (await rowsIn(await close(week))).filter(({ Event }) => Event !== 'Normal hours');
  expect(rows.map(({ Name, Event, Quantity }) => `${Name}: ${Event} ${Quantity}`)).toEqual([
    'Ana: Overtime 100% 01:00',
    'Ana: Holiday worked, to pay double 08:00',
    'Caio: Holiday worked, to pay double 08:00',
    'Davi: Holiday worked, to pay double 08:00',
    'Fábio: Holiday worked, to pay double 08:00',
    'Hugo: Holiday worked, to pay double 08:00',
  ]);
  const [page] = pagesOf(await hr.api.printTimesheet({ params: { personId: ana.id }, query: week }));
  expect(page).toContain('Holiday worked, paid double 08:00');
});
