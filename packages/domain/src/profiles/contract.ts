import { z } from 'zod';
import { defineErrors } from '../api/errors.ts';
import { id, page } from '../api/fields.ts';
import { defineRoutes } from '../api/route.ts';
import { LANGUAGES } from '../language.ts';
import { MAX_INVITATIONS } from './address-list.ts';
import {
  candidateInvitations,
  candidatesQuery,
  candidateSummary,
  invitationOutcome,
  newProfileNote,
  profile,
  profileChanges,
  profileNote,
} from './schemas.ts';

const params = z.object({ personId: id });

export const profileRoutes = defineRoutes({
  getMyProfile: {
    method: 'GET',
    path: '/profiles/me',
    access: 'profiles.own',
    summary: "The caller's profile",
    response: profile,
  },
  saveMyProfile: {
    method: 'PUT',
    path: '/profiles/me',
    access: 'profiles.own',
    summary: "Save any part of the caller's profile. Fields that are left out keep their value",
    body: profileChanges,
    response: profile,
  },
  submitMyProfile: {
    method: 'POST',
    path: '/profiles/me/submit',
    access: 'profiles.own',
    summary: 'Score the 40 saved answers and fix them',
    response: profile,
  },
  downloadMyData: {
    method: 'GET',
    path: '/me/data',
    access: 'profiles.own',
    summary: "A ZIP of all that is kept about the caller, apart from HR's notes",
    response: 'file',
  },
  listCandidates: {
    method: 'GET',
    path: '/profiles',
    access: 'hiring.manage',
    summary:
      'Candidates, by default those in process and newest first, searched by name, e-mail, CPF, city or skill',
    query: candidatesQuery,
    response: page(candidateSummary),
  },
  listPositions: {
    method: 'GET',
    path: '/profiles/positions',
    access: 'hiring.manage',
    summary: 'The titles of the open openings, the one last invited for first',
    response: page(z.string()),
  },
  inviteCandidates: {
    method: 'POST',
    path: '/profiles/invitations',
    access: 'hiring.manage',
    summary: 'Invite one address or a pasted list, and say what was skipped',
    body: candidateInvitations,
    response: invitationOutcome,
  },
  getProfile: {
    method: 'GET',
    path: '/profiles/:personId',
    access: 'profiles.own',
    summary: 'A profile, for its owner and for HR',
    params,
    response: profile,
  },
  getProfilePdf: {
    method: 'GET',
    path: '/profiles/:personId/pdf',
    access: 'hiring.manage',
    summary: "A profile with its analysis and interview questions, by default in the caller's language",
    params,
    query: z.object({ language: z.enum(LANGUAGES).optional() }),
    response: 'file',
  },
  eraseCandidate: {
    method: 'DELETE',
    path: '/profiles/:personId',
    access: 'profiles.own',
    summary: 'Erase a candidate and all their data, at their own or at HR’s request',
    params,
  },
  resendCandidateInvitation: {
    method: 'POST',
    path: '/profiles/:personId/invitation',
    access: 'hiring.manage',
    summary: "Mail a candidate's invitation again",
    params,
  },
  revokeCandidateInvitation: {
    method: 'DELETE',
    path: '/profiles/:personId/invitation',
    access: 'hiring.manage',
    summary: 'Remove a candidate who has not started',
    params,
  },
  reopenQuestionnaire: {
    method: 'POST',
    path: '/profiles/:personId/reopen',
    access: 'hiring.manage',
    summary: 'Let a person change their answers and submit again',
    params,
  },
  listProfileNotes: {
    method: 'GET',
    path: '/profiles/:personId/notes',
    access: 'hiring.manage',
    summary: "HR's notes on someone else, newest first",
    params,
    response: page(profileNote),
  },
  addProfileNote: {
    method: 'POST',
    path: '/profiles/:personId/notes',
    access: 'hiring.manage',
    status: 201,
    summary: 'Add a note that only HR sees',
    params,
    body: newProfileNote,
    response: profileNote,
  },
  deleteProfileNote: {
    method: 'DELETE',
    path: '/profiles/:personId/notes/:id',
    access: 'hiring.manage',
    summary: "Delete one of the caller's own notes",
    params: params.extend({ id }),
  },
});

export const profileErrors = defineErrors({
  invalid_phone: {
    en: 'Type the number with its area code, like (11) 98765-4321.',
    pt: 'Digite o número com DDD, como (11) 98765-4321.',
  },
  invalid_year_month: { en: 'Type a month and year, like 03/2021.', pt: 'Digite mês e ano, como 03/2021.' },
  answer_out_of_scale: {
    en: 'An answer is a whole number from 1 to 5.',
    pt: 'A resposta é um número inteiro de 1 a 5.',
  },
  answers_missing: {
    field: 'answers',
    en: 'Answer all 40 statements before submitting.',
    pt: 'Responda às 40 frases antes de enviar.',
  },
  answers_fixed: {
    status: 409,
    en: 'The answers were already submitted. Only HR can reopen them.',
    pt: 'As respostas já foram enviadas. Só o RH pode reabri-las.',
  },
  identity_fixed: {
    status: 403,
    en: 'Your name and CPF go into the time records, so only HR can change them.',
    pt: 'Seu nome e seu CPF constam nos registros de ponto, por isso só o RH pode alterá-los.',
  },
  profile_list_full: {
    status: 409,
    en: 'This list is full. Remove an entry before adding another.',
    pt: 'Esta lista está cheia. Remova um item antes de adicionar outro.',
  },
  no_addresses: {
    field: 'addresses',
    en: 'There is no valid e-mail address here.',
    pt: 'Não há nenhum endereço de e-mail válido aqui.',
  },
  too_many_addresses: {
    field: 'addresses',
    en: `Invite up to ${MAX_INVITATIONS} people at a time.`,
    pt: `Convide até ${MAX_INVITATIONS} pessoas por vez.`,
  },
  not_a_candidate: {
    status: 409,
    en: 'This is only possible for a candidate. An employee’s records must be kept.',
    pt: 'Isso só é possível para candidatos. Os registros de funcionários precisam ser mantidos.',
  },
  invitation_taken_up: {
    status: 409,
    en: 'This candidate has already started. Archive or erase them instead.',
    pt: 'Esta pessoa já começou o perfil. Arquive ou apague o cadastro.',
  },
});
