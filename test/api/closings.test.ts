import { beforeEach, expect, test } from 'vitest';
import { resumeClosings } from '../../backend/src/services/closings/store.ts';
import { AFTER_PERIOD, closePeriod, PERIOD, punchDates, workPeriod } from '../support/closings.ts';
import { createCompany, weekdays } from '../support/company.ts';
import { dayOf, december, moment } from '../support/days.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
beforeEach(() => server.clock.set(AFTER_PERIOD));

const rowsOf = async (hr, query = {}) =>
  (await hr.api.listClosingRows({ query: { ...PERIOD, ...query } })).items;
const refusal = (call: Promise<unknown>) =>
  call.then(
    () => 'accepted',
    ({ status, code }) => `${status} ${code}`,
  );
const reopen = (hr, { id }, comment = 'Marcação atrasada') =>
  hr.api.reopenClosing({ params: { id }, body: { comment } });

test("a row has a person's hours, absences and lost rest, which HR can waive until closing", async () => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee({ hiredOn: PERIOD.from });
  await workPeriod(server, ana, {
    [december(1)]: '',
    [december(7)]: '08:00 12:00 13:00 23:00',
    [december(9)]: '',
    [december(10)]: '08:00 12:00',
    [december(12)]: '08:00 12:00',
  });
  const waive = (day: number, waived: boolean) =>
    hr.api.waiveLostRest({ params: { id: ana.id, date: december(day) }, body: { waived } });
  await waive(6, true);
  await waive(13, true);
  await waive(13, false);

  const [open] = await rowsOf(hr);
  expect(open.totals).toMatchObject({
    hours: {
      expected: 9600,
      normal: 8400,
      overtime: [
        { percent: 50, day: 300, night: 69 },
        { percent: 100, day: 240, night: 0 },
      ],
      nightReduced: 69,
      missing: 1200,
      restShort: 120,
    },
    absentDates: [december(1), december(9)],
    lostRestDates: [december(13)],
    waivedRestDates: [december(6)],
    bank: null,
  });
  expect(await hr.api.countOpenItems({ query: PERIOD })).toMatchObject({ absences: 2 });
  const days = await ana.api.listDays({ query: PERIOD });
  expect(await closePeriod(hr, { acceptOpenItems: false })).toMatchObject({ peopleCount: 1, storedCount: 1 });
  expect(await rowsOf(hr)).toEqual([{ ...open, closed: true }]);
  expect((await ana.api.listDays({ query: PERIOD })).items).toEqual(
    days.items.map((day) => ({ ...day, closed: true })),
  );
});

test('what needs attention comes first, on every page, and is closed over only after confirming', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const [, bia, , davi, , fabio] = await Promise.all(
    ['Ana', 'Bia', 'Caio', 'Davi', 'Eva', 'Fábio'].map((name) =>
      addEmployee({ name, ...(name === 'Eva' && { scheduleId: null }) }),
    ),
  );
  await addEmployee({ name: 'Hired later', hiredOn: december(21) });
  await punchDates(server, bia, { [december(7)]: '08:00' });
  await davi.api.createJustification({ body: { date: december(8), reason: 'personal' } });
  await hr.api.deactivatePerson({ params: fabio });
  await punchDates(server, fabio, { [december(9)]: '08:00' });

  const listed = [];
  for (let cursor; cursor !== null;) {
    const page = await hr.api.listClosingRows({ query: { ...PERIOD, limit: 3, cursor } });
    listed.push(
      page.items.map(({ personName, openItems }) =>
        [personName, ...openItems.flatMap(Object.values)].join(' '),
      ),
    );
    cursor = page.nextCursor;
  }
  expect(listed).toEqual([
    ['Bia incomplete 2026-12-07', 'Davi pending_justification 2026-12-08', 'Eva no_schedule 2026-11-21'],
    ['Fábio rejected_punch 2026-12-09', 'Ana', 'Caio'],
  ]);
  expect(await rowsOf(hr, { search: 'fabio' })).toHaveLength(1);
  expect(await refusal(hr.api.closePeriod({ body: PERIOD }))).toBe('409 closing_has_open_items');
  expect(await closePeriod(hr)).toMatchObject({ openItemCount: 4, peopleCount: 6 });
  expect(Object.values(await hr.api.countOpenItems({ query: PERIOD }))).toEqual(Array(6).fill(0));
});

test("a period is refused until its last night's shift ends, and where it overlaps a closed one", async () => {
  const { hr, addEmployee } = await createCompany(server);
  await addEmployee({ scheduleId: (await hr.api.createSchedule({ body: weekdays('22:00', '06:00') })).id });
  const until18th = { to: december(18) };
  for (const now of [moment(18, '23:00'), moment(19, '05:00')]) {
    server.clock.set(now);
    expect(await refusal(closePeriod(hr, until18th))).toBe('409 period_not_ended');
  }
  server.clock.set(AFTER_PERIOD);
  const atOnce = await Promise.all([1, 2].map(() => refusal(closePeriod(hr, until18th))));
  expect(atOnce.sort()).toEqual(['409 closings_overlap', 'accepted']);
  expect(await refusal(closePeriod(hr, { from: december(18) }))).toBe('409 closings_overlap');
});

