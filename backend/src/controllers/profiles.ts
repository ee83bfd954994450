import type { profileRoutes } from '@batente/domain';
import type { Controller } from '../http/controller.ts';

export const profileController: Controller<typeof profileRoutes> = {};
