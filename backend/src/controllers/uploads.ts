import type { uploadRoutes } from '@batente/domain';
import type { Controller } from '../http/controller.ts';
import { readUpload, receiveUpload } from '../services/uploads.ts';

export const uploadController: Controller<typeof uploadRoutes> = {
  createUpload: ({ context, actor, body }) => receiveUpload(context, actor, body),
  getUpload: ({ context, actor, params }) => readUpload(context, actor, params.id),
};
