import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { inTransaction } from '../../backend/src/context.ts';
import { addHoliday } from '../../backend/src/services/holidays.ts';
import { fileOf } from '../support/client.ts';
import { afd, clockFile, importFile, JOSE, linesOf, mark, treated } from '../support/clock-files.ts';
import { AFTER_PERIOD, closePeriod, PERIOD, punchDates, workPeriod } from '../support/closings.ts';
import { createCompany, weekdays } from '../support/company.ts';
import { dayOf, december } from '../support/days.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
server.clock.set(AFTER_PERIOD);

describe('a closed period', async () => {
  const { hr, company, schedule, site, addEmployee } = await createCompany(server);
  const { api } = hr;
  const bank = await api.createPayRules({ body: { name: 'Banco', bankMonths: 6 } });
  const nights = await api.createSchedule({ body: weekdays('22:00', '06:00') });
  const shop = await api.createSite({ body: { ...site, name: 'Loja' } });
  const branch = await api.createEstablishment({
    body: { legalName: 'Filial', cnpj: '11222333000262', address: 'Rua A, 1' },
  });
  const jose = await addEmployee({ ...JOSE, payRulesId: bank.id, siteIds: [site.id] });
  const leaver = await addEmployee();
  const personId = jose.id;
  const personIds = [personId];
  const [closedDate, openDate] = [december(9), december(21)];
  const comment = { comment: 'Engano' };

  await workPeriod(server, jose, { [december(3)]: '', [december(7)]: '08:00 19:00', [closedDate]: '' });
  const [firstOpenPunch] = await punchDates(server, jose, { [openDate]: '01:00' });
  const justify = (body: object) => jose.api.createJustification({ body: { reason: 'personal', ...body } });
  const correct = (date: string) =>
    api.createCorrection({ body: { personIds, date, action: 'excuse', text: 'Sem luz' } });
  const changeJose = (body: object) =>
    api.updatePerson({ params: jose, body: { effectiveOn: closedDate, ...body } });
  const enter = (date: string) =>
    api.addBankEntry({
      params: { personId },
      body: { date, kind: 'adjustment', minutes: 30, reason: 'Acordo' },
    });
  const vacation = { kind: 'vacation', from: december(17), to: december(30) };

  const pending = await justify({ date: december(1) });
  const approved = await api.approveJustification({ params: await justify({ date: december(2) }), body: {} });
  const correction = await correct(december(3));
  await api.createLeaves({ body: { personIds, ...vacation } });
  const [leave] = (await api.listLeaves({ query: PERIOD })).items;
  const holiday = await api.createHoliday({
    body: { date: december(10), name: 'Da Matriz', siteIds: [site.id] },
  });
  const entry = await enter(december(4));
  await api.setShift({ params: { id: personId, date: december(11) }, body: { shift: null } });
  await api.updateSchedule({ params: schedule, body: { ...weekdays('07:30'), effectiveOn: december(14) } });
  await api.updatePayRules({
    params: bank,
    body: { name: 'Banco', bankMonths: 12, effectiveOn: december(14) },
  });
  await changeJose({ payRulesId: company.id, effectiveOn: december(16) });
  await api.terminatePerson({ params: leaver, body: { lastDay: december(4) } });
  const previewAfd = () =>
    api.previewImport({ body: clockFile([afd.punch(1, '09 08:00'), afd.punch(2, '22 08:00')]) });
  const earlierPreview = await previewAfd();
  const closing = await closePeriod(hr);

  const figures = async () => ({
    totals: (await api.listClosingRows({ query: PERIOD })).items
      .map(({ personName, totals }) => [personName, totals])
      .sort(),
    acjef: linesOf(await api.exportAcjef({ query: PERIOD })).slice(1),
    afdt: linesOf(await api.exportAfdt({ query: PERIOD })).slice(1),
    bank: (await api.getBank({ params: { personId }, query: { on: PERIOD.to } })).entries,
  });
  const closedFigures = await figures();

  test.each(
    Object.entries({
      'a justification': () => justify({ date: closedDate }),
      'moving a punch into it': () =>
        justify({ date: openDate, movedPunchId: firstOpenPunch.id, moveTo: 'previous' }),
      'an approval': () => api.approveJustification({ params: pending, body: {} }),
      'an annulment': () => api.annulJustification({ params: approved, body: comment }),
      "HR's correction": () => correct(closedDate),
      'undoing one': () => api.annulCorrection({ params: correction, body: comment }),
      leave: () => api.createLeaves({ body: { personIds, kind: 'sick', from: closedDate, to: closedDate } }),
      'shortening leave': () => api.updateLeave({ params: leave, body: { ...vacation, to: december(17) } }),
      "changing leave's kind": () =>
        api.updateLeave({ params: leave, body: { ...vacation, kind: 'unpaid' } }),
      'cancelling leave': () => api.cancelLeaves({ body: { ids: [leave.id] } }),
      'a day of the rota': () =>
        api.setShift({ params: { id: personId, date: closedDate }, body: { shift: null } }),
      'resetting one': () => api.resetShift({ params: { id: personId, date: december(11) } }),
      'a swap with an open day': () =>
        api.changeShifts({
          body: { changes: [closedDate, openDate].map((date) => ({ personId, date, shift: null })) },
        }),
      'a holiday': () => api.createHoliday({ body: { date: closedDate, name: 'Novo' } }),
      'deleting one': () => api.deleteHoliday({ params: holiday }),
      'new hours': () =>
        api.updateSchedule({ params: schedule, body: { ...weekdays('09:00'), effectiveOn: closedDate } }),
      'removing a version of them': () =>
        api.deleteScheduleVersion({ params: { id: schedule.id, date: december(14) } }),
      'new pay rules': () =>
        api.updatePayRules({
          params: bank,
          body: { name: 'Banco', overtimePercent: 60, effectiveOn: closedDate },
        }),
      'removing a version of those': () =>
        api.deletePayRulesVersion({ params: { id: bank.id, date: december(14) } }),
      'another zone': () =>
        api.updateCompany({ body: { timezone: 'America/Manaus', timezoneEffectiveOn: closedDate } }),
      'another schedule': () => changeJose({ scheduleId: nights.id }),
      'the same for a selection': () =>
        api.changeTerms({ body: { personIds, scheduleId: nights.id, effectiveOn: closedDate } }),
      'a site without the holiday': () => changeJose({ siteIds: [shop.id] }),
      'another establishment': () => changeJose({ establishmentId: branch.id }),
      'another kind of contract': () => changeJose({ kind: 'exempt' }),
      'another hiring date': () => changeJose({ hiredOn: closedDate }),
      'undoing a change of terms': () =>
        api.undoTermsChange({ params: { id: personId, date: december(16) } }),
      'a last day': () => api.terminatePerson({ params: jose, body: { lastDay: closedDate } }),
      'taking one back': () => api.cancelTermination({ params: leaver }),
      rehiring: () => api.rehirePerson({ params: leaver, body: { hiredOn: closedDate } }),
      'an AFD that was previewed before the closing': () => api.commitImport({ params: earlierPreview }),
      'an AFDT': () => importFile(hr, clockFile(treated(mark('09 08:00', 'E01I', 'Esqueceu')))),
      'an ACJEF': async () =>
        importFile(hr, fileOf('acjef.txt', (await api.exportAcjef({ query: PERIOD })).bytes)),
      'a bank entry': () => enter(closedDate),
      'one dated before it': () => enter('2026-11-05'),
      'deleting an entry': () => api.deleteBankEntry({ params: { personId, id: entry.id } }),
      'a waiver': () =>
        api.waiveLostRest({ params: { id: personId, date: december(13) }, body: { waived: true } }),
      'one of holiday pay': () =>
        api.waiveHolidayPay({ params: { id: personId, date: holiday.date }, body: { waived: true } }),
    }),
  )('refuses %s', async (_name, write) => {
    await expect(write()).rejects.toMatchObject({ status: 409, code: 'period_closed' });
  });

  test('refuses a clock file as early as its preview', async () => {
    expect(earlierPreview).toMatchObject({ state: 'preview', rows: 2 });
    expect(await previewAfd()).toMatchObject({ state: 'failed', failure: 'period_closed' });
  });

  test('lets later days change, and its figures are still those that reopening computes', async () => {
    await api.rejectJustification({ params: pending, body: comment });
    await api.updateLeave({ params: leave, body: { ...vacation, to: PERIOD.to } });
    await api.updateSchedule({ params: schedule, body: { ...weekdays('09:00'), effectiveOn: openDate } });
    await api.updateSchedule({
      params: nights,
      body: { ...weekdays('21:00', '05:00'), effectiveOn: closedDate },
    });
    await api.createHoliday({ body: { date: closedDate, name: 'Da Loja', siteIds: [shop.id] } });
    await importFile(hr, clockFile([afd.punch(2, '22 08:00')]));
    await api.updateCompany({ body: { timezone: 'America/Manaus' } });
    await api.deleteSite({ params: site });
    await api.terminatePerson({ params: jose, body: { lastDay: openDate } });

    expect(await figures()).toEqual(closedFigures);
    await api.reopenClosing({ params: closing, body: comment });
    expect(await figures()).toEqual(closedFigures);
  });
});

