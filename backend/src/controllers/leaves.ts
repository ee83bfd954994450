import type { leaveRoutes } from '@batente/domain';
import type { Controller } from '../http/controller.ts';
import { listLeaves, readLeave } from '../services/leaves/read.ts';
import { addLeaves, cancelLeaves, changeLeave, removeLeaveAttachment } from '../services/leaves/write.ts';

export const leaveController: Controller<typeof leaveRoutes> = {
  listLeaves: ({ context, actor, query }) => listLeaves(context, actor, query),
  getLeave: ({ context, actor, params }) => readLeave(context, actor, params.id),
  createLeaves: ({ context, actor, body }) => addLeaves(context, actor, body),
  updateLeave: ({ context, actor, params, body }) => changeLeave(context, actor, params.id, body),
  removeLeaveAttachment: ({ context, actor, params }) => removeLeaveAttachment(context, actor, params),
  cancelLeaves: ({ context, actor, body }) => cancelLeaves(context, actor, body.ids),
};
