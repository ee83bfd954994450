import type { peopleRoutes } from '@batente/domain';
import type { Controller } from '../http/controller.ts';
import { sendOwnEmailCode } from '../services/people/own-email.ts';
import * as people from '../services/people/people.ts';
import { listPeople, readPerson } from '../services/people/read.ts';

export const peopleController: Controller<typeof peopleRoutes> = {
  listPeople: ({ context, actor, query }) => listPeople(context, actor, query),
  getPerson: ({ context, actor, params }) => readPerson(context, actor, params.id),
  createPerson: ({ context, actor, body }) => people.addPerson(context, actor, body),
  updatePerson: ({ context, actor, params, body }) => people.changePerson(context, actor, params.id, body),
  sendOwnEmailCode: ({ context, actor, body }) => sendOwnEmailCode(context, actor, body.email),
  deactivatePerson: ({ context, actor, params }) => people.deactivatePerson(context, actor, params.id),
  reactivatePerson: ({ context, actor, params }) => people.reactivatePerson(context, actor, params.id),
  resendInvitation: ({ context, actor, params }) => people.resendInvitation(context, actor, params.id),
  signOutEverywhere: ({ context, actor, params }) => people.signOutEverywhere(context, actor, params.id),
};
