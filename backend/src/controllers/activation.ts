import type { activationRoutes } from '@batente/domain';
import type { Controller } from '../http/controller.ts';
import { printActivationCodes } from '../services/activation-cards.ts';
import * as codes from '../services/activation-codes.ts';

export const activationController: Controller<typeof activationRoutes> = {
  issueActivationCode: ({ context, actor, params }) => codes.issueActivationCode(context, actor, params.id),
  revokeActivationCode: ({ context, actor, params }) => codes.revokeActivationCode(context, actor, params.id),
  printActivationCodes: ({ context, actor, body }) => printActivationCodes(context, actor, body.personIds),
  activate: ({ context, body }) => codes.activate(context, body),
};
