import { expect, test } from 'vitest';
import { punches } from '../../backend/src/db/schema/punches.ts';
import { sendDayNotices } from '../../backend/src/services/days/notices.ts';
import { createCompany, facePunch, type Member, sync } from '../support/company.ts';
import { december, moment, punchAt } from '../support/days.ts';
import { useServer } from './use-server.ts';

const server = await useServer();

function companyFoundedOnSunday() {
  server.clock.set(moment(6, '12:00'));
  return createCompany(server);
}

/** Three servers run the job at the same moment. */
async function noticeAt(day: number, time: string) {
  server.clock.set(moment(day, time));
  await Promise.all([1, 2, 3].map(() => sendDayNotices(server.context)));
  await server.mailSettled();
}

const noticesTo = ({ email }: Member) =>
  server.mailbox.sent
    .filter(({ to, subject }) => to === email && /\d\d\/\d\d\/\d{4}$/.test(subject))
    .map(({ subject }) => subject)
    .sort();

test("each notice and HR's summary is sent once, and an absence waits for offline punches", async () => {
  const { hr, addEmployee } = await companyFoundedOnSunday();
  const [late, absent, offline] = await Promise.all([addEmployee(), addEmployee(), addEmployee()]);
  await punchAt(server, late, 7, '08:25');
  await noticeAt(7, '08:30');
  await noticeAt(8, '07:45');
  expect([late, absent, offline, hr].map(noticesTo)).toEqual([['Late arrival on 07/12/2026'], [], [], []]);

  await sync(
    server,
    offline,
    ['08:00', '17:00'].map((time) => facePunch(moment(7, time), { offline: true })),
  );
  await noticeAt(8, '10:00');
  await noticeAt(8, '10:15');
  expect([late, absent, offline, hr].map(noticesTo)).toEqual([
    ['A punch is missing on 07/12/2026', 'Late arrival on 07/12/2026'],
    ['Absence on 07/12/2026'],
    [],
    ['Attendance summary: 07/12/2026'],
  ]);
  expect((await server.takeMail(hr.email, /summary/)).text).toContain(
    'Present: 2\nLate: 1\nAbsent: 1\nIncomplete days: 1',
  );
  expect((await server.takeMail(absent.email, /Absence/)).text).toContain(
    `/timeline/${absent.id}/${december(7)}`,
  );
});

test('nobody hears of a day with notifications off, once they have explained it, or when it was imported', async () => {
  const { company, hr, addEmployee } = await companyFoundedOnSunday();
  const [muted, explained, imported] = await Promise.all([addEmployee(), addEmployee(), addEmployee()]);
  for (const { api } of [muted, hr]) await api.updatePreferences({ body: { notifyEmail: false } });
  await explained.api.createJustification({ body: { date: december(7), reason: 'medical' } });
  await server.context.db.insert(punches).values({
    companyId: company.id,
    personId: imported.id,
    at: new Date(moment(7, '09:00')),
    timezone: company.timezone,
    method: 'import',
    deviceId: '00004000000000001',
  });
  await noticeAt(8, '11:00');
  await muted.api.updatePreferences({ body: { notifyEmail: true } });
  await noticeAt(8, '11:15');
  expect([muted, explained, imported, hr].flatMap(noticesTo)).toEqual([]);
});

test('someone added with an old hiring date hears nothing of the days before they could clock in', async () => {
  server.clock.set(moment(9, '15:00'));
  const ana = await (await createCompany(server)).addEmployee({ hiredOn: '2020-01-06' });
  await sync(server, ana, [facePunch(moment(1, '09:00'), { offline: true })]);
  await noticeAt(11, '11:00');
  expect(noticesTo(ana)).toEqual(['Absence on 10/12/2026']);
});
