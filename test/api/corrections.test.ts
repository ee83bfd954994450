import { beforeEach, expect, test } from 'vitest';
import { punchDates } from '../support/closings.ts';
import { createCompany, type Member } from '../support/company.ts';
import { dayOf, december, moment, punchAt } from '../support/days.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
const { hr, addEmployee } = await createCompany(server);

const laterThatWeek = () => server.clock.set(moment(11, '12:00'));
beforeEach(laterThatWeek);

async function employeeWith(...times: string[]) {
  const employee = await addEmployee();
  const punches = await punchAt(server, employee, 7, ...times);
  laterThatWeek();
  return Object.assign(employee, { punches });
}
const request = (fields = {}) => ({ body: { date: december(7), reason: 'personal', ...fields } });
const correct = ({ id }: Member, fields: object) =>
  hr.api.createJustification(request({ personId: id, approve: true, ...fields }));

test('a note for two hours excuses those two, and leaves four missing', async () => {
  const ana = await employeeWith('10:00', '12:00');
  await correct(ana, { reason: 'medical', fromTime: '08:00', toTime: '10:00' });
  expect((await dayOf(ana, 7)).hours).toMatchObject({ normal: 120, excused: 120, missing: 240 });
});

test('one justification adds several times, one of them after midnight', async () => {
  const ana = await employeeWith('08:00');
  const saved = await correct(ana, { addedTimes: ['12:00', '13:00', '02:00'] });
  expect(saved).toMatchObject({
    state: 'approved',
    addedTimes: ['12:00', '13:00', '02:00'],
    excusesTime: false,
  });
  expect(await dayOf(ana, 7)).toMatchObject({ workedMin: 1020, incomplete: false });
  await server.takeMail(ana.email, /^Timesheet corrected: 07\/12\/2026$/);
});

test('an added 18:20 that should be 15:20 is annulled, and stays in the history', async () => {
  const ana = await employeeWith('08:00', '12:00', '13:00');
  const before = await dayOf(ana, 7);
  const params = { id: (await correct(ana, { addedTime: '18:20' })).id };
  await expect(hr.api.annulJustification({ params, body: { comment: ' ' } })).rejects.toMatchObject({
    fields: { comment: 'annulment_needs_comment' },
  });
  await hr.api.annulJustification({ params, body: { comment: 'It was 15:20' } });
  expect(await dayOf(ana, 7)).toMatchObject({
    ...before,
    justifications: [{ state: 'annulled', reviewerId: hr.id, annulment: { comment: 'It was 15:20' } }],
  });
  await expect(hr.api.annulJustification({ params, body: { comment: 'Again' } })).rejects.toMatchObject({
    status: 409,
  });

  await correct(ana, { addedTime: '15:20' });
  expect((await dayOf(ana, 7)).workedMin).toBe(380);
  const { items } = await hr.api.listAuditEntries({ query: { personId: ana.id } });
  expect(items).toContainEqual(
    expect.objectContaining({
      action: 'justification.annulled',
      after: { reason: 'personal', addedTimes: ['18:20'], comment: 'It was 15:20' },
    }),
  );
});

test('only a pending justification is withdrawn, and not by HR for someone who sent it', async () => {
  const ana = await employeeWith();
  const params = { id: (await ana.api.createJustification(request())).id };
  await expect(hr.api.withdrawJustification({ params })).rejects.toMatchObject({ status: 403 });
  expect(await ana.api.withdrawJustification({ params })).toMatchObject({ state: 'withdrawn' });
  await expect(hr.api.approveJustification({ params, body: {} })).rejects.toMatchObject({ status: 409 });
  await expect(ana.api.withdrawJustification({ params })).rejects.toMatchObject({ status: 409 });
  await expect(ana.api.createJustification(request({ approve: true }))).rejects.toMatchObject({
    status: 403,
  });
});

test('a punch moves to the day before, and both days are shown first', async () => {
  const ana = await employeeWith('08:00', '12:00', '13:00');
  const [exit] = await punchAt(server, ana, 8, '05:30');
  laterThatWeek();
  const move = { date: december(8), movedPunchId: exit.id, moveTo: 'previous' };
  const { id } = await ana.api.createJustification(request(move));

  const { days } = await hr.api.getJustificationEffect({ params: { id } });
  expect(days).toMatchObject([
    { before: { workedMin: 240 }, after: { workedMin: 1230 } },
    { before: { incomplete: true }, after: { marks: [], status: 'absent' } },
  ]);
  expect(await dayOf(ana, 7), 'looking changes nothing').toMatchObject(days[0].before);

  await hr.api.approveJustification({ params: { id }, body: {} });
  expect([await dayOf(ana, 7), await dayOf(ana, 8)]).toMatchObject(days.map(({ after }) => after));
  await expect(correct(ana, { ...move, date: december(7) })).rejects.toMatchObject({
    code: 'punch_already_moved',
  });
});

test('a likely repeat is pointed out, and disregarding it mends the day', async () => {
  const ana = await employeeWith('07:00', '07:04', '12:00', '13:00', '17:00');
  const { likelyRepeatPunchId } = await dayOf(ana, 7);
  expect(likelyRepeatPunchId).toBe(ana.punches[1].id);
  await correct(ana, { disregardedPunchId: likelyRepeatPunchId });
  expect(await dayOf(ana, 7)).toMatchObject({ incomplete: false, workedMin: 540, likelyRepeatPunchId: null });
});

test('asking for dates that leave or an approval covers names the overlap', async () => {
  const ana = await employeeWith();
  await hr.api.createLeaves({
    body: { personIds: [ana.id], kind: 'vacation', from: december(1), to: december(7) },
  });
  await correct(ana, { date: december(9), endDate: december(10) });
  const overlaps = [
    { source: 'leave', kind: 'vacation', from: december(1), to: december(7) },
    { source: 'justification', from: december(9), to: december(10) },
  ];
  const asked = request({ endDate: december(9) });
  expect(await ana.api.previewJustification(asked)).toMatchObject({ overlaps });
  expect(await ana.api.createJustification(asked)).toMatchObject({ overlaps });
  expect((await ana.api.previewJustification(request({ date: december(8) }))).overlaps).toEqual([]);
});

test.each([
  [{ fromTime: '08:00' }, { toTime: 'required' }],
  [{ fromTime: '10:00', toTime: '08:00' }, { toTime: 'hours_backwards' }],
  [{ fromTime: '08:00', toTime: '10:00', endDate: december(8) }, { toTime: 'hours_of_several_days' }],
  [{ addedTimes: ['12:00', '12:01'] }, { 'addedTimes.1': 'time_already_marked' }],
  [{ movedPunchId: hr.id }, { moveTo: 'required' }],
  [{ movedPunchId: hr.id, moveTo: 'next' }, { movedPunchId: 'punch_outside_day' }],
])('%j is refused beside its field', async (fields, refusal) => {
  await expect(correct(await employeeWith(), fields)).rejects.toMatchObject({ status: 400, fields: refusal });
});

test('added times give way to the punches that a phone sends later, but not to one that was already there', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  await punchAt(server, ana, 7, '10:00');
  server.clock.set(moment(8, '09:00'));
  const addedTimes = ['08:00', '10:15', '17:00'];
  await hr.api.createJustification({
    body: { personId: ana.id, date: december(7), reason: 'personal', addedTimes, approve: true },
  });
  await punchDates(server, ana, { [december(7)]: '07:50 17:10' });
  expect((await dayOf(ana, 7)).marks.map(({ time }) => time)).toEqual(['07:50', '10:00', '10:15', '17:10']);
});
