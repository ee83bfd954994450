import type { hiringRoutes } from '@batente/domain';
import type { Controller } from '../http/controller.ts';
import * as applications from '../services/hiring/applications.ts';
import * as openings from '../services/hiring/openings.ts';

export const hiringController: Controller<typeof hiringRoutes> = {
  listOpenings: ({ context, actor }) => openings.listOpenings(context, actor),
  listListedOpenings: ({ context, actor }) => openings.listListedOpenings(context, actor),
  createOpening: ({ context, actor, body }) => openings.addOpening(context, actor, body),
  updateOpening: ({ context, actor, params, body }) =>
    openings.changeOpening(context, actor, params.id, body),
  deleteOpening: ({ context, actor, params }) => openings.removeOpening(context, actor, params.id),

  createApplication: ({ context, actor, body }) =>
    applications.addApplication(context, actor, body.personId, body.openingId),
  changeStage: ({ context, actor, body }) => applications.changeStage(context, actor, body),
  withdrawApplication: ({ context, actor, params }) =>
    applications.withdrawApplication(context, actor, params.id),
  deleteApplication: ({ context, actor, params }) =>
    applications.removeApplication(context, actor, params.id),
  hireApplicant: ({ context, actor, params, body }) =>
    applications.hireApplicant(context, actor, params.id, body),
};