test('a late punch is recorded and shown as a difference, and reopening takes it in', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  await workPeriod(server, ana, { [december(14)]: '08:00' });
  const closing = await closePeriod(hr);
  const [{ totals }] = await rowsOf(hr);

  expect(await punchDates(server, ana, { [december(14)]: '18:00' })).toMatchObject([{ nsr: 40 }]);
  expect(await rowsOf(hr)).toMatchObject([
    { totals, openItems: [{ kind: 'late_punch', date: december(14) }] },
  ]);
  expect(await dayOf(ana, 14)).toMatchObject({
    incomplete: true,
    marks: [{ time: '08:00' }],
    latePunches: [{ time: '18:00', punch: { nsr: 40 } }],
  });
  expect((await hr.api.listAttendance({ query: { figure: 'incomplete' } })).items).toHaveLength(1);

  expect(await reopen(hr, closing)).toMatchObject({ state: 'reopened', comment: 'Marcação atrasada' });
  await closePeriod(hr, { acceptOpenItems: false });
  expect(await rowsOf(hr)).toMatchObject([
    { openItems: [], totals: { hours: { missing: 0, overtime: [{ day: 60 }] } } },
  ]);
});

test('only the latest closing is reopened, once, and with a reason', async () => {
  const { hr } = await createCompany(server);
  const later = await closePeriod(hr);
  const earlier = await closePeriod(hr, { from: '2026-10-21', to: '2026-11-20' });
  expect(await refusal(reopen(hr, earlier))).toBe('409 closing_not_latest');
  expect(await refusal(reopen(hr, later, ' '))).toBe('400 invalid_request');
  await reopen(hr, later);
  expect(await refusal(reopen(hr, later))).toBe('409 closing_reopened');
  await reopen(hr, earlier);
});

test("an establishment's closing leaves the others open", async () => {
  const { hr, company, addEmployee } = await createCompany(server);
  const branch = await hr.api.createEstablishment({
    body: { legalName: 'Filial', cnpj: '11222333000262', address: 'Rua A, 1' },
  });
  const [ana, bia] = [await addEmployee(), await addEmployee({ name: 'Bia', establishmentId: branch.id })];
  expect(await closePeriod(hr, { establishmentId: branch.id })).toMatchObject({ peopleCount: 1 });
  expect([(await dayOf(ana, 7)).closed, (await dayOf(bia, 7)).closed]).toEqual([false, true]);

  const move = (person, establishmentId) =>
    hr.api.updatePerson({ params: person, body: { establishmentId, effectiveOn: december(7) } });
  expect([await refusal(move(ana, branch.id)), await refusal(move(bia, company.id))]).toEqual(
    Array(2).fill('409 period_closed'),
  );
  await hr.api.terminatePerson({ params: ana, body: { lastDay: december(7) } });
  expect(await refusal(closePeriod(hr))).toBe('409 closings_overlap');
  expect(await closePeriod(hr, { establishmentId: company.id })).toMatchObject({ peopleCount: 1 });
});

test('someone added after a closing is not in it, and a first schedule starts after it', async () => {
  const { hr, schedule, addEmployee } = await createCompany(server);
  const eva = await addEmployee({ scheduleId: null });
  await closePeriod(hr);
  await hr.api.updatePerson({ params: eva, body: { scheduleId: schedule.id } });
  for (const person of [eva, await addEmployee({ hiredOn: '2020-01-06' })])
    expect([(await dayOf(person, 18)).status, (await dayOf(person, 21)).status]).toEqual(['off', 'absent']);
});

test("new hours on the first open day do not count the last closed night's exit again", async () => {
  const { hr, schedule, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  await punchDates(server, ana, { [december(17)]: '08:00', [december(18)]: '02:00' });
  await closePeriod(hr, { to: december(17) });
  await hr.api.updateSchedule({
    params: schedule,
    body: { ...weekdays('04:00', '12:00'), effectiveOn: december(18) },
  });
  expect([(await dayOf(ana, 17)).marks.length, (await dayOf(ana, 18)).marks.length]).toEqual([2, 0]);
});

test('a closing that breaks off keeps its days locked, and is taken up again', async () => {
  const { hr, addEmployee } = await createCompany(server);
  await addEmployee();
  const { pool } = server.context;
  await pool.query('alter table closed_timesheets add constraint broken check (days is null) not valid');
  const { id, ...begun } = await hr.api.closePeriod({ body: PERIOD });
  expect(begun).toMatchObject({ state: 'closing', peopleCount: 1, storedCount: 0 });
  expect(await refusal(hr.api.createHoliday({ body: { date: december(8), name: 'Local' } }))).toBe(
    '409 period_closed',
  );

  await pool.query('alter table closed_timesheets drop constraint broken');
  await expect
    .poll(
      async () => {
        await resumeClosings(server.context);
        return (await hr.api.listClosings({})).items;
      },
      { timeout: 20_000 },
    )
    .toMatchObject([{ id, state: 'closed', storedCount: 1 }]);
});
