import { expect, test } from 'vitest';
import { punchDates } from '../support/closings.ts';
import { createCompany } from '../support/company.ts';
import { dayOf, december, moment, punchAt } from '../support/days.ts';
import { useServer } from './use-server.ts';

const server = await useServer();
const date = december(7);

/** The punches of each person at the head office on the 7th. One more person, at a branch, has none. */
async function siteWith(punchesByName: Record<string, string[]>) {
  server.clock.set(moment(1, '09:00'));
  const { hr, site, addEmployee } = await createCompany(server);
  const branch = await hr.api.createSite({ body: { name: 'Filial', lat: -23, lng: -46, radiusM: 100 } });
  const people = { Elsewhere: await addEmployee({ name: 'Elsewhere', siteIds: [branch.id] }) };
  for (const [name, times] of Object.entries(punchesByName)) {
    people[name] = await addEmployee({ name, siteIds: name === 'Anywhere' ? [] : [site.id] });
    await punchAt(server, people[name], 7, ...times);
  }
  server.clock.set(moment(9, '09:00'));
  const days = () => Promise.all(Object.values(people).map((person) => dayOf(person, 7)));
  return { hr, people, days, branch, batch: { siteId: site.id, date, text: 'Power cut' } };
}

test('a power cut is filled in for a site and undone as one, and the AFD never changes', async () => {
  const { hr, people, days, batch, branch } = await siteWith({
    Afternoon: ['13:00', '17:00'],
    Anywhere: ['12:05', '13:00', '17:00'],
    Away: [],
    Late: ['08:30', '12:00', '13:00', '17:00'],
    Nothing: [],
    Whole: ['08:00', '12:00', '13:00', '17:00'],
  });
  await hr.api.createLeaves({
    body: { personIds: [people.Away.id], kind: 'vacation', from: date, to: date },
  });
  async function afd() {
    server.clock.set(moment(9, '09:00'));
    return (await hr.api.exportAfd({ query: { from: date, to: date } })).bytes;
  }
  const [afdBefore, daysBefore] = [await afd(), await days()];
  const body = { ...batch, action: 'fill' };

  expect((await hr.api.previewCorrection({ body })).people).toMatchObject([
    { personName: 'Afternoon', addedTimes: ['08:00', '12:00'], missingBeforeMin: 240, missingAfterMin: 0 },
    { personName: 'Anywhere', addedTimes: ['08:00'], incompleteAfter: false },
    { personName: 'Late', changes: false, missingAfterMin: 30 },
    { personName: 'Nothing', addedTimes: ['08:00', '17:00'], missingAfterMin: 0 },
  ]);
  expect((await hr.api.previewCorrection({ body: { ...body, siteId: branch.id } })).people).toMatchObject([
    { personName: 'Elsewhere' },
  ]);
  expect(await days()).toEqual(daysBefore);

  const outcomes = await Promise.allSettled([
    hr.api.createCorrection({ body }),
    hr.api.createCorrection({ body }),
  ]);
  expect(outcomes.map((each) => each.value?.peopleCount ?? each.reason.code).sort()).toEqual([
    3,
    'nothing_to_correct',
  ]);
  expect((await days()).map(({ hours }) => hours.missing)).toEqual([480, 0, 0, 0, 30, 0, 0]);
  expect(await afd()).toEqual(afdBefore);

  const [{ id }] = (await hr.api.listCorrections({ query: {} })).items;
  const undone = await hr.api.annulCorrection({ params: { id }, body: { comment: 'Wrong day' } });
  expect(undone).toMatchObject({ action: 'fill', peopleCount: 3, approvedCount: 0 });
  expect((await days()).map((day) => ({ ...day, justifications: [] }))).toEqual(daysBefore);
  const log = await hr.api.listAuditEntries({ query: { personId: people.Nothing.id, from: december(9) } });
  expect(log.items.map(({ action }) => action).sort()).toEqual(['correction.annulled', 'correction.created']);
});

test('an afternoon is excused, and those who were sent home get an exit', async () => {
  const { hr, people, batch } = await siteWith({
    Home: ['08:00', '12:00', '13:00'],
    Nothing: [],
    Whole: ['08:00', '17:00'],
  });
  await hr.api.createCorrection({ body: { ...batch, action: 'excuse', fromTime: '14:00', toTime: '18:00' } });
  expect(await dayOf(people.Home, 7)).toMatchObject({
    incomplete: false,
    hours: { normal: 300, excused: 180, missing: 0 },
  });
  expect((await dayOf(people.Nothing, 7)).hours).toMatchObject({ excused: 180, missing: 300 });
  expect(await dayOf(people.Whole, 7)).toMatchObject({ status: 'ok', justifications: [] });
});

test('while the shift runs, only the times that have come are filled in, and none for someone who says they are ill', async () => {
  const { hr, people, batch } = await siteWith({ Ill: [], Nothing: [], Working: ['07:58'] });
  await people.Ill.api.createJustification({ body: { date, reason: 'medical' } });
  server.clock.set(moment(7, '10:00'));
  expect(await hr.api.createCorrection({ body: { ...batch, action: 'fill' } })).toMatchObject({
    peopleCount: 1,
  });
  expect((await dayOf(people.Nothing, 7)).marks).toMatchObject([{ time: '08:00', punch: null }]);
});

test.each([
  ['', '07:55 17:05', '07:55 17:05'],
  ['', '08:40 12:00 13:00', '08:40 12:00 13:00 17:00'],
  ['13:00 17:00', '08:06 12:04', '08:06 12:04 13:00 17:00'],
  ['', '07:55 12:10', '07:55 12:10 13:10 17:00'],
  ['08:00', '12:45 13:45 19:30', '08:00 12:45 13:45 19:30'],
  ['08:00 14:30 17:00', '13:30', '08:00 13:30 14:30 17:00'],
  ['08:00 12:50 17:00', '', '08:00 11:50 12:50 17:00'],
])(
  'a day of "%s" is filled in, an offline clock then sends "%s", and it counts %s',
  async (first, late, counted) => {
    server.clock.set(moment(8, '09:00'));
    const { hr, addEmployee } = await createCompany(server);
    const ana = await addEmployee();
    const send = (times: string) => times && punchDates(server, ana, { [december(7)]: times });
    await send(first);
    await hr.api.createCorrection({ body: { date: december(7), action: 'fill', text: 'Power cut' } });
    await send(late);
    expect((await dayOf(ana, 7)).marks.map(({ time }) => time).join(' ')).toBe(counted);
  },
);

test('a morning of unpaid leave is not filled in as work', async () => {
  server.clock.set(moment(8, '09:00'));
  const { hr, addEmployee } = await createCompany(server);
  const ana = await addEmployee();
  const morning = { from: december(7), to: december(7), fromTime: '08:00', toTime: '12:00' };
  await hr.api.createLeaves({ body: { ...morning, personIds: [ana.id], kind: 'unpaid' } });
  await hr.api.createCorrection({ body: { date: december(7), action: 'fill', text: 'Power cut' } });
  expect((await dayOf(ana, 7)).marks).toMatchObject([{ time: '13:00' }, { time: '17:00' }]);
});
