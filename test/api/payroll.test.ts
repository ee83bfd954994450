import { addDays, formatBalance } from '@batente/domain';
import fc from 'fast-check';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { ACJEF } from '../../packages/domain/src/legal-files/layouts.ts';
import { AFTER_PERIOD, closePeriod, PERIOD, workPeriod } from '../support/closings.ts';
import { createCompany, facePunch, sync, weekdays } from '../support/company.ts';
import { december } from '../support/days.ts';
import { pagesOf, rowsOf } from '../support/timesheets.ts';
import { useServer } from './use-server.ts';

const server = await useServer();

test('a closed period goes to payroll by employee number, with the accountant’s codes', async () => {
  server.clock.set(AFTER_PERIOD);
  const { company, hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee({ hiredOn: PERIOD.from });
  const zeca = await addEmployee({ hiredOn: PERIOD.from, name: 'Zeca Lima', employeeNumber: '007' });
  await workPeriod(server, ana, { [december(2)]: '', [december(9)]: '' });
  await workPeriod(server, zeca, { [december(7)]: '08:00 18:30' });
  await hr.api.waiveLostRest({ params: { id: ana.id, date: december(6) }, body: { waived: true } });
  const params = await closePeriod(hr);
  const download = (format) => hr.api.exportPayroll({ params, query: { format } });

  await expect(download('dominio')).rejects.toMatchObject({ code: 'dominio_needs_numbers' });
  expect((await hr.api.summarizePayroll({ params })).unnumbered).toEqual({
    count: 1,
    firstNames: ['Ana Souza'],
  });
  await hr.api.updatePerson({ params: ana, body: { employeeNumber: '12' } });
  await expect(download('dominio')).rejects.toMatchObject({ code: 'dominio_needs_codes' });

  const body = {
    ...(await hr.api.getPayrollSettings({})),
    eventCodes: Object.entries({ 'overtime:50': '150', absence: '40', lost_rest: '42' }).map(
      ([event, code]) => ({ event, code }),
    ),
    companyCodes: [{ establishmentId: company.id, code: '25' }],
  };
  const saved = await hr.api.savePayrollSettings({ body });
  await expect(hr.api.savePayrollSettings({ body })).rejects.toMatchObject({ code: 'edit_conflict' });
  expect(String(Buffer.from((await download('dominio')).bytes)).split('\r\n')).toEqual([
    '100000000007202612000000150110000001500000000025',
    '100000000012202612000000040110000002000000000025',
    '11202612021',
    '11202612091',
    '100000000012202612000000042110000001000000000025',
    '11202612132',
    '',
  ]);
  expect(
    rowsOf(await download('csv')).map((row) =>
      [row['Employee number'], row.Code, row.Quantity, row.To].join(),
    ),
  ).toEqual([
    '007,,160,2026-12-20',
    '007,150,1.5,2026-12-20',
    '12,,144,2026-12-20',
    '12,40,1,2026-12-02',
    '12,40,1,2026-12-09',
    '12,42,1,2026-12-13',
  ]);

  await hr.api.savePayrollSettings({ body: { ...saved, hourFormat: 'clock' } });
  const [, , overtime] = await readSheet(Buffer.from((await download('xlsx')).bytes));
  expect(overtime.slice(0, 8)).toEqual([
    '007',
    'Zeca Lima',
    null,
    company.cnpj,
    '150',
    'Overtime 50%',
    '01:30',
    'hours:minutes',
  ]);

  await hr.api.reopenClosing({ params, body: { comment: 'Atestado' } });
  await expect(download('csv')).rejects.toMatchObject({ code: 'period_not_closed' });
});

const SCHEDULES = [
  weekdays(),
  weekdays('22:00', '06:00'),
  {
    name: '12x36',
    regime: '12x36',
    cycle: [{ start: '19:00', end: '07:00' }, null],
    breakMin: 60,
    toleranceMin: 0,
  },
];
const workedDay = fc.record({
  lateMin: fc.integer({ min: -40, max: 90 }),
  lengthMin: fc.option(fc.integer({ min: 120, max: 780 }), { freq: 12 }),
});
const worker = fc.record({
  schedule: fc.nat(SCHEDULES.length - 1),
  hasBank: fc.boolean(),
  vacationDay: fc.nat(27),
  days: fc.array(fc.option(workedDay, { freq: 3 }), { minLength: 30, maxLength: 30 }),
});

const minutesIn = (hours = '0:00') => hours.split(':').reduce((sum, part) => sum * 60 + Number(part), 0);

/** Minutes by the name that the timesheet gives them, with no zeros. */
function sumByName(entries: [string, number | null][]) {
  const sums = {};
  for (const [name, minutes] of entries) if (minutes) sums[name] = (sums[name] ?? 0) + minutes;
  return sums;
}

test('the screen, the PDF, the payroll file and the ACJEF give the same totals', async () => {
  const workforce = fc.noShrink(fc.array(worker, { minLength: 8, maxLength: 8 }));
  await fc.assert(
    fc.asyncProperty(workforce, async (workers) => {
      server.clock.set(AFTER_PERIOD);
      const { hr, addEmployee } = await createCompany(server);
      const bank = await hr.api.createPayRules({ body: { name: 'Banco', bankMonths: 6 } });
      const members = [];
      for (const [index, { schedule, hasBank, vacationDay, days }] of workers.entries()) {
        const hours = SCHEDULES[schedule];
        const { id: scheduleId } = await hr.api.createSchedule({
          body: { ...hours, name: `Hours ${index}` },
        });
        const member = await addEmployee({
          name: `Worker ${index}`,
          scheduleId,
          cycleStartsOn: PERIOD.from,
          ...(hasBank && { payRulesId: bank.id }),
        });
        const { start } = (hours.days ?? hours.cycle)[0];
        const punches = days.flatMap((day, offset) => {
          const planned = Date.parse(`${addDays(PERIOD.from, offset)}T${start}-03:00`);
          const times = day ? [day.lateMin, ...(day.lengthMin ? [day.lateMin + day.lengthMin] : [])] : [];
          return times.map((minutes) => facePunch(new Date(planned + minutes * 60_000), { offline: true }));
        });
        await sync(server, member, punches);
        const from = addDays(PERIOD.from, vacationDay);
        await hr.api.createLeaves({
          body: { personIds: [member.id], kind: 'vacation', from, to: addDays(from, 2) },
        });
        members.push(member);
      }

      const onScreen = (await hr.api.listClosingRows({ query: PERIOD })).items;
      const params = await closePeriod(hr);
      await hr.api.savePayrollSettings({ body: { hourFormat: 'clock' } });
      const payroll = rowsOf(await hr.api.exportPayroll({ params, query: {} }));
      const pages = pagesOf(await hr.api.printTimesheets({ query: PERIOD }));
      const acjef = Buffer.from((await hr.api.exportAcjef({ query: PERIOD })).bytes)
        .toString('latin1')
        .split('\r\n');

      for (const [index, { id, name, pis }] of members.entries()) {
        const { hours, absentDates, absentMin, bank } = onScreen.find(
          ({ personId }) => personId === id,
        )!.totals;
        const expected = sumByName([
          ['Normal hours', hours.normal],
          ['Missing', hours.missing],
          ...hours.overtime.flatMap(({ percent, day, night }) => [
            [`Overtime ${percent}%`, day],
            [`Night overtime ${percent}%`, night],
          ]),
        ]);
        const named = /(Normal hours|Missing|(?:Night o|O)vertime \d+%)/;

        const printed = [...pages[index].matchAll(new RegExp(`${named.source} (\\d+:\\d\\d)`, 'g'))];
        expect(sumByName(printed.map(([, name, value]) => [name, minutesIn(value)]))).toEqual(expected);
        expect(minutesIn(pages[index].match(/Night hours, reduced (\S+)/)?.[1])).toBe(hours.nightReduced);
        expect(pages[index].match(/Bank: balance (\S+)/)?.[1] ?? null).toBe(
          bank && formatBalance(bank.balanceMin),
        );

        const rows = payroll.filter((row) => row.Name === name);
        const quantityOf = (event: RegExp) =>
          rows.filter((row) => event.test(row.Event)).reduce((sum, row) => sum + minutesIn(row.Quantity), 0);
        const paid = rows.flatMap(({ Event, Quantity }) =>
          named.test(Event) ? [[Event.match(named)[1], minutesIn(Quantity)]] : [],
        );
        expect(sumByName([...paid, ['Missing', quantityOf(/^Lateness/) + absentMin]])).toEqual(expected);
        expect([quantityOf(/^Absence/), quantityOf(/^Night premium/)]).toEqual([
          absentDates.length,
          hours.nightReduced,
        ]);

        const records = acjef
          .filter((line) => line[9] === '3' && line.slice(10, 22).includes(pis))
          .map((line) => ACJEF.shift.read(line));
        const filed = records.flatMap((record) => [
          ['Normal hours', record.dayMin + record.nightMin],
          ['Missing', record.missingMin],
          ...[1, 2, 3, 4].map((group) => [
            `${record[`mode${group}`] === 'N' ? 'Night overtime' : 'Overtime'} ${record[`premium${group}`] / 10}%`,
            record[`overtime${group}`],
          ]),
        ]);
        expect(sumByName(filed)).toEqual(expected);
      }
    }),
    { numRuns: 3 },
  );
});
