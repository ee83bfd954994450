import {
  ApiError,
  type DocumentAction,
  type DocumentCorrection,
  type DocumentDetail,
  documentExpiry,
  type DocumentFields,
  requestStatusOf,
  type DocumentSubmission,
  hasExpired,
  wallClock,
} from '@batente/domain';
import type { Actor, Context } from '../context.ts';
import { documentRejectedLetter } from '../mail/letters/documents.ts';
import { queueLetters } from '../mail/outbox.ts';
import { findRequest, type RequestRow } from '../repositories/document-lists.ts';
import {
  type FileRow,
  findFiles,
  findMailRecipient,
  insertEvent,
  insertFile,
  lockRequest,
  returnFileToReview,
  updateRequestStatus,
  updateFile,
} from '../repositories/document-requests.ts';
import { actorWith, orNotFound, requireInScope, todayAt } from './access.ts';
import { audited, type Change } from './audit.ts';
import { readDocument, revisionOfFile } from './documents.ts';
import { requireRevision } from './revisions.ts';
import { claimUploads } from './uploads.ts';

interface LockedDocument {
  request: RequestRow;
  /** Latest first. */
  files: FileRow[];
  /** The file under review, or else the accepted one. */
  current: FileRow | undefined;
  today: string;
  /** Puts the caller's name to what they did, in the file's history and in the audit log. */
  log(uploadId: string, action: DocumentAction, details?: Pick<Change, 'before' | 'after'>): Promise<void>;
}

/** Locks a request while its files change, and then stores the status that they give it. */
function changingFiles(
  context: Context,
  actor: Actor,
  id: string,
  change: (context: Context, document: LockedDocument) => Promise<void>,
): Promise<DocumentDetail> {
  const { companyId } = actor;
  const today = todayAt(context, actor.company);
  return audited(context, actor, async (context, record) => {
    const { db, clock } = context;
    await lockRequest(db, companyId, id);
    const request = orNotFound(await findRequest(db, { companyId, today }, id));
    const { personId, docType } = request;
    requireInScope(actor, personId);

    const files = await findFiles(db, id);
    await change(context, {
      request,
      files,
      today,
      current: files.find((file) => file.uploadId === request.uploadId),
      async log(uploadId, action, details) {
        await insertEvent(db, { uploadId, action, authorId: actor.id, at: clock.now() });
        const verb = action === 'corrected' ? 'changed' : action;
        record({ action: `document.${verb}`, personId, subject: docType, ...details });
      },
    });
    await updateRequestStatus(db, id, requestStatusOf(await findFiles(db, id), today));
    return readDocument(context, actor, id);
  });
}

function requirePastIssue({ issuedOn }: DocumentFields, today: string): void {
  if (issuedOn && issuedOn > today) throw new ApiError('issued_in_future');
}

export async function submitDocument(
  context: Context,
  actor: Actor,
  id: string,
  { uploadId, moreUploadIds = [], ocrFields, accept }: DocumentSubmission,
): Promise<DocumentDetail> {
  if (accept) await actorWith(context, actor, 'documents.manage');
  return changingFiles(context, actor, id, async (context, { request, files, current, today, log }) => {
    // The same file comes again when the first answer was lost.
    if (files.some((file) => file.uploadId === uploadId && file.state !== 'rejected')) return;
    if (request.archived) throw new ApiError('document_archived');
    requirePastIssue(ocrFields, today);

    const { db, clock } = context;
    await claimUploads(context, actor, [uploadId, ...moreUploadIds], { id: request.personId });
    if (current?.state === 'submitted') await updateFile(db, current.uploadId, { state: 'replaced' });
    const expiresOn = documentExpiry(ocrFields, request.validityDays, today);
    const state = accept && !hasExpired(expiresOn, today) ? 'accepted' : 'submitted';
    const submittedAt = clock.now();
    await insertFile(db, {
      uploadId,
      moreUploadIds,
      requestId: id,
      state,
      ocrFields,
      submittedAt,
      expiresOn,
    });

    if (request.personId !== actor.id) await log(uploadId, 'sent', { after: ocrFields });
    if (state === 'accepted') await log(uploadId, 'accepted');
  });
}

/** `shownId` is the file that the reviewer looked at, which may have been replaced since. */
function fileUnderReview({ current }: LockedDocument, shownId: string | undefined): FileRow {
  if (current?.state !== 'submitted' || (shownId && shownId !== current.uploadId))
    throw new ApiError('document_not_submitted');
  return current;
}

export function acceptDocument(
  context: Context,
  actor: Actor,
  id: string,
  shownId?: string,
): Promise<DocumentDetail> {
  return changingFiles(context, actor, id, async ({ db }, document) => {
    const { uploadId, expiresOn } = fileUnderReview(document, shownId);
    if (hasExpired(expiresOn, document.today)) {
      const isRenewal = document.files.some((file) => file.state === 'accepted');
      throw new ApiError(isRenewal ? 'renewal_expired' : 'document_not_submitted');
    }
    await updateFile(db, uploadId, { state: 'accepted' });
    await document.log(uploadId, 'accepted');
  });
}

export function rejectDocument(
  context: Context,
  actor: Actor,
  id: string,
  comment: string,
  shownId?: string,
): Promise<DocumentDetail> {
  return changingFiles(context, actor, id, async (context, document) => {
    const { uploadId } = fileUnderReview(document, shownId);
    await updateFile(context.db, uploadId, { state: 'rejected', comment });
    await document.log(uploadId, 'rejected', { after: { comment } });

    const reader = await findMailRecipient(context.db, document.request.personId);
    if (!reader) return;
    await queueLetters(context, [
      documentRejectedLetter(reader, document.request, comment, context.settings.PUBLIC_URL),
    ]);
  });
}

export function reopenDocument(
  context: Context,
  actor: Actor,
  id: string,
  shownId?: string,
): Promise<DocumentDetail> {
  return changingFiles(context, actor, id, async ({ db }, { current, log }) => {
    if (current?.state !== 'accepted' || (shownId && shownId !== current.uploadId))
      throw new ApiError('document_not_accepted');
    await returnFileToReview(db, current.uploadId);
    await log(current.uploadId, 'reopened');
  });
}

export function correctDocument(
  context: Context,
  actor: Actor,
  id: string,
  { ocrFields, revision }: DocumentCorrection,
): Promise<DocumentDetail> {
  return changingFiles(context, actor, id, async ({ db }, { request, current, today, log }) => {
    if (!current) throw new ApiError('document_has_no_file');
    requireRevision(revisionOfFile(current), revision);
    requirePastIssue(ocrFields, today);

    // With the same dates the expiry stays, even if the item's validity has changed since the file was sent.
    const before = current.ocrFields;
    const sameDates = before.issuedOn === ocrFields.issuedOn && before.expiresOn === ocrFields.expiresOn;
    const sentOn = wallClock(actor.company.timezone, current.submittedAt).date;
    const expiresOn = sameDates ? current.expiresOn : documentExpiry(ocrFields, request.validityDays, sentOn);
    await updateFile(db, current.uploadId, { ocrFields, expiresOn });
    await log(current.uploadId, 'corrected', { before, after: ocrFields });
  });
}
