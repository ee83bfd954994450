import {
  ApiError,
  type DocumentCounts,
  type DocumentDetail,
  documentExpiry,
  type DocumentFile,
  type DocumentRequest,
  type DocumentScope,
  type DocumentsQuery,
  documentStanding,
  type DocumentSubmission,
  hasExpired,
  type Page,
  routes,
  routeUrl,
} from '@batente/domain';
import type { Actor, Context } from '../context.ts';
import { documentRejectedLetter } from '../mail/letters/documents.ts';
import { queueLetters } from '../mail/outbox.ts';
import {
  type CompanyDay,
  countRequests,
  findRequest,
  pageOfRequests,
  type RequestRow,
} from '../repositories/document-lists.ts';
import {
  findFiles,
  insertFile,
  lockRequest,
  saveDecision,
  saveStanding,
} from '../repositories/document-requests.ts';
import { personScope } from '../repositories/scope.ts';
import { narrowScope, orNotFound, requireInScope, todayAt, visiblePerson } from './access.ts';
import { audited, type Change, type RecordChange } from './audit.ts';
import { claimUploads, describeUploads } from './uploads.ts';

const dayOf = (context: Context, { companyId, company }: Actor): CompanyDay => ({
  companyId,
  today: todayAt(context, company),
});

function toRequest(row: RequestRow): DocumentRequest {
  return {
    ...row,
    fileUrl: row.uploadId && `/api${routeUrl(routes.getUpload, { id: row.uploadId })}`,
    submittedAt: row.submittedAt?.toISOString() ?? null,
  };
}

async function withFiles(context: Context, { today }: CompanyDay, row: RequestRow): Promise<DocumentDetail> {
  const rows = await findFiles(context.db, row.id);
  const uploads = await describeUploads(
    context,
    rows.map((file) => file.uploadId),
  );
  const files = rows.map(({ state, ocrFields, submittedAt, expiresOn, comment }, index): DocumentFile => ({
    upload: orNotFound(uploads[index]),
    state: state !== 'rejected' && hasExpired(expiresOn, today) ? 'expired' : state,
    ocrFields,
    submittedAt: submittedAt.toISOString(),
    expiresOn,
    comment,
  }));
  return { ...toRequest(row), files };
}

export async function listDocuments(
  context: Context,
  actor: Actor,
  query: DocumentsQuery,
): Promise<Page<DocumentRequest>> {
  const scope = await narrowScope(context, actor, query.personId);
  const page = await pageOfRequests(context.db, scope, todayAt(context, actor.company), query);
  return { ...page, items: page.items.map(toRequest) };
}

export async function countDocuments(
  context: Context,
  actor: Actor,
  query: DocumentScope,
): Promise<DocumentCounts> {
  const scope = await narrowScope(context, actor, query.personId);
  return countRequests(context.db, scope, todayAt(context, actor.company), query.search);
}

export async function readDocument(context: Context, actor: Actor, id: string): Promise<DocumentDetail> {
  const day = dayOf(context, actor);
  const request = orNotFound(await findRequest(context.db, day, id));
  requireInScope(actor, request.personId);
  return withFiles(context, day, request);
}

/** Everything that was asked of a person and that they sent, for their data download. */
export async function ownDocuments(context: Context, person: Actor): Promise<DocumentDetail[]> {
  const day = dayOf(context, person);
  const { items } = await pageOfRequests(context.db, personScope(person.companyId, person.id), day.today, {
    limit: 100_000,
  });
  const documents = [];
  for (const request of items) documents.push(await withFiles(context, day, request));
  return documents;
}

/** A request's files change one at a time, and its standing follows them. */
function changingFiles(
  context: Context,
  actor: Actor,
  id: string,
  change: (context: Context, request: RequestRow, today: string, record: RecordChange) => Promise<void>,
): Promise<DocumentDetail> {
  const day = dayOf(context, actor);
  return audited(context, actor, async (context, record) => {
    await lockRequest(context.db, actor.companyId, id);
    await change(context, orNotFound(await findRequest(context.db, day, id)), day.today, record);
    await saveStanding(context.db, id, documentStanding(await findFiles(context.db, id), day.today));
    return readDocument(context, actor, id);
  });
}

export function submitDocument(
  context: Context,
  actor: Actor,
  id: string,
  { uploadId, ocrFields }: DocumentSubmission,
): Promise<DocumentDetail> {
  return changingFiles(context, actor, id, async (context, request, today) => {
    if (request.personId !== actor.id) throw new ApiError('forbidden');
    // The same file comes again when the first answer was lost.
    if (request.uploadId === uploadId) return;
    if (request.archived) throw new ApiError('document_archived');
    if (request.state === 'submitted') throw new ApiError('document_under_review');
    if (ocrFields.issuedOn && ocrFields.issuedOn > today) throw new ApiError('issued_in_future');

    await claimUploads(context, actor, [uploadId]);
    await insertFile(context.db, {
      uploadId,
      requestId: id,
      ocrFields,
      submittedAt: context.clock.now(),
      expiresOn: documentExpiry(ocrFields, request.validityDays, today),
    });
  });
}

async function decide(
  { db, clock }: Context,
  reviewer: Actor,
  { state, uploadId, personId, docType }: RequestRow,
  reviewedId: string | undefined,
  comment: string | null,
): Promise<Change> {
  if (state !== 'submitted' || !uploadId || (reviewedId && reviewedId !== uploadId))
    throw new ApiError('document_not_submitted');
  const decision = comment === null ? 'accepted' : 'rejected';
  await saveDecision(db, uploadId, {
    state: decision,
    comment,
    reviewerId: reviewer.id,
    reviewedAt: clock.now(),
  });
  return { action: `document.${decision}`, personId, subject: docType, after: { comment } };
}

export function acceptDocument(
  context: Context,
  actor: Actor,
  id: string,
  reviewedId?: string,
): Promise<DocumentDetail> {
  return changingFiles(context, actor, id, async (context, request, today, record) => {
    if (request.state === 'submitted' && hasExpired(request.expiresOn, today))
      throw new ApiError('renewal_expired');
    record(await decide(context, actor, request, reviewedId, null));
  });
}

export function rejectDocument(
  context: Context,
  actor: Actor,
  id: string,
  comment: string,
  reviewedId?: string,
): Promise<DocumentDetail> {
  return changingFiles(context, actor, id, async (context, request, _today, record) => {
    record(await decide(context, actor, request, reviewedId, comment));
    const { email, language, active, notifyEmail } = await visiblePerson(context, actor, request.personId);
    if (!email || !active || !notifyEmail) return;
    await queueLetters(context, [
      documentRejectedLetter({ email, language }, request.docType, comment, context.settings.PUBLIC_URL),
    ]);
  });
}
