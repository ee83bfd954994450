import { expect, test } from 'vitest';
import { punchDates } from '../support/closings.ts';
import { weekdays } from '../support/company.ts';
import { AUGUST, JULY, useBakery } from './use-bakery.ts';

const { server, work, bakery } = await useBakery();

test('the night that begins on the cut-off day is paid whole in its period, even if its exit comes late', async () => {
  const { hr, addEmployee, close, reopen, payrollOf } = await bakery();
  const nights = await hr.api.createSchedule({ body: weekdays('22:00', '06:00') });
  const ana = await addEmployee({ scheduleId: nights.id, hiredOn: '2027-07-19' });
  const first = { from: '2027-06-21', to: '2027-07-20' };
  await punchDates(server, ana, { '2027-07-19': '22:00', '2027-07-20': '06:00 22:00' });
  const closing = await close(first);
  await punchDates(server, ana, { '2027-07-21': '22:00', '2027-07-22': '06:00' });
  expect(await hr.api.countOpenItems({ query: first })).toMatchObject({ late_punch: 0 });
  await punchDates(server, ana, { '2027-07-21': '07:00' });
  expect(await hr.api.countOpenItems({ query: first })).toMatchObject({ late_punch: 1 });

  await reopen(closing);
  await hr.api.terminatePerson({ params: ana, body: { lastDay: '2027-07-21' } });
  expect(await payrollOf(await close(first))).toEqual([
    'Normal hours 16:00',
    'Night overtime 50% (already reduced) 01:09',
    'Night premium (hours already reduced) 17:09',
  ]);
  expect(await payrollOf(await close({ from: '2027-07-21', to: '2027-08-20' }))).toEqual([
    'Normal hours 08:00',
    'Night premium (hours already reduced) 08:00',
  ]);
});

test('the days before the first month cost no weekly rest, and an absence at a month’s end costs one in the next', async () => {
  const { addEmployee, close, payrollOf } = await bakery();
  const ana = await addEmployee({ hiredOn: '2020-01-06', timekeepingStartsOn: JULY.from });
  await work(ana, { from: JULY.from, to: AUGUST.to }, { '2027-07-30': '' });
  expect(await payrollOf(await close(JULY))).toEqual(['Normal hours 168:00', 'Absence 1']);

  const bia = await addEmployee({
    name: 'Bia, added later',
    hiredOn: '2020-01-06',
    timekeepingStartsOn: AUGUST.from,
  });
  await work(bia, AUGUST);
  expect(await payrollOf(await close(AUGUST))).toEqual([
    'Normal hours 176:00',
    'Weekly rest lost 1',
    'Normal hours 176:00',
  ]);
});

test('trying the clock before the first day of the contract deducts nothing', async () => {
  const { addEmployee, close, payrollOf } = await bakery();
  // The form proposes tomorrow as the start, also for someone who is hired for next week.
  const ana = await addEmployee({ hiredOn: '2027-07-26', timekeepingStartsOn: '2027-07-20' });
  await work(ana, { from: '2027-07-26', to: JULY.to }, { '2027-07-22': '10:00 10:05' });
  expect(await payrollOf(await close(JULY))).toEqual(['Normal hours 40:05']);
});

test('someone exempt from time-keeping is not asked about a blank timesheet', async () => {
  const { hr, addEmployee, close } = await bakery();
  await Promise.all([addEmployee(), addEmployee({ name: 'Gil Gerente', kind: 'exempt' })]);
  const { items } = await hr.api.listAcknowledgements({ query: { closingId: (await close(JULY)).id } });
  expect(items.map(({ personName }) => personName)).toEqual(['Ana Souza']);
});
