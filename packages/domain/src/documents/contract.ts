import { z } from 'zod';
import { defineErrors } from '../api/errors.ts';
import { clearable, id, idParams, isoDate, line, page, pageQuery, paragraph } from '../api/fields.ts';
import { revision } from '../api/revision.ts';
import { defineRoutes } from '../api/route.ts';
import { upload } from '../uploads/contract.ts';
import { checklistErrors, checklistItem, checklistRoutes } from './checklist-contract.ts';
import { REQUEST_STATES } from './status.ts';

export const MAX_DOCUMENT_PAGES = 4;

export const DOCUMENT_FILTERS = [...REQUEST_STATES, 'expiring'] as const;
export type DocumentFilter = (typeof DOCUMENT_FILTERS)[number];

/** What the person confirms that their document says. */
export const documentFields = z
  .object({ number: clearable(line(60)), issuedOn: clearable(isoDate), expiresOn: clearable(isoDate) })
  .refine(({ issuedOn, expiresOn }) => !issuedOn || !expiresOn || issuedOn <= expiresOn, {
    error: 'expiry_before_issue',
    path: ['expiresOn'],
  })
  .transform(({ number = null, issuedOn = null, expiresOn = null }) => ({ number, issuedOn, expiresOn }));
export type DocumentFields = z.output<typeof documentFields>;

const documentSubmission = z.object({
  /** The first page, whose id also names the file as a whole. */
  uploadId: id,
  moreUploadIds: z
    .array(id)
    .max(MAX_DOCUMENT_PAGES - 1, 'too_many_pages')
    .optional(),
  ocrFields: documentFields.prefault({}),
  /** Only for HR, who then need not review what they filed themselves. */
  accept: z.boolean().optional(),
});
export type DocumentSubmission = z.output<typeof documentSubmission>;

export const documentCorrection = z.object({ revision, ocrFields: documentFields });
export type DocumentCorrection = z.output<typeof documentCorrection>;

export const documentRejection = z.object({ comment: paragraph(500).min(1) });

const ocrFields = z.object({
  number: z.string().nullable(),
  issuedOn: z.string().nullable(),
  expiresOn: z.string().nullable(),
});

export const DOCUMENT_ACTIONS = ['sent', 'accepted', 'rejected', 'corrected', 'reopened'] as const;
export type DocumentAction = (typeof DOCUMENT_ACTIONS)[number];

const documentFile = z.object({
  upload,
  moreUploads: z.array(upload),
  state: z.enum(['submitted', 'accepted', 'rejected', 'replaced', 'expired']),
  /** Nobody has decided on it, though it may have expired. */
  underReview: z.boolean(),
  /** What HR did with it, oldest first. */
  events: z.array(z.object({ action: z.enum(DOCUMENT_ACTIONS), authorName: z.string(), at: z.string() })),
  revision,
  ocrFields,
  submittedAt: z.string(),
  expiresOn: z.string().nullable(),
  /** Why it was rejected. */
  comment: z.string().nullable(),
});
export type DocumentFile = z.output<typeof documentFile>;

const documentRequest = checklistItem.extend({
  itemId: id,
  checklistName: z.string(),
  personId: id,
  personName: z.string(),
  state: z.enum(REQUEST_STATES),
  /** It is valid now, and for at most 30 more days. */
  expiring: z.boolean(),
  /** No checklist asks for it any longer, and it is kept for its files. */
  archived: z.boolean(),
  /** Why the last file was rejected, until another is sent. */
  comment: z.string().nullable(),
  /** This and the rest describe the file under review, or else the accepted one. */
  uploadId: id.nullable(),
  fileUrl: z.string().nullable(),
  ocrFields: ocrFields.nullable(),
  submittedAt: z.string().nullable(),
  expiresOn: z.string().nullable(),
});
export type DocumentRequest = z.output<typeof documentRequest>;

/** With every file ever sent for it, latest first. */
const documentDetail = documentRequest.extend({ files: z.array(documentFile) });
export type DocumentDetail = z.output<typeof documentDetail>;