test('a write that is under way when the closing begins is waited for and taken in', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  const { closing } = await inTransaction(server.context, async (context) => {
    await addHoliday(context, hr, { date: december(8), name: 'Local', siteIds: [] });
    const closing = closePeriod(hr);
    await expect.poll(async () => (await hr.api.listClosings({})).items, { timeout: 20_000 }).toHaveLength(1);
    await sleep(300);
    expect((await hr.api.listClosings({})).items).toMatchObject([{ state: 'closing', storedCount: 0 }]);
    return { closing };
  });
  await closing;
  expect(await dayOf(ana, 8)).toMatchObject({ closed: true, status: 'off', holiday: 'Local' });
});

test('of writes that race the closing, each is either in it or refused', async () => {
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  const grant = async (day: number, index: number) => {
    await sleep(index * 8);
    const body = { personIds: [ana.id], kind: 'sick', from: december(day), to: december(day) };
    return hr.api.createLeaves({ body }).then(
      () => 'justified',
      ({ code }) => (code === 'period_closed' ? 'absent' : code),
    );
  };
  const days = [1, 2, 3, 4, 7, 8, 9, 10, 11, 14, 15, 16];
  const [expected] = await Promise.all([Promise.all(days.map(grant)), closePeriod(hr)]);
  expect(await Promise.all(days.map(async (day) => (await dayOf(ana, day)).status))).toEqual(expected);
});
