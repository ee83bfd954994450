import type { profileRoutes } from '@batente/domain';
import type { Controller } from '../http/controller.ts';
import * as invitations from '../services/hiring/invitations.ts';
import { listPositions } from '../services/hiring/openings.ts';
import * as candidates from '../services/profiles/candidates.ts';
import * as notes from '../services/profiles/notes.ts';
import { ownData } from '../services/profiles/own-data.ts';
import * as profiles from '../services/profiles/profiles.ts';
import { profileReport } from '../services/profiles/report.ts';

export const profileController: Controller<typeof profileRoutes> = {
  getMyProfile: ({ context, actor }) => profiles.readProfile(context, actor, actor.id),
  saveMyProfile: ({ context, actor, body }) => profiles.saveProfile(context, actor, body),
  submitMyProfile: ({ context, actor }) => profiles.submitProfile(context, actor),
  downloadMyData: ({ context, actor }) => ownData(context, actor),
  getProfile: ({ context, actor, params }) => profiles.readProfile(context, actor, params.personId),
  getProfilePdf: ({ context, actor, params, query }) =>
    profileReport(context, actor, params.personId, query.language),
  reopenQuestionnaire: ({ context, actor, params }) =>
    profiles.reopenQuestionnaire(context, actor, params.personId),

  listCandidates: ({ context, actor, query }) => candidates.listCandidates(context, actor, query),
  listPositions: ({ context, actor }) => listPositions(context, actor),
  inviteCandidates: ({ context, actor, body }) => invitations.inviteCandidates(context, actor, body),
  resendCandidateInvitation: ({ context, actor, params }) =>
    invitations.resendCandidateInvitation(context, actor, params.personId),
  revokeCandidateInvitation: ({ context, actor, params }) =>
    candidates.revokeInvitation(context, actor, params.personId),
  eraseCandidate: ({ context, actor, params }) => candidates.eraseCandidate(context, actor, params.personId),

  listProfileNotes: ({ context, actor, params }) => notes.listNotes(context, actor, params.personId),
  addProfileNote: ({ context, actor, params, body }) =>
    notes.addNote(context, actor, params.personId, body.text),
  deleteProfileNote: ({ context, actor, params }) =>
    notes.removeNote(context, actor, params.personId, params.id),
};
