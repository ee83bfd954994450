import { beforeEach, expect, test } from 'vitest';
import { createCompany, weekdays } from '../support/company.ts';
import { december, moment, punchAt } from '../support/days.ts';
import { addTeam } from '../support/teams.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
beforeEach(() => server.clock.set(moment(7, '06:00')));

const STATES = ['atWork', 'onBreak', 'left', 'notYetIn', 'notYetDue', 'missed', 'onLeave'];

/** The states that anyone is in at a time of the 7th. */
async function statesAt({ api }, time: string, query = {}) {
  server.clock.set(moment(7, time));
  const { today } = await api.getRecentAttendance({ query });
  expect(await api.getTodaysAttendance({ query })).toEqual(today);
  return STATES.flatMap((state) => Array(today[state]).fill(state));
}

test('a working day passes through each state in turn', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  expect(await statesAt(hr, '08:10')).toEqual(['notYetDue']);
  expect(await statesAt(hr, '08:11')).toEqual(['notYetIn']);
  expect(await statesAt(hr, '17:00')).toEqual(['missed']);
  await punchAt(server, ana, 7, '08:20');
  expect(await statesAt(hr, '11:00')).toEqual(['atWork']);
  await punchAt(server, ana, 7, '12:00');
  expect(await statesAt(hr, '12:30')).toEqual(['onBreak']);
  expect(await statesAt(hr, '14:30')).toEqual(['left']);
  await punchAt(server, ana, 7, '13:00', '16:50');
  expect(await statesAt(hr, '16:51')).toEqual(['left']);
});

test('nobody is overdue on leave, on a day off or on flexible hours', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const flexible = await hr.api.createSchedule({ body: { ...weekdays(), regime: 'flexible' } });
  const [away, atDoctor, off] = [await addEmployee(), await addEmployee(), await addEmployee()];
  await addEmployee({ scheduleId: flexible.id });
  const dates = { from: december(7), to: december(7) };
  await hr.api.createLeaves({ body: { personIds: [away.id], kind: 'sick', ...dates } });
  await hr.api.createLeaves({
    body: { personIds: [atDoctor.id], kind: 'medical_visit', ...dates, fromTime: '08:00', toTime: '12:00' },
  });
  await hr.api.setShift({ params: { id: off.id, date: december(7) }, body: { shift: null } });
  expect(await statesAt(hr, '10:00')).toEqual(['notYetDue', 'onLeave', 'onLeave']);
  expect(await statesAt(hr, '14:00')).toEqual(['notYetIn', 'notYetDue', 'onLeave']);
});

test('someone who has left still counts on the recent days that they were employed or punched', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const [dismissed, deactivated, longGone] = [await addEmployee(), await addEmployee(), await addEmployee()];
  await punchAt(server, longGone, 7, '08:00', '17:00');
  server.clock.set(moment(8, '06:00'));
  await hr.api.terminatePerson({ params: dismissed, body: { lastDay: december(7) } });
  await hr.api.deactivatePerson({ params: deactivated });
  await hr.api.terminatePerson({ params: longGone, body: { lastDay: '2026-11-10' } });

  const { days } = await hr.api.getRecentAttendance({ query: {} });
  expect(days.find(({ date }) => date === december(7))).toMatchObject({ present: 1, absent: 2 });
});

test('a supervisor sees the phone of their own overdue people, and reminds each of them once', async () => {
  const company = await createCompany(server);
  const { hr, site, addEmployee } = company;
  const { team, supervisor } = await addTeam(company);
  const ana = await addEmployee({ name: 'Ana', teamId: team.id, phone: '11987654321' });
  await addEmployee({ name: 'Bia', teamId: team.id, email: null });
  const cris = await addEmployee({ name: 'Cris', teamId: team.id, siteIds: [site.id] });
  const outsider = await addEmployee();
  await punchAt(server, cris, 7, '08:00');

  expect(await statesAt(supervisor, '09:00')).toEqual(['atWork', 'notYetIn', 'notYetIn']);
  expect(await statesAt(hr, '09:00', { teamId: team.id })).toEqual(['atWork', 'notYetIn', 'notYetIn']);
  expect(await statesAt(hr, '09:00', { siteId: site.id })).toEqual(['atWork']);

  expect(await supervisor.api.remindOverdue({ body: { personIds: [outsider.id, cris.id] } })).toEqual({
    sent: 0,
  });
  expect(await supervisor.api.remindOverdue({ body: {} })).toEqual({ sent: 1 });
  expect(await hr.api.remindOverdue({ body: { teamId: team.id } })).toEqual({ sent: 0 });
  await server.takeMail(ana.email, /not clocked in/);
  expect(
    (await supervisor.api.listAttendance({ query: { figure: 'notYetIn' } })).items.map(
      ({ contact }) => contact,
    ),
  ).toEqual([
    { phone: '11987654321', reminder: 'sent' },
    { phone: null, reminder: 'no_mail' },
  ]);
  expect((await hr.api.listAuditEntries({ query: { personId: ana.id } })).items[0].action).toBe(
    'reminder.sent',
  );
});

test('at 19:30, a shift that ended was missed, one at 22:00 is not yet due, and who went home has left', async () => {
  const { hr, addEmployee } = await createCompany(server);
  await addEmployee();
  await addEmployee({ scheduleId: (await hr.api.createSchedule({ body: weekdays('22:00', '06:00') })).id });
  await punchAt(server, await addEmployee(), 7, '08:00', '17:00');
  expect(await statesAt(hr, '19:30')).toEqual(['left', 'notYetDue', 'missed']);
});

test.each([
  ['08:00–10:00', { '09:00': 'onLeave', '10:05': 'notYetDue', '10:11': 'notYetIn', '17:00': 'missed' }],
  ['08:00–12:00', { '12:30': 'onLeave', '13:11': 'notYetIn' }],
  ['15:00–17:00', { '07:00': 'notYetDue', '08:30': 'notYetIn' }],
  ['08:00–17:00', { '07:00': 'onLeave', '18:00': 'onLeave' }],
])('someone who is excused for %s is due for the rest of the shift', async (hours, states) => {
  const { hr, addEmployee } = await createCompany(server);
  const [fromTime, toTime] = hours.split('–');
  const excuse = { date: december(7), reason: 'personal', fromTime, toTime, approve: true };
  await hr.api.createJustification({ body: { ...excuse, personId: (await addEmployee()).id } });
  for (const [time, state] of Object.entries(states)) expect(await statesAt(hr, time), time).toEqual([state]);
});

test('after a visit to the doctor that runs into lunch, someone is on a break and not gone home', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  const visit = { from: december(7), to: december(7), fromTime: '09:30', toTime: '12:00' };
  await hr.api.createLeaves({ body: { ...visit, personIds: [ana.id], kind: 'medical_visit' } });
  await punchAt(server, ana, 7, '08:00', '09:25');
  expect(await statesAt(hr, '11:00')).toEqual(['onLeave']);
  expect(await statesAt(hr, '12:30')).toEqual(['onBreak']);
  expect(await statesAt(hr, '15:30')).toEqual(['left']);
});
