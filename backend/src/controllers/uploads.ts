import type { uploadRoutes } from '@batente/domain';
import type { Controller } from '../http/controller.ts';

export const uploadController: Controller<typeof uploadRoutes> = {};
