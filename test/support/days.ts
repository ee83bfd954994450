import { facePunch, type Member, sync, type TestCompany, weekdays } from './company.ts';
import type { TestServer } from './server.ts';

export const december = (day: number) => `2026-12-${String(day).padStart(2, '0')}`;

/** A moment of December 2026 in São Paulo. The 7th is a Monday. */
export const moment = (day: number, time: string) => `${december(day)}T${time}-03:00`;

/** Sets the server's clock to each time in turn and clocks in. */
export async function punchAt(server: TestServer, member: Member, day: number, ...times: string[]) {
  const results = [];
  for (const time of times) {
    server.clock.set(moment(day, time));
    results.push(...(await sync(server, member, [facePunch(moment(day, time))])));
  }
  return results;
}

interface DayCase {
  name: string;
  schedule?: ReturnType<typeof weekdays> & { timezone?: string };
  newHours?: ReturnType<typeof weekdays> & { effectiveOn: string };
  hiredOn?: string;
  /** Times in São Paulo, by day of December. */
  punches?: Record<number, string[]>;
  /** What the API answers, by day. */
  records: Record<number, object>;
  /** What the Timeline's row says, by day; null where it has none. */
  rows: Record<number, RegExp | null>;
}

/** Ways in which time clocks get days wrong. */
export const DAY_CASES: DayCase[] = [
  {
    name: "a night's exit starts no new day",
    schedule: weekdays('22:00', '06:00'),
    punches: { 7: ['22:14'], 8: ['02:00', '03:00', '06:00'] },
    records: { 7: { status: 'late', lateMin: 4, workedMin: 406 }, 8: { marks: [] } },
    rows: { 7: /late 4 min.*6h 46min.*22:14.*02:00.*03:00.*06:00/, 8: /absent$/ },
  },
  {
    name: "a schedule's own zone holds",
    schedule: { ...weekdays(), timezone: 'America/Manaus' },
    punches: { 7: ['09:00'] },
    records: {
      7: { status: 'ok', lateMin: 0, marks: [{ time: '08:00', punch: { at: '2026-12-07T12:00:00.000Z' } }] },
    },
    rows: { 7: /2026 incomplete.*Entry 08:00/ },
  },
  {
    name: 'a missed exit does not invert the next day',
    punches: { 7: ['08:00', '12:00', '13:00'], 8: ['08:00'] },
    records: { 7: { workedMin: 240, incomplete: true }, 8: { marks: [{ kind: 'entry' }] } },
    rows: { 7: /incomplete.*4h worked/, 8: /Entry 08:00$/ },
  },
  {
    name: 'a repeated entry is no exit',
    punches: { 7: ['08:00:05', '08:00:40', '12:00', '13:00', '17:00'] },
    records: {
      7: {
        workedMin: 480,
        marks: ['entry', 'repeat', 'exit', 'entry', 'exit'].map((kind, index) => ({
          kind,
          punch: { nsr: index + 1 },
        })),
      },
    },
    rows: { 7: /8h worked.*Entry 08:00.*not counted 08:00.*Exit 12:00/ },
  },
  {
    name: 'an unpunched lunch is not work',
    punches: { 7: ['08:00', '17:00'], 8: ['08:00', '12:00', '12:45', '17:00'] },
    records: { 7: { workedMin: 480 }, 8: { workedMin: 495 } },
    rows: { 7: /8h worked/, 8: /8h 15min worked/ },
  },
  {
    name: 'nobody is absent before being hired',
    hiredOn: december(14),
    records: {
      ...Object.fromEntries(Array.from({ length: 11 }, (_, index) => [index + 1, { status: 'off' }])),
      14: { status: 'absent' },
    },
    rows: { 11: null, 14: /absent/ },
  },
  {
    name: 'a holiday is no absence',
    records: { 24: { status: 'absent' }, 25: { status: 'off', holiday: 'Natal' }, 26: { status: 'off' } },
    rows: { 24: /absent/, 25: /holiday: Natal$/, 26: /day off/ },
  },
  {
    name: 'new hours leave old days alone',
    punches: { 7: ['08:05'], 14: ['08:05'] },
    newHours: { ...weekdays('07:00'), effectiveOn: december(14) },
    records: { 7: { status: 'ok' }, 14: { status: 'late', lateMin: 55 } },
    rows: { 7: /2026 incomplete/, 14: /late 55 min/ },
  },
];

/** Plays a case with a new employee, and leaves the clock at the end of the month. */
export async function playCase(server: TestServer, { hr, addEmployee }: TestCompany, dayCase: DayCase) {
  const { name, schedule = weekdays(), newHours, hiredOn = '2026-11-02', punches = {} } = dayCase;
  const { id } = await hr.api.createSchedule({ body: schedule });
  const employee = await addEmployee({ name, scheduleId: id, hiredOn });
  for (const [day, times] of Object.entries(punches)) await punchAt(server, employee, Number(day), ...times);
  if (newHours) await hr.api.updateSchedule({ params: { id }, body: newHours });
  server.clock.set(moment(31, '22:00'));
  return employee;
}

export async function dayOf(member: Member, day: number) {
  const { items } = await member.api.listDays({
    query: { personId: member.id, from: december(day), to: december(day) },
  });
  return items[0]!;
}
