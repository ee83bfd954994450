import type { AttendanceEntry, Language } from '@batente/domain';
import { and, lt, sql } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { isAmong } from '../db/expressions.ts';
import { companies } from '../db/schema/companies.ts';
import { dayNotices } from '../db/schema/days.ts';
import { people } from '../db/schema/people.ts';
import type { CompanyRow } from './companies.ts';
import { getsMail } from './people.ts';

type Notice = typeof dayNotices.$inferSelect;

export interface Recipient {
  id: string;
  email: string;
  language: Language;
  createdAt: Date;
}

export function findAllCompanies(db: Database): Promise<CompanyRow[]> {
  return db.select().from(companies);
}

/** Records the notices, and returns those that nobody had recorded before. */
export async function claimNotices<N extends Notice>(db: Database, notices: N[]): Promise<N[]> {
  const keyOf = ({ personId, date, kind }: Notice): string => personId + date + kind;
  const { rows } = await db.execute<Notice>(sql`
    insert into ${dayNotices} (person_id, date, kind)
    select * from json_to_recordset(${JSON.stringify(notices)}) as notice ("personId" uuid, date date, kind text)
    order by 1, 2, 3
    on conflict do nothing
    returning person_id as "personId", date::text, kind`);
  const claimed = new Set(rows.map(keyOf));
  return notices.filter((notice) => claimed.has(keyOf(notice)));
}

export async function deleteNoticesBefore(db: Database, date: string): Promise<void> {
  await db.delete(dayNotices).where(lt(dayNotices.date, date));
}

/** Those of the people who are active, have an address and have notifications on, by id. */
export async function findRecipients(db: Database, personIds: string[]): Promise<Map<string, Recipient>> {
  const { id, email, language, createdAt } = people;
  const rows = await db
    .select({ id, email: sql<string>`${email}`, language, createdAt })
    .from(people)
    .where(and(isAmong(id, personIds), getsMail));
  return new Map(rows.map((row) => [row.id, row]));
}

type Contact = NonNullable<AttendanceEntry['contact']>;

/** How each person can be reached about their date, by their id. */
export async function findContacts(
  db: Database,
  days: { personId: string; date: string }[],
): Promise<Map<string, Contact>> {
  const asked = JSON.stringify(days, ['personId', 'date']);
  const { rows } = await db.execute<Contact & { id: string }>(sql`
    select id, phone,
      case when notice.kind is not null then 'sent' when ${getsMail} then 'possible' else 'no_mail' end as reminder
    from json_to_recordset(${asked}) as day ("personId" uuid, date date)
    join ${people} on id = day."personId"
    left join ${dayNotices} as notice on (notice.date, notice.person_id, notice.kind) = (day.date, id, 'reminder')`);
  return new Map(rows.map(({ id, ...contact }) => [id, contact]));
}
