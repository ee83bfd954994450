import { beforeEach, expect, test } from 'vitest';
import { closePeriod } from '../support/closings.ts';
import { createCompany } from '../support/company.ts';
import { dayOf, december, moment, punchAt } from '../support/days.ts';
import { uploadPdf } from '../support/uploads.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
const { hr, addEmployee, addCandidate } = await createCompany(server);

const endOfMonth = () => server.clock.set(moment(31, '22:00'));
beforeEach(endOfMonth);

const week = { kind: 'sick', from: december(7), to: december(11) };
async function record(people: { id: string }[], fields = {}, manager = hr) {
  const body = { ...week, personIds: people.map(({ id }) => id), ...fields };
  return (await manager.api.createLeaves({ body })).items;
}

test('a vacation of 20 days for two people has no absence, and every day shows it', async () => {
  const people = await Promise.all([addEmployee(), addEmployee()]);
  const period = { from: december(7), to: december(26) };
  await record(people, { kind: 'vacation', ...period });
  for (const person of people) {
    const { items } = await person.api.listDays({ query: period });
    expect(items.map(({ leave }) => leave[0].kind)).toEqual(Array(20).fill('vacation'));
    expect(new Set(items.map(({ status }) => status))).toEqual(new Set(['justified', 'off']));
    expect(items.filter(({ hours }) => hours.missing > 0)).toEqual([]);
  }
});

test('a half-day note excuses the morning, and its file passes to the employee', async () => {
  const ana = await addEmployee();
  await punchAt(server, ana, 7, '13:00', '17:00');
  endOfMonth();
  const file = await uploadPdf(hr);
  await record([ana], {
    kind: 'medical_visit',
    to: december(7),
    fromTime: '08:00',
    toTime: '12:00',
    attachments: [file.id],
  });
  expect(await dayOf(ana, 7)).toMatchObject({
    excused: true,
    hours: { normal: 240, excused: 240, missing: 0, overtime: [] },
  });
  expect((await ana.api.listLeaves({ query: {} })).items).toMatchObject([{ files: [file] }]);
  expect((await ana.api.getUpload({ params: { id: file.id } })).mimeType).toBe('application/pdf');
});

test('leave is shortened for someone who is back early, and cancelled', async () => {
  const ana = await addEmployee();
  const [{ id }] = await record([ana]);
  const { revision } = await hr.api.getLeave({ params: { id } });
  const shorten = (day: number) =>
    hr.api.updateLeave({ params: { id }, body: { ...week, to: december(day), revision } });
  await shorten(9);
  expect([(await dayOf(ana, 9)).status, (await dayOf(ana, 10)).status]).toEqual(['justified', 'absent']);
  await expect(shorten(8)).rejects.toMatchObject({ code: 'edit_conflict' });

  await hr.api.cancelLeaves({ body: { ids: [id] } });
  expect(await dayOf(ana, 9)).toMatchObject({ status: 'absent', leave: [] });
  expect((await ana.api.listLeaves({ query: { state: 'cancelled' } })).items).toMatchObject([{ id }]);
  expect((await hr.api.listAuditEntries({ query: { personId: ana.id, limit: 3 } })).items).toMatchObject([
    { action: 'leave.cancelled' },
    { action: 'leave.changed', before: { to: december(11) }, after: { to: december(9) } },
    { action: 'leave.created', after: week },
  ]);
});

test('overlapping leave is refused for everyone, and says for whom', async () => {
  const [ana, bruno] = await Promise.all([addEmployee(), addEmployee()]);
  const outcomes = await Promise.allSettled([record([bruno]), record([bruno])]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  await expect(
    record([ana, bruno], { kind: 'vacation', from: december(11), to: december(20) }),
  ).rejects.toMatchObject({
    status: 409,
    fields: { 'personIds.1': 'leave_overlaps' },
  });
  await expect(record([ana, await addCandidate()])).rejects.toMatchObject({ status: 404 });
  expect((await ana.api.listLeaves({ query: {} })).items).toEqual([]);
});

test('sick leave says when it passes 15 days', async () => {
  const ana = await addEmployee();
  await record([ana], { from: december(1), to: december(10) });
  await record([ana], { from: december(14), to: december(23) });
  const { items } = await hr.api.listLeaves({ query: { personId: ana.id } });
  expect(items.map((leave) => leave.socialSecurityFrom)).toEqual([null, december(19)]);
});

test('no leave or correction changes a closed day, but leave that runs past it can be shortened', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  const long = { ...week, to: december(18) };
  const [{ id }] = await record([ana], long, hr);
  const request = { personId: ana.id, date: december(2), reason: 'personal' };
  const approved = await hr.api.createJustification({ body: { ...request, approve: true } });
  const pending = await hr.api.createJustification({ body: { ...request, date: december(3) } });
  const powerCut = { date: december(4), action: 'excuse', text: 'Power cut' };
  const batch = await hr.api.createCorrection({ body: powerCut });
  await closePeriod(hr, { from: december(1), to: december(10), acceptOpenItems: true });

  const body = { comment: 'Too late' };
  for (const write of [
    () => record([ana], { from: december(1), to: december(1) }, hr),
    () => hr.api.updateLeave({ params: { id }, body: { ...long, to: december(9) } }),
    () => hr.api.updateLeave({ params: { id }, body: { ...long, kind: 'unpaid' } }),
    () => hr.api.cancelLeaves({ body: { ids: [id] } }),
    () => ana.api.createJustification({ body: { ...request, date: december(1) } }),
    () => hr.api.approveJustification({ params: { id: pending.id }, body }),
    () => hr.api.annulJustification({ params: { id: approved.id }, body }),
    () => hr.api.createCorrection({ body: { ...powerCut, date: december(1) } }),
    () => hr.api.annulCorrection({ params: { id: batch.id }, body }),
  ])
    await expect(write(), String(write)).rejects.toMatchObject({ code: 'period_closed' });
  expect(await hr.api.updateLeave({ params: { id }, body: { ...long, to: december(10) } })).toMatchObject({
    to: december(10),
  });
});

test('a note that was filed under the wrong person is erased, even after the leave is cancelled', async () => {
  const ana = await addEmployee();
  const [file, own] = [await uploadPdf(hr), await uploadPdf(ana)];
  const [{ id }] = await record([ana], { attachments: [file.id] });
  await hr.api.cancelLeaves({ body: { ids: [id] } });
  const remove = (uploadId: string) => hr.api.removeLeaveAttachment({ params: { id, uploadId } });

  await expect(remove(own.id)).rejects.toMatchObject({ status: 404 });
  await remove(file.id);
  expect((await hr.api.getLeave({ params: { id } })).files).toEqual([]);
  await expect(ana.api.getUpload({ params: file })).rejects.toMatchObject({ status: 404 });
});

test('an approved excuse does not pay a day of suspension', async () => {
  const ana = await addEmployee();
  await record([ana], { kind: 'suspension' });
  await hr.api.createJustification({
    body: { personId: ana.id, date: december(7), reason: 'personal', approve: true },
  });
  expect((await dayOf(ana, 7)).hours).toMatchObject({ missing: 480, excused: 0 });
});
