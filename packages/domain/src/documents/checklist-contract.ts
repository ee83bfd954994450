import { z } from 'zod';
import { defineErrors } from '../api/errors.ts';
import { id, idParams, line, page, pageQuery, paragraph } from '../api/fields.ts';
import { defineRoutes } from '../api/route.ts';
import { foldForSearch } from '../language.ts';
import { person } from '../people/contract.ts';

export const MAX_CHECKLIST_ITEMS = 50;

const itemFields = z.object({
  /** Given when the item exists already, so that it can be renamed. */
  id: id.optional(),
  docType: line(80),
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
  name: line(80),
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
export type ChecklistItem = z.output<typeof checklistItem>;

const checklist = z.object({
  id,
  companyId: id,
  name: z.string(),
  items: z.array(checklistItem),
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

const assigneesQuery = pageQuery.extend({ search: paragraph(120).optional() });
export type ChecklistPeopleQuery = z.output<typeof assigneesQuery>;

const assignee = person.pick({ id: true, name: true, role: true });
export type ChecklistPerson = z.output<typeof assignee>;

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
    summary: 'The active people that a checklist is assigned to, by name',
    params: idParams,
    query: assigneesQuery,
    response: page(assignee),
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
  unknown_assignee: {
    en: 'Only active people of the company can be assigned.',
    pt: 'Só é possível atribuir a pessoas ativas da empresa.',
  },
});
