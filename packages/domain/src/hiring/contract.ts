import { z } from 'zod';
import { defineErrors } from '../api/errors.ts';
import { id, idParams, page } from '../api/fields.ts';
import { defineRoutes } from '../api/route.ts';
import { person, personChanges } from '../people/contract.ts';
import { opening, openingFields, stageChange } from './schemas.ts';

export const hiringRoutes = defineRoutes({
  listOpenings: {
    method: 'GET',
    path: '/openings',
    access: 'hiring.manage',
    summary: 'Openings with their applications counted by stage: the open ones first, and then the newest',
    response: page(opening),
  },
  listListedOpenings: {
    method: 'GET',
    path: '/openings/listed',
    access: 'profiles.own',
    summary: 'The openings that candidates may apply for by themselves',
    response: page(opening.pick({ id: true, title: true })),
  },
  createOpening: {
    method: 'POST',
    path: '/openings',
    access: 'hiring.manage',
    status: 201,
    summary: 'Add an opening',
    body: openingFields,
    response: opening,
  },
  updateOpening: {
    method: 'PUT',
    path: '/openings/:id',
    access: 'hiring.manage',
    summary: 'Change, close or reopen an opening',
    params: idParams,
    body: openingFields,
    response: opening,
  },
  deleteOpening: {
    method: 'DELETE',
    path: '/openings/:id',
    access: 'hiring.manage',
    summary: 'Delete an opening that has no applications',
    params: idParams,
  },
  createApplication: {
    method: 'POST',
    path: '/applications',
    access: 'profiles.own',
    summary:
      'Invite a candidate or an ex-employee to an opening. They can apply for a listed one by themselves',
    body: z.object({ personId: id, openingId: id }),
  },
  changeStage: {
    method: 'POST',
    path: '/applications/stage',
    access: 'hiring.manage',
    summary: "Move applications to a stage. An offer asks for the opening's documents",
    body: stageChange,
    response: z.object({ changed: z.number() }),
  },
  withdrawApplication: {
    method: 'POST',
    path: '/applications/:id/withdraw',
    access: 'profiles.own',
    summary: 'End an application because the person gave up',
    params: idParams,
  },
  deleteApplication: {
    method: 'DELETE',
    path: '/applications/:id',
    access: 'hiring.manage',
    summary: 'Remove an application that did not end in a hiring. The person and their profile stay',
    params: idParams,
  },
  hireApplicant: {
    method: 'POST',
    path: '/applications/:id/hire',
    access: 'hiring.manage',
    summary: "Hire a candidate or rehire an ex-employee. Terms that are left out are the opening's",
    params: idParams,
    body: personChanges,
    response: person,
  },
});

export const hiringErrors = defineErrors({
  invalid_places: {
    en: 'Type a whole number from 1 to 10,000.',
    pt: 'Digite um número inteiro de 1 a 10.000.',
  },
  opening_title_taken: {
    status: 409,
    field: 'title',
    en: 'An open opening already has this title. Add the site or the shift to tell them apart.',
    pt: 'Já existe uma vaga aberta com este título. Acrescente o local ou o turno para diferenciá-las.',
  },
  unknown_checklist: {
    field: 'checklistId',
    en: 'This checklist does not exist.',
    pt: 'Este checklist não existe.',
  },
  opening_closed: { status: 409, en: 'This opening is closed.', pt: 'Esta vaga está encerrada.' },
  opening_in_use: {
    status: 409,
    en: 'This opening has applications. Close it instead.',
    pt: 'Esta vaga tem candidaturas. Encerre-a em vez de excluir.',
  },
  application_ended: {
    status: 409,
    en: 'This application has already ended.',
    pt: 'Esta candidatura já foi encerrada.',
  },
  already_employed: {
    status: 409,
    en: 'This person already works here.',
    pt: 'Esta pessoa já trabalha na empresa.',
  },
  candidate_archived: {
    status: 409,
    en: 'This candidate is archived. Restore them first.',
    pt: 'Este cadastro está arquivado. Restaure-o primeiro.',
  },
});
