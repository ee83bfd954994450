import { z } from 'zod';
import { defineErrors } from '../api/errors.ts';
import { id, idParams, line, page, pageQuery, paragraph } from '../api/fields.ts';
import { ROLES } from '../api/permissions.ts';
import { revision } from '../api/revision.ts';
import { defineRoutes } from '../api/route.ts';
import { foldForSearch } from '../language.ts';
import { REQUEST_STATES } from './status.ts';

export const MAX_CHECKLIST_ITEMS = 50;

const itemFields = z.object({
  /** Given when the item exists already, so that it can be renamed. */
  id: id.optional(),
  docType: line(80),
  /** Makes a renamed item another document, which everyone is asked for. Otherwise its files take the new name. */
  askAgain: z.boolean().optional(),
  required: z.boolean().default(true),
  validityDays: z
    .int('invalid_validity_days')
    .min(1, 'invalid_validity_days')
    .max(36_500, 'invalid_validity_days')
    .nullable()
    .default(null),
});
export type ChecklistItemFields = z.output<typeof itemFields>;

export const checklistFields = z.object({
  revision,
  name: line(80),
  /** Whether everyone hired from now on gets it. Left out, it stays as it is. */
  forNewHires: z.boolean().optional(),
  items: z
    .array(itemFields)
    .min(1, 'checklist_size')
    .max(MAX_CHECKLIST_ITEMS, 'checklist_size')
    .superRefine((items, context) => {
      const seen = new Set<string>();
      for (const [index, { docType }] of items.entries()) {
        const type = foldForSearch(docType);
        if (type && seen.has(type))
          context.addIssue({ code: 'custom', message: 'repeated_doc_type', path: [index, 'docType'] });
        seen.add(type);
      }
    }),
});
export type ChecklistFields = z.output<typeof checklistFields>;

export const checklistItem = z.object({
  id,
  docType: z.string(),
  required: z.boolean(),
  validityDays: z.number().nullable(),
});

const checklist = z.object({
  id,
  companyId: id,
  name: z.string(),
  revision,
  forNewHires: z.boolean(),
  items: z.array(checklistItem.extend({ hasFiles: z.boolean() })),
  /** How many active people it is assigned to. */
  peopleCount: z.number(),
});
export type Checklist = z.output<typeof checklist>;

const assignment = z.object({
  personIds: z.array(id).max(1000).default([]),
  /** Everyone who works at the company now, HR included. */
  allEmployees: z.boolean().default(false),
});
export type ChecklistAssignment = z.output<typeof assignment>;

const assigneesQuery = pageQuery.extend({
  search: paragraph(120).optional(),
  /** `owing` keeps those with a required document that is pending or expired. */
  show: z.enum(['all', 'owing']).default('all'),
});
export type ChecklistPeopleQuery = z.output<typeof assigneesQuery>;

/** One row of a checklist's grid. */
const assignee = z.object({
  id,
  name: z.string(),
  role: z.enum(ROLES),
  owes: z.boolean(),
  remindedOn: z.string().nullable(),
  requests: z.array(z.object({ id, itemId: id, state: z.enum(REQUEST_STATES), expiring: z.boolean() })),
});
export type ChecklistPerson = z.output<typeof assignee>;

const checklistProgress = z.object({
  owing: z.number(),
  /** How many people have each item accepted and valid, by the item's id. */
  accepted: z.record(z.string(), z.number()),
});
export type ChecklistProgress = z.output<typeof checklistProgress>;

const reminderOutcome = z.object({
  reminded: z.number(),
  alreadyRemindedToday: z.number(),
  /** They have no e-mail, or turned notices off. */
  unreachable: z.number(),
});
export type ReminderOutcome = z.output<typeof reminderOutcome>;

export const checklistRoutes = defineRoutes({
  listChecklists: {
    method: 'GET',
    path: '/checklists',
    access: 'documents.manage',
    summary: "The company's checklists",
    response: page(checklist),
  },
  createChecklist: {
    method: 'POST',
    path: '/checklists',
    access: 'documents.manage',
    status: 201,
    summary: 'Add a checklist',
    body: checklistFields,
    response: checklist,
  },
  updateChecklist: {
    method: 'PUT',
    path: '/checklists/:id',
    access: 'documents.manage',
    summary:
      'Change a checklist. A new item is asked of everyone assigned, and a removed one keeps its files',
    params: idParams,
    body: checklistFields,
    response: checklist,
  },
  deleteChecklist: {
    method: 'DELETE',
    path: '/checklists/:id',
    access: 'documents.manage',
    summary: 'Delete a checklist. The files sent for it stay',
    params: idParams,
  },
  listChecklistPeople: {
    method: 'GET',
    path: '/checklists/:id/people',
    access: 'documents.manage',
    summary: 'The people that a checklist is assigned to, by name, with the state of each of its documents',
    params: idParams,
    query: assigneesQuery,
    response: page(assignee),
  },
  getChecklistProgress: {
    method: 'GET',
    path: '/checklists/:id/progress',
    access: 'documents.manage',
    summary: 'How many people owe a required document of a checklist, and how many have each one accepted',
    params: idParams,
    response: checklistProgress,
  },
  remindOfChecklist: {
    method: 'POST',
    path: '/checklists/:id/reminders',
    access: 'documents.manage',
    summary: 'Mail everyone who owes a required document, or only those named, at most once a day',
    params: idParams,
    body: z.object({ personIds: z.array(id).max(20_000).optional() }),
    response: reminderOutcome,
  },
  assignChecklist: {
    method: 'POST',
    path: '/checklists/:id/people',
    access: 'documents.manage',
    summary: "Ask people for a checklist's documents. Those who have it already are left as they are",
    params: idParams,
    body: assignment,
    response: z.object({ added: z.number() }),
  },
  unassignChecklist: {
    method: 'DELETE',
    path: '/checklists/:id/people/:personId',
    access: 'documents.manage',
    summary: "Stop asking a person for a checklist's documents. The files that they sent stay",
    params: idParams.extend({ personId: id }),
  },
});

export const checklistErrors = defineErrors({
  checklist_size: {
    en: 'A checklist has from 1 to 50 documents.',
    pt: 'Um checklist tem de 1 a 50 documentos.',
  },
  repeated_doc_type: {
    en: 'This document is already in the checklist.',
    pt: 'Este documento já está no checklist.',
  },
  invalid_validity_days: {
    en: 'Type a whole number from 1 to 36500, or leave it empty.',
    pt: 'Digite um número inteiro de 1 a 36500, ou deixe vazio.',
  },
  rename_choice_needed: {
    en: 'Files were sent under the old name. Say whether this is still the same document.',
    pt: 'Há arquivos enviados com o nome antigo. Diga se ainda é o mesmo documento.',
  },
  unknown_assignee: {
    en: 'Only active people of the company can be assigned.',
    pt: 'Só é possível atribuir a pessoas ativas da empresa.',
  },
});
