import {
  addDays,
  type DayNotice,
  minuteOf,
  NOTICE_GRACE_MIN,
  noticesDue,
  startOfDate,
} from '@batente/domain';
import { type Context, inTransaction } from '../../context.ts';
import { logFailure } from '../../logging.ts';
import type { Letter } from '../../mail/letter.ts';
import { dayLetter, summaryLetter } from '../../mail/letters/days.ts';
import { queueLetters } from '../../mail/outbox.ts';
import type { CompanyRow } from '../../repositories/companies.ts';
import {
  claimNotices,
  deleteNoticesBefore,
  findAllCompanies,
  findRecipients,
  type Recipient,
} from '../../repositories/day-notices.ts';
import { countJustifications, findJustifications } from '../../repositories/justifications.ts';
import { companyScope } from '../../repositories/scope.ts';
import { findActiveHr } from '../../repositories/people.ts';
import { todayAt } from '../access.ts';
import { byPerson } from '../timesheet/groups.ts';
import { readAttendance, wholeCompany } from '../timesheet/read.ts';
import { countAttendance } from './dashboard.ts';

/** Enough to catch up after a weekend's outage. Anything older is history, and nobody is mailed about it. */
const DAYS_BACK = 3;

/** Recording a notice and queuing its mail are one transaction, so it goes once however many processes try. */
function sendOnce<N extends { personId: string; date: string; kind: DayNotice | 'summary' }>(
  context: Context,
  notices: N[],
  write: (notice: N, recipient: Recipient) => Letter | null,
): Promise<void> {
  return inTransaction(context, async (context) => {
    const claimed = await claimNotices(context.db, notices);
    const recipients = await findRecipients(
      context.db,
      claimed.map(({ personId }) => personId),
    );
    const letters = claimed.flatMap((notice) => {
      const recipient = recipients.get(notice.personId);
      return (recipient && write(notice, recipient)) ?? [];
    });
    await queueLetters(context, letters);
  });
}

async function notifyEmployees(context: Context, company: CompanyRow): Promise<void> {
  const now = minuteOf(context.clock.now());
  const today = todayAt(context, company);
  const period = { from: addDays(today, -DAYS_BACK), to: today };
  const pendingOf = byPerson(
    await findJustifications(context.db, companyScope(company.id), { state: 'pending', ...period }),
  );

  const everyone = await wholeCompany(context, company);
  const due = [];
  for await (const { person, days } of readAttendance(context, everyone, period, ['method'])) {
    for (const day of days) {
      const { date, lateMin, marks, plan } = day;
      const explained = pendingOf(person.id).some(
        (pending) => pending.date <= date && date <= pending.endDate,
      );
      const imported = marks.some(({ punch }) => punch?.method === 'import');
      if (explained || imported) continue;
      for (const kind of noticesDue(day, now))
        due.push({ personId: person.id, date, kind, lateMin, shiftStart: plan.shift?.start ?? now });
    }
  }
  await sendOnce(context, due, (notice, recipient) => {
    const couldNotClockIn = notice.kind === 'absent' && notice.shiftStart < minuteOf(recipient.createdAt);
    return couldNotClockIn ? null : dayLetter(recipient, notice, context.settings.PUBLIC_URL);
  });
}

async function summariseYesterday(context: Context, company: CompanyRow): Promise<void> {
  const today = todayAt(context, company);
  const midnight = startOfDate(company.timezone, today);
  if (company.createdAt >= midnight || minuteOf(context.clock.now()) < minuteOf(midnight) + NOTICE_GRACE_MIN)
    return;

  const date = addDays(today, -1);
  const [{ byDate }, pending, managers] = await Promise.all([
    countAttendance(context, await wholeCompany(context, company), { from: date, to: date }),
    countJustifications(context.db, companyScope(company.id), { state: 'pending' }),
    findActiveHr(context.db, company.id),
  ]);
  const [counts] = byDate;
  if (!counts || counts.present + counts.absent === 0) return;
  await sendOnce(
    context,
    managers.map(({ id }) => ({ personId: id, date, kind: 'summary' as const })),
    (_notice, recipient) =>
      summaryLetter(recipient, company.legalName, { ...counts, pending }, context.settings.PUBLIC_URL),
  );
}

export async function sendDayNotices(context: Context): Promise<void> {
  for (const company of await findAllCompanies(context.db)) {
    try {
      await notifyEmployees(context, company);
      await summariseYesterday(context, company);
    } catch (error) {
      logFailure(context.log, `The attendance notices of company ${company.id} failed`, error);
    }
  }
  await deleteNoticesBefore(context.db, addDays(todayAt(context, { timezone: 'UTC' }), -2 * DAYS_BACK));
}
