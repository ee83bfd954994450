import type { documentRoutes } from '@batente/domain';
import type { Controller } from '../http/controller.ts';
import * as checklists from '../services/checklists.ts';
import * as files from '../services/document-files.ts';
import { remindOfChecklist } from '../services/document-reminders.ts';
import * as documents from '../services/documents.ts';

export const documentController: Controller<typeof documentRoutes> = {
  listChecklists: ({ context, actor }) => checklists.listChecklists(context, actor),
  createChecklist: ({ context, actor, body }) => checklists.addChecklist(context, actor, body),
  updateChecklist: ({ context, actor, params, body }) =>
    checklists.changeChecklist(context, actor, params.id, body),
  deleteChecklist: ({ context, actor, params }) => checklists.archiveChecklist(context, actor, params.id),
  listChecklistPeople: ({ context, actor, params, query }) =>
    checklists.listChecklistPeople(context, actor, params.id, query),
  getChecklistProgress: ({ context, actor, params }) => checklists.readProgress(context, actor, params.id),
  remindOfChecklist: ({ context, actor, params, body }) =>
    remindOfChecklist(context, actor, params.id, body.personIds),
  assignChecklist: ({ context, actor, params, body }) =>
    checklists.assignChecklist(context, actor, params.id, body),
  unassignChecklist: ({ context, actor, params }) =>
    checklists.unassignChecklist(context, actor, params.id, params.personId),

  listDocuments: ({ context, actor, query }) => documents.listDocuments(context, actor, query),
  countDocuments: ({ context, actor, query }) => documents.countDocuments(context, actor, query),
  getDocument: ({ context, actor, params }) => documents.readDocument(context, actor, params.id),
  submitDocument: ({ context, actor, params, body }) => files.submitDocument(context, actor, params.id, body),
  acceptDocument: ({ context, actor, params, query }) =>
    files.acceptDocument(context, actor, params.id, query.uploadId),
  rejectDocument: ({ context, actor, params, query, body }) =>
    files.rejectDocument(context, actor, params.id, body.comment, query.uploadId),
  reopenDocument: ({ context, actor, params, query }) =>
    files.reopenDocument(context, actor, params.id, query.uploadId),
  correctDocument: ({ context, actor, params, body }) =>
    files.correctDocument(context, actor, params.id, body),
};