const documentScope = z.object({
  /** One person's whole file. Without it HR gets the company's documents, and anyone else their own. */
  personId: id.optional(),
  search: paragraph(120).optional(),
});
export type DocumentScope = z.output<typeof documentScope>;

const documentsQuery = documentScope.extend({
  ...pageQuery.shape,
  state: z.enum(DOCUMENT_FILTERS).optional(),
});
export type DocumentsQuery = z.output<typeof documentsQuery>;

const documentCounts = z.record(z.enum(['all', ...DOCUMENT_FILTERS]), z.number());
export type DocumentCounts = z.output<typeof documentCounts>;

/** The file that the reviewer looked at, so that the decision cannot fall on one that came since. */
const reviewedFile = z.object({ uploadId: id.optional() });

export const documentRoutes = defineRoutes({
  ...checklistRoutes,
  listDocuments: {
    method: 'GET',
    path: '/documents',
    access: 'documents.own',
    summary: 'Requested documents by person, searched by person and type',
    query: documentsQuery,
    response: page(documentRequest),
  },
  countDocuments: {
    method: 'GET',
    path: '/documents/counts',
    access: 'documents.manage',
    summary: 'How many documents are in each state, and how many expire within 30 days',
    query: documentScope,
    response: documentCounts,
  },
  getDocument: {
    method: 'GET',
    path: '/documents/:id',
    access: 'documents.own',
    summary: 'A requested document with all the files sent for it',
    params: idParams,
    response: documentDetail,
  },
  submitDocument: {
    method: 'POST',
    path: '/documents/:id/submit',
    access: 'documents.own',
    summary: 'Send, replace or renew a document with files that the caller uploaded. HR may do so for anyone',
    params: idParams,
    body: documentSubmission,
    response: documentDetail,
  },
  acceptDocument: {
    method: 'POST',
    path: '/documents/:id/accept',
    access: 'documents.manage',
    summary: 'Accept a submitted document',
    params: idParams,
    query: reviewedFile,
    response: documentDetail,
  },
  rejectDocument: {
    method: 'POST',
    path: '/documents/:id/reject',
    access: 'documents.manage',
    summary: 'Reject a submitted document and mail the reason to its owner',
    params: idParams,
    query: reviewedFile,
    body: documentRejection,
    response: documentDetail,
  },
  reopenDocument: {
    method: 'POST',
    path: '/documents/:id/reopen',
    access: 'documents.manage',
    summary: 'Undo an acceptance, so that the file waits for a review again',
    params: idParams,
    query: reviewedFile,
    response: documentDetail,
  },
  correctDocument: {
    method: 'PUT',
    path: '/documents/:id/fields',
    access: 'documents.manage',
    summary: "Correct the number and dates of a document's current file",
    params: idParams,
    body: documentCorrection,
    response: documentDetail,
  },
});

export const documentErrors = defineErrors({
  ...checklistErrors,
  expiry_before_issue: {
    en: 'The expiry date is before the issue date.',
    pt: 'A validade é anterior à emissão.',
  },
  issued_in_future: {
    field: 'ocrFields.issuedOn',
    en: 'The issue date cannot be in the future.',
    pt: 'A data de emissão não pode estar no futuro.',
  },
  too_many_pages: {
    en: `A document has up to ${MAX_DOCUMENT_PAGES} pages.`,
    pt: `Um documento tem até ${MAX_DOCUMENT_PAGES} páginas.`,
  },
  document_not_accepted: {
    status: 409,
    en: 'This file is not the accepted one.',
    pt: 'Este não é o arquivo aceito.',
  },
  document_has_no_file: {
    status: 409,
    en: 'This document has no file to correct.',
    pt: 'Este documento não tem arquivo para corrigir.',
  },
  document_archived: {
    status: 409,
    en: 'This document is no longer asked for.',
    pt: 'Este documento não é mais pedido.',
  },
  document_not_submitted: {
    status: 409,
    en: 'This file is not waiting for a review.',
    pt: 'Este arquivo não está aguardando análise.',
  },
  renewal_expired: {
    status: 409,
    en: 'This file has expired. Correct its dates, or reject it to keep the earlier one.',
    pt: 'Este arquivo está vencido. Corrija as datas ou rejeite-o para manter o anterior.',
  },
});
