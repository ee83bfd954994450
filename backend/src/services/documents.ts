import {
  type DocumentCounts,
  type DocumentDetail,
  type DocumentFile,
  type DocumentRequest,
  type DocumentScope,
  type DocumentsQuery,
  hasExpired,
  type Page,
  routes,
  routeUrl,
  type Upload,
} from '@batente/domain';
import type { Actor, Context } from '../context.ts';
import {
  type CompanyDay,
  countRequests,
  findRequest,
  pageOfRequests,
  type RequestRow,
} from '../repositories/document-lists.ts';
import { type FileRow, findEvents, findFiles } from '../repositories/document-requests.ts';
import { personScope } from '../repositories/scope.ts';
import { narrowScope, orNotFound, requireInScope, todayAt } from './access.ts';
import { revisionOf } from './revisions.ts';
import { describeUploads } from './uploads.ts';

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

export const revisionOfFile = ({ uploadId, ocrFields }: FileRow): string =>
  revisionOf({ uploadId, ocrFields });

async function withFiles(context: Context, { today }: CompanyDay, row: RequestRow): Promise<DocumentDetail> {
  const rows = await findFiles(context.db, row.id);
  const events = await findEvents(context.db, row.id);
  const uploads = await describeUploads(
    context,
    rows.flatMap((file) => [file.uploadId, ...file.moreUploadIds]),
  );
  const uploadOf = (id: string): Upload => orNotFound(uploads.find((upload) => upload.id === id));

  const files = rows.map((file): DocumentFile => ({
    upload: uploadOf(file.uploadId),
    moreUploads: file.moreUploadIds.map(uploadOf),
    state: file.state !== 'rejected' && hasExpired(file.expiresOn, today) ? 'expired' : file.state,
    underReview: file.state === 'submitted',
    events: events
      .filter(({ uploadId }) => uploadId === file.uploadId)
      .map((event) => ({ ...event, at: event.at.toISOString() })),
    revision: revisionOfFile(file),
    ocrFields: file.ocrFields,
    submittedAt: file.submittedAt.toISOString(),
    expiresOn: file.expiresOn,
    comment: file.comment,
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
export async function allDocumentsOf(
  context: Context,
  actor: Actor,
  personId: string,
): Promise<DocumentDetail[]> {
  const day = dayOf(context, actor);
  const { items } = await pageOfRequests(context.db, personScope(actor.companyId, personId), day.today, {
    limit: 100_000,
  });
  const documents = [];
  for (const request of items) documents.push(await withFiles(context, day, request));
  return documents;
}
