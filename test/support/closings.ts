import { addDays, dayOfDate, weekdayOf } from '@batente/domain';
import { facePunch, type Member, sync } from './company.ts';
import { eventually, type TestServer } from './server.ts';

/** The 21st to the 20th. It has 20 working days. */
export const PERIOD = { from: '2026-11-21', to: '2026-12-20' };
export const AFTER_PERIOD = '2026-12-23T12:00-03:00';

/** Hands in, as an offline phone would, the punches of some dates. Times are São Paulo's. */
export function punchDates(server: TestServer, member: Member, timesByDate: Record<string, string>) {
  const punches = Object.entries(timesByDate).flatMap(([date, times]) =>
    (times.match(/\S+/g) ?? []).map((time) => facePunch(`${date}T${time}-03:00`, { offline: true })),
  );
  return sync(server, member, punches);
}

/** Every weekday of the period worked as planned, but for the exceptions. */
export function workPeriod(server: TestServer, member: Member, exceptions: Record<string, string> = {}) {
  const dates = Array.from({ length: 30 }, (_, index) => addDays(PERIOD.from, index));
  const usual = dates
    .filter((date) => weekdayOf(dayOfDate(date)) % 6 !== 0)
    .map((date) => [date, '08:00 17:00']);
  return punchDates(server, member, { ...Object.fromEntries(usual), ...exceptions });
}

export async function closePeriod({ api }: Pick<Member, 'api'>, fields: object = {}) {
  const { id } = await api.closePeriod({ body: { ...PERIOD, acceptOpenItems: true, ...fields } });
  return eventually(async () => {
    const closing = await api.getClosing({ params: { id } });
    return closing.state === 'closed' && closing;
  }, 'the closing');
}
