import type { employmentRoutes } from '@batente/domain';
import type { Controller } from '../http/controller.ts';
import {
  cancelTermination,
  rehirePerson,
  terminatePerson,
  undoTermsChange,
} from '../services/people/contracts.ts';
import { measureImpact } from '../services/people/impact.ts';
import { changeTerms } from '../services/people/people.ts';
import { listTerms } from '../services/people/read.ts';

export const employmentController: Controller<typeof employmentRoutes> = {
  listTerms: ({ context, actor, params }) => listTerms(context, actor, params.id),
  changeTerms: ({ context, actor, body }) => changeTerms(context, actor, body),
  undoTermsChange: ({ context, actor, params }) => undoTermsChange(context, actor, params.id, params.date),
  terminatePerson: ({ context, actor, params, body }) =>
    terminatePerson(context, actor, params.id, body.lastDay),
  cancelTermination: ({ context, actor, params }) => cancelTermination(context, actor, params.id),
  rehirePerson: ({ context, actor, params, body }) => rehirePerson(context, actor, params.id, body),
  measureImpact: ({ context, actor, body }) => measureImpact(context, actor, body),
};
