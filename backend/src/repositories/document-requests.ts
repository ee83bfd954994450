import type { DocumentAction, RequestStatus, Language } from '@batente/domain';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { idArray } from '../db/expressions.ts';
import { documentEvents, documentFiles, documentRequests } from '../db/schema/documents.ts';
import { people } from '../db/schema/people.ts';
import { acceptsMail, hasAccess } from './people.ts';

export type FileRow = typeof documentFiles.$inferSelect;

/** Someone who takes notices by mail, and the documents that a notice to them is about. */
export type Addressee = {
  email: string;
  language: Language;
  documents: { docType: string; required: boolean; validThrough: string | null }[];
};

export const getsDocumentMail = sql`${hasAccess} and ${acceptsMail}`;

export async function findMailRecipient(
  db: Database,
  personId: string,
): Promise<Omit<Addressee, 'documents'> | undefined> {
  const { rows } = await db.execute<Addressee>(
    sql`select email, language from people where id = ${personId} and ${getsDocumentMail}`,
  );
  return rows[0];
}

/** Runs a statement that changes requests, and gathers the changed ones by the person to be told. */
async function changeAndGroupByPerson(db: Database, change: SQL): Promise<Addressee[]> {
  const { rows } = await db.execute<Addressee>(sql`
    with changed as (${change} returning person_id, item_id, valid_through, sequence)
    select email, language, json_agg(
      json_build_object('docType', doc_type, 'required', required, 'validThrough', valid_through) order by sequence
    ) as documents
    from changed
    join people on people.id = person_id and ${getsDocumentMail}
    join checklist_items on checklist_items.id = item_id
    group by people.id`);
  return rows;
}

const among = (personIds?: string[]): SQL =>
  personIds ? sql`person_id = any(${idArray(personIds)})` : sql`true`;

/** The pairs of person and item that a checklist asks for. */
const askedFor = (checklistId: string, personIds?: string[]): SQL => sql`
  from checklist_assignments join checklist_items as item using (checklist_id)
  where checklist_id = ${checklistId} and not item.archived and ${among(personIds)}`;

/**
 * Makes the requests that a checklist asks for and that are missing, and brings archived ones back.
 * Answers with those of them that need a file.
 */
export async function openRequests(
  db: Database,
  companyId: string,
  checklistId: string,
  today: string,
  personIds?: string[],
): Promise<Addressee[]> {
  await db.execute(sql`
    update document_requests set archived = false
    where company_id = ${companyId} and archived and ${among(personIds)}
      and state <> 'pending' and (valid_through is null or valid_through >= ${today})
      and (person_id, item_id) in (select person_id, item.id ${askedFor(checklistId, personIds)})`);
  return changeAndGroupByPerson(
    db,
    sql`insert into document_requests (company_id, person_id, item_id)
        select ${companyId}, person_id, item.id ${askedFor(checklistId, personIds)}
          and not exists (select from document_requests as request
            where request.person_id = checklist_assignments.person_id and item_id = item.id and not request.archived)
        order by person_id, position
        on conflict (person_id, item_id) do update set archived = false`,
  );
}

/**
 * Ends the requests for a checklist's removed items, or all those of people who left it.
 * Requests with files are archived instead of deleted.
 */
export async function closeRequests(
  db: Database,
  companyId: string,
  checklistId: string,
  leaverIds?: string[],
): Promise<void> {
  const items = sql`select id from checklist_items where checklist_id = ${checklistId}`;
  const unwanted = leaverIds
    ? sql`${among(leaverIds)} and item_id in (${items})`
    : sql`company_id = ${companyId} and item_id in (${items} and archived)`;
  // Deleting comes first, so a request that gets its first file between the two statements is still archived.
  await db.execute(sql`delete from document_requests where ${unwanted} and not has_files`);
  await db.execute(sql`update document_requests set archived = true where ${unwanted} and not archived`);
}

/** Marks the accepted documents that expire in a period as reminded. Each is answered to one caller, once. */
export function claimReminders(
  db: Database,
  companyId: string,
  from: string,
  to: string,
): Promise<Addressee[]> {
  return changeAndGroupByPerson(
    db,
    sql`update document_requests set reminded_of = valid_through
        where company_id = ${companyId} and state = 'accepted' and not archived
          and valid_through between ${from} and ${to} and reminded_of is distinct from valid_through
          and exists (select from people where people.id = person_id and ${getsDocumentMail})`,
  );
}

export async function lockRequest(db: Database, companyId: string, id: string): Promise<void> {
  await db
    .select({ id: documentRequests.id })
    .from(documentRequests)
    .where(and(eq(documentRequests.companyId, companyId), eq(documentRequests.id, id)))
    .for('no key update');
}

export async function updateRequestStatus(db: Database, id: string, status: RequestStatus): Promise<void> {
  await db
    .update(documentRequests)
    .set({ ...status, hasFiles: true })
    .where(eq(documentRequests.id, id));
}

/** Latest first. */
export function findFiles(db: Database, requestId: string): Promise<FileRow[]> {
  return db
    .select()
    .from(documentFiles)
    .where(eq(documentFiles.requestId, requestId))
    .orderBy(desc(documentFiles.sequence));
}

export async function insertFile(db: Database, values: typeof documentFiles.$inferInsert): Promise<void> {
  await db.insert(documentFiles).values(values);
}

export async function updateFile(
  db: Database,
  uploadId: string,
  changes: Partial<Pick<FileRow, 'state' | 'comment' | 'ocrFields' | 'expiresOn'>>,
): Promise<void> {
  await db.update(documentFiles).set(changes).where(eq(documentFiles.uploadId, uploadId));
}

/** The file also becomes the latest of its request, as the one under review always is. */
export async function returnFileToReview(db: Database, uploadId: string): Promise<void> {
  await db.execute(
    sql`update document_files set state = 'submitted', sequence = default where upload_id = ${uploadId}`,
  );
}

export async function insertEvent(db: Database, event: typeof documentEvents.$inferInsert): Promise<void> {
  await db.insert(documentEvents).values(event);
}

/** Oldest first. */
export function findEvents(
  db: Database,
  requestId: string,
): Promise<{ uploadId: string; action: DocumentAction; at: Date; authorName: string }[]> {
  const { uploadId, action, at } = documentEvents;
  return db
    .select({ uploadId, action, at, authorName: people.displayName })
    .from(documentEvents)
    .innerJoin(documentFiles, eq(documentFiles.uploadId, uploadId))
    .innerJoin(people, eq(people.id, documentEvents.authorId))
    .where(eq(documentFiles.requestId, requestId))
    .orderBy(documentEvents.id);
}
